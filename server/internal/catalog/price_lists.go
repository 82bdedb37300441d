package catalog

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	api "hornero/api/catalogapi"
	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/catalog/db"
	"hornero/internal/command"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// ListPriceLists handles GET /price-lists.
func (s *Service) ListPriceLists(
	ctx context.Context, request api.ListPriceListsRequestObject,
) (api.ListPriceListsResponseObject, error) {
	params := request.Params
	page, err := pagination.ParseByName(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListPriceLists(ctx, db.ListPriceListsParams{
		CompanyIDs:   access.GetScope(ctx).FilterCompanies(params.CompanyID),
		Archived:     optional.GetOr(params.Archived, false),
		ChangedSince: params.ChangedSince,
		Search:       postgres.BuildSearchPattern(params.Search),
		AfterName:    page.After.Name,
		AfterID:      page.After.ID,
		RowLimit:     page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list price lists: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapPriceList, func(row db.PriceList) pagination.NameKey {
		return pagination.NameKey{Name: row.SearchText, ID: row.ID}
	})
	return api.ListPriceLists200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetPriceList handles GET /price-lists/{id}.
func (s *Service) GetPriceList(
	ctx context.Context, request api.GetPriceListRequestObject,
) (api.GetPriceListResponseObject, error) {
	list, err := GetPriceList(ctx, s.runner.Pool, request.ID)
	return api.GetPriceList200JSONResponse(list), err
}

// CreatePriceList handles POST /price-lists.
func (s *Service) CreatePriceList(
	ctx context.Context, request api.CreatePriceListRequestObject,
) (api.CreatePriceListResponseObject, error) {
	list, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.PriceList, error) {
		return CreatePriceList(ctx, tx, *request.Body)
	})
	return api.CreatePriceList201JSONResponse(list), err
}

// UpdatePriceList handles PATCH /price-lists/{id}.
func (s *Service) UpdatePriceList(
	ctx context.Context, request api.UpdatePriceListRequestObject,
) (api.UpdatePriceListResponseObject, error) {
	list, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.PriceList, error) {
		return updatePriceList(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdatePriceList200JSONResponse(list), err
}

// GetPriceList returns a price list of the caller's companies.
func GetPriceList(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.PriceList, error) {
	row, err := db.New(querier).GetPriceList(ctx, db.GetPriceListParams{ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs})
	return mapPriceList(row), postgres.WrapLookupError(err, commonapi.EntityPriceList, id)
}

// ListCompanyPriceLists returns every price list of companyID by name, archived ones included.
func ListCompanyPriceLists(ctx context.Context, querier postgres.Querier, companyID uuid.UUID) ([]api.PriceList, error) {
	rows, err := db.New(querier).ListCompanyPriceLists(ctx, companyID)
	if err != nil {
		return nil, fmt.Errorf("list price lists of company %s: %w", companyID, err)
	}
	lists := make([]api.PriceList, len(rows))
	for index, row := range rows {
		lists[index] = mapPriceList(row)
	}
	return lists, nil
}

// CreatePriceList stores a new list, with the prices of body.CopyFromID when that is set.
func CreatePriceList(ctx context.Context, tx *command.Tx, body api.PriceListCreation) (api.PriceList, error) {
	if err := tx.Scope.RequireCompany(body.CompanyID); err != nil {
		return api.PriceList{}, err
	}
	row, err := db.New(tx).InsertPriceList(ctx, db.InsertPriceListParams{
		ID:          postgres.NewID(),
		CompanyID:   body.CompanyID,
		Name:        strings.TrimSpace(body.Name),
		Currency:    string(body.Currency),
		IncludesVAT: optional.GetOr(body.IncludesVAT, true),
	})
	if err != nil {
		return api.PriceList{}, wrapPriceListError(err)
	}

	list := mapPriceList(row)
	recordPriceListChange(tx, commonapi.VerbCreate, list, nil, list)
	if body.CopyFromID == nil {
		return list, nil
	}
	return list, copyPrices(ctx, tx, *body.CopyFromID, list)
}

func copyPrices(ctx context.Context, tx *command.Tx, sourceID uuid.UUID, target api.PriceList) error {
	source, err := GetPriceList(ctx, tx, sourceID)
	switch {
	case err != nil:
		return err
	case source.CompanyID != target.CompanyID:
		return apperror.NotFound(commonapi.EntityPriceList, sourceID)
	case source.Currency != target.Currency:
		return apperror.InvalidField("currency", "invalid", "currency is %s, expected %s", target.Currency, source.Currency)
	}

	prices, err := ListPrices(ctx, tx, sourceID)
	if err != nil {
		return err
	}
	return storePrices(ctx, tx, target, prices)
}

func updatePriceList(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.PriceListUpdate) (api.PriceList, error) {
	before, err := lockPriceList(ctx, tx, id, body.Version)
	if err != nil {
		return api.PriceList{}, err
	}
	row, err := db.New(tx).UpdatePriceList(ctx, db.UpdatePriceListParams{
		ID:          id,
		Name:        strings.TrimSpace(optional.GetOr(body.Name, before.Name)),
		IncludesVAT: optional.GetOr(body.IncludesVAT, before.IncludesVAT),
		Archived:    optional.GetOr(body.Archived, before.Archived),
	})
	if err != nil {
		return api.PriceList{}, wrapPriceListError(err)
	}

	list := mapPriceList(row)
	recordPriceListChange(tx, commonapi.VerbUpdate, list, before, list)
	return list, nil
}

// lockPriceList serializes the writes to a list and to its prices.
func lockPriceList(ctx context.Context, tx *command.Tx, id uuid.UUID, version *int) (api.PriceList, error) {
	row, err := db.New(tx).LockPriceList(ctx, db.LockPriceListParams{ID: id, CompanyIDs: tx.Scope.CompanyIDs})
	if err != nil {
		return api.PriceList{}, postgres.WrapLookupError(err, commonapi.EntityPriceList, id)
	}
	return mapPriceList(row), command.CheckVersion(version, row.Version)
}

func wrapPriceListError(err error) error {
	if postgres.IsConstraintViolation(err, "price_lists_name_key") {
		return apperror.Duplicate("name", "another price list of the company has this name")
	}
	return fmt.Errorf("save price list: %w", err)
}

func recordPriceListChange(tx *command.Tx, verb commonapi.Verb, list api.PriceList, before, after any) {
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityPriceList, Verb: verb, EntityID: list.ID, CompanyID: list.CompanyID,
		Label: list.Name, Before: before, After: after,
	})
}

func mapPriceList(row db.PriceList) api.PriceList {
	return api.PriceList{
		ID:          row.ID,
		CompanyID:   row.CompanyID,
		Name:        row.Name,
		Currency:    commonapi.Currency(row.Currency),
		IncludesVAT: row.IncludesVAT,
		Archived:    row.Archived,
		Version:     row.Version,
	}
}
