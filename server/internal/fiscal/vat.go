package fiscal

import (
	"slices"

	"github.com/shopspring/decimal"
)

// VATRates are the percentages for which ARCA has a rate code, most common first.
var VATRates = []decimal.Decimal{
	decimal.New(21, 0), decimal.New(105, -1), decimal.New(27, 0), decimal.New(5, 0), decimal.New(25, -1), decimal.Zero,
}

// IsVATRate reports whether rate is one of VATRates.
func IsVATRate(rate decimal.Decimal) bool {
	return slices.ContainsFunc(VATRates, rate.Equal)
}
