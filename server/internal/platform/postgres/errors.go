package postgres

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"hornero/api/commonapi"
	"hornero/internal/platform/apperror"
)

// WrapLookupError turns the error of a single-row query into a 404 or a wrapped error. It keeps nil.
func WrapLookupError(err error, entity commonapi.Entity, id uuid.UUID) error {
	switch {
	case err == nil:
		return nil
	case IsNoRows(err):
		return apperror.NotFound(entity, id)
	default:
		return fmt.Errorf("load %s %s: %w", entity, id, err)
	}
}

// IsNoRows reports whether a single-row query matched nothing.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// IsConstraintViolation reports whether err violates the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == constraintName
}

// IsDataException reports whether PostgreSQL rejected a value, such as a NUL character or a numeric overflow.
func IsDataException(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgerrcode.IsDataException(pgError.Code)
}
