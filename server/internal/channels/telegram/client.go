// Package telegram is a client of the Telegram Bot API.
package telegram

import (
	"context"
	"encoding/json"
	"net/http"
	"strconv"
	"strings"

	api "hornero/api/channelsapi"
	"hornero/internal/channels"
)

// ProductionURL is Telegram's service.
const ProductionURL = "https://api.telegram.org"

const longPollSeconds = 25

// allowedUpdates is always sent, because Telegram otherwise keeps the bot's previous filter.
var allowedUpdates = []string{"message", "my_chat_member"}

// Client acts as one bot.
type Client struct {
	BaseURL string
	Token   string
}

type object = map[string]any

// GetAccount returns the bot.
func (c Client) GetAccount(ctx context.Context) (channels.Account, error) {
	var bot user
	err := c.callMethod(ctx, "getMe", object{}, &bot)
	return channels.Account{ID: formatID(bot.ID), Name: "@" + bot.Username}, err
}

// SetWebhook makes Telegram post each update to webhookURL with secretToken.
func (c Client) SetWebhook(ctx context.Context, webhookURL, secretToken string) error {
	parameters := object{"url": webhookURL, "secret_token": secretToken, "allowed_updates": allowedUpdates}
	return c.callMethod(ctx, "setWebhook", parameters, nil)
}

// DeleteWebhook keeps the pending updates for PollUpdates.
func (c Client) DeleteWebhook(ctx context.Context) error {
	return c.callMethod(ctx, "deleteWebhook", object{}, nil)
}

// CheckWebhook returns an error unless the bot's webhook ends with webhookPath and takes its updates.
func (c Client) CheckWebhook(ctx context.Context, webhookPath string) error {
	var info struct {
		URL                string
		PendingUpdateCount int    `json:"pending_update_count"`
		LastErrorMessage   string `json:"last_error_message"`
	}
	switch err := c.callMethod(ctx, "getWebhookInfo", object{}, &info); {
	case err != nil:
		return err
	case info.URL == "":
		return channels.NewError(api.ChannelFailureWebhookUnreachable, "bot has no webhook")
	case !strings.HasSuffix(info.URL, webhookPath):
		return channels.NewError(api.ChannelFailureBotInUse, "bot's webhook points to another application")
	case info.PendingUpdateCount > 0 && info.LastErrorMessage != "":
		return channels.NewError(api.ChannelFailureWebhookUnreachable, "%s", info.LastErrorMessage)
	}
	return nil
}

// PollUpdates confirms the updates below offset and waits for others. Store the events before passing nextOffset.
// nextOffset is 0 when nothing is left to confirm, because update ids can restart lower after an idle week.
func (c Client) PollUpdates(ctx context.Context, offset int64) (events channels.Events, nextOffset int64, err error) {
	var updates []update
	parameters := object{"offset": offset, "timeout": longPollSeconds, "allowed_updates": allowedUpdates}
	if err := c.callMethod(ctx, "getUpdates", parameters, &updates); err != nil {
		return events, 0, err
	}
	for _, received := range updates {
		events, nextOffset = received.appendEvents(events), received.UpdateID+1
	}
	return events, nextOffset, nil
}

// DownloadFile returns the content of fileID.
func (c Client) DownloadFile(ctx context.Context, fileID string) ([]byte, error) {
	var file struct {
		FilePath string `json:"file_path"`
	}
	if err := c.callMethod(ctx, "getFile", object{"file_id": fileID}, &file); err != nil {
		return nil, err
	}
	fileURL := c.BaseURL + "/file/bot" + c.Token + "/" + file.FilePath
	response, err := channels.SendRequest(ctx, channels.Request{Method: http.MethodGet, URL: fileURL})
	if err == nil && response.Status != http.StatusOK {
		return nil, channels.NewError(api.ChannelFailureServiceUnreachable, "file URL returned status %d", response.Status)
	}
	return response.Body, err
}

// SendText sends text with no markup.
func (c Client) SendText(ctx context.Context, chatID, text string) error {
	return c.callMethod(ctx, "sendMessage", object{"chat_id": json.Number(chatID), "text": text}, nil)
}

// SendDocument sends document. It returns "<chat id>:<message id>", since message ids repeat across chats.
func (c Client) SendDocument(ctx context.Context, chatID string, document channels.OutgoingDocument) (string, error) {
	body, err := channels.EncodeUpload(map[string]string{"chat_id": chatID, "caption": document.Caption}, "document", document)
	if err != nil {
		return "", err
	}
	var sent message
	if err := c.postBody(ctx, "sendDocument", body, &sent); err != nil {
		return "", err
	}
	return sent.getUniqueID(), nil
}

// BuildChatURL returns the link that opens the bot accountName and sends it "/start <payload>".
func BuildChatURL(accountName, payload string) string {
	return "https://t.me/" + strings.TrimPrefix(accountName, "@") + "?start=" + payload
}

func (c Client) callMethod(ctx context.Context, method string, parameters object, result any) error {
	body, err := channels.EncodeJSON(parameters)
	if err != nil {
		return err
	}
	return c.postBody(ctx, method, body, result)
}

func (c Client) postBody(ctx context.Context, method string, body channels.Body, result any) error {
	methodURL := c.BaseURL + "/bot" + c.Token + "/" + method
	response, err := channels.SendRequest(ctx, channels.Request{Method: http.MethodPost, URL: methodURL, Body: body})
	if err != nil {
		return err
	}

	envelope := struct {
		OK          bool
		Description string
		Result      any
	}{Result: result}
	if err := response.DecodeJSON(&envelope); err != nil || envelope.OK {
		return err
	}
	if strings.Contains(envelope.Description, "file is too big") {
		return channels.ErrTooLarge
	}
	code := classifyError(response.Status, envelope.Description)
	return channels.NewError(code, "Telegram %s: %s", method, envelope.Description).RedactSecret(c.Token)
}

func classifyError(status int, description string) api.ChannelFailure {
	switch {
	case status == http.StatusForbidden || strings.Contains(description, "chat not found"):
		return api.ChannelFailureRecipientRefused
	case status == http.StatusNotFound:
		return api.ChannelFailureCredentialsRejected
	case status == http.StatusConflict:
		return api.ChannelFailureBotInUse
	case strings.Contains(description, "bad webhook"):
		return api.ChannelFailureWebhookUnreachable
	case strings.Contains(description, "temporarily unavailable"):
		return api.ChannelFailureServiceUnreachable
	default:
		return channels.ClassifyStatus(status)
	}
}

func formatID(id int64) string { return strconv.FormatInt(id, 10) }
