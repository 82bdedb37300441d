-- name: ListChannels :many
SELECT channels.* FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM channels c WHERE c.company_id = scope.company_id AND c.id < @after_id
    ORDER BY c.id DESC LIMIT @row_limit::integer
) channels
ORDER BY channels.id DESC
LIMIT @row_limit::integer;

-- name: GetChannel :one
SELECT * FROM channels WHERE id = @id AND company_id = ANY(@company_ids::uuid[]);

-- name: LockChannel :one
SELECT * FROM channels WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: GetWebhookChannel :one
SELECT * FROM channels WHERE id = @id AND kind = @kind;

-- name: GetChannelByAccount :one
SELECT * FROM channels WHERE kind = @kind AND account_id = @account_id AND account_id <> '';

-- name: InsertChannel :one
INSERT INTO channels (
    id, org_id, company_id, candidate_company_ids, kind, account_id, account_name, settings, encrypted_credentials
) VALUES (
    @id, @org_id, @company_id, @candidate_company_ids, @kind, @account_id, @account_name, @settings,
    @encrypted_credentials
) RETURNING *;

-- name: UpdateChannel :one
UPDATE channels
SET is_paused = @is_paused, candidate_company_ids = @candidate_company_ids, next_poll_at = now(), version = version + 1
WHERE id = @id
RETURNING *;

-- name: UpdateConnection :exec
UPDATE channels SET settings = @settings, encrypted_credentials = @encrypted_credentials WHERE id = @id;

-- name: UpdateAccount :one
UPDATE channels
SET account_id = @account_id, account_name = @account_name,
    poll_cursor = CASE WHEN account_id = @account_id THEN poll_cursor ELSE '{}' END
WHERE id = @id
RETURNING *;

-- name: UpdateToken :exec
UPDATE channels SET encrypted_token = @encrypted_token WHERE id = @id;

-- name: DeleteChannel :exec
-- Unprocessed messages are deleted too, so that connecting the account again imports them.
WITH discarded AS (
    DELETE FROM channel_messages WHERE channel_id = @id AND pending_content IS NOT NULL
)
DELETE FROM channels WHERE channels.id = @id;

-- name: StartAuthorization :exec
UPDATE channels SET authorization_state_hash = @state_hash, authorization_expires_at = @expires_at::timestamptz
WHERE id = @id;

-- name: RedeemAuthorizationState :one
UPDATE channels SET authorization_state_hash = NULL
WHERE authorization_state_hash = @state_hash AND authorization_expires_at > @now::timestamptz
RETURNING *;

-- name: RecordFailure :exec
UPDATE channels
SET last_error = @last_error, is_failing = @is_failing, consecutive_failure_count = consecutive_failure_count + 1
WHERE id = @id;

-- name: ClearFailures :execrows
UPDATE channels SET is_failing = false, consecutive_failure_count = 0 WHERE id = @id AND consecutive_failure_count > 0;

-- name: ListDueChannels :many
SELECT id, org_id FROM channels WHERE NOT is_paused AND next_poll_at <= now() AND poll_lease_expires_at <= now();

-- name: AcquirePollLease :execrows
UPDATE channels SET poll_lease_expires_at = now() + sqlc.arg(lease)::interval
WHERE id = @id AND poll_lease_expires_at <= now();

-- name: ReleasePollLease :exec
UPDATE channels SET poll_lease_expires_at = now() WHERE id = @id;

-- name: SchedulePoll :exec
UPDATE channels SET next_poll_at = now() + sqlc.arg(delay)::interval WHERE id = @id;

-- name: UpdatePollCursor :exec
UPDATE channels SET poll_cursor = @poll_cursor WHERE id = @id AND account_id = @account_id;

-- name: UpdateLastMessage :exec
UPDATE channels SET last_message_at = @at::timestamptz, last_sender = @sender::text WHERE id = @id;

-- name: GetMessageHistory :one
-- Messages that no person sent have an empty sender_key, and are not counted.
SELECT
    EXISTS (SELECT FROM channel_messages known WHERE known.org_id = @org_id AND known.source_key = @source_key) AS is_known,
    (count(*) FILTER (WHERE NOT m.is_rate_limited))::integer AS daily_count,
    (count(*) FILTER (WHERE NOT m.is_rate_limited AND m.received_at > @hour_start))::integer AS hourly_count,
    count(*) FILTER (WHERE m.is_rate_limited AND m.received_at > @hour_start) > 0 AS is_rejection_reported
