package reports

import (
	"context"
	"fmt"
	"io"

	"hornero/api/commonapi"
	"hornero/api/invoicesapi"
	"hornero/api/partiesapi"
	api "hornero/api/reportsapi"
	"hornero/internal/fiscal"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/pdf"
	"hornero/internal/platform/spreadsheet"
	"hornero/internal/reports/db"
	"hornero/internal/taxes"
)

var perceptionKinds = []commonapi.WithholdingKind{
	commonapi.WithholdingKindVAT, commonapi.WithholdingKindGrossIncome, commonapi.WithholdingKindIncomeTax,
	commonapi.WithholdingKindSocialSecurity, commonapi.WithholdingKindMunicipal, commonapi.WithholdingKindExcise,
	commonapi.WithholdingKindOther,
}

// GetVATPurchases handles GET /reports/vat-purchases.
func (s *Service) GetVATPurchases(
	ctx context.Context, request api.GetVATPurchasesRequestObject,
) (api.GetVATPurchasesResponseObject, error) {
	params := request.Params
	switch optional.GetOr(params.Format, api.VATBookFormatJSON) {
	case api.VATBookFormatArca:
		file, err := s.exportMonth(ctx, params.CompanyID, params.Period, buildArchiveWriter(libroIVAEntries))
		return api.GetVATPurchases200ApplicationZipResponse(file), err
	case api.VATBookFormatXlsx:
		file, err := s.exportMonth(ctx, params.CompanyID, params.Period, taxMonth.writeBookWorkbook)
		return api.GetVATPurchases200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse(file), err
	}

	month, err := s.openMonth(ctx, params.CompanyID, params.Period)
	if err != nil {
		return nil, err
	}
	invoices, err := month.listInvoices(ctx, params.Cursor, params.Limit)
	entries := make([]api.VATBookEntry, len(invoices.Items))
	for index, invoice := range invoices.Items {
		entries[index] = mapBookEntry(invoice)
	}
	return api.GetVATPurchases200JSONResponse{Items: entries, NextCursor: invoices.NextCursor}, err
}

func (m taxMonth) listInvoices(ctx context.Context, cursor *string, limit *int) (result page[db.BookedInvoice], err error) {
	request, err := pagination.Parse(cursor, limit, lineKey{})
	if err != nil {
		return result, err
	}
	rows, err := db.New(m.querier).ListBookedInvoices(ctx, db.ListBookedInvoicesParams{
		CompanyID: m.companyID, Period: m.period.FirstDay,
		AfterDate: request.After.Date, AfterID: request.After.ID, RowLimit: request.RowLimit,
	})
	if err != nil {
		return result, fmt.Errorf("list invoices of VAT period %s: %w", m.period, err)
	}
	result.Items, result.NextCursor = pagination.Build(request, rows, keepRow, func(row db.BookedInvoice) lineKey {
		return lineKey{Date: row.Date, ID: row.ID}
	})
	return result, nil
}

func keepRow[Row any](row Row) Row { return row }

// exportInvoices calls write with each invoice. It fails when one lacks an exchange rate, which would count as zero.
func (m taxMonth) exportInvoices(ctx context.Context, write func(db.BookedInvoice) error) error {
	if err := taxes.RequireExchangeRates(ctx, m.querier, m.companyID, m.period); err != nil {
		return err
	}
	return visitItems(func(cursor *string, limit *int) (page[db.BookedInvoice], error) {
		return m.listInvoices(ctx, cursor, limit)
	}, write)
}

func mapBookEntry(invoice db.BookedInvoice) api.VATBookEntry {
	factor := getBookFactor(invoice)
	return api.VATBookEntry{
		ID:                invoice.ID,
		Date:              invoice.Date,
		Kind:              invoicesapi.InvoiceKind(invoice.Kind),
		Reference:         formatReference(invoice),
		SupplierName:      invoice.SupplierName,
		SupplierTaxID:     invoice.SupplierTaxID,
		LacksExchangeRate: factor.IsZero(),
		Amounts:           computeBookAmounts(invoice, factor),
	}
}

func formatReference(invoice db.BookedInvoice) string {
	return fiscal.FormatVoucherNumber(invoice.Type, invoice.PointOfSale, invoice.Number)
}

func (m taxMonth) writeBookWorkbook(ctx context.Context, output io.Writer) error {
	return spreadsheet.WriteWorkbook(output, taxFileLanguage, spreadsheet.Sheet{
		Title:   spreadsheet.Label{Spanish: "IVA Compras " + m.period.String()},
		Columns: listBookColumns(),
		WriteRows: func(writeRow spreadsheet.RowWriter) error {
			return m.exportInvoices(ctx, func(invoice db.BookedInvoice) error { return writeRow(buildBookRow(invoice)...) })
		},
	})
}

func listBookColumns() []*spreadsheet.Column {
	columns := []*spreadsheet.Column{
		spreadsheet.NewSpanishColumn(spreadsheet.TypeDate, "Fecha"),
		spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Comprobante"),
		spreadsheet.NewSpanishColumn(spreadsheet.TypeInteger, "Código"),
		spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Número"),
		spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Proveedor"),
		spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "CUIT"),
		spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Moneda original"),
		spreadsheet.NewSpanishColumn(spreadsheet.TypeQuantity, "Tipo de cambio"),
	}
	headers := []string{"Total en pesos", "Neto gravado", "Crédito fiscal", "No gravado", "Exento", "Sin crédito fiscal"}
	for _, kind := range perceptionKinds {
		headers = append(headers, "Percepción: "+pdf.FormatWithholdingKind(kind))
	}
	for _, rate := range fiscal.VATRates {
		percent := pdf.FormatQuantity(rate) + " %"
		headers = append(headers, "Neto "+percent, "IVA "+percent)
	}
	for _, header := range headers {
		columns = append(columns, spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, header))
	}
	return columns
}

func buildBookRow(invoice db.BookedInvoice) []any {
	factor := getBookFactor(invoice)
	amounts, perceptions := computeBookAmounts(invoice, factor), sumPerceptions(invoice, factor)
	row := []any{
		invoice.Date, accountSourceLabels[partiesapi.AccountSource(invoice.Kind)].Spanish, invoice.VoucherCode,
		formatReference(invoice), invoice.SupplierName, invoice.SupplierTaxID, invoice.Currency, factor.Abs(),
		amounts.Total, amounts.Net, amounts.VAT, amounts.Untaxed, amounts.Exempt, amounts.WithoutCredit,
	}
	for _, kind := range perceptionKinds {
		row = append(row, perceptions[kind])
	}
	for _, rate := range fiscal.VATRates {
		var line api.VATBookRate
		if index := findRateIndex(amounts.Rates, rate); index >= 0 {
			line = amounts.Rates[index]
		}
		row = append(row, line.Base, line.Amount)
	}
	return row
}
