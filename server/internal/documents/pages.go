package documents

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/documentsapi"
	"hornero/internal/documents/db"
	"hornero/internal/extraction"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/postgres"
)

// GetDocumentPage handles GET /documents/{id}/pages/{page}.
func (s *Service) GetDocumentPage(
	ctx context.Context, request api.GetDocumentPageRequestObject,
) (api.GetDocumentPageResponseObject, error) {
	document, err := getVisibleDocument(ctx, s.runner.Pool, request.ID)
	if err != nil {
		return nil, err
	}
	provenance, err := s.findProvenance(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if provenance == nil || request.Page > provenance.PageCount {
		return nil, apperror.NotFound(commonapi.EntityDocument, request.ID)
	}

	fileKey := *document.FileKey
	if len(document.AdditionalFileKeys) > 0 && request.Page > 1 {
		fileKey = document.AdditionalFileKeys[request.Page-2]
	}
	pageImage, err := s.renderPage(ctx, fileKey, request.Page)
	if fileError, ok := errors.AsType[*extraction.FileError](err); ok {
		return nil, apperror.Invalid(string(fileError.Code), "%v", err)
	}
	return api.GetDocumentPage200JSONResponse(pageImage), err
}

func (s *Service) renderPage(ctx context.Context, fileKey uuid.UUID, pageNumber int) (api.PageImage, error) {
	if err := s.renderSlots.Acquire(ctx, 1); err != nil {
		return api.PageImage{}, err
	}
	defer s.renderSlots.Release(1)

	data, err := s.files.ReadContent(ctx, fileKey)
	if err != nil {
		return api.PageImage{}, err
	}
	page, err := extraction.RenderPageImage(ctx, data, pageNumber)
	if err != nil {
		return api.PageImage{}, err
	}
	var encoded bytes.Buffer
	err = jpeg.Encode(&encoded, page, &jpeg.Options{Quality: 60})
	return api.PageImage{Jpeg: encoded.Bytes(), Width: page.Rect.Dx(), Height: page.Rect.Dy()}, err
}

// findProvenance returns nil for a document that has not been read.
func (s *Service) findProvenance(ctx context.Context, id uuid.UUID) (*api.Provenance, error) {
	provenance, err := db.New(s.runner.Pool).GetProvenance(ctx, id)
	if postgres.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("load provenance of document %s: %w", id, err)
	}
	return &provenance, nil
}
