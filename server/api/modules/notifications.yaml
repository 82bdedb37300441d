openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      x-access: [member]
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - {name: unread, in: query, description: Lists only those not yet read., schema: {type: boolean}}
      responses:
        '200':
          description: The caller's notifications, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/NotificationPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /notifications/{id}/read:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: markNotificationRead
      tags: [notifications]
      x-access: [member]
      responses:
        '200':
          description: The notification.
          content: {application/json: {schema: {$ref: '#/components/schemas/Notification'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      tags: [notifications]
      x-access: [member]
      responses:
        '204': {description: The caller has no unread notification.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /live:
    get:
      operationId: openLiveSocket
      tags: [notifications]
      description: |
        A WebSocket. The client's first message, within 10 seconds, is `LiveCredentials`, so that no token is in the
        URL. The server then sends `LiveMessage`s. It closes with 4401 when the token is invalid or the session ends,
        and with 4403 when the user has no active membership.
      x-access: [public]
      responses:
        '101': {description: The connection is a WebSocket.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    NotificationKind:
      type: string
      description: Selects the text, which the app translates and fills with `label`, `period` and `date`.
      enum:
        - invoice_to_review # label: the supplier
        - channel_failing # label: the channel
        - orders_assigned # label: the orders' customers
        - payment_order_to_approve # label: the supplier
        - pay_stub_available # period
        - pay_stub_reminder # period
        - pay_stub_no_chat # label: the employee; period
        - pay_stub_failed # label: the employee; period
        - pay_stub_signed_by_other # label: the signer's email; period
        - employee_unlinked # label: the user who unlinked the recipient
        - employee_user_removed # label: the employee and the removed user's email
        - document_deadline # label: the document and its employee; date: its expiry
    Notification:
      type: object
      required: [id, kind, entity, entity_id, label, created_at, is_read]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/NotificationKind'}
        entity: {$ref: './common.yaml#/components/schemas/Entity'}
        entity_id: {type: string, format: uuid}
        label: {type: string}
        period: {type: string, description: '`YYYY-MM`.', x-go-type-skip-optional-pointer: true}
        date: {type: string, format: date}
        created_at: {type: string, format: date-time}
        is_read: {type: boolean}
    NotificationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Notification'}}
        next_cursor: {type: string, nullable: true}
    LiveCredentials:
      type: object
      required: [access_token, org_id]
      properties:
        access_token: {type: string}
        org_id: {type: string, format: uuid}
    LiveMessageType:
      type: string
      description: |
        - `ready`: events flow from now on, and earlier ones may have been missed. Fetch everything again.
        - `changed`: records of `entities` that the user may see have changed.
        - `access_changed`: the user's role or companies may have changed. Fetch `GET /session` again.
        - `heartbeat`: sent every 25 seconds.
      enum: [ready, changed, access_changed, heartbeat]
    LiveMessage:
      type: object
      required: [type]
      properties:
        type: {$ref: '#/components/schemas/LiveMessageType'}
        entities: {type: array, items: {$ref: './common.yaml#/components/schemas/Entity'}, x-go-type-skip-optional-pointer: true}
