package paystubs

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"sync/atomic"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"hornero/api/commonapi"
	api "hornero/api/paystubsapi"
	"hornero/internal/command"
	"hornero/internal/hr/payroll"
	"hornero/internal/hr/paystubs/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/pdf"
	"hornero/internal/platform/postgres"
)

const (
	// fileConcurrency bounds the Poppler processes, and the file store calls, of one upload.
	fileConcurrency = 4
	// progressPageCount is the number of pages between two progress updates.
	progressPageCount = 20
)

var splitJob = jobs.Kind{Name: "split_payroll", Queue: jobs.QueueDefault}

// sourcePage is one page of an uploaded file.
type sourcePage struct {
	sourceKey uuid.UUID
	splitter  *pdf.Splitter
	number    int
	text      string
	// fileKey is set once the page is stored as a PDF of its own.
	fileKey uuid.UUID
}

// sourceError names the uploaded file that could not be read.
type sourceError struct {
	fileName string
	cause    error
}

func (e sourceError) Error() string { return "read uploaded file: " + e.cause.Error() }
func (e sourceError) Unwrap() error { return e.cause }

// DefineSplitJob returns the job that splits an upload into pages and matches them to employees.
func (s *Service) DefineSplitJob() jobs.Definition {
	return jobs.Definition{
		Kind:        splitJob,
		MaxAttempts: 3,
		Run:         s.runner.HandleRecordJob(s.splitUpload),
		Fail: s.runner.HandleRecordJob(func(ctx context.Context, job jobs.Job, id uuid.UUID) error {
			return ignoreDeletedUpload(s.failUpload(ctx, job, id, errors.New(job.LastError)))
		}),
	}
}

func (s *Service) splitUpload(ctx context.Context, job jobs.Job, id uuid.UUID) error {
	upload, err := getUpload(ctx, s.runner.Pool, id)
	if err != nil {
		return ignoreDeletedUpload(err)
	}
	pages, err := s.readUploadPages(ctx, id)
	if getFailureCode(err) != "" {
		return s.failUpload(ctx, job, id, err)
	}
	if err != nil {
		return err
	}
	if err := s.storePages(ctx, id, pages); err != nil {
		return err
	}
	matcher, err := s.loadMatcher(ctx, upload.CompanyID)
	if err != nil {
		return err
	}

	rows := buildPageRows(upload, pages, matcher)
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		if _, err := attachUploadFiles(ctx, tx, id, rows.FileKeys); err != nil {
			return err
		}
		if err := db.New(tx).InsertPages(ctx, rows); err != nil {
			return fmt.Errorf("insert pages of upload %s: %w", id, err)
		}
		outcome := db.UpdateUploadStatusParams{ID: id, Status: string(api.PayStubUploadStatusToReview)}
		return finishSplit(ctx, tx, job, commonapi.VerbExtract, outcome)
	})
}

