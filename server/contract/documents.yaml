paths:
  /documents:
    get:
      operationId: listDocuments
      summary: List documents, scopes `company` and `driver` by expiry date and title, and otherwise newest first
      description: The socket event `documents:updated`, with no payload, follows each upload, edit and deletion.
      parameters:
        - { name: scope, in: query, schema: { $ref: '#/components/schemas/DocumentScope' } }
        - { name: jobId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: transporterId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: driverId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: excludeCompletedJobs, in: query, schema: { type: boolean } }
        - {
            name: vehicleReg,
            in: query,
            allowReserved: true,
            schema: { $ref: '#/components/schemas/VehicleReg' },
          }
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addDocument
      summary: Upload a document (staff)
      description: '413 `file_too_large`; 415 `unsupported_file`.'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/DocumentUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Error' }

  /documents/{id}:
    get:
      operationId: getDocument
      summary: Get a document
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: editDocument
      summary: Edit a document's details (staff)
      description: '409 `edit_conflict`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DocumentChanges' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDocument
      summary: Delete a document and its file (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /vehicle-warnings:
    get:
      operationId: listVehicleWarnings
      summary: List vehicles' expired documents, unresolved breakdowns and jobs in progress (staff)
      parameters:
        - name: registrations
          in: query
          required: true
          allowReserved: true
          description: Separated by commas. Letter case, spaces and punctuation are ignored.
          schema: { type: string, maxLength: 4200 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleWarnings' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    DocumentScope: { type: string, enum: [job, company, driver] }
    DocumentType:
      {
        type: string,
        pattern: '[^\s\p{Cc}\p{Cf}]',
        maxLength: 60,
        description: 'Free text, such as "Permit".',
      }
    DocumentUpload:
      type: object
      additionalProperties: false
      description: >-
        Takes the one of `jobId`, `transporterId` and `driverId` that matches `scope`. `transporterId` defaults
        to the caller's company. A renewal names `replacedDocumentId`, a document of the same owner, which is deleted.
      required: [scope, title, type, file]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        scope: { $ref: '#/components/schemas/DocumentScope' }
        jobId: { $ref: '#/components/schemas/Id' }
        transporterId: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/DocumentType' }
        vehicleReg: { type: string, maxLength: 20, description: Only for scope `company`. }
        replacedDocumentId: { $ref: '#/components/schemas/Id' }
        expiresOn:
          description: The last valid day. Absent or empty when the document never expires.
          anyOf:
            - $ref: '#/components/schemas/Date'
            - { type: string, maxLength: 0 }
        file: { $ref: '#/components/schemas/File' }
    DocumentChanges:
      type: object
      additionalProperties: false
      properties:
        title: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/DocumentType' }
        expiresOn: { $ref: '#/components/schemas/NullableDate' }
        vehicleReg: { type: string, maxLength: 20, nullable: true }
        original:
          type: object
          description: The values that the editor started from. One that has changed meanwhile is 409 `edit_conflict`.
          additionalProperties: false
          properties:
            title: { type: string }
            type: { type: string }
            expiresOn: { type: string, nullable: true }
            vehicleReg: { type: string, nullable: true }
    Document:
      type: object
      description: Only the ID and the labels of its own scope are set; those of the other scopes are null.
      required: [id, scope, jobId, transporterId, driverId, title, type, objectKey, expiresOn, isExpired]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        scope: { $ref: '#/components/schemas/DocumentScope' }
        jobId: { $ref: '#/components/schemas/NullableId' }
        jobRef: { type: string, nullable: true }
        jobStatus: { type: string, nullable: true }
        transporterId: { $ref: '#/components/schemas/NullableId' }
        transporterName: { type: string, nullable: true }
        driverId: { $ref: '#/components/schemas/NullableId' }
        driverName: { type: string, nullable: true }
        vehicleReg: { type: string, nullable: true }
        title: { type: string }
        type: { type: string }
        objectKey: { $ref: '#/components/schemas/Id' }
        mime: { type: string }
        sizeBytes: { type: integer }
        expiresOn: { $ref: '#/components/schemas/NullableDate' }
        isExpired: { type: boolean }
        daysUntilExpiry:
          type: integer
          nullable: true
          description: In the organisation's time zone. 0 on the last valid day, and negative afterwards.
        uploadedBy: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    DocumentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Document' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    VehicleWarning:
      type: object
      description: '`id` is that of the document, issue or job. `registration` is as it was requested.'
      required: [id, type, registration]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [expired_document, breakdown, job_in_progress] }
        registration: { type: string }
        documentTitle: { type: string }
        jobId: { $ref: '#/components/schemas/Id' }
        jobRef: { type: string }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
    VehicleWarnings:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VehicleWarning' } }
