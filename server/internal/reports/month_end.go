package reports

import (
	"archive/zip"
	"context"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	api "hornero/api/reportsapi"
	"hornero/internal/access"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/postgres"
	"hornero/internal/reports/db"
	"hornero/internal/taxes"
)

// taxFileLanguage is the language of the files for ARCA and the accountant, whatever the user's.
const taxFileLanguage = "es"

// taxMonth reads one period of one company in the caller's scope.
type taxMonth struct {
	querier   postgres.Querier
	companyID uuid.UUID
	period    taxes.Period
}

// monthWriter is a method of taxMonth that writes a file.
type monthWriter func(month taxMonth, ctx context.Context, output io.Writer) error

// lineKey sorts a month's records, and the lines of each, ascending.
type lineKey struct {
	Date     calendar.Date
	ID       uuid.UUID
	Position int16
}

// archiveEntry is a file of a ZIP. Its nameFormat takes the period.
type archiveEntry struct {
	nameFormat string
	write      monthWriter
}

var libroIVAEntries = []archiveEntry{
	{"LIBRO_IVA_DIGITAL_COMPRAS_CBTE_%s.txt", taxMonth.writeVoucherFile},
	{"LIBRO_IVA_DIGITAL_COMPRAS_ALICUOTAS_%s.txt", taxMonth.writeRateFile},
}

var monthEndEntries = append([]archiveEntry{
	{"LEEME_%s.txt", taxMonth.writeNotes},
	{"Libro_IVA_Compras_%s.xlsx", taxMonth.writeBookWorkbook},
	{"Percepciones_y_retenciones_%s.xlsx", taxMonth.writeTaxLineWorkbook},
	{"SICORE_retenciones_%s.txt", taxMonth.writeSicoreFile},
}, libroIVAEntries...)

// GetMonthEnd handles GET /reports/month-end.
func (s *Service) GetMonthEnd(
	ctx context.Context, request api.GetMonthEndRequestObject,
) (api.GetMonthEndResponseObject, error) {
	month, err := s.openMonth(ctx, request.Params.CompanyID, request.Params.Period)
	if err != nil {
		return nil, err
	}
	summary, err := month.buildSummary(ctx)
	return api.GetMonthEnd200JSONResponse(summary), err
}

// ExportMonthEnd handles GET /reports/month-end/zip.
func (s *Service) ExportMonthEnd(
	ctx context.Context, request api.ExportMonthEndRequestObject,
) (api.ExportMonthEndResponseObject, error) {
	file, err := s.exportMonth(ctx, request.Params.CompanyID, request.Params.Period, buildArchiveWriter(monthEndEntries))
	return api.ExportMonthEnd200ApplicationZipResponse(file), err
}

func (s *Service) openMonth(ctx context.Context, companyID uuid.UUID, periodText string) (taxMonth, error) {
	if err := access.GetScope(ctx).RequireCompany(companyID); err != nil {
		return taxMonth{}, err
	}
	period, err := taxes.ParsePeriod(periodText)
	return taxMonth{querier: s.runner.Pool, companyID: companyID, period: period}, err
}

// exportMonth runs write on one snapshot of the database, so that the files of an archive agree with each other.
func (s *Service) exportMonth(
	ctx context.Context, companyID uuid.UUID, periodText string, write monthWriter,
) (download, error) {
	month, err := s.openMonth(ctx, companyID, periodText)
	if err != nil {
		return download{}, err
	}
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return spoolDownload(func(output io.Writer) error {
		return pgx.BeginTxFunc(ctx, s.runner.Pool, options, func(snapshot pgx.Tx) error {
			month.querier = snapshot
			return write(month, ctx, output)
		})
	})
}

func buildArchiveWriter(entries []archiveEntry) monthWriter {
	return func(month taxMonth, ctx context.Context, output io.Writer) error {
		archive := zip.NewWriter(output)
		for _, entry := range entries {
			name := fmt.Sprintf(entry.nameFormat, month.period)
			content, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: time.Now()})
			if err != nil {
				return fmt.Errorf("add %s: %w", name, err)
			}
			if err := entry.write(month, ctx, content); err != nil {
				return fmt.Errorf("write %s: %w", name, err)
			}
		}
		return archive.Close()
	}
}

func (m taxMonth) buildSummary(ctx context.Context) (summary api.MonthEnd, err error) {
	summary.IsClosed, err = db.New(m.querier).IsPeriodClosed(ctx, db.IsPeriodClosedParams{
		CompanyID: m.companyID, Period: m.period.FirstDay,
	})
	if err != nil {
		return summary, fmt.Errorf("read status of VAT period %s: %w", m.period, err)
	}
	if summary.TaxTotals, err = m.sumTaxLines(ctx); err != nil {
		return summary, err
	}
	if summary.SicoreOmittedOrders, err = m.listSicoreOmissions(ctx); err != nil {
		return summary, err
	}

	err = m.sumPurchases(ctx, &summary)
	return summary, err
}

// sumPurchases sets the invoice counts and Purchases of summary.
func (m taxMonth) sumPurchases(ctx context.Context, summary *api.MonthEnd) error {
	params := db.ListBookedAmountsParams{CompanyID: m.companyID, Period: m.period.FirstDay}
	rows, err := db.New(m.querier).ListBookedAmounts(ctx, params)
	if err != nil {
		return fmt.Errorf("list amounts of VAT period %s: %w", m.period, err)
	}

	summary.InvoiceCount, summary.Purchases.Rates = len(rows), []api.VATBookRate{}
	for _, row := range rows {
		invoice := db.BookedInvoice{
			Kind: row.Kind, Type: row.Type, Currency: row.Currency, ExchangeRate: row.ExchangeRate, Net: row.Net,
			Untaxed: row.Untaxed, Exempt: row.Exempt, VATLines: row.VATLines, Withholdings: row.Withholdings, Total: row.Total,
		}
		factor := getBookFactor(invoice)
		if factor.IsZero() {
			summary.UnconvertedInvoiceCount++
		}
		addBookAmounts(&summary.Purchases, computeBookAmounts(invoice, factor))
	}
	slices.SortFunc(summary.Purchases.Rates, func(a, b api.VATBookRate) int { return b.Rate.Cmp(a.Rate) })
	return nil
}

// writeNotes tells the accountant which import options the files need, and what they leave out.
func (m taxMonth) writeNotes(ctx context.Context, output io.Writer) error {
	summary, err := m.buildSummary(ctx)
	if err != nil {
		return err
	}
	status := "abierto: el libro todavía puede cambiar"
	if summary.IsClosed {
		status = "cerrado"
	}
	lines := []string{
		fmt.Sprintf("Período %s (%s). Comprobantes de compra: %d.", m.period, status, summary.InvoiceCount),
		"Libro IVA: los importes de los TXT están en la moneda original de cada comprobante. Los del Excel, en pesos.",
		"SICORE: diseño estándar 9.0, con coma decimal. Incluye solo retenciones de Ganancias.",
	}
	for _, number := range summary.SicoreOmittedOrders {
		lines = append(lines, fmt.Sprintf("Orden de pago %d: tiene una retención que hay que declarar a mano.", number))
	}
	_, err = io.WriteString(output, "\ufeff"+strings.Join(lines, "\r\n")+"\r\n")
	return err
}
