// Package paystubs splits a payroll into stubs, delivers them by chat and records their signatures.
package paystubs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/paystubsapi"
	"hornero/internal/access"
	"hornero/internal/channels"
	"hornero/internal/command"
	"hornero/internal/files"
	"hornero/internal/hr"
	"hornero/internal/hr/paystubs/db"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// ChatSender delivers a document to the chat that a user has linked.
type ChatSender interface {
	HasLinkedChat(ctx context.Context, querier postgres.Querier, userID uuid.UUID) (bool, error)
	SendDocument(ctx context.Context, userID uuid.UUID, document channels.OutgoingDocument) (messageID string, err error)
}

// Service implements the pay stub routes and jobs.
type Service struct {
	runner *command.Runner
	files  *files.Service
	chat   ChatSender
}

// periodKey sorts stubs, descending.
type periodKey struct {
	Period string
	ID     uuid.UUID
}

// NewService returns the pay stub service.
func NewService(runner *command.Runner, fileService *files.Service, chat ChatSender) *Service {
	return &Service{runner: runner, files: fileService, chat: chat}
}

// ListPayStubs handles GET /pay-stubs.
func (s *Service) ListPayStubs(
	ctx context.Context, request api.ListPayStubsRequestObject,
) (api.ListPayStubsResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	firstKey := periodKey{Period: optional.GetOr(params.Period, "9999-12"), ID: uuid.Max}
	page, err := pagination.Parse(params.Cursor, params.Limit, firstKey)
	if err != nil {
		return nil, err
	}
	rows, err := db.New(s.runner.Pool).ListPayStubs(ctx, db.ListPayStubsParams{
		CompanyIDs:  scope.FilterCompanies(params.CompanyID),
		OwnerID:     hr.GetOwnerFilter(scope, commonapi.EntityPayStub, params.Mine),
		EmployeeID:  params.EmployeeID,
		Period:      params.Period,
		Filter:      string(optional.GetOr(params.Filter, "")),
		Search:      postgres.BuildSearchPattern(params.Search),
		AfterPeriod: page.After.Period,
		AfterID:     page.After.ID,
		RowLimit:    page.RowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("list pay stubs: %w", err)
	}

	items, nextCursor := pagination.Build(page, rows, mapStub, func(row db.ListPayStubsRow) periodKey {
		return periodKey{Period: row.PayStub.Period, ID: row.PayStub.ID}
	})
	return api.ListPayStubs200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetPayStub handles GET /pay-stubs/{id}.
func (s *Service) GetPayStub(
	ctx context.Context, request api.GetPayStubRequestObject,
) (api.GetPayStubResponseObject, error) {
	stub, err := s.getVisibleStub(ctx, request.ID)
	return api.GetPayStub200JSONResponse(stub), err
}

// GetPayStubTotals handles GET /pay-stub-totals.
func (s *Service) GetPayStubTotals(
	ctx context.Context, request api.GetPayStubTotalsRequestObject,
) (api.GetPayStubTotalsResponseObject, error) {
	scope, params := access.GetScope(ctx), request.Params
	counts, err := db.New(s.runner.Pool).CountPayStubs(ctx, db.CountPayStubsParams{
		CompanyIDs: scope.FilterCompanies(params.CompanyID),
		OwnerID:    hr.GetOwnerFilter(scope, commonapi.EntityPayStub, params.Mine),
		Period:     params.Period,
	})
	if err != nil {
		return nil, fmt.Errorf("count pay stubs: %w", err)
	}
	return api.GetPayStubTotals200JSONResponse(counts), nil
}

// AuthorizeRead returns an error unless the caller may read the stub, and so its PDF, signature and signed copy.
func (s *Service) AuthorizeRead(ctx context.Context, id uuid.UUID) error {
	_, err := s.getVisibleStub(ctx, id)
	return err
}

func (s *Service) getVisibleStub(ctx context.Context, id uuid.UUID) (api.PayStub, error) {
	return getStub(ctx, s.runner.Pool, id, access.GetScope(ctx).GetOwnerFilter(commonapi.EntityPayStub))
}

// getStub returns a stub of the caller's companies. With ownerID, it must be visible to that user as its employee.
func getStub(ctx context.Context, querier postgres.Querier, id uuid.UUID, ownerID *uuid.UUID) (api.PayStub, error) {
	row, err := db.New(querier).GetPayStub(ctx, db.GetPayStubParams{
		ID: id, CompanyIDs: access.GetScope(ctx).CompanyIDs, OwnerID: ownerID,
	})
	return mapStub(db.ListPayStubsRow(row)), postgres.WrapLookupError(err, commonapi.EntityPayStub, id)
}

// lockStub locks a stub of the caller's companies, whoever its employee is.
func lockStub(ctx context.Context, tx *command.Tx, id uuid.UUID) (api.PayStub, error) {
	if err := db.New(tx).LockPayStub(ctx, db.LockPayStubParams{ID: id, CompanyIDs: tx.Scope.CompanyIDs}); err != nil {
		return api.PayStub{}, fmt.Errorf("lock pay stub %s: %w", id, err)
	}
	return getStub(ctx, tx, id, nil)
}

func isUnsent(stub api.PayStub) bool {
	return stub.ReleasedAt == nil
}

func isUndelivered(stub api.PayStub) bool {
	return stub.SendStatus == api.PayStubSendStatusFailed || stub.SendStatus == api.PayStubSendStatusNoChat
}

func isAwaitingSignature(stub api.PayStub) bool {
	return stub.ReleasedAt != nil && stub.SignedAt == nil && stub.VoidReason == nil
}

func mapStub(row db.ListPayStubsRow) api.PayStub {
	stub := row.PayStub
	return api.PayStub{
		ID:             stub.ID,
		CompanyID:      stub.CompanyID,
		EmployeeID:     stub.EmployeeID,
		EmployeeName:   row.EmployeeName,
		EmployeeUserID: row.UserID,
		Period:         stub.Period,
		Title:          stub.Title,
		FileKey:        stub.FileKey,
		CreatedBy:      stub.CreatedBy,
		ReleasedAt:     stub.ReleasedAt,
		SendStatus:     api.PayStubSendStatus(stub.SendStatus),
		SentAt:         stub.SentAt,
		RemindedAt:     stub.RemindedAt,
		SignedAt:       stub.SignedAt,
		SignedBy:       stub.SignedBy,
		SignerEmail:    row.SignerEmail,
		SignatureKey:   stub.SignatureKey,
		SignedFileKey:  stub.SignedFileKey,
		FileSha256:     stub.FileSha256,
		InAgreement:    stub.InAgreement,
		Comment:        stub.Comment,
		VoidReason:     stub.VoidReason,
		Version:        stub.Version,
	}
}
