-- name: ListEmployees :many
SELECT sqlc.embed(employees), m.full_name AS user_name, u.email AS user_email,
    (m.user_id IS NOT NULL AND m.accepted_at IS NULL)::boolean AS invitation_pending,
    EXISTS (SELECT FROM usable_chat_links l WHERE l.org_id = m.org_id AND l.user_id = m.user_id) AS has_linked_chat
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM employees e
    WHERE e.company_id = scope.company_id AND e.archived = @archived::boolean
        AND (e.search_text, e.id) > (@after_name::text, @after_id::uuid)
        AND (sqlc.narg(search)::text IS NULL OR e.search_text LIKE normalize_search(sqlc.narg(search)))
    ORDER BY e.search_text, e.id
    LIMIT @row_limit::integer
) employees
LEFT JOIN memberships m ON m.org_id = @org_id AND m.user_id = employees.user_id
LEFT JOIN users u ON u.id = employees.user_id
ORDER BY employees.search_text, employees.id
LIMIT @row_limit::integer;

-- name: GetEmployee :one
SELECT sqlc.embed(employees), m.full_name AS user_name, u.email AS user_email,
    (m.user_id IS NOT NULL AND m.accepted_at IS NULL)::boolean AS invitation_pending,
    EXISTS (SELECT FROM usable_chat_links l WHERE l.org_id = m.org_id AND l.user_id = m.user_id) AS has_linked_chat
FROM employees
LEFT JOIN memberships m ON m.org_id = @org_id AND m.user_id = employees.user_id
LEFT JOIN users u ON u.id = employees.user_id
WHERE employees.id = @id AND employees.company_id = ANY(@company_ids::uuid[]);

-- name: ListCompanyEmployees :many
SELECT * FROM employees WHERE company_id = @company_id ORDER BY search_text, id;

-- name: SearchEmployeeIDs :one
SELECT ARRAY(
    SELECT id FROM employees WHERE company_id = ANY(@company_ids::uuid[]) AND search_text LIKE normalize_search(@search::text)
)::uuid[] AS ids;

-- name: LockEmployee :exec
SELECT FROM employees WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: UpsertEmployees :execrows
-- An existing row is updated only from the version that precedes the new one.
INSERT INTO employees (id, company_id, user_id, full_name, doc_number, dni, hire_date, job_title, phone, address, archived, version)
SELECT v.id, @company_id::uuid, nullif(v.user_id, '00000000-0000-0000-0000-000000000000'), v.full_name, v.doc_number, v.dni,
    v.hire_date, v.job_title, v.phone, v.address, v.archived, v.version
FROM (
    SELECT unnest(@ids::uuid[]) AS id, unnest(@user_ids::uuid[]) AS user_id, unnest(@full_names::text[]) AS full_name,
        unnest(@doc_numbers::text[]) AS doc_number, unnest(@dni_values::text[]) AS dni,
        unnest(@hire_dates::date[]) AS hire_date, unnest(@job_titles::text[]) AS job_title,
        unnest(@phones::text[]) AS phone, unnest(@addresses::text[]) AS address,
        unnest(@archived_values::boolean[]) AS archived, unnest(@versions::integer[]) AS version
) v
ON CONFLICT (id) DO UPDATE
SET user_id = excluded.user_id, full_name = excluded.full_name, doc_number = excluded.doc_number, dni = excluded.dni,
    hire_date = excluded.hire_date, job_title = excluded.job_title, phone = excluded.phone, address = excluded.address,
    archived = excluded.archived, version = excluded.version
WHERE employees.version = excluded.version - 1;

-- name: GetLinkableMember :one
SELECT r.key AS role_key
FROM memberships m JOIN roles r ON r.id = m.role_id
WHERE m.org_id = @org_id AND m.user_id = @user_id AND m.active AND @company_id::uuid = ANY(m.company_ids);

-- name: GetEmployeeRoleID :one
SELECT id FROM roles WHERE org_id = @org_id AND key = 'employee';

-- name: HasOtherLinkingMember :one
-- Reports whether anyone but user_id may link users to the employees of company_id.
SELECT EXISTS (
    SELECT FROM memberships m JOIN roles r ON r.id = m.role_id
    WHERE m.org_id = @org_id AND m.user_id <> @user_id AND m.active AND m.accepted_at IS NOT NULL
        AND @company_id::uuid = ANY(m.company_ids) AND r.permissions @> ARRAY['hr.manage', 'hr.pay_stubs']
);

-- name: ListOtherSigners :many
-- Returns the latest stub of employee_id that each user other than user_id has signed.
SELECT DISTINCT ON (s.signed_by) s.id AS pay_stub_id, s.period, u.email
FROM pay_stubs s JOIN users u ON u.id = s.signed_by
WHERE s.employee_id = @employee_id AND s.signed_by <> @user_id::uuid
ORDER BY s.signed_by, s.signed_at DESC;

-- name: ListDocuments :many
SELECT sqlc.embed(employee_documents), e.full_name AS employee_name
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM employee_documents d
    WHERE d.company_id = scope.company_id AND d.id < @after_id::uuid AND d.archived = @archived::boolean
        AND (sqlc.narg(employee_id)::uuid IS NULL OR d.employee_id = sqlc.narg(employee_id))
        AND (sqlc.narg(search)::text IS NULL OR normalize_search(d.title) LIKE normalize_search(sqlc.narg(search)))
    ORDER BY d.id DESC
    LIMIT @row_limit::integer
) employee_documents
JOIN employees e ON e.id = employee_documents.employee_id
ORDER BY employee_documents.id DESC
LIMIT @row_limit::integer;

