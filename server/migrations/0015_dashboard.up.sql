CREATE INDEX production_orders_by_date ON production_orders (company_id, date);

-- Every sale under each dimension. subject_id is the salesperson, the customer or the product.
CREATE VIEW sale_amounts AS
SELECT o.company_id, o.currency, o.date, o.salesperson_id, o.driver_id,
    'salesperson'::text AS dimension, o.salesperson_id AS subject_id, o.total AS amount
FROM orders o WHERE o.delivered_on IS NOT NULL
UNION ALL
SELECT o.company_id, o.currency, o.date, o.salesperson_id, o.driver_id, 'customer', o.customer_id, o.total
FROM orders o WHERE o.delivered_on IS NOT NULL
UNION ALL
SELECT o.company_id, o.currency, o.date, o.salesperson_id, o.driver_id, 'product', l.product_id, l.amount
FROM orders o JOIN order_lines l ON l.order_id = o.id WHERE o.delivered_on IS NOT NULL;

-- The sum of sale_amounts over the month, quarter or year that begins on start_date.
CREATE TABLE sales_totals (
    company_id uuid NOT NULL,
    currency text NOT NULL,
    dimension text NOT NULL,
    span text NOT NULL,
    start_date date NOT NULL,
    subject_id uuid NOT NULL,
    amount numeric(20, 2) NOT NULL,
    PRIMARY KEY (company_id, currency, dimension, span, start_date, subject_id)
) WITH (fillfactor = 85);

-- What sales_totals must hold.
CREATE VIEW expected_sales_totals AS
SELECT s.company_id, s.currency, s.dimension, spans.span::text AS span,
    date_trunc(spans.span, s.date::timestamp)::date AS start_date, s.subject_id, sum(s.amount)::numeric AS amount
FROM sale_amounts s CROSS JOIN unnest(ARRAY['month', 'quarter', 'year']) AS spans (span)
GROUP BY 1, 2, 3, 4, 5, 6;

INSERT INTO sales_totals SELECT * FROM expected_sales_totals ORDER BY 1, 2, 3, 4, 5, 6;

-- Lines are inserted and deleted only while undelivered, so only an update can change a total.
-- It takes the lock of update_order_monthly_totals, which the same transactions take before or after it.
CREATE FUNCTION update_sales_totals() RETURNS trigger
LANGUAGE plpgsql
AS $$ BEGIN
    PERFORM pg_advisory_xact_lock(hashtext('order_monthly_totals'), uuid_hash(company_id))
    FROM (SELECT DISTINCT company_id FROM new_lines ORDER BY 1) companies;

    INSERT INTO public.sales_totals AS t
    SELECT l.company_id, l.currency, subjects.dimension, span, date_trunc(span, l.delivered_on::timestamp), subjects.id,
        sum(l.sign * l.amount)
    FROM (SELECT 1 AS sign, * FROM new_lines UNION ALL SELECT -1, * FROM old_lines) l
    -- LIMIT keeps this an index lookup in a plan that was cached while orders was small.
    CROSS JOIN LATERAL (SELECT salesperson_id, customer_id FROM public.orders WHERE id = l.order_id LIMIT 1) o
    CROSS JOIN LATERAL (
        VALUES ('salesperson', o.salesperson_id), ('customer', o.customer_id), ('product', l.product_id)
    ) subjects (dimension, id)
    CROSS JOIN unnest(ARRAY['month', 'quarter', 'year']) span
    WHERE l.delivered_on IS NOT NULL
    GROUP BY 1, 2, 3, 4, 5, 6
    ON CONFLICT ON CONSTRAINT sales_totals_pkey DO UPDATE SET amount = t.amount + excluded.amount;
    RETURN NULL;
END $$;
CREATE TRIGGER update_sales_totals AFTER UPDATE ON order_lines
REFERENCING OLD TABLE AS old_lines NEW TABLE AS new_lines
FOR EACH STATEMENT EXECUTE FUNCTION update_sales_totals();

-- sales_totals plus the span 'day', which reads the orders and is the only one with a salesperson and a driver.
CREATE VIEW sales_by_span AS
SELECT s.company_id, s.currency, s.dimension, 'day'::text AS span, s.date AS start_date, s.subject_id,
    s.amount::numeric AS amount, s.salesperson_id, s.driver_id
FROM sale_amounts s
UNION ALL
SELECT t.company_id, t.currency, t.dimension, t.span, t.start_date, t.subject_id, t.amount::numeric, NULL::uuid, NULL::uuid
FROM sales_totals t;
