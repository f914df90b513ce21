paths:
  /jobs/{id}/positions:
    post:
      operationId: recordPositions
      summary: Record a batch of positions (the job's driver)
      description: >-
        A position is dropped, and the rest of its batch kept, when it is a duplicate, out of range or 0,0, more than
        5 minutes ahead or 30 days behind, captured after the job ended, or sent while the job is `assigned`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PositionBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PositionBatchResult' }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/route:
    get:
      operationId: getJobRoute
      summary: Get a job's route, 12-hour breadcrumb and ETA
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobRoute' }
        default: { $ref: '#/components/responses/Error' }

  /vehicles:
    get:
      operationId: listActiveVehicles
      summary: List every vehicle with a job in progress, in one page (staff)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehiclePage' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    PositionInput:
      type: object
      description: Declares no ranges, so that one bad value does not reject its batch.
      required: [lat, lng, at]
      properties:
        lat: { type: number, nullable: true }
        lng: { type: number, nullable: true }
        at: { type: string, description: ISO 8601. }
        speedKmh: { type: number, nullable: true, description: Stored as null outside 0 to 160. }
        heading: { type: number, nullable: true, description: Stored as null outside 0 to 360. }
        accuracyM: { type: number, nullable: true, description: Stored as null outside 0 to 100000. }
    PositionBatch:
      type: object
      additionalProperties: false
      required: [positions]
      properties:
        positions:
          { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/PositionInput' } }
    PositionBatchResult:
      type: object
      required: [acceptedCount, jobStatus]
      properties:
        acceptedCount: { type: integer }
        jobStatus: { $ref: '#/components/schemas/JobStatus' }
    Position:
      type: object
      required: [lat, lng, at, speedKmh, heading]
      properties: &positionProperties
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        at: { $ref: '#/components/schemas/Instant' }
        speedKmh: { type: number, nullable: true }
        heading: { type: number, nullable: true }
    NullablePosition:
      type: object
      nullable: true
      required: [lat, lng, at, speedKmh, heading]
      properties: *positionProperties
    TrackingState:
      type: object
      x-no-signal-timeout-ms: 600000
      x-road-distance-factor: 1.2
      x-due-site-by-status:
        assigned: loading
        accepted: loading
        en_route_to_load: loading
        at_loading: offloading
        loaded: offloading
        en_route_to_offload: offloading
      required: [lastPosition, etaAt, remainingKm, isLate, noSignalSince]
      properties:
        lastPosition: { $ref: '#/components/schemas/NullablePosition' }
        etaAt: { $ref: '#/components/schemas/NullableInstant' }
        remainingKm: { type: number, nullable: true, description: To the next site. Null at a site. }
        isLate:
          type: boolean
          description: The next window has ended, or the vehicle is moving and its ETA is past that window.
        noSignalSince: { $ref: '#/components/schemas/NullableInstant' }
    RouteLine:
      type: object
      required: [routePolyline, isRouteEstimated]
      properties:
        routePolyline: { type: string, description: Precision 5. }
        isRouteEstimated: { type: boolean, description: The route is only the direct line between the sites. }
    JobRoute:
      allOf:
        - $ref: '#/components/schemas/TrackingState'
        - $ref: '#/components/schemas/RouteLine'
        - type: object
          required: [breadcrumbPolyline, recentPositions, positionCount]
          properties:
            breadcrumbPolyline: { type: string, description: Precision 5. Empty without positions. }
            recentPositions:
              type: array
              description: The last 20, oldest first.
              items: { $ref: '#/components/schemas/Position' }
            positionCount: { type: integer, description: The number of positions before simplification. }
    Vehicle:
      type: object
      description: A driver with several jobs in progress is one vehicle, with the job furthest along.
      required: [jobId, driverId, vehicleReg, status, lastPosition, isLate, noSignalSince, hasOpenIssue]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
        vehicleReg: { type: string }
        status: { $ref: '#/components/schemas/JobStatus' }
        lastPosition: { $ref: '#/components/schemas/NullablePosition' }
        isLate: { type: boolean }
        noSignalSince: { $ref: '#/components/schemas/NullableInstant' }
        hasOpenIssue: { type: boolean }
    VehiclePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PositionUpdate:
      description: One of the `items` of the socket event `positions:updated`.
      allOf:
        - $ref: '#/components/schemas/TrackingState'
        - type: object
          required: [jobId, driverId, status]
          properties:
            jobId: { $ref: '#/components/schemas/Id' }
            driverId: { $ref: '#/components/schemas/Id' }
            status: { $ref: '#/components/schemas/JobStatus' }
