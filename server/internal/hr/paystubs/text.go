package paystubs

import (
	"fmt"
	"regexp"
	"strings"

	api "hornero/api/paystubsapi"
	"hornero/internal/platform/optional"
)

var lineBreakPattern = regexp.MustCompile(`\s*\n\s*`)

var monthNames = map[string]string{
	"01": "enero", "02": "febrero", "03": "marzo", "04": "abril", "05": "mayo", "06": "junio",
	"07": "julio", "08": "agosto", "09": "septiembre", "10": "octubre", "11": "noviembre", "12": "diciembre",
}

// formatPeriod writes "junio de 2026", or "junio de 2026 (Aguinaldo)" for a stub with a title.
func formatPeriod(stub api.PayStub) string {
	year, month, _ := strings.Cut(stub.Period, "-")
	if stub.Title == "" {
		return monthNames[month] + " de " + year
	}
	return fmt.Sprintf("%s de %s (%s)", monthNames[month], year, stub.Title)
}

// formatFileName never uses the uploaded file's name, which can name other people.
func formatFileName(period string) string {
	return "recibo-" + period + ".pdf"
}

// normalizeTitle removes the line breaks and repeated spaces that a WhatsApp template parameter must not have.
func normalizeTitle(title *string) string {
	return strings.Join(strings.Fields(optional.GetOr(title, "")), " ")
}

// joinLines writes comment as one paragraph, so that its line breaks cannot push the signature to another page.
func joinLines(comment string) string {
	return lineBreakPattern.ReplaceAllString(comment, " / ")
}
