package documents

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/documentsapi"
	"hornero/internal/command"
	"hornero/internal/documents/db"
	"hornero/internal/extraction"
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
			return s.storeFailure(ctx, job, id, api.DocumentFailureExtractionError)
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

	outcomes, err := s.readDocument(ctx, document)
	if fileError, ok := errors.AsType[*extraction.FileError](err); ok {
		return s.storeFailure(ctx, job, id, fileError.Code)
	}
	if err != nil {
		return fmt.Errorf("extract document %s: %w", id, err)
	}
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		if err := job.Finish(ctx, tx); err != nil {
			return err
		}
		return storeOutcomes(ctx, tx, document, outcomes)
	})
}

// readDocument returns one outcome per invoice in the document's files.
func (s *Service) readDocument(ctx context.Context, document db.Document) ([]outcome, error) {
	var contents [][]byte
	for _, key := range append([]uuid.UUID{*document.FileKey}, document.AdditionalFileKeys...) {
		data, err := s.files.ReadContent(ctx, key)
		if err != nil {
			return nil, err
		}
		contents = append(contents, data)
	}
	hints, candidateCompanies, err := s.loadHints(ctx, document)
	if err != nil {
		return nil, err
	}
	extracted, err := s.extractor.Extract(ctx, contents, hints)
	if err != nil {
		return nil, err
	}

	outcomes := make([]outcome, len(extracted))
	for index, invoice := range extracted {
		companyID := candidateCompanies[optional.GetOr(invoice.Fields.RecipientTaxID, "")]
		outcomes[index] = outcome{Result: invoice.Result, companyID: cmp.Or(companyID, document.CompanyID)}
		if invoice.SplitPDF != nil {
			file, err := s.files.StoreFile(ctx, document.FileName, invoice.SplitPDF)
			if err != nil {
				return nil, err
			}
			outcomes[index].splitFileKey = &file.Key
		}
	}
	return outcomes, nil
}

// storeFailure finishes job and, unless the document has been rejected meanwhile, marks the document failed.
func (s *Service) storeFailure(ctx context.Context, job jobs.Job, id uuid.UUID, code api.DocumentFailure) error {
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		if err := job.Finish(ctx, tx); err != nil {
			return err
		}
		_, err := finishExtraction(ctx, tx, buildFailure(id, code))
		return err
	})
}
