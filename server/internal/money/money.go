// Package money holds the amount type of the API and the rounding rule of the books.
package money

import (
	"strings"

	"github.com/shopspring/decimal"
)

// Amount is a decimal that serializes as a string with exactly two places.
type Amount struct {
	decimal.Decimal
}

// NewAmount wraps value for an API response.
func NewAmount(value decimal.Decimal) Amount {
	return Amount{Decimal: value}
}

// GetOrZero returns the value of an optional request field, or zero when amount is nil.
func GetOrZero(amount *Amount) decimal.Decimal {
	if amount == nil {
		return decimal.Zero
	}
	return amount.Decimal
}

// String formats the amount with two places and a decimal point.
func (amount Amount) String() string {
	// Most amounts of a list are zero, and rescaling one allocates.
	if amount.IsZero() {
		return "0.00"
	}
	return amount.StringFixed(2)
}

// MarshalJSON implements json.Marshaler.
func (amount Amount) MarshalJSON() ([]byte, error) {
	return []byte(`"` + amount.String() + `"`), nil
}

// Round rounds value to cents, half away from zero.
func Round(value decimal.Decimal) decimal.Decimal {
	return value.Round(2)
}

// ApplyPercent returns base × percent / 100, rounded to cents.
func ApplyPercent(base, percent decimal.Decimal) decimal.Decimal {
	return Round(base.Mul(percent).Shift(-2))
}

// FormatNumber writes value with two places as Argentine documents do: "-1.234,50".
func FormatNumber(value decimal.Decimal) string {
	text := strings.Replace(value.StringFixed(2), ".", ",", 1)
	for index := len(text) - len("000,00"); index > 0 && text[index-1] != '-'; index -= 3 {
		text = text[:index] + "." + text[index:]
	}
	return text
}
