-- name: ListAuditEvents :many
SELECT sqlc.embed(e), m.full_name AS user_name
FROM audit_events e
LEFT JOIN memberships m ON m.org_id = e.org_id AND m.user_id = e.user_id
WHERE e.org_id = @org_id
    AND (e.at, e.id) < (@after_at::timestamptz, @after_id::uuid) AND e.at >= @from_at::timestamptz
    AND (e.company_id = ANY(@company_ids::uuid[]) OR (e.company_id IS NULL AND @includes_organization::boolean))
    AND (e.entity = ANY(@view_all_entities::text[]) OR @caller_id::uuid = ANY(e.owner_ids))
    AND (sqlc.narg(entity)::text IS NULL OR e.entity = sqlc.narg(entity))
    AND (sqlc.narg(entity_id)::uuid IS NULL OR e.entity_id = sqlc.narg(entity_id))
    AND (sqlc.narg(user_id)::uuid IS NULL OR e.user_id = sqlc.narg(user_id))
    AND (sqlc.narg(action_entity)::text IS NULL OR e.entity = sqlc.narg(action_entity))
    AND (sqlc.narg(verb)::text IS NULL OR e.verb = sqlc.narg(verb))
ORDER BY e.at DESC, e.id DESC
LIMIT @row_limit::integer;
