-- name: InsertJob :execrows
INSERT INTO jobs (id, kind, queue, payload, unique_key)
VALUES (@id, @kind, @queue, @payload, sqlc.narg(unique_key))
ON CONFLICT (unique_key) DO NOTHING;

-- name: ListDueJobIDs :many
SELECT id FROM jobs WHERE queue = @queue AND finished_at IS NULL AND run_at <= now() ORDER BY run_at LIMIT 500;

-- name: ClaimJob :one
UPDATE jobs SET attempt_count = attempt_count + 1, run_at = now() + sqlc.arg(lease)::interval
WHERE id = @id AND finished_at IS NULL AND run_at <= now()
RETURNING *;

-- name: RescheduleJob :exec
UPDATE jobs SET run_at = now() + sqlc.arg(delay)::interval, last_error = coalesce(sqlc.narg(last_error), last_error)
WHERE id = @id AND attempt_count = @attempt_count AND finished_at IS NULL;

-- name: ReleaseJob :exec
UPDATE jobs SET run_at = now(), attempt_count = attempt_count - 1
WHERE id = @id AND attempt_count = @attempt_count AND finished_at IS NULL;

-- name: FinishJob :execrows
UPDATE jobs SET finished_at = now(), payload = 'null'
WHERE id = @id AND attempt_count = @attempt_count AND finished_at IS NULL;

-- name: DeleteFinishedJobs :exec
DELETE FROM jobs WHERE finished_at < now() - interval '7 days';
