package intake

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"

	api "hornero/api/channelsapi"
	"hornero/internal/channels"
	"hornero/internal/channels/mercadolibre"
	"hornero/internal/command"
	"hornero/internal/intake/db"
)

const (
	// purchaseRecheckAge is how long after a purchase its seller may still upload or replace the invoice.
	purchaseRecheckAge = 60 * 24 * time.Hour
	feePollInterval    = 24 * time.Hour
	refreshTimeout     = 30 * time.Second
)

var errNotAuthorized = channels.NewError(api.ChannelFailureAuthorizationRequired, "account has no valid refresh token")

type marketplaceCursor struct {
	FeesPolledAt time.Time `json:"fees_polled_at"`
}

func (s *Service) pollMarketplace(ctx context.Context, c connection) error {
	var cursor marketplaceCursor
	if err := json.Unmarshal(c.PollCursor, &cursor); err != nil {
		return fmt.Errorf("decode cursor of channel %s: %w", c.ID, err)
	}
	client, err := s.signInToMarketplace(ctx, c)
	if err != nil {
		return err
	}

	now := s.runner.Now()
	purchases, err := client.ListPurchaseInvoices(ctx, c.AccountID, now.Add(-purchaseRecheckAge))
	err = errors.Join(err, s.receiveEvents(ctx, c.ID, channels.Events{Messages: purchases}))
	if err != nil || now.Sub(cursor.FeesPolledAt) < feePollInterval {
		return err
	}

	fees, err := client.ListFeeInvoices(ctx)
	err = errors.Join(err, s.receiveEvents(ctx, c.ID, channels.Events{Messages: fees.Messages}))
	if err != nil || fees.IsPartial {
		return err
	}
	return storePollCursor(ctx, s.runner.Pool, c.Channel, marketplaceCursor{FeesPolledAt: now})
}

// signInToMarketplace returns a client whose access token the service has just accepted or issued.
func (s *Service) signInToMarketplace(ctx context.Context, c connection) (mercadolibre.Client, error) {
	token := s.decryptToken(c.Channel)
	if token.Valid() {
		client := s.newMarketplaceClient(token)
		if _, err := client.GetAccount(ctx); channels.GetFailure(err) != api.ChannelFailureCredentialsRejected {
			return client, err
		}
	}

	token, err := s.refreshToken(ctx, c, token.AccessToken)
	if err != nil {
		return mercadolibre.Client{}, err
	}
	if token == nil {
		return mercadolibre.Client{}, errNotAuthorized
	}
	return s.newMarketplaceClient(token), nil
}

// refreshToken replaces staleAccessToken, and returns nil when the account must be authorized again.
// A refresh token works once, so the call is made under the channel's lock and survives the end of ctx.
func (s *Service) refreshToken(ctx context.Context, c connection, staleAccessToken string) (*oauth2.Token, error) {
	ctx = context.WithoutCancel(ctx)
	return command.Run(ctx, s.runner, func(tx *command.Tx) (*oauth2.Token, error) {
		channel, err := lockChannel(ctx, tx, c.ID)
		if err != nil {
			return nil, err
		}
		token := s.decryptToken(channel)
		if token.RefreshToken == "" {
			return nil, eraseToken(ctx, tx, c.ID)
		}
		if token.AccessToken != staleAccessToken {
			return token, nil // Another worker has refreshed it.
		}

		requestContext, cancel := context.WithTimeout(ctx, refreshTimeout)
		defer cancel()
		token, err = s.newApplication(ctx, c).RefreshToken(requestContext, token.RefreshToken)
		if channels.GetFailure(err) == api.ChannelFailureAuthorizationRequired {
			return nil, eraseToken(ctx, tx, c.ID)
		}
		if err != nil {
			return nil, err
		}
		return token, s.storeToken(ctx, tx, c.ID, token)
	})
}

// decryptToken returns an empty token when the channel has none that the current SECRET_KEY can read.
func (s *Service) decryptToken(channel db.Channel) *oauth2.Token {
	var token oauth2.Token
	if err := s.decryptJSON(channel.ID, channel.EncryptedToken, &token); err != nil {
		return &oauth2.Token{}
	}
	return &token
}

func (s *Service) storeToken(ctx context.Context, tx *command.Tx, channelID uuid.UUID, token *oauth2.Token) error {
	encrypted, err := s.encryptJSON(channelID, token)
	if err != nil {
		return err
	}
	return db.New(tx).UpdateToken(ctx, db.UpdateTokenParams{ID: channelID, EncryptedToken: encrypted})
}

func eraseToken(ctx context.Context, tx *command.Tx, channelID uuid.UUID) error {
	return db.New(tx).UpdateToken(ctx, db.UpdateTokenParams{ID: channelID})
}

func (s *Service) newMarketplaceClient(token *oauth2.Token) mercadolibre.Client {
	return mercadolibre.Client{Endpoint: s.options.MercadoLibre, AccessToken: token.AccessToken}
}

func (s *Service) newApplication(ctx context.Context, c connection) mercadolibre.Application {
	return mercadolibre.Application{
		Endpoint: s.options.MercadoLibre, RedirectURL: getCallbackURL(ctx, c.Channel),
		ClientID: c.Settings.ClientID, ClientSecret: c.credentials.ClientSecret,
	}
}
