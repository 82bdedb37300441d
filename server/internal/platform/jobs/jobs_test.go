package jobs_test

import (
	"context"
	"crypto/rand"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"hornero/internal/platform/jobs"
	"hornero/internal/platform/postgres"
	"hornero/internal/testenv"
)

var testKind = jobs.Kind{Name: "test", Queue: jobs.QueueDefault}

func openDatabase(t *testing.T) *pgxpool.Pool {
	name := "hornero_test_" + strings.ToLower(rand.Text())
	databaseURL, _, err := testenv.CreateDatabase(t.Context(), name)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, testenv.DropDatabase(context.Background(), name)) })
	require.NoError(t, postgres.Migrate(databaseURL))

	pool, err := postgres.OpenPool(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// runWorkers runs two workers until a job of testKind has finished and no other is left.
func runWorkers(t *testing.T, pool *pgxpool.Pool, definition jobs.Definition) {
	options, err := redis.ParseURL(testenv.GetRedisURL())
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()
	dispatcher := jobs.NewDispatcher(client, pool.Config().ConnConfig.Database)
	timing := jobs.Timing{PollInterval: 20 * time.Millisecond, RetryDelay: time.Millisecond, Lease: time.Minute}

	ctx, cancel := context.WithCancel(t.Context())
	var workers sync.WaitGroup
	defer workers.Wait()
	defer cancel()
	for range 2 {
		workers.Go(func() { require.NoError(t, jobs.NewWorker(pool, dispatcher, timing, definition).Run(ctx)) })
	}

	require.Eventually(t, func() (isFinished bool) {
		row := pool.QueryRow(ctx, "SELECT bool_and(finished_at IS NOT NULL) IS TRUE FROM jobs WHERE kind = 'test'")
		return row.Scan(&isFinished) == nil && isFinished
	}, time.Minute, 20*time.Millisecond)
}

func countCalls(callCount *atomic.Int32) func(context.Context, jobs.Job) error {
	return func(context.Context, jobs.Job) error {
		callCount.Add(1)
		return nil
	}
}

func TestJobWhoseAttemptsAllCrashed_FailsWithoutRunningAgain(t *testing.T) {
	pool := openDatabase(t)
	_, err := jobs.Insert(t.Context(), pool, testKind, nil)
	require.NoError(t, err)
	_, err = pool.Exec(t.Context(), "UPDATE jobs SET attempt_count = 3")
	require.NoError(t, err)
	var runCount, failCount atomic.Int32

	runWorkers(t, pool, jobs.Definition{
		Kind: testKind, MaxAttempts: 3, Run: countCalls(&runCount), Fail: countCalls(&failCount),
	})

	require.Equal(t, []int32{0, 1}, []int32{runCount.Load(), failCount.Load()})
}

func TestPanic_CountsAsAFailedAttempt(t *testing.T) {
	pool := openDatabase(t)
	_, err := jobs.Insert(t.Context(), pool, testKind, nil)
	require.NoError(t, err)
	var runCount atomic.Int32

	runWorkers(t, pool, jobs.Definition{Kind: testKind, MaxAttempts: 2, Run: func(context.Context, jobs.Job) error {
		panic(runCount.Add(1))
	}})

	require.EqualValues(t, 2, runCount.Load())
}

func TestPeriodicJob_RunsOncePerPeriodWithTwoWorkers(t *testing.T) {
	var runCount atomic.Int32

	runWorkers(t, openDatabase(t), jobs.Definition{
		Kind: testKind, MaxAttempts: 1, Period: 10_000 * time.Hour, Run: countCalls(&runCount),
	})

	require.EqualValues(t, 1, runCount.Load())
}
