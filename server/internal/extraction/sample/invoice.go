// Package sample draws made-up invoices for tests and demo data. None names a real party.
package sample

import (
	"encoding/base64"
	"fmt"
	"strings"

	"github.com/shopspring/decimal"

	"hornero/internal/fiscal"
	"hornero/internal/money"
	"hornero/internal/platform/calendar"
)

var printedVATRates = []string{"27", "21", "10.5"}

// Party is the issuer or the recipient.
type Party struct {
	Name, TaxID, Address string
}

// Item is one row of the invoice.
type Item struct {
	Description string
	Quantity    int64
	UnitPrice   string
	VATRate     string
}

// Invoice is the content of a voucher.
type Invoice struct {
	Issuer, Recipient                Party
	VoucherCode, PointOfSale, Number int
	Date                             calendar.Date
	Items                            []Item
	// GrossIncomePercent is the rate of the Buenos Aires perception, or 0.
	GrossIncomePercent int64
	CAE                string
	OmitsQR            bool
}

// NewInvoice returns invoice A 00003-00000045: net 100,000.00, VAT 21,000.00, total 121,000.00.
func NewInvoice(recipientTaxID string) Invoice {
	return Invoice{
		Issuer:      flourMill,
		Recipient:   Party{bakery.Name, recipientTaxID, bakery.Address},
		VoucherCode: 1,
		PointOfSale: 3,
		Number:      45,
		Date:        calendar.NewDate(2026, 3, 1),
		Items:       []Item{{"Premezcla para pan de molde x 25 kg", 4, "25000", "21"}},
		CAE:         "76091234567890",
	}
}

func (item Item) getNet() decimal.Decimal {
	return decimal.RequireFromString(item.UnitPrice).Mul(decimal.NewFromInt(item.Quantity))
}

// sumNet returns the sum of the items with vatRate, or of all of them when it is "".
func (i Invoice) sumNet(vatRate string) (net decimal.Decimal) {
	for _, item := range i.Items {
		if vatRate == "" || item.VATRate == vatRate {
			net = net.Add(item.getNet())
		}
	}
	return net
}

// calculateVAT returns the VAT at vatRate. Only class A itemizes it.
func (i Invoice) calculateVAT(vatRate string) decimal.Decimal {
	if i.getVoucher().Letter != "A" {
		return decimal.Zero
	}
	return money.ApplyPercent(i.sumNet(vatRate), decimal.RequireFromString(vatRate))
}

// calculatePerception returns the gross-income perception.
func (i Invoice) calculatePerception() decimal.Decimal {
	return money.ApplyPercent(i.sumNet(""), decimal.NewFromInt(i.GrossIncomePercent))
}

// calculateTotal returns the amount to pay.
func (i Invoice) calculateTotal() decimal.Decimal {
	total := i.sumNet("").Add(i.calculatePerception())
	for _, rate := range printedVATRates {
		total = total.Add(i.calculateVAT(rate))
	}
	return total
}

func (i Invoice) getVoucher() fiscal.Voucher {
	voucher, _ := fiscal.FindVoucher(i.VoucherCode, "", "")
	return voucher
}

// BuildQRText returns the text of the invoice's ARCA QR code.
func (i Invoice) BuildQRText() string {
	payload := fmt.Sprintf(`{"ver":1,"fecha":"%s","cuit":%s,"ptoVta":%d,"tipoCmp":%d,"nroCmp":%d,"importe":%s,`+
		`"moneda":"PES","ctz":1,"tipoDocRec":80,"nroDocRec":%s,"tipoCodAut":"E","codAut":%s}`,
		i.Date, i.Issuer.TaxID, i.PointOfSale, i.VoucherCode, i.Number, i.calculateTotal(), i.Recipient.TaxID, i.CAE)
	return "https://www.arca.gob.ar/fe/qr/?p=" + base64.StdEncoding.EncodeToString([]byte(payload))
}

var titles = map[string]string{
	fiscal.KindInvoice: "FACTURA", fiscal.KindCreditNote: "NOTA DE CRÉDITO", fiscal.KindDebitNote: "NOTA DE DÉBITO",
}

