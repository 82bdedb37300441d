package extraction

import (
	"context"
	"image"

	"github.com/gabriel-vasile/mimetype"

	"hornero/internal/extraction/imaging"
	"hornero/internal/platform/poppler"
)

const previewLongSide = 2000

// RenderPageImage returns a page of a PDF, or a photo, in the frame that Provenance regions refer to.
func RenderPageImage(ctx context.Context, data []byte, pageNumber int) (*image.Gray, error) {
	if !mimetype.Detect(data).Is("application/pdf") {
		photo, err := imaging.Decode(data)
		if err != nil {
			return nil, classifyError(err)
		}
		return imaging.ResizeLongSide(photo, min(previewLongSide, max(photo.Rect.Dx(), photo.Rect.Dy()))), nil
	}

	document, err := poppler.OpenDocument(ctx, data)
	if err != nil {
		return nil, classifyError(err)
	}
	defer document.Close()
	page, err := document.RenderPage(ctx, pageNumber, previewLongSide)
	return page, classifyError(err)
}
