-- name: ListPaymentOrderIDs :many
SELECT payment_orders.id
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT o.id FROM payment_orders o
    WHERE o.company_id = scope.company_id AND o.id < @after_id
        AND (sqlc.narg(status)::text IS NULL OR o.status = sqlc.narg(status))
        AND (sqlc.narg(supplier_id)::uuid IS NULL OR o.supplier_id = sqlc.narg(supplier_id))
        AND (sqlc.narg(invoice_id)::uuid IS NULL OR o.id = ANY(ARRAY(
            SELECT l.payment_order_id FROM payment_order_lines l WHERE l.invoice_id = sqlc.narg(invoice_id)
        )))
        AND (sqlc.narg(search)::text IS NULL OR o.search_text LIKE normalize_search(sqlc.narg(search)))
    ORDER BY o.id DESC
    LIMIT @row_limit::integer
) payment_orders
ORDER BY payment_orders.id DESC
LIMIT @row_limit::integer;

-- name: ListPaymentOrders :many
SELECT sqlc.embed(o), s.name AS supplier_name, s.tax_id::text AS supplier_tax_id, r.name AS register_name,
    r.currency AS register_currency, author.full_name AS created_by_name, approver.full_name AS approved_by_name,
    payer.full_name AS paid_by_name
FROM payment_orders o
JOIN parties s ON s.id = o.supplier_id
JOIN registers r ON r.id = o.register_id
JOIN memberships author ON author.org_id = @org_id AND author.user_id = o.created_by
LEFT JOIN memberships approver ON approver.org_id = @org_id AND approver.user_id = o.approved_by
LEFT JOIN memberships payer ON payer.org_id = @org_id AND payer.user_id = o.paid_by
WHERE o.id = ANY(@ids::uuid[]) AND o.company_id = ANY(@company_ids::uuid[])
ORDER BY o.id DESC;

-- name: ListLines :many
SELECT l.payment_order_id, l.amount, sqlc.embed(payable_invoices)
FROM payment_order_lines l JOIN payable_invoices ON payable_invoices.id = l.invoice_id
WHERE l.payment_order_id = ANY(@ids::uuid[])
ORDER BY l.payment_order_id, l.position;

-- name: ListWithholdings :many
SELECT * FROM payment_order_withholdings WHERE payment_order_id = ANY(@ids::uuid[]) ORDER BY payment_order_id, position;

-- name: GetPaymentOrderSupplierID :one
SELECT supplier_id FROM payment_orders WHERE id = @id AND company_id = ANY(@company_ids::uuid[]);

-- name: CountPaymentOrders :one
SELECT (count(*) FILTER (WHERE status = 'draft'))::integer AS draft,
    (count(*) FILTER (WHERE status = 'approved'))::integer AS approved
FROM payment_orders WHERE company_id = ANY(@company_ids::uuid[]) AND status IN ('draft', 'approved');

-- name: UpsertDraft :exec
-- withholdings is a JSON array of the API's PaymentOrderWithholding.
WITH draft AS (
    INSERT INTO payment_orders AS o (
        id, company_id, number, date, supplier_id, register_id, currency, on_account, credit_applied, total,
        exchange_rate, gross_amount, net_paid, note, created_by, search_text, tax_exchange_rate, income_tax_overrides,
        income_tax_calculation
    ) VALUES (
        @id, @company_id, @number, @date, @supplier_id, @register_id, @currency, @on_account, @credit_applied, @total,
        @exchange_rate, @gross_amount, @net_paid, @note, @created_by, normalize_search(@search_text), @tax_exchange_rate,
        @income_tax_overrides, @income_tax_calculation
    )
    ON CONFLICT (id) DO UPDATE
    SET register_id = excluded.register_id, currency = excluded.currency, on_account = excluded.on_account,
        credit_applied = excluded.credit_applied, total = excluded.total, exchange_rate = excluded.exchange_rate,
        gross_amount = excluded.gross_amount, net_paid = excluded.net_paid, note = excluded.note,
        tax_exchange_rate = excluded.tax_exchange_rate, income_tax_overrides = excluded.income_tax_overrides,
        income_tax_calculation = excluded.income_tax_calculation,
        search_text = excluded.search_text, version = o.version + 1
    RETURNING o.id, o.company_id
), lines AS (
    INSERT INTO payment_order_lines (company_id, payment_order_id, position, invoice_id, amount)
    SELECT draft.company_id, draft.id, generate_subscripts(@invoice_ids::uuid[], 1), unnest(@invoice_ids::uuid[]),
        unnest(@amounts::numeric[])
    FROM draft
)
INSERT INTO payment_order_withholdings (id, payment_order_id, position, kind, base, rate, amount, is_calculated)
SELECT w.id, draft.id, w.ordinality, w.kind, w.base, w.rate, w.amount, w.is_calculated
FROM draft, json_populate_recordset(NULL::payment_order_withholdings, @withholdings::json) WITH ORDINALITY w;

-- name: DeleteDraftDetails :exec
WITH lines AS (DELETE FROM payment_order_lines l WHERE l.payment_order_id = @id::uuid)
DELETE FROM payment_order_withholdings w WHERE w.payment_order_id = @id::uuid;

-- name: DeleteDraft :exec
DELETE FROM payment_orders WHERE id = @id AND status = 'draft';

