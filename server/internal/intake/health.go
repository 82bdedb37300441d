package intake

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	api "hornero/api/channelsapi"
	"hornero/api/commonapi"
	"hornero/api/notificationsapi"
	"hornero/internal/channels"
	"hornero/internal/command"
	"hornero/internal/files"
	"hornero/internal/intake/db"
	"hornero/internal/notifications"
)

// maxTransientFailureCount consecutive failures mark a channel as failing, whatever their cause.
const maxTransientFailureCount = 3

// configurationFailures last until an administrator acts, so one is enough to mark a channel as failing.
var configurationFailures = []api.ChannelFailure{
	api.ChannelFailureCredentialsRejected, api.ChannelFailureServicePermissionDenied, api.ChannelFailureHostForbidden,
	api.ChannelFailureMailboxMissing, api.ChannelFailureTemplateRejected, api.ChannelFailureAuthorizationRequired,
}

func isConfigurationError(err error) bool {
	return slices.Contains(configurationFailures, channels.GetFailure(err))
}

// TestChannel handles POST /channels/{id}/test.
func (s *Service) TestChannel(
	ctx context.Context, request api.TestChannelRequestObject,
) (api.TestChannelResponseObject, error) {
	response, err := s.checkChannel(ctx, request.ID)
	return api.TestChannel200JSONResponse(response), err
}

// checkChannel activates the channel, records the outcome and returns the channel.
func (s *Service) checkChannel(ctx context.Context, id uuid.UUID) (api.Channel, error) {
	// A check is safe to repeat, and commits several times.
	ctx = command.WithoutIdempotentRequest(ctx)
	channel, err := getChannel(ctx, s.runner.Pool, id)
	if err != nil || isAwaitingAuthorization(channel) {
		return s.buildResponse(ctx, channel), err
	}

	if cause := s.activateChannel(ctx, channel); cause != nil {
		err = s.recordFailure(ctx, id, cause, 1)
	} else {
		err = command.Execute(ctx, s.runner, func(tx *command.Tx) error { return resumePolling(ctx, tx, channel) })
	}
	if err != nil {
		return api.Channel{}, err
	}
	return s.loadResponse(ctx, id)
}

func resumePolling(ctx context.Context, tx *command.Tx, channel db.Channel) error {
	if err := db.New(tx).SchedulePoll(ctx, db.SchedulePollParams{ID: channel.ID}); err != nil {
		return fmt.Errorf("schedule poll of channel %s: %w", channel.ID, err)
	}
	return clearFailures(ctx, tx, channel)
}

// clearFailures also resumes the messages that a configuration error has held back.
func clearFailures(ctx context.Context, tx *command.Tx, channel db.Channel) error {
	rowCount, err := db.New(tx).ClearFailures(ctx, channel.ID)
	if err != nil || rowCount == 0 {
		return err
	}
	publishChannelEvent(tx, channel)
	return enqueuePendingMessages(ctx, tx, channel.ID)
}

// recordFailure stores cause as the channel's last error. The channel starts failing, and its administrators are
// notified, at a configuration error or at failureLimit consecutive failures. A cause that is not a service's
// error is returned unchanged.
func (s *Service) recordFailure(ctx context.Context, id uuid.UUID, cause error, failureLimit int) error {
	serviceError, ok := errors.AsType[*channels.Error](cause)
	if !ok {
		return cause
	}
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		channel, err := lockChannel(ctx, tx, id)
		if err != nil {
			return err
		}
		isFailing := channel.IsFailing || isConfigurationError(cause) || channel.ConsecutiveFailureCount+1 >= failureLimit
		lastError := &api.ChannelError{Code: serviceError.Code, Detail: files.SanitizeText(serviceError.Detail), At: tx.Now}
		params := db.RecordFailureParams{ID: id, LastError: lastError, IsFailing: isFailing}
		if err := db.New(tx).RecordFailure(ctx, params); err != nil {
			return fmt.Errorf("record failure of channel %s: %w", id, err)
		}
		publishChannelEvent(tx, channel)

		if channel.IsFailing || !isFailing {
			return nil
		}
		return notifications.Send(ctx, tx, notifications.Notification{
			Kind: notificationsapi.NotificationKindChannelFailing, Entity: commonapi.EntityChannel, EntityID: id,
			CompanyID: channel.CompanyID, Permission: commonapi.PermissionChannelsManage, Label: getLabel(channel),
		})
	})
}
