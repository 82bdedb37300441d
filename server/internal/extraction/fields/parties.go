package fields

import (
	"regexp"
	"slices"
	"strings"

	"hornero/internal/extraction/layout"
	"hornero/internal/fiscal"
)

var (
	// The gross-income number is often a jurisdiction code followed by the CUIT.
	taxIDPattern = regexp.MustCompile(
		`(?:^|\D)(?:9[012]\d)?([235]\d ?[-./]? ?\d\d\.?\d{3}\.?\d{3} ?[-./]? ?\d)(?:\D|$)`)
	longNumberPattern = regexp.MustCompile(`\d{6,}`)
	recipientKeywords = []string{"senor", "sr ", "sres", "cliente", "apellido", "nombre", "destinatario", "titular"}
)

// readTaxIDs returns the issuer's and the recipient's tax IDs.
func (r *resolver) readTaxIDs() (supplier, recipient reading[string]) {
	printed := r.listTaxIDs()

	supplier = chooseConfirmed(r.scoreIssuers(printed), r.qrCode.IssuerTaxID, r.barcode.issuerTaxID)
	switch {
	case !supplier.isFound():
	case fiscal.ValidateTaxID(supplier.value) != nil:
		supplier.confidence = confidenceDoubtful
	case supplier.confidence == confidenceUnconfirmed:
		// The check digit confirms what was recognized.
		supplier.confidence = confidenceLabelled
	}

	var recipientCandidates []reading[string]
	for _, candidate := range printed {
		if candidate.value == supplier.value || fiscal.ValidateTaxID(candidate.value) != nil {
			continue
		}
		// A carrier's or a printer's tax ID stands at the foot.
		candidate.score += 4 - 8*candidate.span.GetVerticalPosition()
		if slices.Contains(r.hints.OwnTaxIDs, candidate.value) {
			candidate.score += 10
		}
		recipientCandidates = append(recipientCandidates, candidate)
	}
	return supplier, chooseConfirmed(recipientCandidates, r.qrCode.RecipientTaxID, "")
}

// listTaxIDs returns the numbers that have a valid check digit or a CUIT label.
func (r *resolver) listTaxIDs() []reading[string] {
	var candidates []reading[string]
	for _, match := range layout.FindMatches(r.pages, taxIDPattern) {
		candidate := reading[string]{value: r.repairTaxID(fiscal.KeepDigits(match.GetText()), match.Span), span: match.Span}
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

// repairTaxID replaces a recognized number that fails its check digit with the only known tax ID one digit away.
func (r *resolver) repairTaxID(taxID string, span layout.Span) string {
	if isFromTextLayer(span) || fiscal.ValidateTaxID(taxID) == nil {
		return taxID
	}
	knownTaxIDs := slices.Clone(r.hints.OwnTaxIDs)
	for knownTaxID := range r.hints.Suppliers {
		knownTaxIDs = append(knownTaxIDs, knownTaxID)
	}
	matches := slices.DeleteFunc(knownTaxIDs, func(known string) bool { return measureSubstringDistance(taxID, known) > 1 })
	if len(matches) == 1 {
		return matches[0]
	}
	return taxID
}

// scoreIssuers ranks tax IDs by the header that regulations fix: the issuer's comes first, beside its start of
// activities, and the recipient's follows a salutation.
func (r *resolver) scoreIssuers(printed []reading[string]) []reading[string] {
	anchors := findCells(r.pages, "inicio", "deactividad", "inicact", "iniact", "iniciacion")
	salutations := slices.DeleteFunc(findCells(r.pages, recipientKeywords...), func(cell layout.Span) bool {
		return cell.GetVerticalPosition() > 0.45
	})
	isBesideAnchor := func(span layout.Span) bool {
		return slices.ContainsFunc(anchors, func(anchor layout.Span) bool { return span.MeasureDistance(anchor) < 4.5 })
	}
	isRecipient := func(candidate reading[string]) bool {
		followsSalutation := slices.ContainsFunc(salutations, func(cell layout.Span) bool {
			rise := candidate.span.GetVerticalPosition() - cell.GetVerticalPosition()
			return cell.Line.Page == candidate.span.Line.Page && rise > -0.01 && rise < 0.2
		})
		return slices.Contains(r.hints.OwnTaxIDs, candidate.value) || (followsSalutation && !isBesideAnchor(candidate.span))
	}

	candidates := slices.Clone(printed)
	for index := range candidates {
		candidate := &candidates[index]
		candidate.score += scoreOrder(*candidate, printed, isRecipient) - 2*candidate.span.GetVerticalPosition()
		if isBesideAnchor(candidate.span) {
			candidate.score += 2
		}
		if isRecipient(*candidate) {
			candidate.score -= 2.5
		}
		if _, isKnown := r.hints.Suppliers[candidate.value]; isKnown {
			candidate.score += 2
		}
		if newLabel(candidate.span.GetPrefix()).hasAny("transport", "imprenta", "impreso") {
			candidate.score -= 3
		}
	}
	return candidates
}

// scoreOrder rewards the first of several tax IDs in a header, and penalizes one that follows a possible issuer's.
func scoreOrder(candidate reading[string], printed []reading[string], isRecipient func(reading[string]) bool) float64 {
	score, position := 0.0, candidate.span.GetVerticalPosition()
	for _, other := range printed {
		if other.value == candidate.value || other.span.Line.Page != candidate.span.Line.Page || isMisreading(other, candidate) {
			continue
		}
		switch otherPosition := other.span.GetVerticalPosition(); {
		case otherPosition < position && !isRecipient(other):
			return -2
		case otherPosition >= position && otherPosition < 0.6:
			score = 2
		}
	}
	return score
}

// isMisreading reports whether candidate is an invalid near copy of original, as when the gross-income number
// repeats a CUIT that was misread.
func isMisreading(candidate, original reading[string]) bool {
	return fiscal.ValidateTaxID(candidate.value) != nil && measureSubstringDistance(candidate.value, original.value) <= 2
}

// findSupplierByName returns the tax ID of the only known supplier whose invoices print name.
func (r *resolver) findSupplierByName(name reading[string]) reading[string] {
	var matches []string
	for taxID, supplier := range r.hints.Suppliers {
		if strings.EqualFold(name.value, supplier.Profile.PrintedName) || strings.EqualFold(name.value, supplier.Name) {
			matches = append(matches, taxID)
		}
	}
	if !name.isFound() || len(matches) != 1 {
		return reading[string]{}
	}
	return reading[string]{value: matches[0], confidence: confidenceUnconfirmed, span: name.span}
}

// recordParties stores both tax IDs and the supplier's name. It reports whether the supplier is identified.
func (r *resolver) recordParties() (isIdentified bool) {
	supplier, recipient := r.readTaxIDs()
	name := r.readPrintedName(supplier.span, recipient.span)
	r.result.Trace.PrintedName = name.value
	if byName := r.findSupplierByName(name); byName.confidence > supplier.confidence {
		supplier = byName
	}

	// The stored name is better than the printed one, since recognition drops accents and logos hide names.
	known, isKnown := r.hints.Suppliers[supplier.value]
	if isKnown {
		r.profile, name.value, name.confidence = known.Profile, known.Name, supplier.confidence
	}

	r.result.Fields.SupplierTaxID = recordReading(r, "supplier_tax_id", supplier)
	r.result.Fields.SupplierName = recordReading(r, "supplier_name", name)
	if recipient.isFound() {
		r.result.Fields.RecipientTaxID = &recipient.value
	}
	return supplier.confidence >= confidenceLabelled && (name.isFound() || isFromTextLayer(supplier.span))
}
