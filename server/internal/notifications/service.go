// Package notifications stores each user's notifications and serves the WebSocket of live updates.
package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/notificationsapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/notifications/db"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/live"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// Authenticator is the part of auth.Service that the WebSocket uses.
type Authenticator interface {
	Authenticate(ctx context.Context, accessToken string, orgID *uuid.UUID) (access.Scope, error)
	LoadScope(ctx context.Context, userID, sessionID uuid.UUID, orgID *uuid.UUID) (access.Scope, error)
}

// Service implements the notification routes and the WebSocket.
type Service struct {
	runner *command.Runner
	hub    *live.Hub
	auth   Authenticator
}

// NewService returns a service whose WebSockets are fed by hub.
func NewService(runner *command.Runner, hub *live.Hub, auth Authenticator) *Service {
	return &Service{runner: runner, hub: hub, auth: auth}
}

// DefineCleanupJob returns the job that deletes notifications after 180 days.
func (s *Service) DefineCleanupJob() jobs.Definition {
	return jobs.DefineCleanup("delete_notifications", db.New(s.runner.Pool).DeleteOldNotifications)
}

// ListNotifications handles GET /notifications.
func (s *Service) ListNotifications(
	ctx context.Context, request api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	scope := access.GetScope(ctx)
	page, err := pagination.ParseByID(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListNotifications(ctx, db.ListNotificationsParams{
		OrgID:        scope.OrgID,
		UserID:       scope.UserID,
		CompanyIDs:   scope.CompanyIDs,
		Permissions:  listPermissionNames(scope),
		IsUnreadOnly: optional.GetOr(request.Params.Unread, false),
		AfterID:      page.After,
		RowLimit:     page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list notifications: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapNotification, func(row db.Notification) uuid.UUID { return row.ID })
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// MarkNotificationRead handles POST /notifications/{id}/read.
func (s *Service) MarkNotificationRead(
	ctx context.Context, request api.MarkNotificationReadRequestObject,
) (api.MarkNotificationReadResponseObject, error) {
	notification, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Notification, error) {
		row, err := db.New(tx).MarkNotificationRead(ctx, db.MarkNotificationReadParams{
			ID:          request.ID,
			OrgID:       tx.Scope.OrgID,
			UserID:      tx.Scope.UserID,
			CompanyIDs:  tx.Scope.CompanyIDs,
			Permissions: listPermissionNames(tx.Scope),
		})
		publishChange(tx, tx.Scope.UserID)
		return mapNotification(row), postgres.WrapLookupError(err, commonapi.EntityNotification, request.ID)
	})
	return api.MarkNotificationRead200JSONResponse(notification), err
}

// MarkAllNotificationsRead handles POST /notifications/read-all.
func (s *Service) MarkAllNotificationsRead(
	ctx context.Context, _ api.MarkAllNotificationsReadRequestObject,
) (api.MarkAllNotificationsReadResponseObject, error) {
	return api.MarkAllNotificationsRead204Response{}, command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		publishChange(tx, tx.Scope.UserID)
		return db.New(tx).MarkAllNotificationsRead(ctx, db.MarkAllNotificationsReadParams{
			OrgID: tx.Scope.OrgID, UserID: tx.Scope.UserID,
		})
	})
}

func listPermissionNames(scope access.Scope) []string {
	names := make([]string, len(scope.Permissions))
	for index, permission := range scope.Permissions {
		names[index] = string(permission)
	}
	return names
}

func mapNotification(row db.Notification) api.Notification {
	return api.Notification{
		ID:        row.ID,
		CompanyID: row.CompanyID,
		Kind:      api.NotificationKind(row.Kind),
		Entity:    commonapi.Entity(row.Entity),
		EntityID:  row.EntityID,
		Label:     row.Label,
		Period:    row.Period,
		Date:      row.Date,
		CreatedAt: row.CreatedAt,
		IsRead:    row.IsRead,
	}
}
