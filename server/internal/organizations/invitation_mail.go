package organizations

import (
	"context"
	"fmt"

	api "hornero/api/organizationsapi"
	"hornero/internal/command"
	"hornero/internal/organizations/db"
	"hornero/internal/platform/mail"
)

// invitationMailText is in both languages, because the invited user has not chosen one yet.
const invitationMailText = `Hola, %[1]s:

%[2]s te invitó a Hornero. Abrí la app, tocá «Tengo un código de invitación» e ingresá este correo y el código:

%[3]s

Sirve una sola vez y vence en 7 días.

--

%[2]s has invited you to Hornero. Open the app, tap "I have an invitation code" and enter this address
and the code %[3]s. It works once and expires in 7 days.
`

func (s *Service) mailInvitation(ctx context.Context, tx *command.Tx, user api.User, code string) error {
	organization, err := db.New(tx).GetOrganization(ctx, tx.Scope.OrgID)
	if err != nil {
		return fmt.Errorf("load organization %s: %w", tx.Scope.OrgID, err)
	}
	return s.outbox.Enqueue(ctx, tx, mail.Message{
		To:      user.Email,
		Subject: organization.Name + " te invitó a Hornero",
		Text:    fmt.Sprintf(invitationMailText, user.FullName, organization.Name, code),
	})
}
