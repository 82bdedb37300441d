-- name: ListDocuments :many
SELECT sqlc.embed(documents), c.tax_id AS company_tax_id, invoice.status AS invoice_status,
    duplicate.id AS duplicate_id, duplicate.company_id AS duplicate_company_id
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM documents d
    WHERE d.company_id = scope.company_id AND d.id < @after_id
        AND (sqlc.narg(uploader_id)::uuid IS NULL OR d.uploader_id = sqlc.narg(uploader_id))
        AND (sqlc.narg(status)::text IS NULL OR d.status = sqlc.narg(status))
        AND (sqlc.narg(channel)::text IS NULL OR d.channel = sqlc.narg(channel))
        AND (sqlc.narg(search)::text IS NULL OR d.search_text LIKE normalize_search(sqlc.narg(search)))
    ORDER BY d.id DESC
    LIMIT @row_limit::integer
) documents
JOIN companies c ON c.id = documents.company_id
LEFT JOIN invoices invoice ON invoice.id = documents.invoice_id
LEFT JOIN invoices duplicate ON duplicate.org_id = documents.org_id AND duplicate.identity_key = documents.identity_key
    AND duplicate.status = 'approved'
ORDER BY documents.id DESC
LIMIT @row_limit::integer;

-- name: GetDocument :one
SELECT sqlc.embed(documents), c.tax_id AS company_tax_id, invoice.status AS invoice_status,
    duplicate.id AS duplicate_id, duplicate.company_id AS duplicate_company_id
FROM documents
JOIN companies c ON c.id = documents.company_id
LEFT JOIN invoices invoice ON invoice.id = documents.invoice_id
LEFT JOIN invoices duplicate ON duplicate.org_id = documents.org_id AND duplicate.identity_key = documents.identity_key
    AND duplicate.status = 'approved'
WHERE documents.id = @id AND documents.company_id = ANY(@company_ids::uuid[]);

-- name: CountDocuments :one
SELECT count(*) FILTER (WHERE status = 'received')::integer AS received,
    count(*) FILTER (WHERE status = 'extracting')::integer AS extracting,
    count(*) FILTER (WHERE status = 'to_review')::integer AS to_review,
    count(*) FILTER (WHERE status = 'failed')::integer AS failed
FROM documents
WHERE company_id = ANY(@company_ids::uuid[]) AND status IN ('received', 'extracting', 'to_review', 'failed')
    AND (sqlc.narg(uploader_id)::uuid IS NULL OR uploader_id = sqlc.narg(uploader_id))
    AND (sqlc.narg(channel)::text IS NULL OR channel = sqlc.narg(channel));

-- name: LockDocument :exec
SELECT FROM documents WHERE id = @id AND org_id = @org_id FOR UPDATE;

-- name: InsertDocument :exec
INSERT INTO documents (
    id, org_id, company_id, candidate_company_ids, channel, uploader_id, sender, file_key, file_name, received_at,
    status, failure_code, additional_file_keys
) VALUES (
    @id, @org_id, @company_id, @candidate_company_ids, @channel, @uploader_id, @sender, @file_key, @file_name,
    @received_at, @status, @failure_code, coalesce(@additional_file_keys::uuid[], '{}')
);

-- name: CopyDocument :exec
INSERT INTO documents (
    id, org_id, company_id, candidate_company_ids, channel, uploader_id, sender, additional_file_keys, file_name,
    received_at, status
) SELECT @id::uuid, org_id, company_id, candidate_company_ids, channel, uploader_id, sender, '{}', file_name,
    received_at, 'extracting'
FROM documents source WHERE source.id = @source_id;

-- name: StartExtraction :one
UPDATE documents SET status = 'extracting' WHERE id = @id AND status IN ('received', 'extracting') RETURNING *;

-- name: FinishExtraction :execrows
UPDATE documents
SET status = @status, company_id = coalesce(sqlc.narg(company_id), company_id), extraction = @extraction,
    confidence = @confidence, summary = @summary, identity_key = @identity_key, failure_code = @failure_code,
    file_key = coalesce(sqlc.narg(file_key), file_key), version = version + 1
WHERE id = @id AND status IN ('received', 'extracting');

-- name: ApproveDocument :exec
UPDATE documents
SET status = 'approved', company_id = @company_id, invoice_id = @invoice_id::uuid, summary = @summary,
    identity_key = NULL, failure_code = NULL, version = version + 1
WHERE id = @id;

-- name: RejectDocument :exec
UPDATE documents SET status = 'rejected', reject_reason = @reason::text, version = version + 1 WHERE id = @id;

-- name: ResetDocument :exec
UPDATE documents
SET status = 'received', failure_code = NULL, reject_reason = NULL, invoice_id = NULL, version = version + 1
WHERE id = @id;

-- name: ListCompanyTaxIDs :many
SELECT id, tax_id FROM companies WHERE org_id = @org_id;

-- name: ListKnownSuppliers :many
-- When two companies share a supplier, the one with a profile comes last.
SELECT s.tax_id::text AS tax_id, s.name, p.profile
FROM parties s LEFT JOIN supplier_profiles p ON p.supplier_id = s.id
WHERE s.company_id = ANY(@company_ids::uuid[]) AND s.kind = 'supplier'
ORDER BY p.profile IS NOT NULL;

-- name: UpsertReading :exec
INSERT INTO document_readings (document_id, provenance, trace) VALUES (@document_id, @provenance, @trace)
ON CONFLICT (document_id) DO UPDATE SET provenance = excluded.provenance, trace = excluded.trace;

-- name: GetProvenance :one
SELECT provenance FROM document_readings WHERE document_id = @document_id;

-- name: GetTraceAndProfile :one
SELECT r.trace, p.profile
FROM document_readings r LEFT JOIN supplier_profiles p ON p.supplier_id = @supplier_id
WHERE r.document_id = @document_id;

-- name: UpsertProfile :exec
INSERT INTO supplier_profiles (supplier_id, profile) VALUES (@supplier_id, @profile)
ON CONFLICT (supplier_id) DO UPDATE SET profile = excluded.profile;
