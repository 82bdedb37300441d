-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = lower(@email);

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: UpsertUser :one
INSERT INTO users (id, email) VALUES (@id, lower(@email))
ON CONFLICT (email) DO UPDATE SET email = excluded.email
RETURNING id;

-- name: LockUser :one
SELECT * FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: LockUserByEmail :one
SELECT * FROM users WHERE email = lower(@email) FOR NO KEY UPDATE;

-- name: UpdatePasswordHash :exec
UPDATE users SET password_hash = @password_hash WHERE id = @id;

-- name: ListMemberships :many
SELECT m.org_id, m.full_name, o.name AS org_name, o.time_zone, r.name AS role_name, r.key AS role_key, r.permissions,
    EXISTS (SELECT FROM employees e WHERE e.user_id = m.user_id AND e.company_id = ANY(m.company_ids)) AS is_employee
FROM memberships m
JOIN organizations o ON o.id = m.org_id
JOIN roles r ON r.id = m.role_id
WHERE m.user_id = @user_id AND m.active AND m.accepted_at IS NOT NULL
ORDER BY m.accepted_at, m.org_id;

-- name: ListMembershipCompanies :many
SELECT c.id, c.org_id, c.legal_name, c.tax_id, c.base_currency
FROM memberships m
JOIN companies c ON c.org_id = m.org_id AND c.id = ANY(m.company_ids)
WHERE m.user_id = @user_id
ORDER BY c.id;

-- name: GetScope :one
-- Returns no row for an ended session, and a null full_name without an active membership in org_id.
-- Every request runs it, and one string is cheaper to scan than an array of dozens.
SELECT m.full_name, m.company_ids, coalesce(array_to_string(r.permissions, ' '), '')::text AS permission_names, o.time_zone
FROM sessions s
LEFT JOIN memberships m ON m.user_id = s.user_id AND m.org_id = @org_id AND m.active AND m.accepted_at IS NOT NULL
LEFT JOIN roles r ON r.id = m.role_id
LEFT JOIN organizations o ON o.id = m.org_id
WHERE s.id = @session_id;

-- name: InsertSession :exec
INSERT INTO sessions (id, user_id, device_name, created_at, last_used_at) VALUES (@id, @user_id, @device_name, @now, @now);

-- name: TouchSession :exec
UPDATE sessions SET last_used_at = @now WHERE id = @id;

-- name: DeleteSession :one
DELETE FROM sessions WHERE id = @id AND user_id = @user_id RETURNING *;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @id;

-- name: ListSessions :many
SELECT * FROM sessions WHERE user_id = @user_id AND id < @after_id::uuid ORDER BY id DESC LIMIT @row_limit::integer;

-- name: InsertResetCode :exec
INSERT INTO password_reset_codes (user_id, code_hash, issuer_org_id, expires_at)
VALUES (@user_id, @code_hash, @issuer_org_id, @expires_at);

-- name: GetResetCodeIssuer :one
SELECT issuer_org_id FROM password_reset_codes WHERE user_id = @user_id AND code_hash = @code_hash AND expires_at > @now;

-- name: CountValidResetCodes :one
SELECT count(*) FROM password_reset_codes WHERE user_id = @user_id AND expires_at > @now;

-- name: DeleteResetCodes :exec
DELETE FROM password_reset_codes WHERE user_id = @user_id;

-- name: HasOtherMembership :one
-- A deactivated membership and an open invitation count, because either can become active.
SELECT EXISTS (
    SELECT FROM memberships
    WHERE user_id = @user_id AND org_id <> @org_id AND (accepted_at IS NOT NULL OR invitation_expires_at > @now::timestamptz)
);

-- name: InsertRefreshToken :exec
INSERT INTO refresh_tokens (session_id, token_hash, parent_hash) VALUES (@session_id, @token_hash, @parent_hash);

-- name: HasRefreshToken :one
SELECT EXISTS (SELECT FROM refresh_tokens WHERE session_id = @session_id AND token_hash = @token_hash);

-- name: DeleteSupersededRefreshTokens :exec
-- Keeps the token that was just used and its successors, one of which the device may have received.
DELETE FROM refresh_tokens
WHERE session_id = @session_id AND token_hash <> @token_hash AND parent_hash IS DISTINCT FROM @token_hash;

-- name: InsertFailedAttempt :exec
INSERT INTO failed_attempts (id, email, client_address, at) VALUES (@id, lower(@email), @client_address, @at);

-- name: CountFailedAttempts :one
SELECT count(*) FILTER (WHERE email = lower(@email)) AS email_count,
    count(*) FILTER (WHERE client_address = @client_address) AS address_count
FROM failed_attempts
WHERE at > @since AND (email = lower(@email) OR client_address = @client_address);

-- name: DeleteFailedAttempt :exec
DELETE FROM failed_attempts WHERE id = @id;

-- name: DeleteExpiredRows :exec
WITH deleted_attempts AS (DELETE FROM failed_attempts WHERE at < @attempts_before),
    deleted_codes AS (DELETE FROM password_reset_codes WHERE expires_at < @now)
DELETE FROM sessions WHERE last_used_at < @sessions_before;
