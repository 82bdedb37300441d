// Package invoices owns approved supplier invoices, credit notes and debit notes.
package invoices

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/invoicesapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/fiscal"
	"hornero/internal/invoices/db"
	"hornero/internal/money"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/taxes"
)

// Service implements the invoice routes.
type Service struct {
	runner *command.Runner
}

// NewService returns the invoice service.
func NewService(runner *command.Runner) *Service {
	return &Service{runner: runner}
}

// ListInvoices handles GET /invoices.
func (s *Service) ListInvoices(
	ctx context.Context, request api.ListInvoicesRequestObject,
) (api.ListInvoicesResponseObject, error) {
	params := request.Params
	page, err := pagination.ParseByID(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListInvoices(ctx, db.ListInvoicesParams{
		CompanyIDs: access.GetScope(ctx).FilterCompanies(params.CompanyID),
		SupplierID: params.SupplierID,
		Search:     postgres.BuildSearchPattern(params.Search),
		AfterID:    page.After,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list invoices: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapInvoice, func(row db.ListInvoicesRow) uuid.UUID {
		return row.Invoice.ID
	})
	return api.ListInvoices200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetInvoice handles GET /invoices/{id}.
func (s *Service) GetInvoice(
	ctx context.Context, request api.GetInvoiceRequestObject,
) (api.GetInvoiceResponseObject, error) {
	invoice, err := GetInvoice(ctx, s.runner.Pool, request.ID)
	return api.GetInvoice200JSONResponse(invoice), err
}

// GetInvoice returns an invoice of the caller's companies.
func GetInvoice(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Invoice, error) {
	row, err := db.New(querier).GetInvoice(ctx, db.GetInvoiceParams{ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs})
	return mapInvoice(db.ListInvoicesRow(row)), postgres.WrapLookupError(err, commonapi.EntityInvoice, id)
}

// FormatNumber writes an invoice's letter and number as "A 00003-00001234".
func FormatNumber(invoice api.Invoice) string {
	return fiscal.FormatVoucherNumber(string(invoice.Type), invoice.PointOfSale, invoice.Number)
}

// recordChange reloads the invoice, audits the change and returns the invoice.
func recordChange(ctx context.Context, tx *command.Tx, id uuid.UUID, verb commonapi.Verb, before any) (api.Invoice, error) {
	invoice, err := GetInvoice(ctx, tx, id)
	if err != nil {
		return api.Invoice{}, err
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityInvoice, Verb: verb, EntityID: id, CompanyID: invoice.CompanyID,
		Label: FormatNumber(invoice), Before: before, After: invoice,
	})
	return invoice, nil
}

func mapInvoice(row db.ListInvoicesRow) api.Invoice {
	invoice := row.Invoice
	return api.Invoice{
		ID:             invoice.ID,
		CompanyID:      invoice.CompanyID,
		DocumentID:     invoice.DocumentID,
		FileKey:        invoice.FileKey,
		SupplierID:     invoice.SupplierID,
		SupplierName:   row.SupplierName,
		SupplierTaxID:  row.SupplierTaxID,
		RecipientTaxID: invoice.RecipientTaxID,
		Kind:           api.InvoiceKind(invoice.Kind),
		Type:           api.InvoiceType(invoice.Type),
		VoucherCode:    invoice.VoucherCode,
		PointOfSale:    invoice.PointOfSale,
		Number:         invoice.Number,
		Date:           invoice.Date,
		DueDate:        invoice.DueDate,
		Currency:       commonapi.Currency(invoice.Currency),
		ExchangeRate:   invoice.ExchangeRate,
		Net:            money.NewAmount(invoice.Net),
		Untaxed:        money.NewAmount(invoice.Untaxed),
		Exempt:         money.NewAmount(invoice.Exempt),
		VATLines:       invoice.VATLines,
		Withholdings:   invoice.Withholdings,
		Rounding:       money.NewAmount(invoice.Rounding),
		Total:          money.NewAmount(invoice.Total),
		OpenAmount:     money.NewAmount(getOpenAmount(invoice)),
		CAE:            invoice.CAE,
		CAEDue:         invoice.CAEDue,
		VATPeriod:      taxes.GetPeriod(invoice.VATPeriod).String(),
		Status:         api.InvoiceStatus(invoice.Status),
		VoidReason:     invoice.VoidReason,
		Version:        invoice.Version,
	}
}

func getOpenAmount(invoice db.Invoice) decimal.Decimal {
	if api.InvoiceStatus(invoice.Status) == api.InvoiceStatusVoid {
		return decimal.Zero
	}
	return invoice.Total.Sub(invoice.SettledAmount)
}
