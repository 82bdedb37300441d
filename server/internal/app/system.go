package app

import (
	"context"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	api "hornero/api/systemapi"
	"hornero/internal/platform/apperror"
)

type systemService struct {
	pool *pgxpool.Pool
}

func (systemService) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (s systemService) GetReadiness(
	ctx context.Context, _ api.GetReadinessRequestObject,
) (api.GetReadinessResponseObject, error) {
	if s.pool.Ping(ctx) != nil {
		return nil, apperror.New(http.StatusServiceUnavailable, "not_ready", "PostgreSQL does not answer")
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}

// GetSyncToken returns the oldest transaction still in progress. Every change that a later read misses is made by
// a transaction with that id or a higher one.
func (s systemService) GetSyncToken(
	ctx context.Context, _ api.GetSyncTokenRequestObject,
) (api.GetSyncTokenResponseObject, error) {
	var response api.GetSyncToken200JSONResponse
	err := s.pool.QueryRow(ctx, "SELECT pg_snapshot_xmin(pg_current_snapshot())::text::bigint").Scan(&response.Token)
	return response, err
}
