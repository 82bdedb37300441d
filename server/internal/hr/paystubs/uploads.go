package paystubs

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/paystubsapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/files"
	"hornero/internal/hr/paystubs/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/poppler"
	"hornero/internal/platform/postgres"
)

// The limits of all the files of one upload.
const (
	maxUploadSize      = 100 << 20
	maxUploadPageCount = poppler.MaxPageCount
)

// ListPayStubUploads handles GET /pay-stub-uploads.
func (s *Service) ListPayStubUploads(
	ctx context.Context, request api.ListPayStubUploadsRequestObject,
) (api.ListPayStubUploadsResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	page, err := pagination.ParseByID(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	ids, err := db.New(s.runner.Pool).ListOpenUploadIDs(ctx, db.ListOpenUploadIDsParams{
		UserID: scope.UserID, CompanyIDs: scope.FilterCompanies(params.CompanyID),
		AfterID: page.After, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list open pay stub uploads: %w", err)
	}
	rows, err := loadUploads(ctx, s.runner.Pool, ids...)
	if err != nil {
		return nil, err
	}

	items, nextCursor := pagination.Build(page, rows, mapUpload, func(row db.ListUploadsRow) uuid.UUID {
		return row.PayStubUpload.ID
	})
	return api.ListPayStubUploads200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetPayStubUpload handles GET /pay-stub-uploads/{id}.
func (s *Service) GetPayStubUpload(
	ctx context.Context, request api.GetPayStubUploadRequestObject,
) (api.GetPayStubUploadResponseObject, error) {
	upload, err := getUpload(ctx, s.runner.Pool, request.ID)
	return api.GetPayStubUpload200JSONResponse(upload), err
}

// CreatePayStubUpload handles POST /pay-stub-uploads.
func (s *Service) CreatePayStubUpload(
	ctx context.Context, request api.CreatePayStubUploadRequestObject,
) (api.CreatePayStubUploadResponseObject, error) {
	upload, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.PayStubUpload, error) {
		return createUpload(ctx, tx, *request.Body)
	})
	return api.CreatePayStubUpload201JSONResponse(upload), err
}

// DeletePayStubUpload handles DELETE /pay-stub-uploads/{id}.
func (s *Service) DeletePayStubUpload(
	ctx context.Context, request api.DeletePayStubUploadRequestObject,
) (api.DeletePayStubUploadResponseObject, error) {
	return api.DeletePayStubUpload204Response{}, command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		before, err := lockUpload(ctx, tx, request.ID, nil,
			api.PayStubUploadStatusProcessing, api.PayStubUploadStatusToReview, api.PayStubUploadStatusFailed)
		if err != nil {
			return err
		}
		if before.CreatedBy != tx.Scope.UserID {
			return apperror.Forbidden("pay stub upload %s was created by another user", before.ID)
		}
		if err := db.New(tx).DeleteUpload(ctx, before.ID); err != nil {
			return fmt.Errorf("delete pay stub upload %s: %w", before.ID, err)
		}
		recordUploadChange(tx, before, commonapi.VerbDelete, before, nil)
		return nil
	})
}

// AuthorizeUploadRead returns an error unless the caller may read the upload, whose files hold everyone's pay.
func (s *Service) AuthorizeUploadRead(ctx context.Context, id uuid.UUID) error {
	if err := access.GetScope(ctx).RequirePermission(commonapi.PermissionHrPayStubs); err != nil {
		return err
	}
	_, err := getUpload(ctx, s.runner.Pool, id)
	return err
}

func createUpload(
	ctx context.Context, tx *command.Tx, body api.PayStubUploadCreation,
) (upload api.PayStubUpload, err error) {
	if err := tx.Scope.RequireCompany(body.CompanyID); err != nil {
		return upload, err
	}
	id := postgres.NewID()
	totalSize, err := attachUploadFiles(ctx, tx, id, body.FileKeys)
	if err != nil {
		return upload, err
	}
	if totalSize > maxUploadSize {
		return upload, apperror.InvalidField("file_keys", "upload_too_large", "file_keys exceed the limit of 100 MB in all")
	}

	err = db.New(tx).InsertUpload(ctx, db.InsertUploadParams{
		ID: id, CompanyID: body.CompanyID, Period: body.Period, Title: normalizeTitle(body.Title),
		FileKeys: body.FileKeys, CreatedBy: tx.Scope.UserID,
	})
	if err != nil {
		return upload, fmt.Errorf("insert pay stub upload: %w", err)
	}
	if upload, err = getUpload(ctx, tx, id); err != nil {
		return upload, err
	}
	recordUploadChange(tx, upload, commonapi.VerbCreate, nil, upload)
	return upload, tx.EnqueueRecordJob(ctx, splitJob, id)
}

