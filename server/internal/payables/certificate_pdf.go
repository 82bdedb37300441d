package payables

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"hornero/api/commonapi"
	api "hornero/api/payablesapi"
	"hornero/api/taxesapi"
	"hornero/internal/files"
	"hornero/internal/fiscal"
	"hornero/internal/money"
	"hornero/internal/parties"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pdf"
)

// GetWithholdingCertificatePDF handles GET /payment-orders/{id}/withholdings/{withholding_id}/pdf.
func (s *Service) GetWithholdingCertificatePDF(
	ctx context.Context, request api.GetWithholdingCertificatePDFRequestObject,
) (api.GetWithholdingCertificatePDFResponseObject, error) {
	order, err := getOrder(ctx, s.runner.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	index := slices.IndexFunc(order.Withholdings, func(withholding api.PaymentOrderWithholding) bool {
		return withholding.ID == request.WithholdingID
	})
	if index < 0 {
		return nil, apperror.NotFound("withholding", request.WithholdingID)
	}
	if order.Withholdings[index].CertificateNumber == nil {
		return nil, apperror.WrongStatus(commonapi.EntityPaymentOrder, string(order.Status))
	}
	supplier, err := parties.GetParty(ctx, s.runner.Pool, commonapi.EntitySupplier, order.SupplierID)
	if err != nil {
		return nil, err
	}

	document := buildCertificate(order, order.Withholdings[index], supplier.Address)
	data, err := files.RenderPDF(ctx, s.runner.Pool, order.CompanyID, document)
	return api.GetWithholdingCertificatePDF200ApplicationPDFResponse{Body: bytes.NewReader(data)}, err
}

func buildCertificate(order api.PaymentOrder, withholding api.PaymentOrderWithholding, supplierAddress string) pdf.Document {
	base, rate := formatBaseAndRate(withholding, order.RegisterCurrency)
	document := pdf.Document{
		Title:    "Constancia de retención",
		Subtitle: fmt.Sprintf("N.º %08d", *withholding.CertificateNumber),
		Facts: []pdf.Fact{
			{Label: "Fecha", Value: pdf.FormatDate(*order.PaidOn)},
			{Label: "Sujeto retenido", Value: order.SupplierName},
			{Label: "CUIT", Value: fiscal.FormatTaxID(order.SupplierTaxID)},
			{Label: "Domicilio", Value: supplierAddress},
			{Label: "Impuesto", Value: pdf.FormatWithholdingKind(withholding.Kind)},
			{Label: "Orden de pago", Value: fmt.Sprintf("N.º %d", order.Number)},
			{Label: "Base", Value: base},
			{Label: "Alícuota", Value: rate},
			{Label: "Motivo de la anulación", Value: optional.GetOr(order.VoidReason, "")},
		},
		Tables: []pdf.Table{buildLineTable(order)},
		Totals: []pdf.Fact{
			{Label: "Importe retenido", Value: pdf.FormatMoney(withholding.Amount.Decimal, order.RegisterCurrency)},
		},
		Notes:     []string{"Constancia del agente de retención. No reemplaza al certificado que emite el sistema del fisco."},
		Signature: &pdf.Signature{Label: "Agente de retención: firma, aclaración y cargo"},
	}
	if order.Status == api.PaymentOrderStatusVoid {
		document.Subtitle += " · " + printedStatusNames[order.Status]
	}
	if calculation := order.IncomeTaxCalculation; withholding.IsCalculated && calculation.Steps != nil {
		document.Tables = append(document.Tables, buildCalculationTable(*calculation))
	}
	if order.TaxExchangeRate != nil {
		document.Totals = append(document.Totals, pdf.Fact{
			Label: "A " + pdf.FormatQuantity(*order.TaxExchangeRate) + " pesos por dólar",
			Value: pdf.FormatMoney(money.Round(withholding.Amount.Mul(*order.TaxExchangeRate)), commonapi.CurrencyARS),
		})
	}
	return document
}

func buildCalculationTable(calculation taxesapi.IncomeTaxCalculation) pdf.Table {
	steps, taxLabel := calculation.Steps, "Impuesto del mes, según escala"
	if steps.Rate != nil {
		taxLabel = "Impuesto del mes, al " + pdf.FormatQuantity(*steps.Rate) + " %"
	}
	buildRow := func(label string, amount money.Amount) []string {
		return []string{label, pdf.FormatMoney(amount.Decimal, commonapi.CurrencyARS)}
	}
	return pdf.Table{
		Title:   fmt.Sprintf("RG 830, régimen %d: %s", steps.RegimeCode, steps.RegimeName),
		Columns: []pdf.Column{{Header: "Concepto", Weight: 7}, {Header: "Importe", Weight: 2, IsNumeric: true}},
		Rows: [][]string{
			buildRow("Base de este pago", calculation.Base),
			buildRow("Más pagos anteriores del mes", steps.PreviousBase),
			buildRow("Menos mínimo no sujeto a retención", steps.NonTaxableMinimum),
			buildRow("Sujeto a retención", steps.TaxableAmount),
			buildRow(taxLabel, steps.MonthlyTaxAmount),
			buildRow("Menos lo ya retenido en el mes", steps.PreviousWithheldAmount),
		},
	}
}
