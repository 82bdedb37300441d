ALTER TABLE companies ADD COLUMN is_withholding_agent boolean NOT NULL DEFAULT false;

-- The figures of an RG 830 regime from valid_from on. A row without org_id is built in, and an organization's row
-- with the same code and valid_from replaces it.
CREATE TABLE withholding_regimes (
    id uuid PRIMARY KEY,
    org_id uuid REFERENCES organizations,
    code integer NOT NULL,
    valid_from date NOT NULL,
    name text NOT NULL,
    non_taxable_minimum numeric(14, 2) NOT NULL,
    -- The marginal rates of registered suppliers. A flat rate is a single bracket.
    scale jsonb NOT NULL,
    minimum_withholding numeric(14, 2) NOT NULL,
    unregistered_rate numeric(7, 4) NOT NULL,
    unregistered_minimum_withholding numeric(14, 2) NOT NULL,
    UNIQUE (org_id, code, valid_from)
);

WITH scales (name, lower_bounds, rates) AS (VALUES
    ('0.25%', '{0}'::text[], '{0.25}'::text[]),
    ('2%', '{0}', '{2}'),
    ('6%', '{0}', '{6}'),
    ('general', '{0, 8000, 16000, 24000, 32000, 48000, 64000, 96000}', '{5, 9, 12, 15, 19, 23, 27, 31}'),
    ('professions', '{0, 71000, 142000, 213000, 284000, 426000, 568000, 852000}', '{5, 9, 12, 15, 19, 23, 27, 31}')
), regimes (code, valid_from, name, non_taxable_minimum, scale_name, unregistered_rate, unregistered_minimum) AS (VALUES
    (21, '2019-08-01', 'Intereses no bancarios', 7870, '6%', 28, 240),
    (25, '2019-08-01', 'Comisiones', 16830, 'general', 28, 240),
    (30, '2019-08-01', 'Alquiler de bienes muebles', 11200, '6%', 28, 240),
    (31, '2019-08-01', 'Alquiler de inmuebles urbanos', 11200, '6%', 28, 1020),
    (32, '2019-08-01', 'Alquiler de inmuebles rurales', 11200, '6%', 28, 240),
    (35, '2019-08-01', 'Regalías', 7870, '6%', 28, 240),
    (78, '2019-08-01', 'Compra de bienes', 224000, '2%', 10, 240),
    (94, '2019-08-01', 'Obras y servicios', 67170, '2%', 28, 240),
    (95, '2019-08-01', 'Transporte de carga', 67170, '0.25%', 28, 240),
    (110, '2019-08-01', 'Derechos de autor', 10000, 'general', 28, 240),
    (116, '2019-08-01', 'Albaceas, mandatarios y gestores', 16830, 'general', 28, 240),
    (119, '2023-10-01', 'Profesiones liberales y oficios', 160000, 'professions', 28, 240)
)
INSERT INTO withholding_regimes
SELECT gen_random_uuid(), NULL, r.code, r.valid_from::date, r.name, r.non_taxable_minimum,
    (SELECT jsonb_agg(bracket) FROM unnest(s.lower_bounds, s.rates) AS bracket (lower_bound, rate)),
    240, r.unregistered_rate, r.unregistered_minimum
FROM regimes r JOIN scales s ON s.name = r.scale_name;

CREATE TABLE supplier_tax_profiles (
    supplier_id uuid PRIMARY KEY REFERENCES parties,
    income_tax_status text NOT NULL CHECK (income_tax_status IN ('registered', 'unregistered', 'monotributo', 'exempt')),
    regime_code integer CHECK (regime_code IS NOT NULL OR income_tax_status IN ('monotributo', 'exempt')),
    excluded_until date
);

ALTER TABLE payment_orders
    -- Pesos per dollar for the withholdings of an order paid from a register in dollars.
    ADD COLUMN tax_exchange_rate numeric(28, 16),
    ADD COLUMN income_tax_overrides jsonb,
    ADD COLUMN income_tax_calculation jsonb;
