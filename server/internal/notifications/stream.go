package notifications

import (
	"context"
	"slices"
	"time"

	"github.com/gorilla/websocket"

	"hornero/api/commonapi"
	api "hornero/api/notificationsapi"
	"hornero/internal/access"
	"hornero/internal/platform/live"
)

const (
	heartbeatInterval = 25 * time.Second
	pongTimeout       = 60 * time.Second
	// flushDelay merges a burst of writes into one message, and so into one refetch.
	flushDelay = 150 * time.Millisecond
)

// eventStream is one authenticated WebSocket. Only forwardEvents' goroutine writes messages to it.
type eventStream struct {
	connection *websocket.Conn
	auth       Authenticator
	scope      access.Scope

	pendingEntities []commonapi.Entity
	// flushTimer is nil while pendingEntities is empty.
	flushTimer <-chan time.Time
}

// forwardEvents returns when the client disconnects, its access ends or shutdown is closed.
func (s *eventStream) forwardEvents(ctx context.Context, subscription *live.Subscription, shutdown <-chan struct{}) error {
	readError := make(chan error, 1)
	go func() { readError <- readUntilClosed(s.connection) }()
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()

	err := s.sendMessage(api.LiveMessageTypeReady)
	for err == nil {
		select {
		case <-shutdown:
			return nil
		case err = <-readError:
		case event := <-subscription.Events:
			err = s.handleEvent(ctx, event)
		case <-s.flushTimer:
			err = s.sendMessage(api.LiveMessageTypeChanged, s.pendingEntities...)
			s.pendingEntities, s.flushTimer = nil, nil
		case <-subscription.Missed:
			err = s.reloadScope(ctx, api.LiveMessageTypeReady)
		case <-heartbeat.C:
			err = s.sendHeartbeat(ctx)
		}
	}
	return err
}

func (s *eventStream) handleEvent(ctx context.Context, event live.Event) error {
	if s.mayChangeAccess(event) {
		if err := s.reloadScope(ctx, api.LiveMessageTypeAccessChanged); err != nil {
			return err
		}
	}

	isVisible := s.scope.CanViewRecord(event.Entity, event.CompanyID, event.OwnerIDs) ||
		s.scope.CanPickRecord(event.Entity, event.CompanyID)
	if isVisible && !slices.Contains(s.pendingEntities, event.Entity) {
		s.pendingEntities = append(s.pendingEntities, event.Entity)
		if s.flushTimer == nil {
			s.flushTimer = time.After(flushDelay)
		}
	}
	return nil
}

func (s *eventStream) mayChangeAccess(event live.Event) bool {
	switch event.Entity {
	case commonapi.EntitySession, commonapi.EntityUser:
		return slices.Contains(event.OwnerIDs, s.scope.UserID)
	case commonapi.EntityCompany:
		return s.scope.HasCompany(event.CompanyID)
	default:
		return false
	}
}

// sendHeartbeat also reloads the scope, so that a revoked stream ends even while Redis is down.
func (s *eventStream) sendHeartbeat(ctx context.Context) error {
	if err := s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.reloadScope(ctx, api.LiveMessageTypeHeartbeat)
}

// reloadScope reads the current scope and then sends a message of messageType. It returns a 401 or 403 error
// when the session or the membership has ended.
func (s *eventStream) reloadScope(ctx context.Context, messageType api.LiveMessageType) error {
	scope, err := s.auth.LoadScope(ctx, s.scope.UserID, s.scope.SessionID, &s.scope.OrgID)
	if err != nil {
		return err
	}
	s.scope = scope
	return s.sendMessage(messageType)
}

func (s *eventStream) sendMessage(messageType api.LiveMessageType, entities ...commonapi.Entity) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(api.LiveMessage{Type: messageType, Entities: entities})
}

// readUntilClosed discards the client's messages. gorilla handles pong and close frames only during a read.
func readUntilClosed(connection *websocket.Conn) error {
	extendDeadline := func() error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(func(string) error { return extendDeadline() })

	err := extendDeadline()
	for err == nil {
		_, _, err = connection.NextReader()
	}
	return err
}
