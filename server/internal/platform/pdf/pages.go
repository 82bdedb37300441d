package pdf

import (
	"bytes"
	"context"
	"fmt"
	"io"

	pdfcpu "github.com/pdfcpu/pdfcpu/pkg/api"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"

	"hornero/internal/platform/poppler"
)

// Splitter extracts the pages of one PDF. It is not safe for concurrent use.
type Splitter struct {
	source *model.Context
}

// NewSplitter redraws document first. In the original, a page's resources can reference the text and images of
// every other page, and an extracted page would carry them along unseen.
func NewSplitter(ctx context.Context, document *poppler.Document) (*Splitter, error) {
	redrawn, err := document.CopyPages(ctx, 1, document.PageCount)
	if err != nil {
		return nil, err
	}
	source, err := pdfcpu.ReadAndValidate(ctx, bytes.NewReader(redrawn), model.NewStatelessConfiguration())
	if err != nil {
		return nil, fmt.Errorf("read redrawn PDF: %w", err)
	}
	if source.PageCount != document.PageCount {
		return nil, fmt.Errorf("%w: %d of %d pages were drawn", poppler.ErrCorrupt, source.PageCount, document.PageCount)
	}
	return &Splitter{source: source}, nil
}

// ExtractPage returns a PDF with only the page pageNumber, which counts from 1.
func (s *Splitter) ExtractPage(ctx context.Context, pageNumber int) ([]byte, error) {
	page, err := pdfcpu.ExtractPage(ctx, s.source, pageNumber)
	if err != nil {
		return nil, err
	}
	return io.ReadAll(page)
}

// MergeFiles returns one PDF with the pages of contents in order. Each must come from Render, Splitter or Poppler.
func MergeFiles(ctx context.Context, contents ...[]byte) ([]byte, error) {
	if len(contents) == 1 {
		return contents[0], nil
	}
	readers := make([]io.ReadSeeker, len(contents))
	for index, data := range contents {
		readers[index] = bytes.NewReader(data)
	}

	var output bytes.Buffer
	if err := pdfcpu.MergeRaw(ctx, readers, &output, false, model.NewStatelessConfiguration()); err != nil {
		return nil, fmt.Errorf("merge %d PDF files: %w", len(contents), err)
	}
	return output.Bytes(), nil
}
