openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /spreadsheet-imports:
    post:
      operationId: importSpreadsheet
      tags: [spreadsheets]
      description: Needs the list's `manage` permission. With any refused row it saves nothing and answers 422 `import_refused`.
      x-access: [products.manage, customers.manage, suppliers.manage, hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ImportRequest'}}}
      responses:
        '201':
          description: What was imported.
          content: {application/json: {schema: {$ref: '#/components/schemas/ImportResult'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /spreadsheet-imports/preview:
    post:
      operationId: previewImport
      tags: [spreadsheets]
      x-access: [products.manage, customers.manage, suppliers.manage, hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ImportRequest'}}}
      responses:
        '200':
          description: What the import would do. Nothing is saved.
          content: {application/json: {schema: {$ref: '#/components/schemas/ImportResult'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /spreadsheet-exports:
    get:
      operationId: exportSpreadsheet
      tags: [spreadsheets]
      description: Needs the list's `view` or `manage` permission.
      x-access: [products.view, customers.view, suppliers.view, products.manage, customers.manage, suppliers.manage,
        hr.view, hr.manage]
      parameters:
        - {name: kind, in: query, required: true, schema: {$ref: '#/components/schemas/SpreadsheetKind'}}
        - {name: company_id, in: query, required: true, schema: {type: string, format: uuid}}
        - {name: language, in: query, schema: {$ref: '#/components/schemas/SpreadsheetLanguage'}}
        - {name: template, in: query, description: Only the header row., schema: {type: boolean}}
      responses:
        '200':
          description: The active records, in a form that imports back.
          content: {application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    SpreadsheetKind: {type: string, enum: [products, customers, suppliers, employees]}
    SpreadsheetLanguage: {type: string, enum: [es, en], description: Spanish when omitted.}
    ImportRequest:
      type: object
      required: [company_id, kind, file_key]
      properties:
        company_id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/SpreadsheetKind'}
        file_key: {type: string, format: uuid, description: An XLSX or CSV file that the caller uploaded.}
    ImportOutcome: {type: string, enum: [created, updated, unchanged]}
    ImportRecord:
      type: object
      required: [row, name, outcome]
      properties:
        row: {type: integer}
        name: {type: string}
        outcome: {$ref: '#/components/schemas/ImportOutcome'}
    ImportProblem:
      type: object
      required: [row, column, header, value, code]
      properties:
        row: {type: integer}
        column: {type: string, description: The column's letter.}
        header: {type: string}
        value: {type: string}
        code: {type: string}
    ImportResult:
      type: object
      required: [created_count, updated_count, unchanged_count, refused_count, records, problems, ignored_headers, new_price_lists]
      properties:
        created_count: {type: integer}
        updated_count: {type: integer}
        unchanged_count: {type: integer}
        refused_count: {type: integer, description: The rows with a problem.}
        records: {type: array, description: The first 100 of each outcome., items: {$ref: '#/components/schemas/ImportRecord'}}
        problems: {type: array, description: The first 100., items: {$ref: '#/components/schemas/ImportProblem'}}
        ignored_headers: {type: array, items: {type: string}}
        new_price_lists: {type: array, description: The lists that price columns create., items: {type: string}}
