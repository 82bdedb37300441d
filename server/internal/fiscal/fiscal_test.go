package fiscal

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestValidateTaxID_AcceptsValidNumbers(t *testing.T) {
	for _, taxID := range []string{"20123456786", "27123456780", "30712345671", "34123456787", "23123456769"} {
		assert.NoError(t, ValidateTaxID(taxID), taxID)
	}
}

func TestValidateTaxID_NamesTheFault(t *testing.T) {
	for taxID, expected := range map[string]string{
		"20123456780":   "check digit",
		"20123456769":   "check digit",
		"99123456781":   "prefix",
		"2012345678":    "10 digits",
		"20-12345678-6": "other than digits",
	} {
		assert.ErrorContains(t, ValidateTaxID(taxID), expected, taxID)
	}
}

func TestFindVoucher_DerivesTheOrdinaryCode(t *testing.T) {
	voucher, _ := FindVoucher(0, "B", KindCreditNote)

	assert.Equal(t, 8, voucher.Code)
}

func TestFindVoucher_RejectsCodeOfAnotherLetter(t *testing.T) {
	_, found := FindVoucher(6, "A", KindInvoice)

	assert.False(t, found)
}
