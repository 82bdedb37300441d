// Package jobs is a transactional outbox. PostgreSQL holds each job; asynq only delivers its id to a worker,
// so a crash or an empty Redis loses nothing.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hornero/internal/platform/jobs/db"
	"hornero/internal/platform/postgres"
)

// Queue selects the pool of workers that runs a job.
type Queue string

// QueueExtraction runs one job at a time per process, so that a file that crashes the process fails alone.
// QueuePolling holds the jobs that wait minutes on an outside service, so that they delay no other.
const (
	QueueDefault    Queue = "default"
	QueueExtraction Queue = "extraction"
	QueuePolling    Queue = "polling"
)

// ErrLeaseLost means that another worker has claimed or finished the job.
var ErrLeaseLost = errors.New("job lease lost")

// Kind names a type of job and its queue.
type Kind struct {
	Name  string
	Queue Queue
}

// Definition tells the worker how to run the jobs of one Kind.
type Definition struct {
	Kind        Kind
	MaxAttempts int
	// Period, when not zero, makes the worker create one job per period, however many workers run.
	Period time.Duration
	// Run is called at least once. An error schedules another attempt.
	Run func(ctx context.Context, job Job) error
	// Fail, if set, is called after MaxAttempts attempts have failed or crashed, until it succeeds.
	Fail func(ctx context.Context, job Job) error
}

// Job is one claimed attempt.
type Job struct {
	ID           uuid.UUID
	AttemptCount int
	LastError    string
	payload      []byte
}

// Reference identifies a stored job for delivery.
type Reference struct {
	ID    uuid.UUID
	Queue Queue
}

// Insert stores a job in the caller's transaction. Pass the result to Dispatcher.Deliver after the commit.
func Insert(ctx context.Context, tx postgres.Querier, kind Kind, payload any) (Reference, error) {
	reference := Reference{ID: postgres.NewID(), Queue: kind.Queue}
	encoded, err := json.Marshal(payload)
	if err != nil {
		return reference, fmt.Errorf("encode payload of %s job: %w", kind.Name, err)
	}

	_, err = db.New(tx).InsertJob(ctx, db.InsertJobParams{
		ID: reference.ID, Kind: kind.Name, Queue: string(kind.Queue), Payload: encoded,
	})
	if err != nil {
		return reference, fmt.Errorf("insert %s job: %w", kind.Name, err)
	}
	return reference, nil
}

// DecodePayload unmarshals the value given to Insert into target.
func (job Job) DecodePayload(target any) error {
	if err := json.Unmarshal(job.payload, target); err != nil {
		return fmt.Errorf("decode payload of job %s: %w", job.ID, err)
	}
	return nil
}

// Finish marks the job done inside tx, so that tx commits at most once. It returns ErrLeaseLost otherwise.
func (job Job) Finish(ctx context.Context, tx postgres.Querier) error {
	rowCount, err := db.New(tx).FinishJob(ctx, db.FinishJobParams{ID: job.ID, AttemptCount: job.AttemptCount})
	if err != nil {
		return fmt.Errorf("finish job %s: %w", job.ID, err)
	}
	if rowCount == 0 {
		return ErrLeaseLost
	}
	return nil
}

// DefineCleanup returns a daily job named name that calls deleteRows.
func DefineCleanup(name string, deleteRows func(context.Context) error) Definition {
	return Definition{
		Kind:        Kind{Name: name, Queue: QueueDefault},
		MaxAttempts: 3,
		Period:      24 * time.Hour,
		Run:         func(ctx context.Context, _ Job) error { return deleteRows(ctx) },
	}
}
