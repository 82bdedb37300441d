// Package auth owns accounts, passwords and sessions, and turns a request's token into its scope.
package auth

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/auth/db"
	"hornero/internal/command"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/mail"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/secrets"
)

// Service implements the auth routes.
type Service struct {
	runner       *command.Runner
	outbox       *mail.Outbox
	accessKey    secrets.Key
	refreshKey   secrets.Key
	passwordCost int
}

// NewService returns a service that hashes passwords with the bcrypt cost passwordCost.
func NewService(runner *command.Runner, outbox *mail.Outbox, secretKey string, passwordCost int) *Service {
	return &Service{
		runner:       runner,
		outbox:       outbox,
		accessKey:    secrets.DeriveKey(secretKey, "access_token"),
		refreshKey:   secrets.DeriveKey(secretKey, "refresh_token"),
		passwordCost: passwordCost,
	}
}

// Authenticate verifies accessToken and loads the caller's membership in orgID.
// With a nil orgID, the scope has only the user and the session.
func (s *Service) Authenticate(ctx context.Context, accessToken string, orgID *uuid.UUID) (access.Scope, error) {
	claims, err := s.verifyToken(s.accessKey, accessToken)
	if err != nil {
		return access.Scope{}, err
	}
	return s.LoadScope(ctx, claims.UserID, claims.SessionID, orgID)
}

// LoadScope reads the current scope of a session. It returns a 401 error when the session has ended,
// and a 403 error when the user has no active membership in orgID.
func (s *Service) LoadScope(ctx context.Context, userID, sessionID uuid.UUID, orgID *uuid.UUID) (access.Scope, error) {
	scope := access.Scope{UserID: userID, SessionID: sessionID}
	if orgID != nil {
		scope.OrgID = *orgID
	}

	row, err := db.New(s.runner.Pool).GetScope(ctx, db.GetScopeParams{SessionID: sessionID, OrgID: scope.OrgID})
	switch {
	case postgres.IsNoRows(err):
		return access.Scope{}, newInvalidTokenError("session has ended")
	case err != nil:
		return access.Scope{}, fmt.Errorf("load scope of session %s: %w", sessionID, err)
	case orgID == nil:
		return scope, nil
	case row.FullName == nil:
		return access.Scope{}, newNoMembershipError(scope.OrgID)
	}

	scope.UserName, scope.CompanyIDs = *row.FullName, row.CompanyIDs
	for name := range strings.FieldsSeq(row.PermissionNames) {
		scope.Permissions = append(scope.Permissions, commonapi.Permission(name))
	}
	scope.Location, err = calendar.LoadLocation(*row.TimeZone)
	return scope, err
}

// DefineCleanupJob returns the job that deletes expired sessions, reset codes and failed attempts.
func (s *Service) DefineCleanupJob() jobs.Definition {
	return jobs.DefineCleanup("delete_sessions", func(ctx context.Context) error {
		now := s.runner.Now()
		return db.New(s.runner.Pool).DeleteExpiredRows(ctx, db.DeleteExpiredRowsParams{
			Now: now, AttemptsBefore: now.Add(-attemptWindow), SessionsBefore: now.Add(-refreshTokenLifetime),
		})
	})
}

func newNoMembershipError(orgID uuid.UUID) error {
	return apperror.New(http.StatusForbidden, "no_membership", "no active membership in organization %s", orgID)
}
