package notifications

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	api "hornero/api/notificationsapi"
	"hornero/internal/platform/apperror"
)

const (
	credentialsTimeout = 10 * time.Second
	writeTimeout       = 10 * time.Second
	maxMessageSize     = 4096
	// closeCodeOffset maps an HTTP status to a close code in the private range of RFC 6455: 401 to 4401.
	closeCodeOffset = 4000
)

// Any origin may connect, because the credential is a token in the first message and never a cookie.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// socketResponse is a response that takes the connection over.
type socketResponse func(writer http.ResponseWriter)

func (serve socketResponse) VisitOpenLiveSocketResponse(writer http.ResponseWriter) error {
	serve(writer)
	return nil
}

// OpenLiveSocket handles GET /live.
func (s *Service) OpenLiveSocket(
	ctx context.Context, _ api.OpenLiveSocketRequestObject,
) (api.OpenLiveSocketResponseObject, error) {
	request := ctx.Value(gin.ContextRequestKey).(*http.Request)
	if !websocket.IsWebSocketUpgrade(request) {
		return nil, apperror.Invalid("validation_failed", "request is not a WebSocket handshake")
	}
	return socketResponse(func(writer http.ResponseWriter) { s.serveSocket(writer, request) }), nil
}

func (s *Service) serveSocket(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	defer connection.Close()
	connection.SetReadLimit(maxMessageSize)

	closeMessage := buildCloseMessage(s.streamEvents(request.Context(), connection))
	// The write fails when the client has already gone.
	_ = connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
}

// streamEvents authenticates connection and forwards events until either side ends it.
func (s *Service) streamEvents(ctx context.Context, connection *websocket.Conn) error {
	credentials, err := readCredentials(connection)
	if err != nil {
		return err
	}

	// Subscribing first leaves no gap in which a change to the loaded scope would go unnoticed.
	subscription, unsubscribe := s.hub.Subscribe(credentials.OrgID)
	defer unsubscribe()
	scope, err := s.auth.Authenticate(ctx, credentials.AccessToken, &credentials.OrgID)
	if err != nil {
		return err
	}

	stream := &eventStream{connection: connection, auth: s.auth, scope: scope}
	return stream.forwardEvents(ctx, subscription, s.hub.Done())
}

func readCredentials(connection *websocket.Conn) (credentials api.LiveCredentials, err error) {
	if err := connection.SetReadDeadline(time.Now().Add(credentialsTimeout)); err != nil {
		return credentials, err
	}
	_, message, err := connection.ReadMessage()
	if err != nil {
		return credentials, err
	}
	if json.Unmarshal(message, &credentials) != nil {
		return credentials, apperror.Unauthorized("invalid_token", "first message does not match LiveCredentials")
	}
	return credentials, nil
}

func buildCloseMessage(cause error) []byte {
	if appError, ok := errors.AsType[*apperror.Error](cause); ok {
		return websocket.FormatCloseMessage(closeCodeOffset+appError.Status, appError.Body.Code)
	}
	slog.Debug("close WebSocket", "cause", cause)
	return websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
}
