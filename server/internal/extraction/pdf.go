package extraction

import (
	"context"
	"math"
	"slices"
	"strings"
	"unicode"

	"hornero/internal/extraction/fields"
	"hornero/internal/extraction/imaging"
	"hornero/internal/extraction/layout"
	"hornero/internal/extraction/qr"
	"hornero/internal/platform/poppler"
)

// renderLongSide is about 200 dpi on A4.
const renderLongSide = 2400

// extractPDF reads the text layer and the QR code, and recognizes rendered pages only when values are missing.
func (e *Extractor) extractPDF(ctx context.Context, data []byte, hints Hints) (Result, error) {
	document, err := poppler.OpenDocument(ctx, data)
	if err != nil {
		return Result{}, err
	}
	defer document.Close()

	textPages, err := document.ReadPages(ctx, document.PageCount)
	if err != nil {
		return Result{}, err
	}
	var evidence fields.Evidence
	for index, textPage := range textPages {
		if fragments := convertWords(textPage); len(fragments) > 0 {
			evidence.Pages = append(evidence.Pages, layout.NewPage(index+1, false, fragments))
		}
	}
	if groups := fields.GroupPagesByInvoice(evidence.Pages); len(groups) > 0 {
		evidence.Pages = groups[0]
	}
	if evidence.QR, err = findPDFCode(ctx, document, 1); err != nil {
		return Result{}, err
	}

	for _, pageNumber := range slices.Compact([]int{1, document.PageCount}) {
		if result := fields.Resolve(evidence, hints); result.IsComplete {
			return result, nil
		}
		rendered, err := document.RenderPage(ctx, pageNumber, renderLongSide)
		if err != nil {
			return Result{}, err
		}
		if err := e.recognizePage(ctx, rendered, pageNumber, &evidence); err != nil {
			return Result{}, err
		}
	}
	return resolveEvidence(evidence, hints)
}

// findPDFCode tries the page's embedded images, then the rendered page. It returns nil when there is no code.
func findPDFCode(ctx context.Context, document *poppler.Document, pageNumber int) (*qr.Payload, error) {
	images, err := document.ExtractImages(ctx, pageNumber, qr.IsPlausibleSize)
	if err != nil {
		return nil, err
	}
	for _, data := range images {
		embedded, err := imaging.Decode(data)
		if err != nil {
			continue
		}
		if payload, ok := qr.ScanEmbeddedImage(embedded); ok {
			return &payload, nil
		}
	}

	rendered, err := document.RenderPage(ctx, pageNumber, renderLongSide)
	if err != nil {
		return nil, err
	}
	if payload, ok := qr.ScanPage(rendered); ok {
		return &payload, nil
	}
	return nil, nil
}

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
			fragment.Characters = append(fragment.Characters,
				layout.Character{Value: value, Box: box, Region: region, Probability: 1})
		}
		fragments = append(fragments, fragment)
	}
	return fragments
}
