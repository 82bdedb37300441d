// Package account is the append-only ledger of suppliers and customers.
//
// A transaction takes its locks in this order: the company's VAT periods, the party's account, that party's records
// (invoices, payment orders, orders, payments), registers by id, products by id.
package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/partiesapi"
	"hornero/internal/command"
	"hornero/internal/ledger/account/db"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/live"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// Holder identifies the party that owns an account.
type Holder struct {
	// Entity is commonapi.EntitySupplier or commonapi.EntityCustomer.
	Entity    commonapi.Entity
	CompanyID uuid.UUID
	PartyID   uuid.UUID
}

// Entry is one posting. A positive Amount is a debit: it raises what is owed to a supplier or by a customer.
type Entry struct {
	Date       calendar.Date
	DueDate    *calendar.Date
	Currency   commonapi.Currency
	Amount     decimal.Decimal
	SourceType api.AccountSource
	SourceID   uuid.UUID
	// Reference is the source's document number as people read it.
	Reference       string
	WithholdingKind *commonapi.WithholdingKind
	Note            string

	reversesID *uuid.UUID
}

// OpenAccount creates the empty account of a new party.
func OpenAccount(ctx context.Context, tx *command.Tx, partyID uuid.UUID) error {
	if err := db.New(tx.Deferred()).InsertAccount(ctx, partyID); err != nil {
		return fmt.Errorf("open account of party %s: %w", partyID, err)
	}
	return nil
}

// LockAccount locks the party's account until the commit and returns its balance in each currency.
func LockAccount(ctx context.Context, tx *command.Tx, partyID uuid.UUID) (map[commonapi.Currency]decimal.Decimal, error) {
	row, err := db.New(tx).LockAccount(ctx, partyID)
	if err != nil {
		return nil, fmt.Errorf("lock account of party %s: %w", partyID, err)
	}
	return map[commonapi.Currency]decimal.Decimal{
		commonapi.CurrencyARS: row.ARSBalance,
		commonapi.CurrencyUSD: row.USDBalance,
	}, nil
}

// PostEntries appends entries to holder's account and updates its balances. It skips zero amounts.
func PostEntries(ctx context.Context, tx *command.Tx, holder Holder, entries ...Entry) error {
	for _, entry := range entries {
		if entry.Amount.IsZero() {
			continue
		}
		err := db.New(tx.Deferred()).InsertEntry(ctx, db.InsertEntryParams{
			ID:              postgres.NewID(),
			CompanyID:       holder.CompanyID,
			PartyID:         holder.PartyID,
			Date:            entry.Date,
			DueDate:         entry.DueDate,
			Currency:        string(entry.Currency),
			Amount:          entry.Amount,
			SourceType:      string(entry.SourceType),
			SourceID:        entry.SourceID,
			Reference:       entry.Reference,
			WithholdingKind: optional.Convert[string](entry.WithholdingKind),
			Note:            entry.Note,
			ReversesID:      entry.reversesID,
		})
		if err != nil {
			return fmt.Errorf("post %s entry to party %s: %w", entry.SourceType, holder.PartyID, err)
		}
	}
	tx.PublishEvent(live.Event{CompanyID: holder.CompanyID, Entity: holder.Entity})
	return nil
}

// ReverseEntries posts, dated today, the opposite of every entry that sourceID posted to holder's account.
func ReverseEntries(ctx context.Context, tx *command.Tx, holder Holder, sourceID uuid.UUID, reason string) error {
	rows, err := db.New(tx).ListSourceEntries(ctx, sourceID)
	if err != nil {
		return fmt.Errorf("list entries of source %s: %w", sourceID, err)
	}

	reversals := make([]Entry, len(rows))
	for index, row := range rows {
		reversals[index] = Entry{
			Date:            tx.GetToday(),
			Currency:        commonapi.Currency(row.Currency),
			Amount:          row.Amount.Neg(),
			SourceType:      api.AccountSource(row.SourceType),
			SourceID:        sourceID,
			Reference:       row.Reference,
			WithholdingKind: optional.Convert[commonapi.WithholdingKind](row.WithholdingKind),
			Note:            reason,
			reversesID:      &row.ID,
		}
	}
	return PostEntries(ctx, tx, holder, reversals...)
}

// ListInconsistentAccounts returns the parties whose stored balances or daily totals differ from their entries.
func ListInconsistentAccounts(ctx context.Context, querier postgres.Querier) ([]uuid.UUID, error) {
	return db.New(querier).ListInconsistentAccounts(ctx)
}
