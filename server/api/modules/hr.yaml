openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /employees:
    get:
      operationId: listEmployees
      tags: [hr]
      description: With only `hr.pay_stubs` it is a pick list, without contact details.
      x-access: [hr.view, hr.manage, hr.pay_stubs]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/ArchivedFilter'
      responses:
        '200':
          description: Employees by name.
          content: {application/json: {schema: {$ref: '#/components/schemas/EmployeePage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createEmployee
      tags: [hr]
      description: Setting `user_id` also needs `hr.pay_stubs`. It can be the caller only when nobody else may set it.
      x-access: [hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/EmployeeCreation'}}}
      responses:
        '201':
          description: The employee.
          content: {application/json: {schema: {$ref: '#/components/schemas/Employee'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /employees/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getEmployee
      tags: [hr]
      x-access: [hr.view, hr.manage]
      responses:
        '200':
          description: The employee.
          content: {application/json: {schema: {$ref: '#/components/schemas/Employee'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updateEmployee
      tags: [hr]
      description: Changing `user_id`, or the DNI of an employee who has one, also needs `hr.pay_stubs`.
      x-access: [hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/EmployeeUpdate'}}}
      responses:
        '200':
          description: The employee.
          content: {application/json: {schema: {$ref: '#/components/schemas/Employee'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /employees/{id}/invite:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: inviteEmployee
      tags: [hr]
      description: Creates and links a user with the Employee role in the employee's company. Also needs `hr.pay_stubs`.
      x-access: [hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/EmployeeInvitation'}}}
      responses:
        '200':
          description: The employee, with `invitation_code`.
          content: {application/json: {schema: {$ref: '#/components/schemas/Employee'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /employees/{id}/reinvite:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: reinviteEmployee
      tags: [hr]
      description: Replaces the open invitation of a linked user with the Employee role. Also needs `hr.pay_stubs`.
      x-access: [hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ActionRequest'}}}
      responses:
        '200':
          description: The employee, with `invitation_code`.
          content: {application/json: {schema: {$ref: '#/components/schemas/Employee'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /employee-documents:
    get:
      operationId: listEmployeeDocuments
      tags: [hr]
      x-access: [hr.view, hr.manage]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/ArchivedFilter'
        - {name: employee_id, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: Documents, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/EmployeeDocumentPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createEmployeeDocument
      tags: [hr]
      x-access: [hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/EmployeeDocumentCreation'}}}
      responses:
        '201':
          description: The document.
          content: {application/json: {schema: {$ref: '#/components/schemas/EmployeeDocument'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /employee-documents/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getEmployeeDocument
      tags: [hr]
      x-access: [hr.view, hr.manage]
      responses:
        '200':
          description: The document.
          content: {application/json: {schema: {$ref: '#/components/schemas/EmployeeDocument'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updateEmployeeDocument
      tags: [hr]
      description: Changing `expires_on`, or archiving the document, resolves its deadline notices.
      x-access: [hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/EmployeeDocumentUpdate'}}}
      responses:
        '200':
          description: The document.
          content: {application/json: {schema: {$ref: '#/components/schemas/EmployeeDocument'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /hr-notices:
    get:
      operationId: listHrNotices
      tags: [hr]
      description: Without `hr.view` or `hr.manage`, only the caller's own. An absence matches any dates that it spans.
      x-access: [member]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - $ref: './common.yaml#/components/parameters/DateFrom'
        - $ref: './common.yaml#/components/parameters/DateTo'
        - {name: employee_id, in: query, schema: {type: string, format: uuid}}
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/HrNoticeKind'}}
        - {name: mine, in: query, description: Only what the caller sees as an employee., schema: {type: boolean}}
      responses:
        '200':
          description: Notices, latest date first.
          content: {application/json: {schema: {$ref: '#/components/schemas/HrNoticePage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createHrNotice
      tags: [hr]
      x-access: [hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/HrNoticeCreation'}}}
      responses:
        '201':
          description: The notice.
          content: {application/json: {schema: {$ref: '#/components/schemas/HrNotice'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /hr-notices/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getHrNotice
      tags: [hr]
      x-access: [member]
      responses:
        '200':
          description: The notice.
          content: {application/json: {schema: {$ref: '#/components/schemas/HrNotice'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    patch:
      operationId: updateHrNotice
      tags: [hr]
      description: A paid advance and a document's deadline cannot be edited.
      x-access: [hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/HrNoticeUpdate'}}}
      responses:
        '200':
          description: The notice.
          content: {application/json: {schema: {$ref: '#/components/schemas/HrNotice'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /hr-notices/{id}/pay:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: payHrNotice
      tags: [hr]
      x-access: [hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/AdvancePayment'}}}
      responses:
        '200':
          description: The advance, paid today.
          content: {application/json: {schema: {$ref: '#/components/schemas/HrNotice'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /hr-notices/{id}/resolve:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: resolveHrNotice
      tags: [hr]
      x-access: [hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ActionRequest'}}}
      responses:
        '200':
          description: The resolved deadline.
          content: {application/json: {schema: {$ref: '#/components/schemas/HrNotice'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /hr-notices/{id}/void:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: voidHrNotice
      tags: [hr]
      x-access: [hr.manage]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The voided notice. A paid advance returns to its register.
          content: {application/json: {schema: {$ref: '#/components/schemas/HrNotice'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /hr-notice-exports:
    get:
      operationId: exportHrNotices
      tags: [hr]
      x-access: [hr.view, hr.manage]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - {name: period, in: query, required: true, schema: {$ref: '#/components/schemas/PayrollPeriod'}}
        - {name: language, in: query, description: Spanish when omitted., schema: {type: string, enum: [es, en]}}
      responses:
        '200':
          description: The month's notices by employee, with the days of each absence that fall in the month.
          content: {application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    PayrollPeriod: {type: string, pattern: '^20\d\d-(0[1-9]|1[0-2])$', description: A month as YYYY-MM.}
    DocNumber: {type: string, maxLength: 20, description: A DNI or a CUIL. It is stored without separators.}
    Employee:
      type: object
      required: [id, company_id, full_name, doc_number, hire_date, job_title, phone, address, invitation_pending,
        has_linked_chat, archived, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        full_name: {type: string}
        doc_number: {$ref: '#/components/schemas/DocNumber'}
        hire_date: {type: string, format: date}
        job_title: {type: string}
        phone: {type: string}
        address: {type: string}
        user_id: {type: string, format: uuid}
        user_name: {type: string}
        user_email: {type: string}
        invitation_pending: {type: boolean}
        invitation_code: {type: string, description: Only in the first response that issues it.}
        has_linked_chat: {type: boolean}
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    EmployeePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Employee'}}
        next_cursor: {type: string, nullable: true}
    EmployeeCreation:
      type: object
      required: [company_id, full_name, doc_number, hire_date]
      properties:
        company_id: {type: string, format: uuid}
        full_name: {$ref: './common.yaml#/components/schemas/Name'}
        doc_number: {$ref: '#/components/schemas/DocNumber'}
        hire_date: {type: string, format: date}
        job_title: {type: string, maxLength: 200}
        phone: {type: string, maxLength: 50}
        address: {type: string, maxLength: 300}
        user_id: {type: string, format: uuid}
    EmployeeUpdate:
      type: object
      properties:
        full_name: {$ref: './common.yaml#/components/schemas/Name'}
        doc_number: {$ref: '#/components/schemas/DocNumber'}
        hire_date: {type: string, format: date}
        job_title: {type: string, maxLength: 200}
        phone: {type: string, maxLength: 50}
        address: {type: string, maxLength: 300}
        user_id:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    EmployeeInvitation:
      type: object
      required: [email]
      properties:
        email: {$ref: './auth.yaml#/components/schemas/Email'}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    EmployeeDocument:
      type: object
      required: [id, company_id, employee_id, employee_name, title, file_key, archived, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        employee_id: {type: string, format: uuid}
        employee_name: {type: string}
        title: {type: string}
        file_key: {type: string, format: uuid}
        expires_on: {type: string, format: date}
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    EmployeeDocumentPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/EmployeeDocument'}}
        next_cursor: {type: string, nullable: true}
    EmployeeDocumentCreation:
      type: object
      required: [employee_id, title, file_key]
      properties:
        employee_id: {type: string, format: uuid}
        title: {$ref: './common.yaml#/components/schemas/Name'}
        file_key: {type: string, format: uuid}
        expires_on: {type: string, format: date}
    EmployeeDocumentUpdate:
      type: object
      properties:
        title: {$ref: './common.yaml#/components/schemas/Name'}
        file_key: {type: string, format: uuid}
        expires_on:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[calendar.Date]
          x-go-type-skip-optional-pointer: true
        archived: {type: boolean}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    HrNoticeKind: {type: string, enum: [absence, advance, update, deadline]}
    HrNoticeStatus: {type: string, enum: [active, resolved, void]}
    HrNotice:
      type: object
      required: [id, company_id, company_name, employee_id, employee_name, kind, date, text, currency, status, version]
      properties:
        id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        company_name: {type: string}
        employee_id: {type: string, format: uuid}
        employee_name: {type: string}
        employee_user_id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/HrNoticeKind'}
        date: {type: string, format: date}
        end_date: {type: string, format: date, description: The last day of an absence.}
        text: {type: string}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        register_id: {type: string, format: uuid}
        register_name: {type: string}
        paid_on: {type: string, format: date}
        document_id: {type: string, format: uuid, description: The document whose expiry created the notice.}
        expires_on: {type: string, format: date}
        status: {$ref: '#/components/schemas/HrNoticeStatus'}
        void_reason: {type: string}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    HrNoticePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/HrNotice'}}
        next_cursor: {type: string, nullable: true}
    HrNoticeCreation:
      type: object
      description: |
        `amount` is in the company's base currency. With `register_id`, an advance is paid on `date`, in the register's.
      required: [employee_id, kind, date, text]
      properties:
        employee_id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/HrNoticeKind'}
        date: {type: string, format: date}
        end_date: {type: string, format: date}
        text: {$ref: './common.yaml#/components/schemas/Note'}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        register_id: {type: string, format: uuid}
    HrNoticeUpdate:
      type: object
      properties:
        date: {type: string, format: date}
        end_date:
          type: string
          format: date
          nullable: true
          x-go-type: nullable.Nullable[calendar.Date]
          x-go-type-skip-optional-pointer: true
        text: {$ref: './common.yaml#/components/schemas/Note'}
        amount: {$ref: './common.yaml#/components/schemas/PositiveMoney'}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    AdvancePayment:
      type: object
      required: [register_id]
      properties:
        register_id: {type: string, format: uuid}
        version: {$ref: './common.yaml#/components/schemas/Version'}
