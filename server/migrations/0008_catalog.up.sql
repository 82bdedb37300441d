CREATE TABLE products (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    sku text NOT NULL,
    base_unit text NOT NULL,
    vat_rate numeric(7, 4) NOT NULL,
    min_stock numeric(18, 6) NOT NULL CHECK (min_stock >= 0),
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    change_id bigint NOT NULL DEFAULT get_change_id(),
    search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search(name || ' ' || sku)) STORED,
    UNIQUE (company_id, id)
);
CREATE UNIQUE INDEX products_sku_key ON products (company_id, lower(sku)) WHERE sku <> '';
CREATE INDEX products_by_name ON products (company_id, search_text, id);
CREATE INDEX products_by_change ON products (company_id, change_id);
CREATE INDEX products_search ON products USING gin (search_text gin_trgm_ops);
CREATE TRIGGER track_changes BEFORE UPDATE ON products FOR EACH ROW EXECUTE FUNCTION set_change_id();

-- A presentation is written together with its product, whose version and change_id cover it.
CREATE TABLE presentations (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    product_id uuid NOT NULL,
    name text NOT NULL,
    factor numeric(18, 6) NOT NULL CHECK (factor > 0),
    archived boolean NOT NULL DEFAULT false,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id)
);
CREATE INDEX presentations_by_product ON presentations (product_id);

-- One row per product that has moved: its stock, and the lock that serializes postings to it.
CREATE TABLE stock_levels (
    product_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    stock numeric(24, 6) NOT NULL,
    change_id bigint NOT NULL DEFAULT get_change_id(),
    FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id)
);
CREATE INDEX stock_levels_by_change ON stock_levels (company_id, change_id);

CREATE TABLE stock_movements (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    product_id uuid NOT NULL,
    date date NOT NULL,
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    qty numeric(18, 6) NOT NULL CHECK (qty <> 0),
    source_type text NOT NULL,
    source_id uuid,
    reference text NOT NULL,
    note text NOT NULL,
    reverses_id uuid REFERENCES stock_movements,
    FOREIGN KEY (company_id, product_id) REFERENCES products (company_id, id)
);
CREATE INDEX stock_movements_by_product ON stock_movements (product_id, date, sequence) INCLUDE (qty);
CREATE INDEX stock_movements_by_source ON stock_movements (source_id) WHERE source_id IS NOT NULL;
CREATE UNIQUE INDEX stock_movements_reversal ON stock_movements (reverses_id) WHERE reverses_id IS NOT NULL;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON stock_movements
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE VIEW product_details AS
SELECT p.id, p.company_id, p.name, p.sku, p.base_unit, p.vat_rate, p.min_stock, p.archived, p.version, p.search_text,
    coalesce(s.stock, 0)::numeric AS stock
FROM products p LEFT JOIN stock_levels s ON s.product_id = p.id;

CREATE TABLE price_lists (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    currency text NOT NULL CHECK (currency IN ('ARS', 'USD')),
    includes_vat boolean NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    change_id bigint NOT NULL DEFAULT get_change_id(),
    search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search(name)) STORED,
    CONSTRAINT price_lists_name_key UNIQUE (company_id, search_text),
    UNIQUE (company_id, id)
);
CREATE TRIGGER track_changes BEFORE UPDATE ON price_lists FOR EACH ROW EXECUTE FUNCTION set_change_id();

CREATE TABLE price_items (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    list_id uuid NOT NULL,
    presentation_id uuid NOT NULL,
    price numeric(14, 2) NOT NULL CHECK (price >= 0),
    archived boolean NOT NULL DEFAULT false,
    change_id bigint NOT NULL DEFAULT get_change_id(),
    UNIQUE (presentation_id, list_id),
    FOREIGN KEY (company_id, list_id) REFERENCES price_lists (company_id, id),
    FOREIGN KEY (company_id, presentation_id) REFERENCES presentations (company_id, id)
);
CREATE INDEX price_items_by_change ON price_items (list_id, change_id);
CREATE TRIGGER track_changes BEFORE UPDATE ON price_items FOR EACH ROW EXECUTE FUNCTION set_change_id();

-- Every price that an item has had, the current one included.
CREATE TABLE price_history (
    price_item_id uuid NOT NULL REFERENCES price_items,
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    price numeric(14, 2) NOT NULL,
    at timestamptz NOT NULL,
    user_name text NOT NULL,
    PRIMARY KEY (price_item_id, sequence)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON price_history
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE VIEW price_item_details AS
SELECT i.id, p.company_id, i.list_id, l.name AS list_name, l.currency,
    p.id AS product_id, p.name AS product_name, p.sku, p.base_unit, p.vat_rate, p.search_text,
    i.presentation_id, s.name AS presentation_name, s.factor, i.price,
    (i.archived OR s.archived OR p.archived)::boolean AS archived
FROM price_items i
JOIN price_lists l ON l.id = i.list_id
JOIN presentations s ON s.id = i.presentation_id
JOIN products p ON p.id = s.product_id;
