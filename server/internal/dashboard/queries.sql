-- name: ListRegisters :many
SELECT id, company_id, name, kind, balance, archived FROM registers
WHERE company_id = ANY(@company_ids::uuid[]) AND currency = @currency
    AND (sqlc.narg(owner_id)::uuid IS NULL OR user_id = sqlc.narg(owner_id))
ORDER BY balance DESC, id;

-- name: SumBalanceChangesByDate :many
SELECT business_date AS date, sum(total_in + total_out)::numeric AS amount FROM cash_daily_totals
WHERE register_id = ANY(@register_ids::uuid[]) AND business_date >= @date_from::date
GROUP BY business_date;

-- name: SumCashFlowByMonthAndCategory :many
WITH months AS (
    SELECT date_trunc('month', t.business_date::timestamp)::date AS month, t.category_id, sum(t.total) AS total
    FROM cash_category_totals t
    WHERE t.register_id = ANY(@register_ids::uuid[]) AND t.business_date >= @date_from::date AND t.business_date <= @date_to::date
    GROUP BY 1, 2
)
SELECT months.month, c.id, c.company_id, c.name, c.kind,
    (CASE c.kind WHEN 'in' THEN months.total ELSE -months.total END)::numeric AS amount
FROM months JOIN categories c ON c.id = months.category_id;

-- name: SumCashFlowByDate :many
SELECT business_date AS date, sum(total)::numeric AS amount FROM cash_category_totals
WHERE register_id = ANY(@register_ids::uuid[]) AND business_date >= @date_from::date AND business_date <= @date_to::date
GROUP BY business_date;

-- name: SumReceivablesByDueDate :many
SELECT due_date::date AS date, sum(open_amount)::numeric AS amount FROM orders
WHERE company_id = ANY(@company_ids::uuid[]) AND status = 'delivered' AND currency = @currency
    AND (sqlc.narg(salesperson_id)::uuid IS NULL OR salesperson_id = sqlc.narg(salesperson_id)
        OR driver_id = sqlc.narg(driver_id)::uuid)
GROUP BY due_date;

-- name: SumPayablesByDueDate :many
SELECT due_date AS date, sum(open_amount)::numeric AS amount FROM payable_invoices
WHERE company_id = ANY(@company_ids::uuid[]) AND is_open AND kind <> 'credit_note' AND currency = @currency
GROUP BY due_date;

-- name: ListPartyBalances :many
WITH balances AS (
    SELECT p.id, p.company_id, p.name, CASE @currency::text WHEN 'USD' THEN a.usd_balance ELSE a.ars_balance END AS amount
    FROM parties p JOIN accounts a ON a.party_id = p.id
    WHERE p.company_id = ANY(@company_ids::uuid[]) AND p.kind = @kind::text
)
SELECT b.id, b.company_id, b.name, b.amount::numeric AS amount, (SELECT sum(balances.amount) FROM balances)::numeric AS total
FROM balances b
WHERE b.amount <> 0 AND (b.amount, b.id) < (sqlc.arg(after_value)::text::numeric, @after_id::uuid)
ORDER BY b.amount DESC, b.id DESC
LIMIT @row_limit::integer;

-- name: SumSalesByDate :many
-- OFFSET 0 keeps one index scan per company and range.
SELECT s.start_date AS date, sum(s.amount)::numeric AS amount
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN (
    SELECT unnest(@spans::text[]) AS span, unnest(@start_dates::date[]) AS date_from, unnest(@end_dates::date[]) AS end_date
) ranges
CROSS JOIN LATERAL (
    SELECT v.start_date, v.amount FROM sales_by_span v
    WHERE v.company_id = scope.company_id AND v.currency = @currency::text AND v.dimension = 'salesperson'
        AND v.span = ranges.span AND v.start_date >= ranges.date_from AND v.start_date < ranges.end_date
        AND (sqlc.narg(salesperson_id)::uuid IS NULL OR v.salesperson_id = sqlc.narg(salesperson_id)::uuid
            OR v.driver_id = sqlc.narg(driver_id)::uuid)
    OFFSET 0
) s
GROUP BY s.start_date;

-- name: ListSalesRanking :many
WITH subjects AS (
    SELECT s.subject_id AS id, sum(s.amount) AS amount
    FROM unnest(@company_ids::uuid[]) AS scope (company_id)
    CROSS JOIN (
        SELECT unnest(@spans::text[]) AS span, unnest(@start_dates::date[]) AS date_from, unnest(@end_dates::date[]) AS end_date
    ) ranges
    CROSS JOIN LATERAL (
        SELECT v.subject_id, v.amount FROM sales_by_span v
        WHERE v.company_id = scope.company_id AND v.currency = @currency::text AND v.dimension = @dimension::text
            AND v.span = ranges.span AND v.start_date >= ranges.date_from AND v.start_date < ranges.end_date
            AND (sqlc.narg(salesperson_id)::uuid IS NULL OR v.salesperson_id = sqlc.narg(salesperson_id)::uuid
                OR v.driver_id = sqlc.narg(driver_id)::uuid)
        OFFSET 0
    ) s
    GROUP BY s.subject_id
), page AS (
    SELECT subjects.id, subjects.amount FROM subjects
    WHERE subjects.amount <> 0 AND (subjects.amount, subjects.id) < (sqlc.arg(after_value)::text::numeric, @after_id::uuid)
    ORDER BY subjects.amount DESC, subjects.id DESC
    LIMIT @row_limit::integer
)
SELECT page.id::uuid AS id, p.company_id AS product_company_id, c.company_id AS customer_company_id,
    coalesce(p.name, c.name, m.full_name, '')::text AS name, page.amount::numeric AS amount,
    (SELECT sum(subjects.amount) FROM subjects)::numeric AS total
FROM page
LEFT JOIN products p ON p.id = page.id
LEFT JOIN parties c ON c.id = page.id
LEFT JOIN memberships m ON m.org_id = @org_id::uuid AND m.user_id = page.id
ORDER BY page.amount DESC, page.id DESC;

-- name: ListProductionResults :many
WITH results AS (
    SELECT o.product_id, sum(o.target_qty)::numeric AS target_qty, sum(o.produced_qty)::numeric AS produced_qty,
        round(1 - sum(o.produced_qty) / sum(o.target_qty), 6)::numeric AS shortfall
    FROM production_orders o
    WHERE o.company_id = ANY(@company_ids::uuid[]) AND o.status <> 'cancelled'
        AND o.date >= @date_from::date AND o.date <= @date_to::date
        AND (sqlc.narg(product_id)::uuid IS NULL OR o.product_id = sqlc.narg(product_id))
    GROUP BY o.product_id
)
SELECT p.id, p.company_id, p.name, p.base_unit, r.target_qty, r.produced_qty, r.shortfall
FROM results r JOIN products p ON p.id = r.product_id
WHERE (r.shortfall, p.id) < (sqlc.arg(after_value)::text::numeric, @after_id::uuid)
ORDER BY r.shortfall DESC, p.id DESC
LIMIT @row_limit::integer;

-- name: ListInconsistentSalesTotals :many
SELECT DISTINCT d.company_id FROM (
    SELECT * FROM sales_totals
    UNION ALL
    SELECT e.company_id, e.currency, e.dimension, e.span, e.start_date, e.subject_id, -e.amount FROM expected_sales_totals e
) d
GROUP BY d.company_id, d.currency, d.dimension, d.span, d.start_date, d.subject_id
HAVING sum(d.amount) <> 0;
