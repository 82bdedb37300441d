version: '2'
overrides:
  go:
    overrides:
      - {db_type: uuid, go_type: github.com/google/uuid.UUID}
      - {db_type: uuid, nullable: true, go_type: {import: github.com/google/uuid, type: UUID, pointer: true}}
      - {db_type: pg_catalog.int4, go_type: int}
      - {db_type: pg_catalog.int4, nullable: true, go_type: {type: int, pointer: true}}
      - {db_type: pg_catalog.numeric, go_type: github.com/shopspring/decimal.Decimal}
      - {db_type: pg_catalog.numeric, nullable: true, go_type: {import: github.com/shopspring/decimal, type: Decimal, pointer: true}}
      - {db_type: date, go_type: hornero/internal/platform/calendar.Date}
      - {db_type: date, nullable: true, go_type: {import: hornero/internal/platform/calendar, type: Date, pointer: true}}
      - {db_type: timestamptz, go_type: time.Time}
      - {db_type: timestamptz, nullable: true, go_type: {import: time, type: Time, pointer: true}}
      - {db_type: pg_catalog.interval, go_type: time.Duration}
      - {column: roles.permissions, go_type: {import: hornero/api/commonapi, type: Permission, slice: true}}
      - {column: invoices.vat_lines, go_type: {import: hornero/api/invoicesapi, type: VATLine, slice: true}}
      - {column: invoices.withholdings, go_type: {import: hornero/api/invoicesapi, type: InvoiceWithholding, slice: true}}
      - {column: documents.extraction, go_type: {import: hornero/api/invoicesapi, type: InvoiceFields, pointer: true}}
      - {column: documents.confidence, go_type: {import: hornero/api/documentsapi, type: Confidence, pointer: true}}
      - {column: document_readings.provenance, go_type: hornero/api/documentsapi.Provenance}
      - {column: document_readings.trace, go_type: hornero/internal/extraction/fields.Trace}
      - {column: supplier_profiles.profile, go_type: {import: hornero/internal/extraction/fields, type: Profile, pointer: true}}
      - {column: documents.summary, go_type: {import: hornero/api/documentsapi, type: DocumentSummary, pointer: true}}
      - {column: channels.kind, go_type: hornero/api/channelsapi.ChannelKind}
      - {column: channels.settings, go_type: hornero/api/channelsapi.ChannelSettings}
      - {column: channels.last_error, go_type: {import: hornero/api/channelsapi, type: ChannelError, pointer: true}}
      - {column: payments.withholdings, go_type: {import: hornero/api/salesapi, type: PaymentWithholding, slice: true}}
      - {column: payments.check_details, go_type: {import: hornero/api/salesapi, type: PaymentCheck, pointer: true}}
      - {column: last_orders.lines, go_type: {import: hornero/api/salesapi, type: OrderLineEntry, slice: true}}
      - {column: withholding_regimes.scale, go_type: {import: hornero/api/taxesapi, type: WithholdingBracket, slice: true}}
      - {column: payment_orders.income_tax_overrides, go_type: {import: hornero/api/taxesapi, type: IncomeTaxOverrides, pointer: true}}
      - {column: payment_orders.income_tax_calculation, go_type: {import: hornero/api/taxesapi, type: IncomeTaxCalculation, pointer: true}}
      - {column: booked_invoices.vat_lines, go_type: {import: hornero/api/invoicesapi, type: VATLine, slice: true}}
      - {column: booked_invoices.withholdings, go_type: {import: hornero/api/invoicesapi, type: InvoiceWithholding, slice: true}}
      - {column: reconciliation_rows.voucher, go_type: {import: hornero/api/reportsapi, type: ReconciliationVoucher, pointer: true}}
      - {column: reconciliation_rows.prefill, go_type: {import: hornero/api/invoicesapi, type: InvoiceFields, pointer: true}}
