// Package fields chooses an invoice's values among the candidates in its text, using labels, check digits,
// the QR code and the arithmetic, and says how far each value can be trusted.
package fields

import (
	"math"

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
	// Suppliers are the known suppliers by tax ID.
	Suppliers map[string]KnownSupplier
}

// KnownSupplier is a supplier of the organization.
type KnownSupplier struct {
	Name    string
	Profile Profile
}

// Result is what was read from one invoice. Its JSON is the output of `hornero extract`.
type Result struct {
	IsInvoice  bool                    `json:"is_invoice"`
	Fields     api.InvoiceFields       `json:"extraction"`
	Confidence documentsapi.Confidence `json:"confidence"`
	Provenance documentsapi.Provenance `json:"-"`
	Trace      Trace                   `json:"-"`
	// IsComplete is false when recognizing the rendered page could still add or confirm a value.
	IsComplete bool `json:"-"`
}

// resolver holds the evidence of one invoice. qrCode, barcode and profile are zero when there is none.
type resolver struct {
	pages   []*layout.Page
	qrCode  qr.Payload
	barcode barcode
	hints   Hints
	profile Profile
	result  Result
}

// Resolve returns the fields of the invoice in evidence. A value that is not found stays absent, with confidence 0.
func Resolve(evidence Evidence, hints Hints) Result {
	r := &resolver{
		pages:   evidence.Pages,
		qrCode:  optional.GetOr(evidence.QR, qr.Payload{}),
		barcode: findBarcode(evidence.Pages),
		hints:   hints,
		result: Result{
			Confidence: documentsapi.Confidence{},
			Provenance: documentsapi.Provenance{Regions: map[string]documentsapi.PageRegion{}, QRFields: []string{}},
		},
	}
	fields := &r.result.Fields
	isSupplierIdentified := r.recordParties()

	number := r.readNumber()
	fields.PointOfSale = recordReading(r, "point_of_sale", replaceValue(number, number.value.pointOfSale))
	fields.Number = recordReading(r, "number", replaceValue(number, number.value.number))

	authorization := r.readAuthorizationCode()
	dates := r.readDates(number.span, authorization.span)
	fields.Date = recordReading(r, "date", dates.issue)
	if dates.paymentDue.confidence > confidenceDoubtful {
		fields.DueDate = recordReading(r, "due_date", dates.paymentDue)
	}

	letter := r.readLetter()
	amounts := r.solveAmounts(letter.value)
	r.recordAmounts(amounts)

	voucher := r.recordVoucher(letter, number.span, authorization.isFound(), len(amounts.base.vatLines) > 0)
	needsAuthorization := voucher.RequiresAuthorization || authorization.isFound()
	if needsAuthorization {
		fields.CAE = recordReading(r, "cae", authorization)
		fields.CAEDue = recordReading(r, "cae_due", dates.authorizationExpiry)
	}

	currency := r.readCurrency(amounts.total.span)
	fields.Currency = recordReading(r, "currency", currency)
	if currency.value == commonapi.CurrencyUSD {
		fields.ExchangeRate = recordReading(r, "exchange_rate", r.readExchangeRate())
	}

	r.result.IsInvoice = evidence.QR != nil || r.isInvoice(number, authorization)
	r.result.IsComplete = isSupplierIdentified && number.isFound() && dates.issue.isFound() && letter.isFound() &&
		amounts.getConfidence() > confidenceDoubtful && (!needsAuthorization || (fields.CAE != nil && fields.CAEDue != nil))
	return r.result
}

// recordReading stores the confidence and the source of a field, and returns its value, or nil if it was not found.
func recordReading[T any](r *resolver, fieldName string, chosen reading[T]) *T {
	r.result.Confidence[fieldName] = chosen.confidence
	if !chosen.isFound() {
		return nil
	}
	r.recordRegion(fieldName, chosen.span)
	if chosen.isFromQR && chosen.confidence == confidenceConfirmed {
		r.result.Provenance.QRFields = append(r.result.Provenance.QRFields, fieldName)
	}
	return &chosen.value
}

func (r *resolver) recordRegion(fieldPath string, span layout.Span) {
	if span.Line == nil {
		return
	}
	roundFraction := func(value float64) float64 { return math.Round(10_000*max(0, min(1, value))) / 10_000 }
	region := span.GetRegion()
	r.result.Provenance.Regions[fieldPath] = documentsapi.PageRegion{
		Page:   span.Line.Page.Number,
		Left:   roundFraction(region.Left),
		Top:    roundFraction(region.Top),
		Right:  roundFraction(region.Right),
		Bottom: roundFraction(region.Bottom),
	}
}
