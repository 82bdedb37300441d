openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /withholding-regimes:
    get:
      operationId: listWithholdingRegimes
      tags: [taxes]
      x-access: [taxes.view, taxes.manage, suppliers.view, suppliers.manage, payment_orders.prepare]
      responses:
        '200':
          description: Every dated version of each RG 830 regime, by code and latest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/WithholdingRegimeList'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: saveWithholdingRegime
      tags: [taxes]
      description: Posting a `code` and `valid_from` again replaces that version for the whole organization.
      x-access: [taxes.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/WithholdingRegimeFields'}}}
      responses:
        '201':
          description: The version.
          content: {application/json: {schema: {$ref: '#/components/schemas/WithholdingRegime'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /withholding-regimes/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    delete:
      operationId: deleteWithholdingRegime
      tags: [taxes]
      description: Deletes one of the organization's versions. A built-in version that it replaced applies again.
      x-access: [taxes.manage]
      responses:
        '204': {description: The version is deleted.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /suppliers/{id}/tax-profile:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getSupplierTaxProfile
      tags: [taxes]
      x-access: [taxes.view, taxes.manage, suppliers.view, suppliers.manage, payment_orders.prepare]
      responses:
        '200':
          description: The profile, which is empty until it is first saved.
          content: {application/json: {schema: {$ref: '#/components/schemas/SupplierTaxProfile'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: saveSupplierTaxProfile
      tags: [taxes]
      description: Replaces the profile. It requires `income_tax_status` and, if that is subject to withholding, `regime_code`.
      x-access: [taxes.manage, suppliers.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/SupplierTaxProfile'}}}
      responses:
        '200':
          description: The profile.
          content: {application/json: {schema: {$ref: '#/components/schemas/SupplierTaxProfile'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /vat-periods/close:
    post:
      operationId: closeVATPeriod
      tags: [taxes]
      description: Freezes the period's book. Its invoices cannot be voided or moved, and new ones go to the next open period.
      x-access: [taxes.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/VATPeriod'}}}
      responses:
        '200':
          description: The closed period.
          content: {application/json: {schema: {$ref: '#/components/schemas/VATPeriod'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /vat-periods/reopen:
    post:
      operationId: reopenVATPeriod
      tags: [taxes]
      x-access: [taxes.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/VATPeriodReopening'}}}
      responses:
        '200':
          description: The reopened period.
          content: {application/json: {schema: {$ref: '#/components/schemas/VATPeriod'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    TaxPeriod: {type: string, pattern: '^20\d{2}-(0[1-9]|1[0-2])$', description: 'A month, as YYYY-MM.'}
    VATPeriod:
      type: object
      required: [company_id, period]
      properties:
        company_id: {type: string, format: uuid}
        period: {$ref: '#/components/schemas/TaxPeriod'}
    VATPeriodReopening:
      allOf:
        - $ref: '#/components/schemas/VATPeriod'
        - type: object
          required: [reason]
          properties:
            reason: {$ref: './common.yaml#/components/schemas/Reason'}
    RegimeCode: {type: integer, minimum: 1, maximum: 999, description: SICORE's code of an RG 830 regime.}
    WithholdingBracket:
      type: object
      required: [lower_bound, rate]
      properties:
        lower_bound: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        rate: {$ref: './common.yaml#/components/schemas/Percent'}
    WithholdingRegimeFields:
      type: object
      required: [code, valid_from, name, non_taxable_minimum, scale, minimum_withholding, unregistered_rate,
        unregistered_minimum_withholding]
      properties:
        code: {$ref: '#/components/schemas/RegimeCode'}
        valid_from: {type: string, format: date}
        name: {$ref: './common.yaml#/components/schemas/Name'}
        non_taxable_minimum: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        scale:
          type: array
          description: The marginal rates of registered suppliers, ascending from 0. A flat rate is a single bracket.
          minItems: 1
          maxItems: 20
          items: {$ref: '#/components/schemas/WithholdingBracket'}
        minimum_withholding: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        unregistered_rate: {$ref: './common.yaml#/components/schemas/Percent'}
        unregistered_minimum_withholding: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
    WithholdingRegime:
      allOf:
        - $ref: '#/components/schemas/WithholdingRegimeFields'
        - type: object
          required: [id, is_built_in]
          properties:
            id: {type: string, format: uuid}
            is_built_in: {type: boolean}
    WithholdingRegimeList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/WithholdingRegime'}}
    IncomeTaxStatus: {type: string, enum: [registered, unregistered, monotributo, exempt]}
    SupplierTaxProfile:
      type: object
      properties:
        income_tax_status: {$ref: '#/components/schemas/IncomeTaxStatus'}
        regime_code: {$ref: '#/components/schemas/RegimeCode'}
        excluded_until: {type: string, format: date, description: The last day of a total exclusion certificate.}
    IncomeTaxOverrides:
      type: object
      description: What replaces the proposal. `base` is in pesos and `amount` in the register's currency; 0 withholds nothing.
      properties:
        regime_code: {$ref: '#/components/schemas/RegimeCode'}
        base: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        amount: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
    IncomeTaxCalculationStatus:
      type: string
      enum: [calculated, below_minimum, not_subject, excluded, profile_missing, regime_missing]
    IncomeTaxCalculation:
      type: object
      description: An RG 830 withholding, in pesos. `steps` is present when a regime was applied.
      required: [status, base, amount]
      properties:
        status: {$ref: '#/components/schemas/IncomeTaxCalculationStatus'}
        base: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        steps: {$ref: '#/components/schemas/IncomeTaxSteps'}
        amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
    IncomeTaxSteps:
      type: object
      required: [regime_code, regime_name, income_tax_status, previous_base, non_taxable_minimum, taxable_amount,
        monthly_tax_amount, previous_withheld_amount, minimum_withholding]
      properties:
        regime_code: {$ref: '#/components/schemas/RegimeCode'}
        regime_name: {type: string}
        income_tax_status: {$ref: '#/components/schemas/IncomeTaxStatus'}
        previous_base: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        non_taxable_minimum: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        taxable_amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        rate: {$ref: './common.yaml#/components/schemas/Percent'}
        monthly_tax_amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        previous_withheld_amount: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
        minimum_withholding: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
