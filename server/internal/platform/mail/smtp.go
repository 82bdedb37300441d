package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

// smtpTimeout bounds the dialogue, because go-mail ignores the context once it has dialled.
const smtpTimeout = 20 * time.Second

var defaultPorts = map[string]string{"smtp": "587", "smtps": "465"}

// errInvalidURL does not quote SMTP_URL, which holds a password.
var errInvalidURL = errors.New("SMTP_URL is not a valid smtp:// or smtps:// URL")

// SMTPSender delivers messages to an SMTP server.
type SMTPSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender returns a sender for smtpURL. smtps:// uses implicit TLS, and smtp:// requires STARTTLS except
// on a loopback host. An empty from defaults to the URL's user name when that is an address.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	server, err := url.Parse(smtpURL)
	if err != nil || defaultPorts[server.Scheme] == "" {
		return nil, errInvalidURL
	}
	port, err := strconv.Atoi(cmp.Or(server.Port(), defaultPorts[server.Scheme]))
	if err != nil {
		return nil, errInvalidURL
	}
	client, err := gomail.NewClient(server.Hostname(), buildClientOptions(server, port)...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}

	address, err := netmail.ParseAddress(cmp.Or(from, getDefaultFrom(server)))
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM is %q, expected an email address", from)
	}
	address.Name = cmp.Or(address.Name, "Hornero")
	return &SMTPSender{client: client, from: address}, nil
}

// Send delivers message over a new connection.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	outgoing.FromMailAddress(s.from)
	if err := outgoing.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Text)

	if err := s.client.DialAndSendWithContext(ctx, outgoing); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func buildClientOptions(server *url.URL, port int) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(port), gomail.WithTimeout(smtpTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case server.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
	case server.Hostname() == "localhost" || net.ParseIP(server.Hostname()).IsLoopback():
		// Discovery never selects PLAIN on a connection without TLS.
		options, authType = append(options, gomail.WithTLSPolicy(gomail.NoTLS)), gomail.SMTPAuthPlain
	}

	if password, hasPassword := server.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	return options
}

func getDefaultFrom(server *url.URL) string {
	if username := server.User.Username(); strings.Contains(username, "@") {
		return username
	}
	return "hornero@" + server.Hostname()
}
