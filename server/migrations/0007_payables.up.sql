-- What paid payment orders have paid of an invoice, or used of a credit note.
ALTER TABLE invoices ADD COLUMN settled_amount numeric(14, 2) NOT NULL DEFAULT 0;
ALTER TABLE invoices ADD CONSTRAINT invoices_settled_amount_check CHECK (settled_amount BETWEEN 0 AND total);
-- The planner expects a third of all invoices to be open, and scans the table to sum them unless the index covers the sum.
CREATE INDEX invoices_open ON invoices (company_id, due_date, id) INCLUDE (kind, currency, status, total, settled_amount)
WHERE status = 'approved' AND settled_amount < total;
CREATE INDEX invoices_open_by_supplier ON invoices (supplier_id, due_date, id)
WHERE status = 'approved' AND settled_amount < total;

-- is_open repeats the condition of the two indexes above, so that filtering by it uses them.
CREATE VIEW payable_invoices AS
SELECT i.id, i.company_id, i.supplier_id, (SELECT s.name FROM parties s WHERE s.id = i.supplier_id)::text AS supplier_name,
    i.kind, i.type, i.point_of_sale, i.number, i.date, i.due_date, i.currency, i.net, i.total, i.search_text,
    (CASE i.status WHEN 'approved' THEN i.total - i.settled_amount ELSE 0 END)::numeric AS open_amount,
    (i.status = 'approved' AND i.settled_amount < i.total)::boolean AS is_open
FROM invoices i;

CREATE TABLE payment_orders (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    number integer NOT NULL,
    date date NOT NULL,
    supplier_id uuid NOT NULL,
    register_id uuid NOT NULL,
    -- The currency of the lines, on_account, credit_applied and total.
    currency text NOT NULL CHECK (currency IN ('ARS', 'USD')),
    on_account numeric(14, 2) NOT NULL CHECK (on_account >= 0),
    credit_applied numeric(14, 2) NOT NULL CHECK (credit_applied >= 0),
    total numeric(14, 2) NOT NULL CHECK (total >= 0),
    exchange_rate numeric(28, 16),
    -- gross_amount, the withholdings and net_paid are in the register's currency.
    gross_amount numeric(14, 2) NOT NULL,
    net_paid numeric(14, 2) NOT NULL CHECK (net_paid >= 0),
    note text NOT NULL,
    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'approved', 'paid', 'void')),
    created_by uuid NOT NULL REFERENCES users,
    approved_by uuid REFERENCES users,
    paid_by uuid REFERENCES users,
    paid_on date,
    -- Read under the supplier's account lock, so it orders that supplier's payments even when paid_on is backdated.
    paid_at timestamptz,
    void_reason text,
    version integer NOT NULL DEFAULT 1,
    search_text text NOT NULL,
    UNIQUE (company_id, id),
    UNIQUE (company_id, number),
    FOREIGN KEY (company_id, supplier_id) REFERENCES parties (company_id, id),
    FOREIGN KEY (company_id, register_id) REFERENCES registers (company_id, id)
);
CREATE INDEX payment_orders_by_status ON payment_orders (company_id, status, id);
CREATE INDEX payment_orders_by_supplier ON payment_orders (supplier_id, id);
CREATE INDEX payment_orders_search ON payment_orders USING gin (search_text gin_trgm_ops);

CREATE TABLE payment_order_lines (
    company_id uuid NOT NULL,
    payment_order_id uuid NOT NULL,
    position integer NOT NULL,
    invoice_id uuid NOT NULL,
    amount numeric(14, 2) NOT NULL CHECK (amount > 0),
    PRIMARY KEY (payment_order_id, position),
    UNIQUE (invoice_id, payment_order_id),
    FOREIGN KEY (company_id, payment_order_id) REFERENCES payment_orders (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices (company_id, id)
);

CREATE TABLE payment_order_withholdings (
    id uuid PRIMARY KEY,
    payment_order_id uuid NOT NULL REFERENCES payment_orders ON DELETE CASCADE,
    position integer NOT NULL,
    kind text NOT NULL,
    base numeric(14, 2),
    rate numeric(7, 4),
    amount numeric(14, 2) NOT NULL CHECK (amount >= 0),
    UNIQUE (payment_order_id, position)
);
