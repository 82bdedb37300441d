package intake

import (
	"cmp"
	"context"
	"encoding/hex"
	"strings"
	"time"

	"github.com/google/uuid"

	api "hornero/api/channelsapi"
	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/channels"
	"hornero/internal/channels/telegram"
	"hornero/internal/channels/whatsapp"
	"hornero/internal/command"
	"hornero/internal/intake/db"
	"hornero/internal/platform/origin"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/secrets"
)

// signInTimeout bounds a call to a service for which a user is waiting.
const signInTimeout = 12 * time.Second

// connection is a channel with its decrypted credentials.
type connection struct {
	db.Channel
	credentials api.ChannelCredentials
}

// chatClient is what WhatsApp and Telegram have in common.
type chatClient interface {
	GetAccount(ctx context.Context) (channels.Account, error)
	DownloadFile(ctx context.Context, fileID string) ([]byte, error)
	SendText(ctx context.Context, chatID, text string) error
	SendDocument(ctx context.Context, chatID string, document channels.OutgoingDocument) (messageID string, err error)
}

func getChannel(ctx context.Context, querier postgres.Querier, id uuid.UUID) (db.Channel, error) {
	channel, err := db.New(querier).GetChannel(ctx, db.GetChannelParams{ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs})
	return channel, postgres.WrapLookupError(err, commonapi.EntityChannel, id)
}

func lockChannel(ctx context.Context, tx *command.Tx, id uuid.UUID) (db.Channel, error) {
	channel, err := db.New(tx).LockChannel(ctx, db.LockChannelParams{ID: id, CompanyIDs: tx.Scope.CompanyIDs})
	return channel, postgres.WrapLookupError(err, commonapi.EntityChannel, id)
}

// decryptChannel reports a changed SECRET_KEY as rejected credentials, since entering them again fixes both.
func (s *Service) decryptChannel(channel db.Channel) (connection, error) {
	result := connection{Channel: channel}
	if err := s.decryptJSON(channel.ID, channel.EncryptedCredentials, &result.credentials); err != nil {
		return result, channels.NewError(api.ChannelFailureCredentialsRejected, "%v", err)
	}
	return result, nil
}

func (s *Service) newChatClient(c connection) chatClient {
	if c.Kind == api.ChannelKindWhatsapp {
		return s.newWhatsAppClient(c)
	}
	return s.newTelegramClient(c)
}

func (s *Service) newWhatsAppClient(c connection) whatsapp.Client {
	return whatsapp.Client{
		Endpoint:          s.options.WhatsApp,
		AccessToken:       c.credentials.AccessToken,
		PhoneNumberID:     c.Settings.PhoneNumberID,
		BusinessAccountID: c.Settings.BusinessAccountID,
		TemplateName:      c.Settings.TemplateName,
		TemplateLanguage:  c.Settings.TemplateLanguage,
	}
}

func (s *Service) newTelegramClient(c connection) telegram.Client {
	return telegram.Client{BaseURL: s.options.TelegramURL, Token: c.credentials.BotToken}
}

// identifyAccount signs in with the credentials. A marketplace account is identified by its authorization instead.
func (s *Service) identifyAccount(ctx context.Context, c connection) (channels.Account, error) {
	ctx, cancel := context.WithTimeout(ctx, signInTimeout)
	defer cancel()

	switch c.Kind {
	case api.ChannelKindMarketplace:
		return channels.Account{ID: c.AccountID, Name: c.AccountName}, nil
	case api.ChannelKindEmail:
		mailbox, err := s.openMailbox(ctx, c)
		if err != nil {
			return channels.Account{}, err
		}
		mailbox.Close()
		id := strings.ToLower(c.Settings.Host + "/" + c.Settings.Username + "/" + c.Settings.Mailbox)
		return channels.Account{ID: id, Name: c.Settings.Username}, nil
	default:
		return s.newChatClient(c).GetAccount(ctx)
	}
}

// activateChannel proves that the service takes the credentials, and tells it where to deliver messages.
func (s *Service) activateChannel(ctx context.Context, channel db.Channel) error {
	c, err := s.decryptChannel(channel)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, signInTimeout)
	defer cancel()

	switch {
	case c.Kind == api.ChannelKindEmail:
		_, err = s.identifyAccount(ctx, c)
	case c.Kind == api.ChannelKindMarketplace:
		_, err = s.signInToMarketplace(ctx, c)
	case c.Kind == api.ChannelKindWhatsapp:
		err = s.newWhatsAppClient(c).SubscribeApp(ctx)
	case c.Settings.UsesPolling:
		err = s.newTelegramClient(c).DeleteWebhook(ctx)
	default:
		err = s.newTelegramClient(c).SetWebhook(ctx, getCallbackURL(ctx, channel), s.deriveWebhookToken(c.ID))
	}
	return err
}

// deriveWebhookToken returns WhatsApp's verify token or Telegram's secret token.
func (s *Service) deriveWebhookToken(channelID uuid.UUID) string {
	return hex.EncodeToString(secrets.DeriveKey(s.secretKey, "webhook:"+channelID.String())[:16])
}

func getCallbackURL(ctx context.Context, channel db.Channel) string {
	return origin.FromContext(ctx).PublicURL + getCallbackPath(channel)
}

// getCallbackPath returns "" for a channel whose service never calls the server.
func getCallbackPath(channel db.Channel) string {
	switch {
	case channel.Kind == api.ChannelKindMarketplace:
		return "/oauth/mercadolibre"
	case channel.Kind == api.ChannelKindEmail || channel.Settings.UsesPolling:
		return ""
	default:
		return "/webhooks/" + string(channel.Kind) + "/" + channel.ID.String()
	}
}

func isMessenger(kind api.ChannelKind) bool {
	return api.MessengerKind(kind).Valid()
}

// getLabel returns the channel's name in audit events and notifications.
func getLabel(channel db.Channel) string {
	return cmp.Or(channel.AccountName, "Mercado Libre")
}