-- name: ApprovePaymentOrder :exec
UPDATE payment_orders SET status = 'approved', approved_by = @user_id::uuid, version = version + 1
WHERE id = @id AND status = 'draft';

-- name: PayPaymentOrder :exec
-- withholdings is as in UpsertDraft. Only the last one, the calculated one, can have been added, changed or removed.
WITH issued AS (
    INSERT INTO payment_order_withholdings (
        id, payment_order_id, position, kind, base, rate, amount, is_calculated, certificate_number
    )
    SELECT w.id, @id::uuid, w.ordinality, w.kind, w.base, w.rate, w.amount, w.is_calculated, w.certificate_number
    FROM json_populate_recordset(NULL::payment_order_withholdings, @withholdings::json) WITH ORDINALITY w
    ON CONFLICT (payment_order_id, position) DO UPDATE
    SET amount = excluded.amount, certificate_number = excluded.certificate_number
), removed AS (
    DELETE FROM payment_order_withholdings w
    WHERE w.payment_order_id = @id::uuid AND w.position > json_array_length(@withholdings::json)
)
UPDATE payment_orders o
SET status = 'paid', paid_by = @user_id::uuid, paid_on = @paid_on::date, paid_at = clock_timestamp(), net_paid = @net_paid,
    income_tax_calculation = @income_tax_calculation, version = o.version + 1
WHERE o.id = @id::uuid AND o.status = 'approved';

-- name: SumIncomeTaxBase :one
-- The part of each signed amount that is neither VAT nor a perception.
SELECT coalesce(sum(round(line.amount * (i.net + i.untaxed + i.exempt) / i.total, 2)), 0)::numeric
FROM (SELECT unnest(@invoice_ids::uuid[]) AS invoice_id, unnest(@amounts::numeric[]) AS amount) line
JOIN invoices i ON i.id = line.invoice_id;

-- name: VoidPaymentOrder :exec
UPDATE payment_orders SET status = 'void', void_reason = @reason::text, version = version + 1
WHERE id = @id AND status <> 'void';

-- name: FindLaterCreditApplication :one
SELECT later.id, later.number
FROM payment_orders o JOIN payment_orders later ON later.supplier_id = o.supplier_id AND later.currency = o.currency
WHERE o.id = @id AND later.status = 'paid' AND later.credit_applied > 0 AND later.paid_at > o.paid_at
ORDER BY later.paid_at DESC
LIMIT 1;

-- name: GetUnappliedCredit :one
-- The open invoices less the account's balance. It is negative while there is debt that no invoice explains.
SELECT (coalesce(sum(i.debt) FILTER (WHERE i.currency = 'ARS'), 0) - a.ars_balance)::numeric AS ars,
    (coalesce(sum(i.debt) FILTER (WHERE i.currency = 'USD'), 0) - a.usd_balance)::numeric AS usd
FROM accounts a
LEFT JOIN (
    SELECT supplier_id, currency, CASE kind WHEN 'credit_note' THEN -open_amount ELSE open_amount END AS debt
    FROM payable_invoices WHERE is_open
) i ON i.supplier_id = a.party_id
WHERE a.party_id = @supplier_id
GROUP BY a.party_id;

-- name: ListInvoicesByID :many
SELECT * FROM payable_invoices WHERE id = ANY(@ids::uuid[]) AND company_id = @company_id;

-- name: ListOpenInvoices :many
SELECT payable_invoices.*
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM payable_invoices i
    WHERE i.company_id = scope.company_id AND i.is_open AND i.due_date <= @date_to::date
        AND (i.due_date, i.id) > (@after_date::date, @after_id::uuid)
        AND (i.kind <> 'credit_note' OR NOT @debts_only::boolean)
        AND (sqlc.narg(currency)::text IS NULL OR i.currency = sqlc.narg(currency)::text)
        AND (sqlc.narg(supplier_id)::uuid IS NULL OR i.supplier_id = sqlc.narg(supplier_id))
        AND (sqlc.narg(search)::text IS NULL OR i.search_text LIKE normalize_search(sqlc.narg(search)))
    ORDER BY i.due_date, i.id
    LIMIT @row_limit::integer
) payable_invoices
ORDER BY payable_invoices.due_date, payable_invoices.id
LIMIT @row_limit::integer;

-- name: SumOpenInvoices :many
SELECT currency,
    coalesce(sum(open_amount) FILTER (WHERE kind <> 'credit_note' AND due_date < @today::date), 0)::numeric AS overdue,
    coalesce(sum(open_amount) FILTER (WHERE kind <> 'credit_note' AND due_date >= @today::date), 0)::numeric AS upcoming,
    coalesce(sum(open_amount) FILTER (WHERE kind = 'credit_note'), 0)::numeric AS credit_notes
FROM payable_invoices WHERE company_id = ANY(@company_ids::uuid[]) AND is_open
    AND due_date >= @date_from::date AND due_date <= @date_to::date
GROUP BY currency;

-- name: ListInconsistentInvoices :many
SELECT i.id FROM invoices i
LEFT JOIN payment_order_lines l ON l.invoice_id = i.id
LEFT JOIN payment_orders o ON o.id = l.payment_order_id
GROUP BY i.id
HAVING i.settled_amount <> coalesce(sum(l.amount) FILTER (WHERE o.status = 'paid'), 0);
