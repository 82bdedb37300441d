openapi: 3.0.3
info:
  title: Hornero API
  version: 0.1.0
  description: |
    Requests carry `Authorization: Bearer <token>` and `X-Organization-Id`.
    Each operation's `x-access` is `[public]`, `[authenticated]` (a token), `[member]` (a token and an
    active membership in the organization) or a list of permissions, any one of which is enough.
    Every `POST`, `PATCH` and `DELETE` outside `/auth` and `/files` accepts an `Idempotency-Key` header.
tags:
  - name: audit
    x-displayName: audit
  - name: auth
    x-displayName: auth
  - name: catalog
    x-displayName: catalog
  - name: channels
    x-displayName: channels
  - name: dashboard
    x-displayName: dashboard
  - name: documents
    x-displayName: documents
  - name: expenses
    x-displayName: expenses
  - name: files
    x-displayName: files
  - name: hr
    x-displayName: hr
  - name: invoices
    x-displayName: invoices
  - name: notifications
    x-displayName: notifications
  - name: organizations
    x-displayName: organizations
  - name: parties
    x-displayName: parties
  - name: payables
    x-displayName: payables
  - name: pay-stubs
    x-displayName: pay-stubs
  - name: production
    x-displayName: production
  - name: receipts
    x-displayName: receipts
  - name: reports
    x-displayName: reports
  - name: sales
    x-displayName: sales
  - name: spreadsheets
    x-displayName: spreadsheets
  - name: system
    x-displayName: system
  - name: taxes
    x-displayName: taxes
  - name: treasury
    x-displayName: treasury
