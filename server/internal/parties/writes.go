package parties

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/partiesapi"
	"hornero/internal/command"
	"hornero/internal/fiscal"
	"hornero/internal/ledger/account"
	"hornero/internal/parties/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

var adjustPermissions = map[commonapi.Entity]commonapi.Permission{
	commonapi.EntitySupplier: commonapi.PermissionSuppliersAdjust,
	commonapi.EntityCustomer: commonapi.PermissionCustomersAdjust,
}

// EnsureSupplier returns the active supplier of companyID with taxID, creating or restoring it as needed.
func EnsureSupplier(ctx context.Context, tx *command.Tx, companyID uuid.UUID, taxID, name string) (api.Party, error) {
	const kind = commonapi.EntitySupplier
	name = cmp.Or(strings.TrimSpace(name), fiscal.FormatTaxID(taxID))
	supplier, err := createParty(ctx, tx, kind, api.PartyCreation{CompanyID: companyID, Name: name, TaxID: &taxID})
	if apperror.GetCode(err) != "duplicate" {
		return supplier, err
	}

	id, err := db.New(tx).FindPartyID(ctx, db.FindPartyIDParams{CompanyID: companyID, Kind: string(kind), TaxID: &taxID})
	if err != nil {
		return api.Party{}, fmt.Errorf("find supplier with tax_id %s: %w", taxID, err)
	}
	supplier, err = GetParty(ctx, tx, kind, id)
	if err != nil || !supplier.Archived {
		return supplier, err
	}
	return updateParty(ctx, tx, kind, id, api.PartyUpdate{Archived: new(false)})
}

func createParty(ctx context.Context, tx *command.Tx, kind commonapi.Entity, body api.PartyCreation) (api.Party, error) {
	if err := tx.Scope.RequireCompany(body.CompanyID); err != nil {
		return api.Party{}, err
	}
	if kind == commonapi.EntitySupplier && body.TaxID == nil {
		return api.Party{}, newMissingTaxIDError()
	}

	id := postgres.NewID()
	rowCount, err := db.New(tx).InsertParty(ctx, db.InsertPartyParams{
		ID:              id,
		CompanyID:       body.CompanyID,
		Kind:            string(kind),
		Name:            strings.TrimSpace(body.Name),
		TaxID:           body.TaxID,
		Address:         optional.GetOr(body.Address, ""),
		Phone:           optional.GetOr(body.Phone, ""),
		Email:           optional.GetOr(body.Email, ""),
		PaymentTermDays: optional.GetOr(body.PaymentTermDays, 0),
	})
	if err != nil {
		return api.Party{}, fmt.Errorf("insert %s: %w", kind, err)
	}
	if rowCount == 0 {
		return api.Party{}, newDuplicateTaxIDError(kind)
	}

	if kind == commonapi.EntityCustomer {
		if err := saveCustomerTerms(ctx, tx, buildInitialTerms(id, body)); err != nil {
			return api.Party{}, err
		}
	}

	holder := account.Holder{Entity: kind, CompanyID: body.CompanyID, PartyID: id}
	if err := openAccount(ctx, tx, holder, body.OpeningBalance); err != nil {
		return api.Party{}, err
	}
	return recordChange(ctx, tx, kind, id, commonapi.VerbCreate, nil)
}

func openAccount(ctx context.Context, tx *command.Tx, holder account.Holder, opening *api.OpeningBalance) error {
	if err := account.OpenAccount(ctx, tx, holder.PartyID); err != nil || opening == nil {
		return err
	}
	if err := tx.Scope.RequirePermission(adjustPermissions[holder.Entity]); err != nil {
		return err
	}
	date, err := tx.ResolvePostingDate("opening_balance.date", opening.Date)
	if err != nil {
		return err
	}
	return account.PostEntries(ctx, tx, holder, account.Entry{
		Date:       date,
		DueDate:    &date,
		Currency:   opening.Currency,
		Amount:     opening.Amount.Decimal,
		SourceType: api.AccountSourceOpeningBalance,
		SourceID:   holder.PartyID,
	})
}

