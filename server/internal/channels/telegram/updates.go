package telegram

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"hornero/api/documentsapi"
	"hornero/internal/channels"
)

// update leaves out edited_message, so that editing a caption imports nothing.
type update struct {
	UpdateID     int64 `json:"update_id"`
	Message      *message
	MyChatMember *struct {
		Chat          chat
		NewChatMember struct{ Status string } `json:"new_chat_member"`
	} `json:"my_chat_member"`
}

type chat struct {
	ID   int64
	Type string
}

type user struct {
	ID        int64
	FirstName string `json:"first_name"`
	LastName  string `json:"last_name"`
	Username  string
}

type message struct {
	MessageID int64 `json:"message_id"`
	Chat      chat
	From      user
	Text      string
	Document  *media
	Animation *media
	// Photo holds the sizes of one image.
	Photo []media
}

type media struct {
	FileID   string `json:"file_id"`
	FileName string `json:"file_name"`
	FileSize int64  `json:"file_size"`
	Width    int
	Height   int
}

// ParseWebhook returns the events of a webhook request.
func ParseWebhook(body []byte) (channels.Events, error) {
	var received update
	if err := json.Unmarshal(body, &received); err != nil {
		return channels.Events{}, fmt.Errorf("decode update: %w", err)
	}
	return received.appendEvents(channels.Events{}), nil
}

func (u update) appendEvents(events channels.Events) channels.Events {
	if u.MyChatMember != nil && u.MyChatMember.NewChatMember.Status == "kicked" {
		events.RevokedChatIDs = append(events.RevokedChatIDs, formatID(u.MyChatMember.Chat.ID))
	}
	if u.Message == nil || u.Message.Animation != nil {
		return events
	}
	// A group's text is ignored, so a link code can never link a group.
	if converted := u.Message.convertMessage(); converted.File != nil || u.Message.Chat.Type == "private" {
		events.Messages = append(events.Messages, converted)
	}
	return events
}

func (m message) convertMessage() channels.Message {
	converted := channels.Message{
		ID:         m.getUniqueID(),
		SenderID:   formatID(cmp.Or(m.From.ID, m.Chat.ID)),
		SenderName: m.From.formatName(),
		ChatID:     formatID(m.Chat.ID),
		Text:       strings.TrimPrefix(m.Text, "/start "),
	}

	file := m.Document
	if len(m.Photo) > 0 {
		file = new(slices.MaxFunc(m.Photo, func(a, b media) int { return a.Width*a.Height - b.Width*b.Height }))
		file.FileName = "foto.jpg"
	}
	if file != nil {
		converted.File = &channels.RemoteFile{ID: file.FileID, Name: file.FileName}
		if file.FileSize > channels.MaxFileSize {
			converted.Failure = documentsapi.DocumentFailureFileTooLarge
		}
	}
	return converted
}

// getUniqueID does not use update_id, which can repeat once it has restarted at a random value.
func (m message) getUniqueID() string {
	return formatID(m.Chat.ID) + ":" + formatID(m.MessageID)
}

func (u user) formatName() string {
	handle := ""
	if u.Username != "" {
		handle = "@" + u.Username
	}
	return channels.FormatSender(u.FirstName+" "+u.LastName, handle)
}
