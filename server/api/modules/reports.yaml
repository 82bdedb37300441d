openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /reports/vat-purchases:
    get:
      operationId: getVATPurchases
      tags: [reports]
      description: |
        The purchases VAT book. `format=arca` is a ZIP of the two Libro IVA files, in each voucher's own currency.
        The other formats are in pesos, with credit notes negative.
      x-access: [taxes.view, taxes.manage]
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
        - {name: format, in: query, schema: {$ref: '#/components/schemas/VATBookFormat'}}
      responses:
        '200':
          description: The period's invoices by date.
          content:
            application/json: {schema: {$ref: '#/components/schemas/VATBookEntryPage'}}
            application/zip: {schema: {type: string, format: binary}}
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /reports/month-end:
    get:
      operationId: getMonthEnd
      tags: [reports]
      x-access: [taxes.view, taxes.manage]
      parameters:
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
      responses:
        '200':
          description: The period's totals, in pesos.
          content: {application/json: {schema: {$ref: '#/components/schemas/MonthEnd'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /reports/month-end/zip:
    get:
      operationId: exportMonthEnd
      tags: [reports]
      x-access: [taxes.view, taxes.manage]
      parameters:
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
      responses:
        '200':
          description: The VAT book, the Libro IVA and SICORE files, and the perceptions and withholdings.
          content: {application/zip: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /reports/sicore:
    get:
      operationId: exportSicore
      tags: [reports]
      x-access: [taxes.view, taxes.manage]
      parameters:
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
      responses:
        '200':
          description: The income tax withheld from suppliers, in SICORE's layout 9.0.
          content: {application/octet-stream: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /reports/tax-lines:
    get:
      operationId: listTaxLines
      tags: [reports]
      x-access: [taxes.view, taxes.manage]
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
        - {name: source, in: query, required: true, schema: {$ref: '#/components/schemas/TaxLineSource'}}
        - {name: kind, in: query, schema: {$ref: './common.yaml#/components/schemas/WithholdingKind'}}
        - {name: jurisdiction, in: query, schema: {$ref: '#/components/schemas/TaxJurisdiction'}}
      responses:
        '200':
          description: The period's perceptions or withholdings by date.
          content: {application/json: {schema: {$ref: '#/components/schemas/TaxLinePage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /reports/tax-lines/xlsx:
    get:
      operationId: exportTaxLines
      tags: [reports]
      x-access: [taxes.view, taxes.manage]
      parameters:
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
      responses:
        '200':
          description: The totals by kind and jurisdiction, and a sheet for each source.
          content: {application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /reconciliations:
    get:
      operationId: listReconciliations
      tags: [reports]
      x-access: [taxes.view, taxes.manage]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: Imported files, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ReconciliationPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createReconciliation
      tags: [reports]
      description: Imports ARCA's "Mis Comprobantes - Recibidos" as CSV, ZIP or XLSX. It changes no invoice.
      x-access: [taxes.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ReconciliationCreation'}}}
      responses:
        '201':
          description: The reconciliation.
          content: {application/json: {schema: {$ref: '#/components/schemas/Reconciliation'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /reconciliations/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getReconciliation
      tags: [reports]
      x-access: [taxes.view, taxes.manage]
      responses:
        '200':
          description: The reconciliation, with `counts`.
          content: {application/json: {schema: {$ref: '#/components/schemas/Reconciliation'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /reconciliations/{id}/items:
    get:
      operationId: listReconciliationItems
      tags: [reports]
      x-access: [taxes.view, taxes.manage]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - {name: status, in: query, schema: {$ref: '#/components/schemas/ReconciliationStatus'}}
      responses:
        '200':
          description: The file's vouchers compared with today's invoices.
          content: {application/json: {schema: {$ref: '#/components/schemas/ReconciliationItemPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /suppliers/{id}/statement/xlsx:
    get:
      operationId: exportSupplierStatement
      tags: [reports]
      x-access: [suppliers.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: currency, in: query, schema: {$ref: './common.yaml#/components/schemas/Currency'}}
        - $ref: '#/components/parameters/ReportLanguage'
      responses:
        '200':
          description: Every entry that the statement lists.
          content: {application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /customers/{id}/statement/xlsx:
    get:
      operationId: exportCustomerStatement
      tags: [reports]
      x-access: [customers.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: currency, in: query, schema: {$ref: './common.yaml#/components/schemas/Currency'}}
        - $ref: '#/components/parameters/ReportLanguage'
      responses:
        '200':
          description: Every entry that the statement lists.
          content: {application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /reports/cash-movements/xlsx:
    get:
      operationId: exportCashMovements
      tags: [reports]
      x-access: [cash.view, cash.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: register_id, in: query, schema: {type: string, format: uuid}}
        - {name: category_id, in: query, schema: {type: string, format: uuid}}
        - {name: direction, in: query, schema: {$ref: './treasury.yaml#/components/schemas/CashDirection'}}
        - {name: categorized, in: query, schema: {type: boolean}}
        - {name: currency, in: query, schema: {$ref: './common.yaml#/components/schemas/Currency'}}
        - $ref: '#/components/parameters/ReportLanguage'
      responses:
        '200':
          description: Every movement that `GET /cash-movements` lists.
          content: {application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /reports/expenses/xlsx:
    get:
      operationId: exportExpenses
      tags: [reports]
      x-access: [expenses.create, expenses.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: user_id, in: query, schema: {type: string, format: uuid}}
        - {name: status, in: query, schema: {$ref: './expenses.yaml#/components/schemas/ExpenseStatus'}}
        - $ref: '#/components/parameters/ReportLanguage'
      responses:
        '200':
          description: Every expense that `GET /expenses` lists.
          content: {application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /reports/orders/xlsx:
    get:
      operationId: exportOrders
      tags: [reports]
      x-access: [orders.create, orders.view_all, orders.dispatch, deliveries.deliver, deliveries.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - $ref: './sales.yaml#/components/parameters/OrderStatusFilter'
        - $ref: './sales.yaml#/components/parameters/OrderCustomerFilter'
        - $ref: './sales.yaml#/components/parameters/OrderSalespersonFilter'
        - $ref: './sales.yaml#/components/parameters/OrderDriverFilter'
        - $ref: './sales.yaml#/components/parameters/OrderProductFilter'
        - $ref: './sales.yaml#/components/parameters/OrderCurrencyFilter'
        - $ref: './sales.yaml#/components/parameters/OrderDeliveredFilter'
        - $ref: './sales.yaml#/components/parameters/OrderUninvoicedFilter'
        - $ref: './sales.yaml#/components/parameters/OrderDueFromFilter'
        - $ref: './sales.yaml#/components/parameters/OrderDueToFilter'
        - $ref: '#/components/parameters/ReportLanguage'
      responses:
        '200':
          description: Every order that `GET /orders` lists.
          content: {application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  parameters:
    ReportCompany: {name: company_id, in: query, required: true, schema: {type: string, format: uuid}}
    ReportPeriod: {name: period, in: query, required: true, schema: {$ref: './taxes.yaml#/components/schemas/TaxPeriod'}}
    ReportLanguage: {name: language, in: query, schema: {$ref: './spreadsheets.yaml#/components/schemas/SpreadsheetLanguage'}}
  schemas:
    VATBookFormat: {type: string, enum: [json, xlsx, arca], description: JSON when omitted.}
    VATBookRate:
      type: object
      required: [rate, base, amount]
      properties:
        rate: {$ref: './common.yaml#/components/schemas/Percent'}
        base: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    VATBookAmounts:
      type: object
      description: '`without_credit` is the amount of B, C and E vouchers. `net` and `vat` are the sums of `rates`.'
      required: [rates, net, vat, untaxed, exempt, without_credit, perceptions, total]
      properties:
        rates: {type: array, items: {$ref: '#/components/schemas/VATBookRate'}}
        net: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        vat: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        untaxed: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        exempt: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        without_credit: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        perceptions: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        total: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    VATBookEntry:
      type: object
      required: [id, date, kind, reference, supplier_name, supplier_tax_id, lacks_exchange_rate, amounts]
      properties:
        id: {type: string, format: uuid, description: The invoice's id.}
        date: {type: string, format: date}
        kind: {$ref: './invoices.yaml#/components/schemas/InvoiceKind'}
        reference: {type: string}
        supplier_name: {type: string}
        supplier_tax_id: {type: string}
        lacks_exchange_rate: {type: boolean, description: It is in dollars and counts as zero until it has a rate.}
        amounts: {$ref: '#/components/schemas/VATBookAmounts'}
    VATBookEntryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/VATBookEntry'}}
        next_cursor: {type: string, nullable: true}
    TaxLineSource: {type: string, enum: [perception, supplier_withholding, customer_withholding]}
    TaxJurisdiction: {type: integer, minimum: 0, maximum: 924, description: 'A province, from 901, or 0 for none.'}
    TaxLine:
      type: object
      required: [id, record_id, date, reference, certificate_number, party_name, party_tax_id, kind, jurisdiction,
        currency, amount]
      properties:
        id: {type: string}
        record_id: {type: string, format: uuid, description: 'The invoice, payment order or payment.'}
        date: {type: string, format: date}
        reference: {type: string}
        certificate_number: {type: string}
        party_name: {type: string}
        party_tax_id: {type: string}
        kind: {$ref: './common.yaml#/components/schemas/WithholdingKind'}
        jurisdiction: {$ref: '#/components/schemas/TaxJurisdiction'}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        peso_amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    TaxLinePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/TaxLine'}}
        next_cursor: {type: string, nullable: true}
    TaxTotal:
      type: object
      description: '`amount` is in pesos. `unconverted_amount` is the sum, in dollars, of the lines that have no rate.'
      required: [source, kind, jurisdiction, amount, unconverted_amount, unconverted_count]
      properties:
        source: {$ref: '#/components/schemas/TaxLineSource'}
        kind: {$ref: './common.yaml#/components/schemas/WithholdingKind'}
        jurisdiction: {$ref: '#/components/schemas/TaxJurisdiction'}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        unconverted_amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        unconverted_count: {type: integer, description: The lines in dollars that `amount` omits for lack of a rate.}
    MonthEnd:
      type: object
      required: [is_closed, invoice_count, unconverted_invoice_count, purchases, tax_totals, sicore_omitted_orders]
      properties:
        is_closed: {type: boolean}
        invoice_count: {type: integer}
        unconverted_invoice_count: {type: integer}
        purchases: {$ref: '#/components/schemas/VATBookAmounts'}
        sicore_omitted_orders:
          type: array
          description: The numbers of the orders with a VAT withholding, or one of income tax that lacks a regime or a rate.
          items: {type: integer}
        tax_totals: {type: array, items: {$ref: '#/components/schemas/TaxTotal'}}
    ReconciliationCreation:
      type: object
      required: [company_id, file_key]
      properties:
        company_id: {type: string, format: uuid}
        file_key: {type: string, format: uuid}
    Reconciliation:
      type: object
      description: '`date_from` and `date_to` span the whole months of the file''s vouchers.'
      required: [id, company_id, file_name, date_from, date_to, voucher_count, created_at]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        file_name: {type: string}
        date_from: {type: string, format: date}
        date_to: {type: string, format: date}
        voucher_count: {type: integer}
        created_at: {type: string, format: date-time}
        counts: {type: object, description: The items of each status that has any., additionalProperties: {type: integer}}
    ReconciliationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Reconciliation'}}
        next_cursor: {type: string, nullable: true}
    ReconciliationStatus:
      type: string
      description: '`unsupported` is a voucher whose code, currency, number or total no invoice can have.'
      enum: [missing_here, missing_there, different, matched, unsupported]
    ReconciliationDifference: {type: string, enum: [voucher_code, date, total, vat]}
    ReconciliationVoucher:
      type: object
      required: [supplier_name, supplier_tax_id, voucher_code, reference, date, currency, total]
      properties:
        supplier_name: {type: string}
        supplier_tax_id: {type: string}
        voucher_code: {type: integer}
        kind: {$ref: './invoices.yaml#/components/schemas/InvoiceKind'}
        reference: {type: string}
        date: {type: string, format: date}
        currency: {type: string, description: 'ARS, USD, or another currency as the file writes it.'}
        vat: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        total: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    ReconciliationItem:
      type: object
      description: '`reported` is ARCA''s voucher, `recorded` is the invoice, and `prefill` starts a missing invoice.'
      required: [id, status, differences]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/ReconciliationStatus'}
        differences: {type: array, items: {$ref: '#/components/schemas/ReconciliationDifference'}}
        reported: {$ref: '#/components/schemas/ReconciliationVoucher'}
        recorded: {$ref: '#/components/schemas/ReconciliationVoucher'}
        invoice_id: {type: string, format: uuid}
        prefill: {$ref: './invoices.yaml#/components/schemas/InvoiceFields'}
    ReconciliationItemPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ReconciliationItem'}}
        next_cursor: {type: string, nullable: true}
