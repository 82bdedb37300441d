package command

import (
	"bytes"
	"context"
	"fmt"

	"github.com/goccy/go-json"

	"hornero/internal/access"
	"hornero/internal/command/db"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/postgres"
)

// IdempotentRequest is a request's Idempotency-Key and the hash of its organization, method, path and body.
type IdempotentRequest struct {
	Key  string
	Hash []byte
}

type idempotentRequestKey struct{}

// WithIdempotentRequest returns a context in which Run commits at most once for request.Key.
func WithIdempotentRequest(ctx context.Context, request IdempotentRequest) context.Context {
	return context.WithValue(ctx, idempotentRequestKey{}, request)
}

// WithoutIdempotentRequest returns a context in which Run ignores the request's key, for an operation that is
// safe to repeat and whose response must not be stored.
func WithoutIdempotentRequest(ctx context.Context) context.Context {
	return context.WithValue(ctx, idempotentRequestKey{}, nil)
}

// DefineCleanupJob returns the job that deletes expired idempotency keys.
func (r *Runner) DefineCleanupJob() jobs.Definition {
	return jobs.DefineCleanup("delete_idempotency_keys", db.New(r.Pool).DeleteExpiredIdempotencyKeys)
}

// storeResponse writes result under the idempotency key of ctx, if it has one.
func (tx *Tx) storeResponse(ctx context.Context, result any) error {
	request, isIdempotent := ctx.Value(idempotentRequestKey{}).(IdempotentRequest)
	if !isIdempotent {
		return nil
	}

	response, err := json.Marshal(result)
	if err != nil {
		return fmt.Errorf("encode response for idempotency key: %w", err)
	}
	err = db.New(tx.Deferred()).InsertStoredResponse(ctx, db.InsertStoredResponseParams{
		UserID: tx.Scope.UserID, Key: request.Key, RequestHash: request.Hash, Response: response,
	})
	if err != nil {
		return fmt.Errorf("store response for idempotency key: %w", err)
	}
	return nil
}

// replayResponse returns the response stored under the idempotency key of ctx, or cause when there is none.
func replayResponse[Result any](ctx context.Context, runner *Runner, cause error) (result Result, err error) {
	request, isIdempotent := ctx.Value(idempotentRequestKey{}).(IdempotentRequest)
	if !isIdempotent {
		return result, cause
	}

	stored, err := db.New(runner.Pool).GetStoredResponse(ctx, db.GetStoredResponseParams{
		UserID: access.GetScope(ctx).UserID, Key: request.Key,
	})
	switch {
	case postgres.IsNoRows(err):
		return result, cause
	case err != nil:
		// cause must not reach the client as a rejection, because an earlier attempt may have committed.
		return result, fmt.Errorf("load stored response after error %q: %w", cause.Error(), err)
	case !bytes.Equal(stored.RequestHash, request.Hash):
		return result, apperror.Invalid("idempotency_key_reused", "Idempotency-Key was used for another request")
	}

	if err := json.Unmarshal(stored.Response, &result); err != nil {
		return result, fmt.Errorf("decode stored response: %w", err)
	}
	return result, nil
}
