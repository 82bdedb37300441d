// Package apperror defines the errors that reach API clients.
package apperror

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"hornero/api/commonapi"
)

// Error is a failure caused by the request. Any other error is answered with 500.
type Error struct {
	Status int
	Body   commonapi.Error
}

func (e *Error) Error() string {
	return e.Body.Code + ": " + e.Body.Message
}

// New returns an error with an HTTP status, a code that clients translate, and a technical message.
func New(status int, code, format string, arguments ...any) *Error {
	return &Error{
		Status: status,
		Body:   commonapi.Error{Code: code, Message: fmt.Sprintf(format, arguments...), Fields: []commonapi.FieldError{}},
	}
}

// Invalid reports a broken business rule with 422.
func Invalid(code, format string, arguments ...any) *Error {
	return New(http.StatusUnprocessableEntity, code, format, arguments...)
}

// InvalidField reports with 422 a broken rule that the user fixes by editing field.
func InvalidField(field, code, format string, arguments ...any) *Error {
	result := Invalid(code, format, arguments...)
	result.Body.Fields = []commonapi.FieldError{{Field: field, Code: code}}
	return result
}

// Conflict reports a duplicate or a wrong status with 409.
func Conflict(code, format string, arguments ...any) *Error {
	return New(http.StatusConflict, code, format, arguments...)
}

// Duplicate reports with 409 that another record has the same value in field.
func Duplicate(field, format string, arguments ...any) *Error {
	result := Conflict("duplicate", format, arguments...)
	result.Body.Fields = []commonapi.FieldError{{Field: field, Code: "duplicate"}}
	return result
}

// WrongStatus reports that a record's status does not allow the action.
func WrongStatus(entity commonapi.Entity, status string) *Error {
	return Conflict("wrong_status", "%s has status %s, which does not allow this action", entity, status)
}

// NotFound reports a record that is absent or outside the caller's scope.
func NotFound(entity commonapi.Entity, id uuid.UUID) *Error {
	return New(http.StatusNotFound, "not_found", "%s %s not found", entity, id)
}

// Forbidden reports a missing permission.
func Forbidden(format string, arguments ...any) *Error {
	return New(http.StatusForbidden, "forbidden", format, arguments...)
}

// Unauthorized reports missing or wrong credentials.
func Unauthorized(code, format string, arguments ...any) *Error {
	return New(http.StatusUnauthorized, code, format, arguments...)
}

// WithExistingID links the error to the record that causes it.
func (e *Error) WithExistingID(id uuid.UUID) *Error {
	e.Body.ExistingID = &id
	return e
}

// WithDetail adds a value that the client's translation of the code interpolates.
func (e *Error) WithDetail(key, value string) *Error {
	if e.Body.Details == nil {
		e.Body.Details = &map[string]string{}
	}
	(*e.Body.Details)[key] = value
	return e
}

// GetCode returns the code of the Error in err's chain, or "" when there is none.
func GetCode(err error) string {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Body.Code
	}
	return ""
}
