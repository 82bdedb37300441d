// Package cash is the append-only ledger of the registers.
//
// A posting locks its register until the commit. A transaction posts after it has taken the locks that package
// account lists before registers, and to several registers in the order of their ids.
package cash

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/treasuryapi"
	"hornero/internal/command"
	"hornero/internal/ledger/cash/db"
	"hornero/internal/money"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/live"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// Movement is one posting to a register of the caller's companies.
type Movement struct {
	RegisterID uuid.UUID
	// OwnerFilter, when set, makes a register that is not assigned to this user a 404 error.
	OwnerFilter *uuid.UUID
	// Date is tx.Now, or GetPostingTime of a date that the caller has validated.
	Date time.Time
	// Amount is positive into the register and negative out of it, in the register's currency. It is not zero.
	Amount decimal.Decimal
	// The category is CategoryID or the company's category with CategoryKey. With neither, the movement is left
	// out of the totals of money in and out.
	CategoryID  *uuid.UUID
	CategoryKey api.CashCategoryKey
	// SourceType is empty for a movement that a user enters directly.
	SourceType api.CashSource
	SourceID   *uuid.UUID
	// Reference is the source's document number as people read it.
	Reference string
	Note      string

	reversesID *uuid.UUID
}

// Posting is a stored movement, and the user to whom its register is assigned.
type Posting struct {
	Movement api.CashMovement
	OwnerIDs []uuid.UUID
}

// MovementRow is a row of cash_movements.
type MovementRow = db.CashMovement

// GetPostingTime returns the instant of a movement dated date: now for today, and noon for an earlier day.
func GetPostingTime(tx *command.Tx, date calendar.Date) time.Time {
	if date == tx.GetToday() {
		return tx.Now
	}
	return date.GetStart(tx.Scope.Location).Add(12 * time.Hour)
}

// PostMovement appends movement and updates its register's balance and totals. Without cash.overdraft it returns
// 422 insufficient_funds when the register would be below zero, now or at the close of any day since movement.Date.
//
// It writes first and validates the result, to take one round trip, so an error must roll the transaction back.
func PostMovement(ctx context.Context, tx *command.Tx, movement Movement) (Posting, error) {
	params := buildInsertParams(tx, movement)
	result, err := db.New(tx).InsertMovement(ctx, params)
	if postgres.IsConstraintViolation(err, "cash_movements_reversal") {
		return Posting{}, apperror.WrongStatus(commonapi.EntityCashMovement, string(api.CashPostingStatusVoid))
	}
	if err != nil {
		return Posting{}, postgres.WrapLookupError(err, commonapi.EntityRegister, movement.RegisterID)
	}
	if err := validateReferences(movement, result); err != nil {
		return Posting{}, err
	}
	if movement.Amount.IsNegative() && !tx.Scope.HasPermission(commonapi.PermissionCashOverdraft) {
		if err := checkFunds(ctx, tx, params, result); err != nil {
			return Posting{}, err
		}
	}

	ownerIDs := ListOwnerIDs(result.UserID)
	tx.PublishEvent(live.Event{CompanyID: result.CompanyID, Entity: commonapi.EntityCashMovement, OwnerIDs: ownerIDs})

	row := MovementRow{
		ID: params.ID, CompanyID: result.CompanyID, RegisterID: params.RegisterID, Date: params.Date,
		BusinessDate: params.BusinessDate, Amount: params.Amount, CategoryID: result.CategoryID, Note: params.Note,
		SourceType: params.SourceType, SourceID: params.SourceID, Reference: params.Reference, ReversesID: params.ReversesID,
	}
	names := MovementNames{
		RegisterName: result.Name, Currency: result.Currency, CategoryName: result.CategoryName, UserName: &tx.Scope.UserName,
	}
	return Posting{Movement: MapMovement(row, names), OwnerIDs: ownerIDs}, nil
}

// ReverseMovements posts, dated now, the opposite of every movement that sourceID posted.
func ReverseMovements(ctx context.Context, tx *command.Tx, sourceID uuid.UUID, reason string) error {
	rows, err := db.New(tx).ListSourceMovements(ctx, sourceID)
	if err != nil {
		return fmt.Errorf("list cash movements of source %s: %w", sourceID, err)
	}
	for _, row := range rows {
		if _, err := ReverseMovement(ctx, tx, row, reason); err != nil {
			return err
		}
	}
	return nil
}

// ReverseMovement posts, dated now, the opposite of row. A second reversal of row is a 409 error.
func ReverseMovement(ctx context.Context, tx *command.Tx, row MovementRow, reason string) (Posting, error) {
	return PostMovement(ctx, tx, Movement{
		RegisterID: row.RegisterID,
		Date:       tx.Now,
		Amount:     row.Amount.Neg(),
		CategoryID: row.CategoryID,
		SourceType: api.CashSource(optional.GetOr(row.SourceType, "")),
		SourceID:   row.SourceID,
		Reference:  row.Reference,
		Note:       reason,
		reversesID: &row.ID,
	})
}

