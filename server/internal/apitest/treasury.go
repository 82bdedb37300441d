package apitest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/app"
)

// BuildRegister returns the fields of a cash register that holds balance since 1 January 2026.
func (o Organization) BuildRegister(currency, balance string) Object {
	return Object{
		"company_id": o.CompanyID, "name": "Caja " + currency, "currency": currency,
		"opening_balance": Object{"amount": balance, "date": "2026-01-01"},
	}
}

// CreateRegister posts BuildRegister and returns the register's id.
func (o Organization) CreateRegister(t testing.TB, currency, balance string) string {
	t.Helper()
	return o.Admin.CreateRecord(t, "/registers", o.BuildRegister(currency, balance))
}

// CreateAssignedRegister creates a register in pesos that is assigned to owner, and returns its id.
func (o Organization) CreateAssignedRegister(t testing.TB, owner Client, balance string) string {
	t.Helper()
	overrides := Object{"name": "Caja de reparto", "user_id": owner.UserID}
	return o.Admin.CreateRecord(t, "/registers", o.BuildRegister("ARS", balance).With(overrides))
}

// GetRegisterBalance returns the balance of a register.
func (o Organization) GetRegisterBalance(t testing.TB, registerID string) string {
	t.Helper()
	return o.Admin.Get(t, "/registers/"+registerID).RequireOK(t).GetString("balance")
}

// FindCategoryID returns the default category "Otros ingresos" for kind "in", and "Otros gastos" for "out".
func (o Organization) FindCategoryID(t testing.TB, kind string) string {
	t.Helper()
	path := "/categories?search=otros&kind=" + kind + "&company_id=" + o.CompanyID
	return o.Admin.Get(t, path).RequireOK(t).GetString("items.0.id")
}

// BuildCashMovement returns the fields of a movement in the category of FindCategoryID.
func (o Organization) BuildCashMovement(t testing.TB, registerID, direction, amount string) Object {
	t.Helper()
	return Object{
		"register_id": registerID, "direction": direction, "category_id": o.FindCategoryID(t, direction), "amount": amount,
	}
}

// RequireVerifiedBalances fails the test when `hornero verify-balances` would.
func RequireVerifiedBalances(t testing.TB) {
	t.Helper()
	for _, check := range app.LedgerChecks {
		ids, err := check.ListInconsistent(t.Context(), sharedServer.Pool)
		require.NoError(t, err)
		require.Empty(t, ids, "inconsistent records of kind %s", check.RecordName)
	}
}
