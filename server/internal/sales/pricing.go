package sales

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/salesapi"
	"hornero/internal/catalog"
	"hornero/internal/command"
	"hornero/internal/money"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/sales/db"
)

var oneHundred = decimal.NewFromInt(100)

// offer is what one presentation costs a customer in a price list, with the terms of that customer and list.
type offer = db.ListOffersRow

// loadOffers returns at least one offer. Entries whose presentation is not in the customer's company have none.
// With params.AllocatesNumber it also takes the next order number, which locks the counter until the commit.
func loadOffers(
	ctx context.Context, tx *command.Tx, params db.ListOffersParams, entries []api.OrderLineEntry,
) ([]offer, error) {
	params.CompanyIDs = tx.Scope.CompanyIDs
	for _, entry := range entries {
		params.PresentationIDs = append(params.PresentationIDs, entry.PresentationID)
	}
	offers, err := db.New(tx).ListOffers(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("load prices of list %s: %w", params.PriceListID, err)
	}
	if len(offers) == 0 {
		return nil, apperror.New(http.StatusNotFound, "not_found",
			"customer %s, price_list %s or the presentations of lines not found", params.CustomerID, params.PriceListID)
	}
	return offers, nil
}

// setPriceList also drops the lines of order, whose prices belong to the previous list.
func setPriceList(order *api.Order, listID uuid.UUID, terms offer) error {
	if terms.IsCustomerArchived {
		return apperror.InvalidField("customer_id", "customer_archived", "customer %s is archived", order.CustomerID)
	}
	if terms.IsListArchived {
		return apperror.InvalidField("price_list_id", "price_list_archived", "price list %s is archived", listID)
	}
	order.PriceListID, order.PriceListName = listID, terms.ListName
	order.Currency, order.IncludesVAT = commonapi.Currency(terms.Currency), terms.IncludesVAT
	order.Lines = nil
	return nil
}

// setLines replaces the lines of order with entries. A presentation that order already has keeps its stored price.
func setLines(ctx context.Context, tx *command.Tx, order *api.Order, entries []api.OrderLineEntry, offers []offer) error {
	lines := make([]api.OrderLine, 0, len(entries))
	unlistedPrices := catalog.Prices{}
	for index, entry := range entries {
		if repeated := findLine(lines, entry.PresentationID); repeated != nil {
			if hasOtherPrice(entry, *repeated) {
				return apperror.InvalidField(fmt.Sprintf("lines.%d.unit_price", index), "duplicate",
					"presentation %s is repeated with another unit_price", entry.PresentationID)
			}
			repeated.Qty = repeated.Qty.Add(entry.Qty)
			continue
		}

		var line api.OrderLine
		var err error
		if stored := findLine(order.Lines, entry.PresentationID); stored != nil {
			line, err = reviseLine(tx, *stored, entry)
		} else if line, err = buildLine(offers, entry, index); line.PriceKind == api.OrderPriceKindManual {
			unlistedPrices[line.PresentationID] = line.UnitPrice.Decimal
		}
		if err != nil {
			return err
		}
		lines = append(lines, line)
	}

	order.Lines = lines
	if err := classifyUnlistedPrices(ctx, tx, order, unlistedPrices); err != nil {
		return err
	}
	order.HasSupersededPrice = slices.ContainsFunc(lines, func(line api.OrderLine) bool {
		return line.PriceKind == api.OrderPriceKindSuperseded
	})
	computeAmounts(order)
	return nil
}

// buildLine returns a new line. A unit_price other than the list's makes it manual, which the caller must authorize.
func buildLine(offers []offer, entry api.OrderLineEntry, index int) (api.OrderLine, error) {
	offerIndex := slices.IndexFunc(offers, func(row offer) bool { return row.PresentationID == entry.PresentationID })
	if offerIndex < 0 {
		return api.OrderLine{}, apperror.NotFound("presentation", entry.PresentationID)
	}
	row := offers[offerIndex]
	if row.IsPresentationArchived || (row.Price == nil && entry.UnitPrice == nil) {
		return api.OrderLine{}, apperror.InvalidField(fmt.Sprintf("lines.%d.presentation_id", index), "product_not_for_sale",
			"presentation %s is archived or has no price in the list", row.PresentationID).WithDetail("product", row.ProductName)
	}

	line := api.OrderLine{
		ProductID: row.ProductID, ProductName: row.ProductName, BaseUnit: row.BaseUnit, VATRate: row.VATRate,
		PresentationID: row.PresentationID, PresentationName: row.PresentationName, Factor: row.Factor, Qty: entry.Qty,
		UnitPrice: money.NewAmount(optional.GetOr(row.Price, decimal.Zero)), PriceKind: api.OrderPriceKindList,
	}
	if row.Price == nil || hasOtherPrice(entry, line) {
		line.UnitPrice, line.PriceKind = *entry.UnitPrice, api.OrderPriceKindManual
	}
	return line, nil
}