FROM channel_messages m
WHERE m.channel_id = @channel_id AND m.sender_key = @sender_key AND m.sender_key <> '' AND m.received_at > @day_start;

-- name: InsertMessage :execrows
INSERT INTO channel_messages (
    id, org_id, channel_id, source_key, sender_key, received_at, is_rate_limited, is_deferred, pending_content
) VALUES (
    @id, @org_id, @channel_id, @source_key, @sender_key, @received_at, @is_rate_limited, @is_deferred, @pending_content
)
ON CONFLICT (org_id, source_key) DO NOTHING;

-- name: ListDeferredMessages :many
SELECT m.id, m.org_id FROM channel_messages m JOIN channels c ON c.id = m.channel_id
WHERE m.is_deferred AND NOT c.is_paused
ORDER BY row_number() OVER (PARTITION BY m.channel_id, m.sender_key ORDER BY m.id), m.id
LIMIT @row_limit::integer;

-- name: CountUnfinishedJobs :one
SELECT count(*)::integer FROM jobs WHERE queue = @queue AND finished_at IS NULL;

-- name: ReleaseMessage :execrows
UPDATE channel_messages SET is_deferred = false WHERE id = @id AND is_deferred;

-- name: GetPendingMessage :one
SELECT channel_id, pending_content FROM channel_messages WHERE id = @id AND pending_content IS NOT NULL;

-- name: ListPendingMessageIDs :many
SELECT id FROM channel_messages WHERE channel_id = @channel_id AND pending_content IS NOT NULL AND NOT is_deferred ORDER BY id;

-- name: FinishMessage :execrows
UPDATE channel_messages SET pending_content = NULL WHERE id = @id AND pending_content IS NOT NULL;

-- name: ListMessengers :many
-- A link's own channel says whether its messenger is paused.
SELECT DISTINCT ON (c.kind) c.kind, c.is_paused, l.id AS link_id, l.chat_name, l.linked_at
FROM channels c LEFT JOIN chat_links l ON l.channel_id = c.id AND l.org_id = c.org_id AND l.user_id = @user_id
WHERE c.org_id = @org_id AND c.kind IN ('whatsapp', 'telegram')
ORDER BY c.kind DESC, l.id IS NULL, c.is_paused;

-- name: FindLinkChannel :one
SELECT * FROM channels WHERE org_id = @org_id AND kind = @kind AND NOT is_paused
ORDER BY company_id = ANY(@company_ids::uuid[]) DESC, is_failing, id
LIMIT 1;

-- name: UpsertLinkCode :exec
INSERT INTO chat_link_codes (org_id, user_id, kind, channel_id, code_hash, expires_at)
VALUES (@org_id, @user_id, @kind, @channel_id, @code_hash, @expires_at)
ON CONFLICT (org_id, user_id, kind)
DO UPDATE SET channel_id = excluded.channel_id, code_hash = excluded.code_hash, expires_at = excluded.expires_at;

-- name: RedeemLinkCode :one
DELETE FROM chat_link_codes WHERE code_hash = @code_hash AND channel_id = @channel_id AND expires_at > @now
RETURNING user_id;

-- name: UpsertChatLink :one
INSERT INTO chat_links (id, org_id, user_id, kind, channel_id, chat_id, chat_name, linked_at)
VALUES (@id, @org_id, @user_id, @kind, @channel_id, @chat_id, @chat_name, @linked_at)
ON CONFLICT (org_id, user_id, kind) DO UPDATE SET channel_id = excluded.channel_id, chat_id = excluded.chat_id,
    chat_name = excluded.chat_name, linked_at = excluded.linked_at
RETURNING *;

-- name: DeleteOwnChatLink :one
DELETE FROM chat_links WHERE id = @id AND org_id = @org_id AND user_id = @user_id RETURNING *;

-- name: DeleteLinksOfChats :many
DELETE FROM chat_links WHERE channel_id = @channel_id AND chat_id = ANY(@chats::text[]) RETURNING *;

-- name: FindUsableChatLink :one
SELECT channel_id, chat_id FROM usable_chat_links WHERE org_id = @org_id AND user_id = @user_id
ORDER BY linked_at DESC
LIMIT 1;
