package dashboard_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/tidwall/gjson"

	"hornero/internal/apitest"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

type object = apitest.Object

var (
	now        = time.Date(2026, time.June, 15, 15, 0, 0, 0, time.UTC)
	reasonBody = object{"reason": "Error de carga"}
)

// fixture is one company's records in one currency. A bag of flour sells at 1,000.00 and one of salt at 33.33.
type fixture struct {
	apitest.Organization
	currency, customerID, listID, registerID string
	flour, salt                              apitest.Product
}

func createFixture(t testing.TB) fixture {
	apitest.SetClock(t, now)
	return populateFixture(t, apitest.CreateOrganization(t), "ARS")
}

func populateFixture(t testing.TB, org apitest.Organization, currency string) fixture {
	company := object{"company_id": org.CompanyID}
	f := fixture{
		Organization: org,
		currency:     currency,
		customerID:   org.Admin.CreateRecord(t, "/customers", company.With(object{"name": "Almacén " + currency})),
		listID:       org.Admin.CreateRecord(t, "/price-lists", company.With(object{"name": currency, "currency": currency})),
		registerID:   org.CreateRegister(t, currency, "5000"),
		flour:        org.CreateProduct(t, "Harina "+currency, "1000"),
		salt:         org.CreateProduct(t, "Sal "+currency, "1000"),
	}
	org.SetPrice(t, f.listID, f.flour, "1000")
	org.SetPrice(t, f.listID, f.salt, "33.33")
	return f
}

func buildLine(product apitest.Product, qty string) object {
	return object{"presentation_id": product.PresentationID, "qty": qty}
}

func (f fixture) confirmOrder(t testing.TB, salesperson apitest.Client, lines ...object) string {
	return salesperson.CreateRecord(t, "/orders", object{
		"customer_id": f.customerID, "price_list_id": f.listID, "delivery_date": "2026-03-10", "lines": lines, "confirm": true,
	})
}

func (f fixture) deliverOrder(t testing.TB, id, date string, changedLines ...object) {
	f.Admin.Post(t, "/orders/"+id+"/deliver", object{"date": date, "lines": append([]object{}, changedLines...)}).RequireOK(t)
}

func (f fixture) sellFlour(t testing.TB, qty, date string) string {
	id := f.confirmOrder(t, f.Admin, buildLine(f.flour, qty))
	f.deliverOrder(t, id, date)
	return id
}

func (f fixture) createMovement(t testing.TB, registerID, direction, amount, date string) string {
	body := f.BuildCashMovement(t, registerID, direction, amount).With(object{"date": date + "T10:00:00-03:00"})
	return f.Admin.CreateRecord(t, "/cash-movements", body)
}

func (f fixture) createInvoice(t testing.TB, number int, kind, dueDate string) string {
	overrides := object{"number": number, "kind": kind, "due_date": dueDate, "currency": f.currency}
	if f.currency == "USD" {
		overrides["exchange_rate"] = "1400"
	}
	return f.CreateInvoice(t, overrides).GetString("id")
}

func getJSON(t testing.TB, client apitest.Client, path string) gjson.Result {
	t.Helper()
	return gjson.ParseBytes(client.Get(t, path).RequireOK(t).Body)
}

// listAllItems follows the cursor of path, which must have a query string, through pages of three rows.
func listAllItems(t testing.TB, client apitest.Client, path string) []gjson.Result {
	t.Helper()
	var items []gjson.Result
	for cursor := ""; ; {
		page := getJSON(t, client, path+"&limit=3&cursor="+cursor)
		items = append(items, page.Get("items").Array()...)
		if cursor = page.Get("next_cursor").String(); cursor == "" {
			return items
		}
	}
}

func sumField(items []gjson.Result, field string) string {
	total := decimal.Zero
	for _, item := range items {
		total = total.Add(decimal.RequireFromString(item.Get(field).String()))
	}
	return total.StringFixed(2)
}
