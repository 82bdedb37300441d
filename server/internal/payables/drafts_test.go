package payables_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
)

func TestCreate_RejectsInvalidOrders(t *testing.T) {
	f := createFixture(t)
	invoiceID, dollarInvoiceID := f.createInvoice(t, "500", nil), f.createInvoice(t, "10", inDollars)
	foreignInvoiceID := f.createInvoice(t, "10", apitest.Object{"supplier_tax_id": "30708765437"})
	valid := f.buildOrder(invoiceID)
	for name, testCase := range map[string]struct {
		body         apitest.Object
		expectedCode string
	}{
		"nothing to pay":        {f.buildOrder(), "payment_order_empty"},
		"repeated invoice":      {f.buildOrder(invoiceID, invoiceID), "invalid"},
		"two currencies":        {f.buildOrder(invoiceID, dollarInvoiceID), "invoices_mixed"},
		"another supplier":      {f.buildOrder(foreignInvoiceID), "invoices_mixed"},
		"no exchange rate":      {f.buildOrder(dollarInvoiceID), "required"},
		"only a credit note":    {f.buildOrder(f.createInvoice(t, "10", creditNote)), "credits_exceed_debts"},
		"beyond open amount":    {valid.With(buildPartialAmount(invoiceID, "500.01")), "exceeds_open_amount"},
		"unlisted partial":      {valid.With(buildPartialAmount(dollarInvoiceID, "1")), "invalid"},
		"unavailable credit":    {valid.With(apitest.Object{"credit_applied": "1"}), "exceeds_supplier_credit"},
		"negative net":          {valid.With(twoPercentOf100000), "withholdings_exceed_payment"},
		"rate without base":     {valid.With(buildWithholdings(apitest.Object{"kind": "vat", "rate": "2"})), "required"},
		"no rate and no amount": {valid.With(buildWithholdings(apitest.Object{"kind": "vat"})), "required"},
		"pesos from dollars": {
			valid.With(apitest.Object{"register_id": f.CreateRegister(t, "USD", "0")}), "register_currency_mismatch",
		},
	} {
		t.Run(name, func(t *testing.T) {
			response := f.Admin.Post(t, "/payment-orders", testCase.body)

			response.RequireError(t, http.StatusUnprocessableEntity, testCase.expectedCode)
		})
	}
}

func TestUpdate_KeepsTheOmittedFields(t *testing.T) {
	f := createFixture(t)
	invoiceID := f.createInvoice(t, "121000", nil)
	body := f.buildOrder(invoiceID).With(buildPartialAmount(invoiceID, "50000")).With(twoPercentOf100000)
	id := f.Admin.CreateRecord(t, "/payment-orders", body)

	order := f.Admin.Patch(t, "/payment-orders/"+id, apitest.Object{"on_account": "100"}).RequireOK(t)

	require.Equal(t, "48100.00", order.GetString("net_paid"))
}

func TestUpdate_RequiresAnAmountWhoseCurrencyChanges(t *testing.T) {
	f := createFixture(t)
	dollarOrder := f.buildOrder().With(apitest.Object{"register_id": f.CreateRegister(t, "USD", "0"), "on_account": "100"})
	fromPesos := apitest.Object{"register_id": f.registerID, "exchange_rate": "1500"}
	for field, testCase := range map[string]struct{ stored, update apitest.Object }{
		"on_account":           {nil, fromPesos.With(apitest.Object{"currency": "ARS"})},
		"withholdings":         {buildWithholdings(apitest.Object{"kind": "vat", "amount": "2"}), fromPesos},
		"income_tax_overrides": {apitest.Object{"income_tax_overrides": apitest.Object{"amount": "2"}}, fromPesos},
	} {
		t.Run(field, func(t *testing.T) {
			id := f.Admin.CreateRecord(t, "/payment-orders", dollarOrder.With(testCase.stored))

			f.Admin.Patch(t, "/payment-orders/"+id, testCase.update).RequireFieldError(t, field, "required")
		})
	}
}

func TestApprove_RejectsADraftEditedSinceItWasRead(t *testing.T) {
	f := createFixture(t)
	path := "/payment-orders/" + f.Admin.CreateRecord(t, "/payment-orders", f.buildOrder(f.createInvoice(t, "500", nil)))
	f.Admin.Patch(t, path, apitest.Object{"on_account": "9000"}).RequireOK(t)

	f.Admin.Post(t, path+"/approve", apitest.Object{"version": 1}).RequireError(t, http.StatusConflict, "stale_version")
}

func TestApprovedOrder_CannotBeEditedOrDeleted(t *testing.T) {
	f := createFixture(t)
	path := "/payment-orders/" + f.createApprovedOrder(t, f.buildOrder(f.createInvoice(t, "500", nil)))

	f.Admin.Patch(t, path, apitest.Object{"on_account": "1"}).RequireError(t, http.StatusConflict, "wrong_status")
	f.Admin.Delete(t, path).RequireError(t, http.StatusConflict, "wrong_status")
}

