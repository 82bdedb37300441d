// Package spreadsheets imports a firm's lists from XLSX or CSV files and exports them to XLSX.
package spreadsheets

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/spreadsheetsapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/files"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/spreadsheet"
)

// listKinds has one entry, and one file, per value of SpreadsheetKind.
var listKinds = map[api.SpreadsheetKind]listKind{
	api.SpreadsheetKindProducts:  productKind,
	api.SpreadsheetKindCustomers: customerKind,
	api.SpreadsheetKindSuppliers: supplierKind,
	api.SpreadsheetKindEmployees: employeeKind,
}

// listKind is a list that can be imported and exported.
type listKind struct {
	layout spreadsheet.Layout
	// managePermission allows an import. Either permission allows an export.
	viewPermission, managePermission commonapi.Permission
	// planImport reads every row and reports its problems to table. It writes nothing.
	planImport func(ctx context.Context, tx *command.Tx, companyID uuid.UUID, table *spreadsheet.Table) (importPlan, error)
	// buildSheet returns the export of companyID, without a title.
	buildSheet func(ctx context.Context, querier postgres.Querier, companyID uuid.UUID) (spreadsheet.Sheet, error)
}

// Service implements the import and export routes.
type Service struct {
	runner *command.Runner
	files  *files.Service
}

// NewService returns the spreadsheet service.
func NewService(runner *command.Runner, fileService *files.Service) *Service {
	return &Service{runner: runner, files: fileService}
}

// ExportSpreadsheet handles GET /spreadsheet-exports.
func (s *Service) ExportSpreadsheet(
	ctx context.Context, request api.ExportSpreadsheetRequestObject,
) (api.ExportSpreadsheetResponseObject, error) {
	params, kind, scope := request.Params, listKinds[request.Params.Kind], access.GetScope(ctx)
	if err := scope.RequirePermission(kind.viewPermission, kind.managePermission); err != nil {
		return nil, err
	}
	if err := scope.RequireCompany(params.CompanyID); err != nil {
		return nil, err
	}

	sheet, err := kind.buildSheet(ctx, s.runner.Pool, params.CompanyID)
	if err != nil {
		return nil, err
	}
	sheet.Title = kind.layout.Title
	if optional.GetOr(params.Template, false) {
		sheet.WriteRows = nil
	}

	var output bytes.Buffer
	err = spreadsheet.WriteWorkbook(&output, string(optional.GetOr(params.Language, api.SpreadsheetLanguageEs)), sheet)
	return api.ExportSpreadsheet200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: &output, ContentLength: int64(output.Len()),
	}, err
}
