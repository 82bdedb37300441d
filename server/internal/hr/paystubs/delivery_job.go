package paystubs

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/paystubsapi"
	"hornero/internal/channels"
	"hornero/internal/command"
	"hornero/internal/hr/paystubs/db"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/postgres"
)

const maxDeliveryRetryCount = 3

var deliveryJob = jobs.Kind{Name: "deliver_pay_stub", Queue: jobs.QueueDefault}

// DefineDeliveryJob returns the job that sends one stub to its employee's chat.
func (s *Service) DefineDeliveryJob() jobs.Definition {
	return jobs.Definition{
		Kind:        deliveryJob,
		MaxAttempts: 1 + maxDeliveryRetryCount,
		Run:         s.runner.HandleRecordJob(s.deliverStub),
		Fail: s.runner.HandleRecordJob(func(ctx context.Context, job jobs.Job, id uuid.UUID) error {
			return s.finishDelivery(ctx, job, id, api.PayStubSendStatusFailed, nil)
		}),
	}
}

// RecordDeliveryFailure marks as failed the stub whose message WhatsApp accepted and later could not deliver.
func RecordDeliveryFailure(ctx context.Context, tx *command.Tx, failure channels.DeliveryFailure) (isKnown bool, err error) {
	id, err := db.New(tx).LockPayStubByMessage(ctx, db.LockPayStubByMessageParams{
		MessageID: failure.MessageID, CompanyIDs: tx.Scope.CompanyIDs,
	})
	if postgres.IsNoRows(err) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("find pay stub of message %s: %w", failure.MessageID, err)
	}
	return true, updateSendStatus(ctx, tx, id, api.PayStubSendStatusFailed, nil)
}

func (s *Service) deliverStub(ctx context.Context, job jobs.Job, id uuid.UUID) error {
	stub, err := getStub(ctx, s.runner.Pool, id, nil)
	if err != nil || stub.VoidReason != nil {
		return err
	}
	if stub.EmployeeUserID == nil {
		return s.finishDelivery(ctx, job, id, api.PayStubSendStatusNoChat, nil)
	}
	data, err := s.files.ReadContent(ctx, stub.FileKey)
	if err != nil {
		return err
	}

	messageID, err := s.chat.SendDocument(ctx, *stub.EmployeeUserID, channels.OutgoingDocument{
		FileName:          formatFileName(stub.Period),
		Data:              data,
		Caption:           fmt.Sprintf("Tu recibo de sueldo de %s. Podés firmarlo en Hornero.", formatPeriod(stub)),
		TemplateParameter: formatPeriod(stub),
	})
	switch {
	case errors.Is(err, channels.ErrNoLinkedChat):
		return s.finishDelivery(ctx, job, id, api.PayStubSendStatusNoChat, nil)
	case channels.IsRecipientRefusal(err):
		return s.finishDelivery(ctx, job, id, api.PayStubSendStatusFailed, nil)
	case err != nil:
		return fmt.Errorf("send pay stub %s: %w", id, err)
	default:
		return s.finishDelivery(ctx, job, id, api.PayStubSendStatusSent, &messageID)
	}
}

func (s *Service) finishDelivery(
	ctx context.Context, job jobs.Job, id uuid.UUID, status api.PayStubSendStatus, messageID *string,
) error {
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		if err := job.Finish(ctx, tx); err != nil {
			return err
		}
		return updateSendStatus(ctx, tx, id, status, messageID)
	})
}

// updateSendStatus stores the outcome of a delivery, and notifies HR unless it is sent.
func updateSendStatus(
	ctx context.Context, tx *command.Tx, id uuid.UUID, status api.PayStubSendStatus, messageID *string,
) error {
	before, err := lockStub(ctx, tx, id)
	if err != nil {
		return err
	}
	params, verb := db.UpdateSendStatusParams{ID: id, SendStatus: string(status), MessageID: messageID}, commonapi.VerbFail
	if status == api.PayStubSendStatusSent {
		params.SentAt, verb = &tx.Now, commonapi.VerbDeliver
	}
	row, err := db.New(tx).UpdateSendStatus(ctx, params)
	if err != nil {
		return fmt.Errorf("set pay stub %s to %s: %w", id, status, err)
	}

	if stub := recordUpdate(tx, verb, before, row); isUndelivered(stub) && stub.VoidReason == nil {
		return notifyUndelivered(ctx, tx, stub)
	}
	return nil
}
