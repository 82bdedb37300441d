openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /audit-events:
    get:
      operationId: listAuditEvents
      tags: [audit]
      description: Lists only events about records that the caller may read.
      x-access: [audit.view]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: entity, in: query, schema: {$ref: './common.yaml#/components/schemas/Entity'}}
        - {name: entity_id, in: query, schema: {type: string, format: uuid}}
        - {name: action, in: query, description: '`invoice.void`, or only `void`.', schema: {type: string, maxLength: 100}}
        - {name: user_id, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: Events, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/AuditEventPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    AuditSnapshot:
      type: object
      description: The record as the API returned it at that moment.
      additionalProperties: true
      x-go-type: json.RawMessage
      x-go-type-skip-optional-pointer: true
    AuditEvent:
      type: object
      required: [id, org_id, at, action, verb, entity, entity_id, label]
      properties:
        id: {type: string, format: uuid}
        org_id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        user_id: {type: string, format: uuid, description: Absent when the server acted on its own.}
        user_name: {type: string}
        at: {type: string, format: date-time}
        action: {type: string, description: '`<entity>.<verb>`.'}
        verb: {$ref: './common.yaml#/components/schemas/Verb'}
        entity: {$ref: './common.yaml#/components/schemas/Entity'}
        entity_id: {type: string, format: uuid}
        label: {type: string, description: The record's name or number.}
        before: {$ref: '#/components/schemas/AuditSnapshot'}
        after: {$ref: '#/components/schemas/AuditSnapshot'}
    AuditEventPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AuditEvent'}}
        next_cursor: {type: string, nullable: true}
