package sales_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestListOrders_AppliesEachFilter(t *testing.T) {
	f := createFixture(t)
	f.updateCustomer(t, object{"payment_term_days": 30})
	deliveredID := f.createDeliveredOrder(t, "1", "2026-04-01")
	f.postAction(t, deliveredID, "record-invoice", object{"invoice_number": "A 1-7"}).RequireOK(t)
	f.customerID = f.Admin.CreateRecord(t, "/customers", object{"company_id": f.CompanyID, "name": "Kiosco"})
	f.product = f.CreateProduct(t, "Sal", "0")
	f.SetPrice(t, f.listID, f.product, "5")
	confirmedID := f.createConfirmedOrder(t, "1")

	for query, expected := range map[string][]string{
		"":                                      {deliveredID, confirmedID},
		"status=confirmed":                      {confirmedID},
		"delivered=true":                        {deliveredID},
		"uninvoiced=true":                       {confirmedID},
		"date_from=2026-04-01":                  {deliveredID},
		"date_to=2026-03-10":                    {confirmedID},
		"due_from=2026-05-01&due_to=2026-05-01": {deliveredID},
		"due_to=2026-04-30":                     {},
		"currency=USD":                          {},
		"search=ALMACEN":                        {deliveredID},
		"search=2":                              {confirmedID},
		"search=%25":                            {},
		"customer_id=" + f.customerID:           {confirmedID},
		"product_id=" + f.product.ID:            {confirmedID},
	} {
		assert.Equal(t, expected, listIDs(t, f.Admin, "/orders?"+query), query)
	}
}

func TestListOrders_PagesAcrossCompanies(t *testing.T) {
	first := createFixture(t)
	org := first.Organization
	org.CompanyID = org.CreateSecondCompany(t)
	second := populateFixture(t, org)
	ids := []string{first.createConfirmedOrder(t, "1"), second.createConfirmedOrder(t, "1"), first.createConfirmedOrder(t, "1")}

	page := first.Admin.Get(t, "/orders?limit=2").RequireOK(t)

	assert.Equal(t, []string{ids[2], ids[1]}, page.GetStrings("items.#.id"))
	assert.Equal(t, ids[:1], listIDs(t, first.Admin, "/orders?limit=2&cursor="+page.GetString("next_cursor")))
}

func TestListOrders_ShowsTheCurrentCustomerName(t *testing.T) {
	f := createFixture(t)
	f.createConfirmedOrder(t, "1")

	f.updateCustomer(t, object{"name": "Almacén Norte"})

	assert.Equal(t, "Almacén Norte", f.Admin.Get(t, "/orders").GetString("items.0.customer_name"))
}

func TestGetOrderTotals_SumsWholeAndPartialMonths(t *testing.T) {
	f := createFixture(t)
	for qty, date := range map[string]string{
		"1": "2026-01-30", "2": "2026-01-31", "4": "2026-02-01", "8": "2026-02-28", "16": "2026-03-01", "32": "2026-03-02",
	} {
		f.createDeliveredOrder(t, qty, date)
	}

	for query, expected := range map[string]string{
		"": "63000.00",
		"date_from=2026-01-31&date_to=2026-03-01": "30000.00",
		"date_from=2026-02-01&date_to=2026-02-28": "12000.00",
		"date_from=2026-01-31&date_to=2026-02-01": "6000.00",
		"date_from=2026-02-02":                    "56000.00",
		"customer_id=" + f.customerID:             "63000.00",
	} {
		totals := f.Admin.Get(t, "/order-totals?"+query).RequireOK(t)
		assert.Equal(t, []string{expected}, totals.GetStrings("groups.#.total"), query)
	}
}

func TestGetOrderTotals_SumsOnlyTheLinesOfAFilteredProduct(t *testing.T) {
	f := createFixture(t)
	salt := f.CreateProduct(t, "Sal", "0")
	f.SetPrice(t, f.listID, salt, "5")
	postOrder(t, f.Admin, f.buildOrder("1").With(object{"lines": []object{buildLine(f.product, "1"), buildLine(salt, "2")}}))

	assert.Equal(t, "10.00", f.Admin.Get(t, "/order-totals?product_id="+salt.ID).GetString("groups.0.total"))
	assert.Equal(t, "10.00", f.Admin.Get(t, "/orders?product_id="+salt.ID).GetString("items.0.product_amount"))
}

func TestListLastOrders_ReturnsTheCallersLastConfirmedOrder(t *testing.T) {
	f := createFixture(t)
	f.createConfirmedOrder(t, "1")
	f.postAction(t, f.Admin.CreateRecord(t, "/orders", f.buildOrder("2")), "confirm", nil).RequireOK(t)
	postOrder(t, f.Admin, f.buildOrder("3"))
	postOrder(t, f.CreateMember(t, "seller"), f.buildOrder("4").With(object{"confirm": true}))

	assert.Equal(t, []string{"2"}, f.Admin.Get(t, "/last-orders").RequireOK(t).GetStrings("items.#.lines.0.qty"))
}
