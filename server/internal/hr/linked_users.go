package hr

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/authapi"
	"hornero/api/commonapi"
	api "hornero/api/hrapi"
	"hornero/api/notificationsapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/hr/db"
	"hornero/internal/hr/payroll"
	"hornero/internal/notifications"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/live"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// linkPermission is needed, besides hr.manage, for any change that decides who receives a person's pay stubs.
// Otherwise a role that may not read stubs could route a colleague's to an account of its own.
const linkPermission = commonapi.PermissionHrPayStubs

// CheckDocNumberChange returns a 403 error when revision gives a linked employee another DNI, which would match
// another person's pages to that user, and scope may not read pay stubs.
func CheckDocNumberChange(scope access.Scope, revision Revision) error {
	before := revision.Before
	if before == nil || before.UserID == nil || payroll.GetDNI(before.DocNumber) == payroll.GetDNI(revision.After.DocNumber) {
		return nil
	}
	return scope.RequirePermission(linkPermission)
}

// prepareUserChange authorizes a change of the linked user, and notifies the users whom it affects.
func prepareUserChange(ctx context.Context, tx *command.Tx, revision Revision) error {
	before, after := optional.GetOr(revision.Before, api.Employee{}), revision.After
	if optional.IsEqual(before.UserID, after.UserID) {
		return nil
	}
	if err := tx.Scope.RequirePermission(linkPermission); err != nil {
		return err
	}

	// Both users' apps reload their membership, whose is_employee may have changed.
	tx.PublishEvent(live.Event{
		Entity: commonapi.EntityUser, OwnerIDs: append(optional.ToSlice(before.UserID), optional.ToSlice(after.UserID)...),
	})
	if before.UserID != nil {
		if err := notifyUserRemoval(ctx, tx, before); err != nil {
			return err
		}
	}
	if after.UserID == nil {
		return nil
	}

	if _, err := getLinkedRoleKey(ctx, tx, after); err != nil {
		return err
	}
	if err := checkSelfLink(ctx, tx, after); err != nil {
		return err
	}
	return notifyOtherSignatures(ctx, tx, after)
}

// checkSelfLink keeps the caller from linking their own user, which could then sign the employee's stubs, unless
// no other member may do it for them.
func checkSelfLink(ctx context.Context, tx *command.Tx, employee api.Employee) error {
	if *employee.UserID != tx.Scope.UserID {
		return nil
	}
	hasOtherMember, err := db.New(tx).HasOtherLinkingMember(ctx, db.HasOtherLinkingMemberParams{
		OrgID: tx.Scope.OrgID, UserID: tx.Scope.UserID, CompanyID: employee.CompanyID,
	})
	if err != nil {
		return fmt.Errorf("find members who may link users in company %s: %w", employee.CompanyID, err)
	}
	if hasOtherMember {
		return apperror.InvalidField("user_id", "self_link", "user_id is the caller, and another member may set it")
	}
	return nil
}

// notifyUserRemoval tells employee.UserID and the administrators that the employee is losing that user.
func notifyUserRemoval(ctx context.Context, tx *command.Tx, employee api.Employee) error {
	// Without CompanyID it still reaches a user whose membership has lost the employee's company.
	err := notifications.Send(ctx, tx, notifications.Notification{
		Kind:     notificationsapi.NotificationKindEmployeeUnlinked,
		Entity:   commonapi.EntityEmployee,
		EntityID: employee.ID,
		UserIDs:  []uuid.UUID{*employee.UserID},
		Label:    tx.Scope.UserName,
	})
	if err != nil {
		return err
	}
	return notifications.Send(ctx, tx, notifications.Notification{
		Kind:       notificationsapi.NotificationKindEmployeeUserRemoved,
		Entity:     commonapi.EntityEmployee,
		EntityID:   employee.ID,
		CompanyID:  employee.CompanyID,
		Permission: commonapi.PermissionUsersManage,
		Label:      fmt.Sprintf("%s (%s)", employee.FullName, optional.GetOr(employee.UserEmail, "")),
	})
}

// notifyOtherSignatures tells employee.UserID of each other user who has signed a stub of the employee.
func notifyOtherSignatures(ctx context.Context, tx *command.Tx, employee api.Employee) error {
	signers, err := db.New(tx).ListOtherSigners(ctx, db.ListOtherSignersParams{
		EmployeeID: employee.ID, UserID: *employee.UserID,
	})
	if err != nil {
		return fmt.Errorf("list signers of employee %s: %w", employee.ID, err)
	}
	for _, signer := range signers {
		err := notifications.Send(ctx, tx, notifications.Notification{
			Kind:      notificationsapi.NotificationKindPayStubSignedByOther,
			Entity:    commonapi.EntityPayStub,
			EntityID:  signer.PayStubID,
			CompanyID: employee.CompanyID,
			UserIDs:   []uuid.UUID{*employee.UserID},
			Label:     signer.Email,
			Period:    signer.Period,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// getLinkedRoleKey returns a 404 error unless employee.UserID is an active member of the employee's company.
func getLinkedRoleKey(ctx context.Context, tx *command.Tx, employee api.Employee) (authapi.RoleKey, error) {
	roleKey, err := db.New(tx).GetLinkableMember(ctx, db.GetLinkableMemberParams{
		OrgID: tx.Scope.OrgID, UserID: *employee.UserID, CompanyID: employee.CompanyID,
	})
	return authapi.RoleKey(optional.GetOr(roleKey, "")), postgres.WrapLookupError(err, commonapi.EntityUser, *employee.UserID)
}
