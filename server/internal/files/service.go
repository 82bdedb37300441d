// Package files stores uploads, attaches them to records and serves them by signed URLs.
package files

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/files/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/blob"
	"hornero/internal/platform/postgres"
	"hornero/internal/platform/secrets"
)

// MaxSize is the size limit of one file, in bytes.
const MaxSize = 20 << 20

const maxNameLength = 200

// The content types that Attach can be told to accept.
var (
	ImageTypes    = []string{"image/jpeg", "image/png", "image/webp"}
	DocumentTypes = append([]string{"application/pdf"}, ImageTypes...)
)

var spreadsheetTypes = []string{
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", "application/zip",
	"text/csv", "text/tab-separated-values", "text/plain",
}

// File is the metadata of a stored file.
type File = db.File

// ReadAuthorizer returns an error unless the caller in ctx may read the record ownerID.
type ReadAuthorizer func(ctx context.Context, ownerID uuid.UUID) error

// Service implements the file routes and gives other modules the contents of files.
type Service struct {
	runner      *command.Runner
	store       blob.Store
	linkKey     secrets.Key
	authorizers map[commonapi.Entity]ReadAuthorizer
}

// NewService returns a service that keeps contents in store.
func NewService(runner *command.Runner, store blob.Store, secretKey string) *Service {
	return &Service{
		runner:      runner,
		store:       store,
		linkKey:     secrets.DeriveKey(secretKey, "file_link"),
		authorizers: map[commonapi.Entity]ReadAuthorizer{},
	}
}

// RegisterOwner declares, during start-up, who may read the files attached to records of entity.
func (s *Service) RegisterOwner(entity commonapi.Entity, authorizeRead ReadAuthorizer) {
	s.authorizers[entity] = authorizeRead
}

// StoreFile saves data as an unattached file of the caller in ctx. Call it outside a transaction.
func (s *Service) StoreFile(ctx context.Context, name string, data []byte) (File, error) {
	contentType, err := validateContent(data)
	if err != nil {
		return File{}, err
	}

	scope, hash := access.GetScope(ctx), sha256.Sum256(data)
	params := db.InsertFileParams{
		Key:         postgres.NewID(),
		OrgID:       scope.OrgID,
		UploaderID:  scope.GetActorID(),
		Name:        SanitizeText(name),
		ContentType: contentType,
		Size:        len(data),
		Sha256:      hash[:],
	}
	if err := s.store.Put(ctx, params.Key.String(), contentType, data); err != nil {
		return File{}, fmt.Errorf("store content of file %s: %w", params.Key, err)
	}
	file, err := db.New(s.runner.Pool).InsertFile(ctx, params)
	if err != nil {
		return File{}, fmt.Errorf("insert file %s: %w", params.Key, err)
	}
	return file, nil
}

// ReadContent returns the bytes of a file. key must come from a record that the caller may read.
func (s *Service) ReadContent(ctx context.Context, key uuid.UUID) ([]byte, error) {
	data, err := s.store.Get(ctx, key.String())
	if err != nil {
		return nil, fmt.Errorf("read content of file %s: %w", key, err)
	}
	return data, nil
}

// ReadSpreadsheet returns the name and the bytes of an XLSX, CSV or ZIP file that the caller may read.
func (s *Service) ReadSpreadsheet(ctx context.Context, key uuid.UUID) (name string, data []byte, err error) {
	file, err := s.GetReadableFile(ctx, key)
	if err != nil {
		return "", nil, err
	}
	if !slices.Contains(spreadsheetTypes, file.ContentType) {
		return "", nil, apperror.Invalid("spreadsheet_unreadable", "file has type %s, expected XLSX, CSV or ZIP", file.ContentType)
	}
	data, err = s.ReadContent(ctx, key)
	return file.Name, data, err
}

// Attachment names a file of a request and the record that takes it.
type Attachment struct {
	Key uuid.UUID
	// Field is the request field that holds Key.
	Field        string
	ContentTypes []string
	OwnerEntity  commonapi.Entity
	OwnerID      uuid.UUID
}

// Attach gives a file to a record. Only its uploader can, and only once.
func Attach(ctx context.Context, tx *command.Tx, attachment Attachment) (File, error) {
	file, err := db.New(tx).AttachFile(ctx, db.AttachFileParams{
		Key:         attachment.Key,
		OrgID:       tx.Scope.OrgID,
		UploaderID:  tx.Scope.GetActorID(),
		OwnerEntity: string(attachment.OwnerEntity),
		OwnerID:     attachment.OwnerID,
	})
	switch {
	case postgres.IsNoRows(err):
		return File{}, newNotFoundError(attachment.Key)
	case err != nil:
		return File{}, fmt.Errorf("attach file %s: %w", attachment.Key, err)
	case !slices.Contains(attachment.ContentTypes, file.ContentType):
		return File{}, apperror.InvalidField(attachment.Field, "file_type_unsupported",
			"file has type %s, expected one of %v", file.ContentType, attachment.ContentTypes)
	}
	return file, nil
}

// DetectContentType returns the media type of data, without parameters.
func DetectContentType(data []byte) string {
	contentType, _, _ := strings.Cut(mimetype.Detect(data).String(), ";")
	return contentType
}

func validateContent(data []byte) (contentType string, err error) {
	contentType = DetectContentType(data)
	switch {
	case len(data) == 0:
		return "", apperror.InvalidField("file", "file_empty", "file has 0 bytes")
	case len(data) > MaxSize:
		return "", apperror.New(http.StatusRequestEntityTooLarge, "file_too_large", "file exceeds the limit of 20 MB")
	case !slices.Contains(DocumentTypes, contentType) && !slices.Contains(spreadsheetTypes, contentType):
		return "", apperror.InvalidField("file", "file_type_unsupported", "file has unsupported type %s", contentType)
	}
	return contentType, nil
}

// SanitizeText makes a sender's file name or other text storable: valid UTF-8, no NUL, bounded length.
func SanitizeText(text string) string {
	characters := []rune(strings.ReplaceAll(text, "\x00", ""))
	return string(characters[:min(len(characters), maxNameLength)])
}

func newNotFoundError(key uuid.UUID) error {
	return apperror.NotFound("file", key)
}
