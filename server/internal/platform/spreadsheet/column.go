// Package spreadsheet reads tables from XLSX and CSV files as people save them, and writes XLSX files.
package spreadsheet

import (
	"cmp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// ColumnType decides how a column's cells are parsed and formatted.
type ColumnType int

// The column types.
const (
	TypeText ColumnType = iota
	TypeInteger
	TypeQuantity
	TypeMoney
	TypePercent
	TypeDate
)

// placeCounts holds the decimals of each numeric type.
var placeCounts = map[ColumnType]int32{TypeInteger: 0, TypeQuantity: 6, TypeMoney: 2, TypePercent: 4}

// Label is a name in both languages. English may be empty in a file that is always Spanish.
type Label struct {
	Spanish, English string
}

// Translate returns the English label for the language "en", and otherwise the Spanish one.
func (l Label) Translate(language string) string {
	if language == "en" {
		return cmp.Or(l.English, l.Spanish)
	}
	return l.Spanish
}

// Column describes a column for reading and writing. Its address identifies it.
type Column struct {
	Label Label
	Type  ColumnType
	// Aliases are other headers of the column. When a file has several, the earliest one is read.
	Aliases []string
}

// NewColumn returns a column with a header in each language.
func NewColumn(columnType ColumnType, spanish, english string, aliases ...string) *Column {
	return &Column{Label: Label{Spanish: spanish, English: english}, Type: columnType, Aliases: aliases}
}

// NewSpanishColumn returns a column of a file that is always in Spanish.
func NewSpanishColumn(columnType ColumnType, header string, aliases ...string) *Column {
	return NewColumn(columnType, header, "", aliases...)
}

// FoldText removes accents, letter case and repeated spaces, for comparing names.
func FoldText(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFD.String(strings.Join(strings.Fields(text), " ")))
}

// NormalizeHeader keeps only the folded letters and digits of text: "Razón_Social:" becomes "razonsocial".
func NormalizeHeader(text string) string {
	return strings.Map(func(character rune) rune {
		if isAlphanumeric(character) {
			return character
		}
		return -1
	}, FoldText(text))
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}
