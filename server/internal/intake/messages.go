package intake

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/documentsapi"
	"hornero/internal/channels"
	"hornero/internal/channels/attachments"
	"hornero/internal/command"
	"hornero/internal/files"
	"hornero/internal/intake/db"
	"hornero/internal/platform/postgres"
)

// pendingContent is what the message job needs. It is stored as JSON, so its keys must not change.
type pendingContent struct {
	channels.Message
	// StoredFiles are those of a mail message, which is read as it arrives.
	StoredFiles  []storedFile `json:"stored_files,omitempty"`
	LinkCodeHash []byte       `json:"link_code_hash,omitempty"`
}

// storedFile becomes one document. It has either Key or Failure.
type storedFile struct {
	Name    string                       `json:"name"`
	Key     uuid.UUID                    `json:"key,omitzero"`
	Failure documentsapi.DocumentFailure `json:"failure,omitempty"`
}

// receiveEvents stores what a webhook or a poll has brought, in one transaction and with no call to the service.
func (s *Service) receiveEvents(ctx context.Context, channelID uuid.UUID, events channels.Events) error {
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		channel, err := lockChannel(ctx, tx, channelID)
		if err != nil {
			return err
		}
		for _, message := range events.Messages {
			if err := storeMessage(ctx, tx, channel, interpretMessage(message)); err != nil {
				return err
			}
		}
		for _, failure := range events.DeliveryFailures {
			if err := storeDeliveryFailure(ctx, tx, channel, failure); err != nil {
				return err
			}
		}
		return unlinkChats(ctx, tx, channelID, events.RevokedChatIDs)
	})
}

// interpretMessage keeps a message's text only when it has a link, so that no link code is stored.
func interpretMessage(message channels.Message) pendingContent {
	if attachments.ContainsLink(message.Text) {
		message.Text, message.Failure = files.SanitizeText(message.Text), documentsapi.DocumentFailureLinkOnly
		return pendingContent{Message: message}
	}
	codeHash := findLinkCodeHash(message.Text)
	message.Text = ""
	return pendingContent{Message: message, LinkCodeHash: codeHash}
}

// storeMessage records a message as decideAdmission says. The caller holds the channel's lock.
func storeMessage(ctx context.Context, tx *command.Tx, channel db.Channel, content pendingContent) error {
	decision, err := decideAdmission(ctx, tx, channel, content.Message, tx.Now)
	if err != nil || decision == admissionIgnored {
		return err
	}

	content.SenderName = files.SanitizeText(content.SenderName)
	if content.File != nil {
		content.File.Name = files.SanitizeText(content.File.Name)
	}
	if decision == admissionRejected {
		content.Failure, content.LinkCodeHash = documentsapi.DocumentFailureSenderRateLimited, nil
	}
	params := buildInsertion(tx, channel, content.ID)
	params.SenderKey = files.SanitizeText(content.SenderID)
	params.IsRateLimited, params.IsDeferred = decision == admissionRejected, decision == admissionDeferred
	if params.PendingContent, err = json.Marshal(content); err != nil {
		return fmt.Errorf("encode message %s: %w", params.ID, err)
	}
	if _, err := db.New(tx).InsertMessage(ctx, params); err != nil {
		return fmt.Errorf("insert message of channel %s: %w", channel.ID, err)
	}

	lastMessage := db.UpdateLastMessageParams{ID: channel.ID, At: tx.Now, Sender: content.SenderName}
	if err := db.New(tx).UpdateLastMessage(ctx, lastMessage); err != nil {
		return fmt.Errorf("update last message of channel %s: %w", channel.ID, err)
	}
	publishChannelEvent(tx, channel)
	if params.IsDeferred {
		return nil
	}
	return tx.EnqueueRecordJob(ctx, messageJob, params.ID)
}

// insertSourceKey records only that messageID has arrived, so that its redelivery is recognized.
func insertSourceKey(ctx context.Context, tx *command.Tx, channel db.Channel, messageID string) (isNew bool, err error) {
	rowCount, err := db.New(tx).InsertMessage(ctx, buildInsertion(tx, channel, messageID))
	if err != nil {
		return false, fmt.Errorf("insert source key of channel %s: %w", channel.ID, err)
	}
	return rowCount > 0, nil
}

func buildInsertion(tx *command.Tx, channel db.Channel, messageID string) db.InsertMessageParams {
	return db.InsertMessageParams{
		ID: postgres.NewID(), OrgID: channel.OrgID, ChannelID: channel.ID,
		SourceKey: buildSourceKey(channel, messageID), ReceivedAt: tx.Now,
	}
}

func buildSourceKey(channel db.Channel, messageID string) string {
	return string(channel.Kind) + " " + channel.AccountID + " " + messageID
}

func enqueuePendingMessages(ctx context.Context, tx *command.Tx, channelID uuid.UUID) error {
	ids, err := db.New(tx).ListPendingMessageIDs(ctx, channelID)
	if err != nil {
		return fmt.Errorf("list pending messages of channel %s: %w", channelID, err)
	}
	for _, id := range ids {
		if err := tx.EnqueueRecordJob(ctx, messageJob, id); err != nil {
			return err
		}
	}
	return nil
}
