// Package production owns recipes, production orders and their daily reports.
package production

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/productionapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/production/db"
)

// Service implements the recipe, production order and report routes.
type Service struct {
	runner *command.Runner
}

// NewService returns the production service.
func NewService(runner *command.Runner) *Service {
	return &Service{runner: runner}
}

// ListRecipes handles GET /recipes.
func (s *Service) ListRecipes(
	ctx context.Context, request api.ListRecipesRequestObject,
) (api.ListRecipesResponseObject, error) {
	params := request.Params
	page, err := pagination.ParseByName(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListRecipes(ctx, db.ListRecipesParams{
		CompanyIDs: access.GetScope(ctx).FilterCompanies(params.CompanyID),
		Archived:   optional.GetOr(params.Archived, false),
		Search:     postgres.BuildSearchPattern(params.Search),
		AfterName:  page.After.Name,
		AfterID:    page.After.ID,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list recipes: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapRecipe, func(row db.RecipeDetail) pagination.NameKey {
		return pagination.NameKey{Name: row.SearchText, ID: row.ID}
	})
	err = attachRecipeLines(ctx, s.runner.Pool, items)
	return api.ListRecipes200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetRecipe handles GET /recipes/{id}.
func (s *Service) GetRecipe(
	ctx context.Context, request api.GetRecipeRequestObject,
) (api.GetRecipeResponseObject, error) {
	recipe, err := getRecipe(ctx, s.runner.Pool, request.ID)
	return api.GetRecipe200JSONResponse(recipe), err
}

func getRecipe(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Recipe, error) {
	row, err := db.New(querier).GetRecipe(ctx, db.GetRecipeParams{ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs})
	if err != nil {
		return api.Recipe{}, postgres.WrapLookupError(err, commonapi.EntityRecipe, id)
	}
	recipes := []api.Recipe{mapRecipe(row)}
	err = attachRecipeLines(ctx, querier, recipes)
	return recipes[0], err
}

func attachRecipeLines(ctx context.Context, querier postgres.Querier, recipes []api.Recipe) error {
	recipesByID := make(map[uuid.UUID]*api.Recipe, len(recipes))
	for index, recipe := range recipes {
		recipesByID[recipe.ID] = &recipes[index]
	}

	rows, err := db.New(querier).ListRecipeLines(ctx, slices.Collect(maps.Keys(recipesByID)))
	if err != nil {
		return fmt.Errorf("list lines of %d recipes: %w", len(recipes), err)
	}
	for _, row := range rows {
		recipe := recipesByID[row.RecipeID]
		recipe.Lines = append(recipe.Lines, api.RecipeLine{
			ProductID: row.ProductID, ProductName: row.ProductName, BaseUnit: row.BaseUnit, Qty: row.Qty,
		})
	}
	return nil
}

func mapRecipe(row db.RecipeDetail) api.Recipe {
	return api.Recipe{
		ID:          row.ID,
		CompanyID:   row.CompanyID,
		ProductID:   row.ProductID,
		ProductName: row.ProductName,
		BaseUnit:    row.BaseUnit,
		Yield:       row.Yield,
		Archived:    row.Archived,
		Version:     row.Version,
	}
}
