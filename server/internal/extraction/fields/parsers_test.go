package fields

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/extraction/layout"
	"hornero/internal/money"
)

func buildPages(text string) []*layout.Page {
	var fragments []layout.Fragment
	for row, line := range strings.Split(text, "\n") {
		var fragment layout.Fragment
		for column, value := range []rune(line) {
			x, y := float64(5*column), float64(12*row)
			box := layout.Box{Left: x, Top: y, Right: x + 5, Bottom: y + 10}
			fragment.Characters = append(fragment.Characters, layout.Character{Value: value, Box: box})
		}
		if line != "" {
			fragments = append(fragments, fragment)
		}
	}
	return []*layout.Page{layout.NewPage(1, true, fragments)}
}

func TestParseSpelledAmount(t *testing.T) {
	for text, expected := range map[string]cents{
		"son pesos: un millon ciento cinco mil ochocientos veinticuatro con 33/100": 110_582_433,
		"son pesos diez mil novecientos con noventa y ocho centavos":                1_090_098,
		"sonpesosdieciseismilcon00/100":                                             1_600_000,
		"contado con descuento":                                                     0,
	} {
		require.Equal(t, expected, parseSpelledAmount(text), text)
	}
}

func TestListDates_ReadsEachSpelling(t *testing.T) {
	for _, text := range []string{"5/3/2026", "05 /03 /26", "05.03.2026", "2026-03-05", "5 de marzo de 2026", "05-MAR-26"} {
		dates := listDates(buildPages("Fecha: " + text))

		require.Len(t, dates, 1, text)
		require.Equal(t, "2026-03-05", dates[0].value.String(), text)
	}
}

func FuzzParseAmount_ReadsBothConventions(f *testing.F) {
	f.Add(uint64(1_210_000))
	f.Add(uint64(5))
	f.Fuzz(func(t *testing.T, seed uint64) {
		expected := cents(seed % 1e14)
		argentine := money.FormatNumber(convertCents(expected).Decimal)
		for _, text := range []string{argentine, strings.NewReplacer(".", ",", ",", ".").Replace(argentine)} {
			actual, _, _ := parseAmount(text)

			require.Equal(t, expected, actual, text)
		}
	})
}

func FuzzListDates_ReturnsOnlyPlausibleDays(f *testing.F) {
	f.Add("Fecha: 31/02/2026 Vto 1/1/1899 20260305")
	f.Fuzz(func(t *testing.T, text string) {
		for _, date := range listDates(buildPages(text)) {
			require.Regexp(t, `^20[0-5]\d-`, date.value.String())
		}
	})
}

func FuzzResolve_ReturnsNoNegativeAmount(f *testing.F) {
	f.Add("A S.A. Razón social:\nFactura A 0001-00000002\nNeto 100,00\nIVA 21% 21,00\nIIBB 3,00\nTotal 124,00\nSon cien con 1/")
	f.Fuzz(func(t *testing.T, text string) {
		result := Resolve(Evidence{Pages: buildPages(text)}, Hints{})

		require.False(t, money.GetOrZero(result.Fields.Net).IsNegative())
		require.False(t, money.GetOrZero(result.Fields.Total).IsNegative())
	})
}
