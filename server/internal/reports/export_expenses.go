package reports

import (
	"context"

	"hornero/api/commonapi"
	"hornero/api/expensesapi"
	api "hornero/api/reportsapi"
	"hornero/internal/platform/spreadsheet"
)

var paymentMethodLabels = map[commonapi.PaymentMethod]spreadsheet.Label{
	commonapi.PaymentMethodCash:     newLabel("Efectivo", "Cash"),
	commonapi.PaymentMethodTransfer: newLabel("Transferencia", "Transfer"),
	commonapi.PaymentMethodCard:     newLabel("Tarjeta", "Card"),
	commonapi.PaymentMethodCheck:    newLabel("Cheque", "Check"),
}

var expenseStatusLabels = map[expensesapi.ExpenseStatus]spreadsheet.Label{
	expensesapi.ExpenseStatusOwed:       newLabel("A reintegrar", "To reimburse"),
	expensesapi.ExpenseStatusPaid:       newLabel("Pagado de caja", "Paid from a register"),
	expensesapi.ExpenseStatusReimbursed: newLabel("Reintegrado", "Reimbursed"),
	expensesapi.ExpenseStatusVoid:       voidLabel,
}

var expenseExport = listExport[expensesapi.Expense]{
	title: newLabel("Gastos", "Expenses"),
	columns: []*spreadsheet.Column{
		dateColumn, spreadsheet.NewColumn(spreadsheet.TypeInteger, "Número", "Number"), personColumn, categoryColumn,
		spreadsheet.NewColumn(spreadsheet.TypeText, "Medio de pago", "Payment method"), currencyColumn, amountColumn,
		statusColumn, registerColumn, spreadsheet.NewColumn(spreadsheet.TypeDate, "Reintegrado el", "Reimbursed on"), noteColumn,
	},
	buildRow: func(expense expensesapi.Expense, language string) []any {
		return []any{
			expense.Date, expense.Number, expense.UserName, expense.CategoryName,
			paymentMethodLabels[expense.Method].Translate(language), string(expense.Currency), expense.Amount,
			expenseStatusLabels[expense.Status].Translate(language), getCellValue(expense.RegisterName),
			getCellValue(expense.ReimbursedOn), expense.Note,
		}
	},
}

// ExportExpenses handles GET /reports/expenses/xlsx.
func (s *Service) ExportExpenses(
	ctx context.Context, request api.ExportExpensesRequestObject,
) (api.ExportExpensesResponseObject, error) {
	params := request.Params
	loadPage := func(cursor *string, limit *int) (page[expensesapi.Expense], error) {
		response, err := s.lists.Expenses.ListExpenses(ctx, expensesapi.ListExpensesRequestObject{
			Params: expensesapi.ListExpensesParams{
				Cursor: cursor, Limit: limit, CompanyID: params.CompanyID, DateFrom: params.DateFrom, DateTo: params.DateTo,
				Search: params.Search, UserID: params.UserID, Status: params.Status,
			},
		})
		expenses, _ := response.(expensesapi.ListExpenses200JSONResponse)
		return page[expensesapi.Expense](expenses), err
	}
	file, err := expenseExport.buildFile(params.Language, loadPage)
	return api.ExportExpenses200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse(file), err
}
