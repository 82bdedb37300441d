package treasury

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/treasuryapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/ledger/cash"
	"hornero/internal/money"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/treasury/db"
)

var (
	identityRate = decimal.NewFromInt(1)
	// amountLimit is the smallest amount with more than 12 whole digits.
	amountLimit = decimal.New(1, 12)
)

// ListTransfers handles GET /transfers.
func (s *Service) ListTransfers(
	ctx context.Context, request api.ListTransfersRequestObject,
) (api.ListTransfersResponseObject, error) {
	scope := access.GetScope(ctx)
	page, err := pagination.ParseByID(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListTransfers(ctx, db.ListTransfersParams{
		CompanyIDs: scope.FilterCompanies(request.Params.CompanyID),
		OwnerID:    scope.GetOwnerFilter(commonapi.EntityTransfer),
		AfterID:    page.After,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list transfers: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapTransfer, func(row db.ListTransfersRow) uuid.UUID {
		return row.Transfer.ID
	})
	return api.ListTransfers200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetTransfer handles GET /transfers/{id}.
func (s *Service) GetTransfer(
	ctx context.Context, request api.GetTransferRequestObject,
) (api.GetTransferResponseObject, error) {
	row, err := getTransferRow(ctx, s.runner.Pool, request.ID)
	return api.GetTransfer200JSONResponse(mapTransfer(row)), err
}

// CreateTransfer handles POST /transfers.
func (s *Service) CreateTransfer(
	ctx context.Context, request api.CreateTransferRequestObject,
) (api.CreateTransferResponseObject, error) {
	transfer, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Transfer, error) {
		return createTransfer(ctx, tx, *request.Body)
	})
	return api.CreateTransfer201JSONResponse(transfer), err
}

// VoidTransfer handles POST /transfers/{id}/void.
func (s *Service) VoidTransfer(
	ctx context.Context, request api.VoidTransferRequestObject,
) (api.VoidTransferResponseObject, error) {
	transfer, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Transfer, error) {
		return voidTransfer(ctx, tx, request.ID, request.Body.Reason)
	})
	return api.VoidTransfer200JSONResponse(transfer), err
}

func createTransfer(ctx context.Context, tx *command.Tx, body api.TransferCreation) (api.Transfer, error) {
	date, err := tx.ResolvePostingDate("date", body.Date)
	if err != nil {
		return api.Transfer{}, err
	}
	source, destination, err := getTransferRegisters(ctx, tx, body)
	if err != nil {
		return api.Transfer{}, err
	}
	rate, amountTo, err := convertTransferAmount(body, source.Currency == destination.Currency)
	if err != nil {
		return api.Transfer{}, err
	}
	number, err := tx.AllocateNumber(ctx, source.CompanyID, commonapi.EntityTransfer)
	if err != nil {
		return api.Transfer{}, err
	}

	id := postgres.NewID()
	err = db.New(tx).InsertTransfer(ctx, db.InsertTransferParams{
		ID: id, Number: number, Date: date, Rate: rate, Note: optional.GetOr(body.Note, ""),
		CompanyID: source.CompanyID, FromRegister: source.ID, AmountFrom: body.AmountFrom.Decimal,
		ToCompanyID: destination.CompanyID, ToRegister: destination.ID, AmountTo: amountTo,
	})
	if err != nil {
		return api.Transfer{}, fmt.Errorf("insert transfer: %w", err)
	}
	transfer, err := recordTransferChange(ctx, tx, id, commonapi.VerbCreate, nil)
	if err != nil {
		return api.Transfer{}, err
	}
	return transfer, postTransferMovements(ctx, tx, transfer)
}

// getTransferRegisters requires a source that the caller may see. The destination is any of their companies.
func getTransferRegisters(
	ctx context.Context, tx *command.Tx, body api.TransferCreation,
) (source, destination cash.Register, err error) {
	if body.FromRegister == body.ToRegister {
		return source, destination, apperror.InvalidField("to_register", "same_register", "to_register equals from_register")
	}
	if source, err = cash.GetActiveRegister(ctx, tx, body.FromRegister, tx.Scope.CompanyIDs...); err != nil {
		return source, destination, err
	}
	if err = source.RequireVisibility(tx.Scope); err != nil {
		return source, destination, err
	}
	destination, err = cash.GetActiveRegister(ctx, tx, body.ToRegister, tx.Scope.CompanyIDs...)
	return source, destination, err
}

func convertTransferAmount(body api.TransferCreation, isSameCurrency bool) (rate, amountTo decimal.Decimal, err error) {
	rate = optional.GetOr(body.Rate, identityRate)
	amountTo = money.Round(body.AmountFrom.Mul(rate))
	switch {
	case isSameCurrency && !rate.Equal(identityRate):
		err = apperror.InvalidField("rate", "invalid", "rate is %s between registers of one currency, expected 1", rate)
	case !isSameCurrency && body.Rate == nil:
		err = apperror.InvalidField("rate", "required", "a transfer between currencies requires rate")
	case amountTo.IsZero():
		err = apperror.InvalidField("amount_from", "too_small", "amount_from × rate rounds to 0.00")
	case amountTo.GreaterThanOrEqual(amountLimit):
		err = apperror.InvalidField("amount_from", "too_large", "amount_from × rate has more than 12 whole digits")
	}
	return rate, amountTo, err
}

