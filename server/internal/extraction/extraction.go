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
	errEmptyFile       = errors.New("file has 0 bytes")
	errUnsupportedType = errors.New("file is not a PDF, JPEG, PNG or WebP")
	errNoText          = errors.New("file has no readable text")
)

var failureCodes = map[error]api.DocumentFailure{
	errEmptyFile:            api.DocumentFailureFileCorrupt,
	errUnsupportedType:      api.DocumentFailureFileTypeUnsupported,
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

// Extract reads the invoice in data. It returns a *FileError when the file is at fault.
func (e *Extractor) Extract(ctx context.Context, data []byte, hints Hints) (Result, error) {
	result, err := e.extractByType(ctx, data, hints)
	for cause, code := range failureCodes {
		if errors.Is(err, cause) {
			return Result{}, &FileError{Code: code, cause: err}
		}
	}
	return result, err
}

func (e *Extractor) extractByType(ctx context.Context, data []byte, hints Hints) (Result, error) {
	if len(data) == 0 {
		return Result{}, errEmptyFile
	}
	switch mimetype.Detect(data).String() {
	case "application/pdf":
		return e.extractPDF(ctx, data, hints)
	case "image/jpeg", "image/png", "image/webp":
		return e.extractImage(ctx, data, hints)
	default:
		return Result{}, errUnsupportedType
	}
}

func (e *Extractor) extractImage(ctx context.Context, data []byte, hints Hints) (Result, error) {
	photo, err := imaging.Decode(data)
	if err != nil {
		return Result{}, err
	}
	var evidence fields.Evidence
	if err := e.recognizePage(ctx, photo, 1, &evidence); err != nil {
		return Result{}, err
	}
	return resolveEvidence(evidence, hints)
}

// recognizePage adds the text of an image to evidence, and its QR code if evidence has none.
func (e *Extractor) recognizePage(ctx context.Context, page *image.Gray, pageNumber int, evidence *fields.Evidence) error {
	if evidence.QR == nil {
		if payload, ok := qr.ScanPage(page); ok {
			evidence.QR = &payload
		}
	}
	fragments, err := e.recognizer.RecognizeText(ctx, page)
	if err != nil {
		return fmt.Errorf("recognize page %d: %w", pageNumber, err)
	}
	if len(fragments) > 0 {
		evidence.Pages = append(evidence.Pages, layout.NewPage(pageNumber, true, fragments))
	}
	return nil
}

func resolveEvidence(evidence fields.Evidence, hints Hints) (Result, error) {
	if len(evidence.Pages) == 0 && evidence.QR == nil {
		return Result{}, errNoText
	}
	return fields.Resolve(evidence, hints), nil
}
