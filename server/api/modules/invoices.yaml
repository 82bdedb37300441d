openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /invoices:
    get:
      operationId: listInvoices
      tags: [invoices]
      x-access: [invoices.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - {name: supplier_id, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: Invoices, last approved first.
          content: {application/json: {schema: {$ref: '#/components/schemas/InvoicePage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createInvoice
      tags: [invoices]
      description: Manual entry, approved at once. It requires `company_id`.
      x-access: [invoices.approve]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceEntry'}}}
      responses:
        '201':
          description: The invoice.
          content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /invoices/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getInvoice
      tags: [invoices]
      x-access: [invoices.view]
      responses:
        '200':
          description: The invoice.
          content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updateInvoice
      tags: [invoices]
      description: Changes how the invoice enters the VAT book. In a closed period, the answer is 409 `vat_period_closed`.
      x-access: [invoices.approve, taxes.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/InvoiceUpdate'}}}
      responses:
        '200':
          description: The invoice.
          content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /invoices/{id}/void:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: voidInvoice
      tags: [invoices]
      description: While a paid payment order includes the invoice, the answer is 409 `invoice_in_payment_order`.
      x-access: [invoices.void]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The voided invoice.
          content: {application/json: {schema: {$ref: '#/components/schemas/Invoice'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    InvoiceKind: {type: string, enum: [invoice, credit_note, debit_note]}
    InvoiceType: {type: string, enum: [A, B, C, M, E]}
    InvoiceStatus: {type: string, enum: [approved, void]}
    VATLine:
      type: object
      required: [rate, amount]
      properties:
        rate: {$ref: './common.yaml#/components/schemas/Percent'}
        amount: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        base: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
    InvoiceWithholding:
      type: object
      required: [kind, amount]
      properties:
        kind: {$ref: './common.yaml#/components/schemas/WithholdingKind'}
        amount: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        jurisdiction: {type: integer, minimum: 901, maximum: 924, description: The province of a gross-income line.}
    InvoiceFields:
      type: object
      description: What is printed on an invoice. In an extraction, a value that was not found is absent.
      properties:
        supplier_tax_id: {type: string, pattern: '^\d{11}$'}
        supplier_name: {type: string, maxLength: 200}
        recipient_tax_id: {type: string, maxLength: 20}
        kind: {$ref: '#/components/schemas/InvoiceKind'}
        type: {$ref: '#/components/schemas/InvoiceType'}
        voucher_code: {type: integer, minimum: 1, maximum: 999, description: ARCA's code. Derived when omitted.}
        point_of_sale: {type: integer, minimum: 1, maximum: 99999}
        number: {type: integer, minimum: 1, maximum: 99999999}
        date: {type: string, format: date}
        due_date: {type: string, format: date}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        exchange_rate: {$ref: './common.yaml#/components/schemas/ExchangeRate'}
        net: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        untaxed: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        exempt: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        vat_lines: {type: array, maxItems: 20, items: {$ref: '#/components/schemas/VATLine'}}
        withholdings: {type: array, maxItems: 50, items: {$ref: '#/components/schemas/InvoiceWithholding'}}
        rounding: {$ref: './common.yaml#/components/schemas/Money'}
        total: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        cae: {type: string, pattern: '^\d{14}$'}
        cae_due: {type: string, format: date}
    InvoiceEntry:
      description: |
        The parts must add up to `total` within 0.01, or the answer is 422 `total_mismatch`.
        `vat_period` defaults to the first open month from that of `date`.
      required: [supplier_tax_id, type, point_of_sale, number, date, net, total]
      allOf:
        - $ref: '#/components/schemas/InvoiceFields'
        - type: object
          properties:
            company_id: {type: string, format: uuid}
            vat_period: {$ref: './taxes.yaml#/components/schemas/TaxPeriod'}
            version: {$ref: './common.yaml#/components/schemas/Version'}
    InvoiceUpdate:
      type: object
      properties:
        vat_period: {$ref: './taxes.yaml#/components/schemas/TaxPeriod'}
        exchange_rate: {$ref: './common.yaml#/components/schemas/ExchangeRate'}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    Invoice:
      required: [id, company_id, supplier_id, supplier_tax_id, supplier_name, kind, type, voucher_code, point_of_sale,
        number, date, due_date, currency, net, untaxed, exempt, vat_lines, withholdings, rounding, total, open_amount,
        vat_period, status, version]
      allOf:
        - $ref: '#/components/schemas/InvoiceFields'
        - type: object
          properties:
            id: {type: string, format: uuid}
            company_id: {type: string, format: uuid}
            supplier_id: {type: string, format: uuid}
            document_id: {type: string, format: uuid}
            file_key: {type: string, format: uuid}
            open_amount: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
            vat_period: {$ref: './taxes.yaml#/components/schemas/TaxPeriod'}
            status: {$ref: '#/components/schemas/InvoiceStatus'}
            void_reason: {type: string}
            version: {$ref: './common.yaml#/components/schemas/Version'}
    InvoicePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Invoice'}}
        next_cursor: {type: string, nullable: true}
