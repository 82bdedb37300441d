// Package parties owns suppliers and customers. A party's kind is its entity name.
package parties

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/partiesapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/ledger/account"
	"hornero/internal/money"
	"hornero/internal/parties/db"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// balancePermissions show a party's balances. A role that only picks suppliers for receipts has none of them.
var balancePermissions = map[commonapi.Entity][]commonapi.Permission{
	commonapi.EntitySupplier: {
		commonapi.PermissionSuppliersView, commonapi.PermissionSuppliersManage, commonapi.PermissionPaymentOrdersPrepare,
	},
	commonapi.EntityCustomer: {
		commonapi.PermissionCustomersView, commonapi.PermissionCustomersManage, commonapi.PermissionOrdersCreate,
	},
}

// Service implements the supplier and customer routes.
type Service struct {
	runner      *command.Runner
	applyCredit CreditApplier
}

// NewService returns the parties service.
func NewService(runner *command.Runner, applyCredit CreditApplier) *Service {
	return &Service{runner: runner, applyCredit: applyCredit}
}

// GetParty returns a party of kind in the caller's companies.
func GetParty(ctx context.Context, querier postgres.Querier, kind commonapi.Entity, id uuid.UUID) (api.Party, error) {
	row, err := db.New(querier).GetParty(ctx, db.GetPartyParams{
		ID: id, Kind: string(kind), CompanyIDs: access.GetScope(ctx).CompanyIDs,
	})
	return mapParty((*db.ListPartyPageRow)(row)), postgres.WrapLookupError(err, kind, id)
}

// GetAccountHolder identifies party to the account ledger.
func GetAccountHolder(kind commonapi.Entity, party api.Party) account.Holder {
	return account.Holder{Entity: kind, CompanyID: party.CompanyID, PartyID: party.ID}
}

func (s *Service) getVisibleParty(ctx context.Context, kind commonapi.Entity, id uuid.UUID) (api.Party, error) {
	party, err := GetParty(ctx, s.runner.Pool, kind, id)
	if !access.GetScope(ctx).HasPermission(balancePermissions[kind]...) {
		party.Balances = nil
	}
	return party, err
}

func (s *Service) listParties(
	ctx context.Context, kind commonapi.Entity, params api.ListSuppliersParams,
) (api.PartyPage, error) {
	scope := access.GetScope(ctx)
	page, err := pagination.ParseByName(params.Cursor, params.Limit)
	if err != nil {
		return api.PartyPage{}, err
	}
	rows, err := s.listPartyRows(ctx, kind, params, page)
	if err != nil {
		return api.PartyPage{}, fmt.Errorf("list parties of kind %s: %w", kind, err)
	}

	items, nextCursor := pagination.Build(page, rows, mapParty, func(row *db.ListPartyPageRow) pagination.NameKey {
		return pagination.NameKey{Name: row.Party.SearchText, ID: row.Party.ID}
	})
	if !scope.HasPermission(balancePermissions[kind]...) {
		for index := range items {
			items[index].Balances = nil
		}
	}
	return api.PartyPage{Items: items, NextCursor: nextCursor}, nil
}

func (s *Service) listPartyRows(
	ctx context.Context, kind commonapi.Entity, params api.ListSuppliersParams, page pagination.Page[pagination.NameKey],
) ([]*db.ListPartyPageRow, error) {
	queries, companyIDs := db.New(s.runner.Pool), access.GetScope(ctx).FilterCompanies(params.CompanyID)
	isArchived := optional.GetOr(params.Archived, false)
	switch {
	case params.ChangedSince != nil:
		return convertRows(queries.ListChangedParties(ctx, db.ListChangedPartiesParams{
			CompanyIDs: companyIDs, Kind: string(kind), ChangedSince: *params.ChangedSince,
			AfterName: page.After.Name, AfterID: page.After.ID, RowLimit: page.RowLimit,
		}))
	case params.Search != nil || isArchived:
		return convertRows(queries.ListParties(ctx, db.ListPartiesParams{
			CompanyIDs: companyIDs, Kind: string(kind), Archived: isArchived, Search: postgres.BuildSearchPattern(params.Search),
			AfterName: page.After.Name, AfterID: page.After.ID, RowLimit: page.RowLimit,
		}))
	default:
		return queries.ListPartyPage(ctx, db.ListPartyPageParams{
			CompanyIDs: companyIDs, Kind: string(kind),
			AfterName: page.After.Name, AfterID: page.After.ID, RowLimit: page.RowLimit,
		})
	}
}

func convertRows[Row *db.ListPartiesRow | *db.ListChangedPartiesRow](rows []Row, err error) ([]*db.ListPartyPageRow, error) {
	converted := make([]*db.ListPartyPageRow, len(rows))
	for index, row := range rows {
		converted[index] = (*db.ListPartyPageRow)(row)
	}
	return converted, err
}

func (s *Service) listStatement(
	ctx context.Context, kind commonapi.Entity, id uuid.UUID, params account.StatementParams,
) (api.AccountEntryPage, error) {
	if _, err := GetParty(ctx, s.runner.Pool, kind, id); err != nil {
		return api.AccountEntryPage{}, err
	}
	return account.ListStatement(ctx, s.runner.Pool, id, params)
}

func mapParty(row *db.ListPartyPageRow) api.Party {
	party := &row.Party
	result := api.Party{
		ID:              party.ID,
		CompanyID:       party.CompanyID,
		Name:            party.Name,
		TaxID:           party.TaxID,
		Address:         party.Address,
		Phone:           party.Phone,
		Email:           party.Email,
		PaymentTermDays: party.PaymentTermDays,
		Balances:        &commonapi.Balances{ARS: money.NewAmount(row.ARSBalance), USD: money.NewAmount(row.USDBalance)},
		Archived:        party.Archived,
		Version:         party.Version,
	}
	if party.Kind == string(commonapi.EntityCustomer) {
		result.PriceListID = party.PriceListID
		result.DiscountPercent = &party.DiscountPercent
		result.CreditLimit = new(money.NewAmount(party.CreditLimit))
	}
	return result
}
