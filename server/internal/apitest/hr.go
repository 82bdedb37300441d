package apitest

import (
	"fmt"
	"strconv"
	"testing"
)

// BuildEmployee returns the required fields of an employee of the first company.
func (o Organization) BuildEmployee(dni int) Object {
	return Object{
		"company_id": o.CompanyID, "full_name": fmt.Sprintf("Empleado %d", dni),
		"doc_number": strconv.Itoa(dni), "hire_date": "2020-03-02",
	}
}

// CreateEmployee creates an employee with no user, and returns the id.
func (o Organization) CreateEmployee(t testing.TB, dni int) string {
	t.Helper()
	return o.Admin.CreateRecord(t, "/employees", o.BuildEmployee(dni))
}

// CreateLinkedEmployee creates an employee who is linked to user, and returns the id.
func (o Organization) CreateLinkedEmployee(t testing.TB, dni int, user Client) string {
	t.Helper()
	return o.Admin.CreateRecord(t, "/employees", o.BuildEmployee(dni).With(Object{"user_id": user.UserID}))
}
