-- A deferred message is pending but has no job until the extraction queue has room for it.
ALTER TABLE channel_messages ADD COLUMN is_deferred boolean NOT NULL DEFAULT false;
CREATE INDEX channel_messages_deferred ON channel_messages (channel_id, sender_key, id) WHERE is_deferred;

DROP INDEX channel_messages_by_sender;
CREATE INDEX channel_messages_by_sender ON channel_messages (channel_id, sender_key, received_at) INCLUDE (is_rate_limited);
