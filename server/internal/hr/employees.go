// Package hr owns employee files, their documents and their notices. Pay stubs are in hr/paystubs.
package hr

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/hrapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/hr/db"
	"hornero/internal/organizations"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// Service implements the employee, document and notice routes.
type Service struct {
	runner        *command.Runner
	organizations *organizations.Service
}

// NewService returns the HR service.
func NewService(runner *command.Runner, organizationService *organizations.Service) *Service {
	return &Service{runner: runner, organizations: organizationService}
}

// ListEmployees handles GET /employees.
func (s *Service) ListEmployees(
	ctx context.Context, request api.ListEmployeesRequestObject,
) (api.ListEmployeesResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	page, err := pagination.ParseByName(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListEmployees(ctx, db.ListEmployeesParams{
		OrgID:      scope.OrgID,
		CompanyIDs: scope.FilterCompanies(params.CompanyID),
		Archived:   optional.GetOr(params.Archived, false),
		Search:     postgres.BuildSearchPattern(params.Search),
		AfterName:  page.After.Name,
		AfterID:    page.After.ID,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list employees: %w", err)
	}

	mapRow := mapEmployee
	if !scope.CanViewAll(commonapi.EntityEmployee) {
		mapRow = mapPickListEmployee
	}
	items, nextCursor := pagination.Build(page, rows, mapRow, func(row db.ListEmployeesRow) pagination.NameKey {
		return pagination.NameKey{Name: row.Employee.SearchText, ID: row.Employee.ID}
	})
	return api.ListEmployees200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetEmployee handles GET /employees/{id}.
func (s *Service) GetEmployee(
	ctx context.Context, request api.GetEmployeeRequestObject,
) (api.GetEmployeeResponseObject, error) {
	employee, err := GetEmployee(ctx, s.runner.Pool, request.ID)
	return api.GetEmployee200JSONResponse(employee), err
}

// GetEmployee returns an employee of the caller's companies. It checks no permission.
func GetEmployee(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Employee, error) {
	scope := access.GetScope(ctx)
	row, err := db.New(querier).GetEmployee(ctx, db.GetEmployeeParams{ID: id, OrgID: scope.OrgID, CompanyIDs: scope.CompanyIDs})
	return mapEmployee(db.ListEmployeesRow(row)), postgres.WrapLookupError(err, commonapi.EntityEmployee, id)
}

// ListCompanyEmployees returns every employee of companyID by name, archived ones included. Of a linked user it
// gives only the id.
func ListCompanyEmployees(ctx context.Context, querier postgres.Querier, companyID uuid.UUID) ([]api.Employee, error) {
	rows, err := db.New(querier).ListCompanyEmployees(ctx, companyID)
	if err != nil {
		return nil, fmt.Errorf("list employees of company %s: %w", companyID, err)
	}
	employees := make([]api.Employee, len(rows))
	for index, row := range rows {
		employees[index] = mapEmployee(db.ListEmployeesRow{Employee: row})
	}
	return employees, nil
}

func mapPickListEmployee(row db.ListEmployeesRow) api.Employee {
	row.Employee.Phone, row.Employee.Address, row.UserEmail = "", "", nil
	return mapEmployee(row)
}

func mapEmployee(row db.ListEmployeesRow) api.Employee {
	employee := row.Employee
	return api.Employee{
		ID:                employee.ID,
		CompanyID:         employee.CompanyID,
		FullName:          employee.FullName,
		DocNumber:         employee.DocNumber,
		HireDate:          employee.HireDate,
		JobTitle:          employee.JobTitle,
		Phone:             employee.Phone,
		Address:           employee.Address,
		UserID:            employee.UserID,
		UserName:          row.UserName,
		UserEmail:         row.UserEmail,
		InvitationPending: row.InvitationPending,
		HasLinkedChat:     row.HasLinkedChat,
		Archived:          employee.Archived,
		Version:           employee.Version,
	}
}
