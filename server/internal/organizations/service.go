// Package organizations owns organizations, their companies, roles and memberships.
package organizations

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/organizationsapi"
	"hornero/internal/access"
	"hornero/internal/auth"
	"hornero/internal/command"
	"hornero/internal/organizations/db"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/mail"
	"hornero/internal/platform/postgres"
)

// CompanyInitializer creates another module's default records in a new company.
type CompanyInitializer func(ctx context.Context, tx *command.Tx, companyID uuid.UUID) error

// Service implements the routes for users, roles and companies.
type Service struct {
	runner              *command.Runner
	auth                *auth.Service
	outbox              *mail.Outbox
	companyInitializers []CompanyInitializer
}

// NewService returns a service that runs companyInitializers for each new company.
func NewService(
	runner *command.Runner, authService *auth.Service, outbox *mail.Outbox, companyInitializers ...CompanyInitializer,
) *Service {
	return &Service{runner: runner, auth: authService, outbox: outbox, companyInitializers: companyInitializers}
}

// OrganizationCreation holds the arguments of `hornero create-organization`.
type OrganizationCreation struct {
	Name        string
	TimeZone    string
	CompanyName string
	TaxID       string
	AdminEmail  string
	AdminName   string
}

// CreatedOrganization is the output of `hornero create-organization`.
type CreatedOrganization struct {
	OrgID          uuid.UUID `json:"org_id"`
	CompanyID      uuid.UUID `json:"company_id"`
	InvitationCode string    `json:"invitation_code"`
}

// CreateOrganization creates an organization with its first company, the default roles and an invited
// administrator.
func (s *Service) CreateOrganization(ctx context.Context, creation OrganizationCreation) (CreatedOrganization, error) {
	location, err := calendar.LoadLocation(creation.TimeZone)
	if err != nil {
		return CreatedOrganization{}, err
	}
	ctx = access.WithScope(ctx, access.Scope{
		OrgID:       postgres.NewID(),
		Permissions: []commonapi.Permission{commonapi.PermissionRolesManage},
		Location:    location,
	})
	return command.Run(ctx, s.runner, func(tx *command.Tx) (CreatedOrganization, error) {
		return s.createOrganization(ctx, tx, creation)
	})
}

func (s *Service) createOrganization(
	ctx context.Context, tx *command.Tx, creation OrganizationCreation,
) (CreatedOrganization, error) {
	organization := db.InsertOrganizationParams{ID: tx.Scope.OrgID, Name: creation.Name, TimeZone: creation.TimeZone}
	if err := db.New(tx).InsertOrganization(ctx, organization); err != nil {
		return CreatedOrganization{}, fmt.Errorf("insert organization: %w", err)
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityOrganization, Verb: commonapi.VerbCreate, EntityID: organization.ID, Label: creation.Name,
	})

	administratorRoleID, err := createDefaultRoles(ctx, tx)
	if err != nil {
		return CreatedOrganization{}, err
	}
	company, err := s.createCompany(ctx, tx, api.CompanyCreation{
		LegalName: creation.CompanyName, TaxID: creation.TaxID, BaseCurrency: commonapi.CurrencyARS,
	})
	if err != nil {
		return CreatedOrganization{}, err
	}
	invitation, err := s.createUser(ctx, tx, api.UserCreation{
		Email:      creation.AdminEmail,
		FullName:   creation.AdminName,
		RoleID:     administratorRoleID,
		CompanyIDs: []uuid.UUID{company.ID},
	})
	if err != nil {
		return CreatedOrganization{}, err
	}
	return CreatedOrganization{OrgID: organization.ID, CompanyID: company.ID, InvitationCode: invitation.code}, nil
}
