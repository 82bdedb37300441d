package auth

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"hornero/internal/auth/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/origin"
	"hornero/internal/platform/postgres"
)

const (
	attemptWindow         = 15 * time.Minute
	maxFailuresPerEmail   = 10
	maxFailuresPerAddress = 100
)

// credentialErrorCodes are the errors that count as a failed attempt.
var credentialErrorCodes = []string{"account_unknown", "wrong_password", "invalid_code"}

// LimitAttempts runs attempt, which checks a password or a code for email, unless too many have failed.
// The attempt counts as failed while it runs, so that concurrent guesses cannot pass the limit.
func (s *Service) LimitAttempts(ctx context.Context, email string, attempt func() error) error {
	queries := db.New(s.runner.Pool)
	address := origin.FromContext(ctx).ClientAddress
	record := db.InsertFailedAttemptParams{ID: postgres.NewID(), Email: email, ClientAddress: address, At: s.runner.Now()}
	if err := queries.InsertFailedAttempt(ctx, record); err != nil {
		return fmt.Errorf("record attempt: %w", err)
	}

	err := checkFailureCounts(ctx, queries, record)
	if err == nil {
		err = attempt()
	}
	if slices.Contains(credentialErrorCodes, apperror.GetCode(err)) {
		return err
	}

	if deleteError := queries.DeleteFailedAttempt(context.WithoutCancel(ctx), record.ID); deleteError != nil {
		return fmt.Errorf("delete attempt %s: %w", record.ID, deleteError)
	}
	return err
}

func checkFailureCounts(ctx context.Context, queries *db.Queries, record db.InsertFailedAttemptParams) error {
	counts, err := queries.CountFailedAttempts(ctx, db.CountFailedAttemptsParams{
		Email: record.Email, ClientAddress: record.ClientAddress, Since: record.At.Add(-attemptWindow),
	})
	if err != nil {
		return fmt.Errorf("count failed attempts: %w", err)
	}
	if counts.EmailCount > maxFailuresPerEmail || counts.AddressCount > maxFailuresPerAddress {
		return apperror.New(http.StatusTooManyRequests, "too_many_attempts",
			"the limit is %d failed attempts per email and %d per address in %s",
			maxFailuresPerEmail, maxFailuresPerAddress, attemptWindow)
	}
	return nil
}
