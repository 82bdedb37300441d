-- name: GetStoredResponse :one
SELECT request_hash, response FROM idempotency_keys WHERE user_id = @user_id AND key = @key;

-- name: DeleteExpiredIdempotencyKeys :exec
DELETE FROM idempotency_keys WHERE created_at < now() - interval '400 days';

-- name: InsertStoredResponse :exec
INSERT INTO idempotency_keys (user_id, key, request_hash, response) VALUES (@user_id, @key, @request_hash, @response);

-- name: InsertAuditEvent :exec
-- The nil UUID stands for no company and no user, because pgx encodes a UUID pointer through its text.
INSERT INTO audit_events (org_id, at, id, company_id, user_id, entity, entity_id, verb, label, owner_ids, before, after)
VALUES (
    @org_id, @at, @id,
    nullif(@company_id::uuid, '00000000-0000-0000-0000-000000000000'),
    nullif(@user_id::uuid, '00000000-0000-0000-0000-000000000000'),
    @entity, @entity_id, @verb, @label, @owner_ids, @before, @after
);

-- name: AllocateNumber :one
SELECT allocate_number(@company_id::uuid, @entity::text)::integer;

-- name: GetOrganizationScope :one
SELECT time_zone, ARRAY(SELECT companies.id FROM companies WHERE org_id = organizations.id)::uuid[] AS company_ids
FROM organizations WHERE organizations.id = @id;
