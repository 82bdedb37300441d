-- name: ListProducts :many
-- The page is chosen from indexes alone, and only its rows are read.
SELECT * FROM product_details d
WHERE d.id = ANY(ARRAY(
    SELECT page.id FROM unnest(@company_ids::uuid[]) AS scope (company_id)
    CROSS JOIN LATERAL (
        SELECT p.id FROM products p LEFT JOIN stock_levels s ON s.product_id = p.id
        WHERE p.company_id = scope.company_id AND p.archived = @archived::boolean
            AND (NOT @low_stock::boolean OR s.is_low)
            AND (p.search_text, p.id) > (@after_name::text, @after_id::uuid)
            AND (sqlc.narg(search)::text IS NULL OR p.search_text LIKE normalize_search(sqlc.narg(search)))
        ORDER BY p.search_text, p.id
        LIMIT @row_limit::integer
    ) page
))
ORDER BY d.search_text, d.id
LIMIT @row_limit::integer;

-- name: ListChangedProducts :many
SELECT * FROM product_details d
WHERE d.id IN (
    SELECT p.id FROM products p
    WHERE p.company_id = ANY(@company_ids::uuid[]) AND p.change_id >= @changed_since::bigint AND p.id > @after_id::uuid
    UNION
    SELECT s.product_id FROM stock_levels s
    WHERE s.company_id = ANY(@company_ids::uuid[]) AND s.change_id >= @changed_since::bigint AND s.product_id > @after_id::uuid
    ORDER BY 1
    LIMIT @row_limit::integer
)
ORDER BY d.id;

-- name: ListCompanyProducts :many
SELECT * FROM product_details WHERE company_id = @company_id ORDER BY search_text, id;

-- name: ListProductsByID :many
SELECT * FROM product_details WHERE id = ANY(@ids::uuid[]) AND company_id = ANY(@company_ids::uuid[]);

-- name: LockProduct :exec
SELECT FROM products WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: ListPresentations :many
SELECT id, product_id, name, factor FROM presentations WHERE product_id = ANY(@product_ids::uuid[]) AND NOT archived ORDER BY id;

-- name: GetPresentationProductID :one
SELECT product_id FROM presentations WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) AND NOT archived;

-- name: UpsertProducts :execrows
-- A product is skipped when someone else has changed it since it was read.
INSERT INTO products (company_id, id, name, sku, base_unit, vat_rate, min_stock, archived, version)
SELECT @company_id::uuid, unnest(@ids::uuid[]), unnest(@names::text[]), unnest(@skus::text[]), unnest(@base_units::text[]),
    unnest(@vat_rates::numeric[]), unnest(@min_stocks::numeric[]), unnest(@archived::boolean[]), unnest(@versions::integer[])
ON CONFLICT (id) DO UPDATE
SET name = excluded.name, sku = excluded.sku, base_unit = excluded.base_unit, vat_rate = excluded.vat_rate,
    min_stock = excluded.min_stock, archived = excluded.archived, version = excluded.version
WHERE products.version = excluded.version - 1;

-- name: ReplacePresentations :exec
WITH omitted AS (
    UPDATE presentations SET archived = true
    WHERE presentations.product_id = ANY(@updated_product_ids::uuid[]) AND NOT presentations.archived
        AND presentations.id NOT IN (SELECT unnest(@ids::uuid[]))
)
INSERT INTO presentations (company_id, id, product_id, name, factor)
SELECT @company_id::uuid, unnest(@ids::uuid[]), unnest(@product_ids::uuid[]), unnest(@names::text[]), unnest(@factors::numeric[])
ON CONFLICT (id) DO UPDATE SET name = excluded.name, factor = excluded.factor;

-- name: ListPriceLists :many
SELECT * FROM price_lists
WHERE company_id = ANY(@company_ids::uuid[])
    AND CASE WHEN sqlc.narg(changed_since)::bigint IS NULL THEN archived = @archived::boolean
        ELSE change_id >= sqlc.narg(changed_since)::bigint
    END
    AND (search_text, id) > (@after_name::text, @after_id::uuid)
    AND (sqlc.narg(search)::text IS NULL OR search_text LIKE normalize_search(sqlc.narg(search)))
ORDER BY search_text, id
LIMIT @row_limit::integer;

-- name: ListCompanyPriceLists :many
SELECT * FROM price_lists WHERE company_id = @company_id ORDER BY search_text;

-- name: GetPriceList :one
SELECT * FROM price_lists WHERE id = @id AND company_id = ANY(@company_ids::uuid[]);

-- name: LockPriceList :one
SELECT * FROM price_lists WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: InsertPriceList :one
INSERT INTO price_lists (id, company_id, name, currency, includes_vat)
VALUES (@id, @company_id, @name, @currency, @includes_vat)
RETURNING *;

