package intake

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"fmt"
	"strings"
	"time"

	api "hornero/api/channelsapi"
	"hornero/api/commonapi"
	"hornero/internal/command"
	"hornero/internal/intake/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/secrets"
)

const authorizationLifetime = 30 * time.Minute

const authorizationPage = `<!doctype html><html lang="es"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>Hornero</title>
<body style="font: 17px sans-serif; margin: 48px 24px; text-align: center">
<h1 style="color: #1f3a89">Hornero</h1><p>%s</p></body></html>`

// The outcomes that authorizationPage shows.
const (
	outcomeAuthorized = "Mercado Libre quedó conectado. Ya podés volver a la app."
	outcomeExpired    = "Este enlace venció o ya se usó. Volvé a la app y tocá Autorizar."
	outcomeDenied     = "No se dio el permiso. Volvé a la app y autorizá con la cuenta principal."
	outcomeDuplicate  = "Esa cuenta de Mercado Libre ya está conectada en otro canal."
	outcomeFailed     = "No pudimos completar la conexión. Volvé a la app para ver el error."
)

// AuthorizeChannel handles POST /channels/{id}/authorize.
func (s *Service) AuthorizeChannel(
	ctx context.Context, request api.AuthorizeChannelRequestObject,
) (api.AuthorizeChannelResponseObject, error) {
	// A stored response would hold the state, so a repeated request gets a new one.
	ctx, state := command.WithoutIdempotentRequest(ctx), rand.Text()
	channel, err := command.Run(ctx, s.runner, func(tx *command.Tx) (db.Channel, error) {
		channel, err := lockChannel(ctx, tx, request.ID)
		if err != nil {
			return channel, err
		}
		if channel.Kind != api.ChannelKindMarketplace {
			return channel, apperror.Conflict("wrong_status", "channel of kind %s needs no authorization", channel.Kind)
		}
		return channel, db.New(tx).StartAuthorization(ctx, db.StartAuthorizationParams{
			ID: channel.ID, StateHash: secrets.HashToken(state), ExpiresAt: tx.Now.Add(authorizationLifetime),
		})
	})
	if err != nil {
		return nil, err
	}
	application := s.newApplication(ctx, connection{Channel: channel})
	return api.AuthorizeChannel200JSONResponse{URL: application.BuildAuthorizationURL(state, s.deriveVerifier(state))}, nil
}

// CompleteAuthorization handles GET /oauth/mercadolibre.
func (s *Service) CompleteAuthorization(
	ctx context.Context, request api.CompleteAuthorizationRequestObject,
) (api.CompleteAuthorizationResponseObject, error) {
	outcome, err := s.redeemAuthorization(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	return api.CompleteAuthorization200TextHTMLResponse{Body: strings.NewReader(fmt.Sprintf(authorizationPage, outcome))}, nil
}

func (s *Service) redeemAuthorization(ctx context.Context, params api.CompleteAuthorizationParams) (string, error) {
	channel, err := command.Run(ctx, s.runner, func(tx *command.Tx) (db.Channel, error) {
		return db.New(tx).RedeemAuthorizationState(ctx, db.RedeemAuthorizationStateParams{
			StateHash: secrets.HashToken(params.State), Now: tx.Now,
		})
	})
	switch {
	case postgres.IsNoRows(err):
		return outcomeExpired, nil
	case err != nil:
		return "", fmt.Errorf("redeem authorization state: %w", err)
	case params.Code == nil:
		return outcomeDenied, nil
	}

	if ctx, err = s.runner.WithSystemScope(ctx, channel.OrgID); err != nil {
		return "", err
	}
	switch err := s.connectAccount(ctx, channel, *params.Code, s.deriveVerifier(params.State)); {
	case err == nil:
		return outcomeAuthorized, nil
	case apperror.GetCode(err) == "channel_already_connected":
		return outcomeDuplicate, nil
	default:
		return outcomeFailed, s.recordFailure(ctx, channel.ID, err, 1)
	}
}

func (s *Service) connectAccount(ctx context.Context, channel db.Channel, code, verifier string) error {
	c, err := s.decryptChannel(channel)
	if err != nil {
		return err
	}
	token, err := s.newApplication(ctx, c).ExchangeCode(ctx, code, verifier)
	if err != nil {
		return err
	}
	account, err := s.newMarketplaceClient(token).GetAccount(ctx)
	if err != nil {
		return err
	}

	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		if err := s.storeToken(ctx, tx, c.ID, token); err != nil {
			return err
		}
		if err := resumePolling(ctx, tx, channel); err != nil {
			return err
		}
		after, err := storeAccount(ctx, tx, c.ID, account)
		if err != nil {
			return err
		}
		recordChannelChange(tx, commonapi.VerbUpdate, after, mapChannel(channel), mapChannel(after))
		return nil
	})
}

// deriveVerifier returns the PKCE verifier that belongs to state, which therefore needs no storage.
func (s *Service) deriveVerifier(state string) string {
	return hex.EncodeToString(secrets.DeriveKey(s.secretKey, "pkce:"+state))
}
