package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgxpool"

	"hornero/internal/platform/jobs/db"
	"hornero/internal/platform/postgres"
)

var queueConcurrency = map[Queue]int{QueueDefault: 8, QueueExtraction: 1, QueuePolling: 64}

// Timing holds the worker's intervals.
type Timing struct {
	// PollInterval is how often due jobs are delivered again.
	PollInterval time.Duration
	// RetryDelay precedes the second attempt and doubles for each later one.
	RetryDelay time.Duration
	// Lease is how long after a crash another worker resumes the job.
	Lease time.Duration
}

// DefaultTiming is the production timing.
var DefaultTiming = Timing{PollInterval: 5 * time.Second, RetryDelay: 5 * time.Second, Lease: 30 * time.Second}

// Worker runs the jobs of its definitions.
type Worker struct {
	pool        *pgxpool.Pool
	dispatcher  *Dispatcher
	timing      Timing
	definitions map[string]Definition
}

// NewWorker returns a worker for definitions and for the cleanup of finished jobs.
func NewWorker(pool *pgxpool.Pool, dispatcher *Dispatcher, timing Timing, definitions ...Definition) *Worker {
	worker := &Worker{pool: pool, dispatcher: dispatcher, timing: timing, definitions: map[string]Definition{}}
	for _, definition := range append(definitions, DefineCleanup("delete_jobs", db.New(pool).DeleteFinishedJobs)) {
		worker.definitions[definition.Kind.Name] = definition
	}
	return worker
}

// Run processes jobs until ctx is cancelled, then gives back the leases that it holds.
func (w *Worker) Run(ctx context.Context) error {
	// Attempts use ctx, because asynq cancels its own context 30 seconds into a Redis outage.
	handler := asynq.HandlerFunc(func(_ context.Context, task *asynq.Task) error {
		id, err := uuid.FromBytes(task.Payload())
		if err == nil {
			err = w.processJob(ctx, id)
		}
		if err != nil && ctx.Err() == nil {
			slog.Error("process job", "job_id", id, "error", err)
		}
		return nil
	})

	for queue, concurrency := range queueConcurrency {
		server := asynq.NewServerFromRedisClient(w.dispatcher.redisClient, asynq.Config{
			Concurrency:       concurrency,
			Queues:            map[string]int{w.dispatcher.getQueueName(queue): 1},
			TaskCheckInterval: 100 * time.Millisecond,
			LogLevel:          asynq.FatalLevel,
		})
		if err := server.Start(handler); err != nil {
			return fmt.Errorf("start worker for queue %s: %w", queue, err)
		}
		defer server.Shutdown()
	}

	for {
		if err := w.pollJobs(ctx); err != nil && ctx.Err() == nil {
			slog.Warn("poll jobs", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(w.timing.PollInterval):
		}
	}
}

// pollJobs creates the periodic jobs of the current period and delivers every due job.
func (w *Worker) pollJobs(ctx context.Context) error {
	queries := db.New(w.pool)
	for name, definition := range w.definitions {
		if definition.Period == 0 {
			continue
		}
		uniqueKey := fmt.Sprintf("%s:%d", name, time.Now().Truncate(definition.Period).UnixMilli())
		_, err := queries.InsertJob(ctx, db.InsertJobParams{
			ID: postgres.NewID(), Kind: name, Queue: string(definition.Kind.Queue),
			Payload: []byte("null"), UniqueKey: &uniqueKey,
		})
		if err != nil {
			return fmt.Errorf("insert periodic job %s: %w", name, err)
		}
	}

	for queue := range queueConcurrency {
		ids, err := queries.ListDueJobIDs(ctx, string(queue))
		if err != nil {
			return fmt.Errorf("list due jobs of queue %s: %w", queue, err)
		}
		for _, id := range ids {
			if err := w.dispatcher.Deliver(ctx, Reference{ID: id, Queue: queue}); err != nil {
				return err
			}
		}
	}
	return nil
}
