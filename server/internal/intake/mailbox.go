package intake

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"time"

	"hornero/api/documentsapi"
	"hornero/internal/channels"
	"hornero/internal/channels/attachments"
	"hornero/internal/channels/email"
	"hornero/internal/command"
)

const (
	// mailboxRescanAge is how far back a mailbox is read when it is connected or renumbered.
	mailboxRescanAge = 7 * 24 * time.Hour
	// mailboxTimeout bounds one session. The cursor advances with each message, so the next session continues.
	mailboxTimeout      = 5 * time.Minute
	maxMailCountPerPoll = 200
)

func (s *Service) openMailbox(ctx context.Context, c connection) (*email.Mailbox, error) {
	return email.OpenMailbox(ctx, s.options.MailDialer, email.Login{
		Host: c.Settings.Host, Port: c.Settings.Port, Mailbox: c.Settings.Mailbox,
		Username: c.Settings.Username, Password: c.credentials.Password,
	})
}

func (s *Service) pollMailbox(ctx context.Context, c connection) error {
	var lastCursor email.Cursor
	if err := json.Unmarshal(c.PollCursor, &lastCursor); err != nil {
		return fmt.Errorf("decode cursor of channel %s: %w", c.ID, err)
	}
	sessionContext, cancel := context.WithTimeout(ctx, mailboxTimeout)
	defer cancel()
	mailbox, err := s.openMailbox(sessionContext, c)
	if err != nil {
		return err
	}
	defer mailbox.Close()

	cursors, err := mailbox.ListMessages(lastCursor, s.runner.Now().Add(-mailboxRescanAge))
	if err != nil {
		return err
	}
	for _, cursor := range cursors[:min(len(cursors), maxMailCountPerPoll)] {
		raw, err := mailbox.FetchMessage(cursor.UID)
		if err != nil {
			return err
		}
		if len(raw) == 0 {
			continue
		}
		if err := s.receiveMail(ctx, c, cursor, raw); err != nil {
			return fmt.Errorf("receive mail with UID %d: %w", cursor.UID, err)
		}
	}
	return nil
}

// receiveMail stores a message and advances the cursor past it in one transaction.
func (s *Service) receiveMail(ctx context.Context, c connection, cursor email.Cursor, raw []byte) error {
	mail := readMail(raw)
	content := pendingContent{Message: channels.Message{
		ID:         mail.ID,
		SenderID:   cmp.Or(mail.SenderAddress, "unknown"),
		SenderName: channels.FormatSender(mail.SenderName, mail.SenderAddress),
	}}

	decision, err := decideAdmission(ctx, s.runner.Pool, c.Channel, content.Message, s.runner.Now())
	if err != nil {
		return err
	}
	switch decision {
	case admissionIgnored:
		return storePollCursor(ctx, s.runner.Pool, c.Channel, cursor)
	case admissionRejected:
		content.Failure = documentsapi.DocumentFailureSenderRateLimited
	case admissionImmediate, admissionDeferred:
		if content.StoredFiles, err = s.storeFiles(ctx, mail.Files); err != nil {
			return err
		}
	}

	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		if _, err := lockChannel(ctx, tx, c.ID); err != nil {
			return err
		}
		if err := storeMessage(ctx, tx, c.Channel, content); err != nil {
			return err
		}
		return storePollCursor(ctx, tx, c.Channel, cursor)
	})
}

func readMail(raw []byte) attachments.Mail {
	if len(raw) > email.MaxMessageSize {
		return attachments.DescribeUnusableMail(raw, documentsapi.DocumentFailureMessageTooLarge)
	}
	return attachments.FindInMail(raw)
}