CREATE INDEX payment_orders_paid ON payment_orders (company_id, paid_on) WHERE status = 'paid';
CREATE INDEX payment_orders_paid_by_supplier ON payment_orders (supplier_id, paid_on) WHERE status = 'paid';

ALTER TABLE payment_order_withholdings
    ADD COLUMN is_calculated boolean NOT NULL DEFAULT false,
    ADD COLUMN certificate_number integer;

-- A period is stored as its first day.
CREATE TABLE closed_vat_periods (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    period date NOT NULL,
    UNIQUE (company_id, period)
);

ALTER TABLE invoices
    ADD COLUMN vat_period date,
    -- The supplier's name when vat_period was closed.
    ADD COLUMN frozen_supplier_name text;
UPDATE invoices SET vat_period = date_trunc('month', date::timestamp);
ALTER TABLE invoices ALTER COLUMN vat_period SET NOT NULL;
CREATE INDEX invoices_by_vat_period ON invoices (company_id, vat_period, date, id) WHERE status = 'approved';
CREATE INDEX invoices_by_date ON invoices (company_id, date) WHERE status = 'approved';

CREATE VIEW booked_invoices AS
SELECT i.id, i.company_id, i.vat_period, i.date, i.kind, i.type, i.voucher_code, i.point_of_sale, i.number,
    split_part(i.identity_key, ':', 1)::text AS supplier_tax_id,
    coalesce(i.frozen_supplier_name, (SELECT s.name FROM parties s WHERE s.id = i.supplier_id))::text AS supplier_name,
    i.currency, i.exchange_rate, i.net, i.untaxed, i.exempt, i.vat_lines, i.withholdings, i.total
FROM invoices i WHERE i.status = 'approved';

-- Every perception and withholding. period_date selects its month. exchange_rate is 0 when it is unknown.
CREATE VIEW tax_lines AS
SELECT 'perception'::text AS source, i.company_id, i.vat_period::date AS period_date, i.date, i.id AS record_id,
    line.position::integer AS position,
    (i.type || ' ' || lpad(i.point_of_sale::text, 5, '0') || '-' || lpad(i.number::text, 8, '0'))::text AS reference,
    ''::text AS certificate_number, i.supplier_name::text AS party_name, i.supplier_tax_id::text AS party_tax_id,
    (line.value ->> 'kind')::text AS kind, coalesce(line.value ->> 'jurisdiction', '0')::integer AS jurisdiction,
    i.currency, ((line.value ->> 'amount')::numeric * CASE i.kind WHEN 'credit_note' THEN -1 ELSE 1 END)::numeric AS amount,
    (CASE i.currency WHEN 'ARS' THEN 1 ELSE coalesce(i.exchange_rate, 0) END)::numeric AS exchange_rate
FROM booked_invoices i, jsonb_array_elements(i.withholdings) WITH ORDINALITY AS line (value, position)
UNION ALL
SELECT 'supplier_withholding', o.company_id, o.paid_on, o.paid_on, o.id, w.position, o.number::text,
    coalesce(w.certificate_number::text, ''), s.name, s.tax_id, w.kind, 0, r.currency, w.amount::numeric,
    CASE r.currency WHEN 'ARS' THEN 1 ELSE coalesce(o.tax_exchange_rate, 0) END
FROM payment_orders o
JOIN payment_order_withholdings w ON w.payment_order_id = o.id
JOIN parties s ON s.id = o.supplier_id
JOIN registers r ON r.id = o.register_id
WHERE o.status = 'paid' AND w.amount > 0
UNION ALL
SELECT 'customer_withholding', p.company_id, p.date, p.date, p.id, line.position::integer, p.number::text,
    coalesce(line.value ->> 'certificate_number', ''), c.name, coalesce(c.tax_id, ''), line.value ->> 'kind',
    coalesce(line.value ->> 'jurisdiction', '0')::integer, p.currency, (line.value ->> 'amount')::numeric,
    (CASE p.currency WHEN 'ARS' THEN 1 ELSE 0 END)::numeric
