package app_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hornero/internal/apitest"
)

var malformedValues = []any{
	nil, "", "a\x00b", strings.Repeat("ñ", 5000), uuid.Nil.String(), uuid.NewString(), "0", "-1", "1e9", "NaN", "0.000001",
	"999999999999.99", "0000-01-01", "0001-01-01", "9999-12-31", "2026-02-30", 1 << 40, -1, true, []any{nil},
}

// listMutations returns a copy of body for each member, nested ones included, and each malformed value.
func listMutations(body apitest.Object) (mutations []apitest.Object) {
	for name, original := range body {
		for _, value := range malformedValues {
			mutations = append(mutations, body.With(apitest.Object{name: value}))
		}
		if lines, ok := original.([]apitest.Object); ok && len(lines) > 0 {
			for _, line := range listMutations(lines[0]) {
				mutations = append(mutations, body.With(apitest.Object{name: []apitest.Object{line}}))
			}
		}
	}
	return mutations
}

func TestMalformedBodyValues_NeverCauseAServerError(t *testing.T) {
	f := createFirm(t)
	registerID, invoiceID := f.CreateRegister(t, "ARS", "1000000"), f.CreateInvoice(t, nil).GetString("id")
	orderID := f.Admin.CreateRecord(t, "/orders", f.buildOrder("1000"))
	adjustment := apitest.Object{"amount": "1", "qty": "1", "currency": "ARS", "date": recordDate, "reason": "Ajuste"}

	for path, body := range map[string]apitest.Object{
		"/cash-movements":     f.BuildCashMovement(t, registerID, "in", "1"),
		"/expenses":           f.buildExpense(t, registerID, "1"),
		"/invoices":           f.BuildInvoice().With(apitest.Object{"number": 46}),
		"/orders":             f.buildOrder("1"),
		"/payment-orders":     f.buildPaymentOrder(invoiceID, registerID, "2", "1"),
		"/payments":           f.buildPayment(orderID, registerID, "1"),
		"/production-reports": f.buildProductionReport("1"),
		"/products":           f.BuildProduct("Sal").With(apitest.Object{"sku": ""}),
		"/receipts":           f.buildReceipt("1"),
		"/recipes":            f.buildRecipe(),
		"/registers":          f.BuildRegister("ARS", "1"),
		"/transfers":          {"from_register": registerID, "to_register": f.registerIDs[0], "amount_from": "1"},
		"/users":              f.BuildUser(f.FindRoleID(t, "seller")),

		"/customers/" + f.customerID + "/adjust": adjustment,
		"/products/" + f.flour.ID + "/adjust":    adjustment,
	} {
		for _, mutation := range listMutations(body) {
			assert.Less(t, f.Admin.Post(t, path, mutation).Status, http.StatusInternalServerError, "%s %.40v", path, mutation)
		}
	}
}

func TestMalformedPathValues_NeverCauseAServerError(t *testing.T) {
	admin := apitest.CreateOrganization(t).Admin

	for _, value := range []string{"%00", "%ff", "-1", "undefined", uuid.Nil.String()} {
		for _, operation := range listOperationsWithPathValue(t, value) {
			if strings.Contains(operation.path, "/"+value) {
				status := admin.Send(t, operation.method, operation.path, nil).Status

				assert.Less(t, status, http.StatusInternalServerError, operation.path)
			}
		}
	}
}

func TestDocument_Above500LinesIsRefused(t *testing.T) {
	f := createFirm(t)

	for path, body := range map[string]apitest.Object{
		"/orders": f.buildOrder("1"), "/receipts": f.buildReceipt("1"), "/recipes": f.buildRecipe(),
	} {
		body["lines"] = slices.Repeat(body["lines"].([]apitest.Object), 501)

		f.Admin.Post(t, path, body).RequireFieldError(t, "lines", "too_many_items")
	}
}
