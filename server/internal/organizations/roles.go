package organizations

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/authapi"
	"hornero/api/commonapi"
	api "hornero/api/organizationsapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/organizations/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// ListRoles handles GET /roles.
func (s *Service) ListRoles(
	ctx context.Context, request api.ListRolesRequestObject,
) (api.ListRolesResponseObject, error) {
	page, err := pagination.ParseByName(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListRoles(ctx, db.ListRolesParams{
		OrgID:     access.GetScope(ctx).OrgID,
		Search:    postgres.BuildSearchPattern(request.Params.Search),
		AfterName: page.After.Name,
		AfterID:   page.After.ID,
		RowLimit:  page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list roles: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapRole, func(row db.ListRolesRow) pagination.NameKey {
		return pagination.NameKey{Name: row.Role.SearchText, ID: row.Role.ID}
	})
	return api.ListRoles200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetRole handles GET /roles/{id}.
func (s *Service) GetRole(ctx context.Context, request api.GetRoleRequestObject) (api.GetRoleResponseObject, error) {
	role, err := getRole(ctx, s.runner.Pool, request.ID)
	return api.GetRole200JSONResponse(role), err
}

// CreateRole handles POST /roles.
func (s *Service) CreateRole(
	ctx context.Context, request api.CreateRoleRequestObject,
) (api.CreateRoleResponseObject, error) {
	role, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Role, error) {
		return createRole(ctx, tx, *request.Body)
	})
	return api.CreateRole201JSONResponse(role), err
}

// UpdateRole handles PATCH /roles/{id}.
func (s *Service) UpdateRole(
	ctx context.Context, request api.UpdateRoleRequestObject,
) (api.UpdateRoleResponseObject, error) {
	role, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Role, error) {
		return updateRole(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdateRole200JSONResponse(role), err
}

// DeleteRole handles DELETE /roles/{id}.
func (s *Service) DeleteRole(
	ctx context.Context, request api.DeleteRoleRequestObject,
) (api.DeleteRoleResponseObject, error) {
	return api.DeleteRole204Response{}, command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		return deleteRole(ctx, tx, request.ID)
	})
}

func createRole(ctx context.Context, tx *command.Tx, body api.RoleCreation) (api.Role, error) {
	id := postgres.NewID()
	err := db.New(tx).InsertRole(ctx, db.InsertRoleParams{
		ID: id, OrgID: tx.Scope.OrgID, Name: body.Name, Permissions: body.Permissions,
	})
	if err != nil {
		return api.Role{}, wrapRoleError(err, body.Name)
	}
	return recordRoleChange(ctx, tx, id, commonapi.VerbCreate, nil)
}

func updateRole(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.RoleUpdate) (api.Role, error) {
	before, err := lockRole(ctx, tx, id, body.Version)
	if err != nil {
		return api.Role{}, err
	}

	name := optional.GetOr(body.Name, before.Name)
	userIDs, err := db.New(tx).UpdateRole(ctx, db.UpdateRoleParams{
		ID: id, Name: name, Permissions: optional.GetOr(body.Permissions, before.Permissions),
	})
	if err != nil {
		return api.Role{}, wrapRoleError(err, name)
	}
	if err := requireAdministrator(ctx, tx); err != nil {
		return api.Role{}, err
	}
	publishAccessChange(tx, userIDs...)
	return recordRoleChange(ctx, tx, id, commonapi.VerbUpdate, before)
}

func deleteRole(ctx context.Context, tx *command.Tx, id uuid.UUID) error {
	before, err := lockRole(ctx, tx, id, nil)
	if err != nil {
		return err
	}
	if before.UserCount > 0 {
		return apperror.Conflict("role_in_use", "role %s has %d users", id, before.UserCount)
	}

	if err := db.New(tx).DeleteRole(ctx, id); err != nil {
		return fmt.Errorf("delete role %s: %w", id, err)
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityRole, Verb: commonapi.VerbDelete, EntityID: id, Label: before.Name, Before: before,
	})
	return nil
}

func lockRole(ctx context.Context, tx *command.Tx, id uuid.UUID, version *int) (api.Role, error) {
	if err := lockOrganization(ctx, tx); err != nil {
		return api.Role{}, err
	}
	role, err := getRole(ctx, tx, id)
	if err != nil {
		return api.Role{}, err
	}
	return role, command.CheckVersion(version, role.Version)
}

func getRole(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Role, error) {
	row, err := db.New(querier).GetRole(ctx, db.GetRoleParams{ID: id, OrgID: access.GetScope(ctx).OrgID})
	return mapRole(db.ListRolesRow(row)), postgres.WrapLookupError(err, commonapi.EntityRole, id)
}

// recordRoleChange reloads the role, audits the change and returns the role.
func recordRoleChange(
	ctx context.Context, tx *command.Tx, id uuid.UUID, verb commonapi.Verb, before any,
) (api.Role, error) {
	role, err := getRole(ctx, tx, id)
	if err != nil {
		return api.Role{}, err
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityRole, Verb: verb, EntityID: id, Label: role.Name, Before: before, After: role,
	})
	return role, nil
}

func wrapRoleError(err error, name string) error {
	if postgres.IsConstraintViolation(err, "roles_name_key") {
		return apperror.Duplicate("name", "another role is named %q", name)
	}
	return fmt.Errorf("store role %q: %w", name, err)
}

func mapRole(row db.ListRolesRow) api.Role {
	return api.Role{
		ID:          row.Role.ID,
		Key:         optional.Convert[authapi.RoleKey](row.Role.Key),
		Name:        row.Role.Name,
		Permissions: row.Role.Permissions,
		UserCount:   row.UserCount,
		Version:     row.Role.Version,
	}
}
