package whatsappsim

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"strconv"
	"strings"
	"time"

	"hornero/internal/channels/sim/wire"
)

// jsonEscaper adds escapes that Meta writes and Go does not, so that a signature over re-encoded JSON fails.
var jsonEscaper = strings.NewReplacer("/", `\/`, "é", `\u00e9`, "í", `\u00ed`, "ó", `\u00f3`)

// SetWebhook does what the operator does in Meta's dashboard.
func (n *Number) SetWebhook(webhookURL string) { n.webhookURL.Store(webhookURL) }

// DeliverMessage posts inbound to the webhook. A SenderID with a period is a business-scoped user id, whose
// message has no phone number.
func (n *Number) DeliverMessage(inbound wire.Inbound) error { return n.DeliverBatch(inbound) }

// DeliverBatch posts one request with an entry for each message.
func (n *Number) DeliverBatch(batch ...wire.Inbound) error {
	values := make([]wire.Object, len(batch))
	for index, inbound := range batch {
		values[index] = n.buildMessageValue(inbound)
	}
	return n.postValues(values...)
}

// ReportFailure posts a failed status with errorCode for a message that was accepted.
func (n *Number) ReportFailure(messageID string, errorCode int) error {
	reference, _ := n.references.Load(messageID)
	return n.postValues(wire.Object{"statuses": []wire.Object{
		{
			"id": messageID, "status": "failed", "biz_opaque_callback_data": reference,
			"errors": []wire.Object{{"code": errorCode, "title": "Message undeliverable"}},
		},
		{"id": messageID, "status": "sent"},
	}})
}

// ReportNumberChange posts the system message of a user who has left phoneNumber.
func (n *Number) ReportNumberChange(phoneNumber string) error {
	return n.postValues(wire.Object{"messages": []wire.Object{{
		"id": "wamid." + rand.Text(), "from": phoneNumber, "type": "system", "system": wire.Object{"type": "user_changed_number"},
	}}})
}

// RepeatDelivery posts the last webhook request again.
func (n *Number) RepeatDelivery() error {
	body, _ := n.lastWebhook.Load().([]byte)
	return n.postBody(body)
}

func (n *Number) buildMessageValue(inbound wire.Inbound) wire.Object {
	n.openWindows.Store(inbound.SenderID, true)
	contact := wire.Object{"user_id": inbound.SenderID, "profile": wire.Object{"name": inbound.SenderName}}
	message := wire.Object{"id": "wamid." + rand.Text(), "timestamp": strconv.FormatInt(time.Now().Unix(), 10)}
	if !strings.Contains(inbound.SenderID, ".") {
		contact["user_id"], contact["wa_id"], message["from"] = "AR."+inbound.SenderID, inbound.SenderID, inbound.SenderID
	}
	message["from_user_id"] = contact["user_id"]

	mediaID := rand.Text()
	n.media.Store(mediaID, inbound.Data)
	switch {
	case inbound.Data == nil:
		message["type"], message["text"] = "text", wire.Object{"body": inbound.Text}
	case inbound.IsPhoto():
		message["type"], message["image"] = "image", wire.Object{"id": mediaID, "mime_type": "image/jpeg"}
	default:
		message["type"] = "document"
		message["document"] = wire.Object{"id": mediaID, "mime_type": "application/pdf", "filename": inbound.FileName}
	}
	return wire.Object{"contacts": []wire.Object{contact}, "messages": []wire.Object{message}}
}

func (n *Number) postValues(values ...wire.Object) error {
	entries := make([]wire.Object, len(values))
	for index, value := range values {
		value["messaging_product"] = "whatsapp"
		value["metadata"] = wire.Object{"display_phone_number": n.id, "phone_number_id": n.id}
		entries[index] = wire.Object{"id": n.id, "changes": []wire.Object{{"field": "messages", "value": value}}}
	}
	encoded := wire.EncodeJSON(wire.Object{"object": "whatsapp_business_account", "entry": entries})
	body := []byte(jsonEscaper.Replace(string(encoded)))
	n.lastWebhook.Store(body)
	return n.postBody(body)
}

func (n *Number) postBody(body []byte) error {
	mac := hmac.New(sha256.New, []byte(AppSecret))
	mac.Write(body)
	webhookURL, _ := n.webhookURL.Load().(string)
	return wire.PostWebhook(webhookURL, "X-Hub-Signature-256", fmt.Sprintf("sha256=%x", mac.Sum(nil)), body)
}
