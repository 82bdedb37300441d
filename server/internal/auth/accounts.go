package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	api "hornero/api/authapi"
	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/auth/db"
	"hornero/internal/command"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// GetAccount handles GET /session.
func (s *Service) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := loadAccount(ctx, s.runner.Pool, access.GetScope(ctx).UserID)
	return api.GetAccount200JSONResponse(account), err
}

// EnsureAccount returns the id of the account of email, creating one without a password if there is none.
func EnsureAccount(ctx context.Context, tx *command.Tx, email string) (uuid.UUID, error) {
	id, err := db.New(tx).UpsertUser(ctx, db.UpsertUserParams{ID: postgres.NewID(), Email: email})
	if err != nil {
		return uuid.Nil, fmt.Errorf("upsert account: %w", err)
	}
	return id, nil
}

// SetOrVerifyPassword sets the password of an account that has none, and otherwise requires the current one.
func (s *Service) SetOrVerifyPassword(ctx context.Context, tx *command.Tx, userID uuid.UUID, password string) error {
	user, err := db.New(tx).LockUser(ctx, userID)
	if err != nil {
		return postgres.WrapLookupError(err, commonapi.EntityUser, userID)
	}
	if user.PasswordHash != nil {
		return verifyPassword(user, password)
	}
	return s.setPassword(ctx, tx, userID, password)
}

func (s *Service) setPassword(ctx context.Context, tx *command.Tx, userID uuid.UUID, password string) error {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.passwordCost)
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return apperror.InvalidField("password", "too_long", "password has %d bytes, the limit is 72", len(password))
	}
	if err != nil {
		return fmt.Errorf("hash password: %w", err)
	}

	if err := db.New(tx).UpdatePasswordHash(ctx, db.UpdatePasswordHashParams{ID: userID, PasswordHash: hash}); err != nil {
		return fmt.Errorf("store password of user %s: %w", userID, err)
	}
	return nil
}

func verifyPassword(user db.User, password string) error {
	if bcrypt.CompareHashAndPassword(user.PasswordHash, []byte(password)) != nil {
		return newWrongPasswordError()
	}
	return nil
}

func newWrongPasswordError() error {
	return apperror.Unauthorized("wrong_password", "password does not match the account")
}

// loadAccount returns the user and their active memberships, oldest first. The name is the first one's.
func loadAccount(ctx context.Context, querier postgres.Querier, userID uuid.UUID) (api.Account, error) {
	queries := db.New(querier)
	user, err := queries.GetUser(ctx, userID)
	if err != nil {
		return api.Account{}, postgres.WrapLookupError(err, commonapi.EntityUser, userID)
	}
	memberships, err := queries.ListMemberships(ctx, userID)
	if err != nil {
		return api.Account{}, fmt.Errorf("list memberships of user %s: %w", userID, err)
	}
	companies, err := queries.ListMembershipCompanies(ctx, userID)
	if err != nil {
		return api.Account{}, fmt.Errorf("list companies of user %s: %w", userID, err)
	}

	account := api.Account{User: api.AccountUser{ID: user.ID, Email: user.Email}, Memberships: []api.Membership{}}
	for _, membership := range memberships {
		account.Memberships = append(account.Memberships, mapMembership(membership, companies))
	}
	if len(memberships) > 0 {
		account.User.FullName = memberships[0].FullName
	}
	return account, nil
}

func mapMembership(row db.ListMembershipsRow, companies []db.ListMembershipCompaniesRow) api.Membership {
	membership := api.Membership{
		OrgID:       row.OrgID,
		OrgName:     row.OrgName,
		TimeZone:    row.TimeZone,
		RoleName:    row.RoleName,
		RoleKey:     optional.Convert[api.RoleKey](row.RoleKey),
		Permissions: row.Permissions,
		IsEmployee:  row.IsEmployee,
		Companies:   []api.MembershipCompany{},
	}
	for _, company := range companies {
		if company.OrgID == row.OrgID {
			membership.Companies = append(membership.Companies, api.MembershipCompany{
				ID:           company.ID,
				LegalName:    company.LegalName,
				TaxID:        company.TaxID,
				BaseCurrency: commonapi.Currency(company.BaseCurrency),
			})
		}
	}
	return membership
}
