CREATE TABLE organizations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    time_zone text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE companies (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    legal_name text NOT NULL,
    tax_id text NOT NULL,
    base_currency text NOT NULL CHECK (base_currency IN ('ARS', 'USD')),
    address text NOT NULL,
    version integer NOT NULL DEFAULT 1,
    search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search(legal_name || ' ' || tax_id)) STORED,
    CONSTRAINT companies_tax_id_key UNIQUE (org_id, tax_id),
    UNIQUE (org_id, id)
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE CHECK (email = lower(email)),
    -- Null until the first invitation is accepted.
    password_hash bytea,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE roles (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    key text,
    name text NOT NULL,
    permissions text[] NOT NULL,
    version integer NOT NULL DEFAULT 1,
    search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search(name)) STORED,
    CONSTRAINT roles_name_key UNIQUE (org_id, search_text),
    UNIQUE (org_id, id)
);

-- The name belongs to the membership, so that no organization reads or edits what another one typed.
CREATE TABLE memberships (
    org_id uuid NOT NULL REFERENCES organizations,
    user_id uuid NOT NULL REFERENCES users,
    full_name text NOT NULL,
    role_id uuid NOT NULL,
    company_ids uuid[] NOT NULL,
    active boolean NOT NULL DEFAULT true,
    invitation_code_hash bytea,
    invitation_expires_at timestamptz,
    accepted_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search(full_name)) STORED,
    PRIMARY KEY (org_id, user_id),
    FOREIGN KEY (org_id, role_id) REFERENCES roles (org_id, id)
);
CREATE INDEX memberships_by_user ON memberships (user_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE refresh_tokens (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    token_hash bytea NOT NULL,
    parent_hash bytea,
    PRIMARY KEY (session_id, token_hash)
);

CREATE TABLE failed_attempts (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    client_address text NOT NULL,
    at timestamptz NOT NULL
);
CREATE INDEX failed_attempts_by_email ON failed_attempts (email, at);
CREATE INDEX failed_attempts_by_address ON failed_attempts (client_address, at);

CREATE TABLE files (
    key uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    -- Null for a file that the server stored on its own, such as a mail attachment.
    uploader_id uuid REFERENCES users,
    name text NOT NULL,
    content_type text NOT NULL,
    size integer NOT NULL,
    sha256 bytea NOT NULL,
    owner_entity text,
    owner_id uuid,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((owner_entity IS NULL) = (owner_id IS NULL))
);
