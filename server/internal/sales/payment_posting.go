package sales

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	"hornero/api/partiesapi"
	api "hornero/api/salesapi"
	"hornero/api/treasuryapi"
	"hornero/internal/command"
	"hornero/internal/ledger/account"
	"hornero/internal/ledger/cash"
	"hornero/internal/parties"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
	"hornero/internal/sales/db"
)

// CreatePayment handles POST /payments.
func (s *Service) CreatePayment(
	ctx context.Context, request api.CreatePaymentRequestObject,
) (api.CreatePaymentResponseObject, error) {
	payment, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Payment, error) {
		return createPayment(ctx, tx, *request.Body)
	})
	return api.CreatePayment201JSONResponse(payment), err
}

// VoidPayment handles POST /payments/{id}/void.
func (s *Service) VoidPayment(
	ctx context.Context, request api.VoidPaymentRequestObject,
) (api.VoidPaymentResponseObject, error) {
	payment, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Payment, error) {
		return voidPayment(ctx, tx, request.ID, *request.Body)
	})
	return api.VoidPayment200JSONResponse(payment), err
}

func createPayment(ctx context.Context, tx *command.Tx, body api.PaymentCreation) (api.Payment, error) {
	customer, err := lockPayingCustomer(ctx, tx, body.CustomerID)
	if err != nil {
		return api.Payment{}, err
	}
	payment, err := buildPayment(ctx, tx, customer.CompanyID, body)
	if err != nil {
		return api.Payment{}, err
	}
	orderAmount, err := getAmountForOrder(ctx, tx, payment)
	if err != nil {
		return api.Payment{}, err
	}
	if err := checkPaymentLimit(ctx, tx, payment, *customer.Balances); err != nil {
		return api.Payment{}, err
	}

	if payment.Number, err = tx.AllocateNumber(ctx, payment.CompanyID, commonapi.EntityPayment); err != nil {
		return api.Payment{}, err
	}
	if err := db.New(tx.Deferred()).InsertPayment(ctx, payment); err != nil {
		return api.Payment{}, fmt.Errorf("insert payment of customer %s: %w", customer.ID, err)
	}
	if orderAmount.IsPositive() {
		if err := settleOrder(ctx, tx, *payment.OrderID, allocation{paymentID: &payment.ID, amount: orderAmount}); err != nil {
			return api.Payment{}, err
		}
	}
	if err := postPayment(ctx, tx, payment, customer.Name); err != nil {
		return api.Payment{}, err
	}
	return recordPaymentChange(ctx, tx, commonapi.VerbCreate, payment.ID, nil)
}

// lockPayingCustomer limits a collector who cannot list customers to those of their own orders.
func lockPayingCustomer(ctx context.Context, tx *command.Tx, id uuid.UUID) (partiesapi.Party, error) {
	customer, err := parties.LockParty(ctx, tx, commonapi.EntityCustomer, id)
	entities := []commonapi.Entity{commonapi.EntityCustomer, commonapi.EntityOrder, commonapi.EntityPayment}
	if err != nil || slices.ContainsFunc(entities, tx.Scope.CanViewAll) {
		return customer, err
	}
	hasOrder, err := db.New(tx).HasOwnOrder(ctx, db.HasOwnOrderParams{CustomerID: id, UserID: tx.Scope.UserID})
	if err != nil {
		return customer, fmt.Errorf("find own order of customer %s: %w", id, err)
	}
	if !hasOrder {
		return customer, apperror.NotFound(commonapi.EntityCustomer, id)
	}
	return customer, nil
}

func buildPayment(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, body api.PaymentCreation,
) (payment db.InsertPaymentParams, err error) {
	date, err := tx.ResolvePostingDate("date", body.Date)
	if err != nil {
		return payment, err
	}
	if body.Check != nil && body.Method != commonapi.PaymentMethodCheck {
		return payment, apperror.InvalidField("check", "invalid", "check is set, but method is %s", body.Method)
	}
	register, err := cash.GetActiveRegister(ctx, tx, body.RegisterID, companyID)
	if err != nil {
		return payment, err
	}
	if !slices.Contains(register.DefaultMethods, body.Method) {
		if err := register.RequireVisibility(tx.Scope); err != nil {
			return payment, err
		}
	}

	payment = db.InsertPaymentParams{
		ID: postgres.NewID(), CompanyID: companyID, Date: date, CustomerID: body.CustomerID, OrderID: body.OrderID,
		RegisterID: register.ID, Currency: string(register.Currency), UserID: tx.Scope.UserID, UserName: tx.Scope.UserName,
		Method: string(body.Method), Amount: body.Amount.Decimal, Total: body.Amount.Decimal, CheckDetails: body.Check,
		Withholdings: optional.GetOr(body.Withholdings, []api.PaymentWithholding{}), Note: optional.GetOr(body.Note, ""),
	}
	for _, withholding := range payment.Withholdings {
		payment.Total = payment.Total.Add(withholding.Amount.Decimal)
	}
	return payment, nil
}

// getAmountForOrder validates the order that payment names, and returns the part of payment that goes to it.
func getAmountForOrder(ctx context.Context, tx *command.Tx, payment db.InsertPaymentParams) (decimal.Decimal, error) {
	if payment.OrderID == nil {
		return decimal.Zero, nil
	}
	order, err := loadOrder(ctx, tx, *payment.OrderID)
	switch {
	case err != nil:
		return decimal.Zero, err
	case !canViewOrder(tx.Scope, order) && !tx.Scope.CanViewAll(commonapi.EntityPayment):
		return decimal.Zero, apperror.NotFound(commonapi.EntityOrder, order.ID)
	case order.CustomerID != payment.CustomerID:
		return decimal.Zero, apperror.InvalidField("order_id", "invalid", "order %s belongs to another customer", order.ID)
	}
	register := cash.Register{ID: payment.RegisterID, Currency: commonapi.Currency(payment.Currency)}
	if err := register.RequireCurrency(order.Currency); err != nil {
		return decimal.Zero, err
	}
	err = checkOrderState(order, nil, api.OrderStatusConfirmed, api.OrderStatusOutForDelivery, api.OrderStatusDelivered)
	return decimal.Min(payment.Total, order.Total.Sub(order.PaidAmount.Decimal)), err
}

