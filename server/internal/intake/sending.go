package intake

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	api "hornero/api/channelsapi"
	"hornero/internal/access"
	"hornero/internal/channels"
	"hornero/internal/command"
	"hornero/internal/intake/db"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/postgres"
)

// DeliveryFailureHandler records that WhatsApp did not deliver a message of SendDocument. It returns false when it
// does not know the message, and is then called again for some minutes, since a status can precede the send's commit.
type DeliveryFailureHandler func(
	ctx context.Context, tx *command.Tx, failure channels.DeliveryFailure,
) (isKnown bool, err error)

// deliveryFailurePayload is stored in the jobs table, so its JSON keys must not change.
type deliveryFailurePayload struct {
	OrgID     uuid.UUID                `json:"org_id"`
	ChannelID uuid.UUID                `json:"channel_id"`
	Failure   channels.DeliveryFailure `json:"failure"`
}

// RegisterDeliveryFailureHandler sets, during start-up, the handler of late failures.
func (s *Service) RegisterDeliveryFailureHandler(handler DeliveryFailureHandler) {
	s.handleDeliveryFailure = handler
}

// HasLinkedChat reports whether SendDocument has a chat for userID in the organization of ctx.
func (s *Service) HasLinkedChat(ctx context.Context, querier postgres.Querier, userID uuid.UUID) (bool, error) {
	_, err := findUsableLink(ctx, querier, userID)
	if errors.Is(err, channels.ErrNoLinkedChat) {
		return false, nil
	}
	return err == nil, err
}

// SendDocument sends document to the chat that userID linked last, and returns the service's message id. Call it
// from a job, outside a transaction. It returns channels.ErrNoLinkedChat when there is no chat, and an error for
// which channels.IsRecipientRefusal is true when a retry would not help.
func (s *Service) SendDocument(ctx context.Context, userID uuid.UUID, document channels.OutgoingDocument) (string, error) {
	link, err := findUsableLink(ctx, s.runner.Pool, userID)
	if err != nil {
		return "", err
	}
	channel, err := getChannel(ctx, s.runner.Pool, link.ChannelID)
	if err != nil {
		return "", err
	}
	c, err := s.decryptChannel(channel)
	if err != nil {
		return "", err
	}

	messageID, err := s.newChatClient(c).SendDocument(ctx, link.ChatID, document)
	switch {
	case isConfigurationError(err):
		return "", errors.Join(err, s.recordFailure(ctx, c.ID, err, 1))
	case channels.IsRecipientRefusal(err) && c.Kind == api.ChannelKindTelegram:
		// The user has blocked the bot or deleted the account. WhatsApp's refusals can pass, so its link stays.
		return "", errors.Join(err, s.receiveEvents(ctx, c.ID, channels.Events{RevokedChatIDs: []string{link.ChatID}}))
	default:
		return messageID, err
	}
}

func findUsableLink(ctx context.Context, querier postgres.Querier, userID uuid.UUID) (db.FindUsableChatLinkRow, error) {
	params := db.FindUsableChatLinkParams{OrgID: access.GetScope(ctx).OrgID, UserID: userID}
	link, err := db.New(querier).FindUsableChatLink(ctx, params)
	if postgres.IsNoRows(err) {
		return link, channels.ErrNoLinkedChat
	}
	if err != nil {
		return link, fmt.Errorf("find chat link of user %s: %w", userID, err)
	}
	return link, nil
}

func storeDeliveryFailure(ctx context.Context, tx *command.Tx, channel db.Channel, failure channels.DeliveryFailure) error {
	isNew, err := insertSourceKey(ctx, tx, channel, failure.MessageID+" failed")
	if err != nil || !isNew {
		return err
	}
	return tx.EnqueueJob(
		ctx,
		deliveryFailureJob,
		deliveryFailurePayload{OrgID: channel.OrgID, ChannelID: channel.ID, Failure: failure},
	)
}

func (s *Service) reportDeliveryFailure(ctx context.Context, job jobs.Job) error {
	var payload deliveryFailurePayload
	if err := job.DecodePayload(&payload); err != nil {
		return err
	}
	ctx, err := s.runner.WithSystemScope(ctx, payload.OrgID)
	if err != nil {
		return err
	}

	failure := payload.Failure
	if cause := (&channels.Error{Code: failure.Code, Detail: failure.Detail}); isConfigurationError(cause) &&
		job.AttemptCount == 1 {
		if err := s.recordFailure(ctx, payload.ChannelID, cause, 1); err != nil {
			return err
		}
	}
	if s.handleDeliveryFailure == nil {
		return nil
	}
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		isKnown, err := s.handleDeliveryFailure(ctx, tx, failure)
		if err != nil {
			return err
		}
		if !isKnown {
			return fmt.Errorf("no record has message id %s", failure.MessageID)
		}
		return job.Finish(ctx, tx)
	})
}
