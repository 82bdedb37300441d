package payables

import (
	"bytes"
	"context"
	"fmt"

	"hornero/api/commonapi"
	"hornero/api/invoicesapi"
	api "hornero/api/payablesapi"
	"hornero/internal/files"
	"hornero/internal/fiscal"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pdf"
)

var printedStatusNames = map[api.PaymentOrderStatus]string{
	api.PaymentOrderStatusDraft:    "Borrador",
	api.PaymentOrderStatusApproved: "Aprobada, sin pagar",
	api.PaymentOrderStatusPaid:     "Pagada",
	api.PaymentOrderStatusVoid:     "ANULADA",
}

var printedKindNames = map[invoicesapi.InvoiceKind]string{
	invoicesapi.InvoiceKindInvoice:    "Factura",
	invoicesapi.InvoiceKindCreditNote: "Nota de crédito",
	invoicesapi.InvoiceKindDebitNote:  "Nota de débito",
}

// GetPaymentOrderPDF handles GET /payment-orders/{id}/pdf.
func (s *Service) GetPaymentOrderPDF(
	ctx context.Context, request api.GetPaymentOrderPDFRequestObject,
) (api.GetPaymentOrderPDFResponseObject, error) {
	order, err := getOrder(ctx, s.runner.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	data, err := files.RenderPDF(ctx, s.runner.Pool, order.CompanyID, buildDocument(order))
	return api.GetPaymentOrderPDF200ApplicationPDFResponse{Body: bytes.NewReader(data)}, err
}

func buildDocument(order api.PaymentOrder) pdf.Document {
	document := pdf.Document{
		Title:    "Orden de pago",
		Subtitle: fmt.Sprintf("N.º %d · %s", order.Number, printedStatusNames[order.Status]),
		Facts: []pdf.Fact{
			{Label: "Fecha", Value: pdf.FormatDate(optional.GetOr(order.PaidOn, order.Date))},
			{Label: "Proveedor", Value: order.SupplierName},
			{Label: "CUIT", Value: fiscal.FormatTaxID(order.SupplierTaxID)},
			{Label: "Se paga desde", Value: order.RegisterName},
			{Label: "Preparó", Value: order.CreatedByName},
			{Label: "Aprobó", Value: optional.GetOr(order.ApprovedByName, "")},
			{Label: "Pagó", Value: optional.GetOr(order.PaidByName, "")},
			{Label: "Nota", Value: order.Note},
			{Label: "Motivo de la anulación", Value: optional.GetOr(order.VoidReason, "")},
		},
		Tables: []pdf.Table{buildLineTable(order), buildWithholdingTable(order)},
		Totals: buildTotals(order),
	}
	if order.Status == api.PaymentOrderStatusApproved || order.Status == api.PaymentOrderStatusPaid {
		document.Signature = &pdf.Signature{Label: "Recibí conforme: firma y aclaración"}
	}
	return document
}

func buildLineTable(order api.PaymentOrder) pdf.Table {
	table := pdf.Table{Title: "Comprobantes", Columns: []pdf.Column{
		{Header: "Comprobante", Weight: 7},
		{Header: "Fecha", Weight: 3},
		{Header: "Total", Weight: 4, IsNumeric: true},
		{Header: "Aplicado", Weight: 4, IsNumeric: true},
	}}
	for _, line := range order.Lines {
		invoice := line.Invoice
		table.Rows = append(table.Rows, []string{
			printedKindNames[invoice.Kind] + " " + invoice.Reference, pdf.FormatDate(invoice.Date),
			pdf.FormatMoney(invoice.Total.Decimal, order.Currency), pdf.FormatMoney(getSignedAmount(line), order.Currency),
		})
	}
	if order.OnAccount.IsPositive() {
		amount := pdf.FormatMoney(order.OnAccount.Decimal, order.Currency)
		table.Rows = append(table.Rows, []string{"Pago a cuenta", "", "", amount})
	}
	if order.CreditApplied.IsPositive() {
		amount := pdf.FormatMoney(order.CreditApplied.Neg(), order.Currency)
		table.Rows = append(table.Rows, []string{"Saldo a favor aplicado", "", "", amount})
	}
	return table
}

func buildWithholdingTable(order api.PaymentOrder) pdf.Table {
	table := pdf.Table{Title: "Retenciones", Columns: []pdf.Column{
		{Header: "Impuesto", Weight: 6},
		{Header: "Base", Weight: 4, IsNumeric: true},
		{Header: "Alícuota", Weight: 4, IsNumeric: true},
		{Header: "Importe", Weight: 4, IsNumeric: true},
	}}
	for _, withholding := range order.Withholdings {
		base, rate := formatBaseAndRate(withholding, order.RegisterCurrency)
		amount := pdf.FormatMoney(withholding.Amount.Decimal, order.RegisterCurrency)
		table.Rows = append(table.Rows, []string{pdf.FormatWithholdingKind(withholding.Kind), base, rate, amount})
	}
	return table
}

// formatBaseAndRate returns "" for a value that withholding does not have.
func formatBaseAndRate(withholding api.PaymentOrderWithholding, currency commonapi.Currency) (base, rate string) {
	if withholding.Base != nil {
		base = pdf.FormatMoney(withholding.Base.Decimal, currency)
	}
	if withholding.Rate != nil {
		rate = pdf.FormatQuantity(*withholding.Rate) + " %"
	}
	return base, rate
}

func buildTotals(order api.PaymentOrder) []pdf.Fact {
	totals := []pdf.Fact{{Label: "Total", Value: pdf.FormatMoney(order.Total.Decimal, order.Currency)}}
	if order.ExchangeRate != nil {
		totals = append(totals, pdf.Fact{
			Label: "A " + pdf.FormatQuantity(*order.ExchangeRate) + " pesos por dólar",
			Value: pdf.FormatMoney(order.GrossAmount.Decimal, order.RegisterCurrency),
		})
	}
	if withheld := order.GrossAmount.Sub(order.NetPaid.Decimal); withheld.IsPositive() {
		totals = append(totals, pdf.Fact{Label: "Retenciones", Value: pdf.FormatMoney(withheld.Neg(), order.RegisterCurrency)})
	}
	return append(totals, pdf.Fact{Label: "Neto", Value: pdf.FormatMoney(order.NetPaid.Decimal, order.RegisterCurrency)})
}
