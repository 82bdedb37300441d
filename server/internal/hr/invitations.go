package hr

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/authapi"
	"hornero/api/commonapi"
	api "hornero/api/hrapi"
	"hornero/api/organizationsapi"
	"hornero/internal/command"
	"hornero/internal/hr/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/postgres"
)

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

func newAdministratorRequiredError(cause string) error {
	return apperror.Conflict("invitation_needs_administrator", "%s", cause)
}
