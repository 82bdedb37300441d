package pdf

import (
	"strings"

	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	"hornero/internal/money"
	"hornero/internal/platform/calendar"
)

var currencySymbols = map[commonapi.Currency]string{commonapi.CurrencyARS: "$", commonapi.CurrencyUSD: "US$"}

var withholdingKindNames = map[commonapi.WithholdingKind]string{
	commonapi.WithholdingKindVAT:            "IVA",
	commonapi.WithholdingKindGrossIncome:    "Ingresos brutos",
	commonapi.WithholdingKindIncomeTax:      "Ganancias",
	commonapi.WithholdingKindSocialSecurity: "Seguridad social",
	commonapi.WithholdingKindMunicipal:      "Tasa municipal",
	commonapi.WithholdingKindExcise:         "Impuestos internos",
	commonapi.WithholdingKindOther:          "Otros tributos",
}

// FormatMoney writes "$ 1.234,50" or "-US$ 20,00".
func FormatMoney(value decimal.Decimal, currency commonapi.Currency) string {
	text := currencySymbols[currency] + " " + money.FormatNumber(value.Abs())
	if value.IsNegative() {
		return "-" + text
	}
	return text
}

// FormatQuantity writes "1234,5".
func FormatQuantity(value decimal.Decimal) string {
	return strings.Replace(value.String(), ".", ",", 1)
}

// FormatDate writes "31/03/2026".
func FormatDate(date calendar.Date) string {
	return date.Format("02/01/2006")
}

// FormatPeriod writes "Del 01/03/2026 al 31/03/2026", or "Al 31/03/2026" when dateFrom is nil.
func FormatPeriod(dateFrom *calendar.Date, dateTo calendar.Date) string {
	if dateFrom == nil {
		return "Al " + FormatDate(dateTo)
	}
	return "Del " + FormatDate(*dateFrom) + " al " + FormatDate(dateTo)
}

// FormatWithholdingKind writes the name of a tax.
func FormatWithholdingKind(kind commonapi.WithholdingKind) string {
	return withholdingKindNames[kind]
}
