// Package payroll finds the people whom a page of a payroll names. It uses no database.
package payroll

import (
	"regexp"
	"strings"

	"hornero/internal/fiscal"
)

const cuilLength = 11

var (
	docNumberPattern  = regexp.MustCompile(`^[\d\s\p{Zs}\p{Pd}./]+$`)
	dniPattern        = regexp.MustCompile(`^[1-9]\d{5,7}$`)
	cuilPrefixPattern = regexp.MustCompile(`^2[0347]`)
)

// NormalizeDocNumber returns the digits of a DNI or a CUIL written with any separators.
func NormalizeDocNumber(text string) (docNumber string, isValid bool) {
	digits := strings.TrimLeft(fiscal.KeepDigits(text), "0")
	return digits, docNumberPattern.MatchString(text) && (dniPattern.MatchString(digits) || isCUIL(digits))
}

// GetDNI returns the DNI, without leading zeros, of the digits of a DNI or a CUIL.
func GetDNI(docNumber string) string {
	if len(docNumber) == cuilLength {
		docNumber = docNumber[2 : cuilLength-1]
	}
	return strings.TrimLeft(docNumber, "0")
}

func isCUIL(digits string) bool {
	return cuilPrefixPattern.MatchString(digits) && fiscal.ValidateTaxID(digits) == nil
}
