package spreadsheet

import (
	"archive/zip"
	"errors"
	"fmt"
	"io"
	"strconv"
	"time"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"

	"hornero/internal/money"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
)

// columnFormats holds each type's built-in Excel number format, which follows the reader's locale, and its width.
var columnFormats = map[ColumnType]struct{ numberFormat, width int }{
	TypeText:     {49, 28},
	TypeInteger:  {1, 12},
	TypeQuantity: {0, 14},
	TypeMoney:    {4, 18},
	TypePercent:  {0, 14},
	TypeDate:     {14, 14},
}

// RowWriter appends one row. Each value is a string, an int, a decimal.Decimal, a money.Amount, a calendar.Date or nil.
// A string is always text, never a formula.
type RowWriter func(values ...any) error

// Sheet is a header row followed by what WriteRows writes. WriteRows may be nil.
type Sheet struct {
	Title     Label
	Columns   []*Column
	WriteRows func(writeRow RowWriter) error
}

// WriteWorkbook writes sheets as an XLSX file with labels in language. Rows spill to a temporary file, so memory does
// not grow with their count, and nothing reaches output until every WriteRows has succeeded.
func WriteWorkbook(output io.Writer, language string, sheets ...Sheet) error {
	workbook := excelize.NewFile()
	defer workbook.Close()

	if err := workbook.SetSheetName(workbook.GetSheetName(0), sheets[0].Title.Translate(language)); err != nil {
		return fmt.Errorf("name first sheet: %w", err)
	}
	for _, sheet := range sheets {
		if err := writeSheet(workbook, language, sheet); err != nil {
			return fmt.Errorf("write sheet %q: %w", sheet.Title.Spanish, err)
		}
	}

	// The default ZIP writer holds the whole archive in memory.
	workbook.SetZipWriter(func(io.Writer) excelize.ZipWriter { return zip.NewWriter(output) })
	return workbook.Write(output)
}

func writeSheet(workbook *excelize.File, language string, sheet Sheet) error {
	if _, err := workbook.NewSheet(sheet.Title.Translate(language)); err != nil {
		return err
	}
	stream, err := workbook.NewStreamWriter(sheet.Title.Translate(language))
	if err != nil {
		return err
	}
	styleIDs, err := writeHeader(workbook, stream, language, sheet.Columns)
	if err != nil {
		return err
	}

	rowNumber := 1
	writeRow := func(values ...any) error {
		cells := make([]any, len(values))
		for index, value := range values {
			if value != nil && value != "" {
				cells[index] = excelize.Cell{StyleID: styleIDs[index], Value: convertValue(value)}
			}
		}
		if rowNumber++; rowNumber > excelize.TotalRows {
			return apperror.Invalid("export_too_large", "a sheet holds at most %d rows", excelize.TotalRows)
		}
		return stream.SetRow("A"+strconv.Itoa(rowNumber), cells)
	}
	if sheet.WriteRows != nil {
		if err := sheet.WriteRows(writeRow); err != nil {
			return err
		}
	}
	return stream.Flush()
}

// writeHeader formats columns, writes their frozen header row and returns the style of each.
func writeHeader(
	workbook *excelize.File, stream *excelize.StreamWriter, language string, columns []*Column,
) ([]int, error) {
	headerStyleID, err := workbook.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true}, Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"E6ECFD"}},
	})
	if err != nil {
		return nil, err
	}

	styleIDs, headers := make([]int, len(columns)), make([]any, len(columns))
	for index, column := range columns {
		format, header := columnFormats[column.Type], column.Label.Translate(language)
		headers[index] = excelize.Cell{StyleID: headerStyleID, Value: header}
		if styleIDs[index], err = workbook.NewStyle(&excelize.Style{NumFmt: format.numberFormat}); err != nil {
			return nil, err
		}
		number, width := index+1, min(max(format.width, len(header)+2), excelize.MaxColumnWidth)
		err = errors.Join(stream.SetColWidth(number, number, float64(width)), stream.SetColStyle(number, number, styleIDs[index]))
		if err != nil {
			return nil, err
		}
	}

	panes := &excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}
	return styleIDs, errors.Join(stream.SetPanes(panes), stream.SetRow("A1", headers))
}

func convertValue(value any) any {
	switch typed := value.(type) {
	case money.Amount:
		return convertValue(typed.Decimal)
	case decimal.Decimal:
		// A number cell is a float, so a value with more digits than one holds is written as text.
		if text := typed.String(); roundToSignificantDigits(text) != text {
			return text
		}
		return typed.InexactFloat64()
	case calendar.Date:
		return typed.GetStart(time.UTC)
	default:
		return value
	}
}
