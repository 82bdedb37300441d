package sales_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hornero/internal/apitest"
)

func TestDispatchOrders_NotifiesTheDriverOnce(t *testing.T) {
	f := createFixture(t)
	driver := f.CreateMember(t, "driver")
	orders := []object{{"id": f.createConfirmedOrder(t, "1")}, {"id": f.createConfirmedOrder(t, "2")}}

	response := f.Admin.Post(t, "/order-dispatches", object{"driver_id": driver.UserID, "orders": orders})

	response.RequireStatus(t, http.StatusNoContent)
	assert.Len(t, listIDs(t, driver, "/deliveries"), 2)
	assert.Equal(t, []string{"orders_assigned"}, driver.Get(t, "/notifications").GetStrings("items.#.kind"))
}

func TestDispatchOrders_DispatchesNoneWhenOneIsADraft(t *testing.T) {
	f := createFixture(t)
	orders := []object{{"id": f.createConfirmedOrder(t, "1")}, {"id": f.Admin.CreateRecord(t, "/orders", f.buildOrder("1"))}}

	response := f.Admin.Post(t, "/order-dispatches", object{"driver_id": f.Admin.UserID, "orders": orders})

	response.RequireError(t, http.StatusConflict, "wrong_status")
	assert.Empty(t, listIDs(t, f.Admin, "/deliveries"))
}

func TestDispatchOrder_RejectsAUserWhoCannotDeliver(t *testing.T) {
	f := createFixture(t)
	body := object{"driver_id": f.CreateMember(t, "seller").UserID}

	f.postAction(t, f.createConfirmedOrder(t, "1"), "dispatch", body).RequireFieldError(t, "driver_id", "not_a_driver")
}

func TestDispatchOrder_HidesTheOrderFromItsPreviousDriver(t *testing.T) {
	f := createFixture(t)
	previous, next := f.CreateMember(t, "driver"), f.CreateMember(t, "driver")
	id := f.createDispatchedOrder(t, previous)

	f.postAction(t, id, "dispatch", object{"driver_id": next.UserID}).RequireOK(t)

	previous.Post(t, "/orders/"+id+"/deliver", nil).RequireNotFound(t)
	assert.Empty(t, listIDs(t, previous, "/orders"))
	assert.Equal(t, []string{id}, listIDs(t, next, "/deliveries"))
}

func TestReturnOrder_ConfirmsTheOrderAgainWithTheReason(t *testing.T) {
	f := createFixture(t)
	driver := f.CreateMember(t, "driver")
	id := f.createDispatchedOrder(t, driver)

	order := driver.Post(t, "/orders/"+id+"/return", object{"reason": "Cerrado"}).RequireOK(t)

	assert.Equal(t, []string{"confirmed", "out_for_delivery", "confirmed"}, order.GetStrings("timeline.#.status"))
	assert.Equal(t, "Cerrado", order.GetString("timeline.2.reason"))
}

func TestDeliverOrder_PostsOnlyTheDeliveredQuantity(t *testing.T) {
	f := createFixture(t)

	f.postAction(t, f.createConfirmedOrder(t, "10"), "deliver", object{"lines": []object{buildLine(f.product, "4")}}).
		RequireOK(t)

	assert.Equal(t, "4000.00", f.getBalance(t))
	assert.Equal(t, "900", f.GetStock(t, f.product))
}

func TestDeliverOrder_RejectsAQuantityOutsideTheOrder(t *testing.T) {
	f := createFixture(t)
	id := f.createConfirmedOrder(t, "10")

	for qty, expectedCode := range map[string]string{"11": "exceeds_ordered_qty", "0": "nothing_delivered"} {
		response := f.postAction(t, id, "deliver", object{"lines": []object{buildLine(f.product, qty)}})
		response.RequireError(t, http.StatusUnprocessableEntity, expectedCode)
	}
}

func TestDeliverOrder_WarnsOfNegativeStock(t *testing.T) {
	f := createFixture(t)

	order := f.postAction(t, f.createConfirmedOrder(t, "41"), "deliver", nil).RequireOK(t)

	assert.Equal(t, []string{"-25"}, order.GetStrings("warnings.#.stock"))
}

func TestDeliverOrder_PostsOnceUnderConcurrency(t *testing.T) {
	f := createFixture(t)
	id := f.createConfirmedOrder(t, "1")

	statuses := apitest.SendConcurrently(6, func(int) apitest.Response { return f.postAction(t, id, "deliver", nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, statuses)
	assert.Equal(t, "1000.00", f.getBalance(t))
}

func TestCancelOrder_RejectsADeliveredOrder(t *testing.T) {
	f := createFixture(t)
	id := f.createDeliveredOrder(t, "1", "2026-03-10")

	f.postAction(t, id, "cancel", nil).RequireError(t, http.StatusConflict, "wrong_status")
}

func TestVoidOrder_ReversesTheDeliveryOnceItsPaymentIsVoid(t *testing.T) {
	f := createFixture(t)
	id := f.createDeliveredOrder(t, "2", "2026-03-10")
	paymentID := f.createPayment(t, "500", nil)
	f.postAction(t, id, "void", reasonBody).RequireError(t, http.StatusConflict, "order_has_payment")

	f.Admin.Post(t, "/payments/"+paymentID+"/void", reasonBody).RequireOK(t)
	f.postAction(t, id, "void", reasonBody).RequireOK(t)

	assert.Equal(t, "0.00", f.getBalance(t))
	assert.Equal(t, "1000", f.GetStock(t, f.product))
}

func TestGetOrderPDF_StatesThatItIsNotAnInvoice(t *testing.T) {
	f := createFixture(t)
	id := f.createDeliveredOrder(t, "30", "2026-03-10")

	text := apitest.ReadPDFText(t, f.Admin.Get(t, "/orders/"+id+"/pdf").RequireOK(t).Body)

	for _, expected := range []string{"Nota de entrega", "Almacén Centro", "30.000,00", "no válido como factura"} {
		assert.Contains(t, text, expected)
	}
}
