package catalog

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	api "hornero/api/catalogapi"
	"hornero/api/commonapi"
	"hornero/internal/catalog/db"
	"hornero/internal/command"
	"hornero/internal/fiscal"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// CreateProduct handles POST /products.
func (s *Service) CreateProduct(
	ctx context.Context, request api.CreateProductRequestObject,
) (api.CreateProductResponseObject, error) {
	product, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Product, error) {
		return createProduct(ctx, tx, *request.Body)
	})
	return api.CreateProduct201JSONResponse(product), err
}

// UpdateProduct handles PATCH /products/{id}.
func (s *Service) UpdateProduct(
	ctx context.Context, request api.UpdateProductRequestObject,
) (api.UpdateProductResponseObject, error) {
	product, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Product, error) {
		before, err := lockProduct(ctx, tx, request.ID)
		if err != nil {
			return api.Product{}, err
		}
		return updateProduct(ctx, tx, before, *request.Body)
	})
	return api.UpdateProduct200JSONResponse(product), err
}

// UpdatePresentation handles PATCH /presentations/{id}.
func (s *Service) UpdatePresentation(
	ctx context.Context, request api.UpdatePresentationRequestObject,
) (api.UpdatePresentationResponseObject, error) {
	presentation, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Presentation, error) {
		return updatePresentation(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdatePresentation200JSONResponse(presentation), err
}

// GetPresentation returns an active presentation of product, or a 404 error.
func GetPresentation(product api.Product, id uuid.UUID) (api.Presentation, error) {
	for _, presentation := range product.Presentations {
		if presentation.ID == id {
			return presentation, nil
		}
	}
	return api.Presentation{}, apperror.NotFound("presentation", id)
}

func createProduct(ctx context.Context, tx *command.Tx, body api.ProductCreation) (api.Product, error) {
	if err := tx.Scope.RequireCompany(body.CompanyID); err != nil {
		return api.Product{}, err
	}
	opening := optional.GetOr(body.OpeningStock, api.OpeningStock{})
	if !opening.Qty.IsZero() {
		if err := tx.Scope.RequirePermission(commonapi.PermissionProductsAdjust); err != nil {
			return api.Product{}, err
		}
	}
	openingDate, err := tx.ResolvePostingDate("opening_stock.date", opening.Date)
	if err != nil {
		return api.Product{}, err
	}

	entries := optional.GetOr(body.Presentations, nil)
	if len(entries) == 0 {
		entries = []api.PresentationEntry{{Name: body.BaseUnit, Factor: decimal.NewFromInt(1)}}
	}
	product, err := applyUpdate(NewProduct(body.CompanyID), api.ProductUpdate{
		Name:          &body.Name,
		SKU:           body.SKU,
		BaseUnit:      &body.BaseUnit,
		VATRate:       body.VATRate,
		MinStock:      body.MinStock,
		Presentations: &entries,
	})
	if err != nil {
		return api.Product{}, err
	}
	product.Stock = opening.Qty

	err = SaveProducts(ctx, tx, body.CompanyID, openingDate, ProductRevision{After: &product})
	return product, err
}

func updateProduct(ctx context.Context, tx *command.Tx, before api.Product, body api.ProductUpdate) (api.Product, error) {
	if err := command.CheckVersion(body.Version, before.Version); err != nil {
		return api.Product{}, err
	}
	product, err := applyUpdate(before, body)
	if err != nil {
		return api.Product{}, err
	}
	err = SaveProducts(ctx, tx, product.CompanyID, tx.GetToday(), ProductRevision{Before: &before, After: &product})
	return product, err
}

func updatePresentation(
	ctx context.Context, tx *command.Tx, id uuid.UUID, body api.PresentationUpdate,
) (api.Presentation, error) {
	productID, err := getPresentationProductID(ctx, tx, tx.Scope.CompanyIDs, id)
	if err != nil {
		return api.Presentation{}, err
	}
	before, err := lockProduct(ctx, tx, productID)
	if err != nil {
		return api.Presentation{}, err
	}

	entries := make([]api.PresentationEntry, len(before.Presentations))
	for index, presentation := range before.Presentations {
		entry := api.PresentationEntry{ID: &presentation.ID, Name: presentation.Name, Factor: presentation.Factor}
		if presentation.ID == id {
			entry.Name, entry.Factor = optional.GetOr(body.Name, entry.Name), optional.GetOr(body.Factor, entry.Factor)
		}
		entries[index] = entry
	}
	product, err := updateProduct(ctx, tx, before, api.ProductUpdate{Presentations: &entries, Version: body.Version})
	if err != nil {
		return api.Presentation{}, err
	}
	return GetPresentation(product, id)
}

func getPresentationProductID(ctx context.Context, tx *command.Tx, companyIDs []uuid.UUID, id uuid.UUID) (uuid.UUID, error) {
	params := db.GetPresentationProductIDParams{ID: id, CompanyIDs: companyIDs}
	productID, err := db.New(tx).GetPresentationProductID(ctx, params)
	return productID, postgres.WrapLookupError(err, "presentation", id)
}

func lockProduct(ctx context.Context, tx *command.Tx, id uuid.UUID) (api.Product, error) {
	if err := db.New(tx).LockProduct(ctx, db.LockProductParams{ID: id, CompanyIDs: tx.Scope.CompanyIDs}); err != nil {
		return api.Product{}, fmt.Errorf("lock product %s: %w", id, err)
	}
	return GetProduct(ctx, tx, id)
}

// applyUpdate returns product with the fields that body sets.
func applyUpdate(product api.Product, body api.ProductUpdate) (_ api.Product, err error) {
	product.Name = strings.TrimSpace(optional.GetOr(body.Name, product.Name))
	product.SKU = strings.TrimSpace(optional.GetOr(body.SKU, product.SKU))
	product.BaseUnit = strings.TrimSpace(optional.GetOr(body.BaseUnit, product.BaseUnit))
	product.VATRate = optional.GetOr(body.VATRate, product.VATRate)
	product.MinStock = optional.GetOr(body.MinStock, product.MinStock)
	product.Archived = optional.GetOr(body.Archived, product.Archived)

	if !fiscal.IsVATRate(product.VATRate) {
		return product, apperror.InvalidField("vat_rate", "invalid",
			"vat_rate is %s, expected one of %v", product.VATRate, fiscal.VATRates)
	}
	if body.Presentations != nil {
		product.Presentations, err = buildPresentations(product, *body.Presentations)
	}
	return product, err
}

func buildPresentations(product api.Product, entries []api.PresentationEntry) ([]api.Presentation, error) {
	var presentations []api.Presentation
	for index, entry := range entries {
		presentation := NewPresentation(product.ID, strings.TrimSpace(entry.Name), entry.Factor)
		if entry.ID != nil {
			if _, err := GetPresentation(product, *entry.ID); err != nil {
				return nil, err
			}
			presentation.ID = *entry.ID
		}

		isRepeated := slices.ContainsFunc(presentations, func(other api.Presentation) bool {
			return other.ID == presentation.ID || strings.EqualFold(other.Name, presentation.Name)
		})
		if isRepeated {
			return nil, apperror.InvalidField(fmt.Sprintf("presentations.%d.name", index), "duplicate",
				"presentation %d repeats the id or name of another", index)
		}
		presentations = append(presentations, presentation)
	}
	return presentations, nil
}
