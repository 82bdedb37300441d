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
  - name: documents
    x-displayName: documents
  - name: files
    x-displayName: files
  - name: invoices
    x-displayName: invoices
  - name: notifications
    x-displayName: notifications
  - name: organizations
    x-displayName: organizations
  - name: parties
    x-displayName: parties
  - name: system
    x-displayName: system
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
  /invoices/{id}/void:
    servers: []
    parameters:
      - $ref: '#/components/parameters/RecordID'
    post:
      operationId: voidInvoice
      tags:
        - invoices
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
    InvoiceEntry:
      description: The parts must add up to `total` within 0.01, or the answer is 422 `total_mismatch`.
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
            version:
              $ref: '#/components/schemas/Version'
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
        version:
          $ref: '#/components/schemas/Version'
    FirstStep:
      type: string
      enum:
        - company
        - user
        - register
        - product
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
      description: A supplier or a customer.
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
