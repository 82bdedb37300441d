package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"testing"
	"testing/fstest"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"

	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/spreadsheet"
)

var (
	nameColumn  = spreadsheet.NewColumn(spreadsheet.TypeText, "Razón social", "Name")
	qtyColumn   = spreadsheet.NewColumn(spreadsheet.TypeQuantity, "Cantidad", "Quantity")
	dateColumn  = spreadsheet.NewColumn(spreadsheet.TypeDate, "Fecha", "Date")
	taxIDColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "CUIT", "Tax ID")
	layout      = spreadsheet.Layout{
		Title:   spreadsheet.Label{Spanish: "Clientes"},
		Columns: []*spreadsheet.Column{nameColumn, qtyColumn, dateColumn, taxIDColumn},
	}
)

const expectedRow = "Ñandú | 1234.5 | 2026-03-31 | 30712345671"

// readRows returns each row as its values, or as the code of its problem, joined by " | ".
func readRows(t *testing.T, content string) (rows []string) {
	table, err := spreadsheet.ReadTable([]byte(content), layout)
	require.NoError(t, err)
	for _, row := range table.Rows {
		values := []string{
			row.ReadText(nameColumn, 100), fmt.Sprint(row.ReadNumber(qtyColumn)),
			fmt.Sprint(row.ReadDate(dateColumn)), row.ReadTaxID(taxIDColumn),
		}
		if row.HasProblem() {
			values = []string{table.Problems[len(table.Problems)-1].Code}
		}
		values = slices.DeleteFunc(values, func(value string) bool { return value == "" || value == "<nil>" })
		rows = append(rows, strings.Join(values, " | "))
	}
	return rows
}

func readErrorCode(content string) string {
	_, err := spreadsheet.ReadTable([]byte(content), layout)
	return apperror.GetCode(err)
}

func buildSheet(title string, values ...any) spreadsheet.Sheet {
	return spreadsheet.Sheet{
		Title:     spreadsheet.Label{Spanish: title},
		Columns:   layout.Columns,
		WriteRows: func(writeRow spreadsheet.RowWriter) error { return writeRow(values...) },
	}
}

func writeWorkbook(t *testing.T, sheets ...spreadsheet.Sheet) string {
	var output strings.Builder
	require.NoError(t, spreadsheet.WriteWorkbook(&output, "es", sheets...))
	return output.String()
}

func TestReadTable_GivesTheSameRowHoweverItIsSaved(t *testing.T) {
	const header, row = "Razón social;Cantidad;Fecha;CUIT\r\n", "Ñandú;$ 1.234,50;31/03/2026;30-71234567-1\r\n"
	windows1252, err := charmap.Windows1252.NewEncoder().String(header + row)
	require.NoError(t, err)
	sheet := buildSheet("Hoja1", "Ñandú", decimal.New(12345, -1), calendar.NewDate(2026, time.March, 31), 30712345671)

	for name, content := range map[string]string{
		"clean":                "name,quantity,date,tax_id\nÑandú,1234.5,2026-03-31,30712345671\n",
		"semicolons":           header + row,
		"tabs":                 strings.ReplaceAll(header+row, ";", "\t"),
		"byte order mark":      "\ufeff" + header + row,
		"Windows-1252":         windows1252,
		"late first accent":    strings.Repeat("-", 2000) + "\n" + header + row,
		"upper case":           strings.ToUpper(header) + row,
		"title and empty rows": "Clientes, marzo;;;\n;;;\n\n" + header + ";;;\n" + row + "\n",
		"total row":            header + row + "-----;-----\nTOTAL;1.234,50;;\n",
		"workbook":             writeWorkbook(t, sheet),
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, []string{expectedRow}, readRows(t, content)) })
	}
}

func TestReadNumber(t *testing.T) {
	for cells, expected := range map[string]string{
		"1.234":             "ambiguous_number",
		"1,234":             "ambiguous_number",
		"1.234\n2,5":        "1234",
		"1.234\n2.5":        "1.234",
		"1.234\n2.5\n2,5":   "ambiguous_number",
		"$ 1.234":           "1234",
		"0.125":             "0.125",
		"1.234.567":         "1234567",
		"1\u00a0234,5":      "1234.5",
		"-$ 1,234.50":       "-1234.5",
		"(12,5)":            "-12.5",
		"$ 1500.-":          "1500",
		"$ -":               "0",
		"1.23.4":            "invalid_number",
		"#N/A":              "invalid_number",
		"0,1234567":         "too_many_decimals",
		"1.000.000.000.000": "too_large",
	} {
		t.Run(cells, func(t *testing.T) { assert.Equal(t, expected, readRows(t, "Cantidad;Nota\n"+cells+";contado")[0]) })
	}
}

func TestReadDate(t *testing.T) {
	for content, expected := range map[string]string{
		"Fecha\n1/2/26":                             "2026-02-01",
		"Fecha\n01/02/2026\n03/31/2026":             "2026-01-02",
		"Fecha\n01/02/2026\n03/31/2026\n31/03/2026": "ambiguous_date",
		"Date\n01/02/2026":                          "ambiguous_date",
		"Date\n01/02/2026\n31/03/2026":              "2026-02-01",
		"Date\nFeb 1, 2026":                         "2026-02-01",
		"Fecha\n1 de febrero de 2026":               "2026-02-01",
		"Fecha\n01-feb-98":                          "1998-02-01",
		"Fecha\n2026-02-01 00:00:00":                "2026-02-01",
		"Fecha\n20260201":                           "2026-02-01",
		"Fecha\n31/02/2026":                         "invalid_date",
	} {
		t.Run(content, func(t *testing.T) { assert.Equal(t, expected, readRows(t, content)[0]) })
	}
}