-- name: GetDocument :one
SELECT sqlc.embed(employee_documents), e.full_name AS employee_name
FROM employee_documents JOIN employees e ON e.id = employee_documents.employee_id
WHERE employee_documents.id = @id AND employee_documents.company_id = ANY(@company_ids::uuid[]);

-- name: LockDocument :exec
SELECT FROM employee_documents WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: InsertDocument :exec
INSERT INTO employee_documents (id, company_id, employee_id, title, file_key, expires_on)
VALUES (@id, @company_id, @employee_id, @title, @file_key, @expires_on);

-- name: UpdateDocument :exec
UPDATE employee_documents
SET title = @title, file_key = @file_key, expires_on = @expires_on, archived = @archived, version = version + 1
WHERE id = @id;

-- name: ListDueDocuments :many
SELECT DISTINCT c.org_id, s.document_id
FROM scheduled_deadlines s
JOIN companies c ON c.id = s.company_id
JOIN organizations o ON o.id = c.org_id
WHERE s.due_on <= (sqlc.arg(now)::timestamptz AT TIME ZONE o.time_zone)::date;

-- name: ListDueDeadlines :many
SELECT * FROM scheduled_deadlines WHERE document_id = @document_id AND due_on <= @today::date ORDER BY due_on;

-- name: ListDocumentNotices :many
SELECT id, expires_on, status FROM hr_notices WHERE document_id = @document_id::uuid AND status <> 'void'
ORDER BY id FOR NO KEY UPDATE;

-- name: ListNotices :many
SELECT sqlc.embed(hr_notices), e.full_name AS employee_name, e.user_id, c.legal_name, r.name AS register_name
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM hr_notices n
    WHERE n.company_id = scope.company_id AND (n.date, n.sequence) < (@after_date::date, @after_sequence::bigint)
        AND n.date >= @earliest_start::date AND coalesce(n.end_date, n.date) >= @date_from::date
        AND (sqlc.narg(owner_id)::uuid IS NULL OR n.employee_id = (
            SELECT own.id FROM employees own WHERE own.company_id = scope.company_id AND own.user_id = sqlc.narg(owner_id)
        ))
        AND (sqlc.narg(employee_id)::uuid IS NULL OR n.employee_id = sqlc.narg(employee_id))
        AND (sqlc.narg(kind)::text IS NULL OR n.kind = sqlc.narg(kind))
        AND (sqlc.narg(search_matches)::uuid[] IS NULL OR n.employee_id = ANY(sqlc.narg(search_matches)::uuid[]))
    ORDER BY n.date DESC, n.sequence DESC
    LIMIT @row_limit::integer
) hr_notices
JOIN employees e ON e.id = hr_notices.employee_id
JOIN companies c ON c.id = hr_notices.company_id
LEFT JOIN registers r ON r.id = hr_notices.register_id
ORDER BY hr_notices.date DESC, hr_notices.sequence DESC
LIMIT @row_limit::integer;

-- name: GetNotice :one
SELECT sqlc.embed(hr_notices), e.full_name AS employee_name, e.user_id, c.legal_name, r.name AS register_name
FROM hr_notices
JOIN employees e ON e.id = hr_notices.employee_id
JOIN companies c ON c.id = hr_notices.company_id
LEFT JOIN registers r ON r.id = hr_notices.register_id
WHERE hr_notices.id = @id AND hr_notices.company_id = ANY(@company_ids::uuid[])
    AND (sqlc.narg(owner_id)::uuid IS NULL OR e.user_id = sqlc.narg(owner_id));

-- name: ListNoticesForExport :many
SELECT sqlc.embed(n), e.full_name AS employee_name, e.doc_number, c.legal_name, r.name AS register_name
FROM hr_notices n
JOIN employees e ON e.id = n.employee_id
JOIN companies c ON c.id = n.company_id
LEFT JOIN registers r ON r.id = n.register_id
WHERE n.company_id = ANY(@company_ids::uuid[]) AND n.status <> 'void'
    AND n.date >= @earliest_start::date AND n.date <= @date_to::date AND coalesce(n.end_date, n.date) >= @date_from::date
ORDER BY c.search_text, e.search_text, n.date, n.sequence;

-- name: LockNotice :exec
SELECT FROM hr_notices WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: InsertNotice :exec
INSERT INTO hr_notices (
    id, company_id, employee_id, kind, date, end_date, text, amount, currency, register_id, paid_on,
    document_id, expires_on, lead_days
) VALUES (
    @id, @company_id, @employee_id, @kind, @date, @end_date, @text, @amount,
    coalesce(sqlc.narg(currency)::text, (SELECT c.base_currency FROM companies c WHERE c.id = @company_id)),
    @register_id, @paid_on, @document_id, @expires_on, @lead_days
);

-- name: UpdateNotice :exec
UPDATE hr_notices SET date = @date, end_date = @end_date, text = @text, amount = @amount, version = version + 1
WHERE id = @id;

-- name: PayNotice :exec
UPDATE hr_notices SET register_id = @register_id::uuid, paid_on = @paid_on::date, version = version + 1 WHERE id = @id;

-- name: UpdateNoticeStatus :exec
UPDATE hr_notices SET status = @status, void_reason = @void_reason, version = version + 1 WHERE id = @id;
