-- With archived in the index, a search walks the names without reading the table.
DROP INDEX parties_by_name;
CREATE INDEX parties_by_name ON parties (company_id, kind, search_text, id) INCLUDE (archived);
DROP INDEX products_by_name;
CREATE INDEX products_by_name ON products (company_id, search_text, id) INCLUDE (archived);

-- Every search scans an index's unsorted pending list, which grows to 4 MB by default. The value is in kB.
ALTER INDEX documents_search SET (gin_pending_list_limit = 64);
ALTER INDEX employees_search SET (gin_pending_list_limit = 64);
ALTER INDEX expenses_search SET (gin_pending_list_limit = 64);
ALTER INDEX invoices_search SET (gin_pending_list_limit = 64);
ALTER INDEX parties_search SET (gin_pending_list_limit = 64);
ALTER INDEX payment_orders_search SET (gin_pending_list_limit = 64);
ALTER INDEX production_orders_search SET (gin_pending_list_limit = 64);
ALTER INDEX products_search SET (gin_pending_list_limit = 64);
ALTER INDEX receipts_search SET (gin_pending_list_limit = 64);

-- These two cover the sums over a party's later days and over a customer's open orders.
ALTER TABLE account_daily_totals
    DROP CONSTRAINT account_daily_totals_pkey,
    ADD PRIMARY KEY (party_id, date, currency) INCLUDE (total);
DROP INDEX orders_open;
CREATE INDEX orders_open ON orders (customer_id, currency, status, delivered_on, id) INCLUDE (total, paid_amount)
WHERE status IN ('confirmed', 'out_for_delivery', 'delivered');
