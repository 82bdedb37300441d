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
	"hornero/internal/money"
	"hornero/internal/production/db"
)

// batchCost is the unrounded cost of one yield of a recipe.
type batchCost struct {
	amounts map[commonapi.Currency]decimal.Decimal
	// missingNames is the set of ingredients that have no cost.
	missingNames map[string]bool
}

// costCalculator loads each recipe once, however many others use it. Recipes have no cycles.
type costCalculator struct {
	queries         *db.Queries
	costsByRecipeID map[uuid.UUID]batchCost
}

// GetRecipeCost handles GET /recipes/{id}/cost.
func (s *Service) GetRecipeCost(
	ctx context.Context, request api.GetRecipeCostRequestObject,
) (api.GetRecipeCostResponseObject, error) {
	recipe, err := getRecipe(ctx, s.runner.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	calculator := costCalculator{queries: db.New(s.runner.Pool), costsByRecipeID: map[uuid.UUID]batchCost{}}
	cost, err := calculator.calculateBatchCost(ctx, recipe.ID)
	if err != nil {
		return nil, err
	}

	return api.GetRecipeCost200JSONResponse{
		BatchCost:           cost.divideBy(decimal.NewFromInt(1)),
		UnitCost:            cost.divideBy(recipe.Yield),
		MissingProductNames: append([]string{}, slices.Sorted(maps.Keys(cost.missingNames))...),
	}, nil
}

func (c costCalculator) calculateBatchCost(ctx context.Context, recipeID uuid.UUID) (batchCost, error) {
	if cost, ok := c.costsByRecipeID[recipeID]; ok {
		return cost, nil
	}
	cost := batchCost{amounts: map[commonapi.Currency]decimal.Decimal{}, missingNames: map[string]bool{}}
	c.costsByRecipeID[recipeID] = cost

	lines, err := c.queries.ListCostLines(ctx, recipeID)
	if err != nil {
		return cost, fmt.Errorf("list costs of recipe %s: %w", recipeID, err)
	}
	for _, line := range lines {
		switch {
		case line.UnitCost != nil:
			cost.addAmount(commonapi.Currency(*line.Currency), line.UnitCost.Mul(line.Qty).Div(*line.Factor))
		case line.SubrecipeID != nil:
			subrecipeCost, err := c.calculateBatchCost(ctx, *line.SubrecipeID)
			if err != nil {
				return cost, err
			}
			for currency, amount := range subrecipeCost.amounts {
				cost.addAmount(currency, amount.Mul(line.Qty).Div(*line.SubrecipeYield))
			}
			maps.Copy(cost.missingNames, subrecipeCost.missingNames)
		default:
			cost.missingNames[line.ProductName] = true
		}
	}
	return cost, nil
}

func (c batchCost) addAmount(currency commonapi.Currency, amount decimal.Decimal) {
	c.amounts[currency] = c.amounts[currency].Add(amount)
}

func (c batchCost) divideBy(qty decimal.Decimal) commonapi.Balances {
	return commonapi.Balances{
		ARS: money.NewAmount(money.Round(c.amounts[commonapi.CurrencyARS].Div(qty))),
		USD: money.NewAmount(money.Round(c.amounts[commonapi.CurrencyUSD].Div(qty))),
	}
}
