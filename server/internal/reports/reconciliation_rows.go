package reports

import (
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	"hornero/api/invoicesapi"
	api "hornero/api/reportsapi"
	"hornero/internal/fiscal"
	"hornero/internal/invoices"
	"hornero/internal/money"
	"hornero/internal/platform/postgres"
	"hornero/internal/reports/received"
)

const (
	maxPointOfSale   = 99_999
	maxVoucherNumber = 99_999_999
)

// vatTolerance is how far an issuer's per-line rounding can take VAT from net × rate.
var vatTolerance = decimal.New(5, -2)

// reconciliationRow is a row of reconciliation_rows, with its columns as JSON keys.
type reconciliationRow struct {
	ID           uuid.UUID                  `json:"id"`
	IdentityKeys []string                   `json:"identity_keys"`
	Voucher      api.ReconciliationVoucher  `json:"voucher"`
	Prefill      *invoicesapi.InvoiceFields `json:"prefill,omitempty"`
}

func buildReconciliationRow(voucher received.Voucher) reconciliationRow {
	class, isKnown := fiscal.FindVoucher(voucher.Code, "", "")
	row := reconciliationRow{ID: postgres.NewID(), IdentityKeys: []string{}, Voucher: api.ReconciliationVoucher{
		SupplierName:  voucher.IssuerName,
		SupplierTaxID: voucher.IssuerTaxID,
		VoucherCode:   voucher.Code,
		Reference:     strings.TrimSpace(fiscal.FormatVoucherNumber(class.Letter, voucher.PointOfSale, voucher.Number)),
		Date:          voucher.Date,
		Currency:      string(voucher.Currency),
		Total:         money.NewAmount(voucher.Total),
	}}
	if !isKnown {
		return row
	}

	kind := invoicesapi.InvoiceKind(class.Kind)
	row.Voucher.Kind = &kind
	if givesVATCredit(class.Letter) {
		row.Voucher.VAT = new(money.NewAmount(voucher.VAT))
	}
	letters := []invoicesapi.InvoiceType{invoicesapi.InvoiceType(class.Letter)}
	if letters[0] == invoicesapi.InvoiceTypeM {
		// Since 2025-12-01 the codes of class M are printed with the letter A.
		letters = append(letters, invoicesapi.InvoiceTypeA)
	}
	for _, letter := range letters {
		key := invoices.BuildIdentityKey(voucher.IssuerTaxID, kind, letter, voucher.PointOfSale, voucher.Number)
		row.IdentityKeys = append(row.IdentityKeys, key)
	}
	if canEnterAsInvoice(voucher) {
		row.Prefill = buildPrefill(voucher, class)
	}
	return row
}

func canEnterAsInvoice(voucher received.Voucher) bool {
	return voucher.Currency.Valid() && voucher.Total.IsPositive() &&
		voucher.PointOfSale >= 1 && voucher.PointOfSale <= maxPointOfSale &&
		voucher.Number >= 1 && voucher.Number <= maxVoucherNumber
}

func buildPrefill(voucher received.Voucher, class fiscal.Voucher) *invoicesapi.InvoiceFields {
	fields := invoicesapi.InvoiceFields{
		SupplierName:  &voucher.IssuerName,
		SupplierTaxID: &voucher.IssuerTaxID,
		Kind:          new(invoicesapi.InvoiceKind(class.Kind)),
		Type:          new(invoicesapi.InvoiceType(class.Letter)),
		VoucherCode:   &voucher.Code,
		PointOfSale:   &voucher.PointOfSale,
		Number:        &voucher.Number,
		Date:          &voucher.Date,
		Currency:      &voucher.Currency,
		Net:           new(money.NewAmount(decimal.Max(voucher.Total.Sub(voucher.OtherTaxes), decimal.Zero))),
		VATLines:      &[]invoicesapi.VATLine{},
		Total:         new(money.NewAmount(voucher.Total)),
	}
	if givesVATCredit(class.Letter) {
		fields.Net, fields.VATLines = new(money.NewAmount(voucher.Net)), inferVATLines(voucher)
		fields.Untaxed, fields.Exempt = omitZero(voucher.Untaxed), omitZero(voucher.Exempt)
	}
	if voucher.OtherTaxes.IsPositive() {
		fields.Withholdings = &[]invoicesapi.InvoiceWithholding{
			{Kind: commonapi.WithholdingKindOther, Amount: money.NewAmount(voucher.OtherTaxes)},
		}
	}
	if voucher.ExchangeRate.IsPositive() {
		fields.ExchangeRate = &voucher.ExchangeRate
	}
	if voucher.Authorization != "" {
		fields.CAE = &voucher.Authorization
	}
	return &fields
}

// inferVATLines returns nil, for the reviewer to fill in, when the file has only a sum that no single rate gives.
func inferVATLines(voucher received.Voucher) *[]invoicesapi.VATLine {
	if len(voucher.VATLines) > 0 {
		return &voucher.VATLines
	}
	if voucher.VAT.IsZero() {
		return &[]invoicesapi.VATLine{}
	}
	for _, rate := range fiscal.VATRates {
		if money.ApplyPercent(voucher.Net, rate).Sub(voucher.VAT).Abs().LessThanOrEqual(vatTolerance) {
			return &[]invoicesapi.VATLine{{Rate: rate, Amount: money.NewAmount(voucher.VAT)}}
		}
	}
	return nil
}

func omitZero(amount decimal.Decimal) *money.Amount {
	if amount.IsZero() {
		return nil
	}
	return new(money.NewAmount(amount))
}
