package sales

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/salesapi"
	"hornero/internal/command"
	"hornero/internal/ledger/account"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/postgres"
	"hornero/internal/sales/db"
)

// allocation settles part of an order or, with a negative amount, releases it.
type allocation struct {
	// paymentID is nil for credit from an opening balance or an adjustment.
	paymentID *uuid.UUID
	amount    decimal.Decimal
}

// ApplyCredit settles the delivered orders of customer in currency, oldest first, with the account's free credit.
//
// The credit is what the orders still claim, less their deposits, beyond the account's balance. It is derived from the
// balance so that opening balances and adjustments, which have no allocations, take their turn by date.
func ApplyCredit(ctx context.Context, tx *command.Tx, customer account.Holder, currency commonapi.Currency) error {
	balances, err := account.LockAccount(ctx, tx, customer.PartyID)
	if err != nil {
		return err
	}
	claimedAmount, err := db.New(tx).SumOpenOrders(ctx, db.SumOpenOrdersParams{
		CustomerID: customer.PartyID, Currency: string(currency),
	})
	if err != nil {
		return fmt.Errorf("sum open orders of customer %s: %w", customer.PartyID, err)
	}

	credit := claimedAmount.Sub(balances[currency])
	cursor := db.GetNextUnpaidOrderParams{CustomerID: customer.PartyID, Currency: string(currency), AfterDate: calendar.MinDate}
	for {
		order, err := db.New(tx).GetNextUnpaidOrder(ctx, cursor)
		if postgres.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("find unpaid order of customer %s: %w", customer.PartyID, err)
		}
		amount := decimal.Min(order.OpenAmount, credit.Add(order.LaterDebt))
		if !amount.IsPositive() {
			return nil
		}

		allocations, err := selectCreditSources(ctx, tx, customer.PartyID, currency, amount)
		if err != nil {
			return err
		}
		if err := settleOrder(ctx, tx, order.ID, allocations...); err != nil {
			return err
		}
		credit = credit.Sub(amount)
		cursor.AfterDate, cursor.AfterID = order.DeliveredOn, order.ID
	}
}

// selectCreditSources splits amount among the customer's payments that are not fully allocated. It starts with the
// latest, because the remainder of an earlier one may have paid an opening balance.
func selectCreditSources(
	ctx context.Context, tx *command.Tx, customerID uuid.UUID, currency commonapi.Currency, amount decimal.Decimal,
) ([]allocation, error) {
	payments, err := db.New(tx).ListUnallocatedPayments(ctx, db.ListUnallocatedPaymentsParams{
		CustomerID: customerID, Currency: string(currency),
	})
	if err != nil {
		return nil, fmt.Errorf("list unallocated payments of customer %s: %w", customerID, err)
	}
	sources := []allocation{{amount: amount}}
	for _, payment := range payments {
		sources = append(sources, allocation{paymentID: &payment.ID, amount: payment.Amount})
	}
	return splitAmount(amount, sources), nil
}

// splitAmount takes amount from sources, the last one first, and returns the part taken from each.
func splitAmount(amount decimal.Decimal, sources []allocation) []allocation {
	var parts []allocation
	for _, source := range slices.Backward(sources) {
		if !amount.IsPositive() {
			break
		}
		source.amount = decimal.Min(source.amount, amount)
		parts, amount = append(parts, source), amount.Sub(source.amount)
	}
	return parts
}

// settleOrder posts and audits allocations. It moves a delivered order into or out of the status collected.
func settleOrder(ctx context.Context, tx *command.Tx, orderID uuid.UUID, allocations ...allocation) error {
	before, err := loadOrder(ctx, tx, orderID)
	if err != nil {
		return err
	}
	paidAmount := before.PaidAmount.Decimal
	for _, part := range allocations {
		if err := insertAllocation(ctx, tx, before, part); err != nil {
			return err
		}
		paidAmount = paidAmount.Add(part.amount)
	}

	order, verb := before, commonapi.VerbUpdate
	if order.DeliveredOn != nil {
		order.Status = api.OrderStatusDelivered
		if paidAmount.Equal(order.Total.Decimal) {
			order.Status, verb = api.OrderStatusCollected, commonapi.VerbCollect
		}
	}
	if order.Status != before.Status {
		if err := saveStatus(ctx, tx, order, nil); err != nil {
			return err
		}
	}
	_, err = recordOrderChange(ctx, tx, verb, before)
	return err
}

// releaseAllocations frees amount, if it is positive, from the latest allocations of order.
func releaseAllocations(ctx context.Context, tx *command.Tx, order api.Order, amount decimal.Decimal) error {
	sources := make([]allocation, len(order.Allocations))
	for index, stored := range order.Allocations {
		sources[index] = allocation{paymentID: stored.PaymentID, amount: stored.Amount.Decimal}
	}
	for _, part := range splitAmount(amount, sources) {
		part.amount = part.amount.Neg()
		if err := insertAllocation(ctx, tx, order, part); err != nil {
			return err
		}
	}
	return nil
}

func insertAllocation(ctx context.Context, tx *command.Tx, order api.Order, part allocation) error {
	err := db.New(tx.Deferred()).InsertAllocation(ctx, db.InsertAllocationParams{
		CompanyID: order.CompanyID, OrderID: order.ID, PaymentID: part.paymentID, Amount: part.amount,
	})
	if err != nil {
		return fmt.Errorf("allocate %s to order %s: %w", part.amount, order.ID, err)
	}
	return nil
}
