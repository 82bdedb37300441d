package received

import (
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"hornero/internal/fiscal"
	"hornero/internal/platform/spreadsheet"
)

var (
	dateColumn          = spreadsheet.NewSpanishColumn(spreadsheet.TypeDate, "Fecha de Emisión", "Fecha")
	codeColumn          = spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Tipo de Comprobante", "Tipo")
	pointOfSaleColumn   = spreadsheet.NewSpanishColumn(spreadsheet.TypeInteger, "Punto de Venta")
	numberColumn        = spreadsheet.NewSpanishColumn(spreadsheet.TypeInteger, "Número Desde")
	authorizationColumn = spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Cód. Autorización", "Código de Autorización")
	issuerColumn        = spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Nro. Doc. Emisor", "Nro. Doc. del Emisor")
	issuerNameColumn    = spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Denominación Emisor", "Denominación del Emisor")
	recipientColumn     = spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Nro. Doc. Receptor", "Nro. Doc. del Receptor")
	exchangeRateColumn  = spreadsheet.NewSpanishColumn(spreadsheet.TypeQuantity, "Tipo Cambio", "Tipo de Cambio")
	currencyColumn      = spreadsheet.NewSpanishColumn(spreadsheet.TypeText, "Moneda")
	netColumn           = spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney,
		"Imp. Neto Gravado Total", "Neto Gravado Total", "Imp. Neto Gravado", "Neto Gravado")
	untaxedColumn    = spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, "Imp. Neto No Gravado", "Neto No Gravado")
	exemptColumn     = spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, "Imp. Op. Exentas", "Op. Exentas")
	otherTaxesColumn = spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, "Otros Tributos")
	vatColumn        = spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, "Total IVA", "IVA")
	totalColumn      = spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, "Imp. Total", "Importe Total")

	// identifyingColumns need a value in every row.
	identifyingColumns = []*spreadsheet.Column{
		dateColumn, codeColumn, pointOfSaleColumn, numberColumn, issuerColumn, currencyColumn,
	}
	rateColumnPairs = listRateColumnPairs()
)

type rateColumnPair struct {
	rate         decimal.Decimal
	base, amount *spreadsheet.Column
}

func listRateColumnPairs() []rateColumnPair {
	pairs := make([]rateColumnPair, len(fiscal.VATRates))
	for index, rate := range fiscal.VATRates {
		name := "IVA " + strings.Replace(rate.String(), ".", ",", 1) + "%"
		pairs[index] = rateColumnPair{
			rate:   rate,
			base:   spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, "Imp. Neto Gravado "+name, "Neto Grav. "+name),
			amount: spreadsheet.NewSpanishColumn(spreadsheet.TypeMoney, name),
		}
	}
	return pairs
}

func buildLayout() spreadsheet.Layout {
	required := append(slices.Clone(identifyingColumns), vatColumn, totalColumn)
	columns := append(slices.Clone(required), authorizationColumn, issuerNameColumn, recipientColumn, exchangeRateColumn,
		netColumn, untaxedColumn, exemptColumn, otherTaxesColumn)
	for _, pair := range rateColumnPairs {
		columns = append(columns, pair.base, pair.amount)
	}
	return spreadsheet.Layout{Title: spreadsheet.Label{Spanish: "Recibidos"}, Columns: columns, Required: required}
}
