package command

import (
	"context"

	"github.com/google/uuid"

	"hornero/internal/platform/jobs"
)

// recordJobPayload is stored in the jobs table, so its JSON keys must not change.
type recordJobPayload struct {
	OrgID    uuid.UUID `json:"org_id"`
	RecordID uuid.UUID `json:"record_id"`
}

// EnqueueRecordJob stores a job about one record of the transaction's organization.
func (tx *Tx) EnqueueRecordJob(ctx context.Context, kind jobs.Kind, recordID uuid.UUID) error {
	return tx.EnqueueJob(ctx, kind, recordJobPayload{OrgID: tx.Scope.OrgID, RecordID: recordID})
}

// HandleRecordJob adapts handle to a job stored by EnqueueRecordJob. handle runs in the organization's system scope.
func (r *Runner) HandleRecordJob(
	handle func(ctx context.Context, job jobs.Job, recordID uuid.UUID) error,
) func(context.Context, jobs.Job) error {
	return func(ctx context.Context, job jobs.Job) error {
		var payload recordJobPayload
		if err := job.DecodePayload(&payload); err != nil {
			return err
		}
		ctx, err := r.WithSystemScope(ctx, payload.OrgID)
		if err != nil {
			return err
		}
		return handle(ctx, job, payload.RecordID)
	}
}
