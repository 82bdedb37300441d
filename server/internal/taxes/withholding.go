package taxes

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/taxesapi"
	"hornero/internal/command"
	"hornero/internal/money"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/taxes/db"
)

// certificateCounter names a company's sequence of certificates. They are audited with their payment order.
const certificateCounter commonapi.Entity = "withholding_certificate"

// Payment is a payment that has not been posted yet.
type Payment struct {
	Payee Payee
	Date  calendar.Date
	// Base is in pesos, without VAT and perceptions.
	Base decimal.Decimal
	// RegimeCode replaces the payee's regime when it is set.
	RegimeCode *int
}

// CalculateIncomeTax returns the RG 830 withholding of payment. The result holds only while the caller has the
// supplier's account lock, which keeps another payment from joining the month's totals.
func CalculateIncomeTax(ctx context.Context, tx *command.Tx, payment Payment) (api.IncomeTaxCalculation, error) {
	profile := payment.Payee.Profile
	withholdNothing := func(status api.IncomeTaxCalculationStatus) api.IncomeTaxCalculation {
		return api.IncomeTaxCalculation{Status: status, Base: money.NewAmount(payment.Base)}
	}
	switch {
	case profile.IncomeTaxStatus == nil:
		return withholdNothing(api.IncomeTaxCalculationStatusProfileMissing), nil
	case !isSubjectToWithholding(*profile.IncomeTaxStatus):
		return withholdNothing(api.IncomeTaxCalculationStatusNotSubject), nil
	case profile.ExcludedUntil != nil && !payment.Date.After(*profile.ExcludedUntil):
		return withholdNothing(api.IncomeTaxCalculationStatusExcluded), nil
	}

	regime, err := findRegimeInForce(ctx, tx, optional.GetOr(payment.RegimeCode, *profile.RegimeCode), payment.Date)
	if err != nil || regime == nil {
		return withholdNothing(api.IncomeTaxCalculationStatusRegimeMissing), err
	}
	period := GetPeriod(payment.Date)
	previous, err := db.New(tx).SumMonthPayments(ctx, db.SumMonthPaymentsParams{
		SupplierID: payment.Payee.SupplierID, DateFrom: period.FirstDay, DateTo: period.GetLastDay(),
		RegimeCode: regime.Code, IsProfileRegime: regime.Code == *profile.RegimeCode,
	})
	if err != nil {
		return api.IncomeTaxCalculation{}, fmt.Errorf("sum payments of %s to supplier %s: %w",
			period, payment.Payee.SupplierID, err)
	}
	return applyRegime(*regime, payment, previous), nil
}

// AllocateCertificateNumber returns the next number of companyID's withholding certificates.
func AllocateCertificateNumber(ctx context.Context, tx *command.Tx, companyID uuid.UUID) (int, error) {
	return tx.AllocateNumber(ctx, companyID, certificateCounter)
}

// applyRegime taxes the month's payments as a whole, and subtracts what the previous ones withheld.
func applyRegime(regime api.WithholdingRegime, payment Payment, previous db.SumMonthPaymentsRow) api.IncomeTaxCalculation {
	steps := api.IncomeTaxSteps{
		RegimeCode:             regime.Code,
		RegimeName:             regime.Name,
		IncomeTaxStatus:        *payment.Payee.Profile.IncomeTaxStatus,
		PreviousBase:           money.NewAmount(previous.Base),
		PreviousWithheldAmount: money.NewAmount(previous.WithheldAmount),
		NonTaxableMinimum:      regime.NonTaxableMinimum,
		MinimumWithholding:     regime.MinimumWithholding,
	}
	scale := regime.Scale
	if steps.IncomeTaxStatus == api.IncomeTaxStatusUnregistered {
		scale = []api.WithholdingBracket{{Rate: regime.UnregisteredRate}}
		steps.NonTaxableMinimum, steps.MinimumWithholding = money.Amount{}, regime.UnregisteredMinimumWithholding
	}
	if len(scale) == 1 {
		steps.Rate = &scale[0].Rate
	}

	taxableAmount := decimal.Max(payment.Base.Add(previous.Base).Sub(steps.NonTaxableMinimum.Decimal), decimal.Zero)
	steps.TaxableAmount = money.NewAmount(taxableAmount)
	steps.MonthlyTaxAmount = money.NewAmount(applyScale(scale, taxableAmount))

	calculation := api.IncomeTaxCalculation{
		Status: api.IncomeTaxCalculationStatusBelowMinimum, Base: money.NewAmount(payment.Base), Steps: &steps,
	}
	amount := steps.MonthlyTaxAmount.Sub(previous.WithheldAmount)
	if amount.IsPositive() && amount.GreaterThanOrEqual(steps.MinimumWithholding.Decimal) {
		calculation.Status, calculation.Amount = api.IncomeTaxCalculationStatusCalculated, money.NewAmount(amount)
	}
	return calculation
}

// applyScale taxes each part of amount at its bracket's rate, which gives the fixed amounts that ARCA's tables print.
func applyScale(scale []api.WithholdingBracket, amount decimal.Decimal) decimal.Decimal {
	tax := decimal.Zero
	for _, bracket := range slices.Backward(scale) {
		if excess := amount.Sub(bracket.LowerBound.Decimal); excess.IsPositive() {
			tax, amount = tax.Add(money.ApplyPercent(excess, bracket.Rate)), bracket.LowerBound.Decimal
		}
	}
	return tax
}
