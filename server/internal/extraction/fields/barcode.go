package fields

import (
	"regexp"
	"strconv"

	"hornero/internal/extraction/layout"
	"hornero/internal/fiscal"
	"hornero/internal/platform/calendar"
)

// barcode holds the digits printed under the barcode that preceded the QR code.
type barcode struct {
	issuerTaxID         string
	voucherCode         int
	pointOfSale         int
	authorizationCode   string
	authorizationExpiry calendar.Date
}

// The voucher code and the point of sale had 2 and 4 digits until 2018, then 3 and 5.
var barcodePatterns = []*regexp.Regexp{
	regexp.MustCompile(`(?:^|\D)(\d{11})(\d{2})(\d{4})(\d{14})(\d{4})(\d\d)(\d\d)(\d)(?:\D|$)`),
	regexp.MustCompile(`(?:^|\D)(\d{11})(\d{3})(\d{5})(\d{14})(\d{4})(\d\d)(\d\d)(\d)(?:\D|$)`),
}

// findBarcode returns the first barcode with valid check digits, or the zero barcode.
func findBarcode(pages []*layout.Page) barcode {
	for _, pattern := range barcodePatterns {
		for _, match := range layout.FindMatches(pages, pattern) {
			groups := match.Groups
			if !hasBarcodeCheckDigit(match.GetText()) || fiscal.ValidateTaxID(groups[0]) != nil {
				continue
			}
			result := barcode{issuerTaxID: groups[0], voucherCode: parseInteger(groups[1]), pointOfSale: parseInteger(groups[2])}
			result.authorizationExpiry, _ = buildDate(groups[6], groups[5], groups[4])
			if parseInteger(groups[3]) != 0 {
				result.authorizationCode = groups[3]
			}
			return result
		}
	}
	return barcode{}
}

func hasBarcodeCheckDigit(digits string) bool {
	sum := 0
	for index, digit := range digits {
		weight := 1
		if index%2 == 0 {
			weight = 3
		}
		sum += weight * int(digit-'0')
	}
	return sum%10 == 0
}

// parseInteger returns 0 for text that is not a number.
func parseInteger(text string) int {
	value, _ := strconv.Atoi(text)
	return value
}
