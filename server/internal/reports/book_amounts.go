package reports

import (
	"slices"

	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/reportsapi"
	"hornero/internal/fiscal"
	"hornero/internal/money"
	"hornero/internal/platform/optional"
	"hornero/internal/reports/db"
)

var one = decimal.NewFromInt(1)

// givesVATCredit reports whether vouchers of letter itemize VAT that the buyer can deduct.
func givesVATCredit(letter string) bool {
	return letter == "A" || letter == "M"
}

// getPesoRate returns the pesos per unit of currency, or zero when they are unknown.
func getPesoRate(currency string, exchangeRate *decimal.Decimal) decimal.Decimal {
	if commonapi.Currency(currency) == commonapi.CurrencyARS {
		return one
	}
	return optional.GetOr(exchangeRate, decimal.Zero)
}

// getBookFactor converts an invoice's amounts to pesos, and negates those of a credit note.
func getBookFactor(invoice db.BookedInvoice) decimal.Decimal {
	rate := getPesoRate(invoice.Currency, invoice.ExchangeRate)
	if invoice.Kind == fiscal.KindCreditNote {
		return rate.Neg()
	}
	return rate
}

// convertAmount takes an amount of two decimals. Like addAmount, it skips the arithmetic that would change nothing,
// because each decimal operation allocates and a month has tens of thousands.
func convertAmount(amount, factor decimal.Decimal) money.Amount {
	if amount.IsZero() || factor.Equal(one) {
		return money.NewAmount(amount)
	}
	return money.NewAmount(money.Round(amount.Mul(factor)))
}

// computeBookAmounts returns the invoice's amounts multiplied by factor, as parts that add up to exactly the total.
func computeBookAmounts(invoice db.BookedInvoice, factor decimal.Decimal) api.VATBookAmounts {
	amounts := api.VATBookAmounts{Rates: []api.VATBookRate{}, Total: convertAmount(invoice.Total, factor)}
	for _, perception := range sumPerceptions(invoice, factor) {
		addAmount(&amounts.Perceptions, money.NewAmount(perception))
	}
	remainder := amounts.Total.Sub(amounts.Perceptions.Decimal)
	if !givesVATCredit(invoice.Type) {
		amounts.WithoutCredit = money.NewAmount(remainder)
		return amounts
	}

	amounts.Rates = listRates(invoice, factor)
	amounts.Untaxed, amounts.Exempt = convertAmount(invoice.Untaxed, factor), convertAmount(invoice.Exempt, factor)
	remainder = remainder.Sub(amounts.Untaxed.Decimal).Sub(amounts.Exempt.Decimal)
	parts := []*money.Amount{&amounts.Untaxed, &amounts.Exempt}
	for index, rate := range amounts.Rates {
		remainder = remainder.Sub(rate.Base.Decimal).Sub(rate.Amount.Decimal)
		parts = append(parts, &amounts.Rates[index].Base)
	}
	// The book has no column for rounding, so the largest part that is not a tax absorbs it.
	largest := slices.MaxFunc(parts, func(a, b *money.Amount) int { return a.Abs().Cmp(b.Abs()) })
	addAmount(largest, money.NewAmount(remainder))

	for _, rate := range amounts.Rates {
		addAmount(&amounts.Net, rate.Base)
		addAmount(&amounts.VAT, rate.Amount)
	}
	return amounts
}

// listRates returns one line per VAT rate. More than 1.00 of net that no line covers is taxed at 0%.
func listRates(invoice db.BookedInvoice, factor decimal.Decimal) []api.VATBookRate {
	rates, uncoveredNet := []api.VATBookRate{}, invoice.Net
	for _, line := range invoice.VATLines {
		base := money.GetOrZero(line.Base)
		uncoveredNet = uncoveredNet.Sub(base)
		rates = addRate(rates, api.VATBookRate{
			Rate: line.Rate, Base: convertAmount(base, factor), Amount: convertAmount(line.Amount.Decimal, factor),
		})
	}
	if uncoveredNet.GreaterThan(one) {
		rates = addRate(rates, api.VATBookRate{Base: convertAmount(uncoveredNet, factor)})
	}
	return rates
}

// addRate adds line to the element of rates that has its rate, or appends it. It ignores an empty line.
func addRate(rates []api.VATBookRate, line api.VATBookRate) []api.VATBookRate {
	if line.Base.IsZero() && line.Amount.IsZero() {
		return rates
	}
	index := findRateIndex(rates, line.Rate)
	if index < 0 {
		return append(rates, line)
	}
	addAmount(&rates[index].Base, line.Base)
	addAmount(&rates[index].Amount, line.Amount)
	return rates
}

func findRateIndex(rates []api.VATBookRate, rate decimal.Decimal) int {
	return slices.IndexFunc(rates, func(line api.VATBookRate) bool { return line.Rate.Equal(rate) })
}

func sumPerceptions(invoice db.BookedInvoice, factor decimal.Decimal) map[commonapi.WithholdingKind]decimal.Decimal {
	sums := map[commonapi.WithholdingKind]decimal.Decimal{}
	for _, line := range invoice.Withholdings {
		sums[line.Kind] = sums[line.Kind].Add(convertAmount(line.Amount.Decimal, factor).Decimal)
	}
	return sums
}

func addBookAmounts(sum *api.VATBookAmounts, amounts api.VATBookAmounts) {
	for _, rate := range amounts.Rates {
		sum.Rates = addRate(sum.Rates, rate)
	}
	addAmount(&sum.Net, amounts.Net)
	addAmount(&sum.VAT, amounts.VAT)
	addAmount(&sum.Untaxed, amounts.Untaxed)
	addAmount(&sum.Exempt, amounts.Exempt)
	addAmount(&sum.WithoutCredit, amounts.WithoutCredit)
	addAmount(&sum.Perceptions, amounts.Perceptions)
	addAmount(&sum.Total, amounts.Total)
}

func addAmount(sum *money.Amount, amount money.Amount) {
	switch {
	case sum.IsZero():
		*sum = amount
	case !amount.IsZero():
		*sum = money.NewAmount(sum.Add(amount.Decimal))
	}
}
