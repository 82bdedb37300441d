package dashboard

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/dashboardapi"
	"hornero/internal/access"
	"hornero/internal/dashboard/db"
	"hornero/internal/money"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
)

// orderScope selects the orders of salespersonID or of driverID, and every order when salespersonID is nil.
type orderScope struct {
	access.Scope
	salespersonID, driverID *uuid.UUID
}

func requireOrderScope(ctx context.Context) (orderScope, error) {
	scope := orderScope{Scope: access.GetScope(ctx)}
	scope.salespersonID = scope.GetOwnerFilter(commonapi.EntityOrder)
	if scope.HasPermission(commonapi.PermissionDeliveriesDeliver) {
		scope.driverID = scope.salespersonID
	}
	return scope, scope.RequirePermission(commonapi.PermissionOrdersViewAll, commonapi.PermissionOrdersCreate)
}

// splitPeriod ignores spans for a caller who sees only their own orders, because sales_totals covers everyone's.
func (s orderScope) splitPeriod(dateFrom, dateTo *calendar.Date, spans ...span) spanRanges {
	if s.salespersonID != nil {
		spans = nil
	}
	var ranges spanRanges
	ranges.addPeriod(optional.GetOr(dateFrom, calendar.MinDate), optional.GetOr(dateTo, calendar.MaxDate).AddDays(1), spans)
	return ranges
}

// GetSalesSummary handles GET /dashboard/sales.
func (s *Service) GetSalesSummary(
	ctx context.Context, request api.GetSalesSummaryRequestObject,
) (api.GetSalesSummaryResponseObject, error) {
	scope, err := requireOrderScope(ctx)
	if err != nil {
		return nil, err
	}
	params := request.Params
	sumSales := func(ranges spanRanges) ([]db.SumSalesByDateRow, error) {
		return s.queries.SumSalesByDate(ctx, db.SumSalesByDateParams{
			CompanyIDs: scope.FilterCompanies(params.CompanyID), Currency: getCurrency(params.Currency),
			SalespersonID: scope.salespersonID, DriverID: scope.driverID,
			Spans: ranges.spans, StartDates: ranges.startDates, EndDates: ranges.endDates,
		})
	}

	rows, err := sumSales(scope.splitPeriod(params.DateFrom, params.DateTo, monthSpan))
	if err != nil {
		return nil, fmt.Errorf("sum sales by month: %w", err)
	}
	firstDay, lastDay := getTrendPeriod(s.getToday(scope.Scope), params.DateTo)
	trendRows, err := sumSales(scope.splitPeriod(&firstDay, &lastDay))
	if err != nil {
		return nil, fmt.Errorf("sum sales by day: %w", err)
	}
	return api.GetSalesSummary200JSONResponse{
		Total: sumAll(rows), Months: sumByMonth(rows), WeeklyTotals: sumByWeek(trendRows, firstDay),
	}, nil
}

// ListSalesRanking handles GET /dashboard/sales-ranking.
func (s *Service) ListSalesRanking(
	ctx context.Context, request api.ListSalesRankingRequestObject,
) (api.ListSalesRankingResponseObject, error) {
	scope, err := requireOrderScope(ctx)
	if err != nil {
		return nil, err
	}
	params := request.Params
	page, err := parseRankPage(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	ranges := scope.splitPeriod(params.DateFrom, params.DateTo, yearSpan, quarterSpan, monthSpan)
	rows, err := s.queries.ListSalesRanking(ctx, db.ListSalesRankingParams{
		OrgID: scope.OrgID, CompanyIDs: scope.FilterCompanies(params.CompanyID), Currency: getCurrency(params.Currency),
		SalespersonID: scope.salespersonID, DriverID: scope.driverID, Dimension: string(params.Dimension),
		Spans: ranges.spans, StartDates: ranges.startDates, EndDates: ranges.endDates,
		AfterValue: page.After.Value, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("rank sales by %s: %w", params.Dimension, err)
	}

	var ranking api.ListSalesRanking200JSONResponse
	if len(rows) > 0 {
		ranking.Total = money.NewAmount(rows[0].Total)
	}
	ranking.Items, ranking.NextCursor = pagination.Build(page, rows, mapRankedSales, func(row db.ListSalesRankingRow) rankKey {
		return rankKey{Value: row.Amount.String(), ID: row.ID}
	})
	return ranking, nil
}

func mapRankedSales(row db.ListSalesRankingRow) api.NamedAmount {
	companyID := cmp.Or(row.ProductCompanyID, row.CustomerCompanyID)
	return api.NamedAmount{ID: row.ID, CompanyID: companyID, Name: row.Name, Amount: money.NewAmount(row.Amount)}
}