func TestDelete_IsOnlyForTheAuthor(t *testing.T) {
	f := createFixture(t)
	author := f.CreateMember(t, "cashier")
	path := "/payment-orders/" + author.CreateRecord(t, "/payment-orders", f.buildOrder(f.createInvoice(t, "500", nil)))

	f.Admin.Delete(t, path).RequireError(t, http.StatusForbidden, "forbidden")
	author.Delete(t, path).RequireStatus(t, http.StatusNoContent)
	author.Get(t, path).RequireNotFound(t)
}

func TestList_FiltersByInvoiceAndStatus(t *testing.T) {
	f := createFixture(t)
	invoiceID := f.createInvoice(t, "500", nil)
	paidID := f.createPaidOrder(t, f.buildOrder(invoiceID))
	approvedID := f.createApprovedOrder(t, f.buildOrder(f.createInvoice(t, "700", nil)))

	require.Equal(t, []string{paidID}, f.Admin.Get(t, "/payment-orders?invoice_id="+invoiceID).GetStrings("items.#.id"))
	require.Equal(t, []string{approvedID}, f.Admin.Get(t, "/payment-orders?status=approved").GetStrings("items.#.id"))
}

func TestOpenInvoices_PageByDueDate(t *testing.T) {
	f := createFixture(t)
	laterID := f.createInvoice(t, "700", apitest.Object{"due_date": "2026-05-01"})
	earlierID := f.createInvoice(t, "500", apitest.Object{"due_date": "2026-04-01"})

	firstPage := f.Admin.Get(t, "/open-invoices?limit=1&date_from=2026-04-01")
	secondPage := f.Admin.Get(t, "/open-invoices?limit=1&cursor="+firstPage.GetString("next_cursor"))

	require.Equal(t, []string{earlierID}, firstPage.GetStrings("items.#.id"))
	require.Equal(t, []string{laterID}, secondPage.GetStrings("items.#.id"))
}

func TestOpenInvoiceTotals_SeparateOverdueFromUpcoming(t *testing.T) {
	f := createFixture(t)
	f.createInvoice(t, "500", nil)
	f.createInvoice(t, "700", apitest.Object{"due_date": "2999-01-01"})
	f.createInvoice(t, "30", creditNote)

	totals := f.Admin.Get(t, "/open-invoice-totals")

	require.Equal(t, []string{"500.00", "700.00", "30.00"}, totals.GetStrings("[overdue.ARS,upcoming.ARS,credit_notes.ARS]"))
}

func TestPayables_AreHiddenFromOutsiders(t *testing.T) {
	f := createFixture(t)
	invoiceID := f.createInvoice(t, "500", nil)
	id := f.Admin.CreateRecord(t, "/payment-orders", f.buildOrder(invoiceID))
	path := "/payment-orders/" + id

	for _, organization := range f.CreateOutsiders(t) {
		outsider, client := createFixtureIn(t, organization), organization.Admin
		for _, action := range []string{"approve", "pay", "void"} {
			outsider.postAction(t, id, action).RequireNotFound(t)
		}
		for _, hiddenPath := range []string{path, path + "/pdf", "/suppliers/" + f.supplierID + "/credit"} {
			client.Get(t, hiddenPath).RequireNotFound(t)
		}
		client.Patch(t, path, apitest.Object{"note": "x"}).RequireNotFound(t)
		client.Delete(t, path).RequireNotFound(t)
		for field, value := range f.buildOrder(invoiceID) {
			body := outsider.buildOrder().With(apitest.Object{"on_account": "1", field: value})
			client.Post(t, "/payment-orders", body).RequireNotFound(t)
		}
		require.Empty(t, client.Get(t, "/payment-orders").RequireOK(t).GetStrings("items"))
		require.Empty(t, client.Get(t, "/open-invoices?supplier_id="+f.supplierID).RequireOK(t).GetStrings("items"))
		require.Equal(t, "0", client.Get(t, "/payment-order-counts").GetString("draft"))
		require.Equal(t, "0.00", client.Get(t, "/open-invoice-totals").GetString("overdue.ARS"))
	}
}

func TestDraft_NotifiesApprovers(t *testing.T) {
	f := createFixture(t)
	approver := f.CreateMember(t, "accountant")

	id := f.Admin.CreateRecord(t, "/payment-orders", f.buildOrder(f.createInvoice(t, "100", nil)))

	require.Equal(t, []string{id}, approver.Get(t, "/notifications?unread=true").GetStrings("items.#.entity_id"))
}

func TestApproval_ClearsTheNotificationOfOtherApprovers(t *testing.T) {
	f := createFixture(t)
	approver := f.CreateMember(t, "accountant")

	f.createApprovedOrder(t, f.buildOrder(f.createInvoice(t, "100", nil)))

	require.Empty(t, approver.Get(t, "/notifications?unread=true").GetStrings("items"))
}
