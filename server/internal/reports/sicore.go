package reports

import (
	"context"
	"fmt"
	"io"
	"slices"
	"strconv"

	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/reportsapi"
	"hornero/api/taxesapi"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/reports/db"
)

// Codes of SICORE's standard layout 9.0.
const (
	sicorePaymentOrder = 6
	sicoreIncomeTax    = 217
	sicoreWithholding  = 1
	sicoreRegistered   = 1
	sicoreUnregistered = 2
)

type sicoreRow = db.ListSicoreWithholdingsRow

// ExportSicore handles GET /reports/sicore.
func (s *Service) ExportSicore(
	ctx context.Context, request api.ExportSicoreRequestObject,
) (api.ExportSicoreResponseObject, error) {
	file, err := s.exportMonth(ctx, request.Params.CompanyID, request.Params.Period, taxMonth.writeSicoreFile)
	return api.ExportSicore200ApplicationOctetStreamResponse(file), err
}

// writeSicoreFile writes 145 characters, in pesos, per income tax withholding of the orders paid in the month.
func (m taxMonth) writeSicoreFile(ctx context.Context, output io.Writer) error {
	return m.visitNationalWithholdings(ctx, func(row sicoreRow) error {
		if !isReportable(row) {
			return nil
		}
		rate, date := getPesoRate(row.Currency, row.TaxExchangeRate), row.PaidOn.Format("02/01/2006")
		regimeCode, conditionCode := getSicoreCodes(row)

		record := fixedRecord{reference: strconv.Itoa(row.Number)}
		record.addInteger(sicorePaymentOrder, 2)
		record.addText(date, 10)
		record.addInteger(row.Number, 16)
		record.addDecimal(row.GrossAmount.Mul(rate), 16)
		record.addInteger(sicoreIncomeTax, 4)
		record.addInteger(regimeCode, 3)
		record.addInteger(sicoreWithholding, 1)
		record.addDecimal(getSicoreBase(row, rate), 14)
		record.addText(date, 10)
		record.addInteger(conditionCode, 2)
		record.addInteger(0, 1) // suspended payee
		record.addDecimal(row.Amount.Mul(rate), 14)
		record.addDecimal(decimal.Zero, 6) // exclusion percentage
		record.addText(date, 10)           // exclusion date
		record.addInteger(cuitDocumentType, 2)
		record.addText(row.SupplierTaxID, 20)
		record.addInteger(0, 14) // original certificate
		return record.writeLine(output)
	})
}

// listSicoreOmissions returns the numbers of the orders that have a national withholding which the file leaves out.
func (m taxMonth) listSicoreOmissions(ctx context.Context) ([]int, error) {
	numbers := []int{}
	err := m.visitNationalWithholdings(ctx, func(row sicoreRow) error {
		if !isReportable(row) {
			numbers = append(numbers, row.Number)
		}
		return nil
	})
	return slices.Compact(numbers), err
}

func (m taxMonth) visitNationalWithholdings(ctx context.Context, visit func(sicoreRow) error) error {
	return visitItems(func(cursor *string, limit *int) (result page[sicoreRow], err error) {
		request, err := pagination.Parse(cursor, limit, lineKey{})
		if err != nil {
			return result, err
		}
		rows, err := db.New(m.querier).ListSicoreWithholdings(ctx, db.ListSicoreWithholdingsParams{
			CompanyID: m.companyID, DateFrom: m.period.FirstDay, DateTo: m.period.GetLastDay(), RowLimit: request.RowLimit,
			AfterDate: request.After.Date, AfterID: request.After.ID, AfterPosition: int(request.After.Position),
		})
		if err != nil {
			return result, fmt.Errorf("list withholdings of %s: %w", m.period, err)
		}
		result.Items, result.NextCursor = pagination.Build(request, rows, keepRow, func(row sicoreRow) lineKey {
			return lineKey{Date: row.PaidOn, ID: row.OrderID, Position: int16(row.Position)}
		})
		return result, nil
	}, visit)
}

// isReportable is false for a VAT withholding, whose regime is not recorded, and for one of income tax that lacks a
// regime or an exchange rate.
func isReportable(row sicoreRow) bool {
	regimeCode, _ := getSicoreCodes(row)
	return commonapi.WithholdingKind(row.Kind) == commonapi.WithholdingKindIncomeTax &&
		regimeCode != 0 && !getPesoRate(row.Currency, row.TaxExchangeRate).IsZero()
}

// getSicoreCodes prefers the order's calculation to the supplier's current profile. regimeCode is 0 without either.
func getSicoreCodes(row sicoreRow) (regimeCode, conditionCode int) {
	regimeCode, status := optional.GetOr(row.RegimeCode, 0), taxesapi.IncomeTaxStatus(optional.GetOr(row.IncomeTaxStatus, ""))
	if calculation := row.IncomeTaxCalculation; calculation != nil && calculation.Steps != nil {
		regimeCode, status = calculation.Steps.RegimeCode, calculation.Steps.IncomeTaxStatus
	}
	if status == taxesapi.IncomeTaxStatusUnregistered {
		return regimeCode, sicoreUnregistered
	}
	return regimeCode, sicoreRegistered
}

// getSicoreBase falls back to the whole payment for a fixed amount that was entered without a base.
func getSicoreBase(row sicoreRow, pesoRate decimal.Decimal) decimal.Decimal {
	if row.Base == nil && row.IncomeTaxCalculation != nil {
		return row.IncomeTaxCalculation.Base.Decimal
	}
	return optional.GetOr(row.Base, row.GrossAmount).Mul(pesoRate)
}
