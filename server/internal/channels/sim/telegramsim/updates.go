package telegramsim

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"time"

	"hornero/internal/channels/sim/wire"
)

const (
	firstUpdateID      = 900_000_000
	queueCheckInterval = 25 * time.Millisecond
)

type update struct {
	UpdateID     int64       `json:"update_id"`
	Message      wire.Object `json:"message,omitempty"`
	MyChatMember wire.Object `json:"my_chat_member,omitempty"`
}

// DeliverMessage posts inbound to the webhook, or queues it for getUpdates. A negative SenderID is a group.
func (b *Bot) DeliverMessage(inbound wire.Inbound) error {
	chat := wire.Object{"id": json.Number(inbound.SenderID), "type": "private"}
	if strings.HasPrefix(inbound.SenderID, "-") {
		chat["type"] = "group"
	}
	message := wire.Object{
		"message_id": b.lastMessageID.Add(1), "date": time.Now().Unix(), "chat": chat,
		"from": wire.Object{"id": chat["id"], "first_name": inbound.SenderName},
	}

	fileID := rand.Text()
	b.files.Store(fileID, inbound.Data)
	switch {
	case inbound.Data == nil:
		message["text"] = inbound.Text
	case inbound.IsPhoto():
		message["photo"] = []wire.Object{
			{"file_id": "thumbnail", "width": 64, "height": 90},
			{"file_id": fileID, "width": 905, "height": 1280},
			{"file_id": "preview", "width": 226, "height": 320},
		}
	default:
		message["document"] = wire.Object{"file_id": fileID, "file_name": inbound.FileName, "file_size": len(inbound.Data)}
	}
	return b.dispatchUpdate(b.numberUpdate(update{Message: message}))
}

// ReportBlock delivers the update of a user who has blocked the bot.
func (b *Bot) ReportBlock(chatID string) error {
	return b.dispatchUpdate(b.numberUpdate(update{MyChatMember: wire.Object{
		"chat": wire.Object{"id": json.Number(chatID), "type": "private"}, "new_chat_member": wire.Object{"status": "kicked"},
	}}))
}

// RepeatDelivery delivers the last update again.
func (b *Bot) RepeatDelivery() error {
	b.mutex.Lock()
	last := b.lastUpdate
	b.mutex.Unlock()
	return b.dispatchUpdate(last)
}

// RestartUpdateIDs makes the next update id lower than all before it, as after a week without updates.
func (b *Bot) RestartUpdateIDs() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.lastUpdate.UpdateID = 0
}

// GetWebhookURL returns "" for a bot that has no webhook.
func (b *Bot) GetWebhookURL() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.webhook.URL
}

func (b *Bot) setWebhook(webhook parameters) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.webhook = webhook
}

func (b *Bot) numberUpdate(next update) update {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	next.UpdateID = b.lastUpdate.UpdateID + 1
	b.lastUpdate = next
	return next
}

func (b *Bot) dispatchUpdate(next update) error {
	b.mutex.Lock()
	webhook := b.webhook
	if webhook.URL == "" {
		defer b.mutex.Unlock()
		b.pendingUpdates = append(b.pendingUpdates, next)
		return nil
	}
	b.mutex.Unlock()
	return wire.PostWebhook(webhook.URL, "X-Telegram-Bot-Api-Secret-Token", webhook.SecretToken, wire.EncodeJSON(next))
}

// serveUpdates confirms the updates below the offset, then waits for others. A webhook or a newer poll ends it.
func (b *Bot) serveUpdates(writer http.ResponseWriter, request *http.Request, input parameters) {
	pollNumber, deadline := b.pollCount.Add(1), time.Now().Add(time.Duration(input.Timeout)*time.Second)
	for offset := input.Offset; request.Context().Err() == nil; offset = 0 {
		switch updates := b.confirmUpdates(offset); {
		case b.GetWebhookURL() != "":
			writeError(writer, http.StatusConflict, "Conflict: can't use getUpdates method while webhook is active")
			return
		case b.pollCount.Load() != pollNumber:
			writeError(writer, http.StatusConflict, "Conflict: terminated by other getUpdates request")
			return
		case len(updates) > 0 || time.Now().After(deadline):
			writeResult(writer, updates)
			return
		}
		time.Sleep(queueCheckInterval)
	}
}

// confirmUpdates drops the pending updates below offset and returns the rest.
func (b *Bot) confirmUpdates(offset int64) []update {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.pendingUpdates = slices.DeleteFunc(b.pendingUpdates, func(pending update) bool { return pending.UpdateID < offset })
	return append([]update{}, b.pendingUpdates...)
}
