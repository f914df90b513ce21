paths:
  /invitations:
    get:
      operationId: listInvitations
      summary: List pending invitations, newest first (staff)
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvitation
      summary: Invite a user (an admin any role, a transporter its own drivers)
      description: '409 `phone_in_use`, `transporter_exists`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }

  /invitations/{id}/revoke:
    post:
      operationId: revokeInvitation
      summary: Revoke a pending invitation (staff)
      description: '409 `invitation_accepted`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }

  /invitations/{id}/renew:
    post:
      operationId: renewInvitation
      summary: Make a pending invitation valid for 30 days from now (staff)
      description: '409 `invitation_accepted`, `invitation_revoked`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }

  /invitations/{id}/sms:
    post:
      operationId: sendInvitationSms
      summary: Send an invitation by SMS, once a day for a number (staff)
      description: '409 `sms_already_sent`, `invitation_accepted`, `invitation_revoked`, `invitation_expired`; 503 `sms_unavailable`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }

  /invitations/{id}/sign-in-code:
    post:
      operationId: issueInvitationCode
      summary: Issue a sign-in code for an invited driver (staff)
      description: '409 `invitation_accepted`, `invitation_revoked`, `invitation_expired`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInCode' }
        default: { $ref: '#/components/responses/Error' }

  /invitation-batches:
    post:
      operationId: createInvitationBatch
      summary: Invite several users, skipping the numbers that are in use (staff)
      description: '409 `transporter_exists`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationBatchInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationBatch' }
        default: { $ref: '#/components/responses/Error' }

  /driver-imports:
    post:
      operationId: previewDriverImport
      summary: Read a CSV or XLSX list of drivers, and store nothing (staff)
      description: '413 `file_too_large`; 415 `unsupported_file`; 422 `spreadsheet_empty`, `unclosed_quote`.'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/DriverImportUpload' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverImport' }
        default: { $ref: '#/components/responses/Error' }

  /driver-imports/sample.csv:
    get:
      operationId: getSampleDriverList
      summary: Download a driver list to fill in (staff)
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    InvitationInput:
      type: object
      additionalProperties: false
      description: >-
        An admin names the company with `transporterId` or `transporterName`. An unknown name creates one. A known name
        joins it, unless `registrationNo` is given and differs.
      required: [phone, name, role]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        phone: { $ref: '#/components/schemas/PhoneInput' }
        name: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        transporterId: { $ref: '#/components/schemas/NullableId' }
        transporterName: { $ref: '#/components/schemas/Name' }
        registrationNo: { type: string, maxLength: 40 }
        isSmsRequested: { type: boolean }
    InvitationBatchInput:
      type: object
      additionalProperties: false
      required: [invitations]
      properties:
        invitations:
          type: array
          minItems: 1
          maxItems: 1000
          items: { $ref: '#/components/schemas/InvitationBatchItem' }
        isSmsRequested: { type: boolean, description: The server sends each new invitation by SMS. }
    InvitationBatchItem:
      type: object
      additionalProperties: false
      description: As `InvitationInput`, with a driver's vehicle and licence. The default `role` is `driver`.
      required: [phone, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        phone: { $ref: '#/components/schemas/PhoneInput' }
        name: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/Role' }
        transporterId: { $ref: '#/components/schemas/NullableId' }
        transporterName: { $ref: '#/components/schemas/Name' }
        registrationNo: { type: string, maxLength: 40 }
        vehicleReg: { type: string, maxLength: 20, nullable: true }
        trailerReg: { $ref: '#/components/schemas/TrailerReg' }
        licenceNo: { type: string, maxLength: 40, nullable: true }
        licenceExpiry: { $ref: '#/components/schemas/NullableDate' }
    InvitationBatch:
      type: object
      required: [items, skippedPhones]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        skippedPhones: { type: array, items: { type: string }, description: The numbers that were in use. }
    Invitation:
      type: object
      required: [id, phone, name, role, transporterId, invitedBy, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        phone: { type: string }
        name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        transporterId: { $ref: '#/components/schemas/NullableId' }
        transporterName: { type: string, nullable: true }
        invitedBy: { $ref: '#/components/schemas/Id' }
        status: { type: string, enum: [pending, accepted, revoked] }
        createdAt: { $ref: '#/components/schemas/Instant' }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        isExpired: { type: boolean, description: 'It stays pending, but cannot sign in until it is renewed.' }
        smsSentAt: { $ref: '#/components/schemas/NullableInstant' }
        vehicleReg: { type: string, nullable: true }
        trailerReg: { type: string, nullable: true }
        licenceNo: { type: string, nullable: true }
        licenceExpiry: { $ref: '#/components/schemas/NullableDate' }
        lastCodeIssuerName: { type: string, nullable: true, description: Who last issued a sign-in code. }
        lastCodeIssuedAt: { $ref: '#/components/schemas/NullableInstant' }
    InvitationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    DriverImportUpload:
      type: object
      additionalProperties: false
      description: >-
        The fields of `columns` are `name`, `surname`, `phone`, `transporterName`, `vehicleReg`, `trailerReg`,
        `licenceNo` and `licenceExpiry`.
      required: [file]
      properties:
        file: { $ref: '#/components/schemas/File' }
        columns: { $ref: '#/components/schemas/SpreadsheetColumnsText' }
        sheetName: { $ref: '#/components/schemas/SheetNameText' }
    DriverImport:
      type: object
      required: [headers, columns, rows]
      properties:
        headers: { $ref: '#/components/schemas/SpreadsheetHeaders' }
        columns: { $ref: '#/components/schemas/SpreadsheetColumns' }
        sheetName: { type: string, nullable: true }
        sheetNames: { $ref: '#/components/schemas/SheetNames' }
        rows: { type: array, items: { $ref: '#/components/schemas/DriverImportRow' } }
    DriverImportRow:
      type: object
      description: A `transporterName` without a `transporterId` is a new company.
      required: [rowNumber, name, phone, status, errorCode]
      properties:
        rowNumber: { type: integer }
        name: { type: string, nullable: true }
        phone: { type: string, nullable: true }
        transporterId: { $ref: '#/components/schemas/NullableId' }
        transporterName: { type: string, nullable: true }
        vehicleReg: { type: string, nullable: true }
        trailerReg: { type: string, nullable: true }
        licenceNo: { type: string, nullable: true }
        licenceExpiry: { $ref: '#/components/schemas/NullableDate' }
        status: { type: string, enum: [new, existing, invalid] }
        errorCode:
          type: string
          nullable: true
          description: Why the row is `invalid`. An `existing` row has `user_deactivated` or null.
        errorField: { type: string, nullable: true }
        errorText:
          { type: string, description: "The cell's text, or for `duplicate_phone` the earlier row's number." }
