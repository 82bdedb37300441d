package sales

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	api "hornero/api/salesapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/sales/db"
)

// ListLastOrders handles GET /last-orders.
func (s *Service) ListLastOrders(
	ctx context.Context, request api.ListLastOrdersRequestObject,
) (api.ListLastOrdersResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	page, err := pagination.Parse(params.Cursor, params.Limit, uuid.Nil)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListLastOrders(ctx, db.ListLastOrdersParams{
		SalespersonID: scope.UserID, CompanyIDs: scope.FilterCompanies(params.CompanyID),
		ChangedSince: optional.GetOr(params.ChangedSince, 0), AfterID: page.After, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list last orders: %w", err)
	}
	items, nextCursor := pagination.Build(page, rows, mapLastOrder, func(row db.LastOrder) uuid.UUID { return row.CustomerID })
	return api.ListLastOrders200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func saveLastOrder(ctx context.Context, tx *command.Tx, order api.Order) error {
	err := db.New(tx.Deferred()).UpsertLastOrder(ctx, db.UpsertLastOrderParams{
		SalespersonID: order.SalespersonID, CustomerID: order.CustomerID, CompanyID: order.CompanyID,
		Lines: listQuantities(order),
	})
	if err != nil {
		return fmt.Errorf("save last order of customer %s: %w", order.CustomerID, err)
	}
	return nil
}

// listQuantities returns the lines of order as entries without a price.
func listQuantities(order api.Order) []api.OrderLineEntry {
	entries := make([]api.OrderLineEntry, len(order.Lines))
	for index, line := range order.Lines {
		entries[index] = api.OrderLineEntry{PresentationID: line.PresentationID, Qty: line.Qty}
	}
	return entries
}

func mapLastOrder(row db.LastOrder) api.LastOrder {
	return api.LastOrder{CustomerID: row.CustomerID, CompanyID: row.CompanyID, Lines: row.Lines}
}
