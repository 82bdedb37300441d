-- name: ListRegimes :many
SELECT DISTINCT ON (code, valid_from) * FROM withholding_regimes
WHERE org_id = @org_id::uuid OR org_id IS NULL
ORDER BY code, valid_from DESC, org_id NULLS LAST;

-- name: FindRegimeInForce :one
SELECT * FROM withholding_regimes
WHERE (org_id = @org_id::uuid OR org_id IS NULL) AND code = @code AND valid_from <= @date::date
ORDER BY valid_from DESC, org_id NULLS LAST
LIMIT 1;

-- name: UpsertRegime :one
INSERT INTO withholding_regimes (
    id, org_id, code, valid_from, name, non_taxable_minimum, scale, minimum_withholding, unregistered_rate,
    unregistered_minimum_withholding
) VALUES (
    @id, @org_id::uuid, @code, @valid_from, @name, @non_taxable_minimum, @scale, @minimum_withholding, @unregistered_rate,
    @unregistered_minimum_withholding
)
ON CONFLICT (org_id, code, valid_from) DO UPDATE
SET name = excluded.name, non_taxable_minimum = excluded.non_taxable_minimum, scale = excluded.scale,
    minimum_withholding = excluded.minimum_withholding, unregistered_rate = excluded.unregistered_rate,
    unregistered_minimum_withholding = excluded.unregistered_minimum_withholding
RETURNING *;

-- name: DeleteRegime :one
DELETE FROM withholding_regimes WHERE id = @id AND org_id = @org_id::uuid RETURNING *;

-- name: GetTaxProfile :one
SELECT c.is_withholding_agent, p.income_tax_status, p.regime_code, p.excluded_until
FROM parties s
JOIN companies c ON c.id = s.company_id
LEFT JOIN supplier_tax_profiles p ON p.supplier_id = s.id
WHERE s.id = @supplier_id AND s.kind = 'supplier' AND s.company_id = ANY(@company_ids::uuid[]);

-- name: UpsertTaxProfile :exec
INSERT INTO supplier_tax_profiles (supplier_id, income_tax_status, regime_code, excluded_until)
VALUES (@supplier_id, @income_tax_status, @regime_code, @excluded_until)
ON CONFLICT (supplier_id) DO UPDATE
SET income_tax_status = excluded.income_tax_status, regime_code = excluded.regime_code,
    excluded_until = excluded.excluded_until;

-- name: SumMonthPayments :one
-- A payment made before the supplier had a usable regime counts under whichever one it has now.
SELECT coalesce(sum((o.income_tax_calculation ->> 'base')::numeric), 0)::numeric AS base,
    coalesce(sum((
        SELECT sum(round(w.amount * coalesce(o.tax_exchange_rate, 1), 2)) FROM payment_order_withholdings w
        WHERE w.payment_order_id = o.id AND w.kind = 'income_tax'
    )), 0)::numeric AS withheld_amount
FROM payment_orders o
WHERE o.supplier_id = @supplier_id AND o.status = 'paid' AND o.paid_on BETWEEN @date_from::date AND @date_to::date
    AND (
        (o.income_tax_calculation -> 'steps' ->> 'regime_code')::integer = @regime_code::integer
        OR (@is_profile_regime::boolean AND o.income_tax_calculation ->> 'status' IN ('profile_missing', 'regime_missing'))
    );

-- name: LockPeriodsShared :exec
SELECT pg_advisory_xact_lock_shared(hashtextextended('vat_periods:' || sqlc.arg(company_id)::uuid, 0));

-- name: LockPeriodsExclusive :exec
SELECT pg_advisory_xact_lock(hashtextextended('vat_periods:' || sqlc.arg(company_id)::uuid, 0));

-- name: ListClosedPeriods :many
SELECT period FROM closed_vat_periods WHERE company_id = @company_id AND period >= @first_period;

-- name: FindInvoiceWithoutExchangeRate :one
SELECT id, type, point_of_sale, number FROM booked_invoices
WHERE company_id = @company_id AND vat_period = @period::date AND currency <> 'ARS' AND exchange_rate IS NULL
LIMIT 1;

-- name: ClosePeriod :execrows
WITH frozen AS (
    UPDATE invoices i SET frozen_supplier_name = s.name FROM parties s
    WHERE s.id = i.supplier_id AND i.company_id = @company_id::uuid AND i.vat_period = @period::date AND i.status = 'approved'
)
INSERT INTO closed_vat_periods (id, company_id, period) VALUES (@id, @company_id::uuid, @period::date) ON CONFLICT DO NOTHING;

-- name: ReopenPeriod :one
WITH unfrozen AS (
    UPDATE invoices i SET frozen_supplier_name = NULL
    WHERE i.company_id = @company_id::uuid AND i.vat_period = @period::date AND i.status = 'approved'
)
DELETE FROM closed_vat_periods p WHERE p.company_id = @company_id::uuid AND p.period = @period::date RETURNING p.id;