const dateLayout = "02/01/2006"

// BuildPage lays the invoice out as ARCA's "Comprobantes en línea" does.
func (i Invoice) BuildPage() Page {
	voucher := i.getVoucher()
	page := Page{Rules: []float64{10, 18, 66, 86, 94, 200, 250}, Texts: []Text{
		{95, 15, 12, "ORIGINAL"},
		{102, 28, 24, voucher.Letter},
		{99, 33, 8, fmt.Sprintf("COD. %03d", voucher.Code)},
		{14, 29, 13, strings.ToUpper(i.Issuer.Name)},
		{14, 44, 9, "Razón Social: " + i.Issuer.Name},
		{14, 52, 9, "Domicilio Comercial: " + i.Issuer.Address},
		{14, 62, 9, "Condición frente al IVA: IVA Responsable Inscripto"},
		{120, 29, 17, titles[voucher.Kind]},
		{120, 38, 9, fmt.Sprintf("Punto de Venta: %05d     Comp. Nro: %08d", i.PointOfSale, i.Number)},
		{120, 44, 9, "Fecha de Emisión: " + i.Date.Format(dateLayout)},
		{120, 52, 9, "CUIT: " + i.Issuer.TaxID},
		{120, 57, 9, "Ingresos Brutos: " + i.Issuer.TaxID},
		{120, 62, 9, "Fecha de Inicio de Actividades: 01/06/2009"},
		{14, 72, 9, "CUIT: " + i.Recipient.TaxID},
		{80, 72, 9, "Apellido y Nombre / Razón Social: " + i.Recipient.Name},
		{14, 78, 9, "Condición de venta: Cuenta Corriente"},
		{100, 78, 9, "Domicilio: " + i.Recipient.Address},
		{14, 91, 8, "Producto / Servicio"},
		{100, 91, 8, "Cantidad"},
		{122, 91, 8, "Precio Unit."},
		{148, 91, 8, "Alícuota IVA"},
		{174, 91, 8, "Subtotal"},
		{60, 264, 10, "Comprobante Autorizado"},
		{60, 282, 7, "Muestra con datos ficticios, sin validez fiscal."},
		{140, 260, 10, "CAE N°: " + i.CAE},
		{140, 266, 10, "Fecha de Vto. de CAE: " + i.Date.AddDays(10).Format(dateLayout)},
	}}
	for index, item := range i.Items {
		y := 100 + 6*float64(index)
		page.Texts = append(page.Texts,
			Text{14, y, 9, item.Description},
			Text{102, y, 9, fmt.Sprintf("%d,00", item.Quantity)},
			Text{122, y, 9, money.FormatNumber(decimal.RequireFromString(item.UnitPrice))},
			Text{152, y, 9, item.VATRate + "%"},
			Text{174, y, 9, money.FormatNumber(item.getNet())},
		)
	}
	page.Texts = append(page.Texts, i.buildTotals()...)
	if !i.OmitsQR {
		page.QRText = i.BuildQRText()
	}
	return page
}

func (i Invoice) buildTotals() []Text {
	var texts []Text
	addRow := func(label string, amount decimal.Decimal) {
		y := 208 + 3.5*float64(len(texts))
		texts = append(texts, Text{118, y, 10, label + ": $"}, Text{172, y, 10, money.FormatNumber(amount)})
	}

	if i.getVoucher().Letter == "A" {
		addRow("Importe Neto Gravado", i.sumNet(""))
		for _, rate := range printedVATRates {
			addRow("IVA "+rate+"%", i.calculateVAT(rate))
		}
	} else {
		addRow("Subtotal", i.sumNet(""))
	}
	addRow("Importe Otros Tributos", i.calculatePerception())
	addRow("Importe Total", i.calculateTotal())

	if i.GrossIncomePercent != 0 {
		texts = append(texts,
			Text{14, 215, 9, "Percepción IIBB Buenos Aires"}, Text{76, 215, 9, money.FormatNumber(i.calculatePerception())})
	}
	return texts
}