paths:
  /audit-events:
    servers: []
    get:
      operationId: listAuditEvents
      tags:
        - audit
      description: Lists only events about records that the caller may read.
      x-access:
        - audit.view
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: entity
          in: query
          schema:
            $ref: '#/components/schemas/Entity'
        - name: entity_id
          in: query
          schema:
            type: string
            format: uuid
        - name: action
          in: query
          description: '`invoice.void`, or only `void`.'
          schema:
            type: string
            maxLength: 100
        - name: user_id
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: Events, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuditEventPage'
        default:
          $ref: '#/components/responses/Failure'
  /auth/login:
    servers: []
    post:
      operationId: logIn
      tags:
        - auth
      description: An unknown email gets 404 `account_unknown`, a wrong password 401 `wrong_password`.
      x-access:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Login'
        default:
          $ref: '#/components/responses/Failure'
  /auth/refresh:
    servers: []
    post:
      operationId: refreshTokens
      tags:
        - auth
      description: A refresh token stays valid until one of its successors is used.
      x-access:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
      responses:
        '200':
          description: New tokens for the same session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
        default:
          $ref: '#/components/responses/Failure'
  /auth/logout:
    servers: []
    post:
      operationId: logOut
      tags:
        - auth
      x-access:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
      responses:
        '204':
          description: The session has ended.
        default:
          $ref: '#/components/responses/Failure'
  /auth/change-password:
    servers: []
    post:
      operationId: changePassword
      tags:
        - auth
      x-access:
        - authenticated
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChange'
      responses:
        '204':
          description: The password is changed and the other devices are signed out.
        default:
          $ref: '#/components/responses/Failure'
  /auth/forgot-password:
    servers: []
    post:
      operationId: requestPasswordReset
      tags:
        - auth
      description: A server without `SMTP_URL` answers 409 `mail_unavailable`.
      x-access:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResetCodeRequest'
      responses:
        '204':
          description: A reset code will be mailed.
        default:
          $ref: '#/components/responses/Failure'
  /auth/reset-password:
    servers: []
    post:
      operationId: resetPassword
      tags:
        - auth
      description: Takes a mailed code, an administrator's or the operator's.
      x-access:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordReset'
      responses:
        '204':
          description: The password is changed and every device is signed out.
        default:
          $ref: '#/components/responses/Failure'
  /devices:
    servers: []
    get:
      operationId: listDevices
      tags:
        - auth
      x-access:
        - authenticated
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The caller's sessions, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DevicePage'
        default:
          $ref: '#/components/responses/Failure'
  /devices/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    delete:
      operationId: signOutDevice
      tags:
        - auth
      x-access:
        - authenticated
      responses:
        '204':
          description: The session has ended.
        default:
          $ref: '#/components/responses/Failure'
  /session:
    servers: []
    get:
      operationId: getAccount
      tags:
        - auth
      x-access:
        - authenticated
      responses:
        '200':
          description: The caller and their current memberships.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Failure'
  /session/switch:
    servers: []
    post:
      operationId: switchOrganization
      tags:
        - auth
      x-access:
        - authenticated
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SwitchRequest'
      responses:
        '200':
          description: The membership in the destination organization.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
        default:
          $ref: '#/components/responses/Failure'
  /products:
    servers: []
    get:
      operationId: listProducts
      tags:
        - catalog
      description: With `changed_since`, rows are in id order and only `company_id` filters them.
      x-access:
        - products.view
        - products.manage
        - products.prices
        - products.adjust
        - orders.create
        - production.manage
        - receipts.create
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ArchivedFilter'
        - $ref: '#/components/parameters/ChangedSince'
        - name: low_stock
          in: query
          description: Only products with `is_low_stock`.
          schema:
            type: boolean
      responses:
        '200':
          description: Products by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createProduct
      tags:
        - catalog
      x-access:
        - products.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductCreation'
      responses:
        '201':
          description: The product.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
        default:
          $ref: '#/components/responses/Failure'
  /products/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getProduct
      tags:
        - catalog
      x-access:
        - products.view
        - products.manage
        - products.prices
        - products.adjust
        - orders.create
        - production.manage
        - receipts.create
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateProduct
      tags:
        - catalog
      x-access:
        - products.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductUpdate'
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
        default:
          $ref: '#/components/responses/Failure'
  /products/{id}/adjust:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: adjustStock
      tags:
        - catalog
      x-access:
        - products.adjust
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockAdjustment'
      responses:
        '200':
          description: The product, with `warnings`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
        default:
          $ref: '#/components/responses/Failure'
  /products/{id}/stock-movements:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: listStockMovements
      tags:
        - catalog
      x-access:
        - products.view
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
      responses:
        '200':
          description: Movements, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StockMovementPage'
        default:
          $ref: '#/components/responses/Failure'
  /presentations/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    patch:
      operationId: updatePresentation
      tags:
        - catalog
      x-access:
        - products.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PresentationUpdate'
      responses:
        '200':
          description: The presentation.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Presentation'
        default:
          $ref: '#/components/responses/Failure'
  /price-lists:
    servers: []
    get:
      operationId: listPriceLists
      tags:
        - catalog
      x-access:
        - products.prices
        - orders.create
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ArchivedFilter'
        - $ref: '#/components/parameters/ChangedSince'
      responses:
        '200':
          description: Price lists by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceListPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createPriceList
      tags:
        - catalog
      x-access:
        - products.prices
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceListCreation'
      responses:
        '201':
          description: The price list.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceList'
        default:
          $ref: '#/components/responses/Failure'
  /price-lists/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getPriceList
      tags:
        - catalog
      x-access:
        - products.prices
        - orders.create
      responses:
        '200':
          description: The price list.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceList'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updatePriceList
      tags:
        - catalog
      x-access:
        - products.prices
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceListUpdate'
      responses:
        '200':
          description: The price list.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceList'
        default:
          $ref: '#/components/responses/Failure'
  /price-lists/{id}/pdf:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: downloadPriceList
      tags:
        - catalog
      x-access:
        - products.prices
        - orders.create
      responses:
        '200':
          description: The current prices.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /price-lists/{id}/preview-reprice:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: previewReprice
      tags:
        - catalog
      x-access:
        - products.prices
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reprice'
      responses:
        '200':
          description: What `reprice` would change. Nothing is saved.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepricePreview'
        default:
          $ref: '#/components/responses/Failure'
  /price-lists/{id}/reprice:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: repriceList
      tags:
        - catalog
      x-access:
        - products.prices
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Reprice'
      responses:
        '200':
          description: The price list, with a new version.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceList'
        default:
          $ref: '#/components/responses/Failure'
  /price-items:
    servers: []
    get:
      operationId: listPriceItems
      tags:
        - catalog
      description: With `changed_since`, rows are in id order and only `company_id` filters them.
      x-access:
        - products.prices
        - orders.create
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ChangedSince'
        - name: list_id
          in: query
          schema:
            type: string
            format: uuid
        - name: product_id
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: Prices by product name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceItemPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: setPrice
      tags:
        - catalog
      description: Posting a price again replaces it.
      x-access:
        - products.prices
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceEntry'
      responses:
        '201':
          description: The price.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceItem'
        default:
          $ref: '#/components/responses/Failure'
  /price-items/{id}/remove:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: removePrice
      tags:
        - catalog
      description: Takes the presentation off the list until its price is posted again.
      x-access:
        - products.prices
      responses:
        '200':
          description: The archived price.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceItem'
        default:
          $ref: '#/components/responses/Failure'
  /price-items/{id}/history:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: listPriceHistory
      tags:
        - catalog
      x-access:
        - products.prices
        - orders.create
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Every price that the item has had, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceHistoryEntryPage'
        default:
          $ref: '#/components/responses/Failure'
  /channels:
    servers: []
    get:
      operationId: listChannels
      tags:
        - channels
      x-access:
        - channels.manage
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Channels, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChannelPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createChannel
      tags:
        - channels
      description: Signs in to the service first, and stores nothing if that fails.
      x-access:
        - channels.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChannelCreation'
      responses:
        '201':
          description: The channel.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
        default:
          $ref: '#/components/responses/Failure'
  /channels/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getChannel
      tags:
        - channels
      x-access:
        - channels.manage
      responses:
        '200':
          description: The channel.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateChannel
      tags:
        - channels
      x-access:
        - channels.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChannelUpdate'
      responses:
        '200':
          description: The channel.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteChannel
      tags:
        - channels
      description: Erases the channel's credentials and chat links. Its documents stay in the inbox.
      x-access:
        - channels.manage
      responses:
        '204':
          description: The channel is removed.
        default:
          $ref: '#/components/responses/Failure'
  /channels/{id}/test:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: testChannel
      tags:
        - channels
      description: Signs in, registers the webhook again and asks for a poll. A failure shows in `status`.
      x-access:
        - channels.manage
      responses:
        '200':
          description: The channel.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
        default:
          $ref: '#/components/responses/Failure'
  /channels/{id}/authorize:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: authorizeChannel
      tags:
        - channels
      x-access:
        - channels.manage
      responses:
        '200':
          description: The Mercado Libre page on which the account's owner consents.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChannelAuthorization'
        default:
          $ref: '#/components/responses/Failure'
  /chat-links:
    servers: []
    get:
      operationId: listChatLinks
      tags:
        - channels
      x-access:
        - member
      responses:
        '200':
          description: Each messenger that the organization has connected, with the caller's link.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessengerList'
        default:
          $ref: '#/components/responses/Failure'
  /chat-links/codes:
    servers: []
    post:
      operationId: createChatLinkCode
      tags:
        - channels
      description: Replaces the caller's previous code for that messenger.
      x-access:
        - member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChatLinkCodeCreation'
      responses:
        '201':
          description: A single-use code to send to the bot.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatLinkCode'
        default:
          $ref: '#/components/responses/Failure'
  /chat-links/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    delete:
      operationId: deleteChatLink
      tags:
        - channels
      x-access:
        - member
      responses:
        '204':
          description: The caller's link is removed.
        default:
          $ref: '#/components/responses/Failure'
  /oauth/mercadolibre:
    servers: []
    get:
      operationId: completeAuthorization
      tags:
        - channels
      description: The redirect URI of the Mercado Libre application.
      x-access:
        - public
      parameters:
        - name: state
          in: query
          required: true
          schema:
            type: string
            maxLength: 200
        - name: code
          in: query
          schema:
            type: string
            maxLength: 2000
      responses:
        '200':
          description: The outcome, for the person at the browser.
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Failure'
  /webhooks/whatsapp/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: verifyWhatsAppWebhook
      tags:
        - channels
      x-access:
        - public
      parameters:
        - name: hub.mode
          in: query
          required: true
          schema:
            type: string
            pattern: ^subscribe$
        - name: hub.verify_token
          in: query
          required: true
          schema:
            type: string
            maxLength: 200
        - name: hub.challenge
          in: query
          required: true
          schema:
            type: string
            maxLength: 200
      responses:
        '200':
          description: The challenge.
          content:
            text/plain:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: receiveWhatsAppWebhook
      tags:
        - channels
      x-access:
        - public
      parameters:
        - name: X-Hub-Signature-256
          in: header
          schema:
            type: string
      requestBody:
        description: Meta's JSON, up to 3 MB. It is read as bytes, which the signature covers.
        content:
          '*/*':
            schema:
              type: string
              format: binary
      responses:
        '200':
          description: The events are stored.
        default:
          $ref: '#/components/responses/Failure'
  /webhooks/telegram/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: receiveTelegramWebhook
      tags:
        - channels
      x-access:
        - public
      parameters:
        - name: X-Telegram-Bot-Api-Secret-Token
          in: header
          schema:
            type: string
      requestBody:
        description: One update as JSON. It is read only after the secret token is checked.
        content:
          '*/*':
            schema:
              type: string
              format: binary
      responses:
        '200':
          description: The update is stored.
        default:
          $ref: '#/components/responses/Failure'
  /dashboard/cash:
    servers: []
    get:
      operationId: getCashPosition
      tags:
        - dashboard
      description: Also needs `cash.view_all`, or `cash.view` for the caller's own registers.
      x-access:
        - reports.view
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DashboardCurrency'
      responses:
        '200':
          description: The current balance of each register.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashPosition'
        default:
          $ref: '#/components/responses/Failure'
  /dashboard/cash-flow:
    servers: []
    get:
      operationId: getCashFlow
      tags:
        - dashboard
      description: Also needs `cash.view_all`, or `cash.view` for the caller's own registers.
      x-access:
        - reports.view
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - $ref: '#/components/parameters/DashboardCurrency'
      responses:
        '200':
          description: Money in and out, without transfers and opening balances.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashFlow'
        default:
          $ref: '#/components/responses/Failure'
  /dashboard/receivables:
    servers: []
    get:
      operationId: getReceivables
      tags:
        - dashboard
      description: Also needs `orders.view_all`, or `orders.create` for the caller's own orders.
      x-access:
        - reports.view
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DashboardCurrency'
      responses:
        '200':
          description: The open amounts of delivered orders.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Aging'
        default:
          $ref: '#/components/responses/Failure'
  /dashboard/payables:
    servers: []
    get:
      operationId: getPayables
      tags:
        - dashboard
      description: Also needs any `payment_orders` permission.
      x-access:
        - reports.view
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DashboardCurrency'
      responses:
        '200':
          description: The open amounts of invoices and debit notes.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Aging'
        default:
          $ref: '#/components/responses/Failure'
  /dashboard/balances:
    servers: []
    get:
      operationId: listPartyBalances
      tags:
        - dashboard
      description: Also needs `customers.view` or `suppliers.view`, according to `kind`.
      x-access:
        - reports.view
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/DashboardCurrency'
        - name: kind
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/BalanceKind'
      responses:
        '200':
          description: The account balances that are not zero.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ranking'
        default:
          $ref: '#/components/responses/Failure'
  /dashboard/sales:
    servers: []
    get:
      operationId: getSalesSummary
      tags:
        - dashboard
      description: Also needs `orders.view_all`, or `orders.create` for the caller's own orders.
      x-access:
        - reports.view
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - $ref: '#/components/parameters/DashboardCurrency'
      responses:
        '200':
          description: The totals of delivered orders, with VAT.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SalesSummary'
        default:
          $ref: '#/components/responses/Failure'
  /dashboard/sales-ranking:
    servers: []
    get:
      operationId: listSalesRanking
      tags:
        - dashboard
      description: Also needs `orders.view_all`, or `orders.create` for the caller's own orders.
      x-access:
        - reports.view
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/DashboardCurrency'
        - name: dimension
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/SalesDimension'
      responses:
        '200':
          description: The sales of each salesperson, customer or product.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ranking'
        default:
          $ref: '#/components/responses/Failure'
  /dashboard/production:
    servers: []
    get:
      operationId: listProductionResults
      tags:
        - dashboard
      description: Also needs `production.view`, `production.manage` or `production.report`.
      x-access:
        - reports.view
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: product_id
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: The period's orders by product, without cancelled ones. The furthest from its target comes first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductionResultPage'
        default:
          $ref: '#/components/responses/Failure'
  /documents:
    servers: []
    get:
      operationId: listDocuments
      tags:
        - documents
      description: Without `invoices.view`, only the caller's own uploads.
      x-access:
        - invoices.view
        - invoices.create
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/DocumentStatus'
        - name: channel
          in: query
          schema:
            $ref: '#/components/schemas/DocumentChannel'
      responses:
        '200':
          description: Documents, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createDocument
      tags:
        - documents
      description: Queues an uploaded PDF, JPEG, PNG or WebP file for extraction.
      x-access:
        - invoices.create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DocumentCreation'
      responses:
        '201':
          description: The received document.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
        default:
          $ref: '#/components/responses/Failure'
  /documents/counts:
    servers: []
    get:
      operationId: countDocuments
      tags:
        - documents
      x-access:
        - invoices.view
        - invoices.create
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - name: channel
          in: query
          schema:
            $ref: '#/components/schemas/DocumentChannel'
      responses:
        '200':
          description: The number of documents in each open status.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DocumentCounts'
        default:
          $ref: '#/components/responses/Failure'
  /documents/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getDocument
      tags:
        - documents
      x-access:
        - invoices.view
        - invoices.create
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
        default:
          $ref: '#/components/responses/Failure'
  /documents/{id}/pages/{page}:
    servers: []
    get:
      operationId: getDocumentPage
      tags:
        - documents
      x-access:
        - invoices.view
        - invoices.create
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - name: page
          in: path
          required: true
          schema:
            type: integer
            minimum: 1
            maximum: 1000
      responses:
        '200':
          description: The page that the regions of `provenance` refer to.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PageImage'
        default:
          $ref: '#/components/responses/Failure'
  /documents/{id}/approve:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: approveDocument
      tags:
        - documents
      description: Posts the reviewed fields as an invoice. A `failed` document is entered manually this way.
      x-access:
        - invoices.approve
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceEntry'
      responses:
        '200':
          description: The document, with `invoice_id`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
        default:
          $ref: '#/components/responses/Failure'
  /documents/{id}/reject:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: rejectDocument
      tags:
        - documents
      x-access:
        - invoices.approve
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The rejected document.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
        default:
          $ref: '#/components/responses/Failure'
  /documents/{id}/retry:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: retryDocument
      tags:
        - documents
      description: Extracts again a document that failed, was rejected, or whose invoice was voided.
      x-access:
        - invoices.approve
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The received document.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
        default:
          $ref: '#/components/responses/Failure'
  /expenses:
    servers: []
    get:
      operationId: listExpenses
      tags:
        - expenses
      description: Without `expenses.view_all`, only the caller's own.
      x-access:
        - expenses.create
        - expenses.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: user_id
          in: query
          schema:
            type: string
            format: uuid
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/ExpenseStatus'
      responses:
        '200':
          description: Expenses, latest date first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpensePage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createExpense
      tags:
        - expenses
      x-access:
        - expenses.create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExpenseCreation'
      responses:
        '201':
          description: The expense.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
        default:
          $ref: '#/components/responses/Failure'
  /expenses/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getExpense
      tags:
        - expenses
      x-access:
        - expenses.create
        - expenses.view_all
      responses:
        '200':
          description: The expense.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
        default:
          $ref: '#/components/responses/Failure'
  /expenses/{id}/reimburse:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: reimburseExpense
      tags:
        - expenses
      x-access:
        - expenses.reimburse
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExpenseReimbursement'
      responses:
        '200':
          description: The reimbursed expense.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
        default:
          $ref: '#/components/responses/Failure'
  /expenses/{id}/void:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: voidExpense
      tags:
        - expenses
      x-access:
        - expenses.void
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The voided expense.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
        default:
          $ref: '#/components/responses/Failure'
  /expense-totals:
    servers: []
    get:
      operationId: getExpenseTotals
      tags:
        - expenses
      x-access:
        - expenses.create
        - expenses.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - name: user_id
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: What is still to be reimbursed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExpenseTotals'
        default:
          $ref: '#/components/responses/Failure'
  /files:
    servers: []
    post:
      operationId: uploadFile
      tags:
        - files
      description: Stores a file of at most 20 MB. Its type is detected from its content.
      x-access:
        - member
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '201':
          description: The key with which the uploader can attach the file to a record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredFile'
        default:
          $ref: '#/components/responses/Failure'
  /files/{key}:
    servers: []
    get:
      operationId: getFileLink
      tags:
        - files
      description: Needs read access to the record that the file is attached to.
      x-access:
        - member
      parameters:
        - name: key
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: A signed URL, valid for 5 minutes.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileLink'
        default:
          $ref: '#/components/responses/Failure'
  /files/{key}/content:
    servers: []
    get:
      operationId: getFileContent
      tags:
        - files
      description: The target of signed URLs when files are stored in a directory.
      x-access:
        - public
      parameters:
        - name: key
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: token
          in: query
          required: true
          schema:
            type: string
            maxLength: 1000
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /employees:
    servers: []
    get:
      operationId: listEmployees
      tags:
        - hr
      description: With only `hr.pay_stubs` it is a pick list, without contact details.
      x-access:
        - hr.view
        - hr.manage
        - hr.pay_stubs
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ArchivedFilter'
      responses:
        '200':
          description: Employees by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeePage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createEmployee
      tags:
        - hr
      description: Setting `user_id` also needs `hr.pay_stubs`. It can be the caller only when nobody else may set it.
      x-access:
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeeCreation'
      responses:
        '201':
          description: The employee.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Failure'
  /employees/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getEmployee
      tags:
        - hr
      x-access:
        - hr.view
        - hr.manage
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateEmployee
      tags:
        - hr
      description: Changing `user_id`, or the DNI of an employee who has one, also needs `hr.pay_stubs`.
      x-access:
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeeUpdate'
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Failure'
  /employees/{id}/invite:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: inviteEmployee
      tags:
        - hr
      description: Creates and links a user with the Employee role in the employee's company. Also needs `hr.pay_stubs`.
      x-access:
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeeInvitation'
      responses:
        '200':
          description: The employee, with `invitation_code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Failure'
  /employees/{id}/reinvite:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: reinviteEmployee
      tags:
        - hr
      description: Replaces the open invitation of a linked user with the Employee role. Also needs `hr.pay_stubs`.
      x-access:
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The employee, with `invitation_code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
        default:
          $ref: '#/components/responses/Failure'
  /employee-documents:
    servers: []
    get:
      operationId: listEmployeeDocuments
      tags:
        - hr
      x-access:
        - hr.view
        - hr.manage
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ArchivedFilter'
        - name: employee_id
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: Documents, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeeDocumentPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createEmployeeDocument
      tags:
        - hr
      x-access:
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeeDocumentCreation'
      responses:
        '201':
          description: The document.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeeDocument'
        default:
          $ref: '#/components/responses/Failure'
  /employee-documents/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getEmployeeDocument
      tags:
        - hr
      x-access:
        - hr.view
        - hr.manage
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeeDocument'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateEmployeeDocument
      tags:
        - hr
      description: Changing `expires_on`, or archiving the document, resolves its deadline notices.
      x-access:
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeeDocumentUpdate'
      responses:
        '200':
          description: The document.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeeDocument'
        default:
          $ref: '#/components/responses/Failure'
  /hr-notices:
    servers: []
    get:
      operationId: listHrNotices
      tags:
        - hr
      description: Without `hr.view` or `hr.manage`, only the caller's own. An absence matches any dates that it spans.
      x-access:
        - member
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: employee_id
          in: query
          schema:
            type: string
            format: uuid
        - name: kind
          in: query
          schema:
            $ref: '#/components/schemas/HrNoticeKind'
        - name: mine
          in: query
          description: Only what the caller sees as an employee.
          schema:
            type: boolean
      responses:
        '200':
          description: Notices, latest date first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrNoticePage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createHrNotice
      tags:
        - hr
      x-access:
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HrNoticeCreation'
      responses:
        '201':
          description: The notice.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrNotice'
        default:
          $ref: '#/components/responses/Failure'
  /hr-notices/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getHrNotice
      tags:
        - hr
      x-access:
        - member
      responses:
        '200':
          description: The notice.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrNotice'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateHrNotice
      tags:
        - hr
      description: A paid advance and a document's deadline cannot be edited.
      x-access:
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HrNoticeUpdate'
      responses:
        '200':
          description: The notice.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrNotice'
        default:
          $ref: '#/components/responses/Failure'
  /hr-notices/{id}/pay:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: payHrNotice
      tags:
        - hr
      x-access:
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdvancePayment'
      responses:
        '200':
          description: The advance, paid today.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrNotice'
        default:
          $ref: '#/components/responses/Failure'
  /hr-notices/{id}/resolve:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: resolveHrNotice
      tags:
        - hr
      x-access:
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The resolved deadline.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrNotice'
        default:
          $ref: '#/components/responses/Failure'
  /hr-notices/{id}/void:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: voidHrNotice
      tags:
        - hr
      x-access:
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The voided notice. A paid advance returns to its register.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HrNotice'
        default:
          $ref: '#/components/responses/Failure'
  /hr-notice-exports:
    servers: []
    get:
      operationId: exportHrNotices
      tags:
        - hr
      x-access:
        - hr.view
        - hr.manage
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - name: period
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/PayrollPeriod'
        - name: language
          in: query
          description: Spanish when omitted.
          schema:
            type: string
            enum:
              - es
              - en
      responses:
        '200':
          description: The month's notices by employee, with the days of each absence that fall in the month.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /invoices:
    servers: []
    get:
      operationId: listInvoices
      tags:
        - invoices
      x-access:
        - invoices.view
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - name: supplier_id
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: Invoices, last approved first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoicePage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createInvoice
      tags:
        - invoices
      description: Manual entry, approved at once. It requires `company_id`.
      x-access:
        - invoices.approve
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceEntry'
      responses:
        '201':
          description: The invoice.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
        default:
          $ref: '#/components/responses/Failure'
  /invoices/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getInvoice
      tags:
        - invoices
      x-access:
        - invoices.view
      responses:
        '200':
          description: The invoice.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateInvoice
      tags:
        - invoices
      description: Changes how the invoice enters the VAT book. In a closed period, the answer is 409 `vat_period_closed`.
      x-access:
        - invoices.approve
        - taxes.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceUpdate'
      responses:
        '200':
          description: The invoice.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
        default:
          $ref: '#/components/responses/Failure'
  /invoices/{id}/void:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: voidInvoice
      tags:
        - invoices
      description: While a paid payment order includes the invoice, the answer is 409 `invoice_in_payment_order`.
      x-access:
        - invoices.void
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The voided invoice.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
        default:
          $ref: '#/components/responses/Failure'
  /notifications:
    servers: []
    get:
      operationId: listNotifications
      tags:
        - notifications
      x-access:
        - member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: unread
          in: query
          description: Lists only those not yet read.
          schema:
            type: boolean
      responses:
        '200':
          description: The caller's notifications, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
        default:
          $ref: '#/components/responses/Failure'
  /notifications/{id}/read:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: markNotificationRead
      tags:
        - notifications
      x-access:
        - member
      responses:
        '200':
          description: The notification.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
        default:
          $ref: '#/components/responses/Failure'
  /notifications/read-all:
    servers: []
    post:
      operationId: markAllNotificationsRead
      tags:
        - notifications
      x-access:
        - member
      responses:
        '204':
          description: The caller has no unread notification.
        default:
          $ref: '#/components/responses/Failure'
  /live:
    servers: []
    get:
      operationId: openLiveSocket
      tags:
        - notifications
      description: |
        A WebSocket. The client's first message, within 10 seconds, is `LiveCredentials`, so that no token is in the
        URL. The server then sends `LiveMessage`s. It closes with 4401 when the token is invalid or the session ends,
        and with 4403 when the user has no active membership.
      x-access:
        - public
      responses:
        '101':
          description: The connection is a WebSocket.
        default:
          $ref: '#/components/responses/Failure'
  /auth/accept-invitation:
    servers: []
    post:
      operationId: acceptInvitation
      tags:
        - organizations
      description: Sets the password of a new account, or requires the current password of an existing one.
      x-access:
        - public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcceptInvitationRequest'
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Login'
        default:
          $ref: '#/components/responses/Failure'
  /users:
    servers: []
    get:
      operationId: listUsers
      tags:
        - organizations
      x-access:
        - users.manage
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: Users by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createUser
      tags:
        - organizations
      x-access:
        - users.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserCreation'
      responses:
        '201':
          description: The user, with `invitation_code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
  /users/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getUser
      tags:
        - organizations
      x-access:
        - users.manage
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateUser
      tags:
        - organizations
      x-access:
        - users.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserUpdate'
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
  /users/{id}/reinvite:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: reinviteUser
      tags:
        - organizations
      description: Replaces the code of an invitation that has not been accepted.
      x-access:
        - users.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The user, with `invitation_code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
  /users/{id}/reset-password:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: issueResetCode
      tags:
        - organizations
      description: An account that is also in another organization gets 409 `account_shared`.
      x-access:
        - users.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The user, with `reset_code`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
  /first-steps:
    servers: []
    get:
      operationId: getFirstSteps
      tags:
        - organizations
      x-access:
        - companies.manage
      responses:
        '200':
          description: The organization's progress through its setup.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FirstSteps'
        default:
          $ref: '#/components/responses/Failure'
  /first-steps/dismiss:
    servers: []
    post:
      operationId: dismissFirstSteps
      tags:
        - organizations
      x-access:
        - companies.manage
      responses:
        '204':
          description: The checklist is hidden for the whole organization.
        default:
          $ref: '#/components/responses/Failure'
  /members:
    servers: []
    get:
      operationId: listMembers
      tags:
        - organizations
      description: The pick list of active colleagues, for drivers, salespeople and register owners.
      x-access:
        - users.manage
        - audit.view
        - cash.manage
        - expenses.view_all
        - orders.view_all
        - orders.dispatch
        - deliveries.view_all
        - payments.view_all
        - hr.manage
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - name: permission
          in: query
          schema:
            $ref: '#/components/schemas/Permission'
        - name: include_inactive
          in: query
          description: Also lists deactivated users.
          schema:
            type: boolean
      responses:
        '200':
          description: Members by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberPage'
        default:
          $ref: '#/components/responses/Failure'
  /roles:
    servers: []
    get:
      operationId: listRoles
      tags:
        - organizations
      x-access:
        - roles.manage
        - users.manage
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: Roles by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RolePage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createRole
      tags:
        - organizations
      x-access:
        - roles.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoleCreation'
      responses:
        '201':
          description: The role.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Role'
        default:
          $ref: '#/components/responses/Failure'
  /roles/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getRole
      tags:
        - organizations
      x-access:
        - roles.manage
        - users.manage
      responses:
        '200':
          description: The role.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Role'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateRole
      tags:
        - organizations
      x-access:
        - roles.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoleUpdate'
      responses:
        '200':
          description: The role.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Role'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteRole
      tags:
        - organizations
      description: A role that a user has gets 409 `role_in_use`.
      x-access:
        - roles.manage
      responses:
        '204':
          description: The role is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /companies:
    servers: []
    get:
      operationId: listCompanies
      tags:
        - organizations
      description: The membership's companies. With `roles.manage`, every company of the organization.
      x-access:
        - member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: Companies by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CompanyPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createCompany
      tags:
        - organizations
      x-access:
        - companies.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompanyCreation'
      responses:
        '201':
          description: The company, which joins the caller's membership.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
        default:
          $ref: '#/components/responses/Failure'
  /companies/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getCompany
      tags:
        - organizations
      x-access:
        - member
      responses:
        '200':
          description: The company.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateCompany
      tags:
        - organizations
      x-access:
        - companies.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompanyUpdate'
      responses:
        '200':
          description: The company.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
        default:
          $ref: '#/components/responses/Failure'
  /suppliers:
    servers: []
    get:
      operationId: listSuppliers
      tags:
        - parties
      x-access:
        - suppliers.view
        - suppliers.manage
        - payment_orders.prepare
        - receipts.create
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ArchivedFilter'
        - $ref: '#/components/parameters/ChangedSince'
      responses:
        '200':
          description: Suppliers by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PartyPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createSupplier
      tags:
        - parties
      x-access:
        - suppliers.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PartyCreation'
      responses:
        '201':
          description: The supplier.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Party'
        default:
          $ref: '#/components/responses/Failure'
  /suppliers/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getSupplier
      tags:
        - parties
      x-access:
        - suppliers.view
        - suppliers.manage
        - payment_orders.prepare
        - receipts.create
      responses:
        '200':
          description: The supplier.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Party'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateSupplier
      tags:
        - parties
      x-access:
        - suppliers.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PartyUpdate'
      responses:
        '200':
          description: The supplier.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Party'
        default:
          $ref: '#/components/responses/Failure'
  /suppliers/{id}/statement:
    servers: []
    get:
      operationId: listSupplierStatement
      tags:
        - parties
      x-access:
        - suppliers.view
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: currency
          in: query
          schema:
            $ref: '#/components/schemas/Currency'
      responses:
        '200':
          description: Entries, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountEntryPage'
        default:
          $ref: '#/components/responses/Failure'
  /suppliers/{id}/statement/pdf:
    servers: []
    get:
      operationId: getSupplierStatementPdf
      tags:
        - parties
      x-access:
        - suppliers.view
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: currency
          in: query
          schema:
            $ref: '#/components/schemas/Currency'
      responses:
        '200':
          description: The printed statement, of at most 5,000 entries per currency.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /suppliers/{id}/adjust:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: adjustSupplier
      tags:
        - parties
      x-access:
        - suppliers.adjust
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountAdjustment'
      responses:
        '200':
          description: The supplier with its new balance.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Party'
        default:
          $ref: '#/components/responses/Failure'
  /customers:
    servers: []
    get:
      operationId: listCustomers
      tags:
        - parties
      x-access:
        - customers.view
        - customers.manage
        - orders.create
        - orders.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ArchivedFilter'
        - $ref: '#/components/parameters/ChangedSince'
      responses:
        '200':
          description: Customers by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PartyPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createCustomer
      tags:
        - parties
      x-access:
        - customers.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PartyCreation'
      responses:
        '201':
          description: The customer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Party'
        default:
          $ref: '#/components/responses/Failure'
  /customers/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getCustomer
      tags:
        - parties
      x-access:
        - customers.view
        - customers.manage
        - orders.create
        - orders.view_all
      responses:
        '200':
          description: The customer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Party'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateCustomer
      tags:
        - parties
      x-access:
        - customers.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PartyUpdate'
      responses:
        '200':
          description: The customer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Party'
        default:
          $ref: '#/components/responses/Failure'
  /customers/{id}/statement:
    servers: []
    get:
      operationId: listCustomerStatement
      tags:
        - parties
      x-access:
        - customers.view
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: currency
          in: query
          schema:
            $ref: '#/components/schemas/Currency'
      responses:
        '200':
          description: Entries, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountEntryPage'
        default:
          $ref: '#/components/responses/Failure'
  /customers/{id}/statement/pdf:
    servers: []
    get:
      operationId: getCustomerStatementPdf
      tags:
        - parties
      x-access:
        - customers.view
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: currency
          in: query
          schema:
            $ref: '#/components/schemas/Currency'
      responses:
        '200':
          description: The printed statement, of at most 5,000 entries per currency.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /customers/{id}/adjust:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: adjustCustomer
      tags:
        - parties
      x-access:
        - customers.adjust
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountAdjustment'
      responses:
        '200':
          description: The customer with its new balance.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Party'
        default:
          $ref: '#/components/responses/Failure'
  /payment-orders:
    servers: []
    get:
      operationId: listPaymentOrders
      tags:
        - payables
      x-access:
        - payment_orders.view
        - payment_orders.prepare
        - payment_orders.approve
        - payment_orders.pay
        - payment_orders.void
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/PaymentOrderStatus'
        - name: supplier_id
          in: query
          schema:
            type: string
            format: uuid
        - name: invoice_id
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: Payment orders, last prepared first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOrderPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createPaymentOrder
      tags:
        - payables
      x-access:
        - payment_orders.prepare
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentOrderCreation'
      responses:
        '201':
          description: The draft.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOrder'
        default:
          $ref: '#/components/responses/Failure'
  /payment-orders/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getPaymentOrder
      tags:
        - payables
      x-access:
        - payment_orders.view
        - payment_orders.prepare
        - payment_orders.approve
        - payment_orders.pay
        - payment_orders.void
      responses:
        '200':
          description: The payment order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOrder'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updatePaymentOrder
      tags:
        - payables
      description: An omitted field keeps its value, but a stored amount is required when the request changes its currency.
      x-access:
        - payment_orders.prepare
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentOrderUpdate'
      responses:
        '200':
          description: The draft.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOrder'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deletePaymentOrder
      tags:
        - payables
      x-access:
        - payment_orders.prepare
      responses:
        '204':
          description: The caller's own draft is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /payment-orders/{id}/approve:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: approvePaymentOrder
      tags:
        - payables
      x-access:
        - payment_orders.approve
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The approved order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOrder'
        default:
          $ref: '#/components/responses/Failure'
  /payment-orders/{id}/pay:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: payPaymentOrder
      tags:
        - payables
      description: |
        Takes `net_paid` from the register, and credits the supplier with it and with each withholding.
        If the RG 830 withholding has changed, the answer is 409 `withholding_changed` with `amount` and `net_paid` in
        `details`. Repeating the request with that `income_tax_amount` accepts it.
      x-access:
        - payment_orders.pay
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentOrderPayment'
      responses:
        '200':
          description: The paid order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOrder'
        default:
          $ref: '#/components/responses/Failure'
  /payment-orders/{id}/void:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: voidPaymentOrder
      tags:
        - payables
      x-access:
        - payment_orders.void
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The voided order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOrder'
        default:
          $ref: '#/components/responses/Failure'
  /payment-orders/{id}/pdf:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getPaymentOrderPdf
      tags:
        - payables
      x-access:
        - payment_orders.view
        - payment_orders.prepare
        - payment_orders.approve
        - payment_orders.pay
        - payment_orders.void
      responses:
        '200':
          description: The printed order.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /payment-order-counts:
    servers: []
    get:
      operationId: countPaymentOrders
      tags:
        - payables
      x-access:
        - payment_orders.view
        - payment_orders.prepare
        - payment_orders.approve
        - payment_orders.pay
        - payment_orders.void
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
      responses:
        '200':
          description: The orders that wait for an approval or a payment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOrderCounts'
        default:
          $ref: '#/components/responses/Failure'
  /open-invoices:
    servers: []
    get:
      operationId: listOpenInvoices
      tags:
        - payables
      description: '`date_from` and `date_to` bound the due date.'
      x-access:
        - payment_orders.view
        - payment_orders.prepare
        - payment_orders.approve
        - payment_orders.pay
        - payment_orders.void
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: supplier_id
          in: query
          schema:
            type: string
            format: uuid
        - name: debts_only
          in: query
          description: Leaves out credit notes.
          schema:
            type: boolean
        - name: currency
          in: query
          schema:
            $ref: '#/components/schemas/Currency'
      responses:
        '200':
          description: Invoices and notes with an open amount, earliest due date first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayableInvoicePage'
        default:
          $ref: '#/components/responses/Failure'
  /open-invoice-totals:
    servers: []
    get:
      operationId: getOpenInvoiceTotals
      tags:
        - payables
      description: '`date_from` and `date_to` bound the due date.'
      x-access:
        - payment_orders.view
        - payment_orders.prepare
        - payment_orders.approve
        - payment_orders.pay
        - payment_orders.void
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
      responses:
        '200':
          description: The open amounts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenInvoiceTotals'
        default:
          $ref: '#/components/responses/Failure'
  /suppliers/{id}/credit:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getSupplierCredit
      tags:
        - payables
      x-access:
        - payment_orders.prepare
      responses:
        '200':
          description: What was paid or credited on account and can still be applied to invoices.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Balances'
        default:
          $ref: '#/components/responses/Failure'
  /payment-orders/{id}/withholdings/{withholding_id}/pdf:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
      - name: withholding_id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getWithholdingCertificatePDF
      tags:
        - payables
      x-access:
        - payment_orders.view
        - payment_orders.prepare
        - payment_orders.approve
        - payment_orders.pay
        - payment_orders.void
      responses:
        '200':
          description: The numbered record of a withholding of an order that was paid.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /income-tax-previews:
    servers: []
    post:
      operationId: previewIncomeTax
      tags:
        - payables
      x-access:
        - payment_orders.prepare
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentOrderCreation'
      responses:
        '200':
          description: The RG 830 withholding that this order would get today. Nothing is saved.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncomeTaxPreview'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stubs:
    servers: []
    get:
      operationId: listPayStubs
      tags:
        - pay-stubs
      description: Without `hr.pay_stubs`, only the caller's own, once HR has sent them.
      x-access:
        - member
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - name: employee_id
          in: query
          schema:
            type: string
            format: uuid
        - name: period
          in: query
          schema:
            $ref: '#/components/schemas/PayrollPeriod'
        - name: filter
          in: query
          schema:
            $ref: '#/components/schemas/PayStubFilter'
        - name: mine
          in: query
          description: Only what the caller sees as an employee.
          schema:
            type: boolean
      responses:
        '200':
          description: Stubs, latest period first. Voided ones are listed only with `filter=void`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStubPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createPayStub
      tags:
        - pay-stubs
      description: The file is kept byte for byte. A page that names another employee gets 422.
      x-access:
        - hr.pay_stubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayStubCreation'
      responses:
        '201':
          description: The stub, not yet sent.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStub'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stubs/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getPayStub
      tags:
        - pay-stubs
      x-access:
        - member
      responses:
        '200':
          description: The stub.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStub'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deletePayStub
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      responses:
        '204':
          description: The caller's unsent stub is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /pay-stubs/{id}/send:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: sendPayStub
      tags:
        - pay-stubs
      description: Sends a stub that is unsent, `failed` or `no_chat`.
      x-access:
        - hr.pay_stubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The stub, `pending` while it is delivered, or `no_chat`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStub'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stubs/{id}/remind:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: remindPayStub
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The stub, whose employee has been notified.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStub'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stubs/{id}/sign:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: signPayStub
      tags:
        - pay-stubs
      description: Only the stub's employee can sign it, once.
      x-access:
        - member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayStubSignature'
      responses:
        '200':
          description: The signed stub.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStub'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stubs/{id}/void:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: voidPayStub
      tags:
        - pay-stubs
      description: A signed stub cannot be voided.
      x-access:
        - hr.pay_stubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The stub, which its employee no longer sees.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStub'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stub-totals:
    servers: []
    get:
      operationId: getPayStubTotals
      tags:
        - pay-stubs
      x-access:
        - member
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - name: period
          in: query
          schema:
            $ref: '#/components/schemas/PayrollPeriod'
        - name: mine
          in: query
          description: Only what the caller sees as an employee.
          schema:
            type: boolean
      responses:
        '200':
          description: The counts of the unvoided stubs that the caller may list.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStubTotals'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stub-batches/send:
    servers: []
    post:
      operationId: sendPayStubBatch
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayStubBatch'
      responses:
        '200':
          description: The period's unsent stubs are sent.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStubBatchResult'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stub-batches/resend:
    servers: []
    post:
      operationId: resendPayStubBatch
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayStubBatch'
      responses:
        '200':
          description: The period's undelivered stubs are sent again.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStubBatchResult'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stub-batches/remind:
    servers: []
    post:
      operationId: remindPayStubBatch
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayStubBatch'
      responses:
        '200':
          description: The users who have not signed are notified.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStubBatchResult'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stub-batches/delete:
    servers: []
    post:
      operationId: deletePayStubBatch
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayStubBatch'
      responses:
        '200':
          description: The caller's unsent stubs of the period are deleted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStubBatchResult'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stub-uploads:
    servers: []
    get:
      operationId: listPayStubUploads
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The caller's unconfirmed uploads, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStubUploadPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createPayStubUpload
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayStubUploadCreation'
      responses:
        '201':
          description: The upload, which a job splits and matches.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStubUpload'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stub-uploads/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getPayStubUpload
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      responses:
        '200':
          description: The upload.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStubUpload'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deletePayStubUpload
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      responses:
        '204':
          description: The caller's unconfirmed upload is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /pay-stub-uploads/{id}/pages:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: listPayrollPages
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - name: filter
          in: query
          schema:
            $ref: '#/components/schemas/PayrollPageFilter'
      responses:
        '200':
          description: Pages in the order of the files.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayrollPagePage'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stub-uploads/{id}/assign:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: assignPayrollPage
      tags:
        - pay-stubs
      x-access:
        - hr.pay_stubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayrollPageAssignment'
      responses:
        '200':
          description: The upload.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStubUpload'
        default:
          $ref: '#/components/responses/Failure'
  /pay-stub-uploads/{id}/confirm:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: confirmPayStubUpload
      tags:
        - pay-stubs
      description: Creates one unsent stub per employee and file. Every page must be assigned or excluded.
      x-access:
        - hr.pay_stubs
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The confirmed upload.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayStubUpload'
        default:
          $ref: '#/components/responses/Failure'
  /recipes:
    servers: []
    get:
      operationId: listRecipes
      tags:
        - production
      x-access:
        - production.view
        - production.manage
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ArchivedFilter'
      responses:
        '200':
          description: Recipes by product name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipePage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createRecipe
      tags:
        - production
      description: A recipe that contains its own product, directly or through others, gets 422 `recipe_cycle`.
      x-access:
        - production.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecipeCreation'
      responses:
        '201':
          description: The recipe.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipe'
        default:
          $ref: '#/components/responses/Failure'
  /recipes/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getRecipe
      tags:
        - production
      x-access:
        - production.view
        - production.manage
      responses:
        '200':
          description: The recipe.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipe'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateRecipe
      tags:
        - production
      x-access:
        - production.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecipeUpdate'
      responses:
        '200':
          description: The recipe.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipe'
        default:
          $ref: '#/components/responses/Failure'
  /recipes/{id}/cost:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getRecipeCost
      tags:
        - production
      x-access:
        - production.view
        - production.manage
      responses:
        '200':
          description: The cost at the latest purchase costs.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipeCost'
        default:
          $ref: '#/components/responses/Failure'
  /production-orders:
    servers: []
    get:
      operationId: listProductionOrders
      tags:
        - production
      x-access:
        - production.view
        - production.manage
        - production.report
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/ProductionOrderStatus'
        - name: open
          in: query
          description: Only planned orders and those in progress.
          schema:
            type: boolean
        - name: exclude_cancelled
          in: query
          schema:
            type: boolean
        - name: product_id
          in: query
          schema:
            type: string
            format: uuid
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
      responses:
        '200':
          description: Orders, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductionOrderPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createProductionOrder
      tags:
        - production
      x-access:
        - production.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductionOrderCreation'
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductionOrder'
        default:
          $ref: '#/components/responses/Failure'
  /production-orders/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getProductionOrder
      tags:
        - production
      x-access:
        - production.view
        - production.manage
        - production.report
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductionOrder'
        default:
          $ref: '#/components/responses/Failure'
  /production-orders/{id}/close:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: closeProductionOrder
      tags:
        - production
      description: Completes an order in progress short of its target.
      x-access:
        - production.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductionOrder'
        default:
          $ref: '#/components/responses/Failure'
  /production-orders/{id}/cancel:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: cancelProductionOrder
      tags:
        - production
      description: Only a planned order can be cancelled.
      x-access:
        - production.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductionOrder'
        default:
          $ref: '#/components/responses/Failure'
  /production-reports:
    servers: []
    get:
      operationId: listProductionReports
      tags:
        - production
      x-access:
        - production.view
        - production.manage
        - production.report
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: order_id
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: Reports, last entered first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductionReportPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createProductionReport
      tags:
        - production
      x-access:
        - production.report
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductionReportCreation'
      responses:
        '201':
          description: The report, with `warnings`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductionReport'
        default:
          $ref: '#/components/responses/Failure'
  /production-reports/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getProductionReport
      tags:
        - production
      x-access:
        - production.view
        - production.manage
        - production.report
      responses:
        '200':
          description: The report.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductionReport'
        default:
          $ref: '#/components/responses/Failure'
  /production-reports/{id}/void:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: voidProductionReport
      tags:
        - production
      x-access:
        - production.void
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The voided report, with `warnings`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductionReport'
        default:
          $ref: '#/components/responses/Failure'
  /receipts:
    servers: []
    get:
      operationId: listReceipts
      tags:
        - receipts
      x-access:
        - receipts.view
        - receipts.create
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - name: invoice_id
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: Receipts, last entered first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceiptPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createReceipt
      tags:
        - receipts
      x-access:
        - receipts.create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptCreation'
      responses:
        '201':
          description: The receipt.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Receipt'
        default:
          $ref: '#/components/responses/Failure'
  /receipts/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getReceipt
      tags:
        - receipts
      x-access:
        - receipts.view
        - receipts.create
      responses:
        '200':
          description: The receipt.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Receipt'
        default:
          $ref: '#/components/responses/Failure'
  /receipts/{id}/void:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: voidReceipt
      tags:
        - receipts
      x-access:
        - receipts.void
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The voided receipt, with `warnings`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Receipt'
        default:
          $ref: '#/components/responses/Failure'
  /suppliers/{id}/receipt-invoices:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: listReceiptInvoices
      tags:
        - receipts
      x-access:
        - receipts.create
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The supplier's approved invoices, without amounts, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceiptInvoicePage'
        default:
          $ref: '#/components/responses/Failure'
  /reports/vat-purchases:
    servers: []
    get:
      operationId: getVATPurchases
      tags:
        - reports
      description: |
        The purchases VAT book. `format=arca` is a ZIP of the two Libro IVA files, in each voucher's own currency.
        The other formats are in pesos, with credit notes negative.
      x-access:
        - taxes.view
        - taxes.manage
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
        - name: format
          in: query
          schema:
            $ref: '#/components/schemas/VATBookFormat'
      responses:
        '200':
          description: The period's invoices by date.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VATBookEntryPage'
            application/zip:
              schema:
                type: string
                format: binary
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /reports/month-end:
    servers: []
    get:
      operationId: getMonthEnd
      tags:
        - reports
      x-access:
        - taxes.view
        - taxes.manage
      parameters:
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
      responses:
        '200':
          description: The period's totals, in pesos.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MonthEnd'
        default:
          $ref: '#/components/responses/Failure'
  /reports/month-end/zip:
    servers: []
    get:
      operationId: exportMonthEnd
      tags:
        - reports
      x-access:
        - taxes.view
        - taxes.manage
      parameters:
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
      responses:
        '200':
          description: The VAT book, the Libro IVA and SICORE files, and the perceptions and withholdings.
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /reports/sicore:
    servers: []
    get:
      operationId: exportSicore
      tags:
        - reports
      x-access:
        - taxes.view
        - taxes.manage
      parameters:
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
      responses:
        '200':
          description: The income tax withheld from suppliers, in SICORE's layout 9.0.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /reports/tax-lines:
    servers: []
    get:
      operationId: listTaxLines
      tags:
        - reports
      x-access:
        - taxes.view
        - taxes.manage
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
        - name: source
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/TaxLineSource'
        - name: kind
          in: query
          schema:
            $ref: '#/components/schemas/WithholdingKind'
        - name: jurisdiction
          in: query
          schema:
            $ref: '#/components/schemas/TaxJurisdiction'
      responses:
        '200':
          description: The period's perceptions or withholdings by date.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaxLinePage'
        default:
          $ref: '#/components/responses/Failure'
  /reports/tax-lines/xlsx:
    servers: []
    get:
      operationId: exportTaxLines
      tags:
        - reports
      x-access:
        - taxes.view
        - taxes.manage
      parameters:
        - $ref: '#/components/parameters/ReportCompany'
        - $ref: '#/components/parameters/ReportPeriod'
      responses:
        '200':
          description: The totals by kind and jurisdiction, and a sheet for each source.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /reconciliations:
    servers: []
    get:
      operationId: listReconciliations
      tags:
        - reports
      x-access:
        - taxes.view
        - taxes.manage
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Imported files, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReconciliationPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createReconciliation
      tags:
        - reports
      description: Imports ARCA's "Mis Comprobantes - Recibidos" as CSV, ZIP or XLSX. It changes no invoice.
      x-access:
        - taxes.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReconciliationCreation'
      responses:
        '201':
          description: The reconciliation.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reconciliation'
        default:
          $ref: '#/components/responses/Failure'
  /reconciliations/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getReconciliation
      tags:
        - reports
      x-access:
        - taxes.view
        - taxes.manage
      responses:
        '200':
          description: The reconciliation, with `counts`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reconciliation'
        default:
          $ref: '#/components/responses/Failure'
  /reconciliations/{id}/items:
    servers: []
    get:
      operationId: listReconciliationItems
      tags:
        - reports
      x-access:
        - taxes.view
        - taxes.manage
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/ReconciliationStatus'
      responses:
        '200':
          description: The file's vouchers compared with today's invoices.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReconciliationItemPage'
        default:
          $ref: '#/components/responses/Failure'
  /suppliers/{id}/statement/xlsx:
    servers: []
    get:
      operationId: exportSupplierStatement
      tags:
        - reports
      x-access:
        - suppliers.view
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: currency
          in: query
          schema:
            $ref: '#/components/schemas/Currency'
        - $ref: '#/components/parameters/ReportLanguage'
      responses:
        '200':
          description: Every entry that the statement lists.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /customers/{id}/statement/xlsx:
    servers: []
    get:
      operationId: exportCustomerStatement
      tags:
        - reports
      x-access:
        - customers.view
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: currency
          in: query
          schema:
            $ref: '#/components/schemas/Currency'
        - $ref: '#/components/parameters/ReportLanguage'
      responses:
        '200':
          description: Every entry that the statement lists.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /reports/cash-movements/xlsx:
    servers: []
    get:
      operationId: exportCashMovements
      tags:
        - reports
      x-access:
        - cash.view
        - cash.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: register_id
          in: query
          schema:
            type: string
            format: uuid
        - name: category_id
          in: query
          schema:
            type: string
            format: uuid
        - name: direction
          in: query
          schema:
            $ref: '#/components/schemas/CashDirection'
        - name: categorized
          in: query
          schema:
            type: boolean
        - name: currency
          in: query
          schema:
            $ref: '#/components/schemas/Currency'
        - $ref: '#/components/parameters/ReportLanguage'
      responses:
        '200':
          description: Every movement that `GET /cash-movements` lists.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /reports/expenses/xlsx:
    servers: []
    get:
      operationId: exportExpenses
      tags:
        - reports
      x-access:
        - expenses.create
        - expenses.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: user_id
          in: query
          schema:
            type: string
            format: uuid
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/ExpenseStatus'
        - $ref: '#/components/parameters/ReportLanguage'
      responses:
        '200':
          description: Every expense that `GET /expenses` lists.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /reports/orders/xlsx:
    servers: []
    get:
      operationId: exportOrders
      tags:
        - reports
      x-access:
        - orders.create
        - orders.view_all
        - orders.dispatch
        - deliveries.deliver
        - deliveries.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - $ref: '#/components/parameters/OrderStatusFilter'
        - $ref: '#/components/parameters/OrderCustomerFilter'
        - $ref: '#/components/parameters/OrderSalespersonFilter'
        - $ref: '#/components/parameters/OrderDriverFilter'
        - $ref: '#/components/parameters/OrderProductFilter'
        - $ref: '#/components/parameters/OrderCurrencyFilter'
        - $ref: '#/components/parameters/OrderDeliveredFilter'
        - $ref: '#/components/parameters/OrderUninvoicedFilter'
        - $ref: '#/components/parameters/OrderDueFromFilter'
        - $ref: '#/components/parameters/OrderDueToFilter'
        - $ref: '#/components/parameters/ReportLanguage'
      responses:
        '200':
          description: Every order that `GET /orders` lists.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /orders:
    servers: []
    get:
      operationId: listOrders
      tags:
        - sales
      x-access:
        - orders.create
        - orders.view_all
        - orders.dispatch
        - deliveries.deliver
        - deliveries.view_all
      description: '`search` matches the name or tax ID of the customer, or the exact order number.'
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - $ref: '#/components/parameters/OrderStatusFilter'
        - $ref: '#/components/parameters/OrderCustomerFilter'
        - $ref: '#/components/parameters/OrderSalespersonFilter'
        - $ref: '#/components/parameters/OrderDriverFilter'
        - $ref: '#/components/parameters/OrderProductFilter'
        - $ref: '#/components/parameters/OrderCurrencyFilter'
        - $ref: '#/components/parameters/OrderDeliveredFilter'
        - $ref: '#/components/parameters/OrderUninvoicedFilter'
        - $ref: '#/components/parameters/OrderDueFromFilter'
        - $ref: '#/components/parameters/OrderDueToFilter'
      responses:
        '200':
          description: Orders by `date`, latest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderSummaryPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createOrder
      tags:
        - sales
      x-access:
        - orders.create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderCreation'
      responses:
        '201':
          description: The order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          $ref: '#/components/responses/Failure'
  /order-totals:
    servers: []
    get:
      operationId: getOrderTotals
      tags:
        - sales
      x-access:
        - orders.create
        - orders.view_all
        - orders.dispatch
        - deliveries.deliver
        - deliveries.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - $ref: '#/components/parameters/OrderStatusFilter'
        - $ref: '#/components/parameters/OrderCustomerFilter'
        - $ref: '#/components/parameters/OrderSalespersonFilter'
        - $ref: '#/components/parameters/OrderDriverFilter'
        - $ref: '#/components/parameters/OrderProductFilter'
        - $ref: '#/components/parameters/OrderCurrencyFilter'
        - $ref: '#/components/parameters/OrderDeliveredFilter'
        - $ref: '#/components/parameters/OrderUninvoicedFilter'
        - $ref: '#/components/parameters/OrderDueFromFilter'
        - $ref: '#/components/parameters/OrderDueToFilter'
      responses:
        '200':
          description: The sums of the orders that `GET /orders` lists with the same filters.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderTotals'
        default:
          $ref: '#/components/responses/Failure'
  /orders/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getOrder
      tags:
        - sales
      x-access:
        - orders.create
        - orders.view_all
        - orders.dispatch
        - deliveries.deliver
        - deliveries.view_all
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateOrder
      tags:
        - sales
      x-access:
        - orders.create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderUpdate'
      responses:
        '200':
          description: The edited draft.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteOrder
      tags:
        - sales
      x-access:
        - orders.create
      responses:
        '204':
          description: The draft was deleted by its author.
        default:
          $ref: '#/components/responses/Failure'
  /orders/{id}/pdf:
    servers: []
    get:
      operationId: getOrderPdf
      tags:
        - sales
      x-access:
        - orders.create
        - orders.view_all
        - orders.dispatch
        - deliveries.deliver
        - deliveries.view_all
      parameters:
        - $ref: '#/components/parameters/RecordID'
      responses:
        '200':
          description: The printed order or, once dispatched, its delivery note.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /orders/{id}/confirm:
    servers: []
    post:
      operationId: confirmOrder
      tags:
        - sales
      x-access:
        - orders.create
        - orders.dispatch
      parameters:
        - $ref: '#/components/parameters/RecordID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The confirmed order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          $ref: '#/components/responses/Failure'
  /orders/{id}/reopen:
    servers: []
    post:
      operationId: reopenOrder
      tags:
        - sales
      x-access:
        - orders.create
        - orders.dispatch
      parameters:
        - $ref: '#/components/parameters/RecordID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
      responses:
        '200':
          description: The order as a draft again. Its deposits are released.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          $ref: '#/components/responses/Failure'
  /orders/{id}/dispatch:
    servers: []
    post:
      operationId: dispatchOrder
      tags:
        - sales
      x-access:
        - orders.dispatch
      parameters:
        - $ref: '#/components/parameters/RecordID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderDispatch'
      responses:
        '200':
          description: The order with its driver.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          $ref: '#/components/responses/Failure'
  /orders/{id}/deliver:
    servers: []
    post:
      operationId: deliverOrder
      tags:
        - sales
      x-access:
        - deliveries.deliver
        - orders.dispatch
      parameters:
        - $ref: '#/components/parameters/RecordID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderDelivery'
      responses:
        '200':
          description: The delivered order. A confirmed one is delivered as a pickup.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          $ref: '#/components/responses/Failure'
  /orders/{id}/return:
    servers: []
    post:
      operationId: returnOrder
      tags:
        - sales
      x-access:
        - deliveries.deliver
        - orders.dispatch
      parameters:
        - $ref: '#/components/parameters/RecordID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The order that was not delivered, confirmed again.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          $ref: '#/components/responses/Failure'
  /orders/{id}/cancel:
    servers: []
    post:
      operationId: cancelOrder
      tags:
        - sales
      x-access:
        - orders.create
        - orders.dispatch
        - orders.void
      parameters:
        - $ref: '#/components/parameters/RecordID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderCancellation'
      responses:
        '200':
          description: The cancelled order. Its deposits are released.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          $ref: '#/components/responses/Failure'
  /orders/{id}/record-invoice:
    servers: []
    post:
      operationId: recordOrderInvoice
      tags:
        - sales
      x-access:
        - orders.create
        - orders.dispatch
      parameters:
        - $ref: '#/components/parameters/RecordID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderInvoice'
      responses:
        '200':
          description: The order with its invoice number.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          $ref: '#/components/responses/Failure'
  /orders/{id}/void:
    servers: []
    post:
      operationId: voidOrder
      tags:
        - sales
      x-access:
        - orders.void
      parameters:
        - $ref: '#/components/parameters/RecordID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The order whose delivery was reversed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
        default:
          $ref: '#/components/responses/Failure'
  /order-dispatches:
    servers: []
    post:
      operationId: dispatchOrders
      tags:
        - sales
      x-access:
        - orders.dispatch
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderBatchDispatch'
      responses:
        '204':
          description: Every order was dispatched. On an error none is.
        default:
          $ref: '#/components/responses/Failure'
  /last-orders:
    servers: []
    get:
      operationId: listLastOrders
      tags:
        - sales
      x-access:
        - orders.create
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/ChangedSince'
      responses:
        '200':
          description: For each customer, the quantities of the last order confirmed for the caller as salesperson.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LastOrderPage'
        default:
          $ref: '#/components/responses/Failure'
  /drivers:
    servers: []
    get:
      operationId: listDrivers
      tags:
        - sales
      x-access:
        - orders.dispatch
        - deliveries.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The active users with `deliveries.deliver`, by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriverPage'
        default:
          $ref: '#/components/responses/Failure'
  /deliveries:
    servers: []
    get:
      operationId: listDeliveries
      tags:
        - sales
      x-access:
        - deliveries.deliver
        - deliveries.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The orders out for delivery, with their lines. Without `deliveries.view_all`, only the caller's.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderPage'
        default:
          $ref: '#/components/responses/Failure'
  /customers/{id}/open-orders:
    servers: []
    get:
      operationId: listOpenOrders
      tags:
        - sales
      x-access:
        - payments.collect
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The orders of the customer that the caller can collect.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderSummaryPage'
        default:
          $ref: '#/components/responses/Failure'
  /payments:
    servers: []
    get:
      operationId: listPayments
      tags:
        - sales
      x-access:
        - payments.collect
        - payments.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: customer_id
          in: query
          schema:
            type: string
            format: uuid
        - name: user_id
          in: query
          description: The collector.
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: Payments by date, latest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createPayment
      tags:
        - sales
      x-access:
        - payments.collect
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentCreation'
      responses:
        '201':
          description: The payment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          $ref: '#/components/responses/Failure'
  /payment-totals:
    servers: []
    get:
      operationId: getPaymentTotals
      tags:
        - sales
      x-access:
        - payments.collect
        - payments.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - name: date
          in: query
          description: Today when omitted.
          schema:
            type: string
            format: date
        - name: user_id
          in: query
          description: The collector.
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: What entered the registers on one day.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentTotals'
        default:
          $ref: '#/components/responses/Failure'
  /payments/{id}:
    servers: []
    get:
      operationId: getPayment
      tags:
        - sales
      x-access:
        - payments.collect
        - payments.view_all
      parameters:
        - $ref: '#/components/parameters/RecordID'
      responses:
        '200':
          description: The payment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          $ref: '#/components/responses/Failure'
  /payments/{id}/pdf:
    servers: []
    get:
      operationId: getPaymentPdf
      tags:
        - sales
      x-access:
        - payments.collect
        - payments.view_all
      parameters:
        - $ref: '#/components/parameters/RecordID'
      responses:
        '200':
          description: The printed receipt.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /payments/{id}/void:
    servers: []
    post:
      operationId: voidPayment
      tags:
        - sales
      x-access:
        - payments.void
      parameters:
        - $ref: '#/components/parameters/RecordID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The voided payment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          $ref: '#/components/responses/Failure'
  /spreadsheet-imports:
    servers: []
    post:
      operationId: importSpreadsheet
      tags:
        - spreadsheets
      description: Needs the list's `manage` permission. With any refused row it saves nothing and answers 422 `import_refused`.
      x-access:
        - products.manage
        - customers.manage
        - suppliers.manage
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportRequest'
      responses:
        '201':
          description: What was imported.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
        default:
          $ref: '#/components/responses/Failure'
  /spreadsheet-imports/preview:
    servers: []
    post:
      operationId: previewImport
      tags:
        - spreadsheets
      x-access:
        - products.manage
        - customers.manage
        - suppliers.manage
        - hr.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportRequest'
      responses:
        '200':
          description: What the import would do. Nothing is saved.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
        default:
          $ref: '#/components/responses/Failure'
  /spreadsheet-exports:
    servers: []
    get:
      operationId: exportSpreadsheet
      tags:
        - spreadsheets
      description: Needs the list's `view` or `manage` permission.
      x-access:
        - products.view
        - customers.view
        - suppliers.view
        - products.manage
        - customers.manage
        - suppliers.manage
        - hr.view
        - hr.manage
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/SpreadsheetKind'
        - name: company_id
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - name: language
          in: query
          schema:
            $ref: '#/components/schemas/SpreadsheetLanguage'
        - name: template
          in: query
          description: Only the header row.
          schema:
            type: boolean
      responses:
        '200':
          description: The active records, in a form that imports back.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /healthz:
    servers: []
    get:
      operationId: getHealth
      tags:
        - system
      x-access:
        - public
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthStatus'
        default:
          $ref: '#/components/responses/Failure'
  /readyz:
    servers: []
    get:
      operationId: getReadiness
      tags:
        - system
      x-access:
        - public
      responses:
        '200':
          description: PostgreSQL answers. Redis is not needed to serve requests.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthStatus'
        default:
          $ref: '#/components/responses/Failure'
  /sync-token:
    servers: []
    get:
      operationId: getSyncToken
      tags:
        - system
      description: |
        Take a token before reading a list, and pass it as `changed_since` the next time. A token lower than the
        previous one means that the database was restored, and that the list must be read whole.
      x-access:
        - member
      responses:
        '200':
          description: The token.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncToken'
        default:
          $ref: '#/components/responses/Failure'
  /withholding-regimes:
    servers: []
    get:
      operationId: listWithholdingRegimes
      tags:
        - taxes
      x-access:
        - taxes.view
        - taxes.manage
        - suppliers.view
        - suppliers.manage
        - payment_orders.prepare
      responses:
        '200':
          description: Every dated version of each RG 830 regime, by code and latest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WithholdingRegimeList'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: saveWithholdingRegime
      tags:
        - taxes
      description: Posting a `code` and `valid_from` again replaces that version for the whole organization.
      x-access:
        - taxes.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WithholdingRegimeFields'
      responses:
        '201':
          description: The version.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WithholdingRegime'
        default:
          $ref: '#/components/responses/Failure'
  /withholding-regimes/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    delete:
      operationId: deleteWithholdingRegime
      tags:
        - taxes
      description: Deletes one of the organization's versions. A built-in version that it replaced applies again.
      x-access:
        - taxes.manage
      responses:
        '204':
          description: The version is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /suppliers/{id}/tax-profile:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getSupplierTaxProfile
      tags:
        - taxes
      x-access:
        - taxes.view
        - taxes.manage
        - suppliers.view
        - suppliers.manage
        - payment_orders.prepare
      responses:
        '200':
          description: The profile, which is empty until it is first saved.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupplierTaxProfile'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: saveSupplierTaxProfile
      tags:
        - taxes
      description: Replaces the profile. It requires `income_tax_status` and, if that is subject to withholding, `regime_code`.
      x-access:
        - taxes.manage
        - suppliers.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SupplierTaxProfile'
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupplierTaxProfile'
        default:
          $ref: '#/components/responses/Failure'
  /vat-periods/close:
    servers: []
    post:
      operationId: closeVATPeriod
      tags:
        - taxes
      description: Freezes the period's book. Its invoices cannot be voided or moved, and new ones go to the next open period.
      x-access:
        - taxes.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VATPeriod'
      responses:
        '200':
          description: The closed period.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VATPeriod'
        default:
          $ref: '#/components/responses/Failure'
  /vat-periods/reopen:
    servers: []
    post:
      operationId: reopenVATPeriod
      tags:
        - taxes
      x-access:
        - taxes.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VATPeriodReopening'
      responses:
        '200':
          description: The reopened period.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VATPeriod'
        default:
          $ref: '#/components/responses/Failure'
  /registers:
    servers: []
    get:
      operationId: listRegisters
      tags:
        - treasury
      description: Without `cash.view_all` or `cash.manage`, only the caller's own registers.
      x-access:
        - cash.view
        - cash.view_all
        - cash.create
        - cash.transfer
        - cash.manage
        - payment_orders.prepare
        - expenses.create
        - expenses.reimburse
        - payments.collect
        - hr.manage
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ArchivedFilter'
        - name: selectable
          in: query
          description: Adds, without `balance`, the registers that the caller may only choose in a form.
          schema:
            type: boolean
      responses:
        '200':
          description: Registers by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegisterPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createRegister
      tags:
        - treasury
      x-access:
        - cash.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterCreation'
      responses:
        '201':
          description: The register.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Register'
        default:
          $ref: '#/components/responses/Failure'
  /registers/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getRegister
      tags:
        - treasury
      x-access:
        - cash.view
        - cash.view_all
        - cash.create
        - cash.transfer
        - cash.manage
      responses:
        '200':
          description: The register.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Register'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateRegister
      tags:
        - treasury
      x-access:
        - cash.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterUpdate'
      responses:
        '200':
          description: The register.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Register'
        default:
          $ref: '#/components/responses/Failure'
  /registers/{id}/adjust:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: adjustRegister
      tags:
        - treasury
      description: A cash count. It posts the difference between `counted_balance` and the balance.
      x-access:
        - cash.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CashCount'
      responses:
        '200':
          description: The register with its new balance.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Register'
        default:
          $ref: '#/components/responses/Failure'
  /registers/{id}/pdf:
    servers: []
    get:
      operationId: getRegisterPdf
      tags:
        - treasury
      x-access:
        - cash.view
        - cash.view_all
      parameters:
        - $ref: '#/components/parameters/RecordID'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: category_id
          in: query
          schema:
            type: string
            format: uuid
        - name: direction
          in: query
          schema:
            $ref: '#/components/schemas/CashDirection'
      responses:
        '200':
          description: The register report, of at most 5,000 movements.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /categories:
    servers: []
    get:
      operationId: listCategories
      tags:
        - treasury
      x-access:
        - cash.view
        - cash.view_all
        - cash.create
        - cash.manage
        - expenses.create
        - expenses.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/ArchivedFilter'
        - name: kind
          in: query
          schema:
            $ref: '#/components/schemas/CashDirection'
      responses:
        '200':
          description: Categories by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashCategoryPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createCategory
      tags:
        - treasury
      x-access:
        - cash.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CashCategoryCreation'
      responses:
        '201':
          description: The category.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashCategory'
        default:
          $ref: '#/components/responses/Failure'
  /categories/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getCategory
      tags:
        - treasury
      x-access:
        - cash.view
        - cash.view_all
        - cash.create
        - cash.manage
        - expenses.create
        - expenses.view_all
      responses:
        '200':
          description: The category.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashCategory'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateCategory
      tags:
        - treasury
      x-access:
        - cash.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CashCategoryUpdate'
      responses:
        '200':
          description: The category.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashCategory'
        default:
          $ref: '#/components/responses/Failure'
  /cash-movements:
    servers: []
    get:
      operationId: listCashMovements
      tags:
        - treasury
      x-access:
        - cash.view
        - cash.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: register_id
          in: query
          schema:
            type: string
            format: uuid
        - name: category_id
          in: query
          schema:
            type: string
            format: uuid
        - $ref: '#/components/parameters/DirectionFilter'
        - $ref: '#/components/parameters/CategorizedFilter'
        - name: currency
          in: query
          schema:
            $ref: '#/components/schemas/Currency'
      responses:
        '200':
          description: Movements, latest day first and, within a day, last posted first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashMovementPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createCashMovement
      tags:
        - treasury
      x-access:
        - cash.create
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CashMovementCreation'
      responses:
        '201':
          description: The movement.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashMovement'
        default:
          $ref: '#/components/responses/Failure'
  /cash-movements/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getCashMovement
      tags:
        - treasury
      x-access:
        - cash.view
        - cash.view_all
      responses:
        '200':
          description: The movement.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashMovement'
        default:
          $ref: '#/components/responses/Failure'
  /cash-movements/{id}/void:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: voidCashMovement
      tags:
        - treasury
      description: |
        Voiding either movement of a transfer voids the transfer. A movement that another record posted gets
        409 `movement_has_source`, and is reversed by voiding that record.
      x-access:
        - cash.void
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The voided movement.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashMovement'
        default:
          $ref: '#/components/responses/Failure'
  /cash-totals:
    servers: []
    get:
      operationId: getCashTotals
      tags:
        - treasury
      x-access:
        - cash.view
        - cash.view_all
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/DateFrom'
        - $ref: '#/components/parameters/DateTo'
        - name: register_id
          in: query
          schema:
            type: string
            format: uuid
        - name: category_id
          in: query
          schema:
            type: string
            format: uuid
        - $ref: '#/components/parameters/DirectionFilter'
        - $ref: '#/components/parameters/CategorizedFilter'
        - name: currency
          in: query
          schema:
            $ref: '#/components/schemas/Currency'
      responses:
        '200':
          description: The totals of the movements that the same filters list.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashTotals'
        default:
          $ref: '#/components/responses/Failure'
  /transfers:
    servers: []
    get:
      operationId: listTransfers
      tags:
        - treasury
      x-access:
        - cash.view
        - cash.view_all
        - cash.transfer
      parameters:
        - $ref: '#/components/parameters/CompanyFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Transfers from or to the companies, last entered first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransferPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createTransfer
      tags:
        - treasury
      x-access:
        - cash.transfer
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferCreation'
      responses:
        '201':
          description: The transfer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
        default:
          $ref: '#/components/responses/Failure'
  /transfers/{id}:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    get:
      operationId: getTransfer
      tags:
        - treasury
      x-access:
        - cash.view
        - cash.view_all
        - cash.transfer
      responses:
        '200':
          description: The transfer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
        default:
          $ref: '#/components/responses/Failure'
  /transfers/{id}/void:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: voidTransfer
      tags:
        - treasury
      x-access:
        - cash.void
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
      responses:
        '200':
          description: The voided transfer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
        default:
          $ref: '#/components/responses/Failure'
