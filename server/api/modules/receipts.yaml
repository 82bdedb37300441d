openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /receipts:
    get:
      operationId: listReceipts
      tags: [receipts]
      x-access: [receipts.view, receipts.create]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - {name: invoice_id, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: Receipts, last entered first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ReceiptPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createReceipt
      tags: [receipts]
      x-access: [receipts.create]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ReceiptCreation'}}}
      responses:
        '201':
          description: The receipt.
          content: {application/json: {schema: {$ref: '#/components/schemas/Receipt'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /receipts/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getReceipt
      tags: [receipts]
      x-access: [receipts.view, receipts.create]
      responses:
        '200':
          description: The receipt.
          content: {application/json: {schema: {$ref: '#/components/schemas/Receipt'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /receipts/{id}/void:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: voidReceipt
      tags: [receipts]
      x-access: [receipts.void]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The voided receipt, with `warnings`.
          content: {application/json: {schema: {$ref: '#/components/schemas/Receipt'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /suppliers/{id}/receipt-invoices:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: listReceiptInvoices
      tags: [receipts]
      x-access: [receipts.create]
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
      responses:
        '200':
          description: The supplier's approved invoices, without amounts, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ReceiptInvoicePage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    ReceiptLineEntry:
      type: object
      description: '`qty` and `unit_cost` are per presentation.'
      required: [product_id, presentation_id, qty]
      properties:
        product_id: {type: string, format: uuid}
        presentation_id: {type: string, format: uuid}
        qty: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        unit_cost: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
    ReceiptLine:
      type: object
      description: '`presentation_name` and `factor` are as they were when the receipt was posted.'
      required: [product_id, product_name, base_unit, presentation_id, presentation_name, factor, qty]
      properties:
        product_id: {type: string, format: uuid}
        product_name: {type: string}
        base_unit: {type: string}
        presentation_id: {type: string, format: uuid}
        presentation_name: {type: string}
        factor: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        qty: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        unit_cost: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
    Receipt:
      type: object
      required: [id, company_id, number, supplier_id, supplier_name, date, currency, lines, total_cost, note, status, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        number: {type: integer}
        supplier_id: {type: string, format: uuid}
        supplier_name: {type: string}
        invoice_id: {type: string, format: uuid}
        invoice_number: {type: string}
        date: {type: string, format: date}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        lines: {type: array, items: {$ref: '#/components/schemas/ReceiptLine'}}
        total_cost: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        note: {type: string}
        status: {type: string, enum: [posted, void]}
        void_reason: {type: string}
        version: {$ref: './common.yaml#/components/schemas/Version'}
        warnings: {$ref: './catalog.yaml#/components/schemas/StockWarnings'}
    ReceiptPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Receipt'}}
        next_cursor: {type: string, nullable: true}
    ReceiptCreation:
      type: object
      description: '`currency` is that of the costs: by default the invoice''s, or ARS.'
      required: [supplier_id, lines]
      properties:
        supplier_id: {type: string, format: uuid}
        invoice_id: {type: string, format: uuid}
        date: {type: string, format: date}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        note: {$ref: './common.yaml#/components/schemas/Note'}
        lines: {type: array, minItems: 1, maxItems: 500, items: {$ref: '#/components/schemas/ReceiptLineEntry'}}
    ReceiptInvoice:
      type: object
      required: [id, number, date, currency]
      properties:
        id: {type: string, format: uuid}
        number: {type: string}
        date: {type: string, format: date}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
    ReceiptInvoicePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ReceiptInvoice'}}
        next_cursor: {type: string, nullable: true}
