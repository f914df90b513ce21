paths:
  /jobs:
    get:
      operationId: listJobs
      summary: List jobs, open segments by pickup time and otherwise newest first
      description: >-
        `query` matches a reference, driver, registration, town or ticket number, ignoring letter case, accents, spaces
        and punctuation. Outside the open segments, fewer than 3 characters match only a driver or a whole number.
        `startDate` and `endDate` limit the pickup date, in the organisation's time zone.
      parameters:
        - { name: segment, in: query, schema: { $ref: '#/components/schemas/JobSegment' } }
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/JobFilter' } }
        - $ref: '#/components/parameters/Query'
        - { name: driverId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: transporterId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: orderId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: startDate, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - { name: endDate, in: query, schema: { $ref: '#/components/schemas/Date' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createJob
      summary: Create a job with status `assigned` (staff)
      description: >-
        With `orderId`, the job needs an allocation for its driver's transporter, the order's cargo, and sites within
        2 km of the order's. So does every later edit. 409 `order_closed`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JobInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Error' }

  /job-counts:
    get:
      operationId: getJobCounts
      summary: Count the open jobs, and for staff the jobs of each filter
      parameters:
        - { name: segment, in: query, schema: { $ref: '#/components/schemas/JobSegment' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobCounts' }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}:
    get:
      operationId: getJob
      summary: Get a job
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: editJob
      summary: Edit a job before `en_route_to_load` (staff)
      description: '409 `job_not_editable`; 409 `edit_conflict`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JobChanges' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/status:
    post:
      operationId: changeJobStatus
      summary: Advance a job one step (its driver) or cancel it (staff)
      description: '409 `job_cancelled`; 409 `invalid_transition`; 422 `proof_required`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StatusChange' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/reassign:
    post:
      operationId: reassignJob
      summary: Move a job to another driver (staff)
      description: '409 `job_not_editable`; 409 `transporter_mismatch`; 409 `edit_conflict` when the job no longer has `originalDriverId`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Reassignment' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/assignment-response:
    post:
      operationId: respondToAssignment
      summary: Take over or decline a job (its driver)
      description: '409 `job_cancelled`; 409 `assignment_confirmed`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignmentResponse' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/manual-delivery:
    post:
      operationId: recordManualDelivery
      summary: Count a load as delivered (admins)
      description: 'A second request has no effect. 409 `job_delivered`; 422 `proof_required`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ManualDelivery' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawManualDelivery
      summary: Stop counting a load as delivered (admins)
      description: '409 `statement_closed`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Error' }

  /job-batches:
    post:
      operationId: createJobBatch
      summary: Create one job for each of up to 100 drivers, all or none (staff)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JobBatchInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobBatch' }
        default: { $ref: '#/components/responses/Error' }

  /recent-routes:
    get:
      operationId: listRecentRoutes
      summary: List up to 10 distinct loads among the latest 1000 jobs, newest first (staff)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecentRoutePage' }
        default: { $ref: '#/components/responses/Error' }

  /sites:
    get:
      operationId: listUsedSites
      summary: List up to 20 sites used before, by name, address or town, newest first (staff)
      parameters:
        - $ref: '#/components/parameters/Query'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SitePage' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    JobStatus:
      type: string
      x-required-proofs: { loaded: weighbridge_bill, delivered: offloading_receipt }
      enum:
        [
          assigned,
          accepted,
          en_route_to_load,
          at_loading,
          loaded,
          en_route_to_offload,
          at_offloading,
          delivered,
          cancelled,
        ]
    JobSegment: { type: string, enum: [assigned, in_progress, completed] }
    JobFilter:
      type: string
      description: Staff only.
      enum:
        [
          problems,
          late,
          no_signal,
          rejected_proof,
          weight_warning,
          route_warning,
          declined,
          long_stop,
          off_route,
          long_wait,
        ]
    Site:
      type: object
      additionalProperties: false
      required: [name, address, lat, lng, windowStart, windowEnd]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        address: { type: string, pattern: '[^\s\p{Cc}\p{Cf}]', maxLength: 300 }
        town: { type: string, maxLength: 120, description: The nearest town when omitted. }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        windowStart: { $ref: '#/components/schemas/Instant' }
        windowEnd: { $ref: '#/components/schemas/Instant' }
        contactRole: { type: string, maxLength: 120 }
        contactPhone: { type: string, maxLength: 40, nullable: true }
        instructions: { type: string, maxLength: 1000 }
    JobInput:
      type: object
      additionalProperties: false
      required: [driverId, cargo, plannedWeightT, vehicleReg, loading, offloading]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orderId: { $ref: '#/components/schemas/NullableId' }
        driverId: { $ref: '#/components/schemas/Id' }
        cargo: { $ref: '#/components/schemas/Name' }
        plannedWeightT: { $ref: '#/components/schemas/WeightT' }
        vehicleReg: { $ref: '#/components/schemas/VehicleReg' }
        trailerReg: { $ref: '#/components/schemas/TrailerReg' }
        loading: { $ref: '#/components/schemas/Site' }
        offloading: { $ref: '#/components/schemas/Site' }
    JobBatchInput:
      type: object
      additionalProperties: false
      required: [cargo, plannedWeightT, loading, offloading, assignments]
      properties:
        orderId: { $ref: '#/components/schemas/NullableId' }
        cargo: { $ref: '#/components/schemas/Name' }
        plannedWeightT: { $ref: '#/components/schemas/WeightT' }
        loading: { $ref: '#/components/schemas/Site' }
        offloading: { $ref: '#/components/schemas/Site' }
        assignments:
          type: array
          minItems: 1
          maxItems: 100
          items:
            type: object
            description: '`id` is the ID of the new job, so that a repeated request creates nothing.'
            additionalProperties: false
            required: [id, driverId, vehicleReg]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              driverId: { $ref: '#/components/schemas/Id' }
              vehicleReg: { $ref: '#/components/schemas/VehicleReg' }
              trailerReg: { $ref: '#/components/schemas/TrailerReg' }
    JobBatch:
      type: object
      required: [items]
      properties:
        items:
          type: array
          description: In the order of `assignments`.
          items:
            type: object
            required: [id, ref, driverId]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              ref: { type: string }
              driverId: { $ref: '#/components/schemas/Id' }
    RecentRoute:
      type: object
      description: The sites carry the windows of the newest job on the route.
      required: [cargo, plannedWeightT, loading, offloading, lastUsedAt]
      properties:
        cargo: { type: string }
        plannedWeightT: { type: number }
        loading: { $ref: '#/components/schemas/Site' }
        offloading: { $ref: '#/components/schemas/Site' }
        lastUsedAt: { $ref: '#/components/schemas/Instant' }
    RecentRoutePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RecentRoute' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    SitePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Site' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    JobValues:
      type: object
      additionalProperties: false
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        cargo: { $ref: '#/components/schemas/Name' }
        plannedWeightT: { $ref: '#/components/schemas/WeightT' }
        vehicleReg: { $ref: '#/components/schemas/VehicleReg' }
        trailerReg: { $ref: '#/components/schemas/TrailerReg' }
        loading: { $ref: '#/components/schemas/Site' }
        offloading: { $ref: '#/components/schemas/Site' }
    JobChanges:
      type: object
      additionalProperties: false
      description: >-
        `original` holds the values that the editor started from. With it, only what differs from them is saved, in
        the units of JobChange, and a unit that another user has changed meanwhile is 409 `edit_conflict`.
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        cargo: { $ref: '#/components/schemas/Name' }
        plannedWeightT: { $ref: '#/components/schemas/WeightT' }
        vehicleReg: { $ref: '#/components/schemas/VehicleReg' }
        trailerReg: { $ref: '#/components/schemas/TrailerReg' }
        loading: { $ref: '#/components/schemas/Site' }
        offloading: { $ref: '#/components/schemas/Site' }
        original: { $ref: '#/components/schemas/JobValues' }
    Reassignment:
      type: object
      additionalProperties: false
      required: [driverId]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        vehicleReg: { $ref: '#/components/schemas/VehicleReg' }
        trailerReg: { $ref: '#/components/schemas/TrailerReg' }
        originalDriverId: { $ref: '#/components/schemas/Id' }
    Job:
      type: object
      allOf:
        - $ref: '#/components/schemas/TrackingState'
      required:
        [
          id,
          ref,
          orgId,
          transporterId,
          driverId,
          cargo,
          plannedWeightT,
          vehicleReg,
          loading,
          offloading,
          status,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        ref: { type: string }
        orgId: { $ref: '#/components/schemas/Id' }
        transporterId: { $ref: '#/components/schemas/Id' }
        transporterName: { type: string }
        transporterPhone: { type: string, nullable: true }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        driverPhone: { type: string, nullable: true }
        cargo: { type: string }
        plannedWeightT: { type: number }
        loadedWeightT: { type: number, nullable: true }
        deliveredWeightT: { type: number, nullable: true }
        hasWeightWarning:
          type: boolean
          description: Staff only. The loaded weight differs from the planned weight by more than 10%.
        hasWeightShortfall:
          type: boolean
          description: Staff only. The delivered weight is more than 0.5% below the loaded weight.
        hasDuplicateFile:
          type: boolean
          description: Staff only. A proof that is not rejected has the same file as a proof of another job.
        hasRejectedProof: { type: boolean, description: A rejected proof awaits a replacement. }
        openIssue: { $ref: '#/components/schemas/OpenIssue' }
        unreadMessageCount: { type: integer }
        vehicleReg: { type: string, description: Empty while the vehicle of a new transporter is unknown. }
        trailerReg: { type: string, nullable: true }
        loading: { $ref: '#/components/schemas/Site' }
        offloading: { $ref: '#/components/schemas/Site' }
        pickupAt: { $ref: '#/components/schemas/Instant' }
        status: { $ref: '#/components/schemas/JobStatus' }
        statusChangedAt: { $ref: '#/components/schemas/Instant' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        updatedAt: { $ref: '#/components/schemas/Instant' }
        hasWeightSurplus:
          {
            type: boolean,
            description: 'Staff only. The delivered weight is more than 0.5% above the loaded weight.',
          }
        hasDuplicateTicket: { type: boolean, description: 'Staff only. A proof has `hasDuplicateTicket`.' }
        hasDistantStep:
          { type: boolean, description: 'Staff only. A step was recorded more than 5 km from its site.' }
        hasEditAfterDeparture: { type: boolean, description: 'Staff only. A change has `isAfterDeparture`.' }
        hasPendingProof: { type: boolean }
        isDriverActive: { type: boolean }
        isAwaitingTakeover:
          { type: boolean, description: 'The job is in progress, and its new driver has not confirmed it.' }
        declinedAt: { $ref: '#/components/schemas/NullableInstant' }
        declineReason: { $ref: '#/components/schemas/Note' }
        deliveredAt: { $ref: '#/components/schemas/NullableInstant' }
        isManuallyDelivered:
          { type: boolean, description: 'The status is `cancelled`, but the load counts as delivered.' }
        manualDeliveryNote: { $ref: '#/components/schemas/Note' }
        manualDeliveryByName: { type: string, nullable: true }
        orderId: { $ref: '#/components/schemas/NullableId' }
        statementId: { $ref: '#/components/schemas/NullableId' }
    JobDetail:
      allOf:
        - $ref: '#/components/schemas/Job'
        - $ref: '#/components/schemas/RouteLine'
        - type: object
          required: [events, proofs, issues]
          properties:
            events: { type: array, items: { $ref: '#/components/schemas/StatusEvent' } }
            proofs: { type: array, items: { $ref: '#/components/schemas/Proof' } }
            issues: { type: array, items: { $ref: '#/components/schemas/Issue' } }
            changes: { type: array, items: { $ref: '#/components/schemas/JobChange' } }
            assignments: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
    JobPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Job' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    JobCounts:
      type: object
      required: [assignedCount, inProgressCount]
      properties:
        assignedCount: { type: integer }
        inProgressCount: { type: integer }
        filterCounts:
          type: object
          description: Staff only. The number of jobs for each JobFilter, within `segment` if given, at most 1000.
          additionalProperties: { type: integer }
    StatusChange:
      type: object
      additionalProperties: false
      required: [to]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        to: { $ref: '#/components/schemas/JobStatus' }
        at: { $ref: '#/components/schemas/Instant' }
        lat: { $ref: '#/components/schemas/NullableLatitude' }
        lng: { $ref: '#/components/schemas/NullableLongitude' }
        note: { $ref: '#/components/schemas/Note' }
    StatusEvent:
      type: object
      description: An event with `newDriverId` is a reassignment, and its `from` equals its `to`.
      required: [id, jobId, from, to, byUserId, at, lat, lng, note]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        from: { $ref: '#/components/schemas/JobStatus' }
        to: { $ref: '#/components/schemas/JobStatus' }
        byUserId: { $ref: '#/components/schemas/NullableId' }
        byUserName: { type: string, nullable: true, description: Null for a step of another transporter. }
        newDriverId: { $ref: '#/components/schemas/NullableId' }
        newDriverName: { type: string, nullable: true }
        codeIssuerName:
          type: string
          nullable: true
          description: Who issued the code that the author signed in with. Only admins get it.
        at: { $ref: '#/components/schemas/Instant' }
        receivedAt: { $ref: '#/components/schemas/Instant' }
        lat: { $ref: '#/components/schemas/NullableLatitude' }
        lng: { $ref: '#/components/schemas/NullableLongitude' }
        note: { $ref: '#/components/schemas/Note' }
        vehicleReg: { type: string, nullable: true }
        siteDistanceM: { type: integer, nullable: true, x-warning-threshold: 5000 }
    Assignment:
      type: object
      description: One driver with one vehicle. A change of either ends it and starts the next.
      required: [id, driverId, transporterId, vehicleReg, startedAt, endedAt]
      x-hand-in-period-ms: 604800000
      properties:
        id: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        transporterId: { $ref: '#/components/schemas/Id' }
        transporterName: { type: string }
        vehicleReg: { type: string, nullable: true }
        trailerReg: { type: string, nullable: true }
        startedAt: { $ref: '#/components/schemas/Instant' }
        endedAt: { $ref: '#/components/schemas/NullableInstant' }
        confirmedAt: { $ref: '#/components/schemas/NullableInstant' }
        declinedAt: { $ref: '#/components/schemas/NullableInstant' }
        declineReason: { $ref: '#/components/schemas/Note' }
    AssignmentResponse:
      type: object
      additionalProperties: false
      description: '`declined` requires `reason`. For status `assigned`, `accepted` is also the step of that name.'
      required: [decision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        decision: { type: string, enum: [accepted, declined] }
        reason: { $ref: '#/components/schemas/Note' }
        at: { $ref: '#/components/schemas/Instant' }
    ManualDelivery:
      type: object
      additionalProperties: false
      required: [deliveredAt, note]
      properties:
        deliveredAt: { $ref: '#/components/schemas/Instant' }
        note: { type: string, pattern: '[^\s\p{Cc}\p{Cf}]', maxLength: 500 }
    JobChange:
      type: object
      required: [id, field, oldValue, newValue, byUserId, at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        field:
          type: string
          description: >-
            `cargo`, `plannedWeightT`, `vehicleReg`, `trailerReg`, `manualDelivery` (its time), or `loading.` or
            `offloading.` followed by `location` (name, address, town, lat and lng), `window` (windowStart and
            windowEnd), `contactRole`, `contactPhone` or `instructions`.
        oldValue: {}
        newValue: {}
        byUserId: { $ref: '#/components/schemas/Id' }
        byUserName: { type: string }
        at: { $ref: '#/components/schemas/Instant' }
        isAfterDeparture:
          { type: boolean, description: 'A step that arrived later shows that the vehicle had already left.' }
