package spreadsheet

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	"hornero/internal/fiscal"
)

const maxNumberLength = 60

var (
	// numberPatterns match an unsigned number by its decimal separator. "1.234" matches both.
	numberPatterns = map[string]*regexp.Regexp{
		",": regexp.MustCompile(`^(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d+)?$`),
		".": regexp.MustCompile(`^(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d+)?$`),
	}
	unitPattern        = regexp.MustCompile(`US\$|U\$[SD]|USD|AR\$|ARS|\$|%$`)
	punctuationCleaner = strings.NewReplacer("\u00a0", " ", "\u202f", " ", "\u2212", "-", "\u2019", "'")
	maxNumber          = decimal.New(1, 12)
)

// unitCurrencies lacks "$", which people write for both currencies.
var unitCurrencies = map[string]commonapi.Currency{
	"US$": commonapi.CurrencyUSD, "U$S": commonapi.CurrencyUSD, "U$D": commonapi.CurrencyUSD, "USD": commonapi.CurrencyUSD,
	"AR$": commonapi.CurrencyARS, "ARS": commonapi.CurrencyARS,
}

// numberText is a typed number split into its parts: "-US$ 1.234,50" has the unit "US$" and the digits "1.234,50".
type numberText struct {
	digits, unit string
	isNegative   bool
}

// ReadNumber returns a number with the decimals of the column's type. "1.234" is read as the file's other numbers
// show, and reported as ambiguous when they do not.
func (r *Row) ReadNumber(column *Column) *decimal.Decimal {
	value := r.getCell(column)
	if isBlank(value.text) {
		return nil
	}

	number, problemCode := r.table.parseNumber(value)
	rounded := number.Round(placeCounts[column.Type])
	// A formula leaves more decimals in a workbook's cell than the cell shows.
	isRoundable := value.isNumber && column.Type != TypeInteger
	switch {
	case problemCode != "":
		r.ReportProblem(column, problemCode)
	case !rounded.Equal(number) && !isRoundable:
		r.ReportProblem(column, "too_many_decimals")
	case rounded.Abs().GreaterThanOrEqual(maxNumber):
		r.ReportProblem(column, "too_large")
	default:
		return &rounded
	}
	return nil
}

// ReadMoney is ReadNumber for an amount in currency. It reports a percentage or an amount in the other currency.
func (r *Row) ReadMoney(column *Column, currency commonapi.Currency) *decimal.Decimal {
	unit := splitNumber(r.getCell(column).text).unit
	switch {
	case unit == "%":
		r.ReportProblem(column, "invalid_number")
	case cmp.Or(unitCurrencies[unit], currency) != currency:
		r.ReportProblem(column, "wrong_column_currency")
	default:
		return r.ReadNumber(column)
	}
	return nil
}

func (t *Table) parseNumber(value cell) (number decimal.Decimal, problemCode string) {
	if value.isNumber {
		return decimal.RequireFromString(value.text), ""
	}
	text := splitNumber(value.text)
	separators := text.listDecimalSeparators()
	switch {
	case exponentPattern.MatchString(value.text):
		return decimal.Zero, "truncated_number"
	case len(separators) == 0:
		return decimal.Zero, "invalid_number"
	case len(separators) == 1 || !strings.ContainsAny(text.digits, ".,"):
		return text.convert(separators[0]), ""
	}

	fileSeparators := slices.Collect(maps.Keys(t.findDecimalSeparators()))
	switch {
	case len(fileSeparators) == 1:
		return text.convert(fileSeparators[0]), ""
	case len(fileSeparators) == 0 && text.unit != "" && text.unit != "%":
		// Money has no third decimal, so "$ 1.500" is a whole number.
		text.digits = fiscal.KeepDigits(text.digits)
		return text.convert("."), ""
	default:
		return decimal.Zero, "ambiguous_number"
	}
}

// findDecimalSeparators returns the set of decimal separators of the typed numbers that have only one reading.
func (t *Table) findDecimalSeparators() map[string]bool {
	if t.decimalSeparators == nil {
		t.decimalSeparators = map[string]bool{}
		for _, text := range t.listTexts(TypeInteger, TypeQuantity, TypeMoney, TypePercent) {
			if separators := splitNumber(text).listDecimalSeparators(); len(separators) == 1 {
				t.decimalSeparators[separators[0]] = true
			}
		}
	}
	return t.decimalSeparators
}

// listTexts returns the typed values of the columns of columnTypes.
func (t *Table) listTexts(columnTypes ...ColumnType) (texts []string) {
	for column, index := range t.indexes {
		if !slices.Contains(columnTypes, column.Type) {
			continue
		}
		for _, row := range t.Rows {
			if value := row.getCellAt(index); value.text != "" && !value.isNumber {
				texts = append(texts, value.text)
			}
		}
	}
	return texts
}

func splitNumber(text string) numberText {
	text = strings.ToUpper(punctuationCleaner.Replace(strings.TrimPrefix(text, "'")))
	unit := unitPattern.FindString(text)
	text = strings.TrimSpace(strings.Replace(text, unit, "", 1))

	number := numberText{unit: unit, isNegative: true}
	switch {
	case text == "-":
		// Excel's accounting format writes zero as "$ -".
		number.digits = "0"
	case strings.HasPrefix(text, "-"):
		number.digits = text[1:]
	case strings.HasSuffix(text, ".-"):
		// "$ 1500.-" marks the end of an amount, not its sign.
		number.digits, number.isNegative = strings.TrimSuffix(text, ".-"), false
	case strings.HasSuffix(text, "-"):
		number.digits = text[:len(text)-1]
	case strings.HasPrefix(text, "(") && strings.HasSuffix(text, ")"):
		number.digits = text[1 : len(text)-1]
	default:
		number.digits, number.isNegative = strings.TrimPrefix(text, "+"), false
	}
	number.digits = strings.TrimSpace(number.digits)
	return number
}

// listDecimalSeparators returns the decimal separators with which n is a valid number.
func (n numberText) listDecimalSeparators() (separators []string) {
	if n.digits == "" || len(n.digits) > maxNumberLength {
		return nil
	}
	for separator, pattern := range numberPatterns {
		if pattern.MatchString(n.digits) {
			separators = append(separators, separator)
		}
	}
	return separators
}

func (n numberText) convert(decimalSeparator string) decimal.Decimal {
	_, fraction, _ := strings.Cut(n.digits, decimalSeparator)
	number := decimal.RequireFromString(fiscal.KeepDigits(n.digits)).Shift(-int32(len(fraction)))
	if n.isNegative {
		return number.Neg()
	}
	return number
}
