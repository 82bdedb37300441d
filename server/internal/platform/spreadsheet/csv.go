package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"math"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/net/html/charset"

	"hornero/internal/platform/apperror"
)

// delimiters are in order of preference: in a file of one column, a comma is part of a name.
var delimiters = []rune{';', '\t', ',', '|'}

// readCSV splits data by the delimiter that gives the best header.
func readCSV(data []byte, layout Layout) (*Table, error) {
	text, err := decodeText(data)
	if err != nil {
		return nil, newUnreadableError(err)
	}

	delimiter, bestColumnCount := delimiters[0], 0
	for _, candidate := range delimiters {
		records, err := splitRecords(text, candidate, maxHeaderSearchCount)
		if columnCount := len(findHeader(records, layout).indexes); err == nil && columnCount > bestColumnCount {
			delimiter, bestColumnCount = candidate, columnCount
		}
	}

	records, err := splitRecords(text, delimiter, math.MaxInt)
	if err != nil {
		return nil, err
	}
	table, err := buildTable(records, layout)
	if err != nil {
		return nil, err
	}
	for _, row := range table.Rows {
		// A delimiter inside an unquoted value has shifted the cells after it.
		if len(row.cells) > len(table.headers) {
			row.reportProblemAt(len(row.cells)-1, "", "cell_without_header")
		}
	}
	return table, checkQuotes(text, delimiter)
}

// decodeText converts UTF-8, UTF-16 or Windows-1252. DetermineEncoding inspects 1,024 bytes less the last character,
// so it is given the data from the first non-ASCII byte, with a final newline.
func decodeText(data []byte) ([]byte, error) {
	sample := bytes.TrimLeftFunc(data, func(character rune) bool { return character <= unicode.MaxASCII })
	encoding, _, _ := charset.DetermineEncoding(append(slices.Clip(sample), '\n'), "text/csv")
	text, err := encoding.NewDecoder().Bytes(data)
	return bytes.TrimPrefix(text, []byte("\ufeff")), err
}

func newCSVReader(text []byte, delimiter rune) *csv.Reader {
	if !bytes.ContainsRune(text, '\n') {
		// Excel's "CSV (Macintosh)" ends lines with a carriage return.
		text = bytes.ReplaceAll(text, []byte("\r"), []byte("\n"))
	}
	reader := csv.NewReader(bytes.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.ReuseRecord = delimiter, -1, true
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

func splitRecords(text []byte, delimiter rune, recordLimit int) (records []record, err error) {
	reader := newCSVReader(text, delimiter)
	reader.LazyQuotes = true

	// A line break inside a cell does not start a row of the spreadsheet.
	for innerLineCount := 0; len(records) < recordLimit; {
		fields, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, newUnreadableError(err)
		}
		line, _ := reader.FieldPos(0)
		if records, err = appendRecord(records, line-innerLineCount, fields); err != nil {
			return nil, err
		}
		for _, field := range fields {
			innerLineCount += strings.Count(field, "\n")
		}
	}
	return records, nil
}

// checkQuotes rejects a quoted value that does not close, into which LazyQuotes merges the rows that follow.
// It accepts a quote inside an unquoted value, as in `Caño 1/2"`.
func checkQuotes(text []byte, delimiter rune) error {
	reader := newCSVReader(text, delimiter)
	for {
		_, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok && errors.Is(err, csv.ErrQuote) {
			return apperror.Invalid("unclosed_quote", "%v", err).WithDetail("row", strconv.Itoa(parseError.StartLine))
		}
	}
}
