package spreadsheets

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/catalogapi"
	"hornero/api/commonapi"
	"hornero/api/partiesapi"
	"hornero/internal/access"
	"hornero/internal/catalog"
	"hornero/internal/money"
	"hornero/internal/organizations"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/spreadsheet"
)

var (
	priceListColumn = spreadsheet.NewColumn(spreadsheet.TypeText, "Lista de precios", "Price list", "Lista de precio", "Lista")
	discountColumn  = spreadsheet.NewColumn(spreadsheet.TypePercent, "Descuento %", "Discount %", "Bonificación", "Dto.")

	creditLimitColumn = spreadsheet.NewColumn(spreadsheet.TypeMoney, "Límite de crédito", "Credit limit",
		"Límite crédito", "Límite")

	maxDiscountPercent = decimal.NewFromInt(100)
)

// customerTerms reads and writes the columns that a customer has and a supplier lacks.
type customerTerms struct {
	// currency is that of the credit limits.
	currency commonapi.Currency
	// canReadPriceLists is true for the callers to whom the customer form offers a price list.
	canReadPriceLists bool
	priceLists        []catalogapi.PriceList
}

func loadCustomerTerms(ctx context.Context, querier postgres.Querier, companyID uuid.UUID) (customerTerms, error) {
	company, err := organizations.GetCompany(ctx, querier, companyID)
	if err != nil {
		return customerTerms{}, err
	}
	canRead := access.GetScope(ctx).HasPermission(commonapi.PermissionProductsPrices, commonapi.PermissionOrdersCreate)
	priceLists, err := catalog.ListCompanyPriceLists(ctx, querier, companyID)
	return customerTerms{currency: company.BaseCurrency, canReadPriceLists: canRead, priceLists: priceLists}, err
}

// applyRow replaces only the pointers whose value changes, so that an unchanged customer still compares equal.
func (c customerTerms) applyRow(row *spreadsheet.Row, customer *partiesapi.Party) {
	if id := c.readNewPriceListID(row, *customer); id != nil {
		customer.PriceListID = id
	}

	percent := rejectNegative(row, discountColumn, row.ReadNumber(discountColumn))
	if percent != nil && percent.GreaterThan(maxDiscountPercent) {
		row.ReportProblem(discountColumn, "discount_too_large")
	}
	if percent != nil && !percent.Equal(optional.GetOr(customer.DiscountPercent, decimal.Zero)) {
		customer.DiscountPercent = percent
	}

	limit := rejectNegative(row, creditLimitColumn, readAmount(row, creditLimitColumn, c.currency))
	if limit != nil && !limit.Equal(money.GetOrZero(customer.CreditLimit)) {
		customer.CreditLimit = new(money.NewAmount(*limit))
	}
}

// readNewPriceListID returns nil when the cell is empty or names the customer's own list, which may be archived.
func (c customerTerms) readNewPriceListID(row *spreadsheet.Row, customer partiesapi.Party) *uuid.UUID {
	name := row.ReadText(priceListColumn, maxNameLength)
	switch {
	case name == "" || name == "-":
		return nil
	case !c.canReadPriceLists:
		row.ReportProblem(priceListColumn, "forbidden")
		return nil
	case spreadsheet.FoldText(name) == spreadsheet.FoldText(c.getPriceListName(customer)):
		return nil
	}

	list, exists := findPriceList(name, filterActiveLists(c.priceLists))
	if !exists {
		row.ReportProblem(priceListColumn, "unknown_price_list")
		return nil
	}
	return &list.ID
}

func (c customerTerms) getPriceListName(customer partiesapi.Party) string {
	for _, list := range c.priceLists {
		if list.ID == optional.GetOr(customer.PriceListID, uuid.Nil) {
			return list.Name
		}
	}
	return ""
}

func (c customerTerms) listExportedColumns() []*spreadsheet.Column {
	if !c.canReadPriceLists {
		return []*spreadsheet.Column{discountColumn, creditLimitColumn}
	}
	return []*spreadsheet.Column{priceListColumn, discountColumn, creditLimitColumn}
}

// buildCells returns a value for each of listExportedColumns.
func (c customerTerms) buildCells(customer partiesapi.Party) []any {
	if !c.canReadPriceLists {
		return []any{*customer.DiscountPercent, *customer.CreditLimit}
	}
	return []any{c.getPriceListName(customer), *customer.DiscountPercent, *customer.CreditLimit}
}
