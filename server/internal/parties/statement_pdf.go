package parties

import (
	"bytes"
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/partiesapi"
	"hornero/internal/access"
	"hornero/internal/files"
	"hornero/internal/fiscal"
	"hornero/internal/ledger/account"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pdf"
)

var (
	printedKindNames = map[commonapi.Entity]string{
		commonapi.EntitySupplier: "Proveedor",
		commonapi.EntityCustomer: "Cliente",
	}
	printedCurrencyNames = map[commonapi.Currency]string{commonapi.CurrencyARS: "pesos", commonapi.CurrencyUSD: "dólares"}
	printedSourceNames   = map[api.AccountSource]string{
		api.AccountSourceOpeningBalance: "Saldo inicial",
		api.AccountSourceAdjustment:     "Ajuste",
		api.AccountSourceInvoice:        "Factura",
		api.AccountSourceCreditNote:     "Nota de crédito",
		api.AccountSourceDebitNote:      "Nota de débito",
		api.AccountSourcePaymentOrder:   "Orden de pago",
		api.AccountSourceOrder:          "Pedido",
		api.AccountSourcePayment:        "Cobro",
	}
)

// GetSupplierStatementPDF handles GET /suppliers/{id}/statement/pdf.
func (s *Service) GetSupplierStatementPDF(
	ctx context.Context, request api.GetSupplierStatementPDFRequestObject,
) (api.GetSupplierStatementPDFResponseObject, error) {
	data, err := s.renderStatement(ctx, commonapi.EntitySupplier, request.ID, request.Params)
	return api.GetSupplierStatementPDF200ApplicationPDFResponse{Body: bytes.NewReader(data)}, err
}

// GetCustomerStatementPDF handles GET /customers/{id}/statement/pdf.
func (s *Service) GetCustomerStatementPDF(
	ctx context.Context, request api.GetCustomerStatementPDFRequestObject,
) (api.GetCustomerStatementPDFResponseObject, error) {
	params := api.GetSupplierStatementPDFParams(request.Params)
	data, err := s.renderStatement(ctx, commonapi.EntityCustomer, request.ID, params)
	return api.GetCustomerStatementPDF200ApplicationPDFResponse{Body: bytes.NewReader(data)}, err
}

func (s *Service) renderStatement(
	ctx context.Context, kind commonapi.Entity, id uuid.UUID, params api.GetSupplierStatementPDFParams,
) ([]byte, error) {
	party, err := GetParty(ctx, s.runner.Pool, kind, id)
	if err != nil {
		return nil, err
	}
	dateTo := optional.GetOr(params.DateTo, calendar.GetDate(s.runner.Now(), access.GetScope(ctx).Location))
	document := pdf.Document{
		Title:    "Cuenta corriente",
		Subtitle: pdf.FormatPeriod(params.DateFrom, dateTo),
		Facts: []pdf.Fact{
			{Label: printedKindNames[kind], Value: party.Name},
			{Label: "CUIT", Value: fiscal.FormatTaxID(optional.GetOr(party.TaxID, ""))},
			{Label: "Dirección", Value: party.Address},
		},
	}
	if kind == commonapi.EntityCustomer {
		document.Notes = []string{"Documento no válido como factura."}
	}

	for _, currency := range []commonapi.Currency{commonapi.CurrencyARS, commonapi.CurrencyUSD} {
		if currency != optional.GetOr(params.Currency, currency) {
			continue
		}
		filter := account.StatementParams{Currency: &currency, DateFrom: params.DateFrom, DateTo: &dateTo}
		entries, closingBalance, err := s.listPeriodEntries(ctx, id, filter)
		if err != nil {
			return nil, err
		}
		if len(entries) > 0 || !closingBalance.IsZero() || currency == optional.GetOr(params.Currency, commonapi.CurrencyARS) {
			addCurrencySection(&document, currency, entries, closingBalance)
		}
	}
	return files.RenderPDF(ctx, s.runner.Pool, party.CompanyID, document)
}

// listPeriodEntries returns every entry that filter matches, newest first, and the balance at filter.DateTo.
func (s *Service) listPeriodEntries(
	ctx context.Context, partyID uuid.UUID, filter account.StatementParams,
) (entries []api.AccountEntry, closingBalance decimal.Decimal, err error) {
	filter.Limit = new(pdf.MaxLedgerRowCount)
	page, err := account.ListStatement(ctx, s.runner.Pool, partyID, filter)
	switch {
	case err != nil:
		return nil, decimal.Zero, err
	case page.NextCursor != nil:
		return nil, decimal.Zero, pdf.NewLedgerTooLongError()
	case len(page.Items) > 0:
		return page.Items, page.Items[0].RunningBalance.Decimal, nil
	}

	filter.DateFrom, filter.Limit = nil, new(1)
	earlier, err := account.ListStatement(ctx, s.runner.Pool, partyID, filter)
	if err != nil || len(earlier.Items) == 0 {
		return nil, decimal.Zero, err
	}
	return nil, earlier.Items[0].RunningBalance.Decimal, nil
}

func addCurrencySection(
	document *pdf.Document, currency commonapi.Currency, entries []api.AccountEntry, closingBalance decimal.Decimal,
) {
	currencyName := printedCurrencyNames[currency]
	ledger := pdf.Ledger{Title: "Movimientos en " + currencyName, IncreaseHeader: "Debe", DecreaseHeader: "Haber"}
	openingBalance := closingBalance
	for _, entry := range entries {
		openingBalance = openingBalance.Sub(entry.Amount.Decimal)
		ledger.Entries = append(ledger.Entries, pdf.LedgerEntry{
			Date: entry.Date, Details: describeEntry(entry), Amount: entry.Amount.Decimal, Balance: entry.RunningBalance.Decimal,
		})
	}

	if !openingBalance.IsZero() {
		document.Facts = append(document.Facts,
			pdf.Fact{Label: "Saldo anterior en " + currencyName, Value: pdf.FormatMoney(openingBalance, currency)})
	}
	document.Tables = append(document.Tables, ledger.BuildTable())
	document.Totals = append(document.Totals,
		pdf.Fact{Label: "Saldo en " + currencyName, Value: pdf.FormatMoney(closingBalance, currency)})
}

func describeEntry(entry api.AccountEntry) []string {
	source := strings.TrimSpace(printedSourceNames[entry.SourceType] + " " + entry.Reference)
	if entry.IsReversal {
		source = "Anulación: " + source
	}
	if entry.WithholdingKind != nil {
		return []string{source, "Retención: " + pdf.FormatWithholdingKind(*entry.WithholdingKind), entry.Note}
	}
	return []string{source, entry.Note}
}