func attachUploadFiles(ctx context.Context, tx *command.Tx, id uuid.UUID, keys []uuid.UUID) (totalSize int, err error) {
	for _, key := range keys {
		file, err := files.Attach(ctx, tx, files.Attachment{
			Key: key, Field: "file_keys", ContentTypes: pdfTypes, OwnerEntity: commonapi.EntityPayStubUpload, OwnerID: id,
		})
		if err != nil {
			return 0, err
		}
		totalSize += file.Size
	}
	return totalSize, nil
}

// lockUpload locks an upload, and requires its version and one of allowedStatuses.
func lockUpload(
	ctx context.Context, tx *command.Tx, id uuid.UUID, version *int, allowedStatuses ...api.PayStubUploadStatus,
) (api.PayStubUpload, error) {
	if err := db.New(tx).LockUpload(ctx, db.LockUploadParams{ID: id, CompanyIDs: tx.Scope.CompanyIDs}); err != nil {
		return api.PayStubUpload{}, fmt.Errorf("lock pay stub upload %s: %w", id, err)
	}
	upload, err := getUpload(ctx, tx, id)
	if err != nil {
		return upload, err
	}
	return upload, checkUpload(upload, version, allowedStatuses...)
}

func checkUpload(upload api.PayStubUpload, version *int, allowedStatuses ...api.PayStubUploadStatus) error {
	if !slices.Contains(allowedStatuses, upload.Status) {
		return apperror.WrongStatus(commonapi.EntityPayStubUpload, string(upload.Status))
	}
	return command.CheckVersion(version, upload.Version)
}

// updateUploadStatus increments the version of a locked upload, and returns the upload.
func updateUploadStatus(ctx context.Context, tx *command.Tx, params db.UpdateUploadStatusParams) (api.PayStubUpload, error) {
	if err := db.New(tx).UpdateUploadStatus(ctx, params); err != nil {
		return api.PayStubUpload{}, fmt.Errorf("set pay stub upload %s to %s: %w", params.ID, params.Status, err)
	}
	return getUpload(ctx, tx, params.ID)
}

func recordUploadChange(tx *command.Tx, upload api.PayStubUpload, verb commonapi.Verb, before, after any) {
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityPayStubUpload, Verb: verb, EntityID: upload.ID, CompanyID: upload.CompanyID,
		Label: strings.TrimSpace(upload.Period + " " + upload.Title), Before: before, After: after,
	})
}

func getUpload(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.PayStubUpload, error) {
	rows, err := loadUploads(ctx, querier, id)
	if err != nil {
		return api.PayStubUpload{}, err
	}
	if len(rows) == 0 {
		return api.PayStubUpload{}, apperror.NotFound(commonapi.EntityPayStubUpload, id)
	}
	return mapUpload(rows[0]), nil
}

func loadUploads(ctx context.Context, querier postgres.Querier, ids ...uuid.UUID) ([]db.ListUploadsRow, error) {
	params := db.ListUploadsParams{IDs: ids, CompanyIDs: access.GetScope(ctx).CompanyIDs}
	rows, err := db.New(querier).ListUploads(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("load pay stub uploads %v: %w", ids, err)
	}
	return rows, nil
}

func mapUpload(row db.ListUploadsRow) api.PayStubUpload {
	upload := row.PayStubUpload
	return api.PayStubUpload{
		ID:                    upload.ID,
		CompanyID:             upload.CompanyID,
		Period:                upload.Period,
		Title:                 upload.Title,
		CreatedBy:             upload.CreatedBy,
		Status:                api.PayStubUploadStatus(upload.Status),
		PageCount:             upload.PageCount,
		ProcessedPageCount:    upload.ProcessedPageCount,
		AssignedPageCount:     row.AssignedPageCount,
		UnassignedPageCount:   row.UnassignedPageCount,
		ExcludedPageCount:     row.ExcludedPageCount,
		StubCount:             row.StubCount,
		RepeatedEmployeeCount: row.RepeatedEmployeeCount,
		FailureCode:           upload.FailureCode,
		FailedFileName:        upload.FailedFileName,
		Version:               upload.Version,
	}
}
