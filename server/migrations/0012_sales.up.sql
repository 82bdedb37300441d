-- A customer's terms. credit_limit is in the company's base currency.
ALTER TABLE parties
    ADD COLUMN price_list_id uuid,
    ADD COLUMN discount_percent numeric(7, 4) NOT NULL DEFAULT 0,
    ADD COLUMN credit_limit numeric(14, 2) NOT NULL DEFAULT 0;
ALTER TABLE parties
    ADD CONSTRAINT parties_price_list_fkey FOREIGN KEY (company_id, price_list_id) REFERENCES price_lists (company_id, id);

-- The row holds everything that a list shows. The names of users stay as they were when written.
CREATE TABLE orders (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    salesperson_id uuid NOT NULL,
    price_list_id uuid NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    number integer NOT NULL,
    version integer NOT NULL DEFAULT 1,
    delivery_date date NOT NULL,
    -- Set exactly while the order counts as a sale.
    delivered_on date CHECK ((delivered_on IS NOT NULL) = (status IN ('delivered', 'collected'))),
    date date NOT NULL GENERATED ALWAYS AS (coalesce(delivered_on, delivery_date)) STORED,
    due_date date,
    driver_id uuid,
    status text NOT NULL
        CHECK (status IN ('draft', 'confirmed', 'out_for_delivery', 'delivered', 'collected', 'cancelled', 'void')),
    currency text NOT NULL,
    -- The ordered amount until delivery, and the delivered amount from then on.
    total numeric(14, 2) NOT NULL,
    paid_amount numeric(14, 2) NOT NULL DEFAULT 0 CHECK (paid_amount BETWEEN 0 AND total),
    open_amount numeric(14, 2) NOT NULL
        GENERATED ALWAYS AS (CASE status WHEN 'delivered' THEN total - paid_amount ELSE 0 END) STORED,
    invoice_number text NOT NULL DEFAULT '',
    is_uninvoiced boolean NOT NULL
        GENERATED ALWAYS AS (invoice_number = '' AND status NOT IN ('draft', 'cancelled', 'void')) STORED,
    includes_vat boolean NOT NULL,
    has_superseded_price boolean NOT NULL,
    discount_percent numeric(7, 4) NOT NULL,
    customer_name text NOT NULL,
    salesperson_name text NOT NULL,
    created_by_name text NOT NULL,
    driver_name text,
    note text NOT NULL,
    delivery_photo_key uuid REFERENCES files,
    -- One index serves both lookups by id and the composite foreign keys.
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (company_id, customer_id) REFERENCES parties (company_id, id),
    FOREIGN KEY (company_id, price_list_id) REFERENCES price_lists (company_id, id)
);
CREATE INDEX orders_by_date ON orders (company_id, date, id);
CREATE INDEX orders_by_status ON orders (company_id, status, date, id);
CREATE INDEX orders_by_customer ON orders (customer_id, date, id)
INCLUDE (company_id, salesperson_id, currency, status, total, open_amount);
CREATE INDEX orders_by_salesperson ON orders (company_id, salesperson_id, date, id);
CREATE INDEX orders_by_driver ON orders (company_id, driver_id, date, id) WHERE driver_id IS NOT NULL;
CREATE INDEX orders_in_dollars ON orders (company_id, date, id) WHERE currency = 'USD';
CREATE INDEX orders_uninvoiced ON orders (company_id, date, id) WHERE is_uninvoiced;
CREATE INDEX orders_unpaid ON orders (company_id, due_date) WHERE status = 'delivered';
CREATE INDEX orders_open ON orders (customer_id) WHERE status IN ('confirmed', 'out_for_delivery', 'delivered');

CREATE FUNCTION copy_customer_name() RETURNS trigger
LANGUAGE plpgsql
AS $$ BEGIN UPDATE public.orders SET customer_name = NEW.name WHERE customer_id = NEW.id; RETURN NULL; END $$;
CREATE TRIGGER copy_customer_name AFTER UPDATE OF name ON parties
FOR EACH ROW WHEN (NEW.kind = 'customer' AND NEW.name <> OLD.name) EXECUTE FUNCTION copy_customer_name();

CREATE TABLE order_lines (
    company_id uuid NOT NULL,
    order_id uuid NOT NULL,
    product_id uuid NOT NULL,
    presentation_id uuid NOT NULL,
    position integer NOT NULL,
    factor numeric(18, 6) NOT NULL,
    qty numeric(18, 6) NOT NULL,
    delivered_qty numeric(18, 6),
    unit_price numeric(14, 2) NOT NULL,
    price_kind text NOT NULL,
    vat_rate numeric(7, 4) NOT NULL,
    -- With the order's discount and VAT: of qty until delivery, and of delivered_qty from then on.
    amount numeric(14, 2) NOT NULL,
    -- Copies of the order's columns, so that sales by product need no join.
    currency text NOT NULL,
    delivered_on date,
    PRIMARY KEY (order_id, position),
    FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, presentation_id) REFERENCES presentations (company_id, id)
);
CREATE INDEX order_lines_by_product ON order_lines (product_id, order_id) INCLUDE (amount);

-- Each status that an order has taken since it was created.
CREATE TABLE order_events (
    company_id uuid NOT NULL,
    order_id uuid NOT NULL,
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    at timestamptz NOT NULL,
    status text NOT NULL,
    user_name text NOT NULL,
    driver_name text,
    reason text,
    PRIMARY KEY (order_id, sequence),
    FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id) ON DELETE CASCADE
);

