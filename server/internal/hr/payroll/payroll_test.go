package payroll_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hornero/internal/hr/payroll"
)

func TestMatchPage(t *testing.T) {
	ramonID := uuid.New()
	matcher := payroll.Matcher{
		EmployerTaxID:    "20990000019",
		EmployeeIDsByDNI: map[string]uuid.UUID{"12345678": ramonID, "8765432": uuid.New()},
	}

	for name, example := range map[string]struct{ text, expected string }{
		"CUIL with dashes":           {"CUIT 30-71654321-4 CUIL 20-12345678-6", "matched"},
		"CUIL as digits":             {"C.U.I.L.:20123456786", "matched"},
		"CUIL with dots and spaces":  {"CUIL 20 - 12.345.678 - 6", "matched"},
		"CUIL after another number":  {"Legajo 23 20-12345678-6", "matched"},
		"CUIL joined to its label":   {"CUIL20-12345678-6", "matched"},
		"original and duplicate":     {"20-12345678-6 DNI 12.345.678 20-12345678-6", "matched"},
		"labelled DNI":               {"D.N.I. N° 12.345.678", "matched"},
		"DNI under a table header":   {"Legajo Nombre DNI 14 Villalba 12345678", "matched"},
		"employer who is a person":   {"CUIT 20-99000001-9 CUIL 20-12345678-6", "matched"},
		"amounts that equal a DNI":   {"DNI 12345678 Bruto 8.765.432,00 Neto $ 8.765.432", "matched"},
		"no text":                    {"", "no_person"},
		"number with no DNI label":   {"Cuenta 12345678", "no_person"},
		"CUIL inside a bank account": {"CBU 0110599520123456786001", "no_person"},
		"person with no file":        {"CUIL 20-99000002-7", "unknown_person"},
		"wrong check digit":          {"CUIL 20-12345678-5", "unknown_person"},
		"two employees":              {"CUIL 20-12345678-6 DNI 08765432", "several_people"},
		"employee and a stranger":    {"CUIL 20-12345678-6 CUIL 20-99000002-7", "several_people"},
		"stranger named by DNI":      {"DNI 12345678 DNI: 40.111.222", "several_people"},
	} {
		t.Run(name, func(t *testing.T) {
			employeeID, match := matcher.MatchPage(example.text)

			assert.Equal(t, example.expected, string(match))
			assert.Equal(t, example.expected == "matched", employeeID == ramonID)
		})
	}
}

func TestNormalizeDocNumber_RemovesSeparators(t *testing.T) {
	for text, expected := range map[string]string{"20-12345678-6": "20123456786", "08.765.432": "8765432"} {
		actual, isValid := payroll.NormalizeDocNumber(text)

		assert.True(t, isValid, text)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeDocNumber_RejectsOtherNumbers(t *testing.T) {
	for _, text := range []string{"", "12345", "123456789", "20-12345678-5", "30-71654321-4", "AAB123456"} {
		_, isValid := payroll.NormalizeDocNumber(text)

		assert.False(t, isValid, text)
	}
}