// CheckCategory returns an error on the field category_id unless a category of kind can be chosen for direction.
func CheckCategory(kind string, isArchived bool, direction api.CashDirection) error {
	if api.CashDirection(kind) != direction {
		return apperror.InvalidField("category_id", "category_kind_mismatch", "category has kind %s, expected %s", kind, direction)
	}
	if isArchived {
		return apperror.InvalidField("category_id", "category_archived", "category is archived")
	}
	return nil
}

// MovementNames are the values that a movement shows from its register, category and author.
type MovementNames struct {
	RegisterName, Currency string
	CategoryName, UserName *string
}

// MapMovement returns the API type of row, as not voided.
func MapMovement(row MovementRow, names MovementNames) api.CashMovement {
	movement := api.CashMovement{
		ID:           row.ID,
		CompanyID:    row.CompanyID,
		RegisterID:   row.RegisterID,
		RegisterName: names.RegisterName,
		Currency:     commonapi.Currency(names.Currency),
		Date:         row.Date.UTC(),
		BusinessDate: row.BusinessDate,
		Direction:    getDirection(row.Amount),
		Amount:       money.NewAmount(row.Amount.Abs()),
		CategoryID:   row.CategoryID,
		CategoryName: names.CategoryName,
		Note:         row.Note,
		SourceType:   optional.Convert[api.CashSource](row.SourceType),
		SourceID:     row.SourceID,
		Reference:    row.Reference,
		ReversesID:   row.ReversesID,
		UserName:     names.UserName,
		Status:       api.CashPostingStatusPosted,
	}
	if optional.GetOr(movement.SourceType, "") == api.CashSourceTransfer {
		movement.TransferID = row.SourceID
	}
	return movement
}

func buildInsertParams(tx *command.Tx, movement Movement) db.InsertMovementParams {
	params := db.InsertMovementParams{
		ID:           postgres.NewID(),
		CompanyIDs:   tx.Scope.CompanyIDs,
		OwnerID:      movement.OwnerFilter,
		RegisterID:   movement.RegisterID,
		Date:         movement.Date.Truncate(time.Microsecond),
		BusinessDate: calendar.GetDate(movement.Date, tx.Scope.Location),
		Amount:       movement.Amount,
		Flow:         string(getDirection(movement.Amount)),
		CategoryID:   movement.CategoryID,
		CategoryKey:  string(movement.CategoryKey),
		Note:         movement.Note,
		SourceID:     movement.SourceID,
		Reference:    movement.Reference,
		ReversesID:   movement.reversesID,
		UserID:       tx.Scope.GetActorID(),
	}
	if movement.SourceType != "" {
		params.SourceType = new(string(movement.SourceType))
	}
	if movement.reversesID != nil {
		params.Flow = string(getDirection(movement.Amount.Neg()))
	}
	return params
}

// validateReferences accepts every reversal, whatever has been archived since the movement that it reverses.
func validateReferences(movement Movement, result db.InsertMovementRow) error {
	switch {
	case movement.reversesID != nil:
		return nil
	case result.Archived:
		return newArchivedRegisterError(movement.RegisterID)
	case movement.CategoryKey != "" && result.CategoryID == nil:
		return fmt.Errorf("company %s has no category with key %s", result.CompanyID, movement.CategoryKey)
	case movement.CategoryID != nil && result.CategoryID == nil:
		return apperror.NotFound(commonapi.EntityCategory, *movement.CategoryID)
	case movement.CategoryID != nil && movement.SourceType == "":
		return CheckCategory(*result.CategoryKind, *result.CategoryArchived, getDirection(movement.Amount))
	default:
		return nil
	}
}

func checkFunds(ctx context.Context, tx *command.Tx, params db.InsertMovementParams, result db.InsertMovementRow) error {
	lowestBalance := result.Balance
	if params.BusinessDate.Before(result.LastBusinessDate) {
		inflow, err := db.New(tx).GetLargestLaterInflow(ctx, db.GetLargestLaterInflowParams{
			RegisterID: params.RegisterID, BusinessDate: params.BusinessDate,
		})
		if err != nil {
			return fmt.Errorf("load daily totals of register %s: %w", params.RegisterID, err)
		}
		lowestBalance = decimal.Min(lowestBalance, result.Balance.Sub(inflow))
	}

	if lowestBalance.IsNegative() {
		// The message has no balance, because the caller may not be allowed to see it.
		return apperror.Invalid("insufficient_funds", "amount %s dated %s would leave register %s below zero",
			money.NewAmount(params.Amount.Abs()), params.BusinessDate, params.RegisterID).WithDetail("register", result.Name)
	}
	return nil
}

func getDirection(amount decimal.Decimal) api.CashDirection {
	if amount.IsNegative() {
		return api.CashDirectionOut
	}
	return api.CashDirectionIn
}
