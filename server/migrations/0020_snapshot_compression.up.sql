-- Most writes store a snapshot that is large enough to be compressed, and lz4 is faster than the default.
-- Existing rows stay as they are. PostgreSQL can be built without lz4.
DO $$ BEGIN
    IF EXISTS (SELECT FROM pg_settings WHERE name = 'default_toast_compression' AND 'lz4' = ANY(enumvals)) THEN
        ALTER TABLE audit_events ALTER COLUMN before SET COMPRESSION lz4, ALTER COLUMN after SET COMPRESSION lz4;
        ALTER TABLE idempotency_keys ALTER COLUMN response SET COMPRESSION lz4;
    END IF;
END $$;
