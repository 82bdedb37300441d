-- name: ListParties :many
-- The page is chosen from indexes alone, and only its rows are read.
SELECT sqlc.embed(parties), a.ars_balance, a.usd_balance
FROM parties JOIN accounts a ON a.party_id = parties.id
WHERE parties.id = ANY(ARRAY(
    SELECT page.id FROM unnest(@company_ids::uuid[]) AS scope (company_id)
    CROSS JOIN LATERAL (
        SELECT p.id FROM parties p
        WHERE p.company_id = scope.company_id AND p.kind = @kind AND p.archived = @archived::boolean
            AND (p.search_text, p.id) > (@after_name::text, @after_id::uuid)
            AND (sqlc.narg(search)::text IS NULL OR p.search_text LIKE normalize_search(sqlc.narg(search)))
        ORDER BY p.search_text, p.id
        LIMIT @row_limit::integer
    ) page
))
ORDER BY parties.search_text, parties.id
LIMIT @row_limit::integer;

-- name: ListChangedParties :many
SELECT sqlc.embed(parties), a.ars_balance, a.usd_balance
FROM parties JOIN accounts a ON a.party_id = parties.id
WHERE parties.company_id = ANY(@company_ids::uuid[]) AND parties.kind = @kind
    AND (parties.search_text, parties.id) > (@after_name::text, @after_id::uuid)
    AND parties.id IN (
        SELECT p.id FROM parties p WHERE p.company_id = ANY(@company_ids::uuid[]) AND p.change_id >= @changed_since::bigint
        UNION ALL
        SELECT changed.party_id FROM accounts changed WHERE changed.change_id >= @changed_since::bigint
    )
ORDER BY parties.search_text, parties.id
LIMIT @row_limit::integer;

-- name: GetParty :one
SELECT sqlc.embed(parties), a.ars_balance, a.usd_balance
FROM parties JOIN accounts a ON a.party_id = parties.id
WHERE parties.id = @id AND parties.kind = @kind AND parties.company_id = ANY(@company_ids::uuid[]);

-- name: LockParty :one
SELECT sqlc.embed(parties), a.ars_balance, a.usd_balance
FROM accounts a JOIN parties ON a.party_id = parties.id
WHERE parties.id = @id AND parties.kind = @kind AND parties.company_id = ANY(@company_ids::uuid[])
FOR NO KEY UPDATE;

-- name: FindPartyID :one
SELECT id FROM parties WHERE company_id = @company_id AND kind = @kind AND tax_id = @tax_id;

-- name: InsertParty :execrows
INSERT INTO parties (id, company_id, kind, name, tax_id, address, phone, email, payment_term_days)
VALUES (@id, @company_id, @kind, @name, @tax_id, @address, @phone, @email, @payment_term_days)
ON CONFLICT (company_id, kind, tax_id) DO NOTHING;

-- name: UpdateParty :exec
UPDATE parties
SET name = @name, tax_id = @tax_id, address = @address, phone = @phone, email = @email,
    payment_term_days = @payment_term_days, archived = @archived, version = version + 1
WHERE id = @id;

-- name: HasInvoices :one
SELECT EXISTS (SELECT FROM invoices WHERE supplier_id = @supplier_id);

-- name: ListCompanyParties :many
SELECT sqlc.embed(parties), a.ars_balance, a.usd_balance
FROM parties JOIN accounts a ON a.party_id = parties.id
WHERE parties.company_id = @company_id AND parties.kind = @kind
ORDER BY parties.search_text, parties.id;

-- name: UpsertParties :execrows
-- A party is skipped when someone else has changed it since it was read.
INSERT INTO parties (
    company_id, kind, id, name, tax_id, address, phone, email, payment_term_days, price_list_id, discount_percent,
    credit_limit, version
)
SELECT @company_id::uuid, @kind::text, r.id, r.name, nullif(r.tax_id, ''), r.address, r.phone, r.email,
    r.payment_term_days, nullif(r.price_list_id, '00000000-0000-0000-0000-000000000000'), r.discount_percent,
    r.credit_limit, r.version
FROM (
    SELECT unnest(@ids::uuid[]) AS id, unnest(@names::text[]) AS name, unnest(@tax_id_values::text[]) AS tax_id,
        unnest(@addresses::text[]) AS address, unnest(@phones::text[]) AS phone, unnest(@emails::text[]) AS email,
        unnest(@payment_term_days::integer[]) AS payment_term_days, unnest(@price_list_id_values::uuid[]) AS price_list_id,
        unnest(@discount_percents::numeric[]) AS discount_percent, unnest(@credit_limits::numeric[]) AS credit_limit,
        unnest(@versions::integer[]) AS version
) r
ON CONFLICT (id) DO UPDATE
SET name = excluded.name, tax_id = excluded.tax_id, address = excluded.address, phone = excluded.phone,
    email = excluded.email, payment_term_days = excluded.payment_term_days, price_list_id = excluded.price_list_id,
    discount_percent = excluded.discount_percent, credit_limit = excluded.credit_limit, version = excluded.version
WHERE parties.version = excluded.version - 1;

-- name: UpdateCustomerTerms :exec
UPDATE parties
SET price_list_id = @price_list_id, discount_percent = @discount_percent, credit_limit = @credit_limit
WHERE id = @id;

-- name: ListPartyPage :many
-- ListParties without its optional filters. The subqueries hide their values from the planner, which then keeps one
-- generic plan instead of planning each request. OFFSET 0 keeps the balances an index lookup per party.
SELECT sqlc.embed(parties), a.ars_balance, a.usd_balance
FROM unnest((SELECT @company_ids::uuid[])) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM parties p
    WHERE p.company_id = scope.company_id AND p.kind = @kind AND NOT p.archived
        AND (p.search_text, p.id) > (@after_name::text, @after_id::uuid)
    ORDER BY p.search_text, p.id
    LIMIT (SELECT @row_limit::integer)
) parties
CROSS JOIN LATERAL (SELECT ars_balance, usd_balance FROM accounts WHERE party_id = parties.id OFFSET 0) a
ORDER BY parties.search_text, parties.id
LIMIT (SELECT @row_limit::integer);
