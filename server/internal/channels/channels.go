// Package channels holds what the clients of the outside services share: messages, errors and HTTP transport.
package channels

import (
	"strings"

	"hornero/api/channelsapi"
	"hornero/api/documentsapi"
)

// MaxFileSize is the size limit of one received file, in bytes.
const MaxFileSize = 20 << 20

// Account is a mailbox, phone number, bot or marketplace user.
type Account struct {
	ID   string
	Name string
}

// Message is something that a service has delivered. Its JSON is stored until it is processed.
type Message struct {
	// ID is the same in every delivery of the message, and unique within the account.
	ID string `json:"id"`
	// SenderID is empty when no person sent the message.
	SenderID   string `json:"sender_id"`
	SenderName string `json:"sender_name"`
	// ChatID is the address for a reply.
	ChatID string      `json:"chat_id,omitempty"`
	Text   string      `json:"text,omitempty"`
	File   *RemoteFile `json:"file,omitempty"`
	// Failure is set when the message is known to be unusable without downloading anything.
	Failure documentsapi.DocumentFailure `json:"failure,omitempty"`
}

// RemoteFile is a file that the client's DownloadFile fetches by ID.
type RemoteFile struct {
	ID   string `json:"id"`
	Name string `json:"name"`
}

// Events is the content of one webhook request or one poll.
type Events struct {
	Messages         []Message
	DeliveryFailures []DeliveryFailure
	// RevokedChatIDs have blocked the bot or no longer identify the same person.
	RevokedChatIDs []string
}

// OutgoingDocument is a PDF for a chat.
type OutgoingDocument struct {
	FileName string
	Data     []byte
	// Caption is the text on Telegram.
	Caption string
	// TemplateParameter fills {{1}} of the WhatsApp template, such as "marzo de 2026". It must not be empty.
	TemplateParameter string
	// Reference, if set, comes back in a DeliveryFailure.
	Reference string
}

// DeliveryFailure reports that WhatsApp could not deliver a message that it had accepted.
type DeliveryFailure struct {
	MessageID string                     `json:"message_id"`
	Reference string                     `json:"reference"`
	Code      channelsapi.ChannelFailure `json:"code"`
	Detail    string                     `json:"detail"`
}

// FormatSender returns "name (address)", or whichever of the two is not empty.
func FormatSender(name, address string) string {
	name = strings.TrimSpace(name)
	if name == "" || address == "" {
		return name + address
	}
	return name + " (" + address + ")"
}
