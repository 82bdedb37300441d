openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /dashboard/cash:
    get:
      operationId: getCashPosition
      tags: [dashboard]
      description: Also needs `cash.view_all`, or `cash.view` for the caller's own registers.
      x-access: [reports.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DashboardCurrency'
      responses:
        '200':
          description: The current balance of each register.
          content: {application/json: {schema: {$ref: '#/components/schemas/CashPosition'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /dashboard/cash-flow:
    get:
      operationId: getCashFlow
      tags: [dashboard]
      description: Also needs `cash.view_all`, or `cash.view` for the caller's own registers.
      x-access: [reports.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - $ref: '#/components/parameters/DashboardCurrency'
      responses:
        '200':
          description: Money in and out, without transfers and opening balances.
          content: {application/json: {schema: {$ref: '#/components/schemas/CashFlow'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /dashboard/receivables:
    get:
      operationId: getReceivables
      tags: [dashboard]
      description: Also needs `orders.view_all`, or `orders.create` for the caller's own orders.
      x-access: [reports.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DashboardCurrency'
      responses:
        '200':
          description: The open amounts of delivered orders.
          content: {application/json: {schema: {$ref: '#/components/schemas/Aging'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /dashboard/payables:
    get:
      operationId: getPayables
      tags: [dashboard]
      description: Also needs any `payment_orders` permission.
      x-access: [reports.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DashboardCurrency'
      responses:
        '200':
          description: The open amounts of invoices and debit notes.
          content: {application/json: {schema: {$ref: '#/components/schemas/Aging'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /dashboard/balances:
    get:
      operationId: listPartyBalances
      tags: [dashboard]
      description: Also needs `customers.view` or `suppliers.view`, according to `kind`.
      x-access: [reports.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: '#/components/parameters/DashboardCurrency'
        - {name: kind, in: query, required: true, schema: {$ref: '#/components/schemas/BalanceKind'}}
      responses:
        '200':
          description: The account balances that are not zero.
          content: {application/json: {schema: {$ref: '#/components/schemas/Ranking'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /dashboard/sales:
    get:
      operationId: getSalesSummary
      tags: [dashboard]
      description: Also needs `orders.view_all`, or `orders.create` for the caller's own orders.
      x-access: [reports.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - $ref: '#/components/parameters/DashboardCurrency'
      responses:
        '200':
          description: The totals of delivered orders, with VAT.
          content: {application/json: {schema: {$ref: '#/components/schemas/SalesSummary'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /dashboard/sales-ranking:
    get:
      operationId: listSalesRanking
      tags: [dashboard]
      description: Also needs `orders.view_all`, or `orders.create` for the caller's own orders.
      x-access: [reports.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: '#/components/parameters/DashboardCurrency'
        - {name: dimension, in: query, required: true, schema: {$ref: '#/components/schemas/SalesDimension'}}
      responses:
        '200':
          description: The sales of each salesperson, customer or product.
          content: {application/json: {schema: {$ref: '#/components/schemas/Ranking'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /dashboard/production:
    get:
      operationId: listProductionResults
      tags: [dashboard]
      description: Also needs `production.view`, `production.manage` or `production.report`.
      x-access: [reports.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - {name: product_id, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The period's orders by product, without cancelled ones. The furthest from its target comes first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductionResultPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  parameters:
    DashboardCurrency:
      name: currency
      in: query
      description: ARS when omitted. It selects records; no amount is converted.
      schema: {$ref: './common.yaml#/components/schemas/Currency'}
  schemas:
    BalanceKind: {type: string, enum: [customer, supplier]}
    SalesDimension: {type: string, enum: [salesperson, customer, product]}
    WeeklyTrend:
      type: array
      description: Twelve spans of seven days, oldest first. The last ends today, or on `date_to` if that is earlier.
      items: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    MonthAmount:
      type: object
      required: [month, amount]
      properties:
        month: {type: string, description: YYYY-MM. Only its days within the period count.}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    NamedAmount:
      type: object
      required: [id, name, amount]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid, description: Absent for a salesperson.}
        name: {type: string}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    Ranking:
      type: object
      required: [total, items, next_cursor]
      description: Largest amount first. `total` covers every page.
      properties:
        total: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        items: {type: array, items: {$ref: '#/components/schemas/NamedAmount'}}
        next_cursor: {type: string, nullable: true}
    RegisterGroup:
      type: object
      required: [kind, total, registers]
      properties:
        kind: {type: string, enum: [cash, bank, checks]}
        total: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        registers: {type: array, items: {$ref: '#/components/schemas/NamedAmount'}}
    CashPosition:
      type: object
      required: [total, groups, weekly_balances]
      properties:
        total: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        groups: {type: array, items: {$ref: '#/components/schemas/RegisterGroup'}}
        weekly_balances: {$ref: '#/components/schemas/WeeklyTrend'}
    FlowSummary:
      type: object
      required: [total, months, categories]
      properties:
        total: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        months: {type: array, items: {$ref: '#/components/schemas/MonthAmount'}}
        categories: {type: array, items: {$ref: '#/components/schemas/NamedAmount'}}
    CashFlow:
      type: object
      required: [in, out, net, weekly_net]
      properties:
        in: {$ref: '#/components/schemas/FlowSummary'}
        out: {$ref: '#/components/schemas/FlowSummary'}
        net: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        weekly_net: {$ref: '#/components/schemas/WeeklyTrend'}
    AgeBucket:
      type: object
      required: [age, amount]
      properties:
        age: {type: string, enum: [not_due, up_to_30, up_to_60, up_to_90, over_90]}
        due_from: {type: string, format: date}
        due_to: {type: string, format: date}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    Aging:
      type: object
      required: [total, buckets]
      properties:
        total: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        buckets: {type: array, items: {$ref: '#/components/schemas/AgeBucket'}}
    SalesSummary:
      type: object
      required: [total, months, weekly_totals]
      properties:
        total: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        months: {type: array, items: {$ref: '#/components/schemas/MonthAmount'}}
        weekly_totals: {$ref: '#/components/schemas/WeeklyTrend'}
    ProductionResult:
      type: object
      required: [id, company_id, name, base_unit, target_qty, produced_qty]
      properties:
        id: {type: string, format: uuid, description: The product.}
        company_id: {type: string, format: uuid}
        name: {type: string}
        base_unit: {type: string}
        target_qty: {type: string, format: decimal}
        produced_qty: {type: string, format: decimal}
    ProductionResultPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ProductionResult'}}
        next_cursor: {type: string, nullable: true}
