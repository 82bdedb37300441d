package hr

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/hrapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/files"
	"hornero/internal/hr/db"
	"hornero/internal/notifications"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// ListEmployeeDocuments handles GET /employee-documents.
func (s *Service) ListEmployeeDocuments(
	ctx context.Context, request api.ListEmployeeDocumentsRequestObject,
) (api.ListEmployeeDocumentsResponseObject, error) {
	params := request.Params
	page, err := pagination.ParseByID(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListDocuments(ctx, db.ListDocumentsParams{
		CompanyIDs: access.GetScope(ctx).FilterCompanies(params.CompanyID),
		EmployeeID: params.EmployeeID,
		Archived:   optional.GetOr(params.Archived, false),
		Search:     postgres.BuildSearchPattern(params.Search),
		AfterID:    page.After,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list employee documents: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapDocument, func(row db.ListDocumentsRow) uuid.UUID {
		return row.EmployeeDocument.ID
	})
	return api.ListEmployeeDocuments200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetEmployeeDocument handles GET /employee-documents/{id}.
func (s *Service) GetEmployeeDocument(
	ctx context.Context, request api.GetEmployeeDocumentRequestObject,
) (api.GetEmployeeDocumentResponseObject, error) {
	document, err := getDocument(ctx, s.runner.Pool, request.ID)
	return api.GetEmployeeDocument200JSONResponse(document), err
}

// CreateEmployeeDocument handles POST /employee-documents.
func (s *Service) CreateEmployeeDocument(
	ctx context.Context, request api.CreateEmployeeDocumentRequestObject,
) (api.CreateEmployeeDocumentResponseObject, error) {
	document, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.EmployeeDocument, error) {
		return createDocument(ctx, tx, *request.Body)
	})
	return api.CreateEmployeeDocument201JSONResponse(document), err
}

// UpdateEmployeeDocument handles PATCH /employee-documents/{id}.
func (s *Service) UpdateEmployeeDocument(
	ctx context.Context, request api.UpdateEmployeeDocumentRequestObject,
) (api.UpdateEmployeeDocumentResponseObject, error) {
	document, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.EmployeeDocument, error) {
		return updateDocument(ctx, tx, request.ID, *request.Body)
	})
	return api.UpdateEmployeeDocument200JSONResponse(document), err
}

// AuthorizeDocumentRead returns an error unless the caller may read the document, and so its file.
func (s *Service) AuthorizeDocumentRead(ctx context.Context, id uuid.UUID) error {
	if !access.GetScope(ctx).CanViewAll(commonapi.EntityEmployeeDocument) {
		return apperror.NotFound(commonapi.EntityEmployeeDocument, id)
	}
	_, err := getDocument(ctx, s.runner.Pool, id)
	return err
}

func createDocument(ctx context.Context, tx *command.Tx, body api.EmployeeDocumentCreation) (api.EmployeeDocument, error) {
	employee, err := GetEmployee(ctx, tx, body.EmployeeID)
	if err != nil {
		return api.EmployeeDocument{}, err
	}
	id := postgres.NewID()
	if err := cmp.Or(CheckDate("expires_on", body.ExpiresOn), attachDocumentFile(ctx, tx, id, body.FileKey)); err != nil {
		return api.EmployeeDocument{}, err
	}
	err = db.New(tx).InsertDocument(ctx, db.InsertDocumentParams{
		ID: id, CompanyID: employee.CompanyID, EmployeeID: employee.ID,
		Title: body.Title, FileKey: body.FileKey, ExpiresOn: body.ExpiresOn,
	})
	if err != nil {
		return api.EmployeeDocument{}, fmt.Errorf("insert document of employee %s: %w", employee.ID, err)
	}

	document, err := recordDocumentChange(ctx, tx, id, commonapi.VerbCreate, nil)
	if err != nil {
		return document, err
	}
	return document, createDueNotices(ctx, tx, document)
}

