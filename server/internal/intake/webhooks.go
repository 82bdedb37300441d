package intake

import (
	"context"
	"crypto/subtle"
	"fmt"
	"io"
	"net/http"

	"github.com/google/uuid"

	api "hornero/api/channelsapi"
	"hornero/api/commonapi"
	"hornero/internal/channels"
	"hornero/internal/channels/telegram"
	"hornero/internal/channels/whatsapp"
	"hornero/internal/intake/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

const maxWebhookSize = 3 << 20

// VerifyWhatsAppWebhook handles GET /webhooks/whatsapp/{id}.
func (s *Service) VerifyWhatsAppWebhook(
	ctx context.Context, request api.VerifyWhatsAppWebhookRequestObject,
) (api.VerifyWhatsAppWebhookResponseObject, error) {
	if !s.matchesWebhookToken(request.ID, request.Params.HubVerifyToken) {
		return nil, apperror.Forbidden("hub.verify_token does not match")
	}
	_, err := s.getWebhookChannel(ctx, request.ID, api.ChannelKindWhatsapp)
	return api.VerifyWhatsAppWebhook200TextResponse(request.Params.HubChallenge), err
}

// ReceiveWhatsAppWebhook handles POST /webhooks/whatsapp/{id}. A Meta app has one webhook for all of its numbers,
// so each event goes to the channel of its own number, provided that the request is signed for that channel too.
func (s *Service) ReceiveWhatsAppWebhook(
	ctx context.Context, request api.ReceiveWhatsAppWebhookRequestObject,
) (api.ReceiveWhatsAppWebhookResponseObject, error) {
	channel, err := s.getWebhookChannel(ctx, request.ID, api.ChannelKindWhatsapp)
	if err != nil {
		return nil, err
	}
	body, err := readWebhookBody(request.Body)
	if err != nil {
		return nil, err
	}
	signature := optional.GetOr(request.Params.XHubSignature256, "")
	if !s.isSignedFor(channel, body, signature) {
		return nil, apperror.Forbidden("X-Hub-Signature-256 does not match the body")
	}
	eventsByNumber, err := whatsapp.ParseWebhook(body)
	if err != nil {
		return nil, apperror.Invalid("validation_failed", "%v", err)
	}

	for numberID, events := range eventsByNumber {
		params := db.GetChannelByAccountParams{Kind: api.ChannelKindWhatsapp, AccountID: numberID}
		target, err := db.New(s.runner.Pool).GetChannelByAccount(ctx, params)
		if err != nil && !postgres.IsNoRows(err) {
			return nil, fmt.Errorf("load channel of phone number: %w", err)
		}
		if err == nil && s.isSignedFor(target, body, signature) {
			if err := s.receiveWebhookEvents(ctx, target, events); err != nil {
				return nil, err
			}
		}
	}
	return api.ReceiveWhatsAppWebhook200Response{}, nil
}

// ReceiveTelegramWebhook handles POST /webhooks/telegram/{id}.
func (s *Service) ReceiveTelegramWebhook(
	ctx context.Context, request api.ReceiveTelegramWebhookRequestObject,
) (api.ReceiveTelegramWebhookResponseObject, error) {
	if !s.matchesWebhookToken(request.ID, optional.GetOr(request.Params.XTelegramBotAPISecretToken, "")) {
		return nil, apperror.Forbidden("X-Telegram-Bot-Api-Secret-Token does not match")
	}
	channel, err := s.getWebhookChannel(ctx, request.ID, api.ChannelKindTelegram)
	if err != nil {
		return nil, err
	}
	body, err := readWebhookBody(request.Body)
	if err != nil {
		return nil, err
	}
	events, err := telegram.ParseWebhook(body)
	if err != nil {
		return nil, apperror.Invalid("validation_failed", "%v", err)
	}
	return api.ReceiveTelegramWebhook200Response{}, s.receiveWebhookEvents(ctx, channel, events)
}

func (s *Service) receiveWebhookEvents(ctx context.Context, channel db.Channel, events channels.Events) error {
	ctx, err := s.runner.WithSystemScope(ctx, channel.OrgID)
	if err != nil {
		return err
	}
	return s.receiveEvents(ctx, channel.ID, events)
}

func (s *Service) getWebhookChannel(ctx context.Context, id uuid.UUID, kind api.ChannelKind) (db.Channel, error) {
	channel, err := db.New(s.runner.Pool).GetWebhookChannel(ctx, db.GetWebhookChannelParams{ID: id, Kind: kind})
	return channel, postgres.WrapLookupError(err, commonapi.EntityChannel, id)
}

func (s *Service) matchesWebhookToken(channelID uuid.UUID, token string) bool {
	return subtle.ConstantTimeCompare([]byte(token), []byte(s.deriveWebhookToken(channelID))) == 1
}

func (s *Service) isSignedFor(channel db.Channel, body []byte, signature string) bool {
	c, err := s.decryptChannel(channel)
	return err == nil && whatsapp.VerifySignature(body, signature, c.credentials.AppSecret)
}

func readWebhookBody(reader io.Reader) ([]byte, error) {
	body, err := io.ReadAll(io.LimitReader(reader, maxWebhookSize+1))
	if err != nil {
		return nil, apperror.New(http.StatusRequestTimeout, "timeout", "read request body: %v", err)
	}
	if len(body) > maxWebhookSize {
		return nil, apperror.New(http.StatusRequestEntityTooLarge, "body_too_large", "webhook body exceeds the limit of 3 MB")
	}
	return body, nil
}
