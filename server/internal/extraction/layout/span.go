package layout

import (
	"math"
	"regexp"
	"strings"
)

// Span is the bytes Start to End of a line. Geometry needs a span that is not empty.
type Span struct {
	Line       *Line
	Start, End int
}

// Match is one match of a pattern. Groups[i] is the text of capture group i+1.
type Match struct {
	// Span covers the capture groups, or the whole match when the pattern has none.
	Span
	Groups []string
}

// FindMatches returns every match of pattern in pages, in reading order. The search resumes after the last
// capture group, so a delimiter that ends one match can start the next.
func FindMatches(pages []*Page, pattern *regexp.Regexp) []Match {
	var matches []Match
	for _, page := range pages {
		for _, line := range page.Lines {
			for offset := 0; offset < len(line.Text); {
				indexes := pattern.FindStringSubmatchIndex(line.Text[offset:])
				if indexes == nil {
					break
				}
				match := buildMatch(line, offset, indexes)
				matches = append(matches, match)
				offset = max(match.End, offset+1)
			}
		}
	}
	return matches
}

func buildMatch(line *Line, offset int, indexes []int) Match {
	match := Match{Span: Span{line, offset + indexes[0], offset + indexes[1]}}
	hasGroup := false
	for index := 2; index < len(indexes); index += 2 {
		if indexes[index] < 0 {
			match.Groups = append(match.Groups, "")
			continue
		}
		start, end := offset+indexes[index], offset+indexes[index+1]
		match.Groups = append(match.Groups, line.Text[start:end])
		if !hasGroup {
			match.Start, hasGroup = start, true
		}
		match.End = end
	}
	return match
}

// GetSpan returns the whole line.
func (l *Line) GetSpan() Span { return Span{l, 0, len(l.Text)} }

// ListCells splits the line at its wide gaps.
func (l *Line) ListCells() []Span {
	var cells []Span
	start := 0
	for text := range strings.SplitSeq(l.Text, string(CellSeparator)) {
		if text != "" {
			cells = append(cells, Span{l, start, start + len(text)})
		}
		start += len(text) + 1
	}
	return cells
}

// GetText returns the folded text.
func (s Span) GetText() string { return s.Line.Text[s.Start:s.End] }

// GetPrefix returns the folded text of the line before the span.
func (s Span) GetPrefix() string { return s.Line.Text[:s.Start] }

// GetSuffix returns the folded text of the line after the span.
func (s Span) GetSuffix() string { return s.Line.Text[s.End:] }

// GetOriginalText returns the text as printed, with its case and accents.
func (s Span) GetOriginalText() string {
	var text strings.Builder
	for _, character := range s.Line.Characters[s.Start:s.End] {
		text.WriteRune(character.Value)
	}
	return text.String()
}

// GetBox returns the span's bounds on the upright page.
func (s Span) GetBox() Box {
	return s.Line.Characters[s.Start].Box.Union(s.Line.Characters[s.End-1].Box)
}

// GetRegion returns the span's bounds on the page as a viewer shows it.
func (s Span) GetRegion() Box {
	return s.Line.Characters[s.Start].Region.Union(s.Line.Characters[s.End-1].Region)
}

// GetTextHeight returns the height of the span's first character.
func (s Span) GetTextHeight() float64 { return s.Line.Characters[s.Start].Box.Height() }

// GetVerticalPosition returns 0 for the top of the page's text and 1 for its bottom.
func (s Span) GetVerticalPosition() float64 {
	bounds := s.Line.Page.Bounds
	return (s.GetBox().CenterY() - bounds.Top) / bounds.Height()
}

// MeasureDistance returns the gap to other in text heights. A horizontal gap counts a quarter, because
// related values share rows. Spans of different pages are infinitely far apart.
func (s Span) MeasureDistance(other Span) float64 {
	if other.Line == nil || s.Line.Page != other.Line.Page {
		return math.Inf(1)
	}
	box, otherBox := s.GetBox(), other.GetBox()
	horizontalGap := max(0, box.Left-otherBox.Right, otherBox.Left-box.Right)
	return math.Hypot(horizontalGap/4, box.CenterY()-otherBox.CenterY()) / s.GetTextHeight()
}

// FindCellAbove returns the nearest cell that stands over the span, within a few lines.
func (s Span) FindCellAbove() (Span, bool) { return s.findVerticalNeighbour(-1) }

// FindCellBelow returns the nearest cell that stands under the span, within a few lines.
func (s Span) FindCellBelow() (Span, bool) { return s.findVerticalNeighbour(1) }

func (s Span) findVerticalNeighbour(direction float64) (Span, bool) {
	const maxLineOffset, maxRise, maxSidewaysGap = 8, 4.0, 1.5
	box, height, lines := s.GetBox(), s.GetTextHeight(), s.Line.Page.Lines

	best, bestCost := Span{}, math.Inf(1)
	for _, line := range lines[max(0, s.Line.Index-maxLineOffset):min(len(lines), s.Line.Index+maxLineOffset)] {
		if line == s.Line {
			continue
		}
		for _, cell := range line.ListCells() {
			cellBox := cell.GetBox()
			rise := direction * (cellBox.CenterY() - box.CenterY()) / height
			gap := max(0, box.Left-cellBox.Right, cellBox.Left-box.Right) / height
			cost := rise + 2*gap + 0.05*math.Abs(cellBox.CenterX()-box.CenterX())/height
			if rise > 0.5 && rise < maxRise && gap < maxSidewaysGap && cost < bestCost {
				best, bestCost = cell, cost
			}
		}
	}
	return best, best.Line != nil
}
