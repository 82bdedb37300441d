package reports

import (
	"context"

	api "hornero/api/reportsapi"
	"hornero/api/salesapi"
	"hornero/internal/platform/spreadsheet"
)

var orderStatusLabels = map[salesapi.OrderStatus]spreadsheet.Label{
	salesapi.OrderStatusDraft:          newLabel("Borrador", "Draft"),
	salesapi.OrderStatusConfirmed:      newLabel("Confirmado", "Confirmed"),
	salesapi.OrderStatusOutForDelivery: newLabel("En reparto", "Out for delivery"),
	salesapi.OrderStatusDelivered:      newLabel("Entregado", "Delivered"),
	salesapi.OrderStatusCollected:      newLabel("Cobrado", "Collected"),
	salesapi.OrderStatusCancelled:      newLabel("Cancelado", "Cancelled"),
	salesapi.OrderStatusVoid:           voidLabel,
}

var orderExport = listExport[salesapi.OrderSummary]{
	title: newLabel("Pedidos", "Orders"),
	columns: []*spreadsheet.Column{
		dateColumn,
		spreadsheet.NewColumn(spreadsheet.TypeInteger, "Número", "Number"),
		spreadsheet.NewColumn(spreadsheet.TypeText, "Cliente", "Customer"),
		spreadsheet.NewColumn(spreadsheet.TypeText, "Vendedor", "Salesperson"),
		spreadsheet.NewColumn(spreadsheet.TypeText, "Repartidor", "Driver"),
		statusColumn,
		currencyColumn,
		spreadsheet.NewColumn(spreadsheet.TypeMoney, "Total", "Total"),
		spreadsheet.NewColumn(spreadsheet.TypeMoney, "Cobrado", "Collected"),
		balanceColumn,
		spreadsheet.NewColumn(spreadsheet.TypeDate, "Vencimiento", "Due date"),
		spreadsheet.NewColumn(spreadsheet.TypeText, "Factura", "Invoice"),
	},
	buildRow: func(order salesapi.OrderSummary, language string) []any {
		return []any{
			order.Date, order.Number, order.CustomerName, order.SalespersonName, getCellValue(order.DriverName),
			orderStatusLabels[order.Status].Translate(language), string(order.Currency),
			order.Total, order.PaidAmount, order.OpenAmount, getCellValue(order.DueDate), order.InvoiceNumber,
		}
	},
}

// ExportOrders handles GET /reports/orders/xlsx.
func (s *Service) ExportOrders(
	ctx context.Context, request api.ExportOrdersRequestObject,
) (api.ExportOrdersResponseObject, error) {
	params := request.Params
	loadPage := func(cursor *string, limit *int) (page[salesapi.OrderSummary], error) {
		response, err := s.lists.Sales.ListOrders(ctx, salesapi.ListOrdersRequestObject{
			Params: salesapi.ListOrdersParams{
				Cursor: cursor, Limit: limit, CompanyID: params.CompanyID, DateFrom: params.DateFrom, DateTo: params.DateTo,
				Search: params.Search, Status: params.Status, CustomerID: params.CustomerID, DriverID: params.DriverID,
				SalespersonID: params.SalespersonID, ProductID: params.ProductID, Currency: params.Currency,
				Delivered: params.Delivered, Uninvoiced: params.Uninvoiced, DueFrom: params.DueFrom, DueTo: params.DueTo,
			},
		})
		orders, _ := response.(salesapi.ListOrders200JSONResponse)
		return page[salesapi.OrderSummary](orders), err
	}
	file, err := orderExport.buildFile(params.Language, loadPage)
	return api.ExportOrders200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse(file), err
}
