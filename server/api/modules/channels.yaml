openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /channels:
    get:
      operationId: listChannels
      tags: [channels]
      x-access: [channels.manage]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: Channels, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/ChannelPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createChannel
      tags: [channels]
      description: Signs in to the service first, and stores nothing if that fails.
      x-access: [channels.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ChannelCreation'}}}
      responses:
        '201':
          description: The channel.
          content: {application/json: {schema: {$ref: '#/components/schemas/Channel'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /channels/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getChannel
      tags: [channels]
      x-access: [channels.manage]
      responses:
        '200':
          description: The channel.
          content: {application/json: {schema: {$ref: '#/components/schemas/Channel'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updateChannel
      tags: [channels]
      x-access: [channels.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ChannelUpdate'}}}
      responses:
        '200':
          description: The channel.
          content: {application/json: {schema: {$ref: '#/components/schemas/Channel'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    delete:
      operationId: deleteChannel
      tags: [channels]
      description: Erases the channel's credentials and chat links. Its documents stay in the inbox.
      x-access: [channels.manage]
      responses:
        '204': {description: The channel is removed.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /channels/{id}/test:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: testChannel
      tags: [channels]
      description: Signs in, registers the webhook again and asks for a poll. A failure shows in `status`.
      x-access: [channels.manage]
      responses:
        '200':
          description: The channel.
          content: {application/json: {schema: {$ref: '#/components/schemas/Channel'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /channels/{id}/authorize:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: authorizeChannel
      tags: [channels]
      x-access: [channels.manage]
      responses:
        '200':
          description: The Mercado Libre page on which the account's owner consents.
          content: {application/json: {schema: {$ref: '#/components/schemas/ChannelAuthorization'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /chat-links:
    get:
      operationId: listChatLinks
      tags: [channels]
      x-access: [member]
      responses:
        '200':
          description: Each messenger that the organization has connected, with the caller's link.
          content: {application/json: {schema: {$ref: '#/components/schemas/MessengerList'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /chat-links/codes:
    post:
      operationId: createChatLinkCode
      tags: [channels]
      description: Replaces the caller's previous code for that messenger.
      x-access: [member]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/ChatLinkCodeCreation'}}}
      responses:
        '201':
          description: A single-use code to send to the bot.
          content: {application/json: {schema: {$ref: '#/components/schemas/ChatLinkCode'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /chat-links/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    delete:
      operationId: deleteChatLink
      tags: [channels]
      x-access: [member]
      responses:
        '204': {description: The caller's link is removed.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /oauth/mercadolibre:
    get:
      operationId: completeAuthorization
      tags: [channels]
      description: The redirect URI of the Mercado Libre application.
      x-access: [public]
      parameters:
        - {name: state, in: query, required: true, schema: {type: string, maxLength: 200}}
        - {name: code, in: query, schema: {type: string, maxLength: 2000}}
      responses:
        '200':
          description: The outcome, for the person at the browser.
          content: {text/html: {schema: {type: string}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /webhooks/whatsapp/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: verifyWhatsAppWebhook
      tags: [channels]
      x-access: [public]
      parameters:
        - {name: hub.mode, in: query, required: true, schema: {type: string, pattern: '^subscribe$'}}
        - {name: hub.verify_token, in: query, required: true, schema: {type: string, maxLength: 200}}
        - {name: hub.challenge, in: query, required: true, schema: {type: string, maxLength: 200}}
      responses:
        '200':
          description: The challenge.
          content: {text/plain: {schema: {type: string}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: receiveWhatsAppWebhook
      tags: [channels]
      x-access: [public]
      parameters:
        - {name: X-Hub-Signature-256, in: header, schema: {type: string}}
      requestBody:
        description: Meta's JSON, up to 3 MB. It is read as bytes, which the signature covers.
        content: {'*/*': {schema: {type: string, format: binary}}}
      responses:
        '200': {description: The events are stored.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /webhooks/telegram/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: receiveTelegramWebhook
      tags: [channels]
      x-access: [public]
      parameters:
        - {name: X-Telegram-Bot-Api-Secret-Token, in: header, schema: {type: string}}
      requestBody:
        description: One update as JSON. It is read only after the secret token is checked.
        content: {'*/*': {schema: {type: string, format: binary}}}
      responses:
        '200': {description: The update is stored.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    ChannelKind: {type: string, enum: [email, whatsapp, telegram, marketplace]}
    MessengerKind: {type: string, enum: [whatsapp, telegram]}
    ChannelStatus: {type: string, enum: [active, paused, failing, awaiting_authorization]}
    ChannelFailure:
      type: string
      enum: [service_unreachable, service_rate_limited, credentials_rejected, service_permission_denied,
        host_forbidden, mailbox_missing, template_rejected, bot_in_use, webhook_unreachable, authorization_required,
        request_rejected, recipient_refused]
    ChannelSettings:
      type: object
      description: |
        Email needs `host` and `username`; WhatsApp `phone_number_id` and `business_account_id`;
        Mercado Libre `client_id`.
      properties:
        host: {type: string, maxLength: 253, pattern: '^[A-Za-z0-9.:-]+$', x-go-type-skip-optional-pointer: true}
        port: {type: integer, minimum: 1, maximum: 65535, default: 993, x-go-type-skip-optional-pointer: true}
        username: {type: string, maxLength: 200, x-go-type-skip-optional-pointer: true}
        mailbox: {type: string, maxLength: 200, default: INBOX, x-go-type-skip-optional-pointer: true}
        phone_number_id: {type: string, pattern: '^\d{1,30}$', x-go-type-skip-optional-pointer: true}
        business_account_id: {type: string, pattern: '^\d{1,30}$', x-go-type-skip-optional-pointer: true}
        template_name: {type: string, pattern: '^[a-z0-9_]{1,200}$', default: recibo_de_sueldo, x-go-type-skip-optional-pointer: true}
        template_language: {type: string, pattern: '^[a-z]{2,3}(_[A-Z]{2})?$', default: es_AR, x-go-type-skip-optional-pointer: true}
        uses_polling: {type: boolean, description: Telegram by long polling., x-go-type-skip-optional-pointer: true}
        omits_replies: {type: boolean, description: The bot acknowledges no invoice., x-go-type-skip-optional-pointer: true}
        client_id: {type: string, pattern: '^\d{1,30}$', x-go-type-skip-optional-pointer: true}
    ChannelCredentials:
      type: object
      description: |
        Stored encrypted and never returned. Email needs `password`; WhatsApp `access_token` and `app_secret`;
        Telegram `bot_token`; Mercado Libre `client_secret`.
      properties:
        password: {type: string, maxLength: 200, x-go-type-skip-optional-pointer: true}
        access_token: {type: string, pattern: '^[!-~]{1,1000}$', x-go-type-skip-optional-pointer: true}
        app_secret: {type: string, pattern: '^[!-~]{1,200}$', x-go-type-skip-optional-pointer: true}
        bot_token: {type: string, pattern: '^\d{1,20}:[\w-]{1,200}$', x-go-type-skip-optional-pointer: true}
        client_secret: {type: string, pattern: '^[!-~]{1,200}$', x-go-type-skip-optional-pointer: true}
    ChannelError:
      type: object
      required: [code, detail, at]
      properties:
        code: {$ref: '#/components/schemas/ChannelFailure'}
        detail: {type: string, description: Technical English or the service's own words.}
        at: {type: string, format: date-time}
    Channel:
      type: object
      required: [id, company_id, kind, account, status, settings, serves_all_companies, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/ChannelKind'}
        account: {type: string, description: 'The address, number, bot or nickname. Empty before authorization.'}
        status: {$ref: '#/components/schemas/ChannelStatus'}
        settings: {$ref: '#/components/schemas/ChannelSettings'}
        serves_all_companies: {type: boolean}
        callback_url: {type: string, description: The webhook or the redirect URI.}
        verify_token: {type: string, description: For WhatsApp's webhook handshake.}
        last_message_at: {type: string, format: date-time}
        last_sender: {type: string}
        last_error: {$ref: '#/components/schemas/ChannelError'}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    ChannelPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Channel'}}
        next_cursor: {type: string, nullable: true}
    ChannelCreation:
      type: object
      required: [company_id, kind, credentials]
      properties:
        company_id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/ChannelKind'}
        settings: {$ref: '#/components/schemas/ChannelSettings'}
        credentials: {$ref: '#/components/schemas/ChannelCredentials'}
        serves_all_companies:
          type: boolean
          default: true
          description: An invoice addressed to another of the caller's companies goes to that company.
    ChannelUpdate:
      type: object
      description: '`settings` replaces all the settings. An omitted credential keeps its value.'
      properties:
        settings: {$ref: '#/components/schemas/ChannelSettings'}
        credentials: {$ref: '#/components/schemas/ChannelCredentials'}
        serves_all_companies: {type: boolean}
        is_paused: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    ChannelAuthorization:
      type: object
      required: [url]
      properties:
        url: {type: string}
    ChatLink:
      type: object
      required: [id, user_id, kind, chat_name, linked_at]
      properties:
        id: {type: string, format: uuid}
        user_id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/MessengerKind'}
        chat_name: {type: string}
        linked_at: {type: string, format: date-time}
    Messenger:
      type: object
      required: [kind, is_paused]
      properties:
        kind: {$ref: '#/components/schemas/MessengerKind'}
        is_paused: {type: boolean}
        link: {$ref: '#/components/schemas/ChatLink'}
    MessengerList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Messenger'}}
    ChatLinkCodeCreation:
      type: object
      required: [kind]
      properties:
        kind: {$ref: '#/components/schemas/MessengerKind'}
    ChatLinkCode:
      type: object
      required: [kind, code, account, url, expires_at]
      properties:
        kind: {$ref: '#/components/schemas/MessengerKind'}
        code: {type: string}
        account: {type: string, description: The number or the bot that takes the code.}
        url: {type: string, description: Opens the chat with the code filled in.}
        expires_at: {type: string, format: date-time}
