openapi: 3.0.3
info: {title: Hornero API, version: 0.1.0}
paths:
  /files:
    post:
      operationId: uploadFile
      tags: [files]
      description: Stores a file of at most 20 MB. Its type is detected from its content.
      x-access: [member]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '201':
          description: The key with which the uploader can attach the file to a record.
          content: {application/json: {schema: {$ref: '#/components/schemas/StoredFile'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /files/{key}:
    get:
      operationId: getFileLink
      tags: [files]
      description: Needs read access to the record that the file is attached to.
      x-access: [member]
      parameters:
        - {name: key, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: A signed URL, valid for 5 minutes.
          content: {application/json: {schema: {$ref: '#/components/schemas/FileLink'}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
  /files/{key}/content:
    get:
      operationId: getFileContent
      tags: [files]
      description: The target of signed URLs when files are stored in a directory.
      x-access: [public]
      parameters:
        - {name: key, in: path, required: true, schema: {type: string, format: uuid}}
        - {name: token, in: query, required: true, schema: {type: string, maxLength: 1000}}
      responses:
        '200':
          description: The file.
          content: {'*/*': {schema: {type: string, format: binary}}}
        default: {$ref: './common.yaml#/components/responses/Failure'}
components:
  schemas:
    StoredFile:
      type: object
      required: [file_key, name, content_type, size]
      properties:
        file_key: {type: string, format: uuid}
        name: {type: string}
        content_type: {type: string}
        size: {type: integer}
    FileLink:
      type: object
      required: [url, expires_at, name, content_type]
      properties:
        url: {type: string}
        expires_at: {type: string, format: date-time}
        name: {type: string}
        content_type: {type: string}
