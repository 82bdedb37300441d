package sales_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCreateOrder_ReturnsTheStoredOrder(t *testing.T) {
	f := createFixture(t)

	created := postOrder(t, f.Admin, f.buildOrder("2.5"))

	assert.Equal(t, "2500.00", created.GetString("total"))
	for _, path := range []string{"number", "status", "date", "lines", "total", "salesperson_name", "price_list_name"} {
		assert.Equal(t, f.getOrderField(t, created.GetString("id"), path), created.GetString(path), path)
	}
}

func TestCreateOrder_StoresOneOrderPerIdempotencyKey(t *testing.T) {
	f := createFixture(t)
	client := f.Admin.WithHeader("Idempotency-Key", "order-1")

	first, second := postOrder(t, client, f.buildOrder("1")), postOrder(t, client, f.buildOrder("1"))

	assert.JSONEq(t, string(first.Body), string(second.Body))
	assert.Len(t, listIDs(t, f.Admin, "/orders"), 1)
}

func TestCreateOrder_AppliesDiscountAndVATWithOneRounding(t *testing.T) {
	f := createFixture(t)
	f.SetPrice(t, f.listID, f.product, "10.05")
	f.updateCustomer(t, object{"discount_percent": "10"})
	f.Admin.Patch(t, "/price-lists/"+f.listID, object{"includes_vat": false}).RequireOK(t)

	// 10.05 × 0.9 × 1.21 is 10.94445. Rounding after the discount would give 10.95.
	assert.Equal(t, "10.94", postOrder(t, f.Admin, f.buildOrder("1")).GetString("total"))
}

func TestCreateOrder_MergesRepeatedPresentations(t *testing.T) {
	f := createFixture(t)
	lines := []object{buildLine(f.product, "1"), buildLine(f.product, "2")}

	order := postOrder(t, f.Admin, f.buildOrder("1").With(object{"lines": lines}))

	assert.Equal(t, []string{"3"}, order.GetStrings("lines.#.qty"))
}

func TestCreateOrder_MarksASupersededPrice(t *testing.T) {
	f := createFixture(t)
	f.SetPrice(t, f.listID, f.product, "1200")

	order := postOrder(t, f.CreateMember(t, "seller"), f.buildPricedOrder("1000"))

	assert.Equal(t, "1000.00", order.GetString("total"))
	assert.Equal(t, "true", order.GetString("has_superseded_price"))
}

func TestCreateOrder_RequiresPermissionForAnyOtherPrice(t *testing.T) {
	f := createFixture(t)

	response := f.CreateMember(t, "seller").Post(t, "/orders", f.buildPricedOrder("900"))

	response.RequireError(t, http.StatusForbidden, "price_override_forbidden")
	assert.Equal(t, "900.00", postOrder(t, f.Admin, f.buildPricedOrder("900")).GetString("total"))
}

func TestCreateOrder_RejectsAProductWithoutPrice(t *testing.T) {
	f := createFixture(t)
	f.product = f.CreateProduct(t, "Sal", "0")

	f.Admin.Post(t, "/orders", f.buildOrder("1")).RequireFieldError(t, "lines.0.presentation_id", "product_not_for_sale")
}

func TestCreateOrder_RejectsAnArchivedCustomer(t *testing.T) {
	f := createFixture(t)
	f.updateCustomer(t, object{"archived": true})

	f.Admin.Post(t, "/orders", f.buildOrder("1")).RequireFieldError(t, "customer_id", "customer_archived")
}

func TestCreateOrder_RejectsATotalOutOfRange(t *testing.T) {
	f := createFixture(t)

	response := f.Admin.Post(t, "/orders", f.buildOrder("999999999999"))

	response.RequireError(t, http.StatusUnprocessableEntity, "value_out_of_range")
}

func TestCreateOrder_RequiresViewAllToNameAnotherSalesperson(t *testing.T) {
	f := createFixture(t)
	body := f.buildOrder("1").With(object{"salesperson_id": f.Admin.UserID})

	f.CreateMember(t, "seller").Post(t, "/orders", body).RequireStatus(t, http.StatusForbidden)
}

func TestUpdateOrder_KeepsStoredTermsAndPricesNewLinesToday(t *testing.T) {
	f := createFixture(t)
	id := f.Admin.CreateRecord(t, "/orders", f.buildOrder("1"))
	sugar := f.CreateProduct(t, "Azúcar", "0")
	f.SetPrice(t, f.listID, sugar, "50")
	f.SetPrice(t, f.listID, f.product, "1200")
	f.updateCustomer(t, object{"discount_percent": "10"})

	order := f.Admin.Patch(t, "/orders/"+id, object{"lines": []object{buildLine(f.product, "2"), buildLine(sugar, "1")}})

	assert.Equal(t, []string{"2000.00", "50.00"}, order.RequireOK(t).GetStrings("lines.#.amount"))
}

func TestUpdateOrder_RepricesWithAnotherList(t *testing.T) {
	f := createFixture(t)
	id := f.Admin.CreateRecord(t, "/orders", f.buildOrder("2"))
	retailID := f.CreatePriceList(t, "Minorista")
	f.SetPrice(t, retailID, f.product, "1500")

	order := f.Admin.Patch(t, "/orders/"+id, object{"price_list_id": retailID}).RequireOK(t)

	assert.Equal(t, "3000.00", order.GetString("total"))
}

func TestUpdateOrder_RequiresAConfirmedOrderToBeReopened(t *testing.T) {
	f := createFixture(t)
	id := f.createConfirmedOrder(t, "1")

	f.Admin.Patch(t, "/orders/"+id, object{"note": "Timbre 2"}).RequireError(t, http.StatusConflict, "wrong_status")
	f.postAction(t, id, "reopen", nil).RequireOK(t)
	f.Admin.Patch(t, "/orders/"+id, object{"note": "Timbre 2"}).RequireOK(t)
}

func TestConfirmOrder_RejectsAStaleVersion(t *testing.T) {
	f := createFixture(t)
	id := f.Admin.CreateRecord(t, "/orders", f.buildOrder("1"))
	f.Admin.Patch(t, "/orders/"+id, f.buildOrder("9")).RequireOK(t)

	f.postAction(t, id, "confirm", object{"version": 1}).RequireError(t, http.StatusConflict, "stale_version")
}

func TestDeleteOrder_AllowsOnlyTheAuthor(t *testing.T) {
	f := createFixture(t)
	seller := f.CreateMember(t, "seller")
	path := "/orders/" + seller.CreateRecord(t, "/orders", f.buildOrder("1"))

	f.Admin.Delete(t, path).RequireStatus(t, http.StatusForbidden)
	seller.Delete(t, path).RequireStatus(t, http.StatusNoContent)
	seller.Get(t, path).RequireNotFound(t)
}

func TestDeleteOrder_RejectsADraftThatHadADeposit(t *testing.T) {
	f := createFixture(t)
	id := f.createConfirmedOrder(t, "1")
	f.createPayment(t, "100", object{"order_id": id})
	f.postAction(t, id, "reopen", nil).RequireOK(t)

	f.Admin.Delete(t, "/orders/"+id).RequireError(t, http.StatusConflict, "order_had_deposit")
}
