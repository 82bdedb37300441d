-- name: InsertFile :one
INSERT INTO files (key, org_id, uploader_id, name, content_type, size, sha256)
VALUES (@key, @org_id, @uploader_id, @name, @content_type, @size, @sha256)
RETURNING *;

-- name: GetFile :one
SELECT * FROM files WHERE key = @key AND org_id = @org_id;

-- name: AttachFile :one
-- Attaching a file again to its own record changes nothing, whoever asks.
UPDATE files SET owner_entity = @owner_entity::text, owner_id = @owner_id::uuid
WHERE key = @key AND org_id = @org_id
    AND (owner_id = @owner_id::uuid OR (owner_id IS NULL AND uploader_id IS NOT DISTINCT FROM sqlc.narg(uploader_id)))
RETURNING *;

-- name: GetLetterhead :one
SELECT legal_name, tax_id, address FROM companies WHERE id = @id;
