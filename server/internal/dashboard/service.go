// Package dashboard sums the records of other modules. Each figure has the conditions and the row scope of the list
// that it opens.
package dashboard

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hornero/api/commonapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/dashboard/db"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
)

// Service implements the routes of dashboard.yaml.
type Service struct {
	runner  *command.Runner
	queries *db.Queries
}

// NewService returns a Service that reads from runner's pool.
func NewService(runner *command.Runner) *Service {
	return &Service{runner: runner, queries: db.New(customPlanQuerier{runner.Pool})}
}

// ListInconsistentSalesTotals returns the companies whose sales_totals differ from their delivered orders.
func ListInconsistentSalesTotals(ctx context.Context, querier postgres.Querier) ([]uuid.UUID, error) {
	return db.New(querier).ListInconsistentSalesTotals(ctx)
}

// customPlanQuerier plans each query for its arguments, because no single plan suits both one day and five years.
type customPlanQuerier struct {
	postgres.Querier
}

func (q customPlanQuerier) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	return q.Querier.Query(ctx, sql, append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)...)
}

func (s *Service) getToday(scope access.Scope) calendar.Date {
	return calendar.GetDate(s.runner.Now(), scope.Location)
}

func getCurrency(currency *commonapi.Currency) string {
	return string(optional.GetOr(currency, commonapi.CurrencyARS))
}

// rankKey is the cursor of a list in descending order of a decimal value.
type rankKey struct {
	Value string
	ID    uuid.UUID
}

func parseRankPage(cursor *string, limit *int) (pagination.Page[rankKey], error) {
	return pagination.Parse(cursor, limit, rankKey{Value: "Infinity"})
}
