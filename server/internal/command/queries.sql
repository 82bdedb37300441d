-- name: GetStoredResponse :one
SELECT request_hash, response FROM idempotency_keys WHERE user_id = @user_id AND key = @key;

-- name: DeleteExpiredIdempotencyKeys :exec
DELETE FROM idempotency_keys WHERE created_at < now() - interval '400 days';

-- name: InsertStoredResponse :exec
INSERT INTO idempotency_keys (user_id, key, request_hash, response) VALUES (@user_id, @key, @request_hash, @response);

-- name: InsertAuditEvent :exec
INSERT INTO audit_events (org_id, at, id, company_id, user_id, entity, entity_id, verb, label, owner_ids, before, after)
VALUES (@org_id, @at, @id, @company_id, @user_id, @entity, @entity_id, @verb, @label, @owner_ids, @before, @after);

-- name: IncrementRecordCounter :one
-- The advisory lock queues the writers. Waiting on the row alone, all of them would wake and retry at each commit.
INSERT INTO record_counters (company_id, entity, last_number)
SELECT @company_id::uuid, @entity::text, 1 FROM pg_advisory_xact_lock(hashtext(@entity::text), uuid_hash(@company_id::uuid))
ON CONFLICT (company_id, entity) DO UPDATE SET last_number = record_counters.last_number + 1
RETURNING last_number;

-- name: GetOrganizationScope :one
SELECT time_zone, ARRAY(SELECT companies.id FROM companies WHERE org_id = organizations.id)::uuid[] AS company_ids
FROM organizations WHERE organizations.id = @id;
