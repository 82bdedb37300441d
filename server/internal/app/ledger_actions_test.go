package app_test

import (
	"testing"

	"hornero/internal/apitest"
)

func (m *ledgerModel) pickAmount() int64 {
	return 1 + m.random.Int64N(100_000)
}

func (m *ledgerModel) pickRegister() (id string, cash balance) {
	id = pickValue(m.random, m.registerIDs)
	return id, balance{"/registers/" + id, "balance"}
}

func (m *ledgerModel) getSupplierBalance() balance {
	return balance{"/suppliers/" + m.supplierID, "balances.ARS"}
}

func (m *ledgerModel) getCustomerBalance() balance {
	return balance{"/customers/" + m.customerID, "balances.ARS"}
}

func getStockBalance(product apitest.Product) balance {
	return balance{"/products/" + product.ID, "stock"}
}

func (m *ledgerModel) postDeposit(t *testing.T) {
	registerID, cash := m.pickRegister()
	amount := m.pickAmount()
	body := m.BuildCashMovement(t, registerID, "in", formatHundredths(amount))
	m.createPosting(t, "/cash-movements", body, balanceValues{cash: amount})
}

func (m *ledgerModel) postExpense(t *testing.T) {
	registerID, cash := m.pickRegister()
	amount := 3 * m.pickAmount()
	m.createPosting(t, "/expenses", m.buildExpense(t, registerID, formatHundredths(amount)), balanceValues{cash: -amount})
}

func (m *ledgerModel) postTransfer(t *testing.T) {
	sourceID, source := m.pickRegister()
	destinationID, destination := m.pickRegister()
	if amount := m.pickAmount(); sourceID != destinationID {
		body := apitest.Object{"from_register": sourceID, "to_register": destinationID, "amount_from": formatHundredths(amount)}
		m.createPosting(t, "/transfers", body, balanceValues{source: -amount, destination: amount})
	}
}

func (m *ledgerModel) postInvoice(t *testing.T) {
	amount := m.pickAmount()
	changes := balanceValues{m.getSupplierBalance(): amount}
	id := m.createPosting(t, "/invoices", m.BuildInvoice().With(apitest.Object{
		"type": "C", "number": len(m.invoiceIDs) + 1, "vat_lines": []apitest.Object{},
		"net": formatHundredths(amount), "total": formatHundredths(amount),
	}), changes)

	open := balance{"/invoices/" + id, "open_amount"}
	changes[open], m.expected[open] = amount, amount
	m.invoiceIDs = append(m.invoiceIDs, id)
}

func (m *ledgerModel) payInvoice(t *testing.T) {
	invoiceID := pickValue(m.random, m.invoiceIDs)
	open := balance{"/invoices/" + invoiceID, "open_amount"}
	amount := min(m.pickAmount(), m.expected[open])
	if amount < 2 {
		return
	}
	registerID, cash := m.pickRegister()
	withheld := 1 + amount/20

	draft := m.buildPaymentOrder(invoiceID, registerID, formatHundredths(amount), formatHundredths(withheld))
	path := "/payment-orders/" + m.Admin.CreateRecord(t, "/payment-orders", draft)
	m.Admin.Post(t, path+"/approve", nil).RequireOK(t)
	changes := balanceValues{open: -amount, m.getSupplierBalance(): -amount, cash: withheld - amount}
	if accepted := m.sendPosting(t, path+"/pay", nil, changes); accepted != nil {
		accepted.voidPath = path + "/void"
	}
}

func (m *ledgerModel) postReceipt(t *testing.T) {
	qty := m.pickAmount()
	changes := balanceValues{getStockBalance(m.flour): qty * presentationFactor}
	m.createPosting(t, "/receipts", m.buildReceipt(formatHundredths(qty)), changes)
}

func (m *ledgerModel) reportProduction(t *testing.T) {
	qty := m.pickAmount()
	changes := balanceValues{getStockBalance(m.bread): qty, getStockBalance(m.flour): -qty * flourPerBread}
	m.createPosting(t, "/production-reports", m.buildProductionReport(formatHundredths(qty)), changes)
}

func (m *ledgerModel) deliverOrder(t *testing.T) {
	qty := m.pickAmount()
	id := m.Admin.CreateRecord(t, "/orders", m.buildOrder(formatHundredths(qty)))
	path, total := "/orders/"+id, qty*breadPrice

	accepted := m.sendPosting(t, path+"/deliver", nil, balanceValues{
		{path, "open_amount"}: total, m.getCustomerBalance(): total, getStockBalance(m.bread): -qty * presentationFactor,
	})
	accepted.voidPath = path + "/void"
	m.orderIDs = append(m.orderIDs, id)
}

func (m *ledgerModel) collectOrder(t *testing.T) {
	orderID := pickValue(m.random, m.orderIDs)
	open := balance{"/orders/" + orderID, "open_amount"}
	registerID, cash := m.pickRegister()
	if amount := min(m.pickAmount(), m.expected[open]); amount > 0 {
		body := m.buildPayment(orderID, registerID, formatHundredths(amount))
		m.createPosting(t, "/payments", body, balanceValues{open: -amount, m.getCustomerBalance(): -amount, cash: amount})
	}
}
