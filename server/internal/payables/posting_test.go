package payables_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/apitest"
)

var (
	twoPercentOf100000 = buildWithholdings(apitest.Object{"kind": "income_tax", "base": "100000", "rate": "2"})
	creditNote         = apitest.Object{"kind": "credit_note"}
	inDollars          = apitest.Object{"currency": "USD"}
)

func TestPay_TakesTheNetAndClearsTheSupplier(t *testing.T) {
	f := createFixture(t)

	f.createPaidOrder(t, f.buildOrder(f.createInvoice(t, "121000", nil)).With(twoPercentOf100000))

	require.Equal(t, balances{register: "81000.00", supplier: "0.00"}, f.getBalances(t))
}

func TestPay_InPartLeavesTheRestOpen(t *testing.T) {
	f := createFixture(t)
	invoiceID := f.createInvoice(t, "50000", nil)

	f.createPaidOrder(t, f.buildOrder(invoiceID).With(buildPartialAmount(invoiceID, "20000")))

	require.Equal(t, "30000.00", f.Admin.Post(t, "/payment-orders", f.buildOrder(invoiceID)).GetString("net_paid"))
}

func TestPay_OffsetsACreditNoteWithoutMovingCash(t *testing.T) {
	f := createFixture(t)

	f.createPaidOrder(t, f.buildOrder(f.createInvoice(t, "500", nil), f.createInvoice(t, "500", creditNote)))

	require.Equal(t, balances{register: "200000.00", supplier: "0.00"}, f.getBalances(t))
	require.Empty(t, f.Admin.Get(t, "/open-invoices").RequireOK(t).GetStrings("items"))
}

func TestPay_DollarsFromPesosCreditsExactlyTheDollarTotal(t *testing.T) {
	f := createFixture(t)
	withholding := apitest.Object{"kind": "vat", "amount": "1000"}
	body := f.buildOrder(f.createInvoice(t, "100", inDollars)).With(buildWithholdings(withholding, withholding))

	f.createPaidOrder(t, body.With(apitest.Object{"exchange_rate": "1500"}))

	statement := f.Admin.Get(t, "/suppliers/"+f.supplierID+"/statement?currency=USD")
	require.Equal(t, []string{"-0.67", "-0.66", "-98.67", "100.00"}, statement.GetStrings("items.#.amount"))
	require.Equal(t, "52000.00", f.GetRegisterBalance(t, f.registerID))
}

func TestPay_WithoutFundsChangesNothing(t *testing.T) {
	f := createFixture(t)
	id := f.createApprovedOrder(t, f.buildOrder(f.createInvoice(t, "200000.01", nil)))

	f.postAction(t, id, "pay").RequireError(t, http.StatusUnprocessableEntity, "insufficient_funds")

	require.Equal(t, balances{register: "200000.00", supplier: "200000.01"}, f.getBalances(t))
}

func TestPay_RejectsADraft(t *testing.T) {
	f := createFixture(t)
	id := f.Admin.CreateRecord(t, "/payment-orders", f.buildOrder(f.createInvoice(t, "500", nil)))

	f.postAction(t, id, "pay").RequireError(t, http.StatusConflict, "wrong_status")
}

func TestPay_RejectsAnInvoiceVoidedSinceTheApproval(t *testing.T) {
	f := createFixture(t)
	invoiceID := f.createInvoice(t, "500", nil)
	id := f.createApprovedOrder(t, f.buildOrder(invoiceID))
	f.Admin.Post(t, "/invoices/"+invoiceID+"/void", voidReason).RequireOK(t)

	f.postAction(t, id, "pay").RequireError(t, http.StatusUnprocessableEntity, "exceeds_open_amount")
}

func TestPay_PostsOneOrderOnceUnderConcurrency(t *testing.T) {
	f := createFixture(t)
	id := f.createApprovedOrder(t, f.buildOrder().With(apitest.Object{"on_account": "1000"}))

	statusCounts := apitest.SendConcurrently(8, func(int) apitest.Response { return f.postAction(t, id, "pay") })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, statusCounts)
	require.Equal(t, balances{register: "199000.00", supplier: "-1000.00"}, f.getBalances(t))
}

func TestPay_PaysAnInvoiceOfTwoOrdersOnce(t *testing.T) {
	f := createFixture(t)
	body := f.buildOrder(f.createInvoice(t, "50000", nil))

	require.Equal(t, onePaidOneRejected, f.payConcurrently(t, body, body))
	require.Equal(t, balances{register: "150000.00", supplier: "0.00"}, f.getBalances(t))
}

