package extraction

import (
	"context"
	"slices"
	"time"

	"hornero/internal/extraction/fields"
	"hornero/internal/extraction/imaging"
	"hornero/internal/extraction/layout"
	"hornero/internal/extraction/qr"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/poppler"
)

const (
	// renderLongSide is about 200 dpi on A4.
	renderLongSide      = 2400
	maxScannedPageCount = 50
	// minTextWordCount tells a text layer from a scan that a scanning app has stamped.
	minTextWordCount = 12
)

// firstQRDate is when RG 4892 introduced the QR code.
var firstQRDate = calendar.NewDate(2020, time.December, 24)

// pdfReader reads the invoices of one PDF.
type pdfReader struct {
	extractor *Extractor
	document  *poppler.Document
	hints     Hints
	// codes holds the QR code of each page that has been searched, or nil if it has none.
	codes map[int]*qr.Payload
}

func (e *Extractor) extractPDF(ctx context.Context, data []byte, hints Hints) ([]Invoice, error) {
	document, err := poppler.OpenDocument(ctx, data)
	if err != nil {
		return nil, err
	}
	defer document.Close()

	reader := pdfReader{extractor: e, document: document, hints: hints, codes: map[int]*qr.Payload{}}
	pages, err := reader.readPages(ctx)
	if err != nil {
		return nil, err
	}
	if len(pages) == 0 {
		return nil, errNoText
	}

	groups := fields.GroupPagesByInvoice(pages)
	invoices, firstPage := make([]Invoice, len(groups)), 1
	for index, group := range groups {
		// Each invoice runs up to the next one, so that a page with no text is not lost.
		lastPage := document.PageCount
		if index+1 < len(groups) {
			lastPage = groups[index+1][0].Number - 1
		}
		outerPageNumbers := slices.Compact([]int{group[0].Number, findLastOwnPage(pages, group, lastPage)})
		result, err := reader.resolvePages(ctx, group, outerPageNumbers)
		if err != nil {
			return nil, err
		}
		if invoices[index], err = reader.buildInvoice(ctx, result, firstPage, lastPage); err != nil {
			return nil, err
		}
		firstPage = lastPage + 1
	}
	return invoices, nil
}

// findLastOwnPage returns the number of the last page up to lastPage that is in group or has no text. The other
// pages belong to another invoice, as when a file has every ORIGINAL followed by every DUPLICADO.
func findLastOwnPage(pages, group []*layout.Page, lastPage int) int {
	for _, page := range slices.Backward(pages) {
		if page.Number == lastPage && !slices.Contains(group, page) {
			lastPage--
		}
	}
	return lastPage
}

// readPages returns the text layer of each page. When the first page is a scan, every scanned page is recognized.
func (r pdfReader) readPages(ctx context.Context) ([]*layout.Page, error) {
	textPages, err := r.document.ReadPages(ctx, r.document.PageCount)
	if err != nil {
		return nil, err
	}
	isScan := func(page poppler.Page) bool { return len(page.Words) < minTextWordCount }
	if len(textPages) > maxScannedPageCount && isScan(textPages[0]) {
		return nil, errTooManyScannedPages
	}

	var pages []*layout.Page
	for index, textPage := range textPages {
		page := layout.NewPage(index+1, false, convertWords(textPage))
		if isScan(textPages[0]) && isScan(textPage) {
			if page, err = r.recognizePage(ctx, index+1); err != nil {
				return nil, err
			}
		}
		if len(page.Lines) > 0 {
			pages = append(pages, page)
		}
	}
	return pages, nil
}

// buildInvoice returns result as the invoice on pages firstPage to lastPage, with page numbers counted from firstPage.
func (r pdfReader) buildInvoice(ctx context.Context, result Result, firstPage, lastPage int) (Invoice, error) {
	for fieldPath, region := range result.Provenance.Regions {
		region.Page -= firstPage - 1
		result.Provenance.Regions[fieldPath] = region
	}
	result.Provenance.PageCount = lastPage - firstPage + 1

	if result.Provenance.PageCount == r.document.PageCount {
		return Invoice{Result: result}, nil
	}
	splitPDF, err := r.document.CopyPages(ctx, firstPage, lastPage)
	return Invoice{Result: result, SplitPDF: splitPDF}, err
}

// resolvePages adds evidence from outerPageNumbers in order of cost: their QR code, and then, while values are
// missing, their recognized text.
func (r pdfReader) resolvePages(ctx context.Context, pages []*layout.Page, outerPageNumbers []int) (Result, error) {
	evidence := fields.Evidence{Pages: selectOuterPages(pages)}
	result := fields.Resolve(evidence, r.hints)
	if result.IsComplete && result.Fields.Date.Before(firstQRDate) {
		return result, nil
	}

	for _, pageNumber := range outerPageNumbers {
		code, err := r.findCode(ctx, pageNumber)
		if err != nil {
			return Result{}, err
		}
		if code != nil {
			evidence.QR = code
			result = fields.Resolve(evidence, r.hints)
			break
		}
	}

	for _, pageNumber := range outerPageNumbers {
		if result.IsComplete || pages[0].IsRecognized {
			break
		}
		page, err := r.recognizePage(ctx, pageNumber)
		if err != nil {
			return Result{}, err
		}
		evidence.Pages = append(evidence.Pages, page)
		result = fields.Resolve(evidence, r.hints)
	}
	return result, nil
}

// selectOuterPages drops the middle of a long invoice, which holds only items.
func selectOuterPages(pages []*layout.Page) []*layout.Page {
	const countPerEnd = 4
	if len(pages) <= 2*countPerEnd {
		return slices.Clip(pages)
	}
	return slices.Concat(pages[:countPerEnd], pages[len(pages)-countPerEnd:])
}

func (r pdfReader) recognizePage(ctx context.Context, pageNumber int) (*layout.Page, error) {
	rendered, err := r.document.RenderPage(ctx, pageNumber, renderLongSide)
	if err != nil {
		return nil, err
	}
	if _, isSearched := r.codes[pageNumber]; !isSearched {
		r.codes[pageNumber] = qr.ScanPage(rendered)
	}
	return r.extractor.recognizeImage(ctx, rendered, pageNumber)
}

// findCode tries the page's embedded images, then the rendered page. It returns nil when there is no code.
func (r pdfReader) findCode(ctx context.Context, pageNumber int) (*qr.Payload, error) {
	if code, isSearched := r.codes[pageNumber]; isSearched {
		return code, nil
	}
	images, err := r.document.ExtractImages(ctx, pageNumber, qr.IsPlausibleSize)
	if err != nil {
		return nil, err
	}

	var code *qr.Payload
	for _, data := range images {
		if embedded, err := imaging.Decode(data); err == nil && code == nil {
			code = qr.ScanEmbeddedImage(embedded)
		}
	}
	if code == nil {
		rendered, err := r.document.RenderPage(ctx, pageNumber, renderLongSide)
		if err != nil {
			return nil, err
		}
		code = qr.ScanPage(rendered)
	}
	r.codes[pageNumber] = code
	return code, nil
}
