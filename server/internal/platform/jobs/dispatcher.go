package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	taskType = "job"
	// deliveryWindow is how long Redis suppresses a second delivery of a job that is still queued.
	deliveryWindow = 30 * time.Second
)

// Dispatcher hands job ids to workers through Redis.
type Dispatcher struct {
	redisClient *redis.Client
	client      *asynq.Client
	namespace   string
}

// NewDispatcher returns a dispatcher whose queue names start with namespace.
func NewDispatcher(redisClient *redis.Client, namespace string) *Dispatcher {
	return &Dispatcher{
		redisClient: redisClient,
		client:      asynq.NewClientFromRedisClient(redisClient),
		namespace:   namespace,
	}
}

// Deliver queues committed jobs. After a failure, the workers' next poll delivers them.
func (d *Dispatcher) Deliver(ctx context.Context, references ...Reference) error {
	for _, reference := range references {
		_, err := d.client.EnqueueContext(ctx, asynq.NewTask(taskType, reference.ID[:]),
			asynq.Queue(d.getQueueName(reference.Queue)), asynq.Unique(deliveryWindow), asynq.MaxRetry(0))
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("deliver job %s: %w", reference.ID, err)
		}
	}
	return nil
}

func (d *Dispatcher) getQueueName(queue Queue) string {
	return d.namespace + ":" + string(queue)
}
