package expenses

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/expensesapi"
	"hornero/api/treasuryapi"
	"hornero/internal/command"
	"hornero/internal/expenses/db"
	"hornero/internal/files"
	"hornero/internal/ledger/cash"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// CreateExpense handles POST /expenses.
func (s *Service) CreateExpense(
	ctx context.Context, request api.CreateExpenseRequestObject,
) (api.CreateExpenseResponseObject, error) {
	expense, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Expense, error) {
		return createExpense(ctx, tx, *request.Body)
	})
	return api.CreateExpense201JSONResponse(expense), err
}

// ReimburseExpense handles POST /expenses/{id}/reimburse.
func (s *Service) ReimburseExpense(
	ctx context.Context, request api.ReimburseExpenseRequestObject,
) (api.ReimburseExpenseResponseObject, error) {
	expense, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Expense, error) {
		return reimburseExpense(ctx, tx, request.ID, *request.Body)
	})
	return api.ReimburseExpense200JSONResponse(expense), err
}

// VoidExpense handles POST /expenses/{id}/void.
func (s *Service) VoidExpense(
	ctx context.Context, request api.VoidExpenseRequestObject,
) (api.VoidExpenseResponseObject, error) {
	expense, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Expense, error) {
		return voidExpense(ctx, tx, request.ID, *request.Body)
	})
	return api.VoidExpense200JSONResponse(expense), err
}

func createExpense(ctx context.Context, tx *command.Tx, body api.ExpenseCreation) (api.Expense, error) {
	row, err := prepareInsert(ctx, tx, body)
	if err != nil {
		return api.Expense{}, err
	}
	if body.PhotoKey != nil {
		_, err := files.Attach(ctx, tx, files.Attachment{
			Key: *body.PhotoKey, Field: "photo_key", ContentTypes: files.DocumentTypes,
			OwnerEntity: commonapi.EntityExpense, OwnerID: row.ID,
		})
		if err != nil {
			return api.Expense{}, err
		}
	}
	if err := db.New(tx).InsertExpense(ctx, row); err != nil {
		return api.Expense{}, fmt.Errorf("insert expense: %w", err)
	}

	expense, err := recordChange(ctx, tx, row.ID, commonapi.VerbCreate, nil)
	if err != nil || expense.RegisterID == nil {
		return expense, err
	}
	return expense, postWithdrawal(ctx, tx, expense)
}

// prepareInsert validates body and allocates the expense's number.
func prepareInsert(ctx context.Context, tx *command.Tx, body api.ExpenseCreation) (row db.InsertExpenseParams, err error) {
	if _, err := tx.ResolvePostingDate("date", &body.Date); err != nil {
		return row, err
	}
	category, err := db.New(tx).GetCategory(ctx, db.GetCategoryParams{ID: body.CategoryID, CompanyIDs: tx.Scope.CompanyIDs})
	if err != nil {
		return row, postgres.WrapLookupError(err, commonapi.EntityCategory, body.CategoryID)
	}
	if err := cash.CheckCategory(category.Kind, category.Archived, treasuryapi.CashDirectionOut); err != nil {
		return row, err
	}

	row = db.InsertExpenseParams{
		ID:         postgres.NewID(),
		CompanyID:  category.CompanyID,
		UserID:     tx.Scope.UserID,
		Date:       body.Date,
		CategoryID: body.CategoryID,
		Amount:     body.Amount.Decimal,
		Currency:   string(optional.GetOr(body.Currency, commonapi.Currency(category.BaseCurrency))),
		Method:     string(body.Method),
		Note:       optional.GetOr(body.Note, ""),
		PhotoKey:   body.PhotoKey,
		Status:     string(api.ExpenseStatusOwed),
	}
	if body.RegisterID != nil {
		register, err := getPayingRegister(ctx, tx, category.CompanyID, body)
		if err != nil {
			return row, err
		}
		row.RegisterID, row.Currency, row.Status = &register.ID, string(register.Currency), string(api.ExpenseStatusPaid)
	}

	row.Number, err = tx.AllocateNumber(ctx, category.CompanyID, commonapi.EntityExpense)
	row.SearchText = fmt.Sprintf("%d %s %s %s", row.Number, tx.Scope.UserName, category.Name, row.Note)
	return row, err
}

