package paystubs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/paystubsapi"
	"hornero/internal/command"
	"hornero/internal/hr"
	"hornero/internal/hr/paystubs/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// ListPayrollPages handles GET /pay-stub-uploads/{id}/pages.
func (s *Service) ListPayrollPages(
	ctx context.Context, request api.ListPayrollPagesRequestObject,
) (api.ListPayrollPagesResponseObject, error) {
	params := request.Params
	page, err := pagination.Parse(params.Cursor, params.Limit, int32(0))
	if err != nil {
		return nil, err
	}
	if _, err := getUpload(ctx, s.runner.Pool, request.ID); err != nil {
		return nil, err
	}
	rows, err := listPages(ctx, s.runner.Pool, db.ListPagesParams{
		UploadID:      request.ID,
		Filter:        string(optional.GetOr(params.Filter, "")),
		Search:        postgres.BuildSearchPattern(params.Search),
		AfterPosition: int(page.After),
		RowLimit:      page.RowLimit,
	})
	if err != nil {
		return nil, err
	}

	items, nextCursor := pagination.Build(page, rows, mapPage, func(row db.ListPagesRow) int32 {
		return int32(row.PayrollPage.Position)
	})
	return api.ListPayrollPages200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// AssignPayrollPage handles POST /pay-stub-uploads/{id}/assign.
func (s *Service) AssignPayrollPage(
	ctx context.Context, request api.AssignPayrollPageRequestObject,
) (api.AssignPayrollPageResponseObject, error) {
	upload, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.PayStubUpload, error) {
		return assignPage(ctx, tx, request.ID, *request.Body)
	})
	return api.AssignPayrollPage200JSONResponse(upload), err
}

func assignPage(
	ctx context.Context, tx *command.Tx, id uuid.UUID, body api.PayrollPageAssignment,
) (api.PayStubUpload, error) {
	upload, err := lockUpload(ctx, tx, id, body.Version, api.PayStubUploadStatusToReview)
	if err != nil {
		return upload, err
	}
	rows, err := listPages(ctx, tx, db.ListPagesParams{UploadID: id, PageID: &body.PageID, RowLimit: 1})
	if err != nil {
		return upload, err
	}
	if len(rows) == 0 {
		return upload, apperror.NotFound("payroll_page", body.PageID)
	}

	before, after := mapPage(rows[0]), mapPage(rows[0])
	after.MatchStatus = api.PayrollPageMatchExcluded
	after.EmployeeID, after.EmployeeName, after.DocNumber = body.EmployeeID, nil, nil
	if body.EmployeeID != nil {
		employee, err := hr.GetEmployee(ctx, tx, *body.EmployeeID)
		if err != nil {
			return upload, err
		}
		if employee.CompanyID != upload.CompanyID {
			return upload, apperror.NotFound(commonapi.EntityEmployee, employee.ID)
		}
		after.MatchStatus = api.PayrollPageMatchManual
		after.EmployeeName, after.DocNumber = &employee.FullName, &employee.DocNumber
	}

	params := db.AssignPageParams{ID: after.ID, Match: string(after.MatchStatus), EmployeeID: after.EmployeeID}
	if err := db.New(tx).AssignPage(ctx, params); err != nil {
		return upload, fmt.Errorf("assign payroll page %s: %w", after.ID, err)
	}
	recordUploadChange(tx, upload, commonapi.VerbUpdate, before, after)
	return updateUploadStatus(ctx, tx, db.UpdateUploadStatusParams{ID: id, Status: string(upload.Status)})
}

// listPages does not check the scope: params.UploadID must be an upload that the caller may read.
func listPages(ctx context.Context, querier postgres.Querier, params db.ListPagesParams) ([]db.ListPagesRow, error) {
	rows, err := db.New(querier).ListPages(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list pages of upload %s: %w", params.UploadID, err)
	}
	return rows, nil
}

func mapPage(row db.ListPagesRow) api.PayrollPage {
	page := row.PayrollPage
	return api.PayrollPage{
		ID:           page.ID,
		FileName:     row.FileName,
		PageNumber:   page.PageNumber,
		FileKey:      page.FileKey,
		MatchStatus:  api.PayrollPageMatch(page.Match),
		EmployeeID:   page.EmployeeID,
		EmployeeName: row.EmployeeName,
		DocNumber:    row.DocNumber,
	}
}
