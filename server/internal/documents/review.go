package documents

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/documentsapi"
	"hornero/api/invoicesapi"
	"hornero/internal/command"
	"hornero/internal/documents/db"
	"hornero/internal/invoices"
	"hornero/internal/notifications"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
)

// ApproveDocument handles POST /documents/{id}/approve.
func (s *Service) ApproveDocument(
	ctx context.Context, request api.ApproveDocumentRequestObject,
) (api.ApproveDocumentResponseObject, error) {
	document, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Document, error) {
		return approveDocument(ctx, tx, request.ID, *request.Body)
	})
	return api.ApproveDocument200JSONResponse(document), err
}

// RejectDocument handles POST /documents/{id}/reject.
func (s *Service) RejectDocument(
	ctx context.Context, request api.RejectDocumentRequestObject,
) (api.RejectDocumentResponseObject, error) {
	document, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Document, error) {
		return rejectDocument(ctx, tx, request.ID, *request.Body)
	})
	return api.RejectDocument200JSONResponse(document), err
}

// RetryDocument handles POST /documents/{id}/retry.
func (s *Service) RetryDocument(
	ctx context.Context, request api.RetryDocumentRequestObject,
) (api.RetryDocumentResponseObject, error) {
	document, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Document, error) {
		return retryDocument(ctx, tx, request.ID, request.Body.Version)
	})
	return api.RetryDocument200JSONResponse(document), err
}

func approveDocument(
	ctx context.Context, tx *command.Tx, id uuid.UUID, entry invoicesapi.InvoiceEntry,
) (api.Document, error) {
	before, err := lockDocument(ctx, tx, id, entry.Version, api.DocumentStatusToReview, api.DocumentStatusFailed)
	if err != nil {
		return api.Document{}, err
	}

	companyID := optional.GetOr(entry.CompanyID, before.CompanyID)
	source := invoices.Source{CompanyID: companyID, DocumentID: &id, FileKey: before.FileKey}
	invoice, err := invoices.PostInvoice(ctx, tx, source, entry)
	if err != nil {
		return api.Document{}, err
	}
	if err := learnFromApproval(ctx, tx, id, invoice); err != nil {
		return api.Document{}, err
	}

	err = db.New(tx).ApproveDocument(ctx, db.ApproveDocumentParams{
		ID: id, CompanyID: companyID, InvoiceID: invoice.ID, Summary: summarizeInvoice(invoice),
	})
	if err != nil {
		return api.Document{}, fmt.Errorf("approve document %s: %w", id, err)
	}
	if err := notifications.Resolve(ctx, tx, id); err != nil {
		return api.Document{}, err
	}
	return recordChange(ctx, tx, id, commonapi.VerbApprove, before)
}

func rejectDocument(ctx context.Context, tx *command.Tx, id uuid.UUID, body commonapi.ReasonRequest) (api.Document, error) {
	before, err := lockDocument(ctx, tx, id, body.Version,
		api.DocumentStatusReceived, api.DocumentStatusExtracting, api.DocumentStatusToReview, api.DocumentStatusFailed)
	if err != nil {
		return api.Document{}, err
	}

	if err := db.New(tx).RejectDocument(ctx, db.RejectDocumentParams{ID: id, Reason: body.Reason}); err != nil {
		return api.Document{}, fmt.Errorf("reject document %s: %w", id, err)
	}
	if err := notifications.Resolve(ctx, tx, id); err != nil {
		return api.Document{}, err
	}
	return recordChange(ctx, tx, id, commonapi.VerbReject, before)
}

func retryDocument(ctx context.Context, tx *command.Tx, id uuid.UUID, version *int) (api.Document, error) {
	before, err := lockDocument(ctx, tx, id, version,
		api.DocumentStatusFailed, api.DocumentStatusRejected, api.DocumentStatusApproved)
	if err != nil {
		return api.Document{}, err
	}
	isPosted := before.InvoiceStatus != nil && *before.InvoiceStatus == invoicesapi.InvoiceStatusApproved
	if isPosted || before.FileKey == nil {
		return api.Document{}, apperror.WrongStatus(commonapi.EntityDocument, string(before.Status))
	}

	if err := db.New(tx).ResetDocument(ctx, id); err != nil {
		return api.Document{}, fmt.Errorf("reset document %s: %w", id, err)
	}
	if err := tx.EnqueueRecordJob(ctx, extractionJob, id); err != nil {
		return api.Document{}, err
	}
	return recordChange(ctx, tx, id, commonapi.VerbRetry, before)
}

// lockDocument locks a visible document and checks its version and that it has one of allowedStatuses.
func lockDocument(
	ctx context.Context, tx *command.Tx, id uuid.UUID, version *int, allowedStatuses ...api.DocumentStatus,
) (api.Document, error) {
	if err := db.New(tx).LockDocument(ctx, db.LockDocumentParams{ID: id, OrgID: tx.Scope.OrgID}); err != nil {
		return api.Document{}, fmt.Errorf("lock document %s: %w", id, err)
	}
	document, err := getVisibleDocument(ctx, tx, id)
	if err != nil {
		return api.Document{}, err
	}
	if !slices.Contains(allowedStatuses, document.Status) {
		return api.Document{}, apperror.WrongStatus(commonapi.EntityDocument, string(document.Status))
	}
	return document, command.CheckVersion(version, document.Version)
}

func summarizeInvoice(invoice invoicesapi.Invoice) *api.DocumentSummary {
	return &api.DocumentSummary{
		SupplierName:  &invoice.SupplierName,
		SupplierTaxID: &invoice.SupplierTaxID,
		Kind:          &invoice.Kind,
		Type:          &invoice.Type,
		PointOfSale:   &invoice.PointOfSale,
		Number:        &invoice.Number,
		Date:          &invoice.Date,
		Currency:      &invoice.Currency,
		Total:         &invoice.Total,
	}
}
