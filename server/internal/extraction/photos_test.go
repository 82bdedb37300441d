package extraction_test

import (
	"bytes"
	"image/jpeg"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hornero/internal/extraction"
	"hornero/internal/extraction/fields"
	"hornero/internal/extraction/imaging"
	"hornero/internal/extraction/sample"
)

var ordinaryPage = sample.ParseGrid(header + totals + footer)

func TestPhoto_AtAnyRotation(t *testing.T) {
	for _, angleDegrees := range []float64{-20, 93, 180, 268} {
		assertFields(t, ordinaryFields, extractPhoto(t, ordinaryPage, angleDegrees))
	}
}

func TestPhoto_CompressedByAChat(t *testing.T) {
	photo, err := imaging.Decode(renderPhoto(t, ordinaryPage, 2))
	require.NoError(t, err)
	var compressed bytes.Buffer
	require.NoError(t, jpeg.Encode(&compressed, imaging.ResizeLongSide(photo, 1280), &jpeg.Options{Quality: 45}))

	assertFields(t, ordinaryFields, extractFiles(t, extraction.Hints{}, compressed.Bytes())[0].Result)
}

func TestPhoto_RegionFollowsTheRotation(t *testing.T) {
	// The number is at the top right of the page, and a quarter turn puts it at the bottom right.
	region := extractPhoto(t, ordinaryPage, 90).Provenance.Regions["number"]

	assert.InDelta(t, 0.91, region.Left, 0.03)
	assert.InDelta(t, 0.6, region.Top, 0.03)
}

func TestPhoto_OfAThermalTique(t *testing.T) {
	tique := sample.ParseGrid(`ESTACION EL CRUCE S.R.L.
CUIT: 30-71234567-1
Inicio de actividades: 01/02/2010
TIQUE FACTURA A   P.V. Nro. 0007
Nro. T. 00045678
Fecha 05/03/26   Hora 08:12
PANIFICADOS LA ESPIGA S.A.
CUIT: 30-71654321-4

Gasoil 40 L          40.000,00

Neto gravado         40.000,00
IVA 21%               8.400,00
Imp. internos         6.200,00
TOTAL                54.600,00
Efectivo             60.000,00
Su vuelto             5.400,00`)

	assertFields(t, expectedFields{
		"voucher_code": "81", "point_of_sale": "7", "number": "45678", "withholdings.0.kind": "excise", "total": "54600.00",
	}, extractPhoto(t, tique, 3))
}

func TestMisreadTotal_IsRepairedByTheArithmetic(t *testing.T) {
	page := sample.ParseGrid(header + strings.Replace(totals, "1.210,00", "1.270,00", 1) + footer)

	assertFields(t, expectedFields{"total": "1210.00"}, extractPhoto(t, page, 0))
}

func TestCroppedCents_ComeFromTheAmountInWords(t *testing.T) {
	page := sample.ParseGrid(header + "Total      1.210,4\nSon pesos mil doscientos diez con 48/100" + footer)

	assertFields(t, expectedFields{"total": "1210.48"}, extractPhoto(t, page, 0))
}

func TestMisreadTaxID_IsRepairedFromTheKnownSuppliers(t *testing.T) {
	page := sample.ParseGrid(strings.Replace(header, "71234567-1", "71284567-1", 1) + totals + footer)
	hints := extraction.Hints{Suppliers: map[string]fields.KnownSupplier{"30712345671": {Name: "Aceros del Norte"}}}

	result := extractFiles(t, hints, renderPhoto(t, page, 0))[0].Result

	assertFields(t, expectedFields{"supplier_tax_id": "30712345671", "supplier_name": "Aceros del Norte"}, result)
}

func BenchmarkExtract(b *testing.B) {
	page := sample.NewInvoice("30716543214").BuildPage()
	for name, data := range map[string][]byte{"pdf": renderPDF(b, page), "photo": renderPhoto(b, page, 2)} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				extractFiles(b, extraction.Hints{}, data)
			}
		})
	}
}
