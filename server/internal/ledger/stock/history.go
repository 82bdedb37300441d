package stock

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	api "hornero/api/catalogapi"
	"hornero/internal/ledger/stock/db"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// ListMovements returns one page of a product's movements, newest first. The caller checks the product's scope.
func ListMovements(
	ctx context.Context, querier postgres.Querier, productID uuid.UUID, params api.ListStockMovementsParams,
) (api.StockMovementPage, error) {
	page, err := pagination.ParseByLedgerOrder(params.Cursor, params.Limit, params.DateTo)
	if err != nil {
		return api.StockMovementPage{}, err
	}
	rows, err := db.New(querier).ListMovements(ctx, db.ListMovementsParams{
		ProductID:     productID,
		DateFrom:      optional.GetOr(params.DateFrom, calendar.MinDate),
		AfterDate:     page.After.Date,
		AfterSequence: page.After.Sequence,
		NextMonth:     page.After.Date.GetMonthStart(1),
		RowLimit:      page.RowLimit,
	})
	if err != nil {
		return api.StockMovementPage{}, fmt.Errorf("list stock movements of product %s: %w", productID, err)
	}

	items, nextCursor := pagination.Build(page, rows, mapMovement, func(row db.ListMovementsRow) pagination.LedgerKey {
		return pagination.LedgerKey{Date: row.Date, Sequence: row.Sequence}
	})
	return api.StockMovementPage{Items: items, NextCursor: nextCursor}, nil
}

func mapMovement(row db.ListMovementsRow) api.StockMovement {
	return api.StockMovement{
		ID:           row.ID,
		Date:         row.Date,
		Qty:          row.Qty,
		RunningStock: row.RunningStock,
		SourceType:   api.StockSource(row.SourceType),
		SourceID:     row.SourceID,
		Reference:    row.Reference,
		Note:         row.Note,
		IsReversal:   row.ReversesID != nil,
	}
}
