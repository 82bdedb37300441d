package hr

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/hrapi"
	"hornero/internal/command"
	"hornero/internal/hr/db"
	"hornero/internal/ledger/cash"
	"hornero/internal/money"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

var statusVerbs = map[api.HrNoticeStatus]commonapi.Verb{
	api.HrNoticeStatusActive:   commonapi.VerbReopen,
	api.HrNoticeStatusResolved: commonapi.VerbClose,
	api.HrNoticeStatusVoid:     commonapi.VerbVoid,
}

// CreateHrNotice handles POST /hr-notices.
func (s *Service) CreateHrNotice(
	ctx context.Context, request api.CreateHrNoticeRequestObject,
) (api.CreateHrNoticeResponseObject, error) {
	notice, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.HrNotice, error) {
		return createNotice(ctx, tx, *request.Body)
	})
	return api.CreateHrNotice201JSONResponse(notice), err
}

// UpdateHrNotice handles PATCH /hr-notices/{id}.
func (s *Service) UpdateHrNotice(
	ctx context.Context, request api.UpdateHrNoticeRequestObject,
) (api.UpdateHrNoticeResponseObject, error) {
	notice, err := s.changeNotice(ctx, request.ID, request.Body.Version,
		func(tx *command.Tx, before api.HrNotice) (api.HrNotice, error) {
			return updateNotice(ctx, tx, before, *request.Body)
		})
	return api.UpdateHrNotice200JSONResponse(notice), err
}

// ResolveHrNotice handles POST /hr-notices/{id}/resolve.
func (s *Service) ResolveHrNotice(
	ctx context.Context, request api.ResolveHrNoticeRequestObject,
) (api.ResolveHrNoticeResponseObject, error) {
	notice, err := s.changeNotice(ctx, request.ID, request.Body.Version,
		func(tx *command.Tx, before api.HrNotice) (api.HrNotice, error) {
			if before.Kind != api.HrNoticeKindDeadline {
				return before, apperror.Conflict("wrong_status", "notice has kind %s, expected deadline", before.Kind)
			}
			return updateNoticeStatus(ctx, tx, before, api.HrNoticeStatusResolved, nil)
		})
	return api.ResolveHrNotice200JSONResponse(notice), err
}

// VoidHrNotice handles POST /hr-notices/{id}/void.
func (s *Service) VoidHrNotice(
	ctx context.Context, request api.VoidHrNoticeRequestObject,
) (api.VoidHrNoticeResponseObject, error) {
	notice, err := s.changeNotice(ctx, request.ID, request.Body.Version,
		func(tx *command.Tx, before api.HrNotice) (api.HrNotice, error) {
			if err := cash.ReverseMovements(ctx, tx, before.ID, request.Body.Reason); err != nil {
				return before, err
			}
			return updateNoticeStatus(ctx, tx, before, api.HrNoticeStatusVoid, &request.Body.Reason)
		})
	return api.VoidHrNotice200JSONResponse(notice), err
}

// changeNotice runs change on a locked notice, which must be active and have version.
func (s *Service) changeNotice(
	ctx context.Context, id uuid.UUID, version *int, change func(tx *command.Tx, before api.HrNotice) (api.HrNotice, error),
) (api.HrNotice, error) {
	return command.Run(ctx, s.runner, func(tx *command.Tx) (api.HrNotice, error) {
		if err := db.New(tx).LockNotice(ctx, db.LockNoticeParams{ID: id, CompanyIDs: tx.Scope.CompanyIDs}); err != nil {
			return api.HrNotice{}, fmt.Errorf("lock HR notice %s: %w", id, err)
		}
		before, err := getNotice(ctx, tx, id, nil)
		if err != nil {
			return before, err
		}
		if before.Status != api.HrNoticeStatusActive {
			return before, apperror.WrongStatus(commonapi.EntityHrNotice, string(before.Status))
		}
		if err := command.CheckVersion(version, before.Version); err != nil {
			return before, err
		}
		return change(tx, before)
	})
}

