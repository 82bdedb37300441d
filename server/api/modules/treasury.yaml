openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /registers:
    get:
      operationId: listRegisters
      tags: [treasury]
      description: Without `cash.view_all` or `cash.manage`, only the caller's own registers.
      x-access: [cash.view, cash.view_all, cash.create, cash.transfer, cash.manage, payment_orders.prepare,
        expenses.create, expenses.reimburse, payments.collect, hr.manage]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/ArchivedFilter'
        - name: selectable
          in: query
          description: Adds, without `balance`, the registers that the caller may only choose in a form.
          schema: {type: boolean}
      responses:
        '200':
          description: Registers by name.
          content: {application/json: {schema: {$ref: '#/components/schemas/RegisterPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createRegister
      tags: [treasury]
      x-access: [cash.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/RegisterCreation'}}}
      responses:
        '201':
          description: The register.
          content: {application/json: {schema: {$ref: '#/components/schemas/Register'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /registers/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getRegister
      tags: [treasury]
      x-access: [cash.view, cash.view_all, cash.create, cash.transfer, cash.manage]
      responses:
        '200':
          description: The register.
          content: {application/json: {schema: {$ref: '#/components/schemas/Register'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updateRegister
      tags: [treasury]
      x-access: [cash.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/RegisterUpdate'}}}
      responses:
        '200':
          description: The register.
          content: {application/json: {schema: {$ref: '#/components/schemas/Register'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /registers/{id}/adjust:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: adjustRegister
      tags: [treasury]
      description: A cash count. It posts the difference between `counted_balance` and the balance.
      x-access: [cash.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CashCount'}}}
      responses:
        '200':
          description: The register with its new balance.
          content: {application/json: {schema: {$ref: '#/components/schemas/Register'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /registers/{id}/pdf:
    get:
      operationId: getRegisterPdf
      tags: [treasury]
      x-access: [cash.view, cash.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: category_id, in: query, schema: {type: string, format: uuid}}
        - {name: direction, in: query, schema: {$ref: '#/components/schemas/CashDirection'}}
      responses:
        '200':
          description: The register report, of at most 5,000 movements.
          content: {application/pdf: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /categories:
    get:
      operationId: listCategories
      tags: [treasury]
      x-access: [cash.view, cash.view_all, cash.create, cash.manage, expenses.create, expenses.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/ArchivedFilter'
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/CashDirection'}}
      responses:
        '200':
          description: Categories by name.
          content: {application/json: {schema: {$ref: '#/components/schemas/CashCategoryPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createCategory
      tags: [treasury]
      x-access: [cash.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CashCategoryCreation'}}}
      responses:
        '201':
          description: The category.
          content: {application/json: {schema: {$ref: '#/components/schemas/CashCategory'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /categories/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getCategory
      tags: [treasury]
      x-access: [cash.view, cash.view_all, cash.create, cash.manage, expenses.create, expenses.view_all]
      responses:
        '200':
          description: The category.
          content: {application/json: {schema: {$ref: '#/components/schemas/CashCategory'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updateCategory
      tags: [treasury]
      x-access: [cash.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CashCategoryUpdate'}}}
      responses:
        '200':
          description: The category.
          content: {application/json: {schema: {$ref: '#/components/schemas/CashCategory'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /cash-movements:
    get:
      operationId: listCashMovements
      tags: [treasury]
      x-access: [cash.view, cash.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: register_id, in: query, schema: {type: string, format: uuid}}
        - {name: category_id, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/DirectionFilter'
        - $ref: '#/components/parameters/CategorizedFilter'
        - {name: currency, in: query, schema: {$ref: './common.yaml#/components/schemas/Currency'}}
      responses:
        '200':
          description: Movements, latest day first and, within a day, last posted first.
          content: {application/json: {schema: {$ref: '#/components/schemas/CashMovementPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createCashMovement
      tags: [treasury]
      x-access: [cash.create]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/CashMovementCreation'}}}
      responses:
        '201':
          description: The movement.
          content: {application/json: {schema: {$ref: '#/components/schemas/CashMovement'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /cash-movements/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getCashMovement
      tags: [treasury]
      x-access: [cash.view, cash.view_all]
      responses:
        '200':
          description: The movement.
          content: {application/json: {schema: {$ref: '#/components/schemas/CashMovement'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /cash-movements/{id}/void:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: voidCashMovement
      tags: [treasury]
      description: |
        Voiding either movement of a transfer voids the transfer. A movement that another record posted gets
        409 `movement_has_source`, and is reversed by voiding that record.
      x-access: [cash.void]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The voided movement.
          content: {application/json: {schema: {$ref: '#/components/schemas/CashMovement'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /cash-totals:
    get:
      operationId: getCashTotals
      tags: [treasury]
      x-access: [cash.view, cash.view_all]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: register_id, in: query, schema: {type: string, format: uuid}}
        - {name: category_id, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/DirectionFilter'
        - $ref: '#/components/parameters/CategorizedFilter'
        - {name: currency, in: query, schema: {$ref: './common.yaml#/components/schemas/Currency'}}
      responses:
        '200':
          description: The totals of the movements that the same filters list.
          content: {application/json: {schema: {$ref: '#/components/schemas/CashTotals'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /transfers:
    get:
      operationId: listTransfers
      tags: [treasury]
      x-access: [cash.view, cash.view_all, cash.transfer]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: Transfers from or to the companies, last entered first.
          content: {application/json: {schema: {$ref: '#/components/schemas/TransferPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createTransfer
      tags: [treasury]
      x-access: [cash.transfer]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/TransferCreation'}}}
      responses:
        '201':
          description: The transfer.
          content: {application/json: {schema: {$ref: '#/components/schemas/Transfer'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /transfers/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getTransfer
      tags: [treasury]
      x-access: [cash.view, cash.view_all, cash.transfer]
      responses:
        '200':
          description: The transfer.
          content: {application/json: {schema: {$ref: '#/components/schemas/Transfer'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /transfers/{id}/void:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: voidTransfer
      tags: [treasury]
      x-access: [cash.void]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The voided transfer.
          content: {application/json: {schema: {$ref: '#/components/schemas/Transfer'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  parameters:
    DirectionFilter:
      name: direction
      in: query
      description: A reversal counts under the direction of the movement that it reverses.
      schema: {$ref: '#/components/schemas/CashDirection'}
    CategorizedFilter:
      name: categorized
      in: query
      description: Leaves out transfers and opening balances, which have no category.
      schema: {type: boolean}
  schemas:
    RegisterKind: {type: string, enum: [cash, bank, checks]}
    CashDirection: {type: string, enum: [in, out]}
    CashPostingStatus: {type: string, enum: [posted, void]}
    CashSource: {type: string, enum: [opening_balance, adjustment, transfer, payment_order, expense, payment, hr_notice]}
    CashCategoryKey:
      type: string
      description: Marks a category that the server assigns to the movements of other records.
      enum: [customer_payments, supplier_payments, salary_advances, cash_surplus, cash_shortage]
    RegisterDefaultMethods:
      type: array
      description: The non-cash methods for which the register is its company's default in its currency.
      uniqueItems: true
      maxItems: 3
      items: {$ref: './common.yaml#/components/schemas/PaymentMethod'}
    Register:
      type: object
      description: '`balance` is absent unless the register is the caller''s own or the role has `cash.view_all`.'
      required: [id, company_id, name, kind, currency, default_methods, archived, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        name: {type: string}
        kind: {$ref: '#/components/schemas/RegisterKind'}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        user_id: {type: string, format: uuid}
        user_name: {type: string}
        default_methods: {$ref: '#/components/schemas/RegisterDefaultMethods'}
        balance: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    RegisterPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Register'}}
        next_cursor: {type: string, nullable: true}
    RegisterCreation:
      type: object
      required: [company_id, name, currency]
      properties:
        company_id: {type: string, format: uuid}
        name: {$ref: './common.yaml#/components/schemas/Name'}
        kind: {$ref: '#/components/schemas/RegisterKind'}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        user_id: {type: string, format: uuid}
        default_methods: {$ref: '#/components/schemas/RegisterDefaultMethods'}
        opening_balance: {$ref: '#/components/schemas/RegisterOpeningBalance'}
    RegisterOpeningBalance:
      type: object
      required: [amount]
      properties:
        amount: {$ref: './common.yaml#/components/schemas/Money'}
        date: {type: string, format: date}
    RegisterUpdate:
      type: object
      properties:
        name: {$ref: './common.yaml#/components/schemas/Name'}
        kind: {$ref: '#/components/schemas/RegisterKind'}
        user_id:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        default_methods: {$ref: '#/components/schemas/RegisterDefaultMethods'}
        archived: {type: boolean, description: Only an empty register can be archived.}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    CashCount:
      type: object
      description: When `expected_balance` is no longer the balance, the answer is 409 `balance_changed`.
      required: [counted_balance, reason]
      properties:
        counted_balance: {$ref: './common.yaml#/components/schemas/Money'}
        expected_balance: {$ref: './common.yaml#/components/schemas/Money'}
        reason: {$ref: './common.yaml#/components/schemas/Reason'}
    CashCategory:
      type: object
      required: [id, company_id, name, kind, archived, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        name: {type: string}
        kind: {$ref: '#/components/schemas/CashDirection'}
        key: {$ref: '#/components/schemas/CashCategoryKey'}
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    CashCategoryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CashCategory'}}
        next_cursor: {type: string, nullable: true}
    CashCategoryCreation:
      type: object
      required: [company_id, name, kind]
      properties:
        company_id: {type: string, format: uuid}
        name: {$ref: './common.yaml#/components/schemas/Name'}
        kind: {$ref: '#/components/schemas/CashDirection'}
    CashCategoryUpdate:
      type: object
      properties:
        name: {$ref: './common.yaml#/components/schemas/Name'}
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    CashMovement:
      type: object
      description: '`running_balance` is the balance of its register after it, and is present only in lists.'
      required: [id, company_id, register_id, register_name, currency, date, business_date, direction, amount, note,
        reference, status]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        register_id: {type: string, format: uuid}
        register_name: {type: string}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        date: {type: string, format: date-time}
        business_date: {type: string, format: date, description: The day of `date` in the organization's time zone.}
        direction: {$ref: '#/components/schemas/CashDirection'}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        running_balance: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        category_id: {type: string, format: uuid}
        category_name: {type: string}
        note: {type: string}
        source_type: {$ref: '#/components/schemas/CashSource'}
        source_id: {type: string, format: uuid}
        reference: {type: string, description: The source's document number.}
        transfer_id: {type: string, format: uuid}
        reverses_id: {type: string, format: uuid}
        user_name: {type: string}
        status: {$ref: '#/components/schemas/CashPostingStatus'}
        void_reason: {type: string}
    CashMovementPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CashMovement'}}
        next_cursor: {type: string, nullable: true}
    CashMovementCreation:
      type: object
      required: [register_id, direction, category_id, amount]
      properties:
        register_id: {type: string, format: uuid}
        direction: {$ref: '#/components/schemas/CashDirection'}
        category_id: {type: string, format: uuid}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        date: {type: string, format: date-time}
        note: {$ref: './common.yaml#/components/schemas/Note'}
    CashTotals:
      type: object
      description: A reversal reduces the total of the movement that it reverses.
      required: [in, out]
      properties:
        in: {$ref: './common.yaml#/components/schemas/Balances'}
        out: {$ref: './common.yaml#/components/schemas/Balances'}
    Transfer:
      type: object
      required: [id, company_id, to_company_id, number, date, from_register, from_register_name, from_currency,
        to_register, to_register_name, to_currency, amount_from, rate, amount_to, note, status]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid, description: The company of `from_register`.}
        to_company_id: {type: string, format: uuid}
        number: {type: integer}
        date: {type: string, format: date}
        from_register: {type: string, format: uuid}
        from_register_name: {type: string}
        from_currency: {$ref: './common.yaml#/components/schemas/Currency'}
        to_register: {type: string, format: uuid}
        to_register_name: {type: string}
        to_currency: {$ref: './common.yaml#/components/schemas/Currency'}
        amount_from: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        rate: {$ref: './common.yaml#/components/schemas/ExchangeRate'}
        amount_to: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        note: {type: string}
        status: {$ref: '#/components/schemas/CashPostingStatus'}
        void_reason: {type: string}
    TransferPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Transfer'}}
        next_cursor: {type: string, nullable: true}
    TransferCreation:
      type: object
      description: '`amount_to` is `amount_from` × `rate`, rounded to cents. `rate` is required between currencies.'
      required: [from_register, to_register, amount_from]
      properties:
        from_register: {type: string, format: uuid}
        to_register: {type: string, format: uuid}
        amount_from: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        rate: {$ref: './common.yaml#/components/schemas/ExchangeRate'}
        date: {type: string, format: date}
        note: {$ref: './common.yaml#/components/schemas/Note'}
