package dashboard

import (
	"context"
	"fmt"

	"hornero/api/commonapi"
	api "hornero/api/dashboardapi"
	"hornero/internal/access"
	"hornero/internal/dashboard/db"
	"hornero/internal/money"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
)

// GetReceivables handles GET /dashboard/receivables.
func (s *Service) GetReceivables(
	ctx context.Context, request api.GetReceivablesRequestObject,
) (api.GetReceivablesResponseObject, error) {
	scope, err := requireOrderScope(ctx)
	if err != nil {
		return nil, err
	}
	rows, err := s.queries.SumReceivablesByDueDate(ctx, db.SumReceivablesByDueDateParams{
		CompanyIDs: scope.FilterCompanies(request.Params.CompanyID), Currency: getCurrency(request.Params.Currency),
		SalespersonID: scope.salespersonID, DriverID: scope.driverID,
	})
	if err != nil {
		return nil, fmt.Errorf("sum receivables: %w", err)
	}
	return api.GetReceivables200JSONResponse(buildAging(rows, s.getToday(scope.Scope))), nil
}

// GetPayables handles GET /dashboard/payables.
func (s *Service) GetPayables(
	ctx context.Context, request api.GetPayablesRequestObject,
) (api.GetPayablesResponseObject, error) {
	scope := access.GetScope(ctx)
	if err := requireViewAll(scope, commonapi.EntityPaymentOrder); err != nil {
		return nil, err
	}
	rows, err := s.queries.SumPayablesByDueDate(ctx, db.SumPayablesByDueDateParams{
		CompanyIDs: scope.FilterCompanies(request.Params.CompanyID), Currency: getCurrency(request.Params.Currency),
	})
	if err != nil {
		return nil, fmt.Errorf("sum payables: %w", err)
	}
	return api.GetPayables200JSONResponse(buildAging(rows, s.getToday(scope))), nil
}

// buildAging groups amounts by the days since their due date. An amount that is due today is not overdue.
func buildAging[Row ~datedAmount](rows []Row, today calendar.Date) api.Aging {
	buckets := []api.AgeBucket{
		{Age: api.AgeBucketAgeNotDue, DueFrom: &today},
		{Age: api.AgeBucketAgeUpTo30, DueFrom: new(today.AddDays(-30)), DueTo: new(today.AddDays(-1))},
		{Age: api.AgeBucketAgeUpTo60, DueFrom: new(today.AddDays(-60)), DueTo: new(today.AddDays(-31))},
		{Age: api.AgeBucketAgeUpTo90, DueFrom: new(today.AddDays(-90)), DueTo: new(today.AddDays(-61))},
		{Age: api.AgeBucketAgeOver90, DueTo: new(today.AddDays(-91))},
	}
	for index, bucket := range buckets {
		dueFrom, dueTo := optional.GetOr(bucket.DueFrom, calendar.MinDate), optional.GetOr(bucket.DueTo, calendar.MaxDate)
		buckets[index].Amount = sumBetween(rows, dueFrom, dueTo)
	}
	return api.Aging{Total: sumAll(rows), Buckets: buckets}
}

// ListPartyBalances handles GET /dashboard/balances.
func (s *Service) ListPartyBalances(
	ctx context.Context, request api.ListPartyBalancesRequestObject,
) (api.ListPartyBalancesResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	if err := requireViewAll(scope, commonapi.Entity(params.Kind)); err != nil {
		return nil, err
	}
	page, err := parseRankPage(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := s.queries.ListPartyBalances(ctx, db.ListPartyBalancesParams{
		CompanyIDs: scope.FilterCompanies(params.CompanyID), Currency: getCurrency(params.Currency), Kind: string(params.Kind),
		AfterValue: page.After.Value, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list %s balances: %w", params.Kind, err)
	}

	var ranking api.ListPartyBalances200JSONResponse
	if len(rows) > 0 {
		ranking.Total = money.NewAmount(rows[0].Total)
	}
	ranking.Items, ranking.NextCursor = pagination.Build(
		page,
		rows,
		mapPartyBalance,
		func(row db.ListPartyBalancesRow) rankKey {
			return rankKey{Value: row.Amount.String(), ID: row.ID}
		},
	)
	return ranking, nil
}

func mapPartyBalance(row db.ListPartyBalancesRow) api.NamedAmount {
	return api.NamedAmount{ID: row.ID, CompanyID: &row.CompanyID, Name: row.Name, Amount: money.NewAmount(row.Amount)}
}

func requireViewAll(scope access.Scope, entity commonapi.Entity) error {
	if !scope.CanViewAll(entity) {
		return apperror.Forbidden("the role has no permission to view records of entity %s", entity)
	}
	return nil
}
