package postgres

import (
	pgxdecimal "github.com/jackc/pgx-shopspring-decimal"
	"github.com/jackc/pgx/v5/pgtype"
)

// decimalCodec scans a numeric straight into a decimal.Decimal. Left to itself, pgx prefers the type's sql.Scanner,
// which formats and parses each value.
type decimalCodec struct {
	pgxdecimal.NumericCodec
}

func (c decimalCodec) PlanScan(types *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	plan, wrappedTarget, isDecimal := pgxdecimal.TryWrapNumericScanPlan(target)
	if !isDecimal {
		return c.NumericCodec.PlanScan(types, oid, format, target)
	}
	plan.SetNext(c.NumericCodec.PlanScan(types, oid, format, wrappedTarget))
	return plan
}

func registerDecimal(types *pgtype.Map) {
	pgxdecimal.Register(types)
	types.RegisterType(&pgtype.Type{Name: "numeric", OID: pgtype.NumericOID, Codec: decimalCodec{}})
}
