-- name: ListInvoices :many
SELECT sqlc.embed(invoices), s.name AS supplier_name, s.tax_id::text AS supplier_tax_id
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM invoices i
    WHERE i.company_id = scope.company_id AND i.id < @after_id
        AND (sqlc.narg(supplier_id)::uuid IS NULL OR i.supplier_id = sqlc.narg(supplier_id))
        AND (sqlc.narg(search)::text IS NULL OR i.search_text LIKE normalize_search(sqlc.narg(search)))
    ORDER BY i.id DESC
    LIMIT @row_limit::integer
) invoices
JOIN parties s ON s.id = invoices.supplier_id
ORDER BY invoices.id DESC
LIMIT @row_limit::integer;

-- name: GetInvoice :one
SELECT sqlc.embed(invoices), s.name AS supplier_name, s.tax_id::text AS supplier_tax_id
FROM invoices JOIN parties s ON s.id = invoices.supplier_id
WHERE invoices.id = @id AND invoices.company_id = ANY(@company_ids::uuid[]);

-- name: InsertInvoice :execrows
INSERT INTO invoices (
    id, org_id, company_id, document_id, file_key, supplier_id, identity_key, recipient_tax_id, kind, type, voucher_code,
    point_of_sale, number, date, due_date, currency, exchange_rate, net, untaxed, exempt, vat_lines, withholdings,
    rounding, total, cae, cae_due, vat_period, search_text
) VALUES (
    @id, @org_id, @company_id, @document_id, @file_key, @supplier_id, @identity_key, @recipient_tax_id, @kind, @type,
    @voucher_code, @point_of_sale, @number, @date, @due_date, @currency, @exchange_rate, @net, @untaxed, @exempt,
    @vat_lines, @withholdings, @rounding, @total, @cae, @cae_due, @vat_period, normalize_search(@search_text)
)
ON CONFLICT (org_id, identity_key) WHERE status = 'approved' DO NOTHING;

-- name: FindInvoiceByIdentity :one
SELECT id, company_id FROM invoices WHERE org_id = @org_id AND identity_key = @identity_key AND status = 'approved';

-- name: VoidInvoice :exec
UPDATE invoices SET status = 'void', void_reason = @reason::text, version = version + 1
WHERE id = @id AND status = 'approved';

-- name: UpdateBookFields :exec
UPDATE invoices SET vat_period = @vat_period, exchange_rate = @exchange_rate, version = version + 1 WHERE id = @id;

-- name: AddSettledAmounts :exec
UPDATE invoices SET settled_amount = settled_amount + settlement.amount
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@amounts::numeric[]) AS amount) settlement
WHERE invoices.id = settlement.id AND invoices.company_id = @company_id;

-- name: FindPaidPaymentOrder :one
SELECT o.id, o.number FROM payment_order_lines l JOIN payment_orders o ON o.id = l.payment_order_id
WHERE l.invoice_id = @invoice_id AND o.status = 'paid'
ORDER BY o.paid_at DESC
LIMIT 1;
