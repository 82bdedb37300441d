-- name: ListPayStubs :many
SELECT sqlc.embed(pay_stubs), e.full_name AS employee_name, e.user_id, signer.email AS signer_email
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM pay_stubs s
    WHERE s.company_id = scope.company_id AND (s.period, s.id) < (@after_period::text, @after_id::uuid)
        AND (sqlc.narg(period)::text IS NULL OR s.period = sqlc.narg(period))
        AND (sqlc.narg(employee_id)::uuid IS NULL OR s.employee_id = sqlc.narg(employee_id))
        AND (sqlc.narg(owner_id)::uuid IS NULL OR (s.released_at IS NOT NULL AND s.void_reason IS NULL AND s.employee_id = (
            SELECT own.id FROM employees own WHERE own.company_id = scope.company_id AND own.user_id = sqlc.narg(owner_id)
        )))
        AND (s.void_reason IS NOT NULL) = (@filter::text = 'void')
        AND CASE @filter::text
            WHEN 'unsent' THEN s.released_at IS NULL
            WHEN 'unsigned' THEN s.released_at IS NOT NULL AND s.signed_at IS NULL
            WHEN 'undelivered' THEN s.send_status IN ('failed', 'no_chat') AND s.signed_at IS NULL
            WHEN 'signed' THEN s.signed_at IS NOT NULL
            WHEN 'disputed' THEN NOT s.in_agreement
            ELSE true
        END
        AND (sqlc.narg(search)::text IS NULL OR s.employee_id IN (
            SELECT named.id FROM employees named
            WHERE named.company_id = scope.company_id AND named.search_text LIKE normalize_search(sqlc.narg(search))
        ))
    ORDER BY s.period DESC, s.id DESC
    LIMIT @row_limit::integer
) pay_stubs
JOIN employees e ON e.id = pay_stubs.employee_id
LEFT JOIN users signer ON signer.id = pay_stubs.signed_by
ORDER BY pay_stubs.period DESC, pay_stubs.id DESC
LIMIT @row_limit::integer;

-- name: GetPayStub :one
SELECT sqlc.embed(s), e.full_name AS employee_name, e.user_id, signer.email AS signer_email
FROM pay_stubs s
JOIN employees e ON e.id = s.employee_id
LEFT JOIN users signer ON signer.id = s.signed_by
WHERE s.id = @id AND s.company_id = ANY(@company_ids::uuid[])
    AND (sqlc.narg(owner_id)::uuid IS NULL
        OR (s.released_at IS NOT NULL AND s.void_reason IS NULL AND e.user_id = sqlc.narg(owner_id)));

-- name: CountPayStubs :one
SELECT count(*) FILTER (WHERE NOT s.in_agreement)::integer AS disputed,
    count(*) FILTER (WHERE s.released_at IS NOT NULL AND s.send_status = 'pending')::integer AS sending,
    count(s.signed_at)::integer AS signed,
    count(*) FILTER (WHERE s.send_status IN ('failed', 'no_chat') AND s.signed_at IS NULL)::integer AS undelivered,
    count(*) FILTER (WHERE s.released_at IS NULL)::integer AS unsent,
    count(*) FILTER (WHERE s.released_at IS NOT NULL AND s.signed_at IS NULL)::integer AS unsigned
FROM pay_stubs s
WHERE s.company_id = ANY(@company_ids::uuid[]) AND s.void_reason IS NULL
    AND (sqlc.narg(period)::text IS NULL OR s.period = sqlc.narg(period))
    AND (sqlc.narg(owner_id)::uuid IS NULL OR (s.released_at IS NOT NULL AND s.employee_id = ANY(ARRAY(
        SELECT own.id FROM employees own WHERE own.user_id = sqlc.narg(owner_id)
    ))));

-- name: LockPayStub :exec
SELECT FROM pay_stubs WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: LockUnsignedPayStubs :many
SELECT sqlc.embed(s), e.full_name AS employee_name, e.user_id
FROM pay_stubs s JOIN employees e ON e.id = s.employee_id
WHERE s.company_id = ANY(@company_ids::uuid[]) AND s.period = @period AND s.signed_at IS NULL AND s.void_reason IS NULL
ORDER BY s.id
FOR NO KEY UPDATE OF s;

-- name: LockPayStubByMessage :one
SELECT id FROM pay_stubs WHERE message_id = @message_id::text AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: InsertPayStub :exec
INSERT INTO pay_stubs (id, company_id, employee_id, period, title, file_key, created_by)
VALUES (@id, @company_id, @employee_id, @period, @title, @file_key, @created_by);

-- name: DeletePayStub :exec
DELETE FROM pay_stubs WHERE id = @id AND released_at IS NULL;

-- name: ReleasePayStub :one
UPDATE pay_stubs
SET released_at = coalesce(released_at, @now::timestamptz), send_status = @send_status, version = version + 1
WHERE id = @id
RETURNING *;

-- name: UpdateSendStatus :one
-- The version stays, so that a delivery does not invalidate the signature that the employee is drawing.
UPDATE pay_stubs SET send_status = @send_status, sent_at = @sent_at, message_id = @message_id WHERE id = @id RETURNING *;

