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
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// ListUsers handles GET /users.
func (s *Service) ListUsers(
	ctx context.Context, request api.ListUsersRequestObject,
) (api.ListUsersResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	page, err := pagination.ParseByName(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListUsers(ctx, db.ListUsersParams{
		OrgID:          scope.OrgID,
		IsUnrestricted: isUnrestricted(scope) && params.CompanyID == nil,
		CompanyIDs:     scope.FilterCompanies(params.CompanyID),
		Search:         postgres.BuildSearchPattern(params.Search),
		AfterName:      page.After.Name,
		AfterID:        page.After.ID,
		RowLimit:       page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list users: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapUser, func(row db.ListUsersRow) pagination.NameKey {
		return pagination.NameKey{Name: row.Membership.SearchText, ID: row.Membership.UserID}
	})
	return api.ListUsers200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// ListMembers handles GET /members.
func (s *Service) ListMembers(
	ctx context.Context, request api.ListMembersRequestObject,
) (api.ListMembersResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	page, err := pagination.ParseByName(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListMembers(ctx, db.ListMembersParams{
		OrgID:            scope.OrgID,
		CompanyIDs:       scope.FilterCompanies(params.CompanyID),
		IncludesInactive: optional.GetOr(params.IncludeInactive, false),
		Permission:       optional.Convert[string](params.Permission),
		Search:           postgres.BuildSearchPattern(params.Search),
		AfterName:        page.After.Name,
		AfterID:          page.After.ID,
		RowLimit:         page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapMember, func(row db.ListMembersRow) pagination.NameKey {
		return pagination.NameKey{Name: row.SearchText, ID: row.UserID}
	})
	return api.ListMembers200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetUser handles GET /users/{id}.
func (s *Service) GetUser(ctx context.Context, request api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	user, err := getUser(ctx, s.runner.Pool, request.ID)
	return api.GetUser200JSONResponse(user), err
}

// UpdateUser handles PATCH /users/{id}.
func (s *Service) UpdateUser(
	ctx context.Context, request api.UpdateUserRequestObject,
) (api.UpdateUserResponseObject, error) {
	user, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.User, error) {
		return updateUser(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdateUser200JSONResponse(user), err
}

func updateUser(ctx context.Context, tx *command.Tx, id uuid.UUID, body api.UserUpdate) (api.User, error) {
	before, err := lockUser(ctx, tx, id, body.Version)
	if err != nil {
		return api.User{}, err
	}

	membership := db.UpdateMembershipParams{
		OrgID:      tx.Scope.OrgID,
		UserID:     id,
		FullName:   optional.GetOr(body.FullName, before.FullName),
		RoleID:     optional.GetOr(body.RoleID, before.RoleID),
		CompanyIDs: optional.GetOr(body.CompanyIDs, before.CompanyIDs),
		Active:     optional.GetOr(body.Active, before.Active),
	}
	if err := checkGrant(ctx, tx, membership.RoleID, membership.CompanyIDs); err != nil {
		return api.User{}, err
	}
	if err := db.New(tx).UpdateMembership(ctx, membership); err != nil {
		return api.User{}, fmt.Errorf("update membership of user %s: %w", id, err)
	}
	if err := requireAdministrator(ctx, tx); err != nil {
		return api.User{}, err
	}
	return recordUserChange(ctx, tx, id, commonapi.VerbUpdate, before)
}

// lockUser returns a user whom the caller may change: one who holds nothing that the caller could not grant.
func lockUser(ctx context.Context, tx *command.Tx, id uuid.UUID, version *int) (api.User, error) {
	if err := lockOrganization(ctx, tx); err != nil {
		return api.User{}, err
	}
	user, err := getUser(ctx, tx, id)
	if err != nil {
		return api.User{}, err
	}
	if err := command.CheckVersion(version, user.Version); err != nil {
		return api.User{}, err
	}
	return user, checkGrant(ctx, tx, user.RoleID, user.CompanyIDs)
}

func getUser(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.User, error) {
	scope := access.GetScope(ctx)
	row, err := db.New(querier).GetUser(ctx, db.GetUserParams{
		OrgID: scope.OrgID, UserID: id, IsUnrestricted: isUnrestricted(scope), CompanyIDs: scope.CompanyIDs,
	})
	return mapUser(db.ListUsersRow(row)), postgres.WrapLookupError(err, commonapi.EntityUser, id)
}

// recordUserChange reloads the user, audits the change and returns the user.
func recordUserChange(
	ctx context.Context, tx *command.Tx, id uuid.UUID, verb commonapi.Verb, before any,
) (api.User, error) {
	user, err := getUser(ctx, tx, id)
	if err != nil {
		return api.User{}, err
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityUser, Verb: verb, EntityID: id, OwnerIDs: []uuid.UUID{id},
		Label: user.FullName, Before: before, After: user,
	})
	return user, nil
}

func mapUser(row db.ListUsersRow) api.User {
	membership := row.Membership
	return api.User{
		ID:                  membership.UserID,
		Email:               row.Email,
		FullName:            membership.FullName,
		RoleID:              membership.RoleID,
		RoleName:            row.RoleName,
		RoleKey:             optional.Convert[authapi.RoleKey](row.RoleKey),
		CompanyIDs:          membership.CompanyIDs,
		Active:              membership.Active,
		InvitationPending:   membership.AcceptedAt == nil,
		InvitationExpiresAt: membership.InvitationExpiresAt,
		Version:             membership.Version,
	}
}

func mapMember(row db.ListMembersRow) api.Member {
	return api.Member{ID: row.UserID, FullName: row.FullName, CompanyIDs: &row.CompanyIDs}
}
