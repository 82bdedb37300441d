package pdf

import (
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"hornero/internal/money"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
)

// MaxLedgerRowCount bounds the entries of a printed statement or register report.
const MaxLedgerRowCount = 5000

// Ledger is a list of entries with a running balance.
type Ledger struct {
	Title string
	// IncreaseHeader and DecreaseHeader name the columns of the positive and the negative amounts.
	IncreaseHeader, DecreaseHeader string
	// Entries are newest first, as the API lists them.
	Entries []LedgerEntry
}

// LedgerEntry is one row of a Ledger. Its empty Details are left out.
type LedgerEntry struct {
	Date            calendar.Date
	Details         []string
	Amount, Balance decimal.Decimal
}

// NewLedgerTooLongError reports a period that has more than MaxLedgerRowCount entries.
func NewLedgerTooLongError() error {
	return apperror.Invalid("ledger_too_long", "date_from and date_to span more than %d entries", MaxLedgerRowCount)
}

// BuildTable lays the entries out oldest first.
func (ledger Ledger) BuildTable() Table {
	table := Table{Title: ledger.Title, Columns: []Column{
		{Header: "Fecha", Weight: 2.1},
		{Header: "Detalle", Weight: 7},
		{Header: ledger.IncreaseHeader, Weight: 3, IsNumeric: true},
		{Header: ledger.DecreaseHeader, Weight: 3, IsNumeric: true},
		{Header: "Saldo", Weight: 3.2, IsNumeric: true},
	}}
	for _, entry := range slices.Backward(ledger.Entries) {
		increase, decrease := money.FormatNumber(entry.Amount.Abs()), ""
		if entry.Amount.IsNegative() {
			increase, decrease = decrease, increase
		}
		details := slices.DeleteFunc(slices.Clone(entry.Details), func(detail string) bool { return detail == "" })
		table.Rows = append(table.Rows, []string{
			FormatDate(entry.Date), strings.Join(details, " · "), increase, decrease, money.FormatNumber(entry.Balance),
		})
	}
	return table
}
