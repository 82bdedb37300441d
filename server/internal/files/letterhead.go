package files

import (
	"context"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/internal/files/db"
	"hornero/internal/platform/pdf"
	"hornero/internal/platform/postgres"
)

// RenderPDF lays document out on the letterhead of companyID, which must come from a record in the caller's scope.
func RenderPDF(ctx context.Context, querier postgres.Querier, companyID uuid.UUID, document pdf.Document) ([]byte, error) {
	letterhead, err := db.New(querier).GetLetterhead(ctx, companyID)
	if err != nil {
		return nil, postgres.WrapLookupError(err, commonapi.EntityCompany, companyID)
	}
	document.Issuer = pdf.Issuer(letterhead)
	return pdf.Render(document)
}
