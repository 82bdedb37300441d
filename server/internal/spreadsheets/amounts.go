package spreadsheets

import (
	"regexp"
	"strings"

	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	"hornero/internal/platform/spreadsheet"
)

// currencyColumn is only read, to refuse an amount that the file says is not in its column's currency.
var currencyColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "Moneda", "Currency")

var dollarPattern = regexp.MustCompile(`\b(usd|dolar(es)?|dollars?)\b|us\$|u\$[sd]`)

// findCurrency returns USD when text mentions dollars, and otherwise ARS.
func findCurrency(text string) commonapi.Currency {
	if dollarPattern.MatchString(spreadsheet.FoldText(strings.ReplaceAll(text, "_", " "))) {
		return commonapi.CurrencyUSD
	}
	return commonapi.CurrencyARS
}

// readAmount returns the amount in a column of currency. It refuses pesos in a row that is marked as dollars.
func readAmount(row *spreadsheet.Row, column *spreadsheet.Column, currency commonapi.Currency) *decimal.Decimal {
	amount := row.ReadMoney(column, currency)
	if amount == nil || amount.IsZero() || currency == commonapi.CurrencyUSD {
		return amount
	}
	if findCurrency(row.ReadText(currencyColumn, maxNameLength)) != currency {
		row.ReportProblem(column, "wrong_column_currency")
	}
	return amount
}

// rejectNegative returns value, which was read from column, or nil after reporting that it is negative.
func rejectNegative(row *spreadsheet.Row, column *spreadsheet.Column, value *decimal.Decimal) *decimal.Decimal {
	if value != nil && value.IsNegative() {
		row.ReportProblem(column, "negative")
		return nil
	}
	return value
}
