package apitest

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/platform/poppler"
)

// ReadPDFText returns the words of a PDF file, with one line per page.
func ReadPDFText(t testing.TB, data []byte) string {
	t.Helper()
	document, err := poppler.OpenDocument(t.Context(), data)
	require.NoError(t, err)
	defer document.Close()
	pages, err := document.ReadPages(t.Context(), document.PageCount)
	require.NoError(t, err)

	lines := make([]string, len(pages))
	for index, page := range pages {
		lines[index] = page.JoinWords()
	}
	return strings.Join(lines, "\n")
}