func createNotice(ctx context.Context, tx *command.Tx, body api.HrNoticeCreation) (api.HrNotice, error) {
	employee, err := GetEmployee(ctx, tx, body.EmployeeID)
	if err != nil {
		return api.HrNotice{}, err
	}
	if err := checkNoticeDates(body.Kind, body.Date, body.EndDate); err != nil {
		return api.HrNotice{}, err
	}

	params := db.InsertNoticeParams{
		CompanyID: employee.CompanyID, EmployeeID: employee.ID, Kind: string(body.Kind),
		Date: body.Date, EndDate: body.EndDate, Text: body.Text, Amount: unwrapAmount(body.Amount),
	}
	if body.RegisterID != nil {
		return insertPaidAdvance(ctx, tx, params, *body.RegisterID)
	}
	return insertNotice(ctx, tx, params)
}

func insertNotice(ctx context.Context, tx *command.Tx, params db.InsertNoticeParams) (api.HrNotice, error) {
	params.ID = postgres.NewID()
	if err := db.New(tx).InsertNotice(ctx, params); err != nil {
		return api.HrNotice{}, fmt.Errorf("insert %s notice of employee %s: %w", params.Kind, params.EmployeeID, err)
	}
	return recordNoticeChange(ctx, tx, params.ID, commonapi.VerbCreate, nil)
}

func updateNotice(ctx context.Context, tx *command.Tx, before api.HrNotice, body api.HrNoticeUpdate) (api.HrNotice, error) {
	if before.RegisterID != nil || before.DocumentID != nil {
		return before, apperror.Conflict("wrong_status", "a notice with register_id or document_id cannot be edited")
	}
	params := db.UpdateNoticeParams{
		ID:      before.ID,
		Date:    optional.GetOr(body.Date, before.Date),
		EndDate: optional.ApplyPatch(body.EndDate, before.EndDate),
		Text:    optional.GetOr(body.Text, before.Text),
		Amount:  unwrapAmount(cmp.Or(body.Amount, before.Amount)),
	}
	if err := checkNoticeDates(before.Kind, params.Date, params.EndDate); err != nil {
		return before, err
	}
	if err := db.New(tx).UpdateNotice(ctx, params); err != nil {
		return before, fmt.Errorf("update HR notice %s: %w", before.ID, err)
	}
	return recordNoticeChange(ctx, tx, before.ID, commonapi.VerbUpdate, before)
}

func updateNoticeStatus(
	ctx context.Context, tx *command.Tx, before api.HrNotice, status api.HrNoticeStatus, voidReason *string,
) (api.HrNotice, error) {
	params := db.UpdateNoticeStatusParams{ID: before.ID, Status: string(status), VoidReason: voidReason}
	if err := db.New(tx).UpdateNoticeStatus(ctx, params); err != nil {
		return before, fmt.Errorf("set HR notice %s to %s: %w", before.ID, status, err)
	}
	return recordNoticeChange(ctx, tx, before.ID, statusVerbs[status], before)
}

func checkNoticeDates(kind api.HrNoticeKind, date calendar.Date, endDate *calendar.Date) error {
	if err := CheckDate("date", &date); err != nil || endDate == nil {
		return err
	}
	switch {
	case kind != api.HrNoticeKindAbsence:
		return apperror.InvalidField("end_date", "invalid", "end_date is set on kind %s, expected absence", kind)
	case endDate.Before(date):
		return apperror.InvalidField("end_date", "end_before_start", "end_date %s is before date %s", endDate, date)
	case endDate.CountDaysSince(date) >= maxAbsenceDayCount:
		return apperror.InvalidField("end_date", "absence_too_long", "absence exceeds %d days", maxAbsenceDayCount)
	default:
		return nil
	}
}

func unwrapAmount(amount *money.Amount) *decimal.Decimal {
	if amount == nil {
		return nil
	}
	return &amount.Decimal
}

// recordNoticeChange reloads the notice, audits the change and returns the notice.
func recordNoticeChange(
	ctx context.Context, tx *command.Tx, id uuid.UUID, verb commonapi.Verb, before any,
) (api.HrNotice, error) {
	notice, err := getNotice(ctx, tx, id, nil)
	if err != nil {
		return notice, err
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntityHrNotice, Verb: verb, EntityID: id, CompanyID: notice.CompanyID,
		Label: notice.EmployeeName, OwnerIDs: optional.ToSlice(notice.EmployeeUserID), Before: before, After: notice,
	})
	return notice, nil
}
