package payables

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	"hornero/api/partiesapi"
	api "hornero/api/payablesapi"
	"hornero/api/treasuryapi"
	"hornero/internal/command"
	"hornero/internal/invoices"
	"hornero/internal/ledger/account"
	"hornero/internal/ledger/cash"
	"hornero/internal/notifications"
	"hornero/internal/payables/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/postgres"
)

// ApprovePaymentOrder handles POST /payment-orders/{id}/approve.
func (s *Service) ApprovePaymentOrder(
	ctx context.Context, request api.ApprovePaymentOrderRequestObject,
) (api.ApprovePaymentOrderResponseObject, error) {
	order, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.PaymentOrder, error) {
		return approveOrder(ctx, tx, request.ID, request.Body.Version)
	})
	return api.ApprovePaymentOrder200JSONResponse(order), err
}

// PayPaymentOrder handles POST /payment-orders/{id}/pay.
func (s *Service) PayPaymentOrder(
	ctx context.Context, request api.PayPaymentOrderRequestObject,
) (api.PayPaymentOrderResponseObject, error) {
	order, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.PaymentOrder, error) {
		return payOrder(ctx, tx, request.ID, *request.Body)
	})
	return api.PayPaymentOrder200JSONResponse(order), err
}

// VoidPaymentOrder handles POST /payment-orders/{id}/void.
func (s *Service) VoidPaymentOrder(
	ctx context.Context, request api.VoidPaymentOrderRequestObject,
) (api.VoidPaymentOrderResponseObject, error) {
	order, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.PaymentOrder, error) {
		return voidOrder(ctx, tx, request.ID, *request.Body)
	})
	return api.VoidPaymentOrder200JSONResponse(order), err
}

func approveOrder(ctx context.Context, tx *command.Tx, id uuid.UUID, version *int) (api.PaymentOrder, error) {
	order, err := lockOrder(ctx, tx, id, version, api.PaymentOrderStatusDraft)
	if err != nil {
		return order, err
	}
	if err := checkOpenAmounts(ctx, tx, order); err != nil {
		return order, err
	}
	if err := db.New(tx).ApprovePaymentOrder(ctx, db.ApprovePaymentOrderParams{ID: id, UserID: tx.Scope.UserID}); err != nil {
		return order, fmt.Errorf("approve payment order %s: %w", id, err)
	}
	if err := notifications.Resolve(ctx, tx, id); err != nil {
		return order, err
	}
	return recordChange(ctx, tx, id, commonapi.VerbApprove, order)
}

// payOrder takes NetPaid from the register, credits the supplier with Total and settles the invoices.
func payOrder(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.PaymentOrderPayment) (api.PaymentOrder, error) {
	order, err := lockOrder(ctx, tx, id, body.Version, api.PaymentOrderStatusApproved)
	if err != nil {
		return order, err
	}
	date, err := tx.ResolvePostingDate("date", body.Date)
	if err != nil {
		return order, err
	}
	if err := checkOpenAmounts(ctx, tx, order); err != nil {
		return order, err
	}

	before := order
	if order, err = issueWithholdings(ctx, tx, order, date, body.IncomeTaxAmount); err != nil {
		return order, err
	}
	if err := storePayment(ctx, tx, order, date); err != nil {
		return order, err
	}
	if err := invoices.SettleInvoices(ctx, tx, order.CompanyID, collectLineAmounts(order, 1)); err != nil {
		return order, err
	}
	if err := account.PostEntries(ctx, tx, getAccountHolder(order), buildSupplierCredits(order, date)...); err != nil {
		return order, err
	}
	if order.NetPaid.IsPositive() {
		if _, err := cash.PostMovement(ctx, tx, buildCashMovement(tx, order, date)); err != nil {
			return order, err
		}
	}
	return recordChange(ctx, tx, id, commonapi.VerbPay, before)
}

func storePayment(ctx context.Context, tx *command.Tx, order api.PaymentOrder, date calendar.Date) error {
	withholdings, err := json.Marshal(order.Withholdings)
	if err != nil {
		return fmt.Errorf("encode withholdings of payment order %s: %w", order.ID, err)
	}
	err = db.New(tx).PayPaymentOrder(ctx, db.PayPaymentOrderParams{
		ID: order.ID, UserID: tx.Scope.UserID, PaidOn: date, NetPaid: order.NetPaid.Decimal,
		Withholdings: withholdings, IncomeTaxCalculation: order.IncomeTaxCalculation,
	})
	if err != nil {
		return fmt.Errorf("pay payment order %s: %w", order.ID, err)
	}
	return nil
}

