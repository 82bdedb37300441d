-- name: ListOffers :many
-- Each row has one presentation, and repeats the terms of the customer and the list to save a round trip.
-- With allocates_number it also takes the next order_number. That subquery is uncorrelated, and so runs at most once.
-- The subquery in unnest hides the array's length from the planner, which then keeps one generic plan.
SELECT c.company_id, c.name AS customer_name, c.tax_id, c.address, c.phone, c.discount_percent,
    c.archived AS is_customer_archived, l.name AS list_name, l.currency, l.includes_vat, l.archived AS is_list_archived,
    coalesce((
        SELECT allocate_number(n.company_id, 'order') FROM parties n WHERE n.id = @customer_id AND @allocates_number::boolean
    ), 0)::integer AS order_number,
    item.*
FROM parties c
JOIN price_lists l ON l.company_id = c.company_id AND l.id = @price_list_id
CROSS JOIN unnest((SELECT @presentation_ids::uuid[])) AS requested (id)
CROSS JOIN LATERAL (
    SELECT s.id AS presentation_id, s.name AS presentation_name, s.factor, s.product_id, p.name AS product_name,
        p.base_unit, p.vat_rate, i.price, (s.archived OR p.archived)::boolean AS is_presentation_archived
    FROM presentations s
    JOIN products p ON p.id = s.product_id
    LEFT JOIN price_items i ON i.presentation_id = s.id AND i.list_id = l.id AND NOT i.archived
    WHERE s.id = requested.id AND s.company_id = c.company_id
    LIMIT 1
) item
WHERE c.id = @customer_id AND c.kind = 'customer' AND array_position(@company_ids::uuid[], c.company_id) IS NOT NULL;

-- name: GetMember :one
SELECT m.full_name, m.company_ids, r.permissions
FROM memberships m JOIN roles r ON r.id = m.role_id
WHERE m.org_id = @org_id AND m.user_id = @user_id AND m.active;

-- name: ListDrivers :many
SELECT m.user_id, m.full_name, m.search_text
FROM memberships m JOIN roles r ON r.id = m.role_id
WHERE m.org_id = @org_id AND m.active AND m.company_ids && @company_ids::uuid[]
    AND 'deliveries.deliver' = ANY(r.permissions)
    AND (m.search_text, m.user_id) > (@after_name::text, @after_id::uuid)
    AND (sqlc.narg(search)::text IS NULL OR m.search_text LIKE normalize_search(sqlc.narg(search)))
ORDER BY m.search_text, m.user_id
LIMIT @row_limit::integer;

-- name: SearchCustomerIDs :many
SELECT id FROM parties
WHERE company_id = ANY(@company_ids::uuid[]) AND kind = 'customer'
    AND search_text LIKE (SELECT normalize_search(@search::text));

-- name: InsertOrder :exec
INSERT INTO orders (
    id, company_id, number, customer_id, customer_name, salesperson_id, salesperson_name, price_list_id, currency,
    includes_vat, discount_percent, delivery_date, status, total, has_superseded_price, note, created_by,
    created_by_name, created_at
) VALUES (
    @id, @company_id, @number, @customer_id, @customer_name, @salesperson_id, @salesperson_name, @price_list_id, @currency,
    @includes_vat, @discount_percent, @delivery_date, @status, @total, @has_superseded_price, @note, @created_by,
    @created_by_name, @created_at
);

-- name: UpdateDraft :exec
WITH deleted_lines AS (DELETE FROM order_lines WHERE order_id = @id)
UPDATE orders
SET salesperson_id = @salesperson_id, salesperson_name = @salesperson_name, price_list_id = @price_list_id,
    currency = @currency, includes_vat = @includes_vat, delivery_date = @delivery_date, total = @total,
    has_superseded_price = @has_superseded_price, note = @note, version = version + 1
WHERE orders.id = @id;

-- name: InsertOrderLines :exec
INSERT INTO order_lines (
    company_id, order_id, currency, position, product_id, presentation_id, factor, qty, unit_price, price_kind, vat_rate,
    amount
)
SELECT @company_id::uuid, @order_id::uuid, @currency::text, generate_subscripts(@product_ids::uuid[], 1),
    unnest(@product_ids::uuid[]), unnest(@presentation_ids::uuid[]), unnest(@factors::numeric[]),
    unnest(@quantities::numeric[]), unnest(@unit_prices::numeric[]), unnest(@price_kinds::text[]),
    unnest(@vat_rates::numeric[]), unnest(@amounts::numeric[]);

-- name: UpdateDeliveredLines :exec
UPDATE order_lines l SET delivered_qty = d.qty, amount = d.amount, delivered_on = @delivered_on::date
FROM (
    SELECT unnest(@presentation_ids::uuid[]) AS presentation_id, unnest(@quantities::numeric[]) AS qty,
        unnest(@amounts::numeric[]) AS amount
) d
WHERE l.order_id = @order_id AND l.presentation_id = d.presentation_id;

