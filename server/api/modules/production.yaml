openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /recipes:
    get:
      operationId: listRecipes
      tags: [production]
      x-access: [production.view, production.manage]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/ArchivedFilter'
      responses:
        '200':
          description: Recipes by product name.
          content: {application/json: {schema: {$ref: '#/components/schemas/RecipePage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createRecipe
      tags: [production]
      description: A recipe that contains its own product, directly or through others, gets 422 `recipe_cycle`.
      x-access: [production.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/RecipeCreation'}}}
      responses:
        '201':
          description: The recipe.
          content: {application/json: {schema: {$ref: '#/components/schemas/Recipe'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /recipes/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getRecipe
      tags: [production]
      x-access: [production.view, production.manage]
      responses:
        '200':
          description: The recipe.
          content: {application/json: {schema: {$ref: '#/components/schemas/Recipe'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updateRecipe
      tags: [production]
      x-access: [production.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/RecipeUpdate'}}}
      responses:
        '200':
          description: The recipe.
          content: {application/json: {schema: {$ref: '#/components/schemas/Recipe'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /recipes/{id}/cost:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getRecipeCost
      tags: [production]
      x-access: [production.view, production.manage]
      responses:
        '200':
          description: The cost at the latest purchase costs.
          content: {application/json: {schema: {$ref: '#/components/schemas/RecipeCost'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /production-orders:
    get:
      operationId: listProductionOrders
      tags: [production]
      x-access: [production.view, production.manage, production.report]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - {name: status, in: query, schema: {$ref: '#/components/schemas/ProductionOrderStatus'}}
        - {name: open, in: query, description: Only planned orders and those in progress., schema: {type: boolean}}
        - {name: exclude_cancelled, in: query, schema: {type: boolean}}
        - {name: product_id, in: query, schema: {type: string, format: uuid}}
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
      responses:
        '200':
          description: Orders, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductionOrderPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createProductionOrder
      tags: [production]
      x-access: [production.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProductionOrderCreation'}}}
      responses:
        '201':
          description: The order.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductionOrder'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /production-orders/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getProductionOrder
      tags: [production]
      x-access: [production.view, production.manage, production.report]
      responses:
        '200':
          description: The order.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductionOrder'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /production-orders/{id}/close:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: closeProductionOrder
      tags: [production]
      description: Completes an order in progress short of its target.
      x-access: [production.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ActionRequest'}}}
      responses:
        '200':
          description: The order.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductionOrder'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /production-orders/{id}/cancel:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: cancelProductionOrder
      tags: [production]
      description: Only a planned order can be cancelled.
      x-access: [production.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ActionRequest'}}}
      responses:
        '200':
          description: The order.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductionOrder'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /production-reports:
    get:
      operationId: listProductionReports
      tags: [production]
      x-access: [production.view, production.manage, production.report]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - {name: order_id, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: Reports, last entered first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductionReportPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createProductionReport
      tags: [production]
      x-access: [production.report]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ProductionReportCreation'}}}
      responses:
        '201':
          description: The report, with `warnings`.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductionReport'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /production-reports/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getProductionReport
      tags: [production]
      x-access: [production.view, production.manage, production.report]
      responses:
        '200':
          description: The report.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductionReport'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /production-reports/{id}/void:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: voidProductionReport
      tags: [production]
      x-access: [production.void]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The voided report, with `warnings`.
          content: {application/json: {schema: {$ref: '#/components/schemas/ProductionReport'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    RecipeLineEntry:
      type: object
      required: [product_id, qty]
      properties:
        product_id: {type: string, format: uuid}
        qty: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
    RecipeLineEntries: {type: array, minItems: 1, maxItems: 500, items: {$ref: '#/components/schemas/RecipeLineEntry'}}
    RecipeLine:
      type: object
      required: [product_id, product_name, base_unit, qty]
      properties:
        product_id: {type: string, format: uuid}
        product_name: {type: string}
        base_unit: {type: string}
        qty: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
    Recipe:
      type: object
      description: '`lines` make `yield` base units of the product.'
      required: [id, company_id, product_id, product_name, base_unit, yield, lines, archived, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        product_id: {type: string, format: uuid}
        product_name: {type: string}
        base_unit: {type: string}
        yield: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        lines: {type: array, items: {$ref: '#/components/schemas/RecipeLine'}}
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    RecipePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Recipe'}}
        next_cursor: {type: string, nullable: true}
    RecipeCreation:
      type: object
      required: [product_id, yield, lines]
      properties:
        product_id: {type: string, format: uuid}
        yield: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        lines: {$ref: '#/components/schemas/RecipeLineEntries'}
    RecipeUpdate:
      type: object
      properties:
        yield: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        lines: {$ref: '#/components/schemas/RecipeLineEntries'}
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    RecipeCost:
      type: object
      description: An ingredient costs what its latest receipt says or, without one, what its newest recipe costs.
      required: [unit_cost, batch_cost, missing_product_names]
      properties:
        unit_cost: {$ref: './common.yaml#/components/schemas/Balances'}
        batch_cost: {$ref: './common.yaml#/components/schemas/Balances'}
        missing_product_names: {type: array, description: The ingredients with no cost., items: {type: string}}
    ProductionOrderStatus: {type: string, enum: [planned, in_progress, done, cancelled]}
    ProductionIngredient:
      type: object
      description: '`qty` makes the order''s `yield`. `required_qty` makes what an open order still has to produce.'
      required: [product_id, product_name, base_unit, qty, required_qty, stock]
      properties:
        product_id: {type: string, format: uuid}
        product_name: {type: string}
        base_unit: {type: string}
        qty: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        required_qty: {$ref: './catalog.yaml#/components/schemas/StockLevel'}
        stock: {$ref: './catalog.yaml#/components/schemas/StockLevel'}
    ProductionOrder:
      type: object
      description: '`yield` and `ingredients` are the recipe as it was when the order was created.'
      required: [id, company_id, number, date, recipe_id, product_id, product_name, base_unit, yield, ingredients,
        target_qty, produced_qty, status, note, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        number: {type: integer}
        date: {type: string, format: date}
        recipe_id: {type: string, format: uuid}
        product_id: {type: string, format: uuid}
        product_name: {type: string}
        base_unit: {type: string}
        yield: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        ingredients: {type: array, items: {$ref: '#/components/schemas/ProductionIngredient'}}
        target_qty: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        produced_qty: {$ref: './common.yaml#/components/schemas/NonNegativeQuantity'}
        status: {$ref: '#/components/schemas/ProductionOrderStatus'}
        note: {type: string}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    ProductionOrderPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ProductionOrder'}}
        next_cursor: {type: string, nullable: true}
    ProductionOrderCreation:
      type: object
      required: [recipe_id, target_qty]
      properties:
        recipe_id: {type: string, format: uuid}
        target_qty: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        date: {type: string, format: date, description: The day for which it is planned. Today when omitted.}
        note: {$ref: './common.yaml#/components/schemas/Note'}
    ProductionReport:
      type: object
      required: [id, company_id, order_id, order_number, product_name, base_unit, date, qty, note, user_name, status, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        order_id: {type: string, format: uuid}
        order_number: {type: integer}
        product_name: {type: string}
        base_unit: {type: string}
        date: {type: string, format: date}
        qty: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        note: {type: string}
        user_name: {type: string}
        status: {type: string, enum: [posted, void]}
        void_reason: {type: string}
        version: {$ref: './common.yaml#/components/schemas/Version'}
        warnings: {$ref: './catalog.yaml#/components/schemas/StockWarnings'}
    ProductionReportPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ProductionReport'}}
        next_cursor: {type: string, nullable: true}
    ProductionReportCreation:
      type: object
      required: [order_id, qty]
      properties:
        order_id: {type: string, format: uuid}
        date: {type: string, format: date}
        qty: {$ref: './common.yaml#/components/schemas/PositiveQuantity'}
        note: {$ref: './common.yaml#/components/schemas/Note'}
