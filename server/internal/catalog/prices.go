package catalog

import (
	"context"
	"fmt"
	"math"
	"strconv"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	api "hornero/api/catalogapi"
	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/catalog/db"
	"hornero/internal/money"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// Prices maps presentation ids to their price in one list.
type Prices map[uuid.UUID]decimal.Decimal

// ListPriceItems handles GET /price-items.
func (s *Service) ListPriceItems(
	ctx context.Context, request api.ListPriceItemsRequestObject,
) (api.ListPriceItemsResponseObject, error) {
	page, err := pagination.ParseByName(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := s.listPriceItemRows(ctx, request.Params, page)
	if err != nil {
		return nil, fmt.Errorf("list price items: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapPriceItem, func(row db.PriceItemDetail) pagination.NameKey {
		return pagination.NameKey{Name: row.SearchText, ID: row.ID}
	})
	return api.ListPriceItems200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (s *Service) listPriceItemRows(
	ctx context.Context, params api.ListPriceItemsParams, page pagination.Page[pagination.NameKey],
) ([]db.PriceItemDetail, error) {
	queries, companyIDs := db.New(s.runner.Pool), access.GetScope(ctx).FilterCompanies(params.CompanyID)
	if params.ChangedSince != nil {
		ids, err := queries.ListChangedPriceItemIDs(ctx, db.ListChangedPriceItemIDsParams{
			CompanyIDs: companyIDs, ChangedSince: *params.ChangedSince, AfterID: page.After.ID, RowLimit: page.RowLimit,
		})
		if err != nil {
			return nil, err
		}
		return queries.ListPriceItemsByID(ctx, ids)
	}

	ids, err := queries.ListPriceItemIDs(ctx, db.ListPriceItemIDsParams{
		CompanyIDs: companyIDs,
		ListID:     params.ListID,
		ProductID:  params.ProductID,
		Search:     postgres.BuildSearchPattern(params.Search),
		AfterName:  page.After.Name,
		AfterID:    page.After.ID,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	return queries.ListPriceItemsByName(ctx, db.ListPriceItemsByNameParams{IDs: ids, RowLimit: page.RowLimit})
}

// ListPriceHistory handles GET /price-items/{id}/history.
func (s *Service) ListPriceHistory(
	ctx context.Context, request api.ListPriceHistoryRequestObject,
) (api.ListPriceHistoryResponseObject, error) {
	page, err := pagination.Parse[int64](request.Params.Cursor, request.Params.Limit, math.MaxInt64)
	if err != nil {
		return nil, err
	}
	if _, err := getPriceItem(ctx, s.runner.Pool, request.ID); err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListPriceHistory(ctx, db.ListPriceHistoryParams{
		PriceItemID: request.ID, AfterSequence: page.After, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list history of price item %s: %w", request.ID, err)
	}

	items, nextCursor := pagination.Build(page, rows, mapHistoryEntry, func(row db.PriceHistory) int64 {
		return row.Sequence
	})
	return api.ListPriceHistory200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// ListPrices returns every price of listID, those of archived products included.
func ListPrices(ctx context.Context, querier postgres.Querier, listID uuid.UUID) (Prices, error) {
	rows, err := db.New(querier).ListStoredPrices(ctx, listID)
	if err != nil {
		return nil, fmt.Errorf("list prices of list %s: %w", listID, err)
	}
	prices := make(Prices, len(rows))
	for _, row := range rows {
		prices[row.PresentationID] = row.Price
	}
	return prices, nil
}

// PriceFilter selects among the prices of a list. Its zero value selects them all.
type PriceFilter struct {
	PresentationIDs []uuid.UUID
	Search          *string
}

// ListActivePriceItems returns, by product name, what listID currently sells. The caller checks the list's scope.
func ListActivePriceItems(
	ctx context.Context, querier postgres.Querier, listID uuid.UUID, filter PriceFilter,
) ([]api.PriceItem, error) {
	rows, err := db.New(querier).ListActivePrices(ctx, db.ListActivePricesParams{
		ListID: listID, PresentationIDs: filter.PresentationIDs, Search: postgres.BuildSearchPattern(filter.Search),
	})
	if err != nil {
		return nil, fmt.Errorf("list price items of list %s: %w", listID, err)
	}
	items := make([]api.PriceItem, len(rows))
	for index, row := range rows {
		items[index] = mapPriceItem(row)
	}
	return items, nil
}

// MatchPriceHistory returns the presentations of candidates whose price listID has, or once had.
func MatchPriceHistory(
	ctx context.Context, querier postgres.Querier, listID uuid.UUID, candidates Prices,
) ([]uuid.UUID, error) {
	params := db.ListHistoricalPricesParams{ListID: listID}
	params.PresentationIDs, params.Prices = candidates.splitColumns()
	presentationIDs, err := db.New(querier).ListHistoricalPrices(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("search price history of list %s: %w", listID, err)
	}
	return presentationIDs, nil
}

// splitColumns returns parallel arrays for a query.
func (p Prices) splitColumns() (presentationIDs []uuid.UUID, values []decimal.Decimal) {
	for presentationID, value := range p {
		presentationIDs, values = append(presentationIDs, presentationID), append(values, value)
	}
	return presentationIDs, values
}

func getPriceItem(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.PriceItem, error) {
	row, err := db.New(querier).GetPriceItem(ctx, db.GetPriceItemParams{ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs})
	return mapPriceItem(row), postgres.WrapLookupError(err, "price_item", id)
}

func mapPriceItem(row db.PriceItemDetail) api.PriceItem {
	return api.PriceItem{
		ID:               row.ID,
		CompanyID:        row.CompanyID,
		ListID:           row.ListID,
		ListName:         row.ListName,
		Currency:         commonapi.Currency(row.Currency),
		ProductID:        row.ProductID,
		ProductName:      row.ProductName,
		SKU:              row.SKU,
		BaseUnit:         row.BaseUnit,
		VATRate:          row.VATRate,
		PresentationID:   row.PresentationID,
		PresentationName: row.PresentationName,
		Factor:           row.Factor,
		Price:            money.NewAmount(row.Price),
		Archived:         row.Archived,
	}
}

func mapHistoryEntry(row db.PriceHistory) api.PriceHistoryEntry {
	return api.PriceHistoryEntry{
		ID: strconv.FormatInt(row.Sequence, 10), Price: money.NewAmount(row.Price), At: row.At, UserName: row.UserName,
	}
}