-- The quantities of the order that each salesperson last confirmed for each customer. Phones synchronize it.
CREATE TABLE last_orders (
    salesperson_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    company_id uuid NOT NULL,
    lines jsonb NOT NULL,
    change_id bigint NOT NULL DEFAULT get_change_id(),
    PRIMARY KEY (salesperson_id, customer_id),
    FOREIGN KEY (company_id, customer_id) REFERENCES parties (company_id, id)
);

-- The sums of the orders of one month of orders.date.
CREATE TABLE order_monthly_totals (
    company_id uuid NOT NULL,
    month date NOT NULL,
    salesperson_id uuid NOT NULL,
    currency text NOT NULL,
    status text NOT NULL,
    is_uninvoiced boolean NOT NULL,
    order_count integer NOT NULL,
    total numeric(20, 2) NOT NULL,
    open_amount numeric(20, 2) NOT NULL,
    PRIMARY KEY (company_id, month, salesperson_id, currency, status, is_uninvoiced)
) WITH (fillfactor = 50);

-- Transactions reach these rows in any order, so one lock per company rules out a deadlock among them.
CREATE FUNCTION update_order_monthly_totals() RETURNS trigger
LANGUAGE plpgsql
AS $$ BEGIN
    PERFORM pg_advisory_xact_lock(hashtext('order_monthly_totals'), uuid_hash(coalesce(NEW.company_id, OLD.company_id)));
    IF TG_OP <> 'INSERT' THEN
        UPDATE public.order_monthly_totals
        SET order_count = order_count - 1, total = total - OLD.total, open_amount = open_amount - OLD.open_amount
        WHERE company_id = OLD.company_id AND month = date_trunc('month', OLD.date::timestamp)::date
            AND salesperson_id = OLD.salesperson_id AND currency = OLD.currency AND status = OLD.status
            AND is_uninvoiced = OLD.is_uninvoiced;
    END IF;
    IF TG_OP <> 'DELETE' THEN
        INSERT INTO public.order_monthly_totals AS t VALUES (
            NEW.company_id, date_trunc('month', NEW.date::timestamp), NEW.salesperson_id, NEW.currency, NEW.status,
            NEW.is_uninvoiced, 1, NEW.total, NEW.open_amount
        )
        ON CONFLICT ON CONSTRAINT order_monthly_totals_pkey DO UPDATE
        SET order_count = t.order_count + 1, total = t.total + NEW.total, open_amount = t.open_amount + NEW.open_amount;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_monthly_totals
AFTER INSERT OR DELETE
    OR UPDATE OF delivery_date, delivered_on, salesperson_id, currency, status, invoice_number, total, paid_amount
ON orders FOR EACH ROW EXECUTE FUNCTION update_order_monthly_totals();

CREATE TABLE payments (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    number integer NOT NULL,
    date date NOT NULL,
    customer_id uuid NOT NULL,
    order_id uuid,
    register_id uuid NOT NULL,
    user_id uuid NOT NULL,
    user_name text NOT NULL,
    currency text NOT NULL CHECK (currency IN ('ARS', 'USD')),
    method text NOT NULL CHECK (method IN ('cash', 'transfer', 'card', 'check')),
    -- amount enters the register. total adds the withholdings, and is credited to the customer.
    amount numeric(14, 2) NOT NULL CHECK (amount > 0),
    withholdings jsonb NOT NULL,
    total numeric(14, 2) NOT NULL,
    allocated_amount numeric(14, 2) NOT NULL DEFAULT 0 CHECK (allocated_amount BETWEEN 0 AND total),
    check_details jsonb,
    note text NOT NULL,
    status text NOT NULL DEFAULT 'posted' CHECK (status IN ('posted', 'void')),
    void_reason text,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (company_id, customer_id) REFERENCES parties (company_id, id),
    CONSTRAINT payments_order_fkey FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id),
    FOREIGN KEY (company_id, register_id) REFERENCES registers (company_id, id)
);
CREATE INDEX payments_by_date ON payments (company_id, date, id);
CREATE INDEX payments_by_user ON payments (company_id, user_id, date, id);
CREATE INDEX payments_by_customer ON payments (customer_id, date, id);
CREATE INDEX payments_by_order ON payments (order_id) WHERE order_id IS NOT NULL;
CREATE INDEX payments_unallocated ON payments (customer_id) WHERE status = 'posted' AND allocated_amount < total;

-- What settles each order. A negative amount releases an earlier allocation.
CREATE TABLE payment_allocations (
    sequence bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    company_id uuid NOT NULL,
    order_id uuid NOT NULL,
    -- Null for credit from an opening balance or an adjustment.
    payment_id uuid,
    amount numeric(14, 2) NOT NULL CHECK (amount <> 0),
    FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id),
    FOREIGN KEY (company_id, payment_id) REFERENCES payments (company_id, id)
);
CREATE INDEX payment_allocations_by_order ON payment_allocations (order_id);
CREATE INDEX payment_allocations_by_payment ON payment_allocations (payment_id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON payment_allocations
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE VIEW current_allocations AS
SELECT order_id, payment_id, sum(amount)::numeric AS amount FROM payment_allocations
GROUP BY order_id, payment_id HAVING sum(amount) <> 0;