sql:
  - &package
    engine: postgresql
    schema: migrations
    queries: internal/audit/queries.sql
    gen:
      go: &go
        out: internal/audit/db
        package: db
        sql_package: pgx/v5
        omit_unused_structs: true
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        initialisms: [id, ars, usd, cae, vat, sku, url, qr]
        rename: {ids: IDs, company_ids: CompanyIDs, owner_ids: OwnerIDs, candidate_company_ids: CandidateCompanyIDs,
          product_ids: ProductIDs, presentation_ids: PresentationIDs, reversed_ids: ReversedIDs, skus: SKUs,
          updated_product_ids: UpdatedProductIDs, ingredient_ids: IngredientIDs, party_ids: PartyIDs,
          invoice_ids: InvoiceIDs, user_ids: UserIDs, register_ids: RegisterIDs}
  - {<<: *package, queries: internal/auth/queries.sql, gen: {go: {<<: *go, out: internal/auth/db}}}
  - {<<: *package, queries: internal/command/queries.sql, gen: {go: {<<: *go, out: internal/command/db}}}
  - {<<: *package, queries: internal/documents/queries.sql, gen: {go: {<<: *go, out: internal/documents/db}}}
  - {<<: *package, queries: internal/files/queries.sql, gen: {go: {<<: *go, out: internal/files/db}}}
  - {<<: *package, queries: internal/invoices/queries.sql, gen: {go: {<<: *go, out: internal/invoices/db}}}
  - {<<: *package, queries: internal/ledger/account/queries.sql, gen: {go: {<<: *go, out: internal/ledger/account/db}}}
  - {<<: *package, queries: internal/notifications/queries.sql, gen: {go: {<<: *go, out: internal/notifications/db}}}
  - {<<: *package, queries: internal/organizations/queries.sql, gen: {go: {<<: *go, out: internal/organizations/db}}}
  # A party's row is wide, and a growing slice of values would copy a page of them twice over.
  - {<<: *package, queries: internal/parties/queries.sql,
    gen: {go: {<<: *go, out: internal/parties/db, emit_result_struct_pointers: true}}}
  - {<<: *package, queries: internal/platform/jobs/queries.sql, gen: {go: {<<: *go, out: internal/platform/jobs/db}}}
  - {<<: *package, queries: internal/expenses/queries.sql, gen: {go: {<<: *go, out: internal/expenses/db}}}
  - {<<: *package, queries: internal/ledger/cash/queries.sql, gen: {go: {<<: *go, out: internal/ledger/cash/db}}}
  - {<<: *package, queries: internal/payables/queries.sql, gen: {go: {<<: *go, out: internal/payables/db}}}
  - {<<: *package, queries: internal/treasury/queries.sql, gen: {go: {<<: *go, out: internal/treasury/db}}}
  - {<<: *package, queries: internal/catalog/queries.sql, gen: {go: {<<: *go, out: internal/catalog/db}}}
  - {<<: *package, queries: internal/ledger/stock/queries.sql, gen: {go: {<<: *go, out: internal/ledger/stock/db}}}
  - {<<: *package, queries: internal/production/queries.sql, gen: {go: {<<: *go, out: internal/production/db}}}
  - {<<: *package, queries: internal/receipts/queries.sql, gen: {go: {<<: *go, out: internal/receipts/db}}}
  - {<<: *package, queries: internal/intake/queries.sql, gen: {go: {<<: *go, out: internal/intake/db}}}
  - {<<: *package, queries: internal/sales/queries.sql, gen: {go: {<<: *go, out: internal/sales/db}}}
  - {<<: *package, queries: internal/taxes/queries.sql, gen: {go: {<<: *go, out: internal/taxes/db}}}
  - {<<: *package, queries: internal/reports/queries.sql, gen: {go: {<<: *go, out: internal/reports/db}}}
  - {<<: *package, queries: internal/hr/queries.sql, gen: {go: {<<: *go, out: internal/hr/db}}}
  - {<<: *package, queries: internal/hr/paystubs/queries.sql, gen: {go: {<<: *go, out: internal/hr/paystubs/db}}}
  - {<<: *package, queries: internal/dashboard/queries.sql, gen: {go: {<<: *go, out: internal/dashboard/db}}}
