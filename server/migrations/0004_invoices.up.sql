CREATE TABLE documents (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    company_id uuid NOT NULL,
    -- The companies among which the recipient's tax ID may choose.
    candidate_company_ids uuid[] NOT NULL,
    channel text NOT NULL CHECK (channel IN ('email', 'whatsapp', 'telegram', 'marketplace', 'camera')),
    uploader_id uuid REFERENCES users,
    sender text NOT NULL,
    file_key uuid REFERENCES files,
    additional_file_keys uuid[] NOT NULL,
    file_name text NOT NULL,
    received_at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('received', 'extracting', 'to_review', 'approved', 'rejected', 'failed')),
    extraction jsonb,
    confidence jsonb,
    summary jsonb,
    -- The extracted counterpart of invoices.identity_key.
    identity_key text,
    failure_code text,
    reject_reason text,
    invoice_id uuid,
    version integer NOT NULL DEFAULT 1,
    search_text text NOT NULL GENERATED ALWAYS AS (normalize_search(
        coalesce(summary ->> 'supplier_name', '') || ' ' || coalesce(summary ->> 'supplier_tax_id', '') || ' '
        || coalesce(lpad(summary ->> 'point_of_sale', 5, '0') || '-' || lpad(summary ->> 'number', 8, '0'), '') || ' '
        || sender || ' ' || file_name
    )) STORED,
    UNIQUE (company_id, id),
    FOREIGN KEY (org_id, company_id) REFERENCES companies (org_id, id)
);
CREATE INDEX documents_by_status ON documents (company_id, status, id);
CREATE INDEX documents_by_channel ON documents (company_id, channel, id);
CREATE INDEX documents_search ON documents USING gin (search_text gin_trgm_ops);

CREATE TABLE invoices (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    company_id uuid NOT NULL,
    document_id uuid REFERENCES documents,
    file_key uuid REFERENCES files,
    supplier_id uuid NOT NULL,
    -- The supplier's tax ID, kind, type, point of sale and number.
    identity_key text NOT NULL,
    recipient_tax_id text,
    kind text NOT NULL CHECK (kind IN ('invoice', 'credit_note', 'debit_note')),
    type text NOT NULL CHECK (type IN ('A', 'B', 'C', 'M', 'E')),
    voucher_code integer NOT NULL,
    point_of_sale integer NOT NULL,
    number integer NOT NULL,
    date date NOT NULL,
    due_date date NOT NULL,
    currency text NOT NULL CHECK (currency IN ('ARS', 'USD')),
    exchange_rate numeric(28, 16),
    net numeric(14, 2) NOT NULL,
    untaxed numeric(14, 2) NOT NULL,
    exempt numeric(14, 2) NOT NULL,
    vat_lines jsonb NOT NULL,
    withholdings jsonb NOT NULL,
    rounding numeric(14, 2) NOT NULL CHECK (abs(rounding) <= 1),
    total numeric(14, 2) NOT NULL CHECK (total > 0),
    cae text,
    cae_due date,
    status text NOT NULL DEFAULT 'approved' CHECK (status IN ('approved', 'void')),
    void_reason text,
    version integer NOT NULL DEFAULT 1,
    search_text text NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (org_id, company_id) REFERENCES companies (org_id, id),
    FOREIGN KEY (company_id, supplier_id) REFERENCES parties (company_id, id)
);
CREATE UNIQUE INDEX invoices_identity ON invoices (org_id, identity_key) WHERE status = 'approved';
CREATE INDEX invoices_by_supplier ON invoices (supplier_id, id);
CREATE INDEX invoices_search ON invoices USING gin (search_text gin_trgm_ops);

-- What only the review of one document needs, kept out of the inbox's rows.
CREATE TABLE document_readings (
    document_id uuid PRIMARY KEY REFERENCES documents,
    provenance jsonb NOT NULL,
    trace jsonb NOT NULL
);

CREATE TABLE supplier_profiles (
    supplier_id uuid PRIMARY KEY REFERENCES parties,
    profile jsonb NOT NULL
);

ALTER TABLE documents ADD FOREIGN KEY (company_id, invoice_id) REFERENCES invoices (company_id, id);
