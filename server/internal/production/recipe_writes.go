package production

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/productionapi"
	"hornero/internal/catalog"
	"hornero/internal/command"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
	"hornero/internal/production/db"
)

// CreateRecipe handles POST /recipes.
func (s *Service) CreateRecipe(
	ctx context.Context, request api.CreateRecipeRequestObject,
) (api.CreateRecipeResponseObject, error) {
	recipe, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Recipe, error) {
		return createRecipe(ctx, tx, *request.Body)
	})
	return api.CreateRecipe201JSONResponse(recipe), err
}

// UpdateRecipe handles PATCH /recipes/{id}.
func (s *Service) UpdateRecipe(
	ctx context.Context, request api.UpdateRecipeRequestObject,
) (api.UpdateRecipeResponseObject, error) {
	recipe, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Recipe, error) {
		return updateRecipe(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdateRecipe200JSONResponse(recipe), err
}

func createRecipe(ctx context.Context, tx *command.Tx, body api.RecipeCreation) (api.Recipe, error) {
	product, err := catalog.GetProduct(ctx, tx, body.ProductID)
	if err != nil {
		return api.Recipe{}, err
	}
	if err := catalog.RequireActiveProduct("product_id", product); err != nil {
		return api.Recipe{}, err
	}
	if err := lockRecipes(ctx, tx); err != nil {
		return api.Recipe{}, err
	}

	row := db.UpsertRecipeParams{
		ID: postgres.NewID(), CompanyID: product.CompanyID, ProductID: product.ID, Yield: body.Yield, Version: 1,
	}
	if err := saveRecipe(ctx, tx, row, body.Lines); err != nil {
		return api.Recipe{}, err
	}
	return recordRecipeChange(ctx, tx, row.ID, commonapi.VerbCreate, nil)
}

func updateRecipe(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.RecipeUpdate) (api.Recipe, error) {
	before, err := lockRecipe(ctx, tx, id)
	if err != nil {
		return api.Recipe{}, err
	}
	if err := command.CheckVersion(body.Version, before.Version); err != nil {
		return api.Recipe{}, err
	}

	storedLines := make([]api.RecipeLineEntry, len(before.Lines))
	for index, line := range before.Lines {
		storedLines[index] = api.RecipeLineEntry{ProductID: line.ProductID, Qty: line.Qty}
	}
	row := db.UpsertRecipeParams{
		ID:        id,
		CompanyID: before.CompanyID,
		ProductID: before.ProductID,
		Yield:     optional.GetOr(body.Yield, before.Yield),
		Archived:  optional.GetOr(body.Archived, before.Archived),
		Version:   before.Version + 1,
	}
	if err := saveRecipe(ctx, tx, row, optional.GetOr(body.Lines, storedLines)); err != nil {
		return api.Recipe{}, err
	}
	return recordRecipeChange(ctx, tx, id, commonapi.VerbUpdate, before)
}

// lockRecipes locks all of the organization's recipes, since two concurrent edits could each add half of a cycle.
func lockRecipes(ctx context.Context, tx *command.Tx) error {
	if err := db.New(tx).LockRecipes(ctx, tx.Scope.OrgID); err != nil {
		return fmt.Errorf("lock recipes of organization %s: %w", tx.Scope.OrgID, err)
	}
	return nil
}

func lockRecipe(ctx context.Context, tx *command.Tx, id uuid.UUID) (api.Recipe, error) {
	if err := lockRecipes(ctx, tx); err != nil {
		return api.Recipe{}, err
	}
	return getRecipe(ctx, tx, id)
}

func saveRecipe(ctx context.Context, tx *command.Tx, row db.UpsertRecipeParams, lines []api.RecipeLineEntry) error {
	params := db.InsertRecipeLinesParams{CompanyID: row.CompanyID, RecipeID: row.ID}
	for _, line := range lines {
		params.ProductIDs = append(params.ProductIDs, line.ProductID)
		params.Quantities = append(params.Quantities, line.Qty)
	}
	if err := validateIngredients(ctx, tx, row, params.ProductIDs); err != nil {
		return err
	}

	if err := db.New(tx).UpsertRecipe(ctx, row); err != nil {
		return fmt.Errorf("save recipe %s: %w", row.ID, err)
	}
	if err := db.New(tx).InsertRecipeLines(ctx, params); err != nil {
		return fmt.Errorf("insert lines of recipe %s: %w", row.ID, err)
	}
	return nil
}

func validateIngredients(ctx context.Context, tx *command.Tx, row db.UpsertRecipeParams, ids []uuid.UUID) error {
	products, err := catalog.GetProducts(ctx, tx, row.CompanyID, ids)
	// An archived recipe is validated when it is restored.
	if err != nil || row.Archived {
		return err
	}
	for index, id := range ids {
		field := fmt.Sprintf("lines.%d.product_id", index)
		if slices.Contains(ids[:index], id) {
			return apperror.InvalidField(field, "ingredient_repeated", "product %s is on more than one line", id).
				WithDetail("name", products[id].Name)
		}
		if err := catalog.RequireActiveProduct(field, products[id]); err != nil {
			return err
		}
	}

	hasCycle, err := db.New(tx).RequiresProduct(ctx, db.RequiresProductParams{ProductID: row.ProductID, IngredientIDs: ids})
	if err != nil {
		return fmt.Errorf("search recipes for product %s: %w", row.ProductID, err)
	}
	if hasCycle {
		return apperror.InvalidField("lines", "recipe_cycle", "lines require the recipe's own product %s", row.ProductID)
	}
	return nil
}

// recordRecipeChange reloads the recipe, audits the change and returns the recipe.
func recordRecipeChange(
	ctx context.Context, tx *command.Tx, id uuid.UUID, verb commonapi.Verb, before any,
) (api.Recipe, error) {
	recipe, err := getRecipe(ctx, tx, id)
	if err != nil {
		return api.Recipe{}, err
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityRecipe, Verb: verb, EntityID: id, CompanyID: recipe.CompanyID,
		Label: recipe.ProductName, Before: before, After: recipe,
	})
	return recipe, nil
}