func updateParty(
	ctx context.Context, tx *command.Tx, kind commonapi.Entity, id uuid.UUID, body api.PartyUpdate,
) (api.Party, error) {
	before, err := LockParty(ctx, tx, kind, id)
	if err != nil {
		return api.Party{}, err
	}
	if err := command.CheckVersion(body.Version, before.Version); err != nil {
		return api.Party{}, err
	}
	taxID := optional.ApplyPatch(body.TaxID, before.TaxID)
	if kind == commonapi.EntitySupplier {
		if err := checkSupplierTaxID(ctx, tx, before, taxID); err != nil {
			return api.Party{}, err
		}
	}

	err = db.New(tx).UpdateParty(ctx, db.UpdatePartyParams{
		ID:              id,
		Name:            strings.TrimSpace(optional.GetOr(body.Name, before.Name)),
		TaxID:           taxID,
		Address:         optional.GetOr(body.Address, before.Address),
		Phone:           optional.GetOr(body.Phone, before.Phone),
		Email:           optional.GetOr(body.Email, before.Email),
		PaymentTermDays: optional.GetOr(body.PaymentTermDays, before.PaymentTermDays),
		Archived:        optional.GetOr(body.Archived, before.Archived),
	})
	if postgres.IsConstraintViolation(err, "parties_tax_id_key") {
		return api.Party{}, newDuplicateTaxIDError(kind)
	}
	if err != nil {
		return api.Party{}, fmt.Errorf("update %s %s: %w", kind, id, err)
	}
	if kind == commonapi.EntityCustomer {
		if err := saveCustomerTerms(ctx, tx, buildUpdatedTerms(before, body)); err != nil {
			return api.Party{}, err
		}
	}
	return recordChange(ctx, tx, kind, id, commonapi.VerbUpdate, before)
}

// checkSupplierTaxID keeps the tax ID under which a supplier's invoices were identified.
func checkSupplierTaxID(ctx context.Context, tx *command.Tx, supplier api.Party, taxID *string) error {
	if taxID == nil {
		return newMissingTaxIDError()
	}
	if *taxID == *supplier.TaxID {
		return nil
	}
	hasInvoices, err := db.New(tx).HasInvoices(ctx, supplier.ID)
	if err != nil {
		return fmt.Errorf("find invoices of supplier %s: %w", supplier.ID, err)
	}
	if hasInvoices {
		return apperror.InvalidField("tax_id", "tax_id_in_use", "supplier %s has invoices under its tax_id", supplier.ID)
	}
	return nil
}

func adjustAccount(
	ctx context.Context, tx *command.Tx, kind commonapi.Entity, id uuid.UUID, body api.AccountAdjustment,
) (api.Party, error) {
	if body.Amount.IsZero() {
		return api.Party{}, apperror.InvalidField("amount", "invalid", "amount is zero")
	}
	date, err := tx.ResolvePostingDate("date", body.Date)
	if err != nil {
		return api.Party{}, err
	}
	before, err := LockParty(ctx, tx, kind, id)
	if err != nil {
		return api.Party{}, err
	}

	err = account.PostEntries(ctx, tx, GetAccountHolder(kind, before), account.Entry{
		Date:       date,
		DueDate:    &date,
		Currency:   body.Currency,
		Amount:     body.Amount.Decimal,
		SourceType: api.AccountSourceAdjustment,
		SourceID:   id,
		Note:       body.Reason,
	})
	if err != nil {
		return api.Party{}, err
	}
	return recordChange(ctx, tx, kind, id, commonapi.VerbAdjust, before)
}

// LockParty locks the account of a party in the caller's companies, and returns the party as it then stands.
func LockParty(ctx context.Context, tx *command.Tx, kind commonapi.Entity, id uuid.UUID) (api.Party, error) {
	row, err := db.New(tx).LockParty(ctx, db.LockPartyParams{ID: id, Kind: string(kind), CompanyIDs: tx.Scope.CompanyIDs})
	return mapParty((*db.ListPartyPageRow)(row)), postgres.WrapLookupError(err, kind, id)
}

// recordChange reloads the party, audits the change and returns the party.
func recordChange(
	ctx context.Context, tx *command.Tx, kind commonapi.Entity, id uuid.UUID, verb commonapi.Verb, before any,
) (api.Party, error) {
	party, err := GetParty(ctx, tx, kind, id)
	if err != nil {
		return api.Party{}, err
	}
	tx.RecordChange(command.Change{
		Entity: kind, Verb: verb, EntityID: id, CompanyID: party.CompanyID, Label: party.Name, Before: before, After: party,
	})
	return party, nil
}

func newMissingTaxIDError() error {
	return apperror.InvalidField("tax_id", "required", "a supplier requires tax_id")
}

func newDuplicateTaxIDError(kind commonapi.Entity) error {
	return apperror.Duplicate("tax_id", "another %s of the company has this tax_id", kind)
}
