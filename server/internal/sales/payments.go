package sales

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/salesapi"
	"hornero/internal/access"
	"hornero/internal/money"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
	"hornero/internal/sales/db"
)

// ListPayments handles GET /payments.
func (s *Service) ListPayments(
	ctx context.Context, request api.ListPaymentsRequestObject,
) (api.ListPaymentsResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	page, err := parseDatePage(params.Cursor, params.Limit, params.DateTo)
	if err != nil {
		return nil, err
	}
	query := &listQuery{companyIDs: scope.FilterCompanies(params.CompanyID)}
	addFilter(query, "r.user_id = %s", scope.GetOwnerFilter(commonapi.EntityPayment))
	addFilter(query, "r.user_id = %s", params.UserID)
	addFilter(query, "r.customer_id = %s", params.CustomerID)
	addFilter(query, "r.date >= %s", params.DateFrom)
	if err := query.addSearch(ctx, s.runner.Pool, params.Search); err != nil {
		return nil, err
	}

	ids, nextCursor, err := fetchPageIDs(ctx, s.runner.Pool, query, "payments", page)
	if err != nil {
		return nil, err
	}
	payments, err := loadPayments(ctx, s.runner.Pool, ids...)
	return api.ListPayments200JSONResponse{Items: payments, NextCursor: nextCursor}, err
}

// GetPayment handles GET /payments/{id}.
func (s *Service) GetPayment(
	ctx context.Context, request api.GetPaymentRequestObject,
) (api.GetPaymentResponseObject, error) {
	payment, err := getVisiblePayment(ctx, s.runner.Pool, request.ID)
	return api.GetPayment200JSONResponse(payment), err
}

// GetPaymentTotals handles GET /payment-totals.
func (s *Service) GetPaymentTotals(
	ctx context.Context, request api.GetPaymentTotalsRequestObject,
) (api.GetPaymentTotalsResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	rows, err := db.New(s.runner.Pool).SumDailyPayments(ctx, db.SumDailyPaymentsParams{
		CompanyIDs: scope.FilterCompanies(params.CompanyID),
		Date:       optional.GetOr(params.Date, calendar.GetDate(s.runner.Now(), scope.Location)),
		OwnerID:    scope.GetOwnerFilter(commonapi.EntityPayment),
		UserID:     params.UserID,
	})
	if err != nil {
		return nil, fmt.Errorf("sum payments: %w", err)
	}
	groups := make([]api.PaymentTotal, len(rows))
	for index, row := range rows {
		groups[index] = api.PaymentTotal{
			Method:   commonapi.PaymentMethod(row.Method),
			Currency: commonapi.Currency(row.Currency),
			Amount:   money.NewAmount(row.Amount),
		}
	}
	return api.GetPaymentTotals200JSONResponse{Groups: groups}, nil
}

// loadPayments returns those of ids that are in the caller's companies, whoever collected them, latest first.
func loadPayments(ctx context.Context, querier postgres.Querier, ids ...uuid.UUID) ([]api.Payment, error) {
	documents, err := db.New(querier).ListPaymentDocuments(ctx, db.ListPaymentDocumentsParams{
		IDs: ids, CompanyIDs: access.GetScope(ctx).CompanyIDs,
	})
	if err != nil {
		return nil, fmt.Errorf("load %d payments: %w", len(ids), err)
	}
	return decodeDocuments[api.Payment](documents)
}

func getVisiblePayment(ctx context.Context, querier postgres.Querier, id uuid.UUID) (api.Payment, error) {
	payments, err := loadPayments(ctx, querier, id)
	if err != nil {
		return api.Payment{}, err
	}
	scope := access.GetScope(ctx)
	if len(payments) == 0 || (payments[0].UserID != scope.UserID && !scope.CanViewAll(commonapi.EntityPayment)) {
		return api.Payment{}, apperror.NotFound(commonapi.EntityPayment, id)
	}
	return payments[0], nil
}
