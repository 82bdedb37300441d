-- name: InsertMovements :many
-- The upsert locks the levels in product order. The result is the products that were reduced and are below zero.
WITH lines AS (
    SELECT unnest(@ids::uuid[]) AS id, unnest(@product_ids::uuid[]) AS product_id,
        unnest(@quantities::numeric[]) AS qty, unnest(@reversed_ids::uuid[]) AS reverses_id
), levels AS (
    INSERT INTO stock_levels (company_id, product_id, stock)
    SELECT @company_id::uuid, lines.product_id, sum(lines.qty) FROM lines GROUP BY lines.product_id ORDER BY lines.product_id
    ON CONFLICT (product_id) DO UPDATE SET stock = stock_levels.stock + excluded.stock, change_id = excluded.change_id
    RETURNING product_id, stock
), movements AS (
    INSERT INTO stock_movements (id, company_id, product_id, date, qty, source_type, source_id, reference, note, reverses_id)
    SELECT lines.id, @company_id::uuid, lines.product_id, @date::date, lines.qty, @source_type::text,
        sqlc.narg(source_id)::uuid, @reference::text, @note::text, lines.reverses_id
    FROM lines
)
SELECT p.id, p.name, p.base_unit, levels.stock
FROM levels JOIN products p ON p.id = levels.product_id
WHERE levels.stock < 0 AND levels.product_id IN (SELECT lines.product_id FROM lines WHERE lines.qty < 0)
ORDER BY p.search_text;

-- name: ListSourceMovements :many
SELECT * FROM stock_movements
WHERE company_id = @company_id AND source_id = @source_id::uuid AND reverses_id IS NULL
ORDER BY sequence;

-- name: LockLevel :one
INSERT INTO stock_levels (company_id, product_id, stock) VALUES (@company_id, @product_id, 0)
ON CONFLICT (product_id) DO UPDATE SET stock = stock_levels.stock
RETURNING stock;

-- name: SumLaterMovements :one
SELECT coalesce(sum(qty), 0)::numeric FROM stock_movements WHERE product_id = @product_id AND date > @date;

-- name: ListMovements :many
-- A movement's running stock is the current stock less every movement after it. Months after the cursor's are
-- read from their totals.
WITH page AS (
    SELECT * FROM stock_movements m
    WHERE m.product_id = @product_id AND m.date >= @date_from::date
        AND (m.date, m.sequence) < (@after_date::date, @after_sequence::bigint)
    ORDER BY m.date DESC, m.sequence DESC
    LIMIT @row_limit::integer
)
SELECT page.*, (
    (SELECT l.stock FROM stock_levels l WHERE l.product_id = @product_id)
    - (
        SELECT coalesce(sum(t.qty), 0) FROM stock_monthly_totals t
        WHERE t.product_id = @product_id AND t.month >= @next_month::date
    )
    - (
        SELECT coalesce(sum(m.qty), 0) FROM stock_movements m
        WHERE m.product_id = @product_id AND m.date >= @after_date::date AND m.date < @next_month::date
            AND (m.date, m.sequence) >= (@after_date::date, @after_sequence::bigint)
    )
    - sum(page.qty) OVER (ORDER BY page.date DESC, page.sequence DESC) + page.qty
)::numeric AS running_stock
FROM page
ORDER BY page.date DESC, page.sequence DESC;

-- name: ListInconsistentProducts :many
SELECT coalesce(l.product_id, m.product_id)::uuid
FROM stock_levels l
FULL JOIN (SELECT product_id, sum(qty) AS stock FROM stock_movements GROUP BY product_id) m ON m.product_id = l.product_id
WHERE coalesce(l.stock, 0) <> coalesce(m.stock, 0)
UNION
SELECT differences.product_id FROM (
    SELECT * FROM stock_monthly_totals
    UNION ALL
    SELECT product_id, date_trunc('month', date::timestamp)::date, -qty FROM stock_movements
) differences
GROUP BY differences.product_id, differences.month
HAVING sum(differences.qty) <> 0;