-- name: RemindPayStub :one
UPDATE pay_stubs SET reminded_at = @now::timestamptz WHERE id = @id RETURNING *;

-- name: VoidPayStub :one
UPDATE pay_stubs SET void_reason = @reason::text, version = version + 1 WHERE id = @id RETURNING *;

-- name: SignPayStub :exec
UPDATE pay_stubs
SET signed_at = @signed_at::timestamptz, signed_by = @signed_by::uuid, signature_key = @signature_key::uuid,
    signed_file_key = @signed_file_key::uuid, file_sha256 = @file_sha256::text, in_agreement = @in_agreement::boolean,
    comment = nullif(@comment::text, ''), version = version + 1
WHERE id = @id;

-- name: ListOpenUploadIDs :many
SELECT id FROM pay_stub_uploads
WHERE created_by = @user_id AND status <> 'confirmed' AND company_id = ANY(@company_ids::uuid[]) AND id < @after_id::uuid
ORDER BY id DESC
LIMIT @row_limit::integer;

-- name: ListUploads :many
SELECT sqlc.embed(u),
    count(p.employee_id)::integer AS assigned_page_count,
    count(*) FILTER (WHERE p.employee_id IS NULL AND p.match <> 'excluded')::integer AS unassigned_page_count,
    count(*) FILTER (WHERE p.match = 'excluded')::integer AS excluded_page_count,
    count(DISTINCT (p.source_key, p.employee_id)) FILTER (WHERE p.employee_id IS NOT NULL)::integer AS stub_count,
    count(DISTINCT p.employee_id) FILTER (WHERE u.status = 'to_review' AND EXISTS (
        SELECT FROM pay_stubs s
        WHERE s.employee_id = p.employee_id AND s.period = u.period AND s.title = u.title AND s.void_reason IS NULL
    ))::integer AS repeated_employee_count
FROM pay_stub_uploads u LEFT JOIN payroll_pages p ON p.upload_id = u.id
WHERE u.id = ANY(@ids::uuid[]) AND u.company_id = ANY(@company_ids::uuid[])
GROUP BY u.id
ORDER BY u.id DESC;

-- name: LockUpload :exec
SELECT FROM pay_stub_uploads WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: InsertUpload :exec
INSERT INTO pay_stub_uploads (id, company_id, period, title, file_keys, created_by)
VALUES (@id, @company_id, @period, @title, @file_keys, @created_by);

-- name: DeleteUpload :exec
DELETE FROM pay_stub_uploads WHERE id = @id;

-- name: ListUploadFiles :many
SELECT f.key, f.name
FROM pay_stub_uploads u JOIN files f ON f.key = ANY(u.file_keys)
WHERE u.id = @id
ORDER BY array_position(u.file_keys, f.key);

-- name: UpdateUploadProgress :exec
UPDATE pay_stub_uploads SET page_count = @page_count, processed_page_count = @processed_page_count
WHERE id = @id AND status = 'processing';

-- name: UpdateUploadStatus :exec
UPDATE pay_stub_uploads
SET status = @status, failure_code = @failure_code, failed_file_name = @failed_file_name, version = version + 1
WHERE id = @id;

-- name: InsertPages :exec
INSERT INTO payroll_pages (id, company_id, upload_id, position, source_key, page_number, file_key, match, employee_id)
SELECT v.id, @company_id::uuid, @upload_id::uuid, v.position, v.source_key, v.page_number, v.file_key, v.match,
    nullif(v.employee_id, '00000000-0000-0000-0000-000000000000')
FROM (
    SELECT unnest(@ids::uuid[]) AS id, unnest(@positions::integer[]) AS position, unnest(@source_keys::uuid[]) AS source_key,
        unnest(@page_numbers::integer[]) AS page_number, unnest(@file_keys::uuid[]) AS file_key,
        unnest(@matches::text[]) AS match, unnest(@employee_id_values::uuid[]) AS employee_id
) v;

-- name: ListPages :many
SELECT sqlc.embed(p), f.name AS file_name, e.full_name AS employee_name, e.doc_number
FROM payroll_pages p
JOIN files f ON f.key = p.source_key
LEFT JOIN employees e ON e.id = p.employee_id
WHERE p.upload_id = @upload_id AND p.position > @after_position::integer
    AND (sqlc.narg(page_id)::uuid IS NULL OR p.id = sqlc.narg(page_id))
    AND CASE @filter::text
        WHEN 'assigned' THEN p.employee_id IS NOT NULL
        WHEN 'unassigned' THEN p.employee_id IS NULL AND p.match <> 'excluded'
        WHEN 'excluded' THEN p.match = 'excluded'
        ELSE true
    END
    AND (sqlc.narg(search)::text IS NULL OR e.search_text LIKE normalize_search(sqlc.narg(search)))
ORDER BY p.position
LIMIT @row_limit::integer;

-- name: AssignPage :exec
UPDATE payroll_pages SET match = @match, employee_id = @employee_id WHERE id = @id;

-- name: GetCompanyTaxID :one
SELECT tax_id FROM companies WHERE id = @id;
