// Package postgres opens and migrates the database and classifies its errors.
package postgres

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Querier is a pool or a transaction. It satisfies the DBTX interface of every generated db package.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// OpenPool connects to databaseURL and verifies that the server answers.
func OpenPool(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		registerCodecs(connection.TypeMap())
		return nil
	}
	// Every query is short; compiling one costs more than running it.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	// The default suits spinning disks, and makes a lookup in a table of a few hundred rows scan all of it.
	config.ConnConfig.RuntimeParams["random_page_cost"] = "1.1"

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create PostgreSQL pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return pool, nil
}

// NewID returns a version 7 UUID, so that primary keys sort by creation time.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildSearchPattern returns a LIKE pattern for the words of search in order, or nil when search is nil.
func BuildSearchPattern(search *string) *string {
	if search == nil {
		return nil
	}
	return new("%" + strings.Join(strings.Fields(likeEscaper.Replace(*search)), "%") + "%")
}
