package reports

import (
	"context"

	api "hornero/api/reportsapi"
	"hornero/api/treasuryapi"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/spreadsheet"
)

var cashSourceLabels = map[treasuryapi.CashSource]spreadsheet.Label{
	treasuryapi.CashSourceOpeningBalance: newLabel("Saldo inicial", "Opening balance"),
	treasuryapi.CashSourceAdjustment:     newLabel("Arqueo", "Cash count"),
	treasuryapi.CashSourceTransfer:       newLabel("Transferencia", "Transfer"),
	treasuryapi.CashSourcePaymentOrder:   newLabel("Orden de pago", "Payment order"),
	treasuryapi.CashSourceExpense:        newLabel("Gasto", "Expense"),
	treasuryapi.CashSourcePayment:        newLabel("Cobro", "Collection"),
	treasuryapi.CashSourceHrNotice:       newLabel("Adelanto", "Advance"),
}

var movementExport = listExport[treasuryapi.CashMovement]{
	title: newLabel("Movimientos", "Movements"),
	columns: []*spreadsheet.Column{
		dateColumn, registerColumn, categoryColumn, sourceColumn, referenceColumn,
		currencyColumn, amountColumn, balanceColumn, personColumn, statusColumn, noteColumn,
	},
	buildRow: func(movement treasuryapi.CashMovement, language string) []any {
		amount := movement.Amount.Decimal
		if movement.Direction == treasuryapi.CashDirectionOut {
			amount = amount.Neg()
		}
		var status spreadsheet.Label
		if movement.ReversesID != nil {
			status = reversalLabel
		} else if movement.Status == treasuryapi.CashPostingStatusVoid {
			status = voidLabel
		}
		return []any{
			movement.BusinessDate, movement.RegisterName, getCellValue(movement.CategoryName),
			cashSourceLabels[optional.GetOr(movement.SourceType, "")].Translate(language), movement.Reference,
			string(movement.Currency), amount, getCellValue(movement.RunningBalance),
			getCellValue(movement.UserName), status.Translate(language), movement.Note,
		}
	},
}

// ExportCashMovements handles GET /reports/cash-movements/xlsx.
func (s *Service) ExportCashMovements(
	ctx context.Context, request api.ExportCashMovementsRequestObject,
) (api.ExportCashMovementsResponseObject, error) {
	params := request.Params
	loadPage := func(cursor *string, limit *int) (page[treasuryapi.CashMovement], error) {
		response, err := s.lists.Treasury.ListCashMovements(ctx, treasuryapi.ListCashMovementsRequestObject{
			Params: treasuryapi.ListCashMovementsParams{
				Currency: params.Currency,
				Cursor: cursor, Limit: limit, CompanyID: params.CompanyID, DateFrom: params.DateFrom, DateTo: params.DateTo,
				RegisterID: params.RegisterID, CategoryID: params.CategoryID,
				Direction: params.Direction, Categorized: params.Categorized,
			},
		})
		movements, _ := response.(treasuryapi.ListCashMovements200JSONResponse)
		return page[treasuryapi.CashMovement](movements), err
	}
	file, err := movementExport.buildFile(params.Language, loadPage)
	return api.ExportCashMovements200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse(file), err
}
