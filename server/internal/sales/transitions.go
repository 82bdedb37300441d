package sales

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/salesapi"
	"hornero/internal/command"
	"hornero/internal/sales/db"
)

// ConfirmOrder handles POST /orders/{id}/confirm.
func (s *Service) ConfirmOrder(
	ctx context.Context, request api.ConfirmOrderRequestObject,
) (api.ConfirmOrderResponseObject, error) {
	order, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Order, error) {
		return confirmOrder(ctx, tx, request.ID, *request.Body)
	})
	return api.ConfirmOrder200JSONResponse(order), err
}

// ReopenOrder handles POST /orders/{id}/reopen.
func (s *Service) ReopenOrder(
	ctx context.Context, request api.ReopenOrderRequestObject,
) (api.ReopenOrderResponseObject, error) {
	order, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Order, error) {
		return reopenOrder(ctx, tx, request.ID, *request.Body)
	})
	return api.ReopenOrder200JSONResponse(order), err
}

// CancelOrder handles POST /orders/{id}/cancel.
func (s *Service) CancelOrder(
	ctx context.Context, request api.CancelOrderRequestObject,
) (api.CancelOrderResponseObject, error) {
	order, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Order, error) {
		return cancelOrder(ctx, tx, request.ID, *request.Body)
	})
	return api.CancelOrder200JSONResponse(order), err
}

// RecordOrderInvoice handles POST /orders/{id}/record-invoice.
func (s *Service) RecordOrderInvoice(
	ctx context.Context, request api.RecordOrderInvoiceRequestObject,
) (api.RecordOrderInvoiceResponseObject, error) {
	order, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Order, error) {
		return recordOrderInvoice(ctx, tx, request.ID, *request.Body)
	})
	return api.RecordOrderInvoice200JSONResponse(order), err
}

// lockEditableOrder is lockOrder for the actions of a salesperson. Seeing an order as its driver is not enough.
func lockEditableOrder(
	ctx context.Context, tx *command.Tx, id uuid.UUID, version *int, statuses ...api.OrderStatus,
) (api.Order, error) {
	order, err := lockOrder(ctx, tx, id, version, statuses...)
	if err != nil || order.SalespersonID == tx.Scope.UserID {
		return order, err
	}
	return order, tx.Scope.RequirePermission(commonapi.PermissionOrdersViewAll, commonapi.PermissionOrdersDispatch)
}

func confirmOrder(ctx context.Context, tx *command.Tx, id uuid.UUID, body commonapi.ActionRequest) (api.Order, error) {
	before, err := lockEditableOrder(ctx, tx, id, body.Version, api.OrderStatusDraft)
	if err != nil {
		return api.Order{}, err
	}
	if err := saveStatus(ctx, tx, buildUnassignedOrder(before, api.OrderStatusConfirmed), nil); err != nil {
		return api.Order{}, err
	}
	if err := saveLastOrder(ctx, tx, before); err != nil {
		return api.Order{}, err
	}
	return recordOrderChange(ctx, tx, commonapi.VerbConfirm, before)
}

func reopenOrder(ctx context.Context, tx *command.Tx, id uuid.UUID, body commonapi.ActionRequest) (api.Order, error) {
	before, err := lockEditableOrder(ctx, tx, id, body.Version, api.OrderStatusConfirmed)
	if err != nil {
		return api.Order{}, err
	}
	if err := withdrawOrder(ctx, tx, buildUnassignedOrder(before, api.OrderStatusDraft), nil); err != nil {
		return api.Order{}, err
	}
	return recordOrderChange(ctx, tx, commonapi.VerbReopen, before)
}

func cancelOrder(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.OrderCancellation) (api.Order, error) {
	before, err := lockEditableOrder(ctx, tx, id, body.Version,
		api.OrderStatusDraft, api.OrderStatusConfirmed, api.OrderStatusOutForDelivery)
	if err != nil {
		return api.Order{}, err
	}
	if err := withdrawOrder(ctx, tx, buildUnassignedOrder(before, api.OrderStatusCancelled), body.Reason); err != nil {
		return api.Order{}, err
	}
	return recordOrderChange(ctx, tx, commonapi.VerbCancel, before)
}

// withdrawOrder saves a status in which order is not owed, and passes what was allocated to it on to other debts.
func withdrawOrder(ctx context.Context, tx *command.Tx, order api.Order, reason *string) error {
	if err := releaseAllocations(ctx, tx, order, order.PaidAmount.Decimal); err != nil {
		return err
	}
	if err := saveStatus(ctx, tx, order, reason); err != nil {
		return err
	}
	return ApplyCredit(ctx, tx, buildCustomerHolder(order.CompanyID, order.CustomerID), order.Currency)
}

func buildUnassignedOrder(order api.Order, status api.OrderStatus) api.Order {
	order.Status, order.DriverID, order.DriverName = status, nil, nil
	return order
}

func recordOrderInvoice(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.OrderInvoice) (api.Order, error) {
	before, err := lockEditableOrder(ctx, tx, id, body.Version,
		api.OrderStatusConfirmed, api.OrderStatusOutForDelivery, api.OrderStatusDelivered, api.OrderStatusCollected)
	if err != nil {
		return api.Order{}, err
	}
	params := db.UpdateInvoiceNumberParams{ID: id, InvoiceNumber: strings.TrimSpace(body.InvoiceNumber)}
	if err := db.New(tx).UpdateInvoiceNumber(ctx, params); err != nil {
		return api.Order{}, fmt.Errorf("set invoice_number of order %s: %w", id, err)
	}
	return recordOrderChange(ctx, tx, commonapi.VerbUpdate, before)
}
