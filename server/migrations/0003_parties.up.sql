CREATE TABLE parties (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    kind text NOT NULL CHECK (kind IN ('supplier', 'customer')),
    name text NOT NULL,
    tax_id text CHECK (tax_id IS NOT NULL OR kind = 'customer'),
    address text NOT NULL,
    phone text NOT NULL,
    email text NOT NULL,
    payment_term_days integer NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    change_id bigint NOT NULL DEFAULT get_change_id(),
    search_text text COLLATE "C" NOT NULL
        GENERATED ALWAYS AS (normalize_search(name || ' ' || coalesce(tax_id, ''))) STORED,
    CONSTRAINT parties_tax_id_key UNIQUE (company_id, kind, tax_id),
    UNIQUE (company_id, id)
);
CREATE INDEX parties_by_name ON parties (company_id, kind, search_text, id);
CREATE INDEX parties_search ON parties USING gin (search_text gin_trgm_ops);
CREATE TRIGGER track_changes BEFORE UPDATE ON parties FOR EACH ROW EXECUTE FUNCTION set_change_id();

-- One row per party: its balances, and the lock that serializes postings to it.
CREATE TABLE accounts (
    party_id uuid PRIMARY KEY REFERENCES parties,
    ars_balance numeric(20, 2) NOT NULL DEFAULT 0,
    usd_balance numeric(20, 2) NOT NULL DEFAULT 0,
    change_id bigint NOT NULL DEFAULT get_change_id()
);

CREATE TABLE account_daily_totals (
    party_id uuid NOT NULL REFERENCES accounts,
    date date NOT NULL,
    currency text NOT NULL,
    total numeric(20, 2) NOT NULL,
    PRIMARY KEY (party_id, date, currency)
);

CREATE TABLE account_entries (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    party_id uuid NOT NULL,
    date date NOT NULL,
    sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    due_date date,
    currency text NOT NULL CHECK (currency IN ('ARS', 'USD')),
    amount numeric(14, 2) NOT NULL CHECK (amount <> 0),
    -- The sum of this day's entries in this currency, up to and including this one.
    day_running_total numeric(20, 2) NOT NULL,
    source_type text NOT NULL,
    source_id uuid NOT NULL,
    reference text NOT NULL,
    withholding_kind text,
    note text NOT NULL,
    reverses_id uuid REFERENCES account_entries,
    FOREIGN KEY (company_id, party_id) REFERENCES parties (company_id, id)
);
CREATE INDEX account_entries_by_party ON account_entries (party_id, date, sequence);
CREATE INDEX account_entries_by_source ON account_entries (source_id);
CREATE UNIQUE INDEX account_entries_reversal ON account_entries (reverses_id) WHERE reverses_id IS NOT NULL;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON account_entries
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
