package fields

import (
	"regexp"
	"strings"

	api "hornero/api/invoicesapi"
	"hornero/internal/extraction/layout"
	"hornero/internal/fiscal"
)

// headerEnd is the vertical position above which a voucher prints its title, letter and code.
const headerEnd = 0.33

var (
	voucherCodePattern = regexp.MustCompile(`c[o06]d(?:i?go)?\.?\s?(?:comp|nro|n[o?9]?)?[\s.:]*([\do]{1,3})(?:[^\d-]|$)`)
	titleLetterPattern = regexp.MustCompile(`(?:factura|credito|debito|recibo|\(fce\))[ "']*([abcem])(?:[\s"']|\d{4}|$)`)
	derivedWordPattern = regexp.MustCompile(`factura(?:d[oa]|ci)`)
	soleLetterPattern  = regexp.MustCompile(`(?:^|\t)["']?([abcem])["']?(?:\t|$)`)
)

// voucherTitles are tried in order, since "factura" also occurs in the titles of other vouchers.
var voucherTitles = []struct {
	kind     string
	keywords []string
}{
	{fiscal.KindCreditNote, []string{"notadecredito", "notacredito"}},
	{fiscal.KindDebitNote, []string{"notadedebito", "notadebito"}},
	{fiscal.KindInvoice, []string{"factura", "tique", "liquidaciondeserv"}},
}

// readVoucherCode returns ARCA's code from the QR code, the barcode or the "Cód. 01" under the letter.
func (r *resolver) readVoucherCode() reading[int] {
	var candidates []reading[int]
	for _, match := range layout.FindMatches(r.pages, voucherCodePattern) {
		code := parseInteger(strings.ReplaceAll(match.Groups[0], "o", "0"))
		if _, found := fiscal.FindVoucher(code, "", ""); found && code != 0 && match.GetVerticalPosition() < headerEnd {
			candidates = append(candidates, reading[int]{value: code, score: 5 - 6*match.GetVerticalPosition(), span: match.Span})
		}
	}
	code := chooseConfirmed(candidates, r.qrCode.VoucherCode, r.barcode.voucherCode)
	if _, found := fiscal.FindVoucher(code.value, "", ""); !found {
		return reading[int]{}
	}
	return code
}

func (r *resolver) readLetter() reading[string] {
	var candidates []reading[string]
	for pattern, score := range map[*regexp.Regexp]float64{titleLetterPattern: 6, soleLetterPattern: 5} {
		for _, match := range layout.FindMatches(r.pages, pattern) {
			letter := match.GetOriginalText()
			if position := match.GetVerticalPosition(); position < headerEnd && letter == strings.ToUpper(match.GetText()) {
				candidates = append(candidates, reading[string]{value: letter, score: score - 6*position, span: match.Span})
			}
		}
	}
	letter, code := chooseBest(candidates), r.readVoucherCode()
	if !code.isFound() {
		if !letter.isFound() && r.profile.Letter != "" {
			return reading[string]{value: r.profile.Letter, confidence: confidenceUnconfirmed}
		}
		return letter
	}

	if _, agrees := fiscal.FindVoucher(code.value, letter.value, ""); agrees && letter.isFound() {
		letter.confidence, letter.isFromQR = confidenceConfirmed, code.isFromQR
		return letter
	}
	if letter.confidence > code.confidence {
		letter.confidence = confidenceDoubtful
		return letter
	}
	voucher, _ := fiscal.FindVoucher(code.value, "", "")
	if letter.isFound() && code.confidence < confidenceConfirmed {
		code.confidence = confidenceDoubtful
	}
	return replaceValue(code, voucher.Letter)
}

// readTitle returns the kind that the title names. A title is a short cell of the header, unlike the payment
// terms, which can mention a debit note.
func (r *resolver) readTitle(number layout.Span) reading[string] {
	const maxTitleLength = 58
	var candidates []reading[string]
	titledCells := map[layout.Span]bool{}
	for _, title := range voucherTitles {
		for _, cell := range findCells(r.pages, title.keywords...) {
			if titledCells[cell] || len(cell.GetText()) > maxTitleLength || derivedWordPattern.MatchString(cell.GetText()) {
				continue
			}
			titledCells[cell] = true
			score := 3 - 9*cell.GetVerticalPosition() + max(0, 3-cell.MeasureDistance(number)/3)
			candidates = append(candidates, reading[string]{value: title.kind, score: score, span: cell})
		}
	}
	return chooseBest(candidates)
}

