paths:
  /proofs:
    get:
      operationId: listPendingProofs
      summary: List the proofs that await review, oldest first (admin)
      parameters:
        - { name: review, in: query, schema: { type: string, enum: [pending], default: pending } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProofQueuePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addProof
      summary: Upload a proof
      description: '413 `file_too_large`; 415 `unsupported_file`.'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ProofUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Proof' }
        default: { $ref: '#/components/responses/Error' }

  /proofs/{id}:
    get:
      operationId: getProof
      summary: Get a proof with its job's figures, and for staff its warnings
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProofDetail' }
        default: { $ref: '#/components/responses/Error' }

  /proofs/{id}/review:
    post:
      operationId: reviewProof
      summary: Accept or reject a proof, undo that with `pending`, or correct its weight (admin)
      description: '409 `proof_already_reviewed`; 409 `statement_closed`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProofReviewInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProofDetail' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    ProofType:
      { type: string, enum: [weighbridge_bill, offloading_receipt, delivery_note, seal_photo, other] }
    ProofReview: { type: string, enum: [pending, accepted, rejected] }
    File:
      type: string
      format: binary
      description: JPEG, PNG, WebP or PDF, identified by content.
      x-max-size-bytes: 15728640
    ProofUpload:
      type: object
      additionalProperties: false
      required: [jobId, type, file]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/ProofType' }
        weightT:
          type: string
          pattern: '^\s*(\d{1,6}([.,]\d{1,3})?\s*)?$'
          description: Tonnes. Required for a weighbridge bill.
        note: { $ref: '#/components/schemas/Note' }
        at: { $ref: '#/components/schemas/Instant' }
        lat: { $ref: '#/components/schemas/LatitudeText' }
        lng: { $ref: '#/components/schemas/LongitudeText' }
        file: { $ref: '#/components/schemas/File' }
        ticketNo: { $ref: '#/components/schemas/TicketNo' }
        receivedBy: { type: string, maxLength: 120 }
        replacesProofId: { $ref: '#/components/schemas/Id' }
        transporterId: { $ref: '#/components/schemas/RecordTransporterId' }
    ProofReviewInput:
      type: object
      additionalProperties: false
      required: [review]
      properties:
        review: { $ref: '#/components/schemas/ProofReview' }
        rejectReason: { $ref: '#/components/schemas/Note' }
        weightT:
          type: number
          minimum: 0.001
          maximum: 200
          nullable: true
          description: Omit it to keep the weight. Send `originalWeightT` to remove a correction.
        expectedReview: { $ref: '#/components/schemas/ProofReview' }
        ticketNo: { $ref: '#/components/schemas/TicketNo' }
        isReplacementRequired: { type: boolean, description: 'For a new rejection, the default is true.' }
        isDuplicateTicketCleared:
          { type: boolean, description: 'True clears `hasDuplicateTicket`, on the other proofs too.' }
    ProofDetail:
      allOf:
        - $ref: '#/components/schemas/Proof'
        - type: object
          description: Drivers receive only the required fields.
          required: [jobRef, driverName, vehicleReg, plannedWeightT, loadedWeightT, relatedProofs]
          properties:
            jobRef: { type: string }
            driverName: { type: string }
            jobDriverName: { type: string, description: The current driver is notified of a rejection. }
            vehicleReg: { type: string, nullable: true }
            plannedWeightT: { type: number }
            loadedWeightT: { type: number, nullable: true }
            siteName:
              type: string
              nullable: true
              description: Loading for a weighbridge bill, offloading for a receipt, otherwise the nearer site.
            siteDistanceM: { type: integer, nullable: true, description: Null for a proof with no location. }
            isFarFromSite: { type: boolean, description: Captured more than 1000 m from the pin. }
            hasWeightWarning:
              { type: boolean, description: This bill is more than 10% off the planned weight. }
            hasWeightShortfall:
              { type: boolean, description: This receipt is more than 0.5% below the loaded weight. }
            hasDuplicateFile: { type: boolean }
            duplicateJobRef:
              type: string
              nullable: true
              description: Another job that used the same file, if the caller may see one.
            hasWeightSurplus:
              { type: boolean, description: 'This receipt is more than 0.5% above the loaded weight.' }
            hasDuplicateTicket:
              { type: boolean, description: 'Another job has this number and type, within 2 km and 90 days.' }
            duplicateTicketJobId: { $ref: '#/components/schemas/NullableId' }
            duplicateTicketJobRef: { type: string, nullable: true }
            relatedProofs: { type: array, items: { $ref: '#/components/schemas/RelatedProof' } }
    ProofQueuePage:
      type: object
      required: [items, nextCursor, pendingCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProofDetail' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        pendingCount: { type: integer, maximum: 10000 }
    Proof:
      type: object
      required: [id, jobId, type, objectKey, mime, sizeBytes, weightT, note, uploadedBy, uploadState, review]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sequenceNumber: { type: integer, description: The order of arrival at the server. }
        jobId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/ProofType' }
        objectKey: { $ref: '#/components/schemas/Id' }
        mime: { type: string }
        sizeBytes: { type: integer }
        weightT: { type: number, nullable: true }
        note: { $ref: '#/components/schemas/Note' }
        lat: { $ref: '#/components/schemas/NullableLatitude' }
        lng: { $ref: '#/components/schemas/NullableLongitude' }
        uploadedBy: { $ref: '#/components/schemas/Id' }
        uploadedByName: { type: string }
        uploadState: { type: string, enum: [queued, uploading, done, failed] }
        review: { $ref: '#/components/schemas/ProofReview' }
        rejectReason: { $ref: '#/components/schemas/Note' }
        originalWeightT:
          type: number
          nullable: true
          description: The uploader's weight, when `weightEditedBy` is set.
        weightEditedBy: { $ref: '#/components/schemas/NullableId' }
        weightEditedByName: { type: string, nullable: true }
        reviewedBy: { $ref: '#/components/schemas/NullableId' }
        reviewedByName: { type: string, nullable: true }
        reviewedAt: { $ref: '#/components/schemas/NullableInstant' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        receivedAt: { $ref: '#/components/schemas/Instant' }
        transporterId: { $ref: '#/components/schemas/Id' }
        ticketNo: { $ref: '#/components/schemas/TicketNo' }
        receivedBy: { type: string, nullable: true }
        isCounted: { type: boolean, description: 'Its weight is the loaded or delivered weight of the job.' }
        isFromPreviousTransporter:
          { type: boolean, description: 'It satisfies no gate and sets no weight, whatever its review.' }
        isHandedIn:
          {
            type: boolean,
            description: 'From a previous driver. It satisfies no gate and sets no weight until it is accepted.',
          }
        isReplacementRequired: { type: boolean }
        isAwaitingReplacement: { type: boolean }
        isFrozen:
          { type: boolean, description: 'Its job is in a closed statement, so it cannot be reviewed.' }
        isAfterStatement:
          type: boolean
          description: It arrived after that statement was closed. It counts for nothing and awaits no review.
    TicketNo: { type: string, maxLength: 40, nullable: true }
    RelatedProof:
      type: object
      description: Another proof of the same job and type.
      required: [id, weightT, review, isCounted]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        objectKey: { $ref: '#/components/schemas/Id' }
        mime: { type: string }
        weightT: { type: number, nullable: true }
        ticketNo: { $ref: '#/components/schemas/TicketNo' }
        review: { $ref: '#/components/schemas/ProofReview' }
        isCounted: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
