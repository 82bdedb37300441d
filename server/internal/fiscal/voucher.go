package fiscal

import "fmt"

// The kinds of voucher, as the API names them.
const (
	KindInvoice    = "invoice"
	KindDebitNote  = "debit_note"
	KindCreditNote = "credit_note"
)

// Voucher describes one of ARCA's voucher codes.
type Voucher struct {
	Code   int
	Letter string
	Kind   string
	// RequiresAuthorization is false for tiques and utility bills, which have no CAE, CAEA or CAI.
	RequiresAuthorization bool
}

// voucherFamily lists the codes that share a letter. A zero code does not exist.
type voucherFamily struct {
	letter                         string
	invoice, debitNote, creditNote int
	requiresAuthorization          bool
}

// The first family of each letter holds its ordinary codes.
var voucherFamilies = []voucherFamily{
	{"A", 1, 2, 3, true},
	{"B", 6, 7, 8, true},
	{"C", 11, 12, 13, true},
	{"M", 51, 52, 53, true},
	{"E", 19, 20, 21, true},
	// Since 2025-12-01 the codes of class M are printed with the letter A.
	{"A", 51, 52, 53, true},
	// Receipts.
	{"A", 4, 0, 0, true},
	{"B", 9, 0, 0, true},
	{"C", 15, 0, 0, true},
	{"M", 54, 0, 0, true},
	{"A", 54, 0, 0, true},
	// Facturas de crédito electrónica MiPyME.
	{"A", 201, 202, 203, true},
	{"B", 206, 207, 208, true},
	{"C", 211, 212, 213, true},
	// Tiques.
	{"A", 81, 115, 112, false},
	{"B", 82, 116, 113, false},
	{"C", 111, 117, 114, false},
	{"M", 118, 120, 119, false},
	{"B", 83, 0, 110, false},
	// Utility bills.
	{"A", 17, 0, 0, false},
	{"B", 18, 0, 0, false},
}

var vouchers = listVouchers()

func listVouchers() []Voucher {
	var result []Voucher
	for _, family := range voucherFamilies {
		codes := []int{family.invoice, family.debitNote, family.creditNote}
		for index, kind := range []string{KindInvoice, KindDebitNote, KindCreditNote} {
			if codes[index] != 0 {
				result = append(result, Voucher{codes[index], family.letter, kind, family.requiresAuthorization})
			}
		}
	}
	return result
}

// FindVoucher returns the most ordinary voucher that matches. A zero code, letter or kind matches any.
func FindVoucher(code int, letter, kind string) (Voucher, bool) {
	for _, voucher := range vouchers {
		if (code == 0 || voucher.Code == code) &&
			(letter == "" || voucher.Letter == letter) &&
			(kind == "" || voucher.Kind == kind) {
			return voucher, true
		}
	}
	return Voucher{}, false
}

// FormatVoucherNumber writes a voucher's letter and number as "A 00003-00001234".
func FormatVoucherNumber(letter string, pointOfSale, number int) string {
	return fmt.Sprintf("%s %05d-%08d", letter, pointOfSale, number)
}
