package sales

import (
	"bytes"
	"context"
	"fmt"

	"hornero/api/commonapi"
	api "hornero/api/salesapi"
	"hornero/internal/files"
	"hornero/internal/fiscal"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pdf"
)

const nonFiscalNotice = "Documento no válido como factura."

var printedStatusNames = map[api.OrderStatus]string{
	api.OrderStatusDraft:          "Borrador",
	api.OrderStatusConfirmed:      "Confirmado",
	api.OrderStatusOutForDelivery: "En reparto",
	api.OrderStatusDelivered:      "Entregado",
	api.OrderStatusCollected:      "Cobrado",
	api.OrderStatusCancelled:      "CANCELADO",
	api.OrderStatusVoid:           "ANULADO",
}

var printedMethodNames = map[commonapi.PaymentMethod]string{
	commonapi.PaymentMethodCash:     "Efectivo",
	commonapi.PaymentMethodTransfer: "Transferencia",
	commonapi.PaymentMethodCard:     "Tarjeta",
	commonapi.PaymentMethodCheck:    "Cheque",
}

// GetOrderPDF handles GET /orders/{id}/pdf.
func (s *Service) GetOrderPDF(
	ctx context.Context, request api.GetOrderPDFRequestObject,
) (api.GetOrderPDFResponseObject, error) {
	order, err := getVisibleOrder(ctx, s.runner.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	data, err := files.RenderPDF(ctx, s.runner.Pool, order.CompanyID, buildOrderDocument(order))
	return api.GetOrderPDF200ApplicationPDFResponse{Body: bytes.NewReader(data)}, err
}

// GetPaymentPDF handles GET /payments/{id}/pdf.
func (s *Service) GetPaymentPDF(
	ctx context.Context, request api.GetPaymentPDFRequestObject,
) (api.GetPaymentPDFResponseObject, error) {
	payment, err := getVisiblePayment(ctx, s.runner.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	data, err := files.RenderPDF(ctx, s.runner.Pool, payment.CompanyID, buildPaymentDocument(payment))
	return api.GetPaymentPDF200ApplicationPDFResponse{Body: bytes.NewReader(data)}, err
}

func buildOrderDocument(order api.Order) pdf.Document {
	document := pdf.Document{
		Title:    "Pedido",
		Subtitle: formatNumber(order.Number) + " · " + printedStatusNames[order.Status],
		Facts: []pdf.Fact{
			{Label: "Cliente", Value: order.CustomerName},
			{Label: "CUIT", Value: fiscal.FormatTaxID(optional.GetOr(order.CustomerTaxID, ""))},
			{Label: "Dirección", Value: order.CustomerAddress},
			{Label: "Fecha de entrega", Value: pdf.FormatDate(order.Date)},
			{Label: "Vendedor", Value: order.SalespersonName},
			{Label: "Repartidor", Value: optional.GetOr(order.DriverName, "")},
			{Label: "Factura", Value: order.InvoiceNumber},
			{Label: "Nota", Value: order.Note},
		},
		Tables: []pdf.Table{buildLineTable(order)},
		Totals: []pdf.Fact{{Label: "Total", Value: pdf.FormatMoney(order.Total.Decimal, order.Currency)}},
	}
	if order.DiscountPercent.IsPositive() {
		percent := pdf.FormatQuantity(order.DiscountPercent)
		document.Notes = append(document.Notes, "Los importes incluyen un descuento del "+percent+" %.")
	}
	if !order.IncludesVAT {
		document.Notes = append(document.Notes, "Los precios no incluyen IVA. Los importes sí.")
	}
	document.Notes = append(document.Notes, nonFiscalNotice)
	if order.Status == api.OrderStatusOutForDelivery || order.DeliveredOn != nil {
		document.Title = "Nota de entrega"
		document.Signature = &pdf.Signature{Label: "Recibí conforme: firma y aclaración"}
	}
	return document
}

func buildLineTable(order api.Order) pdf.Table {
	table := pdf.Table{Columns: []pdf.Column{
		{Header: "Producto", Weight: 8},
		{Header: "Cantidad", Weight: 3, IsNumeric: true},
		{Header: "Precio", Weight: 4, IsNumeric: true},
		{Header: "Importe", Weight: 4, IsNumeric: true},
	}}
	for _, line := range order.Lines {
		qty := pdf.FormatQuantity(line.Qty)
		if line.DeliveredQty != nil && !line.DeliveredQty.Equal(line.Qty) {
			qty = pdf.FormatQuantity(*line.DeliveredQty) + " de " + qty
		}
		table.Rows = append(table.Rows, []string{
			line.ProductName + " · " + line.PresentationName, qty,
			pdf.FormatMoney(line.UnitPrice.Decimal, order.Currency), pdf.FormatMoney(line.Amount.Decimal, order.Currency),
		})
	}
	return table
}

func buildPaymentDocument(payment api.Payment) pdf.Document {
	columns := []pdf.Column{{Header: "Concepto", Weight: 3}, {Header: "Importe", Weight: 1, IsNumeric: true}}
	method := printedMethodNames[payment.Method]
	if check := payment.Check; check != nil {
		method += fmt.Sprintf(" %s N.º %s, vence el %s", check.Bank, check.Number, pdf.FormatDate(check.DueDate))
	}
	received := pdf.Table{Title: "Recibimos", Columns: columns, Rows: [][]string{
		{method, pdf.FormatMoney(payment.Amount.Decimal, payment.Currency)},
	}}
	for _, withholding := range payment.Withholdings {
		amount := pdf.FormatMoney(withholding.Amount.Decimal, payment.Currency)
		received.Rows = append(received.Rows, []string{"Retención: " + pdf.FormatWithholdingKind(withholding.Kind), amount})
	}
	settled := pdf.Table{Title: "Aplicado a", Columns: columns}
	for _, stored := range payment.Allocations {
		amount := pdf.FormatMoney(stored.Amount.Decimal, payment.Currency)
		settled.Rows = append(settled.Rows, []string{"Pedido " + formatNumber(stored.OrderNumber), amount})
	}

	document := pdf.Document{
		Title:    "Recibo",
		Subtitle: formatNumber(payment.Number),
		Facts: []pdf.Fact{
			{Label: "Fecha", Value: pdf.FormatDate(payment.Date)},
			{Label: "Cliente", Value: payment.CustomerName},
			{Label: "Cobró", Value: payment.UserName},
			{Label: "Nota", Value: payment.Note},
			{Label: "Motivo de la anulación", Value: optional.GetOr(payment.VoidReason, "")},
		},
		Tables: []pdf.Table{received, settled},
		Totals: []pdf.Fact{{Label: "Total", Value: pdf.FormatMoney(payment.Total.Decimal, payment.Currency)}},
		Notes:  []string{nonFiscalNotice},
	}
	if payment.Status == api.PaymentStatusVoid {
		document.Subtitle += " · ANULADO"
	}
	return document
}

func formatNumber(number int) string {
	return fmt.Sprintf("N.º %d", number)
}