func getPayingRegister(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, body api.ExpenseCreation,
) (cash.Register, error) {
	register, err := cash.GetActiveRegister(ctx, tx, *body.RegisterID, companyID)
	if err != nil {
		return register, err
	}
	if err := register.RequireVisibility(tx.Scope); err != nil {
		return register, err
	}
	if !slices.Contains(register.OwnerIDs, tx.Scope.UserID) {
		if err := tx.Scope.RequirePermission(commonapi.PermissionCashCreate); err != nil {
			return register, err
		}
	}
	return register, register.RequireCurrency(optional.GetOr(body.Currency, register.Currency))
}

func reimburseExpense(
	ctx context.Context, tx *command.Tx, id uuid.UUID, body api.ExpenseReimbursement,
) (api.Expense, error) {
	before, err := lockExpense(ctx, tx, id, body.Version, api.ExpenseStatusOwed)
	if err != nil {
		return api.Expense{}, err
	}
	register, err := cash.GetActiveRegister(ctx, tx, body.RegisterID, before.CompanyID)
	if err != nil {
		return api.Expense{}, err
	}
	if err := register.RequireCurrency(before.Currency); err != nil {
		return api.Expense{}, err
	}

	params := db.ReimburseExpenseParams{ID: id, RegisterID: register.ID, ReimbursedOn: tx.GetToday()}
	if err := db.New(tx).ReimburseExpense(ctx, params); err != nil {
		return api.Expense{}, fmt.Errorf("reimburse expense %s: %w", id, err)
	}
	expense, err := recordChange(ctx, tx, id, commonapi.VerbReimburse, before)
	if err != nil {
		return api.Expense{}, err
	}
	return expense, postWithdrawal(ctx, tx, expense)
}

func voidExpense(ctx context.Context, tx *command.Tx, id uuid.UUID, body commonapi.ReasonRequest) (api.Expense, error) {
	before, err := lockExpense(ctx, tx, id, body.Version,
		api.ExpenseStatusOwed, api.ExpenseStatusPaid, api.ExpenseStatusReimbursed)
	if err != nil {
		return api.Expense{}, err
	}
	if err := db.New(tx).VoidExpense(ctx, db.VoidExpenseParams{ID: id, Reason: body.Reason}); err != nil {
		return api.Expense{}, fmt.Errorf("void expense %s: %w", id, err)
	}
	if err := cash.ReverseMovements(ctx, tx, id, body.Reason); err != nil {
		return api.Expense{}, err
	}
	return recordChange(ctx, tx, id, commonapi.VerbVoid, before)
}

// postWithdrawal takes the expense from its register, on the day of its reimbursement if it has one.
func postWithdrawal(ctx context.Context, tx *command.Tx, expense api.Expense) error {
	_, err := cash.PostMovement(ctx, tx, cash.Movement{
		RegisterID: *expense.RegisterID,
		Date:       cash.GetPostingTime(tx, optional.GetOr(expense.ReimbursedOn, expense.Date)),
		Amount:     expense.Amount.Neg(),
		CategoryID: &expense.CategoryID,
		SourceType: treasuryapi.CashSourceExpense,
		SourceID:   &expense.ID,
		Reference:  strconv.Itoa(expense.Number),
		Note:       expense.UserName,
	})
	return err
}

// lockExpense locks an expense that the caller may see, and requires its version and one of allowedStatuses.
func lockExpense(
	ctx context.Context, tx *command.Tx, id uuid.UUID, version *int, allowedStatuses ...api.ExpenseStatus,
) (api.Expense, error) {
	if err := db.New(tx).LockExpense(ctx, db.LockExpenseParams{ID: id, CompanyIDs: tx.Scope.CompanyIDs}); err != nil {
		return api.Expense{}, fmt.Errorf("lock expense %s: %w", id, err)
	}
	expense, err := getExpense(ctx, tx, id)
	if err != nil {
		return expense, err
	}
	if !slices.Contains(allowedStatuses, expense.Status) {
		return expense, apperror.WrongStatus(commonapi.EntityExpense, string(expense.Status))
	}
	return expense, command.CheckVersion(version, expense.Version)
}

// recordChange reloads the expense, audits the change and returns the expense.
func recordChange(ctx context.Context, tx *command.Tx, id uuid.UUID, verb commonapi.Verb, before any) (api.Expense, error) {
	expense, err := getExpense(ctx, tx, id)
	if err != nil {
		return api.Expense{}, err
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityExpense, Verb: verb, EntityID: id, CompanyID: expense.CompanyID,
		Label: strconv.Itoa(expense.Number), OwnerIDs: []uuid.UUID{expense.UserID}, Before: before, After: expense,
	})
	return expense, nil
}
