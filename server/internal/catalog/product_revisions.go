package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	api "hornero/api/catalogapi"
	"hornero/api/commonapi"
	"hornero/internal/catalog/db"
	"hornero/internal/command"
	"hornero/internal/ledger/stock"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/postgres"
)

var defaultVATRate = decimal.NewFromInt(21)

// ProductRevision is a product to save. Before is nil when After is new.
type ProductRevision struct {
	Before, After *api.Product
}

// NewProduct returns an unsaved product with the default values.
func NewProduct(companyID uuid.UUID) api.Product {
	return api.Product{ID: postgres.NewID(), CompanyID: companyID, VATRate: defaultVATRate}
}

// NewPresentation returns an unsaved presentation.
func NewPresentation(productID uuid.UUID, name string, factor decimal.Decimal) api.Presentation {
	return api.Presentation{ID: postgres.NewID(), ProductID: productID, Name: name, Factor: factor}
}

// SaveProducts stores and audits validated products of companyID, and sets the Version and IsLowStock of each After.
// It posts the Stock of a new product as its opening balance on openingDate.
func SaveProducts(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, openingDate calendar.Date, revisions ...ProductRevision,
) error {
	var openingLines []stock.Line
	for _, revision := range revisions {
		product := revision.After
		product.Version++
		product.IsLowStock = product.Stock.LessThan(product.MinStock)
		if revision.Before == nil {
			openingLines = append(openingLines, stock.Line{ProductID: product.ID, Qty: product.Stock})
			recordProductChange(tx, commonapi.VerbCreate, nil, *product)
		} else {
			recordProductChange(tx, commonapi.VerbUpdate, revision.Before, *product)
		}
	}

	if err := upsertProducts(ctx, tx, companyID, revisions); err != nil {
		return err
	}
	if err := replacePresentations(ctx, tx, companyID, revisions); err != nil {
		return err
	}
	source := stock.Source{CompanyID: companyID, Type: api.StockSourceOpeningBalance, Date: openingDate}
	_, err := stock.PostMovements(ctx, tx, source, openingLines...)
	return err
}

func upsertProducts(ctx context.Context, tx *command.Tx, companyID uuid.UUID, revisions []ProductRevision) error {
	params := db.UpsertProductsParams{CompanyID: companyID}
	for _, revision := range revisions {
		product := revision.After
		params.IDs = append(params.IDs, product.ID)
		params.Names = append(params.Names, product.Name)
		params.SKUs = append(params.SKUs, product.SKU)
		params.BaseUnits = append(params.BaseUnits, product.BaseUnit)
		params.VATRates = append(params.VATRates, product.VATRate)
		params.MinStocks = append(params.MinStocks, product.MinStock)
		params.Archived = append(params.Archived, product.Archived)
		params.Versions = append(params.Versions, product.Version)
	}

	rowCount, err := db.New(tx).UpsertProducts(ctx, params)
	switch {
	case postgres.IsConstraintViolation(err, "products_sku_key"):
		return apperror.Duplicate("sku", "another product of the company has this sku")
	case err != nil:
		return fmt.Errorf("save %d products: %w", len(revisions), err)
	case int(rowCount) != len(revisions):
		return apperror.Conflict("stale_version", "%d products changed after being read", len(revisions)-int(rowCount))
	}
	return nil
}

func replacePresentations(ctx context.Context, tx *command.Tx, companyID uuid.UUID, revisions []ProductRevision) error {
	params := db.ReplacePresentationsParams{CompanyID: companyID}
	for _, revision := range revisions {
		if revision.Before != nil {
			params.UpdatedProductIDs = append(params.UpdatedProductIDs, revision.After.ID)
		}
		for _, presentation := range revision.After.Presentations {
			params.IDs = append(params.IDs, presentation.ID)
			params.ProductIDs = append(params.ProductIDs, presentation.ProductID)
			params.Names = append(params.Names, presentation.Name)
			params.Factors = append(params.Factors, presentation.Factor)
		}
	}
	if err := db.New(tx).ReplacePresentations(ctx, params); err != nil {
		return fmt.Errorf("save %d presentations: %w", len(params.IDs), err)
	}
	return nil
}

func recordProductChange(tx *command.Tx, verb commonapi.Verb, before any, product api.Product) {
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityProduct, Verb: verb, EntityID: product.ID, CompanyID: product.CompanyID,
		Label: product.Name, Before: before, After: product,
	})
}
