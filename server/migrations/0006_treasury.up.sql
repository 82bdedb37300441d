CREATE TABLE registers (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('cash', 'bank', 'checks')),
    currency text NOT NULL CHECK (currency IN ('ARS', 'USD')),
    user_id uuid REFERENCES users,
    -- Only the cash ledger writes balance and last_business_date, the latest day that has a movement.
    balance numeric(20, 2) NOT NULL DEFAULT 0,
    last_business_date date NOT NULL DEFAULT '0001-01-01',
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search(name)) STORED,
    UNIQUE (company_id, id)
) WITH (fillfactor = 50);

CREATE TABLE default_registers (
    company_id uuid NOT NULL,
    currency text NOT NULL,
    method text NOT NULL CHECK (method IN ('transfer', 'card', 'check')),
    register_id uuid NOT NULL,
    PRIMARY KEY (company_id, currency, method),
    FOREIGN KEY (company_id, register_id) REFERENCES registers (company_id, id)
);
CREATE INDEX default_registers_by_register ON default_registers (register_id);

CREATE TABLE categories (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('in', 'out')),
    key text,
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search(name)) STORED,
    UNIQUE (company_id, key),
    UNIQUE (company_id, id)
);

CREATE TABLE cash_movements (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    register_id uuid NOT NULL,
    date timestamptz NOT NULL,
    business_date date NOT NULL,
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    -- Positive into the register, negative out of it.
    amount numeric(14, 2) NOT NULL CHECK (amount <> 0),
    -- The total that the movement counts under: its direction or, for a reversal, that of the reversed movement.
    flow text NOT NULL,
    -- The sum of the register's movements of this day, up to and including this one.
    day_running_total numeric(20, 2) NOT NULL,
    -- Null for transfers and opening balances.
    category_id uuid,
    note text NOT NULL,
    source_type text,
    source_id uuid,
    reference text NOT NULL,
    reverses_id uuid REFERENCES cash_movements,
    user_id uuid,
    FOREIGN KEY (company_id, register_id) REFERENCES registers (company_id, id),
    FOREIGN KEY (company_id, category_id) REFERENCES categories (company_id, id)
);
CREATE INDEX cash_movements_by_register ON cash_movements (register_id, flow, business_date, sequence);
CREATE INDEX cash_movements_by_category ON cash_movements (register_id, category_id, business_date, sequence);
CREATE INDEX cash_movements_by_source ON cash_movements (source_id) WHERE source_id IS NOT NULL;
CREATE UNIQUE INDEX cash_movements_reversal ON cash_movements (reverses_id) WHERE reverses_id IS NOT NULL;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON cash_movements
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

-- The signed sums of every movement of a day, by flow.
CREATE TABLE cash_daily_totals (
    register_id uuid NOT NULL REFERENCES registers,
    business_date date NOT NULL,
    total_in numeric(20, 2) NOT NULL,
    total_out numeric(20, 2) NOT NULL,
    PRIMARY KEY (register_id, business_date)
);

-- The signed sum of a day's movements in one category. The category's kind is their flow.
CREATE TABLE cash_category_totals (
    register_id uuid NOT NULL REFERENCES registers,
    business_date date NOT NULL,
    category_id uuid NOT NULL REFERENCES categories,
    total numeric(20, 2) NOT NULL,
    PRIMARY KEY (register_id, business_date, category_id)
);

CREATE TABLE transfers (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    number integer NOT NULL,
    date date NOT NULL,
    from_register uuid NOT NULL,
    to_company_id uuid NOT NULL,
    to_register uuid NOT NULL CHECK (to_register <> from_register),
    amount_from numeric(14, 2) NOT NULL CHECK (amount_from > 0),
    rate numeric(28, 16) NOT NULL CHECK (rate > 0),
    amount_to numeric(14, 2) NOT NULL CHECK (amount_to > 0),
    note text NOT NULL,
    status text NOT NULL DEFAULT 'posted' CHECK (status IN ('posted', 'void')),
    void_reason text,
    UNIQUE (company_id, number),
    FOREIGN KEY (company_id, from_register) REFERENCES registers (company_id, id),
    FOREIGN KEY (to_company_id, to_register) REFERENCES registers (company_id, id)
);
CREATE INDEX transfers_by_source ON transfers (from_register, id);
CREATE INDEX transfers_by_destination ON transfers (to_register, id);

CREATE TABLE expenses (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    number integer NOT NULL,
    user_id uuid NOT NULL REFERENCES users,
    date date NOT NULL,
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    category_id uuid NOT NULL,
    amount numeric(14, 2) NOT NULL CHECK (amount > 0),
    currency text NOT NULL CHECK (currency IN ('ARS', 'USD')),
    method text NOT NULL CHECK (method IN ('cash', 'transfer', 'card', 'check')),
    note text NOT NULL,
    photo_key uuid REFERENCES files,
    -- The register that paid or reimbursed the expense.
    register_id uuid,
    reimbursed_on date,
    status text NOT NULL CHECK (status IN ('owed', 'paid', 'reimbursed', 'void')),
    void_reason text,
    version integer NOT NULL DEFAULT 1,
    search_text text NOT NULL,
    UNIQUE (company_id, number),
    FOREIGN KEY (company_id, category_id) REFERENCES categories (company_id, id),
    FOREIGN KEY (company_id, register_id) REFERENCES registers (company_id, id)
);
CREATE INDEX expenses_by_date ON expenses (company_id, date, sequence);
CREATE INDEX expenses_by_status ON expenses (company_id, status, date, sequence);
CREATE INDEX expenses_by_user ON expenses (company_id, user_id, date, sequence);
CREATE INDEX expenses_search ON expenses USING gin (search_text gin_trgm_ops);
