package dashboard

import (
	"context"
	"fmt"

	"hornero/api/commonapi"
	api "hornero/api/dashboardapi"
	"hornero/internal/access"
	"hornero/internal/dashboard/db"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
)

// ListProductionResults handles GET /dashboard/production.
func (s *Service) ListProductionResults(
	ctx context.Context, request api.ListProductionResultsRequestObject,
) (api.ListProductionResultsResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	err := scope.RequirePermission(
		commonapi.PermissionProductionView, commonapi.PermissionProductionManage, commonapi.PermissionProductionReport,
	)
	if err != nil {
		return nil, err
	}
	page, err := parseRankPage(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := s.queries.ListProductionResults(ctx, db.ListProductionResultsParams{
		CompanyIDs: scope.FilterCompanies(params.CompanyID), ProductID: params.ProductID,
		DateFrom: optional.GetOr(params.DateFrom, calendar.MinDate), DateTo: optional.GetOr(params.DateTo, calendar.MaxDate),
		AfterValue: page.After.Value, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list production results: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapProductionResult, func(row db.ListProductionResultsRow) rankKey {
		return rankKey{Value: row.Shortfall.String(), ID: row.ID}
	})
	return api.ListProductionResults200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func mapProductionResult(row db.ListProductionResultsRow) api.ProductionResult {
	return api.ProductionResult{
		ID: row.ID, CompanyID: row.CompanyID, Name: row.Name, BaseUnit: row.BaseUnit,
		TargetQty: row.TargetQty, ProducedQty: row.ProducedQty,
	}
}
