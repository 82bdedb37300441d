// Package fields chooses an invoice's values among the candidates in its text, using labels, check digits,
// the QR code and the arithmetic, and says how far each value can be trusted.
package fields

import (
	"hornero/api/commonapi"
	"hornero/api/documentsapi"
	api "hornero/api/invoicesapi"
	"hornero/internal/extraction/layout"
	"hornero/internal/extraction/qr"
	"hornero/internal/platform/optional"
)

// Evidence is everything that was read from one invoice. A page can appear twice: as text layer and recognized.
type Evidence struct {
	Pages []*layout.Page
	QR    *qr.Payload
}

// Hints is what the organization already knows about the parties.
type Hints struct {
	// OwnTaxIDs are the organization's companies, which are more likely the recipient than the issuer.
	OwnTaxIDs []string
	// SupplierNames maps the tax ID of each known supplier to its name.
	SupplierNames map[string]string
}

// Result is what was read from one invoice.
type Result struct {
	IsInvoice  bool                    `json:"is_invoice"`
	Fields     api.InvoiceFields       `json:"extraction"`
	Confidence documentsapi.Confidence `json:"confidence"`
	// IsComplete is false when recognizing the rendered page could still add or confirm a value.
	IsComplete bool `json:"-"`
}

// resolver holds the evidence of one invoice. code and barcode are zero when the invoice has none.
type resolver struct {
	pages   []*layout.Page
	code    qr.Payload
	barcode barcode
	hints   Hints
	result  Result
}

// Resolve returns the fields of the invoice in evidence. A value that is not found stays absent, with confidence 0.
func Resolve(evidence Evidence, hints Hints) Result {
	r := &resolver{
		pages:   evidence.Pages,
		code:    optional.GetOr(evidence.QR, qr.Payload{}),
		barcode: findBarcode(evidence.Pages),
		hints:   hints,
		result:  Result{Confidence: documentsapi.Confidence{}},
	}
	fields := &r.result.Fields

	supplier, recipient := r.readTaxIDs()
	fields.SupplierTaxID = recordReading(r, "supplier_tax_id", supplier)
	fields.SupplierName = recordReading(r, "supplier_name", r.readSupplierName(supplier, recipient))
	if recipient.isFound() {
		fields.RecipientTaxID = recordReading(r, "recipient_tax_id", recipient)
	}

	number := r.readNumber()
	fields.PointOfSale = recordReading(r, "point_of_sale", replaceValue(number, number.value.pointOfSale))
	fields.Number = recordReading(r, "number", replaceValue(number, number.value.number))

	authorization := r.readAuthorizationCode()
	dates := r.readDates(number.span, authorization.span)
	fields.Date = recordReading(r, "date", dates.issue)
	fields.CAE = recordReading(r, "cae", authorization)
	fields.CAEDue = recordReading(r, "cae_due", dates.authorizationExpiry)
	if dates.paymentDue.isFound() {
		fields.DueDate = recordReading(r, "due_date", dates.paymentDue)
	}

	letter := r.readLetter()
	amounts := r.solveAmounts(letter.value)
	r.recordAmounts(amounts)
	voucher := r.recordVoucher(letter, number.span, authorization.isFound(), len(amounts.base.vatLines) > 0)

	currency := r.readCurrency(amounts.total.span)
	fields.Currency = recordReading(r, "currency", currency)
	if currency.value == commonapi.CurrencyUSD {
		fields.ExchangeRate = recordReading(r, "exchange_rate", r.readExchangeRate())
	}

	r.result.IsInvoice = evidence.QR != nil || r.isInvoice(number, authorization)
	hasAuthorization := !voucher.RequiresAuthorization || (fields.CAE != nil && fields.CAEDue != nil)
	r.result.IsComplete = supplier.confidence >= confidenceLabelled && number.isFound() && dates.issue.isFound() &&
		letter.isFound() && amounts.isBalanced && hasAuthorization
	return r.result
}

// recordReading stores the confidence of a field and returns its value, or nil when it was not found.
func recordReading[T any](r *resolver, fieldName string, chosen reading[T]) *T {
	r.result.Confidence[fieldName] = chosen.confidence
	if !chosen.isFound() {
		return nil
	}
	return &chosen.value
}
