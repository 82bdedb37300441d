package spreadsheets

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/catalogapi"
	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/catalog"
	"hornero/internal/fiscal"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pdf"
	"hornero/internal/platform/spreadsheet"
)

// The limits of ProductCreation in the OpenAPI file.
const (
	maxSKULength         = 60
	maxBaseUnitLength    = 30
	maxPresentationCount = 500
)

const defaultBaseUnit = "unidad"

// productDraft is a product with the file's rows applied so far. An empty cell keeps the stored value.
type productDraft struct {
	*match[catalogapi.Product]
	product catalogapi.Product
	// readValues and readPresentationIDs hold what earlier rows of the product said.
	readValues          map[*spreadsheet.Column]string
	readPresentationIDs []uuid.UUID
	hasNewPrice         bool
}

// readProductDrafts returns the products that table names, in the order of their first rows.
func readProductDrafts(
	scope access.Scope, companyID uuid.UUID, stored []catalogapi.Product, priceColumns []*priceColumn,
	table *spreadsheet.Table,
) (drafts []*productDraft) {
	productMatcher := newMatcher(skuColumn, productNameColumn, stored, func(product catalogapi.Product) identity {
		return identity{id: product.ID, code: product.SKU, name: product.Name}
	})
	draftsByMatch := map[*match[catalogapi.Product]]*productDraft{}

	for _, row := range table.Rows {
		row.RequireValue(productNameColumn)
		sku, name := row.ReadCode(skuColumn, maxSKULength), row.ReadText(productNameColumn, maxNameLength)
		record := productMatcher.matchRow(row, sku, name)
		if record == nil {
			continue
		}
		if record.firstRow == row {
			draftsByMatch[record] = &productDraft{
				match:      record,
				product:    optional.GetOr(record.stored, catalog.NewProduct(companyID)),
				readValues: map[*spreadsheet.Column]string{},
			}
			drafts = append(drafts, draftsByMatch[record])
		}

		draft := draftsByMatch[record]
		draft.setText(row, skuColumn, &draft.product.SKU, sku)
		draft.setText(row, productNameColumn, &draft.product.Name, name)
		draft.readFields(scope, row)
		presentationID := draft.readPresentation(row)
		for _, column := range priceColumns {
			if column.readPrice(scope, row, presentationID) {
				draft.hasNewPrice = true
			}
		}
	}
	return drafts
}

func (d *productDraft) readFields(scope access.Scope, row *spreadsheet.Row) {
	product := &d.product
	d.setText(row, baseUnitColumn, &product.BaseUnit, row.ReadText(baseUnitColumn, maxBaseUnitLength))
	product.BaseUnit = cmp.Or(product.BaseUnit, defaultBaseUnit)
	d.setNumber(row, vatRateColumn, &product.VATRate, readVATRate(row))
	d.setNumber(row, minStockColumn, &product.MinStock, rejectNegative(row, minStockColumn, row.ReadNumber(minStockColumn)))

	if d.stored == nil {
		qty := row.ReadNumber(stockColumn)
		d.setNumber(row, stockColumn, &product.Stock, qty)
		if qty != nil && !qty.IsZero() && !scope.HasPermission(commonapi.PermissionProductsAdjust) {
			row.ReportProblem(stockColumn, "forbidden")
		}
	}
}

// readVATRate also accepts 0.21, which is what a cell formatted as 21% holds.
func readVATRate(row *spreadsheet.Row) *decimal.Decimal {
	rate := row.ReadNumber(vatRateColumn)
	switch {
	case rate == nil || fiscal.IsVATRate(*rate):
		return rate
	case fiscal.IsVATRate(rate.Shift(2)):
		return new(rate.Shift(2))
	default:
		row.ReportProblem(vatRateColumn, "unknown_vat_rate")
		return nil
	}
}

// readPresentation adds or updates the presentation of row and returns its id.
func (d *productDraft) readPresentation(row *spreadsheet.Row) uuid.UUID {
	name, factor := row.ReadText(presentationColumn, maxNameLength), row.ReadNumber(factorColumn)
	if factor != nil && !factor.IsPositive() {
		row.ReportProblem(factorColumn, "not_positive")
	}

	presentations := slices.Clone(d.product.Presentations)
	index := findPresentation(presentations, name, factor)
	if index < 0 {
		if len(presentations) >= maxPresentationCount {
			row.ReportProblem(presentationColumn, "too_many_items")
			return uuid.Nil
		}
		if name == "" && factor == nil && len(presentations) > 0 {
			return uuid.Nil
		}
		index, presentations = len(presentations), append(presentations, d.buildPresentation(name, factor))
	}
	presentation := &presentations[index]
	presentation.Factor = optional.GetOr(factor, presentation.Factor)
	d.product.Presentations = presentations

	if slices.Contains(d.readPresentationIDs, presentation.ID) {
		row.ReportProblem(productNameColumn, "duplicate_row")
	} else {
		d.readPresentationIDs = append(d.readPresentationIDs, presentation.ID)
	}
	return presentation.ID
}

// findPresentation returns the index of the presentation with name, or else with factor. A row with neither means
// the product's only presentation, or the one of factor 1.
func findPresentation(presentations []catalogapi.Presentation, name string, factor *decimal.Decimal) int {
	if name == "" && factor == nil && len(presentations) == 1 {
		return 0
	}
	return slices.IndexFunc(presentations, func(presentation catalogapi.Presentation) bool {
		if name != "" {
			return spreadsheet.FoldText(presentation.Name) == spreadsheet.FoldText(name)
		}
		return presentation.Factor.Equal(optional.GetOr(factor, decimal.NewFromInt(1)))
	})
}

func (d *productDraft) buildPresentation(name string, factor *decimal.Decimal) catalogapi.Presentation {
	one := decimal.NewFromInt(1)
	if factor == nil || factor.Equal(one) {
		return catalog.NewPresentation(d.product.ID, cmp.Or(name, d.product.BaseUnit), one)
	}
	return catalog.NewPresentation(d.product.ID, cmp.Or(name, d.product.BaseUnit+" × "+pdf.FormatQuantity(*factor)), *factor)
}

func (d *productDraft) setText(row *spreadsheet.Row, column *spreadsheet.Column, field *string, value string) {
	if value != "" && d.registerValue(row, column, spreadsheet.FoldText(value)) {
		*field = value
	}
}

func (d *productDraft) setNumber(row *spreadsheet.Row, column *spreadsheet.Column, field, value *decimal.Decimal) {
	if value != nil && d.registerValue(row, column, value.String()) {
		*field = *value
	}
}

// registerValue returns true for the product's first value in column, and reports a later one that differs.
func (d *productDraft) registerValue(row *spreadsheet.Row, column *spreadsheet.Column, value string) bool {
	firstValue, isRead := d.readValues[column]
	if !isRead {
		d.readValues[column] = value
	} else if value != firstValue {
		row.ReportProblem(column, "conflicting_value")
	}
	return !isRead
}