-- name: UpdatePriceList :one
UPDATE price_lists SET name = @name, includes_vat = @includes_vat, archived = @archived, version = version + 1
WHERE id = @id
RETURNING *;

-- name: IncrementPriceListVersion :one
UPDATE price_lists SET version = version + 1 WHERE id = @id RETURNING version;

-- name: ListPriceItemIDs :many
-- Returns up to row_limit ids per company. It reads no product, only the index of their names.
SELECT page.id FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT i.id FROM products p
    JOIN presentations s ON s.product_id = p.id
    JOIN price_items i ON i.presentation_id = s.id
    WHERE p.company_id = scope.company_id AND NOT p.archived AND NOT s.archived AND NOT i.archived
        AND (sqlc.narg(list_id)::uuid IS NULL OR i.list_id = sqlc.narg(list_id))
        AND (sqlc.narg(product_id)::uuid IS NULL OR p.id = sqlc.narg(product_id))
        AND p.search_text >= @after_name::text AND (p.search_text, i.id) > (@after_name::text, @after_id::uuid)
        AND (sqlc.narg(search)::text IS NULL OR p.search_text LIKE normalize_search(sqlc.narg(search)))
    ORDER BY p.search_text, i.id
    LIMIT @row_limit::integer
) page;

-- name: ListPriceItemsByName :many
-- The subqueries hide their values from the planner, which then keeps one generic plan.
SELECT * FROM price_item_details WHERE id = ANY(ARRAY(SELECT unnest(@ids::uuid[])))
ORDER BY search_text, id
LIMIT (SELECT @row_limit::integer);

-- name: ListChangedPriceItemIDs :many
-- An item repeats fields of its product, so it changes with it.
SELECT i.id FROM price_lists l JOIN price_items i ON i.list_id = l.id
WHERE l.company_id = ANY(@company_ids::uuid[]) AND i.change_id >= @changed_since::bigint AND i.id > @after_id::uuid
UNION
SELECT i.id FROM products p JOIN presentations s ON s.product_id = p.id JOIN price_items i ON i.presentation_id = s.id
WHERE p.company_id = ANY(@company_ids::uuid[]) AND p.change_id >= @changed_since::bigint AND i.id > @after_id::uuid
ORDER BY 1
LIMIT @row_limit::integer;

-- name: ListPriceItemsByID :many
SELECT * FROM price_item_details WHERE id = ANY(ARRAY(SELECT unnest(@ids::uuid[]))) ORDER BY id;

-- name: ListActivePrices :many
SELECT * FROM price_item_details
WHERE list_id = @list_id AND NOT archived
    AND (sqlc.narg(presentation_ids)::uuid[] IS NULL OR presentation_id = ANY(sqlc.narg(presentation_ids)::uuid[]))
    AND (sqlc.narg(search)::text IS NULL OR search_text LIKE normalize_search(sqlc.narg(search)))
ORDER BY search_text, presentation_id;

-- name: ListStoredPrices :many
SELECT presentation_id, price FROM price_items WHERE list_id = @list_id AND NOT archived;

-- name: GetPriceItem :one
SELECT * FROM price_item_details WHERE id = @id AND company_id = ANY(@company_ids::uuid[]);

-- name: FindPriceItem :one
SELECT * FROM price_item_details WHERE list_id = @list_id AND presentation_id = @presentation_id;

-- name: UpsertPrices :exec
WITH changed AS (
    INSERT INTO price_items (company_id, list_id, id, presentation_id, price)
    SELECT @company_id::uuid, @list_id::uuid, unnest(@ids::uuid[]), unnest(@presentation_ids::uuid[]), unnest(@prices::numeric[])
    ON CONFLICT (presentation_id, list_id) DO UPDATE SET price = excluded.price, archived = false
    WHERE price_items.price <> excluded.price OR price_items.archived
    RETURNING id, price
)
INSERT INTO price_history (price_item_id, price, at, user_name)
SELECT changed.id, changed.price, @at::timestamptz, @user_name::text FROM changed;

-- name: ArchivePriceItem :exec
UPDATE price_items SET archived = true WHERE id = @id;

-- name: ListPriceHistory :many
SELECT * FROM price_history
WHERE price_item_id = @price_item_id AND sequence < @after_sequence
ORDER BY sequence DESC
LIMIT @row_limit::integer;

-- name: ListHistoricalPrices :many
WITH candidates AS (SELECT unnest(@presentation_ids::uuid[]) AS presentation_id, unnest(@prices::numeric[]) AS price)
SELECT i.presentation_id
FROM candidates c JOIN price_items i ON i.presentation_id = c.presentation_id
WHERE i.list_id = @list_id AND EXISTS (SELECT FROM price_history h WHERE h.price_item_id = i.id AND h.price = c.price);
