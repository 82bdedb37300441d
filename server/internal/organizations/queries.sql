-- name: InsertOrganization :exec
INSERT INTO organizations (id, name, time_zone) VALUES (@id, @name, @time_zone);

-- name: GetOrganization :one
SELECT * FROM organizations WHERE id = @id;

-- name: GetFirstSteps :one
-- A step of another module is named after its entity, and is complete once that entity has an audit event.
-- The inequality forces one probe of audit_events_by_entity; with EXISTS the planner may scan the table.
SELECT o.first_steps_dismissed, ARRAY(
    SELECT 'company' WHERE EXISTS (SELECT FROM companies c WHERE c.org_id = o.id AND c.address <> '')
    UNION ALL
    SELECT 'user' WHERE (SELECT count(*) FROM memberships m WHERE m.org_id = o.id) > 1
    UNION ALL
    SELECT first_event.entity
    FROM unnest(ARRAY['register', 'product', 'price_list', 'customer', 'document']) AS step
    CROSS JOIN LATERAL (
        SELECT e.entity FROM audit_events e WHERE e.org_id = o.id AND e.entity >= step ORDER BY e.entity LIMIT 1
    ) first_event
    WHERE first_event.entity = step
)::text[] AS completed
FROM organizations o WHERE o.id = @id;

-- name: DismissFirstSteps :one
UPDATE organizations SET first_steps_dismissed = true WHERE id = @id RETURNING name;

-- name: LockOrganization :exec
SELECT FROM organizations WHERE id = @id FOR NO KEY UPDATE;

-- name: HasAdministrator :one
SELECT EXISTS (
    SELECT FROM memberships m JOIN roles r ON r.id = m.role_id
    WHERE m.org_id = @org_id AND m.active AND m.accepted_at IS NOT NULL
        AND r.permissions @> ARRAY['users.manage', 'roles.manage']
);

-- name: InsertCompany :one
INSERT INTO companies (id, org_id, legal_name, tax_id, base_currency, address, is_withholding_agent)
VALUES (@id, @org_id, @legal_name, @tax_id, @base_currency, @address, @is_withholding_agent)
RETURNING *;

-- name: GetCompany :one
SELECT * FROM companies
WHERE id = @id AND org_id = @org_id AND (@is_unrestricted::boolean OR id = ANY(@company_ids::uuid[]));

-- name: CountCompanies :one
SELECT count(*)::integer FROM companies WHERE org_id = @org_id AND id = ANY(@ids::uuid[]);

-- name: ListCompanies :many
SELECT * FROM companies
WHERE org_id = @org_id AND (@is_unrestricted::boolean OR id = ANY(@company_ids::uuid[]))
    AND (search_text, id) > (@after_name::text, @after_id::uuid)
    AND (sqlc.narg(search)::text IS NULL OR search_text LIKE normalize_search(sqlc.narg(search)))
ORDER BY search_text, id
LIMIT @row_limit::integer;

-- name: UpdateCompany :one
UPDATE companies
SET legal_name = @legal_name, tax_id = @tax_id, base_currency = @base_currency, address = @address,
    is_withholding_agent = @is_withholding_agent, version = version + 1
WHERE id = @id
RETURNING *;

-- name: InsertRole :exec
INSERT INTO roles (id, org_id, key, name, permissions) VALUES (@id, @org_id, @key, @name, @permissions);

-- name: GetRole :one
SELECT sqlc.embed(r), (SELECT count(*) FROM memberships m WHERE m.org_id = r.org_id AND m.role_id = r.id)::integer AS user_count
FROM roles r WHERE r.id = @id AND r.org_id = @org_id;

-- name: ListRoles :many
SELECT sqlc.embed(r), (SELECT count(*) FROM memberships m WHERE m.org_id = r.org_id AND m.role_id = r.id)::integer AS user_count
FROM roles r
WHERE r.org_id = @org_id AND (r.search_text, r.id) > (@after_name::text, @after_id::uuid)
    AND (sqlc.narg(search)::text IS NULL OR r.search_text LIKE normalize_search(sqlc.narg(search)))
