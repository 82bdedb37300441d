package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// idleStatus is the TxStatus of a connection outside a transaction.
const idleStatus = 'I'

// Transaction is a Querier that saves round trips: BEGIN and deferred statements are sent together with the next
// statement whose result is needed, or with COMMIT. After one statement fails, every later one returns its error.
type Transaction struct {
	connection *pgx.Conn
	pending    *pgx.Batch
	// results belongs to the batch sent last, and stays open while the caller reads its rows.
	results pgx.BatchResults
}

// RunTransaction commits what operation writes, or rolls it back when operation or one of its statements fails.
func RunTransaction(ctx context.Context, pool *pgxpool.Pool, operation func(*Transaction) error) error {
	connection, err := pool.Acquire(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	defer connection.Release()

	transaction := &Transaction{connection: connection.Conn(), pending: &pgx.Batch{}}
	transaction.pending.Queue("BEGIN")
	defer transaction.rollBackIfOpen(ctx)

	if err := operation(transaction); err != nil {
		return err
	}
	if _, err := transaction.Exec(ctx, "COMMIT"); err != nil {
		return fmt.Errorf("commit transaction: %w", err)
	}
	return nil
}

// Exec implements Querier.
func (t *Transaction) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	return t.sendStatement(ctx, sql, arguments).Exec()
}

// Query implements Querier.
func (t *Transaction) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	return t.sendStatement(ctx, sql, arguments).Query()
}

// QueryRow implements Querier.
func (t *Transaction) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	return t.sendStatement(ctx, sql, arguments).QueryRow()
}

// Deferred returns a view of t whose Exec only queues its statement. Statements still run in the order of the calls,
// but the error of a deferred one is returned by the next one that is sent. Use it when the caller neither reads the
// row count nor handles a constraint violation, and does not modify the arguments afterwards.
func (t *Transaction) Deferred() Querier {
	return deferredQuerier{t}
}

type deferredQuerier struct {
	*Transaction
}

func (q deferredQuerier) Exec(_ context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	q.pending.Queue(sql, arguments...)
	return pgconn.CommandTag{}, nil
}

// sendStatement sends the pending statements and sql, and returns results whose next one is that of sql.
func (t *Transaction) sendStatement(ctx context.Context, sql string, arguments []any) pgx.BatchResults {
	batch, pendingCount := t.pending, t.pending.Len()
	if err := t.closeResults(); err != nil {
		return pgx.FailedBatchResults(batch, err)
	}

	batch.Queue(sql, arguments...)
	t.pending, t.results = &pgx.Batch{}, t.connection.SendBatch(ctx, batch)
	for range pendingCount {
		if _, err := t.results.Exec(); err != nil {
			return pgx.FailedBatchResults(batch, err)
		}
	}
	return t.results
}

// closeResults returns the error of the last batch, on every call.
func (t *Transaction) closeResults() error {
	if t.results == nil {
		return nil
	}
	return t.results.Close()
}

// rollBackIfOpen ignores errors, because the pool discards a connection that is released inside a transaction.
func (t *Transaction) rollBackIfOpen(ctx context.Context) {
	_ = t.closeResults()
	if t.connection.PgConn().TxStatus() != idleStatus {
		_, _ = t.connection.Exec(ctx, "ROLLBACK")
	}
}
