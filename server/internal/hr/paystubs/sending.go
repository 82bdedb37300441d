package paystubs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/api/notificationsapi"
	api "hornero/api/paystubsapi"
	"hornero/internal/command"
	"hornero/internal/hr/paystubs/db"
	"hornero/internal/notifications"
	"hornero/internal/platform/apperror"
)

// SendPayStub handles POST /pay-stubs/{id}/send.
func (s *Service) SendPayStub(
	ctx context.Context, request api.SendPayStubRequestObject,
) (api.SendPayStubResponseObject, error) {
	stub, err := s.changeStub(ctx, request.ID, request.Body.Version,
		func(tx *command.Tx, before api.PayStub) (api.PayStub, error) {
			if !isUnsent(before) && !isUndelivered(before) {
				return before, apperror.WrongStatus(commonapi.EntityPayStub, string(before.SendStatus))
			}
			if _, err := s.sendStubs(ctx, tx, []api.PayStub{before}); err != nil {
				return before, err
			}
			return getStub(ctx, tx, before.ID, nil)
		})
	return api.SendPayStub200JSONResponse(stub), err
}

// RemindPayStub handles POST /pay-stubs/{id}/remind.
func (s *Service) RemindPayStub(
	ctx context.Context, request api.RemindPayStubRequestObject,
) (api.RemindPayStubResponseObject, error) {
	stub, err := s.changeStub(ctx, request.ID, request.Body.Version,
		func(tx *command.Tx, before api.PayStub) (api.PayStub, error) {
			if !isAwaitingSignature(before) {
				return before, apperror.Conflict("wrong_status", "pay stub is unsent or signed")
			}
			if before.EmployeeUserID == nil {
				return before, apperror.Invalid("employee_has_no_user", "employee %s has no user_id", before.EmployeeID)
			}
			return remindEmployee(ctx, tx, before)
		})
	return api.RemindPayStub200JSONResponse(stub), err
}

// sendStubs releases locked stubs and returns their count. HR gets one notification per company for those with no chat.
func (s *Service) sendStubs(ctx context.Context, tx *command.Tx, stubs []api.PayStub) (int, error) {
	withoutChat := map[uuid.UUID][]api.PayStub{}
	for _, before := range stubs {
		stub, err := s.releaseStub(ctx, tx, before)
		if err != nil {
			return 0, err
		}
		if stub.SendStatus == api.PayStubSendStatusNoChat {
			withoutChat[stub.CompanyID] = append(withoutChat[stub.CompanyID], stub)
		}
	}
	for _, companyStubs := range withoutChat {
		if err := notifyUndelivered(ctx, tx, companyStubs...); err != nil {
			return 0, err
		}
	}
	return len(stubs), nil
}

// releaseStub makes a stub visible to its employee, and queues its delivery if they have a chat.
func (s *Service) releaseStub(ctx context.Context, tx *command.Tx, before api.PayStub) (api.PayStub, error) {
	status, err := s.enqueueDelivery(ctx, tx, before)
	if err != nil {
		return before, err
	}
	row, err := db.New(tx).ReleasePayStub(ctx, db.ReleasePayStubParams{ID: before.ID, Now: tx.Now, SendStatus: string(status)})
	if err != nil {
		return before, fmt.Errorf("release pay stub %s: %w", before.ID, err)
	}

	stub := recordUpdate(tx, commonapi.VerbSend, before, row)
	if !isUnsent(before) || stub.EmployeeUserID == nil {
		return stub, nil
	}
	return stub, notifyEmployee(ctx, tx, notificationsapi.NotificationKindPayStubAvailable, stub)
}

func (s *Service) enqueueDelivery(ctx context.Context, tx *command.Tx, stub api.PayStub) (api.PayStubSendStatus, error) {
	if stub.EmployeeUserID == nil {
		return api.PayStubSendStatusNoChat, nil
	}
	hasChat, err := s.chat.HasLinkedChat(ctx, tx, *stub.EmployeeUserID)
	if err != nil || !hasChat {
		return api.PayStubSendStatusNoChat, err
	}
	return api.PayStubSendStatusPending, tx.EnqueueRecordJob(ctx, deliveryJob, stub.ID)
}

func remindEmployee(ctx context.Context, tx *command.Tx, before api.PayStub) (api.PayStub, error) {
	row, err := db.New(tx).RemindPayStub(ctx, db.RemindPayStubParams{ID: before.ID, Now: tx.Now})
	if err != nil {
		return before, fmt.Errorf("record reminder of pay stub %s: %w", before.ID, err)
	}
	stub := recordUpdate(tx, commonapi.VerbRemind, before, row)
	return stub, notifyEmployee(ctx, tx, notificationsapi.NotificationKindPayStubReminder, stub)
}

func notifyEmployee(ctx context.Context, tx *command.Tx, kind notificationsapi.NotificationKind, stub api.PayStub) error {
	return notifications.Send(ctx, tx, notifications.Notification{
		Kind: kind, Entity: commonapi.EntityPayStub, EntityID: stub.ID, CompanyID: stub.CompanyID,
		UserIDs: listOwnerIDs(stub), Period: stub.Period,
	})
}

// notifyUndelivered tells HR of stubs that share a company, a period and a send status. It names the first.
func notifyUndelivered(ctx context.Context, tx *command.Tx, stubs ...api.PayStub) error {
	first := stubs[0]
	notification := notifications.Notification{
		Kind: notificationsapi.NotificationKindPayStubFailed, Entity: commonapi.EntityPayStub, EntityID: first.ID,
		CompanyID: first.CompanyID, Permission: commonapi.PermissionHrPayStubs,
		Label: first.EmployeeName, Period: first.Period,
	}
	if first.SendStatus == api.PayStubSendStatusNoChat {
		notification.Kind = notificationsapi.NotificationKindPayStubNoChat
	}
	if len(stubs) > 1 {
		notification.Label += fmt.Sprintf(" (+%d)", len(stubs)-1)
	}
	return notifications.Send(ctx, tx, notification)
}