-- name: ClearDeliveredLines :exec
UPDATE order_lines SET delivered_on = NULL WHERE order_id = @order_id;

-- name: UpdateOrderStatus :exec
UPDATE orders
SET status = @status, driver_id = @driver_id, driver_name = @driver_name, delivered_on = @delivered_on,
    due_date = @due_date, total = @total, delivery_photo_key = @delivery_photo_key, version = version + 1
WHERE id = @id;

-- name: InsertOrderEvent :exec
INSERT INTO order_events (company_id, order_id, at, status, user_name, driver_name, reason)
VALUES (@company_id, @order_id, @at, @status, @user_name, @driver_name, @reason);

-- name: UpsertLastOrder :exec
INSERT INTO last_orders (salesperson_id, customer_id, company_id, lines)
VALUES (@salesperson_id, @customer_id, @company_id, @lines)
ON CONFLICT (salesperson_id, customer_id) DO UPDATE SET lines = excluded.lines, change_id = excluded.change_id;

-- name: ListLastOrders :many
SELECT * FROM last_orders
WHERE salesperson_id = @salesperson_id AND customer_id > @after_id AND company_id = ANY(@company_ids::uuid[])
    AND change_id >= @changed_since
ORDER BY customer_id
LIMIT @row_limit::integer;

-- name: UpdateInvoiceNumber :exec
-- The version stays, so that invoicing an order does not reject the delivery that its driver has queued offline.
UPDATE orders SET invoice_number = @invoice_number WHERE id = @id;

-- name: DeleteOrder :execrows
DELETE FROM orders o WHERE o.id = @id AND NOT EXISTS (SELECT FROM payments p WHERE p.order_id = o.id);

-- name: LockOrderAccounts :exec
SELECT a.party_id FROM accounts a
WHERE a.party_id = ANY(ARRAY(
    SELECT o.customer_id FROM orders o
    WHERE o.id = ANY(ARRAY(SELECT unnest(@ids::uuid[]))) AND o.company_id = ANY(ARRAY(SELECT unnest(@company_ids::uuid[])))
))
ORDER BY a.party_id
FOR NO KEY UPDATE;

-- name: ListOrderDocuments :many
-- Each row is an Order of the API, whose fields are named as the columns are.
SELECT to_json(document)::json FROM (
    SELECT o.*, c.tax_id AS customer_tax_id, c.address AS customer_address, c.phone AS customer_phone,
        (SELECT l.name FROM price_lists l WHERE l.id = o.price_list_id) AS price_list_name,
        ARRAY(SELECT to_json(line) FROM (
            SELECT l.*, p.name AS product_name, p.base_unit, s.name AS presentation_name
            FROM order_lines l JOIN products p ON p.id = l.product_id JOIN presentations s ON s.id = l.presentation_id
            WHERE l.order_id = o.id
        ) line ORDER BY line.position) AS lines,
        ARRAY(SELECT to_json(e) FROM order_events e WHERE e.order_id = o.id ORDER BY e.sequence) AS timeline,
        ARRAY(SELECT to_json(allocation) FROM (
            SELECT a.*, (SELECT p.number FROM payments p WHERE p.id = a.payment_id) AS payment_number
            FROM current_allocations a WHERE a.order_id = o.id
        ) allocation ORDER BY allocation.payment_id) AS allocations
    FROM orders o JOIN parties c ON c.id = o.customer_id
    WHERE o.id = ANY(ARRAY(SELECT unnest(@ids::uuid[]))) AND o.company_id = ANY(ARRAY(SELECT unnest(@company_ids::uuid[])))
) document
ORDER BY document.date DESC, document.id DESC;

-- name: SumOpenOrders :one
-- What a customer's delivered orders still claim, less the deposits on the undelivered ones.
SELECT (coalesce(sum(total) FILTER (WHERE status = 'delivered'), 0) - coalesce(sum(paid_amount), 0))::numeric FROM orders
WHERE customer_id = @customer_id AND currency = @currency AND status IN ('confirmed', 'out_for_delivery', 'delivered');

-- name: GetNextUnpaidOrder :one
-- later_debt is what was charged to the account, other than by orders, after the order's delivery.
SELECT o.id, o.delivered_on::date AS delivered_on, o.open_amount, (
    SELECT greatest(sum(e.amount), 0) FROM account_entries e
    WHERE e.source_id = o.customer_id AND e.currency = o.currency AND e.date > o.delivered_on
)::numeric AS later_debt
FROM orders o
WHERE o.customer_id = @customer_id AND o.currency = @currency AND o.status = 'delivered'
    AND (o.delivered_on, o.id) > (@after_date::date, @after_id::uuid)
ORDER BY o.delivered_on, o.id
LIMIT 1;

