-- name: ListRegisters :many
-- A void can return money to an archived register, which is then listed with the active ones, though not in forms.
SELECT sqlc.embed(registers), m.full_name AS user_name,
    ARRAY(SELECT d.method FROM default_registers d WHERE d.register_id = registers.id ORDER BY 1)::text[] AS default_methods
FROM registers LEFT JOIN memberships m ON m.org_id = @org_id AND m.user_id = registers.user_id
WHERE registers.company_id = ANY(@company_ids::uuid[])
    AND (registers.archived AND (@selectable::boolean OR registers.balance = 0)) = @archived::boolean
    AND (sqlc.narg(owner_id)::uuid IS NULL OR registers.user_id = sqlc.narg(owner_id)
        OR (@includes_defaults::boolean AND EXISTS (SELECT FROM default_registers d WHERE d.register_id = registers.id)))
    AND (registers.search_text, registers.id) > (@after_name::text, @after_id::uuid)
    AND (sqlc.narg(search)::text IS NULL OR registers.search_text LIKE normalize_search(sqlc.narg(search)))
ORDER BY registers.search_text, registers.id
LIMIT @row_limit::integer;

-- name: GetRegister :one
SELECT sqlc.embed(registers), m.full_name AS user_name,
    ARRAY(SELECT d.method FROM default_registers d WHERE d.register_id = registers.id ORDER BY 1)::text[] AS default_methods
FROM registers LEFT JOIN memberships m ON m.org_id = @org_id AND m.user_id = registers.user_id
WHERE registers.id = @id AND registers.company_id = ANY(@company_ids::uuid[])
    AND (sqlc.narg(owner_id)::uuid IS NULL OR registers.user_id = sqlc.narg(owner_id));

-- name: LockRegister :exec
SELECT FROM registers WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: InsertRegister :exec
INSERT INTO registers (id, company_id, name, kind, currency, user_id)
VALUES (@id, @company_id, @name, @kind, @currency, @user_id);

-- name: UpdateRegister :exec
UPDATE registers SET name = @name, kind = @kind, user_id = @user_id, archived = @archived, version = version + 1
WHERE id = @id;

-- name: ReplaceDefaultMethods :exec
WITH removed AS (
    DELETE FROM default_registers d WHERE d.register_id = @register_id::uuid AND d.method <> ALL(@methods::text[])
)
INSERT INTO default_registers (company_id, currency, method, register_id)
SELECT r.company_id, r.currency, unnest(@methods::text[]), r.id FROM registers r WHERE r.id = @register_id::uuid
ON CONFLICT (company_id, currency, method) DO UPDATE SET register_id = excluded.register_id;

-- name: IsCompanyMember :one
SELECT EXISTS (
    SELECT FROM memberships WHERE org_id = @org_id AND user_id = @user_id AND active AND @company_id::uuid = ANY(company_ids)
);

-- name: GetPeriodBalances :one
SELECT coalesce(sum(total_in + total_out) FILTER (WHERE business_date < @date_from::date), 0)::numeric AS opening,
    coalesce(sum(total_in + total_out), 0)::numeric AS closing
FROM cash_daily_totals WHERE register_id = @register_id AND business_date <= @date_to::date;

-- name: ListCategories :many
SELECT * FROM categories
WHERE company_id = ANY(@company_ids::uuid[]) AND archived = @archived
    AND (sqlc.narg(kind)::text IS NULL OR kind = sqlc.narg(kind))
    AND (search_text, id) > (@after_name::text, @after_id::uuid)
    AND (sqlc.narg(search)::text IS NULL OR search_text LIKE normalize_search(sqlc.narg(search)))
ORDER BY search_text, id
LIMIT @row_limit::integer;

-- name: GetCategory :one
SELECT * FROM categories WHERE id = @id AND company_id = ANY(@company_ids::uuid[]);

-- name: LockCategory :one
SELECT * FROM categories WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: InsertCategories :many
INSERT INTO categories (id, company_id, name, kind, key)
SELECT entry.id, @company_id::uuid, entry.name, entry.kind, nullif(entry.key, '')
FROM (
    SELECT unnest(@ids::uuid[]) AS id, unnest(@names::text[]) AS name, unnest(@kinds::text[]) AS kind,
        unnest(@keys::text[]) AS key
) entry
RETURNING *;

-- name: UpdateCategory :one
UPDATE categories SET name = @name, archived = @archived, version = version + 1 WHERE id = @id RETURNING *;

