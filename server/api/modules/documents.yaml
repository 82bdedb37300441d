openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /documents:
    get:
      operationId: listDocuments
      tags: [documents]
      description: Without `invoices.view`, only the caller's own uploads.
      x-access: [invoices.view, invoices.create]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
        - $ref: './common.yaml#/components/parameters/Search'
        - {name: status, in: query, schema: {$ref: '#/components/schemas/DocumentStatus'}}
        - {name: channel, in: query, schema: {$ref: '#/components/schemas/DocumentChannel'}}
      responses:
        '200':
          description: Documents, newest first.
          content: {application/json: {schema: {$ref: '#/components/schemas/DocumentPage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
    post:
      operationId: createDocument
      tags: [documents]
      description: Queues an uploaded PDF, JPEG, PNG or WebP file for extraction.
      x-access: [invoices.create]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: '#/components/schemas/DocumentCreation'}}}
      responses:
        '201':
          description: The received document.
          content: {application/json: {schema: {$ref: '#/components/schemas/Document'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /documents/counts:
    get:
      operationId: countDocuments
      tags: [documents]
      x-access: [invoices.view, invoices.create]
      parameters:
        - $ref: './common.yaml#/components/parameters/CompanyFilter'
        - {name: channel, in: query, schema: {$ref: '#/components/schemas/DocumentChannel'}}
      responses:
        '200':
          description: The number of documents in each open status.
          content: {application/json: {schema: {$ref: '#/components/schemas/DocumentCounts'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /documents/{id}:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    get:
      operationId: getDocument
      tags: [documents]
      x-access: [invoices.view, invoices.create]
      responses:
        '200':
          description: The document.
          content: {application/json: {schema: {$ref: '#/components/schemas/Document'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /documents/{id}/pages/{page}:
    get:
      operationId: getDocumentPage
      tags: [documents]
      x-access: [invoices.view, invoices.create]
      parameters:
        - $ref: './common.yaml#/components/parameters/RecordID'
        - {name: page, in: path, required: true, schema: {type: integer, minimum: 1, maximum: 1000}}
      responses:
        '200':
          description: The page that the regions of `provenance` refer to.
          content: {application/json: {schema: {$ref: '#/components/schemas/PageImage'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /documents/{id}/approve:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: approveDocument
      tags: [documents]
      description: Posts the reviewed fields as an invoice. A `failed` document is entered manually this way.
      x-access: [invoices.approve]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './invoices.yaml#/components/schemas/InvoiceEntry'}}}
      responses:
        '200':
          description: The document, with `invoice_id`.
          content: {application/json: {schema: {$ref: '#/components/schemas/Document'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /documents/{id}/reject:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: rejectDocument
      tags: [documents]
      x-access: [invoices.approve]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ReasonRequest'}}}
      responses:
        '200':
          description: The rejected document.
          content: {application/json: {schema: {$ref: '#/components/schemas/Document'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /documents/{id}/retry:
    parameters:
      - $ref: './common.yaml#/components/parameters/RecordID'
    post:
      operationId: retryDocument
      tags: [documents]
      description: Extracts again a document that failed, was rejected, or whose invoice was voided.
      x-access: [invoices.approve]
      requestBody:
        required: true
        content: {application/json: {schema: {$ref: './common.yaml#/components/schemas/ActionRequest'}}}
      responses:
        '200':
          description: The received document.
          content: {application/json: {schema: {$ref: '#/components/schemas/Document'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    DocumentStatus: {type: string, enum: [received, extracting, to_review, approved, rejected, failed]}
    DocumentChannel: {type: string, enum: [email, whatsapp, telegram, marketplace, camera]}
    DocumentFailure:
      type: string
      enum: [file_corrupt, file_encrypted, file_too_large, file_type_unsupported, image_too_large, too_many_pages,
        too_many_scanned_pages, no_text, not_an_invoice, extraction_error,
        link_only, no_attachment, winmail_attachment, archive_too_large, archive_encrypted, message_too_large,
        download_failed, sender_rate_limited]
    Confidence:
      type: object
      description: From 0 to 1 for each key of the extraction. A value below 0.9 needs the reviewer's attention.
      additionalProperties: {type: number, format: double}
    PageImage:
      type: object
      required: [jpeg, width, height]
      properties:
        jpeg: {type: string, format: byte}
        width: {type: integer}
        height: {type: integer}
    PageRegion:
      type: object
      description: A rectangle in fractions of the page's width and height. Pages count from 1.
      required: [page, left, top, right, bottom]
      properties:
        page: {type: integer}
        left: {type: number, format: double}
        top: {type: number, format: double}
        right: {type: number, format: double}
        bottom: {type: number, format: double}
    Provenance:
      type: object
      description: Where the extracted values come from. Lists leave it out.
      required: [page_count, regions, qr_fields]
      properties:
        page_count: {type: integer}
        regions:
          type: object
          description: Keyed by field path, such as `total` or `vat_lines.0.amount`.
          additionalProperties: {$ref: '#/components/schemas/PageRegion'}
        qr_fields: {type: array, description: The fields that the QR code confirms., items: {type: string}}
        conflicting_qr_total: {$ref: './common.yaml#/components/schemas/Money'}
    Document:
      type: object
      required: [id, org_id, company_id, channel, sender, file_name, received_at, status, is_duplicate,
        is_recipient_unknown, is_clean, additional_file_keys, version]
      properties:
        id: {type: string, format: uuid}
        org_id: {type: string, format: uuid}
        company_id: {type: string, format: uuid}
        channel: {$ref: '#/components/schemas/DocumentChannel'}
        sender: {type: string, description: The uploader's name or the message's sender.}
        file_key: {type: string, format: uuid, description: Absent when a message had no usable file.}
        additional_file_keys: {type: array, items: {type: string, format: uuid}}
        file_name: {type: string}
        received_at: {type: string, format: date-time}
        status: {$ref: '#/components/schemas/DocumentStatus'}
        extraction: {$ref: './invoices.yaml#/components/schemas/InvoiceFields'}
        confidence: {$ref: '#/components/schemas/Confidence'}
        summary: {$ref: '#/components/schemas/DocumentSummary'}
        provenance: {$ref: '#/components/schemas/Provenance'}
        is_clean: {type: boolean, description: 'Nothing is flagged, so `extraction` can be approved as it is.'}
        is_duplicate: {type: boolean}
        duplicate_of: {type: string, format: uuid, description: 'The existing invoice, if the caller may read it.'}
        is_recipient_unknown: {type: boolean, description: The invoice is addressed to another tax ID than the company's.}
        failure_code: {$ref: '#/components/schemas/DocumentFailure'}
        reject_reason: {type: string}
        invoice_id: {type: string, format: uuid}
        invoice_status: {$ref: './invoices.yaml#/components/schemas/InvoiceStatus'}
        version: {$ref: './common.yaml#/components/schemas/Version'}
    DocumentSummary:
      type: object
      description: What a list shows. It holds the approved values once there are any, else the extracted ones.
      properties:
        supplier_name: {type: string}
        supplier_tax_id: {type: string}
        kind: {$ref: './invoices.yaml#/components/schemas/InvoiceKind'}
        type: {$ref: './invoices.yaml#/components/schemas/InvoiceType'}
        point_of_sale: {type: integer}
        number: {type: integer}
        date: {type: string, format: date}
        currency: {$ref: './common.yaml#/components/schemas/Currency'}
        total: {$ref: './common.yaml#/components/schemas/Money'}
    DocumentPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Document'}}
        next_cursor: {type: string, nullable: true}
    DocumentCreation:
      type: object
      required: [company_id, file_key]
      properties:
        company_id: {type: string, format: uuid}
        file_key: {type: string, format: uuid}
        additional_file_keys:
          type: array
          description: The photos of the following pages, when `file_key` is a photo.
          maxItems: 19
          uniqueItems: true
          items: {type: string, format: uuid}
    DocumentCounts:
      type: object
      required: [received, extracting, to_review, failed]
      properties:
        received: {type: integer}
        extracting: {type: integer}
        to_review: {type: integer}
        failed: {type: integer}
