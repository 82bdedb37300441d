package reports_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"hornero/internal/apitest"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

type object = apitest.Object

// getMarchReport requests a report of March 2026. path ends in "?" or "&".
func getMarchReport(t testing.TB, org apitest.Organization, path string) apitest.Response {
	return org.Admin.Get(t, "/reports/"+path+"period=2026-03&company_id="+org.CompanyID)
}

func readArchive(t *testing.T, response apitest.Response) map[string]string {
	archive, err := zip.NewReader(bytes.NewReader(response.RequireOK(t).Body), int64(len(response.Body)))
	require.NoError(t, err)
	contents := map[string]string{}
	for _, entry := range archive.File {
		content, err := fs.ReadFile(archive, entry.Name)
		require.NoError(t, err)
		contents[entry.Name] = string(content)
	}
	return contents
}

// splitRecords requires each line of content to have length bytes and to end in CRLF.
func splitRecords(t *testing.T, content string, length int) []string {
	records := []string{}
	for line := range strings.Lines(content) {
		require.Len(t, line, length+2)
		require.Equal(t, "\r\n", line[length:])
		records = append(records, line[:length])
	}
	return records
}

// requireFields compares the text at each position, counted from 1 as in ARCA's layouts.
func requireFields(t *testing.T, record string, expected map[int]string) {
	t.Helper()
	for position, text := range expected {
		require.Equal(t, text, record[position-1:position-1+len(text)], "position %d", position)
	}
}

func openWorkbook(t *testing.T, response apitest.Response) *excelize.File {
	workbook, err := excelize.OpenReader(bytes.NewReader(response.RequireOK(t).Body))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, workbook.Close()) })
	return workbook
}

// readColumn returns the unformatted values under header in the first sheet.
func readColumn(t *testing.T, response apitest.Response, header string) []string {
	workbook := openWorkbook(t, response)
	rows, err := workbook.GetRows(workbook.GetSheetName(0), excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	require.Contains(t, rows[0], header)

	values, index := []string{}, slices.Index(rows[0], header)
	for _, row := range rows[1:] {
		// GetRows omits the empty cells at the end of a row.
		row = append(row, make([]string, len(rows[0]))...)
		values = append(values, row[index])
	}
	return values
}
