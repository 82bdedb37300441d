-- name: InsertAccount :exec
INSERT INTO accounts (party_id) VALUES (@party_id);

-- name: LockAccount :one
SELECT * FROM accounts WHERE party_id = @party_id FOR NO KEY UPDATE;

-- name: InsertEntry :exec
-- Each step reads the one before it, so the account's row lock is taken first.
WITH account AS (
    UPDATE accounts
    SET ars_balance = ars_balance + CASE WHEN @currency::text = 'ARS' THEN @amount::numeric ELSE 0 END,
        usd_balance = usd_balance + CASE WHEN @currency::text = 'USD' THEN @amount::numeric ELSE 0 END,
        change_id = get_change_id()
    WHERE accounts.party_id = @party_id::uuid
    RETURNING party_id
), daily_total AS (
    INSERT INTO account_daily_totals (party_id, date, currency, total)
    SELECT party_id, @date::date, @currency::text, @amount::numeric FROM account
    ON CONFLICT (party_id, date, currency) DO UPDATE SET total = account_daily_totals.total + excluded.total
    RETURNING total
)
INSERT INTO account_entries (
    id, company_id, party_id, date, due_date, currency, amount, day_running_total,
    source_type, source_id, reference, withholding_kind, note, reverses_id
) SELECT
    @id::uuid, @company_id::uuid, @party_id::uuid, @date::date, sqlc.narg(due_date)::date, @currency::text,
    @amount::numeric, total, @source_type::text, @source_id::uuid, @reference::text,
    sqlc.narg(withholding_kind)::text, @note::text, sqlc.narg(reverses_id)::uuid
FROM daily_total;

-- name: ListSourceEntries :many
SELECT * FROM account_entries WHERE source_id = @source_id AND reverses_id IS NULL ORDER BY sequence;

-- name: ListStatementEntries :many
-- A day opens at the current balance less the totals of that day and of every later one.
WITH page AS (
    SELECT * FROM account_entries e
    WHERE e.party_id = @party_id AND e.date >= @date_from::date
        AND (e.date, e.sequence) < (@after_date::date, @after_sequence::bigint)
        AND (sqlc.narg(currency)::text IS NULL OR e.currency = sqlc.narg(currency))
    ORDER BY e.date DESC, e.sequence DESC
    LIMIT @row_limit::integer
), later_days AS MATERIALIZED (
    SELECT coalesce(sum(t.total) FILTER (WHERE t.currency = 'ARS'), 0) AS ars,
        coalesce(sum(t.total) FILTER (WHERE t.currency = 'USD'), 0) AS usd
    FROM account_daily_totals t WHERE t.party_id = @party_id AND t.date > @after_date::date
), openings AS MATERIALIZED (
    SELECT t.date, t.currency,
        CASE t.currency WHEN 'ARS' THEN a.ars_balance - later_days.ars ELSE a.usd_balance - later_days.usd END
            - sum(t.total) OVER (PARTITION BY t.currency ORDER BY t.date DESC) AS balance
    FROM account_daily_totals t JOIN accounts a ON a.party_id = t.party_id CROSS JOIN later_days
    WHERE t.party_id = @party_id AND t.date >= (SELECT min(page.date) FROM page) AND t.date <= @after_date::date
)
SELECT page.*, (openings.balance + page.day_running_total)::numeric AS running_balance
FROM page JOIN openings ON openings.date = page.date AND openings.currency = page.currency
ORDER BY page.date DESC, page.sequence DESC;

-- name: ListInconsistentAccounts :many
WITH entry_days AS (
    SELECT party_id, date, currency, sum(amount) AS total FROM account_entries GROUP BY party_id, date, currency
)
SELECT a.party_id FROM accounts a LEFT JOIN entry_days d ON d.party_id = a.party_id
GROUP BY a.party_id
HAVING a.ars_balance <> coalesce(sum(d.total) FILTER (WHERE d.currency = 'ARS'), 0)
    OR a.usd_balance <> coalesce(sum(d.total) FILTER (WHERE d.currency = 'USD'), 0)
UNION
SELECT coalesce(t.party_id, d.party_id)
FROM account_daily_totals t
FULL JOIN entry_days d ON d.party_id = t.party_id AND d.date = t.date AND d.currency = t.currency
WHERE t.total IS DISTINCT FROM d.total;

-- name: InsertAccounts :exec
-- An opening balance is the only entry of its day and currency, so it is also that day's total.
WITH openings AS (
    SELECT unnest(@ids::uuid[]) AS id, unnest(@party_ids::uuid[]) AS party_id, unnest(@dates::date[]) AS date,
        unnest(@currencies::text[]) AS currency, unnest(@amounts::numeric[]) AS amount
), new_accounts AS (
    INSERT INTO accounts (party_id, ars_balance, usd_balance)
    SELECT o.party_id, sum(o.amount) FILTER (WHERE o.currency = 'ARS'), sum(o.amount) FILTER (WHERE o.currency = 'USD')
    FROM openings o GROUP BY o.party_id
), daily_totals AS (
    INSERT INTO account_daily_totals (party_id, date, currency, total)
    SELECT o.party_id, o.date, o.currency, o.amount FROM openings o WHERE o.amount <> 0
)
INSERT INTO account_entries (
    id, company_id, party_id, date, due_date, currency, amount, day_running_total, source_type, source_id, reference, note
)
SELECT o.id, @company_id::uuid, o.party_id, o.date, o.date, o.currency, o.amount, o.amount, 'opening_balance', o.party_id, '', ''
FROM openings o WHERE o.amount <> 0;
