// Package audit reads the audit log, which package command writes.
package audit

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	api "hornero/api/auditapi"
	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/audit/db"
	"hornero/internal/command"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
)

// Service implements the audit routes.
type Service struct {
	runner *command.Runner
}

// NewService returns the audit service.
func NewService(runner *command.Runner) *Service {
	return &Service{runner: runner}
}

type eventKey struct {
	At time.Time
	ID uuid.UUID
}

// ListAuditEvents handles GET /audit-events.
func (s *Service) ListAuditEvents(
	ctx context.Context, request api.ListAuditEventsRequestObject,
) (api.ListAuditEventsResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	rangeEnd := optional.GetOr(params.DateTo, calendar.MaxDate).AddDays(1).GetStart(scope.Location)
	page, err := pagination.Parse(params.Cursor, params.Limit, eventKey{At: rangeEnd})
	if err != nil {
		return nil, err
	}

	actionEntity, verb := splitAction(params.Action)
	rows, err := db.New(s.runner.Pool).ListAuditEvents(ctx, db.ListAuditEventsParams{
		OrgID:           scope.OrgID,
		CompanyIDs:      scope.CompanyIDs,
		SeesAllUsers:    scope.HasPermission(commonapi.PermissionRolesManage),
		ViewAllEntities: scope.ListViewAllEntities(),
		CallerID:        scope.UserID,
		FromAt:          optional.GetOr(params.DateFrom, calendar.MinDate).GetStart(scope.Location),
		CompanyID:       params.CompanyID,
		Entity:          optional.Convert[string](params.Entity),
		EntityID:        params.EntityID,
		UserID:          params.UserID,
		ActionEntity:    actionEntity,
		Verb:            verb,
		AfterAt:         page.After.At,
		AfterID:         page.After.ID,
		RowLimit:        page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list audit events: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapEvent, func(row db.ListAuditEventsRow) eventKey {
		return eventKey{At: row.AuditEvent.At, ID: row.AuditEvent.ID}
	})
	return api.ListAuditEvents200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// splitAction parses "invoice.void" or "void". A part that action does not name is nil.
func splitAction(action *string) (entity, verb *string) {
	if action == nil {
		return nil, nil
	}
	if entityName, verbName, found := strings.Cut(*action, "."); found {
		return &entityName, &verbName
	}
	return nil, action
}

func mapEvent(row db.ListAuditEventsRow) api.AuditEvent {
	event := row.AuditEvent
	return api.AuditEvent{
		ID:        event.ID,
		OrgID:     event.OrgID,
		CompanyID: event.CompanyID,
		UserID:    event.UserID,
		UserName:  row.UserName,
		At:        event.At,
		Action:    event.Entity + "." + event.Verb,
		Verb:      commonapi.Verb(event.Verb),
		Entity:    commonapi.Entity(event.Entity),
		EntityID:  event.EntityID,
		Label:     event.Label,
		Before:    event.Before,
		After:     event.After,
	}
}
