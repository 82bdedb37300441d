package fields

import (
	"regexp"
	"slices"
	"strings"
	"time"

	"hornero/internal/extraction/layout"
	"hornero/internal/fiscal"
	"hornero/internal/platform/calendar"
)

// authorizationTermDays is the usual time from the issue date to the expiry of a CAE.
const authorizationTermDays = 10

var (
	monthPrefixes    = []string{"ene", "feb", "mar", "abr", "may", "jun", "jul", "ago", "sep", "oct", "nov", "dic"}
	dayFirstPatterns = []*regexp.Regexp{
		regexp.MustCompile(`(?:^|\D)(\d\d?)\s?[/.-]\s?(\d\d?)\s?[/.-]\s?(20\d\d|\d\d)(?:[^\d,]|\d\d:|$)`),
		regexp.MustCompile(`(?:^|\D)(\d\d?)[ /-]?(?:de)? ?(` + strings.Join(monthPrefixes, "|") +
			`|set)[a-z]*[ ./-]*(?:del?)? ?(20\d\d|\d\d)(?:\D|$)`),
		// Digits typed into the boxes of a preprinted form.
		regexp.MustCompile(`(?:^|[\s:])(\d\d)\s(\d\d)\s(20\d\d|\d\d)(?:\s|$)`),
	}
	yearFirstPattern    = regexp.MustCompile(`(?:^|[\s:])(20\d\d)[/-]?(\d\d)[/-]?(\d\d)(?:\s|$)`)
	previousDatePattern = regexp.MustCompile(`\d\d?[/.-]\d\d?[/.-]\d{2,4}|\d{8,}`)
)

type dateRole int

const (
	dateUnlabelled dateRole = iota
	dateIssue
	dateExpiry
	dateAuthorizationExpiry
	datePaymentDue
	dateUnrelated
)

type invoiceDates struct {
	issue, authorizationExpiry, paymentDue reading[calendar.Date]
}

type printedDate struct {
	value calendar.Date
	role  dateRole
	span  layout.Span
}

// buildDate returns false for a day that does not exist or a year outside 2000 to 2059.
func buildDate(dayText, monthText, yearText string) (calendar.Date, bool) {
	day, month, year := parseInteger(dayText), parseInteger(monthText), parseInteger(yearText)
	if month == 0 {
		month = 1 + slices.Index(monthPrefixes, strings.Replace(monthText, "set", "sep", 1))
	}
	if len(yearText) == 2 {
		year += 2000
	}
	normalized := time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	if year < 2000 || year > 2059 || normalized.Day() != day || int(normalized.Month()) != month {
		return calendar.Date{}, false
	}
	return calendar.NewDate(normalized.Date()), true
}

func listDates(pages []*layout.Page) []printedDate {
	var dates []printedDate
	for _, pattern := range append(slices.Clone(dayFirstPatterns), yearFirstPattern) {
		for _, match := range layout.FindMatches(pages, pattern) {
			if pattern == yearFirstPattern {
				slices.Reverse(match.Groups)
			}
			value, ok := buildDate(match.Groups[0], match.Groups[1], match.Groups[2])
			if !ok {
				continue
			}
			role := classifyDate(newLabel(getLeftText(match.Span, previousDatePattern)))
			// A cell with digits, such as "Inicio de actividades: 02/89", has its own value and is not a heading.
			if textAbove := getTextAbove(match.Span); role == dateUnlabelled && fiscal.KeepDigits(textAbove) == "" {
				role = classifyDate(newLabel(textAbove))
			}
			if newLabel(match.GetPrefix()).hasAny("cesp") {
				role = dateUnrelated
			}
			dates = append(dates, printedDate{value, role, match.Span})
		}
	}
	return dates
}

func classifyDate(text label) dateRole {
	isExpiry := text.hasAny("vto", "venc", "vcto", "vencimiento", "fechavto", "fechadevto", "fvto")
	switch {
	case text.hasAny("ini", "inicio", "actividad", "impresion", "imp ", "desde", "hasta", "periodo", "otorgamiento",
		"proxim", "saldo", "entrega", "pedido", "remito"):
		return dateUnrelated
	case isExpiry && text.hasAny("pago"):
		return datePaymentDue
	case isExpiry && text.hasAny("cae", "cai", "decae"):
		return dateAuthorizationExpiry
	case isExpiry:
		return dateExpiry
	case text.hasAny("fecha", "emision", "emitid"):
		return dateIssue
	default:
		return dateUnlabelled
	}
}

// readDates assigns the printed dates by their labels and their distance to the number and to the CAE.
func (r *resolver) readDates(number, authorization layout.Span) invoiceDates {
	var issue, expiry, due []reading[calendar.Date]
	for _, date := range listDates(r.pages) {
		withScore := func(score float64) reading[calendar.Date] {
			return reading[calendar.Date]{value: date.value, score: score, span: date.span}
		}
		numberProximity := max(0, 3-date.span.MeasureDistance(number)/4)
		authorizationProximity := max(0, 4-date.span.MeasureDistance(authorization)/2)

		switch {
		case date.role == dateAuthorizationExpiry:
			expiry = append(expiry, withScore(8))
		case date.role == dateExpiry && authorizationProximity > 0:
			expiry = append(expiry, withScore(2+authorizationProximity))
		case date.role == dateExpiry || date.role == datePaymentDue:
			due = append(due, withScore(5-3*date.span.GetVerticalPosition()))
		case date.role == dateIssue:
			issue = append(issue, withScore(3+numberProximity-3*date.span.GetVerticalPosition()))
		case date.role == dateUnlabelled:
			issue = append(issue, withScore(0.5+numberProximity-3*date.span.GetVerticalPosition()))
			expiry = append(expiry, withScore(authorizationProximity-2))
		}
	}

	dates := invoiceDates{
		issue:               chooseConfirmed(issue, r.qrCode.Date, calendar.Date{}),
		authorizationExpiry: chooseConfirmed(expiry, calendar.Date{}, r.barcode.authorizationExpiry),
		paymentDue:          chooseBest(due),
	}
	return crossCheckDates(dates)
}

// crossCheckDates raises the confidence of an issue date and an expiry that are the usual term apart, and lowers
// it when they cannot both be right.
func crossCheckDates(dates invoiceDates) invoiceDates {
	if !dates.issue.isFound() {
		return dates
	}
	if dates.paymentDue.value.Before(dates.issue.value) || dates.paymentDue.value == dates.authorizationExpiry.value {
		dates.paymentDue = reading[calendar.Date]{}
	}
	if !dates.authorizationExpiry.isFound() {
		return dates
	}

	switch termDays := dates.authorizationExpiry.value.CountDaysSince(dates.issue.value); {
	case termDays == authorizationTermDays:
		dates.issue.confidence, dates.authorizationExpiry.confidence = confidenceConfirmed, confidenceConfirmed
	case termDays < 0 || termDays > 366:
		dates.authorizationExpiry.confidence = confidenceDoubtful
		if !dates.issue.isFromQR {
			dates.issue.confidence = confidenceDoubtful
		}
	}
	return dates
}
