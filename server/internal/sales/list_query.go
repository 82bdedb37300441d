package sales

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/pagination"
	"hornero/internal/platform/postgres"
	"hornero/internal/sales/db"
)

const maxPlannedCustomerCount = 200

// dateKey sorts orders and payments, descending.
type dateKey struct {
	Date calendar.Date
	ID   uuid.UUID
}

// listQuery builds a statement from only the filters that a request has. One statement with a dozen optional filters
// has no usable generic plan, and planning it costs more than running it. Request values go through bindValue.
type listQuery struct {
	companyIDs []uuid.UUID
	// conditions refer to the listed table as r.
	conditions []string
	arguments  []any
	// needsCustomPlan is set when the best index depends on the arguments, as for a rare and a common product.
	needsCustomPlan bool
	// orderingPrefix is set by addIndexPrefix.
	orderingPrefix string
}

func parseDatePage(cursor *string, limit *int, dateTo *calendar.Date) (pagination.Page[dateKey], error) {
	return pagination.Parse(cursor, limit, dateKey{Date: optional.GetOr(dateTo, calendar.MaxDate), ID: uuid.Max})
}

// bindValue adds value to the arguments and returns its placeholder.
func (q *listQuery) bindValue(value any) string {
	q.arguments = append(q.arguments, value)
	return "$" + strconv.Itoa(len(q.arguments))
}

func (q *listQuery) addCondition(condition string) {
	q.conditions = append(q.conditions, condition)
}

// addFilter adds the condition format, whose %s stands for *value, unless value is nil.
func addFilter[Value any](q *listQuery, format string, value *Value) {
	if value != nil {
		q.addCondition(fmt.Sprintf(format, q.bindValue(*value)))
		q.needsCustomPlan = true
	}
}

// addIndexPrefix filters column by value with a generic plan that suits every value. As a range that also leads the
// ordering, the filter needs the index on column. As an equality, it could scan the whole table by date.
func (q *listQuery) addIndexPrefix(column, sqlType string, value any) {
	bound := fmt.Sprintf("(SELECT %s::%s)", q.bindValue(value), sqlType)
	q.addCondition(column + " BETWEEN " + bound + " AND " + bound)
	q.orderingPrefix = column + " DESC, "
}

// addSearch matches the customer's name or tax ID, or the record's exact number.
func (q *listQuery) addSearch(ctx context.Context, querier postgres.Querier, search *string) error {
	text := strings.TrimSpace(optional.GetOr(search, ""))
	if text == "" {
		return nil
	}
	customerIDs, err := db.New(querier).SearchCustomerIDs(ctx, db.SearchCustomerIDsParams{
		CompanyIDs: q.companyIDs, Search: *postgres.BuildSearchPattern(&text),
	})
	if err != nil {
		return fmt.Errorf("search customers: %w", err)
	}

	condition := "r.customer_id = ANY(" + q.bindValue(customerIDs) + ")"
	if len(customerIDs) > maxPlannedCustomerCount {
		// coalesce hides the array from the planner, which would estimate each id and then scan by date anyway.
		condition = "coalesce(" + condition + ", false)"
	}
	if number, err := strconv.ParseInt(text, 10, 32); err == nil {
		condition += " OR r.number = " + q.bindValue(number)
	}
	q.addCondition("(" + condition + ")")
	q.needsCustomPlan = true
	return nil
}

func (q *listQuery) joinConditions(extraConditions ...string) string {
	return strings.Join(append(extraConditions, q.conditions...), " AND ")
}

// fetchPage runs selectClause once per company and merges the rows. selectClause must return date and id.
func fetchPage[Row any](
	ctx context.Context, querier postgres.Querier, q *listQuery, selectClause string, page pagination.Page[dateKey],
	scanRow pgx.RowToFunc[Row],
) ([]Row, error) {
	if len(q.companyIDs) == 0 {
		return nil, nil
	}
	// The limit is a literal, because a generic plan assumes that a LIMIT parameter keeps a tenth of the table.
	ordering := "date DESC, id DESC LIMIT " + strconv.Itoa(page.RowLimit)
	keysetFormat := "(r.date, r.id) < (%s, %s)"
	if q.orderingPrefix != "" {
		// The subqueries hide the cursor from the planner, so that a custom plan never looks cheaper.
		keysetFormat = "(r.date, r.id) < ((SELECT %s::date), (SELECT %s::uuid))"
	}
	keyset := fmt.Sprintf(keysetFormat, q.bindValue(page.After.Date), q.bindValue(page.After.ID))
	branches := make([]string, len(q.companyIDs))
	for index, companyID := range q.companyIDs {
		conditions := q.joinConditions("r.company_id = "+q.bindValue(companyID), keyset)
		branches[index] = "(" + selectClause + " WHERE " + conditions + " ORDER BY " + q.orderingPrefix + ordering + ")"
	}
	statement := "SELECT * FROM (" + strings.Join(branches, " UNION ALL ") + ") page ORDER BY " + ordering
	return fetchRows(ctx, querier, q, statement, scanRow)
}

// fetchPageIDs returns the ids of one page of table, and the cursor of the next page.
func fetchPageIDs(
	ctx context.Context, querier postgres.Querier, q *listQuery, table string, page pagination.Page[dateKey],
) (ids []uuid.UUID, nextCursor *string, err error) {
	keys, err := fetchPage(ctx, querier, q, "SELECT r.date, r.id FROM "+table+" r", page, pgx.RowToStructByPos[dateKey])
	if err != nil {
		return nil, nil, fmt.Errorf("list %s: %w", table, err)
	}
	getID, getKey := func(key dateKey) uuid.UUID { return key.ID }, func(key dateKey) dateKey { return key }
	ids, nextCursor = pagination.Build(page, keys, getID, getKey)
	return ids, nextCursor, nil
}

func fetchRows[Row any](
	ctx context.Context, querier postgres.Querier, q *listQuery, statement string, scanRow pgx.RowToFunc[Row],
) ([]Row, error) {
	arguments := q.arguments
	if q.needsCustomPlan {
		arguments = append([]any{pgx.QueryExecModeCacheDescribe}, arguments...)
	}
	rows, err := querier.Query(ctx, statement, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scanRow)
}
