package command

import (
	"cmp"
	"context"
	"fmt"

	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"hornero/api/commonapi"
	"hornero/internal/command/db"
	"hornero/internal/platform/live"
	"hornero/internal/platform/postgres"
)

// Change describes what a transaction did to one record.
type Change struct {
	Entity   commonapi.Entity
	Verb     commonapi.Verb
	EntityID uuid.UUID
	// OrgID defaults to the scope's organization.
	OrgID uuid.UUID
	// CompanyID stays zero for a record of the whole organization.
	CompanyID uuid.UUID
	// Label is the record's name or number as people know it.
	Label string
	// OwnerIDs are the users who may see the record without the entity's view permission.
	OwnerIDs []uuid.UUID
	// Before and After are the record's API type, without secrets.
	Before, After any
}

// RecordChange writes an audit event with the transaction and publishes a live event after it.
func (tx *Tx) RecordChange(change Change) {
	change.OrgID = cmp.Or(change.OrgID, tx.Scope.OrgID)
	tx.changes = append(tx.changes, change)
	tx.PublishEvent(live.Event{
		OrgID: change.OrgID, CompanyID: change.CompanyID, Entity: change.Entity, OwnerIDs: change.OwnerIDs,
	})
}

func (tx *Tx) storeAuditEvents(ctx context.Context) error {
	for _, change := range tx.changes {
		if err := tx.insertAuditEvent(ctx, change); err != nil {
			return fmt.Errorf("store audit event of %s %s: %w", change.Entity, change.EntityID, err)
		}
	}
	return nil
}

func (tx *Tx) insertAuditEvent(ctx context.Context, change Change) (err error) {
	event := db.InsertAuditEventParams{
		ID: postgres.NewID(), OrgID: change.OrgID, CompanyID: change.CompanyID, At: tx.Now, UserID: tx.Scope.UserID,
		Entity: string(change.Entity), EntityID: change.EntityID, Verb: string(change.Verb), Label: change.Label,
		OwnerIDs: change.OwnerIDs,
	}
	if event.Before, err = encodeSnapshot(change.Before); err != nil {
		return err
	}
	if event.After, err = encodeSnapshot(change.After); err != nil {
		return err
	}
	return db.New(tx.Deferred()).InsertAuditEvent(ctx, event)
}

// encodeSnapshot returns nil, which is stored as NULL, for a nil record.
func encodeSnapshot(record any) ([]byte, error) {
	if record == nil {
		return nil, nil
	}
	return json.Marshal(record)
}
