package spreadsheets

import (
	"context"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"hornero/api/catalogapi"
	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/catalog"
	"hornero/internal/command"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/spreadsheet"
)

// defaultPriceListName takes the prices of a column whose header names no list.
const defaultPriceListName = "General"

var (
	priceHeaderPattern = regexp.MustCompile(`(?is)^(?:precios?|prices?|unit[\s_]price)(?:[\s:_-]+(.*))?$`)
	// genericPriceNames are normalized endings of a price header that are not the name of a list.
	genericPriceNames = []string{"", "venta", "deventa", "unitario", "final", "ars"}
	netPricePattern   = regexp.MustCompile(`(?i)(sin|más|mas|\+|s/)[\s_]*iva|\bneto?\b|(without|plus|excl\w*\.?|\+)\s*vat`)
	// costPattern matches a purchase price, which must not become a list that sellers can read.
	costPattern = regexp.MustCompile(`(?i)(^|[\s_(])(costos?|costs?|compra|purchase)($|[\s_)])`)
)

// priceColumn is the column of one price list.
type priceColumn struct {
	column *spreadsheet.Column
	// list has no ID when the import creates it.
	list                    catalogapi.PriceList
	storedPrices, newPrices catalog.Prices
}

func loadPriceColumn(ctx context.Context, querier postgres.Querier, list catalogapi.PriceList) (*priceColumn, error) {
	storedPrices, err := catalog.ListPrices(ctx, querier, list.ID)
	return &priceColumn{
		column:       spreadsheet.NewColumn(spreadsheet.TypeMoney, "Precio "+list.Name, "Price "+list.Name),
		list:         list,
		storedPrices: storedPrices,
		newPrices:    catalog.Prices{},
	}, err
}

// listExportedPriceColumns returns a column per active list and at least one, unless the caller may not read prices.
func listExportedPriceColumns(ctx context.Context, querier postgres.Querier, companyID uuid.UUID) ([]*priceColumn, error) {
	if !access.GetScope(ctx).CanViewAll(commonapi.EntityPriceList) {
		return nil, nil
	}
	lists, err := catalog.ListCompanyPriceLists(ctx, querier, companyID)
	if err != nil {
		return nil, err
	}
	lists = filterActiveLists(lists)
	if len(lists) == 0 {
		lists = []catalogapi.PriceList{{Name: defaultPriceListName}}
	}

	columns := make([]*priceColumn, len(lists))
	for index, list := range lists {
		if columns[index], err = loadPriceColumn(ctx, querier, list); err != nil {
			return nil, err
		}
	}
	return columns, nil
}

func filterActiveLists(lists []catalogapi.PriceList) []catalogapi.PriceList {
	return slices.DeleteFunc(slices.Clone(lists), func(list catalogapi.PriceList) bool { return list.Archived })
}

// bindPriceColumns binds each header of table of the form "Precio <list>" to that list.
func bindPriceColumns(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, table *spreadsheet.Table,
) ([]*priceColumn, error) {
	lists, err := catalog.ListCompanyPriceLists(ctx, tx, companyID)
	if err != nil {
		return nil, err
	}

	var columns []*priceColumn
	columnsByListName := map[string]*priceColumn{}
	for _, header := range table.ListUnboundHeaders() {
		list, isPrice := resolvePriceList(header.Text, lists)
		if !isPrice {
			continue
		}
		list.CompanyID = companyID
		key := spreadsheet.FoldText(list.Name)
		if columnsByListName[key] == nil {
			if columnsByListName[key], err = loadPriceColumn(ctx, tx, list); err != nil {
				return nil, err
			}
		}
		if err := table.BindColumn(columnsByListName[key].column, header); err != nil {
			return nil, err
		}
		columns = append(columns, columnsByListName[key])
	}
	return columns, nil
}

// resolvePriceList returns the one of lists that header names, or else an unsaved list.
func resolvePriceList(header string, lists []catalogapi.PriceList) (list catalogapi.PriceList, isPrice bool) {
	parts := priceHeaderPattern.FindStringSubmatch(strings.Join(strings.Fields(header), " "))
	if parts == nil || utf8.RuneCountInString(parts[1]) > maxNameLength {
		return list, false
	}

	name := parts[1]
	isGeneric := slices.Contains(genericPriceNames, spreadsheet.NormalizeHeader(name))
	if _, exists := findPriceList(name, lists); isGeneric && !exists {
		name = defaultPriceListName
	}
	if list, exists := findPriceList(name, lists); exists {
		return list, true
	}
	list = catalogapi.PriceList{Name: name, Currency: findCurrency(name), IncludesVAT: !netPricePattern.MatchString(name)}
	return list, !costPattern.MatchString(name)
}

// findPriceList prefers the list whose name also has the punctuation of name.
func findPriceList(name string, lists []catalogapi.PriceList) (catalogapi.PriceList, bool) {
	for _, normalize := range []func(string) string{spreadsheet.FoldText, spreadsheet.NormalizeHeader} {
		for _, list := range lists {
			if normalize(list.Name) == normalize(name) {
				return list, true
			}
		}
	}
	return catalogapi.PriceList{}, false
}

func (c *priceColumn) isNewList() bool {
	return c.list.ID == uuid.Nil
}

// readPrice keeps the price of row and returns true when it differs from the stored one. presentationID is uuid.Nil
// when the row does not say which of its product's presentations it means.
func (c *priceColumn) readPrice(scope access.Scope, row *spreadsheet.Row, presentationID uuid.UUID) bool {
	price := rejectNegative(row, c.column, readAmount(row, c.column, c.list.Currency))
	storedPrice, isStored := c.storedPrices[presentationID]
	switch {
	case price == nil:
		return false
	case isStored && storedPrice.Equal(*price) && scope.CanViewAll(commonapi.EntityPriceList):
		return false
	case !scope.HasPermission(commonapi.PermissionProductsPrices):
		row.ReportProblem(c.column, "forbidden")
	case presentationID == uuid.Nil:
		row.ReportProblem(c.column, "ambiguous_presentation")
	}
	c.newPrices[presentationID] = *price
	return true
}

func savePriceColumns(ctx context.Context, tx *command.Tx, columns []*priceColumn) (err error) {
	for _, column := range columns {
		list := column.list
		if column.isNewList() {
			creation := catalogapi.PriceListCreation{
				CompanyID: list.CompanyID, Name: list.Name, Currency: list.Currency, IncludesVAT: &list.IncludesVAT,
			}
			if list, err = catalog.CreatePriceList(ctx, tx, creation); err != nil {
				return err
			}
		}
		if err := catalog.SavePrices(ctx, tx, list.ID, column.newPrices); err != nil {
			return err
		}
	}
	return nil
}
