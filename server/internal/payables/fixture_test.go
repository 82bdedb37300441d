package payables_test

import (
	"net/http"
	"testing"

	"hornero/internal/apitest"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

var voidReason = apitest.Object{"reason": "Cargada por error"}

// supplierFixture is a new organization with a supplier and a register that holds ARS 200,000.
type supplierFixture struct {
	apitest.Organization
	supplierID, registerID string
	invoiceCount           int
}

func createFixture(t testing.TB) *supplierFixture {
	return createFixtureIn(t, apitest.CreateOrganization(t))
}

func createFixtureIn(t testing.TB, org apitest.Organization) *supplierFixture {
	supplier := apitest.Object{"company_id": org.CompanyID, "name": "Molinos del Salado", "tax_id": apitest.SupplierTaxID}
	return &supplierFixture{
		Organization: org,
		supplierID:   org.Admin.CreateRecord(t, "/suppliers", supplier),
		registerID:   org.CreateRegister(t, "ARS", "200000"),
	}
}

func (f *supplierFixture) createInvoice(t testing.TB, total string, overrides apitest.Object) string {
	f.invoiceCount++
	fields := apitest.Object{"number": f.invoiceCount, "net": total, "vat_lines": []apitest.Object{}, "total": total}
	return f.CreateInvoice(t, fields.With(overrides)).GetString("id")
}

func (f *supplierFixture) buildOrder(invoiceIDs ...string) apitest.Object {
	return apitest.Object{
		"supplier_id": f.supplierID, "register_id": f.registerID, "invoice_ids": append([]string{}, invoiceIDs...),
	}
}

func (f *supplierFixture) postAction(t testing.TB, orderID, action string) apitest.Response {
	if action == "void" {
		return f.Admin.Post(t, "/payment-orders/"+orderID+"/void", voidReason)
	}
	return f.Admin.Post(t, "/payment-orders/"+orderID+"/"+action, nil)
}

func (f *supplierFixture) createApprovedOrder(t testing.TB, body apitest.Object) string {
	return f.postAction(t, f.Admin.CreateRecord(t, "/payment-orders", body), "approve").RequireOK(t).GetString("id")
}

func (f *supplierFixture) createPaidOrder(t testing.TB, body apitest.Object) string {
	return f.postAction(t, f.createApprovedOrder(t, body), "pay").RequireOK(t).GetString("id")
}

// payConcurrently approves an order for each of bodies, pays them all at once and counts the responses by status.
func (f *supplierFixture) payConcurrently(t testing.TB, bodies ...apitest.Object) map[int]int {
	ids := make([]string, len(bodies))
	for index, body := range bodies {
		ids[index] = f.createApprovedOrder(t, body)
	}
	return apitest.SendConcurrently(len(ids), func(index int) apitest.Response { return f.postAction(t, ids[index], "pay") })
}

type balances struct{ register, supplier string }

func (f *supplierFixture) getBalances(t testing.TB) balances {
	return balances{register: f.GetRegisterBalance(t, f.registerID), supplier: f.GetSupplierBalance(t, f.supplierID)}
}

func (f *supplierFixture) getOpenAmount(t testing.TB, invoiceID string) string {
	return f.Admin.Get(t, "/invoices/"+invoiceID).GetString("open_amount")
}

func (f *supplierFixture) getCredit(t testing.TB) string {
	return f.Admin.Get(t, "/suppliers/"+f.supplierID+"/credit").GetString("ARS")
}

func buildWithholdings(withholdings ...apitest.Object) apitest.Object {
	return apitest.Object{"withholdings": withholdings}
}

func buildPartialAmount(invoiceID, amount string) apitest.Object {
	return apitest.Object{"partial_amounts": []apitest.Object{{"invoice_id": invoiceID, "amount": amount}}}
}

var onePaidOneRejected = map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 1}
