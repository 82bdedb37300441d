package dashboard

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/dashboardapi"
	"hornero/internal/access"
	"hornero/internal/dashboard/db"
	"hornero/internal/money"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
)

var registerKinds = []api.RegisterGroupKind{
	api.RegisterGroupKindCash,
	api.RegisterGroupKindBank,
	api.RegisterGroupKindChecks,
}

// listRegisters returns the registers whose movements the caller may see, archived ones included, and their ids.
func (s *Service) listRegisters(
	ctx context.Context, companyID *uuid.UUID, currency *commonapi.Currency,
) ([]db.ListRegistersRow, []uuid.UUID, error) {
	scope := access.GetScope(ctx)
	if err := scope.RequirePermission(commonapi.PermissionCashView, commonapi.PermissionCashViewAll); err != nil {
		return nil, nil, err
	}
	registers, err := s.queries.ListRegisters(ctx, db.ListRegistersParams{
		CompanyIDs: scope.FilterCompanies(companyID), Currency: getCurrency(currency),
		OwnerID: scope.GetOwnerFilter(commonapi.EntityCashMovement),
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list registers: %w", err)
	}

	ids := make([]uuid.UUID, len(registers))
	for index, register := range registers {
		ids[index] = register.ID
	}
	return registers, ids, nil
}

// GetCashPosition handles GET /dashboard/cash.
func (s *Service) GetCashPosition(
	ctx context.Context, request api.GetCashPositionRequestObject,
) (api.GetCashPositionResponseObject, error) {
	registers, ids, err := s.listRegisters(ctx, request.Params.CompanyID, request.Params.Currency)
	if err != nil {
		return nil, err
	}
	firstDay, _ := getTrendPeriod(s.getToday(access.GetScope(ctx)), nil)
	changes, err := s.queries.SumBalanceChangesByDate(
		ctx,
		db.SumBalanceChangesByDateParams{RegisterIDs: ids, DateFrom: firstDay},
	)
	if err != nil {
		return nil, fmt.Errorf("sum balance changes: %w", err)
	}

	var position api.GetCashPosition200JSONResponse
	for _, kind := range registerKinds {
		group := buildRegisterGroup(registers, kind)
		position.Groups = append(position.Groups, group)
		position.Total = money.NewAmount(position.Total.Add(group.Total.Decimal))
	}
	for index := range trendWeekCount {
		laterChange := sumBetween(changes, firstDay.AddDays((index+1)*daysPerWeek), calendar.MaxDate)
		position.WeeklyBalances = append(position.WeeklyBalances, money.NewAmount(position.Total.Sub(laterChange.Decimal)))
	}
	return position, nil
}

func buildRegisterGroup(registers []db.ListRegistersRow, kind api.RegisterGroupKind) api.RegisterGroup {
	group := api.RegisterGroup{Kind: kind, Registers: []api.NamedAmount{}}
	for _, register := range registers {
		if register.Kind != string(kind) || (register.Archived && register.Balance.IsZero()) {
			continue
		}
		group.Total = money.NewAmount(group.Total.Add(register.Balance))
		group.Registers = append(group.Registers, api.NamedAmount{
			ID: register.ID, CompanyID: &register.CompanyID, Name: register.Name, Amount: money.NewAmount(register.Balance),
		})
	}
	return group
}

// GetCashFlow handles GET /dashboard/cash-flow.
func (s *Service) GetCashFlow(
	ctx context.Context, request api.GetCashFlowRequestObject,
) (api.GetCashFlowResponseObject, error) {
	params := request.Params
	_, ids, err := s.listRegisters(ctx, params.CompanyID, params.Currency)
	if err != nil {
		return nil, err
	}
	rows, err := s.queries.SumCashFlowByMonthAndCategory(ctx, db.SumCashFlowByMonthAndCategoryParams{
		RegisterIDs: ids,
		DateFrom:    optional.GetOr(params.DateFrom, calendar.MinDate),
		DateTo:      optional.GetOr(params.DateTo, calendar.MaxDate),
	})
	if err != nil {
		return nil, fmt.Errorf("sum cash flow by month and category: %w", err)
	}
	firstDay, lastDay := getTrendPeriod(s.getToday(access.GetScope(ctx)), params.DateTo)
	trendRows, err := s.queries.SumCashFlowByDate(ctx, db.SumCashFlowByDateParams{
		RegisterIDs: ids, DateFrom: firstDay, DateTo: lastDay,
	})
	if err != nil {
		return nil, fmt.Errorf("sum cash flow by day: %w", err)
	}

	inflow, outflow := buildFlowSummary(rows, "in"), buildFlowSummary(rows, "out")
	return api.GetCashFlow200JSONResponse{
		In: inflow, Out: outflow, Net: money.NewAmount(inflow.Total.Sub(outflow.Total.Decimal)),
		WeeklyNet: sumByWeek(trendRows, firstDay),
	}, nil
}

func buildFlowSummary(rows []db.SumCashFlowByMonthAndCategoryRow, kind string) api.FlowSummary {
	var amounts []datedAmount
	categoriesByID := map[uuid.UUID]api.NamedAmount{}
	for _, row := range rows {
		if row.Kind != kind {
			continue
		}
		amounts = append(amounts, datedAmount{Date: row.Month, Amount: row.Amount})
		total := money.NewAmount(categoriesByID[row.ID].Amount.Add(row.Amount))
		categoriesByID[row.ID] = api.NamedAmount{ID: row.ID, CompanyID: &row.CompanyID, Name: row.Name, Amount: total}
	}

	categories := []api.NamedAmount{}
	for _, category := range categoriesByID {
		if !category.Amount.IsZero() {
			categories = append(categories, category)
		}
	}
	slices.SortFunc(categories, func(first, second api.NamedAmount) int {
		return cmp.Or(second.Amount.Cmp(first.Amount.Decimal), slices.Compare(first.ID[:], second.ID[:]))
	})
	return api.FlowSummary{Total: sumAll(amounts), Months: sumByMonth(amounts), Categories: categories}
}
