package treasury

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/treasuryapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/ledger/cash"
	"hornero/internal/money"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/treasury/db"
)

// ListCashMovements handles GET /cash-movements.
func (s *Service) ListCashMovements(
	ctx context.Context, request api.ListCashMovementsRequestObject,
) (api.ListCashMovementsResponseObject, error) {
	page, err := listMovements(ctx, s.runner.Pool, request.Params)
	return api.ListCashMovements200JSONResponse(page), err
}

// GetCashMovement handles GET /cash-movements/{id}.
func (s *Service) GetCashMovement(
	ctx context.Context, request api.GetCashMovementRequestObject,
) (api.GetCashMovementResponseObject, error) {
	row, err := getMovementRow(ctx, s.runner.Pool, request.ID)
	return api.GetCashMovement200JSONResponse(mapMovement(row)), err
}

// GetCashTotals handles GET /cash-totals.
func (s *Service) GetCashTotals(
	ctx context.Context, request api.GetCashTotalsRequestObject,
) (api.GetCashTotalsResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	rows, err := db.New(s.runner.Pool).SumDailyTotals(ctx, db.SumDailyTotalsParams{
		CompanyIDs:  scope.FilterCompanies(params.CompanyID),
		OwnerID:     scope.GetOwnerFilter(commonapi.EntityCashMovement),
		RegisterID:  params.RegisterID,
		Currency:    optional.Convert[string](params.Currency),
		CategoryID:  params.CategoryID,
		Categorized: optional.GetOr(params.Categorized, false),
		DateFrom:    optional.GetOr(params.DateFrom, calendar.MinDate),
		DateTo:      optional.GetOr(params.DateTo, calendar.MaxDate),
	})
	if err != nil {
		return nil, fmt.Errorf("sum daily cash totals: %w", err)
	}

	totalsByCurrency := map[commonapi.Currency]db.SumDailyTotalsRow{}
	for _, row := range rows {
		totalsByCurrency[commonapi.Currency(row.Currency)] = row
	}
	ars, usd := totalsByCurrency[commonapi.CurrencyARS], totalsByCurrency[commonapi.CurrencyUSD]
	var totals api.GetCashTotals200JSONResponse
	direction := optional.GetOr(params.Direction, "")
	if direction != api.CashDirectionOut {
		totals.In = commonapi.Balances{ARS: money.NewAmount(ars.TotalIn), USD: money.NewAmount(usd.TotalIn)}
	}
	if direction != api.CashDirectionIn {
		totals.Out = commonapi.Balances{ARS: money.NewAmount(ars.TotalOut.Neg()), USD: money.NewAmount(usd.TotalOut.Neg())}
	}
	return totals, nil
}

// CreateCashMovement handles POST /cash-movements.
func (s *Service) CreateCashMovement(
	ctx context.Context, request api.CreateCashMovementRequestObject,
) (api.CreateCashMovementResponseObject, error) {
	movement, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.CashMovement, error) {
		return createMovement(ctx, tx, *request.Body)
	})
	return api.CreateCashMovement201JSONResponse(movement), err
}

// VoidCashMovement handles POST /cash-movements/{id}/void.
func (s *Service) VoidCashMovement(
	ctx context.Context, request api.VoidCashMovementRequestObject,
) (api.VoidCashMovementResponseObject, error) {
	movement, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.CashMovement, error) {
		return voidMovement(ctx, tx, request.ID, request.Body.Reason)
	})
	return api.VoidCashMovement200JSONResponse(movement), err
}

func createMovement(ctx context.Context, tx *command.Tx, body api.CashMovementCreation) (api.CashMovement, error) {
	date := optional.GetOr(body.Date, tx.Now)
	if _, err := tx.ResolvePostingDate("date", new(calendar.GetDate(date, tx.Scope.Location))); err != nil {
		return api.CashMovement{}, err
	}

	posting, err := cash.PostMovement(ctx, tx, cash.Movement{
		RegisterID:  body.RegisterID,
		OwnerFilter: tx.Scope.GetOwnerFilter(commonapi.EntityRegister),
		Date:        date,
		Amount:      applyDirection(body.Amount, body.Direction),
		CategoryID:  &body.CategoryID,
		Note:        optional.GetOr(body.Note, ""),
	})
	if err != nil {
		return api.CashMovement{}, err
	}
	return recordMovementChange(tx, posting, commonapi.VerbCreate, nil), nil
}

