// Package fiscal holds Argentine tax identifiers and voucher codes.
package fiscal

import (
	"fmt"
	"slices"
	"strings"
)

const taxIDLength = 11

var (
	taxIDWeights  = []int{5, 4, 3, 2, 7, 6, 5, 4, 3, 2}
	taxIDPrefixes = []string{"20", "23", "24", "27", "30", "33", "34", "50", "51", "55"}
)

// ValidateTaxID checks the length, prefix and modulo-11 check digit of a CUIT or CUIL given as digits.
func ValidateTaxID(taxID string) error {
	if KeepDigits(taxID) != taxID {
		return fmt.Errorf("tax_id %q has characters other than digits", taxID)
	}
	if len(taxID) != taxIDLength {
		return fmt.Errorf("tax_id has %d digits, expected %d", len(taxID), taxIDLength)
	}
	if !slices.Contains(taxIDPrefixes, taxID[:2]) {
		return fmt.Errorf("tax_id has unknown prefix %s", taxID[:2])
	}

	weightedSum := 0
	for index, weight := range taxIDWeights {
		weightedSum += weight * int(taxID[index]-'0')
	}
	// A result of 10 matches no digit: ARCA avoids it by assigning another prefix.
	if expected := (11 - weightedSum%11) % 11; expected != int(taxID[10]-'0') {
		return fmt.Errorf("tax_id has check digit %c, expected %d", taxID[10], expected)
	}
	return nil
}

// FormatTaxID writes 11 digits as 20-12345678-6 and returns any other taxID unchanged.
func FormatTaxID(taxID string) string {
	if len(taxID) != taxIDLength {
		return taxID
	}
	return taxID[:2] + "-" + taxID[2:10] + "-" + taxID[10:]
}

// KeepDigits removes everything but ASCII digits from text.
func KeepDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if character < '0' || character > '9' {
			return -1
		}
		return character
	}, text)
}
