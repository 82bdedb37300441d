ALTER TABLE organizations ADD COLUMN first_steps_dismissed boolean NOT NULL DEFAULT false;

-- Without these, a rare action, a small company or a role that sees few entities scans the whole log.
CREATE INDEX audit_events_by_verb ON audit_events (org_id, verb, at, id);
CREATE INDEX audit_events_by_company ON audit_events (org_id, company_id, at, id);
CREATE INDEX audit_events_by_owner ON audit_events USING gin (owner_ids) WITH (fastupdate = off) WHERE owner_ids IS NOT NULL;

CREATE TABLE password_reset_codes (
    user_id uuid NOT NULL REFERENCES users,
    code_hash bytea NOT NULL,
    -- Set when an administrator issued the code. Null for a mailed code and for the operator's.
    issuer_org_id uuid REFERENCES organizations,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, code_hash)
);

-- One row per recipient. The rows of one notification share its id.
CREATE TABLE notifications (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    company_id uuid,
    -- Set when the user is a recipient only by this permission. Losing it hides the row.
    permission text,
    kind text NOT NULL,
    entity text NOT NULL,
    entity_id uuid NOT NULL,
    label text NOT NULL,
    period text NOT NULL,
    date date,
    created_at timestamptz NOT NULL,
    is_read boolean NOT NULL DEFAULT false,
    PRIMARY KEY (org_id, user_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES memberships,
    FOREIGN KEY (org_id, company_id) REFERENCES companies (org_id, id)
);
CREATE INDEX notifications_unread ON notifications (org_id, user_id, id) WHERE NOT is_read;
CREATE INDEX notifications_unread_by_record ON notifications (entity_id) WHERE NOT is_read;
