// Package access describes what the caller of a request may see and do.
package access

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/internal/platform/apperror"
)

// Scope is the caller's membership in the active organization, loaded for every request.
// An operation with `x-access: [authenticated]` gets only UserID and SessionID; a job has neither.
type Scope struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	UserName    string
	OrgID       uuid.UUID
	CompanyIDs  []uuid.UUID
	Permissions []commonapi.Permission
	// Location is the organization's time zone.
	Location *time.Location
}

type scopeKey struct{}

// WithScope returns a context that carries scope.
func WithScope(ctx context.Context, scope Scope) context.Context {
	return context.WithValue(ctx, scopeKey{}, scope)
}

// GetScope returns the scope of ctx. Without one it returns the zero Scope, which may see nothing.
func GetScope(ctx context.Context) Scope {
	scope, _ := ctx.Value(scopeKey{}).(Scope)
	return scope
}

// GetActorID returns the caller's id, or nil when the server acts on its own.
func (s Scope) GetActorID() *uuid.UUID {
	if s.UserID == uuid.Nil {
		return nil
	}
	return &s.UserID
}

// HasPermission reports whether the caller has any of permissions.
func (s Scope) HasPermission(permissions ...commonapi.Permission) bool {
	return slices.ContainsFunc(permissions, func(permission commonapi.Permission) bool {
		return slices.Contains(s.Permissions, permission)
	})
}

// RequirePermission returns a 403 error unless the caller has any of permissions.
func (s Scope) RequirePermission(permissions ...commonapi.Permission) error {
	if !s.HasPermission(permissions...) {
		return apperror.Forbidden("the role has none of the permissions %v", permissions)
	}
	return nil
}

// HasCompany reports whether companyID is in the membership.
func (s Scope) HasCompany(companyID uuid.UUID) bool {
	return slices.Contains(s.CompanyIDs, companyID)
}

// RequireCompany returns a 404 error unless companyID is in the membership.
func (s Scope) RequireCompany(companyID uuid.UUID) error {
	if !s.HasCompany(companyID) {
		return apperror.NotFound(commonapi.EntityCompany, companyID)
	}
	return nil
}

// FilterCompanies returns the companies that a list covers: all of the membership's when companyID is nil,
// and none when it names another company.
func (s Scope) FilterCompanies(companyID *uuid.UUID) []uuid.UUID {
	switch {
	case companyID == nil:
		return s.CompanyIDs
	case s.HasCompany(*companyID):
		return []uuid.UUID{*companyID}
	default:
		return []uuid.UUID{}
	}
}

// GetOwnerFilter returns nil when the caller may see every record of entity, and otherwise the caller's id,
// to which a query must restrict the rows.
func (s Scope) GetOwnerFilter(entity commonapi.Entity) *uuid.UUID {
	if s.CanViewAll(entity) {
		return nil
	}
	return &s.UserID
}
