package treasury

import (
	"bytes"
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/treasuryapi"
	"hornero/internal/access"
	"hornero/internal/files"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pdf"
	"hornero/internal/platform/postgres"
	"hornero/internal/treasury/db"
)

var printedSourceNames = map[api.CashSource]string{
	api.CashSourceOpeningBalance: "Saldo inicial",
	api.CashSourceAdjustment:     "Arqueo",
	api.CashSourceTransfer:       "Transferencia",
	api.CashSourcePaymentOrder:   "Orden de pago",
	api.CashSourceExpense:        "Gasto",
	api.CashSourcePayment:        "Cobro",
	api.CashSourceHrNotice:       "Adelanto",
}

type registerReport struct {
	register                       api.Register
	filter                         api.GetRegisterPDFParams
	movements                      []api.CashMovement
	openingBalance, closingBalance decimal.Decimal
}

// GetRegisterPDF handles GET /registers/{id}/pdf.
func (s *Service) GetRegisterPDF(
	ctx context.Context, request api.GetRegisterPDFRequestObject,
) (api.GetRegisterPDFResponseObject, error) {
	scope := access.GetScope(ctx)
	register, err := getRegister(ctx, s.runner.Pool, request.ID, scope.GetOwnerFilter(commonapi.EntityRegister))
	if err != nil {
		return nil, err
	}
	report := registerReport{register: register, filter: request.Params}
	if report.filter.DateTo == nil {
		report.filter.DateTo = new(calendar.GetDate(s.runner.Now(), scope.Location))
	}

	// One snapshot keeps the balances consistent with the movements.
	snapshot := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err = pgx.BeginTxFunc(ctx, s.runner.Pool, snapshot, func(tx pgx.Tx) error { return report.loadPeriod(ctx, tx) })
	if err != nil {
		return nil, err
	}
	data, err := files.RenderPDF(ctx, s.runner.Pool, register.CompanyID, report.buildDocument())
	return api.GetRegisterPDF200ApplicationPDFResponse{Body: bytes.NewReader(data)}, err
}

func (r *registerReport) loadPeriod(ctx context.Context, querier postgres.Querier) error {
	page, err := listMovements(ctx, querier, api.ListCashMovementsParams{
		RegisterID: &r.register.ID, CategoryID: r.filter.CategoryID, Direction: r.filter.Direction,
		DateFrom: r.filter.DateFrom, DateTo: r.filter.DateTo, Limit: new(pdf.MaxLedgerRowCount),
	})
	if err != nil {
		return err
	}
	if page.NextCursor != nil {
		return pdf.NewLedgerTooLongError()
	}
	balances, err := db.New(querier).GetPeriodBalances(ctx, db.GetPeriodBalancesParams{
		RegisterID: r.register.ID, DateFrom: optional.GetOr(r.filter.DateFrom, calendar.MinDate), DateTo: *r.filter.DateTo,
	})
	if err != nil {
		return fmt.Errorf("sum daily totals of register %s: %w", r.register.ID, err)
	}
	r.movements, r.openingBalance, r.closingBalance = page.Items, balances.Opening, balances.Closing
	return nil
}

func (r *registerReport) buildDocument() pdf.Document {
	currency := r.register.Currency
	ledger := pdf.Ledger{IncreaseHeader: "Ingreso", DecreaseHeader: "Egreso"}
	var totalIn, totalOut decimal.Decimal
	for _, movement := range r.movements {
		amount := applyDirection(movement.Amount, movement.Direction)
		if isReversal := movement.ReversesID != nil; amount.IsPositive() != isReversal {
			totalIn = totalIn.Add(amount)
		} else {
			totalOut = totalOut.Sub(amount)
		}
		ledger.Entries = append(ledger.Entries, pdf.LedgerEntry{
			Date: movement.BusinessDate, Details: describeMovement(movement),
			Amount: amount, Balance: movement.RunningBalance.Decimal,
		})
	}

	document := pdf.Document{
		Title:    "Informe de caja",
		Subtitle: pdf.FormatPeriod(r.filter.DateFrom, *r.filter.DateTo),
		Facts: []pdf.Fact{
			{Label: "Caja", Value: r.register.Name},
			{Label: "Responsable", Value: optional.GetOr(r.register.UserName, "")},
		},
		Tables: []pdf.Table{ledger.BuildTable()},
		Totals: []pdf.Fact{
			{Label: "Saldo anterior", Value: pdf.FormatMoney(r.openingBalance, currency)},
			{Label: "Ingresos", Value: pdf.FormatMoney(totalIn, currency)},
			{Label: "Egresos", Value: pdf.FormatMoney(totalOut, currency)},
			{Label: "Saldo final", Value: pdf.FormatMoney(r.closingBalance, currency)},
		},
		Notes: []string{"Los totales de ingresos y egresos son netos de anulaciones."},
	}
	if r.filter.CategoryID != nil || r.filter.Direction != nil {
		document.Notes = append(document.Notes,
			"Listado parcial, filtrado por categoría o por tipo. Los saldos incluyen todos los movimientos de la caja.")
	}
	return document
}

func describeMovement(movement api.CashMovement) []string {
	title := optional.GetOr(movement.CategoryName, "")
	if movement.SourceType != nil {
		title = strings.TrimSpace(printedSourceNames[*movement.SourceType] + " " + movement.Reference)
	}
	if movement.ReversesID != nil {
		title = "Anulación: " + title
	}
	return []string{title, movement.Note}
}
