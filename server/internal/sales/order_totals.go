package sales

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	api "hornero/api/salesapi"
	"hornero/internal/access"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
)

const totalsFormat = `
SELECT t.salesperson_id, (SELECT m.full_name FROM memberships m WHERE m.org_id = %s AND m.user_id = t.salesperson_id),
	t.currency, t.status, sum(t.order_count), sum(t.total), sum(t.open_amount)
FROM (%s) t (salesperson_id, currency, status, open_amount, order_count, total)
GROUP BY t.salesperson_id, t.currency, t.status
HAVING sum(t.order_count) > 0
ORDER BY 2, 1, 3, 4`

// GetOrderTotals handles GET /order-totals.
func (s *Service) GetOrderTotals(
	ctx context.Context, request api.GetOrderTotalsRequestObject,
) (api.GetOrderTotalsResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	query := buildOrderQuery(scope, api.ListOrdersParams{
		CompanyID: params.CompanyID, Status: params.Status, Currency: params.Currency, CustomerID: params.CustomerID,
		SalespersonID: params.SalespersonID, DriverID: params.DriverID, ProductID: params.ProductID,
		DueFrom: params.DueFrom, DueTo: params.DueTo, Delivered: params.Delivered, Uninvoiced: params.Uninvoiced,
	})
	restrictToOwnOrders(query, scope)
	query.addCondition("r.company_id = ANY(" + query.bindValue(query.companyIDs) + ")")
	query.needsCustomPlan = true

	sources := strings.Join(buildTotalSources(query, scope, params), " UNION ALL ")
	statement := fmt.Sprintf(totalsFormat, query.bindValue(scope.OrgID), sources)
	groups, err := fetchRows(ctx, s.runner.Pool, query, statement, scanTotal)
	if err != nil {
		return nil, fmt.Errorf("sum orders: %w", err)
	}
	return api.GetOrderTotals200JSONResponse{Groups: groups}, nil
}

// buildTotalSources returns the statements whose rows add up to the date range. When order_monthly_totals has every
// filtered column, they read it for the whole months, and orders only for the days before and after those.
func buildTotalSources(query *listQuery, scope access.Scope, params api.GetOrderTotalsParams) []string {
	selectRange := func(source, dateColumn string, start, end calendar.Date) string {
		return "SELECT r.salesperson_id, r.currency, r.status, r.open_amount, " + source + " WHERE " +
			query.joinConditions(dateColumn+" >= "+query.bindValue(start), dateColumn+" < "+query.bindValue(end))
	}
	orderSource := "1, r.total FROM orders r"
	if params.ProductID != nil {
		orderSource = "1, " + fmt.Sprintf(productAmountFormat, query.bindValue(*params.ProductID)) + " FROM orders r"
	}

	start := optional.GetOr(params.DateFrom, calendar.MinDate)
	end := optional.GetOr(params.DateTo, calendar.MaxDate).AddDays(1)
	startMonth, endMonth := start.AddDays(-1).GetMonthStart(1), end.GetMonthStart(0)
	needsOrderColumns := params.CustomerID != nil || params.ProductID != nil || params.DueFrom != nil ||
		params.DueTo != nil || params.DriverID != nil || hasDriverScope(scope)
	if needsOrderColumns || !startMonth.Before(endMonth) {
		return []string{selectRange(orderSource, "r.date", start, end)}
	}
	return []string{
		selectRange(orderSource, "r.date", start, startMonth),
		selectRange("r.order_count, r.total FROM order_monthly_totals r", "r.month", startMonth, endMonth),
		selectRange(orderSource, "r.date", endMonth, end),
	}
}

func scanTotal(row pgx.CollectableRow) (total api.OrderTotal, err error) {
	err = row.Scan(&total.SalespersonID, &total.SalespersonName, &total.Currency, &total.Status, &total.OrderCount,
		&total.Total.Decimal, &total.OpenAmount.Decimal)
	return total, err
}
