package intake

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"

	api "hornero/api/channelsapi"
	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/channels"
	"hornero/internal/command"
	"hornero/internal/intake/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// CreateChannel handles POST /channels.
func (s *Service) CreateChannel(
	ctx context.Context, request api.CreateChannelRequestObject,
) (api.CreateChannelResponseObject, error) {
	body := request.Body
	if err := access.GetScope(ctx).RequireCompany(body.CompanyID); err != nil {
		return nil, err
	}
	c := connection{Channel: db.Channel{ID: postgres.NewID(), Kind: body.Kind}}
	if err := s.verifyInput(ctx, &c, optional.GetOr(body.Settings, api.ChannelSettings{}), body.Credentials); err != nil {
		return nil, err
	}

	id, err := command.Run(ctx, s.runner, func(tx *command.Tx) (uuid.UUID, error) {
		channel, err := db.New(tx).InsertChannel(ctx, db.InsertChannelParams{
			ID:                   c.ID,
			OrgID:                tx.Scope.OrgID,
			CompanyID:            body.CompanyID,
			CandidateCompanyIDs:  listCandidateCompanies(tx.Scope, optional.GetOr(body.ServesAllCompanies, true)),
			Kind:                 c.Kind,
			AccountID:            c.AccountID,
			AccountName:          c.AccountName,
			Settings:             c.Settings,
			EncryptedCredentials: c.EncryptedCredentials,
		})
		if err != nil {
			return uuid.Nil, wrapAccountError(err, c.ID)
		}
		recordChannelChange(tx, commonapi.VerbCreate, channel, nil, mapChannel(channel))
		return channel.ID, nil
	})
	if err != nil {
		return nil, err
	}
	response, err := s.checkChannel(ctx, id)
	return api.CreateChannel201JSONResponse(response), err
}

// UpdateChannel handles PATCH /channels/{id}.
func (s *Service) UpdateChannel(
	ctx context.Context, request api.UpdateChannelRequestObject,
) (api.UpdateChannelResponseObject, error) {
	body := *request.Body
	if body.Settings == nil && body.Credentials == nil {
		if err := s.storeUpdate(ctx, request.ID, body, nil); err != nil {
			return nil, err
		}
		response, err := s.loadResponse(ctx, request.ID)
		return api.UpdateChannel200JSONResponse(response), err
	}

	c, err := s.verifyUpdate(ctx, request.ID, body)
	if err != nil {
		return nil, err
	}
	if err := s.storeUpdate(ctx, request.ID, body, &c); err != nil {
		return nil, err
	}
	response, err := s.checkChannel(ctx, request.ID)
	return api.UpdateChannel200JSONResponse(response), err
}

// DeleteChannel handles DELETE /channels/{id}.
func (s *Service) DeleteChannel(
	ctx context.Context, request api.DeleteChannelRequestObject,
) (api.DeleteChannelResponseObject, error) {
	var channel db.Channel
	err := command.Execute(ctx, s.runner, func(tx *command.Tx) (err error) {
		if channel, err = lockChannel(ctx, tx, request.ID); err != nil {
			return err
		}
		recordChannelChange(tx, commonapi.VerbDelete, channel, mapChannel(channel), nil)
		return db.New(tx).DeleteChannel(ctx, channel.ID)
	})
	if err != nil {
		return nil, err
	}

	if channel.Kind == api.ChannelKindTelegram {
		if err := s.deleteTelegramWebhook(ctx, channel); err != nil {
			slog.Warn("delete webhook of removed channel", "channel_id", channel.ID, "error", err)
		}
	}
	return api.DeleteChannel204Response{}, nil
}

func (s *Service) deleteTelegramWebhook(ctx context.Context, channel db.Channel) error {
	c, err := s.decryptChannel(channel)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, signInTimeout)
	defer cancel()
	return s.newTelegramClient(c).DeleteWebhook(ctx)
}

