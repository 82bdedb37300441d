package paystubs

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/paystubsapi"
	"hornero/internal/command"
	"hornero/internal/files"
	"hornero/internal/hr"
	"hornero/internal/hr/paystubs/db"
	"hornero/internal/notifications"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/live"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

var pdfTypes = []string{"application/pdf"}

// CreatePayStub handles POST /pay-stubs.
func (s *Service) CreatePayStub(
	ctx context.Context, request api.CreatePayStubRequestObject,
) (api.CreatePayStubResponseObject, error) {
	body := request.Body
	companyID, fileError := s.checkStubFile(ctx, body.EmployeeID, body.FileKey)
	stub, err := runPrepared(ctx, s.runner, fileError, func(tx *command.Tx) (api.PayStub, error) {
		return insertStub(ctx, tx, db.InsertPayStubParams{
			CompanyID: companyID, EmployeeID: body.EmployeeID,
			Period: body.Period, Title: normalizeTitle(body.Title), FileKey: body.FileKey,
		})
	})
	return api.CreatePayStub201JSONResponse(stub), err
}

// DeletePayStub handles DELETE /pay-stubs/{id}.
func (s *Service) DeletePayStub(
	ctx context.Context, request api.DeletePayStubRequestObject,
) (api.DeletePayStubResponseObject, error) {
	_, err := s.changeStub(ctx, request.ID, nil, func(tx *command.Tx, before api.PayStub) (api.PayStub, error) {
		if !isUnsent(before) {
			return before, apperror.WrongStatus(commonapi.EntityPayStub, "released")
		}
		if before.CreatedBy != tx.Scope.UserID {
			return before, apperror.Forbidden("pay stub %s was created by another user", before.ID)
		}
		return before, deleteStub(ctx, tx, before)
	})
	return api.DeletePayStub204Response{}, err
}

// VoidPayStub handles POST /pay-stubs/{id}/void.
func (s *Service) VoidPayStub(
	ctx context.Context, request api.VoidPayStubRequestObject,
) (api.VoidPayStubResponseObject, error) {
	stub, err := s.changeStub(ctx, request.ID, request.Body.Version,
		func(tx *command.Tx, before api.PayStub) (api.PayStub, error) {
			return voidStub(ctx, tx, before, request.Body.Reason)
		})
	return api.VoidPayStub200JSONResponse(stub), err
}

// runPrepared is command.Run after file work, which must precede the transaction. It fails with preparationError
// inside Run, so that a repeated request, whose preparation the first one has made invalid, gets the stored response.
func runPrepared[Result any](
	ctx context.Context, runner *command.Runner, preparationError error, operation func(tx *command.Tx) (Result, error),
) (Result, error) {
	return command.Run(ctx, runner, func(tx *command.Tx) (result Result, err error) {
		if preparationError != nil {
			return result, preparationError
		}
		return operation(tx)
	})
}

// changeStub runs change on a locked stub, which must have version and not be voided.
func (s *Service) changeStub(
	ctx context.Context, id uuid.UUID, version *int, change func(tx *command.Tx, before api.PayStub) (api.PayStub, error),
) (api.PayStub, error) {
	return command.Run(ctx, s.runner, func(tx *command.Tx) (api.PayStub, error) {
		before, err := lockStub(ctx, tx, id)
		if err != nil {
			return before, err
		}
		if before.VoidReason != nil {
			return before, apperror.WrongStatus(commonapi.EntityPayStub, "void")
		}
		if err := command.CheckVersion(version, before.Version); err != nil {
			return before, err
		}
		return change(tx, before)
	})
}

// checkStubFile requires a readable PDF in which no page names another employee, and returns the employee's company.
func (s *Service) checkStubFile(ctx context.Context, employeeID, fileKey uuid.UUID) (uuid.UUID, error) {
	employee, err := hr.GetEmployee(ctx, s.runner.Pool, employeeID)
	if err != nil {
		return uuid.Nil, err
	}
	file, err := s.files.GetReadableFile(ctx, fileKey)
	if err != nil {
		return uuid.Nil, err
	}
	if !slices.Contains(pdfTypes, file.ContentType) {
		return uuid.Nil, apperror.InvalidField("file_key", "file_type_unsupported", "file has type %s", file.ContentType)
	}
	document, pages, err := s.openPDF(ctx, fileKey)
	if code := getFailureCode(err); code != "" {
		return uuid.Nil, apperror.InvalidField("file_key", code, "%v", err)
	}
	if err != nil {
		return uuid.Nil, err
	}
	defer document.Close()

	matcher, err := s.loadMatcher(ctx, employee.CompanyID)
	if err != nil {
		return uuid.Nil, err
	}
	for index, page := range pages {
		if matcher.HasOtherEmployee(page.JoinWords(), employeeID) {
			return uuid.Nil, apperror.InvalidField("file_key", "names_another_employee", "page %d names another employee", index+1)
		}
	}
	return employee.CompanyID, nil
}

