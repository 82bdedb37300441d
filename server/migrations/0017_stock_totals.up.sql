-- The sum of a product's movements in one month of stock_movements.date.
CREATE TABLE stock_monthly_totals (
    product_id uuid NOT NULL,
    month date NOT NULL,
    qty numeric(24, 6) NOT NULL,
    PRIMARY KEY (product_id, month)
) WITH (fillfactor = 85);

-- A trigger also covers processes of the previous release that still run during an upgrade.
-- The product's row of stock_levels is already locked, so these rows cannot deadlock.
CREATE FUNCTION update_stock_monthly_totals() RETURNS trigger
LANGUAGE plpgsql
AS $$ BEGIN
    INSERT INTO public.stock_monthly_totals AS t
    SELECT product_id, date_trunc('month', date::timestamp), sum(qty) FROM new_movements GROUP BY 1, 2
    ON CONFLICT (product_id, month) DO UPDATE SET qty = t.qty + excluded.qty;
    RETURN NULL;
END $$;
CREATE TRIGGER update_monthly_totals AFTER INSERT ON stock_movements
REFERENCING NEW TABLE AS new_movements
FOR EACH STATEMENT EXECUTE FUNCTION update_stock_monthly_totals();

INSERT INTO stock_monthly_totals
SELECT product_id, date_trunc('month', date::timestamp), sum(qty) FROM stock_movements GROUP BY 1, 2 ORDER BY 1, 2;

-- min_stock is a copy of the product's, so that one index finds the products that are low.
ALTER TABLE stock_levels
    ADD COLUMN min_stock numeric(18, 6) NOT NULL DEFAULT 0,
    ADD COLUMN is_low boolean NOT NULL GENERATED ALWAYS AS (stock < min_stock) STORED;

-- It locks the levels in product order, as a posting does.
CREATE FUNCTION copy_min_stock() RETURNS trigger
LANGUAGE plpgsql
AS $$ BEGIN
    INSERT INTO public.stock_levels AS l (company_id, product_id, stock, min_stock)
    SELECT company_id, id, 0, min_stock FROM new_products ORDER BY id
    ON CONFLICT (product_id) DO UPDATE SET min_stock = excluded.min_stock WHERE l.min_stock <> excluded.min_stock;
    RETURN NULL;
END $$;
CREATE TRIGGER copy_inserted_min_stock AFTER INSERT ON products
REFERENCING NEW TABLE AS new_products FOR EACH STATEMENT EXECUTE FUNCTION copy_min_stock();
CREATE TRIGGER copy_updated_min_stock AFTER UPDATE ON products
REFERENCING NEW TABLE AS new_products FOR EACH STATEMENT EXECUTE FUNCTION copy_min_stock();

INSERT INTO stock_levels (company_id, product_id, stock, min_stock)
SELECT company_id, id, 0, min_stock FROM products WHERE min_stock > 0
ON CONFLICT (product_id) DO UPDATE SET min_stock = excluded.min_stock;
CREATE INDEX stock_levels_low ON stock_levels (product_id) WHERE is_low;
ANALYZE stock_levels, stock_monthly_totals;
