// Package live carries change events between server processes over Redis pub/sub.
package live

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"hornero/api/commonapi"
)

// Event says that records of an entity changed. It carries no record data.
type Event struct {
	OrgID uuid.UUID
	// CompanyID is uuid.Nil for a record of the whole organization.
	CompanyID uuid.UUID
	Entity    commonapi.Entity
	// OwnerIDs are the users who may see the record without the entity's view permission.
	OwnerIDs []uuid.UUID
}

// Bus publishes events to every process that uses the same namespace.
type Bus struct {
	client  *redis.Client
	channel string
}

// NewBus returns the bus of namespace. Pub/sub ignores the Redis database number, so the name isolates it.
func NewBus(client *redis.Client, namespace string) *Bus {
	return &Bus{client: client, channel: namespace + ":events"}
}

// Publish sends the events of one transaction as one message.
func (b *Bus) Publish(ctx context.Context, events []Event) error {
	if len(events) == 0 {
		return nil
	}
	message, err := json.Marshal(events)
	if err != nil {
		return fmt.Errorf("encode live events: %w", err)
	}
	if err := b.client.Publish(ctx, b.channel, message).Err(); err != nil {
		return fmt.Errorf("publish to %s: %w", b.channel, err)
	}
	return nil
}
