package fields

import (
	"regexp"

	"hornero/internal/extraction/layout"
	"hornero/internal/fiscal"
)

type voucherNumber struct {
	pointOfSale int
	number      int
}

const pointOfSaleLabel = `(?:p(?:un)?to\.? ?(?:de)? ?v(?:en)?ta|\bp\. ?v\b)\D{0,10}`

var numberFormats = []struct {
	pattern *regexp.Regexp
	score   float64
}{
	// ARCA's own layout and tiques: "Punto de Venta: 00003  Comp. Nro: 00000045", "P.V. 0003 Nro. T. 00000045".
	{regexp.MustCompile(pointOfSaleLabel + `(\d{1,5})\D{2,22}(\d{1,8})(?:\D|$)`), 5},
	{regexp.MustCompile(`(?:^|\D)(\d{4,5})\s?[-/]\s?(\d{8})(?:[^\d-]|$)`), 3},
	{regexp.MustCompile(`(?:^|\D)(0\d{3,4})[\s.]?(0\d{7})(?:\D|$)`), 1.5},
	{regexp.MustCompile(`(?:^|\s)(?:[abcm]|no|nro)[\s.:-]+(\d{1,5})\s?[\s-]\s?(\d{3,8})(?:\s|$)`), 0.5},
}

var (
	trailingPointOfSalePattern = regexp.MustCompile(pointOfSaleLabel + `(\d{1,5})$`)
	labelledNumberPattern      = regexp.MustCompile(`(?:nr[o0]|numero|no)\D{0,8}(\d{8})(?:\D|$)`)
	numberSignPattern          = regexp.MustCompile(`(?:^|[^a-z])(?:n[o?9]?|nro|num|numero|[abcm])[^a-z\d]*$`)
	authorizationCodePattern   = regexp.MustCompile(`(?:^|\D)(\d{14}|\d{4}[ -]\d{10}|\d{13}-\d)(?:\D|$)`)
	authorizationLabelPattern  = regexp.MustCompile(
		`(?:^|[^a-z])c[. ]*a[. ]*(?:e[. ]*a?|[il1])[. ]*(?:n[a-z]{0,5})?(?:[^a-z]|$)`)
)

func (r *resolver) readNumber() reading[voucherNumber] {
	var stated voucherNumber
	if r.qrCode.PointOfSale != 0 && r.qrCode.Number != 0 {
		stated = voucherNumber{r.qrCode.PointOfSale, r.qrCode.Number}
	}
	candidates := listNumbers(r.pages)
	for index := range candidates {
		if candidates[index].value.pointOfSale == r.barcode.pointOfSale {
			candidates[index].score++
		}
	}
	return chooseConfirmed(candidates, stated, voucherNumber{})
}

func listNumbers(pages []*layout.Page) []reading[voucherNumber] {
	var candidates []reading[voucherNumber]
	for _, format := range numberFormats {
		for _, match := range layout.FindMatches(pages, format.pattern) {
			value := voucherNumber{parseInteger(match.Groups[0]), parseInteger(match.Groups[1])}
			if value.pointOfSale == 0 || value.number == 0 {
				continue
			}

			score := format.score + 1 - 5*match.GetVerticalPosition()
			leftLabel := newLabel(getLeftText(match.Span, longNumberPattern))
			switch {
			case leftLabel.hasAny("remito", "pedido", "ped ", "oc ", "orden", "ref", "asociad",
				"brutos", "iibb", "tel", "cliente"):
				score -= 5
			case leftLabel.hasAny("factura", "comprobante") || numberSignPattern.MatchString(match.GetPrefix()):
				score += 1.5
			}
			candidates = append(candidates, reading[voucherNumber]{value: value, score: score, span: match.Span})
		}
	}
	return append(candidates, listTwoLineNumbers(pages)...)
}

// listTwoLineNumbers finds a point of sale that ends its line, with the number on the next, as narrow tiques print.
func listTwoLineNumbers(pages []*layout.Page) []reading[voucherNumber] {
	var candidates []reading[voucherNumber]
	for _, first := range layout.FindMatches(pages, trailingPointOfSalePattern) {
		for _, second := range layout.FindMatches([]*layout.Page{first.Line.Page}, labelledNumberPattern) {
			value := voucherNumber{parseInteger(first.Groups[0]), parseInteger(second.Groups[0])}
			if second.Line.Index == first.Line.Index+1 && value.pointOfSale != 0 && value.number != 0 {
				candidates = append(candidates, reading[voucherNumber]{value: value, score: 4, span: second.Span})
			}
		}
	}
	return candidates
}

// GroupPagesByInvoice starts a new group at each page whose header has another voucher number.
// Copies (ORIGINAL, DUPLICADO) and continuation pages stay with their invoice.
func GroupPagesByInvoice(pages []*layout.Page) [][]*layout.Page {
	var groups [][]*layout.Page
	groupIndexes, currentIndex := map[voucherNumber]int{}, 0
	for _, page := range pages {
		if number := chooseBest(listNumbers([]*layout.Page{page})); number.score >= clearScore && hasVoucherTitle(page) {
			if _, isKnown := groupIndexes[number.value]; !isKnown {
				groupIndexes[number.value] = len(groupIndexes)
			}
			currentIndex = groupIndexes[number.value]
		}
		if currentIndex == len(groups) {
			groups = append(groups, nil)
		}
		groups[currentIndex] = append(groups[currentIndex], page)
	}
	return groups
}

// hasVoucherTitle tells an invoice's page from an annex with a number of its own, such as a delivery note.
func hasVoucherTitle(page *layout.Page) bool {
	pages := []*layout.Page{page}
	return len(findCells(pages, "novalidocomofactura")) == 0 &&
		len(findCells(pages, "factura", "notade", "tique", "liquidacion", "cae")) > 0
}

// readAuthorizationCode returns the CAE, CAEA or CAI.
func (r *resolver) readAuthorizationCode() reading[string] {
	var candidates []reading[string]
	for _, match := range layout.FindMatches(r.pages, authorizationCodePattern) {
		candidate := reading[string]{value: fiscal.KeepDigits(match.GetText()), score: -1, span: match.Span}
		leftText := getLeftText(match.Span, longNumberPattern)
		switch {
		case candidate.value[0] == '0' || newLabel(leftText).hasAny("cesp", "pago", "cuenta", "cliente"):
		case authorizationLabelPattern.MatchString(leftText) || authorizationLabelPattern.MatchString(getTextAbove(match.Span)):
			candidate.score = 4
		case match.GetVerticalPosition() > 0.75:
			candidate.score = 0
		}
		candidates = append(candidates, candidate)
	}

	best := chooseConfirmed(candidates, r.qrCode.AuthorizationCode, r.barcode.authorizationCode)
	if best.confidence == confidenceUnconfirmed {
		// Barcode digits that were only partly read still repeat the code.
		if len(layout.FindMatches(r.pages, regexp.MustCompile(`\d{4}`+best.value))) > 0 {
			best.confidence = confidenceConfirmed
		}
	}
	return best
}
