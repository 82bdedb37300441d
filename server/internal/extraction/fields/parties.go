package fields

import (
	"regexp"
	"slices"
	"strings"

	"hornero/internal/extraction/layout"
	"hornero/internal/fiscal"
)

const maxNameLength = 100

var (
	taxIDPattern      = regexp.MustCompile(`(?:^|\D)([235]\d ?[-./]? ?\d\d\.?\d{3}\.?\d{3} ?[-./]? ?\d)(?:\D|$)`)
	longNumberPattern = regexp.MustCompile(`\d{6,}`)
	legalFormPattern  = regexp.MustCompile(
		`[a-z].*\b(?:s\.? ?r\.? ?l|s\.? ?a\.?(?:s|u|i\.?c\.?f?|c\.?i\.?f?)?|s\.h|ltda)\b\.?`)
	nameLabelPattern   = regexp.MustCompile(`^(?:raz.n ?social|empresa|de )[ :]*`)
	nonNameCellPattern = regexp.MustCompile(`[\d@:]|www|^[^a-z]*(?:[a-z][^a-z]*){0,4}$`)
)

// readTaxIDs returns the issuer's and the recipient's tax IDs.
func (r *resolver) readTaxIDs() (supplier, recipient reading[string]) {
	printed := listTaxIDs(r.pages)

	issuerCandidates := r.scoreIssuers(printed)
	supplier = chooseConfirmed(issuerCandidates, r.code.IssuerTaxID, r.barcode.issuerTaxID)
	_, isKnown := r.hints.SupplierNames[supplier.value]
	switch {
	case !supplier.isFound():
	case fiscal.ValidateTaxID(supplier.value) != nil:
		supplier.confidence = confidenceDoubtful
	case supplier.confidence == confidenceUnconfirmed || (isKnown && !supplier.isFromQR):
		// The check digit, or the list of suppliers, confirms the digits.
		supplier.confidence = max(supplier.confidence, confidenceLabelled)
	}

	var recipientCandidates []reading[string]
	for _, candidate := range printed {
		if candidate.value == supplier.value || fiscal.ValidateTaxID(candidate.value) != nil {
			continue
		}
		// A carrier's or a printer's tax ID stands at the foot.
		candidate.score += 3 - 7*candidate.span.GetVerticalPosition()
		if slices.Contains(r.hints.OwnTaxIDs, candidate.value) {
			candidate.score += 10
		}
		recipientCandidates = append(recipientCandidates, candidate)
	}
	return supplier, chooseConfirmed(recipientCandidates, r.code.RecipientTaxID, "")
}

// listTaxIDs returns the numbers that have a valid check digit or a CUIT label.
func listTaxIDs(pages []*layout.Page) []reading[string] {
	var candidates []reading[string]
	for _, match := range layout.FindMatches(pages, taxIDPattern) {
		candidate := reading[string]{value: fiscal.KeepDigits(match.GetText()), span: match.Span}
		isLabelled := newLabel(getLeftText(match.Span, longNumberPattern) + " " + getTextAbove(match.Span)).hasAny("cuit")
		if isLabelled {
			candidate.score++
		}
		if fiscal.ValidateTaxID(candidate.value) == nil {
			candidate.score++
		}
		if candidate.score > 0 {
			candidates = append(candidates, candidate)
		}
	}
	return candidates
}

// scoreIssuers ranks tax IDs by the header that regulations fix: the issuer's comes first, beside its
// start of activities.
func (r *resolver) scoreIssuers(printed []reading[string]) []reading[string] {
	anchors := findCells(r.pages, "actividad", "inicioact", "inicact", "iniact")
	candidates := slices.Clone(printed)
	for index := range candidates {
		candidate := &candidates[index]
		position := candidate.span.GetVerticalPosition()
		candidate.score -= 2 * position
		if slices.ContainsFunc(anchors, func(anchor layout.Span) bool { return candidate.span.MeasureDistance(anchor) < 4 }) {
			candidate.score += 2
		}

		var hasOtherAbove, hasOtherBelow bool
		for _, other := range printed {
			if other.value != candidate.value && other.span.Line.Page == candidate.span.Line.Page {
				hasOtherAbove = hasOtherAbove || (other.span.GetVerticalPosition() < position && !isMisreading(other, *candidate))
				hasOtherBelow = hasOtherBelow || other.span.GetVerticalPosition() < 0.6
			}
		}
		if hasOtherAbove {
			candidate.score -= 2
		} else if hasOtherBelow {
			candidate.score += 2
		}

		if slices.Contains(r.hints.OwnTaxIDs, candidate.value) {
			candidate.score -= 2.5
		}
		if _, isKnown := r.hints.SupplierNames[candidate.value]; isKnown {
			candidate.score += 2
		}
	}
	return candidates
}

// isMisreading reports whether candidate is an invalid near copy of original, as when the gross-income number
// repeats a CUIT that was misread.
func isMisreading(candidate, original reading[string]) bool {
	return fiscal.ValidateTaxID(candidate.value) != nil && measureSubstringDistance(candidate.value, original.value) <= 2
}

// readSupplierName prefers the known supplier's name, since recognition drops accents and logos hide names.
func (r *resolver) readSupplierName(supplier, recipient reading[string]) reading[string] {
	if name, isKnown := r.hints.SupplierNames[supplier.value]; isKnown {
		return reading[string]{value: name, confidence: supplier.confidence}
	}

	var candidates []reading[string]
	for _, page := range r.pages {
		if page.Number != r.pages[0].Number {
			continue
		}
		for _, line := range page.Lines {
			if isRecipientLine(line, supplier.span, recipient.span) {
				break
			}
			for _, cell := range line.ListCells() {
				candidates = append(candidates, scoreName(cell))
			}
		}
	}
	return chooseBest(candidates)
}

// isRecipientLine reports whether line is past the issuer's header.
func isRecipientLine(line *layout.Line, supplier, recipient layout.Span) bool {
	span := line.GetSpan()
	isPastIssuer := supplier.Line != nil && supplier.Line.Page == line.Page && line.Index > supplier.Line.Index+2
	return isPastIssuer || span.GetVerticalPosition() > 0.45 || span.MeasureDistance(recipient) < 1 ||
		newLabel(line.Text).hasAny("senor", "sr ", "sres", "cliente", "apellido")
}

func scoreName(cell layout.Span) reading[string] {
	candidate := reading[string]{score: -cell.GetVerticalPosition()}
	prefix := nameLabelPattern.FindString(cell.GetText())
	if newLabel(cell.GetPrefix()+prefix).hasAny("razonsocial") || strings.HasSuffix(getTextAbove(cell), "social:") {
		candidate.score += 4
	}
	cell.Start += len(prefix)

	legalName := legalFormPattern.FindStringIndex(cell.GetText())
	switch {
	case legalName != nil:
		cell.End = cell.Start + legalName[1]
		candidate.score += 4
	case nonNameCellPattern.MatchString(cell.GetText()) || newLabel(cell.GetText()).hasAny(
		"factura", "original", "plicado", "notade", "responsable", "comprobante", "codigo", "fecha", "cuit", "tique"):
		return reading[string]{score: -1}
	default:
		candidate.score++
	}

	cell.End = min(cell.End, cell.Start+maxNameLength)
	candidate.value, candidate.span = strings.TrimSpace(cell.GetOriginalText()), cell
	return candidate
}
