openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /expenses:
    get:
      operationId: listExpenses
      tags: [expenses]
      description: Without `expenses.view_all`, only the caller's own.
      x-access: [expenses.create, expenses.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: user_id, in: query, schema: {type: string, format: uuid}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/ExpenseStatus'}}
      responses:
        '200':
          description: Expenses, latest date first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ExpensePage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createExpense
      tags: [expenses]
      x-access: [expenses.create]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ExpenseCreation'}}}
      responses:
        '201':
          description: The expense.
          content: {application/json: {schema: {$ref: '#/components/schemas/Expense'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /expenses/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getExpense
      tags: [expenses]
      x-access: [expenses.create, expenses.view_all]
      responses:
        '200':
          description: The expense.
          content: {application/json: {schema: {$ref: '#/components/schemas/Expense'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /expenses/{id}/reimburse:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: reimburseExpense
      tags: [expenses]
      x-access: [expenses.reimburse]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ExpenseReimbursement'}}}
      responses:
        '200':
          description: The reimbursed expense.
          content: {application/json: {schema: {$ref: '#/components/schemas/Expense'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /expenses/{id}/void:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: voidExpense
      tags: [expenses]
      x-access: [expenses.void]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The voided expense.
          content: {application/json: {schema: {$ref: '#/components/schemas/Expense'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /expense-totals:
    get:
      operationId: getExpenseTotals
      tags: [expenses]
      x-access: [expenses.create, expenses.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - {name: user_id, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: What is still to be reimbursed.
          content: {application/json: {schema: {$ref: '#/components/schemas/ExpenseTotals'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    ExpenseStatus:
      type: string
      description: '`paid` came out of a register when it was entered. `owed` becomes `reimbursed`.'
      enum: [owed, paid, reimbursed, void]
    Expense:
      type: object
      required: [id, company_id, number, user_id, user_name, date, category_id, category_name, amount, currency, method,
        note, status, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        number: {type: integer}
        user_id: {type: string, format: uuid}
        user_name: {type: string}
        date: {type: string, format: date}
        category_id: {type: string, format: uuid}
        category_name: {type: string}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        method: {$ref: './common.yaml#/components/schemas/PaymentMethod'}
        note: {type: string}
        photo_key: {type: string, format: uuid}
        register_id: {type: string, format: uuid}
        register_name: {type: string}
        reimbursed_on: {type: string, format: date}
        status: {$ref: '#/components/schemas/ExpenseStatus'}
        void_reason: {type: string}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    ExpensePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Expense'}}
        next_cursor: {type: string, nullable: true}
    ExpenseCreation:
      type: object
      description: |
        The expense belongs to its category's company. `currency` defaults to the register's, or else to the
        company's. A `register_id` other than the caller's own needs `cash.view_all` and `cash.create`.
      required: [date, category_id, amount, method]
      properties:
        date: {type: string, format: date}
        category_id: {type: string, format: uuid}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        method: {$ref: './common.yaml#/components/schemas/PaymentMethod'}
        note: {$ref: './common.yaml#/components/schemas/Note'}
        photo_key: {type: string, format: uuid}
        register_id: {type: string, format: uuid}
    ExpenseReimbursement:
      type: object
      required: [register_id]
      properties:
        register_id: {type: string, format: uuid}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    ExpenseTotals:
      type: object
      required: [owed, owed_count]
      properties:
        owed: {$ref: './common.yaml#/components/schemas/Balances'}
        owed_count: {type: integer}
