package app_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/tidwall/gjson"

	"hornero/internal/apitest"
	"hornero/internal/extraction/sample"
)

const receivedVouchersCSV = "Fecha;Tipo;Punto de Venta;Número Desde;Nro. Doc. Emisor;Moneda;IVA;Imp. Total\n" +
	"2026-03-01;11;3;1;30712345671;PES;0;100"

// priorActions bring a new record to the status that an operation needs.
var priorActions = map[string][]string{
	"/orders/{id}/deliver":        {"confirm"},
	"/orders/{id}/dispatch":       {"confirm"},
	"/orders/{id}/record-invoice": {"confirm", "deliver"},
	"/orders/{id}/reopen":         {"confirm"},
	"/orders/{id}/return":         {"confirm", "dispatch"},
	"/orders/{id}/void":           {"confirm", "deliver"},
	"/pay-stubs/{id}/remind":      {"send"},
	"/pay-stubs/{id}/sign":        {"send"},
	"/pay-stubs/{id}/void":        {"send"},
	"/payment-orders/{id}/pay":    {"approve"},
	"/payment-orders/{id}/void":   {"approve", "pay"},
}

// requestSampler builds, from the OpenAPI file, requests that name existing records and so reach their handlers.
type requestSampler struct {
	firmFixture
	// valuesByName holds the properties and parameters whose schema does not imply a usable value.
	valuesByName apitest.Object
	// fieldsByOperation holds the body members that an operation needs beyond, or instead of, its required ones.
	fieldsByOperation map[string]apitest.Object
}

func createRequestSampler(t *testing.T) requestSampler {
	f := createFirm(t)
	invoicePDF, err := sample.RenderPDF(sample.NewInvoice(apitest.CompanyTaxID).BuildPage())
	require.NoError(t, err)
	fileKey := f.Admin.CreateFile(t, "factura.pdf", invoicePDF)
	registerID := f.CreateRegister(t, "ARS", "1000000")
	paymentOrder := f.buildPaymentOrder(f.CreateInvoice(t, apitest.Object{"number": 1}).GetString("id"), registerID, "2", "1")
	orderID := f.Admin.CreateRecord(t, "/orders", f.buildOrder("1000"))
	productImport := f.BuildImport(t, f.Admin, "products", "Nombre\nSal")

	return requestSampler{
		firmFixture: f,
		valuesByName: apitest.Object{
			"org_id": f.ID, "company_id": f.CompanyID, "customer_id": f.customerID, "driver_id": f.Admin.UserID,
			"employee_id": f.CreateEmployee(t, 30111222), "file_key": fileKey, "file_keys": []string{fileKey},
			"list_id": f.priceListID, "presentation_id": f.bread.PresentationID, "product_id": f.flour.ID,
			"recipe_id": f.recipeID, "register_id": registerID, "from_register": registerID, "to_register": f.registerIDs[0],
			"doc_number": "28765432", "period": "2026-03", "hub.mode": "subscribe", "lower_bound": "0",
		},
		fieldsByOperation: map[string]apitest.Object{
			"POST /auth/change-password":        {"current_password": apitest.Password},
			"POST /auth/login":                  {"email": f.Admin.Email, "password": apitest.Password},
			"POST /cash-movements":              f.BuildCashMovement(t, registerID, "in", "1"),
			"POST /channels":                    f.BuildChannel("email"),
			"POST /documents/{id}/approve":      f.BuildInvoice(),
			"POST /expenses":                    {"category_id": f.FindCategoryID(t, "out")},
			"POST /hr-notices":                  {"kind": "advance", "amount": "1"},
			"POST /income-tax-previews":         paymentOrder,
			"POST /invoices":                    f.BuildInvoice(),
			"POST /order-dispatches":            {"orders": []apitest.Object{{"id": orderID}}},
			"POST /orders":                      f.buildOrder("1").With(apitest.Object{"confirm": false}),
			"POST /payment-orders":              paymentOrder,
			"PATCH /payment-orders/{id}":        paymentOrder,
			"POST /payments":                    f.buildPayment(orderID, registerID, "1"),
			"POST /production-reports":          f.buildProductionReport("1"),
			"POST /products/{id}/adjust":        {"qty": "1"},
			"POST /receipts":                    f.buildReceipt("1"),
			"POST /recipes":                     f.buildRecipe(),
			"POST /reconciliations":             {"file_key": f.Admin.CreateFile(t, "recibidos.csv", []byte(receivedVouchersCSV))},
			"POST /spreadsheet-imports":         productImport,
			"POST /spreadsheet-imports/preview": productImport,
			"POST /suppliers":                   {"tax_id": apitest.SecondCompanyTaxID},
			"POST /suppliers/{id}/tax-profile":  {"income_tax_status": "registered", "regime_code": 78},
			"POST /users":                       f.BuildUser(f.FindRoleID(t, "seller")),
		},
	}
}

// createPath returns the path of operation. For "/things/{id}" it first creates a record with POST /things.
func (s requestSampler) createPath(t *testing.T, operation specOperation) string {
	operations := listOperations(t)
	collection, _, hasID := strings.Cut(operation.pathTemplate, "/{id}")
	creation, canCreate := operations["POST "+collection]
	if collection == "/presentations" {
		return operation.buildPath(s.bread.PresentationID)
	}
	if !hasID || !canCreate {
		return operation.buildPath(uuid.NewString())
	}

	id := s.Admin.CreateRecord(t, collection, s.buildBody(creation))
	if collection == "/documents" {
		apitest.WaitUntil(t, func() bool { return s.Admin.Get(t, "/documents/"+id).GetString("status") == "to_review" })
	}
	for _, name := range priorActions[operation.pathTemplate] {
		action := operations["POST "+collection+"/{id}/"+name]
		response := s.Admin.Post(t, action.buildPath(id), s.buildBody(action))
		require.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", name, response.Body)
	}
	return operation.buildPath(id)
}

func (s requestSampler) buildBody(operation specOperation) apitest.Object {
	return s.buildObject(operation.getBodySchema()).With(s.fieldsByOperation[operation.method+" "+operation.pathTemplate])
}

// buildObject returns the required members of schema.
func (s requestSampler) buildObject(schema *openapi3.Schema) apitest.Object {
	schema, object := mergeAllOf(schema), apitest.Object{}
	for _, name := range schema.Required {
		object[name] = s.buildValue(name, schema.Properties[name].Value)
	}
	return object
}

func (s requestSampler) buildValue(name string, schema *openapi3.Schema) any {
	schema = mergeAllOf(schema)
	valuesByFormat := apitest.Object{
		"date": recordDate, "decimal": "1", "email": apitest.GenerateEmail(), "money": "1",
		"tax_id": apitest.SecondCompanyTaxID, "uuid": uuid.NewString(),
	}
	switch {
	case s.valuesByName[name] != nil:
		return s.valuesByName[name]
	case valuesByFormat[schema.Format] != nil:
		return valuesByFormat[schema.Format]
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		return s.buildObject(schema)
	case schema.Type.Is(openapi3.TypeArray):
		return []any{s.buildValue(name, schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeString):
		return "Texto de prueba"
	default:
		return 1
	}
}

func TestSampleBodies_MatchTheirSchemas(t *testing.T) {
	sampler := createRequestSampler(t)

	for name, operation := range listOperations(t) {
		if schema := operation.getBodySchema(); schema != nil {
			encoded, err := json.Marshal(sampler.buildBody(operation))
			require.NoError(t, err)

			require.NoError(t, schema.VisitJSON(gjson.ParseBytes(encoded).Value()), "add %s to fieldsByOperation", name)
		}
	}
}
