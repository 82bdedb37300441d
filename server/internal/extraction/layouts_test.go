package extraction_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hornero/internal/extraction/sample"
)

var totalsCases = map[string]struct {
	grid     string
	expected expectedFields
}{
	"labels beside their values": {totals, ordinaryFields},
	"labels above their values": {`
Subtotal        Perc. IIBB      IVA          Total
1.000,00        30,00           210,00       1.240,00`,
		expectedFields{"net": "1000.00", "withholdings.0.kind": "gross_income", "total": "1240.00"}},
	"labels below their values": {`
1.000,00        50,00           210,00       1.260,00
Subtotal        No Gravado      IVA          Total`,
		expectedFields{"untaxed": "50.00", "total": "1260.00"}},
	"both decimal conventions": {`
Neto        12.100,00
IVA 21%     2,541.00
Total       $14.641.00`,
		expectedFields{"net": "12100.00", "total": "14641.00"}},
	"rate that is not printed": {`
Neto        1.000,00
IVA         105,00
Total       1.105,00`,
		expectedFields{"vat_lines.0.rate": "10.5"}},
	"one net per rate and no sum": {`
Neto 21%      600,00        IVA 21%       126,00
Neto 10,5%    400,00        IVA 10,5%     42,00
Total         1.168,00`,
		expectedFields{"net": "1000.00", "vat_lines.#.amount": `["126.00","42.00"]`}},
	"perceptions under cryptic names": {`
Subtotal          1.000,00
IVA 21%           210,00
AGIP GRUPO 11     25,00
RG 3337           30,00
Total             1.265,00`,
		expectedFields{"withholdings.#.kind": `["gross_income","vat"]`, "withholdings.0.jurisdiction": "901"}},
	"perceptions printed as a sum and in detail": {`
Subtotal            1.000,00
IVA 21%             210,00
Otros tributos      70,00
Total               1.280,00
Percepción IVA      30,00
Percepción ARBA     40,00`,
		expectedFields{"withholdings.#.amount": `["30.00","40.00"]`}},
	"previous balance": {totals + `
                                  Saldo anterior           5.000,00
                                  Total a pagar            6.210,00`,
		expectedFields{"total": "1210.00"}},
	"discount after the subtotal": {`
Subtotal      1.000,00
Descuento     100,00
IVA 21%       189,00
Total         1.089,00`,
		expectedFields{"net": "900.00"}},
	"VAT on a base other than the net": {`
Neto        1.000,00
IVA 27%     283,50
Total       1.283,50`,
		expectedFields{"net": "1000.00", "vat_lines.0.rate": "27"}},
	"dollars": {`
Tipo de cambio: 1.450,50
Subtotal      1.000,00
IVA 21%       210,00
Total USD     1.210,00`,
		expectedFields{"currency": "USD", "exchange_rate": "1450.5"}},
}

func TestTotals(t *testing.T) {
	for name, testCase := range totalsCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assertFields(t, testCase.expected, extractGrid(t, header+testCase.grid+footer))
		})
	}
}

func TestARCALayout_WithoutItsQRCode(t *testing.T) {
	for code, expected := range map[int]expectedFields{
		1:   {"kind": "invoice", "type": "A", "total": "121000.00", "supplier_name": "Molinos del Salado S.A."},
		3:   {"kind": "credit_note", "type": "A"},
		7:   {"kind": "debit_note", "type": "B"},
		11:  {"type": "C", "net": "100000.00", "vat_lines": "[]"},
		19:  {"type": "E", "total": "100000.00"},
		201: {"type": "A", "voucher_code": "201"},
	} {
		invoice := sample.NewInvoice("30716543214")
		invoice.VoucherCode, invoice.OmitsQR = code, true

		assertFields(t, expected, extractPages(t, invoice.BuildPage()))
	}
}

func TestContainedVAT_IsNotAVATLine(t *testing.T) {
	classB := strings.NewReplacer(" A ", " B ", "Cód. 01", "Cód. 06").Replace(header)

	result := extractGrid(t, classB+"Total      1.210,00\nIVA Contenido      210,00"+footer)

	assertFields(t, expectedFields{"net": "1210.00", "vat_lines": "[]"}, result)
}

func TestCarrierAndPrinterTaxIDs_AreIgnored(t *testing.T) {
	thirdParties := "\nTransportista CUIT 20-28456789-8\nImprenta Sol CUIT 30-70876543-7"

	assertFields(t, ordinaryFields, extractGrid(t, header+totals+thirdParties+footer))
}

func TestPaymentTerms_DoNotChangeTheKind(t *testing.T) {
	terms := "Si el pago excede el plazo se emitirá NOTA DE DEBITO por los intereses de mora\nDescripción"
	grid := strings.NewReplacer("Cód. 01", "       ", "Descripción", terms).Replace(header)

	assertFields(t, expectedFields{"kind": "invoice"}, extractGrid(t, grid+totals+footer))
}

func TestBarcodeDigits_GiveTheAuthorization(t *testing.T) {
	result := extractGrid(t, header+totals+"\n3071234567101000370123456789012202001250")

	assertFields(t, expectedFields{"cae": "70123456789012", "cae_due": "2020-01-25"}, result)
}

func TestMissingValue_StaysEmptyAndFlagged(t *testing.T) {
	result := extractGrid(t, header+totals)

	assert.Nil(t, result.Fields.CAE)
	assert.Contains(t, result.Confidence, "cae")
	assert.Zero(t, result.Confidence["cae"])
}

func TestAmountsThatDoNotAddUp_AreFlagged(t *testing.T) {
	result := extractGrid(t, header+strings.Replace(totals, "1.210,00", "1.345,00", 1)+footer)

	assert.Less(t, result.Confidence["total"], 0.9)
}

func TestPrintedTotalThatDiffersFromTheQRCode_IsReported(t *testing.T) {
	page := sample.ParseGrid(header + totals + footer)
	page.QRText = sample.NewInvoice("30716543214").BuildQRText()

	result := extractPages(t, page)

	assertFields(t, expectedFields{"total": "1210.00"}, result)
	assert.Equal(t, "121000.00", result.Provenance.ConflictingQRTotal.String())
}

func TestOtherDocuments_AreNotInvoices(t *testing.T) {
	retitleHeader := func(letter, title string) string {
		return strings.NewReplacer(" A ", letter, "Cód. 01", "       ", "FACTURA", title).Replace(header)
	}
	for name, grid := range map[string]string{
		"delivery note": retitleHeader(" R ", "REMITO") + "CAI: 50123456789012",
		"quote":         retitleHeader(" X ", "PRESUPUESTO") + totals,
		"transfer receipt": `Comprobante de transferencia
Destinatario: Aceros del Norte    CUIT 30-71234567-1
Importe $ 1.210,00    Fecha 05/03/2026    Operación 00201831`,
	} {
		assert.False(t, extractGrid(t, grid).IsInvoice, name)
	}
}
