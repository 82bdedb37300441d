package pdf

import (
	"hornero/api/commonapi"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
)

// MaxLedgerRowCount bounds the entries of a printed statement or register report.
const MaxLedgerRowCount = 5000

var withholdingKindNames = map[commonapi.WithholdingKind]string{
	commonapi.WithholdingKindVAT:            "IVA",
	commonapi.WithholdingKindGrossIncome:    "Ingresos brutos",
	commonapi.WithholdingKindIncomeTax:      "Ganancias",
	commonapi.WithholdingKindSocialSecurity: "Seguridad social",
	commonapi.WithholdingKindMunicipal:      "Tasa municipal",
	commonapi.WithholdingKindExcise:         "Impuestos internos",
	commonapi.WithholdingKindOther:          "Otros tributos",
}

// NewLedgerTooLongError reports a period that has more than MaxLedgerRowCount entries.
func NewLedgerTooLongError() error {
	return apperror.Invalid("ledger_too_long", "date_from and date_to span more than %d entries", MaxLedgerRowCount)
}

// FormatWithholdingKind writes the name of a tax.
func FormatWithholdingKind(kind commonapi.WithholdingKind) string {
	return withholdingKindNames[kind]
}

// FormatPeriod writes "Del 01/03/2026 al 31/03/2026", or "Al 31/03/2026" when dateFrom is nil.
func FormatPeriod(dateFrom *calendar.Date, dateTo calendar.Date) string {
	if dateFrom == nil {
		return "Al " + FormatDate(dateTo)
	}
	return "Del " + FormatDate(*dateFrom) + " al " + FormatDate(dateTo)
}
