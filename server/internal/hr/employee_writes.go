package hr

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/hrapi"
	"hornero/internal/command"
	"hornero/internal/hr/db"
	"hornero/internal/hr/payroll"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// These bounds reject a mistyped year, such as 0026 for 2026.
var (
	earliestDate = calendar.NewDate(1940, time.January, 1)
	latestDate   = calendar.NewDate(2100, time.January, 1)
)

// Revision is an employee to save. Before is nil when After is new.
type Revision struct {
	Before *api.Employee
	After  api.Employee
}

// CreateEmployee handles POST /employees.
func (s *Service) CreateEmployee(
	ctx context.Context, request api.CreateEmployeeRequestObject,
) (api.CreateEmployeeResponseObject, error) {
	body := request.Body
	employee, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Employee, error) {
		if err := tx.Scope.RequireCompany(body.CompanyID); err != nil {
			return api.Employee{}, err
		}
		return saveEmployee(ctx, tx, Revision{After: api.Employee{
			ID:        postgres.NewID(),
			CompanyID: body.CompanyID,
			FullName:  strings.TrimSpace(body.FullName),
			DocNumber: body.DocNumber,
			HireDate:  body.HireDate,
			JobTitle:  optional.GetOr(body.JobTitle, ""),
			Phone:     optional.GetOr(body.Phone, ""),
			Address:   optional.GetOr(body.Address, ""),
			UserID:    body.UserID,
		}})
	})
	return api.CreateEmployee201JSONResponse(employee), err
}

// UpdateEmployee handles PATCH /employees/{id}.
func (s *Service) UpdateEmployee(
	ctx context.Context, request api.UpdateEmployeeRequestObject,
) (api.UpdateEmployeeResponseObject, error) {
	body := request.Body
	employee, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Employee, error) {
		before, err := lockEmployee(ctx, tx, request.ID, body.Version)
		if err != nil {
			return before, err
		}
		after := before
		after.FullName = strings.TrimSpace(optional.GetOr(body.FullName, before.FullName))
		after.DocNumber = optional.GetOr(body.DocNumber, before.DocNumber)
		after.HireDate = optional.GetOr(body.HireDate, before.HireDate)
		after.JobTitle = optional.GetOr(body.JobTitle, before.JobTitle)
		after.Phone = optional.GetOr(body.Phone, before.Phone)
		after.Address = optional.GetOr(body.Address, before.Address)
		after.UserID = optional.ApplyPatch(body.UserID, before.UserID)
		after.Archived = optional.GetOr(body.Archived, before.Archived)
		return saveEmployee(ctx, tx, Revision{Before: &before, After: after})
	})
	return api.UpdateEmployee200JSONResponse(employee), err
}

// SaveEmployees stores and audits validated employees of companyID whose linked users do not change.
func SaveEmployees(ctx context.Context, tx *command.Tx, companyID uuid.UUID, revisions []Revision) error {
	for _, revision := range revisions {
		revision.After.Version++
		recordRevision(tx, revision)
	}
	return upsertEmployees(ctx, tx, companyID, revisions...)
}

// CheckDate returns an error on field when date is set and its year is implausible.
func CheckDate(field string, date *calendar.Date) error {
	if date != nil && (date.Before(earliestDate) || date.After(latestDate)) {
		return apperror.InvalidField(field, "date_out_of_range",
			"%s %s is outside %s to %s", field, date, earliestDate, latestDate)
	}
	return nil
}

// saveEmployee validates, stores and audits revision, and returns the stored employee.
func saveEmployee(ctx context.Context, tx *command.Tx, revision Revision) (employee api.Employee, err error) {
	docNumber, isValid := payroll.NormalizeDocNumber(revision.After.DocNumber)
	if !isValid {
		return employee, apperror.InvalidField("doc_number", "invalid_doc_number",
			"doc_number is neither a DNI of 6 to 8 digits nor a valid CUIL")
	}
	revision.After.DocNumber = docNumber
	if err := CheckDate("hire_date", &revision.After.HireDate); err != nil {
		return employee, err
	}
	if err := CheckDocNumberChange(tx.Scope, revision); err != nil {
		return employee, err
	}
	if err := prepareUserChange(ctx, tx, revision); err != nil {
		return employee, err
	}

	if err := upsertEmployees(ctx, tx, revision.After.CompanyID, revision); err != nil {
		return employee, err
	}
	if revision.After, err = GetEmployee(ctx, tx, revision.After.ID); err != nil {
		return employee, err
	}
	recordRevision(tx, revision)
	return revision.After, nil
}

func upsertEmployees(ctx context.Context, tx *command.Tx, companyID uuid.UUID, revisions ...Revision) error {
	params := db.UpsertEmployeesParams{CompanyID: companyID}
	for _, revision := range revisions {
		employee := revision.After
		params.IDs = append(params.IDs, employee.ID)
		params.UserIDs = append(params.UserIDs, optional.GetOr(employee.UserID, uuid.Nil))
		params.FullNames = append(params.FullNames, employee.FullName)
		params.DocNumbers = append(params.DocNumbers, employee.DocNumber)
		params.DniValues = append(params.DniValues, payroll.GetDNI(employee.DocNumber))
		params.HireDates = append(params.HireDates, employee.HireDate)
		params.JobTitles = append(params.JobTitles, employee.JobTitle)
		params.Phones = append(params.Phones, employee.Phone)
		params.Addresses = append(params.Addresses, employee.Address)
		params.ArchivedValues = append(params.ArchivedValues, employee.Archived)
		params.Versions = append(params.Versions, employee.Version+1)
	}

	rowCount, err := db.New(tx).UpsertEmployees(ctx, params)
	switch {
	case postgres.IsConstraintViolation(err, "employees_dni_key"):
		return apperror.Duplicate("doc_number", "the company already has an employee with this DNI")
	case postgres.IsConstraintViolation(err, "employees_user_key"):
		return apperror.Conflict("user_already_linked", "user_id is linked to another employee of the company")
	case err != nil:
		return fmt.Errorf("save %d employees: %w", len(revisions), err)
	case int(rowCount) != len(revisions):
		return apperror.Conflict("stale_version", "%d employees changed after being read", len(revisions)-int(rowCount))
	}
	return nil
}

func lockEmployee(ctx context.Context, tx *command.Tx, id uuid.UUID, version *int) (api.Employee, error) {
	if err := db.New(tx).LockEmployee(ctx, db.LockEmployeeParams{ID: id, CompanyIDs: tx.Scope.CompanyIDs}); err != nil {
		return api.Employee{}, fmt.Errorf("lock employee %s: %w", id, err)
	}
	employee, err := GetEmployee(ctx, tx, id)
	if err != nil {
		return employee, err
	}
	return employee, command.CheckVersion(version, employee.Version)
}

func recordRevision(tx *command.Tx, revision Revision) {
	employee := revision.After
	change := command.Change{
		Entity: commonapi.EntityEmployee, Verb: commonapi.VerbCreate, EntityID: employee.ID,
		CompanyID: employee.CompanyID, Label: employee.FullName, After: employee,
	}
	if revision.Before != nil {
		change.Verb, change.Before = commonapi.VerbUpdate, revision.Before
	}
	tx.RecordChange(change)
}
