package treasury

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/treasuryapi"
	"hornero/internal/command"
	"hornero/internal/ledger/cash"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/live"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
	"hornero/internal/treasury/db"
)

// CreateRegister handles POST /registers.
func (s *Service) CreateRegister(
	ctx context.Context, request api.CreateRegisterRequestObject,
) (api.CreateRegisterResponseObject, error) {
	register, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Register, error) {
		return createRegister(ctx, tx, *request.Body)
	})
	return api.CreateRegister201JSONResponse(register), err
}

// UpdateRegister handles PATCH /registers/{id}.
func (s *Service) UpdateRegister(
	ctx context.Context, request api.UpdateRegisterRequestObject,
) (api.UpdateRegisterResponseObject, error) {
	register, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Register, error) {
		return updateRegister(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdateRegister200JSONResponse(register), err
}

// AdjustRegister handles POST /registers/{id}/adjust.
func (s *Service) AdjustRegister(
	ctx context.Context, request api.AdjustRegisterRequestObject,
) (api.AdjustRegisterResponseObject, error) {
	register, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Register, error) {
		return postCashCount(ctx, tx, request.ID, *request.Body)
	})
	return api.AdjustRegister200JSONResponse(register), err
}

func createRegister(ctx context.Context, tx *command.Tx, body api.RegisterCreation) (api.Register, error) {
	if err := tx.Scope.RequireCompany(body.CompanyID); err != nil {
		return api.Register{}, err
	}
	if err := requireMember(ctx, tx, body.CompanyID, body.UserID); err != nil {
		return api.Register{}, err
	}

	id, kind := postgres.NewID(), optional.GetOr(body.Kind, api.RegisterKindCash)
	err := db.New(tx).InsertRegister(ctx, db.InsertRegisterParams{
		ID: id, CompanyID: body.CompanyID, Name: strings.TrimSpace(body.Name), Kind: string(kind),
		Currency: string(body.Currency), UserID: body.UserID,
	})
	if err != nil {
		return api.Register{}, fmt.Errorf("insert register: %w", err)
	}
	if err := replaceDefaultMethods(ctx, tx, id, kind, optional.GetOr(body.DefaultMethods, nil)); err != nil {
		return api.Register{}, err
	}
	if err := postOpeningBalance(ctx, tx, id, body.OpeningBalance); err != nil {
		return api.Register{}, err
	}
	return recordRegisterChange(ctx, tx, id, commonapi.VerbCreate, nil)
}

func postOpeningBalance(ctx context.Context, tx *command.Tx, id uuid.UUID, opening *api.RegisterOpeningBalance) error {
	if opening == nil || opening.Amount.IsZero() {
		return nil
	}
	date, err := tx.ResolvePostingDate("opening_balance.date", opening.Date)
	if err != nil {
		return err
	}
	_, err = cash.PostMovement(ctx, tx, cash.Movement{
		RegisterID: id,
		Date:       cash.GetPostingTime(tx, date),
		Amount:     opening.Amount.Decimal,
		SourceType: api.CashSourceOpeningBalance,
	})
	return err
}

func updateRegister(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.RegisterUpdate) (api.Register, error) {
	before, err := lockRegister(ctx, tx, id, nil)
	if err != nil {
		return api.Register{}, err
	}
	if err := command.CheckVersion(body.Version, before.Version); err != nil {
		return api.Register{}, err
	}
	isArchived := optional.GetOr(body.Archived, before.Archived)
	if isArchived && !before.Archived && !before.Balance.IsZero() {
		return api.Register{}, apperror.InvalidField("archived", "register_not_empty", "register %s has a balance", id)
	}
	userID := optional.ApplyPatch(body.UserID, before.UserID)
	if !optional.IsEqual(userID, before.UserID) {
		if err := requireMember(ctx, tx, before.CompanyID, userID); err != nil {
			return api.Register{}, err
		}
		previousOwnerIDs := cash.ListOwnerIDs(before.UserID)
		tx.PublishEvent(live.Event{CompanyID: before.CompanyID, Entity: commonapi.EntityRegister, OwnerIDs: previousOwnerIDs})
	}

	kind := optional.GetOr(body.Kind, before.Kind)
	err = db.New(tx).UpdateRegister(ctx, db.UpdateRegisterParams{
		ID: id, Name: strings.TrimSpace(optional.GetOr(body.Name, before.Name)), Kind: string(kind),
		UserID: userID, Archived: isArchived,
	})
	if err != nil {
		return api.Register{}, fmt.Errorf("update register %s: %w", id, err)
	}
	methods := optional.GetOr(body.DefaultMethods, before.DefaultMethods)
	if isArchived {
		methods = nil
	}
	if err := replaceDefaultMethods(ctx, tx, id, kind, methods); err != nil {
		return api.Register{}, err
	}
	return recordRegisterChange(ctx, tx, id, commonapi.VerbUpdate, before)
}

