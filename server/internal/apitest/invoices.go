package apitest

import (
	"net/http"
	"testing"
)

// BuildInvoice returns the fields of invoice A 00003-00000045: net 100,000.00, VAT 21,000.00, total 121,000.00.
func (o Organization) BuildInvoice() Object {
	return Object{
		"company_id":      o.CompanyID,
		"supplier_tax_id": SupplierTaxID,
		"supplier_name":   "Molinos del Salado S.A.",
		"kind":            "invoice",
		"type":            "A",
		"point_of_sale":   3,
		"number":          45,
		"date":            "2026-03-01",
		"currency":        "ARS",
		"net":             "100000.00",
		"vat_lines":       []Object{{"rate": "21", "amount": "21000.00"}},
		"withholdings":    []Object{},
		"total":           "121000.00",
		"cae":             "76091234567890",
		"cae_due":         "2026-03-11",
	}
}

// CreateInvoice posts BuildInvoice with overrides and returns the invoice.
func (o Organization) CreateInvoice(t testing.TB, overrides Object) Response {
	t.Helper()
	return o.Admin.Post(t, "/invoices", o.BuildInvoice().With(overrides)).RequireStatus(t, http.StatusCreated)
}

// GetSupplierBalance returns what is owed to a supplier in pesos.
func (o Organization) GetSupplierBalance(t testing.TB, supplierID string) string {
	t.Helper()
	return o.Admin.Get(t, "/suppliers/"+supplierID).RequireOK(t).GetString("balances.ARS")
}
