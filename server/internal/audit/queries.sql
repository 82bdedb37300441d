-- name: ListAuditEvents :many
SELECT sqlc.embed(e), m.full_name AS user_name
FROM audit_events e
LEFT JOIN memberships m ON m.org_id = e.org_id AND m.user_id = e.user_id
WHERE e.org_id = @org_id
    AND (e.at, e.id) < (@after_at::timestamptz, @after_id::uuid) AND e.at >= @from_at::timestamptz
    AND (e.company_id IS NULL OR e.company_id = ANY(@company_ids::uuid[]))
    AND (e.entity = ANY(@view_all_entities::text[]) OR e.owner_ids @> ARRAY[@caller_id::uuid])
    AND (@sees_all_users::boolean OR e.entity NOT IN ('user', 'session') OR e.owner_ids && ARRAY(
        SELECT colleague.user_id FROM memberships colleague
        WHERE colleague.org_id = @org_id AND colleague.company_ids && @company_ids::uuid[]
    ))
    AND (sqlc.narg(company_id)::uuid IS NULL OR e.company_id = sqlc.narg(company_id))
    AND (sqlc.narg(entity)::text IS NULL OR e.entity = sqlc.narg(entity))
    AND (sqlc.narg(entity_id)::uuid IS NULL OR e.entity_id = sqlc.narg(entity_id))
    AND (sqlc.narg(user_id)::uuid IS NULL OR e.user_id = sqlc.narg(user_id))
    AND (sqlc.narg(action_entity)::text IS NULL OR e.entity = sqlc.narg(action_entity))
    AND (sqlc.narg(verb)::text IS NULL OR e.verb = sqlc.narg(verb))
ORDER BY e.at DESC, e.id DESC
LIMIT @row_limit::integer;
