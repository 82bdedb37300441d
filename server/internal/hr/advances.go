package hr

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"hornero/api/commonapi"
	api "hornero/api/hrapi"
	"hornero/api/treasuryapi"
	"hornero/internal/command"
	"hornero/internal/hr/db"
	"hornero/internal/ledger/cash"
	"hornero/internal/platform/apperror"
)

// PayHrNotice handles POST /hr-notices/{id}/pay.
func (s *Service) PayHrNotice(
	ctx context.Context, request api.PayHrNoticeRequestObject,
) (api.PayHrNoticeResponseObject, error) {
	notice, err := s.changeNotice(ctx, request.ID, request.Body.Version,
		func(tx *command.Tx, before api.HrNotice) (api.HrNotice, error) {
			return payAdvance(ctx, tx, before, request.Body.RegisterID)
		})
	return api.PayHrNotice200JSONResponse(notice), err
}

// insertPaidAdvance creates an advance in the currency of registerID, and pays it on its date.
func insertPaidAdvance(
	ctx context.Context, tx *command.Tx, params db.InsertNoticeParams, registerID uuid.UUID,
) (api.HrNotice, error) {
	if err := checkPayable(api.HrNoticeKind(params.Kind), params.Amount); err != nil {
		return api.HrNotice{}, err
	}
	paidOn, err := tx.ResolvePostingDate("date", &params.Date)
	if err != nil {
		return api.HrNotice{}, err
	}
	register, err := cash.GetActiveRegister(ctx, tx, registerID, params.CompanyID)
	if err != nil {
		return api.HrNotice{}, err
	}

	params.RegisterID, params.PaidOn, params.Currency = &register.ID, &paidOn, new(string(register.Currency))
	notice, err := insertNotice(ctx, tx, params)
	if err != nil {
		return notice, err
	}
	return notice, postAdvance(ctx, tx, notice)
}

func payAdvance(ctx context.Context, tx *command.Tx, before api.HrNotice, registerID uuid.UUID) (api.HrNotice, error) {
	if before.RegisterID != nil {
		return before, apperror.WrongStatus(commonapi.EntityHrNotice, "paid")
	}
	register, err := cash.GetActiveRegister(ctx, tx, registerID, before.CompanyID)
	if err != nil {
		return before, err
	}
	if err := cmp.Or(
		checkPayable(before.Kind, unwrapAmount(before.Amount)),
		register.RequireCurrency(before.Currency),
	); err != nil {
		return before, err
	}

	params := db.PayNoticeParams{ID: before.ID, RegisterID: register.ID, PaidOn: tx.GetToday()}
	if err := db.New(tx).PayNotice(ctx, params); err != nil {
		return before, fmt.Errorf("pay advance %s: %w", before.ID, err)
	}
	notice, err := recordNoticeChange(ctx, tx, before.ID, commonapi.VerbPay, before)
	if err != nil {
		return notice, err
	}
	return notice, postAdvance(ctx, tx, notice)
}

func checkPayable(kind api.HrNoticeKind, amount *decimal.Decimal) error {
	if kind != api.HrNoticeKindAdvance {
		return apperror.InvalidField("register_id", "invalid", "register_id is set on kind %s, expected advance", kind)
	}
	if amount == nil {
		return apperror.InvalidField("amount", "required", "amount is required to pay an advance")
	}
	return nil
}

func postAdvance(ctx context.Context, tx *command.Tx, notice api.HrNotice) error {
	_, err := cash.PostMovement(ctx, tx, cash.Movement{
		RegisterID:  *notice.RegisterID,
		Date:        cash.GetPostingTime(tx, *notice.PaidOn),
		Amount:      notice.Amount.Neg(),
		CategoryKey: treasuryapi.CashCategoryKeySalaryAdvances,
		SourceType:  treasuryapi.CashSourceHrNotice,
		SourceID:    &notice.ID,
		Note:        notice.EmployeeName,
	})
	return err
}
