package sales_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSeller_SeesOnlyOwnOrders(t *testing.T) {
	f := createFixture(t)
	seller := f.CreateMember(t, "seller")
	ownID, otherID := seller.CreateRecord(t, "/orders", f.buildOrder("1")), f.createConfirmedOrder(t, "5")

	assert.Equal(t, []string{ownID}, listIDs(t, seller, "/orders"))
	assert.Empty(t, listIDs(t, seller, "/orders?salesperson_id="+f.Admin.UserID))
	assert.Equal(t, []string{"1000.00"}, seller.Get(t, "/order-totals").GetStrings("groups.#.total"))
	seller.Get(t, "/orders/"+otherID+"/pdf").RequireNotFound(t)
	seller.Post(t, "/orders/"+otherID+"/cancel", nil).RequireNotFound(t)
}

func TestDriver_SeesOnlyOwnPayments(t *testing.T) {
	f := createFixture(t)
	driver := f.CreateMember(t, "driver")
	f.createDispatchedOrder(t, driver)
	otherID := f.createPayment(t, "100", nil)
	f.registerID = f.CreateAssignedRegister(t, driver, "0")
	ownID := driver.CreateRecord(t, "/payments", f.buildPayment("200"))

	assert.Equal(t, []string{ownID}, listIDs(t, driver, "/payments"))
	assert.Equal(t, []string{"200.00"}, driver.Get(t, "/payment-totals").GetStrings("groups.#.amount"))
	driver.Get(t, "/payments/"+otherID).RequireNotFound(t)
}

func TestDriver_CollectsOnlyFromOwnCustomers(t *testing.T) {
	f := createFixture(t)
	driver := f.CreateMember(t, "driver")
	f.createDeliveredOrder(t, "1", "2026-03-10")
	f.registerID = f.CreateAssignedRegister(t, driver, "0")

	driver.Post(t, "/payments", f.buildPayment("200")).RequireNotFound(t)
	assert.Empty(t, listIDs(t, driver, "/customers/"+f.customerID+"/open-orders"))
}

func TestOutsiders_CannotReachRecordsByPath(t *testing.T) {
	f := createFixture(t)
	orderPath := "/orders/" + f.createDispatchedOrder(t, f.Admin)
	paymentPath := "/payments/" + f.createPayment(t, "1", nil)

	for _, outsider := range f.CreateOutsiders(t) {
		for _, path := range []string{orderPath, paymentPath} {
			outsider.Admin.Get(t, path).RequireNotFound(t)
			outsider.Admin.Get(t, path+"/pdf").RequireNotFound(t)
			outsider.Admin.Post(t, path+"/void", reasonBody).RequireNotFound(t)
		}
		for _, action := range []string{"/confirm", "/reopen", "/deliver", "/cancel"} {
			outsider.Admin.Post(t, orderPath+action, nil).RequireNotFound(t)
		}
		outsider.Admin.Post(t, orderPath+"/dispatch", object{"driver_id": outsider.Admin.UserID}).RequireNotFound(t)
		outsider.Admin.Get(t, "/customers/"+f.customerID+"/open-orders").RequireNotFound(t)
		for _, path := range []string{"/orders", "/payments", "/deliveries", "/drivers"} {
			assert.Empty(t, listIDs(t, outsider.Admin, path+"?company_id="+f.CompanyID), path)
		}
		for _, path := range []string{"/order-totals", "/payment-totals"} {
			assert.Equal(t, "[]", outsider.Admin.Get(t, path+"?company_id="+f.CompanyID).GetString("groups"), path)
		}
	}
}

func TestOutsiders_CannotReferenceRecordsInABody(t *testing.T) {
	f := createFixture(t)
	driver := f.CreateMember(t, "driver")
	orderID := f.createConfirmedOrder(t, "1")

	for _, org := range f.CreateOutsiders(t) {
		outsider := populateFixture(t, org)
		for _, reference := range []object{
			{"customer_id": f.customerID},
			{"price_list_id": f.listID},
			{"salesperson_id": driver.UserID},
			{"lines": []object{buildLine(f.product, "1")}},
		} {
			outsider.Admin.Post(t, "/orders", outsider.buildOrder("1").With(reference)).RequireNotFound(t)
		}
		ownID := outsider.createConfirmedOrder(t, "1")
		outsider.postAction(t, ownID, "dispatch", object{"driver_id": driver.UserID}).RequireNotFound(t)
		for _, reference := range []object{{"customer_id": f.customerID}, {"order_id": orderID}, {"register_id": f.registerID}} {
			outsider.Admin.Post(t, "/payments", outsider.buildPayment("1").With(reference)).RequireNotFound(t)
		}
		outsider.Admin.Patch(t, "/customers/"+outsider.customerID, object{"price_list_id": f.listID}).RequireNotFound(t)
	}
}
