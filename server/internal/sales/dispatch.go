package sales

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/api/notificationsapi"
	api "hornero/api/salesapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/notifications"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/sales/db"
)

// ListDrivers handles GET /drivers.
func (s *Service) ListDrivers(
	ctx context.Context, request api.ListDriversRequestObject,
) (api.ListDriversResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	page, err := pagination.ParseByName(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListDrivers(ctx, db.ListDriversParams{
		OrgID: scope.OrgID, CompanyIDs: scope.FilterCompanies(params.CompanyID),
		Search: postgres.BuildSearchPattern(params.Search), AfterName: page.After.Name, AfterID: page.After.ID,
		RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list drivers: %w", err)
	}
	items, nextCursor := pagination.Build(page, rows,
		func(row db.ListDriversRow) api.Driver { return api.Driver{ID: row.UserID, FullName: row.FullName} },
		func(row db.ListDriversRow) pagination.NameKey {
			return pagination.NameKey{Name: row.SearchText, ID: row.UserID}
		},
	)
	return api.ListDrivers200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// DispatchOrder handles POST /orders/{id}/dispatch.
func (s *Service) DispatchOrder(
	ctx context.Context, request api.DispatchOrderRequestObject,
) (api.DispatchOrderResponseObject, error) {
	order, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Order, error) {
		return dispatchOrder(ctx, tx, request.ID, *request.Body)
	})
	return api.DispatchOrder200JSONResponse(order), err
}

// DispatchOrders handles POST /order-dispatches.
func (s *Service) DispatchOrders(
	ctx context.Context, request api.DispatchOrdersRequestObject,
) (api.DispatchOrdersResponseObject, error) {
	err := command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		_, err := dispatchOrders(ctx, tx, *request.Body)
		return err
	})
	return api.DispatchOrders204Response{}, err
}

func dispatchOrder(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.OrderDispatch) (api.Order, error) {
	orders, err := dispatchOrders(ctx, tx, api.OrderBatchDispatch{
		DriverID: body.DriverID, Orders: []api.OrderVersion{{ID: id, Version: body.Version}},
	})
	if err != nil {
		return api.Order{}, err
	}
	return orders[0], nil
}

func dispatchOrders(ctx context.Context, tx *command.Tx, body api.OrderBatchDispatch) ([]api.Order, error) {
	orders, err := lockDispatchableOrders(ctx, tx, body.Orders)
	if err != nil {
		return nil, err
	}
	// Each company's totals lock is taken in the order of the company ids.
	slices.SortStableFunc(orders, func(a, b api.Order) int { return bytes.Compare(a.CompanyID[:], b.CompanyID[:]) })
	for index, order := range orders {
		if orders[index], err = assignDriver(ctx, tx, order, body.DriverID); err != nil {
			return nil, err
		}
	}

	label := orders[0].CustomerName
	if len(orders) > 1 {
		label += fmt.Sprintf(" (+%d)", len(orders)-1)
	}
	return orders, notifications.Send(ctx, tx, notifications.Notification{
		Kind: notificationsapi.NotificationKindOrdersAssigned, Entity: commonapi.EntityOrder, EntityID: orders[0].ID,
		CompanyID: orders[0].CompanyID, UserIDs: []uuid.UUID{body.DriverID}, Label: label,
	})
}

func lockDispatchableOrders(ctx context.Context, tx *command.Tx, references []api.OrderVersion) ([]api.Order, error) {
	ids := make([]uuid.UUID, len(references))
	for index, reference := range references {
		ids[index] = reference.ID
	}
	if err := lockOrderAccounts(ctx, tx, ids...); err != nil {
		return nil, err
	}
	orders, err := loadOrders(ctx, tx, ids...)
	if err != nil {
		return nil, err
	}

	for _, reference := range references {
		index := slices.IndexFunc(orders, func(order api.Order) bool { return order.ID == reference.ID })
		if index < 0 || !canViewOrder(tx.Scope, orders[index]) {
			return nil, apperror.NotFound(commonapi.EntityOrder, reference.ID)
		}
		err := checkOrderState(orders[index], reference.Version, api.OrderStatusConfirmed, api.OrderStatusOutForDelivery)
		if err != nil {
			return nil, err
		}
	}
	return orders, nil
}

func assignDriver(ctx context.Context, tx *command.Tx, before api.Order, driverID uuid.UUID) (api.Order, error) {
	driver, err := getCompanyMember(ctx, tx, before.CompanyID, driverID)
	if err != nil {
		return api.Order{}, err
	}
	if !slices.Contains(driver.Permissions, commonapi.PermissionDeliveriesDeliver) {
		return api.Order{}, apperror.InvalidField("driver_id", "not_a_driver", "user %s lacks deliveries.deliver", driverID)
	}
	order := before
	order.Status, order.DriverID, order.DriverName = api.OrderStatusOutForDelivery, &driverID, &driver.FullName
	if err := saveStatus(ctx, tx, order, nil); err != nil {
		return api.Order{}, err
	}
	return recordOrderChange(ctx, tx, commonapi.VerbDispatch, before)
}
