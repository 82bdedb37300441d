package paystubs

import (
	"context"
	"fmt"
	"slices"

	api "hornero/api/paystubsapi"
	"hornero/internal/command"
	"hornero/internal/hr/paystubs/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
)

// batchAction acts on locked stubs and returns how many of them it changed.
type batchAction func(ctx context.Context, tx *command.Tx, stubs []api.PayStub) (stubCount int, err error)

// SendPayStubBatch handles POST /pay-stub-batches/send.
func (s *Service) SendPayStubBatch(
	ctx context.Context, request api.SendPayStubBatchRequestObject,
) (api.SendPayStubBatchResponseObject, error) {
	result, err := s.runBatch(ctx, *request.Body, isUnsent, s.sendStubs)
	return api.SendPayStubBatch200JSONResponse(result), err
}

// ResendPayStubBatch handles POST /pay-stub-batches/resend.
func (s *Service) ResendPayStubBatch(
	ctx context.Context, request api.ResendPayStubBatchRequestObject,
) (api.ResendPayStubBatchResponseObject, error) {
	result, err := s.runBatch(ctx, *request.Body, isUndelivered, s.sendStubs)
	return api.ResendPayStubBatch200JSONResponse(result), err
}

// RemindPayStubBatch handles POST /pay-stub-batches/remind.
func (s *Service) RemindPayStubBatch(
	ctx context.Context, request api.RemindPayStubBatchRequestObject,
) (api.RemindPayStubBatchResponseObject, error) {
	result, err := s.runBatch(ctx, *request.Body, isAwaitingSignature, remindLinkedEmployees)
	return api.RemindPayStubBatch200JSONResponse(result), err
}

// DeletePayStubBatch handles POST /pay-stub-batches/delete.
func (s *Service) DeletePayStubBatch(
	ctx context.Context, request api.DeletePayStubBatchRequestObject,
) (api.DeletePayStubBatchResponseObject, error) {
	result, err := s.runBatch(ctx, *request.Body, isUnsent, deleteOwnStubs)
	return api.DeletePayStubBatch200JSONResponse(result), err
}

// runBatch applies action, in one transaction, to the unsigned stubs of batch for which isSelected is true.
func (s *Service) runBatch(
	ctx context.Context, batch api.PayStubBatch, isSelected func(api.PayStub) bool, action batchAction,
) (api.PayStubBatchResult, error) {
	return command.Run(ctx, s.runner, func(tx *command.Tx) (result api.PayStubBatchResult, err error) {
		rows, err := db.New(tx).LockUnsignedPayStubs(ctx, db.LockUnsignedPayStubsParams{
			CompanyIDs: tx.Scope.FilterCompanies(batch.CompanyID), Period: batch.Period,
		})
		if err != nil {
			return result, fmt.Errorf("lock pay stubs of period %s: %w", batch.Period, err)
		}

		var stubs []api.PayStub
		for _, row := range rows {
			stub := mapStub(db.ListPayStubsRow{PayStub: row.PayStub, EmployeeName: row.EmployeeName, UserID: row.UserID})
			if isSelected(stub) {
				stubs = append(stubs, stub)
			}
		}
		if expected := optional.GetOr(batch.ExpectedCount, len(stubs)); expected != len(stubs) {
			return result, apperror.Conflict("stale_version", "expected_count is %d, but %d stubs match", expected, len(stubs))
		}

		result.StubCount, err = action(ctx, tx, stubs)
		return result, err
	})
}

func remindLinkedEmployees(ctx context.Context, tx *command.Tx, stubs []api.PayStub) (int, error) {
	stubs = slices.DeleteFunc(stubs, func(stub api.PayStub) bool { return stub.EmployeeUserID == nil })
	for _, stub := range stubs {
		if _, err := remindEmployee(ctx, tx, stub); err != nil {
			return 0, err
		}
	}
	return len(stubs), nil
}

func deleteOwnStubs(ctx context.Context, tx *command.Tx, stubs []api.PayStub) (int, error) {
	stubs = slices.DeleteFunc(stubs, func(stub api.PayStub) bool { return stub.CreatedBy != tx.Scope.UserID })
	for _, stub := range stubs {
		if err := deleteStub(ctx, tx, stub); err != nil {
			return 0, err
		}
	}
	return len(stubs), nil
}
