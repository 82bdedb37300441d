package intake

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"

	api "hornero/api/channelsapi"
	"hornero/api/documentsapi"
	"hornero/internal/channels"
	"hornero/internal/channels/attachments"
	"hornero/internal/command"
	"hornero/internal/documents"
	"hornero/internal/files"
	"hornero/internal/intake/db"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/postgres"
)

type pendingMessage struct {
	id      uuid.UUID
	channel db.Channel
	content pendingContent
}

// processMessage turns a stored message into documents or a chat link. While its channel is paused or
// misconfigured the message stays pending, and enqueuePendingMessages queues it again.
func (s *Service) processMessage(ctx context.Context, _ jobs.Job, id uuid.UUID) error {
	message, err := s.findPendingMessage(ctx, id)
	if err != nil || message == nil || message.channel.IsPaused {
		return err
	}

	storedFiles, err := s.collectFiles(ctx, *message)
	if isConfigurationError(err) {
		return s.recordFailure(ctx, message.channel.ID, err, 1)
	}
	if err != nil {
		return fmt.Errorf("collect files of message %s: %w", id, err)
	}
	return s.finishMessage(ctx, *message, storedFiles)
}

func (s *Service) failMessage(ctx context.Context, _ jobs.Job, id uuid.UUID) error {
	message, err := s.findPendingMessage(ctx, id)
	if err != nil || message == nil {
		return err
	}
	return s.finishMessage(ctx, *message, message.content.buildFailure(documentsapi.DocumentFailureDownloadFailed))
}

// findPendingMessage returns nil for a message that has been processed.
func (s *Service) findPendingMessage(ctx context.Context, id uuid.UUID) (*pendingMessage, error) {
	row, err := db.New(s.runner.Pool).GetPendingMessage(ctx, id)
	if postgres.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("load message %s: %w", id, err)
	}

	message := &pendingMessage{id: id}
	if err := json.Unmarshal(row.PendingContent, &message.content); err != nil {
		return nil, fmt.Errorf("decode message %s: %w", id, err)
	}
	message.channel, err = getChannel(ctx, s.runner.Pool, row.ChannelID)
	return message, err
}

func (s *Service) collectFiles(ctx context.Context, message pendingMessage) ([]storedFile, error) {
	content := message.content
	if content.Failure != "" {
		return content.buildFailure(content.Failure), nil
	}
	if content.File == nil {
		return content.StoredFiles, nil
	}

	data, err := s.downloadFile(ctx, message.channel, content.File.ID)
	if errors.Is(err, channels.ErrTooLarge) {
		return content.buildFailure(documentsapi.DocumentFailureFileTooLarge), nil
	}
	if err != nil {
		return nil, err
	}
	if message.channel.Kind == api.ChannelKindMarketplace && files.DetectContentType(data) == "text/xml" {
		return nil, nil // The XML copy of an invoice whose PDF is another message.
	}
	return s.storeFiles(ctx, attachments.FindInFile(content.File.Name, data))
}

func (s *Service) downloadFile(ctx context.Context, channel db.Channel, fileID string) ([]byte, error) {
	c, err := s.decryptChannel(channel)
	if err != nil {
		return nil, err
	}
	if isMessenger(c.Kind) {
		return s.newChatClient(c).DownloadFile(ctx, fileID)
	}
	client, err := s.signInToMarketplace(ctx, c)
	if err != nil {
		return nil, err
	}
	return client.DownloadFile(ctx, fileID)
}

func (s *Service) storeFiles(ctx context.Context, found []attachments.File) ([]storedFile, error) {
	storedFiles := make([]storedFile, len(found))
	for index, file := range found {
		storedFiles[index] = storedFile{Name: files.SanitizeText(file.Name), Failure: file.Failure}
		if file.Failure == "" {
			stored, err := s.files.StoreFile(ctx, file.Name, file.Data)
			if err != nil {
				return nil, err
			}
			storedFiles[index].Key = stored.Key
		}
	}
	return storedFiles, nil
}

// finishMessage commits the message's outcome once, however many jobs it has, and then replies to its chat.
func (s *Service) finishMessage(ctx context.Context, message pendingMessage, storedFiles []storedFile) error {
	reply, err := command.Run(ctx, s.runner, func(tx *command.Tx) (string, error) {
		// The channel is locked before its messages, as when it is removed.
		if _, err := lockChannel(ctx, tx, message.channel.ID); err != nil {
			return "", err
		}
		rowCount, err := db.New(tx).FinishMessage(ctx, message.id)
		if err != nil || rowCount == 0 {
			return "", err
		}
		if message.content.LinkCodeHash != nil {
			return linkChat(ctx, tx, message)
		}
		return chooseReply(message.channel, storedFiles), createDocuments(ctx, tx, message, storedFiles)
	})
	if err == nil && reply != "" {
		s.sendReply(ctx, message, reply)
	}
	return err
}

func createDocuments(ctx context.Context, tx *command.Tx, message pendingMessage, storedFiles []storedFile) (err error) {
	channel := message.channel
	arrival := documents.Arrival{
		CompanyID:           channel.CompanyID,
		CandidateCompanyIDs: channel.CandidateCompanyIDs,
		Channel:             documentsapi.DocumentChannel(channel.Kind),
		Sender:              message.content.SenderName,
	}
	if len(arrival.CandidateCompanyIDs) == 0 {
		arrival.CandidateCompanyIDs = []uuid.UUID{channel.CompanyID}
	}

	for _, file := range storedFiles {
		if file.Failure == "" {
			_, err = documents.ReceiveFile(ctx, tx, arrival, file.Key)
		} else {
			_, err = documents.ReceiveFailure(ctx, tx, arrival, file.Name, file.Failure)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (c pendingContent) buildFailure(failure documentsapi.DocumentFailure) []storedFile {
	if c.File != nil {
		return []storedFile{{Name: c.File.Name, Failure: failure}}
	}
	return []storedFile{{Name: c.Text, Failure: failure}}
}
