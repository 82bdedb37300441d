openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      x-access: [public]
      responses:
        '200':
          description: The process is running.
          content: {application/json: {schema: {$ref: '#/components/schemas/HealthStatus'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      x-access: [public]
      responses:
        '200':
          description: PostgreSQL answers. Redis is not needed to serve requests.
          content: {application/json: {schema: {$ref: '#/components/schemas/HealthStatus'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /sync-token:
    get:
      operationId: getSyncToken
      tags: [system]
      description: |
        Take a token before reading a list, and pass it as `changed_since` the next time. A token lower than the
        previous one means that the database was restored, and that the list must be read whole.
      x-access: [member]
      responses:
        '200':
          description: The token.
          content: {application/json: {schema: {$ref: '#/components/schemas/SyncToken'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    SyncToken:
      type: object
      required: [token]
      properties:
        token: {type: integer, format: int64}
    HealthStatus:
      type: object
      required: [status]
      properties:
        status: {type: string}
