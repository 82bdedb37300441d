package production

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/catalogapi"
	"hornero/api/commonapi"
	api "hornero/api/productionapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/ledger/stock"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/production/db"
)

// ListProductionReports handles GET /production-reports.
func (s *Service) ListProductionReports(
	ctx context.Context, request api.ListProductionReportsRequestObject,
) (api.ListProductionReportsResponseObject, error) {
	params := request.Params
	page, err := pagination.ParseByID(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}

	var rows []db.ProductionReportDetail
	companyIDs := access.GetScope(ctx).FilterCompanies(params.CompanyID)
	if params.OrderID == nil {
		rows, err = db.New(s.runner.Pool).ListReports(ctx, db.ListReportsParams{
			CompanyIDs: companyIDs, AfterID: page.After, RowLimit: page.RowLimit,
		})
	} else {
		rows, err = db.New(s.runner.Pool).ListOrderReports(ctx, db.ListOrderReportsParams{
			OrderID: *params.OrderID, CompanyIDs: companyIDs, AfterID: page.After, RowLimit: page.RowLimit,
		})
	}
	if err != nil {
		return nil, fmt.Errorf("list production reports: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapReport, func(row db.ProductionReportDetail) uuid.UUID {
		return row.ID
	})
	return api.ListProductionReports200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetProductionReport handles GET /production-reports/{id}.
func (s *Service) GetProductionReport(
	ctx context.Context, request api.GetProductionReportRequestObject,
) (api.GetProductionReportResponseObject, error) {
	report, err := getReport(ctx, s.runner.Pool, request.ID)
	return api.GetProductionReport200JSONResponse(report), err
}

// CreateProductionReport handles POST /production-reports.
func (s *Service) CreateProductionReport(
	ctx context.Context, request api.CreateProductionReportRequestObject,
) (api.CreateProductionReportResponseObject, error) {
	report, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.ProductionReport, error) {
		return postReport(ctx, tx, *request.Body)
	})
	return api.CreateProductionReport201JSONResponse(report), err
}

// VoidProductionReport handles POST /production-reports/{id}/void.
func (s *Service) VoidProductionReport(
	ctx context.Context, request api.VoidProductionReportRequestObject,
) (api.VoidProductionReportResponseObject, error) {
	report, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.ProductionReport, error) {
		return voidReport(ctx, tx, request.ID, *request.Body)
	})
	return api.VoidProductionReport200JSONResponse(report), err
}

// postReport adds body.Qty to the order's product and consumes its ingredients in proportion.
func postReport(ctx context.Context, tx *command.Tx, body api.ProductionReportCreation) (api.ProductionReport, error) {
	date, err := tx.ResolvePostingDate("date", body.Date)
	if err != nil {
		return api.ProductionReport{}, err
	}
	order, err := lockOrder(ctx, tx, body.OrderID)
	if err != nil {
		return api.ProductionReport{}, err
	}
	if order.Status == statusCancelled {
		return api.ProductionReport{}, apperror.Conflict("production_order_cancelled", "order %s is cancelled", order.ID)
	}

	row := db.InsertReportParams{
		ID:        postgres.NewID(),
		CompanyID: order.CompanyID,
		OrderID:   order.ID,
		UserName:  tx.Scope.UserName,
		Date:      date,
		Qty:       body.Qty,
		Note:      optional.GetOr(body.Note, ""),
	}
	if err := db.New(tx).InsertReport(ctx, row); err != nil {
		return api.ProductionReport{}, fmt.Errorf("insert report of production order %s: %w", order.ID, err)
	}
	if err := addProducedQty(ctx, tx, order, body.Qty); err != nil {
		return api.ProductionReport{}, err
	}

	source := stock.Source{
		CompanyID: order.CompanyID,
		Type:      catalogapi.StockSourceProductionReport,
		ID:        &row.ID,
		Date:      date,
		Reference: formatLabel(order.Number, order.ProductName),
	}
	warnings, err := stock.PostMovements(ctx, tx, source, buildStockLines(order.ProductionOrder, body.Qty)...)
	if err != nil {
		return api.ProductionReport{}, err
	}
	report, err := recordReportChange(ctx, tx, row.ID, commonapi.VerbCreate, nil)
	report.Warnings = &warnings
	return report, err
}

func buildStockLines(order api.ProductionOrder, producedQty decimal.Decimal) []stock.Line {
	lines := []stock.Line{{ProductID: order.ProductID, Qty: producedQty}}
	for _, ingredient := range order.Ingredients {
		consumedQty := calculateConsumption(ingredient.Qty, producedQty, order.Yield)
		lines = append(lines, stock.Line{ProductID: ingredient.ProductID, Qty: consumedQty.Neg()})
	}
	return lines
}

func voidReport(
	ctx context.Context, tx *command.Tx, id uuid.UUID, body commonapi.ReasonRequest,
) (api.ProductionReport, error) {
	before, err := getReport(ctx, tx, id)
	if err != nil {
		return api.ProductionReport{}, err
	}
	if err := command.CheckVersion(body.Version, before.Version); err != nil {
		return api.ProductionReport{}, err
	}
	order, err := lockOrder(ctx, tx, before.OrderID)
	if err != nil {
		return api.ProductionReport{}, err
	}

	rowCount, err := db.New(tx).VoidReport(ctx, db.VoidReportParams{ID: id, Reason: body.Reason})
	if err != nil {
		return api.ProductionReport{}, fmt.Errorf("void production report %s: %w", id, err)
	}
	if rowCount == 0 {
		return api.ProductionReport{},
			apperror.WrongStatus(commonapi.EntityProductionReport, string(api.ProductionReportStatusVoid))
	}
	if err := addProducedQty(ctx, tx, order, before.Qty.Neg()); err != nil {
		return api.ProductionReport{}, err
	}

	warnings, err := stock.ReverseMovements(ctx, tx, order.CompanyID, id, body.Reason)
	if err != nil {
		return api.ProductionReport{}, err
	}
	report, err := recordReportChange(ctx, tx, id, commonapi.VerbVoid, before)
	report.Warnings = &warnings
	return report, err
}

func getReport(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.ProductionReport, error) {
	row, err := db.New(querier).GetReport(ctx, db.GetReportParams{ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs})
	return mapReport(row), postgres.WrapLookupError(err, commonapi.EntityProductionReport, id)
}

// recordReportChange reloads the report, audits the change and returns the report.
func recordReportChange(
	ctx context.Context, tx *command.Tx, id uuid.UUID, verb commonapi.Verb, before any,
) (api.ProductionReport, error) {
	report, err := getReport(ctx, tx, id)
	if err != nil {
		return api.ProductionReport{}, err
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityProductionReport, Verb: verb, EntityID: id, CompanyID: report.CompanyID,
		Label: formatLabel(report.OrderNumber, report.ProductName), Before: before, After: report,
	})
	return report, nil
}

func mapReport(row db.ProductionReportDetail) api.ProductionReport {
	return api.ProductionReport{
		ID:          row.ID,
		CompanyID:   row.CompanyID,
		OrderID:     row.OrderID,
		OrderNumber: row.OrderNumber,
		ProductName: row.ProductName,
		BaseUnit:    row.BaseUnit,
		Date:        row.Date,
		Qty:         row.Qty,
		Note:        row.Note,
		UserName:    row.UserName,
		Status:      api.ProductionReportStatus(row.Status),
		VoidReason:  row.VoidReason,
		Version:     row.Version,
	}
}
