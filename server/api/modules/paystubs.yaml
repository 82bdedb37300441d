openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /pay-stubs:
    get:
      operationId: listPayStubs
      tags: [pay-stubs]
      description: Without `hr.pay_stubs`, only the caller's own, once HR has sent them.
      x-access: [member]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - {name: employee_id, in: query, schema: {type: string, format: uuid}}
        - {name: period, in: query, schema: {$ref: './hr.yaml#/components/schemas/PayrollPeriod'}}
        - {name: filter, in: query, schema: {$ref: '#/components/schemas/PayStubFilter'}}
        - {name: mine, in: query, description: Only what the caller sees as an employee., schema: {type: boolean}}
      responses:
        '200':
          description: Stubs, latest period first. Voided ones are listed only with `filter=void`.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStubPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createPayStub
      tags: [pay-stubs]
      description: The file is kept byte for byte. A page that names another employee gets 422.
      x-access: [hr.pay_stubs]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PayStubCreation'}}}
      responses:
        '201':
          description: The stub, not yet sent.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStub'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stubs/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getPayStub
      tags: [pay-stubs]
      x-access: [member]
      responses:
        '200':
          description: The stub.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStub'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    delete:
      operationId: deletePayStub
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      responses:
        '204': {description: The caller's unsent stub is deleted.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stubs/{id}/send:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: sendPayStub
      tags: [pay-stubs]
      description: Sends a stub that is unsent, `failed` or `no_chat`.
      x-access: [hr.pay_stubs]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ActionRequest'}}}
      responses:
        '200':
          description: The stub, `pending` while it is delivered, or `no_chat`.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStub'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stubs/{id}/remind:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: remindPayStub
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ActionRequest'}}}
      responses:
        '200':
          description: The stub, whose employee has been notified.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStub'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stubs/{id}/sign:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: signPayStub
      tags: [pay-stubs]
      description: Only the stub's employee can sign it, once.
      x-access: [member]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PayStubSignature'}}}
      responses:
        '200':
          description: The signed stub.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStub'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stubs/{id}/void:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: voidPayStub
      tags: [pay-stubs]
      description: A signed stub cannot be voided.
      x-access: [hr.pay_stubs]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The stub, which its employee no longer sees.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStub'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stub-totals:
    get:
      operationId: getPayStubTotals
      tags: [pay-stubs]
      x-access: [member]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - {name: period, in: query, schema: {$ref: './hr.yaml#/components/schemas/PayrollPeriod'}}
        - {name: mine, in: query, description: Only what the caller sees as an employee., schema: {type: boolean}}
      responses:
        '200':
          description: The counts of the unvoided stubs that the caller may list.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStubTotals'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stub-batches/send:
    post:
      operationId: sendPayStubBatch
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PayStubBatch'}}}
      responses:
        '200':
          description: The period's unsent stubs are sent.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStubBatchResult'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stub-batches/resend:
    post:
      operationId: resendPayStubBatch
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PayStubBatch'}}}
      responses:
        '200':
          description: The period's undelivered stubs are sent again.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStubBatchResult'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stub-batches/remind:
    post:
      operationId: remindPayStubBatch
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PayStubBatch'}}}
      responses:
        '200':
          description: The users who have not signed are notified.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStubBatchResult'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stub-batches/delete:
    post:
      operationId: deletePayStubBatch
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PayStubBatch'}}}
      responses:
        '200':
          description: The caller's unsent stubs of the period are deleted.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStubBatchResult'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stub-uploads:
    get:
      operationId: listPayStubUploads
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: The caller's unconfirmed uploads, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStubUploadPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createPayStubUpload
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PayStubUploadCreation'}}}
      responses:
        '201':
          description: The upload, which a job splits and matches.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStubUpload'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stub-uploads/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getPayStubUpload
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      responses:
        '200':
          description: The upload.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStubUpload'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    delete:
      operationId: deletePayStubUpload
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      responses:
        '204': {description: The caller's unconfirmed upload is deleted.}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stub-uploads/{id}/pages:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: listPayrollPages
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - {name: filter, in: query, schema: {$ref: '#/components/schemas/PayrollPageFilter'}}
      responses:
        '200':
          description: Pages in the order of the files.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayrollPagePage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stub-uploads/{id}/assign:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: assignPayrollPage
      tags: [pay-stubs]
      x-access: [hr.pay_stubs]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/PayrollPageAssignment'}}}
      responses:
        '200':
          description: The upload.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStubUpload'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /pay-stub-uploads/{id}/confirm:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: confirmPayStubUpload
      tags: [pay-stubs]
      description: Creates one unsent stub per employee and file. Every page must be assigned or excluded.
      x-access: [hr.pay_stubs]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ActionRequest'}}}
      responses:
        '200':
          description: The confirmed upload.
          content: {application/json: {schema: {$ref: '#/components/schemas/PayStubUpload'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    PayStubSendStatus: {type: string, enum: [pending, sent, failed, no_chat]}
    PayStubFilter:
      type: string
      description: '`unsigned` stubs have been sent. The `undelivered` ones among them are `failed` or `no_chat`.'
      enum: [unsent, unsigned, undelivered, signed, disputed, void]
    PayStubTitle: {type: string, maxLength: 60, description: 'Tells apart the stubs of one period, such as "Aguinaldo".'}
    PayStub:
      type: object
      required: [id, company_id, employee_id, employee_name, period, title, file_key, created_by, send_status, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        employee_id: {type: string, format: uuid}
        employee_name: {type: string}
        employee_user_id: {type: string, format: uuid}
        period: {$ref: './hr.yaml#/components/schemas/PayrollPeriod'}
        title: {$ref: '#/components/schemas/PayStubTitle'}
        file_key: {type: string, format: uuid}
        created_by: {type: string, format: uuid}
        released_at: {type: string, format: date-time, description: When HR first sent the stub.}
        send_status: {$ref: '#/components/schemas/PayStubSendStatus'}
        sent_at: {type: string, format: date-time, description: When the chat service accepted it.}
        reminded_at: {type: string, format: date-time}
        signed_at: {type: string, format: date-time}
        signed_by: {type: string, format: uuid}
        signer_email: {type: string}
        signature_key: {type: string, format: uuid}
        signed_file_key: {type: string, format: uuid, description: The stub followed by a page that records the signature.}
        file_sha256: {type: string, description: The hash of the file that was signed.}
        in_agreement: {type: boolean}
        comment: {type: string}
        void_reason: {type: string}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    PayStubPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PayStub'}}
        next_cursor: {type: string, nullable: true}
    PayStubCreation:
      type: object
      required: [employee_id, period, file_key]
      properties:
        employee_id: {type: string, format: uuid}
        period: {$ref: './hr.yaml#/components/schemas/PayrollPeriod'}
        title: {$ref: '#/components/schemas/PayStubTitle'}
        file_key: {type: string, format: uuid}
    PayStubSignature:
      type: object
      required: [signature_key]
      properties:
        signature_key: {type: string, format: uuid, description: A PNG or JPEG drawing that the caller uploaded.}
        in_agreement: {type: boolean, description: 'True when omitted. False needs a `comment`.'}
        comment: {$ref: './common.yaml#/components/schemas/Note'}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    PayStubTotals:
      type: object
      description: One count per `PayStubFilter`. `sending` stubs are waiting for the chat service.
      required: [unsent, unsigned, undelivered, signed, disputed, sending]
      properties:
        unsent: {type: integer}
        unsigned: {type: integer}
        undelivered: {type: integer}
        signed: {type: integer}
        disputed: {type: integer}
        sending: {type: integer}
    PayStubBatch:
      type: object
      required: [period]
      properties:
        period: {$ref: './hr.yaml#/components/schemas/PayrollPeriod'}
        company_id: {type: string, format: uuid, description: Every company of the membership when omitted.}
        expected_count: {type: integer, minimum: 0, description: Another number of matching stubs gets 409 `stale_version`.}
    PayStubBatchResult:
      type: object
      required: [stub_count]
      properties:
        stub_count: {type: integer}
    PayStubUploadStatus: {type: string, enum: [processing, to_review, confirmed, failed]}
    PayStubUpload:
      type: object
      required: [id, company_id, period, title, created_by, status, page_count, processed_page_count, assigned_page_count,
        unassigned_page_count, excluded_page_count, stub_count, repeated_employee_count, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        period: {$ref: './hr.yaml#/components/schemas/PayrollPeriod'}
        title: {$ref: '#/components/schemas/PayStubTitle'}
        created_by: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/PayStubUploadStatus'}
        page_count: {type: integer, description: Zero until the files have been read.}
        processed_page_count: {type: integer}
        assigned_page_count: {type: integer}
        unassigned_page_count: {type: integer}
        excluded_page_count: {type: integer}
        stub_count: {type: integer, description: The stubs that the assigned pages make.}
        repeated_employee_count: {type: integer, description: Its employees who already have a stub of this period and title.}
        failure_code: {type: string}
        failed_file_name: {type: string}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    PayStubUploadPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PayStubUpload'}}
        next_cursor: {type: string, nullable: true}
    PayStubUploadCreation:
      type: object
      required: [company_id, period, file_keys]
      properties:
        company_id: {type: string, format: uuid}
        period: {$ref: './hr.yaml#/components/schemas/PayrollPeriod'}
        title: {$ref: '#/components/schemas/PayStubTitle'}
        file_keys:
          type: array
          description: PDF files of at most 1,000 pages and 100 MB in all.
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items: {type: string, format: uuid}
    PayrollPageMatch: {type: string, enum: [matched, manual, excluded, no_person, unknown_person, several_people]}
    PayrollPageFilter: {type: string, enum: [assigned, unassigned, excluded]}
    PayrollPage:
      type: object
      required: [id, file_name, page_number, file_key, match_status]
      properties:
        id: {type: string, format: uuid}
        file_name: {type: string}
        page_number: {type: integer}
        file_key: {type: string, format: uuid, description: A PDF of only this page.}
        match_status: {$ref: '#/components/schemas/PayrollPageMatch'}
        employee_id: {type: string, format: uuid}
        employee_name: {type: string}
        doc_number: {type: string}
    PayrollPagePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/PayrollPage'}}
        next_cursor: {type: string, nullable: true}
    PayrollPageAssignment:
      type: object
      required: [page_id]
      properties:
        page_id: {type: string, format: uuid}
        employee_id: {type: string, format: uuid, description: The page is excluded when omitted.}
        version: {$ref: './common.yaml#/components/schemas/Version'}