func insertStub(ctx context.Context, tx *command.Tx, params db.InsertPayStubParams) (api.PayStub, error) {
	params.ID, params.CreatedBy = postgres.NewID(), tx.Scope.UserID
	if err := attachStubFile(ctx, tx, params.ID, params.FileKey, "file_key", pdfTypes); err != nil {
		return api.PayStub{}, err
	}
	if err := db.New(tx).InsertPayStub(ctx, params); err != nil {
		return api.PayStub{}, fmt.Errorf("insert pay stub of employee %s: %w", params.EmployeeID, err)
	}
	stub, err := getStub(ctx, tx, params.ID, nil)
	if err != nil {
		return stub, err
	}
	recordChange(tx, commonapi.VerbCreate, nil, &stub)
	return stub, nil
}

func voidStub(ctx context.Context, tx *command.Tx, before api.PayStub, reason string) (api.PayStub, error) {
	if before.SignedAt != nil {
		return before, newAlreadySignedError(before)
	}
	row, err := db.New(tx).VoidPayStub(ctx, db.VoidPayStubParams{ID: before.ID, Reason: reason})
	if err != nil {
		return before, fmt.Errorf("void pay stub %s: %w", before.ID, err)
	}

	// The audit event of a voided stub has no owner, so it does not refresh the employee's lists.
	tx.PublishEvent(live.Event{Entity: commonapi.EntityPayStub, CompanyID: before.CompanyID, OwnerIDs: listOwnerIDs(before)})
	return recordUpdate(tx, commonapi.VerbVoid, before, row), notifications.Resolve(ctx, tx, before.ID)
}

func deleteStub(ctx context.Context, tx *command.Tx, stub api.PayStub) error {
	if err := db.New(tx).DeletePayStub(ctx, stub.ID); err != nil {
		return fmt.Errorf("delete pay stub %s: %w", stub.ID, err)
	}
	recordChange(tx, commonapi.VerbDelete, &stub, nil)
	return nil
}

func attachStubFile(ctx context.Context, tx *command.Tx, id, key uuid.UUID, field string, contentTypes []string) error {
	_, err := files.Attach(ctx, tx, files.Attachment{
		Key: key, Field: field, ContentTypes: contentTypes, OwnerEntity: commonapi.EntityPayStub, OwnerID: id,
	})
	return err
}

// recordUpdate audits the update that returned row, and returns the updated stub.
func recordUpdate(tx *command.Tx, verb commonapi.Verb, before api.PayStub, row db.PayStub) api.PayStub {
	after := mapStub(db.ListPayStubsRow{
		PayStub: row, EmployeeName: before.EmployeeName, UserID: before.EmployeeUserID, SignerEmail: before.SignerEmail,
	})
	recordChange(tx, verb, &before, &after)
	return after
}

func recordChange(tx *command.Tx, verb commonapi.Verb, before, after *api.PayStub) {
	stub := cmp.Or(after, before)
	change := command.Change{
		Entity: commonapi.EntityPayStub, Verb: verb, EntityID: stub.ID, CompanyID: stub.CompanyID,
		Label: stub.Period + " · " + stub.EmployeeName, OwnerIDs: listOwnerIDs(*stub),
	}
	if before != nil {
		change.Before = *before
	}
	if after != nil {
		change.After = *after
	}
	tx.RecordChange(change)
}

// listOwnerIDs keeps the audit and live events of an unsent or voided stub from its employee.
func listOwnerIDs(stub api.PayStub) []uuid.UUID {
	if isUnsent(stub) || stub.VoidReason != nil {
		return nil
	}
	return optional.ToSlice(stub.EmployeeUserID)
}
