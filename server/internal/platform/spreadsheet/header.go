package spreadsheet

import (
	"slices"
	"strings"

	"hornero/internal/platform/apperror"
)

// maxHeaderSearchCount is how many rows, empty ones aside, are searched for the header.
const maxHeaderSearchCount = 30

// headerMatch is a row read as the header. indexes is empty when the row lacks a required column.
type headerMatch struct {
	recordIndex int
	indexes     map[*Column]int
	// duplicate is a header of a column that the row has twice.
	duplicate string
}

// findHeader returns the first of the leading records that names the most columns of layout.
func findHeader(records []record, layout Layout) headerMatch {
	var best headerMatch
	for index, candidate := range records[:min(len(records), maxHeaderSearchCount)] {
		if match := matchHeader(candidate, layout); len(match.indexes) > len(best.indexes) {
			best, best.recordIndex = match, index
		}
	}
	return best
}

func matchHeader(candidate record, layout Layout) headerMatch {
	headers := make([]string, len(candidate.cells))
	for index, value := range candidate.cells {
		headers[index] = NormalizeHeader(value.text)
	}

	match := headerMatch{indexes: map[*Column]int{}}
	for _, column := range layout.Columns {
		index := findColumnIndex(headers, column)
		if index < 0 {
			if slices.Contains(layout.Required, column) {
				return headerMatch{}
			}
			continue
		}
		match.indexes[column] = index
		if slices.Contains(headers[index+1:], headers[index]) {
			match.duplicate = candidate.cells[index].text
		}
	}
	return match
}

func findColumnIndex(normalizedHeaders []string, column *Column) int {
	for _, name := range append([]string{column.Label.Spanish, column.Label.Translate("en")}, column.Aliases...) {
		if index := slices.Index(normalizedHeaders, NormalizeHeader(name)); index >= 0 {
			return index
		}
	}
	return -1
}

func newMissingHeaderError(layout Layout) error {
	var spanishNames, englishNames []string
	for _, column := range layout.Required {
		spanishNames = append(spanishNames, column.Label.Spanish)
		englishNames = append(englishNames, column.Label.Translate("en"))
	}
	return apperror.Invalid("header_not_found", "none of the first %d rows has %q", maxHeaderSearchCount, englishNames).
		WithDetail("spanish_headers", strings.Join(spanishNames, ", ")).
		WithDetail("english_headers", strings.Join(englishNames, ", "))
}

func newDuplicateColumnError(header string) error {
	return apperror.Invalid("duplicate_column", "column %q appears twice", header).WithDetail("header", header)
}
