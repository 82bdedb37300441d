package live

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const subscriptionBufferSize = 256

// Subscription receives the events of one organization.
type Subscription struct {
	Events chan Event
	// Missed signals that events may have been lost, because Events was full or Redis was unreachable.
	Missed chan struct{}
}

// Hub fans the bus out to the subscriptions of this process, over one Redis connection.
type Hub struct {
	startOnce func()
	stop      context.CancelFunc
	stopped   <-chan struct{}

	mutex         sync.Mutex
	subscriptions map[uuid.UUID][]*Subscription
}

// NewHub returns a hub that listens to bus from its first subscription until Close. While Redis is down it
// keeps reconnecting.
func NewHub(bus *Bus) *Hub {
	ctx, stop := context.WithCancel(context.Background())
	hub := &Hub{stop: stop, stopped: ctx.Done(), subscriptions: map[uuid.UUID][]*Subscription{}}
	hub.startOnce = sync.OnceFunc(func() { go hub.receiveMessages(ctx, bus) })
	return hub
}

// Close stops listening.
func (h *Hub) Close() { h.stop() }

// Done returns a channel that Close closes.
func (h *Hub) Done() <-chan struct{} { return h.stopped }

// Subscribe returns a subscription to the events of orgID, and the function that ends it.
func (h *Hub) Subscribe(orgID uuid.UUID) (subscription *Subscription, unsubscribe func()) {
	subscription = &Subscription{Events: make(chan Event, subscriptionBufferSize), Missed: make(chan struct{}, 1)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[orgID] = append(h.subscriptions[orgID], subscription)
	h.startOnce()
	return subscription, func() { h.removeSubscription(orgID, subscription) }
}

func (h *Hub) removeSubscription(orgID uuid.UUID, removed *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[orgID] = slices.DeleteFunc(h.subscriptions[orgID], func(other *Subscription) bool {
		return other == removed
	})
	if len(h.subscriptions[orgID]) == 0 {
		delete(h.subscriptions, orgID)
	}
}

func (h *Hub) receiveMessages(ctx context.Context, bus *Bus) {
	pubSub := bus.client.Subscribe(ctx, bus.channel)
	context.AfterFunc(ctx, func() { pubSub.Close() })

	for received := range pubSub.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			// go-redis subscribes again after each reconnection, and Redis keeps nothing for it meanwhile.
			h.reportMissedEvents()
		case *redis.Message:
			h.dispatchEvents(received.Payload)
		}
	}
}

func (h *Hub) dispatchEvents(payload string) {
	var events []Event
	if err := json.Unmarshal([]byte(payload), &events); err != nil {
		slog.Warn("decode live events", "error", err)
		return
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, event := range events {
		for _, subscription := range h.subscriptions[event.OrgID] {
			select {
			case subscription.Events <- event:
			default:
				subscription.signalMissed()
			}
		}
	}
}

func (h *Hub) reportMissedEvents() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptions {
		for _, subscription := range subscriptions {
			subscription.signalMissed()
		}
	}
}

func (s *Subscription) signalMissed() {
	select {
	case s.Missed <- struct{}{}:
	default:
	}
}