-- name: ListMovements :many
-- Merges one short index scan per register and flow or, with a category, per register.
-- A day opens at the current balance less the totals of that day and of every later one.
WITH page AS MATERIALIZED (
    SELECT m.id, m.register_id, m.business_date
    FROM registers r
    CROSS JOIN unnest(@flows::text[]) AS flows (flow)
    CROSS JOIN LATERAL (
        (
            SELECT a.id, a.register_id, a.business_date, a.sequence FROM cash_movements a
            WHERE sqlc.narg(category_id)::uuid IS NULL AND a.register_id = r.id AND a.flow = flows.flow
                AND (a.category_id IS NOT NULL OR NOT @categorized::boolean) AND a.business_date >= @date_from::date
                AND (a.business_date, a.sequence) < (@after_date::date, @after_sequence::bigint)
            ORDER BY a.business_date DESC, a.sequence DESC
            LIMIT @row_limit::integer
        ) UNION ALL (
            SELECT b.id, b.register_id, b.business_date, b.sequence FROM cash_movements b
            WHERE flows.flow = (SELECT k.kind FROM categories k WHERE k.id = sqlc.narg(category_id)::uuid)
                AND b.register_id = r.id AND b.category_id = sqlc.narg(category_id)::uuid
                AND b.business_date >= @date_from::date
                AND (b.business_date, b.sequence) < (@after_date::date, @after_sequence::bigint)
            ORDER BY b.business_date DESC, b.sequence DESC
            LIMIT @row_limit::integer
        )
    ) m
    WHERE r.company_id = ANY(@company_ids::uuid[])
        AND (sqlc.narg(register_id)::uuid IS NULL OR r.id = sqlc.narg(register_id)::uuid)
        AND (sqlc.narg(currency)::text IS NULL OR r.currency = sqlc.narg(currency)::text)
        AND (sqlc.narg(owner_id)::uuid IS NULL OR r.user_id = sqlc.narg(owner_id)::uuid)
    ORDER BY m.business_date DESC, m.sequence DESC
    LIMIT @row_limit::integer
), openings AS MATERIALIZED (
    SELECT t.register_id, t.business_date, t.later_total
    FROM (SELECT page.register_id, min(page.business_date) AS first_date FROM page GROUP BY page.register_id) span
    CROSS JOIN LATERAL (
        SELECT d.register_id, d.business_date, sum(d.total_in + d.total_out) OVER (ORDER BY d.business_date DESC) AS later_total
        FROM cash_daily_totals d WHERE d.register_id = span.register_id AND d.business_date >= span.first_date
    ) t
    WHERE t.business_date IN (SELECT page.business_date FROM page)
)
SELECT sqlc.embed(cash_movements), r.name AS register_name, r.currency, c.name AS category_name,
    u.full_name AS user_name, (reversal.id IS NOT NULL)::boolean AS is_void,
    coalesce(reversal.note, '')::text AS void_reason,
    (r.balance - openings.later_total + cash_movements.day_running_total)::numeric AS running_balance
FROM page
JOIN openings ON openings.register_id = page.register_id AND openings.business_date = page.business_date
JOIN cash_movements ON cash_movements.id = page.id
JOIN registers r ON r.id = page.register_id
LEFT JOIN categories c ON c.id = cash_movements.category_id
LEFT JOIN memberships u ON u.org_id = @org_id::uuid AND u.user_id = cash_movements.user_id
LEFT JOIN cash_movements reversal ON reversal.reverses_id = cash_movements.id
ORDER BY cash_movements.business_date DESC, cash_movements.sequence DESC;

-- name: GetMovement :one
SELECT sqlc.embed(cash_movements), r.name AS register_name, r.currency, c.name AS category_name,
    u.full_name AS user_name, (reversal.id IS NOT NULL)::boolean AS is_void,
    coalesce(reversal.note, '')::text AS void_reason
FROM cash_movements
JOIN registers r ON r.id = cash_movements.register_id
LEFT JOIN categories c ON c.id = cash_movements.category_id
LEFT JOIN memberships u ON u.org_id = @org_id::uuid AND u.user_id = cash_movements.user_id
LEFT JOIN cash_movements reversal ON reversal.reverses_id = cash_movements.id
WHERE cash_movements.id = @id AND r.company_id = ANY(@company_ids::uuid[])
    AND (sqlc.narg(owner_id)::uuid IS NULL OR r.user_id = sqlc.narg(owner_id));

