package organizations

import (
	"context"

	"github.com/google/uuid"

	api "hornero/api/organizationsapi"
	"hornero/internal/command"
)

// InviteUser creates a user inside another module's transaction. As in POST /users, the caller must hold every
// permission and company that body grants. code must stay out of the transaction's result.
func (s *Service) InviteUser(
	ctx context.Context, tx *command.Tx, body api.UserCreation,
) (userID uuid.UUID, code string, err error) {
	result, err := s.createUser(ctx, tx, body)
	return result.User.ID, result.code, err
}

// ReplaceInvitation issues a new code for the open invitation of userID, under the rules of InviteUser.
func (s *Service) ReplaceInvitation(ctx context.Context, tx *command.Tx, userID uuid.UUID) (code string, err error) {
	result, err := s.reinviteUser(ctx, tx, userID, nil)
	return result.code, err
}
