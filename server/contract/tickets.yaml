paths:
  /ticket-sites:
    get:
      operationId: listTicketSites
      summary: List the sites of pending and recent tickets, most pending first (admins)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketSitePage' }
        default: { $ref: '#/components/responses/Error' }

  /ticket-reconciliations:
    post:
      operationId: reconcileTickets
      summary: Compare a weighbridge's export with a site's proofs, and store nothing (admins)
      description: >-
        The period selects the proofs, not the file's rows. The fields of `columns` are `ticketNo`, `weightT`,
        `vehicleReg`, `firstWeightT` and `secondWeightT`. Without `weightT`, the net weight is the difference of the
        last two. 413 `file_too_large`; 415 `unsupported_file`; 422 `spreadsheet_empty`, `unclosed_quote` or
        `too_many_tickets`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/TicketReconciliationInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketReconciliation' }
        default: { $ref: '#/components/responses/Error' }

  /proof-acceptances:
    post:
      operationId: acceptProofs
      summary: Accept up to 200 pending proofs (admins)
      description: >-
        A proof is skipped when it is rejected or frozen, or no longer has the given weight and ticket number.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProofAcceptanceInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProofAcceptance' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    TicketType: { type: string, enum: [weighbridge_bill, offloading_receipt] }
    TicketSite:
      type: object
      required: [siteName, type, pendingCount, firstPendingAt]
      properties:
        siteName: { type: string }
        type: { $ref: '#/components/schemas/TicketType' }
        pendingCount: { type: integer }
        firstPendingAt: { $ref: '#/components/schemas/NullableInstant' }
    TicketSitePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TicketSite' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    TicketReconciliationInput:
      type: object
      additionalProperties: false
      required: [file, type, siteName, startDate, endDate]
      properties:
        file: { type: string, format: binary, description: CSV in UTF-8 or XLSX. }
        type: { $ref: '#/components/schemas/TicketType' }
        siteName: { $ref: '#/components/schemas/Name' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        columns: { $ref: '#/components/schemas/SpreadsheetColumnsText' }
        sheetName: { $ref: '#/components/schemas/SheetNameText' }
    TicketRow:
      type: object
      description: For `only_in_app`, `rowNumber` is null and the values are the proof's.
      required: [rowNumber, ticketNo, weightT, proofId, status]
      properties:
        status: { type: string, enum: [matched, different, only_in_file, only_in_app, invalid] }
        rowNumber: { type: integer, nullable: true }
        ticketNo: { type: string, nullable: true }
        weightT: { type: number, nullable: true }
        vehicleReg: { type: string, nullable: true }
        proofId: { $ref: '#/components/schemas/NullableId' }
        difference:
          type: string
          description: For `different`. `several_proofs` means that the row agrees with more than one.
          enum: [weight, vehicle, weight_and_vehicle, several_proofs]
        error:
          type: object
          description: For `invalid`.
          properties:
            field: { type: string, nullable: true }
            code: { type: string }
            text: { type: string }
        proof:
          type: object
          properties:
            jobId: { $ref: '#/components/schemas/Id' }
            jobRef: { type: string }
            driverName: { type: string }
            vehicleReg: { type: string, nullable: true }
            ticketNo: { $ref: '#/components/schemas/TicketNo' }
            weightT: { type: number, nullable: true }
            review: { $ref: '#/components/schemas/ProofReview' }
            isFrozen: { type: boolean }
            objectKey: { $ref: '#/components/schemas/Id' }
            mime: { type: string }
    TicketReconciliation:
      type: object
      required: [headers, columns, rows]
      properties:
        headers: { $ref: '#/components/schemas/SpreadsheetHeaders' }
        columns: { $ref: '#/components/schemas/SpreadsheetColumns' }
        sheetName: { type: string, nullable: true }
        sheetNames: { $ref: '#/components/schemas/SheetNames' }
        rows: { type: array, items: { $ref: '#/components/schemas/TicketRow' } }
    ProofAcceptanceInput:
      type: object
      additionalProperties: false
      required: [proofs]
      properties:
        proofs:
          type: array
          minItems: 1
          maxItems: 200
          items:
            type: object
            additionalProperties: false
            required: [id, ticketNo, weightT]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              ticketNo: { $ref: '#/components/schemas/TicketNo' }
              weightT: { $ref: '#/components/schemas/WeightT' }
    ProofAcceptance:
      type: object
      required: [acceptedIds]
      properties:
        acceptedIds:
          {
            type: array,
            description: Includes those that were accepted already.,
            items: { $ref: '#/components/schemas/Id' },
          }
