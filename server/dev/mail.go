package main

import (
	"context"
	"fmt"
	"net/url"
	"os"
	"path/filepath"

	"hornero/internal/platform/mail"
)

// mailSink stands in for an SMTP server. It appends each message to <directory>/<address>.txt.
type mailSink struct {
	directory string
}

func (s mailSink) Send(_ context.Context, message mail.Message) error {
	if err := os.MkdirAll(s.directory, 0o700); err != nil {
		return err
	}
	path := filepath.Join(s.directory, url.PathEscape(message.To)+".txt")
	file, err := os.OpenFile(path, os.O_APPEND|os.O_CREATE|os.O_WRONLY, 0o600)
	if err != nil {
		return err
	}
	defer file.Close()

	_, err = fmt.Fprintf(file, "Subject: %s\n\n%s\n", message.Subject, message.Text)
	return err
}
