package documents

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/documentsapi"
	"hornero/api/invoicesapi"
	"hornero/internal/command"
	"hornero/internal/documents/db"
	"hornero/internal/extraction"
	"hornero/internal/invoices"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/live"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

var extractionJob = jobs.Kind{Name: "extract_document", Queue: jobs.QueueExtraction}

// DefineExtractionJob returns the job that reads a document, with 2 retries.
// A file that can never be read, such as an encrypted one, fails at once with its cause.
func (s *Service) DefineExtractionJob() jobs.Definition {
	return jobs.Definition{
		Kind:        extractionJob,
		MaxAttempts: 3,
		Run:         s.runner.HandleRecordJob(s.extractDocument),
		Fail: s.runner.HandleRecordJob(func(ctx context.Context, job jobs.Job, id uuid.UUID) error {
			return s.storeOutcome(ctx, job, buildFailure(id, api.DocumentFailureExtractionError))
		}),
	}
}

func (s *Service) extractDocument(ctx context.Context, job jobs.Job, id uuid.UUID) error {
	document, err := command.Run(ctx, s.runner, func(tx *command.Tx) (db.Document, error) {
		row, err := db.New(tx).StartExtraction(ctx, id)
		tx.PublishEvent(live.Event{CompanyID: row.CompanyID, Entity: commonapi.EntityDocument, OwnerIDs: listOwnerIDs(row)})
		return row, err
	})
	if postgres.IsNoRows(err) {
		return nil // The document was rejected while it waited.
	}
	if err != nil {
		return fmt.Errorf("start extraction of document %s: %w", id, err)
	}

	data, err := s.files.ReadContent(ctx, *document.FileKey)
	if err != nil {
		return err
	}
	companies, hints, err := s.loadHints(ctx, document)
	if err != nil {
		return err
	}

	result, err := s.extractor.Extract(ctx, data, hints)
	if fileError, ok := errors.AsType[*extraction.FileError](err); ok {
		return s.storeOutcome(ctx, job, buildFailure(id, fileError.Code))
	}
	if err != nil {
		return fmt.Errorf("extract document %s: %w", id, err)
	}

	outcome := buildOutcome(id, result)
	outcome.CompanyID = findRecipientCompany(document, companies, optional.GetOr(result.Fields.RecipientTaxID, ""))
	return s.storeOutcome(ctx, job, outcome)
}

// loadHints returns the organization's companies, and what the extractor may assume about the parties.
func (s *Service) loadHints(ctx context.Context, document db.Document) ([]db.ListCompanyTaxIDsRow, extraction.Hints, error) {
	queries := db.New(s.runner.Pool)
	hints := extraction.Hints{SupplierNames: map[string]string{}}

	companies, err := queries.ListCompanyTaxIDs(ctx, document.OrgID)
	if err != nil {
		return nil, hints, fmt.Errorf("list companies of organization %s: %w", document.OrgID, err)
	}
	for _, company := range companies {
		hints.OwnTaxIDs = append(hints.OwnTaxIDs, company.TaxID)
	}

	suppliers, err := queries.ListSupplierNames(ctx, document.CandidateCompanyIDs)
	if err != nil {
		return nil, hints, fmt.Errorf("list suppliers for document %s: %w", document.ID, err)
	}
	for _, supplier := range suppliers {
		hints.SupplierNames[supplier.TaxID] = supplier.Name
	}
	return companies, hints, nil
}

func findRecipientCompany(document db.Document, companies []db.ListCompanyTaxIDsRow, recipientTaxID string) *uuid.UUID {
	for _, company := range companies {
		if company.TaxID == recipientTaxID && slices.Contains(document.CandidateCompanyIDs, company.ID) {
			return &company.ID
		}
	}
	return nil
}

// storeOutcome finishes job and, unless the document has been rejected meanwhile, updates the document.
func (s *Service) storeOutcome(ctx context.Context, job jobs.Job, outcome db.FinishExtractionParams) error {
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		if err := job.Finish(ctx, tx); err != nil {
			return err
		}
		rowCount, err := db.New(tx).FinishExtraction(ctx, outcome)
		if err != nil || rowCount == 0 {
			return err
		}

		verb := commonapi.VerbExtract
		if outcome.FailureCode != nil {
			verb = commonapi.VerbFail
		}
		_, err = recordChange(ctx, tx, outcome.ID, verb, nil)
		return err
	})
}

func buildFailure(id uuid.UUID, code api.DocumentFailure) db.FinishExtractionParams {
	return db.FinishExtractionParams{ID: id, Status: string(api.DocumentStatusFailed), FailureCode: new(string(code))}
}

// buildOutcome keeps the fields of a document that is not an invoice too, as a start for manual entry.
func buildOutcome(id uuid.UUID, result extraction.Result) db.FinishExtractionParams {
	outcome := buildFailure(id, api.DocumentFailureNotAnInvoice)
	outcome.Extraction, outcome.Confidence = &result.Fields, &result.Confidence
	if result.IsInvoice {
		outcome.Status, outcome.FailureCode = string(api.DocumentStatusToReview), nil
		outcome.Summary, outcome.IdentityKey = summarizeFields(result.Fields), buildIdentityKey(result.Fields)
	}
	return outcome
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
