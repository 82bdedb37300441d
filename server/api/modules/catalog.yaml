openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /products:
    get:
      operationId: listProducts
      tags: [catalog]
      description: With `changed_since`, rows are in id order and only `company_id` filters them.
      x-access: [products.view, products.manage, products.prices, products.adjust, orders.create, production.manage, receipts.create]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/ArchivedFilter'
        - $ref: './common.yaml#/components/parameters/ChangedSince'
        - {name: low_stock, in: query, description: Only products with `is_low_stock`., schema: {type: boolean}}
      responses:
        '200':
          description: Products by name.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createProduct
      tags: [catalog]
      x-access: [products.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProductCreation'}}}
      responses:
        '201':
          description: The product.
          content: {application/json: {schema: {$ref: '#/components/schemas/Product'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /products/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getProduct
      tags: [catalog]
      x-access: [products.view, products.manage, products.prices, products.adjust, orders.create, production.manage, receipts.create]
      responses:
        '200':
          description: The product.
          content: {application/json: {schema: {$ref: '#/components/schemas/Product'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updateProduct
      tags: [catalog]
      x-access: [products.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProductUpdate'}}}
      responses:
        '200':
          description: The product.
          content: {application/json: {schema: {$ref: '#/components/schemas/Product'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /products/{id}/adjust:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: adjustStock
      tags: [catalog]
      x-access: [products.adjust]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/StockAdjustment'}}}
      responses:
        '200':
          description: The product, with `warnings`.
          content: {application/json: {schema: {$ref: '#/components/schemas/Product'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /products/{id}/stock-movements:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: listStockMovements
      tags: [catalog]
      x-access: [products.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
      responses:
        '200':
          description: Movements, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/StockMovementPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /presentations/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    patch:
      operationId: updatePresentation
      tags: [catalog]
      x-access: [products.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PresentationUpdate'}}}
      responses:
        '200':
          description: The presentation.
          content: {application/json: {schema: {$ref: '#/components/schemas/Presentation'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /price-lists:
    get:
      operationId: listPriceLists
      tags: [catalog]
      x-access: [products.prices, orders.create]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/ArchivedFilter'
        - $ref: './common.yaml#/components/parameters/ChangedSince'
      responses:
        '200':
          description: Price lists by name.
          content: {application/json: {schema: {$ref: '#/components/schemas/PriceListPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createPriceList
      tags: [catalog]
      x-access: [products.prices]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PriceListCreation'}}}
      responses:
        '201':
          description: The price list.
          content: {application/json: {schema: {$ref: '#/components/schemas/PriceList'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /price-lists/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getPriceList
      tags: [catalog]
      x-access: [products.prices, orders.create]
      responses:
        '200':
          description: The price list.
          content: {application/json: {schema: {$ref: '#/components/schemas/PriceList'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updatePriceList
      tags: [catalog]
      x-access: [products.prices]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PriceListUpdate'}}}
      responses:
        '200':
          description: The price list.
          content: {application/json: {schema: {$ref: '#/components/schemas/PriceList'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /price-lists/{id}/pdf:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: downloadPriceList
      tags: [catalog]
      x-access: [products.prices, orders.create]
      responses:
        '200':
          description: The current prices.
          content: {application/pdf: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /price-lists/{id}/preview-reprice:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: previewReprice
      tags: [catalog]
      x-access: [products.prices]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Reprice'}}}
      responses:
        '200':
          description: What `reprice` would change. Nothing is saved.
          content: {application/json: {schema: {$ref: '#/components/schemas/RepricePreview'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /price-lists/{id}/reprice:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: repriceList
      tags: [catalog]
      x-access: [products.prices]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/Reprice'}}}
      responses:
        '200':
          description: The price list, with a new version.
          content: {application/json: {schema: {$ref: '#/components/schemas/PriceList'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /price-items:
    get:
      operationId: listPriceItems
      tags: [catalog]
      description: With `changed_since`, rows are in id order and only `company_id` filters them.
      x-access: [products.prices, orders.create]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/ChangedSince'
        - {name: list_id, in: query, schema: {type: string, format: uuid}}
        - {name: product_id, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: Prices by product name.
          content: {application/json: {schema: {$ref: '#/components/schemas/PriceItemPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: setPrice
      tags: [catalog]
      description: Posting a price again replaces it.
      x-access: [products.prices]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PriceEntry'}}}
      responses:
        '201':
          description: The price.
          content: {application/json: {schema: {$ref: '#/components/schemas/PriceItem'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /price-items/{id}/remove:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: removePrice
      tags: [catalog]
      description: Takes the presentation off the list until its price is posted again.
      x-access: [products.prices]
      responses:
        '200':
          description: The archived price.
          content: {application/json: {schema: {$ref: '#/components/schemas/PriceItem'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /price-items/{id}/history:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: listPriceHistory
      tags: [catalog]
      x-access: [products.prices, orders.create]
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: Every price that the item has had, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/PriceHistoryEntryPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    SKU: {type: string, maxLength: 60, description: 'Unique in the company, ignoring case. It may be empty.'}
    BaseUnit: {type: string, minLength: 1, maxLength: 30, pattern: '\S'}
    Product:
      type: object
      required: [id, company_id, name, sku, base_unit, vat_rate, stock, min_stock, is_low_stock, presentations, archived, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        name: {type: string}
        sku: {type: string}
        base_unit: {type: string}
        vat_rate: {$ref: './common.yaml#/components/schemas/Percent'}
        stock: {$ref: '#/components/schemas/StockLevel'}
        min_stock: {$ref: './common.yaml#/components/schemas/NonNegativeQuantity'}
        is_low_stock: {type: boolean, description: '`stock` is below `min_stock`.'}
        presentations: {type: array, description: The active ones., items: {$ref: '#/components/schemas/Presentation'}}
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
        warnings: {$ref: '#/components/schemas/StockWarnings'}
    ProductPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Product'}}
        next_cursor: {type: string, nullable: true}
    ProductCreation:
      type: object
      description: Without `presentations` the product gets one of factor 1. `opening_stock` needs `products.adjust`.
      required: [company_id, name, base_unit]
      properties:
        company_id: {type: string, format: uuid}
        name: {$ref: './common.yaml#/components/schemas/Name'}
        sku: {$ref: '#/components/schemas/SKU'}
        base_unit: {$ref: '#/components/schemas/BaseUnit'}
        vat_rate: {$ref: './common.yaml#/components/schemas/Percent'}
        min_stock: {$ref: './common.yaml#/components/schemas/NonNegativeQuantity'}
        presentations: {type: array, maxItems: 500, items: {$ref: '#/components/schemas/PresentationEntry'}}
        opening_stock: {$ref: '#/components/schemas/OpeningStock'}
    ProductUpdate:
      type: object
      properties:
        name: {$ref: './common.yaml#/components/schemas/Name'}
        sku: {$ref: '#/components/schemas/SKU'}
        base_unit: {$ref: '#/components/schemas/BaseUnit'}
        vat_rate: {$ref: './common.yaml#/components/schemas/Percent'}
        min_stock: {$ref: './common.yaml#/components/schemas/NonNegativeQuantity'}
        presentations:
          type: array
          description: An entry without `id` is added. A presentation that is left out is archived.
          minItems: 1
          maxItems: 500
          items: {$ref: '#/components/schemas/PresentationEntry'}
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    Presentation:
      type: object
      description: A way to buy or sell a product. It holds `factor` base units.
      required: [id, product_id, name, factor]
      properties:
        id: {type: string, format: uuid}
        product_id: {type: string, format: uuid}
        name: {type: string}
        factor: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
    PresentationEntry:
      type: object
      required: [name, factor]
      properties:
        id: {type: string, format: uuid}
        name: {$ref: './common.yaml#/components/schemas/Name'}
        factor: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
    PresentationUpdate:
      type: object
      description: '`version` is the product''s.'
      properties:
        name: {$ref: './common.yaml#/components/schemas/Name'}
        factor: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    StockLevel: {type: string, format: decimal, description: A sum in base units. Only in responses.}
    OpeningStock:
      type: object
      required: [qty]
      properties:
        qty: {$ref: './common.yaml#/components/schemas/Quantity'}
        date: {type: string, format: date}
    StockAdjustment:
      type: object
      description: '`qty` is added to the stock; `counted_qty` replaces it. Send exactly one.'
      required: [reason]
      properties:
        qty: {$ref: './common.yaml#/components/schemas/Quantity'}
        counted_qty: {$ref: './common.yaml#/components/schemas/NonNegativeQuantity'}
        date: {type: string, format: date}
        reason: {$ref: './common.yaml#/components/schemas/Reason'}
    StockSource: {type: string, enum: [opening_balance, adjustment, receipt, production_report, order]}
    StockMovement:
      type: object
      required: [id, date, qty, running_stock, source_type, reference, note, is_reversal]
      properties:
        id: {type: string, format: uuid}
        date: {type: string, format: date}
        qty: {$ref: './common.yaml#/components/schemas/Quantity'}
        running_stock: {$ref: '#/components/schemas/StockLevel'}
        source_type: {$ref: '#/components/schemas/StockSource'}
        source_id: {type: string, format: uuid}
        reference: {type: string}
        note: {type: string}
        is_reversal: {type: boolean}
    StockMovementPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/StockMovement'}}
        next_cursor: {type: string, nullable: true}
    StockWarning:
      type: object
      required: [code, product_id, product_name, base_unit, stock]
      properties:
        code: {type: string, enum: [negative_stock]}
        product_id: {type: string, format: uuid}
        product_name: {type: string}
        base_unit: {type: string}
        stock: {$ref: '#/components/schemas/StockLevel'}
    StockWarnings:
      type: array
      description: Only in the response of a write that moves stock. It names the products that it left below zero.
      items: {$ref: '#/components/schemas/StockWarning'}
    PriceList:
      type: object
      required: [id, company_id, name, currency, includes_vat, archived, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        name: {type: string}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        includes_vat: {type: boolean}
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    PriceListPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PriceList'}}
        next_cursor: {type: string, nullable: true}
    PriceListCreation:
      type: object
      required: [company_id, name, currency]
      properties:
        company_id: {type: string, format: uuid}
        name: {$ref: './common.yaml#/components/schemas/Name'}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        includes_vat: {type: boolean, description: True when omitted.}
        copy_from_id: {type: string, format: uuid, description: A list of the same company and currency whose prices are copied.}
    PriceListUpdate:
      type: object
      properties:
        name: {$ref: './common.yaml#/components/schemas/Name'}
        includes_vat: {type: boolean}
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    PriceItem:
      type: object
      required: [id, company_id, list_id, list_name, currency, product_id, product_name, sku, base_unit, vat_rate,
        presentation_id, presentation_name, factor, price, archived]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        list_id: {type: string, format: uuid}
        list_name: {type: string}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        product_id: {type: string, format: uuid}
        product_name: {type: string}
        sku: {type: string}
        base_unit: {type: string}
        vat_rate: {$ref: './common.yaml#/components/schemas/Percent'}
        presentation_id: {type: string, format: uuid}
        presentation_name: {type: string}
        factor: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        price: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        archived: {type: boolean, description: 'The price was removed, or its product or presentation is archived.'}
    PriceItemPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PriceItem'}}
        next_cursor: {type: string, nullable: true}
    PriceEntry:
      type: object
      required: [list_id, presentation_id, price]
      properties:
        list_id: {type: string, format: uuid}
        presentation_id: {type: string, format: uuid}
        price: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
    PriceHistoryEntry:
      type: object
      required: [id, price, at, user_name]
      properties:
        id: {type: string}
        price: {$ref: './common.yaml#/components/schemas/NonNegativeMoney'}
        at: {type: string, format: date-time}
        user_name: {type: string}
    PriceHistoryEntryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PriceHistoryEntry'}}
        next_cursor: {type: string, nullable: true}
    Reprice:
      type: object
      description: |
        Changes by `percent` the prices that match `search` and `presentation_ids`, or else the whole list, and rounds
        each to the nearest multiple of `rounding_step` (0.01 when omitted). A price stays as it is when rounding
        would move it against `percent` or to zero.
      required: [percent]
      properties:
        percent: {type: string, format: decimal, pattern: '^(\d{1,4}|-\d{1,2})(\.\d{1,4})?$'}
        rounding_step: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        search: {type: string, maxLength: 200}
        presentation_ids: {type: array, minItems: 1, maxItems: 500, items: {type: string, format: uuid}}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    RepricePreview:
      type: object
      required: [changed_count, unchanged_count, changes, version]
      properties:
        changed_count: {type: integer}
        unchanged_count: {type: integer}
        changes: {type: array, description: The first 50., items: {$ref: '#/components/schemas/PriceChange'}}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    PriceChange:
      type: object
      required: [item, new_price]
      properties:
        item: {$ref: '#/components/schemas/PriceItem'}
        new_price: {$ref: './common.yaml#/components/schemas/MoneyTotal'}
