package app_test

import (
	"slices"
	"strconv"
	"testing"

	"hornero/internal/apitest"
)

const (
	presentationFactor = 25
	flourPerBread      = 2
	breadPrice         = 2
	recordDate         = "2026-03-01"
)

// firmFixture is an organization with the records that each kind of posting needs. Its Admin may not overdraw.
type firmFixture struct {
	apitest.Organization
	registerIDs                                                      []string
	flour, bread                                                     apitest.Product
	supplierID, customerID, priceListID, recipeID, productionOrderID string
}

func createFirm(t *testing.T) firmFixture {
	f := firmFixture{Organization: apitest.CreateOrganization(t)}
	permissions := f.Admin.Get(t, "/roles/"+f.FindRoleID(t, "administrator")).RequireOK(t).GetStrings("permissions")
	f.Admin = f.CreateMemberWithPermissions(t, slices.DeleteFunc(permissions, func(permission string) bool {
		return permission == "cash.overdraft"
	})...)

	f.registerIDs = []string{f.CreateRegister(t, "ARS", "0"), f.CreateRegister(t, "ARS", "0"), f.CreateRegister(t, "ARS", "0")}
	f.supplierID = f.Admin.CreateRecord(t, "/suppliers", apitest.Object{
		"company_id": f.CompanyID, "name": "Molinos del Salado S.A.", "tax_id": apitest.SupplierTaxID, "payment_term_days": 30,
	})
	f.customerID = f.Admin.CreateRecord(t, "/customers", apitest.Object{
		"company_id": f.CompanyID, "name": "Almacén", "payment_term_days": 30,
	})
	f.flour, f.bread = f.CreateProduct(t, "Harina", "0"), f.CreateProduct(t, "Pan", "0")
	f.priceListID = f.CreatePriceList(t, "Mayorista")
	f.SetPrice(t, f.priceListID, f.bread, strconv.Itoa(breadPrice))
	f.recipeID = f.Admin.CreateRecord(t, "/recipes", f.buildRecipe())
	f.productionOrderID = f.Admin.CreateRecord(t, "/production-orders", apitest.Object{
		"recipe_id": f.recipeID, "target_qty": "20000",
	})
	return f
}

func (f firmFixture) buildRecipe() apitest.Object {
	lines := []apitest.Object{{"product_id": f.flour.ID, "qty": strconv.Itoa(flourPerBread)}}
	return apitest.Object{"product_id": f.bread.ID, "yield": "1", "lines": lines}
}

func (f firmFixture) buildExpense(t *testing.T, registerID, amount string) apitest.Object {
	return apitest.Object{
		"date": recordDate, "category_id": f.FindCategoryID(t, "out"), "amount": amount,
		"method": "cash", "register_id": registerID, "note": "Nafta",
	}
}

func (f firmFixture) buildPaymentOrder(invoiceID, registerID, amount, withheld string) apitest.Object {
	return apitest.Object{
		"supplier_id": f.supplierID, "register_id": registerID, "invoice_ids": []string{invoiceID},
		"partial_amounts": []apitest.Object{{"invoice_id": invoiceID, "amount": amount}},
		"withholdings":    []apitest.Object{{"kind": "other", "amount": withheld}},
	}
}

func (f firmFixture) buildReceipt(qty string) apitest.Object {
	return apitest.Object{"supplier_id": f.supplierID, "date": recordDate, "lines": []apitest.Object{
		{"product_id": f.flour.ID, "presentation_id": f.flour.PresentationID, "qty": qty, "unit_cost": "900"},
	}}
}

func (f firmFixture) buildProductionReport(qty string) apitest.Object {
	return apitest.Object{"order_id": f.productionOrderID, "date": recordDate, "qty": qty}
}

func (f firmFixture) buildOrder(qty string) apitest.Object {
	return apitest.Object{
		"customer_id": f.customerID, "price_list_id": f.priceListID, "delivery_date": recordDate, "confirm": true,
		"lines": []apitest.Object{{"presentation_id": f.bread.PresentationID, "qty": qty}},
	}
}

func (f firmFixture) buildPayment(orderID, registerID, amount string) apitest.Object {
	return apitest.Object{
		"customer_id": f.customerID, "order_id": orderID, "register_id": registerID,
		"amount": amount, "method": "cash", "date": recordDate,
	}
}
