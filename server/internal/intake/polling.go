package intake

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	api "hornero/api/channelsapi"
	"hornero/internal/command"
	"hornero/internal/intake/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/postgres"
)

const (
	// longPollDuration is how long one job keeps asking Telegram for updates.
	longPollDuration = 5 * time.Minute
	pollTimeout      = 20 * time.Minute
	// pollLease keeps a second poll from starting. It matters only when a job has crashed on each attempt.
	pollLease = 30 * time.Minute
)

// schedulePolls gives a poll job to each channel that is due and has none.
func (s *Service) schedulePolls(ctx context.Context, _ jobs.Job) error {
	dueChannels, err := db.New(s.runner.Pool).ListDueChannels(ctx)
	if err != nil {
		return fmt.Errorf("list due channels: %w", err)
	}
	for _, channel := range dueChannels {
		if err := s.enqueuePoll(ctx, channel.OrgID, channel.ID); err != nil {
			return fmt.Errorf("enqueue poll of channel %s: %w", channel.ID, err)
		}
	}
	return nil
}

func (s *Service) enqueuePoll(ctx context.Context, orgID, channelID uuid.UUID) error {
	ctx, err := s.runner.WithSystemScope(ctx, orgID)
	if err != nil {
		return err
	}
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		rowCount, err := db.New(tx).AcquirePollLease(ctx, db.AcquirePollLeaseParams{ID: channelID, Lease: pollLease})
		if err != nil || rowCount == 0 {
			return err
		}
		return tx.EnqueueRecordJob(ctx, pollJob, channelID)
	})
}

// runPoll polls one channel and records the outcome. The next scheduled poll is the retry of a service's failure.
func (s *Service) runPoll(ctx context.Context, _ jobs.Job, id uuid.UUID) error {
	err := s.pollChannel(ctx, id)
	if ctx.Err() != nil {
		return ctx.Err() // The job keeps its lease and resumes on another worker.
	}
	if err != nil {
		err = s.recordFailure(ctx, id, err, maxTransientFailureCount)
	}
	if apperror.GetCode(err) == "not_found" {
		return nil // The channel was removed.
	}
	return errors.Join(err, db.New(s.runner.Pool).ReleasePollLease(ctx, id))
}

func (s *Service) pollChannel(ctx context.Context, id uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	channel, err := getChannel(ctx, s.runner.Pool, id)
	if err != nil || channel.IsPaused {
		return err
	}

	// The next poll is scheduled first, so that a request for an earlier one is not overwritten.
	poll, interval := s.choosePoll(channel)
	if err := db.New(s.runner.Pool).SchedulePoll(ctx, db.SchedulePollParams{ID: id, Delay: interval}); err != nil {
		return fmt.Errorf("schedule poll of channel %s: %w", id, err)
	}
	if isAwaitingAuthorization(channel) {
		return nil
	}

	c, err := s.decryptChannel(channel)
	if err != nil {
		return err
	}
	if err := poll(ctx, c); err != nil {
		return err
	}
	return s.recordSuccess(ctx, channel)
}

func (s *Service) choosePoll(channel db.Channel) (poll func(context.Context, connection) error, interval time.Duration) {
	switch {
	case channel.Kind == api.ChannelKindEmail:
		return s.pollMailbox, s.options.Timing.MailboxInterval
	case channel.Kind == api.ChannelKindMarketplace:
		return s.pollMarketplace, s.options.Timing.MarketplaceInterval
	case channel.Settings.UsesPolling:
		return s.pollTelegram, 0
	default:
		return s.checkWebhook, s.options.Timing.WebhookCheckInterval
	}
}

// recordSuccess clears the failures that channel had before a successful poll. It keeps those of WhatsApp that
// only a send or a download reveals, which would otherwise notify again after each poll.
func (s *Service) recordSuccess(ctx context.Context, channel db.Channel) error {
	if channel.ConsecutiveFailureCount == 0 {
		return nil
	}
	if code := channel.LastError.Code; channel.Kind == api.ChannelKindWhatsapp &&
		(code == api.ChannelFailureTemplateRejected || code == api.ChannelFailureServicePermissionDenied) {
		return nil
	}
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error { return clearFailures(ctx, tx, channel) })
}

// pollTelegram receives updates until longPollDuration has passed or the channel is edited.
func (s *Service) pollTelegram(ctx context.Context, c connection) error {
	var offset int64
	for deadline := time.Now().Add(longPollDuration); time.Now().Before(deadline); {
		events, nextOffset, pollError := s.newTelegramClient(c).PollUpdates(ctx, offset)
		current, err := getChannel(ctx, s.runner.Pool, c.ID)
		if err != nil || current.Version != c.Version {
			return err // Telegram keeps the unconfirmed updates for the next poll.
		}
		if pollError != nil {
			return pollError
		}
		if err := errors.Join(s.receiveEvents(ctx, c.ID, events), s.recordSuccess(ctx, current)); err != nil {
			return err
		}
		offset = nextOffset
	}
	return nil
}

// checkWebhook notices a revoked token or a lost webhook on a channel that would otherwise just go silent.
func (s *Service) checkWebhook(ctx context.Context, c connection) error {
	if c.Kind == api.ChannelKindTelegram {
		return s.newTelegramClient(c).CheckWebhook(ctx, getCallbackPath(c.Channel))
	}
	return s.newWhatsAppClient(c).SubscribeApp(ctx)
}

func storePollCursor(ctx context.Context, querier postgres.Querier, channel db.Channel, cursor any) error {
	encoded, err := json.Marshal(cursor)
	if err != nil {
		return fmt.Errorf("encode cursor of channel %s: %w", channel.ID, err)
	}
	return db.New(querier).UpdatePollCursor(ctx, db.UpdatePollCursorParams{
		ID: channel.ID, AccountID: channel.AccountID, PollCursor: encoded,
	})
}
