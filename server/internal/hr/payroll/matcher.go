package payroll

import (
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	api "hornero/api/paystubsapi"
	"hornero/internal/fiscal"
)

const dniLabel = `(?i)\b(?:d\.? ?n\.? ?i|documento|doc)`

var (
	taxIDPattern = regexp.MustCompile(`\b[23]\d ?[\p{Pd}./]? ?\d{2}\.?\d{3}\.?\d{3} ?[\p{Pd}./]? ?\d\b`)
	// joinedLabelPattern finds a label that is printed against its number, with no word boundary between them.
	joinedLabelPattern = regexp.MustCompile(`(\pL)(\d)`)
	// dashedCUILPattern is unmistakably a person's number, even with a wrong check digit.
	dashedCUILPattern  = regexp.MustCompile(`^2[0347] ?\p{Pd}.+\p{Pd} ?\d$`)
	dniLabelPattern    = regexp.MustCompile(dniLabel + `\b`)
	labelledDNIPattern = regexp.MustCompile(
		dniLabel + `[\s.:#]*(?:n(?:ro|o|[uú]mero)?[\s.:°º]*)?(\d{1,2}[. ]?\d{3}[. ]?\d{3})\b`,
	)
	// numberPattern takes a currency sign, decimals and dashes with the number, so that those never equal a DNI.
	numberPattern = regexp.MustCompile(`(?:\$ ?)?\d[\d.,/-]*\d`)
)

// Matcher assigns pages to the employees of one company.
type Matcher struct {
	// EmployerTaxID is printed on every page, and is a person's number when the employer is not a corporation.
	EmployerTaxID    string
	EmployeeIDsByDNI map[string]uuid.UUID
}

// MatchPage returns the employee whose CUIL or DNI is in text, or uuid.Nil and the reason. Any second person
// prevents the match, also one who has no employee file.
func (m Matcher) MatchPage(text string) (uuid.UUID, api.PayrollPageMatch) {
	people := m.findPeople(text)
	switch {
	case len(people) == 0:
		return uuid.Nil, api.PayrollPageMatchNoPerson
	case len(people) > 1:
		return uuid.Nil, api.PayrollPageMatchSeveralPeople
	case m.EmployeeIDsByDNI[people[0]] == uuid.Nil:
		return uuid.Nil, api.PayrollPageMatchUnknownPerson
	default:
		return m.EmployeeIDsByDNI[people[0]], api.PayrollPageMatchMatched
	}
}

// HasOtherEmployee reports whether text names an employee other than employeeID.
func (m Matcher) HasOtherEmployee(text string, employeeID uuid.UUID) bool {
	return slices.ContainsFunc(m.findPeople(text), func(dni string) bool {
		id, isEmployee := m.EmployeeIDsByDNI[dni]
		return isEmployee && id != employeeID
	})
}

// findPeople returns the distinct DNIs in text. A CUIL with a wrong check digit is returned whole, and matches nobody.
func (m Matcher) findPeople(text string) []string {
	var people []string
	text = joinedLabelPattern.ReplaceAllString(text, "$1 $2")
	remainder := taxIDPattern.ReplaceAllStringFunc(text, func(printed string) string {
		digits := fiscal.KeepDigits(printed)
		switch {
		case isCUIL(digits):
			people = append(people, GetDNI(digits))
		case dashedCUILPattern.MatchString(printed):
			people = append(people, digits)
		default:
			return printed
		}
		return " "
	})
	people = append(people, m.findDNIs(remainder)...)

	if isCUIL(m.EmployerTaxID) {
		people = slices.DeleteFunc(people, func(dni string) bool { return dni == GetDNI(m.EmployerTaxID) })
	}
	slices.Sort(people)
	return slices.Compact(people)
}

// findDNIs returns each number that follows a DNI label. In a table the label is a header, away from its value,
// so a page with a label also yields any plain number that is an employee's DNI.
func (m Matcher) findDNIs(text string) []string {
	if !dniLabelPattern.MatchString(text) {
		return nil
	}

	var dnis []string
	for _, match := range labelledDNIPattern.FindAllStringSubmatch(text, -1) {
		dnis = append(dnis, GetDNI(fiscal.KeepDigits(match[1])))
	}
	for _, number := range numberPattern.FindAllString(text, -1) {
		if dni := strings.TrimLeft(strings.ReplaceAll(number, ".", ""), "0"); m.EmployeeIDsByDNI[dni] != uuid.Nil {
			dnis = append(dnis, dni)
		}
	}
	return dnis
}
