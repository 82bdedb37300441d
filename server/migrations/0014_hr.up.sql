CREATE TABLE employees (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    user_id uuid REFERENCES users,
    full_name text NOT NULL,
    -- The digits of a DNI or of a CUIL.
    doc_number text NOT NULL,
    -- The DNI within doc_number, which identifies the person in either form.
    dni text NOT NULL,
    hire_date date NOT NULL,
    job_title text NOT NULL,
    phone text NOT NULL,
    address text NOT NULL,
    archived boolean NOT NULL,
    version integer NOT NULL,
    search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search(full_name || ' ' || doc_number)) STORED,
    CONSTRAINT employees_dni_key UNIQUE (company_id, dni),
    CONSTRAINT employees_user_key UNIQUE (user_id, company_id),
    UNIQUE (company_id, id)
);
CREATE INDEX employees_by_name ON employees (company_id, archived, search_text, id);
CREATE INDEX employees_search ON employees USING gin (search_text gin_trgm_ops);

CREATE TABLE employee_documents (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    title text NOT NULL,
    file_key uuid NOT NULL REFERENCES files,
    expires_on date,
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);
CREATE INDEX employee_documents_by_employee ON employee_documents (employee_id, id);
CREATE INDEX employee_documents_by_expiry ON employee_documents (expires_on) WHERE NOT archived;

CREATE TABLE hr_notices (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('absence', 'advance', 'update', 'deadline')),
    date date NOT NULL,
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    end_date date CHECK (end_date >= date),
    text text NOT NULL,
    amount numeric(14, 2) CHECK (amount > 0),
    currency text NOT NULL CHECK (currency IN ('ARS', 'USD')),
    register_id uuid,
    paid_on date,
    -- Set on the notice that is due lead_days before a document's expiry.
    document_id uuid,
    expires_on date,
    lead_days integer,
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'resolved', 'void')),
    void_reason text,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (document_id, expires_on, lead_days),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
    FOREIGN KEY (company_id, register_id) REFERENCES registers (company_id, id),
    FOREIGN KEY (company_id, document_id) REFERENCES employee_documents (company_id, id)
);
CREATE INDEX hr_notices_by_date ON hr_notices (company_id, date, sequence);
CREATE INDEX hr_notices_by_kind ON hr_notices (company_id, kind, date, sequence);
CREATE INDEX hr_notices_by_employee ON hr_notices (employee_id, date, sequence);

-- The deadline notices that do not exist yet, each with the date on which it is due.
CREATE VIEW scheduled_deadlines AS
SELECT d.id AS document_id, d.company_id,
    lead.days::integer AS lead_days, (d.expires_on - lead.days)::date AS due_on
FROM employee_documents d
JOIN employees e ON e.id = d.employee_id AND NOT e.archived
CROSS JOIN (SELECT 15 AS days UNION ALL SELECT 0) lead
WHERE NOT d.archived AND d.expires_on IS NOT NULL AND NOT EXISTS (
    SELECT FROM hr_notices n WHERE n.document_id = d.id AND n.expires_on = d.expires_on AND n.lead_days = lead.days
);

CREATE TABLE pay_stubs (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    period text COLLATE "C" NOT NULL,
    title text NOT NULL,
    file_key uuid NOT NULL REFERENCES files,
    created_by uuid NOT NULL REFERENCES users,
    -- When HR first sent the stub. Until then its employee cannot see it.
    released_at timestamptz,
    send_status text NOT NULL DEFAULT 'pending' CHECK (send_status IN ('pending', 'sent', 'failed', 'no_chat')),
    sent_at timestamptz,
    message_id text,
    reminded_at timestamptz,
    signed_at timestamptz,
    signed_by uuid REFERENCES users,
    signature_key uuid REFERENCES files,
    signed_file_key uuid REFERENCES files,
    file_sha256 text,
    in_agreement boolean,
    comment text,
    void_reason text,
    version integer NOT NULL DEFAULT 1,
    CHECK (num_nulls(signed_at, signed_by, signature_key, signed_file_key, file_sha256, in_agreement) IN (0, 6)),
    CHECK (signed_at IS NULL OR (released_at IS NOT NULL AND void_reason IS NULL)),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);
CREATE INDEX pay_stubs_by_period ON pay_stubs (company_id, period, id);
CREATE INDEX pay_stubs_by_employee ON pay_stubs (employee_id, period, id);
CREATE INDEX pay_stubs_by_message ON pay_stubs (message_id) WHERE message_id IS NOT NULL;
CREATE TRIGGER signature_is_final
BEFORE DELETE OR UPDATE OF employee_id, period, title, file_key, signed_at, signed_by, signature_key, signed_file_key,
    file_sha256, in_agreement, comment
ON pay_stubs FOR EACH ROW WHEN (OLD.signed_at IS NOT NULL) EXECUTE FUNCTION reject_modification();

CREATE TABLE pay_stub_uploads (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    period text NOT NULL,
    title text NOT NULL,
    file_keys uuid[] NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    status text NOT NULL DEFAULT 'processing' CHECK (status IN ('processing', 'to_review', 'confirmed', 'failed')),
    page_count integer NOT NULL DEFAULT 0,
    processed_page_count integer NOT NULL DEFAULT 0,
    failure_code text,
    failed_file_name text,
    version integer NOT NULL DEFAULT 1,
    UNIQUE (company_id, id)
);
CREATE INDEX pay_stub_uploads_open ON pay_stub_uploads (created_by, id) WHERE status <> 'confirmed';

CREATE TABLE payroll_pages (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    upload_id uuid NOT NULL,
    position integer NOT NULL,
    source_key uuid NOT NULL REFERENCES files,
    page_number integer NOT NULL,
    file_key uuid NOT NULL REFERENCES files,
    match text NOT NULL CHECK (match IN ('matched', 'manual', 'excluded', 'no_person', 'unknown_person', 'several_people')),
    employee_id uuid CHECK ((employee_id IS NOT NULL) = (match IN ('matched', 'manual'))),
    UNIQUE (upload_id, position),
    FOREIGN KEY (company_id, upload_id) REFERENCES pay_stub_uploads (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);
