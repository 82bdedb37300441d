package parties

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/partiesapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/ledger/account"
	"hornero/internal/money"
	"hornero/internal/parties/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// Revision is a party to save. Before is nil when After is new, and its Balances are then posted on OpeningDate.
type Revision struct {
	Before      *api.Party
	After       api.Party
	OpeningDate calendar.Date
}

// ListCompanyParties returns every party of kind in companyID by name, archived ones included.
func ListCompanyParties(
	ctx context.Context, querier postgres.Querier, kind commonapi.Entity, companyID uuid.UUID,
) ([]api.Party, error) {
	params := db.ListCompanyPartiesParams{CompanyID: companyID, Kind: string(kind)}
	rows, err := db.New(querier).ListCompanyParties(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list parties of kind %s in company %s: %w", kind, companyID, err)
	}
	items := make([]api.Party, len(rows))
	for index, row := range rows {
		items[index] = mapParty((*db.ListPartyPageRow)(row))
	}
	return items, nil
}

// CanSetOpeningBalance reports whether scope may create a party of kind with a balance.
func CanSetOpeningBalance(scope access.Scope, kind commonapi.Entity) bool {
	return scope.HasPermission(adjustPermissions[kind])
}

// CheckTaxIDChange returns the error tax_id_in_use when revision changes the tax ID of a supplier with invoices.
func CheckTaxIDChange(ctx context.Context, tx *command.Tx, kind commonapi.Entity, revision Revision) error {
	if kind != commonapi.EntitySupplier || revision.Before == nil {
		return nil
	}
	return checkSupplierTaxID(ctx, tx, *revision.Before, revision.After.TaxID)
}

// SaveParties stores and audits validated parties of kind in companyID.
func SaveParties(
	ctx context.Context, tx *command.Tx, kind commonapi.Entity, companyID uuid.UUID, revisions []Revision,
) error {
	params := db.UpsertPartiesParams{CompanyID: companyID, Kind: string(kind)}
	var openings []account.Opening
	for _, revision := range revisions {
		party := revision.After
		party.Version++
		appendParty(&params, party)

		change := command.Change{Entity: kind, EntityID: party.ID, CompanyID: companyID, Label: party.Name, After: party}
		if revision.Before == nil {
			change.Verb = commonapi.VerbCreate
			openings = append(openings, account.Opening{
				PartyID: party.ID, Date: revision.OpeningDate, Balances: *party.Balances,
			})
		} else {
			change.Verb, change.Before = commonapi.VerbUpdate, revision.Before
		}
		tx.RecordChange(change)
	}

	rowCount, err := db.New(tx).UpsertParties(ctx, params)
	switch {
	case postgres.IsConstraintViolation(err, "parties_tax_id_key"):
		return newDuplicateTaxIDError(kind)
	case err != nil:
		return fmt.Errorf("save %d parties of kind %s: %w", len(revisions), kind, err)
	case int(rowCount) != len(revisions):
		return apperror.Conflict("stale_version", "%d parties changed after being read", len(revisions)-int(rowCount))
	}
	return account.OpenAccounts(ctx, tx, companyID, openings)
}

func appendParty(params *db.UpsertPartiesParams, party api.Party) {
	params.IDs = append(params.IDs, party.ID)
	params.Names = append(params.Names, party.Name)
	params.TaxIDValues = append(params.TaxIDValues, optional.GetOr(party.TaxID, ""))
	params.Addresses = append(params.Addresses, party.Address)
	params.Phones = append(params.Phones, party.Phone)
	params.Emails = append(params.Emails, party.Email)
	params.PaymentTermDays = append(params.PaymentTermDays, party.PaymentTermDays)
	params.PriceListIDValues = append(params.PriceListIDValues, optional.GetOr(party.PriceListID, uuid.Nil))
	params.DiscountPercents = append(params.DiscountPercents, optional.GetOr(party.DiscountPercent, decimal.Zero))
	params.CreditLimits = append(params.CreditLimits, money.GetOrZero(party.CreditLimit))
	params.Versions = append(params.Versions, party.Version)
}
