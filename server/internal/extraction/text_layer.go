package extraction

import (
	"math"
	"strings"
	"unicode"

	"hornero/internal/extraction/layout"
	"hornero/internal/platform/poppler"
)

// convertWords spreads each word's characters evenly over its box. It drops words of a font with no Unicode
// mapping, and the copies that fake bold type prints.
func convertWords(page poppler.Page) []layout.Fragment {
	var fragments []layout.Fragment
	lastByText := map[string]poppler.Word{}
	for _, word := range page.Words {
		previous, isRepeated := lastByText[word.Text]
		isOverprint := isRepeated && math.Hypot(previous.Left-word.Left, previous.Top-word.Top) < word.Height/5
		if isOverprint || word.Text == "" || word.Height <= 0 || strings.ContainsFunc(word.Text, unicode.IsControl) {
			continue
		}
		lastByText[word.Text] = word

		values := []rune(word.Text)
		characterWidth := word.Width / float64(len(values))
		var fragment layout.Fragment
		for index, value := range values {
			left := word.Left + float64(index)*characterWidth
			box := layout.Box{Left: left, Top: word.Top, Right: left + characterWidth, Bottom: word.Top + word.Height}
			region := layout.Box{
				Left: box.Left / page.Width, Top: box.Top / page.Height,
				Right: box.Right / page.Width, Bottom: box.Bottom / page.Height,
			}
			fragment.Characters = append(fragment.Characters, layout.Character{Value: value, Box: box, Region: region})
		}
		fragments = append(fragments, fragment)
	}
	return fragments
}