func TestReadTaxID(t *testing.T) {
	for text, expected := range map[string]string{
		"30.712.345.671": "30712345671",
		"30712345671,00": "30712345671",
		"3,07123E+10":    "truncated_number",
		"30-71234567-0":  "invalid_tax_id",
	} {
		t.Run(text, func(t *testing.T) { assert.Equal(t, []string{expected}, readRows(t, "CUIT\n"+text)) })
	}
}

func TestReadTable_TellsAWorkbooksNumberFromItsText(t *testing.T) {
	assert.Equal(t, []string{"1.234"}, readRows(t, writeWorkbook(t, buildSheet("Hoja1", nil, 1.234))))
	assert.Equal(t, []string{"ambiguous_number"}, readRows(t, writeWorkbook(t, buildSheet("Hoja1", nil, "1.234"))))
}

func TestReadTable_PrefersTheSheetNamedAsTheList(t *testing.T) {
	content := writeWorkbook(t, buildSheet("Proveedores", "Molinos"), buildSheet("CLIENTES", "Almacén"))

	assert.Equal(t, []string{"Almacén"}, readRows(t, content))
}

func TestReadTable_ReportsCellsShiftedByAnUnquotedDelimiter(t *testing.T) {
	assert.Equal(t, []string{"cell_without_header"}, readRows(t, "Name,Quantity\nPan,12,5"))
}

func TestReadTable_KeepsAQuoteInsideAValue(t *testing.T) {
	assert.Equal(t, []string{`Caño 1/2" | 3`, "Codo | 4"}, readRows(t, "Name;Quantity\nCaño 1/2\";3\nCodo;4"))
}

func TestReadTable_NamesWhyAFileIsUnusable(t *testing.T) {
	workbook := writeWorkbook(t, buildSheet("Enero", "Pan"), buildSheet("Febrero", "Pan"))

	for expected, content := range map[string]string{
		"header_not_found":       "a;b\n1;2",
		"duplicate_column":       "Name;Quantity;quantity\nPan;1;2",
		"unclosed_quote":         "Name;Quantity\n\"Pan;1\nSal;2",
		"several_sheets":         workbook,
		"spreadsheet_unreadable": workbook[:len(workbook)/2],
	} {
		t.Run(expected, func(t *testing.T) { assert.Equal(t, expected, readErrorCode(content)) })
	}
}

// buildArchive returns a ZIP file with one CSV file and fillerCount other entries of fillerSize bytes.
func buildArchive(t *testing.T, fillerCount, fillerSize int) string {
	entries := fstest.MapFS{"clientes.csv": {Data: []byte("Name\nPan")}}
	for index := range fillerCount {
		entries[fmt.Sprint(index)] = &fstest.MapFile{Data: make([]byte, fillerSize)}
	}
	var output strings.Builder
	writer := zip.NewWriter(&output)
	require.NoError(t, errors.Join(writer.AddFS(entries), writer.Close()))
	return output.String()
}

func TestReadTable_AcceptsAFileAtALimit(t *testing.T) {
	for name, content := range map[string]string{
		"rows":        "Name\n" + strings.Repeat("Pan\n", 50_000),
		"columns":     "Name" + strings.Repeat(";x", 199),
		"ZIP entries": buildArchive(t, 199, 0),
	} {
		_, err := spreadsheet.ReadTable([]byte(content), layout)

		assert.NoError(t, err, name)
	}
}

func TestReadTable_RefusesAFilePastALimit(t *testing.T) {
	for name, content := range map[string]string{
		"rows":          "Name\n" + strings.Repeat("Pan\n", 50_001),
		"columns":       "Name" + strings.Repeat(";x", 200),
		"ZIP entries":   buildArchive(t, 200, 0),
		"unpacked size": buildArchive(t, 1, 100<<20),
	} {
		assert.Equal(t, "spreadsheet_too_large", readErrorCode(content), name)
	}
}

func TestReadTable_RejectsASheetWithMalformedXML(t *testing.T) {
	workbook := writeWorkbook(t, buildSheet("Hoja1", "Pan"))
	archive, err := zip.NewReader(strings.NewReader(workbook), int64(len(workbook)))
	require.NoError(t, err)
	var output strings.Builder
	writer := zip.NewWriter(&output)
	for _, entry := range archive.File {
		source, openError := entry.Open()
		target, createError := writer.Create(entry.Name)
		require.NoError(t, errors.Join(openError, createError))
		content, readError := io.ReadAll(source)
		_, writeError := target.Write(bytes.Replace(content, []byte(`<row r="2"`), []byte(`<<row r="2"`), 1))
		require.NoError(t, errors.Join(readError, writeError))
	}
	require.NoError(t, writer.Close())

	assert.Equal(t, "spreadsheet_unreadable", readErrorCode(output.String()))
}

func TestWriteWorkbook_KeepsAFormulaAsText(t *testing.T) {
	workbook, err := excelize.OpenReader(strings.NewReader(writeWorkbook(t, buildSheet("Hoja1", "=1+1"))))
	require.NoError(t, err)

	cellType, err := workbook.GetCellType("Hoja1", "A2")

	require.NoError(t, err)
	assert.Equal(t, excelize.CellTypeInlineString, cellType)
}

func TestWriteWorkbook_KeepsEveryDigitOfALongQuantity(t *testing.T) {
	const qty = "123456789012.123456"

	assert.Equal(t, []string{qty}, readRows(t, writeWorkbook(t, buildSheet("Hoja1", nil, decimal.RequireFromString(qty)))))
}
