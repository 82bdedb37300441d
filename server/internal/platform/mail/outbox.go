// Package mail sends mail from a job, so that a message leaves only after its transaction commits.
package mail

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"hornero/internal/platform/jobs"
	"hornero/internal/platform/secrets"
)

var sendJob = jobs.Kind{Name: "send_mail", Queue: jobs.QueueDefault}

// Message is a plain-text mail to one address.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Sender delivers a message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Transaction is the part of command.Tx that the outbox uses.
type Transaction interface {
	EnqueueJob(ctx context.Context, kind jobs.Kind, payload any) error
}

// Outbox stores messages as jobs. Payloads are encrypted, because messages carry single-use codes.
type Outbox struct {
	sender Sender
	key    secrets.Key
}

// NewOutbox returns an outbox that delivers through sender, which is nil when the server sends no mail.
func NewOutbox(sender Sender, secretKey string) *Outbox {
	return &Outbox{sender: sender, key: secrets.DeriveKey(secretKey, "mail")}
}

// IsConfigured reports whether the server sends mail.
func (o *Outbox) IsConfigured() bool {
	return o.sender != nil
}

// Enqueue sends message after tx commits. It does nothing unless IsConfigured.
func (o *Outbox) Enqueue(ctx context.Context, tx Transaction, message Message) error {
	if !o.IsConfigured() {
		return nil
	}
	plaintext, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode mail: %w", err)
	}
	ciphertext, err := o.key.Encrypt(plaintext)
	if err != nil {
		return fmt.Errorf("encrypt mail: %w", err)
	}
	return tx.EnqueueJob(ctx, sendJob, ciphertext)
}

// DefineSendJob returns the job that delivers a message, with 7 retries.
func (o *Outbox) DefineSendJob() jobs.Definition {
	return jobs.Definition{Kind: sendJob, MaxAttempts: 8, Run: o.sendMessage}
}

func (o *Outbox) sendMessage(ctx context.Context, job jobs.Job) error {
	if !o.IsConfigured() {
		return errors.New("SMTP_URL is not set in this worker")
	}
	var ciphertext []byte
	if err := job.DecodePayload(&ciphertext); err != nil {
		return err
	}
	plaintext, err := o.key.Decrypt(ciphertext)
	if err != nil {
		return fmt.Errorf("decrypt mail: %w", err)
	}

	var message Message
	if err := json.Unmarshal(plaintext, &message); err != nil {
		return fmt.Errorf("decode mail: %w", err)
	}
	return o.sender.Send(ctx, message)
}
