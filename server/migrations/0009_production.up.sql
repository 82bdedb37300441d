CREATE TABLE recipes (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    product_id uuid NOT NULL,
    yield numeric(18, 6) NOT NULL CHECK (yield > 0),
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id)
);
CREATE INDEX recipes_by_product ON recipes (product_id, id);

CREATE TABLE recipe_lines (
    company_id uuid NOT NULL,
    recipe_id uuid NOT NULL,
    position integer NOT NULL,
    product_id uuid NOT NULL,
    qty numeric(18, 6) NOT NULL CHECK (qty > 0),
    PRIMARY KEY (recipe_id, position),
    FOREIGN KEY (company_id, recipe_id) REFERENCES recipes (company_id, id),
    FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id)
);

CREATE VIEW recipe_details AS
SELECT r.id, p.company_id, r.product_id, r.yield, r.archived, r.version, p.name AS product_name, p.base_unit, p.search_text
FROM recipes r JOIN products p ON p.id = r.product_id;

CREATE TABLE production_orders (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    number integer NOT NULL,
    date date NOT NULL,
    recipe_id uuid NOT NULL,
    product_id uuid NOT NULL,
    yield numeric(18, 6) NOT NULL CHECK (yield > 0),
    target_qty numeric(18, 6) NOT NULL CHECK (target_qty > 0),
    produced_qty numeric(18, 6) NOT NULL DEFAULT 0 CHECK (produced_qty >= 0),
    status text NOT NULL DEFAULT 'planned' CHECK (status IN ('planned', 'in_progress', 'done', 'cancelled')),
    -- An order that a user closed or cancelled keeps its status whatever is reported or voided later.
    is_closed boolean NOT NULL DEFAULT false,
    note text NOT NULL,
    version integer NOT NULL DEFAULT 1,
    search_text text NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, recipe_id) REFERENCES recipes (company_id, id),
    FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id)
);
CREATE INDEX production_orders_by_status ON production_orders (company_id, status, id);
CREATE INDEX production_orders_search ON production_orders USING gin (search_text gin_trgm_ops);

-- The recipe's lines as they were when the order was created.
CREATE TABLE production_order_lines (
    company_id uuid NOT NULL,
    order_id uuid NOT NULL,
    position integer NOT NULL,
    product_id uuid NOT NULL,
    qty numeric(18, 6) NOT NULL CHECK (qty > 0),
    PRIMARY KEY (order_id, position),
    FOREIGN KEY (company_id, order_id) REFERENCES production_orders (company_id, id),
    FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id)
);

CREATE TABLE production_reports (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    order_id uuid NOT NULL,
    user_name text NOT NULL,
    date date NOT NULL,
    qty numeric(18, 6) NOT NULL CHECK (qty > 0),
    note text NOT NULL,
    status text NOT NULL DEFAULT 'posted' CHECK (status IN ('posted', 'void')),
    void_reason text,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, order_id) REFERENCES production_orders (company_id, id)
);
CREATE INDEX production_reports_by_order ON production_reports (order_id, id);

CREATE VIEW production_report_details AS
SELECT r.id, r.company_id, r.order_id, r.date, r.qty, r.note, r.status, r.void_reason, r.version,
    o.number AS order_number, p.name AS product_name, p.base_unit, r.user_name
FROM production_reports r
JOIN production_orders o ON o.id = r.order_id
JOIN products p ON p.id = o.product_id;

CREATE TABLE receipts (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    number integer NOT NULL,
    supplier_id uuid NOT NULL,
    invoice_id uuid,
    invoice_number text,
    date date NOT NULL,
    currency text NOT NULL CHECK (currency IN ('ARS', 'USD')),
    note text NOT NULL,
    status text NOT NULL DEFAULT 'posted' CHECK (status IN ('posted', 'void')),
    void_reason text,
    version integer NOT NULL DEFAULT 1,
    search_text text NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, supplier_id) REFERENCES parties (company_id, id),
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices (company_id, id)
);
CREATE INDEX receipts_by_invoice ON receipts (invoice_id, id) WHERE invoice_id IS NOT NULL;
CREATE INDEX receipts_search ON receipts USING gin (search_text gin_trgm_ops);

CREATE TABLE receipt_lines (
    company_id uuid NOT NULL,
    receipt_id uuid NOT NULL,
    position integer NOT NULL,
    -- The receipt's date, so that one index finds a product's latest cost.
    date date NOT NULL,
    product_id uuid NOT NULL,
    presentation_id uuid NOT NULL,
    presentation_name text NOT NULL,
    factor numeric(18, 6) NOT NULL,
    qty numeric(18, 6) NOT NULL CHECK (qty > 0),
    unit_cost numeric(14, 2) CHECK (unit_cost >= 0),
    PRIMARY KEY (receipt_id, position),
    FOREIGN KEY (company_id, receipt_id) REFERENCES receipts (company_id, id),
    FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id),
    FOREIGN KEY (company_id, presentation_id) REFERENCES presentations (company_id, id)
);
CREATE INDEX receipt_lines_costs ON receipt_lines (product_id, date, receipt_id, position) WHERE unit_cost IS NOT NULL;
