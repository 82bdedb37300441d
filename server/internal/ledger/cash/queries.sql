-- name: GetRegister :one
SELECT r.id, r.company_id, r.name, r.kind, r.currency, r.user_id, r.archived,
    ARRAY(SELECT d.method FROM default_registers d WHERE d.register_id = r.id)::text[] AS default_methods
FROM registers r
WHERE r.id = @id AND r.company_id = ANY(@company_ids::uuid[]);

-- name: InsertMovement :one
-- Each step reads the register's update, so its row lock is taken first. The caller validates the returned row.
WITH register AS (
    UPDATE registers r
    SET balance = r.balance + @amount::numeric, last_business_date = greatest(r.last_business_date, @business_date::date)
    WHERE r.id = @register_id::uuid AND r.company_id = ANY(@company_ids::uuid[])
        AND (sqlc.narg(owner_id)::uuid IS NULL OR r.user_id = sqlc.narg(owner_id)::uuid)
    RETURNING r.id, r.company_id, r.name, r.currency, r.user_id, r.archived, r.balance, r.last_business_date
), category AS (
    SELECT c.id, c.name, c.kind, c.archived
    FROM register JOIN categories c ON c.company_id = register.company_id
    WHERE c.id = sqlc.narg(category_id)::uuid OR c.key = @category_key::text
), category_total AS (
    INSERT INTO cash_category_totals AS t (register_id, business_date, category_id, total)
    SELECT @register_id::uuid, @business_date::date, category.id, @amount::numeric FROM category
    ON CONFLICT (register_id, business_date, category_id) DO UPDATE SET total = t.total + excluded.total
), daily_total AS (
    INSERT INTO cash_daily_totals AS t (register_id, business_date, total_in, total_out)
    SELECT register.id, @business_date::date,
        CASE WHEN @flow::text = 'in' THEN @amount::numeric ELSE 0 END,
        CASE WHEN @flow::text = 'out' THEN @amount::numeric ELSE 0 END
    FROM register
    ON CONFLICT (register_id, business_date) DO UPDATE
    SET total_in = t.total_in + excluded.total_in, total_out = t.total_out + excluded.total_out
    RETURNING t.total_in, t.total_out
), movement AS (
    INSERT INTO cash_movements (
        id, company_id, register_id, date, business_date, amount, flow, day_running_total, category_id, note,
        source_type, source_id, reference, reverses_id, user_id
    ) SELECT
        @id::uuid, register.company_id, register.id, @date::timestamptz, @business_date::date, @amount::numeric,
        @flow::text, daily_total.total_in + daily_total.total_out, (SELECT category.id FROM category), @note::text,
        sqlc.narg(source_type)::text, sqlc.narg(source_id)::uuid, @reference::text, sqlc.narg(reverses_id)::uuid,
        sqlc.narg(user_id)::uuid
    FROM register CROSS JOIN daily_total
)
SELECT register.company_id, register.name, register.currency, register.user_id, register.archived, register.balance,
    register.last_business_date, category.id AS category_id, category.name AS category_name,
    category.kind AS category_kind, category.archived AS category_archived
FROM register LEFT JOIN category ON true;

-- name: GetLargestLaterInflow :one
-- The balance less this amount is the lowest closing balance from business_date until the day before the last movement.
SELECT coalesce(max(later.inflow), 0)::numeric FROM (
    SELECT sum(t.total_in + t.total_out) OVER (ORDER BY t.business_date DESC) AS inflow
    FROM cash_daily_totals t WHERE t.register_id = @register_id AND t.business_date > @business_date
) later;

-- name: ListSourceMovements :many
SELECT * FROM cash_movements WHERE source_id = @source_id::uuid AND reverses_id IS NULL ORDER BY register_id, amount;

-- name: ListInconsistentRegisters :many
WITH days AS (
    SELECT register_id, business_date,
        coalesce(sum(amount) FILTER (WHERE flow = 'in'), 0) AS total_in,
        coalesce(sum(amount) FILTER (WHERE flow = 'out'), 0) AS total_out
    FROM cash_movements GROUP BY register_id, business_date
), category_days AS (
    SELECT register_id, business_date, category_id, sum(amount) AS total
    FROM cash_movements WHERE category_id IS NOT NULL GROUP BY register_id, business_date, category_id
)
SELECT r.id FROM registers r LEFT JOIN days d ON d.register_id = r.id
GROUP BY r.id
HAVING r.balance <> coalesce(sum(d.total_in + d.total_out), 0) OR r.last_business_date < max(d.business_date)
UNION
SELECT coalesce(t.register_id, d.register_id)
FROM cash_daily_totals t FULL JOIN days d ON d.register_id = t.register_id AND d.business_date = t.business_date
WHERE t.total_in IS DISTINCT FROM d.total_in OR t.total_out IS DISTINCT FROM d.total_out
UNION
SELECT coalesce(t.register_id, d.register_id)
FROM cash_category_totals t
FULL JOIN category_days d
    ON d.register_id = t.register_id AND d.business_date = t.business_date AND d.category_id = t.category_id
WHERE t.total IS DISTINCT FROM d.total;
