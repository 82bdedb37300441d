package paystubs

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/internal/hr"
	"hornero/internal/hr/payroll"
	"hornero/internal/hr/paystubs/db"
	"hornero/internal/platform/poppler"
	"hornero/internal/platform/postgres"
)

var errUploadTooLarge = fmt.Errorf("upload exceeds the limit of %d pages", maxUploadPageCount)

// failureCodes holds the error code of each failure that a retry would not fix.
var failureCodes = map[error]string{
	poppler.ErrCorrupt:      "file_corrupt",
	poppler.ErrEncrypted:    "file_encrypted",
	poppler.ErrTooManyPages: "too_many_pages",
	errUploadTooLarge:       "upload_too_large",
}

// getFailureCode returns "" when err is nil or is not caused by the file.
func getFailureCode(err error) string {
	for cause, code := range failureCodes {
		if errors.Is(err, cause) {
			return code
		}
	}
	return ""
}

// openPDF opens a stored file, which the caller must close, and reads the text of each of its pages.
func (s *Service) openPDF(ctx context.Context, key uuid.UUID) (*poppler.Document, []poppler.Page, error) {
	data, err := s.files.ReadContent(ctx, key)
	if err != nil {
		return nil, nil, err
	}
	document, err := poppler.OpenDocument(ctx, data)
	if err != nil {
		return nil, nil, err
	}

	pages, err := document.ReadPages(ctx, document.PageCount)
	// With a page missing, each later text would decide who receives another page.
	if err == nil && len(pages) != document.PageCount {
		err = fmt.Errorf("%w: %d of %d pages were read", poppler.ErrCorrupt, len(pages), document.PageCount)
	}
	if err != nil {
		return nil, nil, errors.Join(err, document.Close())
	}
	return document, pages, nil
}

// loadMatcher includes archived employees, who still receive their final settlement.
func (s *Service) loadMatcher(ctx context.Context, companyID uuid.UUID) (payroll.Matcher, error) {
	taxID, err := db.New(s.runner.Pool).GetCompanyTaxID(ctx, companyID)
	if err != nil {
		return payroll.Matcher{}, postgres.WrapLookupError(err, commonapi.EntityCompany, companyID)
	}
	employees, err := hr.ListCompanyEmployees(ctx, s.runner.Pool, companyID)
	if err != nil {
		return payroll.Matcher{}, err
	}

	matcher := payroll.Matcher{EmployerTaxID: taxID, EmployeeIDsByDNI: map[string]uuid.UUID{}}
	for _, employee := range employees {
		matcher.EmployeeIDsByDNI[payroll.GetDNI(employee.DocNumber)] = employee.ID
	}
	return matcher, nil
}
