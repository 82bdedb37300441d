package postgres_test

import (
	"context"
	"crypto/rand"
	"errors"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"hornero/internal/platform/postgres"
	"hornero/internal/testenv"
)

const insertNumber = "INSERT INTO numbers VALUES ($1)"

// openScratchPool returns a pool on a new database that has the empty table numbers.
func openScratchPool(t *testing.T) *pgxpool.Pool {
	databaseName := "hornero_test_" + strings.ToLower(rand.Text())
	databaseURL, _, err := testenv.CreateDatabase(t.Context(), databaseName)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, testenv.DropDatabase(context.Background(), databaseName)) })

	pool, err := postgres.OpenPool(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	executeSQL(t, pool, "CREATE TABLE numbers (value integer PRIMARY KEY)")
	return pool
}

func executeSQL(t *testing.T, querier postgres.Querier, sql string, arguments ...any) {
	_, err := querier.Exec(t.Context(), sql, arguments...)
	require.NoError(t, err)
}

func countNumbers(t *testing.T, querier postgres.Querier) (rowCount int) {
	require.NoError(t, querier.QueryRow(t.Context(), "SELECT count(*) FROM numbers").Scan(&rowCount))
	return rowCount
}

func TestRunTransaction_CommitsDeferredStatements(t *testing.T) {
	pool := openScratchPool(t)

	err := postgres.RunTransaction(t.Context(), pool, func(transaction *postgres.Transaction) error {
		executeSQL(t, transaction.Deferred(), insertNumber, 1)
		return nil
	})

	require.NoError(t, err)
	require.Equal(t, 1, countNumbers(t, pool))
}

func TestRunTransaction_RunsDeferredStatementsBeforeALaterRead(t *testing.T) {
	var rowCount int

	err := postgres.RunTransaction(t.Context(), openScratchPool(t), func(transaction *postgres.Transaction) error {
		executeSQL(t, transaction.Deferred(), insertNumber, 1)
		rowCount = countNumbers(t, transaction)
		return nil
	})

	require.NoError(t, err)
	require.Equal(t, 1, rowCount)
}

func TestRunTransaction_RollsBackWhenADeferredStatementFails(t *testing.T) {
	pool := openScratchPool(t)

	err := postgres.RunTransaction(t.Context(), pool, func(transaction *postgres.Transaction) error {
		executeSQL(t, transaction, insertNumber, 1)
		executeSQL(t, transaction.Deferred(), insertNumber, 1)
		return nil
	})

	require.True(t, postgres.IsConstraintViolation(err, "numbers_pkey"), "error: %v", err)
	require.Zero(t, countNumbers(t, pool))
}

func TestRunTransaction_RollsBackWhenTheOperationFails(t *testing.T) {
	pool, expectedError := openScratchPool(t), errors.New("rule violated")

	err := postgres.RunTransaction(t.Context(), pool, func(transaction *postgres.Transaction) error {
		executeSQL(t, transaction, insertNumber, 1)
		return expectedError
	})

	require.ErrorIs(t, err, expectedError)
	require.Zero(t, countNumbers(t, pool))
	require.EqualValues(t, 1, pool.Stat().NewConnsCount(), "the connection must be reusable")
}

func TestRunTransaction_WritesNothingAfterAnIgnoredError(t *testing.T) {
	for name, failure := range map[string]struct {
		sql      string
		argument any
	}{
		"before BEGIN is sent":      {"INSERT INTO missing_table VALUES ($1)", 1},
		"while encoding arguments":  {insertNumber, struct{}{}},
		"while executing statement": {insertNumber, nil},
	} {
		t.Run(name, func(t *testing.T) {
			pool := openScratchPool(t)

			err := postgres.RunTransaction(t.Context(), pool, func(transaction *postgres.Transaction) error {
				_, _ = transaction.Exec(t.Context(), failure.sql, failure.argument)
				_, _ = transaction.Exec(t.Context(), insertNumber, 1)
				return nil
			})

			require.Error(t, err)
			require.Zero(t, countNumbers(t, pool))
		})
	}
}

func TestRunTransaction_ContinuesAfterAQueryWithNoRows(t *testing.T) {
	pool := openScratchPool(t)

	err := postgres.RunTransaction(t.Context(), pool, func(transaction *postgres.Transaction) error {
		require.True(t, postgres.IsNoRows(transaction.QueryRow(t.Context(), "SELECT FROM numbers").Scan()))
		executeSQL(t, transaction, insertNumber, 1)
		return nil
	})

	require.NoError(t, err)
	require.Equal(t, 1, countNumbers(t, pool))
}