-- name: GetPaymentAllowance :one
-- What a customer may pay beyond their balance.
SELECT ((
    SELECT coalesce(sum(o.total), 0) FROM orders o
    WHERE o.customer_id = p.id AND o.currency = @currency AND o.status IN ('confirmed', 'out_for_delivery')
) + CASE WHEN c.base_currency = @currency THEN p.credit_limit ELSE 0 END)::numeric
FROM parties p JOIN companies c ON c.id = p.company_id
WHERE p.id = @customer_id;

-- name: HasOwnOrder :one
SELECT EXISTS (
    SELECT FROM orders WHERE customer_id = @customer_id AND (salesperson_id = @user_id OR driver_id = @user_id)
);

-- name: ListUnallocatedPayments :many
SELECT id, (total - allocated_amount)::numeric AS amount FROM payments
WHERE customer_id = @customer_id AND currency = @currency AND status = 'posted' AND allocated_amount < total
ORDER BY number;

-- name: InsertAllocation :exec
WITH updated_order AS (
    UPDATE orders SET paid_amount = paid_amount + @amount::numeric WHERE orders.id = @order_id::uuid
), updated_payment AS (
    UPDATE payments SET allocated_amount = allocated_amount + @amount::numeric
    WHERE payments.id = sqlc.narg(payment_id)::uuid
)
INSERT INTO payment_allocations (company_id, order_id, payment_id, amount)
VALUES (@company_id, @order_id::uuid, sqlc.narg(payment_id)::uuid, @amount::numeric);

-- name: InsertPayment :exec
INSERT INTO payments (
    id, company_id, number, date, customer_id, order_id, register_id, user_id, user_name, currency, method, amount,
    withholdings, total, check_details, note
) VALUES (
    @id, @company_id, @number, @date, @customer_id, @order_id, @register_id, @user_id, @user_name, @currency, @method, @amount,
    @withholdings, @total, @check_details, @note
);

-- name: VoidPayment :exec
UPDATE payments SET status = 'void', void_reason = @reason::text, version = version + 1 WHERE id = @id;

-- name: ListPaymentDocuments :many
-- Each row is a Payment of the API, whose fields are named as the columns are.
SELECT to_json(document)::json FROM (
    SELECT p.*, p.check_details AS "check",
        (SELECT c.name FROM parties c WHERE c.id = p.customer_id) AS customer_name,
        (SELECT r.name FROM registers r WHERE r.id = p.register_id) AS register_name,
        ARRAY(SELECT to_json(allocation) FROM (
            SELECT a.*, (SELECT o.number FROM orders o WHERE o.id = a.order_id) AS order_number
            FROM current_allocations a WHERE a.payment_id = p.id
        ) allocation ORDER BY allocation.order_id) AS allocations
    FROM payments p
    WHERE p.id = ANY(ARRAY(SELECT unnest(@ids::uuid[]))) AND p.company_id = ANY(ARRAY(SELECT unnest(@company_ids::uuid[])))
) document
ORDER BY document.date DESC, document.id DESC;

-- name: SumDailyPayments :many
SELECT method, currency, sum(amount)::numeric AS amount FROM payments
WHERE company_id = ANY(@company_ids::uuid[]) AND date = @date AND status = 'posted'
    AND (sqlc.narg(owner_id)::uuid IS NULL OR user_id = sqlc.narg(owner_id))
    AND (sqlc.narg(user_id)::uuid IS NULL OR user_id = sqlc.narg(user_id))
GROUP BY method, currency
ORDER BY currency, method;

-- name: ListInconsistentOrders :many
SELECT o.id FROM orders o
LEFT JOIN (SELECT order_id, sum(amount) AS amount FROM payment_allocations GROUP BY order_id) a ON a.order_id = o.id
LEFT JOIN (SELECT order_id, sum(amount) AS amount FROM order_lines GROUP BY order_id) l ON l.order_id = o.id
WHERE o.paid_amount <> coalesce(a.amount, 0) OR o.total <> coalesce(l.amount, 0)
    OR (o.delivered_on IS NOT NULL AND (o.status = 'collected') <> (o.paid_amount = o.total));

-- name: ListInconsistentPayments :many
SELECT p.id FROM payments p
LEFT JOIN (SELECT payment_id, sum(amount) AS amount FROM payment_allocations GROUP BY payment_id) a ON a.payment_id = p.id
WHERE p.allocated_amount <> coalesce(a.amount, 0) OR (p.status = 'void' AND p.allocated_amount <> 0);

-- name: ListInconsistentMonthlyTotals :many
SELECT DISTINCT differences.company_id FROM (
    SELECT * FROM order_monthly_totals
    UNION ALL
    SELECT o.company_id, date_trunc('month', o.date::timestamp)::date, o.salesperson_id, o.currency, o.status,
        o.is_uninvoiced, -1, -o.total, -o.open_amount
    FROM orders o
) differences
GROUP BY differences.company_id, differences.month, differences.salesperson_id, differences.currency, differences.status,
    differences.is_uninvoiced
HAVING sum(differences.order_count) <> 0 OR sum(differences.total) <> 0 OR sum(differences.open_amount) <> 0;
