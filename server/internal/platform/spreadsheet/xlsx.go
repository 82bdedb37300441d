package spreadsheet

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"math"
	"regexp"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"

	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
)

// significantDigitCount is the precision of a workbook's numbers.
const significantDigitCount = 15

var rawNumberPattern = regexp.MustCompile(`^-?\d+(\.\d+)?([eE][+-]?\d{1,3})?$`)

func readWorkbook(data []byte, layout Layout) (*Table, error) {
	archive, err := openArchive(data)
	if err != nil {
		return nil, err
	}
	syntaxError := make(chan error, 1)
	go func() { syntaxError <- checkSheetSyntax(archive) }()

	options := excelize.Options{RawCellValue: true, UnzipSizeLimit: maxUnpackedSize, UnzipXMLSizeLimit: maxUnpackedSize}
	workbook, err := excelize.OpenReader(bytes.NewReader(data), options)
	if err != nil {
		return nil, newUnreadableError(err)
	}
	defer workbook.Close()

	table, err := readWorkbookTable(workbook, layout)
	if err := <-syntaxError; err != nil {
		return nil, newUnreadableError(err)
	}
	return table, err
}

// checkSheetSyntax finds malformed XML, at which excelize.Rows ends early with no error.
func checkSheetSyntax(archive *zip.Reader) error {
	for _, entry := range archive.File {
		if !strings.HasPrefix(entry.Name, "xl/worksheets/") || !strings.HasSuffix(entry.Name, ".xml") {
			continue
		}
		content, err := entry.Open()
		if err != nil {
			return err
		}
		err = xml.NewDecoder(content).Decode(new(struct{}))
		if err := errors.Join(err, content.Close()); err != nil {
			return err
		}
	}
	return nil
}

func readWorkbookTable(workbook *excelize.File, layout Layout) (*Table, error) {
	sheet, err := selectSheet(workbook, layout)
	if err != nil {
		return nil, err
	}
	records, err := readSheet(workbook, sheet, math.MaxInt)
	if err != nil {
		return nil, err
	}
	if err := markNumbers(workbook, sheet, records); err != nil {
		return nil, newUnreadableError(err)
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, newUnreadableError(err)
	}

	table, err := buildTable(records, layout)
	if err != nil {
		return nil, err
	}
	if err := scalePercentCells(workbook, sheet, table); err != nil {
		return nil, newUnreadableError(err)
	}
	table.uses1904Dates = optional.GetOr(properties.Date1904, false)
	return table, nil
}

// selectSheet returns the only visible sheet that has the header or, of several, the one named layout.Title.
func selectSheet(workbook *excelize.File, layout Layout) (string, error) {
	var candidates []string
	for _, sheet := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(sheet); err != nil || !isVisible {
			continue
		}
		records, err := readSheet(workbook, sheet, maxHeaderSearchCount)
		if err != nil {
			return "", err
		}
		if len(findHeader(records, layout).indexes) == 0 {
			continue
		}
		if name := FoldText(sheet); name == FoldText(layout.Title.Spanish) || name == FoldText(layout.Title.English) {
			return sheet, nil
		}
		candidates = append(candidates, sheet)
	}

	switch len(candidates) {
	case 0:
		return "", newMissingHeaderError(layout)
	case 1:
		return candidates[0], nil
	default:
		return "", apperror.Invalid("several_sheets", "sheets %q all have the header", candidates).
			WithDetail("sheets", strings.Join(candidates, ", "))
	}
}

func readSheet(workbook *excelize.File, sheet string, recordLimit int) (records []record, err error) {
	rows, err := workbook.Rows(sheet)
	if err != nil {
		return nil, newUnreadableError(err)
	}
	defer rows.Close()

	for number := 1; len(records) < recordLimit && rows.Next(); number++ {
		texts, err := rows.Columns()
		if err != nil {
			return nil, newUnreadableError(err)
		}
		if records, err = appendRecord(records, number, texts); err != nil {
			return nil, err
		}
	}
	if err := rows.Error(); err != nil {
		return nil, newUnreadableError(err)
	}
	return records, nil
}

// markNumbers sets isNumber. Asking for a cell's type loads the whole sheet, so it is asked only when the answer
// changes the value: for "1.234", an exponent, or more digits than a number has.
func markNumbers(workbook *excelize.File, sheet string, records []record) error {
	for _, row := range records {
		for index, value := range row.cells {
			if !rawNumberPattern.MatchString(value.text) {
				continue
			}
			dependsOnType := len(value.text) > significantDigitCount || strings.ContainsAny(value.text, "eE") ||
				numberPatterns[","].MatchString(strings.TrimPrefix(value.text, "-")) && strings.Contains(value.text, ".")
			if !dependsOnType {
				row.cells[index].isNumber = true
				continue
			}

			cellType, err := workbook.GetCellType(sheet, formatColumnLetter(index)+strconv.Itoa(row.number))
			if err != nil {
				return err
			}
			if cellType == excelize.CellTypeUnset || cellType == excelize.CellTypeNumber {
				row.cells[index] = cell{text: roundToSignificantDigits(value.text), isNumber: true}
			}
		}
	}
	return nil
}

// roundToSignificantDigits turns "0.30000000000000004" into "0.3" and "3.0712345671E10" into "30712345671".
func roundToSignificantDigits(rawNumber string) string {
	number := decimal.RequireFromString(rawNumber)
	wholeDigitCount := int32(number.NumDigits()) + number.Exponent()
	return number.Round(significantDigitCount - wholeDigitCount).String()
}

// formatColumnLetter returns "A" for index 0, and "" for a negative index.
func formatColumnLetter(index int) string {
	letter, _ := excelize.ColumnNumberToName(index + 1)
	return letter
}

func newUnreadableError(cause error) error {
	return apperror.Invalid("spreadsheet_unreadable", "file is not a readable XLSX or CSV file: %v", cause)
}
