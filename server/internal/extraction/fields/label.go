package fields

import (
	"regexp"
	"slices"
	"strings"

	"hornero/internal/extraction/layout"
)

// label is text reduced to lower-case words, with the characters that recognition confuses made equal.
type label string

var (
	confusionFolder = strings.NewReplacer("l", "i", "u", "v", "q", "o")
	// Inside a word, a digit is a misread letter: "c6digo", "ingres0s".
	misreadVowelPattern = regexp.MustCompile(`([a-z])[06]([a-z])`)
	// "i.v.a." and "f a c t u r a" are one word.
	spacedLettersPattern = regexp.MustCompile(`\b(?:[a-z][. ]+)+[a-z]\b`)
	nonLetterPattern     = regexp.MustCompile(`[^a-z]+`)
	fillerCellPattern    = regexp.MustCompile(`^[^a-z]*(?:pesos|ars|usd|u\$[sd]|us\$|[a-z]|no|nro)?[^a-z]*$`)
)

func newLabel(text string) label {
	text = misreadVowelPattern.ReplaceAllString(text, "${1}o${2}")
	text = spacedLettersPattern.ReplaceAllStringFunc(text, func(letters string) string {
		return nonLetterPattern.ReplaceAllString(letters, "")
	})
	return label(" " + confusionFolder.Replace(strings.TrimSpace(nonLetterPattern.ReplaceAllString(text, " "))) + " ")
}

// hasAny reports whether the label has one of keywords, which are written without inner spaces.
// A keyword of up to four characters must start a word, and a trailing space makes it end one too.
// A keyword of eight or more tolerates one misread letter.
func (l label) hasAny(keywords ...string) bool {
	compact := strings.ReplaceAll(string(l), " ", "")
	return slices.ContainsFunc(keywords, func(keyword string) bool {
		keyword = confusionFolder.Replace(keyword)
		switch {
		case len(strings.TrimSpace(keyword)) <= 4:
			return strings.Contains(string(l), " "+keyword)
		case len(keyword) < 8:
			return strings.Contains(compact, keyword)
		default:
			return measureSubstringDistance(compact, keyword) <= 1
		}
	})
}

// measureSubstringDistance returns the least edit distance between pattern and any substring of text.
func measureSubstringDistance(text, pattern string) int {
	distances := make([]int, len(text)+1)
	for patternIndex := range len(pattern) {
		diagonal := distances[0]
		distances[0]++
		for textIndex := range len(text) {
			substitution := diagonal
			if text[textIndex] != pattern[patternIndex] {
				substitution++
			}
			diagonal = distances[textIndex+1]
			distances[textIndex+1] = min(substitution, diagonal+1, distances[textIndex]+1)
		}
	}
	return slices.Min(distances)
}

// getLeftText returns the nearest words to the left of span, skipping cells of numbers and currency signs.
// It starts after the last match of previousValue, which belongs to an earlier label in the same cell.
func getLeftText(span layout.Span, previousValue *regexp.Regexp) string {
	const maxLength = 60
	for _, cell := range slices.Backward(strings.Split(span.GetPrefix(), string(layout.CellSeparator))) {
		for _, text := range slices.Backward(previousValue.Split(cell, -1)) {
			if !fillerCellPattern.MatchString(text) {
				return text[max(0, len(text)-maxLength):]
			}
		}
	}
	return ""
}

// getTextAbove returns the text of the cell over span, or "".
func getTextAbove(span layout.Span) string {
	if cell, ok := span.FindCellAbove(); ok {
		return cell.GetText()
	}
	return ""
}

// findCells returns the cells of pages whose label has one of keywords.
func findCells(pages []*layout.Page, keywords ...string) []layout.Span {
	var cells []layout.Span
	for _, page := range pages {
		for _, line := range page.Lines {
			for _, cell := range line.ListCells() {
				if newLabel(cell.GetText()).hasAny(keywords...) {
					cells = append(cells, cell)
				}
			}
		}
	}
	return cells
}
