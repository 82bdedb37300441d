// Package expenses owns what people spend for the firm, and its reimbursement.
package expenses

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/expensesapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/expenses/db"
	"hornero/internal/money"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// Service implements the expense routes.
type Service struct {
	runner *command.Runner
}

// NewService returns the expense service.
func NewService(runner *command.Runner) *Service {
	return &Service{runner: runner}
}

// ListExpenses handles GET /expenses.
func (s *Service) ListExpenses(
	ctx context.Context, request api.ListExpensesRequestObject,
) (api.ListExpensesResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	page, err := pagination.ParseByLedgerOrder(params.Cursor, params.Limit, params.DateTo)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListExpenses(ctx, db.ListExpensesParams{
		OrgID:         scope.OrgID,
		CompanyIDs:    scope.FilterCompanies(params.CompanyID),
		OwnerID:       scope.GetOwnerFilter(commonapi.EntityExpense),
		UserID:        params.UserID,
		Status:        optional.Convert[string](params.Status),
		Search:        postgres.BuildSearchPattern(params.Search),
		DateFrom:      optional.GetOr(params.DateFrom, calendar.MinDate),
		AfterDate:     page.After.Date,
		AfterSequence: page.After.Sequence,
		RowLimit:      page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list expenses: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapExpense, func(row db.ListExpensesRow) pagination.LedgerKey {
		return pagination.LedgerKey{Date: row.Expense.Date, Sequence: row.Expense.Sequence}
	})
	return api.ListExpenses200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetExpense handles GET /expenses/{id}.
func (s *Service) GetExpense(
	ctx context.Context, request api.GetExpenseRequestObject,
) (api.GetExpenseResponseObject, error) {
	expense, err := getExpense(ctx, s.runner.Pool, request.ID)
	return api.GetExpense200JSONResponse(expense), err
}

// GetExpenseTotals handles GET /expense-totals.
func (s *Service) GetExpenseTotals(
	ctx context.Context, request api.GetExpenseTotalsRequestObject,
) (api.GetExpenseTotalsResponseObject, error) {
	scope := access.GetScope(ctx)
	row, err := db.New(s.runner.Pool).SumOwedExpenses(ctx, db.SumOwedExpensesParams{
		CompanyIDs: scope.FilterCompanies(request.Params.CompanyID),
		OwnerID:    scope.GetOwnerFilter(commonapi.EntityExpense),
		UserID:     request.Params.UserID,
	})
	if err != nil {
		return nil, fmt.Errorf("sum owed expenses: %w", err)
	}
	return api.GetExpenseTotals200JSONResponse{
		Owed:      commonapi.Balances{ARS: money.NewAmount(row.ARS), USD: money.NewAmount(row.USD)},
		OwedCount: row.ExpenseCount,
	}, nil
}

// AuthorizeRead returns an error unless the caller may read the expense, and so its photo.
func (s *Service) AuthorizeRead(ctx context.Context, id uuid.UUID) error {
	err := access.GetScope(ctx).RequirePermission(commonapi.PermissionExpensesCreate, commonapi.PermissionExpensesViewAll)
	if err != nil {
		return err
	}
	_, err = getExpense(ctx, s.runner.Pool, id)
	return err
}

func getExpense(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Expense, error) {
	scope := access.GetScope(ctx)
	row, err := db.New(querier).GetExpense(ctx, db.GetExpenseParams{
		ID: id, OrgID: scope.OrgID, CompanyIDs: scope.CompanyIDs, OwnerID: scope.GetOwnerFilter(commonapi.EntityExpense),
	})
	return mapExpense(db.ListExpensesRow(row)), postgres.WrapLookupError(err, commonapi.EntityExpense, id)
}

func mapExpense(row db.ListExpensesRow) api.Expense {
	expense := row.Expense
	return api.Expense{
		ID:           expense.ID,
		CompanyID:    expense.CompanyID,
		Number:       expense.Number,
		UserID:       expense.UserID,
		UserName:     row.UserName,
		Date:         expense.Date,
		CategoryID:   expense.CategoryID,
		CategoryName: row.CategoryName,
		Amount:       money.NewAmount(expense.Amount),
		Currency:     commonapi.Currency(expense.Currency),
		Method:       commonapi.PaymentMethod(expense.Method),
		Note:         expense.Note,
		PhotoKey:     expense.PhotoKey,
		RegisterID:   expense.RegisterID,
		RegisterName: row.RegisterName,
		ReimbursedOn: expense.ReimbursedOn,
		Status:       api.ExpenseStatus(expense.Status),
		VoidReason:   expense.VoidReason,
		Version:      expense.Version,
	}
}
