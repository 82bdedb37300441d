-- name: ListRecipes :many
SELECT recipe_details.*
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM recipe_details r
    WHERE r.company_id = scope.company_id AND r.archived = @archived::boolean
        AND r.search_text >= @after_name::text AND (r.search_text, r.id) > (@after_name::text, @after_id::uuid)
        AND (sqlc.narg(search)::text IS NULL OR r.search_text LIKE normalize_search(sqlc.narg(search)))
    ORDER BY r.search_text, r.id
    LIMIT @row_limit::integer
) recipe_details
ORDER BY recipe_details.search_text, recipe_details.id
LIMIT @row_limit::integer;

-- name: GetRecipe :one
SELECT * FROM recipe_details WHERE id = @id AND company_id = ANY(@company_ids::uuid[]);

-- name: ListRecipeLines :many
SELECT l.recipe_id, l.product_id, l.qty, p.name AS product_name, p.base_unit
FROM recipe_lines l JOIN products p ON p.id = l.product_id
WHERE l.recipe_id = ANY(@ids::uuid[])
ORDER BY l.position;

-- name: LockRecipes :exec
SELECT pg_advisory_xact_lock(hashtextextended('recipes ' || sqlc.arg(org_id)::uuid::text, 0));

-- name: UpsertRecipe :exec
WITH previous_lines AS (DELETE FROM recipe_lines WHERE recipe_id = @id)
INSERT INTO recipes (id, company_id, product_id, yield, archived, version)
VALUES (@id, @company_id, @product_id, @yield, @archived, @version)
ON CONFLICT (id) DO UPDATE SET yield = excluded.yield, archived = excluded.archived, version = excluded.version;

-- name: InsertRecipeLines :exec
INSERT INTO recipe_lines (company_id, recipe_id, position, product_id, qty)
SELECT @company_id::uuid, @recipe_id::uuid, generate_subscripts(@product_ids::uuid[], 1),
    unnest(@product_ids::uuid[]), unnest(@quantities::numeric[]);

-- name: RequiresProduct :one
-- Reports whether the product is one of the ingredients, or is used by their active recipes at any depth.
WITH RECURSIVE required AS (
    SELECT unnest(@ingredient_ids::uuid[]) AS id
    UNION
    SELECT l.product_id
    FROM required JOIN recipes r ON r.product_id = required.id AND NOT r.archived JOIN recipe_lines l ON l.recipe_id = r.id
)
SELECT EXISTS (SELECT FROM required WHERE required.id = @product_id::uuid);

-- name: ListCostLines :many
-- Each line of a recipe with its product's latest purchase cost and newest active recipe.
SELECT l.product_id, p.name AS product_name, l.qty, purchase.unit_cost, purchase.factor, receipts.currency,
    subrecipe.id AS subrecipe_id, subrecipe.yield AS subrecipe_yield
FROM recipe_lines l
JOIN products p ON p.id = l.product_id
LEFT JOIN LATERAL (
    SELECT c.receipt_id, c.position FROM receipt_lines c JOIN receipts r ON r.id = c.receipt_id
    WHERE c.product_id = l.product_id AND c.unit_cost IS NOT NULL AND r.status = 'posted'
    ORDER BY c.date DESC, c.receipt_id DESC, c.position DESC
    LIMIT 1
) latest ON true
LEFT JOIN receipt_lines purchase ON purchase.receipt_id = latest.receipt_id AND purchase.position = latest.position
LEFT JOIN receipts ON receipts.id = purchase.receipt_id
LEFT JOIN recipes subrecipe ON subrecipe.id = (
    SELECT r.id FROM recipes r WHERE r.product_id = l.product_id AND NOT r.archived ORDER BY r.id DESC LIMIT 1
)
WHERE l.recipe_id = @recipe_id
ORDER BY l.position;

-- name: ListOrders :many
SELECT sqlc.embed(production_orders), p.name AS product_name, p.base_unit
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN unnest(@statuses::text[]) AS selected (status)
CROSS JOIN LATERAL (
    SELECT * FROM production_orders o
    WHERE o.company_id = scope.company_id AND o.status = selected.status AND o.id < @after_id
        AND o.date >= @date_from::date AND o.date <= @date_to::date
        AND (sqlc.narg(product_id)::uuid IS NULL OR o.product_id = sqlc.narg(product_id))
        AND (sqlc.narg(search)::text IS NULL OR o.search_text LIKE normalize_search(sqlc.narg(search)))
    ORDER BY o.id DESC
    LIMIT @row_limit::integer
) production_orders
JOIN products p ON p.id = production_orders.product_id
ORDER BY production_orders.id DESC
LIMIT @row_limit::integer;

-- name: GetOrder :one
SELECT sqlc.embed(production_orders), p.name AS product_name, p.base_unit
FROM production_orders JOIN products p ON p.id = production_orders.product_id
WHERE production_orders.id = @id AND production_orders.company_id = ANY(@company_ids::uuid[]);

-- name: LockOrder :one
SELECT sqlc.embed(production_orders), p.name AS product_name, p.base_unit
FROM production_orders JOIN products p ON p.id = production_orders.product_id
WHERE production_orders.id = @id AND production_orders.company_id = ANY(@company_ids::uuid[])
FOR NO KEY UPDATE OF production_orders;

-- name: ListOrderLines :many
SELECT l.order_id, l.product_id, l.qty, p.name AS product_name, p.base_unit, p.stock
FROM production_order_lines l JOIN product_details p ON p.id = l.product_id
WHERE l.order_id = ANY(@ids::uuid[])
ORDER BY l.position;

-- name: InsertOrder :exec
WITH lines AS (
    INSERT INTO production_order_lines (company_id, order_id, position, product_id, qty)
    SELECT l.company_id, @id, l.position, l.product_id, l.qty FROM recipe_lines l WHERE l.recipe_id = @recipe_id
)
INSERT INTO production_orders (id, company_id, number, date, recipe_id, product_id, yield, target_qty, note, search_text)
VALUES (@id, @company_id, @number, @date, @recipe_id, @product_id, @yield, @target_qty, @note, normalize_search(@search_text));

-- name: UpdateOrder :exec
UPDATE production_orders SET produced_qty = @produced_qty, status = @status, is_closed = @is_closed, version = version + 1
WHERE id = @id;

-- name: ListReports :many
SELECT production_report_details.*
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM production_report_details r
    WHERE r.company_id = scope.company_id AND r.id < @after_id
    ORDER BY r.id DESC
    LIMIT @row_limit::integer
) production_report_details
ORDER BY production_report_details.id DESC
LIMIT @row_limit::integer;

-- name: ListOrderReports :many
SELECT * FROM production_report_details
WHERE order_id = @order_id AND company_id = ANY(@company_ids::uuid[]) AND id < @after_id
ORDER BY id DESC
LIMIT @row_limit::integer;

-- name: GetReport :one
SELECT * FROM production_report_details WHERE id = @id AND company_id = ANY(@company_ids::uuid[]);

-- name: InsertReport :exec
INSERT INTO production_reports (id, company_id, order_id, user_name, date, qty, note)
VALUES (@id, @company_id, @order_id, @user_name, @date, @qty, @note);

-- name: VoidReport :execrows
UPDATE production_reports SET status = 'void', void_reason = @reason::text, version = version + 1
WHERE id = @id AND status = 'posted';
