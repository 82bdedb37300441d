// Package wire holds what the simulators share: fault injection, the record of sent messages and HTTP helpers.
package wire

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"
)

// Object is a JSON object.
type Object = map[string]any

// Inbound is something that a person sends to an account.
type Inbound struct {
	// SenderID is a mail address, a phone number without its plus sign, or a Telegram user id.
	SenderID   string `json:"senderId"`
	SenderName string `json:"senderName"`
	Text       string `json:"text"`
	FileName   string `json:"fileName"`
	Data       []byte `json:"data"`
}

// IsPhoto reports whether a messenger would deliver the file as a photo.
func (i Inbound) IsPhoto() bool { return strings.HasSuffix(i.FileName, ".jpg") }

// Outbound is a text or a document that a chat has received.
type Outbound struct {
	MessageID string `json:"messageId"`
	ChatID    string `json:"chatId"`
	Text      string `json:"text"`
	FileName  string `json:"fileName"`
	Data      []byte `json:"data"`
}

// Outbox records what an account has sent.
type Outbox struct {
	mutex    sync.Mutex
	messages []Outbound
}

// RecordMessage appends message.
func (o *Outbox) RecordMessage(message Outbound) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messages = append(o.messages, message)
}

// ListMessages returns what chatID has received, oldest first.
func (o *Outbox) ListMessages(chatID string) []Outbound {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return slices.DeleteFunc(
		append([]Outbound{}, o.messages...),
		func(message Outbound) bool { return message.ChatID != chatID },
	)
}

// Fault replaces one response.
type Fault struct {
	Status int
	Header http.Header
	Body   any
}

// DroppedConnection closes the connection without a response.
var DroppedConnection = Fault{}

// Faults holds the faults that an account's next requests get.
type Faults struct {
	mutex  sync.Mutex
	byPath map[string][]Fault
}

// InjectFaults gives faults, in order, to the next requests whose path contains pathPart.
func (f *Faults) InjectFaults(pathPart string, faults ...Fault) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if f.byPath == nil {
		f.byPath = map[string][]Fault{}
	}
	f.byPath[pathPart] = append(f.byPath[pathPart], faults...)
}

// ServeFault answers request with its fault, and reports whether it had one.
func (f *Faults) ServeFault(writer http.ResponseWriter, request *http.Request) bool {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for pathPart, faults := range f.byPath {
		if len(faults) == 0 || !strings.Contains(request.URL.Path, pathPart) {
			continue
		}
		f.byPath[pathPart] = faults[1:]
		if faults[0].Status == 0 {
			panic(http.ErrAbortHandler)
		}
		maps.Copy(writer.Header(), faults[0].Header)
		WriteJSON(writer, faults[0].Status, faults[0].Body)
		return true
	}
	return false
}

// Accounts creates each account on first use, so that a simulator needs no setup after a restart.
type Accounts[Account any] struct {
	Create func(key string) *Account
	byKey  sync.Map
}

// GetAccount returns the account with key.
func (a *Accounts[Account]) GetAccount(key string) *Account {
	account, _ := a.byKey.LoadOrStore(key, a.Create(key))
	return account.(*Account)
}

// WriteJSON sends a response.
func WriteJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	WriteBytes(writer, EncodeJSON(body))
}

// WriteBytes sends data to a client that may have gone.
func WriteBytes(writer http.ResponseWriter, data []byte) {
	_, _ = writer.Write(data)
}

// EncodeJSON encodes a value that a simulator has built.
func EncodeJSON(value any) []byte {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}

// Upload is the file of a multipart request.
type Upload struct {
	Name        string
	ContentType string
	Data        []byte
}

// ReadUpload returns the part named field.
func ReadUpload(request *http.Request, field string) (Upload, error) {
	file, header, err := request.FormFile(field)
	if err != nil {
		return Upload{}, err
	}
	defer file.Close()
	data, err := io.ReadAll(file)
	return Upload{Name: header.Filename, ContentType: header.Header.Get("Content-Type"), Data: data}, err
}

// PostWebhook posts body with one header, and returns an error unless the status is 200.
func PostWebhook(webhookURL, headerName, headerValue string, body []byte) error {
	request, err := http.NewRequest(http.MethodPost, webhookURL, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set(headerName, headerValue)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("webhook returned status %d", response.StatusCode)
	}
	return nil
}
