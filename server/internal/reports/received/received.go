// Package received reads ARCA's "Mis Comprobantes - Recibidos", in each layout that it has had.
package received

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	"hornero/api/invoicesapi"
	"hornero/internal/fiscal"
	"hornero/internal/money"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/spreadsheet"
)

const maxTextLength = 200

var (
	// codePattern matches "3", "003", "3.0" and "3 - Nota de Crédito A".
	codePattern = regexp.MustCompile(`^(\d{1,3})(?:[.,]0+|\p{Zs}*\p{Pd}\p{Zs}*\pL.*)?$`)
	// authorizationPattern matches 14 digits, also when a spreadsheet has formatted them as a number.
	authorizationPattern = regexp.MustCompile(`^(\d{2}(?:[.,\p{Zs}]?\d{3}){4})(?:[.,]00?)?$`)
	currenciesByName     = map[string]commonapi.Currency{
		"$": commonapi.CurrencyARS, "PES": commonapi.CurrencyARS, "ARS": commonapi.CurrencyARS,
		"USD": commonapi.CurrencyUSD, "DOL": commonapi.CurrencyUSD, "US$": commonapi.CurrencyUSD, "U$S": commonapi.CurrencyUSD,
	}
)

// Identity is what ARCA numbers a voucher by.
type Identity struct {
	IssuerTaxID               string
	Code, PointOfSale, Number int
}

// Voucher is a row of the file. Its amounts are in Currency, and positive for a credit note too.
type Voucher struct {
	Identity
	IssuerName string
	Date       calendar.Date
	// Authorization is "" when the file lacks it or a spreadsheet has cut its digits.
	Authorization string
	// Currency is ARS, USD, or any other as the file writes it.
	Currency     commonapi.Currency
	ExchangeRate decimal.Decimal
	// VATLines is empty in the layouts before 2025-09, which have only the sum, VAT.
	VATLines []invoicesapi.VATLine

	Net, Untaxed, Exempt, OtherTaxes, VAT, Total decimal.Decimal
}

// ReadVouchers returns, by date, the distinct vouchers of a CSV, ZIP or XLSX file for recipientTaxID. It refuses the
// whole file at its first unusable cell, because a skipped row would look like a voucher that ARCA does not have.
func ReadVouchers(data []byte, recipientTaxID string) ([]Voucher, error) {
	table, err := spreadsheet.ReadTable(data, buildLayout())
	if err != nil {
		return nil, err
	}

	var vouchers []Voucher
	totals := map[Identity]decimal.Decimal{}
	for _, row := range table.Rows {
		// A person's vouchers can carry their DNI instead.
		recipient := fiscal.KeepDigits(row.ReadText(recipientColumn, maxTextLength))
		if fiscal.ValidateTaxID(recipient) == nil && recipient != recipientTaxID {
			return nil, apperror.Invalid("other_recipient", "row %d is addressed to %s, expected %s",
				row.Number, recipient, recipientTaxID).WithDetail("tax_id", fiscal.FormatTaxID(recipient))
		}

		voucher := readVoucher(row)
		if total, isRepeated := totals[voucher.Identity]; !isRepeated {
			vouchers, totals[voucher.Identity] = append(vouchers, voucher), voucher.Total
		} else if !total.Equal(voucher.Total) {
			row.ReportProblem(numberColumn, "duplicate_row")
		}
	}

	if len(table.Problems) > 0 {
		return nil, newCellError(table.Problems[0])
	}
	if len(vouchers) == 0 {
		return nil, apperror.Invalid("no_vouchers", "file has no rows under its header")
	}
	slices.SortStableFunc(vouchers, func(a, b Voucher) int { return a.Date.CountDaysSince(b.Date) })
	return vouchers, nil
}

func readVoucher(row *spreadsheet.Row) Voucher {
	for _, column := range identifyingColumns {
		row.RequireValue(column)
	}
	voucher := Voucher{
		Identity: Identity{
			IssuerTaxID: row.ReadTaxID(issuerColumn),
			Code:        readCode(row),
			PointOfSale: int(readUnsigned(row, pointOfSaleColumn).IntPart()),
			Number:      int(readUnsigned(row, numberColumn).IntPart()),
		},
		IssuerName: row.ReadText(issuerNameColumn, maxTextLength),
		Date:       optional.GetOr(row.ReadDate(dateColumn), calendar.MinDate),
		Currency:   readCurrency(row),
	}
	if match := authorizationPattern.FindStringSubmatch(row.ReadText(authorizationColumn, maxTextLength)); match != nil {
		voucher.Authorization = fiscal.KeepDigits(match[1])
	}
	if voucher.Currency != commonapi.CurrencyARS {
		voucher.ExchangeRate = readUnsigned(row, exchangeRateColumn)
	}
	readAmounts(row, &voucher)
	return voucher
}

func readAmounts(row *spreadsheet.Row, voucher *Voucher) {
	// People negate credit notes to add a column up.
	_, isCreditNote := fiscal.FindVoucher(voucher.Code, "", fiscal.KindCreditNote)
	readAmount := func(column *spreadsheet.Column) decimal.Decimal {
		if isCreditNote {
			return optional.GetOr(row.ReadNumber(column), decimal.Zero).Abs()
		}
		return readUnsigned(row, column)
	}

	voucher.Net, voucher.Untaxed, voucher.Exempt = readAmount(netColumn), readAmount(untaxedColumn), readAmount(exemptColumn)
	voucher.OtherTaxes, voucher.VAT = readAmount(otherTaxesColumn), readAmount(vatColumn)
	voucher.Total = readAmount(totalColumn)
	for _, columns := range rateColumnPairs {
		if base, amount := readAmount(columns.base), readAmount(columns.amount); !base.IsZero() || !amount.IsZero() {
			voucher.VATLines = append(voucher.VATLines, invoicesapi.VATLine{
				Rate: columns.rate, Base: new(money.NewAmount(base)), Amount: money.NewAmount(amount),
			})
		}
	}
}

// readUnsigned returns zero for an empty cell, as ARCA means it.
func readUnsigned(row *spreadsheet.Row, column *spreadsheet.Column) decimal.Decimal {
	number := optional.GetOr(row.ReadNumber(column), decimal.Zero)
	if number.IsNegative() {
		row.ReportProblem(column, "negative")
	}
	return number
}

func readCode(row *spreadsheet.Row) (code int) {
	if match := codePattern.FindStringSubmatch(row.ReadText(codeColumn, maxTextLength)); match != nil {
		code, _ = strconv.Atoi(match[1])
	}
	if code == 0 {
		row.ReportProblem(codeColumn, "invalid_voucher_code")
	}
	return code
}

func readCurrency(row *spreadsheet.Row) commonapi.Currency {
	name := strings.ToUpper(row.ReadText(currencyColumn, maxTextLength))
	if currency, isKnown := currenciesByName[name]; isKnown {
		return currency
	}
	return commonapi.Currency(name)
}

func newCellError(problem spreadsheet.Problem) error {
	return apperror.Invalid("unusable_cell", "cell %s%d (%s) has value %q: %s",
		problem.Column, problem.Row, problem.Header, problem.Value, problem.Code).
		WithDetail("row", strconv.Itoa(problem.Row)).WithDetail("header", problem.Header).
		WithDetail("value", problem.Value).WithDetail("problem", problem.Code)
}