func reviseLine(tx *command.Tx, line api.OrderLine, entry api.OrderLineEntry) (api.OrderLine, error) {
	line.Qty = entry.Qty
	if !hasOtherPrice(entry, line) {
		return line, nil
	}
	line.UnitPrice, line.PriceKind = *entry.UnitPrice, api.OrderPriceKindManual
	return line, requirePriceOverride(tx, line)
}

// classifyUnlistedPrices marks as superseded the prices that the list once had, and authorizes the others.
func classifyUnlistedPrices(ctx context.Context, tx *command.Tx, order *api.Order, prices catalog.Prices) error {
	if len(prices) == 0 {
		return nil
	}
	supersededIDs, err := catalog.MatchPriceHistory(ctx, tx, order.PriceListID, prices)
	if err != nil {
		return err
	}
	for presentationID := range prices {
		line := findLine(order.Lines, presentationID)
		if slices.Contains(supersededIDs, presentationID) {
			line.PriceKind = api.OrderPriceKindSuperseded
		} else if err := requirePriceOverride(tx, *line); err != nil {
			return err
		}
	}
	return nil
}

func requirePriceOverride(tx *command.Tx, line api.OrderLine) error {
	if tx.Scope.HasPermission(commonapi.PermissionOrdersOverridePrice) {
		return nil
	}
	return apperror.New(http.StatusForbidden, "price_override_forbidden",
		"unit_price %s of presentation %s needs orders.override_price", line.UnitPrice, line.PresentationID).
		WithDetail("product", line.ProductName)
}

func hasOtherPrice(entry api.OrderLineEntry, line api.OrderLine) bool {
	return entry.UnitPrice != nil && !entry.UnitPrice.Equal(line.UnitPrice.Decimal)
}

func findLine(lines []api.OrderLine, presentationID uuid.UUID) *api.OrderLine {
	for index := range lines {
		if lines[index].PresentationID == presentationID {
			return &lines[index]
		}
	}
	return nil
}

// computeAmounts sets each line's amount, rounded once, and the order's total.
func computeAmounts(order *api.Order) {
	total := decimal.Zero
	for index := range order.Lines {
		line := &order.Lines[index]
		amount := optional.GetOr(line.DeliveredQty, line.Qty).Mul(line.UnitPrice.Decimal)
		if !order.IncludesVAT {
			amount = amount.Mul(oneHundred.Add(line.VATRate)).Shift(-2)
		}
		line.Amount = money.NewAmount(money.ApplyPercent(amount, oneHundred.Sub(order.DiscountPercent)))
		total = total.Add(line.Amount.Decimal)
	}
	order.Total = money.NewAmount(total)
}

func insertLines(ctx context.Context, tx *command.Tx, order api.Order) error {
	params := db.InsertOrderLinesParams{CompanyID: order.CompanyID, OrderID: order.ID, Currency: string(order.Currency)}
	for _, line := range order.Lines {
		params.ProductIDs = append(params.ProductIDs, line.ProductID)
		params.PresentationIDs = append(params.PresentationIDs, line.PresentationID)
		params.Factors = append(params.Factors, line.Factor)
		params.Quantities = append(params.Quantities, line.Qty)
		params.UnitPrices = append(params.UnitPrices, line.UnitPrice.Decimal)
		params.PriceKinds = append(params.PriceKinds, string(line.PriceKind))
		params.VATRates = append(params.VATRates, line.VATRate)
		params.Amounts = append(params.Amounts, line.Amount.Decimal)
	}
	if err := db.New(tx.Deferred()).InsertOrderLines(ctx, params); err != nil {
		return fmt.Errorf("insert %d lines of order %s: %w", len(order.Lines), order.ID, err)
	}
	return nil
}
