package auth

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	api "hornero/api/authapi"
	"hornero/api/commonapi"
	"hornero/internal/auth/db"
	"hornero/internal/command"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/mail"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/secrets"
)

const (
	mailedCodeLifetime = time.Hour
	// issuedCodeLifetime is longer, because an administrator or the operator has to pass the code on.
	issuedCodeLifetime = 24 * time.Hour
	maxValidCodeCount  = 5
)

const resetMailText = `Tu código para elegir una contraseña nueva en Hornero es:

%[1]s

Sirve una sola vez y vence en una hora. Si no lo pediste, ignorá este correo.

--

Your code to choose a new Hornero password is %[1]s.
It works once and expires in one hour. If you did not ask for it, ignore this message.
`

// RequestPasswordReset handles POST /auth/forgot-password.
func (s *Service) RequestPasswordReset(
	ctx context.Context, request api.RequestPasswordResetRequestObject,
) (api.RequestPasswordResetResponseObject, error) {
	if !s.outbox.IsConfigured() {
		return nil, apperror.Conflict("mail_unavailable", "the server has no SMTP_URL")
	}
	err := s.updateAccount(ctx, request.Body.Email, func(tx *command.Tx, user db.User) error {
		return s.mailResetCode(ctx, tx, user)
	})
	return api.RequestPasswordReset204Response{}, err
}

// ResetPassword handles POST /auth/reset-password.
func (s *Service) ResetPassword(
	ctx context.Context, request api.ResetPasswordRequestObject,
) (api.ResetPasswordResponseObject, error) {
	err := s.updateAccount(ctx, request.Body.Email, func(tx *command.Tx, user db.User) error {
		if err := verifyResetCode(ctx, tx, user.ID, request.Body.Code); err != nil {
			return err
		}
		tx.Scope.UserID = user.ID
		return s.replacePassword(ctx, tx, request.Body.Password)
	})
	return api.ResetPassword204Response{}, err
}

// IssueOperatorResetCode implements `hornero reset-password`.
func (s *Service) IssueOperatorResetCode(ctx context.Context, email string) (string, error) {
	return command.Run(ctx, s.runner, func(tx *command.Tx) (string, error) { return IssueResetCode(ctx, tx, email, nil) })
}

// IssueResetCode replaces the reset codes of the account of email with a new one. issuerOrgID is the organization
// of the administrator who will see the code, which must be the account's only one. It is nil for the operator.
func IssueResetCode(ctx context.Context, tx *command.Tx, email string, issuerOrgID *uuid.UUID) (string, error) {
	queries := db.New(tx)
	user, err := requireActivatedAccount(queries.LockUserByEmail(ctx, email))
	if err != nil {
		return "", err
	}
	if err := checkIssuer(ctx, tx, user.ID, issuerOrgID); err != nil {
		return "", err
	}

	if err := queries.DeleteResetCodes(ctx, user.ID); err != nil {
		return "", fmt.Errorf("delete reset codes of user %s: %w", user.ID, err)
	}
	return createResetCode(ctx, tx, user.ID, issuerOrgID, issuedCodeLifetime)
}

// mailResetCode leaves earlier codes valid, because anyone can request one for any address.
func (s *Service) mailResetCode(ctx context.Context, tx *command.Tx, user db.User) error {
	codeCount, err := db.New(tx).CountValidResetCodes(ctx, db.CountValidResetCodesParams{UserID: user.ID, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("count reset codes of user %s: %w", user.ID, err)
	}
	if codeCount >= maxValidCodeCount {
		return apperror.New(http.StatusTooManyRequests, "too_many_codes",
			"the limit is %d unexpired reset codes per account", maxValidCodeCount)
	}

	code, err := createResetCode(ctx, tx, user.ID, nil, mailedCodeLifetime)
	if err != nil {
		return err
	}
	return s.outbox.Enqueue(ctx, tx, mail.Message{
		To: user.Email, Subject: "Tu código para recuperar la contraseña", Text: fmt.Sprintf(resetMailText, code),
	})
}

func createResetCode(
	ctx context.Context, tx *command.Tx, userID uuid.UUID, issuerOrgID *uuid.UUID, lifetime time.Duration,
) (string, error) {
	code := secrets.GenerateCode()
	err := db.New(tx).InsertResetCode(ctx, db.InsertResetCodeParams{
		UserID: userID, CodeHash: secrets.HashCode(code), IssuerOrgID: issuerOrgID, ExpiresAt: tx.Now.Add(lifetime),
	})
	if err != nil {
		return "", fmt.Errorf("insert reset code of user %s: %w", userID, err)
	}
	return code, recordAccountChange(ctx, tx, userID, commonapi.VerbResetPassword)
}

func verifyResetCode(ctx context.Context, tx *command.Tx, userID uuid.UUID, code string) error {
	issuerOrgID, err := db.New(tx).GetResetCodeIssuer(ctx, db.GetResetCodeIssuerParams{
		UserID: userID, CodeHash: secrets.HashCode(code), Now: tx.Now,
	})
	if postgres.IsNoRows(err) {
		return apperror.InvalidField("code", "invalid_code", "code is wrong, used or expired")
	}
	if err != nil {
		return fmt.Errorf("find reset code of user %s: %w", userID, err)
	}
	return checkIssuer(ctx, tx, userID, issuerOrgID)
}

// checkIssuer keeps one organization's administrator from gaining access to another through a shared account.
func checkIssuer(ctx context.Context, tx *command.Tx, userID uuid.UUID, issuerOrgID *uuid.UUID) error {
	if issuerOrgID == nil {
		return nil
	}
	isShared, err := db.New(tx).HasOtherMembership(ctx, db.HasOtherMembershipParams{
		UserID: userID, OrgID: *issuerOrgID, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("find other memberships of user %s: %w", userID, err)
	}
	if isShared {
		return apperror.Conflict("account_shared", "an administrator cannot reset an account that is in another organization")
	}
	return nil
}