FROM payments p
JOIN parties c ON c.id = p.customer_id, jsonb_array_elements(p.withholdings) WITH ORDINALITY AS line (value, position)
WHERE p.status = 'posted' AND p.withholdings <> '[]';
CREATE INDEX payments_with_withholdings ON payments (company_id, date) WHERE status = 'posted' AND withholdings <> '[]';

CREATE TABLE reconciliations (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    company_id uuid NOT NULL,
    file_name text NOT NULL,
    date_from date NOT NULL,
    date_to date NOT NULL,
    voucher_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (org_id, company_id) REFERENCES companies (org_id, id)
);

-- The rows of a "Mis Comprobantes" file. prefill is null for a voucher that cannot be entered as an invoice.
CREATE TABLE reconciliation_rows (
    reconciliation_id uuid NOT NULL REFERENCES reconciliations,
    id uuid NOT NULL,
    -- The values that invoices.identity_key can have for this voucher.
    identity_keys text[] NOT NULL,
    voucher jsonb NOT NULL,
    prefill jsonb,
    PRIMARY KEY (reconciliation_id, id)
);

-- Compares a file with today's invoices, so an item changes status as soon as its invoice is entered or voided.
CREATE VIEW reconciliation_items AS
SELECT r.reconciliation_id, r.id, i.id AS invoice_id, compared.differences::text[] AS differences,
    (CASE
        WHEN i.id IS NULL AND r.prefill IS NULL THEN 'unsupported'
        WHEN i.id IS NULL THEN 'missing_here'
        WHEN compared.differences <> '{}' THEN 'different'
        ELSE 'matched'
    END)::text AS status
FROM reconciliation_rows r
JOIN reconciliations c ON c.id = r.reconciliation_id
LEFT JOIN LATERAL (
    -- With "= ANY", the planner scans a small table once per row instead of using invoices_identity.
    SELECT candidate.* FROM unnest(r.identity_keys) AS reported (identity_key), LATERAL (
        SELECT * FROM invoices
        WHERE org_id = c.org_id AND identity_key = reported.identity_key AND status = 'approved'
        LIMIT 1
    ) candidate
    ORDER BY candidate.voucher_code <> (r.voucher ->> 'voucher_code')::integer
    LIMIT 1
) i ON i.company_id = c.company_id
CROSS JOIN LATERAL (
    SELECT array_remove(ARRAY[
        CASE WHEN i.voucher_code <> (r.voucher ->> 'voucher_code')::integer THEN 'voucher_code' END,
        CASE WHEN i.date <> (r.voucher ->> 'date')::date THEN 'date' END,
        CASE WHEN i.currency <> r.voucher ->> 'currency' OR i.total <> (r.voucher ->> 'total')::numeric THEN 'total' END,
        CASE WHEN i.type IN ('A', 'M') AND (r.voucher ->> 'vat')::numeric <> (
            SELECT coalesce(sum((line ->> 'amount')::numeric), 0) FROM jsonb_array_elements(i.vat_lines) line
        ) THEN 'vat' END
    ], NULL) AS differences
) compared
UNION ALL
SELECT c.id, absent.id, absent.id, '{}'::text[], 'missing_there'
FROM reconciliations c
CROSS JOIN LATERAL (
    SELECT i.identity_key FROM invoices i
    WHERE i.company_id = c.company_id AND i.status = 'approved' AND i.date BETWEEN c.date_from AND c.date_to
    EXCEPT
    SELECT unnest(r.identity_keys) FROM reconciliation_rows r WHERE r.reconciliation_id = c.id
) unreported
CROSS JOIN LATERAL (
    SELECT i.id FROM invoices i
    WHERE i.org_id = c.org_id AND i.identity_key = unreported.identity_key AND i.status = 'approved'
    LIMIT 1
) absent;
