package spreadsheet

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"time"

	"hornero/internal/platform/calendar"
)

type dateOrder int

const (
	dayFirst dateOrder = iota
	monthFirst
)

// twoDigitYearLimit is the first two-digit year of the 1900s.
const twoDigitYearLimit = 50

var (
	serialPattern      = regexp.MustCompile(`^(\d{5})(?:[.,]\d+)?$`)
	compactDatePattern = regexp.MustCompile(`^(\d{4})(\d{2})(\d{2})$`)
	timeSuffixPattern  = regexp.MustCompile(`[ t]\d{1,2}:\d{2}.*$`)
	dateTokenPattern   = regexp.MustCompile(`\d+|\pL+`)
	dateFillerWords    = []string{"de", "del", "of", "st", "nd", "rd", "th", "º"}
	monthsByPrefix     = map[string]int{
		"ene": 1, "jan": 1, "feb": 2, "mar": 3, "abr": 4, "apr": 4, "may": 5, "jun": 6, "jul": 7,
		"ago": 8, "aug": 8, "sep": 9, "set": 9, "oct": 10, "nov": 11, "dic": 12, "dec": 12,
	}
)

// ReadDate returns a date. "01/02/2026" is read as the file's other dates show. When they do not, the day comes first,
// as in Argentina, except under the column's English header, where the date is reported as ambiguous.
func (r *Row) ReadDate(column *Column) *calendar.Date {
	text := r.getCell(column).text
	if isBlank(text) {
		return nil
	}
	if match := serialPattern.FindStringSubmatch(text); match != nil {
		return new(r.table.convertSerial(match[1]))
	}

	dayFirstDate, monthFirstDate := parseDate(text, dayFirst), parseDate(text, monthFirst)
	switch {
	case dayFirstDate == nil && monthFirstDate == nil:
		r.ReportProblem(column, "invalid_date")
		return nil
	case dayFirstDate == nil || monthFirstDate == nil || *dayFirstDate == *monthFirstDate:
		return cmp.Or(dayFirstDate, monthFirstDate)
	}

	orders := r.table.findDateOrders()
	hasEnglishHeader := NormalizeHeader(r.table.headers[r.table.indexes[column]]) == NormalizeHeader(column.Label.English)
	switch {
	case orders[monthFirst] && !orders[dayFirst]:
		return monthFirstDate
	case !orders[monthFirst] && (orders[dayFirst] || !hasEnglishHeader):
		return dayFirstDate
	default:
		r.ReportProblem(column, "ambiguous_date")
		return nil
	}
}

func (t *Table) convertSerial(digits string) calendar.Date {
	epoch := calendar.NewDate(1899, time.December, 30)
	if t.uses1904Dates {
		epoch = calendar.NewDate(1904, time.January, 1)
	}
	return epoch.AddDays(parseDigits(digits))
}

// findDateOrders returns the set of orders of the typed dates that have only one reading.
func (t *Table) findDateOrders() map[dateOrder]bool {
	if t.dateOrders == nil {
		t.dateOrders = map[dateOrder]bool{}
		for _, text := range t.listTexts(TypeDate) {
			isDayFirst, isMonthFirst := parseDate(text, dayFirst) != nil, parseDate(text, monthFirst) != nil
			if isDayFirst && !isMonthFirst {
				t.dateOrders[dayFirst] = true
			}
			if isMonthFirst && !isDayFirst {
				t.dateOrders[monthFirst] = true
			}
		}
	}
	return t.dateOrders
}

// parseDate returns nil when text is not a date. order matters only when the year is last and the month is a number.
func parseDate(text string, order dateOrder) *calendar.Date {
	text = timeSuffixPattern.ReplaceAllString(FoldText(text), "")
	tokens := dateTokenPattern.FindAllString(compactDatePattern.ReplaceAllString(text, "$1-$2-$3"), -1)
	tokens = slices.DeleteFunc(tokens, func(token string) bool { return slices.Contains(dateFillerWords, token) })

	switch {
	case len(tokens) != 3:
		return nil
	case parseMonthName(tokens[0]) > 0:
		return buildDate(tokens[2], tokens[0], tokens[1])
	case len(tokens[0]) == len("2006"):
		return buildDate(tokens[0], tokens[1], tokens[2])
	case order == dayFirst || parseMonthName(tokens[1]) > 0:
		return buildDate(tokens[2], tokens[1], tokens[0])
	default:
		return buildDate(tokens[2], tokens[0], tokens[1])
	}
}

func buildDate(yearText, monthText, dayText string) *calendar.Date {
	if len(yearText) == len("06") {
		century := "20"
		if parseDigits(yearText) >= twoDigitYearLimit {
			century = "19"
		}
		yearText = century + yearText
	}
	month := cmp.Or(parseMonthName(monthText), parseDigits(monthText))

	date, err := calendar.ParseDate(fmt.Sprintf("%s-%02d-%02d", yearText, month, parseDigits(dayText)))
	if err != nil {
		return nil
	}
	return &date
}

// parseMonthName returns 0 when token is not a Spanish or English month.
func parseMonthName(token string) int {
	return monthsByPrefix[token[:min(len(token), len("jan"))]]
}

// parseDigits returns 0 when token is not a number.
func parseDigits(token string) int {
	number, _ := strconv.Atoi(token)
	return number
}
