package fields

import (
	"cmp"
	"fmt"

	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/invoicesapi"
	"hornero/internal/money"
)

func convertCents(value cents) money.Amount {
	return money.NewAmount(decimal.New(int64(value), -2))
}

// getConfidence returns the confidence that the arithmetic gives the parts of the solution.
func (s solution) getConfidence() float64 {
	if !s.isBalanced {
		return confidenceDoubtful
	}

	isAllPrinted := s.base.net.isPrinted() || len(s.base.vatLines) == 0
	for _, line := range s.base.vatLines {
		isAllPrinted = isAllPrinted && line.amount.isPrinted()
	}

	switch difference := getDistance(s.sumParts(), s.total.value); {
	case s.isRepaired || difference > 3 || (len(s.base.vatLines) > 0 && !matchesNet(s.base.net.value, s.base.vatLines)):
		return confidenceUnconfirmed
	case difference > 0 || !isAllPrinted:
		// In a text layer no digit can be misread.
		return min(s.total.confidence, getLabelledConfidence(s.total.span))
	case len(s.base.vatLines) == 0:
		return s.total.confidence
	case s.total.confidence == confidenceDoubtful:
		return confidenceUnconfirmed
	default:
		return confidenceConfirmed
	}
}

// recordAmounts stores the amounts of a solution.
func (r *resolver) recordAmounts(s solution) {
	fields, confidence := &r.result.Fields, s.getConfidence()

	total := replaceValue(s.total, convertCents(s.total.value))
	switch {
	case !total.isFound():
	case r.qrCode.Total.IsPositive() && !total.isFromQR:
		total.confidence = confidenceDoubtful
		r.result.Provenance.ConflictingQRTotal = new(money.NewAmount(r.qrCode.Total))
	case s.isBalanced:
		total.confidence = max(total.confidence, confidence)
	case total.confidence < confidenceConfirmed:
		total.confidence = confidenceUnconfirmed
	}
	fields.Total = recordReading(r, "total", total)

	var net reading[money.Amount]
	if s.isBalanced || s.base.net.isPrinted() {
		net = reading[money.Amount]{value: convertCents(s.base.net.value), confidence: confidence, span: s.base.net.span}
	}
	fields.Net = recordReading(r, "net", net)

	vatLines := reading[[]api.VATLine]{value: []api.VATLine{}, confidence: confidence}
	for index, line := range s.base.vatLines {
		r.recordRegion(fmt.Sprintf("vat_lines.%d.amount", index), line.amount.span)
		vatLines.value = append(vatLines.value,
			api.VATLine{Rate: decimal.New(line.rate, -1), Amount: convertCents(line.amount.value)})
	}
	fields.VATLines = recordReading(r, "vat_lines", vatLines)
	r.recordAdditions(s, confidence)
}

func (r *resolver) recordAdditions(s solution, confidence float64) {
	var untaxed, exempt printedAmount
	withholdings := reading[[]api.InvoiceWithholding]{value: []api.InvoiceWithholding{}, confidence: confidence}
	for _, addition := range s.additions {
		switch addition.role {
		case roleUntaxed:
			untaxed.value, untaxed.span = untaxed.value+addition.value, addition.span
		case roleExempt:
			exempt.value, exempt.span = exempt.value+addition.value, addition.span
		default:
			r.recordRegion(fmt.Sprintf("withholdings.%d.amount", len(withholdings.value)), addition.span)
			withholdings.value = append(withholdings.value, buildWithholding(addition, s.base.net.value))
			if addition.kind == "" {
				withholdings.confidence = min(confidence, confidenceUnconfirmed)
			}
		}
	}

	fields := &r.result.Fields
	fields.Withholdings = recordReading(r, "withholdings", withholdings)
	for fieldName, amount := range map[string]printedAmount{"untaxed": untaxed, "exempt": exempt} {
		if amount.value != 0 {
			recordReading(r, fieldName, reading[cents]{confidence: confidence, span: amount.span})
		}
	}
	fields.Untaxed, fields.Exempt = new(convertCents(untaxed.value)), new(convertCents(exempt.value))
}

func buildWithholding(amount printedAmount, net cents) api.InvoiceWithholding {
	kind := amount.kind
	switch {
	case kind != "":
	case amount.role == roleUnknown:
		kind = findColumnTax(amount.span)
	case amount.role == roleTax && getDistance(amount.value, net*3/100) <= 1:
		// The general rate of the VAT perception.
		kind = commonapi.WithholdingKindVAT
	}

	return api.InvoiceWithholding{
		Kind:         cmp.Or(kind, commonapi.WithholdingKindOther),
		Amount:       convertCents(amount.value),
		Jurisdiction: amount.jurisdiction,
	}
}
