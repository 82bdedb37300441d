openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /payment-orders:
    get:
      operationId: listPaymentOrders
      tags: [payables]
      x-access: [payment_orders.view, payment_orders.prepare, payment_orders.approve, payment_orders.pay, payment_orders.void]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - {name: status, in: query, schema: {$ref: '#/components/schemas/PaymentOrderStatus'}}
        - {name: supplier_id, in: query, schema: {type: string, format: uuid}}
        - {name: invoice_id, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: Payment orders, last prepared first.
          content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrderPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createPaymentOrder
      tags: [payables]
      x-access: [payment_orders.prepare]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrderCreation'}}}
      responses:
        '201':
          description: The draft.
          content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrder'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payment-orders/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getPaymentOrder
      tags: [payables]
      x-access: [payment_orders.view, payment_orders.prepare, payment_orders.approve, payment_orders.pay, payment_orders.void]
      responses:
        '200':
          description: The payment order.
          content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrder'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updatePaymentOrder
      tags: [payables]
      description: An omitted field keeps its value, but a stored amount is required when the request changes its currency.
      x-access: [payment_orders.prepare]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrderUpdate'}}}
      responses:
        '200':
          description: The draft.
          content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrder'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    delete:
      operationId: deletePaymentOrder
      tags: [payables]
      x-access: [payment_orders.prepare]
      responses:
        '204': {description: The caller's own draft is deleted.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payment-orders/{id}/approve:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: approvePaymentOrder
      tags: [payables]
      x-access: [payment_orders.approve]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ActionRequest'}}}
      responses:
        '200':
          description: The approved order.
          content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrder'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payment-orders/{id}/pay:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: payPaymentOrder
      tags: [payables]
      description: |
        Takes `net_paid` from the register, and credits the supplier with it and with each withholding.
        If the RG 830 withholding has changed, the answer is 409 `withholding_changed` with `amount` and `net_paid` in
        `details`. Repeating the request with that `income_tax_amount` accepts it.
      x-access: [payment_orders.pay]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrderPayment'}}}
      responses:
        '200':
          description: The paid order.
          content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrder'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payment-orders/{id}/void:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: voidPaymentOrder
      tags: [payables]
      x-access: [payment_orders.void]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The voided order.
          content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrder'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payment-orders/{id}/pdf:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getPaymentOrderPdf
      tags: [payables]
      x-access: [payment_orders.view, payment_orders.prepare, payment_orders.approve, payment_orders.pay, payment_orders.void]
      responses:
        '200':
          description: The printed order.
          content: {application/pdf: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payment-order-counts:
    get:
      operationId: countPaymentOrders
      tags: [payables]
      x-access: [payment_orders.view, payment_orders.prepare, payment_orders.approve, payment_orders.pay, payment_orders.void]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
      responses:
        '200':
          description: The orders that wait for an approval or a payment.
          content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrderCounts'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /open-invoices:
    get:
      operationId: listOpenInvoices
      tags: [payables]
      description: '`date_from` and `date_to` bound the due date.'
      x-access: [payment_orders.view, payment_orders.prepare, payment_orders.approve, payment_orders.pay, payment_orders.void]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: supplier_id, in: query, schema: {type: string, format: uuid}}
        - {name: debts_only, in: query, description: Leaves out credit notes., schema: {type: boolean}}
        - {name: currency, in: query, schema: {$ref: './common.yaml#/components/schemas/Currency'}}
      responses:
        '200':
          description: Invoices and notes with an open amount, earliest due date first.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayableInvoicePage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /open-invoice-totals:
    get:
      operationId: getOpenInvoiceTotals
      tags: [payables]
      description: '`date_from` and `date_to` bound the due date.'
      x-access: [payment_orders.view, payment_orders.prepare, payment_orders.approve, payment_orders.pay, payment_orders.void]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
      responses:
        '200':
          description: The open amounts.
          content: {application/json: {schema: {$ref: '#/components/schemas/OpenInvoiceTotals'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /suppliers/{id}/credit:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getSupplierCredit
      tags: [payables]
      x-access: [payment_orders.prepare]
      responses:
        '200':
          description: What was paid or credited on account and can still be applied to invoices.
          content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/Balances'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payment-orders/{id}/withholdings/{withholding_id}/pdf:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
      - {name: withholding_id, in: path, required: true, schema: {type: string, format: uuid}}
    get:
      operationId: getWithholdingCertificatePDF
      tags: [payables]
      x-access: [payment_orders.view, payment_orders.prepare, payment_orders.approve, payment_orders.pay, payment_orders.void]
      responses:
        '200':
          description: The numbered record of a withholding of an order that was paid.
          content: {application/pdf: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /income-tax-previews:
    post:
      operationId: previewIncomeTax
      tags: [payables]
      x-access: [payment_orders.prepare]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PaymentOrderCreation'}}}
      responses:
        '200':
          description: The RG 830 withholding that this order would get today. Nothing is saved.
          content: {application/json: {schema: {$ref: '#/components/schemas/IncomeTaxPreview'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    PaymentOrderStatus: {type: string, enum: [draft, approved, paid, void]}
    PayableInvoice:
      type: object
      required: [id, company_id, supplier_id, supplier_name, kind, reference, date, due_date, currency, net, total,
        open_amount]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        supplier_id: {type: string, format: uuid}
        supplier_name: {type: string}
        kind: {$ref: './invoices.yaml#/components/schemas/InvoiceKind'}
        reference: {type: string, description: The letter and number.}
        date: {type: string, format: date}
        due_date: {type: string, format: date}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        net: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        total: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        open_amount: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
    PayableInvoicePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PayableInvoice'}}
        next_cursor: {type: string, nullable: true}
    OpenInvoiceTotals:
      type: object
      required: [overdue, upcoming, credit_notes]
      properties:
        overdue: {$ref: './common.yaml#/components/schemas/Balances'}
        upcoming: {$ref: './common.yaml#/components/schemas/Balances'}
        credit_notes: {$ref: './common.yaml#/components/schemas/Balances'}
    PaymentOrderLine:
      type: object
      required: [invoice, amount]
      properties:
        invoice: {$ref: '#/components/schemas/PayableInvoice'}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
    PartialInvoiceAmount:
      type: object
      required: [invoice_id, amount]
      properties:
        invoice_id: {type: string, format: uuid}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
    PaymentOrderWithholdingEntry:
      type: object
      description: Either `base` and `rate`, or `amount`, in the register's currency.
      required: [kind]
      properties:
        kind: {$ref: './common.yaml#/components/schemas/WithholdingKind'}
        base: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        rate: {$ref: './common.yaml#/components/schemas/Percent'}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
    PaymentOrderWithholding:
      type: object
      required: [id, kind, amount, is_calculated]
      properties:
        id: {type: string, format: uuid}
        is_calculated: {type: boolean, description: The server added it under RG 830.}
        certificate_number: {type: integer, description: Assigned at payment.}
        kind: {$ref: './common.yaml#/components/schemas/WithholdingKind'}
        base: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        rate: {$ref: './common.yaml#/components/schemas/Percent'}
        amount: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
    PaymentOrderFields:
      type: object
      description: |
        `on_account` is paid besides the invoices, and `credit_applied` uses what earlier orders paid on account.
        Both are in the order's currency: that of its invoices or, with none, `currency` or else the register's.
        `exchange_rate`, in pesos per dollar, is required to pay dollars from a register in pesos.
        A withholding agent's order gets the RG 830 withholding unless `withholdings` has one of kind `income_tax`;
        from a register in dollars it requires `tax_exchange_rate`, in pesos per dollar.
      properties:
        register_id: {type: string, format: uuid}
        invoice_ids: {type: array, maxItems: 500, items: {type: string, format: uuid}}
        partial_amounts:
          type: array
          description: An invoice of `invoice_ids` that is not listed here is paid its whole open amount.
          maxItems: 500
          items: {$ref: '#/components/schemas/PartialInvoiceAmount'}
        on_account: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        credit_applied: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        exchange_rate: {$ref: './common.yaml#/components/schemas/ExchangeRate'}
        withholdings: {type: array, maxItems: 50, items: {$ref: '#/components/schemas/PaymentOrderWithholdingEntry'}}
        tax_exchange_rate: {$ref: './common.yaml#/components/schemas/ExchangeRate'}
        income_tax_overrides: {$ref: './taxes.yaml#/components/schemas/IncomeTaxOverrides'}
        note: {$ref: './common.yaml#/components/schemas/Note'}
    PaymentOrderCreation:
      required: [supplier_id, register_id]
      allOf:
        - $ref: '#/components/schemas/PaymentOrderFields'
        - type: object
          properties:
            supplier_id: {type: string, format: uuid}
    PaymentOrderUpdate:
      allOf:
        - $ref: '#/components/schemas/PaymentOrderFields'
        - type: object
          properties:
            version: {$ref: './common.yaml#/components/schemas/Version'}
    PaymentOrderPayment:
      type: object
      properties:
        date: {type: string, format: date, description: Today when omitted.}
        income_tax_amount: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    PaymentOrder:
      type: object
      description: |
        `total`, in `currency`, is what the supplier's account is credited with. `gross_amount` is that total in
        `register_currency`, and `net_paid` is `gross_amount` less the withholdings.
      required: [id, company_id, number, date, supplier_id, supplier_name, supplier_tax_id, register_id, register_name,
        register_currency, currency, invoice_ids, lines, on_account, credit_applied, total, gross_amount, withholdings,
        net_paid, note, status, created_by, created_by_name, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        number: {type: integer}
        date: {type: string, format: date, description: The day on which it was prepared.}
        supplier_id: {type: string, format: uuid}
        supplier_name: {type: string}
        supplier_tax_id: {type: string}
        register_id: {type: string, format: uuid}
        register_name: {type: string}
        register_currency: {$ref: './common.yaml#/components/schemas/Currency'}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        exchange_rate: {$ref: './common.yaml#/components/schemas/ExchangeRate'}
        invoice_ids: {type: array, items: {type: string, format: uuid}}
        lines: {type: array, items: {$ref: '#/components/schemas/PaymentOrderLine'}}
        on_account: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        credit_applied: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        total: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        gross_amount: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        withholdings: {type: array, items: {$ref: '#/components/schemas/PaymentOrderWithholding'}}
        tax_exchange_rate: {$ref: './common.yaml#/components/schemas/ExchangeRate'}
        income_tax_overrides: {$ref: './taxes.yaml#/components/schemas/IncomeTaxOverrides'}
        income_tax_calculation: {$ref: './taxes.yaml#/components/schemas/IncomeTaxCalculation'}
        net_paid: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        note: {type: string}
        status: {$ref: '#/components/schemas/PaymentOrderStatus'}
        created_by: {type: string, format: uuid}
        created_by_name: {type: string}
        approved_by_name: {type: string}
        paid_by_name: {type: string}
        paid_on: {type: string, format: date}
        void_reason: {type: string}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    IncomeTaxPreview:
      type: object
      description: '`amount` is in the register''s currency. `calculation` is absent unless the company is a withholding agent.'
      required: [amount]
      properties:
        calculation: {$ref: './taxes.yaml#/components/schemas/IncomeTaxCalculation'}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    PaymentOrderPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PaymentOrder'}}
        next_cursor: {type: string, nullable: true}
    PaymentOrderCounts:
      type: object
      required: [draft, approved]
      properties:
        draft: {type: integer}
        approved: {type: integer}
