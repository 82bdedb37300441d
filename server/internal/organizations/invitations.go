package organizations

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hornero/api/authapi"
	"hornero/api/commonapi"
	api "hornero/api/organizationsapi"
	"hornero/internal/auth"
	"hornero/internal/command"
	"hornero/internal/organizations/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/secrets"
)

const invitationLifetime = 7 * 24 * time.Hour

// invitation is the result of issuing a code. code is unexported, so a stored idempotent response omits it.
type invitation struct {
	User api.User
	code string
}

func (i invitation) buildResponse() api.User {
	if i.code != "" {
		i.User.InvitationCode = &i.code
	}
	return i.User
}

// CreateUser handles POST /users.
func (s *Service) CreateUser(
	ctx context.Context, request api.CreateUserRequestObject,
) (api.CreateUserResponseObject, error) {
	result, err := command.Run(ctx, s.runner, func(tx *command.Tx) (invitation, error) {
		return s.createUser(ctx, tx, *request.Body)
	})
	return api.CreateUser201JSONResponse(result.buildResponse()), err
}

// ReinviteUser handles POST /users/{id}/reinvite.
func (s *Service) ReinviteUser(
	ctx context.Context, request api.ReinviteUserRequestObject,
) (api.ReinviteUserResponseObject, error) {
	result, err := command.Run(ctx, s.runner, func(tx *command.Tx) (invitation, error) {
		return s.reinviteUser(ctx, tx, request.ID, request.Body.Version)
	})
	return api.ReinviteUser200JSONResponse(result.buildResponse()), err
}

// AcceptInvitation handles POST /auth/accept-invitation.
func (s *Service) AcceptInvitation(
	ctx context.Context, request api.AcceptInvitationRequestObject,
) (api.AcceptInvitationResponseObject, error) {
	var login authapi.Login
	err := s.auth.LimitAttempts(ctx, request.Body.Email, func() (err error) {
		login, err = command.Run(ctx, s.runner, func(tx *command.Tx) (authapi.Login, error) {
			return s.acceptInvitation(ctx, tx, *request.Body)
		})
		return err
	})
	return api.AcceptInvitation200JSONResponse(login), err
}

func (s *Service) createUser(ctx context.Context, tx *command.Tx, body api.UserCreation) (invitation, error) {
	if err := lockOrganization(ctx, tx); err != nil {
		return invitation{}, err
	}
	if err := checkGrant(ctx, tx, body.RoleID, body.CompanyIDs); err != nil {
		return invitation{}, err
	}
	userID, err := auth.EnsureAccount(ctx, tx, body.Email)
	if err != nil {
		return invitation{}, err
	}

	code := secrets.GenerateCode()
	err = db.New(tx).InsertMembership(ctx, db.InsertMembershipParams{
		OrgID:               tx.Scope.OrgID,
		UserID:              userID,
		FullName:            body.FullName,
		RoleID:              body.RoleID,
		CompanyIDs:          body.CompanyIDs,
		InvitationCodeHash:  secrets.HashCode(code),
		InvitationExpiresAt: new(tx.Now.Add(invitationLifetime)),
	})
	if postgres.IsConstraintViolation(err, "memberships_pkey") {
		return invitation{}, apperror.Duplicate("email", "the organization already has a user with this email")
	}
	if err != nil {
		return invitation{}, fmt.Errorf("insert membership of user %s: %w", userID, err)
	}

	user, err := recordUserChange(ctx, tx, userID, commonapi.VerbCreate, nil)
	if err != nil {
		return invitation{}, err
	}
	return invitation{User: user, code: code}, s.mailInvitation(ctx, tx, user, code)
}

func (s *Service) reinviteUser(ctx context.Context, tx *command.Tx, id uuid.UUID, version *int) (invitation, error) {
	before, err := lockUser(ctx, tx, id, version)
	if err != nil {
		return invitation{}, err
	}

	code := secrets.GenerateCode()
	rowCount, err := db.New(tx).ReplaceInvitation(ctx, db.ReplaceInvitationParams{
		OrgID:               tx.Scope.OrgID,
		UserID:              id,
		InvitationCodeHash:  secrets.HashCode(code),
		InvitationExpiresAt: new(tx.Now.Add(invitationLifetime)),
	})
	if err != nil {
		return invitation{}, fmt.Errorf("replace invitation of user %s: %w", id, err)
	}
	if rowCount == 0 {
		return invitation{}, apperror.WrongStatus(commonapi.EntityUser, "accepted")
	}

	user, err := recordUserChange(ctx, tx, id, commonapi.VerbInvite, before)
	if err != nil {
		return invitation{}, err
	}
	return invitation{User: user, code: code}, s.mailInvitation(ctx, tx, user, code)
}

func (s *Service) acceptInvitation(
	ctx context.Context, tx *command.Tx, body api.AcceptInvitationRequest,
) (authapi.Login, error) {
	membership, err := db.New(tx).AcceptInvitation(ctx, db.AcceptInvitationParams{
		Email: body.Email, InvitationCodeHash: secrets.HashCode(body.Code), Now: tx.Now,
	})
	if postgres.IsNoRows(err) {
		return authapi.Login{}, apperror.InvalidField("code", "invalid_code", "code is wrong, used or expired")
	}
	if err != nil {
		return authapi.Login{}, fmt.Errorf("accept invitation: %w", err)
	}
	if err := s.auth.SetOrVerifyPassword(ctx, tx, membership.UserID, body.Password); err != nil {
		return authapi.Login{}, err
	}

	tx.RecordChange(command.Change{
		Entity: commonapi.EntityUser, Verb: commonapi.VerbAccept, EntityID: membership.UserID, OrgID: membership.OrgID,
		Label: membership.FullName, OwnerIDs: []uuid.UUID{membership.UserID},
	})
	return s.auth.StartSession(ctx, tx, membership.UserID, optional.GetOr(body.DeviceName, ""))
}
