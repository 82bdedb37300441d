// Package whatsappsim simulates the WhatsApp Cloud API. Every phone number id exists, and is also the number.
package whatsappsim

import (
	"cmp"
	"crypto/rand"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"

	"hornero/internal/channels/sim/wire"
)

// The app's secret, and the start of each access token, which ends with the phone number id.
const (
	AppSecret         = "simulated-app-secret"
	AccessTokenPrefix = "simulated-access-token-"
)

// Server is the simulator. Its accounts are keyed by phone number id.
type Server struct {
	wire.Accounts[Number]
	URL string
}

// Number is one business phone number.
type Number struct {
	wire.Faults
	wire.Outbox
	IsTokenRevoked atomic.Bool

	id string
	// media maps a media id to its bytes, and references a sent message's id to its callback data.
	media, references sync.Map
	// openWindows holds the chats that have written, to which free text may be sent.
	openWindows sync.Map
	lookupCount atomic.Int32
	webhookURL  atomic.Value
	lastWebhook atomic.Value
}

// StartServer listens on a free loopback port until the process ends.
func StartServer() *Server {
	server := &Server{Accounts: wire.Accounts[Number]{Create: func(id string) *Number { return &Number{id: id} }}}
	mux := http.NewServeMux()
	for pattern, handle := range map[string]func(*Number, http.ResponseWriter, *http.Request){
		"GET /{id}":                  (*Number).serveNode,
		"GET /attachments/{id}":      (*Number).serveMedia,
		"POST /{id}/subscribed_apps": (*Number).subscribeApp,
		"POST /{id}/media":           (*Number).uploadMedia,
		"POST /{id}/messages":        (*Number).sendMessage,
	} {
		mux.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
			token := strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
			id, isWellFormed := strings.CutPrefix(token, AccessTokenPrefix)
			if number := server.GetAccount(id); !isWellFormed || number.IsTokenRevoked.Load() {
				// Meta quotes the token too.
				wire.WriteJSON(writer, http.StatusUnauthorized, buildError(190, "Malformed access token "+token))
			} else if !number.ServeFault(writer, request) {
				handle(number, writer, request)
			}
		})
	}
	server.URL = httptest.NewServer(mux).URL
	return server
}

// NewFault returns the response that has a Graph error code. Throttling, too, has status 400.
func NewFault(code int) wire.Fault {
	return wire.Fault{Status: http.StatusBadRequest, Body: buildError(code, "Simulated error")}
}

// FailNextSend makes the next message fail, for its recipient or for throttling.
func (n *Number) FailNextSend(isPermanent bool) {
	if isPermanent {
		n.InjectFaults("/messages", NewFault(131026))
	} else {
		n.InjectFaults("/messages", NewFault(130429))
	}
}

func buildError(code int, message string) wire.Object {
	return wire.Object{"error": wire.Object{"message": message, "type": "OAuthException", "code": code}}
}

func writeError(writer http.ResponseWriter, code int, message string) {
	wire.WriteJSON(writer, http.StatusBadRequest, buildError(code, message))
}

func (n *Number) findMedia(id string) ([]byte, bool) {
	value, _ := n.media.Load(id)
	data, exists := value.([]byte)
	return data, exists
}

// serveNode describes the phone number or a media object, whose file_size alternates between its two JSON types.
func (n *Number) serveNode(writer http.ResponseWriter, request *http.Request) {
	id := request.PathValue("id")
	if id == n.id {
		wire.WriteJSON(writer, http.StatusOK, wire.Object{"id": id, "display_phone_number": "+" + id})
		return
	}
	data, exists := n.findMedia(id)
	if !exists {
		writeError(writer, 100, "Unsupported get request")
		return
	}
	media := wire.Object{
		"id": id, "url": "http://" + request.Host + "/attachments/" + id,
		"sha256": fmt.Sprintf("%x", sha256.Sum256(data)), "file_size": len(data),
	}
	if n.lookupCount.Add(1)%2 == 0 {
		media["file_size"] = strconv.Itoa(len(data))
	}
	wire.WriteJSON(writer, http.StatusOK, media)
}

func (n *Number) serveMedia(writer http.ResponseWriter, request *http.Request) {
	data, _ := n.findMedia(request.PathValue("id"))
	wire.WriteBytes(writer, data)
}

func (n *Number) subscribeApp(writer http.ResponseWriter, _ *http.Request) {
	wire.WriteJSON(writer, http.StatusOK, wire.Object{"success": true})
}

func (n *Number) uploadMedia(writer http.ResponseWriter, request *http.Request) {
	upload, err := wire.ReadUpload(request, "file")
	if err != nil || upload.ContentType != request.FormValue("type") || request.FormValue("messaging_product") != "whatsapp" {
		writeError(writer, 131053, "Media upload error")
		return
	}
	id := rand.Text()
	n.media.Store(id, upload.Data)
	wire.WriteJSON(writer, http.StatusOK, wire.Object{"id": id})
}

type template struct {
	Name       string
	Language   struct{ Code string }
	Components []struct {
		Parameters [1]struct {
			Text     string
			Document struct{ ID, Filename string }
		}
	}
}

func (n *Number) sendMessage(writer http.ResponseWriter, request *http.Request) {
	var message struct {
		To, Recipient, Type string
		CallbackData        string `json:"biz_opaque_callback_data"`
		Text                struct{ Body string }
		Template            template
	}
	err := json.NewDecoder(request.Body).Decode(&message)
	phoneNumber, hasPlusSign := strings.CutPrefix(message.To, "+")
	if err != nil || !hasPlusSign && message.Recipient == "" {
		writeError(writer, 100, "Invalid parameter")
		return
	}

	sent := wire.Outbound{
		MessageID: "wamid." + rand.Text(),
		ChatID:    cmp.Or(phoneNumber, message.Recipient),
		Text:      message.Text.Body,
	}
	errorCode := 0
	if message.Type == "template" {
		errorCode = n.renderTemplate(&sent, message.Template)
	} else if _, isOpen := n.openWindows.Load(sent.ChatID); !isOpen {
		errorCode = 131047
	}
	if errorCode != 0 {
		writeError(writer, errorCode, "Message rejected")
		return
	}
	n.references.Store(sent.MessageID, message.CallbackData)
	n.RecordMessage(sent)
	wire.WriteJSON(writer, http.StatusOK, wire.Object{"messages": []wire.Object{{"id": sent.MessageID}}})
}

// renderTemplate fills sent from the one approved template: a document header and one body variable.
func (n *Number) renderTemplate(sent *wire.Outbound, t template) (errorCode int) {
	if t.Name != "recibo_de_sueldo" || t.Language.Code != "es_AR" {
		return 132001
	}
	if len(t.Components) != 2 || t.Components[1].Parameters[0].Text == "" {
		return 132000
	}
	document := t.Components[0].Parameters[0].Document
	data, exists := n.findMedia(document.ID)
	if !exists {
		return 131053
	}
	sent.Text, sent.FileName, sent.Data = t.Components[1].Parameters[0].Text, document.Filename, data
	return 0
}
