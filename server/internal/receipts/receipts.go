// Package receipts owns the merchandise that suppliers deliver.
package receipts

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/receiptsapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/fiscal"
	"hornero/internal/money"
	"hornero/internal/parties"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/receipts/db"
)

// Service implements the receipt routes.
type Service struct {
	runner *command.Runner
}

// NewService returns the receipt service.
func NewService(runner *command.Runner) *Service {
	return &Service{runner: runner}
}

// ListReceipts handles GET /receipts.
func (s *Service) ListReceipts(
	ctx context.Context, request api.ListReceiptsRequestObject,
) (api.ListReceiptsResponseObject, error) {
	params := request.Params
	page, err := pagination.ParseByID(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListReceipts(ctx, db.ListReceiptsParams{
		CompanyIDs: access.GetScope(ctx).FilterCompanies(params.CompanyID),
		InvoiceID:  params.InvoiceID,
		Search:     postgres.BuildSearchPattern(params.Search),
		AfterID:    page.After,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list receipts: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapReceipt, func(row db.ListReceiptsRow) uuid.UUID {
		return row.Receipt.ID
	})
	err = attachLines(ctx, s.runner.Pool, items)
	return api.ListReceipts200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetReceipt handles GET /receipts/{id}.
func (s *Service) GetReceipt(
	ctx context.Context, request api.GetReceiptRequestObject,
) (api.GetReceiptResponseObject, error) {
	receipt, err := getReceipt(ctx, s.runner.Pool, request.ID)
	return api.GetReceipt200JSONResponse(receipt), err
}

// ListReceiptInvoices handles GET /suppliers/{id}/receipt-invoices.
func (s *Service) ListReceiptInvoices(
	ctx context.Context, request api.ListReceiptInvoicesRequestObject,
) (api.ListReceiptInvoicesResponseObject, error) {
	page, err := pagination.ParseByID(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	if _, err := parties.GetParty(ctx, s.runner.Pool, commonapi.EntitySupplier, request.ID); err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListSupplierInvoices(ctx, db.ListSupplierInvoicesParams{
		SupplierID: request.ID,
		Search:     postgres.BuildSearchPattern(request.Params.Search),
		AfterID:    page.After,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list invoices of supplier %s: %w", request.ID, err)
	}

	items, nextCursor := pagination.Build(page, rows, mapInvoice, func(row db.ListSupplierInvoicesRow) uuid.UUID {
		return row.ID
	})
	return api.ListReceiptInvoices200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func getReceipt(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Receipt, error) {
	row, err := db.New(querier).GetReceipt(ctx, db.GetReceiptParams{ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs})
	if err != nil {
		return api.Receipt{}, postgres.WrapLookupError(err, commonapi.EntityReceipt, id)
	}
	receipts := []api.Receipt{mapReceipt(db.ListReceiptsRow(row))}
	err = attachLines(ctx, querier, receipts)
	return receipts[0], err
}

// attachLines sets the Lines and TotalCost of receipts.
func attachLines(ctx context.Context, querier postgres.Querier, receipts []api.Receipt) error {
	receiptsByID := make(map[uuid.UUID]*api.Receipt, len(receipts))
	for index, receipt := range receipts {
		receiptsByID[receipt.ID] = &receipts[index]
	}

	rows, err := db.New(querier).ListLines(ctx, slices.Collect(maps.Keys(receiptsByID)))
	if err != nil {
		return fmt.Errorf("list lines of %d receipts: %w", len(receipts), err)
	}
	for _, row := range rows {
		receipt := receiptsByID[row.ReceiptID]
		line := api.ReceiptLine{
			ProductID:        row.ProductID,
			ProductName:      row.ProductName,
			BaseUnit:         row.BaseUnit,
			PresentationID:   row.PresentationID,
			PresentationName: row.PresentationName,
			Factor:           row.Factor,
			Qty:              row.Qty,
		}
		if row.UnitCost != nil {
			line.UnitCost = new(money.NewAmount(*row.UnitCost))
			receipt.TotalCost = money.NewAmount(receipt.TotalCost.Add(money.Round(row.UnitCost.Mul(row.Qty))))
		}
		receipt.Lines = append(receipt.Lines, line)
	}
	return nil
}

func mapReceipt(row db.ListReceiptsRow) api.Receipt {
	receipt := row.Receipt
	return api.Receipt{
		ID:            receipt.ID,
		CompanyID:     receipt.CompanyID,
		Number:        receipt.Number,
		SupplierID:    receipt.SupplierID,
		SupplierName:  row.SupplierName,
		InvoiceID:     receipt.InvoiceID,
		InvoiceNumber: receipt.InvoiceNumber,
		Date:          receipt.Date,
		Currency:      commonapi.Currency(receipt.Currency),
		Note:          receipt.Note,
		Status:        api.ReceiptStatus(receipt.Status),
		VoidReason:    receipt.VoidReason,
		Version:       receipt.Version,
	}
}

func mapInvoice(row db.ListSupplierInvoicesRow) api.ReceiptInvoice {
	return api.ReceiptInvoice{
		ID:       row.ID,
		Number:   fiscal.FormatVoucherNumber(row.Type, row.PointOfSale, row.Number),
		Date:     row.Date,
		Currency: commonapi.Currency(row.Currency),
	}
}