func (s *Service) readUploadPages(ctx context.Context, id uuid.UUID) ([]sourcePage, error) {
	sources, err := db.New(s.runner.Pool).ListUploadFiles(ctx, id)
	if err != nil {
		return nil, fmt.Errorf("list files of upload %s: %w", id, err)
	}

	var pageCount atomic.Int64
	pagesBySource := make([][]sourcePage, len(sources))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(fileConcurrency)
	for index, source := range sources {
		group.Go(func() (err error) {
			if pagesBySource[index], err = s.readSourcePages(ctx, source.Key); err != nil {
				return sourceError{fileName: source.Name, cause: err}
			}
			if pageCount.Add(int64(len(pagesBySource[index]))) > maxUploadPageCount {
				return errUploadTooLarge
			}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return slices.Concat(pagesBySource...), nil
}

// readSourcePages takes the text from the original file, because redrawing changes the text layer.
func (s *Service) readSourcePages(ctx context.Context, key uuid.UUID) ([]sourcePage, error) {
	document, textPages, err := s.openPDF(ctx, key)
	if err != nil {
		return nil, err
	}
	defer document.Close()
	splitter, err := pdf.NewSplitter(ctx, document)
	if err != nil {
		return nil, err
	}

	pages := make([]sourcePage, len(textPages))
	for index, page := range textPages {
		pages[index] = sourcePage{sourceKey: key, splitter: splitter, number: index + 1, text: page.JoinWords()}
	}
	return pages, nil
}

// storePages sets the fileKey of each page, and records its progress in the upload.
func (s *Service) storePages(ctx context.Context, id uuid.UUID, pages []sourcePage) error {
	progress := db.UpdateUploadProgressParams{ID: id, PageCount: len(pages)}
	for chunk := range slices.Chunk(pages, progressPageCount) {
		if err := s.storeChunk(ctx, chunk); err != nil {
			return err
		}
		progress.ProcessedPageCount += len(chunk)
		err := command.Execute(ctx, s.runner, func(tx *command.Tx) error {
			return db.New(tx).UpdateUploadProgress(ctx, progress)
		})
		if err != nil {
			return fmt.Errorf("record progress of upload %s: %w", id, err)
		}
	}
	return nil
}

// storeChunk extracts one page at a time, as Splitter requires, while earlier pages are being stored.
func (s *Service) storeChunk(ctx context.Context, pages []sourcePage) error {
	var group errgroup.Group
	group.SetLimit(fileConcurrency)
	for index, page := range pages {
		data, err := page.splitter.ExtractPage(ctx, page.number)
		if err != nil {
			return errors.Join(err, group.Wait())
		}
		group.Go(func() error {
			file, err := s.files.StoreFile(ctx, fmt.Sprintf("pagina-%d.pdf", page.number), data)
			pages[index].fileKey = file.Key
			return err
		})
	}
	return group.Wait()
}

func buildPageRows(upload api.PayStubUpload, pages []sourcePage, matcher payroll.Matcher) db.InsertPagesParams {
	rows := db.InsertPagesParams{CompanyID: upload.CompanyID, UploadID: upload.ID}
	for index, page := range pages {
		employeeID, match := matcher.MatchPage(page.text)
		rows.IDs = append(rows.IDs, postgres.NewID())
		rows.Positions = append(rows.Positions, index+1)
		rows.SourceKeys = append(rows.SourceKeys, page.sourceKey)
		rows.PageNumbers = append(rows.PageNumbers, page.number)
		rows.FileKeys = append(rows.FileKeys, page.fileKey)
		rows.Matches = append(rows.Matches, string(match))
		rows.EmployeeIDValues = append(rows.EmployeeIDValues, employeeID)
	}
	return rows
}

func (s *Service) failUpload(ctx context.Context, job jobs.Job, id uuid.UUID, cause error) error {
	outcome := db.UpdateUploadStatusParams{
		ID: id, Status: string(api.PayStubUploadStatusFailed), FailureCode: new(cmp.Or(getFailureCode(cause), "split_failed")),
	}
	if source, ok := errors.AsType[sourceError](cause); ok {
		outcome.FailedFileName = &source.fileName
	}
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		return finishSplit(ctx, tx, job, commonapi.VerbFail, outcome)
	})
}

func finishSplit(
	ctx context.Context, tx *command.Tx, job jobs.Job, verb commonapi.Verb, outcome db.UpdateUploadStatusParams,
) error {
	before, err := lockUpload(ctx, tx, outcome.ID, nil, api.PayStubUploadStatusProcessing)
	if err != nil {
		return err
	}
	upload, err := updateUploadStatus(ctx, tx, outcome)
	if err != nil {
		return err
	}
	recordUploadChange(tx, upload, verb, before, upload)
	return job.Finish(ctx, tx)
}

// ignoreDeletedUpload ends the job of an upload that its user has deleted.
func ignoreDeletedUpload(err error) error {
	if apperror.GetCode(err) == "not_found" {
		return nil
	}
	return err
}
