// Package command is the one write path. It runs an operation in a transaction together with its audit events,
// jobs and idempotent response, and announces the result after the commit.
package command

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"hornero/internal/access"
	"hornero/internal/command/db"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/live"
	"hornero/internal/platform/postgres"
)

// deliveryTimeout bounds how long an unreachable Redis delays a response.
const deliveryTimeout = 100 * time.Millisecond

// Runner holds what every module needs to read and write.
type Runner struct {
	// Pool serves reads. Writes go through Run.
	Pool       *pgxpool.Pool
	Now        func() time.Time
	Dispatcher *jobs.Dispatcher
	Bus        *live.Bus
}

// Run executes operation in one transaction, as the scope in ctx. operation must have no effect outside tx,
// and must not use the pool, whose connections may all be waiting for its locks.
//
// When ctx has an idempotency key, the key is inserted last. A repeated request therefore always fails, on the
// key or earlier on a rule that the first request has made false, and is then given the stored response.
func Run[Result any](ctx context.Context, runner *Runner, operation func(tx *Tx) (Result, error)) (Result, error) {
	var result Result
	tx := &Tx{Scope: access.GetScope(ctx), Now: runner.Now().Truncate(time.Microsecond)}

	err := postgres.RunTransaction(ctx, runner.Pool, func(transaction *postgres.Transaction) (err error) {
		tx.Transaction = transaction
		if result, err = operation(tx); err != nil {
			return err
		}
		if err := tx.storeAuditEvents(ctx); err != nil {
			return err
		}
		return tx.storeResponse(ctx, result)
	})
	if err != nil {
		return replayResponse[Result](ctx, runner, err)
	}

	runner.Bus.Publish(tx.liveEvents)
	runner.deliverJobs(ctx, tx.jobs)
	return result, nil
}

// Execute is Run for an operation that has no result.
func Execute(ctx context.Context, runner *Runner, operation func(tx *Tx) error) error {
	_, err := Run(ctx, runner, func(tx *Tx) (struct{}, error) { return struct{}{}, operation(tx) })
	return err
}

// WithSystemScope returns the context in which a job or a webhook acts: every company of orgID, and no user.
func (r *Runner) WithSystemScope(ctx context.Context, orgID uuid.UUID) (context.Context, error) {
	row, err := db.New(r.Pool).GetOrganizationScope(ctx, orgID)
	if err != nil {
		return nil, fmt.Errorf("load organization %s: %w", orgID, err)
	}
	location, err := calendar.LoadLocation(row.TimeZone)
	if err != nil {
		return nil, err
	}
	return access.WithScope(ctx, access.Scope{OrgID: orgID, CompanyIDs: row.CompanyIDs, Location: location}), nil
}

// deliverJobs only logs a failure, because workers also poll for jobs.
func (r *Runner) deliverJobs(ctx context.Context, references []jobs.Reference) {
	if len(references) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryTimeout)
	defer cancel()

	if err := r.Dispatcher.Deliver(ctx, references...); err != nil {
		slog.Warn("deliver jobs", "error", err)
	}
}
