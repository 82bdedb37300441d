package organizations

import (
	"context"

	"hornero/api/commonapi"
	api "hornero/api/organizationsapi"
	"hornero/internal/auth"
	"hornero/internal/command"
	"hornero/internal/platform/apperror"
)

// passwordReset is the result of issuing a reset code. code is unexported, so a stored idempotent response omits it.
type passwordReset struct {
	User api.User
	code *string
}

// IssueResetCode handles POST /users/{id}/reset-password.
func (s *Service) IssueResetCode(
	ctx context.Context, request api.IssueResetCodeRequestObject,
) (api.IssueResetCodeResponseObject, error) {
	result, err := command.Run(ctx, s.runner, func(tx *command.Tx) (passwordReset, error) {
		user, err := lockUser(ctx, tx, request.ID, request.Body.Version)
		switch {
		case err != nil:
			return passwordReset{}, err
		case user.InvitationPending:
			return passwordReset{}, apperror.WrongStatus(commonapi.EntityUser, "invited")
		case !user.Active:
			return passwordReset{}, apperror.WrongStatus(commonapi.EntityUser, "inactive")
		}
		code, err := auth.IssueResetCode(ctx, tx, user.Email, &tx.Scope.OrgID)
		return passwordReset{User: user, code: &code}, err
	})
	result.User.ResetCode = result.code
	return api.IssueResetCode200JSONResponse(result.User), err
}
