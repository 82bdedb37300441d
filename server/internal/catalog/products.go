// Package catalog owns products, their presentations, and price lists.
package catalog

import (
	"context"
	"fmt"
	"maps"
	"slices"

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

// Service implements the product and price routes.
type Service struct {
	runner *command.Runner
}

// NewService returns the catalog service.
func NewService(runner *command.Runner) *Service {
	return &Service{runner: runner}
}

// ListProducts handles GET /products.
func (s *Service) ListProducts(
	ctx context.Context, request api.ListProductsRequestObject,
) (api.ListProductsResponseObject, error) {
	page, err := pagination.ParseByName(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := s.listProductRows(ctx, request.Params, page)
	if err != nil {
		return nil, fmt.Errorf("list products: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapProduct, func(row db.ProductDetail) pagination.NameKey {
		return pagination.NameKey{Name: row.SearchText, ID: row.ID}
	})
	err = attachPresentations(ctx, s.runner.Pool, items)
	return api.ListProducts200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) listProductRows(
	ctx context.Context, params api.ListProductsParams, page pagination.Page[pagination.NameKey],
) ([]db.ProductDetail, error) {
	companyIDs := access.GetScope(ctx).FilterCompanies(params.CompanyID)
	if params.ChangedSince != nil {
		return db.New(s.runner.Pool).ListChangedProducts(ctx, db.ListChangedProductsParams{
			CompanyIDs: companyIDs, ChangedSince: *params.ChangedSince, AfterID: page.After.ID, RowLimit: page.RowLimit,
		})
	}
	return db.New(s.runner.Pool).ListProducts(ctx, db.ListProductsParams{
		CompanyIDs: companyIDs,
		Archived:   optional.GetOr(params.Archived, false),
		LowStock:   optional.GetOr(params.LowStock, false),
		Search:     postgres.BuildSearchPattern(params.Search),
		AfterName:  page.After.Name,
		AfterID:    page.After.ID,
		RowLimit:   page.RowLimit,
	})
}

// GetProduct handles GET /products/{id}.
func (s *Service) GetProduct(
	ctx context.Context, request api.GetProductRequestObject,
) (api.GetProductResponseObject, error) {
	product, err := GetProduct(ctx, s.runner.Pool, request.ID)
	return api.GetProduct200JSONResponse(product), err
}

// GetProduct returns a product of the caller's companies.
func GetProduct(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Product, error) {
	products, err := getProductsByID(ctx, querier, access.GetScope(ctx).CompanyIDs, []uuid.UUID{id})
	return products[id], err
}

// GetProducts returns the products ids of companyID, or a 404 error when it lacks any of them.
func GetProducts(
	ctx context.Context, querier postgres.Querier, companyID uuid.UUID, ids []uuid.UUID,
) (map[uuid.UUID]api.Product, error) {
	return getProductsByID(ctx, querier, access.GetScope(ctx).FilterCompanies(&companyID), ids)
}

// RequireActiveProduct returns an error on field when product is archived.
func RequireActiveProduct(field string, product api.Product) error {
	if product.Archived {
		return apperror.InvalidField(field, "product_archived", "product %s is archived", product.ID).
			WithDetail("name", product.Name)
	}
	return nil
}

// ListCompanyProducts returns every product of companyID by name, archived ones included.
func ListCompanyProducts(ctx context.Context, querier postgres.Querier, companyID uuid.UUID) ([]api.Product, error) {
	rows, err := db.New(querier).ListCompanyProducts(ctx, companyID)
	if err != nil {
		return nil, fmt.Errorf("list products of company %s: %w", companyID, err)
	}
	return loadProducts(ctx, querier, rows)
}

func getProductsByID(
	ctx context.Context, querier postgres.Querier, companyIDs, ids []uuid.UUID,
) (map[uuid.UUID]api.Product, error) {
	rows, err := db.New(querier).ListProductsByID(ctx, db.ListProductsByIDParams{IDs: ids, CompanyIDs: companyIDs})
	if err != nil {
		return nil, fmt.Errorf("load %d products: %w", len(ids), err)
	}
	products, err := loadProducts(ctx, querier, rows)
	if err != nil {
		return nil, err
	}

	productsByID := make(map[uuid.UUID]api.Product, len(products))
	for _, product := range products {
		productsByID[product.ID] = product
	}
	for _, id := range ids {
		if _, ok := productsByID[id]; !ok {
			return nil, apperror.NotFound(commonapi.EntityProduct, id)
		}
	}
	return productsByID, nil
}

// loadProducts maps rows and attaches their presentations.
func loadProducts(ctx context.Context, querier postgres.Querier, rows []db.ProductDetail) ([]api.Product, error) {
	products := make([]api.Product, len(rows))
	for index, row := range rows {
		products[index] = mapProduct(row)
	}
	return products, attachPresentations(ctx, querier, products)
}

func attachPresentations(ctx context.Context, querier postgres.Querier, products []api.Product) error {
	if len(products) == 0 {
		return nil
	}
	productsByID := make(map[uuid.UUID]*api.Product, len(products))
	for index, product := range products {
		productsByID[product.ID] = &products[index]
	}

	rows, err := db.New(querier).ListPresentations(ctx, slices.Collect(maps.Keys(productsByID)))
	if err != nil {
		return fmt.Errorf("list presentations of %d products: %w", len(products), err)
	}
	for _, row := range rows {
		product := productsByID[row.ProductID]
		product.Presentations = append(product.Presentations, api.Presentation{
			ID: row.ID, ProductID: row.ProductID, Name: row.Name, Factor: row.Factor,
		})
	}
	return nil
}

func mapProduct(row db.ProductDetail) api.Product {
	return api.Product{
		ID:            row.ID,
		CompanyID:     row.CompanyID,
		Name:          row.Name,
		SKU:           row.SKU,
		BaseUnit:      row.BaseUnit,
		VATRate:       row.VATRate,
		Stock:         row.Stock,
		MinStock:      row.MinStock,
		IsLowStock:    row.Stock.LessThan(row.MinStock),
		Presentations: []api.Presentation{},
		Archived:      row.Archived,
		Version:       row.Version,
	}
}
