package extraction_test

import (
	"bytes"
	"image"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	api "hornero/api/documentsapi"
	"hornero/internal/extraction"
	"hornero/internal/extraction/sample"
)

// requireFailure gives the extractor no recognizer, because a limit must apply before any recognition.
func requireFailure(t *testing.T, expectedCode api.DocumentFailure, file []byte) {
	_, err := extraction.NewExtractor(nil).Extract(t.Context(), [][]byte{file}, extraction.Hints{})

	var fileError *extraction.FileError
	require.ErrorAs(t, err, &fileError)
	require.Equal(t, expectedCode, fileError.Code)
}

func TestExtract_RefusesAnImageAbove65Megapixels(t *testing.T) {
	var file bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	require.NoError(t, encoder.Encode(&file, image.NewGray(image.Rect(0, 0, 10_000, 6_501))))

	requireFailure(t, api.DocumentFailureImageTooLarge, file.Bytes())
}

func TestExtract_RefusesAPDFAbove1000Pages(t *testing.T) {
	pages := slices.Repeat([]sample.Page{sample.ParseGrid("FACTURA")}, 1001)

	requireFailure(t, api.DocumentFailureTooManyPages, renderPDF(t, pages...))
}

func TestExtract_RefusesAScanAbove50Pages(t *testing.T) {
	requireFailure(t, api.DocumentFailureTooManyScannedPages, renderPDF(t, make([]sample.Page, 51)...))
}
