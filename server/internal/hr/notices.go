package hr

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/hrapi"
	"hornero/internal/access"
	"hornero/internal/hr/db"
	"hornero/internal/money"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// maxAbsenceDayCount covers the longest paid leave plus the year for which the post is then kept. It also bounds
// how far before a date a query must look for an absence that spans it.
const maxAbsenceDayCount = 731

// ListHrNotices handles GET /hr-notices.
func (s *Service) ListHrNotices(
	ctx context.Context, request api.ListHrNoticesRequestObject,
) (api.ListHrNoticesResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	page, err := pagination.ParseByLedgerOrder(params.Cursor, params.Limit, params.DateTo)
	if err != nil {
		return nil, err
	}
	companyIDs := scope.FilterCompanies(params.CompanyID)
	matchingEmployeeIDs, err := searchEmployeeIDs(ctx, s.runner.Pool, companyIDs, params.Search)
	if err != nil {
		return nil, err
	}

	dateFrom := optional.GetOr(params.DateFrom, earliestDate)
	rows, err := db.New(s.runner.Pool).ListNotices(ctx, db.ListNoticesParams{
		CompanyIDs:    companyIDs,
		OwnerID:       GetOwnerFilter(scope, commonapi.EntityHrNotice, params.Mine),
		EmployeeID:    params.EmployeeID,
		Kind:          optional.Convert[string](params.Kind),
		SearchMatches: matchingEmployeeIDs,
		DateFrom:      dateFrom,
		EarliestStart: dateFrom.AddDays(-maxAbsenceDayCount),
		AfterDate:     page.After.Date,
		AfterSequence: page.After.Sequence,
		RowLimit:      page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list HR notices: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapNotice, func(row db.ListNoticesRow) pagination.LedgerKey {
		return pagination.LedgerKey{Date: row.HrNotice.Date, Sequence: row.HrNotice.Sequence}
	})
	return api.ListHrNotices200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetHrNotice handles GET /hr-notices/{id}.
func (s *Service) GetHrNotice(
	ctx context.Context, request api.GetHrNoticeRequestObject,
) (api.GetHrNoticeResponseObject, error) {
	notice, err := getNotice(ctx, s.runner.Pool, request.ID, access.GetScope(ctx).GetOwnerFilter(commonapi.EntityHrNotice))
	return api.GetHrNotice200JSONResponse(notice), err
}

// GetOwnerFilter is Scope.GetOwnerFilter for a route whose parameter mine restricts any caller to their own records.
func GetOwnerFilter(scope access.Scope, entity commonapi.Entity, mine *bool) *uuid.UUID {
	if optional.GetOr(mine, false) {
		return &scope.UserID
	}
	return scope.GetOwnerFilter(entity)
}

// searchEmployeeIDs returns nil without search, and an empty slice when no employee matches. As a query of its own
// it gives the planner the number of matches, so that a search for one employee does not scan every notice.
func searchEmployeeIDs(
	ctx context.Context, querier postgres.Querier, companyIDs []uuid.UUID, search *string,
) ([]uuid.UUID, error) {
	pattern := postgres.BuildSearchPattern(search)
	if pattern == nil {
		return nil, nil
	}
	ids, err := db.New(querier).SearchEmployeeIDs(ctx, db.SearchEmployeeIDsParams{CompanyIDs: companyIDs, Search: *pattern})
	if err != nil {
		return nil, fmt.Errorf("search employees: %w", err)
	}
	return ids, nil
}

// getNotice returns a notice of the caller's companies. With ownerID, its employee must be linked to that user.
func getNotice(ctx context.Context, querier postgres.Querier, id uuid.UUID, ownerID *uuid.UUID) (api.HrNotice, error) {
	row, err := db.New(querier).GetNotice(ctx, db.GetNoticeParams{
		ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs, OwnerID: ownerID,
	})
	return mapNotice(db.ListNoticesRow(row)), postgres.WrapLookupError(err, commonapi.EntityHrNotice, id)
}

func mapNotice(row db.ListNoticesRow) api.HrNotice {
	stored := row.HrNotice
	notice := api.HrNotice{
		ID:             stored.ID,
		CompanyID:      stored.CompanyID,
		CompanyName:    row.LegalName,
		EmployeeID:     stored.EmployeeID,
		EmployeeName:   row.EmployeeName,
		EmployeeUserID: row.UserID,
		Kind:           api.HrNoticeKind(stored.Kind),
		Date:           stored.Date,
		EndDate:        stored.EndDate,
		Text:           stored.Text,
		Currency:       commonapi.Currency(stored.Currency),
		RegisterID:     stored.RegisterID,
		RegisterName:   row.RegisterName,
		PaidOn:         stored.PaidOn,
		DocumentID:     stored.DocumentID,
		ExpiresOn:      stored.ExpiresOn,
		Status:         api.HrNoticeStatus(stored.Status),
		VoidReason:     stored.VoidReason,
		Version:        stored.Version,
	}
	if stored.Amount != nil {
		notice.Amount = new(money.NewAmount(*stored.Amount))
	}
	return notice
}
