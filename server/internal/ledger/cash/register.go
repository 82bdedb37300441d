package cash

import (
	"context"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/treasuryapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/ledger/cash/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/postgres"
)

// Register is what a module checks before it posts to a register. It has no balance, which the caller may not
// be allowed to see.
type Register struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	Name      string
	Kind      api.RegisterKind
	Currency  commonapi.Currency
	// OwnerIDs holds the assigned user, if there is one.
	OwnerIDs []uuid.UUID
	// DefaultMethods are the methods for which it is its company's default register in Currency.
	DefaultMethods []commonapi.PaymentMethod
}

// GetActiveRegister returns a register of companyIDs, which must be in the caller's scope, whoever owns it.
// An archived register is a 422 error.
func GetActiveRegister(ctx context.Context, tx *command.Tx, id uuid.UUID, companyIDs ...uuid.UUID) (Register, error) {
	row, err := db.New(tx).GetRegister(ctx, db.GetRegisterParams{ID: id, CompanyIDs: companyIDs})
	if err != nil {
		return Register{}, postgres.WrapLookupError(err, commonapi.EntityRegister, id)
	}
	if row.Archived {
		return Register{}, newArchivedRegisterError(id)
	}
	return Register{
		ID:             row.ID,
		CompanyID:      row.CompanyID,
		Name:           row.Name,
		Kind:           api.RegisterKind(row.Kind),
		Currency:       commonapi.Currency(row.Currency),
		OwnerIDs:       ListOwnerIDs(row.UserID),
		DefaultMethods: ConvertMethods(row.DefaultMethods),
	}, nil
}

// RequireVisibility returns a 404 error unless scope owns the register or has cash.view_all.
func (r Register) RequireVisibility(scope access.Scope) error {
	if !scope.CanViewRecord(commonapi.EntityRegister, r.CompanyID, r.OwnerIDs) {
		return apperror.NotFound(commonapi.EntityRegister, r.ID)
	}
	return nil
}

// RequireCurrency returns an error on the field register_id unless the register holds currency.
func (r Register) RequireCurrency(currency commonapi.Currency) error {
	if r.Currency != currency {
		return apperror.InvalidField("register_id", "register_currency_mismatch",
			"register %s holds %s, expected %s", r.ID, r.Currency, currency)
	}
	return nil
}

// ListOwnerIDs converts a register's nullable user_id to the OwnerIDs of a change or a live event.
func ListOwnerIDs(userID *uuid.UUID) []uuid.UUID {
	if userID == nil {
		return nil
	}
	return []uuid.UUID{*userID}
}

// ConvertMethods converts the method column of default_registers to its API type.
func ConvertMethods(names []string) []commonapi.PaymentMethod {
	methods := make([]commonapi.PaymentMethod, len(names))
	for index, name := range names {
		methods[index] = commonapi.PaymentMethod(name)
	}
	return methods
}

// ListInconsistentRegisters returns the registers whose stored balance or totals differ from their movements.
func ListInconsistentRegisters(ctx context.Context, querier postgres.Querier) ([]uuid.UUID, error) {
	return db.New(querier).ListInconsistentRegisters(ctx)
}

func newArchivedRegisterError(id uuid.UUID) error {
	return apperror.Invalid("register_archived", "register %s is archived", id)
}
