package command

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/command/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/live"
	"hornero/internal/platform/postgres"
)

// earliestPostingDate rejects a mistyped year, such as 0026 for 2026.
var earliestPostingDate = calendar.NewDate(2000, time.January, 1)

// Tx is an open transaction. Pass it, or its Deferred view, to a module's db.New.
type Tx struct {
	*postgres.Transaction
	Scope access.Scope
	// Now is the one timestamp of everything that the transaction writes.
	Now time.Time

	changes    []Change
	liveEvents []live.Event
	jobs       []jobs.Reference
}

// PublishEvent publishes event after the commit, for a change that has no audit event, such as a new balance.
func (tx *Tx) PublishEvent(event live.Event) {
	event.OrgID = cmp.Or(event.OrgID, tx.Scope.OrgID)
	isDuplicate := slices.ContainsFunc(tx.liveEvents, func(other live.Event) bool {
		return other.OrgID == event.OrgID && other.CompanyID == event.CompanyID &&
			other.Entity == event.Entity && slices.Equal(other.OwnerIDs, event.OwnerIDs)
	})
	if !isDuplicate {
		tx.liveEvents = append(tx.liveEvents, event)
	}
}

// EnqueueJob stores a job that runs only if the transaction commits.
func (tx *Tx) EnqueueJob(ctx context.Context, kind jobs.Kind, payload any) error {
	reference, err := jobs.Insert(ctx, tx, kind, payload)
	if err != nil {
		return err
	}
	tx.jobs = append(tx.jobs, reference)
	return nil
}

// AllocateNumber returns the next number of entity in companyID. It locks the counter until the commit,
// so numbers have no gaps.
func (tx *Tx) AllocateNumber(ctx context.Context, companyID uuid.UUID, entity commonapi.Entity) (int, error) {
	number, err := db.New(tx).AllocateNumber(ctx, db.AllocateNumberParams{CompanyID: companyID, Entity: string(entity)})
	if err != nil {
		return 0, fmt.Errorf("allocate %s number in company %s: %w", entity, companyID, err)
	}
	return number, nil
}

// GetToday returns the current date in the organization's time zone.
func (tx *Tx) GetToday() calendar.Date {
	return calendar.GetDate(tx.Now, tx.Scope.Location)
}

// ResolvePostingDate returns date, or today when it is nil. A date after today is an error on field.
func (tx *Tx) ResolvePostingDate(field string, date *calendar.Date) (calendar.Date, error) {
	today := tx.GetToday()
	switch {
	case date == nil:
		return today, nil
	case date.After(today):
		return today, apperror.InvalidField(field, "date_in_future", "%s %s is after today, %s", field, date, today)
	case date.Before(earliestPostingDate):
		return today, apperror.InvalidField(field, "date_too_old", "%s %s is before %s", field, date, earliestPostingDate)
	default:
		return *date, nil
	}
}

// CheckVersion returns a 409 error when the request carries a version other than the locked row's.
func CheckVersion(requested *int, current int) error {
	if requested != nil && *requested != current {
		return apperror.Conflict("stale_version", "version is %d, but the record has version %d", *requested, current)
	}
	return nil
}
