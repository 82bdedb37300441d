package treasury

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/treasuryapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/treasury/db"
)

type categoryDefinition struct {
	name string
	kind api.CashDirection
	key  api.CashCategoryKey
}

var defaultCategories = []categoryDefinition{
	{"Cobros a clientes", api.CashDirectionIn, api.CashCategoryKeyCustomerPayments},
	{"Sobrantes de caja", api.CashDirectionIn, api.CashCategoryKeyCashSurplus},
	{"Ventas de mostrador", api.CashDirectionIn, ""},
	{"Aportes de socios", api.CashDirectionIn, ""},
	{"Otros ingresos", api.CashDirectionIn, ""},
	{"Pagos a proveedores", api.CashDirectionOut, api.CashCategoryKeySupplierPayments},
	{"Adelantos de sueldo", api.CashDirectionOut, api.CashCategoryKeySalaryAdvances},
	{"Faltantes de caja", api.CashDirectionOut, api.CashCategoryKeyCashShortage},
	{"Sueldos y cargas sociales", api.CashDirectionOut, ""},
	{"Alquiler y servicios", api.CashDirectionOut, ""},
	{"Impuestos y gastos bancarios", api.CashDirectionOut, ""},
	{"Combustible y peajes", api.CashDirectionOut, ""},
	{"Comidas y viáticos", api.CashDirectionOut, ""},
	{"Mantenimiento", api.CashDirectionOut, ""},
	{"Otros gastos", api.CashDirectionOut, ""},
}

// CreateDefaultCategories gives a new company its categories, including those that the server posts to by key.
func CreateDefaultCategories(ctx context.Context, tx *command.Tx, companyID uuid.UUID) error {
	_, err := insertCategories(ctx, tx, companyID, defaultCategories...)
	return err
}

// ListCategories handles GET /categories.
func (s *Service) ListCategories(
	ctx context.Context, request api.ListCategoriesRequestObject,
) (api.ListCategoriesResponseObject, error) {
	params := request.Params
	page, err := pagination.ParseByName(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListCategories(ctx, db.ListCategoriesParams{
		CompanyIDs: access.GetScope(ctx).FilterCompanies(params.CompanyID),
		Kind:       optional.Convert[string](params.Kind),
		Archived:   optional.GetOr(params.Archived, false),
		Search:     postgres.BuildSearchPattern(params.Search),
		AfterName:  page.After.Name,
		AfterID:    page.After.ID,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list categories: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapCategory, func(row db.Category) pagination.NameKey {
		return pagination.NameKey{Name: row.SearchText, ID: row.ID}
	})
	return api.ListCategories200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetCategory handles GET /categories/{id}.
func (s *Service) GetCategory(
	ctx context.Context, request api.GetCategoryRequestObject,
) (api.GetCategoryResponseObject, error) {
	params := db.GetCategoryParams{ID: request.ID, CompanyIDs: access.GetScope(ctx).CompanyIDs}
	row, err := db.New(s.runner.Pool).GetCategory(ctx, params)
	return api.GetCategory200JSONResponse(mapCategory(row)), postgres.WrapLookupError(err, commonapi.EntityCategory, request.ID)
}

// CreateCategory handles POST /categories.
func (s *Service) CreateCategory(
	ctx context.Context, request api.CreateCategoryRequestObject,
) (api.CreateCategoryResponseObject, error) {
	body := request.Body
	category, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.CashCategory, error) {
		if err := tx.Scope.RequireCompany(body.CompanyID); err != nil {
			return api.CashCategory{}, err
		}
		definition := categoryDefinition{name: strings.TrimSpace(body.Name), kind: body.Kind}
		rows, err := insertCategories(ctx, tx, body.CompanyID, definition)
		if err != nil {
			return api.CashCategory{}, err
		}
		return recordCategoryChange(tx, rows[0], commonapi.VerbCreate, nil), nil
	})
	return api.CreateCategory201JSONResponse(category), err
}

// UpdateCategory handles PATCH /categories/{id}.
func (s *Service) UpdateCategory(
	ctx context.Context, request api.UpdateCategoryRequestObject,
) (api.UpdateCategoryResponseObject, error) {
	category, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.CashCategory, error) {
		return updateCategory(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdateCategory200JSONResponse(category), err
}

func updateCategory(
	ctx context.Context, tx *command.Tx, id uuid.UUID, body api.CashCategoryUpdate,
) (api.CashCategory, error) {
	before, err := db.New(tx).LockCategory(ctx, db.LockCategoryParams{ID: id, CompanyIDs: tx.Scope.CompanyIDs})
	if err != nil {
		return api.CashCategory{}, postgres.WrapLookupError(err, commonapi.EntityCategory, id)
	}
	if err := command.CheckVersion(body.Version, before.Version); err != nil {
		return api.CashCategory{}, err
	}

	row, err := db.New(tx).UpdateCategory(ctx, db.UpdateCategoryParams{
		ID:       id,
		Name:     strings.TrimSpace(optional.GetOr(body.Name, before.Name)),
		Archived: optional.GetOr(body.Archived, before.Archived),
	})
	if err != nil {
		return api.CashCategory{}, fmt.Errorf("update category %s: %w", id, err)
	}
	return recordCategoryChange(tx, row, commonapi.VerbUpdate, mapCategory(before)), nil
}

func insertCategories(
	ctx context.Context, tx *command.Tx, companyID uuid.UUID, definitions ...categoryDefinition,
) ([]db.Category, error) {
	params := db.InsertCategoriesParams{CompanyID: companyID}
	for _, definition := range definitions {
		params.IDs = append(params.IDs, postgres.NewID())
		params.Names = append(params.Names, definition.name)
		params.Kinds = append(params.Kinds, string(definition.kind))
		params.Keys = append(params.Keys, string(definition.key))
	}
	rows, err := db.New(tx).InsertCategories(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("insert categories of company %s: %w", companyID, err)
	}
	return rows, nil
}

func recordCategoryChange(tx *command.Tx, row db.Category, verb commonapi.Verb, before any) api.CashCategory {
	category := mapCategory(row)
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityCategory, Verb: verb, EntityID: row.ID, CompanyID: row.CompanyID,
		Label: row.Name, Before: before, After: category,
	})
	return category
}

func mapCategory(row db.Category) api.CashCategory {
	return api.CashCategory{
		ID:        row.ID,
		CompanyID: row.CompanyID,
		Name:      row.Name,
		Kind:      api.CashDirection(row.Kind),
		Key:       optional.Convert[api.CashCategoryKey](row.Key),
		Archived:  row.Archived,
		Version:   row.Version,
	}
}
