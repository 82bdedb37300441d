package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/google/uuid"

	"hornero/internal/platform/jobs/db"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

const maxBackoffExponent = 8

// processJob claims the job, runs one attempt and records the outcome. A job that is not due is ignored.
func (w *Worker) processJob(ctx context.Context, id uuid.UUID) error {
	queries := db.New(w.pool)
	row, err := queries.ClaimJob(ctx, db.ClaimJobParams{ID: id, Lease: w.timing.Lease})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("claim job: %w", err)
	}

	job := Job{ID: id, AttemptCount: row.AttemptCount, LastError: optional.GetOr(row.LastError, ""), payload: row.Payload}
	attemptError := w.runAttempt(ctx, row.Kind, job)

	// The outcome is recorded during shutdown too.
	outcomeContext := context.WithoutCancel(ctx)
	switch {
	case attemptError == nil || errors.Is(attemptError, ErrLeaseLost):
		_, err := queries.FinishJob(outcomeContext, db.FinishJobParams{ID: id, AttemptCount: job.AttemptCount})
		return err
	case ctx.Err() != nil:
		return queries.ReleaseJob(outcomeContext, db.ReleaseJobParams{ID: id, AttemptCount: job.AttemptCount})
	default:
		slog.Warn("job attempt failed", "job_id", id, "kind", row.Kind, "attempt", job.AttemptCount, "error", attemptError)
		return queries.RescheduleJob(outcomeContext, db.RescheduleJobParams{
			ID:           id,
			AttemptCount: job.AttemptCount,
			Delay:        w.getRetryDelay(row.Kind, job.AttemptCount),
			LastError:    new(attemptError.Error()),
		})
	}
}

// getRetryDelay is zero after the last attempt, so that Fail runs at the next poll.
func (w *Worker) getRetryDelay(kindName string, attemptCount int) time.Duration {
	if attemptCount == w.definitions[kindName].MaxAttempts {
		return 0
	}
	return w.timing.RetryDelay << min(attemptCount-1, maxBackoffExponent)
}

// runAttempt calls Run, or Fail once the attempts are used up, while renewing the lease.
func (w *Worker) runAttempt(ctx context.Context, kindName string, job Job) (err error) {
	definition, ok := w.definitions[kindName]
	if !ok {
		return fmt.Errorf("job kind %q has no definition", kindName)
	}

	var heartbeat sync.WaitGroup
	stop := make(chan struct{})
	heartbeat.Go(func() { w.renewLease(ctx, job, stop) })
	defer func() {
		close(stop)
		heartbeat.Wait()
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()

	switch {
	case job.AttemptCount <= definition.MaxAttempts:
		return definition.Run(ctx, job)
	case definition.Fail != nil:
		return definition.Fail(ctx, job)
	default:
		return nil
	}
}

func (w *Worker) renewLease(ctx context.Context, job Job, stop <-chan struct{}) {
	for {
		select {
		case <-stop:
			return
		case <-time.After(w.timing.Lease / 3):
		}
		err := db.New(w.pool).RescheduleJob(ctx, db.RescheduleJobParams{
			ID: job.ID, AttemptCount: job.AttemptCount, Delay: w.timing.Lease,
		})
		if err != nil && ctx.Err() == nil {
			slog.Warn("renew job lease", "job_id", job.ID, "error", err)
		}
	}
}
