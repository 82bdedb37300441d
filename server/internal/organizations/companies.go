package organizations

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/organizationsapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/organizations/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// ListCompanies handles GET /companies.
func (s *Service) ListCompanies(
	ctx context.Context, request api.ListCompaniesRequestObject,
) (api.ListCompaniesResponseObject, error) {
	scope := access.GetScope(ctx)
	page, err := pagination.ParseByName(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListCompanies(ctx, db.ListCompaniesParams{
		OrgID:          scope.OrgID,
		IsUnrestricted: isUnrestricted(scope),
		CompanyIDs:     scope.CompanyIDs,
		Search:         postgres.BuildSearchPattern(request.Params.Search),
		AfterName:      page.After.Name,
		AfterID:        page.After.ID,
		RowLimit:       page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list companies: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapCompany, func(row db.Company) pagination.NameKey {
		return pagination.NameKey{Name: row.SearchText, ID: row.ID}
	})
	return api.ListCompanies200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetCompany handles GET /companies/{id}.
func (s *Service) GetCompany(
	ctx context.Context, request api.GetCompanyRequestObject,
) (api.GetCompanyResponseObject, error) {
	company, err := GetCompany(ctx, s.runner.Pool, request.ID)
	return api.GetCompany200JSONResponse(company), err
}

// CreateCompany handles POST /companies.
func (s *Service) CreateCompany(
	ctx context.Context, request api.CreateCompanyRequestObject,
) (api.CreateCompanyResponseObject, error) {
	company, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Company, error) {
		return s.createCompany(ctx, tx, *request.Body)
	})
	return api.CreateCompany201JSONResponse(company), err
}

// UpdateCompany handles PATCH /companies/{id}.
func (s *Service) UpdateCompany(
	ctx context.Context, request api.UpdateCompanyRequestObject,
) (api.UpdateCompanyResponseObject, error) {
	company, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Company, error) {
		return updateCompany(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdateCompany200JSONResponse(company), err
}

// GetCompany returns a company in the caller's scope.
func GetCompany(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Company, error) {
	scope := access.GetScope(ctx)
	row, err := db.New(querier).GetCompany(ctx, db.GetCompanyParams{
		ID: id, OrgID: scope.OrgID, IsUnrestricted: isUnrestricted(scope), CompanyIDs: scope.CompanyIDs,
	})
	return mapCompany(row), postgres.WrapLookupError(err, commonapi.EntityCompany, id)
}

func (s *Service) createCompany(ctx context.Context, tx *command.Tx, body api.CompanyCreation) (api.Company, error) {
	queries := db.New(tx)
	row, err := queries.InsertCompany(ctx, db.InsertCompanyParams{
		ID:                 postgres.NewID(),
		OrgID:              tx.Scope.OrgID,
		LegalName:          body.LegalName,
		TaxID:              body.TaxID,
		BaseCurrency:       string(body.BaseCurrency),
		Address:            optional.GetOr(body.Address, ""),
		IsWithholdingAgent: optional.GetOr(body.IsWithholdingAgent, false),
	})
	if err != nil {
		return api.Company{}, wrapCompanyError(err)
	}

	err = queries.AddMembershipCompany(ctx, db.AddMembershipCompanyParams{
		OrgID: tx.Scope.OrgID, UserID: tx.Scope.UserID, CompanyID: row.ID,
	})
	if err != nil {
		return api.Company{}, fmt.Errorf("add company %s to its creator's membership: %w", row.ID, err)
	}
	publishAccessChange(tx, tx.Scope.UserID)

	for _, initializeCompany := range s.companyInitializers {
		if err := initializeCompany(ctx, tx, row.ID); err != nil {
			return api.Company{}, err
		}
	}
	return recordCompanyChange(tx, row, commonapi.VerbCreate, nil), nil
}

func updateCompany(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.CompanyUpdate) (api.Company, error) {
	if err := lockOrganization(ctx, tx); err != nil {
		return api.Company{}, err
	}
	before, err := GetCompany(ctx, tx, id)
	if err != nil {
		return api.Company{}, err
	}
	if err := command.CheckVersion(body.Version, before.Version); err != nil {
		return api.Company{}, err
	}

	row, err := db.New(tx).UpdateCompany(ctx, db.UpdateCompanyParams{
		ID:                 id,
		LegalName:          optional.GetOr(body.LegalName, before.LegalName),
		TaxID:              optional.GetOr(body.TaxID, before.TaxID),
		BaseCurrency:       string(optional.GetOr(body.BaseCurrency, before.BaseCurrency)),
		Address:            optional.GetOr(body.Address, before.Address),
		IsWithholdingAgent: optional.GetOr(body.IsWithholdingAgent, before.IsWithholdingAgent),
	})
	if err != nil {
		return api.Company{}, wrapCompanyError(err)
	}
	return recordCompanyChange(tx, row, commonapi.VerbUpdate, before), nil
}

func recordCompanyChange(tx *command.Tx, row db.Company, verb commonapi.Verb, before any) api.Company {
	company := mapCompany(row)
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityCompany, Verb: verb, EntityID: row.ID, CompanyID: row.ID,
		Label: row.LegalName, Before: before, After: company,
	})
	return company
}

func wrapCompanyError(err error) error {
	if postgres.IsConstraintViolation(err, "companies_tax_id_key") {
		return apperror.Duplicate("tax_id", "another company of the organization has this tax_id")
	}
	return fmt.Errorf("store company: %w", err)
}

func mapCompany(row db.Company) api.Company {
	return api.Company{
		ID:                 row.ID,
		OrgID:              row.OrgID,
		LegalName:          row.LegalName,
		TaxID:              row.TaxID,
		BaseCurrency:       commonapi.Currency(row.BaseCurrency),
		Address:            row.Address,
		IsWithholdingAgent: row.IsWithholdingAgent,
		Version:            row.Version,
	}
}
