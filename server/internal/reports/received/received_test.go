package received_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"

	"hornero/internal/platform/apperror"
	"hornero/internal/reports/received"
)

const recipientTaxID = "30716543214"

func readFixture(t *testing.T, name string) []byte {
	data, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)
	return data
}

func editFixture(t *testing.T, oldText, newText string) []byte {
	return bytes.Replace(readFixture(t, "current.csv"), []byte(oldText), []byte(newText), 1)
}

func buildArchive(t *testing.T, content []byte, names ...string) []byte {
	var output bytes.Buffer
	archive := zip.NewWriter(&output)
	for _, name := range names {
		entry, err := archive.Create(name)
		require.NoError(t, err)
		_, err = entry.Write(content)
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return output.Bytes()
}

func buildWorkbook(t *testing.T) []byte {
	workbook := excelize.NewFile()
	for index, row := range [][]any{
		{"Mis Comprobantes Recibidos - CUIT " + recipientTaxID},
		{
			"Fecha", "Tipo", "Punto de Venta", "Número Desde", "Cód. Autorización", "Nro. Doc. Emisor", "Denominación Emisor",
			"Tipo Cambio", "Moneda", "Neto Gravado Total", "Neto No Gravado", "Op. Exentas", "Total IVA", "Imp. Total",
		},
		{
			"02/03/2026", "3 - Nota de Crédito A", 3, 45, 76091234567890, 30712345671, "ÑANDÚ, HIJOS S.A.",
			1465.0222, "USD", 1000, 5, 7, 210, 1252.5,
		},
		{"15/03/2026", "11 - Factura C", 2, 318, 76101234567891, 27231456789, "GRANJA LAS MORAS", 1, "$", 0, 0, 0, 0, 84300},
	} {
		require.NoError(t, workbook.SetSheetRow("Sheet1", fmt.Sprint("A", index+1), &row))
	}
	output, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return output.Bytes()
}

func describeVoucher(v received.Voucher) string {
	return fmt.Sprintln(v.Identity, v.IssuerName, v.Date, v.Authorization, v.Currency, v.ExchangeRate,
		v.Net, v.Untaxed, v.Exempt, v.VAT, v.Total)
}

func TestReadVouchers_ReadsEveryVariantAlike(t *testing.T) {
	current := readFixture(t, "current.csv")
	windows, err := charmap.Windows1252.NewEncoder().Bytes(bytes.ReplaceAll(current, []byte("\n"), []byte("\r\n")))
	require.NoError(t, err)

	for name, data := range map[string][]byte{
		"CSV until 2023":      readFixture(t, "until-2023.csv"),
		"CSV until 2025":      readFixture(t, "until-2025.csv"),
		"current CSV":         current,
		"Windows-1252":        windows,
		"pasted twice":        bytes.Repeat(current, 2),
		"negated credit note": editFixture(t, "1252,50", "-1252,50"),
		"grouped CAE":         editFixture(t, "76091234567890", "76.091.234.567.890"),
		"ZIP":                 buildArchive(t, current, "recibidos.csv", "__MACOSX/._recibidos.csv"),
		"XLSX":                buildWorkbook(t),
	} {
		t.Run(name, func(t *testing.T) {
			vouchers, err := received.ReadVouchers(data, recipientTaxID)

			require.NoError(t, err)
			require.Len(t, vouchers, 2)
			require.Equal(t,
				"{30712345671 3 3 45} ÑANDÚ, HIJOS S.A. 2026-03-02 76091234567890 USD 1465.0222 1000 5 7 210 1252.5\n"+
					"{27231456789 11 2 318} GRANJA LAS MORAS 2026-03-15 76101234567891 ARS 0 0 0 0 0 84300\n",
				describeVoucher(vouchers[0])+describeVoucher(vouchers[1]))
		})
	}
}

func TestReadVouchers_ReadsEachRatesVATBeforeItsNet(t *testing.T) {
	vouchers, err := received.ReadVouchers(readFixture(t, "current.csv"), recipientTaxID)

	require.NoError(t, err)
	line := vouchers[0].VATLines[0]
	require.Equal(t, "21 1000 210", fmt.Sprint(line.Rate, line.Base, line.Amount))
}

func TestReadVouchers_DropsAnAuthorizationThatExcelTruncated(t *testing.T) {
	vouchers, err := received.ReadVouchers(editFixture(t, "76091234567890", "7,60912E+13"), recipientTaxID)

	require.NoError(t, err)
	require.Empty(t, vouchers[0].Authorization)
}

func TestReadVouchers_NamesAnUnusableCell(t *testing.T) {
	_, err := received.ReadVouchers(editFixture(t, "84300,00", "mucho"), recipientTaxID)

	appError, ok := errors.AsType[*apperror.Error](err)
	require.True(t, ok)
	expected := map[string]string{"row": "3", "header": "Imp. Total", "value": "mucho", "problem": "invalid_number"}
	require.Equal(t, &expected, appError.Body.Details)
}

func TestReadVouchers_RefusesTheWrongFile(t *testing.T) {
	current := readFixture(t, "current.csv")
	header, _, _ := bytes.Cut(current, []byte("\n"))

	for expectedCode, data := range map[string][]byte{
		"other_recipient":        editFixture(t, recipientTaxID, "30717654338"),
		"header_not_found":       editFixture(t, "Nro. Doc. Emisor", "Nro. Doc. Comprador"),
		"unusable_cell":          editFixture(t, ";11;", ";1.1e1;"),
		"no_vouchers":            header,
		"several_files":          buildArchive(t, current, "marzo.csv", "abril.csv"),
		"spreadsheet_unreadable": buildArchive(t, current, "recibidos.csv")[:100],
	} {
		_, err := received.ReadVouchers(data, recipientTaxID)

		require.Equal(t, expectedCode, apperror.GetCode(err))
	}
}
