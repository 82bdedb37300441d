package intake

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	api "hornero/api/channelsapi"
	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/intake/db"
	"hornero/internal/platform/live"
	"hornero/internal/platform/pagination"
)

// ListChannels handles GET /channels.
func (s *Service) ListChannels(
	ctx context.Context, request api.ListChannelsRequestObject,
) (api.ListChannelsResponseObject, error) {
	page, err := pagination.ParseByID(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListChannels(ctx, db.ListChannelsParams{
		CompanyIDs: access.GetScope(ctx).FilterCompanies(request.Params.CompanyID), AfterID: page.After, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list channels: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows,
		func(row db.Channel) api.Channel { return s.buildResponse(ctx, row) },
		func(row db.Channel) uuid.UUID { return row.ID },
	)
	return api.ListChannels200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetChannel handles GET /channels/{id}.
func (s *Service) GetChannel(
	ctx context.Context, request api.GetChannelRequestObject,
) (api.GetChannelResponseObject, error) {
	response, err := s.loadResponse(ctx, request.ID)
	return api.GetChannel200JSONResponse(response), err
}

func (s *Service) loadResponse(ctx context.Context, id uuid.UUID) (api.Channel, error) {
	channel, err := getChannel(ctx, s.runner.Pool, id)
	return s.buildResponse(ctx, channel), err
}

// buildResponse adds to mapChannel what the administrator copies to the service, which is not audited.
func (s *Service) buildResponse(ctx context.Context, channel db.Channel) api.Channel {
	response := mapChannel(channel)
	if getCallbackPath(channel) != "" {
		response.CallbackURL = new(getCallbackURL(ctx, channel))
	}
	if channel.Kind == api.ChannelKindWhatsapp {
		response.VerifyToken = new(s.deriveWebhookToken(channel.ID))
	}
	return response
}

func mapChannel(channel db.Channel) api.Channel {
	return api.Channel{
		ID:                 channel.ID,
		CompanyID:          channel.CompanyID,
		Kind:               channel.Kind,
		Account:            channel.AccountName,
		Status:             getStatus(channel),
		Settings:           channel.Settings,
		ServesAllCompanies: len(channel.CandidateCompanyIDs) > 0,
		LastMessageAt:      channel.LastMessageAt,
		LastSender:         channel.LastSender,
		LastError:          channel.LastError,
		Version:            channel.Version,
	}
}

func getStatus(channel db.Channel) api.ChannelStatus {
	switch {
	case channel.IsPaused:
		return api.ChannelStatusPaused
	case isAwaitingAuthorization(channel):
		return api.ChannelStatusAwaitingAuthorization
	case channel.IsFailing:
		return api.ChannelStatusFailing
	default:
		return api.ChannelStatusActive
	}
}

func isAwaitingAuthorization(channel db.Channel) bool {
	return channel.Kind == api.ChannelKindMarketplace && channel.EncryptedToken == nil
}

func recordChannelChange(tx *command.Tx, verb commonapi.Verb, channel db.Channel, before, after any) {
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityChannel, Verb: verb, EntityID: channel.ID, CompanyID: channel.CompanyID,
		Label: getLabel(channel), Before: before, After: after,
	})
}

func publishChannelEvent(tx *command.Tx, channel db.Channel) {
	tx.PublishEvent(live.Event{CompanyID: channel.CompanyID, Entity: commonapi.EntityChannel})
}
