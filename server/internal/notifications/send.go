package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/notificationsapi"
	"hornero/internal/command"
	"hornero/internal/notifications/db"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/live"
	"hornero/internal/platform/postgres"
)

// Notification tells some users that a record needs their attention.
type Notification struct {
	Kind api.NotificationKind
	// Entity and EntityID name the record that the notification opens.
	Entity   commonapi.Entity
	EntityID uuid.UUID
	// CompanyID restricts the recipients to its members. It stays zero for a record of the whole organization.
	CompanyID uuid.UUID

	// The recipients are UserIDs and everyone with Permission. Either may be empty.
	UserIDs    []uuid.UUID
	Permission commonapi.Permission

	// Label, Period (YYYY-MM) and Date fill the kind's text. NotificationKind lists those that each kind uses.
	Label  string
	Period string
	Date   *calendar.Date
}

// Send stores notification for each active recipient, and tells their phones after tx commits.
func Send(ctx context.Context, tx *command.Tx, notification Notification) error {
	params := db.InsertNotificationsParams{
		ID:         postgres.NewID(),
		OrgID:      tx.Scope.OrgID,
		UserIDs:    notification.UserIDs,
		Permission: string(notification.Permission),
		Kind:       string(notification.Kind),
		Entity:     string(notification.Entity),
		EntityID:   notification.EntityID,
		Label:      notification.Label,
		Period:     notification.Period,
		Date:       notification.Date,
		CreatedAt:  tx.Now,
	}
	if notification.CompanyID != uuid.Nil {
		params.CompanyID = &notification.CompanyID
	}

	recipientIDs, err := db.New(tx).InsertNotifications(ctx, params)
	if err != nil {
		return fmt.Errorf("insert %s notification: %w", notification.Kind, err)
	}
	publishChange(tx, recipientIDs...)
	return nil
}

// Resolve marks every notification about the record entityID as read, once it needs nobody's attention.
func Resolve(ctx context.Context, tx *command.Tx, entityID uuid.UUID) error {
	params := db.MarkRecordNotificationsReadParams{OrgID: tx.Scope.OrgID, EntityID: entityID}
	recipientIDs, err := db.New(tx).MarkRecordNotificationsRead(ctx, params)
	if err != nil {
		return fmt.Errorf("mark notifications of record %s as read: %w", entityID, err)
	}
	publishChange(tx, recipientIDs...)
	return nil
}

func publishChange(tx *command.Tx, userIDs ...uuid.UUID) {
	tx.PublishEvent(live.Event{Entity: commonapi.EntityNotification, OwnerIDs: userIDs})
}
