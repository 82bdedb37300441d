package spreadsheets

import (
	"cmp"
	"context"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/api/hrapi"
	"hornero/internal/command"
	"hornero/internal/fiscal"
	"hornero/internal/hr"
	"hornero/internal/hr/payroll"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/spreadsheet"
)

const maxDocNumberLength = 20

var (
	employeeNameColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "Nombre y apellido", "Full name",
		"Apellido y nombre", "Apellido y nombres", "Apellidos y nombres", "Nombre completo", "Empleado", "Employee",
		"Nombre", "Nombres", "Name", "First name")
	surnameColumn   = spreadsheet.NewColumn(spreadsheet.TypeText, "Apellido", "Last name", "Apellidos", "Surname")
	docNumberColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "CUIL o DNI", "CUIL or DNI",
		"CUIL", "CUIT/CUIL", "CUIL/DNI", "DNI/CUIL", "Nro. CUIL", "DNI", "Documento", "Nro. de documento", "Nro. documento")
	hireDateColumn = spreadsheet.NewColumn(spreadsheet.TypeDate, "Fecha de ingreso", "Hire date",
		"Fecha ingreso", "Ingreso", "Fecha de alta", "Alta")
	jobTitleColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "Puesto", "Job title", "Cargo", "Tarea", "Categoría")

	employeeColumns = []*spreadsheet.Column{
		employeeNameColumn, docNumberColumn, hireDateColumn, jobTitleColumn, phoneColumn, addressColumn, idColumn,
	}

	// numberFormatPattern matches what a number format adds to a DNI: a text marker, zero decimals and commas.
	numberFormatPattern = regexp.MustCompile(`^'|[.,]00?$|,`)
)

var employeeKind = listKind{
	layout: spreadsheet.Layout{
		Title:    spreadsheet.Label{Spanish: "Empleados", English: "Employees"},
		Columns:  append(slices.Clip(employeeColumns), surnameColumn),
		Required: []*spreadsheet.Column{employeeNameColumn, docNumberColumn},
	},
	viewPermission:   commonapi.PermissionHrView,
	managePermission: commonapi.PermissionHrManage,
	planImport:       planEmployeeImport,
	buildSheet:       buildEmployeeSheet,
}

func planEmployeeImport(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, table *spreadsheet.Table,
) (plan importPlan, err error) {
	stored, err := hr.ListCompanyEmployees(ctx, tx, companyID)
	if err != nil {
		return plan, err
	}
	employeeMatcher := newMatcher(docNumberColumn, employeeNameColumn, stored, func(employee hrapi.Employee) identity {
		return identity{id: employee.ID, code: payroll.GetDNI(employee.DocNumber), name: employee.FullName}
	})

	var revisions []hr.Revision
	for _, row := range table.Rows {
		revision := readEmployeeRevision(companyID, employeeMatcher, row)
		if err := hr.CheckDocNumberChange(tx.Scope, revision); err != nil {
			row.ReportProblem(docNumberColumn, apperror.GetCode(err))
		}

		isChanged := revision.Before == nil || revision.After != *revision.Before
		plan.addRecord(row, revision.After.FullName, revision.Before == nil, isChanged)
		if isChanged {
			revisions = append(revisions, revision)
		}
	}

	plan.apply = func() error { return hr.SaveEmployees(ctx, tx, companyID, revisions) }
	return plan, nil
}

// readEmployeeRevision applies row to the employee that it names. An empty cell keeps the stored value.
func readEmployeeRevision(
	companyID uuid.UUID, employeeMatcher *matcher[hrapi.Employee], row *spreadsheet.Row,
) (revision hr.Revision) {
	fullName, docNumber := readFullName(row), readDocNumber(row)
	if record := employeeMatcher.matchRow(row, payroll.GetDNI(docNumber), fullName); record != nil {
		revision.Before = record.stored
		if record.firstRow != row {
			row.ReportProblem(docNumberColumn, "duplicate_row")
		} else if record.stored == nil {
			row.RequireValue(hireDateColumn)
		}
	}

	employee := optional.GetOr(revision.Before, hrapi.Employee{ID: postgres.NewID(), CompanyID: companyID})
	employee.FullName = strings.Join(strings.Fields(fullName), " ")
	// A DNI does not replace the stored CUIL that contains it.
	if docNumber != payroll.GetDNI(employee.DocNumber) {
		employee.DocNumber = docNumber
	}
	hireDate := row.ReadDate(hireDateColumn)
	if err := hr.CheckDate("hire_date", hireDate); err != nil {
		row.ReportProblem(hireDateColumn, apperror.GetCode(err))
	}
	employee.HireDate = optional.GetOr(hireDate, employee.HireDate)
	employee.JobTitle = cmp.Or(row.ReadText(jobTitleColumn, maxNameLength), employee.JobTitle)
	employee.Phone = cmp.Or(row.ReadCode(phoneColumn, maxPhoneLength), employee.Phone)
	employee.Address = cmp.Or(row.ReadText(addressColumn, maxAddressLength), employee.Address)
	revision.After = employee
	return revision
}

// readFullName appends the surname of a file that has it in a column of its own.
func readFullName(row *spreadsheet.Row) string {
	row.RequireValue(employeeNameColumn)
	name, surname := row.ReadText(employeeNameColumn, maxNameLength), row.ReadText(surnameColumn, maxNameLength)
	words := " " + spreadsheet.FoldText(strings.ReplaceAll(name, ",", " ")) + " "
	if surname == "" || strings.Contains(words, " "+spreadsheet.FoldText(surname)+" ") {
		return name
	}
	if name += " " + surname; len([]rune(name)) > maxNameLength {
		row.ReportProblem(surnameColumn, "too_long")
	}
	return name
}

func readDocNumber(row *spreadsheet.Row) string {
	row.RequireValue(docNumberColumn)
	text := row.ReadCode(docNumberColumn, maxDocNumberLength)
	if text == "" {
		return ""
	}
	docNumber, isValid := payroll.NormalizeDocNumber(numberFormatPattern.ReplaceAllString(text, ""))
	if !isValid {
		row.ReportProblem(docNumberColumn, "invalid_doc_number")
	}
	return docNumber
}

func buildEmployeeSheet(ctx context.Context, querier postgres.Querier, companyID uuid.UUID) (spreadsheet.Sheet, error) {
	stored, err := hr.ListCompanyEmployees(ctx, querier, companyID)
	writeRows := func(writeRow spreadsheet.RowWriter) error {
		for _, employee := range slices.DeleteFunc(stored, func(employee hrapi.Employee) bool { return employee.Archived }) {
			err := writeRow(employee.FullName, fiscal.FormatTaxID(employee.DocNumber), employee.HireDate,
				employee.JobTitle, employee.Phone, employee.Address, employee.ID.String())
			if err != nil {
				return err
			}
		}
		return nil
	}
	return spreadsheet.Sheet{Columns: employeeColumns, WriteRows: writeRows}, err
}
