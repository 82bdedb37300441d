package apitest

import (
	"context"
	"regexp"
	"strings"
	"sync"
	"testing"

	"hornero/internal/app"
	"hornero/internal/platform/mail"
)

var codePattern = regexp.MustCompile(`[A-Z2-9]{5}-[A-Z2-9]{5}`)

// FakeMailSender records the messages that the server sends.
type FakeMailSender struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// ConfigureServer is the Customizer that makes a server send through s.
func (s *FakeMailSender) ConfigureServer(_ *app.Config, options *app.Options) {
	options.MailSender = s
}

// Send implements mail.Sender.
func (s *FakeMailSender) Send(_ context.Context, message mail.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, message)
	return nil
}

// WaitForCode returns the single-use code of the first message to email whose subject contains subjectPart.
func (s *FakeMailSender) WaitForCode(t testing.TB, email, subjectPart string) (code string) {
	t.Helper()
	WaitUntil(t, func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		for _, message := range s.messages {
			if message.To == email && strings.Contains(message.Subject, subjectPart) {
				code = codePattern.FindString(message.Text)
				return true
			}
		}
		return false
	})
	return code
}
