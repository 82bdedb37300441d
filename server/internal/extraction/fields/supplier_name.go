package fields

import (
	"regexp"
	"strings"

	"hornero/internal/extraction/layout"
)

const maxNameLength = 100

var (
	legalFormPattern = regexp.MustCompile(
		`[a-z].*\b(?:s\.? ?r\.? ?l|s\.? ?a\.?(?:s|u|i\.?c\.?f?|c\.?i\.?f?)?|s\.h|ltda)\b\.?`)
	nameLabelPattern   = regexp.MustCompile(`^(?:raz.n ?social|empresa ?:|de )[ :]*`)
	nonNameCellPattern = regexp.MustCompile(`[\d@:]|www|^[^a-z]*(?:[a-z][^a-z]*){0,4}$`)
)

// readPrintedName returns the issuer's name from the header. A text layer without the issuer's tax ID is ignored:
// its header is an image, and the first name in it is the recipient's.
func (r *resolver) readPrintedName(supplier, recipient layout.Span) reading[string] {
	var candidates []reading[string]
	for _, page := range r.pages {
		if page.Number != r.pages[0].Number || (!page.IsRecognized && !isFromTextLayer(supplier)) {
			continue
		}
		for _, line := range page.Lines {
			if isPastIssuerHeader(line, supplier, recipient) {
				break
			}
			for _, cell := range line.ListCells() {
				candidates = append(candidates, scoreName(cell))
			}
		}
	}
	return chooseBest(candidates)
}

func isPastIssuerHeader(line *layout.Line, supplier, recipient layout.Span) bool {
	span := line.GetSpan()
	isPastTaxID := supplier.Line != nil && supplier.Line.Page == line.Page && line.Index > supplier.Line.Index+2
	return isPastTaxID || span.GetVerticalPosition() > 0.45 || span.MeasureDistance(recipient) < 1 ||
		newLabel(line.Text).hasAny(recipientKeywords...)
}

func scoreName(cell layout.Span) reading[string] {
	// The issuer's name stands at the top left.
	bounds := cell.Line.Page.Bounds
	candidate := reading[string]{score: -cell.GetVerticalPosition() - (cell.GetBox().Left-bounds.Left)/bounds.Width()}

	prefix := nameLabelPattern.FindString(cell.GetText())
	followsLabel := strings.HasSuffix(strings.TrimRight(cell.GetPrefix()+prefix, " :\t"), "social")
	if followsLabel || strings.HasSuffix(getTextAbove(cell), "social:") {
		candidate.score += 4
	}
	cell.Start += len(prefix)

	legalName := legalFormPattern.FindStringIndex(cell.GetText())
	switch {
	case legalName != nil:
		cell.End = cell.Start + legalName[1]
		candidate.score += 4
	case nonNameCellPattern.MatchString(cell.GetText()) || newLabel(cell.GetText()).hasAny("factura", "original", "plicado",
		"credito", "debito", "responsable", "comprobante", "codigo", "fecha", "cuit", "tique", "numero"):
		return reading[string]{score: -1}
	default:
		candidate.score += 1.5
	}

	cell.End = min(cell.End, cell.Start+maxNameLength)
	candidate.value, candidate.span = strings.TrimSpace(cell.GetOriginalText()), cell
	return candidate
}
