package documents

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/documentsapi"
	"hornero/internal/command"
	"hornero/internal/documents/db"
	"hornero/internal/files"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// Arrival describes how a document reached the inbox.
type Arrival struct {
	// CompanyID takes the document unless the recipient's tax ID names one of CandidateCompanyIDs.
	CompanyID           uuid.UUID
	CandidateCompanyIDs []uuid.UUID
	Channel             api.DocumentChannel
	Sender              string
}

// CreateDocument handles POST /documents.
func (s *Service) CreateDocument(
	ctx context.Context, request api.CreateDocumentRequestObject,
) (api.CreateDocumentResponseObject, error) {
	document, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Document, error) {
		arrival := Arrival{
			CompanyID:           request.Body.CompanyID,
			CandidateCompanyIDs: tx.Scope.CompanyIDs,
			Channel:             api.DocumentChannelCamera,
			Sender:              tx.Scope.UserName,
		}
		return ReceiveFile(ctx, tx, arrival, request.Body.FileKey, optional.GetOr(request.Body.AdditionalFileKeys, nil)...)
	})
	return api.CreateDocument201JSONResponse(document), err
}

// ReceiveFile puts a stored file in the inbox and queues its extraction. additionalKeys are the photos of
// further pages.
func ReceiveFile(
	ctx context.Context, tx *command.Tx, arrival Arrival, fileKey uuid.UUID, additionalKeys ...uuid.UUID,
) (api.Document, error) {
	if err := tx.Scope.RequireCompany(arrival.CompanyID); err != nil {
		return api.Document{}, err
	}

	id := postgres.NewID()
	file, err := attachFiles(ctx, tx, id, fileKey, additionalKeys...)
	if err != nil {
		return api.Document{}, err
	}
	params := arrival.buildInsertion(tx, id, file.Name, api.DocumentStatusReceived)
	params.FileKey, params.AdditionalFileKeys = &file.Key, additionalKeys
	if err := db.New(tx).InsertDocument(ctx, params); err != nil {
		return api.Document{}, fmt.Errorf("insert document for file %s: %w", fileKey, err)
	}

	if err := tx.EnqueueRecordJob(ctx, extractionJob, id); err != nil {
		return api.Document{}, err
	}
	return recordChange(ctx, tx, id, commonapi.VerbCreate, nil)
}

// ReceiveFailure puts in the inbox a failed document with no file, for a message that could not be used.
// title is the file's name or the message's subject.
func ReceiveFailure(
	ctx context.Context, tx *command.Tx, arrival Arrival, title string, code api.DocumentFailure,
) (api.Document, error) {
	if err := tx.Scope.RequireCompany(arrival.CompanyID); err != nil {
		return api.Document{}, err
	}

	params := arrival.buildInsertion(tx, postgres.NewID(), title, api.DocumentStatusFailed)
	params.FailureCode = new(string(code))
	if err := db.New(tx).InsertDocument(ctx, params); err != nil {
		return api.Document{}, fmt.Errorf("insert document with failure %s: %w", code, err)
	}
	return recordChange(ctx, tx, params.ID, commonapi.VerbCreate, nil)
}

func (a Arrival) buildInsertion(
	tx *command.Tx, id uuid.UUID, fileName string, status api.DocumentStatus,
) db.InsertDocumentParams {
	return db.InsertDocumentParams{
		ID:                  id,
		OrgID:               tx.Scope.OrgID,
		CompanyID:           a.CompanyID,
		CandidateCompanyIDs: a.CandidateCompanyIDs,
		Channel:             string(a.Channel),
		UploaderID:          tx.Scope.GetActorID(),
		Sender:              a.Sender,
		FileName:            fileName,
		ReceivedAt:          tx.Now,
		Status:              string(status),
	}
}

// attachFiles gives a document its PDF or its photos, and returns the first.
func attachFiles(
	ctx context.Context, tx *command.Tx, id, fileKey uuid.UUID, additionalKeys ...uuid.UUID,
) (files.File, error) {
	attachment := files.Attachment{ContentTypes: files.DocumentTypes, OwnerEntity: commonapi.EntityDocument, OwnerID: id}
	for _, key := range additionalKeys {
		attachment.Key, attachment.Field, attachment.ContentTypes = key, "additional_file_keys", files.ImageTypes
		if _, err := files.Attach(ctx, tx, attachment); err != nil {
			return files.File{}, err
		}
	}
	attachment.Key, attachment.Field = fileKey, "file_key"
	return files.Attach(ctx, tx, attachment)
}
