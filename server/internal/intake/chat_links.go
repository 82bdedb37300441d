package intake

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"

	api "hornero/api/channelsapi"
	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/channels/telegram"
	"hornero/internal/channels/whatsapp"
	"hornero/internal/command"
	"hornero/internal/intake/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/secrets"
)

const linkCodeLifetime = 15 * time.Minute

// linkCodePattern matches a whole message that is a code of secrets.GenerateCode, however it is typed.
var linkCodePattern = regexp.MustCompile(`(?i)^[2-9A-HJ-NP-Z]{5}[- ]?[2-9A-HJ-NP-Z]{5}$`)

// ListChatLinks handles GET /chat-links.
func (s *Service) ListChatLinks(
	ctx context.Context, _ api.ListChatLinksRequestObject,
) (api.ListChatLinksResponseObject, error) {
	scope := access.GetScope(ctx)
	rows, err := db.New(s.runner.Pool).ListMessengers(ctx, db.ListMessengersParams{OrgID: scope.OrgID, UserID: scope.UserID})
	if err != nil {
		return nil, fmt.Errorf("list messengers: %w", err)
	}

	items := make([]api.Messenger, len(rows))
	for index, row := range rows {
		kind := api.MessengerKind(row.Kind)
		items[index] = api.Messenger{Kind: kind, IsPaused: row.IsPaused}
		if row.LinkID != nil {
			items[index].Link = &api.ChatLink{
				ID: *row.LinkID, UserID: scope.UserID, Kind: kind, ChatName: *row.ChatName, LinkedAt: *row.LinkedAt,
			}
		}
	}
	return api.ListChatLinks200JSONResponse{Items: items}, nil
}

// CreateChatLinkCode handles POST /chat-links/codes.
func (s *Service) CreateChatLinkCode(
	ctx context.Context, request api.CreateChatLinkCodeRequestObject,
) (api.CreateChatLinkCodeResponseObject, error) {
	// A stored response would hold the code, so a repeated request gets a new one.
	ctx, kind := command.WithoutIdempotentRequest(ctx), request.Body.Kind
	result, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.ChatLinkCode, error) {
		channel, err := db.New(tx).FindLinkChannel(ctx, db.FindLinkChannelParams{
			OrgID: tx.Scope.OrgID, Kind: api.ChannelKind(kind), CompanyIDs: tx.Scope.CompanyIDs,
		})
		if postgres.IsNoRows(err) {
			return api.ChatLinkCode{}, apperror.Conflict("messenger_unavailable", "organization has no active %s channel", kind)
		}
		if err != nil {
			return api.ChatLinkCode{}, fmt.Errorf("find %s channel: %w", kind, err)
		}

		code := generateLinkCode(channel, tx.Now)
		return code, db.New(tx).UpsertLinkCode(ctx, db.UpsertLinkCodeParams{
			OrgID: tx.Scope.OrgID, UserID: tx.Scope.UserID, Kind: string(kind), ChannelID: channel.ID,
			CodeHash: secrets.HashCode(code.Code), ExpiresAt: code.ExpiresAt,
		})
	})
	return api.CreateChatLinkCode201JSONResponse(result), err
}

// DeleteChatLink handles DELETE /chat-links/{id}.
func (s *Service) DeleteChatLink(
	ctx context.Context, request api.DeleteChatLinkRequestObject,
) (api.DeleteChatLinkResponseObject, error) {
	return api.DeleteChatLink204Response{}, command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		link, err := db.New(tx).DeleteOwnChatLink(ctx, db.DeleteOwnChatLinkParams{
			ID: request.ID, OrgID: tx.Scope.OrgID, UserID: tx.Scope.UserID,
		})
		if err != nil {
			return postgres.WrapLookupError(err, commonapi.EntityChatLink, request.ID)
		}
		recordLinkChange(tx, commonapi.VerbDelete, link)
		return nil
	})
}

func generateLinkCode(channel db.Channel, now time.Time) api.ChatLinkCode {
	buildChatURL := telegram.BuildChatURL
	if channel.Kind == api.ChannelKindWhatsapp {
		buildChatURL = whatsapp.BuildChatURL
	}
	code := secrets.GenerateCode()
	return api.ChatLinkCode{
		Kind: api.MessengerKind(channel.Kind), Code: code, Account: channel.AccountName,
		URL: buildChatURL(channel.AccountName, code), ExpiresAt: now.Add(linkCodeLifetime),
	}
}

// findLinkCodeHash returns nil when text is not a link code.
func findLinkCodeHash(text string) []byte {
	if text = strings.TrimSpace(text); linkCodePattern.MatchString(text) {
		return secrets.HashCode(text)
	}
	return nil
}

// linkChat redeems the code of message, and returns the reply.
func linkChat(ctx context.Context, tx *command.Tx, message pendingMessage) (reply string, err error) {
	channel, content := message.channel, message.content
	userID, err := db.New(tx).RedeemLinkCode(ctx, db.RedeemLinkCodeParams{
		CodeHash: content.LinkCodeHash, ChannelID: channel.ID, Now: tx.Now,
	})
	if postgres.IsNoRows(err) {
		return replyInvalidCode, nil
	}
	if err != nil {
		return "", fmt.Errorf("redeem link code: %w", err)
	}

	link, err := db.New(tx).UpsertChatLink(ctx, db.UpsertChatLinkParams{
		ID: postgres.NewID(), OrgID: channel.OrgID, UserID: userID, Kind: string(channel.Kind), ChannelID: channel.ID,
		ChatID: content.ChatID, ChatName: content.SenderName, LinkedAt: tx.Now,
	})
	if err != nil {
		return "", fmt.Errorf("link chat of user %s: %w", userID, err)
	}
	recordLinkChange(tx, commonapi.VerbCreate, link)
	return replyLinked, nil
}

func unlinkChats(ctx context.Context, tx *command.Tx, channelID uuid.UUID, chatIDs []string) error {
	if len(chatIDs) == 0 {
		return nil
	}
	links, err := db.New(tx).DeleteLinksOfChats(ctx, db.DeleteLinksOfChatsParams{ChannelID: channelID, Chats: chatIDs})
	if err != nil {
		return fmt.Errorf("delete chat links of channel %s: %w", channelID, err)
	}
	for _, link := range links {
		recordLinkChange(tx, commonapi.VerbDelete, link)
	}
	return nil
}

func recordLinkChange(tx *command.Tx, verb commonapi.Verb, link db.ChatLink) {
	change := command.Change{
		Entity: commonapi.EntityChatLink, Verb: verb, EntityID: link.ID, Label: link.ChatName, OwnerIDs: []uuid.UUID{link.UserID},
	}
	record := api.ChatLink{
		ID: link.ID, UserID: link.UserID, Kind: api.MessengerKind(link.Kind), ChatName: link.ChatName, LinkedAt: link.LinkedAt,
	}
	if verb == commonapi.VerbDelete {
		change.Before = record
	} else {
		change.After = record
	}
	tx.RecordChange(change)
}
