package intake

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hornero/internal/channels"
	"hornero/internal/command"
	"hornero/internal/files"
	"hornero/internal/intake/db"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/postgres"
)

const (
	// hourlySenderLimit keeps one sender from filling the extraction queue. Further messages are deferred.
	hourlySenderLimit = 100
	// dailySenderLimit bounds the storage that one sender takes. Further messages are rejected.
	dailySenderLimit = 2000
	// maxExtractionBacklog is the length up to which deferred messages fill the extraction queue.
	maxExtractionBacklog = 20
)

// admission is what happens to a message that arrives.
type admission int

const (
	// admissionImmediate stores the message and queues its job.
	admissionImmediate admission = iota
	// admissionDeferred stores the message for releaseDeferredMessages.
	admissionDeferred
	// admissionRejected makes the message a failed document, at most once an hour for each sender.
	admissionRejected
	// admissionIgnored stores nothing: the message is a redelivery, or its sender's rejection is already reported.
	admissionIgnored
)

func decideAdmission(
	ctx context.Context, querier postgres.Querier, channel db.Channel, message channels.Message, now time.Time,
) (admission, error) {
	history, err := db.New(querier).GetMessageHistory(ctx, db.GetMessageHistoryParams{
		OrgID: channel.OrgID, ChannelID: channel.ID, SourceKey: buildSourceKey(channel, message.ID),
		SenderKey: files.SanitizeText(message.SenderID), HourStart: now.Add(-time.Hour), DayStart: now.Add(-24 * time.Hour),
	})
	switch {
	case err != nil:
		return admissionIgnored, fmt.Errorf("look up message of channel %s: %w", channel.ID, err)
	case history.IsKnown, history.DailyCount >= dailySenderLimit && history.IsRejectionReported:
		return admissionIgnored, nil
	case history.DailyCount >= dailySenderLimit:
		return admissionRejected, nil
	case history.HourlyCount >= hourlySenderLimit:
		return admissionDeferred, nil
	default:
		return admissionImmediate, nil
	}
}

// releaseDeferredMessages queues as many deferred messages as the extraction queue has room for, round-robin by sender.
func (s *Service) releaseDeferredMessages(ctx context.Context, _ jobs.Job) error {
	queries := db.New(s.runner.Pool)
	backlog, err := queries.CountUnfinishedJobs(ctx, string(jobs.QueueExtraction))
	if err != nil {
		return fmt.Errorf("count extraction jobs: %w", err)
	}
	messages, err := queries.ListDeferredMessages(ctx, max(maxExtractionBacklog-backlog, 0))
	if err != nil {
		return fmt.Errorf("list deferred messages: %w", err)
	}
	for _, message := range messages {
		if err := s.releaseMessage(ctx, message.OrgID, message.ID); err != nil {
			return fmt.Errorf("release message %s: %w", message.ID, err)
		}
	}
	return nil
}

func (s *Service) releaseMessage(ctx context.Context, orgID, id uuid.UUID) error {
	ctx, err := s.runner.WithSystemScope(ctx, orgID)
	if err != nil {
		return err
	}
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		rowCount, err := db.New(tx).ReleaseMessage(ctx, id)
		if err != nil || rowCount == 0 {
			return err
		}
		return tx.EnqueueRecordJob(ctx, messageJob, id)
	})
}
