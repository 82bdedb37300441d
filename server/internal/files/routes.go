package files

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/filesapi"
	"hornero/internal/access"
	"hornero/internal/files/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/blob"
	"hornero/internal/platform/origin"
	"hornero/internal/platform/postgres"
)

const linkLifetime = 5 * time.Minute

type linkClaims struct {
	jwt.RegisteredClaims
	Key         uuid.UUID `json:"key"`
	ContentType string    `json:"type"`
}

// UploadFile handles POST /files.
func (s *Service) UploadFile(
	ctx context.Context, request api.UploadFileRequestObject,
) (api.UploadFileResponseObject, error) {
	part, err := request.Body.NextPart()
	for err == nil && part.FormName() != "file" {
		part, err = request.Body.NextPart()
	}
	if err != nil {
		return nil, apperror.InvalidField("file", "required", "multipart body has no part named file: %v", err)
	}
	data, err := io.ReadAll(io.LimitReader(part, MaxSize+1))
	if err != nil {
		return nil, apperror.InvalidField("file", "invalid", "read part named file: %v", err)
	}

	file, err := s.StoreFile(ctx, decodeFileName(part.FileName()), data)
	return api.UploadFile201JSONResponse{
		FileKey: file.Key, Name: file.Name, ContentType: file.ContentType, Size: file.Size,
	}, err
}

// decodeFileName undoes the percent-encoding of RFC 7578, which React Native applies and curl does not.
func decodeFileName(name string) string {
	if decoded, err := url.PathUnescape(name); err == nil {
		return decoded
	}
	return name
}

// GetFileLink handles GET /files/{key}.
func (s *Service) GetFileLink(
	ctx context.Context, request api.GetFileLinkRequestObject,
) (api.GetFileLinkResponseObject, error) {
	file, err := s.GetReadableFile(ctx, request.Key)
	if err != nil {
		return nil, err
	}

	expiresAt := s.runner.Now().Add(linkLifetime).Truncate(time.Second)
	signedURL, err := s.signURL(ctx, file, expiresAt)
	if err != nil {
		return nil, fmt.Errorf("sign URL of file %s: %w", file.Key, err)
	}
	return api.GetFileLink200JSONResponse{
		URL:         signedURL,
		ExpiresAt:   expiresAt,
		Name:        file.Name,
		ContentType: file.ContentType,
	}, nil
}

// GetFileContent handles GET /files/{key}/content.
func (s *Service) GetFileContent(
	ctx context.Context, request api.GetFileContentRequestObject,
) (api.GetFileContentResponseObject, error) {
	var claims linkClaims
	err := s.linkKey.VerifyToken(request.Params.Token, &claims, s.runner.Now())
	if err != nil || claims.Key != request.Key {
		return nil, apperror.New(http.StatusForbidden, "link_expired", "token is invalid or expired")
	}

	data, err := s.ReadContent(ctx, request.Key)
	return api.GetFileContent200AsteriskResponse{
		Body: bytes.NewReader(data), ContentType: claims.ContentType, ContentLength: int64(len(data)),
	}, err
}

// GetReadableFile returns a file that the caller uploaded and has not attached, or whose record they may read.
func (s *Service) GetReadableFile(ctx context.Context, key uuid.UUID) (File, error) {
	scope := access.GetScope(ctx)
	file, err := db.New(s.runner.Pool).GetFile(ctx, db.GetFileParams{Key: key, OrgID: scope.OrgID})
	if err != nil {
		return File{}, postgres.WrapLookupError(err, "file", key)
	}
	if file.OwnerID == nil {
		if file.UploaderID == nil || *file.UploaderID != scope.UserID {
			return File{}, newNotFoundError(key)
		}
		return file, nil
	}

	authorizeRead, ok := s.authorizers[commonapi.Entity(*file.OwnerEntity)]
	if !ok {
		return File{}, fmt.Errorf("entity %s has no file read authorizer", *file.OwnerEntity)
	}
	err = authorizeRead(ctx, *file.OwnerID)
	if apperror.GetCode(err) != "" {
		return File{}, newNotFoundError(key)
	}
	return file, err
}

func (s *Service) signURL(ctx context.Context, file File, expiresAt time.Time) (string, error) {
	if signer, ok := s.store.(blob.URLSigner); ok {
		return signer.SignURL(ctx, file.Key.String(), linkLifetime)
	}

	claims := linkClaims{Key: file.Key, ContentType: file.ContentType}
	claims.ExpiresAt = jwt.NewNumericDate(expiresAt)
	token, err := s.linkKey.SignToken(claims)
	return fmt.Sprintf("%s/files/%s/content?token=%s", origin.FromContext(ctx).PublicURL, file.Key, token), err
}
