package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/internal/command"
	"hornero/internal/ledger/account/db"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/postgres"
)

// Opening is the account of a new party with its balances on Date.
type Opening struct {
	PartyID  uuid.UUID
	Date     calendar.Date
	Balances commonapi.Balances
}

// OpenAccounts creates, in one statement, the accounts of new parties of companyID with their opening balances.
func OpenAccounts(ctx context.Context, tx *command.Tx, companyID uuid.UUID, openings []Opening) error {
	params := db.InsertAccountsParams{CompanyID: companyID}
	for _, opening := range openings {
		params.IDs = append(params.IDs, postgres.NewID(), postgres.NewID())
		params.PartyIDs = append(params.PartyIDs, opening.PartyID, opening.PartyID)
		params.Dates = append(params.Dates, opening.Date, opening.Date)
		params.Currencies = append(params.Currencies, string(commonapi.CurrencyARS), string(commonapi.CurrencyUSD))
		params.Amounts = append(params.Amounts, opening.Balances.ARS.Decimal, opening.Balances.USD.Decimal)
	}
	if err := db.New(tx).InsertAccounts(ctx, params); err != nil {
		return fmt.Errorf("open %d accounts: %w", len(openings), err)
	}
	return nil
}
