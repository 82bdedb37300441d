package invoices

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	"hornero/internal/command"
	"hornero/internal/invoices/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/live"
	"hornero/internal/platform/postgres"
)

// SettleInvoices lowers the open amount of each invoice in amountsByID; a negative amount raises it again.
// The caller holds the supplier's account lock and has checked the open amounts.
func SettleInvoices(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, amountsByID map[uuid.UUID]decimal.Decimal,
) error {
	params := db.AddSettledAmountsParams{CompanyID: companyID}
	for id, amount := range amountsByID {
		params.IDs, params.Amounts = append(params.IDs, id), append(params.Amounts, amount)
	}
	if err := db.New(tx).AddSettledAmounts(ctx, params); err != nil {
		return fmt.Errorf("settle %d invoices: %w", len(amountsByID), err)
	}
	tx.PublishEvent(live.Event{CompanyID: companyID, Entity: commonapi.EntityInvoice})
	return nil
}

// requireNoPaidOrder returns a 409 error that names a paid payment order with invoiceID, if there is one.
func requireNoPaidOrder(ctx context.Context, tx *command.Tx, invoiceID uuid.UUID) error {
	order, err := db.New(tx).FindPaidPaymentOrder(ctx, invoiceID)
	switch {
	case postgres.IsNoRows(err):
		return nil
	case err != nil:
		return fmt.Errorf("find payment orders of invoice %s: %w", invoiceID, err)
	}
	return apperror.Conflict("invoice_in_payment_order", "invoice %s is in paid payment order %d", invoiceID, order.Number).
		WithExistingID(order.ID).WithDetail("number", strconv.Itoa(order.Number))
}
