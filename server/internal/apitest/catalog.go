package apitest

import (
	"net/http"
	"strings"
	"testing"
)

// Product identifies a product and its first presentation.
type Product struct {
	ID, PresentationID string
}

// BuildProduct returns a product measured in kg, with the presentation "Bolsa" of factor 25.
func (o Organization) BuildProduct(name string) Object {
	return Object{
		"company_id": o.CompanyID, "name": name, "sku": strings.ToUpper(name), "base_unit": "kg",
		"presentations": []Object{{"name": "Bolsa", "factor": "25"}},
	}
}

// CreateProduct posts BuildProduct with an opening stock.
func (o Organization) CreateProduct(t testing.TB, name, openingStock string) Product {
	t.Helper()
	body := o.BuildProduct(name).With(Object{"opening_stock": Object{"qty": openingStock, "date": "2026-01-01"}})
	product := o.Admin.Post(t, "/products", body).RequireStatus(t, http.StatusCreated)
	return Product{ID: product.GetString("id"), PresentationID: product.GetString("presentations.0.id")}
}

// GetStock returns the stock of product in base units.
func (o Organization) GetStock(t testing.TB, product Product) string {
	t.Helper()
	return o.Admin.Get(t, "/products/"+product.ID).RequireOK(t).GetString("stock")
}

// CreatePriceList creates an empty list in pesos and returns its id.
func (o Organization) CreatePriceList(t testing.TB, name string) string {
	t.Helper()
	return o.Admin.CreateRecord(t, "/price-lists", Object{"company_id": o.CompanyID, "name": name, "currency": "ARS"})
}

// SetPrice prices the first presentation of product and returns the price item's id.
func (o Organization) SetPrice(t testing.TB, listID string, product Product, price string) string {
	t.Helper()
	return o.Admin.CreateRecord(t, "/price-items", Object{
		"list_id": listID, "presentation_id": product.PresentationID, "price": price,
	})
}

// BuildImport uploads content as client and returns the body that imports it into the first company.
func (o Organization) BuildImport(t testing.TB, client Client, kind, content string) Object {
	t.Helper()
	return Object{"company_id": o.CompanyID, "kind": kind, "file_key": client.CreateFile(t, "planilla", []byte(content))}
}

// PreviewImport previews content as the administrator.
func (o Organization) PreviewImport(t testing.TB, kind, content string) Response {
	t.Helper()
	return o.Admin.Post(t, "/spreadsheet-imports/preview", o.BuildImport(t, o.Admin, kind, content))
}

// ImportSpreadsheet imports content as the administrator and requires 201.
func (o Organization) ImportSpreadsheet(t testing.TB, kind, content string) Response {
	t.Helper()
	body := o.BuildImport(t, o.Admin, kind, content)
	return o.Admin.Post(t, "/spreadsheet-imports", body).RequireStatus(t, http.StatusCreated)
}

// ExportSpreadsheet returns the first company's list of kind as an XLSX file.
func (o Organization) ExportSpreadsheet(t testing.TB, client Client, kind string) string {
	t.Helper()
	return string(client.Get(t, "/spreadsheet-exports?kind="+kind+"&company_id="+o.CompanyID).RequireOK(t).Body)
}
