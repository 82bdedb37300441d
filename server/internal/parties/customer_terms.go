package parties

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/partiesapi"
	"hornero/internal/command"
	"hornero/internal/ledger/account"
	"hornero/internal/money"
	"hornero/internal/parties/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// CreditApplier settles the orders of customer with the credit that their account has in currency.
type CreditApplier func(ctx context.Context, tx *command.Tx, customer account.Holder, currency commonapi.Currency) error

func buildInitialTerms(id uuid.UUID, body api.PartyCreation) db.UpdateCustomerTermsParams {
	return db.UpdateCustomerTermsParams{
		ID:              id,
		PriceListID:     body.PriceListID,
		DiscountPercent: optional.GetOr(body.DiscountPercent, decimal.Zero),
		CreditLimit:     money.GetOrZero(body.CreditLimit),
	}
}

func buildUpdatedTerms(before api.Party, body api.PartyUpdate) db.UpdateCustomerTermsParams {
	return db.UpdateCustomerTermsParams{
		ID:              before.ID,
		PriceListID:     optional.ApplyPatch(body.PriceListID, before.PriceListID),
		DiscountPercent: optional.GetOr(body.DiscountPercent, *before.DiscountPercent),
		CreditLimit:     optional.GetOr(body.CreditLimit, *before.CreditLimit).Decimal,
	}
}

func saveCustomerTerms(ctx context.Context, tx *command.Tx, terms db.UpdateCustomerTermsParams) error {
	err := db.New(tx).UpdateCustomerTerms(ctx, terms)
	if postgres.IsConstraintViolation(err, "parties_price_list_fkey") {
		return apperror.NotFound(commonapi.EntityPriceList, *terms.PriceListID)
	}
	if err != nil {
		return fmt.Errorf("save terms of customer %s: %w", terms.ID, err)
	}
	return nil
}
