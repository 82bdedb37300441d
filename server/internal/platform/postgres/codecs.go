package postgres

import (
	"github.com/goccy/go-json"
	pgxdecimal "github.com/jackc/pgx-shopspring-decimal"
	"github.com/jackc/pgx/v5/pgtype"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

// directScanCodec scans straight into the types that tryWrap supports. Left to itself, pgx prefers a type's
// sql.Scanner, which formats and parses each value.
type directScanCodec struct {
	pgtype.Codec
	tryWrap pgtype.TryWrapScanPlanFunc
}

func (c directScanCodec) PlanScan(types *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	plan, wrappedTarget, isSupported := c.tryWrap(target)
	if !isSupported {
		return c.Codec.PlanScan(types, oid, format, target)
	}
	plan.SetNext(c.Codec.PlanScan(types, oid, format, wrappedTarget))
	return plan
}

func registerCodecs(types *pgtype.Map) {
	pgxdecimal.Register(types)
	numericCodec := directScanCodec{Codec: pgxdecimal.NumericCodec{}, tryWrap: pgxdecimal.TryWrapNumericScanPlan}
	types.RegisterType(&pgtype.Type{Name: "numeric", OID: pgtype.NumericOID, Codec: numericCodec})

	pgxuuid.Register(types)
	uuidCodec := directScanCodec{Codec: pgxuuid.UUIDCodec{}, tryWrap: pgxuuid.TryWrapUUIDScanPlan}
	types.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec})

	jsonbCodec := &pgtype.JSONBCodec{Marshal: json.Marshal, Unmarshal: json.Unmarshal}
	types.RegisterType(&pgtype.Type{Name: "jsonb", OID: pgtype.JSONBOID, Codec: jsonbCodec})
}
