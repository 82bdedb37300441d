package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	api "hornero/api/authapi"
	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/auth/db"
	"hornero/internal/command"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/postgres"
)

// ChangePassword handles POST /auth/change-password.
func (s *Service) ChangePassword(
	ctx context.Context, request api.ChangePasswordRequestObject,
) (api.ChangePasswordResponseObject, error) {
	userID := access.GetScope(ctx).UserID
	user, err := db.New(s.runner.Pool).GetUser(ctx, userID)
	if err != nil {
		return nil, postgres.WrapLookupError(err, commonapi.EntityUser, userID)
	}

	return api.ChangePassword204Response{}, s.updateAccount(ctx, user.Email, func(tx *command.Tx, user db.User) error {
		if verifyPassword(user, request.Body.CurrentPassword) != nil {
			return apperror.InvalidField("current_password", "wrong_password", "current_password does not match the account")
		}
		return s.replacePassword(ctx, tx, request.Body.Password)
	})
}

// updateAccount runs update on the locked account of email, under the limit on failed attempts.
func (s *Service) updateAccount(ctx context.Context, email string, update func(tx *command.Tx, user db.User) error) error {
	return s.LimitAttempts(ctx, email, func() error {
		return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
			user, err := requireActivatedAccount(db.New(tx).LockUserByEmail(ctx, email))
			if err != nil {
				return err
			}
			return update(tx, user)
		})
	})
}

// replacePassword sets the password of the transaction's user. It revokes their reset codes, and every session
// but the caller's.
func (s *Service) replacePassword(ctx context.Context, tx *command.Tx, password string) error {
	queries, userID := db.New(tx), tx.Scope.UserID
	if err := s.setPassword(ctx, tx, userID, password); err != nil {
		return err
	}
	if err := queries.DeleteResetCodes(ctx, userID); err != nil {
		return fmt.Errorf("delete reset codes of user %s: %w", userID, err)
	}
	currentSession := db.DeleteOtherSessionsParams{UserID: userID, ID: tx.Scope.SessionID}
	if err := queries.DeleteOtherSessions(ctx, currentSession); err != nil {
		return fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	return recordAccountChange(ctx, tx, userID, commonapi.VerbChangePassword)
}

// recordAccountChange writes one audit event in each organization of userID.
func recordAccountChange(ctx context.Context, tx *command.Tx, userID uuid.UUID, verb commonapi.Verb) error {
	memberships, err := db.New(tx).ListMemberships(ctx, userID)
	if err != nil {
		return fmt.Errorf("list memberships of user %s: %w", userID, err)
	}
	for _, membership := range memberships {
		tx.RecordChange(command.Change{
			Entity: commonapi.EntityUser, Verb: verb, EntityID: userID, OrgID: membership.OrgID,
			Label: membership.FullName, OwnerIDs: []uuid.UUID{userID},
		})
	}
	return nil
}
