package organizations

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/organizations/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/live"
)

// isUnrestricted reports whether the caller administers every company and permission of the organization.
func isUnrestricted(scope access.Scope) bool {
	return scope.HasPermission(commonapi.PermissionRolesManage)
}

// lockOrganization serializes changes to the organization's roles, memberships and companies.
func lockOrganization(ctx context.Context, tx *command.Tx) error {
	if err := db.New(tx).LockOrganization(ctx, tx.Scope.OrgID); err != nil {
		return fmt.Errorf("lock organization %s: %w", tx.Scope.OrgID, err)
	}
	return nil
}

// checkGrant verifies that roleID and companyIDs belong to the organization and that the caller holds all
// that they give.
func checkGrant(ctx context.Context, tx *command.Tx, roleID uuid.UUID, companyIDs []uuid.UUID) error {
	role, err := getRole(ctx, tx, roleID)
	if err != nil {
		return err
	}
	companyCount, err := db.New(tx).CountCompanies(ctx, db.CountCompaniesParams{OrgID: tx.Scope.OrgID, IDs: companyIDs})
	if err != nil {
		return fmt.Errorf("count companies: %w", err)
	}
	if companyCount != len(companyIDs) {
		return apperror.NotFound(commonapi.EntityCompany, uuid.Nil)
	}
	if isUnrestricted(tx.Scope) {
		return nil
	}

	for _, permission := range role.Permissions {
		if !tx.Scope.HasPermission(permission) {
			return apperror.Forbidden("role %s has permission %s, which the caller does not hold", roleID, permission)
		}
	}
	for _, companyID := range companyIDs {
		if !tx.Scope.HasCompany(companyID) {
			return apperror.Forbidden("company %s is not in the caller's membership", companyID)
		}
	}
	return nil
}

// requireAdministrator fails when tx has left no active user who can manage both users and roles.
// The caller must hold the organization's lock.
func requireAdministrator(ctx context.Context, tx *command.Tx) error {
	hasAdministrator, err := db.New(tx).HasAdministrator(ctx, tx.Scope.OrgID)
	if err != nil {
		return fmt.Errorf("find an administrator: %w", err)
	}
	if !hasAdministrator {
		return apperror.Invalid("last_administrator", "no active user would have users.manage and roles.manage")
	}
	return nil
}

// publishAccessChange makes the WebSockets and the apps of userIDs reload their membership after the commit.
func publishAccessChange(tx *command.Tx, userIDs ...uuid.UUID) {
	tx.PublishEvent(live.Event{Entity: commonapi.EntityUser, OwnerIDs: userIDs})
}
