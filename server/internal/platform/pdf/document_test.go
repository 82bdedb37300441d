package pdf

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/platform/poppler"
)

func renderPages(t *testing.T, document Document) []poppler.Page {
	data, err := Render(document)
	require.NoError(t, err)
	file, err := poppler.OpenDocument(t.Context(), data)
	require.NoError(t, err)
	defer file.Close()
	pages, err := file.ReadPages(t.Context(), file.PageCount)
	require.NoError(t, err)
	return pages
}

func TestRender_KeepsUserTextAndDropsEmoji(t *testing.T) {
	pages := renderPages(t, Document{Facts: []Fact{{Label: "Cliente", Value: `Ñandú 🥐 (100%) \n {nb}`}}})

	require.Contains(t, pages[0].JoinWords(), `Ñandú (100%) \n {nb}`)
}

func TestRender_RepeatsTheHeaderOnEachPage(t *testing.T) {
	table := Table{Columns: []Column{{Header: "Concepto", Weight: 1}}, Rows: slices.Repeat([][]string{{"Harina"}}, 60)}

	pages := renderPages(t, Document{Tables: []Table{table}})

	require.Len(t, pages, 2)
	require.Contains(t, pages[1].JoinWords(), "Concepto")
}

func TestRender_NumbersEachPage(t *testing.T) {
	pages := renderPages(t, Document{Notes: slices.Repeat([]string{"Harina"}, 60)})

	require.Contains(t, pages[1].JoinWords(), "Página 2")
}