-- name: SumDailyTotals :many
SELECT r.currency, sum(t.total_in)::numeric AS total_in, sum(t.total_out)::numeric AS total_out
FROM registers r JOIN cash_daily_totals t ON t.register_id = r.id
WHERE r.company_id = ANY(@company_ids::uuid[])
    AND (sqlc.narg(register_id)::uuid IS NULL OR r.id = sqlc.narg(register_id))
    AND (sqlc.narg(currency)::text IS NULL OR r.currency = sqlc.narg(currency)::text)
    AND (sqlc.narg(owner_id)::uuid IS NULL OR r.user_id = sqlc.narg(owner_id))
    AND t.business_date >= @date_from::date AND t.business_date <= @date_to::date
    AND sqlc.narg(category_id)::uuid IS NULL AND NOT @categorized::boolean
GROUP BY r.currency
UNION ALL
SELECT r.currency, coalesce(sum(t.total) FILTER (WHERE c.kind = 'in'), 0), coalesce(sum(t.total) FILTER (WHERE c.kind = 'out'), 0)
FROM registers r JOIN cash_category_totals t ON t.register_id = r.id JOIN categories c ON c.id = t.category_id
WHERE r.company_id = ANY(@company_ids::uuid[])
    AND (sqlc.narg(register_id)::uuid IS NULL OR r.id = sqlc.narg(register_id))
    AND (sqlc.narg(currency)::text IS NULL OR r.currency = sqlc.narg(currency)::text)
    AND (sqlc.narg(owner_id)::uuid IS NULL OR r.user_id = sqlc.narg(owner_id))
    AND t.business_date >= @date_from::date AND t.business_date <= @date_to::date
    AND (sqlc.narg(category_id)::uuid IS NOT NULL OR @categorized::boolean)
    AND (sqlc.narg(category_id)::uuid IS NULL OR t.category_id = sqlc.narg(category_id))
GROUP BY r.currency;

-- name: ListTransfers :many
SELECT sqlc.embed(transfers), source.name AS from_name, source.currency AS from_currency, source.user_id AS from_user_id,
    destination.name AS to_name, destination.currency AS to_currency, destination.user_id AS to_user_id
FROM transfers
JOIN registers source ON source.id = transfers.from_register
JOIN registers destination ON destination.id = transfers.to_register
WHERE transfers.id = ANY(ARRAY(
    SELECT DISTINCT latest.id FROM registers r
    CROSS JOIN LATERAL (
        (SELECT a.id FROM transfers a WHERE a.from_register = r.id AND a.id < @after_id::uuid
            ORDER BY a.id DESC LIMIT @row_limit::integer)
        UNION ALL
        (SELECT b.id FROM transfers b WHERE b.to_register = r.id AND b.id < @after_id::uuid
            ORDER BY b.id DESC LIMIT @row_limit::integer)
    ) latest
    WHERE r.company_id = ANY(@company_ids::uuid[])
        AND (sqlc.narg(owner_id)::uuid IS NULL OR r.user_id = sqlc.narg(owner_id)::uuid)
    ORDER BY latest.id DESC
    LIMIT @row_limit::integer
))
ORDER BY transfers.id DESC;

-- name: GetTransfer :one
SELECT sqlc.embed(transfers), source.name AS from_name, source.currency AS from_currency, source.user_id AS from_user_id,
    destination.name AS to_name, destination.currency AS to_currency, destination.user_id AS to_user_id
FROM transfers
JOIN registers source ON source.id = transfers.from_register
JOIN registers destination ON destination.id = transfers.to_register
WHERE transfers.id = @id AND EXISTS (
    SELECT FROM registers r
    WHERE r.id IN (transfers.from_register, transfers.to_register) AND r.company_id = ANY(@company_ids::uuid[])
        AND (sqlc.narg(owner_id)::uuid IS NULL OR r.user_id = sqlc.narg(owner_id)::uuid)
);

-- name: InsertTransfer :exec
INSERT INTO transfers (
    id, company_id, number, date, from_register, to_company_id, to_register, amount_from, rate, amount_to, note
) VALUES (
    @id, @company_id, @number, @date, @from_register, @to_company_id, @to_register, @amount_from, @rate, @amount_to, @note
);

-- name: VoidTransfer :execrows
UPDATE transfers SET status = 'void', void_reason = @reason::text WHERE id = @id AND status = 'posted';