func voidOrder(ctx context.Context, tx *command.Tx, id uuid.UUID, body commonapi.ReasonRequest) (api.PaymentOrder, error) {
	order, err := lockOrder(ctx, tx, id, body.Version,
		api.PaymentOrderStatusDraft, api.PaymentOrderStatusApproved, api.PaymentOrderStatusPaid)
	if err != nil {
		return order, err
	}
	if order.Status == api.PaymentOrderStatusPaid {
		if err := reversePayment(ctx, tx, order, body.Reason); err != nil {
			return order, err
		}
	}
	if err := db.New(tx).VoidPaymentOrder(ctx, db.VoidPaymentOrderParams{ID: id, Reason: body.Reason}); err != nil {
		return order, fmt.Errorf("void payment order %s: %w", id, err)
	}
	if err := notifications.Resolve(ctx, tx, id); err != nil {
		return order, err
	}
	return recordChange(ctx, tx, id, commonapi.VerbVoid, order)
}

func reversePayment(ctx context.Context, tx *command.Tx, order api.PaymentOrder, reason string) error {
	if err := requireUnusedCredit(ctx, tx, order); err != nil {
		return err
	}
	if err := invoices.SettleInvoices(ctx, tx, order.CompanyID, collectLineAmounts(order, -1)); err != nil {
		return err
	}
	if err := account.ReverseEntries(ctx, tx, getAccountHolder(order), order.ID, reason); err != nil {
		return err
	}
	return cash.ReverseMovements(ctx, tx, order.ID, reason)
}

// requireUnusedCredit returns a 409 error that names a later order which applied what order paid on account.
func requireUnusedCredit(ctx context.Context, tx *command.Tx, order api.PaymentOrder) error {
	if order.OnAccount.IsZero() {
		return nil
	}
	credit, err := getAvailableCredit(ctx, tx, order.SupplierID)
	if err != nil || order.OnAccount.LessThanOrEqual(credit[order.Currency]) {
		return err
	}

	later, err := db.New(tx).FindLaterCreditApplication(ctx, order.ID)
	switch {
	case postgres.IsNoRows(err):
		return nil
	case err != nil:
		return fmt.Errorf("find orders that applied the credit of payment order %s: %w", order.ID, err)
	}
	return apperror.Conflict("credit_in_payment_order", "payment order %d applied this order's credit", later.Number).
		WithExistingID(later.ID).WithDetail("number", strconv.Itoa(later.Number))
}

// buildSupplierCredits splits Total into an entry for NetPaid and one per withholding. It converts their running
// sum to the account's currency, not each amount, so that the rounded entries add up to exactly Total.
func buildSupplierCredits(order api.PaymentOrder, date calendar.Date) []account.Entry {
	if order.GrossAmount.IsZero() {
		return nil
	}

	var entries []account.Entry
	var paidSum, creditedSum decimal.Decimal
	appendCredit := func(amount decimal.Decimal, kind *commonapi.WithholdingKind) {
		paidSum = paidSum.Add(amount)
		credit := paidSum.Mul(order.Total.Decimal).DivRound(order.GrossAmount.Decimal, 2).Sub(creditedSum)
		creditedSum = creditedSum.Add(credit)
		entries = append(entries, account.Entry{
			Date: date, Currency: order.Currency, Amount: credit.Neg(), WithholdingKind: kind,
			SourceType: partiesapi.AccountSourcePaymentOrder, SourceID: order.ID, Reference: strconv.Itoa(order.Number),
		})
	}

	appendCredit(order.NetPaid.Decimal, nil)
	for _, withholding := range order.Withholdings {
		appendCredit(withholding.Amount.Decimal, &withholding.Kind)
	}
	return entries
}

func buildCashMovement(tx *command.Tx, order api.PaymentOrder, date calendar.Date) cash.Movement {
	return cash.Movement{
		RegisterID:  order.RegisterID,
		Date:        cash.GetPostingTime(tx, date),
		Amount:      order.NetPaid.Neg(),
		CategoryKey: treasuryapi.CashCategoryKeySupplierPayments,
		SourceType:  treasuryapi.CashSourcePaymentOrder,
		SourceID:    &order.ID,
		Reference:   strconv.Itoa(order.Number),
		Note:        order.SupplierName,
	}
}

// collectLineAmounts returns the amount of each line, multiplied by sign, by invoice id.
func collectLineAmounts(order api.PaymentOrder, sign int64) map[uuid.UUID]decimal.Decimal {
	amounts := make(map[uuid.UUID]decimal.Decimal, len(order.Lines))
	for _, line := range order.Lines {
		amounts[line.Invoice.ID] = line.Amount.Mul(decimal.NewFromInt(sign))
	}
	return amounts
}

func getAccountHolder(order api.PaymentOrder) account.Holder {
	return account.Holder{Entity: commonapi.EntitySupplier, CompanyID: order.CompanyID, PartyID: order.SupplierID}
}
