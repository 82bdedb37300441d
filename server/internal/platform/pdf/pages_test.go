package pdf_test

import (
	"bytes"
	"compress/zlib"
	"fmt"
	"io"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hornero/internal/platform/pdf"
	"hornero/internal/platform/poppler"
)

var streamPattern = regexp.MustCompile(`(?s)\bstream\r?\n(.*?)endstream`)

// buildPixels returns the 8 × 8 gray image of a page, whose bytes spell the page's number.
func buildPixels(pageNumber int) string {
	return strings.Repeat(fmt.Sprintf("PIXELS-%d", pageNumber), 8)
}

// buildSharedResourcesPDF returns 3 pages, each with a text and an image inside a form. All pages and forms share
// one resource dictionary. Poppler rebuilds the missing cross-reference table.
func buildSharedResourcesPDF() []byte {
	var objects, pageReferences, resources strings.Builder
	writeStream := func(number int, entries, content string) {
		fmt.Fprintf(&objects, "%d 0 obj\n<<%s/Length %d>>\nstream\n%s\nendstream\nendobj\n",
			number, entries, len(content), content)
	}
	for page := 1; page <= 3; page++ {
		first := 10 * page
		fmt.Fprintf(&pageReferences, "%d 0 R ", first)
		fmt.Fprintf(&resources, "/Im%d %d 0 R/Fm%d %d 0 R", page, first+2, page, first+3)
		fmt.Fprintf(&objects, "%d 0 obj\n<</Type/Page/Parent 2 0 R/Contents %d 0 R/Resources 3 0 R>>\nendobj\n", first, first+1)
		writeStream(first+1, "", fmt.Sprintf("/Fm%d Do", page))
		writeStream(first+2, "/Subtype/Image/Width 8/Height 8/ColorSpace/DeviceGray/BitsPerComponent 8", buildPixels(page))
		writeStream(first+3, "/Subtype/Form/BBox[0 0 595 842]/Resources 3 0 R",
			fmt.Sprintf("BT /F1 12 Tf 50 700 Td (777000%d) Tj ET 80 0 0 80 50 500 cm /Im%d Do", page, page))
	}
	return []byte("%PDF-1.4\n1 0 obj\n<</Type/Catalog/Pages 2 0 R>>\nendobj\n" +
		"2 0 obj\n<</Type/Pages/MediaBox[0 0 595 842]/Count 3/Kids[" + pageReferences.String() + "]>>\nendobj\n" +
		"3 0 obj\n<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>/XObject<<" +
		resources.String() + ">>>>\nendobj\n" +
		objects.String() + "trailer\n<</Root 1 0 R>>\n%%EOF\n")
}

// inflateStreams returns data followed by the content of each of its compressed streams.
func inflateStreams(t *testing.T, data []byte) string {
	content := bytes.NewBuffer(bytes.Clone(data))
	for _, match := range streamPattern.FindAllSubmatch(data, -1) {
		if reader, err := zlib.NewReader(bytes.NewReader(match[1])); err == nil {
			_, err := io.Copy(content, reader)
			require.NoError(t, err)
		}
	}
	return content.String()
}

func TestExtractPage_HoldsNoTextOrImageOfOtherPages(t *testing.T) {
	document, err := poppler.OpenDocument(t.Context(), buildSharedResourcesPDF())
	require.NoError(t, err)
	defer document.Close()
	splitter, err := pdf.NewSplitter(t.Context(), document)
	require.NoError(t, err)

	for extracted := 1; extracted <= 3; extracted++ {
		data, err := splitter.ExtractPage(t.Context(), extracted)
		require.NoError(t, err)

		content := inflateStreams(t, data)
		for page := 1; page <= 3; page++ {
			hasText := strings.Contains(content, fmt.Sprintf("777000%d", page))
			hasImage := strings.Contains(content, buildPixels(page))
			assert.Equal(t, page == extracted, hasText, "text of page %d in page %d", page, extracted)
			assert.Equal(t, page == extracted, hasImage, "image of page %d in page %d", page, extracted)
		}
	}
}
