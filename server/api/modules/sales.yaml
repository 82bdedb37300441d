openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /orders:
    get:
      operationId: listOrders
      tags: [sales]
      x-access: [orders.create, orders.view_all, orders.dispatch, deliveries.deliver, deliveries.view_all]
      description: '`search` matches the name or tax ID of the customer, or the exact order number.'
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - $ref: '#/components/parameters/OrderStatusFilter'
        - $ref: '#/components/parameters/OrderCustomerFilter'
        - $ref: '#/components/parameters/OrderSalespersonFilter'
        - $ref: '#/components/parameters/OrderDriverFilter'
        - $ref: '#/components/parameters/OrderProductFilter'
        - $ref: '#/components/parameters/OrderCurrencyFilter'
        - $ref: '#/components/parameters/OrderDeliveredFilter'
        - $ref: '#/components/parameters/OrderUninvoicedFilter'
        - $ref: '#/components/parameters/OrderDueFromFilter'
        - $ref: '#/components/parameters/OrderDueToFilter'
      responses:
        '200':
          description: Orders by `date`, latest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/OrderSummaryPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createOrder
      tags: [sales]
      x-access: [orders.create]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/OrderCreation'}}}
      responses:
        '201':
          description: The order.
          content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /order-totals:
    get:
      operationId: getOrderTotals
      tags: [sales]
      x-access: [orders.create, orders.view_all, orders.dispatch, deliveries.deliver, deliveries.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - $ref: '#/components/parameters/OrderStatusFilter'
        - $ref: '#/components/parameters/OrderCustomerFilter'
        - $ref: '#/components/parameters/OrderSalespersonFilter'
        - $ref: '#/components/parameters/OrderDriverFilter'
        - $ref: '#/components/parameters/OrderProductFilter'
        - $ref: '#/components/parameters/OrderCurrencyFilter'
        - $ref: '#/components/parameters/OrderDeliveredFilter'
        - $ref: '#/components/parameters/OrderUninvoicedFilter'
        - $ref: '#/components/parameters/OrderDueFromFilter'
        - $ref: '#/components/parameters/OrderDueToFilter'
      responses:
        '200':
          description: The sums of the orders that `GET /orders` lists with the same filters.
          content: {application/json: {schema: {$ref: '#/components/schemas/OrderTotals'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /orders/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getOrder
      tags: [sales]
      x-access: [orders.create, orders.view_all, orders.dispatch, deliveries.deliver, deliveries.view_all]
      responses:
        '200':
          description: The order.
          content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updateOrder
      tags: [sales]
      x-access: [orders.create]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/OrderUpdate'}}}
      responses:
        '200':
          description: The edited draft.
          content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    delete:
      operationId: deleteOrder
      tags: [sales]
      x-access: [orders.create]
      responses:
        '204': {description: The draft was deleted by its author.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /orders/{id}/pdf:
    get:
      operationId: getOrderPdf
      tags: [sales]
      x-access: [orders.create, orders.view_all, orders.dispatch, deliveries.deliver, deliveries.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      responses:
        '200':
          description: The printed order or, once dispatched, its delivery note.
          content: {application/pdf: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /orders/{id}/confirm:
    post:
      operationId: confirmOrder
      tags: [sales]
      x-access: [orders.create, orders.dispatch]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ActionRequest'}}}
      responses:
        '200':
          description: The confirmed order.
          content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /orders/{id}/reopen:
    post:
      operationId: reopenOrder
      tags: [sales]
      x-access: [orders.create, orders.dispatch]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ActionRequest'}}}
      responses:
        '200':
          description: The order as a draft again. Its deposits are released.
          content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /orders/{id}/dispatch:
    post:
      operationId: dispatchOrder
      tags: [sales]
      x-access: [orders.dispatch]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/OrderDispatch'}}}
      responses:
        '200':
          description: The order with its driver.
          content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /orders/{id}/deliver:
    post:
      operationId: deliverOrder
      tags: [sales]
      x-access: [deliveries.deliver, orders.dispatch]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/OrderDelivery'}}}
      responses:
        '200':
          description: The delivered order. A confirmed one is delivered as a pickup.
          content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /orders/{id}/return:
    post:
      operationId: returnOrder
      tags: [sales]
      x-access: [deliveries.deliver, orders.dispatch]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The order that was not delivered, confirmed again.
          content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /orders/{id}/cancel:
    post:
      operationId: cancelOrder
      tags: [sales]
      x-access: [orders.create, orders.dispatch, orders.void]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/OrderCancellation'}}}
      responses:
        '200':
          description: The cancelled order. Its deposits are released.
          content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /orders/{id}/record-invoice:
    post:
      operationId: recordOrderInvoice
      tags: [sales]
      x-access: [orders.create, orders.dispatch]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/OrderInvoice'}}}
      responses:
        '200':
          description: The order with its invoice number.
          content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /orders/{id}/void:
    post:
      operationId: voidOrder
      tags: [sales]
      x-access: [orders.void]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The order whose delivery was reversed.
          content: {application/json: {schema: {$ref: '#/components/schemas/Order'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /order-dispatches:
    post:
      operationId: dispatchOrders
      tags: [sales]
      x-access: [orders.dispatch]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/OrderBatchDispatch'}}}
      responses:
        '204': {description: Every order was dispatched. On an error none is.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /last-orders:
    get:
      operationId: listLastOrders
      tags: [sales]
      x-access: [orders.create]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/ChangedSince'
      responses:
        '200':
          description: For each customer, the quantities of the last order confirmed for the caller as salesperson.
          content: {application/json: {schema: {$ref: '#/components/schemas/LastOrderPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /drivers:
    get:
      operationId: listDrivers
      tags: [sales]
      x-access: [orders.dispatch, deliveries.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
      responses:
        '200':
          description: The active users with `deliveries.deliver`, by name.
          content: {application/json: {schema: {$ref: '#/components/schemas/DriverPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /deliveries:
    get:
      operationId: listDeliveries
      tags: [sales]
      x-access: [deliveries.deliver, deliveries.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: The orders out for delivery, with their lines. Without `deliveries.view_all`, only the caller's.
          content: {application/json: {schema: {$ref: '#/components/schemas/OrderPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /customers/{id}/open-orders:
    get:
      operationId: listOpenOrders
      tags: [sales]
      x-access: [payments.collect]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
      responses:
        '200':
          description: The orders of the customer that the caller can collect.
          content: {application/json: {schema: {$ref: '#/components/schemas/OrderSummaryPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payments:
    get:
      operationId: listPayments
      tags: [sales]
      x-access: [payments.collect, payments.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: customer_id, in: query, schema: {type: string, format: uuid}}
        - {name: user_id, in: query, description: The collector., schema: {type: string, format: uuid}}
      responses:
        '200':
          description: Payments by date, latest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/PaymentPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createPayment
      tags: [sales]
      x-access: [payments.collect]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PaymentCreation'}}}
      responses:
        '201':
          description: The payment.
          content: {application/json: {schema: {$ref: '#/components/schemas/Payment'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payment-totals:
    get:
      operationId: getPaymentTotals
      tags: [sales]
      x-access: [payments.collect, payments.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - {name: date, in: query, description: Today when omitted., schema: {type: string, format: date}}
        - {name: user_id, in: query, description: The collector., schema: {type: string, format: uuid}}
      responses:
        '200':
          description: What entered the registers on one day.
          content: {application/json: {schema: {$ref: '#/components/schemas/PaymentTotals'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payments/{id}:
    get:
      operationId: getPayment
      tags: [sales]
      x-access: [payments.collect, payments.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      responses:
        '200':
          description: The payment.
          content: {application/json: {schema: {$ref: '#/components/schemas/Payment'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payments/{id}/pdf:
    get:
      operationId: getPaymentPdf
      tags: [sales]
      x-access: [payments.collect, payments.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      responses:
        '200':
          description: The printed receipt.
          content: {application/pdf: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /payments/{id}/void:
    post:
      operationId: voidPayment
      tags: [sales]
      x-access: [payments.void]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The voided payment.
          content: {application/json: {schema: {$ref: '#/components/schemas/Payment'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  parameters:
    OrderStatusFilter:
      name: status
      in: query
      schema: {$ref: '#/components/schemas/OrderStatus'}
    OrderCustomerFilter:
      name: customer_id
      in: query
      schema: {type: string, format: uuid}
    OrderSalespersonFilter:
      name: salesperson_id
      in: query
      schema: {type: string, format: uuid}
    OrderDriverFilter:
      name: driver_id
      in: query
      schema: {type: string, format: uuid}
    OrderProductFilter:
      name: product_id
      in: query
      schema: {type: string, format: uuid}
    OrderCurrencyFilter:
      name: currency
      in: query
      schema: {$ref: './common.yaml#/components/schemas/Currency'}
    OrderDeliveredFilter:
      name: delivered
      in: query
      description: Only the delivered and the collected orders.
      schema: {type: boolean}
    OrderUninvoicedFilter:
      name: uninvoiced
      in: query
      description: Only the orders from confirmed to collected that have no invoice number.
      schema: {type: boolean}
    OrderDueFromFilter:
      name: due_from
      in: query
      description: Only the unpaid orders due on or after this date.
      schema: {type: string, format: date}
    OrderDueToFilter:
      name: due_to
      in: query
      description: Only the unpaid orders due on or before this date.
      schema: {type: string, format: date}
  schemas:
    OrderStatus: {type: string, enum: [draft, confirmed, out_for_delivery, delivered, collected, cancelled, void]}
    OrderSummary:
      type: object
      required: [id, company_id, number, date, delivery_date, customer_id, customer_name, salesperson_id,
        salesperson_name, status, currency, total, paid_amount, open_amount, invoice_number, has_superseded_price, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        number: {type: integer}
        date: {type: string, format: date, description: 'The day of the delivery: planned, and then actual. Date filters use it.'}
        delivery_date: {type: string, format: date}
        due_date: {type: string, format: date}
        customer_id: {type: string, format: uuid}
        customer_name: {type: string}
        salesperson_id: {type: string, format: uuid}
        salesperson_name: {type: string}
        driver_id: {type: string, format: uuid}
        driver_name: {type: string}
        status: {$ref: '#/components/schemas/OrderStatus'}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        total: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        paid_amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        open_amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        product_amount: {type: string, format: money, description: The part of `total` that a `product_id` filter selects.}
        invoice_number: {type: string}
        has_superseded_price: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    OrderSummaryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/OrderSummary'}}
        next_cursor: {type: string, nullable: true}
    Order:
      description: '`total` is the ordered amount until delivery, and the delivered amount from then on.'
      allOf:
        - {$ref: '#/components/schemas/OrderSummary'}
        - type: object
          required: [customer_address, customer_phone, price_list_id, price_list_name, includes_vat, discount_percent,
            note, created_by, created_by_name, created_at, lines, timeline, allocations]
          properties:
            customer_tax_id: {$ref: './common.yaml#/components/schemas/TaxID'}
            customer_address: {type: string}
            customer_phone: {type: string}
            price_list_id: {type: string, format: uuid}
            price_list_name: {type: string}
            includes_vat: {type: boolean}
            discount_percent: {$ref: './common.yaml#/components/schemas/Percent'}
            note: {type: string}
            delivered_on: {type: string, format: date}
            delivery_photo_key: {type: string, format: uuid}
            created_by: {type: string, format: uuid}
            created_by_name: {type: string}
            created_at: {type: string, format: date-time}
            lines: {type: array, items: {$ref: '#/components/schemas/OrderLine'}}
            timeline: {type: array, items: {$ref: '#/components/schemas/OrderEvent'}}
            allocations: {type: array, items: {$ref: '#/components/schemas/OrderAllocation'}}
            warnings: {type: array, items: {$ref: './catalog.yaml#/components/schemas/StockWarning'}}
    OrderPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Order'}}
        next_cursor: {type: string, nullable: true}
    OrderPriceKind:
      type: string
      description: The list's price when the line was added, an earlier price of the list, or any other.
      enum: [list, superseded, manual]
    OrderLine:
      type: object
      description: '`amount` includes the discount and VAT. Once delivered, it is that of `delivered_qty`.'
      required: [product_id, product_name, base_unit, presentation_id, presentation_name, factor, qty, unit_price,
        price_kind, vat_rate, amount]
      properties:
        product_id: {type: string, format: uuid}
        product_name: {type: string}
        base_unit: {type: string}
        presentation_id: {type: string, format: uuid}
        presentation_name: {type: string}
        factor: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        qty: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        delivered_qty: {$ref: './common.yaml#/components/schemas/NonNegativeQuantity'}
        unit_price: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        price_kind: {$ref: '#/components/schemas/OrderPriceKind'}
        vat_rate: {$ref: './common.yaml#/components/schemas/Percent'}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    OrderEvent:
      type: object
      required: [status, at, user_name]
      properties:
        status: {$ref: '#/components/schemas/OrderStatus'}
        at: {type: string, format: date-time}
        user_name: {type: string}
        driver_name: {type: string}
        reason: {type: string}
    OrderAllocation:
      type: object
      description: Without a payment, it is credit from an opening balance or an adjustment.
      required: [amount]
      properties:
        payment_id: {type: string, format: uuid}
        payment_number: {type: integer}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    OrderLineEntry:
      type: object
      description: A `unit_price` that the list never had needs `orders.override_price`.
      required: [presentation_id, qty]
      properties:
        presentation_id: {type: string, format: uuid}
        qty: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        unit_price: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
    OrderLineEntries:
      type: array
      description: Entries of one presentation become one line.
      minItems: 1
      maxItems: 500
      items: {$ref: '#/components/schemas/OrderLineEntry'}
    OrderCreation:
      type: object
      required: [customer_id, price_list_id, delivery_date, lines]
      properties:
        customer_id: {type: string, format: uuid}
        price_list_id: {type: string, format: uuid}
        delivery_date: {type: string, format: date}
        lines: {$ref: '#/components/schemas/OrderLineEntries'}
        salesperson_id: {type: string, format: uuid, description: The caller when omitted. Another needs `orders.view_all`.}
        note: {$ref: './common.yaml#/components/schemas/Note'}
        confirm: {type: boolean, description: Confirms the order in the same request.}
    OrderUpdate:
      type: object
      properties:
        customer_id: {type: string, format: uuid, description: It cannot change.}
        price_list_id: {type: string, format: uuid, description: Another list prices every line again.}
        delivery_date: {type: string, format: date}
        lines: {$ref: '#/components/schemas/OrderLineEntries'}
        salesperson_id: {type: string, format: uuid}
        note: {$ref: './common.yaml#/components/schemas/Note'}
        confirm: {type: boolean, description: Confirms the order in the same request.}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    LastOrder:
      type: object
      required: [customer_id, company_id, lines]
      properties:
        customer_id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        lines: {$ref: '#/components/schemas/OrderLineEntries'}
    LastOrderPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LastOrder'}}
        next_cursor: {type: string, nullable: true}
    OrderDispatch:
      type: object
      required: [driver_id]
      properties:
        driver_id: {type: string, format: uuid}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    OrderVersion:
      type: object
      required: [id]
      properties:
        id: {type: string, format: uuid}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    OrderBatchDispatch:
      type: object
      required: [driver_id, orders]
      properties:
        driver_id: {type: string, format: uuid}
        orders: {type: array, minItems: 1, maxItems: 500, items: {$ref: '#/components/schemas/OrderVersion'}}
    DeliveredLine:
      type: object
      required: [presentation_id, qty]
      properties:
        presentation_id: {type: string, format: uuid}
        qty: {$ref: './common.yaml#/components/schemas/NonNegativeQuantity'}
    OrderDelivery:
      type: object
      properties:
        date: {type: string, format: date, description: Today when omitted.}
        lines:
          type: array
          description: A line that is not listed is delivered whole.
          maxItems: 500
          items: {$ref: '#/components/schemas/DeliveredLine'}
        delivery_photo_key: {type: string, format: uuid}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    OrderCancellation:
      type: object
      properties:
        reason: {$ref: './common.yaml#/components/schemas/Reason'}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    OrderInvoice:
      type: object
      required: [invoice_number]
      properties:
        invoice_number: {type: string, maxLength: 50, description: The fiscal invoice issued elsewhere. Empty clears it.}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    OrderTotal:
      type: object
      description: With a `product_id` filter, `total` sums only the lines of that product.
      required: [salesperson_id, salesperson_name, currency, status, order_count, total, open_amount]
      properties:
        salesperson_id: {type: string, format: uuid}
        salesperson_name: {type: string}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        status: {$ref: '#/components/schemas/OrderStatus'}
        order_count: {type: integer}
        total: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        open_amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    OrderTotals:
      type: object
      required: [groups]
      properties:
        groups: {type: array, items: {$ref: '#/components/schemas/OrderTotal'}}
    Driver:
      type: object
      required: [id, full_name]
      properties:
        id: {type: string, format: uuid}
        full_name: {type: string}
    DriverPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Driver'}}
        next_cursor: {type: string, nullable: true}
    PaymentStatus: {type: string, enum: [posted, void]}
    PaymentWithholding:
      type: object
      required: [kind, amount]
      properties:
        kind: {$ref: './common.yaml#/components/schemas/WithholdingKind'}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        jurisdiction: {type: integer, minimum: 901, maximum: 924, description: The province of a gross-income line.}
        certificate_number: {$ref: './common.yaml#/components/schemas/Name'}
    PaymentCheck:
      type: object
      required: [bank, number, due_date]
      properties:
        bank: {$ref: './common.yaml#/components/schemas/Name'}
        number: {$ref: './common.yaml#/components/schemas/Name'}
        due_date: {type: string, format: date}
    PaymentAllocation:
      type: object
      required: [order_id, order_number, amount]
      properties:
        order_id: {type: string, format: uuid}
        order_number: {type: integer}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    PaymentCreation:
      type: object
      description: It is in the currency of the register. Without `order_id` it settles the oldest debt first.
      required: [customer_id, amount, method, register_id]
      properties:
        customer_id: {type: string, format: uuid}
        order_id: {type: string, format: uuid}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        method: {$ref: './common.yaml#/components/schemas/PaymentMethod'}
        register_id: {type: string, format: uuid}
        date: {type: string, format: date}
        withholdings: {type: array, maxItems: 500, items: {$ref: '#/components/schemas/PaymentWithholding'}}
        check: {$ref: '#/components/schemas/PaymentCheck'}
        note: {$ref: './common.yaml#/components/schemas/Note'}
    Payment:
      type: object
      description: '`amount` enters the register. `total` adds the withholdings, and is credited to the customer.'
      required: [id, company_id, number, date, customer_id, customer_name, register_id, register_name, user_id, user_name,
        currency, method, amount, withholdings, total, allocations, note, status, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        number: {type: integer}
        date: {type: string, format: date}
        customer_id: {type: string, format: uuid}
        customer_name: {type: string}
        order_id: {type: string, format: uuid}
        register_id: {type: string, format: uuid}
        register_name: {type: string}
        user_id: {type: string, format: uuid}
        user_name: {type: string}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        method: {$ref: './common.yaml#/components/schemas/PaymentMethod'}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        withholdings: {type: array, items: {$ref: '#/components/schemas/PaymentWithholding'}}
        total: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        allocations: {type: array, items: {$ref: '#/components/schemas/PaymentAllocation'}}
        check: {$ref: '#/components/schemas/PaymentCheck'}
        note: {type: string}
        status: {$ref: '#/components/schemas/PaymentStatus'}
        void_reason: {type: string}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    PaymentPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Payment'}}
        next_cursor: {type: string, nullable: true}
    PaymentTotal:
      type: object
      required: [method, currency, amount]
      properties:
        method: {$ref: './common.yaml#/components/schemas/PaymentMethod'}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    PaymentTotals:
      type: object
      required: [groups]
      properties:
        groups: {type: array, items: {$ref: '#/components/schemas/PaymentTotal'}}
