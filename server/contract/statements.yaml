paths:
  /statement-drafts:
    get:
      operationId: listStatementDrafts
      summary: List the transporters whose orders have delivered loads in no statement (staff)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementDraftPage' }
        default: { $ref: '#/components/responses/Error' }

  /statement-drafts/{id}:
    get:
      operationId: getStatementDraft
      summary: Compute a transporter's next statement (staff)
      description: >-
        `id` is the transporter's.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: endDate, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementDraft' }
        default: { $ref: '#/components/responses/Error' }

  /statement-drafts/{id}/lines:
    get:
      operationId: listDraftLines
      summary: List the loads that a draft would pay, oldest first (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: endDate, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
        - { name: hasStandingTime, in: query, schema: { type: boolean, enum: [true] } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementLinePage' }
        default: { $ref: '#/components/responses/Error' }

  /statement-drafts/{id}/excluded-jobs:
    get:
      operationId: listExcludedJobs
      summary: List the loads that a draft leaves out for one reason, newest first (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: endDate, in: query, required: true, schema: { $ref: '#/components/schemas/Date' } }
        - {
            name: reason,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/ExclusionReason' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobPage' }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/standing-waiver:
    put:
      operationId: setStandingWaiver
      summary: Waive a load's standing time at one site, or restore it (admins)
      description: >-
        409 `statement_closed`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StandingWaiver' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }

  /statements:
    get:
      operationId: listStatements
      summary: List closed and void statements, newest first (staff)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: closeStatement
      summary: Close a draft, which copies its figures and freezes its loads (admins)
      description: >-
        409 `statement_changed` when the total differs from `expectedTotalAmount`; 409 `statement_empty`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StatementInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Statement' }
        default: { $ref: '#/components/responses/Error' }

  /statements/{id}:
    get:
      operationId: getStatement
      summary: Get a statement (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Statement' }
        default: { $ref: '#/components/responses/Error' }

  /statements/{id}/lines:
    get:
      operationId: listStatementLines
      summary: List a statement's loads, oldest first (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: hasStandingTime, in: query, schema: { type: boolean, enum: [true] } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementLinePage' }
        default: { $ref: '#/components/responses/Error' }

  /statements/{id}/void:
    post:
      operationId: voidStatement
      summary: Void a statement, which returns its loads to the draft (admins)
      description: >-
        A second request has no effect.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StatementVoiding' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Statement' }
        default: { $ref: '#/components/responses/Error' }

  /statements/{id}/statement.pdf:
    get:
      operationId: exportStatementPdf
      summary: Download a statement as a PDF (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /statements/{id}/statement.csv:
    get:
      operationId: exportStatementCsv
      summary: Download one row for each load of a statement (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /statements/{id}/tickets.zip:
    get:
      operationId: exportStatementTickets
      summary: Download the bills and receipts of a statement's loads, with an index (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    Amount:
      type: string
      pattern: '^\d{1,20}(\.\d{1,4})?$'
      description: A decimal string with the currency's number of decimals.
    ExclusionReason:
      type: string
      description: A load has the first reason that applies.
      enum:
        [
          no_order,
          no_rate,
          rejected_proof,
          unreviewed_proof,
          missing_proof,
          missing_weight,
          duplicate_ticket,
          duplicate_file,
        ]
    StandingWaiver:
      type: object
      additionalProperties: false
      required: [site, isWaived]
      properties:
        site: { type: string, enum: [loading, offloading] }
        isWaived: { type: boolean }
    StatementInput:
      type: object
      additionalProperties: false
      required: [transporterId, endDate, expectedTotalAmount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        transporterId: { $ref: '#/components/schemas/Id' }
        endDate: { $ref: '#/components/schemas/Date' }
        expectedTotalAmount: { $ref: '#/components/schemas/Amount' }
    StatementVoiding:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, pattern: '[^\s\p{Cc}\p{Cf}]', maxLength: 500 }
    StatementCharge:
      type: object
      description: The loads at one rate, with `weightT` for haulage and `minutes` for standing time.
      required: [kind, rate, amount]
      properties:
        kind: { type: string, enum: [haulage, standing] }
        rate: { $ref: '#/components/schemas/Rate' }
        weightT: { type: number }
        minutes: { type: integer }
        amount: { $ref: '#/components/schemas/Amount' }
    StatementFigures:
      allOf:
        - $ref: '#/components/schemas/Currency'
        - type: object
          required: [transporterId, transporterName, endDate, loadCount, paidWeightT, charges, totalAmount]
          properties:
            transporterId: { $ref: '#/components/schemas/Id' }
            transporterName: { type: string }
            endDate: { $ref: '#/components/schemas/Date' }
            loadCount: { type: integer }
            paidWeightT: { type: number }
            charges: { type: array, items: { $ref: '#/components/schemas/StatementCharge' } }
            totalAmount: { $ref: '#/components/schemas/Amount' }
    StatementDraft:
      allOf:
        - $ref: '#/components/schemas/StatementFigures'
        - type: object
          required: [exclusions]
          properties:
            exclusions:
              type: array
              items:
                type: object
                required: [reason, loadCount, weightT]
                properties:
                  reason: { $ref: '#/components/schemas/ExclusionReason' }
                  loadCount: { type: integer }
                  weightT: { type: number }
    StatementDraftSummary:
      type: object
      required: [transporterId, transporterName, loadCount, weightT, firstDeliveredAt]
      properties:
        transporterId: { $ref: '#/components/schemas/Id' }
        transporterName: { type: string }
        loadCount: { type: integer, description: Includes the loads that the draft leaves out. }
        weightT: { type: number }
        firstDeliveredAt: { $ref: '#/components/schemas/Instant' }
    StatementDraftPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StatementDraftSummary' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Statement:
      allOf:
        - $ref: '#/components/schemas/StatementFigures'
        - type: object
          required: [id, ref, status, closedAt]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            ref: { type: string }
            status: { type: string, enum: [closed, void] }
            organisationName: { type: string }
            transporterRegistrationNo: { type: string }
            closedAt: { $ref: '#/components/schemas/Instant' }
            closedByName: { type: string }
            voidedAt: { $ref: '#/components/schemas/NullableInstant' }
            voidedByName: { type: string, nullable: true }
            voidReason: { $ref: '#/components/schemas/Note' }
    StatementPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Statement' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    StatementLine:
      type: object
      description: '`id` is the ID of the job. `haulageAmount` and `standingAmount` add up to `amount`.'
      required:
        [id, jobRef, orderRef, deliveredAt, paidWeightT, ratePerT, haulageAmount, standingAmount, amount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobRef: { type: string }
        orderRef: { type: string }
        customerName: { type: string }
        customerRef: { $ref: '#/components/schemas/CustomerRef' }
        cargo: { type: string }
        loadingName: { type: string }
        offloadingName: { type: string }
        vehicleReg: { type: string }
        deliveredAt: { $ref: '#/components/schemas/Instant' }
        loadingTicketNo: { $ref: '#/components/schemas/TicketNo' }
        offloadingTicketNo: { $ref: '#/components/schemas/TicketNo' }
        loadedWeightT: { type: number }
        deliveredWeightT: { type: number, nullable: true }
        paidWeightBasis: { $ref: '#/components/schemas/PaidWeightBasis' }
        paidWeightT: { type: number }
        ratePerT: { $ref: '#/components/schemas/Rate' }
        standingRatePerHour: { $ref: '#/components/schemas/Rate' }
        loadingStandingMinutes: { type: integer, description: 'Beyond the free time, before any waiver.' }
        offloadingStandingMinutes: { type: integer }
        isLoadingStandingWaived: { type: boolean }
        isOffloadingStandingWaived: { type: boolean }
        paidStandingMinutes: { type: integer }
        haulageAmount: { $ref: '#/components/schemas/Amount' }
        standingAmount: { $ref: '#/components/schemas/Amount' }
        amount: { $ref: '#/components/schemas/Amount' }
    StatementLinePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StatementLine' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
