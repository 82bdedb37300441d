package production

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/productionapi"
	"hornero/internal/access"
	"hornero/internal/ledger/stock"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/production/db"
)

const (
	statusPlanned    = api.ProductionOrderStatusPlanned
	statusInProgress = api.ProductionOrderStatusInProgress
	statusDone       = api.ProductionOrderStatusDone
	statusCancelled  = api.ProductionOrderStatusCancelled
)

// ListProductionOrders handles GET /production-orders.
func (s *Service) ListProductionOrders(
	ctx context.Context, request api.ListProductionOrdersRequestObject,
) (api.ListProductionOrdersResponseObject, error) {
	params := request.Params
	page, err := pagination.ParseByID(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListOrders(ctx, db.ListOrdersParams{
		CompanyIDs: access.GetScope(ctx).FilterCompanies(params.CompanyID),
		Statuses:   listRequestedStatuses(params),
		ProductID:  params.ProductID,
		DateFrom:   optional.GetOr(params.DateFrom, calendar.MinDate),
		DateTo:     optional.GetOr(params.DateTo, calendar.MaxDate),
		Search:     postgres.BuildSearchPattern(params.Search),
		AfterID:    page.After,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list production orders: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapOrder, func(row db.ListOrdersRow) uuid.UUID {
		return row.ProductionOrder.ID
	})
	err = attachIngredients(ctx, s.runner.Pool, items)
	return api.ListProductionOrders200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetProductionOrder handles GET /production-orders/{id}.
func (s *Service) GetProductionOrder(
	ctx context.Context, request api.GetProductionOrderRequestObject,
) (api.GetProductionOrderResponseObject, error) {
	order, err := getOrder(ctx, s.runner.Pool, request.ID)
	return api.GetProductionOrder200JSONResponse(order), err
}

func listRequestedStatuses(params api.ListProductionOrdersParams) []string {
	var statuses []string
	for _, status := range []api.ProductionOrderStatus{statusPlanned, statusInProgress, statusDone, statusCancelled} {
		if status == statusCancelled && optional.GetOr(params.ExcludeCancelled, false) {
			continue
		}
		matchesStatus := params.Status == nil || *params.Status == status
		if matchesStatus && (isOpen(status) || !optional.GetOr(params.Open, false)) {
			statuses = append(statuses, string(status))
		}
	}
	return statuses
}

func isOpen(status api.ProductionOrderStatus) bool {
	return status == statusPlanned || status == statusInProgress
}

func getOrder(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.ProductionOrder, error) {
	row, err := db.New(querier).GetOrder(ctx, db.GetOrderParams{ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs})
	if err != nil {
		return api.ProductionOrder{}, postgres.WrapLookupError(err, commonapi.EntityProductionOrder, id)
	}
	return loadOrder(ctx, querier, db.ListOrdersRow(row))
}

// loadOrder maps row and attaches its ingredients.
func loadOrder(ctx context.Context, querier postgres.Querier, row db.ListOrdersRow) (api.ProductionOrder, error) {
	orders := []api.ProductionOrder{mapOrder(row)}
	err := attachIngredients(ctx, querier, orders)
	return orders[0], err
}

func attachIngredients(ctx context.Context, querier postgres.Querier, orders []api.ProductionOrder) error {
	ordersByID := make(map[uuid.UUID]*api.ProductionOrder, len(orders))
	for index, order := range orders {
		ordersByID[order.ID] = &orders[index]
	}

	rows, err := db.New(querier).ListOrderLines(ctx, slices.Collect(maps.Keys(ordersByID)))
	if err != nil {
		return fmt.Errorf("list ingredients of %d production orders: %w", len(orders), err)
	}
	for _, row := range rows {
		order := ordersByID[row.OrderID]
		ingredient := api.ProductionIngredient{
			ProductID: row.ProductID, ProductName: row.ProductName, BaseUnit: row.BaseUnit, Qty: row.Qty, Stock: row.Stock,
		}
		if isOpen(order.Status) {
			ingredient.RequiredQty = calculateConsumption(row.Qty, order.TargetQty.Sub(order.ProducedQty), order.Yield)
		}
		order.Ingredients = append(order.Ingredients, ingredient)
	}
	return nil
}

// calculateConsumption returns how much of an ingredient makes producedQty, given that lineQty makes yield.
func calculateConsumption(lineQty, producedQty, yield decimal.Decimal) decimal.Decimal {
	return lineQty.Mul(producedQty).DivRound(yield, stock.QuantityPlaceCount)
}

func formatLabel(orderNumber int, productName string) string {
	return fmt.Sprintf("#%d %s", orderNumber, productName)
}

func mapOrder(row db.ListOrdersRow) api.ProductionOrder {
	order := row.ProductionOrder
	return api.ProductionOrder{
		ID:          order.ID,
		CompanyID:   order.CompanyID,
		Number:      order.Number,
		Date:        order.Date,
		RecipeID:    order.RecipeID,
		ProductID:   order.ProductID,
		ProductName: row.ProductName,
		BaseUnit:    row.BaseUnit,
		Yield:       order.Yield,
		TargetQty:   order.TargetQty,
		ProducedQty: order.ProducedQty,
		Status:      api.ProductionOrderStatus(order.Status),
		Note:        order.Note,
		Version:     order.Version,
	}
}
