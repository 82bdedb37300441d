-- name: InsertNotifications :many
INSERT INTO notifications (org_id, user_id, id, company_id, permission, kind, entity, entity_id, label, period, date, created_at)
SELECT m.org_id, m.user_id, @id::uuid, sqlc.narg(company_id)::uuid,
    CASE WHEN m.user_id = ANY(@user_ids::uuid[]) THEN NULL ELSE @permission::text END,
    @kind::text, @entity::text, @entity_id::uuid, @label::text, @period::text, sqlc.narg(date)::date, @created_at::timestamptz
FROM memberships m JOIN roles r ON r.id = m.role_id
WHERE m.org_id = @org_id AND m.active
    AND (sqlc.narg(company_id)::uuid IS NULL OR sqlc.narg(company_id)::uuid = ANY(m.company_ids))
    AND (m.user_id = ANY(@user_ids::uuid[]) OR @permission::text = ANY(r.permissions))
RETURNING user_id;

-- name: ListNotifications :many
SELECT * FROM notifications
WHERE org_id = @org_id AND user_id = @user_id AND id < @after_id::uuid
    AND (company_id IS NULL OR company_id = ANY(@company_ids::uuid[]))
    AND (permission IS NULL OR permission = ANY(@permissions::text[]))
    AND (NOT @is_unread_only::boolean OR NOT is_read)
ORDER BY id DESC
LIMIT @row_limit::integer;

-- name: MarkNotificationRead :one
UPDATE notifications SET is_read = true
WHERE org_id = @org_id AND user_id = @user_id AND id = @id
    AND (company_id IS NULL OR company_id = ANY(@company_ids::uuid[]))
    AND (permission IS NULL OR permission = ANY(@permissions::text[]))
RETURNING *;

-- name: MarkAllNotificationsRead :exec
UPDATE notifications SET is_read = true WHERE org_id = @org_id AND user_id = @user_id AND NOT is_read;

-- name: MarkRecordNotificationsRead :many
UPDATE notifications SET is_read = true WHERE org_id = @org_id AND entity_id = @entity_id AND NOT is_read
RETURNING user_id;

-- name: DeleteOldNotifications :exec
DELETE FROM notifications WHERE created_at < now() - interval '180 days';
