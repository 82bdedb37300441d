package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/partiesapi"
	"hornero/internal/ledger/account/db"
	"hornero/internal/money"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// StatementParams are the query parameters of both statement routes.
type StatementParams = api.ListSupplierStatementParams

// ListStatement returns one page of a party's entries, newest first. The caller checks the party's scope.
func ListStatement(
	ctx context.Context, querier postgres.Querier, partyID uuid.UUID, params StatementParams,
) (api.AccountEntryPage, error) {
	page, err := pagination.ParseByLedgerOrder(params.Cursor, params.Limit, params.DateTo)
	if err != nil {
		return api.AccountEntryPage{}, err
	}
	rows, err := db.New(querier).ListStatementEntries(ctx, db.ListStatementEntriesParams{
		PartyID:       partyID,
		Currency:      optional.Convert[string](params.Currency),
		DateFrom:      optional.GetOr(params.DateFrom, calendar.MinDate),
		AfterDate:     page.After.Date,
		AfterSequence: page.After.Sequence,
		RowLimit:      page.RowLimit,
	})
	if err != nil {
		return api.AccountEntryPage{}, fmt.Errorf("list statement of party %s: %w", partyID, err)
	}

	items, nextCursor := pagination.Build(page, rows, mapEntry, func(row db.ListStatementEntriesRow) pagination.LedgerKey {
		return pagination.LedgerKey{Date: row.Date, Sequence: row.Sequence}
	})
	return api.AccountEntryPage{Items: items, NextCursor: nextCursor}, nil
}

func mapEntry(row db.ListStatementEntriesRow) api.AccountEntry {
	return api.AccountEntry{
		ID:              row.ID,
		PartyID:         row.PartyID,
		Date:            row.Date,
		DueDate:         row.DueDate,
		Currency:        commonapi.Currency(row.Currency),
		Amount:          money.NewAmount(row.Amount),
		RunningBalance:  money.NewAmount(row.RunningBalance),
		SourceType:      api.AccountSource(row.SourceType),
		SourceID:        row.SourceID,
		Reference:       row.Reference,
		WithholdingKind: optional.Convert[commonapi.WithholdingKind](row.WithholdingKind),
		Note:            row.Note,
		IsReversal:      row.ReversesID != nil,
	}
}
