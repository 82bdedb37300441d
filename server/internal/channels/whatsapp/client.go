// Package whatsapp is a client of the WhatsApp Cloud API.
package whatsapp

import (
	"context"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"encoding/json"
	"net/http"
	"net/url"
	"strings"

	api "hornero/api/channelsapi"
	"hornero/internal/channels"
)

// Endpoint holds the only two origins that receive the access token.
type Endpoint struct {
	GraphURL string
	MediaURL string
}

// ProductionEndpoint is Meta's service.
var ProductionEndpoint = Endpoint{GraphURL: "https://graph.facebook.com/v24.0", MediaURL: "https://lookaside.fbsbx.com"}

// Client acts as one business phone number.
type Client struct {
	Endpoint          Endpoint
	AccessToken       string
	PhoneNumberID     string
	BusinessAccountID string
	TemplateName      string
	TemplateLanguage  string
}

type object = map[string]any

// GetAccount returns the phone number.
func (c Client) GetAccount(ctx context.Context) (channels.Account, error) {
	var number struct {
		DisplayPhoneNumber string `json:"display_phone_number"`
	}
	err := c.callGraph(ctx, http.MethodGet, c.PhoneNumberID+"?fields=display_phone_number", channels.Body{}, &number)
	return channels.Account{ID: c.PhoneNumberID, Name: number.DisplayPhoneNumber}, err
}

// SubscribeApp makes the business account send its events to the app's webhook.
func (c Client) SubscribeApp(ctx context.Context) error {
	return c.callGraph(ctx, http.MethodPost, c.BusinessAccountID+"/subscribed_apps", channels.Body{}, &struct{}{})
}

// DownloadFile returns the content of mediaID. Each call asks for a new URL, since one lasts 5 minutes.
func (c Client) DownloadFile(ctx context.Context, mediaID string) ([]byte, error) {
	var media struct {
		URL    string `json:"url"`
		SHA256 string `json:"sha256"`
		// FileSize arrives as a number or as a string.
		FileSize json.Number `json:"file_size"`
	}
	if err := c.callGraph(ctx, http.MethodGet, url.PathEscape(mediaID), channels.Body{}, &media); err != nil {
		return nil, err
	}
	if size, err := media.FileSize.Int64(); err == nil && size > channels.MaxFileSize {
		return nil, channels.ErrTooLarge
	}
	if !strings.HasPrefix(media.URL, c.Endpoint.MediaURL+"/") {
		return nil, channels.NewError(api.ChannelFailureRequestRejected, "media URL is outside %s", c.Endpoint.MediaURL)
	}

	request := channels.Request{Method: http.MethodGet, URL: media.URL, BearerToken: c.AccessToken}
	response, err := channels.SendRequest(ctx, request)
	switch {
	case err != nil:
		return nil, err
	case response.Status != http.StatusOK:
		return nil, channels.NewError(api.ChannelFailureServiceUnreachable, "media URL returned status %d", response.Status)
	case media.SHA256 != "" && !matchesDigest(response.Body, media.SHA256):
		return nil, channels.NewError(api.ChannelFailureServiceUnreachable, "media %s does not match its sha256", mediaID)
	}
	return response.Body, nil
}

// SendText sends text, which WhatsApp delivers only within 24 hours of the user's last message.
func (c Client) SendText(ctx context.Context, chatID, text string) error {
	_, err := c.sendMessage(ctx, chatID, object{"type": "text", "text": object{"body": text}})
	return err
}

// SendDocument uploads document and sends it as the header of the template. Success means accepted, not delivered.
func (c Client) SendDocument(ctx context.Context, chatID string, document channels.OutgoingDocument) (string, error) {
	fields := map[string]string{"messaging_product": "whatsapp", "type": "application/pdf"}
	upload, err := channels.EncodeUpload(fields, "file", document)
	if err != nil {
		return "", err
	}
	var media struct{ ID string }
	if err := c.callGraph(ctx, http.MethodPost, c.PhoneNumberID+"/media", upload, &media); err != nil {
		return "", err
	}

	header := object{"type": "document", "document": object{"id": media.ID, "filename": document.FileName}}
	message := object{"type": "template", "template": object{
		"name":     c.TemplateName,
		"language": object{"code": c.TemplateLanguage},
		"components": []object{
			{"type": "header", "parameters": []object{header}},
			{"type": "body", "parameters": []object{{"type": "text", "text": document.TemplateParameter}}},
		},
	}}
	if document.Reference != "" {
		message["biz_opaque_callback_data"] = document.Reference
	}
	return c.sendMessage(ctx, chatID, message)
}

// BuildChatURL returns the link that opens a chat with displayNumber, with text typed in.
func BuildChatURL(displayNumber, text string) string {
	digits := strings.FieldsFunc(displayNumber, func(character rune) bool { return character < '0' || character > '9' })
	return "https://wa.me/" + strings.Join(digits, "") + "?text=" + url.QueryEscape(text)
}

// sendMessage takes as chatID a phone number with its plus sign, or a business-scoped user id.
func (c Client) sendMessage(ctx context.Context, chatID string, message object) (messageID string, err error) {
	message["messaging_product"], message["recipient_type"] = "whatsapp", "individual"
	if strings.HasPrefix(chatID, "+") {
		message["to"] = chatID
	} else {
		message["recipient"] = chatID
	}
	body, err := channels.EncodeJSON(message)
	if err != nil {
		return "", err
	}

	var result struct{ Messages []struct{ ID string } }
	if err := c.callGraph(ctx, http.MethodPost, c.PhoneNumberID+"/messages", body, &result); err != nil {
		return "", err
	}
	if len(result.Messages) == 0 {
		return "", channels.NewError(api.ChannelFailureServiceUnreachable, "response has no message id")
	}
	return result.Messages[0].ID, nil
}

func (c Client) callGraph(ctx context.Context, method, path string, body channels.Body, result any) error {
	response, err := channels.SendRequest(ctx, channels.Request{
		Method: method, URL: c.Endpoint.GraphURL + "/" + path, BearerToken: c.AccessToken, Body: body,
	})
	if err != nil {
		return err
	}
	if response.Status != http.StatusOK {
		return convertResponse(response).RedactSecret(c.AccessToken)
	}
	return response.DecodeJSON(result)
}

func matchesDigest(data []byte, digest string) bool {
	hash := sha256.Sum256(data)
	return strings.EqualFold(digest, hex.EncodeToString(hash[:])) || digest == base64.StdEncoding.EncodeToString(hash[:])
}
