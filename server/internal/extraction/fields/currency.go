package fields

import (
	"regexp"

	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	"hornero/internal/extraction/layout"
	"hornero/internal/fiscal"
)

const dollarNames = `(?:usd|u\$[sd]|us\$|d[o6]lar)`

var (
	currencyCodes        = map[string]commonapi.Currency{"PES": "ARS", "ARS": "ARS", "DOL": "USD", "USD": "USD"}
	dollarPattern        = regexp.MustCompile(dollarNames)
	dollarHeadingPattern = regexp.MustCompile(`(?:moneda|divisa|\bson)[\s:]*` + dollarNames)
	dollarPrefixPattern  = regexp.MustCompile(dollarNames + `\D{0,6}$`)
	exchangeRatePattern  = regexp.MustCompile(
		`(?:cambio|cotizaci.n|\bt\.?c\b)\D{0,60}?(\d{1,2}[.,]\d{3}|\d{1,5})[.,](\d{2}|\d{4,6})(?:\D|$)`)
	minPlausibleDollarRate = decimal.NewFromInt(1)
)

func (r *resolver) readCurrency(total layout.Span) reading[commonapi.Currency] {
	if currency, isKnown := currencyCodes[r.qrCode.CurrencyCode]; isKnown {
		return reading[commonapi.Currency]{value: currency, confidence: confidenceConfirmed, isFromQR: true}
	}
	if r.qrCode.CurrencyCode != "" {
		// The books hold only pesos and dollars, so the reviewer must convert any other currency.
		return reading[commonapi.Currency]{}
	}

	if headings := layout.FindMatches(r.pages, dollarHeadingPattern); len(headings) > 0 {
		return reading[commonapi.Currency]{value: commonapi.CurrencyUSD, confidence: confidenceLabelled, span: headings[0].Span}
	}
	if total.Line != nil && dollarPrefixPattern.MatchString(total.GetPrefix()) {
		return reading[commonapi.Currency]{value: commonapi.CurrencyUSD, confidence: confidenceLabelled, span: total}
	}
	if len(layout.FindMatches(r.pages, dollarPattern)) > 0 {
		return reading[commonapi.Currency]{value: commonapi.CurrencyARS, confidence: confidenceUnconfirmed}
	}
	return reading[commonapi.Currency]{value: commonapi.CurrencyARS, confidence: confidenceLabelled}
}

// readExchangeRate returns pesos per dollar.
func (r *resolver) readExchangeRate() reading[decimal.Decimal] {
	if r.qrCode.ExchangeRate.GreaterThan(minPlausibleDollarRate) {
		return reading[decimal.Decimal]{value: r.qrCode.ExchangeRate, confidence: confidenceConfirmed, isFromQR: true}
	}
	for _, match := range layout.FindMatches(r.pages, exchangeRatePattern) {
		rate := decimal.RequireFromString(fiscal.KeepDigits(match.Groups[0]) + "." + match.Groups[1])
		if rate.GreaterThan(minPlausibleDollarRate) {
			return reading[decimal.Decimal]{value: rate, confidence: getLabelledConfidence(match.Span), span: match.Span}
		}
	}
	return reading[decimal.Decimal]{}
}
