package sales_test

import (
	"net/http"
	"testing"

	"hornero/internal/apitest"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

type object = apitest.Object

var reasonBody = object{"reason": "Error de carga"}

// fixture sells one product at 1,000.00 per bag of 25 kg, with 1,000 kg in stock.
type fixture struct {
	apitest.Organization
	customerID, listID, registerID string
	product                        apitest.Product
}

func createFixture(t testing.TB) fixture {
	return populateFixture(t, apitest.CreateOrganization(t))
}

func populateFixture(t testing.TB, org apitest.Organization) fixture {
	f := fixture{
		Organization: org,
		customerID:   org.Admin.CreateRecord(t, "/customers", object{"company_id": org.CompanyID, "name": "Almacén Centro"}),
		listID:       org.CreatePriceList(t, "Mayorista"),
		registerID:   org.CreateRegister(t, "ARS", "0"),
		product:      org.CreateProduct(t, "Harina", "1000"),
	}
	org.SetPrice(t, f.listID, f.product, "1000")
	return f
}

func buildLine(product apitest.Product, qty string) object {
	return object{"presentation_id": product.PresentationID, "qty": qty}
}

func (f fixture) buildOrder(qty string) object {
	return object{
		"customer_id": f.customerID, "price_list_id": f.listID, "delivery_date": "2026-03-10",
		"lines": []object{buildLine(f.product, qty)},
	}
}

func (f fixture) buildPricedOrder(unitPrice string) object {
	return f.buildOrder("1").With(object{"lines": []object{buildLine(f.product, "1").With(object{"unit_price": unitPrice})}})
}

func (f fixture) createConfirmedOrder(t testing.TB, qty string) string {
	return f.Admin.CreateRecord(t, "/orders", f.buildOrder(qty).With(object{"confirm": true}))
}

func (f fixture) createDispatchedOrder(t testing.TB, driver apitest.Client) string {
	id := f.createConfirmedOrder(t, "1")
	f.postAction(t, id, "dispatch", object{"driver_id": driver.UserID}).RequireOK(t)
	return id
}

func (f fixture) createDeliveredOrder(t testing.TB, qty, date string) string {
	id := f.createConfirmedOrder(t, qty)
	f.postAction(t, id, "deliver", object{"date": date}).RequireOK(t)
	return id
}

func (f fixture) postAction(t testing.TB, orderID, action string, body object) apitest.Response {
	return f.Admin.Post(t, "/orders/"+orderID+"/"+action, body)
}

func (f fixture) buildPayment(amount string) object {
	return object{"customer_id": f.customerID, "amount": amount, "method": "cash", "register_id": f.registerID}
}

func (f fixture) createPayment(t testing.TB, amount string, overrides object) string {
	return f.Admin.CreateRecord(t, "/payments", f.buildPayment(amount).With(overrides))
}

func (f fixture) updateCustomer(t testing.TB, body object) {
	f.Admin.Patch(t, "/customers/"+f.customerID, body).RequireOK(t)
}

func (f fixture) adjustBalance(t testing.TB, amount, date string) {
	body := reasonBody.With(object{"amount": amount, "currency": "ARS", "date": date})
	f.Admin.Post(t, "/customers/"+f.customerID+"/adjust", body).RequireOK(t)
}

func (f fixture) getOrderField(t testing.TB, orderID, path string) string {
	return f.Admin.Get(t, "/orders/"+orderID).RequireOK(t).GetString(path)
}

func (f fixture) getBalance(t testing.TB) string {
	return f.Admin.Get(t, "/customers/"+f.customerID).RequireOK(t).GetString("balances.ARS")
}

func postOrder(t testing.TB, client apitest.Client, body object) apitest.Response {
	return client.Post(t, "/orders", body).RequireStatus(t, http.StatusCreated)
}

func listIDs(t testing.TB, client apitest.Client, path string) []string {
	return client.Get(t, path).RequireOK(t).GetStrings("items.#.id")
}
