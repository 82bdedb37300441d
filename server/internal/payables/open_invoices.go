package payables

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	"hornero/api/invoicesapi"
	api "hornero/api/payablesapi"
	"hornero/internal/access"
	"hornero/internal/fiscal"
	"hornero/internal/money"
	"hornero/internal/parties"
	"hornero/internal/payables/db"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// dueDateKey sorts open invoices, ascending.
type dueDateKey struct {
	DueDate calendar.Date
	ID      uuid.UUID
}

// ListOpenInvoices handles GET /open-invoices.
func (s *Service) ListOpenInvoices(
	ctx context.Context, request api.ListOpenInvoicesRequestObject,
) (api.ListOpenInvoicesResponseObject, error) {
	params := request.Params
	firstKey := dueDateKey{DueDate: optional.GetOr(params.DateFrom, calendar.MinDate)}
	page, err := pagination.Parse(params.Cursor, params.Limit, firstKey)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListOpenInvoices(ctx, db.ListOpenInvoicesParams{
		CompanyIDs: access.GetScope(ctx).FilterCompanies(params.CompanyID),
		SupplierID: params.SupplierID,
		Currency:   optional.Convert[string](params.Currency),
		DebtsOnly:  optional.GetOr(params.DebtsOnly, false),
		Search:     postgres.BuildSearchPattern(params.Search),
		DateTo:     optional.GetOr(params.DateTo, calendar.MaxDate),
		AfterDate:  page.After.DueDate,
		AfterID:    page.After.ID,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list open invoices: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapInvoice, func(row db.PayableInvoice) dueDateKey {
		return dueDateKey{DueDate: row.DueDate, ID: row.ID}
	})
	return api.ListOpenInvoices200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetOpenInvoiceTotals handles GET /open-invoice-totals.
func (s *Service) GetOpenInvoiceTotals(
	ctx context.Context, request api.GetOpenInvoiceTotalsRequestObject,
) (api.GetOpenInvoiceTotalsResponseObject, error) {
	scope := access.GetScope(ctx)
	rows, err := db.New(s.runner.Pool).SumOpenInvoices(ctx, db.SumOpenInvoicesParams{
		CompanyIDs: scope.FilterCompanies(request.Params.CompanyID),
		Today:      calendar.GetDate(s.runner.Now(), scope.Location),
		DateFrom:   optional.GetOr(request.Params.DateFrom, calendar.MinDate),
		DateTo:     optional.GetOr(request.Params.DateTo, calendar.MaxDate),
	})
	if err != nil {
		return nil, fmt.Errorf("sum open invoices: %w", err)
	}

	sums := map[commonapi.Currency]db.SumOpenInvoicesRow{}
	for _, row := range rows {
		sums[commonapi.Currency(row.Currency)] = row
	}
	ars, usd := sums[commonapi.CurrencyARS], sums[commonapi.CurrencyUSD]
	return api.GetOpenInvoiceTotals200JSONResponse{
		Overdue:     buildBalances(ars.Overdue, usd.Overdue),
		Upcoming:    buildBalances(ars.Upcoming, usd.Upcoming),
		CreditNotes: buildBalances(ars.CreditNotes, usd.CreditNotes),
	}, nil
}

// GetSupplierCredit handles GET /suppliers/{id}/credit.
func (s *Service) GetSupplierCredit(
	ctx context.Context, request api.GetSupplierCreditRequestObject,
) (api.GetSupplierCreditResponseObject, error) {
	if _, err := parties.GetParty(ctx, s.runner.Pool, commonapi.EntitySupplier, request.ID); err != nil {
		return nil, err
	}
	credit, err := getAvailableCredit(ctx, s.runner.Pool, request.ID)
	balances := buildBalances(credit[commonapi.CurrencyARS], credit[commonapi.CurrencyUSD])
	return api.GetSupplierCredit200JSONResponse(balances), err
}

// ListInconsistentInvoices returns the invoices whose settled amount differs from the lines of their paid orders.
func ListInconsistentInvoices(ctx context.Context, querier postgres.Querier) ([]uuid.UUID, error) {
	return db.New(querier).ListInconsistentInvoices(ctx)
}

// getAvailableCredit returns by how much the supplier's open invoices exceed its balance. A payment on account
// therefore first covers debt that has no invoice, such as an opening balance, and only the rest is credit.
func getAvailableCredit(
	ctx context.Context, querier postgres.Querier, supplierID uuid.UUID,
) (map[commonapi.Currency]decimal.Decimal, error) {
	row, err := db.New(querier).GetUnappliedCredit(ctx, supplierID)
	if err != nil {
		return nil, fmt.Errorf("compute credit with supplier %s: %w", supplierID, err)
	}
	return map[commonapi.Currency]decimal.Decimal{
		commonapi.CurrencyARS: decimal.Max(row.ARS, decimal.Zero),
		commonapi.CurrencyUSD: decimal.Max(row.USD, decimal.Zero),
	}, nil
}

func buildBalances(ars, usd decimal.Decimal) commonapi.Balances {
	return commonapi.Balances{ARS: money.NewAmount(ars), USD: money.NewAmount(usd)}
}

func mapInvoice(row db.PayableInvoice) api.PayableInvoice {
	return api.PayableInvoice{
		ID:           row.ID,
		CompanyID:    row.CompanyID,
		SupplierID:   row.SupplierID,
		SupplierName: row.SupplierName,
		Kind:         invoicesapi.InvoiceKind(row.Kind),
		Reference:    fiscal.FormatVoucherNumber(row.Type, row.PointOfSale, row.Number),
		Date:         row.Date,
		DueDate:      row.DueDate,
		Currency:     commonapi.Currency(row.Currency),
		Net:          money.NewAmount(row.Net),
		Total:        money.NewAmount(row.Total),
		OpenAmount:   money.NewAmount(row.OpenAmount),
	}
}
