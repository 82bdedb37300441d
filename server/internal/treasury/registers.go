// Package treasury owns registers, categories and transfers, and the movements that users enter directly.
package treasury

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/treasuryapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/ledger/cash"
	"hornero/internal/money"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/treasury/db"
)

// selectAnyPermissions belong to the forms in which any register of the company can be chosen.
var selectAnyPermissions = []commonapi.Permission{
	commonapi.PermissionCashTransfer, commonapi.PermissionPaymentOrdersPrepare,
	commonapi.PermissionExpensesReimburse, commonapi.PermissionHrManage,
}

// Service implements the register, category, movement and transfer routes.
type Service struct {
	runner *command.Runner
}

// NewService returns the treasury service.
func NewService(runner *command.Runner) *Service {
	return &Service{runner: runner}
}

// ListRegisters handles GET /registers.
func (s *Service) ListRegisters(
	ctx context.Context, request api.ListRegistersRequestObject,
) (api.ListRegistersResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	page, err := pagination.ParseByName(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	isPickList, ownerID := optional.GetOr(params.Selectable, false), getRegisterOwnerFilter(scope)
	if isPickList && scope.HasPermission(selectAnyPermissions...) {
		ownerID = nil
	}

	rows, err := db.New(s.runner.Pool).ListRegisters(ctx, db.ListRegistersParams{
		OrgID:            scope.OrgID,
		CompanyIDs:       scope.FilterCompanies(params.CompanyID),
		OwnerID:          ownerID,
		Selectable:       isPickList,
		IncludesDefaults: isPickList && scope.HasPermission(commonapi.PermissionPaymentsCollect),
		Archived:         optional.GetOr(params.Archived, false),
		Search:           postgres.BuildSearchPattern(params.Search),
		AfterName:        page.After.Name,
		AfterID:          page.After.ID,
		RowLimit:         page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list registers: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows,
		func(row db.ListRegistersRow) api.Register { return redactBalance(scope, mapRegister(row)) },
		func(row db.ListRegistersRow) pagination.NameKey {
			return pagination.NameKey{Name: row.Register.SearchText, ID: row.Register.ID}
		})
	return api.ListRegisters200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetRegister handles GET /registers/{id}.
func (s *Service) GetRegister(
	ctx context.Context, request api.GetRegisterRequestObject,
) (api.GetRegisterResponseObject, error) {
	scope := access.GetScope(ctx)
	register, err := getRegister(ctx, s.runner.Pool, request.ID, getRegisterOwnerFilter(scope))
	return api.GetRegister200JSONResponse(redactBalance(scope, register)), err
}

// getRegisterOwnerFilter lets cash.manage reach every register, though not its balance or movements.
func getRegisterOwnerFilter(scope access.Scope) *uuid.UUID {
	if scope.HasPermission(commonapi.PermissionCashManage) {
		return nil
	}
	return scope.GetOwnerFilter(commonapi.EntityRegister)
}

// getRegister returns a register with its balance. With ownerID, it must be assigned to that user.
func getRegister(ctx context.Context, querier postgres.Querier, id uuid.UUID, ownerID *uuid.UUID) (api.Register, error) {
	scope := access.GetScope(ctx)
	row, err := db.New(querier).GetRegister(ctx, db.GetRegisterParams{
		ID: id, OrgID: scope.OrgID, CompanyIDs: scope.CompanyIDs, OwnerID: ownerID,
	})
	return mapRegister(db.ListRegistersRow(row)), postgres.WrapLookupError(err, commonapi.EntityRegister, id)
}

func redactBalance(scope access.Scope, register api.Register) api.Register {
	if !scope.CanViewRecord(commonapi.EntityRegister, register.CompanyID, cash.ListOwnerIDs(register.UserID)) {
		register.Balance = nil
	}
	return register
}

func mapRegister(row db.ListRegistersRow) api.Register {
	register := row.Register
	return api.Register{
		ID:             register.ID,
		CompanyID:      register.CompanyID,
		Name:           register.Name,
		Kind:           api.RegisterKind(register.Kind),
		Currency:       commonapi.Currency(register.Currency),
		UserID:         register.UserID,
		UserName:       row.UserName,
		DefaultMethods: cash.ConvertMethods(row.DefaultMethods),
		Balance:        new(money.NewAmount(register.Balance)),
		Archived:       register.Archived,
		Version:        register.Version,
	}
}
