package extraction_test

import (
	"encoding/json"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/tidwall/gjson"

	"hornero/internal/extraction"
	"hornero/internal/extraction/ocr"
	"hornero/internal/extraction/sample"
	"hornero/internal/testenv"
)

// The three parts of an ordinary invoice. A test replaces the part that it is about.
const (
	header = `
ACEROS DEL NORTE S.A.             A          FACTURA Nº 0004-00001234
Mitre 100, Zárate               Cód. 01      Fecha: 05/03/2026
                                             CUIT: 30-71234567-1
                                             Inicio de actividades: 01/02/2010

Señores: PANIFICADOS LA ESPIGA S.A.          CUIT: 30-71654321-4

Descripción                       Cantidad     Precio        Importe
Bandeja perforada                 2,00         300,00        600,00
Molde de pan                      1,00         400,00        400,00





`
	totals = `
                                  Subtotal                 1.000,00
                                  IVA 21%                    210,00
                                  Total                    1.210,00
`
	footer = `

CAE: 76101234567890      Vto. CAE: 15/03/2026
`
)

var loadEngine = sync.OnceValues(func() (*ocr.Engine, error) { return ocr.NewEngine(testenv.GetOCRConfig()) })

// expectedFields maps gjson paths of the extraction to their values.
type expectedFields map[string]string

var ordinaryFields = expectedFields{
	"supplier_tax_id": "30712345671", "recipient_tax_id": "30716543214", "kind": "invoice", "type": "A",
	"point_of_sale": "4", "number": "1234", "date": "2026-03-05", "net": "1000.00", "vat_lines.0.amount": "210.00",
	"total": "1210.00", "cae": "76101234567890", "cae_due": "2026-03-15",
}

func extractFiles(t testing.TB, hints extraction.Hints, files ...[]byte) []extraction.Invoice {
	engine, err := loadEngine()
	require.NoError(t, err)
	invoices, err := extraction.NewExtractor(engine).Extract(t.Context(), files, hints)
	require.NoError(t, err)
	return invoices
}

func renderPDF(t testing.TB, pages ...sample.Page) []byte {
	data, err := sample.RenderPDF(pages...)
	require.NoError(t, err)
	return data
}

func renderPhoto(t testing.TB, page sample.Page, angleDegrees float64) []byte {
	data, err := sample.RenderPhoto(t.Context(), page, angleDegrees)
	require.NoError(t, err)
	return data
}

func extractPages(t *testing.T, pages ...sample.Page) extraction.Result {
	return extractFiles(t, extraction.Hints{}, renderPDF(t, pages...))[0].Result
}

func extractGrid(t *testing.T, grid string) extraction.Result {
	return extractPages(t, sample.ParseGrid(grid))
}

func extractPhoto(t *testing.T, page sample.Page, angleDegrees float64) extraction.Result {
	return extractFiles(t, extraction.Hints{}, renderPhoto(t, page, angleDegrees))[0].Result
}

func assertFields(t *testing.T, expected expectedFields, result extraction.Result) {
	t.Helper()
	encoded, err := json.Marshal(result.Fields)
	require.NoError(t, err)
	for path, value := range expected {
		assert.Equal(t, value, gjson.GetBytes(encoded, path).String(), "%s in %s", path, encoded)
	}
}