// verifyInput applies settings and credentials to c, signs in with them, and fills in the account and the ciphertext.
func (s *Service) verifyInput(
	ctx context.Context, c *connection, settings api.ChannelSettings, credentials api.ChannelCredentials,
) error {
	if err := c.applyInput(settings, credentials); err != nil {
		return err
	}
	account, err := s.identifyAccount(ctx, *c)
	if serviceError, ok := errors.AsType[*channels.Error](err); ok {
		return apperror.Invalid(string(serviceError.Code), "%s", serviceError.Detail)
	}
	if err != nil {
		return err
	}
	c.AccountID, c.AccountName = account.ID, account.Name
	c.EncryptedCredentials, err = s.encryptJSON(c.ID, c.credentials)
	return err
}

func (s *Service) verifyUpdate(ctx context.Context, id uuid.UUID, body api.ChannelUpdate) (connection, error) {
	channel, err := getChannel(ctx, s.runner.Pool, id)
	if err != nil {
		return connection{}, err
	}
	// Credentials that cannot be decrypted stay empty, so the request must bring them all.
	c, _ := s.decryptChannel(channel)
	credentials := optional.GetOr(body.Credentials, api.ChannelCredentials{})
	if err := s.verifyInput(ctx, &c, optional.GetOr(body.Settings, channel.Settings), credentials); err != nil {
		return connection{}, err
	}
	if isMessenger(c.Kind) && c.AccountID != channel.AccountID {
		return connection{}, apperror.Invalid("channel_account_changed",
			"credentials belong to account %s, but the channel's chat links belong to %s", c.AccountID, channel.AccountID)
	}
	return c, nil
}

// storeUpdate applies body. verified is nil when body changes neither settings nor credentials.
func (s *Service) storeUpdate(ctx context.Context, id uuid.UUID, body api.ChannelUpdate, verified *connection) error {
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		before, err := lockChannel(ctx, tx, id)
		if err != nil {
			return err
		}
		if err := command.CheckVersion(body.Version, before.Version); err != nil {
			return err
		}
		if verified != nil {
			if err := storeConnection(ctx, tx, *verified, before.Version); err != nil {
				return err
			}
		}

		params := db.UpdateChannelParams{
			ID: id, IsPaused: optional.GetOr(body.IsPaused, before.IsPaused), CandidateCompanyIDs: before.CandidateCompanyIDs,
		}
		if body.ServesAllCompanies != nil {
			params.CandidateCompanyIDs = listCandidateCompanies(tx.Scope, *body.ServesAllCompanies)
		}
		after, err := db.New(tx).UpdateChannel(ctx, params)
		if err != nil {
			return fmt.Errorf("update channel %s: %w", id, err)
		}
		recordChannelChange(tx, commonapi.VerbUpdate, after, mapChannel(before), mapChannel(after))
		return enqueuePendingMessages(ctx, tx, id)
	})
}

func storeConnection(ctx context.Context, tx *command.Tx, c connection, lockedVersion int) error {
	// c was read before the sign-in, outside the transaction.
	if err := command.CheckVersion(&c.Version, lockedVersion); err != nil {
		return err
	}
	if _, err := storeAccount(ctx, tx, c.ID, channels.Account{ID: c.AccountID, Name: c.AccountName}); err != nil {
		return err
	}
	return db.New(tx).UpdateConnection(ctx, db.UpdateConnectionParams{
		ID: c.ID, Settings: c.Settings, EncryptedCredentials: c.EncryptedCredentials,
	})
}

func storeAccount(ctx context.Context, tx *command.Tx, id uuid.UUID, account channels.Account) (db.Channel, error) {
	channel, err := db.New(tx).
		UpdateAccount(ctx, db.UpdateAccountParams{ID: id, AccountID: account.ID, AccountName: account.Name})
	if err != nil {
		return db.Channel{}, wrapAccountError(err, id)
	}
	return channel, nil
}

func wrapAccountError(err error, id uuid.UUID) error {
	if postgres.IsConstraintViolation(err, "channels_account") {
		return apperror.Conflict("channel_already_connected", "another channel has the same account")
	}
	return fmt.Errorf("store channel %s: %w", id, err)
}

func listCandidateCompanies(scope access.Scope, servesAllCompanies bool) []uuid.UUID {
	if servesAllCompanies {
		return scope.CompanyIDs
	}
	return []uuid.UUID{}
}
