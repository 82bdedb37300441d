package reports

import (
	"context"
	"io"

	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/reportsapi"
	"hornero/internal/reports/db"
)

// cuitDocumentType is ARCA's code for an ID that is a CUIT.
const cuitDocumentType = 80

var (
	arcaCurrencyCodes = map[string]string{"ARS": "PES", "USD": "DOL"}
	arcaRateCodes     = map[string]int{"0": 3, "10.5": 4, "21": 5, "27": 6, "5": 8, "2.5": 9}
)

// writeVoucherFile writes COMPRAS_CBTE: 325 characters per voucher, in its own currency and with credit notes positive.
func (m taxMonth) writeVoucherFile(ctx context.Context, output io.Writer) error {
	return m.exportInvoices(ctx, func(invoice db.BookedInvoice) error {
		amounts, perceptions := computeBookAmounts(invoice, one), sumPerceptions(invoice, one)
		record := fixedRecord{reference: formatReference(invoice)}
		record.addText(invoice.Date.Format("20060102"), 8)
		addVoucherNumber(&record, invoice)
		record.addText("", 16) // import clearance
		addSellerID(&record, invoice)
		record.addText(invoice.SupplierName, 30)
		record.addCents(
			amounts.Total.Decimal, amounts.Untaxed.Decimal, amounts.Exempt.Decimal,
			perceptions[commonapi.WithholdingKindVAT],
			perceptions[commonapi.WithholdingKindIncomeTax].Add(perceptions[commonapi.WithholdingKindSocialSecurity]),
			perceptions[commonapi.WithholdingKindGrossIncome],
			perceptions[commonapi.WithholdingKindMunicipal],
			perceptions[commonapi.WithholdingKindExcise],
		)
		record.addText(arcaCurrencyCodes[invoice.Currency], 3)
		record.addScaled(getPesoRate(invoice.Currency, invoice.ExchangeRate), 6, 10)
		record.addInteger(len(listRateRecords(invoice, amounts)), 1)
		record.addText(getOperationCode(amounts), 1)
		record.addCents(amounts.VAT.Decimal, perceptions[commonapi.WithholdingKindOther])
		record.addInteger(0, 11)      // broker's CUIT
		record.addText("", 30)        // broker's name
		record.addCents(decimal.Zero) // VAT on the broker's commission
		return record.writeLine(output)
	})
}

// writeRateFile writes COMPRAS_ALICUOTAS: 84 characters per VAT rate, in the order of the voucher file.
func (m taxMonth) writeRateFile(ctx context.Context, output io.Writer) error {
	return m.exportInvoices(ctx, func(invoice db.BookedInvoice) error {
		for _, rate := range listRateRecords(invoice, computeBookAmounts(invoice, one)) {
			record := fixedRecord{reference: formatReference(invoice)}
			addVoucherNumber(&record, invoice)
			addSellerID(&record, invoice)
			record.addCents(rate.Base.Decimal)
			record.addInteger(arcaRateCodes[rate.Rate.String()], 4)
			record.addCents(rate.Amount.Decimal)
			if err := record.writeLine(output); err != nil {
				return err
			}
		}
		return nil
	})
}

func addVoucherNumber(record *fixedRecord, invoice db.BookedInvoice) {
	record.addInteger(invoice.VoucherCode, 3)
	record.addInteger(invoice.PointOfSale, 5)
	record.addInteger(invoice.Number, 20)
}

func addSellerID(record *fixedRecord, invoice db.BookedInvoice) {
	record.addInteger(cuitDocumentType, 2)
	record.addDigits(invoice.SupplierTaxID, 20)
}

// listRateRecords gives a wholly exempt or untaxed A voucher the empty 0% record that the layout requires.
func listRateRecords(invoice db.BookedInvoice, amounts api.VATBookAmounts) []api.VATBookRate {
	if givesVATCredit(invoice.Type) && len(amounts.Rates) == 0 {
		return []api.VATBookRate{{}}
	}
	return amounts.Rates
}

func getOperationCode(amounts api.VATBookAmounts) string {
	switch {
	case len(amounts.Rates) == 0 && amounts.Exempt.IsPositive():
		return "E"
	case len(amounts.Rates) == 0 && amounts.Untaxed.IsPositive():
		return "N"
	default:
		return ""
	}
}
