// Package sales owns customer orders, their deliveries and the payments that settle them.
//
// A change to an existing order or payment first locks the customer's account, which serializes all of that
// customer's records. Writing an order then takes the company's lock on order_monthly_totals, so a transaction
// allocates its number before that, and posts to registers and stock after it.
package sales

import (
	"context"
	"fmt"

	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"hornero/internal/command"
	"hornero/internal/platform/postgres"
	"hornero/internal/sales/db"
)

// Service implements the order, delivery and payment routes.
type Service struct {
	runner *command.Runner
}

// NewService returns the sales service.
func NewService(runner *command.Runner) *Service {
	return &Service{runner: runner}
}

// ListInconsistentOrders returns the orders whose amounts or status differ from their lines and allocations.
func ListInconsistentOrders(ctx context.Context, querier postgres.Querier) ([]uuid.UUID, error) {
	return db.New(querier).ListInconsistentOrders(ctx)
}

// ListInconsistentPayments returns the payments whose allocated amount differs from their allocations.
func ListInconsistentPayments(ctx context.Context, querier postgres.Querier) ([]uuid.UUID, error) {
	return db.New(querier).ListInconsistentPayments(ctx)
}

// ListInconsistentMonthlyTotals returns the companies whose monthly totals differ from their orders.
func ListInconsistentMonthlyTotals(ctx context.Context, querier postgres.Querier) ([]uuid.UUID, error) {
	return db.New(querier).ListInconsistentMonthlyTotals(ctx)
}

func decodeDocuments[Record any](documents [][]byte) ([]Record, error) {
	records := make([]Record, len(documents))
	for index, document := range documents {
		if err := json.Unmarshal(document, &records[index]); err != nil {
			return nil, fmt.Errorf("decode %T: %w", records[index], err)
		}
	}
	return records, nil
}

// formatLabel names an order or a payment in the audit log and in notifications.
func formatLabel(number int, customerName string) string {
	return fmt.Sprintf("%d · %s", number, customerName)
}
