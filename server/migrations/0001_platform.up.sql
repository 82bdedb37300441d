CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Names are schema-qualified because pg_restore runs with an empty search_path.
CREATE FUNCTION normalize_search(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
AS $$ SELECT lower(public.unaccent('public.unaccent'::regdictionary, value)) $$;

CREATE FUNCTION reject_modification() RETURNS trigger
LANGUAGE plpgsql
AS $$ BEGIN RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME; END $$;

-- A table that phones synchronize has a change_id column: the id of the transaction that last wrote the row.
CREATE FUNCTION get_change_id() RETURNS bigint
LANGUAGE sql
AS $$ SELECT pg_current_xact_id()::text::bigint $$;

CREATE FUNCTION set_change_id() RETURNS trigger
LANGUAGE plpgsql
AS $$ BEGIN NEW.change_id = public.get_change_id(); RETURN NEW; END $$;

CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    queue text NOT NULL,
    payload jsonb NOT NULL,
    unique_key text UNIQUE,
    run_at timestamptz NOT NULL DEFAULT now(),
    attempt_count integer NOT NULL DEFAULT 0,
    last_error text,
    finished_at timestamptz
);
CREATE INDEX jobs_due ON jobs (queue, run_at) WHERE finished_at IS NULL;

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    response json NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, key)
);

CREATE TABLE record_counters (
    company_id uuid NOT NULL,
    entity text NOT NULL,
    last_number integer NOT NULL,
    PRIMARY KEY (company_id, entity)
);

-- Events outlive the records that they describe, so the table has no foreign keys.
CREATE TABLE audit_events (
    org_id uuid NOT NULL,
    at timestamptz NOT NULL,
    id uuid NOT NULL,
    company_id uuid,
    user_id uuid,
    entity text NOT NULL,
    entity_id uuid NOT NULL,
    verb text NOT NULL,
    label text NOT NULL,
    owner_ids uuid[],
    before json,
    after json,
    PRIMARY KEY (org_id, at, id)
);
CREATE INDEX audit_events_by_record ON audit_events (entity_id, at, id);
CREATE INDEX audit_events_by_user ON audit_events (user_id, at, id);
CREATE INDEX audit_events_by_entity ON audit_events (org_id, entity, at, id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
