package apitest

import "testing"

// AgentPaymentDate is the day on which WithholdingAgent.PayOrder pays.
const AgentPaymentDate = "2026-03-10"

// WithholdingAgent is an organization whose company withholds income tax, with a supplier and a register that holds
// ARS 10,000,000.
type WithholdingAgent struct {
	Organization
	SupplierID, RegisterID string
}

// CreateWithholdingAgent creates an agent whose supplier has incomeTaxStatus and regimeCode.
func CreateWithholdingAgent(t testing.TB, incomeTaxStatus string, regimeCode int) WithholdingAgent {
	t.Helper()
	org := CreateOrganization(t)
	org.Admin.Patch(t, "/companies/"+org.CompanyID, Object{"is_withholding_agent": true}).RequireOK(t)
	supplier := Object{"company_id": org.CompanyID, "name": "Molinos del Salado", "tax_id": SupplierTaxID}
	supplierID := org.Admin.CreateRecord(t, "/suppliers", supplier)
	profile := Object{"income_tax_status": incomeTaxStatus, "regime_code": regimeCode}
	org.Admin.Post(t, "/suppliers/"+supplierID+"/tax-profile", profile).RequireOK(t)
	return WithholdingAgent{Organization: org, SupplierID: supplierID, RegisterID: org.CreateRegister(t, "ARS", "10000000")}
}

// BuildOrder returns a payment order to the supplier from the register, with fields.
func (a WithholdingAgent) BuildOrder(fields Object) Object {
	return Object{"supplier_id": a.SupplierID, "register_id": a.RegisterID}.With(fields)
}

// ApproveOrder prepares and approves BuildOrder, and returns its path.
func (a WithholdingAgent) ApproveOrder(t testing.TB, fields Object) string {
	t.Helper()
	path := "/payment-orders/" + a.Admin.CreateRecord(t, "/payment-orders", a.BuildOrder(fields))
	a.Admin.Post(t, path+"/approve", nil).RequireOK(t)
	return path
}

// PayOrder pays ApproveOrder on AgentPaymentDate, accepting the income tax that the server calculates for that day.
func (a WithholdingAgent) PayOrder(t testing.TB, fields Object) Response {
	t.Helper()
	path, payment := a.ApproveOrder(t, fields)+"/pay", Object{"date": AgentPaymentDate}
	response := a.Admin.Post(t, path, payment)
	if response.GetString("code") == "withholding_changed" {
		response = a.Admin.Post(t, path, payment.With(Object{"income_tax_amount": response.GetString("details.amount")}))
	}
	return response.RequireOK(t)
}