func TestPay_UsesACreditNoteOfTwoOrdersOnce(t *testing.T) {
	f := createFixture(t)
	noteID := f.createInvoice(t, "100", creditNote)
	first, second := f.buildOrder(f.createInvoice(t, "500", nil), noteID), f.buildOrder(f.createInvoice(t, "500", nil), noteID)

	require.Equal(t, onePaidOneRejected, f.payConcurrently(t, first, second))
}

func TestPay_UsesTheCreditOfTwoOrdersOnce(t *testing.T) {
	f := createFixture(t)
	f.createPaidOrder(t, f.buildOrder().With(apitest.Object{"on_account": "300"}))
	credit := apitest.Object{"credit_applied": "300"}
	first, second := f.buildOrder(f.createInvoice(t, "500", nil)), f.buildOrder(f.createInvoice(t, "500", nil))

	require.Equal(t, onePaidOneRejected, f.payConcurrently(t, first.With(credit), second.With(credit)))
	require.Equal(t, balances{register: "199500.00", supplier: "500.00"}, f.getBalances(t))
}

func TestPayOnAccount_FirstCoversDebtThatHasNoInvoice(t *testing.T) {
	f := createFixture(t)
	adjustment := apitest.Object{"amount": "1000", "currency": "ARS", "reason": "Deuda anterior"}
	f.Admin.Post(t, "/suppliers/"+f.supplierID+"/adjust", adjustment).RequireOK(t)

	f.createPaidOrder(t, f.buildOrder().With(apitest.Object{"on_account": "1300"}))

	require.Equal(t, "300.00", f.getCredit(t))
}

func TestVoid_ReversesAPaymentOnceUnderConcurrency(t *testing.T) {
	f := createFixture(t)
	invoiceID := f.createInvoice(t, "121000", nil)
	id := f.createPaidOrder(t, f.buildOrder(invoiceID).With(twoPercentOf100000))

	statusCounts := apitest.SendConcurrently(8, func(int) apitest.Response { return f.postAction(t, id, "void") })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, statusCounts)
	require.Equal(t, balances{register: "200000.00", supplier: "121000.00"}, f.getBalances(t))
	require.Equal(t, "121000.00", f.getOpenAmount(t, invoiceID))
	apitest.RequireVerifiedBalances(t)
}

func TestVoid_WaitsForTheOrderThatAppliedItsCredit(t *testing.T) {
	f := createFixture(t)
	advanceID := f.createPaidOrder(t, f.buildOrder().With(apitest.Object{"on_account": "300"}))
	laterID := f.createPaidOrder(t, f.buildOrder(f.createInvoice(t, "500", nil)).With(apitest.Object{"credit_applied": "1"}))

	response := f.postAction(t, advanceID, "void")

	response.RequireError(t, http.StatusConflict, "credit_in_payment_order")
	require.Equal(t, "2", response.GetString("details.number"))
	f.postAction(t, laterID, "void").RequireOK(t)
	f.postAction(t, advanceID, "void").RequireOK(t)
}

func TestVoidInvoice_WaitsForItsPaidOrder(t *testing.T) {
	f := createFixture(t)
	invoiceID := f.createInvoice(t, "500", nil)
	id := f.createPaidOrder(t, f.buildOrder(invoiceID))

	response := f.Admin.Post(t, "/invoices/"+invoiceID+"/void", voidReason)

	response.RequireError(t, http.StatusConflict, "invoice_in_payment_order")
	require.Equal(t, []string{id, "1"}, response.GetStrings("[existing_id,details.number]"))
	f.postAction(t, id, "void").RequireOK(t)
	f.Admin.Post(t, "/invoices/"+invoiceID+"/void", voidReason).RequireOK(t)
}

func TestPDF_StatesTheInvoicesWithholdingsAndNet(t *testing.T) {
	f := createFixture(t)
	id := f.createPaidOrder(t, f.buildOrder(f.createInvoice(t, "121000", nil)).With(twoPercentOf100000))

	text := apitest.ReadPDFText(t, f.Admin.Get(t, "/payment-orders/"+id+"/pdf").RequireOK(t).Body)

	for _, expected := range []string{"Molinos del Salado", "Factura A 00003-00000001", "Ganancias", "$ 119.000,00"} {
		require.Contains(t, text, expected)
	}
}
