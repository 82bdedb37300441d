CREATE INDEX parties_by_change ON parties (company_id, change_id);
CREATE INDEX accounts_by_change ON accounts (change_id);
