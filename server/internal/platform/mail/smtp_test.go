package mail_test

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/require"

	"hornero/internal/platform/mail"
)

// recordingSession is an SMTP session that accepts every message.
type recordingSession struct {
	envelopes chan *enmime.Envelope
}

func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s recordingSession) Data(reader io.Reader) error {
	envelope, err := enmime.ReadEnvelope(reader)
	s.envelopes <- envelope
	return err
}

func sendThroughLocalServer(t *testing.T, message mail.Message) *enmime.Envelope {
	session := recordingSession{envelopes: make(chan *enmime.Envelope, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	defer server.Close()

	sender, err := mail.NewSMTPSender("smtp://"+listener.Addr().String(), "avisos@example.com")
	require.NoError(t, err)
	require.NoError(t, sender.Send(t.Context(), message))
	return <-session.envelopes
}

func TestSMTPSender_DeliversTheMessage(t *testing.T) {
	envelope := sendThroughLocalServer(t, mail.Message{To: "ana@example.com", Subject: "Invitación", Text: "Código: 7KQ2M"})

	require.Equal(t, `"Hornero" <avisos@example.com>`, envelope.GetHeader("From"))
	require.Equal(t, "<ana@example.com>", envelope.GetHeader("To"))
	require.Equal(t, "Invitación", envelope.GetHeader("Subject"))
	require.Contains(t, envelope.Text, "Código: 7KQ2M")
}

func TestSMTPSender_KeepsALineBreakInsideTheSubject(t *testing.T) {
	envelope := sendThroughLocalServer(t, mail.Message{To: "ana@example.com", Subject: "Grupo\r\nReply-To: x@example.com"})

	require.Empty(t, envelope.GetHeader("Reply-To"))
}

func TestNewSMTPSender_RejectsAnInvalidURLWithoutQuotingIt(t *testing.T) {
	for _, smtpURL := range []string{"http://user:secret@localhost", "smtp://user:secret@localhost:x", "smtp://user:secret@"} {
		_, err := mail.NewSMTPSender(smtpURL, "")

		require.ErrorContains(t, err, "SMTP_URL")
		require.NotContains(t, err.Error(), "secret")
	}
}
