// Package email reads an IMAP mailbox without changing it.
package email

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"strconv"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"

	api "hornero/api/channelsapi"
	"hornero/internal/channels"
)

// MaxMessageSize is the size limit of an encoded message, in bytes.
const MaxMessageSize = 50 << 20

// Login locates a mailbox.
type Login struct {
	Host     string
	Port     int
	Username string
	Password string
	Mailbox  string
}

// Cursor identifies a message. A UID means nothing under another UIDValidity.
type Cursor struct {
	UIDValidity uint32   `json:"uid_validity"`
	UID         imap.UID `json:"uid"`
}

// Mailbox is an open, read-only IMAP session.
type Mailbox struct {
	client      *imapclient.Client
	login       Login
	uidValidity uint32
	stopWatch   func() bool
}

// OpenMailbox signs in and examines the mailbox. The session is closed when ctx ends, which is the only limit on
// a silent server.
func OpenMailbox(ctx context.Context, dialer Dialer, login Login) (*Mailbox, error) {
	connection, err := dialer.DialContext(ctx, "tcp", net.JoinHostPort(login.Host, strconv.Itoa(login.Port)))
	if errors.Is(err, errPrivateAddress) {
		return nil, channels.NewError(api.ChannelFailureHostForbidden, "%v", errPrivateAddress)
	}
	if err != nil {
		return nil, channels.NewTransportError(err)
	}

	m := &Mailbox{client: imapclient.New(connection, nil), login: login}
	m.stopWatch = context.AfterFunc(ctx, func() { connection.Close() })
	if err := m.client.Login(login.Username, login.Password).Wait(); err != nil {
		m.Close()
		return nil, m.convertError("LOGIN", err, api.ChannelFailureCredentialsRejected)
	}
	selected, err := m.client.Select(login.Mailbox, &imap.SelectOptions{ReadOnly: true}).Wait()
	if err != nil {
		m.Close()
		return nil, m.convertError("EXAMINE", err, api.ChannelFailureMailboxMissing)
	}
	m.uidValidity = selected.UIDValidity
	return m, nil
}

// Close ends the session.
func (m *Mailbox) Close() {
	m.stopWatch()
	m.client.Close()
}

// ListMessages returns the messages after cursor, oldest first. When cursor is zero or the server has renumbered
// the mailbox, it returns those received since rescanDate.
func (m *Mailbox) ListMessages(cursor Cursor, rescanDate time.Time) ([]Cursor, error) {
	criteria := &imap.SearchCriteria{UID: []imap.UIDSet{{{Start: cursor.UID + 1}}}}
	if cursor.UID == 0 || cursor.UIDValidity != m.uidValidity {
		cursor, criteria = Cursor{}, &imap.SearchCriteria{Since: rescanDate}
	}
	result, err := m.client.UIDSearch(criteria, nil).Wait()
	if err != nil {
		return nil, m.convertError("SEARCH", err, api.ChannelFailureServiceUnreachable)
	}

	var messages []Cursor
	for _, uid := range slices.Sorted(slices.Values(result.AllUIDs())) {
		// The range n:* matches the last message even when its UID is below n.
		if uid > cursor.UID {
			messages = append(messages, Cursor{UIDValidity: m.uidValidity, UID: uid})
		}
	}
	return messages, nil
}

// FetchMessage returns at most MaxMessageSize+1 bytes of a message, and none if it has been deleted.
func (m *Mailbox) FetchMessage(uid imap.UID) ([]byte, error) {
	section := &imap.FetchItemBodySection{Peek: true, Partial: &imap.SectionPartial{Size: MaxMessageSize + 1}}
	fetch := m.client.Fetch(imap.UIDSetNum(uid), &imap.FetchOptions{BodySection: []*imap.FetchItemBodySection{section}})

	raw, readError := readBodySection(fetch)
	if err := errors.Join(readError, fetch.Close()); err != nil {
		return nil, m.convertError(fmt.Sprintf("FETCH %d", uid), err, api.ChannelFailureServiceUnreachable)
	}
	return raw, nil
}

func readBodySection(fetch *imapclient.FetchCommand) ([]byte, error) {
	for message := fetch.Next(); message != nil; message = fetch.Next() {
		for item := message.Next(); item != nil; item = message.Next() {
			if section, ok := item.(imapclient.FetchItemDataBodySection); ok && section.Literal != nil {
				raw := make([]byte, min(section.Literal.Size(), MaxMessageSize+1))
				_, err := io.ReadFull(section.Literal, raw)
				return raw, err
			}
		}
	}
	return nil, nil
}

// convertError returns refusalCode when the server refused the command for a reason that is not temporary.
func (m *Mailbox) convertError(commandName string, err error, refusalCode api.ChannelFailure) error {
	temporaryCodes := []imap.ResponseCode{imap.ResponseCodeUnavailable, imap.ResponseCodeLimit, imap.ResponseCodeInUse}
	code := api.ChannelFailureServiceUnreachable
	if refusal, ok := errors.AsType[*imap.Error](err); ok && !slices.Contains(temporaryCodes, refusal.Code) {
		code = refusalCode
	}
	return channels.NewError(code, "%s: %v", commandName, err).RedactSecret(m.login.Password)
}
