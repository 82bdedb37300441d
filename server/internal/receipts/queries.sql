-- name: ListReceipts :many
SELECT sqlc.embed(receipts), s.name AS supplier_name
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM receipts r
    WHERE r.company_id = scope.company_id AND r.id < @after_id
        AND (sqlc.narg(invoice_id)::uuid IS NULL OR r.invoice_id = sqlc.narg(invoice_id))
        AND (sqlc.narg(search)::text IS NULL OR r.search_text LIKE normalize_search(sqlc.narg(search)))
    ORDER BY r.id DESC
    LIMIT @row_limit::integer
) receipts
JOIN parties s ON s.id = receipts.supplier_id
ORDER BY receipts.id DESC
LIMIT @row_limit::integer;

-- name: GetReceipt :one
SELECT sqlc.embed(receipts), s.name AS supplier_name
FROM receipts JOIN parties s ON s.id = receipts.supplier_id
WHERE receipts.id = @id AND receipts.company_id = ANY(@company_ids::uuid[]);

-- name: ListLines :many
SELECT l.*, p.name AS product_name, p.base_unit
FROM receipt_lines l JOIN products p ON p.id = l.product_id
WHERE l.receipt_id = ANY(@ids::uuid[])
ORDER BY l.position;

-- name: InsertReceipt :one
INSERT INTO receipts (id, company_id, number, supplier_id, invoice_id, invoice_number, date, currency, note, search_text)
VALUES (
    @id, @company_id, @number, @supplier_id, @invoice_id, @invoice_number, @date, @currency, @note, normalize_search(@search_text)
)
RETURNING *;

-- name: InsertLine :exec
INSERT INTO receipt_lines (
    company_id, receipt_id, position, date, product_id, presentation_id, presentation_name, factor, qty, unit_cost
) VALUES (
    @company_id, @receipt_id, @position, @date, @product_id, @presentation_id, @presentation_name, @factor, @qty, @unit_cost
);

-- name: VoidReceipt :execrows
UPDATE receipts SET status = 'void', void_reason = @reason::text, version = version + 1
WHERE id = @id AND status = 'posted';

-- name: ListSupplierInvoices :many
SELECT id, type, point_of_sale, number, date, currency FROM invoices
WHERE supplier_id = @supplier_id AND status = 'approved' AND kind = 'invoice' AND id < @after_id
    AND (sqlc.narg(search)::text IS NULL OR search_text LIKE normalize_search(sqlc.narg(search)))
ORDER BY id DESC
LIMIT @row_limit::integer;
