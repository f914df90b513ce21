paths:
  /jobs/{id}/positions:
    post:
      operationId: recordPositions
      summary: Record a batch of positions (the job's driver)
      description: >-
        A position is dropped, and the rest of its batch kept, when it is a duplicate, out of range or 0,0, more than
        5 minutes ahead or 30 days behind, captured after the job ended, or sent while the job is `assigned`. An
        outlier, and a position from a second phone of the driver, is stored but moves no marker, ETA, trail or stop.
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
      summary: Get a job's route, breadcrumb, stops and ETA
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
      summary: List the vehicles with a job in progress, by registration (staff)
      parameters:
        - name: query
          in: query
          description: Matches any of the vehicle's jobs in progress, as in `GET /jobs`.
          schema: { type: string, maxLength: 100 }
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/VehicleFilter' } }
        - { name: west, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: south, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: east, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: north, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: hasPosition, in: query, schema: { type: boolean } }
        - $ref: '#/components/parameters/Cursor'
        - name: limit
          in: query
          description: Without it, all vehicles are in one page.
          schema: { type: integer, minimum: 1, maximum: 200 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehiclePage' }
        default: { $ref: '#/components/responses/Error' }

  /vehicle-map:
    get:
      operationId: getVehicleMap
      summary: Get the fleet's counts, and the vehicles and clusters within bounds (staff)
      parameters:
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/VehicleFilter' } }
        - { name: west, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: south, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: east, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: north, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleMap' }
        default: { $ref: '#/components/responses/Error' }

  /lane:
    get:
      operationId: getLaneSummary
      summary: Get the usual duration of the loaded leg between two sites (staff)
      parameters:
        - { name: loadingLat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: loadingLng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - {
            name: offloadingLat,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Latitude' },
          }
        - {
            name: offloadingLng,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Longitude' },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LaneSummary' }
        default: { $ref: '#/components/responses/Error' }

  /usual-stops:
    get:
      operationId: listUsualStops
      summary: List the organisation's usual stops, by name (staff)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UsualStopPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createUsualStop
      summary: Mark a usual stop, within 2 km of which no stop raises an alert (admins)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UsualStopInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UsualStop' }
        default: { $ref: '#/components/responses/Error' }

  /usual-stops/{id}:
    delete:
      operationId: deleteUsualStop
      summary: Remove a usual stop (admins)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: Removed }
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
      required:
        [
          lastPosition,
          isPositionApproximate,
          etaAt,
          etaSource,
          etaEarliestAt,
          etaLatestAt,
          remainingKm,
          isLate,
          noSignalSince,
          trackVersion,
        ]
      properties:
        lastPosition: { $ref: '#/components/schemas/NullablePosition' }
        isPositionApproximate:
          { type: boolean, description: The phone sends only positions with an accuracy worse than 200 m. }
        etaAt: { $ref: '#/components/schemas/NullableInstant' }
        etaSource:
          type: string
          nullable: true
          enum: [lane, provider, formula, null]
          description: A lane of three or more trips also gives the usual range, `etaEarliestAt` to `etaLatestAt`.
        etaEarliestAt: { $ref: '#/components/schemas/NullableInstant' }
        etaLatestAt: { $ref: '#/components/schemas/NullableInstant' }
        remainingKm: { type: number, nullable: true, description: To the next site. Null at a site. }
        isLate:
          type: boolean
          description: >-
            The next window has ended, the vehicle would miss it even at 80 km/h, or the ETA is past it. During a
            stop, the ETA from before the stop counts.
        noSignalSince: { $ref: '#/components/schemas/NullableInstant' }
        trackVersion:
          { type: integer, description: 'Increases with every batch of positions, also a late one.' }
        alerts:
          type: array
          description: Absent from a `PositionUpdate`.
          items: { $ref: '#/components/schemas/TrackingAlert' }
        precedingJobRef:
          type: string
          nullable: true
          description: The job that the driver is working on, when it is not this one.
    TrackingAlertKind:
      type: string
      enum: [long_stop, off_route, long_wait]
    TrackingAlert:
      type: object
      required: [kind, since, town]
      properties:
        kind: { $ref: '#/components/schemas/TrackingAlertKind' }
        since: { $ref: '#/components/schemas/Instant' }
        town:
          {
            type: string,
            nullable: true,
            description: The nearest town when the alert was raised. Null at a site.,
          }
    RouteLine:
      type: object
      required: [routePolyline, isRouteEstimated, laneTripCount]
      properties:
        routePolyline: { type: string, description: Precision 5. }
        isRouteEstimated: { type: boolean, description: The route is only the direct line between the sites. }
        laneTripCount:
          { type: integer, description: 'The number of trips that the lane is built from, 0 to 10.' }
    Stop:
      type: object
      required: [lat, lng, startedAt, endedAt, isOngoing, isUnexpected, site, usualStop, location]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        startedAt: { $ref: '#/components/schemas/Instant' }
        endedAt: { $ref: '#/components/schemas/Instant' }
        isOngoing: { type: boolean, description: '`endedAt` is only the time of the last position so far.' }
        isUnexpected:
          { type: boolean, description: 'It lasted 30 minutes or more, at neither a site nor a usual stop.' }
        site: { type: string, nullable: true, enum: [loading, offloading, null] }
        usualStop:
          type: object
          nullable: true
          required: [id, name]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            name: { type: string }
        location: { $ref: '#/components/schemas/LocationDescription' }
    TripTotals:
      type: object
      required: [distanceKm, movingSeconds, stoppedSeconds]
      properties:
        distanceKm: { type: number }
        movingSeconds: { type: integer }
        stoppedSeconds: { type: integer }
    Trip:
      type: object
      description: The whole trip of an ended job. Of an open job, the lines cover 12 hours and the rest 4 days.
      required:
        [breadcrumbPolyline, earlierBreadcrumbPolylines, recentPositions, positionCount, stops, totals]
      properties:
        breadcrumbPolyline:
          { type: string, description: The latest driver's trail. Precision 5. Empty without positions. }
        earlierBreadcrumbPolylines:
          { type: array, description: Earlier drivers' trails., items: { type: string } }
        recentPositions:
          type: array
          description: The last 20, oldest first.
          items: { $ref: '#/components/schemas/Position' }
        positionCount:
          { type: integer, description: 'The number of positions before simplification, outliers included.' }
        stops: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/Stop' } }
        totals: { $ref: '#/components/schemas/TripTotals' }
    JobRoute:
      allOf:
        - $ref: '#/components/schemas/TrackingState'
        - $ref: '#/components/schemas/RouteLine'
        - $ref: '#/components/schemas/Trip'
    LaneSummary:
      type: object
      required: [tripCount, durationSeconds]
      properties:
        tripCount: { type: integer }
        durationSeconds:
          { type: integer, nullable: true, description: 'The median, stops included. Null without trips.' }
    UsualStopInput:
      type: object
      additionalProperties: false
      required: [name, lat, lng]
      properties: &usualStopProperties
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    UsualStop:
      type: object
      required: [id, name, lat, lng]
      properties: *usualStopProperties
    UsualStopPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UsualStop' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    VehicleFilter:
      type: string
      enum: [issue, long_stop, off_route, long_wait, no_signal, late]
    Vehicle:
      type: object
      description: >-
        A driver with several jobs in progress is one vehicle, with the job furthest along. `isLate`, `hasOpenIssue`
        and `alertKinds` cover all of the driver's open jobs.
      required:
        [
          jobId,
          jobRef,
          driverId,
          driverName,
          vehicleReg,
          status,
          lastPosition,
          isPositionApproximate,
          isAwaitingTakeover,
          isLate,
          noSignalSince,
          hasOpenIssue,
          alertKinds,
          otherJobs,
        ]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        jobRef: { type: string }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        vehicleReg: { type: string }
        status: { $ref: '#/components/schemas/JobStatus' }
        lastPosition: { $ref: '#/components/schemas/NullablePosition' }
        isPositionApproximate: { type: boolean }
        isAwaitingTakeover: { type: boolean }
        isLate: { type: boolean }
        noSignalSince: { $ref: '#/components/schemas/NullableInstant' }
        hasOpenIssue: { type: boolean }
        alertKinds: { type: array, items: { $ref: '#/components/schemas/TrackingAlertKind' } }
        otherJobs:
          type: array
          description: The driver's other open jobs that have a warning.
          items:
            type: object
            required: [id, ref, isLate, hasOpenIssue, alertKinds]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              ref: { type: string }
              isLate: { type: boolean }
              hasOpenIssue: { type: boolean }
              alertKinds: { type: array, items: { $ref: '#/components/schemas/TrackingAlertKind' } }
    VehicleBounds:
      type: object
      nullable: true
      required: [west, south, east, north]
      properties:
        west: { $ref: '#/components/schemas/Longitude' }
        south: { $ref: '#/components/schemas/Latitude' }
        east: { $ref: '#/components/schemas/Longitude' }
        north: { $ref: '#/components/schemas/Latitude' }
    VehicleCluster:
      type: object
      required: [lat, lng, count, hasIssue, bounds]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        count: { type: integer }
        hasIssue: { type: boolean }
        bounds: { $ref: '#/components/schemas/VehicleBounds' }
    VehicleMap:
      type: object
      description: '`bounds` encloses all vehicles that match `filter`, and is null when none has a position.'
      required: [isComplete, counts, unlocatedCount, bounds, vehicles, clusters]
      properties:
        isComplete:
          type: boolean
          description: The fleet has at most 250 vehicles, and `vehicles` holds all of them, whatever the parameters.
        counts:
          type: object
          description: Of the whole fleet, by `VehicleFilter` and for `all`.
          additionalProperties: { type: integer }
        unlocatedCount: { type: integer, description: The vehicles that match `filter` and have no position. }
        bounds: { $ref: '#/components/schemas/VehicleBounds' }
        vehicles: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        clusters:
          type: array
          description: Empty unless over 150 vehicles are in view.
          items: { $ref: '#/components/schemas/VehicleCluster' }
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
