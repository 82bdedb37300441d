package spreadsheets

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"hornero/internal/platform/spreadsheet"
)

var idColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "ID", "ID")

// identity is what a row or a stored record is known by. code is a SKU or a tax ID, and may be empty.
type identity struct {
	id         uuid.UUID
	code, name string
}

// match is a record that is stored, or that an earlier row creates.
type match[Record any] struct {
	// stored is nil for a record that the file creates.
	stored *Record
	// firstRow is the first row that named the record.
	firstRow *spreadsheet.Row
	code     string
}

// matcher finds the record that a row is about: by id, then by code, then by name.
type matcher[Record any] struct {
	codeColumn, nameColumn *spreadsheet.Column

	byID   map[uuid.UUID]*match[Record]
	byCode map[string]*match[Record]
	byName map[string][]*match[Record]
	// byNameWithoutCode holds the records that had no code when they were added.
	byNameWithoutCode map[string][]*match[Record]
}

func newMatcher[Record any](
	codeColumn, nameColumn *spreadsheet.Column, records []Record, getIdentity func(Record) identity,
) *matcher[Record] {
	m := &matcher[Record]{
		codeColumn:        codeColumn,
		nameColumn:        nameColumn,
		byID:              map[uuid.UUID]*match[Record]{},
		byCode:            map[string]*match[Record]{},
		byName:            map[string][]*match[Record]{},
		byNameWithoutCode: map[string][]*match[Record]{},
	}
	for index, record := range records {
		m.addRecord(getIdentity(record).normalize(), &records[index])
	}
	return m
}

// matchRow returns the record of row, which is new when none matches. It returns nil for a row with a problem.
// An id that the company lacks is ignored, so that one company's export imports into another.
func (m *matcher[Record]) matchRow(row *spreadsheet.Row, code, name string) *match[Record] {
	key := identity{code: code, name: name}.normalize()
	if id, err := uuid.Parse(row.ReadText(idColumn, maxNameLength)); err == nil {
		key.id = id
	}
	if row.HasProblem() {
		return nil
	}

	result := cmp.Or(m.byID[key.id], m.byCode[key.code])
	if result == nil {
		candidates := m.findByName(key)
		switch len(candidates) {
		case 0:
			result = m.addRecord(key, nil)
		case 1:
			result = candidates[0]
		default:
			row.ReportProblem(m.nameColumn, "ambiguous_record")
			return nil
		}
	}

	if key.code != "" {
		if owner, isTaken := m.byCode[key.code]; isTaken && owner != result {
			row.ReportProblem(m.codeColumn, "duplicate")
			return nil
		}
		m.byCode[key.code], result.code = result, key.code
	}
	result.firstRow = cmp.Or(result.firstRow, row)
	return result
}

// findByName returns the records named as key, other than those with a different code.
func (m *matcher[Record]) findByName(key identity) []*match[Record] {
	if key.code == "" {
		return m.byName[key.name]
	}
	return slices.DeleteFunc(slices.Clone(m.byNameWithoutCode[key.name]), func(candidate *match[Record]) bool {
		return candidate.code != ""
	})
}

func (m *matcher[Record]) addRecord(key identity, stored *Record) *match[Record] {
	record := &match[Record]{stored: stored, code: key.code}
	if key.id != uuid.Nil {
		m.byID[key.id] = record
	}
	if key.code != "" {
		m.byCode[key.code] = record
	} else {
		m.byNameWithoutCode[key.name] = append(m.byNameWithoutCode[key.name], record)
	}
	m.byName[key.name] = append(m.byName[key.name], record)
	return record
}

func (i identity) normalize() identity {
	return identity{id: i.id, code: strings.ToLower(i.code), name: spreadsheet.FoldText(i.name)}
}