// recordVoucher stores type, kind and voucher_code, and returns the voucher that they name.
func (r *resolver) recordVoucher(letter reading[string], number layout.Span, hasAuthorization, hasVAT bool) fiscal.Voucher {
	if !letter.isFound() && hasVAT {
		letter = reading[string]{value: "A", confidence: confidenceDoubtful}
	} else if letter.value == "A" && letter.confidence == confidenceUnconfirmed && hasVAT {
		letter.confidence = confidenceConfirmed
	}

	kind, code := r.readTitle(number), r.readVoucherCode()
	if !letter.isFound() && kind.isFound() && kind.span.GetText() == "tique" {
		letter = reading[string]{value: "B", confidence: confidenceDoubtful}
	}
	voucher, matchesLetter := fiscal.FindVoucher(code.value, letter.value, "")
	switch {
	case !code.isFound() || !matchesLetter:
		if !kind.isFound() {
			kind = reading[string]{value: fiscal.KindInvoice, confidence: confidenceDoubtful}
		}
		voucher = r.inferVoucher(letter.value, kind, hasAuthorization)
	case kind.value == voucher.Kind:
		kind.confidence, kind.isFromQR = confidenceConfirmed, code.isFromQR
	case code.confidence == confidenceConfirmed || !kind.isFound():
		kind = replaceValue(code, voucher.Kind)
	default:
		kind.confidence = confidenceDoubtful
		voucher = r.inferVoucher(letter.value, kind, hasAuthorization)
	}

	r.result.Fields.Type = recordReading(r, "type", replaceValue(letter, api.InvoiceType(letter.value)))
	r.result.Fields.Kind = recordReading(r, "kind", replaceValue(kind, api.InvoiceKind(kind.value)))
	if letter.isFound() {
		r.result.Fields.VoucherCode = &voucher.Code
	}
	return voucher
}

// inferVoucher finds the code of a voucher that prints none from its title.
func (r *resolver) inferVoucher(letter string, kind reading[string], hasAuthorization bool) fiscal.Voucher {
	var title label
	if kind.span.Line != nil {
		title = newLabel(kind.span.GetPrefix() + kind.span.GetText())
	}

	var codes []int
	switch {
	case title.hasAny("mipyme", "fce"):
		codes = []int{201, 202, 203, 206, 207, 208, 211, 212, 213}
	case title.hasAny("tique") && !title.hasAny("factura", "nota") && !hasAuthorization:
		codes = []int{83}
	case title.hasAny("tique") && !hasAuthorization:
		codes = []int{81, 82, 111, 112, 113, 114, 115, 116, 117}
	case title.hasAny("liquidacion") && !hasAuthorization:
		codes = []int{17, 18}
	}
	for _, code := range append(codes, r.profile.VoucherCode) {
		if voucher, found := fiscal.FindVoucher(code, letter, kind.value); found {
			return voucher
		}
	}
	voucher, _ := fiscal.FindVoucher(0, letter, kind.value)
	return voucher
}

// isInvoice tells a voucher with no QR code from a delivery note, a quote or a transfer receipt.
func (r *resolver) isInvoice(number reading[voucherNumber], authorization reading[string]) bool {
	if len(findCells(r.pages, "novalidocomofactura")) > 0 {
		return false
	}
	hasTitle := r.readTitle(number.span).isFound() || r.readVoucherCode().isFound()
	hasOtherTitle := len(findCells(r.pages, "remito", "presupuesto", "cotizacion", "ordendecompra", "notadepedido")) > 0
	isProForma := !authorization.isFound() && len(findCells(r.pages, "proforma")) > 0
	if isProForma || (hasOtherTitle && !hasTitle && !r.readLetter().isFound()) {
		return false
	}

	indicators := []bool{
		number.isFound(),
		authorization.confidence > confidenceDoubtful,
		hasTitle,
		r.readLetter().isFound(),
		r.result.Fields.SupplierTaxID != nil && r.result.Fields.Total != nil,
	}
	indicatorCount := 0
	for _, isPresent := range indicators {
		if isPresent {
			indicatorCount++
		}
	}
	return indicatorCount >= 3
}
