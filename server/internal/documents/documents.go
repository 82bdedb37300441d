// Package documents is the invoice inbox: it receives files, has them read, and takes the reviewer's decision.
package documents

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"hornero/api/commonapi"
	api "hornero/api/documentsapi"
	"hornero/api/invoicesapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/documents/db"
	"hornero/internal/extraction"
	"hornero/internal/files"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// confidenceThreshold is the confidence below which a field needs the reviewer's attention.
const confidenceThreshold = 0.9

// Service implements the document routes and the extraction job.
type Service struct {
	runner    *command.Runner
	files     *files.Service
	extractor *extraction.Extractor
	// renderSlots bounds the memory that page images take in an API process.
	renderSlots *semaphore.Weighted
}

// NewService returns the document service.
func NewService(runner *command.Runner, fileService *files.Service, extractor *extraction.Extractor) *Service {
	return &Service{runner: runner, files: fileService, extractor: extractor, renderSlots: semaphore.NewWeighted(2)}
}

// ListDocuments handles GET /documents.
func (s *Service) ListDocuments(
	ctx context.Context, request api.ListDocumentsRequestObject,
) (api.ListDocumentsResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	page, err := pagination.ParseByID(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListDocuments(ctx, db.ListDocumentsParams{
		CompanyIDs: scope.FilterCompanies(params.CompanyID),
		UploaderID: scope.GetOwnerFilter(commonapi.EntityDocument),
		Status:     optional.Convert[string](params.Status),
		Channel:    optional.Convert[string](params.Channel),
		Search:     postgres.BuildSearchPattern(params.Search),
		AfterID:    page.After,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list documents: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows,
		func(row db.ListDocumentsRow) api.Document { return mapDocument(scope, db.GetDocumentRow(row)) },
		func(row db.ListDocumentsRow) uuid.UUID { return row.Document.ID },
	)
	return api.ListDocuments200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// CountDocuments handles GET /documents/counts.
func (s *Service) CountDocuments(
	ctx context.Context, request api.CountDocumentsRequestObject,
) (api.CountDocumentsResponseObject, error) {
	scope := access.GetScope(ctx)
	counts, err := db.New(s.runner.Pool).CountDocuments(ctx, db.CountDocumentsParams{
		CompanyIDs: scope.FilterCompanies(request.Params.CompanyID),
		UploaderID: scope.GetOwnerFilter(commonapi.EntityDocument),
		Channel:    optional.Convert[string](request.Params.Channel),
	})
	if err != nil {
		return nil, fmt.Errorf("count documents: %w", err)
	}
	return api.CountDocuments200JSONResponse{
		Received: counts.Received, Extracting: counts.Extracting, ToReview: counts.ToReview, Failed: counts.Failed,
	}, nil
}

// GetDocument handles GET /documents/{id}.
func (s *Service) GetDocument(
	ctx context.Context, request api.GetDocumentRequestObject,
) (api.GetDocumentResponseObject, error) {
	document, err := getVisibleDocument(ctx, s.runner.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	document.Provenance, err = s.findProvenance(ctx, request.ID)
	return api.GetDocument200JSONResponse(document), err
}

// AuthorizeRead is the files.ReadAuthorizer of documents.
func (s *Service) AuthorizeRead(ctx context.Context, id uuid.UUID) error {
	_, err := getVisibleDocument(ctx, s.runner.Pool, id)
	return err
}

func getRow(ctx context.Context, querier postgres.Querier, id uuid.UUID) (db.GetDocumentRow, error) {
	row, err := db.New(querier).GetDocument(ctx, db.GetDocumentParams{ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs})
	return row, postgres.WrapLookupError(err, commonapi.EntityDocument, id)
}

func getVisibleDocument(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Document, error) {
	scope := access.GetScope(ctx)
	row, err := getRow(ctx, querier, id)
	if err != nil {
		return api.Document{}, err
	}
	if !scope.CanViewRecord(commonapi.EntityDocument, row.Document.CompanyID, listOwnerIDs(row.Document)) {
		return api.Document{}, apperror.NotFound(commonapi.EntityDocument, id)
	}
	return mapDocument(scope, row), nil
}

// recordChange reloads the document, audits the change and returns the document.
func recordChange(ctx context.Context, tx *command.Tx, id uuid.UUID, verb commonapi.Verb, before any) (api.Document, error) {
	row, err := getRow(ctx, tx, id)
	if err != nil {
		return api.Document{}, err
	}
	document := mapDocument(tx.Scope, row)
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityDocument, Verb: verb, EntityID: id, CompanyID: document.CompanyID,
		OwnerIDs: listOwnerIDs(row.Document), Label: document.FileName, Before: before, After: document,
	})
	return document, nil
}

func listOwnerIDs(document db.Document) []uuid.UUID {
	if document.UploaderID == nil {
		return nil
	}
	return []uuid.UUID{*document.UploaderID}
}

func mapDocument(scope access.Scope, row db.GetDocumentRow) api.Document {
	stored := row.Document
	document := api.Document{
		ID:                 stored.ID,
		OrgID:              stored.OrgID,
		CompanyID:          stored.CompanyID,
		Channel:            api.DocumentChannel(stored.Channel),
		Sender:             stored.Sender,
		FileKey:            stored.FileKey,
		AdditionalFileKeys: stored.AdditionalFileKeys,
		FileName:           stored.FileName,
		ReceivedAt:         stored.ReceivedAt,
		Status:             api.DocumentStatus(stored.Status),
		Extraction:         stored.Extraction,
		Confidence:         stored.Confidence,
		Summary:            stored.Summary,
		IsDuplicate:        row.DuplicateID != nil,
		FailureCode:        optional.Convert[api.DocumentFailure](stored.FailureCode),
		RejectReason:       stored.RejectReason,
		InvoiceID:          stored.InvoiceID,
		InvoiceStatus:      optional.Convert[invoicesapi.InvoiceStatus](row.InvoiceStatus),
		Version:            stored.Version,
	}
	if document.IsDuplicate && scope.CanViewRecord(commonapi.EntityInvoice, *row.DuplicateCompanyID, nil) {
		document.DuplicateOf = row.DuplicateID
	}
	if stored.Extraction != nil && stored.Extraction.RecipientTaxID != nil {
		document.IsRecipientUnknown = *stored.Extraction.RecipientTaxID != row.CompanyTaxID
	}
	document.IsClean = isClean(document)
	return document
}

// isClean reports whether the review screen would show neither a highlight nor a warning.
func isClean(document api.Document) bool {
	if document.Status != api.DocumentStatusToReview || document.IsDuplicate || document.IsRecipientUnknown {
		return false
	}
	for _, confidence := range optional.GetOr(document.Confidence, nil) {
		if confidence < confidenceThreshold {
			return false
		}
	}
	return true
}
