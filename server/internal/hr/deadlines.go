package hr

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/hrapi"
	"hornero/api/notificationsapi"
	"hornero/internal/command"
	"hornero/internal/hr/db"
	"hornero/internal/notifications"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/optional"
)

// DefineDeadlineJob returns the job that creates each day's deadline notices. It runs every hour, because a day
// starts at a different time in each organization.
func (s *Service) DefineDeadlineJob() jobs.Definition {
	return jobs.Definition{
		Kind:        jobs.Kind{Name: "create_deadline_notices", Queue: jobs.QueueDefault},
		MaxAttempts: 3,
		Period:      time.Hour,
		Run:         func(ctx context.Context, _ jobs.Job) error { return s.CreateDeadlineNotices(ctx) },
	}
}

// CreateDeadlineNotices creates, in every organization, the missing notices that are due today or were due earlier.
func (s *Service) CreateDeadlineNotices(ctx context.Context) error {
	rows, err := db.New(s.runner.Pool).ListDueDocuments(ctx, s.runner.Now())
	if err != nil {
		return fmt.Errorf("list documents with a due deadline: %w", err)
	}
	var failures []error
	for _, row := range rows {
		failures = append(failures, s.processDueDocument(ctx, row.OrgID, row.DocumentID))
	}
	return errors.Join(failures...)
}

func (s *Service) processDueDocument(ctx context.Context, orgID, documentID uuid.UUID) error {
	ctx, err := s.runner.WithSystemScope(ctx, orgID)
	if err != nil {
		return err
	}
	return command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		document, err := lockDocument(ctx, tx, documentID, nil)
		if err != nil {
			return err
		}
		return createDueNotices(ctx, tx, document)
	})
}

// createDueNotices creates the missing notices of a document that tx has locked, and notifies HR once.
func createDueNotices(ctx context.Context, tx *command.Tx, document api.EmployeeDocument) error {
	deadlines, err := db.New(tx).ListDueDeadlines(ctx, db.ListDueDeadlinesParams{DocumentID: document.ID, Today: tx.GetToday()})
	if err != nil {
		return fmt.Errorf("list due deadlines of document %s: %w", document.ID, err)
	}
	if len(deadlines) == 0 {
		return nil
	}

	for _, deadline := range deadlines {
		_, err := insertNotice(ctx, tx, db.InsertNoticeParams{
			CompanyID:  document.CompanyID,
			EmployeeID: document.EmployeeID,
			Kind:       string(api.HrNoticeKindDeadline),
			Date:       deadline.DueOn,
			Text:       document.Title,
			DocumentID: &document.ID,
			ExpiresOn:  document.ExpiresOn,
			LeadDays:   &deadline.LeadDays,
		})
		if err != nil {
			return err
		}
	}
	return notifications.Send(ctx, tx, notifications.Notification{
		Kind:       notificationsapi.NotificationKindDocumentDeadline,
		Entity:     commonapi.EntityEmployeeDocument,
		EntityID:   document.ID,
		CompanyID:  document.CompanyID,
		Permission: commonapi.PermissionHrManage,
		Label:      formatDocumentLabel(document),
		Date:       document.ExpiresOn,
	})
}

// updateDeadlineStatuses resolves the notices of an expiry that document no longer has, and reopens those of one
// that it has again, as after a mistaken renewal.
func updateDeadlineStatuses(ctx context.Context, tx *command.Tx, document api.EmployeeDocument) error {
	rows, err := db.New(tx).ListDocumentNotices(ctx, document.ID)
	if err != nil {
		return fmt.Errorf("list notices of document %s: %w", document.ID, err)
	}
	for _, row := range rows {
		status := api.HrNoticeStatusResolved
		if !document.Archived && optional.IsEqual(row.ExpiresOn, document.ExpiresOn) {
			status = api.HrNoticeStatusActive
		}
		if string(status) == row.Status {
			continue
		}

		before, err := getNotice(ctx, tx, row.ID, nil)
		if err != nil {
			return err
		}
		if _, err := updateNoticeStatus(ctx, tx, before, status, nil); err != nil {
			return err
		}
	}
	return nil
}