// postTransferMovements posts in the order of the register ids, so that opposite transfers cannot deadlock.
// Each movement's note is the name of the other register.
func postTransferMovements(ctx context.Context, tx *command.Tx, transfer api.Transfer) error {
	movements := []cash.Movement{
		{RegisterID: transfer.FromRegister, Amount: transfer.AmountFrom.Neg(), Note: transfer.ToRegisterName},
		{RegisterID: transfer.ToRegister, Amount: transfer.AmountTo.Decimal, Note: transfer.FromRegisterName},
	}
	slices.SortFunc(movements, func(a, b cash.Movement) int { return bytes.Compare(a.RegisterID[:], b.RegisterID[:]) })

	for _, movement := range movements {
		movement.Date, movement.Reference = cash.GetPostingTime(tx, transfer.Date), strconv.Itoa(transfer.Number)
		movement.SourceType, movement.SourceID = api.CashSourceTransfer, &transfer.ID
		if _, err := cash.PostMovement(ctx, tx, movement); err != nil {
			return err
		}
	}
	return nil
}

func voidTransfer(ctx context.Context, tx *command.Tx, id uuid.UUID, reason string) (api.Transfer, error) {
	before, err := getTransferRow(ctx, tx, id)
	if err != nil {
		return api.Transfer{}, err
	}
	if !tx.Scope.HasCompany(before.Transfer.CompanyID) || !tx.Scope.HasCompany(before.Transfer.ToCompanyID) {
		return api.Transfer{}, apperror.Invalid("both_companies_required", "transfer %s has a company outside the membership", id)
	}

	rowCount, err := db.New(tx).VoidTransfer(ctx, db.VoidTransferParams{ID: id, Reason: reason})
	if err != nil {
		return api.Transfer{}, fmt.Errorf("void transfer %s: %w", id, err)
	}
	if rowCount == 0 {
		return api.Transfer{}, apperror.WrongStatus(commonapi.EntityTransfer, string(api.CashPostingStatusVoid))
	}
	if err := cash.ReverseMovements(ctx, tx, id, reason); err != nil {
		return api.Transfer{}, err
	}
	return recordTransferChange(ctx, tx, id, commonapi.VerbVoid, mapTransfer(before))
}

func getTransferRow(ctx context.Context, querier postgres.Querier, id uuid.UUID) (db.ListTransfersRow, error) {
	scope := access.GetScope(ctx)
	row, err := db.New(querier).GetTransfer(ctx, db.GetTransferParams{
		ID: id, CompanyIDs: scope.CompanyIDs, OwnerID: scope.GetOwnerFilter(commonapi.EntityTransfer),
	})
	return db.ListTransfersRow(row), postgres.WrapLookupError(err, commonapi.EntityTransfer, id)
}

// recordTransferChange reloads the transfer, audits the change and returns the transfer.
func recordTransferChange(
	ctx context.Context, tx *command.Tx, id uuid.UUID, verb commonapi.Verb, before any,
) (api.Transfer, error) {
	row, err := getTransferRow(ctx, tx, id)
	if err != nil {
		return api.Transfer{}, err
	}
	transfer := mapTransfer(row)
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityTransfer, Verb: verb, EntityID: id, CompanyID: transfer.CompanyID,
		OwnerIDs: slices.Concat(cash.ListOwnerIDs(row.FromUserID), cash.ListOwnerIDs(row.ToUserID)),
		Label:    strconv.Itoa(transfer.Number), Before: before, After: transfer,
	})
	return transfer, nil
}

func mapTransfer(row db.ListTransfersRow) api.Transfer {
	transfer := row.Transfer
	return api.Transfer{
		ID:               transfer.ID,
		CompanyID:        transfer.CompanyID,
		ToCompanyID:      transfer.ToCompanyID,
		Number:           transfer.Number,
		Date:             transfer.Date,
		FromRegister:     transfer.FromRegister,
		FromRegisterName: row.FromName,
		FromCurrency:     commonapi.Currency(row.FromCurrency),
		ToRegister:       transfer.ToRegister,
		ToRegisterName:   row.ToName,
		ToCurrency:       commonapi.Currency(row.ToCurrency),
		AmountFrom:       money.NewAmount(transfer.AmountFrom),
		Rate:             transfer.Rate,
		AmountTo:         money.NewAmount(transfer.AmountTo),
		Note:             transfer.Note,
		Status:           api.CashPostingStatus(transfer.Status),
		VoidReason:       transfer.VoidReason,
	}
}
