package sales_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hornero/internal/apitest"
)

func TestVoidPayment_LetsTheOrderBeCollectedAgain(t *testing.T) {
	f := createFixture(t)
	id := f.createDeliveredOrder(t, "30", "2026-03-10")
	paymentID := f.createPayment(t, "30000", object{"order_id": id})

	f.Admin.Post(t, "/payments/"+paymentID+"/void", reasonBody).RequireOK(t)
	assert.Equal(t, "delivered", f.getOrderField(t, id, "status"))
	f.createPayment(t, "30000", object{"order_id": id})

	assert.Equal(t, "collected", f.getOrderField(t, id, "status"))
	assert.Equal(t, "0.00", f.getBalance(t))
	assert.Equal(t, "30000.00", f.GetRegisterBalance(t, f.registerID))
	assert.Len(t, listIDs(t, f.Admin, "/cash-movements?register_id="+f.registerID), 3)
}

func TestVoidPayment_SucceedsOnce(t *testing.T) {
	f := createFixture(t)
	f.createDeliveredOrder(t, "1", "2026-03-10")
	path := "/payments/" + f.createPayment(t, "1000", nil) + "/void"

	statuses := apitest.SendConcurrently(4, func(int) apitest.Response { return f.Admin.Post(t, path, reasonBody) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, statuses)
}

func TestCreatePayment_SettlesTheOldestDebtFirst(t *testing.T) {
	f := createFixture(t)
	newerID, olderID := f.createDeliveredOrder(t, "2", "2026-03-20"), f.createDeliveredOrder(t, "1", "2026-03-10")
	f.adjustBalance(t, "300", "2026-01-01")
	f.adjustBalance(t, "700", "2026-04-01")

	f.createPayment(t, "1800", nil)

	assert.Equal(t, "collected", f.getOrderField(t, olderID, "status"))
	assert.Equal(t, "1500.00", f.getOrderField(t, newerID, "open_amount"))
}

func TestCreatePayment_IsLimitedToBalanceUndeliveredOrdersAndCreditLimit(t *testing.T) {
	f := createFixture(t)
	f.createDeliveredOrder(t, "1", "2026-03-10")
	f.createConfirmedOrder(t, "2")
	f.Admin.CreateRecord(t, "/orders", f.buildOrder("4"))
	f.updateCustomer(t, object{"credit_limit": "500"})

	f.Admin.Post(t, "/payments", f.buildPayment("3500.01")).RequireFieldError(t, "amount", "payment_exceeds_balance")
	f.Admin.Post(t, "/payments", f.buildPayment("3500")).RequireStatus(t, http.StatusCreated)
}

func TestCreatePayment_CollectsADebtOnceUnderConcurrency(t *testing.T) {
	f := createFixture(t)
	f.createDeliveredOrder(t, "1", "2026-03-10")

	statuses := apitest.SendConcurrently(6, func(int) apitest.Response {
		return f.Admin.Post(t, "/payments", f.buildPayment("1000"))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 5}, statuses)
}

func TestCreatePayment_KeepsWithholdingsOutOfTheRegister(t *testing.T) {
	f := createFixture(t)
	id := f.createDeliveredOrder(t, "1", "2026-03-10")

	f.createPayment(t, "970", object{"withholdings": []object{{"kind": "gross_income", "amount": "30"}}})

	assert.Equal(t, "collected", f.getOrderField(t, id, "status"))
	assert.Equal(t, "0.00", f.getBalance(t))
	assert.Equal(t, "970.00", f.GetRegisterBalance(t, f.registerID))
}

func TestCreatePayment_RequiresTheCurrencyOfTheOrder(t *testing.T) {
	f := createFixture(t)
	f.registerID = f.CreateRegister(t, "USD", "0")
	body := f.buildPayment("1").With(object{"order_id": f.createDeliveredOrder(t, "1", "2026-03-10")})

	f.Admin.Post(t, "/payments", body).RequireFieldError(t, "register_id", "register_currency_mismatch")
}

func TestCreatePayment_LetsADriverUseADefaultRegisterOnlyForItsMethod(t *testing.T) {
	f := createFixture(t)
	driver := f.CreateMember(t, "driver")
	f.createDispatchedOrder(t, driver)
	bank := f.BuildRegister("ARS", "0").With(object{"name": "Banco", "kind": "bank", "default_methods": []string{"transfer"}})
	f.registerID = f.Admin.CreateRecord(t, "/registers", bank)

	driver.Post(t, "/payments", f.buildPayment("1")).RequireNotFound(t)
	driver.Post(t, "/payments", f.buildPayment("1").With(object{"method": "transfer"})).RequireStatus(t, http.StatusCreated)
}

func TestDeliverOrder_AppliesUnallocatedCredit(t *testing.T) {
	f := createFixture(t)
	id := f.createConfirmedOrder(t, "1")
	f.createPayment(t, "1000", nil)

	assert.Equal(t, "collected", f.postAction(t, id, "deliver", nil).RequireOK(t).GetString("status"))
}

func TestDeliverOrder_DoesNotReuseThePaymentOfAnEarlierBalance(t *testing.T) {
	f := createFixture(t)
	f.adjustBalance(t, "1000", "2026-01-01")
	f.createPayment(t, "1000", nil)

	id := f.createDeliveredOrder(t, "1", "2026-03-10")

	assert.Equal(t, "1000.00", f.getOrderField(t, id, "open_amount"))
}

func TestDeliverOrder_ReleasesTheDepositBeyondAPartialDelivery(t *testing.T) {
	f := createFixture(t)
	unpaidID, prepaidID := f.createDeliveredOrder(t, "5", "2026-03-10"), f.createConfirmedOrder(t, "3")
	f.createPayment(t, "3000", object{"order_id": prepaidID})

	order := f.postAction(t, prepaidID, "deliver", object{"lines": []object{buildLine(f.product, "1")}}).RequireOK(t)

	assert.Equal(t, "collected", order.GetString("status"))
	assert.Equal(t, "2000.00", f.getOrderField(t, unpaidID, "paid_amount"))
}

func TestCancelOrder_ReleasesItsDeposit(t *testing.T) {
	f := createFixture(t)
	unpaidID, prepaidID := f.createDeliveredOrder(t, "1", "2026-03-10"), f.createConfirmedOrder(t, "1")
	f.createPayment(t, "1000", object{"order_id": prepaidID})
	assert.Equal(t, "delivered", f.getOrderField(t, unpaidID, "status"))

	f.postAction(t, prepaidID, "cancel", nil).RequireOK(t)

	assert.Equal(t, "collected", f.getOrderField(t, unpaidID, "status"))
}

func TestAdjustCustomer_AppliesACreditToOpenOrders(t *testing.T) {
	f := createFixture(t)
	id := f.createDeliveredOrder(t, "1", "2026-03-10")

	f.adjustBalance(t, "-250", "2026-03-11")

	assert.Equal(t, "750.00", f.getOrderField(t, id, "open_amount"))
}

func TestGetPaymentPDF_ShowsTheCheck(t *testing.T) {
	f := createFixture(t)
	f.createDeliveredOrder(t, "1", "2026-03-10")
	check := object{"bank": "Nación", "number": "00412", "due_date": "2026-05-10"}
	id := f.createPayment(t, "1000", object{"method": "check", "check": check})

	text := apitest.ReadPDFText(t, f.Admin.Get(t, "/payments/"+id+"/pdf").RequireOK(t).Body)

	for _, expected := range []string{"Cheque Nación", "00412", "10/05/2026", "no válido como factura"} {
		assert.Contains(t, text, expected)
	}
}

func TestSales_StayConsistentUnderConcurrentWrites(t *testing.T) {
	first := createFixture(t)
	second := first
	second.customerID = first.Admin.CreateRecord(t, "/customers", object{"company_id": first.CompanyID, "name": "Kiosco"})

	statuses := apitest.SendConcurrently(16, func(index int) apitest.Response {
		f := []fixture{first, second}[index%2]
		f.postAction(t, f.createConfirmedOrder(t, "1"), "reopen", nil).RequireOK(t)
		f.createDeliveredOrder(t, "2", "2026-03-10")
		f.createPayment(t, "700", nil)
		return f.Admin.Post(t, "/payments/"+f.createPayment(t, "1300", nil)+"/void", reasonBody)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 16}, statuses)
	assert.Equal(t, "10400.00", first.getBalance(t))
	assert.Equal(t, "20800.00", first.Admin.Get(t, "/order-totals?status=delivered").GetString("groups.0.open_amount"))
	apitest.RequireVerifiedBalances(t)
}
