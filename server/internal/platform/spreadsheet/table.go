package spreadsheet

import (
	"bytes"
	"maps"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"hornero/internal/platform/apperror"
)

// MaxRowCount is the limit of data rows in a file.
const MaxRowCount = 50_000

const (
	maxColumnCount = 200
	// maxRecordCount leaves room for a title, a header and a total around the data rows.
	maxRecordCount = MaxRowCount + maxHeaderSearchCount + 1
)

var zipSignature = []byte("PK\x03\x04")

// Layout describes the table to find in a file.
type Layout struct {
	// Title selects a sheet by name when several have the header.
	Title   Label
	Columns []*Column
	// Required are the Columns without which a row is not the header.
	Required []*Column
}

// Table is the rows under a file's header. Reading its cells collects Problems.
type Table struct {
	Rows     []*Row
	Problems []Problem

	headers []string
	indexes map[*Column]int
	// uses1904Dates is true for a workbook whose date serials count from 1904.
	uses1904Dates bool
	// The conventions that the unambiguous values show, found when an ambiguous one needs them.
	decimalSeparators map[string]bool
	dateOrders        map[dateOrder]bool
}

// Header is a cell of the header row.
type Header struct {
	Index int
	Text  string
}

// cell is a trimmed value. When isNumber is set, text is a workbook's number, with a decimal point.
type cell struct {
	text     string
	isNumber bool
}

// record is a row of a file that is not empty. number counts from 1, as a spreadsheet does.
type record struct {
	number int
	cells  []cell
}

// ReadTable finds the header of layout in an XLSX or CSV file, which may be zipped, and returns the rows under it.
func ReadTable(data []byte, layout Layout) (*Table, error) {
	data, err := unpackTableFile(data)
	if err != nil {
		return nil, err
	}
	if bytes.HasPrefix(data, zipSignature) {
		return readWorkbook(data, layout)
	}
	return readCSV(data, layout)
}

// ListUnboundHeaders returns the headers that belong to no column.
func (t *Table) ListUnboundHeaders() []Header {
	boundIndexes := slices.Collect(maps.Values(t.indexes))
	var headers []Header
	for index, text := range t.headers {
		if text != "" && !slices.Contains(boundIndexes, index) {
			headers = append(headers, Header{Index: index, Text: text})
		}
	}
	return headers
}

// BindColumn reads column from header, for columns that only the file names. Call it before reading any row.
func (t *Table) BindColumn(column *Column, header Header) error {
	if _, isBound := t.indexes[column]; isBound {
		return newDuplicateColumnError(header.Text)
	}
	t.indexes[column] = header.Index
	return nil
}

func buildTable(records []record, layout Layout) (*Table, error) {
	header := findHeader(records, layout)
	if len(header.indexes) == 0 {
		return nil, newMissingHeaderError(layout)
	}
	if header.duplicate != "" {
		return nil, newDuplicateColumnError(header.duplicate)
	}

	table := &Table{indexes: header.indexes}
	headerCells, dataRecords := records[header.recordIndex].cells, records[header.recordIndex+1:]
	for _, value := range headerCells {
		table.headers = append(table.headers, value.text)
	}
	for index, dataRecord := range dataRecords {
		isFooter := index == len(dataRecords)-1 && isTotalRecord(dataRecord)
		if !isFooter && !slices.Equal(dataRecord.cells, headerCells) {
			table.Rows = append(table.Rows, &Row{Number: dataRecord.number, cells: dataRecord.cells, table: table})
		}
	}
	if len(table.Rows) > MaxRowCount {
		return nil, newTooLargeError()
	}
	return table, nil
}

func isTotalRecord(candidate record) bool {
	label := NormalizeHeader(candidate.cells[slices.IndexFunc(candidate.cells, hasContent)].text)
	return label == "total" || label == "totales" || label == "totalgeneral"
}

func hasContent(value cell) bool {
	return strings.ContainsFunc(value.text, isAlphanumeric)
}

// appendRecord adds the row number with texts, unless it is empty or a rule such as "-----".
// Trailing empty cells are dropped.
func appendRecord(records []record, number int, texts []string) ([]record, error) {
	cells := make([]cell, 0, min(len(texts), maxColumnCount))
	for index, text := range texts {
		text = norm.NFC.String(strings.TrimFunc(text, isPadding))
		if text == "" {
			continue
		}
		if index >= maxColumnCount || len(records) >= maxRecordCount {
			return nil, newTooLargeError()
		}
		cells = append(cells[:index], cell{text: text})
	}
	if !slices.ContainsFunc(cells, hasContent) {
		return records, nil
	}
	return append(records, record{number: number, cells: cells}), nil
}

// isPadding matches spaces and invisible characters, such as a byte order mark.
func isPadding(character rune) bool {
	return unicode.IsSpace(character) || unicode.In(character, unicode.Cc, unicode.Cf)
}

func newTooLargeError() error {
	return apperror.Invalid("spreadsheet_too_large",
		"file exceeds the limit of %d rows, %d columns, %d ZIP entries or 100 MB unpacked",
		MaxRowCount, maxColumnCount, maxEntryCount)
}
