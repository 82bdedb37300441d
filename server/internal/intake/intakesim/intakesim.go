// Package intakesim starts the four channel simulators for the dev server and the tests.
package intakesim

import (
	"strings"
	"time"

	api "hornero/api/channelsapi"
	"hornero/internal/channels/mercadolibre"
	"hornero/internal/channels/sim/emailsim"
	"hornero/internal/channels/sim/mercadolibresim"
	"hornero/internal/channels/sim/telegramsim"
	"hornero/internal/channels/sim/whatsappsim"
	"hornero/internal/channels/sim/wire"
	"hornero/internal/channels/whatsapp"
	"hornero/internal/intake"
)

// Simulators holds one simulator of each service.
type Simulators struct {
	Email        *emailsim.Server
	WhatsApp     *whatsappsim.Server
	Telegram     *telegramsim.Server
	MercadoLibre *mercadolibresim.Server
}

// Account is the simulated side of a channel.
type Account interface {
	DeliverMessage(inbound wire.Inbound) error
}

// Messenger is the simulated side of a WhatsApp or Telegram channel.
type Messenger interface {
	Account
	RepeatDelivery() error
	ListMessages(chatID string) []wire.Outbound
	FailNextSend(isPermanent bool)
}

// StartSimulators starts them on free loopback ports, until the process ends.
func StartSimulators() *Simulators {
	return &Simulators{
		Email:        emailsim.StartServer(),
		WhatsApp:     whatsappsim.StartServer(),
		Telegram:     telegramsim.StartServer(),
		MercadoLibre: mercadolibresim.StartServer(),
	}
}

// BuildOptions returns the options with which the server calls the simulators and polls them each pollInterval.
func (s *Simulators) BuildOptions(pollInterval time.Duration) intake.Options {
	return intake.Options{
		MailDialer:   s.Email,
		WhatsApp:     whatsapp.Endpoint{GraphURL: s.WhatsApp.URL, MediaURL: s.WhatsApp.URL},
		TelegramURL:  s.Telegram.URL,
		MercadoLibre: mercadolibre.Endpoint{APIURL: s.MercadoLibre.URL, AuthorizationURL: s.MercadoLibre.URL + "/authorization"},
		Timing: intake.Timing{
			SchedulePeriod:       pollInterval,
			MailboxInterval:      pollInterval,
			MarketplaceInterval:  pollInterval,
			WebhookCheckInterval: time.Minute,
		},
	}
}

// GetAccount returns the account of channel. For WhatsApp it also sets the webhook, as the operator would.
func (s *Simulators) GetAccount(channel api.Channel) Account {
	switch channel.Kind {
	case api.ChannelKindEmail:
		return s.Email.GetAccount(channel.Account)
	case api.ChannelKindWhatsapp:
		number := s.WhatsApp.GetAccount(channel.Settings.PhoneNumberID)
		number.SetWebhook(*channel.CallbackURL)
		return number
	case api.ChannelKindTelegram:
		return s.Telegram.GetAccount(strings.TrimPrefix(channel.Account, "@"))
	default:
		return s.MercadoLibre.GetAccount(channel.Settings.ClientID)
	}
}
