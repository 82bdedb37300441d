package sales

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/salesapi"
	"hornero/internal/access"
	"hornero/internal/money"
	"hornero/internal/parties"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
)

const summaryColumns = `r.id, r.company_id, r.number, r.date, r.delivery_date, r.due_date, r.customer_id, r.customer_name,
	r.salesperson_id, r.salesperson_name, r.driver_id, r.driver_name, r.status, r.currency, r.total, r.paid_amount,
	r.open_amount, r.invoice_number, r.has_superseded_price, r.version`

const productAmountFormat = "(SELECT sum(l.amount) FROM order_lines l WHERE l.order_id = r.id AND l.product_id = %s)"

// ListOrders handles GET /orders.
func (s *Service) ListOrders(
	ctx context.Context, request api.ListOrdersRequestObject,
) (api.ListOrdersResponseObject, error) {
	page, err := s.listSummaries(ctx, buildVisibleOrderQuery(access.GetScope(ctx), request.Params), request.Params)
	return api.ListOrders200JSONResponse(page), err
}

// ListOpenOrders handles GET /customers/{id}/open-orders.
func (s *Service) ListOpenOrders(
	ctx context.Context, request api.ListOpenOrdersRequestObject,
) (api.ListOpenOrdersResponseObject, error) {
	if _, err := parties.GetParty(ctx, s.runner.Pool, commonapi.EntityCustomer, request.ID); err != nil {
		return nil, err
	}
	scope := access.GetScope(ctx)
	params := api.ListOrdersParams{
		CustomerID: &request.ID, Cursor: request.Params.Cursor, Limit: request.Params.Limit, Search: request.Params.Search,
	}
	query := buildOrderQuery(scope, params)
	query.addCondition("r.status IN ('confirmed', 'out_for_delivery', 'delivered') AND r.paid_amount < r.total")
	if !scope.CanViewAll(commonapi.EntityPayment) {
		restrictToOwnOrders(query, scope)
	}
	page, err := s.listSummaries(ctx, query, params)
	return api.ListOpenOrders200JSONResponse(page), err
}

// buildVisibleOrderQuery is buildOrderQuery within the caller's row scope. The two lists that screens open most, one
// status and a salesperson's own orders, get a generic plan.
func buildVisibleOrderQuery(scope access.Scope, params api.ListOrdersParams) *listQuery {
	query := buildOrderQuery(scope, params)
	restrictToOwnOrders(query, scope)
	if len(query.conditions) != 1 || params.DateFrom != nil || params.Search != nil || hasDriverScope(scope) {
		return query
	}

	indexedQuery := &listQuery{companyIDs: query.companyIDs}
	switch {
	case !scope.CanViewAll(commonapi.EntityOrder):
		indexedQuery.addIndexPrefix("r.salesperson_id", "uuid", scope.UserID)
	case params.Status != nil:
		indexedQuery.addIndexPrefix("r.status", "text", string(*params.Status))
	default:
		return query
	}
	return indexedQuery
}

// buildOrderQuery applies every filter of params but the search and the date range.
func buildOrderQuery(scope access.Scope, params api.ListOrdersParams) *listQuery {
	query := &listQuery{companyIDs: scope.FilterCompanies(params.CompanyID)}
	addFilter(query, "r.status = %s", optional.Convert[string](params.Status))
	addFilter(query, "r.currency = %s", optional.Convert[string](params.Currency))
	addFilter(query, "r.customer_id = %s", params.CustomerID)
	addFilter(query, "r.salesperson_id = %s", params.SalespersonID)
	addFilter(query, "r.driver_id = %s", params.DriverID)
	addFilter(query, "r.id IN (SELECT l.order_id FROM order_lines l WHERE l.product_id = %s)", params.ProductID)
	addFilter(query, "r.status = 'delivered' AND r.due_date >= %s", params.DueFrom)
	addFilter(query, "r.status = 'delivered' AND r.due_date <= %s", params.DueTo)
	if optional.GetOr(params.Delivered, false) {
		query.addCondition("r.status IN ('delivered', 'collected')")
	}
	if optional.GetOr(params.Uninvoiced, false) {
		query.addCondition("r.is_uninvoiced")
	}
	return query
}

func restrictToOwnOrders(query *listQuery, scope access.Scope) {
	if scope.CanViewAll(commonapi.EntityOrder) {
		return
	}
	switch {
	case !hasDriverScope(scope):
		addFilter(query, "r.salesperson_id = %s", &scope.UserID)
	case !scope.HasPermission(commonapi.PermissionOrdersCreate):
		addFilter(query, "r.driver_id = %s", &scope.UserID)
	default:
		addFilter(query, "(r.salesperson_id = %[1]s OR r.driver_id = %[1]s)", &scope.UserID)
	}
}

// hasDriverScope reports whether the orders that the caller may see depend on their driver.
func hasDriverScope(scope access.Scope) bool {
	return !scope.CanViewAll(commonapi.EntityOrder) && scope.HasPermission(commonapi.PermissionDeliveriesDeliver)
}

func (s *Service) listSummaries(
	ctx context.Context, query *listQuery, params api.ListOrdersParams,
) (api.OrderSummaryPage, error) {
	page, err := parseDatePage(params.Cursor, params.Limit, params.DateTo)
	if err != nil {
		return api.OrderSummaryPage{}, err
	}
	addFilter(query, "r.date >= %s", params.DateFrom)
	if err := query.addSearch(ctx, s.runner.Pool, params.Search); err != nil {
		return api.OrderSummaryPage{}, err
	}
	productAmount := "NULL::numeric"
	if params.ProductID != nil {
		productAmount = fmt.Sprintf(productAmountFormat, query.bindValue(*params.ProductID))
	}

	selectClause := "SELECT " + summaryColumns + ", " + productAmount + " FROM orders r"
	rows, err := fetchPage(ctx, s.runner.Pool, query, selectClause, page, scanSummary)
	if err != nil {
		return api.OrderSummaryPage{}, fmt.Errorf("list orders: %w", err)
	}
	items, nextCursor := pagination.Build(page, rows,
		func(row *api.OrderSummary) api.OrderSummary { return *row },
		func(row *api.OrderSummary) dateKey { return dateKey{Date: row.Date, ID: row.ID} },
	)
	return api.OrderSummaryPage{Items: items, NextCursor: nextCursor}, nil
}

// scanSummary reads summaryColumns and the product's amount.
func scanSummary(row pgx.CollectableRow) (*api.OrderSummary, error) {
	var order api.OrderSummary
	var productAmount decimal.NullDecimal
	err := row.Scan(&order.ID, &order.CompanyID, &order.Number, &order.Date, &order.DeliveryDate, &order.DueDate,
		&order.CustomerID, &order.CustomerName, &order.SalespersonID, &order.SalespersonName, &order.DriverID,
		&order.DriverName, &order.Status, &order.Currency, &order.Total.Decimal, &order.PaidAmount.Decimal,
		&order.OpenAmount.Decimal, &order.InvoiceNumber, &order.HasSupersededPrice, &order.Version, &productAmount)
	if productAmount.Valid {
		order.ProductAmount = new(money.NewAmount(productAmount.Decimal))
	}
	return &order, err
}