func voidMovement(ctx context.Context, tx *command.Tx, id uuid.UUID, reason string) (api.CashMovement, error) {
	row, err := getMovementRow(ctx, tx, id)
	if err != nil {
		return api.CashMovement{}, err
	}
	before := mapMovement(row)
	after := before
	after.Status, after.VoidReason = api.CashPostingStatusVoid, &reason

	switch {
	case before.ReversesID != nil:
		return after, apperror.Conflict("wrong_status", "cash_movement %s is a reversal, which cannot be voided", id)
	case before.TransferID != nil:
		_, err := voidTransfer(ctx, tx, *before.TransferID, reason)
		return after, err
	case before.SourceID != nil:
		return after, apperror.Conflict("movement_has_source", "cash_movement %s is reversed by voiding %s %s",
			id, *before.SourceType, before.Reference).WithExistingID(*before.SourceID)
	}

	reversal, err := cash.ReverseMovement(ctx, tx, cash.MovementRow(row.CashMovement), reason)
	if err != nil {
		return api.CashMovement{}, err
	}
	return recordMovementChange(tx, cash.Posting{Movement: after, OwnerIDs: reversal.OwnerIDs}, commonapi.VerbVoid, before), nil
}

func listMovements(
	ctx context.Context, querier postgres.Querier, params api.ListCashMovementsParams,
) (api.CashMovementPage, error) {
	scope := access.GetScope(ctx)
	page, err := pagination.ParseByLedgerOrder(params.Cursor, params.Limit, params.DateTo)
	if err != nil {
		return api.CashMovementPage{}, err
	}
	flows := []string{string(api.CashDirectionIn), string(api.CashDirectionOut)}
	if params.Direction != nil {
		flows = []string{string(*params.Direction)}
	}

	rows, err := db.New(querier).ListMovements(ctx, db.ListMovementsParams{
		OrgID:         scope.OrgID,
		CompanyIDs:    scope.FilterCompanies(params.CompanyID),
		OwnerID:       scope.GetOwnerFilter(commonapi.EntityCashMovement),
		RegisterID:    params.RegisterID,
		Currency:      optional.Convert[string](params.Currency),
		Flows:         flows,
		CategoryID:    params.CategoryID,
		Categorized:   optional.GetOr(params.Categorized, false),
		DateFrom:      optional.GetOr(params.DateFrom, calendar.MinDate),
		AfterDate:     page.After.Date,
		AfterSequence: page.After.Sequence,
		RowLimit:      page.RowLimit,
	})
	if err != nil {
		return api.CashMovementPage{}, fmt.Errorf("list cash movements: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapListedMovement, func(row db.ListMovementsRow) pagination.LedgerKey {
		return pagination.LedgerKey{Date: row.CashMovement.BusinessDate, Sequence: row.CashMovement.Sequence}
	})
	return api.CashMovementPage{Items: items, NextCursor: nextCursor}, nil
}

func getMovementRow(ctx context.Context, querier postgres.Querier, id uuid.UUID) (db.GetMovementRow, error) {
	scope := access.GetScope(ctx)
	row, err := db.New(querier).GetMovement(ctx, db.GetMovementParams{
		ID: id, OrgID: scope.OrgID, CompanyIDs: scope.CompanyIDs, OwnerID: scope.GetOwnerFilter(commonapi.EntityCashMovement),
	})
	return row, postgres.WrapLookupError(err, commonapi.EntityCashMovement, id)
}

func recordMovementChange(tx *command.Tx, posting cash.Posting, verb commonapi.Verb, before any) api.CashMovement {
	movement := posting.Movement
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityCashMovement, Verb: verb, EntityID: movement.ID, CompanyID: movement.CompanyID,
		Label: movement.RegisterName, OwnerIDs: posting.OwnerIDs, Before: before, After: movement,
	})
	return movement
}

// applyDirection returns amount with the ledger's sign.
func applyDirection(amount money.Amount, direction api.CashDirection) decimal.Decimal {
	if direction == api.CashDirectionOut {
		return amount.Neg()
	}
	return amount.Decimal
}

func mapListedMovement(row db.ListMovementsRow) api.CashMovement {
	movement := mapMovement(db.GetMovementRow{
		CashMovement: row.CashMovement, RegisterName: row.RegisterName, Currency: row.Currency,
		CategoryName: row.CategoryName, UserName: row.UserName, IsVoid: row.IsVoid, VoidReason: row.VoidReason,
	})
	movement.RunningBalance = new(money.NewAmount(row.RunningBalance))
	return movement
}

func mapMovement(row db.GetMovementRow) api.CashMovement {
	movement := cash.MapMovement(cash.MovementRow(row.CashMovement), cash.MovementNames{
		RegisterName: row.RegisterName, Currency: row.Currency, CategoryName: row.CategoryName, UserName: row.UserName,
	})
	if row.IsVoid {
		movement.Status, movement.VoidReason = api.CashPostingStatusVoid, &row.VoidReason
	}
	return movement
}
