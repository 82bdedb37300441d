// Package extraction turns an invoice file into fields. The stages are separate packages: poppler, ocr and qr
// produce positioned text and the QR payload, layout groups the text into lines, and fields chooses the values.
package extraction

import (
	"context"
	"errors"
	"fmt"
	"image"

	"github.com/gabriel-vasile/mimetype"

	api "hornero/api/documentsapi"
	"hornero/internal/extraction/fields"
	"hornero/internal/extraction/imaging"
	"hornero/internal/extraction/layout"
	"hornero/internal/extraction/qr"
	"hornero/internal/platform/poppler"
)

// Result is what was read from one invoice.
type Result = fields.Result

// Invoice is one of the invoices in a file.
type Invoice struct {
	Result
	// SplitPDF holds the invoice's own pages when the file has several invoices, and is nil otherwise.
	SplitPDF []byte
}

// Hints is what the organization already knows about the parties.
type Hints = fields.Hints

// Recognizer reads the text of an image.
type Recognizer interface {
	RecognizeText(ctx context.Context, page *image.Gray) ([]layout.Fragment, error)
}

// FileError means that the file itself cannot be read, so another attempt would fail too.
type FileError struct {
	Code  api.DocumentFailure
	cause error
}

func (e *FileError) Error() string { return fmt.Sprintf("%s: %v", e.Code, e.cause) }

var (
	errEmptyFile           = errors.New("file has 0 bytes")
	errUnsupportedType     = errors.New("file is not a PDF, JPEG, PNG or WebP")
	errTooManyScannedPages = fmt.Errorf("scanned PDF exceeds the limit of %d pages", maxScannedPageCount)
	errNoText              = errors.New("file has no readable text")
)

var failureCodes = map[error]api.DocumentFailure{
	errEmptyFile:            api.DocumentFailureFileCorrupt,
	errUnsupportedType:      api.DocumentFailureFileTypeUnsupported,
	errTooManyScannedPages:  api.DocumentFailureTooManyScannedPages,
	errNoText:               api.DocumentFailureNoText,
	imaging.ErrCorrupt:      api.DocumentFailureFileCorrupt,
	imaging.ErrTooLarge:     api.DocumentFailureImageTooLarge,
	poppler.ErrCorrupt:      api.DocumentFailureFileCorrupt,
	poppler.ErrEncrypted:    api.DocumentFailureFileEncrypted,
	poppler.ErrTooManyPages: api.DocumentFailureTooManyPages,
}

// Extractor reads invoices. It is safe for concurrent use.
type Extractor struct {
	recognizer Recognizer
}

// NewExtractor returns an extractor that reads photos and scans with recognizer.
func NewExtractor(recognizer Recognizer) *Extractor {
	return &Extractor{recognizer: recognizer}
}

// Extract reads files, which are one PDF or the photos of one invoice's pages. It returns at least one invoice,
// or a *FileError when a file is at fault.
func (e *Extractor) Extract(ctx context.Context, files [][]byte, hints Hints) ([]Invoice, error) {
	invoices, err := e.extractByType(ctx, files, hints)
	if err != nil {
		return nil, classifyError(err)
	}
	return invoices, nil
}

func classifyError(err error) error {
	for cause, code := range failureCodes {
		if errors.Is(err, cause) {
			return &FileError{Code: code, cause: err}
		}
	}
	return err
}

func (e *Extractor) extractByType(ctx context.Context, files [][]byte, hints Hints) ([]Invoice, error) {
	if len(files[0]) == 0 {
		return nil, errEmptyFile
	}
	switch mimetype.Detect(files[0]).String() {
	case "application/pdf":
		return e.extractPDF(ctx, files[0], hints)
	case "image/jpeg", "image/png", "image/webp":
		return e.extractPhotos(ctx, files, hints)
	default:
		return nil, errUnsupportedType
	}
}

func (e *Extractor) extractPhotos(ctx context.Context, files [][]byte, hints Hints) ([]Invoice, error) {
	var evidence fields.Evidence
	for index, data := range files {
		photo, err := imaging.Decode(data)
		if err != nil {
			return nil, err
		}
		page, err := e.recognizeImage(ctx, photo, index+1)
		if err != nil {
			return nil, err
		}
		if len(page.Lines) > 0 {
			evidence.Pages = append(evidence.Pages, page)
		}
		if evidence.QR == nil {
			evidence.QR = qr.ScanPage(photo)
		}
	}
	if len(evidence.Pages) == 0 && evidence.QR == nil {
		return nil, errNoText
	}

	result := fields.Resolve(evidence, hints)
	result.Provenance.PageCount = len(files)
	return []Invoice{{Result: result}}, nil
}

func (e *Extractor) recognizeImage(ctx context.Context, page *image.Gray, pageNumber int) (*layout.Page, error) {
	fragments, err := e.recognizer.RecognizeText(ctx, page)
	if err != nil {
		return nil, fmt.Errorf("recognize page %d: %w", pageNumber, err)
	}
	return layout.NewPage(pageNumber, true, fragments), nil
}
