openapi: 3.0.3
info:
  title: Hornero API
  version: 0.1.0
  description: |
    Requests carry `Authorization: Bearer <token>` and `X-Organization-Id`.
    Each operation's `x-access` is `[public]`, `[authenticated]` (a token), `[member]` (a token and an
    active membership in the organization) or a list of permissions, any one of which is enough.
    Every `POST`, `PATCH` and `DELETE` outside `/auth` and `/files` accepts an `Idempotency-Key` header.
paths: {}
components:
  parameters:
    RecordID: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    CompanyFilter:
      name: company_id
      in: query
      description: Without it, the result covers every company of the membership.
      schema: {type: string, format: uuid}
    Cursor: {name: cursor, in: query, schema: {type: string, maxLength: 4000}}
    Limit: {name: limit, in: query, description: 50 when omitted., schema: {type: integer, minimum: 1, maximum: 200}}
    Search: {name: search, in: query, description: Ignores accents and case., schema: {type: string, maxLength: 200}}
    DateFrom: {name: date_from, in: query, schema: {type: string, format: date}}
    DateTo: {name: date_to, in: query, description: Inclusive., schema: {type: string, format: date}}
    ArchivedFilter:
      name: archived
      in: query
      description: Lists the archived records instead of the active ones.
      schema: {type: boolean}
    ChangedSince:
      name: changed_since
      in: query
      description: A token from `GET /sync-token`. Lists the records changed since it was issued, archived ones included.
      schema: {type: integer, format: int64, minimum: 0}
  responses:
    Failure:
      description: The request failed.
      content: {application/json: {schema: {$ref: '#/components/schemas/Error'}}}
  schemas:
    Error:
      type: object
      required: [code, message, fields]
      properties:
        code: {type: string}
        message: {type: string, description: Technical English. Clients translate `code`.}
        fields: {type: array, items: {$ref: '#/components/schemas/FieldError'}}
        existing_id: {type: string, format: uuid, description: The record that causes a 409.}
        details:
          type: object
          description: Values for the translated message, such as the number of the blocking record.
          additionalProperties: {type: string}
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: {type: string, description: 'A path such as `lines.0.qty`.'}
        code: {type: string}
    Money: {type: string, format: money, pattern: '^-?\d{1,12}(\.\d{1,2})?$'}
    NonNegativeMoney: {type: string, format: money, pattern: '^\d{1,12}(\.\d{1,2})?$'}
    PositiveMoney: {type: string, format: money, pattern: '^([1-9]\d{0,11}(\.\d{1,2})?|0\.(0[1-9]|[1-9]\d?))$'}
    MoneyTotal: {type: string, format: money, description: A sum or a balance. Only in responses.}
    Quantity: {type: string, format: decimal, pattern: '^-?\d{1,12}(\.\d{1,6})?$'}
    NonNegativeQuantity: {type: string, format: decimal, pattern: '^\d{1,12}(\.\d{1,6})?$'}
    PositiveQuantity: {type: string, format: decimal, pattern: '^\d{1,12}(\.\d{1,6})?$', not: {pattern: '^[0.]+$'}}
    ExchangeRate: {type: string, format: decimal, pattern: '^\d{1,12}(\.\d{1,16})?$', not: {pattern: '^[0.]+$'}}
    Percent: {type: string, format: decimal, pattern: '^(\d{1,2}(\.\d{1,4})?|100(\.0{1,4})?)$'}
    TaxID: {type: string, format: tax_id, description: A CUIT or CUIL as 11 digits.}
    Name: {type: string, minLength: 1, maxLength: 200, pattern: '\S'}
    Note: {type: string, maxLength: 2000}
    Reason: {type: string, minLength: 1, maxLength: 2000, pattern: '\S'}
    Version: {type: integer, minimum: 1, maximum: 2147483647, description: A stale value gets 409 `stale_version`.}
    Currency: {type: string, enum: [ARS, USD]}
    Balances:
      type: object
      required: [ARS, USD]
      properties:
        ARS: {$ref: '#/components/schemas/MoneyTotal'}
        USD: {$ref: '#/components/schemas/MoneyTotal'}
    WithholdingKind: {type: string, enum: [vat, gross_income, income_tax, social_security, municipal, excise, other]}
    PaymentMethod: {type: string, enum: [cash, transfer, card, check]}
    ActionRequest:
      type: object
      properties:
        version: {$ref: '#/components/schemas/Version'}
    ReasonRequest:
      type: object
      required: [reason]
      properties:
        reason: {$ref: '#/components/schemas/Reason'}
        version: {$ref: '#/components/schemas/Version'}
    Entity:
      type: string
      description: A kind of record, as named by audit events, live events, notifications and ledger sources.
      enum: [
        session, organization, company, user, role, channel, notification,
        document, invoice, supplier, customer,
        register, category, cash_movement, transfer, payment_order, expense,
        product, price_list, recipe, production_order, production_report, receipt,
        order, payment,
        employee, employee_document, hr_notice, pay_stub, pay_stub_upload, chat_link,
        spreadsheet_import, vat_period, withholding_regime, reconciliation]
    Verb:
      type: string
      description: What an audit event did to its entity.
      enum: [
        create, update, delete, sign_in, sign_out, switch, invite, accept, reset_password, change_password,
        extract, fail, retry, approve, reject, void, adjust, pay, reimburse, reprice, close, reopen,
        confirm, dispatch, deliver, return, collect, cancel, send, remind, sign]
    Permission:
      type: string
      enum: [
        invoices.view, invoices.create, invoices.approve, invoices.void,
        suppliers.view, suppliers.manage, suppliers.adjust,
        customers.view, customers.manage, customers.adjust,
        cash.view, cash.view_all, cash.create, cash.transfer, cash.void, cash.manage, cash.overdraft,
        payment_orders.view, payment_orders.prepare, payment_orders.approve, payment_orders.pay, payment_orders.void,
        expenses.create, expenses.view_all, expenses.reimburse, expenses.void,
        products.view, products.manage, products.prices, products.adjust,
        production.view, production.manage, production.report, production.void,
        receipts.view, receipts.create, receipts.void,
        orders.create, orders.view_all, orders.dispatch, orders.override_price, orders.void,
        deliveries.deliver, deliveries.view_all,
        payments.collect, payments.view_all, payments.void,
        hr.view, hr.manage, hr.pay_stubs,
        reports.view, taxes.view, taxes.manage,
        users.manage, roles.manage, companies.manage, channels.manage, audit.view]
