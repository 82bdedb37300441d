package spreadsheets

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hornero/api/catalogapi"
	"hornero/api/commonapi"
	"hornero/internal/catalog"
	"hornero/internal/command"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/spreadsheet"
)

var (
	skuColumn         = spreadsheet.NewColumn(spreadsheet.TypeText, "Código", "SKU", "Cód.", "Code", "Código de artículo")
	productNameColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "Nombre", "Name",
		"Producto", "Product", "Nombre del producto", "Product name", "Descripción", "Description", "Detalle", "Artículo")
	baseUnitColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "Unidad", "Unit",
		"Unidad base", "Base unit", "Unidad de medida")
	vatRateColumn = spreadsheet.NewColumn(spreadsheet.TypeQuantity, "IVA %", "VAT %", "Alícuota IVA", "Alícuota", "VAT rate")
	stockColumn   = spreadsheet.NewColumn(spreadsheet.TypeQuantity, "Stock", "Stock",
		"Stock inicial", "Stock actual", "Opening stock", "Existencia", "Existencias")
	minStockColumn     = spreadsheet.NewColumn(spreadsheet.TypeQuantity, "Stock mínimo", "Minimum stock", "Mínimo", "Min stock")
	presentationColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "Presentación", "Presentation")
	factorColumn       = spreadsheet.NewColumn(spreadsheet.TypeQuantity, "Factor", "Factor", "Unidades por presentación")

	// productColumns are followed by one column per price list and by idColumn.
	productColumns = []*spreadsheet.Column{
		skuColumn, productNameColumn, baseUnitColumn, vatRateColumn, stockColumn, minStockColumn,
		presentationColumn, factorColumn,
	}
)

// productKind has one row per presentation.
var productKind = listKind{
	layout: spreadsheet.Layout{
		Title:    spreadsheet.Label{Spanish: "Productos", English: "Products"},
		Columns:  append(slices.Clip(productColumns), idColumn, currencyColumn),
		Required: []*spreadsheet.Column{productNameColumn},
	},
	viewPermission:   commonapi.PermissionProductsView,
	managePermission: commonapi.PermissionProductsManage,
	planImport:       planProductImport,
	buildSheet:       buildProductSheet,
}

func planProductImport(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, table *spreadsheet.Table,
) (plan importPlan, err error) {
	stored, err := catalog.ListCompanyProducts(ctx, tx, companyID)
	if err != nil {
		return plan, err
	}
	priceColumns, err := bindPriceColumns(ctx, tx, companyID, table)
	if err != nil {
		return plan, err
	}

	var revisions []catalog.ProductRevision
	for _, draft := range readProductDrafts(tx.Scope, companyID, stored, priceColumns, table) {
		isChanged := draft.stored == nil || !isSameProduct(*draft.stored, draft.product)
		plan.addRecord(draft.firstRow, draft.product.Name, draft.stored == nil, isChanged || draft.hasNewPrice)
		if isChanged {
			revisions = append(revisions, catalog.ProductRevision{Before: draft.stored, After: &draft.product})
		}
	}
	priceColumns = slices.DeleteFunc(priceColumns, func(column *priceColumn) bool { return len(column.newPrices) == 0 })
	for _, column := range priceColumns {
		if column.isNewList() {
			plan.newPriceLists = append(plan.newPriceLists, fmt.Sprintf("%s (%s)", column.list.Name, column.list.Currency))
		}
	}

	plan.apply = func() error {
		if err := catalog.SaveProducts(ctx, tx, companyID, tx.GetToday(), revisions...); err != nil {
			return err
		}
		return savePriceColumns(ctx, tx, priceColumns)
	}
	return plan, nil
}

func isSameProduct(a, b catalogapi.Product) bool {
	return a.Name == b.Name && a.SKU == b.SKU && a.BaseUnit == b.BaseUnit &&
		a.VATRate.Equal(b.VATRate) && a.MinStock.Equal(b.MinStock) &&
		slices.EqualFunc(a.Presentations, b.Presentations, func(first, second catalogapi.Presentation) bool {
			return first.Factor.Equal(second.Factor)
		})
}

func buildProductSheet(ctx context.Context, querier postgres.Querier, companyID uuid.UUID) (spreadsheet.Sheet, error) {
	priceColumns, err := listExportedPriceColumns(ctx, querier, companyID)
	if err != nil {
		return spreadsheet.Sheet{}, err
	}
	columns := slices.Clone(productColumns)
	for _, column := range priceColumns {
		columns = append(columns, column.column)
	}

	writeRows := func(writeRow spreadsheet.RowWriter) error {
		products, err := catalog.ListCompanyProducts(ctx, querier, companyID)
		if err != nil {
			return err
		}
		for _, product := range slices.DeleteFunc(products, func(product catalogapi.Product) bool { return product.Archived }) {
			if err := writeProduct(writeRow, product, priceColumns); err != nil {
				return err
			}
		}
		return nil
	}
	return spreadsheet.Sheet{Columns: append(columns, idColumn), WriteRows: writeRows}, nil
}

// writeProduct writes the stock only on the product's first row, so that the column adds up.
func writeProduct(writeRow spreadsheet.RowWriter, product catalogapi.Product, priceColumns []*priceColumn) error {
	var stockQty any = product.Stock
	for _, presentation := range product.Presentations {
		values := []any{
			product.SKU, product.Name, product.BaseUnit, product.VATRate, stockQty, product.MinStock,
			presentation.Name, presentation.Factor,
		}
		for _, column := range priceColumns {
			var value any
			if price, ok := column.storedPrices[presentation.ID]; ok {
				value = price
			}
			values = append(values, value)
		}
		if err := writeRow(append(values, product.ID.String())...); err != nil {
			return err
		}
		stockQty = nil
	}
	return nil
}
