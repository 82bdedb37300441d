package auth

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	api "hornero/api/authapi"
	"hornero/api/commonapi"
	"hornero/internal/auth/db"
	"hornero/internal/command"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// LogIn handles POST /auth/login.
func (s *Service) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	var login api.Login
	err := s.LimitAttempts(ctx, request.Body.Email, func() (err error) {
		login, err = s.logIn(ctx, *request.Body)
		return err
	})
	return api.LogIn200JSONResponse(login), err
}

// LogOut handles POST /auth/logout. A session that has already ended is not an error.
func (s *Service) LogOut(ctx context.Context, request api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	claims, err := s.verifyToken(s.refreshKey, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return api.LogOut204Response{}, command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		tx.Scope.UserID = claims.UserID
		if err := endSession(ctx, tx, claims.SessionID); apperror.GetCode(err) != "not_found" {
			return err
		}
		return nil
	})
}

// SwitchOrganization handles POST /session/switch.
func (s *Service) SwitchOrganization(
	ctx context.Context, request api.SwitchOrganizationRequestObject,
) (api.SwitchOrganizationResponseObject, error) {
	membership, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Membership, error) {
		return switchOrganization(ctx, tx, request.Body.OrgID)
	})
	return api.SwitchOrganization200JSONResponse(membership), err
}

// StartSession signs in userID, whose credentials the caller has verified, and makes them the actor of tx.
func (s *Service) StartSession(
	ctx context.Context, tx *command.Tx, userID uuid.UUID, deviceName string,
) (api.Login, error) {
	tx.Scope.UserID = userID
	account, err := loadAccount(ctx, tx, userID)
	if err != nil {
		return api.Login{}, err
	}
	if len(account.Memberships) == 0 {
		return api.Login{}, apperror.New(http.StatusForbidden, "account_inactive", "account has no active membership")
	}

	session := db.InsertSessionParams{ID: postgres.NewID(), UserID: userID, DeviceName: deviceName, Now: tx.Now}
	if err := db.New(tx).InsertSession(ctx, session); err != nil {
		return api.Login{}, fmt.Errorf("insert session of user %s: %w", userID, err)
	}
	tokens, err := s.issueTokens(ctx, tx, tokenClaims{UserID: userID, SessionID: session.ID}, nil)
	if err != nil {
		return api.Login{}, err
	}

	recordSessionChange(tx, account.Memberships, commonapi.VerbSignIn, session.ID, deviceName)
	return api.Login{
		AccessToken:  tokens.AccessToken,
		RefreshToken: tokens.RefreshToken,
		User:         account.User,
		Memberships:  account.Memberships,
	}, nil
}

// logIn verifies the password before the transaction, so that bcrypt holds no connection or lock.
func (s *Service) logIn(ctx context.Context, body api.LoginRequest) (api.Login, error) {
	user, err := requireActivatedAccount(db.New(s.runner.Pool).GetUserByEmail(ctx, body.Email))
	if err != nil {
		return api.Login{}, err
	}
	if err := verifyPassword(user, body.Password); err != nil {
		return api.Login{}, err
	}

	return command.Run(ctx, s.runner, func(tx *command.Tx) (api.Login, error) {
		lockedUser, err := db.New(tx).LockUser(ctx, user.ID)
		if err != nil {
			return api.Login{}, postgres.WrapLookupError(err, commonapi.EntityUser, user.ID)
		}
		// A password change since the verification has deleted the account's sessions, and would miss this one.
		if !bytes.Equal(lockedUser.PasswordHash, user.PasswordHash) {
			return api.Login{}, newWrongPasswordError()
		}
		return s.StartSession(ctx, tx, user.ID, optional.GetOr(body.DeviceName, ""))
	})
}

// requireActivatedAccount takes the result of a lookup by email, and fails unless the account has a password.
func requireActivatedAccount(user db.User, lookupError error) (db.User, error) {
	switch {
	case postgres.IsNoRows(lookupError):
		return db.User{}, apperror.New(http.StatusNotFound, "account_unknown", "no account has this email")
	case lookupError != nil:
		return db.User{}, fmt.Errorf("find account by email: %w", lookupError)
	case user.PasswordHash == nil:
		return db.User{}, apperror.Unauthorized("invitation_pending", "account has not accepted an invitation")
	}
	return user, nil
}

// endSession deletes a session of the transaction's user.
func endSession(ctx context.Context, tx *command.Tx, sessionID uuid.UUID) error {
	session, err := db.New(tx).DeleteSession(ctx, db.DeleteSessionParams{ID: sessionID, UserID: tx.Scope.UserID})
	if err != nil {
		return postgres.WrapLookupError(err, commonapi.EntitySession, sessionID)
	}

	account, err := loadAccount(ctx, tx, session.UserID)
	if err != nil {
		return err
	}
	recordSessionChange(tx, account.Memberships, commonapi.VerbSignOut, sessionID, session.DeviceName)
	return nil
}

func switchOrganization(ctx context.Context, tx *command.Tx, orgID uuid.UUID) (api.Membership, error) {
	account, err := loadAccount(ctx, tx, tx.Scope.UserID)
	if err != nil {
		return api.Membership{}, err
	}
	index := slices.IndexFunc(account.Memberships, func(candidate api.Membership) bool { return candidate.OrgID == orgID })
	if index < 0 {
		return api.Membership{}, newNoMembershipError(orgID)
	}

	membership := account.Memberships[index]
	recordSessionChange(tx, []api.Membership{membership}, commonapi.VerbSwitch, tx.Scope.SessionID, membership.OrgName)
	return membership, nil
}

// recordSessionChange writes one audit event in the organization of each membership.
func recordSessionChange(
	tx *command.Tx, memberships []api.Membership, verb commonapi.Verb, sessionID uuid.UUID, label string,
) {
	for _, membership := range memberships {
		tx.RecordChange(command.Change{
			Entity: commonapi.EntitySession, Verb: verb, EntityID: sessionID, OrgID: membership.OrgID,
			Label: label, OwnerIDs: []uuid.UUID{tx.Scope.UserID},
		})
	}
}
