// Package live carries change events between server processes over Redis pub/sub.
package live

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"hornero/api/commonapi"
)

const (
	// publishInterval is the least time between two messages of one process.
	publishInterval = 50 * time.Millisecond
	publishTimeout  = time.Second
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

	publisher sync.WaitGroup
	// mutex guards pendingEvents and isPublishing.
	mutex         sync.Mutex
	pendingEvents []Event
	isPublishing  bool
}

// NewBus returns the bus of namespace. Pub/sub ignores the Redis database number, so the name isolates it.
func NewBus(client *redis.Client, namespace string) *Bus {
	return &Bus{client: client, channel: namespace + ":events"}
}

// Publish sends events in the background: at once, or together with others when a message was sent within
// publishInterval. A failure is only logged, because apps refetch when Redis returns.
func (b *Bus) Publish(events []Event) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.pendingEvents = append(b.pendingEvents, events...)
	if len(b.pendingEvents) > 0 && !b.isPublishing {
		b.isPublishing = true
		b.publisher.Go(b.publishPendingEvents)
	}
}

// Flush waits until the events of every earlier Publish have been sent.
func (b *Bus) Flush() {
	b.publisher.Wait()
}

func (b *Bus) publishPendingEvents() {
	for events := b.takePendingEvents(); len(events) > 0; events = b.takePendingEvents() {
		if err := b.sendMessage(events); err != nil {
			slog.Warn("publish live events", "error", err)
		}
		time.Sleep(publishInterval)
	}
}

// takePendingEvents clears isPublishing when it returns no event, so that the next Publish starts a publisher.
func (b *Bus) takePendingEvents() []Event {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	events := b.pendingEvents
	b.pendingEvents, b.isPublishing = nil, len(events) > 0
	return events
}

func (b *Bus) sendMessage(events []Event) error {
	message, err := json.Marshal(events)
	if err != nil {
		return fmt.Errorf("encode %d events: %w", len(events), err)
	}
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	if err := b.client.Publish(ctx, b.channel, message).Err(); err != nil {
		return fmt.Errorf("publish to %s: %w", b.channel, err)
	}
	return nil
}
