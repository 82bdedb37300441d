package intake

import (
	"cmp"
	"maps"
	"slices"

	api "hornero/api/channelsapi"
	"hornero/internal/platform/apperror"
)

const defaultIMAPPort = 993

// normalizeSettings keeps the settings that kind uses and fills in their defaults.
func normalizeSettings(kind api.ChannelKind, input api.ChannelSettings) api.ChannelSettings {
	switch kind {
	case api.ChannelKindEmail:
		return api.ChannelSettings{
			Host: input.Host, Port: cmp.Or(input.Port, defaultIMAPPort),
			Username: input.Username, Mailbox: cmp.Or(input.Mailbox, "INBOX"),
		}
	case api.ChannelKindWhatsapp:
		return api.ChannelSettings{
			PhoneNumberID:     input.PhoneNumberID,
			BusinessAccountID: input.BusinessAccountID,
			TemplateName:      cmp.Or(input.TemplateName, "recibo_de_sueldo"),
			TemplateLanguage:  cmp.Or(input.TemplateLanguage, "es_AR"),
			OmitsReplies:      input.OmitsReplies,
		}
	case api.ChannelKindTelegram:
		return api.ChannelSettings{UsesPolling: input.UsesPolling, OmitsReplies: input.OmitsReplies}
	default:
		return api.ChannelSettings{ClientID: input.ClientID}
	}
}

// applyInput gives c new settings and credentials. An empty credential keeps its value.
func (c *connection) applyInput(settings api.ChannelSettings, credentials api.ChannelCredentials) error {
	settings = normalizeSettings(c.Kind, settings)
	if settings.Host != c.Settings.Host || settings.Port != c.Settings.Port {
		// Otherwise an administrator could read the stored password by sending it to a server of their own.
		c.credentials.Password = ""
	}
	c.Settings = settings
	c.credentials = api.ChannelCredentials{
		Password:     cmp.Or(credentials.Password, c.credentials.Password),
		AccessToken:  cmp.Or(credentials.AccessToken, c.credentials.AccessToken),
		AppSecret:    cmp.Or(credentials.AppSecret, c.credentials.AppSecret),
		BotToken:     cmp.Or(credentials.BotToken, c.credentials.BotToken),
		ClientSecret: cmp.Or(credentials.ClientSecret, c.credentials.ClientSecret),
	}

	values := c.getRequiredValues()
	for _, field := range slices.Sorted(maps.Keys(values)) {
		if values[field] == "" {
			return apperror.InvalidField(field, "required", "%s is required for kind %s", field, c.Kind)
		}
	}
	return nil
}

// getRequiredValues returns, by request field, the values that the channel's kind needs.
func (c *connection) getRequiredValues() map[string]string {
	switch c.Kind {
	case api.ChannelKindEmail:
		return map[string]string{
			"settings.host":        c.Settings.Host,
			"settings.username":    c.Settings.Username,
			"credentials.password": c.credentials.Password,
		}
	case api.ChannelKindWhatsapp:
		return map[string]string{
			"settings.phone_number_id":     c.Settings.PhoneNumberID,
			"settings.business_account_id": c.Settings.BusinessAccountID,
			"credentials.access_token":     c.credentials.AccessToken,
			"credentials.app_secret":       c.credentials.AppSecret,
		}
	case api.ChannelKindTelegram:
		return map[string]string{"credentials.bot_token": c.credentials.BotToken}
	default:
		return map[string]string{
			"settings.client_id":        c.Settings.ClientID,
			"credentials.client_secret": c.credentials.ClientSecret,
		}
	}
}
