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
