package reports

import (
	"context"
	"fmt"
	"io"

	"hornero/api/commonapi"
	api "hornero/api/reportsapi"
	"hornero/internal/money"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/pdf"
	"hornero/internal/platform/spreadsheet"
	"hornero/internal/reports/db"
)

var taxLineSources = []api.TaxLineSource{
	api.TaxLineSourcePerception, api.TaxLineSourceCustomerWithholding, api.TaxLineSourceSupplierWithholding,
}

var taxLineSourceNames = map[api.TaxLineSource]string{
	api.TaxLineSourcePerception:          "Percepciones sufridas",
	api.TaxLineSourceCustomerWithholding: "Retenciones sufridas",
	api.TaxLineSourceSupplierWithholding: "Retenciones practicadas",
}

var jurisdictionNames = map[int]string{
	901: "CABA", 902: "Buenos Aires", 903: "Catamarca", 904: "Córdoba", 905: "Corrientes", 906: "Chaco",
	907: "Chubut", 908: "Entre Ríos", 909: "Formosa", 910: "Jujuy", 911: "La Pampa", 912: "La Rioja",
	913: "Mendoza", 914: "Misiones", 915: "Neuquén", 916: "Río Negro", 917: "Salta", 918: "San Juan",
	919: "San Luis", 920: "Santa Cruz", 921: "Santa Fe", 922: "Santiago del Estero", 923: "Tierra del Fuego", 924: "Tucumán",
}

var taxTotalColumns = []*spreadsheet.Column{
	spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Concepto"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Impuesto"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Jurisdicción"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, "Importe en pesos"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeInteger, "Líneas en dólares sin convertir"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, "Importe en dólares sin convertir"),
}

var taxLineColumns = []*spreadsheet.Column{
	spreadsheet.NewSpanishColumn(spreadsheet.TypeDate, "Fecha"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Impuesto"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Jurisdicción"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Razón social"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "CUIT"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Comprobante"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Certificado"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Moneda"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, "Importe"),
	spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, "Importe en pesos"),
}

// ListTaxLines handles GET /reports/tax-lines.
func (s *Service) ListTaxLines(
	ctx context.Context, request api.ListTaxLinesRequestObject,
) (api.ListTaxLinesResponseObject, error) {
	month, err := s.openMonth(ctx, request.Params.CompanyID, request.Params.Period)
	if err != nil {
		return nil, err
	}
	lines, err := month.listTaxLines(ctx, request.Params)
	return api.ListTaxLines200JSONResponse(lines), err
}

// ExportTaxLines handles GET /reports/tax-lines/xlsx.
func (s *Service) ExportTaxLines(
	ctx context.Context, request api.ExportTaxLinesRequestObject,
) (api.ExportTaxLinesResponseObject, error) {
	file, err := s.exportMonth(ctx, request.Params.CompanyID, request.Params.Period, taxMonth.writeTaxLineWorkbook)
	return api.ExportTaxLines200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse(file), err
}

func (m taxMonth) listTaxLines(ctx context.Context, params api.ListTaxLinesParams) (result page[api.TaxLine], err error) {
	request, err := pagination.Parse(params.Cursor, params.Limit, lineKey{})
	if err != nil {
		return result, err
	}
	rows, err := db.New(m.querier).ListTaxLines(ctx, db.ListTaxLinesParams{
		CompanyID:     m.companyID,
		Source:        string(params.Source),
		DateFrom:      m.period.FirstDay,
		DateTo:        m.period.GetLastDay(),
		Kind:          optional.Convert[string](params.Kind),
		Jurisdiction:  params.Jurisdiction,
		AfterDate:     request.After.Date,
		AfterID:       request.After.ID,
		AfterPosition: int(request.After.Position),
		RowLimit:      request.RowLimit,
	})
	if err != nil {
		return result, fmt.Errorf("list %s lines of %s: %w", params.Source, m.period, err)
	}
	result.Items, result.NextCursor = pagination.Build(request, rows, mapTaxLine, func(row db.TaxLine) lineKey {
		return lineKey{Date: row.Date, ID: row.RecordID, Position: int16(row.Position)}
	})
	return result, nil
}

func (m taxMonth) sumTaxLines(ctx context.Context) ([]api.TaxTotal, error) {
	rows, err := db.New(m.querier).SumTaxLines(ctx, db.SumTaxLinesParams{
		CompanyID: m.companyID, DateFrom: m.period.FirstDay, DateTo: m.period.GetLastDay(),
	})
	if err != nil {
		return nil, fmt.Errorf("sum perceptions and withholdings of %s: %w", m.period, err)
	}
	totals := make([]api.TaxTotal, len(rows))
	for index, row := range rows {
		totals[index] = api.TaxTotal{
			Source: api.TaxLineSource(row.Source), Kind: commonapi.WithholdingKind(row.Kind), Jurisdiction: row.Jurisdiction,
			Amount: money.NewAmount(row.Amount), UnconvertedAmount: money.NewAmount(row.UnconvertedAmount),
			UnconvertedCount: row.UnconvertedCount,
		}
	}
	return totals, nil
}

func mapTaxLine(row db.TaxLine) api.TaxLine {
	line := api.TaxLine{
		ID:                fmt.Sprintf("%s/%d", row.RecordID, row.Position),
		RecordID:          row.RecordID,
		Date:              row.Date,
		Reference:         row.Reference,
		CertificateNumber: row.CertificateNumber,
		PartyName:         row.PartyName,
		PartyTaxID:        row.PartyTaxID,
		Kind:              commonapi.WithholdingKind(row.Kind),
		Jurisdiction:      row.Jurisdiction,
		Currency:          commonapi.Currency(row.Currency),
		Amount:            money.NewAmount(row.Amount),
	}
	if !row.ExchangeRate.IsZero() {
		line.PesoAmount = new(convertAmount(row.Amount, row.ExchangeRate))
	}
	return line
}

func (m taxMonth) writeTaxLineWorkbook(ctx context.Context, output io.Writer) error {
	loadTotals := func(*string, *int) (page[api.TaxTotal], error) {
		totals, err := m.sumTaxLines(ctx)
		return page[api.TaxTotal]{Items: totals}, err
	}
	sheets := []spreadsheet.Sheet{
		buildListSheet(spreadsheet.Label{Spanish: "Resumen"}, taxTotalColumns, loadTotals, buildTaxTotalRow),
	}
	for _, source := range taxLineSources {
		loadLines := func(cursor *string, limit *int) (page[api.TaxLine], error) {
			return m.listTaxLines(ctx, api.ListTaxLinesParams{Source: source, Cursor: cursor, Limit: limit})
		}
		title := spreadsheet.Label{Spanish: taxLineSourceNames[source]}
		sheets = append(sheets, buildListSheet(title, taxLineColumns, loadLines, buildTaxLineRow))
	}
	return spreadsheet.WriteWorkbook(output, taxFileLanguage, sheets...)
}

func buildTaxTotalRow(total api.TaxTotal) []any {
	return []any{
		taxLineSourceNames[total.Source], pdf.FormatWithholdingKind(total.Kind), jurisdictionNames[total.Jurisdiction],
		total.Amount, total.UnconvertedCount, total.UnconvertedAmount,
	}
}

func buildTaxLineRow(line api.TaxLine) []any {
	return []any{
		line.Date, pdf.FormatWithholdingKind(line.Kind), jurisdictionNames[line.Jurisdiction], line.PartyName, line.PartyTaxID,
		line.Reference, line.CertificateNumber, string(line.Currency), line.Amount, getCellValue(line.PesoAmount),
	}
}
