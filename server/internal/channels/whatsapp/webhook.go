package whatsapp

import (
	"cmp"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"

	api "hornero/api/channelsapi"
	"hornero/api/documentsapi"
	"hornero/internal/channels"
)

type changeValue struct {
	Metadata struct {
		PhoneNumberID string `json:"phone_number_id"`
	}
	Contacts []struct {
		UserID  string `json:"user_id"`
		WaID    string `json:"wa_id"`
		Profile struct{ Name string }
	}
	Messages []inboundMessage
	Statuses []messageStatus
}

type inboundMessage struct {
	ID   string
	Type string
	// From is absent for a user who has a username.
	From       string
	FromUserID string `json:"from_user_id"`
	Text       struct{ Body string }
	Document   struct{ ID, Filename string }
	Image      struct{ ID string }
	System     struct {
		PreviousUserID string `json:"previous_user_id"`
	}
	Errors []graphError
}

type messageStatus struct {
	ID           string
	Status       string
	CallbackData string `json:"biz_opaque_callback_data"`
	Errors       []graphError
}

// VerifySignature reports whether signature, the X-Hub-Signature-256 header, matches the raw body.
func VerifySignature(body []byte, signature, appSecret string) bool {
	mac := hmac.New(sha256.New, []byte(appSecret))
	mac.Write(body)
	return appSecret != "" && hmac.Equal([]byte(signature), []byte("sha256="+hex.EncodeToString(mac.Sum(nil))))
}

// ParseWebhook returns the events of a webhook request by phone number id. An app has one webhook for all of
// its numbers.
func ParseWebhook(body []byte) (map[string]channels.Events, error) {
	var envelope struct {
		Entry []struct {
			Changes []struct {
				Field string
				Value changeValue
			}
		}
	}
	if err := json.Unmarshal(body, &envelope); err != nil {
		return nil, fmt.Errorf("decode webhook: %w", err)
	}

	eventsByNumber := map[string]channels.Events{}
	for _, entry := range envelope.Entry {
		for _, change := range entry.Changes {
			if numberID := change.Value.Metadata.PhoneNumberID; change.Field == "messages" {
				eventsByNumber[numberID] = change.Value.appendEvents(eventsByNumber[numberID])
			}
		}
	}
	return eventsByNumber, nil
}

func (v changeValue) appendEvents(events channels.Events) channels.Events {
	for _, inbound := range v.Messages {
		switch inbound.Type {
		case "system":
			events.RevokedChatIDs = append(events.RevokedChatIDs, inbound.getChatID(), inbound.System.PreviousUserID)
		case "reaction", "sticker":
		default:
			events.Messages = append(events.Messages, v.convertMessage(inbound))
		}
	}
	for _, status := range v.Statuses {
		if status.Status == "failed" {
			events.DeliveryFailures = append(events.DeliveryFailures, status.convertFailure())
		}
	}
	return events
}

func (v changeValue) convertMessage(inbound inboundMessage) channels.Message {
	message := channels.Message{
		ID:         inbound.ID,
		SenderID:   cmp.Or(inbound.FromUserID, inbound.From),
		SenderName: channels.FormatSender(v.findProfileName(inbound), inbound.getPhoneNumber()),
		ChatID:     inbound.getChatID(),
		Text:       inbound.Text.Body,
	}
	switch {
	case len(inbound.Errors) > 0 && inbound.Errors[0].Code == codeMediaTooLarge:
		message.Failure = documentsapi.DocumentFailureFileTooLarge
	case inbound.Type == "unsupported":
		message.Failure = documentsapi.DocumentFailureFileTypeUnsupported
	case inbound.Type == "document":
		message.File = &channels.RemoteFile{ID: inbound.Document.ID, Name: inbound.Document.Filename}
	case inbound.Type == "image":
		message.File = &channels.RemoteFile{ID: inbound.Image.ID, Name: "foto.jpg"}
	}
	return message
}

func (v changeValue) findProfileName(inbound inboundMessage) string {
	for _, contact := range v.Contacts {
		if cmp.Or(contact.UserID, contact.WaID) == cmp.Or(inbound.FromUserID, inbound.From) {
			return contact.Profile.Name
		}
	}
	return ""
}

// getPhoneNumber adds the plus sign without which Meta may prepend a country code when sending.
func (m inboundMessage) getPhoneNumber() string {
	if m.From == "" {
		return ""
	}
	return "+" + m.From
}

func (m inboundMessage) getChatID() string {
	return cmp.Or(m.getPhoneNumber(), m.FromUserID)
}

func (s messageStatus) convertFailure() channels.DeliveryFailure {
	cause := channels.NewError(api.ChannelFailureRequestRejected, "WhatsApp reported a failure with no error")
	if len(s.Errors) > 0 {
		cause = s.Errors[0].convertError()
	}
	return channels.DeliveryFailure{MessageID: s.ID, Reference: s.CallbackData, Code: cause.Code, Detail: cause.Detail}
}
