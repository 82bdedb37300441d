// Package emailsim is an IMAP server over TLS. Every address has a mailbox, whose password is Password.
package emailsim

import (
	"bytes"
	"cmp"
	"context"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"sync/atomic"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
	"github.com/jhillyerd/enmime/v2"

	"hornero/internal/channels/sim/wire"
)

// Password opens every mailbox.
const Password = "simulated-mailbox-password"

// Server is the simulator. It is also the email.Dialer that reaches it, whatever the host.
type Server struct {
	wire.Accounts[Mailbox]
	Address *net.TCPAddr
	dialer  tls.Dialer
}

// Mailbox is one address.
type Mailbox struct {
	// RefusesLogin is a revoked password.
	RefusesLogin atomic.Bool
	// FetchDropCount is the number of FETCH responses that will be cut halfway.
	FetchDropCount atomic.Int32
	// UIDValidity starts at the current time, since UIDs restart with the simulator.
	UIDValidity atomic.Uint32

	address string
	user    *imapmemserver.User
}

// StartServer listens on a free loopback port until the process ends.
func StartServer() *Server {
	// httptest supplies a certificate for example.com.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())

	listener, err := tls.Listen("tcp", "127.0.0.1:0", &tls.Config{Certificates: certificateSource.TLS.Certificates})
	if err != nil {
		panic(err)
	}
	server := &Server{
		Accounts: wire.Accounts[Mailbox]{Create: newMailbox},
		Address:  listener.Addr().(*net.TCPAddr),
		dialer:   tls.Dialer{Config: &tls.Config{RootCAs: roots, ServerName: "example.com"}},
	}
	imapServer := imapserver.New(&imapserver.Options{
		NewSession: func(connection *imapserver.Conn) (imapserver.Session, *imapserver.GreetingData, error) {
			return &session{server: server, connection: connection}, nil, nil
		},
		Logger: log.New(io.Discard, "", 0),
	})
	go func() { log.Print(imapServer.Serve(listener)) }()
	return server
}

// DialContext connects to the simulator.
func (s *Server) DialContext(ctx context.Context, network, _ string) (net.Conn, error) {
	return s.dialer.DialContext(ctx, network, s.Address.String())
}

func newMailbox(address string) *Mailbox {
	mailbox := &Mailbox{address: address, user: imapmemserver.NewUser(address, Password)}
	mailbox.UIDValidity.Store(uint32(time.Now().Unix()))
	if err := mailbox.user.Create("INBOX", nil); err != nil {
		panic(err)
	}
	return mailbox
}

// DeliverMessage mails inbound to the mailbox.
func (m *Mailbox) DeliverMessage(inbound wire.Inbound) error {
	builder := enmime.Builder().From(inbound.SenderName, inbound.SenderID).To("", m.address).
		Subject("Su factura electrónica").Header("Message-Id", "<"+rand.Text()+"@example.com>").
		Text([]byte(cmp.Or(inbound.Text, "Adjuntamos el comprobante.")))
	if inbound.Data != nil {
		builder = builder.AddAttachment(inbound.Data, "application/octet-stream", inbound.FileName)
	}
	root, err := builder.Build()
	if err != nil {
		return err
	}
	var raw bytes.Buffer
	if err := root.Encode(&raw); err != nil {
		return err
	}
	return m.AppendMail(raw.Bytes())
}

// AppendMail puts a message in RFC 5322 format in the mailbox.
func (m *Mailbox) AppendMail(raw []byte) error {
	_, err := m.user.Append("INBOX", bytes.NewReader(raw), &imap.AppendOptions{})
	return err
}

// CountUnseen returns the number of messages without the \Seen flag.
func (m *Mailbox) CountUnseen() (int, error) {
	status, err := m.user.Status("INBOX", &imap.StatusOptions{NumUnseen: true})
	if err != nil {
		return 0, err
	}
	return int(*status.NumUnseen), nil
}

type session struct {
	*imapmemserver.UserSession
	server     *Server
	connection *imapserver.Conn
	mailbox    *Mailbox
}

func (s *session) Login(username, password string) error {
	s.mailbox = s.server.GetAccount(username)
	if password != Password || s.mailbox.RefusesLogin.Load() {
		return imapserver.ErrAuthFailed
	}
	s.UserSession = imapmemserver.NewUserSession(s.mailbox.user)
	return nil
}

func (s *session) Select(name string, options *imap.SelectOptions) (*imap.SelectData, error) {
	selected, err := s.UserSession.Select(name, options)
	if err == nil {
		selected.UIDValidity = s.mailbox.UIDValidity.Load()
	}
	return selected, err
}

func (s *session) Fetch(writer *imapserver.FetchWriter, numbers imap.NumSet, options *imap.FetchOptions) error {
	if s.mailbox.FetchDropCount.Load() == 0 {
		return s.UserSession.Fetch(writer, numbers, options)
	}
	s.mailbox.FetchDropCount.Add(-1)
	defer s.connection.NetConn().Close()
	_, err := io.WriteString(s.connection.NetConn(), "* 1 FETCH (UID "+numbers.String()+" BODY[]<0> {9000}\r\nFrom: ")
	return err
}