func checkPaymentLimit(
	ctx context.Context, tx *command.Tx, payment db.InsertPaymentParams, balances commonapi.Balances,
) error {
	allowance, err := db.New(tx).GetPaymentAllowance(ctx, db.GetPaymentAllowanceParams{
		CustomerID: payment.CustomerID, Currency: payment.Currency,
	})
	if err != nil {
		return fmt.Errorf("sum undelivered orders of customer %s: %w", payment.CustomerID, err)
	}
	balance := balances.ARS
	if commonapi.Currency(payment.Currency) == commonapi.CurrencyUSD {
		balance = balances.USD
	}
	if payment.Total.GreaterThan(balance.Add(allowance)) {
		// The message has no balance, because the caller may not be allowed to see it.
		return apperror.InvalidField("amount", "payment_exceeds_balance",
			"%s %s exceeds the customer's open balance plus credit_limit", payment.Currency, payment.Total)
	}
	return nil
}

// postPayment credits the customer with the amount and each withholding, and adds the amount to the register.
func postPayment(ctx context.Context, tx *command.Tx, payment db.InsertPaymentParams, customerName string) error {
	entry := account.Entry{
		Date: payment.Date, Currency: commonapi.Currency(payment.Currency), Amount: payment.Amount.Neg(),
		SourceType: partiesapi.AccountSourcePayment, SourceID: payment.ID, Reference: strconv.Itoa(payment.Number),
	}
	entries := []account.Entry{entry}
	for _, withholding := range payment.Withholdings {
		entry.Amount, entry.WithholdingKind = withholding.Amount.Neg(), &withholding.Kind
		entries = append(entries, entry)
	}
	customer := buildCustomerHolder(payment.CompanyID, payment.CustomerID)
	if err := account.PostEntries(ctx, tx, customer, entries...); err != nil {
		return err
	}
	if err := ApplyCredit(ctx, tx, customer, entry.Currency); err != nil {
		return err
	}

	_, err := cash.PostMovement(ctx, tx, cash.Movement{
		RegisterID: payment.RegisterID, Date: cash.GetPostingTime(tx, payment.Date), Amount: payment.Amount,
		CategoryKey: treasuryapi.CashCategoryKeyCustomerPayments, SourceType: treasuryapi.CashSourcePayment,
		SourceID: &payment.ID, Reference: entry.Reference, Note: customerName,
	})
	return err
}

func voidPayment(ctx context.Context, tx *command.Tx, id uuid.UUID, body commonapi.ReasonRequest) (api.Payment, error) {
	before, err := lockPayment(ctx, tx, id)
	if err != nil {
		return api.Payment{}, err
	}
	if before.Status != api.PaymentStatusPosted {
		return api.Payment{}, apperror.WrongStatus(commonapi.EntityPayment, string(before.Status))
	}
	if err := command.CheckVersion(body.Version, before.Version); err != nil {
		return api.Payment{}, err
	}

	if err := db.New(tx.Deferred()).VoidPayment(ctx, db.VoidPaymentParams{ID: id, Reason: body.Reason}); err != nil {
		return api.Payment{}, fmt.Errorf("void payment %s: %w", id, err)
	}
	for _, stored := range before.Allocations {
		if err := settleOrder(ctx, tx, stored.OrderID, allocation{paymentID: &id, amount: stored.Amount.Neg()}); err != nil {
			return api.Payment{}, err
		}
	}
	customer := buildCustomerHolder(before.CompanyID, before.CustomerID)
	if err := account.ReverseEntries(ctx, tx, customer, id, body.Reason); err != nil {
		return api.Payment{}, err
	}
	if err := ApplyCredit(ctx, tx, customer, before.Currency); err != nil {
		return api.Payment{}, err
	}
	if err := cash.ReverseMovements(ctx, tx, id, body.Reason); err != nil {
		return api.Payment{}, err
	}
	return recordPaymentChange(ctx, tx, commonapi.VerbVoid, id, before)
}

// lockPayment locks the account of the payment's customer, and returns the payment as it then stands.
func lockPayment(ctx context.Context, tx *command.Tx, id uuid.UUID) (api.Payment, error) {
	payment, err := getVisiblePayment(ctx, tx, id)
	if err != nil {
		return api.Payment{}, err
	}
	if _, err := account.LockAccount(ctx, tx, payment.CustomerID); err != nil {
		return api.Payment{}, err
	}
	return getVisiblePayment(ctx, tx, id)
}

// recordPaymentChange reloads the payment, audits the change and returns the payment.
func recordPaymentChange(
	ctx context.Context, tx *command.Tx, verb commonapi.Verb, id uuid.UUID, before any,
) (api.Payment, error) {
	payment, err := getVisiblePayment(ctx, tx, id)
	if err != nil {
		return api.Payment{}, err
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityPayment, Verb: verb, EntityID: id, CompanyID: payment.CompanyID,
		Label: formatLabel(payment.Number, payment.CustomerName), OwnerIDs: []uuid.UUID{payment.UserID},
		Before: before, After: payment,
	})
	return payment, nil
}
