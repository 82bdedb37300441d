package reports

import (
	"context"

	"hornero/api/commonapi"
	"hornero/api/partiesapi"
	api "hornero/api/reportsapi"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pdf"
	"hornero/internal/platform/spreadsheet"
)

var accountSourceLabels = map[partiesapi.AccountSource]spreadsheet.Label{
	partiesapi.AccountSourceOpeningBalance: newLabel("Saldo inicial", "Opening balance"),
	partiesapi.AccountSourceAdjustment:     newLabel("Ajuste", "Adjustment"),
	partiesapi.AccountSourceInvoice:        newLabel("Factura", "Invoice"),
	partiesapi.AccountSourceCreditNote:     newLabel("Nota de crédito", "Credit note"),
	partiesapi.AccountSourceDebitNote:      newLabel("Nota de débito", "Debit note"),
	partiesapi.AccountSourcePaymentOrder:   newLabel("Orden de pago", "Payment order"),
	partiesapi.AccountSourceOrder:          newLabel("Pedido", "Order"),
	partiesapi.AccountSourcePayment:        newLabel("Cobro", "Collection"),
}

var englishWithholdingKindNames = map[commonapi.WithholdingKind]string{
	commonapi.WithholdingKindVAT:            "VAT",
	commonapi.WithholdingKindGrossIncome:    "Gross income tax",
	commonapi.WithholdingKindIncomeTax:      "Income tax",
	commonapi.WithholdingKindSocialSecurity: "Social security",
	commonapi.WithholdingKindMunicipal:      "Municipal tax",
	commonapi.WithholdingKindExcise:         "Excise",
	commonapi.WithholdingKindOther:          "Other taxes",
}

func getWithholdingKindLabel(kind commonapi.WithholdingKind) spreadsheet.Label {
	return newLabel(pdf.FormatWithholdingKind(kind), englishWithholdingKindNames[kind])
}

var statementExport = listExport[partiesapi.AccountEntry]{
	title: newLabel("Cuenta corriente", "Account statement"),
	columns: []*spreadsheet.Column{
		dateColumn, sourceColumn, referenceColumn, spreadsheet.NewColumn(spreadsheet.TypeDate, "Vencimiento", "Due date"),
		currencyColumn, amountColumn, balanceColumn, spreadsheet.NewColumn(spreadsheet.TypeText, "Retención", "Withholding"),
		statusColumn, noteColumn,
	},
	buildRow: func(entry partiesapi.AccountEntry, language string) []any {
		var status spreadsheet.Label
		if entry.IsReversal {
			status = reversalLabel
		}
		taxName := getWithholdingKindLabel(optional.GetOr(entry.WithholdingKind, ""))
		return []any{
			entry.Date, accountSourceLabels[entry.SourceType].Translate(language), entry.Reference, getCellValue(entry.DueDate),
			string(entry.Currency), entry.Amount, entry.RunningBalance,
			taxName.Translate(language), status.Translate(language), entry.Note,
		}
	},
}

// ExportSupplierStatement handles GET /suppliers/{id}/statement/xlsx.
func (s *Service) ExportSupplierStatement(
	ctx context.Context, request api.ExportSupplierStatementRequestObject,
) (api.ExportSupplierStatementResponseObject, error) {
	params := request.Params
	loadPage := func(cursor *string, limit *int) (page[partiesapi.AccountEntry], error) {
		response, err := s.lists.Parties.ListSupplierStatement(ctx, partiesapi.ListSupplierStatementRequestObject{
			ID: request.ID,
			Params: partiesapi.ListSupplierStatementParams{
				Cursor: cursor, Limit: limit, DateFrom: params.DateFrom, DateTo: params.DateTo, Currency: params.Currency,
			},
		})
		entries, _ := response.(partiesapi.ListSupplierStatement200JSONResponse)
		return page[partiesapi.AccountEntry](entries), err
	}
	file, err := statementExport.buildFile(params.Language, loadPage)
	return api.ExportSupplierStatement200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse(file), err
}

// ExportCustomerStatement handles GET /customers/{id}/statement/xlsx.
func (s *Service) ExportCustomerStatement(
	ctx context.Context, request api.ExportCustomerStatementRequestObject,
) (api.ExportCustomerStatementResponseObject, error) {
	params := request.Params
	loadPage := func(cursor *string, limit *int) (page[partiesapi.AccountEntry], error) {
		response, err := s.lists.Parties.ListCustomerStatement(ctx, partiesapi.ListCustomerStatementRequestObject{
			ID: request.ID,
			Params: partiesapi.ListCustomerStatementParams{
				Cursor: cursor, Limit: limit, DateFrom: params.DateFrom, DateTo: params.DateTo, Currency: params.Currency,
			},
		})
		entries, _ := response.(partiesapi.ListCustomerStatement200JSONResponse)
		return page[partiesapi.AccountEntry](entries), err
	}
	file, err := statementExport.buildFile(params.Language, loadPage)
	return api.ExportCustomerStatement200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse(file), err
}
