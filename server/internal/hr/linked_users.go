package hr

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/authapi"
	"hornero/api/commonapi"
	api "hornero/api/hrapi"
	"hornero/api/organizationsapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/hr/db"
	"hornero/internal/hr/payroll"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/live"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// linkPermission is needed, besides hr.manage, for any change that decides who receives a person's pay stubs.
// Otherwise a role that may not read stubs could route a colleague's to an account of its own.
const linkPermission = commonapi.PermissionHrPayStubs

// invitation is the result of issuing a code. code is unexported, so a stored idempotent response omits it.
type invitation struct {
	Employee api.Employee
	code     *string
}

// InviteEmployee handles POST /employees/{id}/invite.
func (s *Service) InviteEmployee(
	ctx context.Context, request api.InviteEmployeeRequestObject,
) (api.InviteEmployeeResponseObject, error) {
	result, err := command.Run(ctx, s.runner, func(tx *command.Tx) (invitation, error) {
		return s.inviteEmployee(ctx, tx, request.ID, *request.Body)
	})
	result.Employee.InvitationCode = result.code
	return api.InviteEmployee200JSONResponse(result.Employee), err
}

// ReinviteEmployee handles POST /employees/{id}/reinvite.
func (s *Service) ReinviteEmployee(
	ctx context.Context, request api.ReinviteEmployeeRequestObject,
) (api.ReinviteEmployeeResponseObject, error) {
	result, err := command.Run(ctx, s.runner, func(tx *command.Tx) (invitation, error) {
		return s.reinviteEmployee(ctx, tx, request.ID, request.Body.Version)
	})
	result.Employee.InvitationCode = result.code
	return api.ReinviteEmployee200JSONResponse(result.Employee), err
}

// CheckDocNumberChange returns a 403 error when revision gives a linked employee another DNI, which would match
// another person's pages to that user, and scope may not read pay stubs.
func CheckDocNumberChange(scope access.Scope, revision Revision) error {
	before := revision.Before
	if before == nil || before.UserID == nil || payroll.GetDNI(before.DocNumber) == payroll.GetDNI(revision.After.DocNumber) {
		return nil
	}
	return scope.RequirePermission(linkPermission)
}

func (s *Service) inviteEmployee(
	ctx context.Context, tx *command.Tx, id uuid.UUID, body api.EmployeeInvitation,
) (invitation, error) {
	before, err := lockEmployeeToInvite(ctx, tx, id, body.Version)
	if err != nil {
		return invitation{}, err
	}
	if before.UserID != nil {
		return invitation{}, apperror.WrongStatus(commonapi.EntityEmployee, "linked")
	}
	roleID, err := db.New(tx).GetEmployeeRoleID(ctx, tx.Scope.OrgID)
	if postgres.IsNoRows(err) {
		return invitation{}, newAdministratorRequiredError("the organization has deleted its Employee role")
	}
	if err != nil {
		return invitation{}, fmt.Errorf("find the Employee role: %w", err)
	}

	userID, code, err := s.organizations.InviteUser(ctx, tx, organizationsapi.UserCreation{
		Email: body.Email, FullName: before.FullName, RoleID: roleID, CompanyIDs: []uuid.UUID{before.CompanyID},
	})
	if apperror.GetCode(err) == "duplicate" {
		return invitation{}, apperror.Conflict("email_has_user", "the organization already has a user with this email")
	}
	if err != nil {
		return invitation{}, err
	}
	after := before
	after.UserID = &userID
	employee, err := saveEmployee(ctx, tx, Revision{Before: &before, After: after})
	return invitation{Employee: employee, code: &code}, err
}

func (s *Service) reinviteEmployee(ctx context.Context, tx *command.Tx, id uuid.UUID, version *int) (invitation, error) {
	employee, err := lockEmployeeToInvite(ctx, tx, id, version)
	if err != nil {
		return invitation{}, err
	}
	if employee.UserID == nil {
		return invitation{}, apperror.WrongStatus(commonapi.EntityEmployee, "unlinked")
	}
	roleKey, err := getLinkedRoleKey(ctx, tx, employee)
	if err != nil {
		return invitation{}, err
	}
	if roleKey != authapi.RoleKeyEmployee {
		return invitation{}, newAdministratorRequiredError("the linked user does not have the Employee role")
	}

	code, err := s.organizations.ReplaceInvitation(ctx, tx, *employee.UserID)
	return invitation{Employee: employee, code: &code}, err
}

func lockEmployeeToInvite(ctx context.Context, tx *command.Tx, id uuid.UUID, version *int) (api.Employee, error) {
	if err := tx.Scope.RequirePermission(linkPermission); err != nil {
		return api.Employee{}, err
	}
	return lockEmployee(ctx, tx, id, version)
}

// prepareUserChange authorizes a change of the linked user, and makes both users' apps reload their membership.
func prepareUserChange(ctx context.Context, tx *command.Tx, revision Revision) error {
	previousID, employee := optional.GetOr(revision.Before, api.Employee{}).UserID, revision.After
	if optional.IsEqual(previousID, employee.UserID) {
		return nil
	}
	if err := tx.Scope.RequirePermission(linkPermission); err != nil {
		return err
	}
	tx.PublishEvent(live.Event{
		Entity: commonapi.EntityUser, OwnerIDs: append(optional.ToSlice(previousID), optional.ToSlice(employee.UserID)...),
	})
	if employee.UserID == nil {
		return nil
	}
	if _, err := getLinkedRoleKey(ctx, tx, employee); err != nil {
		return err
	}
	return checkSelfLink(ctx, tx, employee)
}

// checkSelfLink stops the caller from taking over a file in order to sign its stubs. users.manage is exempt,
// because it already controls the accounts, and a firm's only administrator has nobody else to ask.
func checkSelfLink(ctx context.Context, tx *command.Tx, employee api.Employee) error {
	if *employee.UserID != tx.Scope.UserID || tx.Scope.HasPermission(commonapi.PermissionUsersManage) {
		return nil
	}
	hasStub, err := db.New(tx).HasReleasedPayStub(ctx, employee.ID)
	if err != nil {
		return fmt.Errorf("find pay stubs of employee %s: %w", employee.ID, err)
	}
	if hasStub {
		return apperror.InvalidField("user_id", "self_link", "user_id is the caller, and the employee has sent pay stubs")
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

func newAdministratorRequiredError(cause string) error {
	return apperror.Conflict("invitation_needs_administrator", "%s", cause)
}