func updateDocument(
	ctx context.Context, tx *command.Tx, id uuid.UUID, body api.EmployeeDocumentUpdate,
) (api.EmployeeDocument, error) {
	before, err := lockDocument(ctx, tx, id, body.Version)
	if err != nil {
		return before, err
	}
	params := db.UpdateDocumentParams{
		ID:        id,
		Title:     optional.GetOr(body.Title, before.Title),
		FileKey:   optional.GetOr(body.FileKey, before.FileKey),
		ExpiresOn: optional.ApplyPatch(body.ExpiresOn, before.ExpiresOn),
		Archived:  optional.GetOr(body.Archived, before.Archived),
	}
	if err := cmp.Or(CheckDate("expires_on", params.ExpiresOn), attachDocumentFile(ctx, tx, id, params.FileKey)); err != nil {
		return before, err
	}
	if err := db.New(tx).UpdateDocument(ctx, params); err != nil {
		return before, fmt.Errorf("update employee document %s: %w", id, err)
	}

	document, err := recordDocumentChange(ctx, tx, id, commonapi.VerbUpdate, before)
	if err != nil || (document.Archived == before.Archived && optional.IsEqual(document.ExpiresOn, before.ExpiresOn)) {
		return document, err
	}
	if err := updateDeadlineStatuses(ctx, tx, document); err != nil {
		return document, err
	}
	if err := notifications.Resolve(ctx, tx, id); err != nil {
		return document, err
	}
	return document, createDueNotices(ctx, tx, document)
}

func attachDocumentFile(ctx context.Context, tx *command.Tx, id, fileKey uuid.UUID) error {
	_, err := files.Attach(ctx, tx, files.Attachment{
		Key: fileKey, Field: "file_key", ContentTypes: files.DocumentTypes,
		OwnerEntity: commonapi.EntityEmployeeDocument, OwnerID: id,
	})
	return err
}

func lockDocument(ctx context.Context, tx *command.Tx, id uuid.UUID, version *int) (api.EmployeeDocument, error) {
	if err := db.New(tx).LockDocument(ctx, db.LockDocumentParams{ID: id, CompanyIDs: tx.Scope.CompanyIDs}); err != nil {
		return api.EmployeeDocument{}, fmt.Errorf("lock employee document %s: %w", id, err)
	}
	document, err := getDocument(ctx, tx, id)
	if err != nil {
		return document, err
	}
	return document, command.CheckVersion(version, document.Version)
}

// recordDocumentChange reloads the document, audits the change and returns the document.
func recordDocumentChange(
	ctx context.Context, tx *command.Tx, id uuid.UUID, verb commonapi.Verb, before any,
) (api.EmployeeDocument, error) {
	document, err := getDocument(ctx, tx, id)
	if err != nil {
		return document, err
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityEmployeeDocument, Verb: verb, EntityID: id, CompanyID: document.CompanyID,
		Label: formatDocumentLabel(document), Before: before, After: document,
	})
	return document, nil
}

func formatDocumentLabel(document api.EmployeeDocument) string {
	return document.Title + " · " + document.EmployeeName
}

func getDocument(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.EmployeeDocument, error) {
	row, err := db.New(querier).GetDocument(ctx, db.GetDocumentParams{ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs})
	return mapDocument(db.ListDocumentsRow(row)), postgres.WrapLookupError(err, commonapi.EntityEmployeeDocument, id)
}

func mapDocument(row db.ListDocumentsRow) api.EmployeeDocument {
	document := row.EmployeeDocument
	return api.EmployeeDocument{
		ID:           document.ID,
		CompanyID:    document.CompanyID,
		EmployeeID:   document.EmployeeID,
		EmployeeName: row.EmployeeName,
		Title:        document.Title,
		FileKey:      document.FileKey,
		ExpiresOn:    document.ExpiresOn,
		Archived:     document.Archived,
		Version:      document.Version,
	}
}
