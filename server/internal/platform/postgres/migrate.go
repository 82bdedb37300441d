package postgres

import (
	"errors"
	"fmt"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"

	"hornero/migrations"
)

// migrationLockTimeout is how long a process waits for another one's migration.
const migrationLockTimeout = 30 * time.Minute

// Migrate applies the pending migrations to the database at databaseURL.
func Migrate(databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// This parameter belongs to pgxpool; PostgreSQL itself would reject it.
	delete(config.RuntimeParams, "pool_max_conns")

	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*config), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	defer driver.Close()

	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read embedded migrations: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	migrator.LockTimeout = migrationLockTimeout

	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
