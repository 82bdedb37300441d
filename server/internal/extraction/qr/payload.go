// Package qr finds and parses the ARCA QR code of an electronic invoice (RG 4892/2020).
package qr

import (
	"encoding/base64"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"hornero/internal/fiscal"
	"hornero/internal/platform/calendar"
)

// Payload is what the code states. A value that is absent or malformed is zero.
type Payload struct {
	IssuerTaxID       string
	RecipientTaxID    string
	VoucherCode       int
	PointOfSale       int
	Number            int
	Date              calendar.Date
	Total             decimal.Decimal
	CurrencyCode      string
	ExchangeRate      decimal.Decimal
	AuthorizationCode string
}

var (
	urlPattern = regexp.MustCompile(`(?is)(?:afip|arca)\.go[bv]\.ar/.*?[?&]p=([^&]+)`)
	// Issuers write invalid JSON (leading zeros, decimal commas, truncation), so members are matched one by one.
	memberPattern  = regexp.MustCompile(`["'](\w+)["']\s*:\s*(?:["']([^"']*)["']|([\d.]+(?:,\d+)?)\s*[,}])`)
	decimalPattern = regexp.MustCompile(`^\d{1,15}(\.\d{1,16})?$`)
	base64Cleaner  = strings.NewReplacer("-", "+", "_", "/", " ", "+", "=", "", "\n", "", "\r", "")
)

// ParsePayload parses the text of a QR code. It returns nil for any code other than ARCA's.
func ParsePayload(text string) *Payload {
	match := urlPattern.FindStringSubmatch(strings.TrimSpace(text))
	if match == nil {
		return nil
	}
	encoded, err := url.PathUnescape(match[1])
	if err != nil {
		return nil
	}
	// On an error the decoder returns the bytes before it, which hold the members that survived.
	decoded, _ := base64.RawStdEncoding.DecodeString(base64Cleaner.Replace(encoded))

	members := map[string]string{}
	for _, member := range memberPattern.FindAllStringSubmatch(string(decoded), -1) {
		members[strings.ToLower(member[1])] = strings.TrimSpace(member[2] + member[3])
	}
	payload := Payload{
		IssuerTaxID:       parseDigits(members["cuit"], 11),
		RecipientTaxID:    parseDigits(members["nrodocrec"], 11),
		VoucherCode:       parseInteger(members["tipocmp"], 999),
		PointOfSale:       parseInteger(members["ptovta"], 99_999),
		Number:            parseInteger(members["nrocmp"], 99_999_999),
		Date:              parseDate(members["fecha"]),
		Total:             parseDecimal(members["importe"]).Round(2),
		CurrencyCode:      strings.ToUpper(members["moneda"]),
		ExchangeRate:      parseDecimal(members["ctz"]),
		AuthorizationCode: parseDigits(members["codaut"], 14),
	}
	if payload.IssuerTaxID == "" {
		return nil
	}
	return &payload
}

func parseDigits(text string, length int) string {
	digits := fiscal.KeepDigits(text)
	if len(digits) != length || strings.Trim(digits, "0") == "" {
		return ""
	}
	return digits
}

func parseInteger(text string, maximum int) int {
	value, err := strconv.Atoi(text)
	if err != nil || value < 0 || value > maximum {
		return 0
	}
	return value
}

func parseDecimal(text string) decimal.Decimal {
	if strings.LastIndex(text, ",") > strings.LastIndex(text, ".") {
		text = strings.Replace(strings.ReplaceAll(text, ".", ""), ",", ".", 1)
	}
	text = strings.ReplaceAll(text, ",", "")
	if !decimalPattern.MatchString(text) {
		return decimal.Zero
	}
	value := decimal.RequireFromString(text)
	if value.GreaterThanOrEqual(decimal.New(999_999_999_999, 0)) {
		return decimal.Zero
	}
	return value
}

func parseDate(text string) calendar.Date {
	text, _, _ = strings.Cut(text, "T")
	for _, dateLayout := range []string{"2006-1-2", "20060102", "2/1/2006", "2-1-2006", "2006/1/2"} {
		if parsed, err := time.Parse(dateLayout, text); err == nil && parsed.Year() >= 2000 {
			return calendar.NewDate(parsed.Date())
		}
	}
	return calendar.Date{}
}
