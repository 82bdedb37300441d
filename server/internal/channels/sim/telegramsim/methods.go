// Package telegramsim simulates the Telegram Bot API. A token "<id>:<username>-simulated-secret" opens that bot.
package telegramsim

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"regexp"
	"strconv"
	"sync"
	"sync/atomic"
	"time"

	"hornero/internal/channels"
	"hornero/internal/channels/sim/wire"
)

// TokenSuffix ends every valid token.
const TokenSuffix = "-simulated-secret"

var pathPattern = regexp.MustCompile(`^(/file)?/bot(\d+):(\w+)` + TokenSuffix + `/(.+)$`)

// Server is the simulator. Its accounts are keyed by username.
type Server struct {
	wire.Accounts[Bot]
	URL string
}

// Bot is one bot.
type Bot struct {
	wire.Faults
	wire.Outbox

	username string
	// files maps a file id to its bytes.
	files sync.Map
	// lastMessageID starts at the current time, so that ids do not repeat after a restart.
	lastMessageID atomic.Int64
	pollCount     atomic.Int64

	mutex          sync.Mutex
	webhook        parameters
	lastUpdate     update
	pendingUpdates []update
}

// parameters holds those of every method with a JSON body.
type parameters struct {
	URL         string
	SecretToken string `json:"secret_token"`
	Offset      int64
	Timeout     int
	FileID      string      `json:"file_id"`
	ChatID      json.Number `json:"chat_id"`
	Text        string
}

// StartServer listens on a free loopback port until the process ends.
func StartServer() *Server {
	server := &Server{Accounts: wire.Accounts[Bot]{Create: newBot}}
	server.URL = httptest.NewServer(http.HandlerFunc(server.serveRequest)).URL
	return server
}

// NewFault returns an error response. A 429 asks for a retry after one second.
func NewFault(status int, description string) wire.Fault {
	body := wire.Object{"ok": false, "error_code": status, "description": description}
	if status != http.StatusTooManyRequests {
		return wire.Fault{Status: status, Body: body}
	}
	body["parameters"] = wire.Object{"retry_after": 1}
	return wire.Fault{Status: status, Body: body, Header: http.Header{"Retry-After": {"1"}}}
}

// FailNextSend makes the next document fail, for its recipient or for an outage.
func (b *Bot) FailNextSend(isPermanent bool) {
	if isPermanent {
		b.InjectFaults("/sendDocument", NewFault(http.StatusForbidden, "Forbidden: bot was blocked by the user"))
	} else {
		b.InjectFaults("/sendDocument", NewFault(http.StatusBadGateway, "Bad Gateway"))
	}
}

func newBot(username string) *Bot {
	bot := &Bot{username: username, lastUpdate: update{UpdateID: firstUpdateID}}
	bot.lastMessageID.Store(time.Now().UnixMilli())
	return bot
}

func (s *Server) serveRequest(writer http.ResponseWriter, request *http.Request) {
	match := pathPattern.FindStringSubmatch(request.URL.Path)
	if match == nil {
		writeError(writer, http.StatusUnauthorized, "Unauthorized")
		return
	}
	isDownload, botID, bot, resource := match[1] != "", match[2], s.GetAccount(match[3]), match[4]

	switch {
	case bot.ServeFault(writer, request):
	case isDownload:
		wire.WriteBytes(writer, bot.getFile(resource))
	case resource == "getMe":
		writeResult(writer, wire.Object{"id": json.Number(botID), "is_bot": true, "username": bot.username})
	case resource == "sendDocument":
		bot.sendDocument(writer, request)
	default:
		bot.serveMethod(writer, request, resource)
	}
}

func (b *Bot) serveMethod(writer http.ResponseWriter, request *http.Request, method string) {
	var input parameters
	if err := json.NewDecoder(request.Body).Decode(&input); err != nil {
		writeError(writer, http.StatusBadRequest, "Bad Request: "+err.Error())
		return
	}

	switch method {
	case "setWebhook", "deleteWebhook":
		b.setWebhook(input)
		writeResult(writer, true)
	case "getWebhookInfo":
		writeResult(writer, wire.Object{"url": b.GetWebhookURL(), "pending_update_count": 0})
	case "getUpdates":
		b.serveUpdates(writer, request, input)
	case "getFile":
		if len(b.getFile(input.FileID)) > channels.MaxFileSize {
			writeError(writer, http.StatusBadRequest, "Bad Request: file is too big")
		} else {
			writeResult(writer, wire.Object{"file_id": input.FileID, "file_path": input.FileID})
		}
	case "sendMessage":
		b.acceptMessage(writer, wire.Outbound{ChatID: input.ChatID.String(), Text: input.Text})
	default:
		writeError(writer, http.StatusNotFound, "Not Found")
	}
}

func (b *Bot) sendDocument(writer http.ResponseWriter, request *http.Request) {
	upload, err := wire.ReadUpload(request, "document")
	if err != nil {
		writeError(writer, http.StatusBadRequest, "Bad Request: there is no document in the request")
		return
	}
	b.acceptMessage(writer, wire.Outbound{
		ChatID: request.FormValue("chat_id"), Text: request.FormValue("caption"), FileName: upload.Name, Data: upload.Data,
	})
}

func (b *Bot) acceptMessage(writer http.ResponseWriter, message wire.Outbound) {
	id := b.lastMessageID.Add(1)
	message.MessageID = message.ChatID + ":" + strconv.FormatInt(id, 10)
	b.RecordMessage(message)
	writeResult(writer, wire.Object{"message_id": id, "chat": wire.Object{"id": json.Number(message.ChatID)}})
}

func (b *Bot) getFile(id string) []byte {
	value, _ := b.files.Load(id)
	data, _ := value.([]byte)
	return data
}

func writeResult(writer http.ResponseWriter, result any) {
	wire.WriteJSON(writer, http.StatusOK, wire.Object{"ok": true, "result": result})
}

func writeError(writer http.ResponseWriter, status int, description string) {
	wire.WriteJSON(writer, status, NewFault(status, description).Body)
}
