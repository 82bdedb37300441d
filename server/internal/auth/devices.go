package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	api "hornero/api/authapi"
	"hornero/internal/access"
	"hornero/internal/auth/db"
	"hornero/internal/command"
	"hornero/internal/platform/pagination"
)

// ListDevices handles GET /devices.
func (s *Service) ListDevices(
	ctx context.Context, request api.ListDevicesRequestObject,
) (api.ListDevicesResponseObject, error) {
	scope := access.GetScope(ctx)
	page, err := pagination.ParseByID(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListSessions(ctx, db.ListSessionsParams{
		UserID: scope.UserID, AfterID: page.After, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list sessions of user %s: %w", scope.UserID, err)
	}

	mapDevice := func(row db.Session) api.Device {
		return api.Device{
			ID:         row.ID,
			Name:       row.DeviceName,
			SignedInAt: row.CreatedAt,
			LastUsedAt: row.LastUsedAt,
			IsCurrent:  row.ID == scope.SessionID,
		}
	}
	items, nextCursor := pagination.Build(page, rows, mapDevice, func(row db.Session) uuid.UUID { return row.ID })
	return api.ListDevices200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// SignOutDevice handles DELETE /devices/{id}.
func (s *Service) SignOutDevice(
	ctx context.Context, request api.SignOutDeviceRequestObject,
) (api.SignOutDeviceResponseObject, error) {
	return api.SignOutDevice204Response{}, command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		return endSession(ctx, tx, request.ID)
	})
}