ORDER BY r.search_text, r.id
LIMIT @row_limit::integer;

-- name: UpdateRole :one
UPDATE roles r SET name = @name, permissions = @permissions, version = r.version + 1 WHERE r.id = @id
RETURNING ARRAY(SELECT m.user_id FROM memberships m WHERE m.org_id = r.org_id AND m.role_id = r.id)::uuid[] AS user_ids;

-- name: DeleteRole :exec
DELETE FROM roles WHERE id = @id;

-- name: InsertMembership :exec
INSERT INTO memberships (org_id, user_id, full_name, role_id, company_ids, invitation_code_hash, invitation_expires_at)
VALUES (@org_id, @user_id, @full_name, @role_id, @company_ids, @invitation_code_hash, @invitation_expires_at);

-- name: GetUser :one
SELECT sqlc.embed(m), u.email, r.name AS role_name, r.key AS role_key
FROM memberships m JOIN users u ON u.id = m.user_id JOIN roles r ON r.id = m.role_id
WHERE m.org_id = @org_id AND m.user_id = @user_id
    AND (@is_unrestricted::boolean OR m.company_ids && @company_ids::uuid[]);

-- name: ListUsers :many
SELECT sqlc.embed(m), u.email, r.name AS role_name, r.key AS role_key
FROM memberships m JOIN users u ON u.id = m.user_id JOIN roles r ON r.id = m.role_id
WHERE m.org_id = @org_id AND (@is_unrestricted::boolean OR m.company_ids && @company_ids::uuid[])
    AND (m.search_text, m.user_id) > (@after_name::text, @after_id::uuid)
    AND (sqlc.narg(search)::text IS NULL OR m.search_text || ' ' || u.email LIKE normalize_search(sqlc.narg(search)))
ORDER BY m.search_text, m.user_id
LIMIT @row_limit::integer;

-- name: ListMembers :many
SELECT m.user_id, m.full_name, m.search_text,
    ARRAY(SELECT unnest(m.company_ids) INTERSECT SELECT unnest(@company_ids::uuid[]))::uuid[] AS company_ids
FROM memberships m JOIN roles r ON r.id = m.role_id
WHERE m.org_id = @org_id AND (m.active OR @includes_inactive::boolean) AND m.company_ids && @company_ids::uuid[]
    AND (m.search_text, m.user_id) > (@after_name::text, @after_id::uuid)
    AND (sqlc.narg(permission)::text IS NULL OR sqlc.narg(permission)::text = ANY(r.permissions))
    AND (sqlc.narg(search)::text IS NULL OR m.search_text LIKE normalize_search(sqlc.narg(search)))
ORDER BY m.search_text, m.user_id
LIMIT @row_limit::integer;

-- name: UpdateMembership :exec
UPDATE memberships
SET full_name = @full_name, role_id = @role_id, company_ids = @company_ids, active = @active, version = version + 1
WHERE org_id = @org_id AND user_id = @user_id;

-- name: AddMembershipCompany :exec
UPDATE memberships SET company_ids = array_append(company_ids, @company_id::uuid), version = version + 1
WHERE org_id = @org_id AND user_id = @user_id;

-- name: ReplaceInvitation :execrows
UPDATE memberships
SET invitation_code_hash = @invitation_code_hash, invitation_expires_at = @invitation_expires_at, version = version + 1
WHERE org_id = @org_id AND user_id = @user_id AND accepted_at IS NULL;

-- name: AcceptInvitation :one
UPDATE memberships m
SET accepted_at = @now::timestamptz, invitation_code_hash = NULL, invitation_expires_at = NULL, version = version + 1
FROM users u
WHERE u.id = m.user_id AND u.email = lower(@email) AND m.active
    AND m.invitation_code_hash = @invitation_code_hash AND m.invitation_expires_at > @now::timestamptz
RETURNING m.org_id, m.user_id, m.full_name;
