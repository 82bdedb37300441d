package catalog

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	api "hornero/api/catalogapi"
	"hornero/api/commonapi"
	"hornero/internal/command"
	"hornero/internal/ledger/stock"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
)

// ListStockMovements handles GET /products/{id}/stock-movements.
func (s *Service) ListStockMovements(
	ctx context.Context, request api.ListStockMovementsRequestObject,
) (api.ListStockMovementsResponseObject, error) {
	if _, err := GetProduct(ctx, s.runner.Pool, request.ID); err != nil {
		return nil, err
	}
	page, err := stock.ListMovements(ctx, s.runner.Pool, request.ID, request.Params)
	return api.ListStockMovements200JSONResponse(page), err
}

// AdjustStock handles POST /products/{id}/adjust.
func (s *Service) AdjustStock(
	ctx context.Context, request api.AdjustStockRequestObject,
) (api.AdjustStockResponseObject, error) {
	product, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Product, error) {
		return adjustStock(ctx, tx, request.ID, *request.Body)
	})
	return api.AdjustStock200JSONResponse(product), err
}

func adjustStock(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.StockAdjustment) (api.Product, error) {
	date, err := tx.ResolvePostingDate("date", body.Date)
	if err != nil {
		return api.Product{}, err
	}
	before, err := GetProduct(ctx, tx, id)
	if err != nil {
		return api.Product{}, err
	}
	qty, err := resolveAdjustmentQty(ctx, tx, before, date, body)
	if err != nil {
		return api.Product{}, err
	}

	source := stock.Source{CompanyID: before.CompanyID, Type: api.StockSourceAdjustment, Date: date, Note: body.Reason}
	warnings, err := stock.PostMovements(ctx, tx, source, stock.Line{ProductID: id, Qty: qty})
	if err != nil {
		return api.Product{}, err
	}
	product, err := GetProduct(ctx, tx, id)
	if err != nil {
		return api.Product{}, err
	}
	recordProductChange(tx, commonapi.VerbAdjust, before, product)
	product.Warnings = &warnings
	return product, nil
}

// resolveAdjustmentQty returns the quantity to post. A count is compared with the stock at the close of date.
func resolveAdjustmentQty(
	ctx context.Context, tx *command.Tx, product api.Product, date calendar.Date, body api.StockAdjustment,
) (decimal.Decimal, error) {
	switch {
	case (body.Qty == nil) == (body.CountedQty == nil):
		return decimal.Zero, apperror.InvalidField("qty", "invalid", "expected exactly one of qty and counted_qty")
	case body.CountedQty != nil:
		recordedQty, err := stock.LockStock(ctx, tx, product.CompanyID, product.ID, date)
		return body.CountedQty.Sub(recordedQty), err
	case body.Qty.IsZero():
		return decimal.Zero, apperror.InvalidField("qty", "zero", "qty is zero")
	default:
		return *body.Qty, nil
	}
}
