package spreadsheet

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"hornero/internal/fiscal"
)

const maxProblemValueLength = 80

var (
	// exponentPattern is how Excel saves a long number to CSV, without its last digits: "7,79123E+12".
	exponentPattern = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d+$`)
	taxIDPattern    = regexp.MustCompile(`^'?([\d\s\p{Zs}\p{Pd}.,/]+?)(?:[.,]00?)?$`)

	lineBreakReplacer = strings.NewReplacer("\r\n", " ", "\n", " ", "\r", " ", "\t", " ")
)

// Problem is a cell that cannot be used. Code is translated by the client.
type Problem struct {
	Row int
	// Column is the column's letter, or "" when the file lacks the column.
	Column, Header, Value, Code string
}

// Row is a data row. Each Read method returns the zero value for an empty cell or a column that the file lacks, and
// also for an invalid cell, which it reports as a Problem.
type Row struct {
	// Number counts from 1, as a spreadsheet does.
	Number int

	cells      []cell
	table      *Table
	hasProblem bool
}

// HasProblem reports whether a problem was reported in the row.
func (r *Row) HasProblem() bool {
	return r.hasProblem
}

// ReportProblem adds to the table's Problems the row's cell in column.
func (r *Row) ReportProblem(column *Column, code string) {
	if index, ok := r.table.indexes[column]; ok {
		r.reportProblemAt(index, r.table.headers[index], code)
	} else {
		r.reportProblemAt(-1, column.Label.Spanish, code)
	}
}

// RequireValue reports the problem "required" when the cell in column is empty.
func (r *Row) RequireValue(column *Column) {
	if isBlank(r.getCell(column).text) {
		r.ReportProblem(column, "required")
	}
}

// ReadText returns a text of at most maxLength characters, on one line.
func (r *Row) ReadText(column *Column, maxLength int) string {
	text := lineBreakReplacer.Replace(r.getCell(column).text)
	switch {
	case utf8.RuneCountInString(text) > maxLength:
		r.ReportProblem(column, "too_long")
	case strings.ContainsAny(text, "\x00\ufffd"):
		r.ReportProblem(column, "unreadable_text")
	default:
		return text
	}
	return ""
}

// ReadCode is ReadText for digits that are not an amount, such as a barcode or a phone number.
func (r *Row) ReadCode(column *Column, maxLength int) string {
	if exponentPattern.MatchString(r.getCell(column).text) {
		r.ReportProblem(column, "truncated_number")
		return ""
	}
	return r.ReadText(column, maxLength)
}

// ReadTaxID returns the 11 digits of a CUIT or CUIL written with any separators or as a number.
func (r *Row) ReadTaxID(column *Column) string {
	text := r.ReadCode(column, maxProblemValueLength)
	if isBlank(text) {
		return ""
	}
	if match := taxIDPattern.FindStringSubmatch(text); match != nil {
		// A final ".0" is either the check digit or a number's decimals.
		for _, digits := range []string{fiscal.KeepDigits(text), fiscal.KeepDigits(match[1])} {
			if fiscal.ValidateTaxID(digits) == nil {
				return digits
			}
		}
	}
	r.ReportProblem(column, "invalid_tax_id")
	return ""
}

// isBlank matches an empty cell and the dash that people type in one.
func isBlank(text string) bool {
	return text == "" || text == "-"
}

func (r *Row) getCell(column *Column) cell {
	if index, ok := r.table.indexes[column]; ok {
		return r.getCellAt(index)
	}
	return cell{}
}

func (r *Row) getCellAt(index int) cell {
	if index < 0 || index >= len(r.cells) {
		return cell{}
	}
	return r.cells[index]
}

func (r *Row) reportProblemAt(index int, header, code string) {
	value := []rune(r.getCellAt(index).text)
	r.hasProblem = true
	r.table.Problems = append(r.table.Problems, Problem{
		Row:    r.Number,
		Column: formatColumnLetter(index),
		Header: header,
		Value:  string(value[:min(len(value), maxProblemValueLength)]),
		Code:   code,
	})
}
