-- name: ListBookedInvoices :many
SELECT * FROM booked_invoices
WHERE company_id = @company_id AND vat_period = @period::date AND (date, id) > (@after_date::date, @after_id::uuid)
ORDER BY date, id
LIMIT @row_limit::integer;

-- name: ListBookedAmounts :many
-- Only the columns that the period's totals need.
SELECT kind, type, currency, exchange_rate, net, untaxed, exempt, vat_lines, withholdings, total
FROM booked_invoices WHERE company_id = @company_id AND vat_period = @period::date;

-- name: ListBookedInvoicesByID :many
SELECT * FROM booked_invoices WHERE company_id = @company_id AND id = ANY(@ids::uuid[]);

-- name: IsPeriodClosed :one
SELECT EXISTS (SELECT FROM closed_vat_periods WHERE company_id = @company_id AND period = @period);

-- name: ListTaxLines :many
SELECT * FROM tax_lines
WHERE company_id = @company_id AND source = @source AND period_date BETWEEN @date_from::date AND @date_to::date
    AND (sqlc.narg(kind)::text IS NULL OR kind = sqlc.narg(kind))
    AND (sqlc.narg(jurisdiction)::integer IS NULL OR jurisdiction = sqlc.narg(jurisdiction))
    AND (date, record_id, position) > (@after_date::date, @after_id::uuid, @after_position::integer)
ORDER BY date, record_id, position
LIMIT @row_limit::integer;

-- name: SumTaxLines :many
SELECT source, kind, jurisdiction, sum(round(amount * exchange_rate, 2))::numeric AS amount,
    coalesce(sum(amount) FILTER (WHERE exchange_rate = 0), 0)::numeric AS unconverted_amount,
    (count(*) FILTER (WHERE exchange_rate = 0))::integer AS unconverted_count
FROM tax_lines WHERE company_id = @company_id AND period_date BETWEEN @date_from::date AND @date_to::date
GROUP BY source, kind, jurisdiction
ORDER BY source, kind, jurisdiction;

-- name: ListSicoreWithholdings :many
SELECT o.id AS order_id, o.number, o.paid_on::date AS paid_on, o.gross_amount, o.tax_exchange_rate, o.income_tax_calculation,
    w.position, w.kind, w.base, w.amount, r.currency, s.tax_id::text AS supplier_tax_id, p.income_tax_status, p.regime_code
FROM payment_orders o
JOIN payment_order_withholdings w ON w.payment_order_id = o.id
JOIN registers r ON r.id = o.register_id
JOIN parties s ON s.id = o.supplier_id
LEFT JOIN supplier_tax_profiles p ON p.supplier_id = o.supplier_id
WHERE o.company_id = @company_id AND o.status = 'paid' AND o.paid_on BETWEEN @date_from::date AND @date_to::date
    AND w.kind IN ('income_tax', 'vat') AND w.amount > 0
    AND (o.paid_on, o.id, w.position) > (@after_date::date, @after_id::uuid, @after_position::integer)
ORDER BY o.paid_on, o.id, w.position
LIMIT @row_limit::integer;

-- name: InsertReconciliation :one
-- rows is a JSON array of reconciliation_rows.
WITH inserted_rows AS (
    INSERT INTO reconciliation_rows (reconciliation_id, id, identity_keys, voucher, prefill)
    SELECT @id::uuid, r.id, r.identity_keys, r.voucher, r.prefill
    FROM json_populate_recordset(NULL::reconciliation_rows, @rows::json) r
)
INSERT INTO reconciliations (id, org_id, company_id, file_name, date_from, date_to, voucher_count, created_at)
VALUES (@id::uuid, @org_id, @company_id, @file_name, @date_from, @date_to, @voucher_count, @created_at)
RETURNING *;

-- name: GetReconciliation :one
SELECT * FROM reconciliations WHERE id = @id AND company_id = ANY(@company_ids::uuid[]);

-- name: ListReconciliations :many
SELECT reconciliations.*
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM reconciliations c WHERE c.company_id = scope.company_id AND c.id < @after_id
    ORDER BY c.id DESC
    LIMIT @row_limit::integer
) reconciliations
ORDER BY reconciliations.id DESC
LIMIT @row_limit::integer;

-- name: CountReconciliationItems :many
SELECT status, count(*)::integer AS item_count FROM reconciliation_items WHERE reconciliation_id = @id GROUP BY status;

-- name: ListReconciliationItems :many
WITH page AS (
    SELECT * FROM reconciliation_items item
    WHERE item.reconciliation_id = @id AND item.id > @after_id
        AND (sqlc.narg(status)::text IS NULL OR item.status = sqlc.narg(status))
    ORDER BY item.id
    LIMIT @row_limit::integer
)
SELECT page.id, page.status, page.differences, i.id AS invoice_id, r.voucher, r.prefill
FROM page
LEFT JOIN reconciliation_rows r ON r.reconciliation_id = page.reconciliation_id AND r.id = page.id
LEFT JOIN invoices i ON i.id = page.invoice_id
ORDER BY page.id;