// postCashCount audits every count, and posts a movement when the count differs from the balance.
func postCashCount(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.CashCount) (api.Register, error) {
	before, err := lockRegister(ctx, tx, id, tx.Scope.GetOwnerFilter(commonapi.EntityRegister))
	if err != nil {
		return api.Register{}, err
	}
	if body.ExpectedBalance != nil && !body.ExpectedBalance.Equal(before.Balance.Decimal) {
		return api.Register{}, apperror.Conflict("balance_changed",
			"expected_balance is %s, but the balance is %s", body.ExpectedBalance, before.Balance)
	}

	difference := body.CountedBalance.Sub(before.Balance.Decimal)
	movement := cash.Movement{
		RegisterID: id, Date: tx.Now, Amount: difference, CategoryKey: api.CashCategoryKeyCashSurplus,
		SourceType: api.CashSourceAdjustment, Note: body.Reason,
	}
	if difference.IsNegative() {
		movement.CategoryKey = api.CashCategoryKeyCashShortage
	}
	if !difference.IsZero() {
		if _, err := cash.PostMovement(ctx, tx, movement); err != nil {
			return api.Register{}, err
		}
	}
	return recordRegisterChange(ctx, tx, id, commonapi.VerbAdjust, before)
}

// replaceDefaultMethods makes the register the default for exactly methods, in place of any other register.
func replaceDefaultMethods(
	ctx context.Context, tx *command.Tx, id uuid.UUID, kind api.RegisterKind, methods []commonapi.PaymentMethod,
) error {
	names := make([]string, len(methods))
	for index, method := range methods {
		if method == commonapi.PaymentMethodCash || kind == api.RegisterKindCash {
			return apperror.InvalidField("default_methods", "invalid",
				"a register of kind %s cannot be the default for method %s", kind, method)
		}
		names[index] = string(method)
	}
	slices.Sort(names)
	err := db.New(tx).ReplaceDefaultMethods(ctx, db.ReplaceDefaultMethodsParams{RegisterID: id, Methods: names})
	if err != nil {
		return fmt.Errorf("set default methods of register %s: %w", id, err)
	}
	return nil
}

// requireMember returns a 404 error unless userID is nil or an active member of companyID.
func requireMember(ctx context.Context, tx *command.Tx, companyID uuid.UUID, userID *uuid.UUID) error {
	if userID == nil {
		return nil
	}
	isMember, err := db.New(tx).IsCompanyMember(ctx, db.IsCompanyMemberParams{
		OrgID: tx.Scope.OrgID, CompanyID: companyID, UserID: *userID,
	})
	if err != nil {
		return fmt.Errorf("load membership of user %s: %w", userID, err)
	}
	if !isMember {
		return apperror.NotFound(commonapi.EntityUser, *userID)
	}
	return nil
}

func lockRegister(ctx context.Context, tx *command.Tx, id uuid.UUID, ownerID *uuid.UUID) (api.Register, error) {
	if err := db.New(tx).LockRegister(ctx, db.LockRegisterParams{ID: id, CompanyIDs: tx.Scope.CompanyIDs}); err != nil {
		return api.Register{}, fmt.Errorf("lock register %s: %w", id, err)
	}
	return getRegister(ctx, tx, id, ownerID)
}

// recordRegisterChange reloads the register, audits the change and returns the register as the caller may see it.
func recordRegisterChange(
	ctx context.Context, tx *command.Tx, id uuid.UUID, verb commonapi.Verb, before any,
) (api.Register, error) {
	register, err := getRegister(ctx, tx, id, nil)
	if err != nil {
		return api.Register{}, err
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityRegister, Verb: verb, EntityID: id, CompanyID: register.CompanyID,
		Label: register.Name, OwnerIDs: cash.ListOwnerIDs(register.UserID), Before: before, After: register,
	})
	return redactBalance(tx.Scope, register), nil
}