components:
  parameters:
    RecordID:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    CompanyFilter:
      name: company_id
      in: query
      description: Without it, the result covers every company of the membership.
      schema:
        type: string
        format: uuid
    Cursor:
      name: cursor
      in: query
      schema:
        type: string
        maxLength: 4000
    Limit:
      name: limit
      in: query
      description: 50 when omitted.
      schema:
        type: integer
        minimum: 1
        maximum: 200
    Search:
      name: search
      in: query
      description: Ignores accents and case.
      schema:
        type: string
        maxLength: 200
    DateFrom:
      name: date_from
      in: query
      schema:
        type: string
        format: date
    DateTo:
      name: date_to
      in: query
      description: Inclusive.
      schema:
        type: string
        format: date
    ArchivedFilter:
      name: archived
      in: query
      description: Lists the archived records instead of the active ones.
      schema:
        type: boolean
    ChangedSince:
      name: changed_since
      in: query
      description: A token from `GET /sync-token`. Lists the records changed since it was issued, archived ones included.
      schema:
        type: integer
        format: int64
        minimum: 0
    DashboardCurrency:
      name: currency
      in: query
      description: ARS when omitted. It selects records; no amount is converted.
      schema:
        $ref: '#/components/schemas/Currency'
    ReportCompany:
      name: company_id
      in: query
      required: true
      schema:
        type: string
        format: uuid
    ReportPeriod:
      name: period
      in: query
      required: true
      schema:
        $ref: '#/components/schemas/TaxPeriod'
    ReportLanguage:
      name: language
      in: query
      schema:
        $ref: '#/components/schemas/SpreadsheetLanguage'
    OrderStatusFilter:
      name: status
      in: query
      schema:
        $ref: '#/components/schemas/OrderStatus'
    OrderCustomerFilter:
      name: customer_id
      in: query
      schema:
        type: string
        format: uuid
    OrderSalespersonFilter:
      name: salesperson_id
      in: query
      schema:
        type: string
        format: uuid
    OrderDriverFilter:
      name: driver_id
      in: query
      schema:
        type: string
        format: uuid
    OrderProductFilter:
      name: product_id
      in: query
      schema:
        type: string
        format: uuid
    OrderCurrencyFilter:
      name: currency
      in: query
      schema:
        $ref: '#/components/schemas/Currency'
    OrderDeliveredFilter:
      name: delivered
      in: query
      description: Only the delivered and the collected orders.
      schema:
        type: boolean
    OrderUninvoicedFilter:
      name: uninvoiced
      in: query
      description: Only the orders from confirmed to collected that have no invoice number.
      schema:
        type: boolean
    OrderDueFromFilter:
      name: due_from
      in: query
      description: Only the unpaid orders due on or after this date.
      schema:
        type: string
        format: date
    OrderDueToFilter:
      name: due_to
      in: query
      description: Only the unpaid orders due on or before this date.
      schema:
        type: string
        format: date
    DirectionFilter:
      name: direction
      in: query
      description: A reversal counts under the direction of the movement that it reverses.
      schema:
        $ref: '#/components/schemas/CashDirection'
    CategorizedFilter:
      name: categorized
      in: query
      description: Leaves out transfers and opening balances, which have no category.
      schema:
        type: boolean
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    Error:
      type: object
      required:
        - code
        - message
        - fields
      properties:
        code:
          type: string
        message:
          type: string
          description: Technical English. Clients translate `code`.
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
        existing_id:
          type: string
          format: uuid
          description: The record that causes a 409.
        details:
          type: object
          description: Values for the translated message, such as the number of the blocking record.
          additionalProperties:
            type: string
    FieldError:
      type: object
      required:
        - field
        - code
      properties:
        field:
          type: string
          description: A path such as `lines.0.qty`.
        code:
          type: string
    Money:
      type: string
      format: money
      pattern: ^-?\d{1,12}(\.\d{1,2})?$
    NonNegativeMoney:
      type: string
      format: money
      pattern: ^\d{1,12}(\.\d{1,2})?$
    PositiveMoney:
      type: string
      format: money
      pattern: ^([1-9]\d{0,11}(\.\d{1,2})?|0\.(0[1-9]|[1-9]\d?))$
    MoneyTotal:
      type: string
      format: money
      description: A sum or a balance. Only in responses.
    Quantity:
      type: string
      format: decimal
      pattern: ^-?\d{1,12}(\.\d{1,6})?$
    NonNegativeQuantity:
      type: string
      format: decimal
      pattern: ^\d{1,12}(\.\d{1,6})?$
    PositiveQuantity:
      type: string
      format: decimal
      pattern: ^\d{1,12}(\.\d{1,6})?$
      not:
        pattern: ^[0.]+$
    ExchangeRate:
      type: string
      format: decimal
      pattern: ^\d{1,12}(\.\d{1,16})?$
      not:
        pattern: ^[0.]+$
    Percent:
      type: string
      format: decimal
      pattern: ^(\d{1,2}(\.\d{1,4})?|100(\.0{1,4})?)$
    TaxID:
      type: string
      format: tax_id
      description: A CUIT or CUIL as 11 digits.
    Name:
      type: string
      minLength: 1
      maxLength: 200
      pattern: \S
    Note:
      type: string
      maxLength: 2000
    Reason:
      type: string
      minLength: 1
      maxLength: 2000
      pattern: \S
    Version:
      type: integer
      minimum: 1
      maximum: 2147483647
      description: A stale value gets 409 `stale_version`.
    Currency:
      type: string
      enum:
        - ARS
        - USD
    Balances:
      type: object
      required:
        - ARS
        - USD
      properties:
        ARS:
          $ref: '#/components/schemas/MoneyTotal'
        USD:
          $ref: '#/components/schemas/MoneyTotal'
    WithholdingKind:
      type: string
      enum:
        - vat
        - gross_income
        - income_tax
        - social_security
        - municipal
        - excise
        - other
    PaymentMethod:
      type: string
      enum:
        - cash
        - transfer
        - card
        - check
    ActionRequest:
      type: object
      properties:
        version:
          $ref: '#/components/schemas/Version'
    ReasonRequest:
      type: object
      required:
        - reason
      properties:
        reason:
          $ref: '#/components/schemas/Reason'
        version:
          $ref: '#/components/schemas/Version'
    Entity:
      type: string
      description: A kind of record, as named by audit events, live events, notifications and ledger sources.
      enum:
        - session
        - organization
        - company
        - user
        - role
        - channel
        - notification
        - document
        - invoice
        - supplier
        - customer
        - register
        - category
        - cash_movement
        - transfer
        - payment_order
        - expense
        - product
        - price_list
        - recipe
        - production_order
        - production_report
        - receipt
        - order
        - payment
        - employee
        - employee_document
        - hr_notice
        - pay_stub
        - pay_stub_upload
        - chat_link
        - spreadsheet_import
        - vat_period
        - withholding_regime
        - reconciliation
    Verb:
      type: string
      description: What an audit event did to its entity.
      enum:
        - create
        - update
        - delete
        - sign_in
        - sign_out
        - switch
        - invite
        - accept
        - reset_password
        - change_password
        - extract
        - fail
        - retry
        - approve
        - reject
        - void
        - adjust
        - pay
        - reimburse
        - reprice
        - close
        - reopen
        - confirm
        - dispatch
        - deliver
        - return
        - collect
        - cancel
        - send
        - remind
        - sign
    Permission:
      type: string
      enum:
        - invoices.view
        - invoices.create
        - invoices.approve
        - invoices.void
        - suppliers.view
        - suppliers.manage
        - suppliers.adjust
        - customers.view
        - customers.manage
        - customers.adjust
        - cash.view
        - cash.view_all
        - cash.create
        - cash.transfer
        - cash.void
        - cash.manage
        - cash.overdraft
        - payment_orders.view
        - payment_orders.prepare
        - payment_orders.approve
        - payment_orders.pay
        - payment_orders.void
        - expenses.create
        - expenses.view_all
        - expenses.reimburse
        - expenses.void
        - products.view
        - products.manage
        - products.prices
        - products.adjust
        - production.view
        - production.manage
        - production.report
        - production.void
        - receipts.view
        - receipts.create
        - receipts.void
        - orders.create
        - orders.view_all
        - orders.dispatch
        - orders.override_price
        - orders.void
        - deliveries.deliver
        - deliveries.view_all
        - payments.collect
        - payments.view_all
        - payments.void
        - hr.view
        - hr.manage
        - hr.pay_stubs
        - reports.view
        - taxes.view
        - taxes.manage
        - users.manage
        - roles.manage
        - companies.manage
        - channels.manage
        - audit.view
    AuditSnapshot:
      type: object
      description: The record as the API returned it at that moment.
      additionalProperties: true
      x-go-type: json.RawMessage
      x-go-type-skip-optional-pointer: true
    AuditEvent:
      type: object
      required:
        - id
        - org_id
        - at
        - action
        - verb
        - entity
        - entity_id
        - label
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
          description: Absent when the server acted on its own.
        user_name:
          type: string
        at:
          type: string
          format: date-time
        action:
          type: string
          description: '`<entity>.<verb>`.'
        verb:
          $ref: '#/components/schemas/Verb'
        entity:
          $ref: '#/components/schemas/Entity'
        entity_id:
          type: string
          format: uuid
        label:
          type: string
          description: The record's name or number.
        before:
          $ref: '#/components/schemas/AuditSnapshot'
        after:
          $ref: '#/components/schemas/AuditSnapshot'
    AuditEventPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AuditEvent'
        next_cursor:
          type: string
          nullable: true
    Email:
      type: string
      format: email
      maxLength: 254
    NewPassword:
      type: string
      minLength: 8
      maxLength: 72
      description: At most 72 bytes in UTF-8.
    LoginRequest:
      type: object
      required:
        - email
        - password
      properties:
        email:
          $ref: '#/components/schemas/Email'
        password:
          type: string
          minLength: 1
          maxLength: 200
        device_name:
          $ref: '#/components/schemas/Name'
    RefreshTokenRequest:
      type: object
      required:
        - refresh_token
      properties:
        refresh_token:
          type: string
          maxLength: 2000
    SingleUseCode:
      type: string
      minLength: 1
      maxLength: 100
      description: Ignores letter case, spaces and dashes.
    PasswordChange:
      type: object
      required:
        - current_password
        - password
      properties:
        current_password:
          type: string
          minLength: 1
          maxLength: 200
        password:
          $ref: '#/components/schemas/NewPassword'
    ResetCodeRequest:
      type: object
      required:
        - email
      properties:
        email:
          $ref: '#/components/schemas/Email'
    PasswordReset:
      type: object
      required:
        - email
        - code
        - password
      properties:
        email:
          $ref: '#/components/schemas/Email'
        code:
          $ref: '#/components/schemas/SingleUseCode'
        password:
          $ref: '#/components/schemas/NewPassword'
    Device:
      type: object
      required:
        - id
        - name
        - signed_in_at
        - last_used_at
        - is_current
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        signed_in_at:
          type: string
          format: date-time
        last_used_at:
          type: string
          format: date-time
          description: When the device last renewed its tokens.
        is_current:
          type: boolean
    DevicePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Device'
        next_cursor:
          type: string
          nullable: true
    SwitchRequest:
      type: object
      required:
        - org_id
      properties:
        org_id:
          type: string
          format: uuid
    Tokens:
      type: object
      required:
        - access_token
        - refresh_token
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
    Login:
      type: object
      required:
        - access_token
        - refresh_token
        - user
        - memberships
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
        user:
          $ref: '#/components/schemas/AccountUser'
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
    Account:
      type: object
      required:
        - user
        - memberships
      properties:
        user:
          $ref: '#/components/schemas/AccountUser'
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
    AccountUser:
      type: object
      required:
        - id
        - email
        - full_name
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        full_name:
          type: string
    Membership:
      type: object
      required:
        - org_id
        - org_name
        - time_zone
        - role_name
        - permissions
        - companies
        - is_employee
      properties:
        org_id:
          type: string
          format: uuid
        org_name:
          type: string
        time_zone:
          type: string
        role_name:
          type: string
        role_key:
          $ref: '#/components/schemas/RoleKey'
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
        companies:
          type: array
          items:
            $ref: '#/components/schemas/MembershipCompany'
        is_employee:
          type: boolean
          description: The user is linked to an employee of one of these companies.
    MembershipCompany:
      type: object
      required:
        - id
        - legal_name
        - tax_id
        - base_currency
      properties:
        id:
          type: string
          format: uuid
        legal_name:
          type: string
        tax_id:
          type: string
        base_currency:
          $ref: '#/components/schemas/Currency'
    RoleKey:
      type: string
      description: Identifies a default role.
      enum:
        - administrator
        - accountant
        - cashier
        - seller
        - operator
        - driver
        - hr_officer
        - employee
    SKU:
      type: string
      maxLength: 60
      description: Unique in the company, ignoring case. It may be empty.
    BaseUnit:
      type: string
      minLength: 1
      maxLength: 30
      pattern: \S
    Product:
      type: object
      required:
        - id
        - company_id
        - name
        - sku
        - base_unit
        - vat_rate
        - stock
        - min_stock
        - is_low_stock
        - presentations
        - archived
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        name:
          type: string
        sku:
          type: string
        base_unit:
          type: string
        vat_rate:
          $ref: '#/components/schemas/Percent'
        stock:
          $ref: '#/components/schemas/StockLevel'
        min_stock:
          $ref: '#/components/schemas/NonNegativeQuantity'
        is_low_stock:
          type: boolean
          description: '`stock` is below `min_stock`.'
        presentations:
          type: array
          description: The active ones.
          items:
            $ref: '#/components/schemas/Presentation'
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
        warnings:
          $ref: '#/components/schemas/StockWarnings'
    ProductPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        next_cursor:
          type: string
          nullable: true
    ProductCreation:
      type: object
      description: Without `presentations` the product gets one of factor 1. `opening_stock` needs `products.adjust`.
      required:
        - company_id
        - name
        - base_unit
      properties:
        company_id:
          type: string
          format: uuid
        name:
          $ref: '#/components/schemas/Name'
        sku:
          $ref: '#/components/schemas/SKU'
        base_unit:
          $ref: '#/components/schemas/BaseUnit'
        vat_rate:
          $ref: '#/components/schemas/Percent'
        min_stock:
          $ref: '#/components/schemas/NonNegativeQuantity'
        presentations:
          type: array
          maxItems: 500
          items:
            $ref: '#/components/schemas/PresentationEntry'
        opening_stock:
          $ref: '#/components/schemas/OpeningStock'
    ProductUpdate:
      type: object
      properties:
        name:
          $ref: '#/components/schemas/Name'
        sku:
          $ref: '#/components/schemas/SKU'
        base_unit:
          $ref: '#/components/schemas/BaseUnit'
        vat_rate:
          $ref: '#/components/schemas/Percent'
        min_stock:
          $ref: '#/components/schemas/NonNegativeQuantity'
        presentations:
          type: array
          description: An entry without `id` is added. A presentation that is left out is archived.
          minItems: 1
          maxItems: 500
          items:
            $ref: '#/components/schemas/PresentationEntry'
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    Presentation:
      type: object
      description: A way to buy or sell a product. It holds `factor` base units.
      required:
        - id
        - product_id
        - name
        - factor
      properties:
        id:
          type: string
          format: uuid
        product_id:
          type: string
          format: uuid
        name:
          type: string
        factor:
          $ref: '#/components/schemas/PositiveQuantity'
    PresentationEntry:
      type: object
      required:
        - name
        - factor
      properties:
        id:
          type: string
          format: uuid
        name:
          $ref: '#/components/schemas/Name'
        factor:
          $ref: '#/components/schemas/PositiveQuantity'
    PresentationUpdate:
      type: object
      description: '`version` is the product''s.'
      properties:
        name:
          $ref: '#/components/schemas/Name'
        factor:
          $ref: '#/components/schemas/PositiveQuantity'
        version:
          $ref: '#/components/schemas/Version'
    StockLevel:
      type: string
      format: decimal
      description: A sum in base units. Only in responses.
    OpeningStock:
      type: object
      required:
        - qty
      properties:
        qty:
          $ref: '#/components/schemas/Quantity'
        date:
          type: string
          format: date
    StockAdjustment:
      type: object
      description: '`qty` is added to the stock; `counted_qty` replaces it. Send exactly one.'
      required:
        - reason
      properties:
        qty:
          $ref: '#/components/schemas/Quantity'
        counted_qty:
          $ref: '#/components/schemas/NonNegativeQuantity'
        date:
          type: string
          format: date
        reason:
          $ref: '#/components/schemas/Reason'
    StockSource:
      type: string
      enum:
        - opening_balance
        - adjustment
        - receipt
        - production_report
        - order
    StockMovement:
      type: object
      required:
        - id
        - date
        - qty
        - running_stock
        - source_type
        - reference
        - note
        - is_reversal
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        qty:
          $ref: '#/components/schemas/Quantity'
        running_stock:
          $ref: '#/components/schemas/StockLevel'
        source_type:
          $ref: '#/components/schemas/StockSource'
        source_id:
          type: string
          format: uuid
        reference:
          type: string
        note:
          type: string
        is_reversal:
          type: boolean
    StockMovementPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/StockMovement'
        next_cursor:
          type: string
          nullable: true
    StockWarning:
      type: object
      required:
        - code
        - product_id
        - product_name
        - base_unit
        - stock
      properties:
        code:
          type: string
          enum:
            - negative_stock
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        base_unit:
          type: string
        stock:
          $ref: '#/components/schemas/StockLevel'
    StockWarnings:
      type: array
      description: Only in the response of a write that moves stock. It names the products that it left below zero.
      items:
        $ref: '#/components/schemas/StockWarning'
    PriceList:
      type: object
      required:
        - id
        - company_id
        - name
        - currency
        - includes_vat
        - archived
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        name:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        includes_vat:
          type: boolean
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    PriceListPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PriceList'
        next_cursor:
          type: string
          nullable: true
    PriceListCreation:
      type: object
      required:
        - company_id
        - name
        - currency
      properties:
        company_id:
          type: string
          format: uuid
        name:
          $ref: '#/components/schemas/Name'
        currency:
          $ref: '#/components/schemas/Currency'
        includes_vat:
          type: boolean
          description: True when omitted.
        copy_from_id:
          type: string
          format: uuid
          description: A list of the same company and currency whose prices are copied.
    PriceListUpdate:
      type: object
      properties:
        name:
          $ref: '#/components/schemas/Name'
        includes_vat:
          type: boolean
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    PriceItem:
      type: object
      required:
        - id
        - company_id
        - list_id
        - list_name
        - currency
        - product_id
        - product_name
        - sku
        - base_unit
        - vat_rate
        - presentation_id
        - presentation_name
        - factor
        - price
        - archived
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        list_id:
          type: string
          format: uuid
        list_name:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        sku:
          type: string
        base_unit:
          type: string
        vat_rate:
          $ref: '#/components/schemas/Percent'
        presentation_id:
          type: string
          format: uuid
        presentation_name:
          type: string
        factor:
          $ref: '#/components/schemas/PositiveQuantity'
        price:
          $ref: '#/components/schemas/NonNegativeMoney'
        archived:
          type: boolean
          description: The price was removed, or its product or presentation is archived.
    PriceItemPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PriceItem'
        next_cursor:
          type: string
          nullable: true
    PriceEntry:
      type: object
      required:
        - list_id
        - presentation_id
        - price
      properties:
        list_id:
          type: string
          format: uuid
        presentation_id:
          type: string
          format: uuid
        price:
          $ref: '#/components/schemas/NonNegativeMoney'
    PriceHistoryEntry:
      type: object
      required:
        - id
        - price
        - at
        - user_name
      properties:
        id:
          type: string
        price:
          $ref: '#/components/schemas/NonNegativeMoney'
        at:
          type: string
          format: date-time
        user_name:
          type: string
    PriceHistoryEntryPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PriceHistoryEntry'
        next_cursor:
          type: string
          nullable: true
    Reprice:
      type: object
      description: |
        Changes by `percent` the prices that match `search` and `presentation_ids`, or else the whole list, and rounds
        each to the nearest multiple of `rounding_step` (0.01 when omitted). A price stays as it is when rounding
        would move it against `percent` or to zero.
      required:
        - percent
      properties:
        percent:
          type: string
          format: decimal
          pattern: ^(\d{1,4}|-\d{1,2})(\.\d{1,4})?$
        rounding_step:
          $ref: '#/components/schemas/PositiveMoney'
        search:
          type: string
          maxLength: 200
        presentation_ids:
          type: array
          minItems: 1
          maxItems: 500
          items:
            type: string
            format: uuid
        version:
          $ref: '#/components/schemas/Version'
    RepricePreview:
      type: object
      required:
        - changed_count
        - unchanged_count
        - changes
        - version
      properties:
        changed_count:
          type: integer
        unchanged_count:
          type: integer
        changes:
          type: array
          description: The first 50.
          items:
            $ref: '#/components/schemas/PriceChange'
        version:
          $ref: '#/components/schemas/Version'
    PriceChange:
      type: object
      required:
        - item
        - new_price
      properties:
        item:
          $ref: '#/components/schemas/PriceItem'
        new_price:
          $ref: '#/components/schemas/MoneyTotal'
    ChannelKind:
      type: string
      enum:
        - email
        - whatsapp
        - telegram
        - marketplace
    MessengerKind:
      type: string
      enum:
        - whatsapp
        - telegram
    ChannelStatus:
      type: string
      enum:
        - active
        - paused
        - failing
        - awaiting_authorization
    ChannelFailure:
      type: string
      enum:
        - service_unreachable
        - service_rate_limited
        - credentials_rejected
        - service_permission_denied
        - host_forbidden
        - mailbox_missing
        - template_rejected
        - bot_in_use
        - webhook_unreachable
        - authorization_required
        - request_rejected
        - recipient_refused
    ChannelSettings:
      type: object
      description: |
        Email needs `host` and `username`; WhatsApp `phone_number_id` and `business_account_id`;
        Mercado Libre `client_id`.
      properties:
        host:
          type: string
          maxLength: 253
          pattern: ^[A-Za-z0-9.:-]+$
          x-go-type-skip-optional-pointer: true
        port:
          type: integer
          minimum: 1
          maximum: 65535
          default: 993
          x-go-type-skip-optional-pointer: true
        username:
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
        mailbox:
          type: string
          maxLength: 200
          default: INBOX
          x-go-type-skip-optional-pointer: true
        phone_number_id:
          type: string
          pattern: ^\d{1,30}$
          x-go-type-skip-optional-pointer: true
        business_account_id:
          type: string
          pattern: ^\d{1,30}$
          x-go-type-skip-optional-pointer: true
        template_name:
          type: string
          pattern: ^[a-z0-9_]{1,200}$
          default: recibo_de_sueldo
          x-go-type-skip-optional-pointer: true
        template_language:
          type: string
          pattern: ^[a-z]{2,3}(_[A-Z]{2})?$
          default: es_AR
          x-go-type-skip-optional-pointer: true
        uses_polling:
          type: boolean
          description: Telegram by long polling.
          x-go-type-skip-optional-pointer: true
        omits_replies:
          type: boolean
          description: The bot acknowledges no invoice.
          x-go-type-skip-optional-pointer: true
        client_id:
          type: string
          pattern: ^\d{1,30}$
          x-go-type-skip-optional-pointer: true
    ChannelCredentials:
      type: object
      description: |
        Stored encrypted and never returned. Email needs `password`; WhatsApp `access_token` and `app_secret`;
        Telegram `bot_token`; Mercado Libre `client_secret`.
      properties:
        password:
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
        access_token:
          type: string
          pattern: ^[!-~]{1,1000}$
          x-go-type-skip-optional-pointer: true
        app_secret:
          type: string
          pattern: ^[!-~]{1,200}$
          x-go-type-skip-optional-pointer: true
        bot_token:
          type: string
          pattern: ^\d{1,20}:[\w-]{1,200}$
          x-go-type-skip-optional-pointer: true
        client_secret:
          type: string
          pattern: ^[!-~]{1,200}$
          x-go-type-skip-optional-pointer: true
    ChannelError:
      type: object
      required:
        - code
        - detail
        - at
      properties:
        code:
          $ref: '#/components/schemas/ChannelFailure'
        detail:
          type: string
          description: Technical English or the service's own words.
        at:
          type: string
          format: date-time
    Channel:
      type: object
      required:
        - id
        - company_id
        - kind
        - account
        - status
        - settings
        - serves_all_companies
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ChannelKind'
        account:
          type: string
          description: The address, number, bot or nickname. Empty before authorization.
        status:
          $ref: '#/components/schemas/ChannelStatus'
        settings:
          $ref: '#/components/schemas/ChannelSettings'
        serves_all_companies:
          type: boolean
        callback_url:
          type: string
          description: The webhook or the redirect URI.
        verify_token:
          type: string
          description: For WhatsApp's webhook handshake.
        last_message_at:
          type: string
          format: date-time
        last_sender:
          type: string
        last_error:
          $ref: '#/components/schemas/ChannelError'
        version:
          $ref: '#/components/schemas/Version'
    ChannelPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Channel'
        next_cursor:
          type: string
          nullable: true
    ChannelCreation:
      type: object
      required:
        - company_id
        - kind
        - credentials
      properties:
        company_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ChannelKind'
        settings:
          $ref: '#/components/schemas/ChannelSettings'
        credentials:
          $ref: '#/components/schemas/ChannelCredentials'
        serves_all_companies:
          type: boolean
          default: true
          description: An invoice addressed to another of the caller's companies goes to that company.
    ChannelUpdate:
      type: object
      description: '`settings` replaces all the settings. An omitted credential keeps its value.'
      properties:
        settings:
          $ref: '#/components/schemas/ChannelSettings'
        credentials:
          $ref: '#/components/schemas/ChannelCredentials'
        serves_all_companies:
          type: boolean
        is_paused:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    ChannelAuthorization:
      type: object
      required:
        - url
      properties:
        url:
          type: string
    ChatLink:
      type: object
      required:
        - id
        - user_id
        - kind
        - chat_name
        - linked_at
      properties:
        id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/MessengerKind'
        chat_name:
          type: string
        linked_at:
          type: string
          format: date-time
    Messenger:
      type: object
      required:
        - kind
        - is_paused
      properties:
        kind:
          $ref: '#/components/schemas/MessengerKind'
        is_paused:
          type: boolean
        link:
          $ref: '#/components/schemas/ChatLink'
    MessengerList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Messenger'
    ChatLinkCodeCreation:
      type: object
      required:
        - kind
      properties:
        kind:
          $ref: '#/components/schemas/MessengerKind'
    ChatLinkCode:
      type: object
      required:
        - kind
        - code
        - account
        - url
        - expires_at
      properties:
        kind:
          $ref: '#/components/schemas/MessengerKind'
        code:
          type: string
        account:
          type: string
          description: The number or the bot that takes the code.
        url:
          type: string
          description: Opens the chat with the code filled in.
        expires_at:
          type: string
          format: date-time
    BalanceKind:
      type: string
      enum:
        - customer
        - supplier
    SalesDimension:
      type: string
      enum:
        - salesperson
        - customer
        - product
    WeeklyTrend:
      type: array
      description: Twelve spans of seven days, oldest first. The last ends today, or on `date_to` if that is earlier.
      items:
        $ref: '#/components/schemas/MoneyTotal'
    MonthAmount:
      type: object
      required:
        - month
        - amount
      properties:
        month:
          type: string
          description: YYYY-MM. Only its days within the period count.
        amount:
          $ref: '#/components/schemas/MoneyTotal'
    NamedAmount:
      type: object
      required:
        - id
        - name
        - amount
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
          description: Absent for a salesperson.
        name:
          type: string
        amount:
          $ref: '#/components/schemas/MoneyTotal'
    Ranking:
      type: object
      required:
        - total
        - items
        - next_cursor
      description: Largest amount first. `total` covers every page.
      properties:
        total:
          $ref: '#/components/schemas/MoneyTotal'
        items:
          type: array
          items:
            $ref: '#/components/schemas/NamedAmount'
        next_cursor:
          type: string
          nullable: true
    RegisterGroup:
      type: object
      required:
        - kind
        - total
        - registers
      properties:
        kind:
          type: string
          enum:
            - cash
            - bank
            - checks
        total:
          $ref: '#/components/schemas/MoneyTotal'
        registers:
          type: array
          items:
            $ref: '#/components/schemas/NamedAmount'
    CashPosition:
      type: object
      required:
        - total
        - groups
        - weekly_balances
      properties:
        total:
          $ref: '#/components/schemas/MoneyTotal'
        groups:
          type: array
          items:
            $ref: '#/components/schemas/RegisterGroup'
        weekly_balances:
          $ref: '#/components/schemas/WeeklyTrend'
    FlowSummary:
      type: object
      required:
        - total
        - months
        - categories
      properties:
        total:
          $ref: '#/components/schemas/MoneyTotal'
        months:
          type: array
          items:
            $ref: '#/components/schemas/MonthAmount'
        categories:
          type: array
          items:
            $ref: '#/components/schemas/NamedAmount'
    CashFlow:
      type: object
      required:
        - in
        - out
        - net
        - weekly_net
      properties:
        in:
          $ref: '#/components/schemas/FlowSummary'
        out:
          $ref: '#/components/schemas/FlowSummary'
        net:
          $ref: '#/components/schemas/MoneyTotal'
        weekly_net:
          $ref: '#/components/schemas/WeeklyTrend'
    AgeBucket:
      type: object
      required:
        - age
        - amount
      properties:
        age:
          type: string
          enum:
            - not_due
            - up_to_30
            - up_to_60
            - up_to_90
            - over_90
        due_from:
          type: string
          format: date
        due_to:
          type: string
          format: date
        amount:
          $ref: '#/components/schemas/MoneyTotal'
    Aging:
      type: object
      required:
        - total
        - buckets
      properties:
        total:
          $ref: '#/components/schemas/MoneyTotal'
        buckets:
          type: array
          items:
            $ref: '#/components/schemas/AgeBucket'
    SalesSummary:
      type: object
      required:
        - total
        - months
        - weekly_totals
      properties:
        total:
          $ref: '#/components/schemas/MoneyTotal'
        months:
          type: array
          items:
            $ref: '#/components/schemas/MonthAmount'
        weekly_totals:
          $ref: '#/components/schemas/WeeklyTrend'
    ProductionResult:
      type: object
      required:
        - id
        - company_id
        - name
        - base_unit
        - target_qty
        - produced_qty
      properties:
        id:
          type: string
          format: uuid
          description: The product.
        company_id:
          type: string
          format: uuid
        name:
          type: string
        base_unit:
          type: string
        target_qty:
          type: string
          format: decimal
        produced_qty:
          type: string
          format: decimal
    ProductionResultPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ProductionResult'
        next_cursor:
          type: string
          nullable: true
    DocumentStatus:
      type: string
      enum:
        - received
        - extracting
        - to_review
        - approved
        - rejected
        - failed
    DocumentChannel:
      type: string
      enum:
        - email
        - whatsapp
        - telegram
        - marketplace
        - camera
    DocumentFailure:
      type: string
      enum:
        - file_corrupt
        - file_encrypted
        - file_too_large
        - file_type_unsupported
        - image_too_large
        - too_many_pages
        - too_many_scanned_pages
        - no_text
        - not_an_invoice
        - extraction_error
        - link_only
        - no_attachment
        - winmail_attachment
        - archive_too_large
        - archive_encrypted
        - message_too_large
        - download_failed
        - sender_rate_limited
    Confidence:
      type: object
      description: From 0 to 1 for each key of the extraction. A value below 0.9 needs the reviewer's attention.
      additionalProperties:
        type: number
        format: double
    PageImage:
      type: object
      required:
        - jpeg
        - width
        - height
      properties:
        jpeg:
          type: string
          format: byte
        width:
          type: integer
        height:
          type: integer
    PageRegion:
      type: object
      description: A rectangle in fractions of the page's width and height. Pages count from 1.
      required:
        - page
        - left
        - top
        - right
        - bottom
      properties:
        page:
          type: integer
        left:
          type: number
          format: double
        top:
          type: number
          format: double
        right:
          type: number
          format: double
        bottom:
          type: number
          format: double
    Provenance:
      type: object
      description: Where the extracted values come from. Lists leave it out.
      required:
        - page_count
        - regions
        - qr_fields
      properties:
        page_count:
          type: integer
        regions:
          type: object
          description: Keyed by field path, such as `total` or `vat_lines.0.amount`.
          additionalProperties:
            $ref: '#/components/schemas/PageRegion'
        qr_fields:
          type: array
          description: The fields that the QR code confirms.
          items:
            type: string
        conflicting_qr_total:
          $ref: '#/components/schemas/Money'
    Document:
      type: object
      required:
        - id
        - org_id
        - company_id
        - channel
        - sender
        - file_name
        - received_at
        - status
        - is_duplicate
        - is_recipient_unknown
        - is_clean
        - additional_file_keys
        - version
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        channel:
          $ref: '#/components/schemas/DocumentChannel'
        sender:
          type: string
          description: The uploader's name or the message's sender.
        file_key:
          type: string
          format: uuid
          description: Absent when a message had no usable file.
        additional_file_keys:
          type: array
          items:
            type: string
            format: uuid
        file_name:
          type: string
        received_at:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/DocumentStatus'
        extraction:
          $ref: '#/components/schemas/InvoiceFields'
        confidence:
          $ref: '#/components/schemas/Confidence'
        summary:
          $ref: '#/components/schemas/DocumentSummary'
        provenance:
          $ref: '#/components/schemas/Provenance'
        is_clean:
          type: boolean
          description: Nothing is flagged, so `extraction` can be approved as it is.
        is_duplicate:
          type: boolean
        duplicate_of:
          type: string
          format: uuid
          description: The existing invoice, if the caller may read it.
        is_recipient_unknown:
          type: boolean
          description: The invoice is addressed to another tax ID than the company's.
        failure_code:
          $ref: '#/components/schemas/DocumentFailure'
        reject_reason:
          type: string
        invoice_id:
          type: string
          format: uuid
        invoice_status:
          $ref: '#/components/schemas/InvoiceStatus'
        version:
          $ref: '#/components/schemas/Version'
    DocumentSummary:
      type: object
      description: What a list shows. It holds the approved values once there are any, else the extracted ones.
      properties:
        supplier_name:
          type: string
        supplier_tax_id:
          type: string
        kind:
          $ref: '#/components/schemas/InvoiceKind'
        type:
          $ref: '#/components/schemas/InvoiceType'
        point_of_sale:
          type: integer
        number:
          type: integer
        date:
          type: string
          format: date
        currency:
          $ref: '#/components/schemas/Currency'
        total:
          $ref: '#/components/schemas/Money'
    DocumentPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Document'
        next_cursor:
          type: string
          nullable: true
    DocumentCreation:
      type: object
      required:
        - company_id
        - file_key
      properties:
        company_id:
          type: string
          format: uuid
        file_key:
          type: string
          format: uuid
        additional_file_keys:
          type: array
          description: The photos of the following pages, when `file_key` is a photo.
          maxItems: 19
          uniqueItems: true
          items:
            type: string
            format: uuid
    DocumentCounts:
      type: object
      required:
        - received
        - extracting
        - to_review
        - failed
      properties:
        received:
          type: integer
        extracting:
          type: integer
        to_review:
          type: integer
        failed:
          type: integer
    InvoiceKind:
      type: string
      enum:
        - invoice
        - credit_note
        - debit_note
    InvoiceType:
      type: string
      enum:
        - A
        - B
        - C
        - M
        - E
    VATLine:
      type: object
      required:
        - rate
        - amount
      properties:
        rate:
          $ref: '#/components/schemas/Percent'
        amount:
          $ref: '#/components/schemas/NonNegativeMoney'
        base:
          $ref: '#/components/schemas/NonNegativeMoney'
    InvoiceWithholding:
      type: object
      required:
        - kind
        - amount
      properties:
        kind:
          $ref: '#/components/schemas/WithholdingKind'
        amount:
          $ref: '#/components/schemas/NonNegativeMoney'
        jurisdiction:
          type: integer
          minimum: 901
          maximum: 924
          description: The province of a gross-income line.
    InvoiceFields:
      type: object
      description: What is printed on an invoice. In an extraction, a value that was not found is absent.
      properties:
        supplier_tax_id:
          type: string
          pattern: ^\d{11}$
        supplier_name:
          type: string
          maxLength: 200
        recipient_tax_id:
          type: string
          maxLength: 20
        kind:
          $ref: '#/components/schemas/InvoiceKind'
        type:
          $ref: '#/components/schemas/InvoiceType'
        voucher_code:
          type: integer
          minimum: 1
          maximum: 999
          description: ARCA's code. Derived when omitted.
        point_of_sale:
          type: integer
          minimum: 1
          maximum: 99999
        number:
          type: integer
          minimum: 1
          maximum: 99999999
        date:
          type: string
          format: date
        due_date:
          type: string
          format: date
        currency:
          $ref: '#/components/schemas/Currency'
        exchange_rate:
          $ref: '#/components/schemas/ExchangeRate'
        net:
          $ref: '#/components/schemas/NonNegativeMoney'
        untaxed:
          $ref: '#/components/schemas/NonNegativeMoney'
        exempt:
          $ref: '#/components/schemas/NonNegativeMoney'
        vat_lines:
          type: array
          maxItems: 20
          items:
            $ref: '#/components/schemas/VATLine'
        withholdings:
          type: array
          maxItems: 50
          items:
            $ref: '#/components/schemas/InvoiceWithholding'
        rounding:
          $ref: '#/components/schemas/Money'
        total:
          $ref: '#/components/schemas/PositiveMoney'
        cae:
          type: string
          pattern: ^\d{14}$
        cae_due:
          type: string
          format: date
    InvoiceStatus:
      type: string
      enum:
        - approved
        - void
    TaxPeriod:
      type: string
      pattern: ^20\d{2}-(0[1-9]|1[0-2])$
      description: A month, as YYYY-MM.
    InvoiceEntry:
      description: |
        The parts must add up to `total` within 0.01, or the answer is 422 `total_mismatch`.
        `vat_period` defaults to the first open month from that of `date`.
      required:
        - supplier_tax_id
        - type
        - point_of_sale
        - number
        - date
        - net
        - total
      allOf:
        - $ref: '#/components/schemas/InvoiceFields'
        - type: object
          properties:
            company_id:
              type: string
              format: uuid
            vat_period:
              $ref: '#/components/schemas/TaxPeriod'
            version:
              $ref: '#/components/schemas/Version'
    ExpenseStatus:
      type: string
      description: '`paid` came out of a register when it was entered. `owed` becomes `reimbursed`.'
      enum:
        - owed
        - paid
        - reimbursed
        - void
    Expense:
      type: object
      required:
        - id
        - company_id
        - number
        - user_id
        - user_name
        - date
        - category_id
        - category_name
        - amount
        - currency
        - method
        - note
        - status
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        number:
          type: integer
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        date:
          type: string
          format: date
        category_id:
          type: string
          format: uuid
        category_name:
          type: string
        amount:
          $ref: '#/components/schemas/PositiveMoney'
        currency:
          $ref: '#/components/schemas/Currency'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        note:
          type: string
        photo_key:
          type: string
          format: uuid
        register_id:
          type: string
          format: uuid
        register_name:
          type: string
        reimbursed_on:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/ExpenseStatus'
        void_reason:
          type: string
        version:
          $ref: '#/components/schemas/Version'
    ExpensePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Expense'
        next_cursor:
          type: string
          nullable: true
    ExpenseCreation:
      type: object
      description: |
        The expense belongs to its category's company. `currency` defaults to the register's, or else to the
        company's. A `register_id` other than the caller's own needs `cash.view_all` and `cash.create`.
      required:
        - date
        - category_id
        - amount
        - method
      properties:
        date:
          type: string
          format: date
        category_id:
          type: string
          format: uuid
        amount:
          $ref: '#/components/schemas/PositiveMoney'
        currency:
          $ref: '#/components/schemas/Currency'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        note:
          $ref: '#/components/schemas/Note'
        photo_key:
          type: string
          format: uuid
        register_id:
          type: string
          format: uuid
    ExpenseReimbursement:
      type: object
      required:
        - register_id
      properties:
        register_id:
          type: string
          format: uuid
        version:
          $ref: '#/components/schemas/Version'
    ExpenseTotals:
      type: object
      required:
        - owed
        - owed_count
      properties:
        owed:
          $ref: '#/components/schemas/Balances'
        owed_count:
          type: integer
    StoredFile:
      type: object
      required:
        - file_key
        - name
        - content_type
        - size
      properties:
        file_key:
          type: string
          format: uuid
        name:
          type: string
        content_type:
          type: string
        size:
          type: integer
    FileLink:
      type: object
      required:
        - url
        - expires_at
        - name
        - content_type
      properties:
        url:
          type: string
        expires_at:
          type: string
          format: date-time
        name:
          type: string
        content_type:
          type: string
    PayrollPeriod:
      type: string
      pattern: ^20\d\d-(0[1-9]|1[0-2])$
      description: A month as YYYY-MM.
    DocNumber:
      type: string
      maxLength: 20
      description: A DNI or a CUIL. It is stored without separators.
    Employee:
      type: object
      required:
        - id
        - company_id
        - full_name
        - doc_number
        - hire_date
        - job_title
        - phone
        - address
        - invitation_pending
        - has_linked_chat
        - archived
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        full_name:
          type: string
        doc_number:
          $ref: '#/components/schemas/DocNumber'
        hire_date:
          type: string
          format: date
        job_title:
          type: string
        phone:
          type: string
        address:
          type: string
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        user_email:
          type: string
        invitation_pending:
          type: boolean
        invitation_code:
          type: string
          description: Only in the first response that issues it.
        has_linked_chat:
          type: boolean
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    EmployeePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Employee'
        next_cursor:
          type: string
          nullable: true
    EmployeeCreation:
      type: object
      required:
        - company_id
        - full_name
        - doc_number
        - hire_date
      properties:
        company_id:
          type: string
          format: uuid
        full_name:
          $ref: '#/components/schemas/Name'
        doc_number:
          $ref: '#/components/schemas/DocNumber'
        hire_date:
          type: string
          format: date
        job_title:
          type: string
          maxLength: 200
        phone:
          type: string
          maxLength: 50
        address:
          type: string
          maxLength: 300
        user_id:
          type: string
          format: uuid
    EmployeeUpdate:
      type: object
      properties:
        full_name:
          $ref: '#/components/schemas/Name'
        doc_number:
          $ref: '#/components/schemas/DocNumber'
        hire_date:
          type: string
          format: date
        job_title:
          type: string
          maxLength: 200
        phone:
          type: string
          maxLength: 50
        address:
          type: string
          maxLength: 300
        user_id:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    EmployeeInvitation:
      type: object
      required:
        - email
      properties:
        email:
          $ref: '#/components/schemas/Email'
        version:
          $ref: '#/components/schemas/Version'
    EmployeeDocument:
      type: object
      required:
        - id
        - company_id
        - employee_id
        - employee_name
        - title
        - file_key
        - archived
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        employee_id:
          type: string
          format: uuid
        employee_name:
          type: string
        title:
          type: string
        file_key:
          type: string
          format: uuid
        expires_on:
          type: string
          format: date
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    EmployeeDocumentPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/EmployeeDocument'
        next_cursor:
          type: string
          nullable: true
    EmployeeDocumentCreation:
      type: object
      required:
        - employee_id
        - title
        - file_key
      properties:
        employee_id:
          type: string
          format: uuid
        title:
          $ref: '#/components/schemas/Name'
        file_key:
          type: string
          format: uuid
        expires_on:
          type: string
          format: date
    EmployeeDocumentUpdate:
      type: object
      properties:
        title:
          $ref: '#/components/schemas/Name'
        file_key:
          type: string
          format: uuid
        expires_on:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[calendar.Date]
          x-go-type-skip-optional-pointer: true
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    HrNoticeKind:
      type: string
      enum:
        - absence
        - advance
        - update
        - deadline
    HrNoticeStatus:
      type: string
      enum:
        - active
        - resolved
        - void
    HrNotice:
      type: object
      required:
        - id
        - company_id
        - company_name
        - employee_id
        - employee_name
        - kind
        - date
        - text
        - currency
        - status
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        company_name:
          type: string
        employee_id:
          type: string
          format: uuid
        employee_name:
          type: string
        employee_user_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/HrNoticeKind'
        date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          description: The last day of an absence.
        text:
          type: string
        amount:
          $ref: '#/components/schemas/PositiveMoney'
        currency:
          $ref: '#/components/schemas/Currency'
        register_id:
          type: string
          format: uuid
        register_name:
          type: string
        paid_on:
          type: string
          format: date
        document_id:
          type: string
          format: uuid
          description: The document whose expiry created the notice.
        expires_on:
          type: string
          format: date
        status:
          $ref: '#/components/schemas/HrNoticeStatus'
        void_reason:
          type: string
        version:
          $ref: '#/components/schemas/Version'
    HrNoticePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/HrNotice'
        next_cursor:
          type: string
          nullable: true
    HrNoticeCreation:
      type: object
      description: |
        `amount` is in the company's base currency. With `register_id`, an advance is paid on `date`, in the register's.
      required:
        - employee_id
        - kind
        - date
        - text
      properties:
        employee_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/HrNoticeKind'
        date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        text:
          $ref: '#/components/schemas/Note'
        amount:
          $ref: '#/components/schemas/PositiveMoney'
        register_id:
          type: string
          format: uuid
    HrNoticeUpdate:
      type: object
      properties:
        date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[calendar.Date]
          x-go-type-skip-optional-pointer: true
        text:
          $ref: '#/components/schemas/Note'
        amount:
          $ref: '#/components/schemas/PositiveMoney'
        version:
          $ref: '#/components/schemas/Version'
    AdvancePayment:
      type: object
      required:
        - register_id
      properties:
        register_id:
          type: string
          format: uuid
        version:
          $ref: '#/components/schemas/Version'
    InvoiceUpdate:
      type: object
      properties:
        vat_period:
          $ref: '#/components/schemas/TaxPeriod'
        exchange_rate:
          $ref: '#/components/schemas/ExchangeRate'
        version:
          $ref: '#/components/schemas/Version'
    Invoice:
      required:
        - id
        - company_id
        - supplier_id
        - supplier_tax_id
        - supplier_name
        - kind
        - type
        - voucher_code
        - point_of_sale
        - number
        - date
        - due_date
        - currency
        - net
        - untaxed
        - exempt
        - vat_lines
        - withholdings
        - rounding
        - total
        - open_amount
        - vat_period
        - status
        - version
      allOf:
        - $ref: '#/components/schemas/InvoiceFields'
        - type: object
          properties:
            id:
              type: string
              format: uuid
            company_id:
              type: string
              format: uuid
            supplier_id:
              type: string
              format: uuid
            document_id:
              type: string
              format: uuid
            file_key:
              type: string
              format: uuid
            open_amount:
              $ref: '#/components/schemas/NonNegativeMoney'
            vat_period:
              $ref: '#/components/schemas/TaxPeriod'
            status:
              $ref: '#/components/schemas/InvoiceStatus'
            void_reason:
              type: string
            version:
              $ref: '#/components/schemas/Version'
    InvoicePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Invoice'
        next_cursor:
          type: string
          nullable: true
    NotificationKind:
      type: string
      description: Selects the text, which the app translates and fills with `label`, `period` and `date`.
      enum:
        - invoice_to_review
        - channel_failing
        - orders_assigned
        - payment_order_to_approve
        - pay_stub_available
        - pay_stub_reminder
        - pay_stub_no_chat
        - pay_stub_failed
        - pay_stub_signed_by_other
        - employee_unlinked
        - employee_user_removed
        - document_deadline
    Notification:
      type: object
      required:
        - id
        - kind
        - entity
        - entity_id
        - label
        - created_at
        - is_read
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NotificationKind'
        entity:
          $ref: '#/components/schemas/Entity'
        entity_id:
          type: string
          format: uuid
        label:
          type: string
        period:
          type: string
          description: '`YYYY-MM`.'
          x-go-type-skip-optional-pointer: true
        date:
          type: string
          format: date
        created_at:
          type: string
          format: date-time
        is_read:
          type: boolean
    NotificationPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next_cursor:
          type: string
          nullable: true
    LiveCredentials:
      type: object
      required:
        - access_token
        - org_id
      properties:
        access_token:
          type: string
        org_id:
          type: string
          format: uuid
    LiveMessageType:
      type: string
      description: |
        - `ready`: events flow from now on, and earlier ones may have been missed. Fetch everything again.
        - `changed`: records of `entities` that the user may see have changed.
        - `access_changed`: the user's role or companies may have changed. Fetch `GET /session` again.
        - `heartbeat`: sent every 25 seconds.
      enum:
        - ready
        - changed
        - access_changed
        - heartbeat
    LiveMessage:
      type: object
      required:
        - type
      properties:
        type:
          $ref: '#/components/schemas/LiveMessageType'
        entities:
          type: array
          items:
            $ref: '#/components/schemas/Entity'
          x-go-type-skip-optional-pointer: true
    AcceptInvitationRequest:
      type: object
      required:
        - email
        - code
        - password
      properties:
        email:
          $ref: '#/components/schemas/Email'
        code:
          $ref: '#/components/schemas/SingleUseCode'
        password:
          $ref: '#/components/schemas/NewPassword'
        device_name:
          $ref: '#/components/schemas/Name'
    CompanyIDList:
      type: array
      minItems: 1
      maxItems: 200
      uniqueItems: true
      items:
        type: string
        format: uuid
    PermissionList:
      type: array
      uniqueItems: true
      items:
        $ref: '#/components/schemas/Permission'
    User:
      type: object
      required:
        - id
        - email
        - full_name
        - role_id
        - role_name
        - company_ids
        - active
        - invitation_pending
        - version
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        full_name:
          type: string
        role_id:
          type: string
          format: uuid
        role_name:
          type: string
        role_key:
          $ref: '#/components/schemas/RoleKey'
        company_ids:
          $ref: '#/components/schemas/CompanyIDList'
        active:
          type: boolean
        invitation_pending:
          type: boolean
        invitation_expires_at:
          type: string
          format: date-time
        invitation_code:
          type: string
          description: Only in the response that issues it.
        reset_code:
          type: string
          description: Only in the response that issues it. Valid for 24 hours.
        version:
          $ref: '#/components/schemas/Version'
    UserPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/User'
        next_cursor:
          type: string
          nullable: true
    UserCreation:
      type: object
      required:
        - email
        - full_name
        - role_id
        - company_ids
      properties:
        email:
          $ref: '#/components/schemas/Email'
        full_name:
          $ref: '#/components/schemas/Name'
        role_id:
          type: string
          format: uuid
        company_ids:
          $ref: '#/components/schemas/CompanyIDList'
    UserUpdate:
      type: object
      properties:
        full_name:
          $ref: '#/components/schemas/Name'
        role_id:
          type: string
          format: uuid
        company_ids:
          $ref: '#/components/schemas/CompanyIDList'
        active:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    Member:
      type: object
      required:
        - id
        - full_name
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
        company_ids:
          type: array
          description: The member's companies, among those that the request covers.
          items:
            type: string
            format: uuid
    MemberPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next_cursor:
          type: string
          nullable: true
    Role:
      type: object
      required:
        - id
        - name
        - permissions
        - user_count
        - version
      properties:
        id:
          type: string
          format: uuid
        key:
          $ref: '#/components/schemas/RoleKey'
        name:
          type: string
        permissions:
          $ref: '#/components/schemas/PermissionList'
        user_count:
          type: integer
        version:
          $ref: '#/components/schemas/Version'
    RolePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        next_cursor:
          type: string
          nullable: true
    RoleCreation:
      type: object
      required:
        - name
        - permissions
      properties:
        name:
          $ref: '#/components/schemas/Name'
        permissions:
          $ref: '#/components/schemas/PermissionList'
    RoleUpdate:
      type: object
      properties:
        name:
          $ref: '#/components/schemas/Name'
        permissions:
          $ref: '#/components/schemas/PermissionList'
        version:
          $ref: '#/components/schemas/Version'
    Company:
      type: object
      required:
        - id
        - org_id
        - legal_name
        - tax_id
        - base_currency
        - address
        - is_withholding_agent
        - version
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        legal_name:
          type: string
        tax_id:
          $ref: '#/components/schemas/TaxID'
        base_currency:
          $ref: '#/components/schemas/Currency'
        address:
          type: string
        is_withholding_agent:
          type: boolean
          description: Its payment orders withhold income tax under RG 830.
        version:
          $ref: '#/components/schemas/Version'
    CompanyPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Company'
        next_cursor:
          type: string
          nullable: true
    CompanyCreation:
      type: object
      required:
        - legal_name
        - tax_id
        - base_currency
      properties:
        legal_name:
          $ref: '#/components/schemas/Name'
        tax_id:
          $ref: '#/components/schemas/TaxID'
        base_currency:
          $ref: '#/components/schemas/Currency'
        address:
          type: string
          maxLength: 300
        is_withholding_agent:
          type: boolean
    CompanyUpdate:
      type: object
      properties:
        legal_name:
          $ref: '#/components/schemas/Name'
        tax_id:
          $ref: '#/components/schemas/TaxID'
        base_currency:
          $ref: '#/components/schemas/Currency'
        address:
          type: string
          maxLength: 300
        is_withholding_agent:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    FirstStep:
      type: string
      enum:
        - company
        - user
        - register
        - product
        - price_list
        - customer
        - document
    FirstSteps:
      type: object
      required:
        - completed
        - is_dismissed
      properties:
        completed:
          type: array
          items:
            $ref: '#/components/schemas/FirstStep'
        is_dismissed:
          type: boolean
    Party:
      type: object
      description: A supplier or a customer. Only a customer has `price_list_id`, `discount_percent` and `credit_limit`, which is in the company's base currency.
      required:
        - id
        - company_id
        - name
        - address
        - phone
        - email
        - payment_term_days
        - archived
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        name:
          type: string
        tax_id:
          $ref: '#/components/schemas/TaxID'
        address:
          type: string
        phone:
          type: string
        email:
          type: string
        payment_term_days:
          type: integer
        price_list_id:
          type: string
          format: uuid
        discount_percent:
          $ref: '#/components/schemas/Percent'
        credit_limit:
          $ref: '#/components/schemas/NonNegativeMoney'
        balances:
          $ref: '#/components/schemas/Balances'
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    PartyPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Party'
        next_cursor:
          type: string
          nullable: true
    PartyCreation:
      type: object
      description: A supplier requires `tax_id`. `opening_balance` needs the `adjust` permission.
      required:
        - company_id
        - name
      properties:
        company_id:
          type: string
          format: uuid
        name:
          $ref: '#/components/schemas/Name'
        tax_id:
          $ref: '#/components/schemas/TaxID'
        address:
          type: string
          maxLength: 300
        phone:
          type: string
          maxLength: 50
        email:
          type: string
          maxLength: 254
        payment_term_days:
          type: integer
          minimum: 0
          maximum: 365
        price_list_id:
          type: string
          format: uuid
        discount_percent:
          $ref: '#/components/schemas/Percent'
        credit_limit:
          $ref: '#/components/schemas/NonNegativeMoney'
        opening_balance:
          $ref: '#/components/schemas/OpeningBalance'
    PartyUpdate:
      type: object
      properties:
        name:
          $ref: '#/components/schemas/Name'
        tax_id:
          type: string
          format: tax_id
          nullable: true
          description: Only a customer's can be cleared. A supplier's cannot change once it has invoices.
          x-go-type: nullable.Nullable[string]
          x-go-type-skip-optional-pointer: true
        address:
          type: string
          maxLength: 300
        phone:
          type: string
          maxLength: 50
        email:
          type: string
          maxLength: 254
        payment_term_days:
          type: integer
          minimum: 0
          maximum: 365
        price_list_id:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        discount_percent:
          $ref: '#/components/schemas/Percent'
        credit_limit:
          $ref: '#/components/schemas/NonNegativeMoney'
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    OpeningBalance:
      type: object
      required:
        - amount
        - currency
      properties:
        amount:
          $ref: '#/components/schemas/Money'
        currency:
          $ref: '#/components/schemas/Currency'
        date:
          type: string
          format: date
    AccountAdjustment:
      type: object
      required:
        - amount
        - currency
        - reason
      properties:
        amount:
          $ref: '#/components/schemas/Money'
        currency:
          $ref: '#/components/schemas/Currency'
        date:
          type: string
          format: date
        reason:
          $ref: '#/components/schemas/Reason'
    AccountSource:
      type: string
      enum:
        - opening_balance
        - adjustment
        - invoice
        - credit_note
        - debit_note
        - payment_order
        - order
        - payment
    AccountEntry:
      type: object
      description: A positive `amount` is a debit. It raises what is owed to a supplier or by a customer.
      required:
        - id
        - party_id
        - date
        - currency
        - amount
        - running_balance
        - source_type
        - source_id
        - reference
        - note
        - is_reversal
      properties:
        id:
          type: string
          format: uuid
        party_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        due_date:
          type: string
          format: date
        currency:
          $ref: '#/components/schemas/Currency'
        amount:
          $ref: '#/components/schemas/Money'
        running_balance:
          $ref: '#/components/schemas/MoneyTotal'
        source_type:
          $ref: '#/components/schemas/AccountSource'
        source_id:
          type: string
          format: uuid
        reference:
          type: string
          description: The source's document number.
        withholding_kind:
          $ref: '#/components/schemas/WithholdingKind'
        note:
          type: string
        is_reversal:
          type: boolean
    AccountEntryPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AccountEntry'
        next_cursor:
          type: string
          nullable: true
    PaymentOrderStatus:
      type: string
      enum:
        - draft
        - approved
        - paid
        - void
    PayableInvoice:
      type: object
      required:
        - id
        - company_id
        - supplier_id
        - supplier_name
        - kind
        - reference
        - date
        - due_date
        - currency
        - net
        - total
        - open_amount
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        supplier_id:
          type: string
          format: uuid
        supplier_name:
          type: string
        kind:
          $ref: '#/components/schemas/InvoiceKind'
        reference:
          type: string
          description: The letter and number.
        date:
          type: string
          format: date
        due_date:
          type: string
          format: date
        currency:
          $ref: '#/components/schemas/Currency'
        net:
          $ref: '#/components/schemas/NonNegativeMoney'
        total:
          $ref: '#/components/schemas/PositiveMoney'
        open_amount:
          $ref: '#/components/schemas/NonNegativeMoney'
    PayableInvoicePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PayableInvoice'
        next_cursor:
          type: string
          nullable: true
    OpenInvoiceTotals:
      type: object
      required:
        - overdue
        - upcoming
        - credit_notes
      properties:
        overdue:
          $ref: '#/components/schemas/Balances'
        upcoming:
          $ref: '#/components/schemas/Balances'
        credit_notes:
          $ref: '#/components/schemas/Balances'
    PaymentOrderLine:
      type: object
      required:
        - invoice
        - amount
      properties:
        invoice:
          $ref: '#/components/schemas/PayableInvoice'
        amount:
          $ref: '#/components/schemas/PositiveMoney'
    PartialInvoiceAmount:
      type: object
      required:
        - invoice_id
        - amount
      properties:
        invoice_id:
          type: string
          format: uuid
        amount:
          $ref: '#/components/schemas/PositiveMoney'
    PaymentOrderWithholdingEntry:
      type: object
      description: Either `base` and `rate`, or `amount`, in the register's currency.
      required:
        - kind
      properties:
        kind:
          $ref: '#/components/schemas/WithholdingKind'
        base:
          $ref: '#/components/schemas/NonNegativeMoney'
        rate:
          $ref: '#/components/schemas/Percent'
        amount:
          $ref: '#/components/schemas/PositiveMoney'
    PaymentOrderWithholding:
      type: object
      required:
        - id
        - kind
        - amount
        - is_calculated
      properties:
        id:
          type: string
          format: uuid
        is_calculated:
          type: boolean
          description: The server added it under RG 830.
        certificate_number:
          type: integer
          description: Assigned at payment.
        kind:
          $ref: '#/components/schemas/WithholdingKind'
        base:
          $ref: '#/components/schemas/NonNegativeMoney'
        rate:
          $ref: '#/components/schemas/Percent'
        amount:
          $ref: '#/components/schemas/NonNegativeMoney'
    PaymentOrderFields:
      type: object
      description: |
        `on_account` is paid besides the invoices, and `credit_applied` uses what earlier orders paid on account.
        Both are in the order's currency: that of its invoices or, with none, `currency` or else the register's.
        `exchange_rate`, in pesos per dollar, is required to pay dollars from a register in pesos.
        A withholding agent's order gets the RG 830 withholding unless `withholdings` has one of kind `income_tax`;
        from a register in dollars it requires `tax_exchange_rate`, in pesos per dollar.
      properties:
        register_id:
          type: string
          format: uuid
        invoice_ids:
          type: array
          maxItems: 500
          items:
            type: string
            format: uuid
        partial_amounts:
          type: array
          description: An invoice of `invoice_ids` that is not listed here is paid its whole open amount.
          maxItems: 500
          items:
            $ref: '#/components/schemas/PartialInvoiceAmount'
        on_account:
          $ref: '#/components/schemas/NonNegativeMoney'
        credit_applied:
          $ref: '#/components/schemas/NonNegativeMoney'
        currency:
          $ref: '#/components/schemas/Currency'
        exchange_rate:
          $ref: '#/components/schemas/ExchangeRate'
        withholdings:
          type: array
          maxItems: 50
          items:
            $ref: '#/components/schemas/PaymentOrderWithholdingEntry'
        tax_exchange_rate:
          $ref: '#/components/schemas/ExchangeRate'
        income_tax_overrides:
          $ref: '#/components/schemas/IncomeTaxOverrides'
        note:
          $ref: '#/components/schemas/Note'
    PaymentOrderCreation:
      required:
        - supplier_id
        - register_id
      allOf:
        - $ref: '#/components/schemas/PaymentOrderFields'
        - type: object
          properties:
            supplier_id:
              type: string
              format: uuid
    PaymentOrderUpdate:
      allOf:
        - $ref: '#/components/schemas/PaymentOrderFields'
        - type: object
          properties:
            version:
              $ref: '#/components/schemas/Version'
    PaymentOrderPayment:
      type: object
      properties:
        date:
          type: string
          format: date
          description: Today when omitted.
        income_tax_amount:
          $ref: '#/components/schemas/NonNegativeMoney'
        version:
          $ref: '#/components/schemas/Version'
    PaymentOrder:
      type: object
      description: |
        `total`, in `currency`, is what the supplier's account is credited with. `gross_amount` is that total in
        `register_currency`, and `net_paid` is `gross_amount` less the withholdings.
      required:
        - id
        - company_id
        - number
        - date
        - supplier_id
        - supplier_name
        - supplier_tax_id
        - register_id
        - register_name
        - register_currency
        - currency
        - invoice_ids
        - lines
        - on_account
        - credit_applied
        - total
        - gross_amount
        - withholdings
        - net_paid
        - note
        - status
        - created_by
        - created_by_name
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        number:
          type: integer
        date:
          type: string
          format: date
          description: The day on which it was prepared.
        supplier_id:
          type: string
          format: uuid
        supplier_name:
          type: string
        supplier_tax_id:
          type: string
        register_id:
          type: string
          format: uuid
        register_name:
          type: string
        register_currency:
          $ref: '#/components/schemas/Currency'
        currency:
          $ref: '#/components/schemas/Currency'
        exchange_rate:
          $ref: '#/components/schemas/ExchangeRate'
        invoice_ids:
          type: array
          items:
            type: string
            format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PaymentOrderLine'
        on_account:
          $ref: '#/components/schemas/NonNegativeMoney'
        credit_applied:
          $ref: '#/components/schemas/NonNegativeMoney'
        total:
          $ref: '#/components/schemas/NonNegativeMoney'
        gross_amount:
          $ref: '#/components/schemas/NonNegativeMoney'
        withholdings:
          type: array
          items:
            $ref: '#/components/schemas/PaymentOrderWithholding'
        tax_exchange_rate:
          $ref: '#/components/schemas/ExchangeRate'
        income_tax_overrides:
          $ref: '#/components/schemas/IncomeTaxOverrides'
        income_tax_calculation:
          $ref: '#/components/schemas/IncomeTaxCalculation'
        net_paid:
          $ref: '#/components/schemas/NonNegativeMoney'
        note:
          type: string
        status:
          $ref: '#/components/schemas/PaymentOrderStatus'
        created_by:
          type: string
          format: uuid
        created_by_name:
          type: string
        approved_by_name:
          type: string
        paid_by_name:
          type: string
        paid_on:
          type: string
          format: date
        void_reason:
          type: string
        version:
          $ref: '#/components/schemas/Version'
    IncomeTaxPreview:
      type: object
      description: '`amount` is in the register''s currency. `calculation` is absent unless the company is a withholding agent.'
      required:
        - amount
      properties:
        calculation:
          $ref: '#/components/schemas/IncomeTaxCalculation'
        amount:
          $ref: '#/components/schemas/MoneyTotal'
    PaymentOrderPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PaymentOrder'
        next_cursor:
          type: string
          nullable: true
    PaymentOrderCounts:
      type: object
      required:
        - draft
        - approved
      properties:
        draft:
          type: integer
        approved:
          type: integer
    RegimeCode:
      type: integer
      minimum: 1
      maximum: 999
      description: SICORE's code of an RG 830 regime.
    IncomeTaxOverrides:
      type: object
      description: What replaces the proposal. `base` is in pesos and `amount` in the register's currency; 0 withholds nothing.
      properties:
        regime_code:
          $ref: '#/components/schemas/RegimeCode'
        base:
          $ref: '#/components/schemas/NonNegativeMoney'
        amount:
          $ref: '#/components/schemas/NonNegativeMoney'
    IncomeTaxCalculationStatus:
      type: string
      enum:
        - calculated
        - below_minimum
        - not_subject
        - excluded
        - profile_missing
        - regime_missing
    IncomeTaxStatus:
      type: string
      enum:
        - registered
        - unregistered
        - monotributo
        - exempt
    IncomeTaxSteps:
      type: object
      required:
        - regime_code
        - regime_name
        - income_tax_status
        - previous_base
        - non_taxable_minimum
        - taxable_amount
        - monthly_tax_amount
        - previous_withheld_amount
        - minimum_withholding
      properties:
        regime_code:
          $ref: '#/components/schemas/RegimeCode'
        regime_name:
          type: string
        income_tax_status:
          $ref: '#/components/schemas/IncomeTaxStatus'
        previous_base:
          $ref: '#/components/schemas/MoneyTotal'
        non_taxable_minimum:
          $ref: '#/components/schemas/MoneyTotal'
        taxable_amount:
          $ref: '#/components/schemas/MoneyTotal'
        rate:
          $ref: '#/components/schemas/Percent'
        monthly_tax_amount:
          $ref: '#/components/schemas/MoneyTotal'
        previous_withheld_amount:
          $ref: '#/components/schemas/MoneyTotal'
        minimum_withholding:
          $ref: '#/components/schemas/MoneyTotal'
    IncomeTaxCalculation:
      type: object
      description: An RG 830 withholding, in pesos. `steps` is present when a regime was applied.
      required:
        - status
        - base
        - amount
      properties:
        status:
          $ref: '#/components/schemas/IncomeTaxCalculationStatus'
        base:
          $ref: '#/components/schemas/MoneyTotal'
        steps:
          $ref: '#/components/schemas/IncomeTaxSteps'
        amount:
          $ref: '#/components/schemas/MoneyTotal'
    PayStubSendStatus:
      type: string
      enum:
        - pending
        - sent
        - failed
        - no_chat
    PayStubFilter:
      type: string
      description: '`unsigned` stubs have been sent. The `undelivered` ones among them are `failed` or `no_chat`.'
      enum:
        - unsent
        - unsigned
        - undelivered
        - signed
        - disputed
        - void
    PayStubTitle:
      type: string
      maxLength: 60
      description: Tells apart the stubs of one period, such as "Aguinaldo".
    PayStub:
      type: object
      required:
        - id
        - company_id
        - employee_id
        - employee_name
        - period
        - title
        - file_key
        - created_by
        - send_status
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        employee_id:
          type: string
          format: uuid
        employee_name:
          type: string
        employee_user_id:
          type: string
          format: uuid
        period:
          $ref: '#/components/schemas/PayrollPeriod'
        title:
          $ref: '#/components/schemas/PayStubTitle'
        file_key:
          type: string
          format: uuid
        created_by:
          type: string
          format: uuid
        released_at:
          type: string
          format: date-time
          description: When HR first sent the stub.
        send_status:
          $ref: '#/components/schemas/PayStubSendStatus'
        sent_at:
          type: string
          format: date-time
          description: When the chat service accepted it.
        reminded_at:
          type: string
          format: date-time
        signed_at:
          type: string
          format: date-time
        signed_by:
          type: string
          format: uuid
        signer_email:
          type: string
        signature_key:
          type: string
          format: uuid
        signed_file_key:
          type: string
          format: uuid
          description: The stub followed by a page that records the signature.
        file_sha256:
          type: string
          description: The hash of the file that was signed.
        in_agreement:
          type: boolean
        comment:
          type: string
        void_reason:
          type: string
        version:
          $ref: '#/components/schemas/Version'
    PayStubPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PayStub'
        next_cursor:
          type: string
          nullable: true
    PayStubCreation:
      type: object
      required:
        - employee_id
        - period
        - file_key
      properties:
        employee_id:
          type: string
          format: uuid
        period:
          $ref: '#/components/schemas/PayrollPeriod'
        title:
          $ref: '#/components/schemas/PayStubTitle'
        file_key:
          type: string
          format: uuid
    PayStubSignature:
      type: object
      required:
        - signature_key
      properties:
        signature_key:
          type: string
          format: uuid
          description: A PNG or JPEG drawing that the caller uploaded.
        in_agreement:
          type: boolean
          description: True when omitted. False needs a `comment`.
        comment:
          $ref: '#/components/schemas/Note'
        version:
          $ref: '#/components/schemas/Version'
    PayStubTotals:
      type: object
      description: One count per `PayStubFilter`. `sending` stubs are waiting for the chat service.
      required:
        - unsent
        - unsigned
        - undelivered
        - signed
        - disputed
        - sending
      properties:
        unsent:
          type: integer
        unsigned:
          type: integer
        undelivered:
          type: integer
        signed:
          type: integer
        disputed:
          type: integer
        sending:
          type: integer
    PayStubBatch:
      type: object
      required:
        - period
      properties:
        period:
          $ref: '#/components/schemas/PayrollPeriod'
        company_id:
          type: string
          format: uuid
          description: Every company of the membership when omitted.
        expected_count:
          type: integer
          minimum: 0
          description: Another number of matching stubs gets 409 `stale_version`.
    PayStubBatchResult:
      type: object
      required:
        - stub_count
      properties:
        stub_count:
          type: integer
    PayStubUploadStatus:
      type: string
      enum:
        - processing
        - to_review
        - confirmed
        - failed
    PayStubUpload:
      type: object
      required:
        - id
        - company_id
        - period
        - title
        - created_by
        - status
        - page_count
        - processed_page_count
        - assigned_page_count
        - unassigned_page_count
        - excluded_page_count
        - stub_count
        - repeated_employee_count
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        period:
          $ref: '#/components/schemas/PayrollPeriod'
        title:
          $ref: '#/components/schemas/PayStubTitle'
        created_by:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/PayStubUploadStatus'
        page_count:
          type: integer
          description: Zero until the files have been read.
        processed_page_count:
          type: integer
        assigned_page_count:
          type: integer
        unassigned_page_count:
          type: integer
        excluded_page_count:
          type: integer
        stub_count:
          type: integer
          description: The stubs that the assigned pages make.
        repeated_employee_count:
          type: integer
          description: Its employees who already have a stub of this period and title.
        failure_code:
          type: string
        failed_file_name:
          type: string
        version:
          $ref: '#/components/schemas/Version'
    PayStubUploadPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PayStubUpload'
        next_cursor:
          type: string
          nullable: true
    PayStubUploadCreation:
      type: object
      required:
        - company_id
        - period
        - file_keys
      properties:
        company_id:
          type: string
          format: uuid
        period:
          $ref: '#/components/schemas/PayrollPeriod'
        title:
          $ref: '#/components/schemas/PayStubTitle'
        file_keys:
          type: array
          description: PDF files of at most 1,000 pages and 100 MB in all.
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items:
            type: string
            format: uuid
    PayrollPageMatch:
      type: string
      enum:
        - matched
        - manual
        - excluded
        - no_person
        - unknown_person
        - several_people
    PayrollPageFilter:
      type: string
      enum:
        - assigned
        - unassigned
        - excluded
    PayrollPage:
      type: object
      required:
        - id
        - file_name
        - page_number
        - file_key
        - match_status
      properties:
        id:
          type: string
          format: uuid
        file_name:
          type: string
        page_number:
          type: integer
        file_key:
          type: string
          format: uuid
          description: A PDF of only this page.
        match_status:
          $ref: '#/components/schemas/PayrollPageMatch'
        employee_id:
          type: string
          format: uuid
        employee_name:
          type: string
        doc_number:
          type: string
    PayrollPagePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PayrollPage'
        next_cursor:
          type: string
          nullable: true
    PayrollPageAssignment:
      type: object
      required:
        - page_id
      properties:
        page_id:
          type: string
          format: uuid
        employee_id:
          type: string
          format: uuid
          description: The page is excluded when omitted.
        version:
          $ref: '#/components/schemas/Version'
    RecipeLineEntry:
      type: object
      required:
        - product_id
        - qty
      properties:
        product_id:
          type: string
          format: uuid
        qty:
          $ref: '#/components/schemas/PositiveQuantity'
    RecipeLineEntries:
      type: array
      minItems: 1
      maxItems: 500
      items:
        $ref: '#/components/schemas/RecipeLineEntry'
    RecipeLine:
      type: object
      required:
        - product_id
        - product_name
        - base_unit
        - qty
      properties:
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        base_unit:
          type: string
        qty:
          $ref: '#/components/schemas/PositiveQuantity'
    Recipe:
      type: object
      description: '`lines` make `yield` base units of the product.'
      required:
        - id
        - company_id
        - product_id
        - product_name
        - base_unit
        - yield
        - lines
        - archived
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        base_unit:
          type: string
        yield:
          $ref: '#/components/schemas/PositiveQuantity'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/RecipeLine'
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    RecipePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Recipe'
        next_cursor:
          type: string
          nullable: true
    RecipeCreation:
      type: object
      required:
        - product_id
        - yield
        - lines
      properties:
        product_id:
          type: string
          format: uuid
        yield:
          $ref: '#/components/schemas/PositiveQuantity'
        lines:
          $ref: '#/components/schemas/RecipeLineEntries'
    RecipeUpdate:
      type: object
      properties:
        yield:
          $ref: '#/components/schemas/PositiveQuantity'
        lines:
          $ref: '#/components/schemas/RecipeLineEntries'
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    RecipeCost:
      type: object
      description: An ingredient costs what its latest receipt says or, without one, what its newest recipe costs.
      required:
        - unit_cost
        - batch_cost
        - missing_product_names
      properties:
        unit_cost:
          $ref: '#/components/schemas/Balances'
        batch_cost:
          $ref: '#/components/schemas/Balances'
        missing_product_names:
          type: array
          description: The ingredients with no cost.
          items:
            type: string
    ProductionOrderStatus:
      type: string
      enum:
        - planned
        - in_progress
        - done
        - cancelled
    ProductionIngredient:
      type: object
      description: '`qty` makes the order''s `yield`. `required_qty` makes what an open order still has to produce.'
      required:
        - product_id
        - product_name
        - base_unit
        - qty
        - required_qty
        - stock
      properties:
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        base_unit:
          type: string
        qty:
          $ref: '#/components/schemas/PositiveQuantity'
        required_qty:
          $ref: '#/components/schemas/StockLevel'
        stock:
          $ref: '#/components/schemas/StockLevel'
    ProductionOrder:
      type: object
      description: '`yield` and `ingredients` are the recipe as it was when the order was created.'
      required:
        - id
        - company_id
        - number
        - date
        - recipe_id
        - product_id
        - product_name
        - base_unit
        - yield
        - ingredients
        - target_qty
        - produced_qty
        - status
        - note
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        number:
          type: integer
        date:
          type: string
          format: date
        recipe_id:
          type: string
          format: uuid
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        base_unit:
          type: string
        yield:
          $ref: '#/components/schemas/PositiveQuantity'
        ingredients:
          type: array
          items:
            $ref: '#/components/schemas/ProductionIngredient'
        target_qty:
          $ref: '#/components/schemas/PositiveQuantity'
        produced_qty:
          $ref: '#/components/schemas/NonNegativeQuantity'
        status:
          $ref: '#/components/schemas/ProductionOrderStatus'
        note:
          type: string
        version:
          $ref: '#/components/schemas/Version'
    ProductionOrderPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ProductionOrder'
        next_cursor:
          type: string
          nullable: true
    ProductionOrderCreation:
      type: object
      required:
        - recipe_id
        - target_qty
      properties:
        recipe_id:
          type: string
          format: uuid
        target_qty:
          $ref: '#/components/schemas/PositiveQuantity'
        date:
          type: string
          format: date
          description: The day for which it is planned. Today when omitted.
        note:
          $ref: '#/components/schemas/Note'
    ProductionReport:
      type: object
      required:
        - id
        - company_id
        - order_id
        - order_number
        - product_name
        - base_unit
        - date
        - qty
        - note
        - user_name
        - status
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        order_id:
          type: string
          format: uuid
        order_number:
          type: integer
        product_name:
          type: string
        base_unit:
          type: string
        date:
          type: string
          format: date
        qty:
          $ref: '#/components/schemas/PositiveQuantity'
        note:
          type: string
        user_name:
          type: string
        status:
          type: string
          enum:
            - posted
            - void
        void_reason:
          type: string
        version:
          $ref: '#/components/schemas/Version'
        warnings:
          $ref: '#/components/schemas/StockWarnings'
    ProductionReportPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ProductionReport'
        next_cursor:
          type: string
          nullable: true
    ProductionReportCreation:
      type: object
      required:
        - order_id
        - qty
      properties:
        order_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        qty:
          $ref: '#/components/schemas/PositiveQuantity'
        note:
          $ref: '#/components/schemas/Note'
    ReceiptLineEntry:
      type: object
      description: '`qty` and `unit_cost` are per presentation.'
      required:
        - product_id
        - presentation_id
        - qty
      properties:
        product_id:
          type: string
          format: uuid
        presentation_id:
          type: string
          format: uuid
        qty:
          $ref: '#/components/schemas/PositiveQuantity'
        unit_cost:
          $ref: '#/components/schemas/NonNegativeMoney'
    ReceiptLine:
      type: object
      description: '`presentation_name` and `factor` are as they were when the receipt was posted.'
      required:
        - product_id
        - product_name
        - base_unit
        - presentation_id
        - presentation_name
        - factor
        - qty
      properties:
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        base_unit:
          type: string
        presentation_id:
          type: string
          format: uuid
        presentation_name:
          type: string
        factor:
          $ref: '#/components/schemas/PositiveQuantity'
        qty:
          $ref: '#/components/schemas/PositiveQuantity'
        unit_cost:
          $ref: '#/components/schemas/NonNegativeMoney'
    Receipt:
      type: object
      required:
        - id
        - company_id
        - number
        - supplier_id
        - supplier_name
        - date
        - currency
        - lines
        - total_cost
        - note
        - status
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        number:
          type: integer
        supplier_id:
          type: string
          format: uuid
        supplier_name:
          type: string
        invoice_id:
          type: string
          format: uuid
        invoice_number:
          type: string
        date:
          type: string
          format: date
        currency:
          $ref: '#/components/schemas/Currency'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ReceiptLine'
        total_cost:
          $ref: '#/components/schemas/MoneyTotal'
        note:
          type: string
        status:
          type: string
          enum:
            - posted
            - void
        void_reason:
          type: string
        version:
          $ref: '#/components/schemas/Version'
        warnings:
          $ref: '#/components/schemas/StockWarnings'
    ReceiptPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Receipt'
        next_cursor:
          type: string
          nullable: true
    ReceiptCreation:
      type: object
      description: '`currency` is that of the costs: by default the invoice''s, or ARS.'
      required:
        - supplier_id
        - lines
      properties:
        supplier_id:
          type: string
          format: uuid
        invoice_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        currency:
          $ref: '#/components/schemas/Currency'
        note:
          $ref: '#/components/schemas/Note'
        lines:
          type: array
          minItems: 1
          maxItems: 500
          items:
            $ref: '#/components/schemas/ReceiptLineEntry'
    ReceiptInvoice:
      type: object
      required:
        - id
        - number
        - date
        - currency
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        date:
          type: string
          format: date
        currency:
          $ref: '#/components/schemas/Currency'
    ReceiptInvoicePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReceiptInvoice'
        next_cursor:
          type: string
          nullable: true
    VATBookFormat:
      type: string
      enum:
        - json
        - xlsx
        - arca
      description: JSON when omitted.
    VATBookRate:
      type: object
      required:
        - rate
        - base
        - amount
      properties:
        rate:
          $ref: '#/components/schemas/Percent'
        base:
          $ref: '#/components/schemas/MoneyTotal'
        amount:
          $ref: '#/components/schemas/MoneyTotal'
    VATBookAmounts:
      type: object
      description: '`without_credit` is the amount of B, C and E vouchers. `net` and `vat` are the sums of `rates`.'
      required:
        - rates
        - net
        - vat
        - untaxed
        - exempt
        - without_credit
        - perceptions
        - total
      properties:
        rates:
          type: array
          items:
            $ref: '#/components/schemas/VATBookRate'
        net:
          $ref: '#/components/schemas/MoneyTotal'
        vat:
          $ref: '#/components/schemas/MoneyTotal'
        untaxed:
          $ref: '#/components/schemas/MoneyTotal'
        exempt:
          $ref: '#/components/schemas/MoneyTotal'
        without_credit:
          $ref: '#/components/schemas/MoneyTotal'
        perceptions:
          $ref: '#/components/schemas/MoneyTotal'
        total:
          $ref: '#/components/schemas/MoneyTotal'
    VATBookEntry:
      type: object
      required:
        - id
        - date
        - kind
        - reference
        - supplier_name
        - supplier_tax_id
        - lacks_exchange_rate
        - amounts
      properties:
        id:
          type: string
          format: uuid
          description: The invoice's id.
        date:
          type: string
          format: date
        kind:
          $ref: '#/components/schemas/InvoiceKind'
        reference:
          type: string
        supplier_name:
          type: string
        supplier_tax_id:
          type: string
        lacks_exchange_rate:
          type: boolean
          description: It is in dollars and counts as zero until it has a rate.
        amounts:
          $ref: '#/components/schemas/VATBookAmounts'
    VATBookEntryPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/VATBookEntry'
        next_cursor:
          type: string
          nullable: true
    TaxLineSource:
      type: string
      enum:
        - perception
        - supplier_withholding
        - customer_withholding
    TaxJurisdiction:
      type: integer
      minimum: 0
      maximum: 924
      description: A province, from 901, or 0 for none.
    TaxLine:
      type: object
      required:
        - id
        - record_id
        - date
        - reference
        - certificate_number
        - party_name
        - party_tax_id
        - kind
        - jurisdiction
        - currency
        - amount
      properties:
        id:
          type: string
        record_id:
          type: string
          format: uuid
          description: The invoice, payment order or payment.
        date:
          type: string
          format: date
        reference:
          type: string
        certificate_number:
          type: string
        party_name:
          type: string
        party_tax_id:
          type: string
        kind:
          $ref: '#/components/schemas/WithholdingKind'
        jurisdiction:
          $ref: '#/components/schemas/TaxJurisdiction'
        currency:
          $ref: '#/components/schemas/Currency'
        amount:
          $ref: '#/components/schemas/MoneyTotal'
        peso_amount:
          $ref: '#/components/schemas/MoneyTotal'
    TaxLinePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TaxLine'
        next_cursor:
          type: string
          nullable: true
    TaxTotal:
      type: object
      description: '`amount` is in pesos. `unconverted_amount` is the sum, in dollars, of the lines that have no rate.'
      required:
        - source
        - kind
        - jurisdiction
        - amount
        - unconverted_amount
        - unconverted_count
      properties:
        source:
          $ref: '#/components/schemas/TaxLineSource'
        kind:
          $ref: '#/components/schemas/WithholdingKind'
        jurisdiction:
          $ref: '#/components/schemas/TaxJurisdiction'
        amount:
          $ref: '#/components/schemas/MoneyTotal'
        unconverted_amount:
          $ref: '#/components/schemas/MoneyTotal'
        unconverted_count:
          type: integer
          description: The lines in dollars that `amount` omits for lack of a rate.
    MonthEnd:
      type: object
      required:
        - is_closed
        - invoice_count
        - unconverted_invoice_count
        - purchases
        - tax_totals
        - sicore_omitted_orders
      properties:
        is_closed:
          type: boolean
        invoice_count:
          type: integer
        unconverted_invoice_count:
          type: integer
        purchases:
          $ref: '#/components/schemas/VATBookAmounts'
        sicore_omitted_orders:
          type: array
          description: The numbers of the orders with a VAT withholding, or one of income tax that lacks a regime or a rate.
          items:
            type: integer
        tax_totals:
          type: array
          items:
            $ref: '#/components/schemas/TaxTotal'
    ReconciliationCreation:
      type: object
      required:
        - company_id
        - file_key
      properties:
        company_id:
          type: string
          format: uuid
        file_key:
          type: string
          format: uuid
    Reconciliation:
      type: object
      description: '`date_from` and `date_to` span the whole months of the file''s vouchers.'
      required:
        - id
        - company_id
        - file_name
        - date_from
        - date_to
        - voucher_count
        - created_at
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        file_name:
          type: string
        date_from:
          type: string
          format: date
        date_to:
          type: string
          format: date
        voucher_count:
          type: integer
        created_at:
          type: string
          format: date-time
        counts:
          type: object
          description: The items of each status that has any.
          additionalProperties:
            type: integer
    ReconciliationPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Reconciliation'
        next_cursor:
          type: string
          nullable: true
    ReconciliationStatus:
      type: string
      description: '`unsupported` is a voucher whose code, currency, number or total no invoice can have.'
      enum:
        - missing_here
        - missing_there
        - different
        - matched
        - unsupported
    ReconciliationDifference:
      type: string
      enum:
        - voucher_code
        - date
        - total
        - vat
    ReconciliationVoucher:
      type: object
      required:
        - supplier_name
        - supplier_tax_id
        - voucher_code
        - reference
        - date
        - currency
        - total
      properties:
        supplier_name:
          type: string
        supplier_tax_id:
          type: string
        voucher_code:
          type: integer
        kind:
          $ref: '#/components/schemas/InvoiceKind'
        reference:
          type: string
        date:
          type: string
          format: date
        currency:
          type: string
          description: ARS, USD, or another currency as the file writes it.
        vat:
          $ref: '#/components/schemas/MoneyTotal'
        total:
          $ref: '#/components/schemas/MoneyTotal'
    ReconciliationItem:
      type: object
      description: '`reported` is ARCA''s voucher, `recorded` is the invoice, and `prefill` starts a missing invoice.'
      required:
        - id
        - status
        - differences
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ReconciliationStatus'
        differences:
          type: array
          items:
            $ref: '#/components/schemas/ReconciliationDifference'
        reported:
          $ref: '#/components/schemas/ReconciliationVoucher'
        recorded:
          $ref: '#/components/schemas/ReconciliationVoucher'
        invoice_id:
          type: string
          format: uuid
        prefill:
          $ref: '#/components/schemas/InvoiceFields'
    ReconciliationItemPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReconciliationItem'
        next_cursor:
          type: string
          nullable: true
    SpreadsheetLanguage:
      type: string
      enum:
        - es
        - en
      description: Spanish when omitted.
    CashDirection:
      type: string
      enum:
        - in
        - out
    OrderStatus:
      type: string
      enum:
        - draft
        - confirmed
        - out_for_delivery
        - delivered
        - collected
        - cancelled
        - void
    OrderSummary:
      type: object
      required:
        - id
        - company_id
        - number
        - date
        - delivery_date
        - customer_id
        - customer_name
        - salesperson_id
        - salesperson_name
        - status
        - currency
        - total
        - paid_amount
        - open_amount
        - invoice_number
        - has_superseded_price
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        number:
          type: integer
        date:
          type: string
          format: date
          description: 'The day of the delivery: planned, and then actual. Date filters use it.'
        delivery_date:
          type: string
          format: date
        due_date:
          type: string
          format: date
        customer_id:
          type: string
          format: uuid
        customer_name:
          type: string
        salesperson_id:
          type: string
          format: uuid
        salesperson_name:
          type: string
        driver_id:
          type: string
          format: uuid
        driver_name:
          type: string
        status:
          $ref: '#/components/schemas/OrderStatus'
        currency:
          $ref: '#/components/schemas/Currency'
        total:
          $ref: '#/components/schemas/MoneyTotal'
        paid_amount:
          $ref: '#/components/schemas/MoneyTotal'
        open_amount:
          $ref: '#/components/schemas/MoneyTotal'
        product_amount:
          type: string
          format: money
          description: The part of `total` that a `product_id` filter selects.
        invoice_number:
          type: string
        has_superseded_price:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    OrderSummaryPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/OrderSummary'
        next_cursor:
          type: string
          nullable: true
    Order:
      description: '`total` is the ordered amount until delivery, and the delivered amount from then on.'
      allOf:
        - $ref: '#/components/schemas/OrderSummary'
        - type: object
          required:
            - customer_address
            - customer_phone
            - price_list_id
            - price_list_name
            - includes_vat
            - discount_percent
            - note
            - created_by
            - created_by_name
            - created_at
            - lines
            - timeline
            - allocations
          properties:
            customer_tax_id:
              $ref: '#/components/schemas/TaxID'
            customer_address:
              type: string
            customer_phone:
              type: string
            price_list_id:
              type: string
              format: uuid
            price_list_name:
              type: string
            includes_vat:
              type: boolean
            discount_percent:
              $ref: '#/components/schemas/Percent'
            note:
              type: string
            delivered_on:
              type: string
              format: date
            delivery_photo_key:
              type: string
              format: uuid
            created_by:
              type: string
              format: uuid
            created_by_name:
              type: string
            created_at:
              type: string
              format: date-time
            lines:
              type: array
              items:
                $ref: '#/components/schemas/OrderLine'
            timeline:
              type: array
              items:
                $ref: '#/components/schemas/OrderEvent'
            allocations:
              type: array
              items:
                $ref: '#/components/schemas/OrderAllocation'
            warnings:
              type: array
              items:
                $ref: '#/components/schemas/StockWarning'
    OrderPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        next_cursor:
          type: string
          nullable: true
    OrderPriceKind:
      type: string
      description: The list's price when the line was added, an earlier price of the list, or any other.
      enum:
        - list
        - superseded
        - manual
    OrderLine:
      type: object
      description: '`amount` includes the discount and VAT. Once delivered, it is that of `delivered_qty`.'
      required:
        - product_id
        - product_name
        - base_unit
        - presentation_id
        - presentation_name
        - factor
        - qty
        - unit_price
        - price_kind
        - vat_rate
        - amount
      properties:
        product_id:
          type: string
          format: uuid
        product_name:
          type: string
        base_unit:
          type: string
        presentation_id:
          type: string
          format: uuid
        presentation_name:
          type: string
        factor:
          $ref: '#/components/schemas/PositiveQuantity'
        qty:
          $ref: '#/components/schemas/PositiveQuantity'
        delivered_qty:
          $ref: '#/components/schemas/NonNegativeQuantity'
        unit_price:
          $ref: '#/components/schemas/NonNegativeMoney'
        price_kind:
          $ref: '#/components/schemas/OrderPriceKind'
        vat_rate:
          $ref: '#/components/schemas/Percent'
        amount:
          $ref: '#/components/schemas/MoneyTotal'
    OrderEvent:
      type: object
      required:
        - status
        - at
        - user_name
      properties:
        status:
          $ref: '#/components/schemas/OrderStatus'
        at:
          type: string
          format: date-time
        user_name:
          type: string
        driver_name:
          type: string
        reason:
          type: string
    OrderAllocation:
      type: object
      description: Without a payment, it is credit from an opening balance or an adjustment.
      required:
        - amount
      properties:
        payment_id:
          type: string
          format: uuid
        payment_number:
          type: integer
        amount:
          $ref: '#/components/schemas/MoneyTotal'
    OrderLineEntry:
      type: object
      description: A `unit_price` that the list never had needs `orders.override_price`.
      required:
        - presentation_id
        - qty
      properties:
        presentation_id:
          type: string
          format: uuid
        qty:
          $ref: '#/components/schemas/PositiveQuantity'
        unit_price:
          $ref: '#/components/schemas/NonNegativeMoney'
    OrderLineEntries:
      type: array
      description: Entries of one presentation become one line.
      minItems: 1
      maxItems: 500
      items:
        $ref: '#/components/schemas/OrderLineEntry'
    OrderCreation:
      type: object
      required:
        - customer_id
        - price_list_id
        - delivery_date
        - lines
      properties:
        customer_id:
          type: string
          format: uuid
        price_list_id:
          type: string
          format: uuid
        delivery_date:
          type: string
          format: date
        lines:
          $ref: '#/components/schemas/OrderLineEntries'
        salesperson_id:
          type: string
          format: uuid
          description: The caller when omitted. Another needs `orders.view_all`.
        note:
          $ref: '#/components/schemas/Note'
        confirm:
          type: boolean
          description: Confirms the order in the same request.
    OrderUpdate:
      type: object
      properties:
        customer_id:
          type: string
          format: uuid
          description: It cannot change.
        price_list_id:
          type: string
          format: uuid
          description: Another list prices every line again.
        delivery_date:
          type: string
          format: date
        lines:
          $ref: '#/components/schemas/OrderLineEntries'
        salesperson_id:
          type: string
          format: uuid
        note:
          $ref: '#/components/schemas/Note'
        confirm:
          type: boolean
          description: Confirms the order in the same request.
        version:
          $ref: '#/components/schemas/Version'
    LastOrder:
      type: object
      required:
        - customer_id
        - company_id
        - lines
      properties:
        customer_id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        lines:
          $ref: '#/components/schemas/OrderLineEntries'
    LastOrderPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/LastOrder'
        next_cursor:
          type: string
          nullable: true
    OrderDispatch:
      type: object
      required:
        - driver_id
      properties:
        driver_id:
          type: string
          format: uuid
        version:
          $ref: '#/components/schemas/Version'
    OrderVersion:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
        version:
          $ref: '#/components/schemas/Version'
    OrderBatchDispatch:
      type: object
      required:
        - driver_id
        - orders
      properties:
        driver_id:
          type: string
          format: uuid
        orders:
          type: array
          minItems: 1
          maxItems: 500
          items:
            $ref: '#/components/schemas/OrderVersion'
    DeliveredLine:
      type: object
      required:
        - presentation_id
        - qty
      properties:
        presentation_id:
          type: string
          format: uuid
        qty:
          $ref: '#/components/schemas/NonNegativeQuantity'
    OrderDelivery:
      type: object
      properties:
        date:
          type: string
          format: date
          description: Today when omitted.
        lines:
          type: array
          description: A line that is not listed is delivered whole.
          maxItems: 500
          items:
            $ref: '#/components/schemas/DeliveredLine'
        delivery_photo_key:
          type: string
          format: uuid
        version:
          $ref: '#/components/schemas/Version'
    OrderCancellation:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/Reason'
        version:
          $ref: '#/components/schemas/Version'
    OrderInvoice:
      type: object
      required:
        - invoice_number
      properties:
        invoice_number:
          type: string
          maxLength: 50
          description: The fiscal invoice issued elsewhere. Empty clears it.
        version:
          $ref: '#/components/schemas/Version'
    OrderTotal:
      type: object
      description: With a `product_id` filter, `total` sums only the lines of that product.
      required:
        - salesperson_id
        - salesperson_name
        - currency
        - status
        - order_count
        - total
        - open_amount
      properties:
        salesperson_id:
          type: string
          format: uuid
        salesperson_name:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        status:
          $ref: '#/components/schemas/OrderStatus'
        order_count:
          type: integer
        total:
          $ref: '#/components/schemas/MoneyTotal'
        open_amount:
          $ref: '#/components/schemas/MoneyTotal'
    OrderTotals:
      type: object
      required:
        - groups
      properties:
        groups:
          type: array
          items:
            $ref: '#/components/schemas/OrderTotal'
    Driver:
      type: object
      required:
        - id
        - full_name
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
    DriverPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Driver'
        next_cursor:
          type: string
          nullable: true
    PaymentStatus:
      type: string
      enum:
        - posted
        - void
    PaymentWithholding:
      type: object
      required:
        - kind
        - amount
      properties:
        kind:
          $ref: '#/components/schemas/WithholdingKind'
        amount:
          $ref: '#/components/schemas/PositiveMoney'
        jurisdiction:
          type: integer
          minimum: 901
          maximum: 924
          description: The province of a gross-income line.
        certificate_number:
          $ref: '#/components/schemas/Name'
    PaymentCheck:
      type: object
      required:
        - bank
        - number
        - due_date
      properties:
        bank:
          $ref: '#/components/schemas/Name'
        number:
          $ref: '#/components/schemas/Name'
        due_date:
          type: string
          format: date
    PaymentAllocation:
      type: object
      required:
        - order_id
        - order_number
        - amount
      properties:
        order_id:
          type: string
          format: uuid
        order_number:
          type: integer
        amount:
          $ref: '#/components/schemas/MoneyTotal'
    PaymentCreation:
      type: object
      description: It is in the currency of the register. Without `order_id` it settles the oldest debt first.
      required:
        - customer_id
        - amount
        - method
        - register_id
      properties:
        customer_id:
          type: string
          format: uuid
        order_id:
          type: string
          format: uuid
        amount:
          $ref: '#/components/schemas/PositiveMoney'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        register_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        withholdings:
          type: array
          maxItems: 500
          items:
            $ref: '#/components/schemas/PaymentWithholding'
        check:
          $ref: '#/components/schemas/PaymentCheck'
        note:
          $ref: '#/components/schemas/Note'
    Payment:
      type: object
      description: '`amount` enters the register. `total` adds the withholdings, and is credited to the customer.'
      required:
        - id
        - company_id
        - number
        - date
        - customer_id
        - customer_name
        - register_id
        - register_name
        - user_id
        - user_name
        - currency
        - method
        - amount
        - withholdings
        - total
        - allocations
        - note
        - status
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        number:
          type: integer
        date:
          type: string
          format: date
        customer_id:
          type: string
          format: uuid
        customer_name:
          type: string
        order_id:
          type: string
          format: uuid
        register_id:
          type: string
          format: uuid
        register_name:
          type: string
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        method:
          $ref: '#/components/schemas/PaymentMethod'
        amount:
          $ref: '#/components/schemas/PositiveMoney'
        withholdings:
          type: array
          items:
            $ref: '#/components/schemas/PaymentWithholding'
        total:
          $ref: '#/components/schemas/MoneyTotal'
        allocations:
          type: array
          items:
            $ref: '#/components/schemas/PaymentAllocation'
        check:
          $ref: '#/components/schemas/PaymentCheck'
        note:
          type: string
        status:
          $ref: '#/components/schemas/PaymentStatus'
        void_reason:
          type: string
        version:
          $ref: '#/components/schemas/Version'
    PaymentPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        next_cursor:
          type: string
          nullable: true
    PaymentTotal:
      type: object
      required:
        - method
        - currency
        - amount
      properties:
        method:
          $ref: '#/components/schemas/PaymentMethod'
        currency:
          $ref: '#/components/schemas/Currency'
        amount:
          $ref: '#/components/schemas/MoneyTotal'
    PaymentTotals:
      type: object
      required:
        - groups
      properties:
        groups:
          type: array
          items:
            $ref: '#/components/schemas/PaymentTotal'
    SpreadsheetKind:
      type: string
      enum:
        - products
        - customers
        - suppliers
        - employees
    ImportRequest:
      type: object
      required:
        - company_id
        - kind
        - file_key
      properties:
        company_id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/SpreadsheetKind'
        file_key:
          type: string
          format: uuid
          description: An XLSX or CSV file that the caller uploaded.
    ImportOutcome:
      type: string
      enum:
        - created
        - updated
        - unchanged
    ImportRecord:
      type: object
      required:
        - row
        - name
        - outcome
      properties:
        row:
          type: integer
        name:
          type: string
        outcome:
          $ref: '#/components/schemas/ImportOutcome'
    ImportProblem:
      type: object
      required:
        - row
        - column
        - header
        - value
        - code
      properties:
        row:
          type: integer
        column:
          type: string
          description: The column's letter.
        header:
          type: string
        value:
          type: string
        code:
          type: string
    ImportResult:
      type: object
      required:
        - created_count
        - updated_count
        - unchanged_count
        - refused_count
        - records
        - problems
        - ignored_headers
        - new_price_lists
      properties:
        created_count:
          type: integer
        updated_count:
          type: integer
        unchanged_count:
          type: integer
        refused_count:
          type: integer
          description: The rows with a problem.
        records:
          type: array
          description: The first 100 of each outcome.
          items:
            $ref: '#/components/schemas/ImportRecord'
        problems:
          type: array
          description: The first 100.
          items:
            $ref: '#/components/schemas/ImportProblem'
        ignored_headers:
          type: array
          items:
            type: string
        new_price_lists:
          type: array
          description: The lists that price columns create.
          items:
            type: string
    SyncToken:
      type: object
      required:
        - token
      properties:
        token:
          type: integer
          format: int64
    HealthStatus:
      type: object
      required:
        - status
      properties:
        status:
          type: string
    VATPeriod:
      type: object
      required:
        - company_id
        - period
      properties:
        company_id:
          type: string
          format: uuid
        period:
          $ref: '#/components/schemas/TaxPeriod'
    VATPeriodReopening:
      allOf:
        - $ref: '#/components/schemas/VATPeriod'
        - type: object
          required:
            - reason
          properties:
            reason:
              $ref: '#/components/schemas/Reason'
    WithholdingBracket:
      type: object
      required:
        - lower_bound
        - rate
      properties:
        lower_bound:
          $ref: '#/components/schemas/NonNegativeMoney'
        rate:
          $ref: '#/components/schemas/Percent'
    WithholdingRegimeFields:
      type: object
      required:
        - code
        - valid_from
        - name
        - non_taxable_minimum
        - scale
        - minimum_withholding
        - unregistered_rate
        - unregistered_minimum_withholding
      properties:
        code:
          $ref: '#/components/schemas/RegimeCode'
        valid_from:
          type: string
          format: date
        name:
          $ref: '#/components/schemas/Name'
        non_taxable_minimum:
          $ref: '#/components/schemas/NonNegativeMoney'
        scale:
          type: array
          description: The marginal rates of registered suppliers, ascending from 0. A flat rate is a single bracket.
          minItems: 1
          maxItems: 20
          items:
            $ref: '#/components/schemas/WithholdingBracket'
        minimum_withholding:
          $ref: '#/components/schemas/NonNegativeMoney'
        unregistered_rate:
          $ref: '#/components/schemas/Percent'
        unregistered_minimum_withholding:
          $ref: '#/components/schemas/NonNegativeMoney'
    WithholdingRegime:
      allOf:
        - $ref: '#/components/schemas/WithholdingRegimeFields'
        - type: object
          required:
            - id
            - is_built_in
          properties:
            id:
              type: string
              format: uuid
            is_built_in:
              type: boolean
    WithholdingRegimeList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/WithholdingRegime'
    SupplierTaxProfile:
      type: object
      properties:
        income_tax_status:
          $ref: '#/components/schemas/IncomeTaxStatus'
        regime_code:
          $ref: '#/components/schemas/RegimeCode'
        excluded_until:
          type: string
          format: date
          description: The last day of a total exclusion certificate.
    RegisterKind:
      type: string
      enum:
        - cash
        - bank
        - checks
    CashPostingStatus:
      type: string
      enum:
        - posted
        - void
    CashSource:
      type: string
      enum:
        - opening_balance
        - adjustment
        - transfer
        - payment_order
        - expense
        - payment
        - hr_notice
    CashCategoryKey:
      type: string
      description: Marks a category that the server assigns to the movements of other records.
      enum:
        - customer_payments
        - supplier_payments
        - salary_advances
        - cash_surplus
        - cash_shortage
    RegisterDefaultMethods:
      type: array
      description: The non-cash methods for which the register is its company's default in its currency.
      uniqueItems: true
      maxItems: 3
      items:
        $ref: '#/components/schemas/PaymentMethod'
    Register:
      type: object
      description: '`balance` is absent unless the register is the caller''s own or the role has `cash.view_all`.'
      required:
        - id
        - company_id
        - name
        - kind
        - currency
        - default_methods
        - archived
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        name:
          type: string
        kind:
          $ref: '#/components/schemas/RegisterKind'
        currency:
          $ref: '#/components/schemas/Currency'
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        default_methods:
          $ref: '#/components/schemas/RegisterDefaultMethods'
        balance:
          $ref: '#/components/schemas/MoneyTotal'
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    RegisterPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Register'
        next_cursor:
          type: string
          nullable: true
    RegisterCreation:
      type: object
      required:
        - company_id
        - name
        - currency
      properties:
        company_id:
          type: string
          format: uuid
        name:
          $ref: '#/components/schemas/Name'
        kind:
          $ref: '#/components/schemas/RegisterKind'
        currency:
          $ref: '#/components/schemas/Currency'
        user_id:
          type: string
          format: uuid
        default_methods:
          $ref: '#/components/schemas/RegisterDefaultMethods'
        opening_balance:
          $ref: '#/components/schemas/RegisterOpeningBalance'
    RegisterOpeningBalance:
      type: object
      required:
        - amount
      properties:
        amount:
          $ref: '#/components/schemas/Money'
        date:
          type: string
          format: date
    RegisterUpdate:
      type: object
      properties:
        name:
          $ref: '#/components/schemas/Name'
        kind:
          $ref: '#/components/schemas/RegisterKind'
        user_id:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        default_methods:
          $ref: '#/components/schemas/RegisterDefaultMethods'
        archived:
          type: boolean
          description: Only an empty register can be archived.
        version:
          $ref: '#/components/schemas/Version'
    CashCount:
      type: object
      description: When `expected_balance` is no longer the balance, the answer is 409 `balance_changed`.
      required:
        - counted_balance
        - reason
      properties:
        counted_balance:
          $ref: '#/components/schemas/Money'
        expected_balance:
          $ref: '#/components/schemas/Money'
        reason:
          $ref: '#/components/schemas/Reason'
    CashCategory:
      type: object
      required:
        - id
        - company_id
        - name
        - kind
        - archived
        - version
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        name:
          type: string
        kind:
          $ref: '#/components/schemas/CashDirection'
        key:
          $ref: '#/components/schemas/CashCategoryKey'
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    CashCategoryPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/CashCategory'
        next_cursor:
          type: string
          nullable: true
    CashCategoryCreation:
      type: object
      required:
        - company_id
        - name
        - kind
      properties:
        company_id:
          type: string
          format: uuid
        name:
          $ref: '#/components/schemas/Name'
        kind:
          $ref: '#/components/schemas/CashDirection'
    CashCategoryUpdate:
      type: object
      properties:
        name:
          $ref: '#/components/schemas/Name'
        archived:
          type: boolean
        version:
          $ref: '#/components/schemas/Version'
    CashMovement:
      type: object
      description: '`running_balance` is the balance of its register after it, and is present only in lists.'
      required:
        - id
        - company_id
        - register_id
        - register_name
        - currency
        - date
        - business_date
        - direction
        - amount
        - note
        - reference
        - status
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
        register_id:
          type: string
          format: uuid
        register_name:
          type: string
        currency:
          $ref: '#/components/schemas/Currency'
        date:
          type: string
          format: date-time
        business_date:
          type: string
          format: date
          description: The day of `date` in the organization's time zone.
        direction:
          $ref: '#/components/schemas/CashDirection'
        amount:
          $ref: '#/components/schemas/PositiveMoney'
        running_balance:
          $ref: '#/components/schemas/MoneyTotal'
        category_id:
          type: string
          format: uuid
        category_name:
          type: string
        note:
          type: string
        source_type:
          $ref: '#/components/schemas/CashSource'
        source_id:
          type: string
          format: uuid
        reference:
          type: string
          description: The source's document number.
        transfer_id:
          type: string
          format: uuid
        reverses_id:
          type: string
          format: uuid
        user_name:
          type: string
        status:
          $ref: '#/components/schemas/CashPostingStatus'
        void_reason:
          type: string
    CashMovementPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/CashMovement'
        next_cursor:
          type: string
          nullable: true
    CashMovementCreation:
      type: object
      required:
        - register_id
        - direction
        - category_id
        - amount
      properties:
        register_id:
          type: string
          format: uuid
        direction:
          $ref: '#/components/schemas/CashDirection'
        category_id:
          type: string
          format: uuid
        amount:
          $ref: '#/components/schemas/PositiveMoney'
        date:
          type: string
          format: date-time
        note:
          $ref: '#/components/schemas/Note'
    CashTotals:
      type: object
      description: A reversal reduces the total of the movement that it reverses.
      required:
        - in
        - out
      properties:
        in:
          $ref: '#/components/schemas/Balances'
        out:
          $ref: '#/components/schemas/Balances'
    Transfer:
      type: object
      required:
        - id
        - company_id
        - to_company_id
        - number
        - date
        - from_register
        - from_register_name
        - from_currency
        - to_register
        - to_register_name
        - to_currency
        - amount_from
        - rate
        - amount_to
        - note
        - status
      properties:
        id:
          type: string
          format: uuid
        company_id:
          type: string
          format: uuid
          description: The company of `from_register`.
        to_company_id:
          type: string
          format: uuid
        number:
          type: integer
        date:
          type: string
          format: date
        from_register:
          type: string
          format: uuid
        from_register_name:
          type: string
        from_currency:
          $ref: '#/components/schemas/Currency'
        to_register:
          type: string
          format: uuid
        to_register_name:
          type: string
        to_currency:
          $ref: '#/components/schemas/Currency'
        amount_from:
          $ref: '#/components/schemas/PositiveMoney'
        rate:
          $ref: '#/components/schemas/ExchangeRate'
        amount_to:
          $ref: '#/components/schemas/PositiveMoney'
        note:
          type: string
        status:
          $ref: '#/components/schemas/CashPostingStatus'
        void_reason:
          type: string
    TransferPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Transfer'
        next_cursor:
          type: string
          nullable: true
    TransferCreation:
      type: object
      description: '`amount_to` is `amount_from` × `rate`, rounded to cents. `rate` is required between currencies.'
      required:
        - from_register
        - to_register
        - amount_from
      properties:
        from_register:
          type: string
          format: uuid
        to_register:
          type: string
          format: uuid
        amount_from:
          $ref: '#/components/schemas/PositiveMoney'
        rate:
          $ref: '#/components/schemas/ExchangeRate'
        date:
          type: string
          format: date
        note:
          $ref: '#/components/schemas/Note'
