package apitest

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/organizations"
	"hornero/internal/platform/calendar"
)

// Values shared by the fixtures.
const (
	Password           = "correct horse battery"
	CompanyTaxID       = "30716543214"
	SecondCompanyTaxID = "30717654338"
	SupplierTaxID      = "30712345671"
)

// Organization is a new organization with one company.
type Organization struct {
	ID        string
	CompanyID string
	BaseURL   string
	Admin     Client
}

// CreateOrganization creates an organization and signs its administrator in.
func CreateOrganization(t testing.TB) Organization {
	t.Helper()
	return sharedServer.CreateOrganization(t, GenerateEmail())
}

// CreateOrganization creates an organization on s whose administrator has email, and signs them in.
func (s *Server) CreateOrganization(t testing.TB, email string) Organization {
	t.Helper()
	created, err := s.Modules.Organizations.CreateOrganization(t.Context(), organizations.OrganizationCreation{
		Name:        "Grupo La Espiga",
		TimeZone:    calendar.DefaultTimeZone,
		CompanyName: "Panificados La Espiga S.A.",
		TaxID:       CompanyTaxID,
		AdminEmail:  email,
		AdminName:   "Marta Quiroga",
	})
	require.NoError(t, err)

	org := Organization{ID: created.OrgID.String(), CompanyID: created.CompanyID.String(), BaseURL: s.URL}
	org.Admin = org.AcceptInvitation(t, email, created.InvitationCode)
	return org
}

// GenerateEmail returns an address that no account has.
func GenerateEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}

// AcceptInvitation signs in with an invitation code and Password.
func (o Organization) AcceptInvitation(t testing.TB, email, code string) Client {
	t.Helper()
	client := Client{BaseURL: o.BaseURL, Header: http.Header{}}
	login := client.Post(t, "/auth/accept-invitation", Object{"email": email, "code": code, "password": Password}).RequireOK(t)
	client.UserID, client.Email, client.RefreshToken = login.GetString("user.id"), email, login.GetString("refresh_token")
	return client.WithHeader("Authorization", "Bearer "+login.GetString("access_token")).WithHeader("X-Organization-Id", o.ID)
}

// FindRoleID returns the id of a default role.
func (o Organization) FindRoleID(t testing.TB, roleKey string) string {
	t.Helper()
	return o.Admin.Get(t, "/roles").RequireOK(t).GetString(`items.#(key=="` + roleKey + `").id`)
}

// BuildUser returns the body that invites a new account to the first company.
func (o Organization) BuildUser(roleID string) Object {
	return Object{"email": GenerateEmail(), "full_name": "Julián Sosa", "role_id": roleID, "company_ids": []string{o.CompanyID}}
}

// CreateMember signs in a new user with a default role, in companyIDs or else in the first company.
func (o Organization) CreateMember(t testing.TB, roleKey string, companyIDs ...string) Client {
	t.Helper()
	return o.createUser(t, o.FindRoleID(t, roleKey), companyIDs)
}

// CreateMemberWithPermissions signs in a new user of the first company whose role has exactly permissions.
func (o Organization) CreateMemberWithPermissions(t testing.TB, permissions ...string) Client {
	t.Helper()
	role := Object{"name": rand.Text(), "permissions": append([]string{}, permissions...)}
	return o.createUser(t, o.Admin.CreateRecord(t, "/roles", role), nil)
}

// CreateSecondCompany adds a company to the organization and to the administrator's membership.
func (o Organization) CreateSecondCompany(t testing.TB) string {
	t.Helper()
	return o.Admin.CreateRecord(t, "/companies", Object{
		"legal_name": "Distribuidora Espiga Sur S.R.L.", "tax_id": SecondCompanyTaxID, "base_currency": "ARS",
	})
}

// CreateOutsiders returns two administrators who must not reach the first company's records: one of another
// organization, and one of this organization's second company.
func (o Organization) CreateOutsiders(t testing.TB) []Organization {
	t.Helper()
	secondCompanyID := o.CreateSecondCompany(t)
	return []Organization{
		CreateOrganization(t),
		{ID: o.ID, CompanyID: secondCompanyID, BaseURL: o.BaseURL, Admin: o.CreateMember(t, "administrator", secondCompanyID)},
	}
}

func (o Organization) createUser(t testing.TB, roleID string, companyIDs []string) Client {
	t.Helper()
	body := o.BuildUser(roleID)
	if len(companyIDs) > 0 {
		body["company_ids"] = companyIDs
	}
	user := o.Admin.Post(t, "/users", body).RequireStatus(t, http.StatusCreated)
	return o.AcceptInvitation(t, user.GetString("email"), user.GetString("invitation_code"))
}
