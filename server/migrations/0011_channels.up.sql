CREATE TABLE channels (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    company_id uuid NOT NULL,
    -- The companies among which an invoice's recipient may choose. Empty when company_id takes every invoice.
    candidate_company_ids uuid[] NOT NULL,
    kind text NOT NULL CHECK (kind IN ('email', 'whatsapp', 'telegram', 'marketplace')),
    -- The account's id at the service. Empty until Mercado Libre is authorized.
    account_id text NOT NULL,
    account_name text NOT NULL,
    settings jsonb NOT NULL,
    encrypted_credentials bytea NOT NULL,
    encrypted_token bytea,
    authorization_state_hash bytea UNIQUE,
    authorization_expires_at timestamptz,
    is_paused boolean NOT NULL DEFAULT false,
    is_failing boolean NOT NULL DEFAULT false,
    consecutive_failure_count integer NOT NULL DEFAULT 0,
    last_error jsonb,
    last_message_at timestamptz,
    last_sender text,
    poll_cursor jsonb NOT NULL DEFAULT '{}',
    next_poll_at timestamptz NOT NULL DEFAULT now() + interval '1 minute',
    poll_lease_expires_at timestamptz NOT NULL DEFAULT now(),
    version integer NOT NULL DEFAULT 1,
    UNIQUE (company_id, id),
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, company_id) REFERENCES companies (org_id, id)
);
-- A bot has one webhook and a refresh token one holder, so an account belongs to one channel of the server.
CREATE UNIQUE INDEX channels_account ON channels (kind, account_id) WHERE account_id <> '';
CREATE INDEX channels_due ON channels (next_poll_at) WHERE NOT is_paused;

-- Rows outlive their channel, so that connecting an account again imports nothing twice.
CREATE TABLE channel_messages (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    channel_id uuid NOT NULL,
    source_key text NOT NULL,
    sender_key text NOT NULL,
    received_at timestamptz NOT NULL,
    is_rate_limited boolean NOT NULL,
    -- Null once the message is processed.
    pending_content jsonb,
    UNIQUE (org_id, source_key)
);
CREATE INDEX channel_messages_by_sender ON channel_messages (channel_id, sender_key, is_rate_limited, received_at);
CREATE INDEX channel_messages_pending ON channel_messages (channel_id) WHERE pending_content IS NOT NULL;

CREATE TABLE chat_links (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('whatsapp', 'telegram')),
    channel_id uuid NOT NULL,
    chat_id text NOT NULL,
    chat_name text NOT NULL,
    linked_at timestamptz NOT NULL,
    UNIQUE (org_id, user_id, kind),
    FOREIGN KEY (org_id, user_id) REFERENCES memberships ON DELETE CASCADE,
    FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id) ON DELETE CASCADE
);
CREATE INDEX chat_links_by_chat ON chat_links (channel_id, chat_id);

CREATE TABLE chat_link_codes (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    channel_id uuid NOT NULL,
    code_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, user_id, kind),
    FOREIGN KEY (org_id, user_id) REFERENCES memberships ON DELETE CASCADE,
    FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id) ON DELETE CASCADE
);

-- The links through which a document can be sent now.
CREATE VIEW usable_chat_links AS
SELECT l.org_id, l.user_id, l.kind, l.channel_id, l.chat_id, l.linked_at
FROM chat_links l
JOIN channels c ON c.id = l.channel_id AND NOT c.is_paused
JOIN memberships m ON m.org_id = l.org_id AND m.user_id = l.user_id AND m.active;
