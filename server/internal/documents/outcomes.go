package documents

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/documentsapi"
	"hornero/api/invoicesapi"
	"hornero/api/notificationsapi"
	"hornero/internal/command"
	"hornero/internal/documents/db"
	"hornero/internal/extraction"
	"hornero/internal/invoices"
	"hornero/internal/notifications"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// outcome is one extracted invoice with the company that takes it.
type outcome struct {
	extraction.Result
	companyID uuid.UUID
	// splitFileKey holds the invoice's own pages when the file had several invoices.
	splitFileKey *uuid.UUID
}

// storeOutcomes gives the first outcome to source and creates a document for each other one.
// It stores nothing if source has been rejected meanwhile.
func storeOutcomes(ctx context.Context, tx *command.Tx, source db.Document, outcomes []outcome) error {
	for index, result := range outcomes {
		id := source.ID
		if index > 0 {
			id = postgres.NewID()
			if err := db.New(tx).CopyDocument(ctx, db.CopyDocumentParams{ID: id, SourceID: source.ID}); err != nil {
				return fmt.Errorf("copy document %s: %w", source.ID, err)
			}
		}
		isStored, err := finishExtraction(ctx, tx, buildUpdate(id, result))
		if err != nil || !isStored {
			return err
		}

		if result.splitFileKey != nil {
			if _, err := attachFiles(ctx, tx, id, *result.splitFileKey); err != nil {
				return err
			}
		}
		reading := db.UpsertReadingParams{DocumentID: id, Provenance: result.Provenance, Trace: result.Trace}
		if err := db.New(tx).UpsertReading(ctx, reading); err != nil {
			return fmt.Errorf("store reading of document %s: %w", id, err)
		}
	}
	return nil
}

// finishExtraction applies and audits update. It reports false when the document is no longer being read.
func finishExtraction(ctx context.Context, tx *command.Tx, update db.FinishExtractionParams) (isStored bool, err error) {
	rowCount, err := db.New(tx).FinishExtraction(ctx, update)
	if err != nil || rowCount == 0 {
		return false, err
	}

	verb := commonapi.VerbExtract
	if update.FailureCode != nil {
		verb = commonapi.VerbFail
	}
	document, err := recordChange(ctx, tx, update.ID, verb, nil)
	if err != nil || document.Status != api.DocumentStatusToReview {
		return true, err
	}
	return true, notifications.Send(ctx, tx, notifications.Notification{
		Kind: notificationsapi.NotificationKindInvoiceToReview, Entity: commonapi.EntityDocument, EntityID: document.ID,
		CompanyID: document.CompanyID, Permission: commonapi.PermissionInvoicesApprove,
		Label: optional.GetOr(document.Summary.SupplierName, document.FileName),
	})
}

func buildFailure(id uuid.UUID, code api.DocumentFailure) db.FinishExtractionParams {
	return db.FinishExtractionParams{ID: id, Status: string(api.DocumentStatusFailed), FailureCode: new(string(code))}
}

// buildUpdate keeps the fields of a document that is not an invoice too, as a start for manual entry.
func buildUpdate(id uuid.UUID, result outcome) db.FinishExtractionParams {
	update := buildFailure(id, api.DocumentFailureNotAnInvoice)
	update.CompanyID, update.FileKey = &result.companyID, result.splitFileKey
	update.Extraction, update.Confidence = &result.Fields, &result.Confidence
	if result.IsInvoice {
		update.Status, update.FailureCode = string(api.DocumentStatusToReview), nil
		update.Summary, update.IdentityKey = summarizeFields(result.Fields), buildIdentityKey(result.Fields)
	}
	return update
}

func buildIdentityKey(fields invoicesapi.InvoiceFields) *string {
	if fields.SupplierTaxID == nil || fields.Kind == nil || fields.Type == nil ||
		fields.PointOfSale == nil || fields.Number == nil {
		return nil
	}
	return new(invoices.BuildIdentityKey(
		*fields.SupplierTaxID, *fields.Kind, *fields.Type, *fields.PointOfSale, *fields.Number))
}

func summarizeFields(fields invoicesapi.InvoiceFields) *api.DocumentSummary {
	return &api.DocumentSummary{
		SupplierName:  fields.SupplierName,
		SupplierTaxID: fields.SupplierTaxID,
		Kind:          fields.Kind,
		Type:          fields.Type,
		PointOfSale:   fields.PointOfSale,
		Number:        fields.Number,
		Date:          fields.Date,
		Currency:      fields.Currency,
		Total:         fields.Total,
	}
}
