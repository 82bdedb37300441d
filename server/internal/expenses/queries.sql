-- name: ListExpenses :many
SELECT sqlc.embed(expenses), m.full_name AS user_name, c.name AS category_name, r.name AS register_name
FROM unnest(@company_ids::uuid[]) AS scope (company_id)
CROSS JOIN LATERAL (
    SELECT * FROM expenses e
    WHERE e.company_id = scope.company_id AND e.date >= @date_from::date
        AND (e.date, e.sequence) < (@after_date::date, @after_sequence::bigint)
        AND (sqlc.narg(owner_id)::uuid IS NULL OR e.user_id = sqlc.narg(owner_id))
        AND (sqlc.narg(user_id)::uuid IS NULL OR e.user_id = sqlc.narg(user_id))
        AND (sqlc.narg(status)::text IS NULL OR e.status = sqlc.narg(status))
        AND (sqlc.narg(search)::text IS NULL OR e.search_text LIKE normalize_search(sqlc.narg(search)))
    ORDER BY e.date DESC, e.sequence DESC
    LIMIT @row_limit::integer
) expenses
JOIN memberships m ON m.org_id = @org_id AND m.user_id = expenses.user_id
JOIN categories c ON c.id = expenses.category_id
LEFT JOIN registers r ON r.id = expenses.register_id
ORDER BY expenses.date DESC, expenses.sequence DESC
LIMIT @row_limit::integer;

-- name: GetExpense :one
SELECT sqlc.embed(expenses), m.full_name AS user_name, c.name AS category_name, r.name AS register_name
FROM expenses
JOIN memberships m ON m.org_id = @org_id AND m.user_id = expenses.user_id
JOIN categories c ON c.id = expenses.category_id
LEFT JOIN registers r ON r.id = expenses.register_id
WHERE expenses.id = @id AND expenses.company_id = ANY(@company_ids::uuid[])
    AND (sqlc.narg(owner_id)::uuid IS NULL OR expenses.user_id = sqlc.narg(owner_id));

-- name: SumOwedExpenses :one
SELECT count(*)::integer AS expense_count,
    coalesce(sum(amount) FILTER (WHERE currency = 'ARS'), 0)::numeric AS ars,
    coalesce(sum(amount) FILTER (WHERE currency = 'USD'), 0)::numeric AS usd
FROM expenses
WHERE company_id = ANY(@company_ids::uuid[]) AND status = 'owed'
    AND (sqlc.narg(owner_id)::uuid IS NULL OR user_id = sqlc.narg(owner_id))
    AND (sqlc.narg(user_id)::uuid IS NULL OR user_id = sqlc.narg(user_id));

-- name: GetCategory :one
SELECT c.company_id, c.name, c.kind, c.archived, companies.base_currency
FROM categories c JOIN companies ON companies.id = c.company_id
WHERE c.id = @id AND c.company_id = ANY(@company_ids::uuid[]);

-- name: InsertExpense :exec
INSERT INTO expenses (
    id, company_id, number, user_id, date, category_id, amount, currency, method, note, photo_key, register_id, status,
    search_text
) VALUES (
    @id, @company_id, @number, @user_id, @date, @category_id, @amount, @currency, @method, @note, @photo_key,
    @register_id, @status, normalize_search(@search_text)
);

-- name: LockExpense :exec
SELECT FROM expenses WHERE id = @id AND company_id = ANY(@company_ids::uuid[]) FOR NO KEY UPDATE;

-- name: ReimburseExpense :exec
UPDATE expenses
SET status = 'reimbursed', register_id = @register_id::uuid, reimbursed_on = @reimbursed_on::date, version = version + 1
WHERE id = @id AND status = 'owed';

-- name: VoidExpense :exec
UPDATE expenses SET status = 'void', void_reason = @reason::text, version = version + 1 WHERE id = @id AND status <> 'void';
