paths:
  /jobs/{id}/issues:
    post:
      operationId: reportIssue
      summary: Report an issue, whatever the job's status
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IssueInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Issue' }
        default: { $ref: '#/components/responses/Error' }

  /issues:
    get:
      operationId: listIssues
      summary: List unresolved issues by `urgencyKey`, or resolved issues newest first (staff)
      parameters:
        - {
            name: status,
            in: query,
            schema: { type: string, enum: [unresolved, resolved], default: unresolved },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuePage' }
        default: { $ref: '#/components/responses/Error' }

  /issues/{id}:
    get:
      operationId: getIssue
      summary: Get an issue
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Issue' }
        default: { $ref: '#/components/responses/Error' }

  /issues/{id}/acknowledge:
    post:
      operationId: acknowledgeIssue
      summary: Acknowledge an open issue and notify the driver (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Issue' }
        default: { $ref: '#/components/responses/Error' }

  /issues/{id}/resolve:
    post:
      operationId: resolveIssue
      summary: Resolve an issue and notify the driver (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IssueResolution' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Issue' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    IssueCategory:
      type: string
      enum: [breakdown, accident, delay, load_problem, road_closure, document_problem, other]
    IssueSeverity: { type: string, enum: [low, high, critical] }
    IssueInput:
      type: object
      additionalProperties: false
      required: [category, severity]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        category: { $ref: '#/components/schemas/IssueCategory' }
        severity: { $ref: '#/components/schemas/IssueSeverity' }
        text: { $ref: '#/components/schemas/Note' }
        lat: { $ref: '#/components/schemas/NullableLatitude' }
        lng: { $ref: '#/components/schemas/NullableLongitude' }
        at: { $ref: '#/components/schemas/Instant' }
        transporterId: { $ref: '#/components/schemas/RecordTransporterId' }
    IssueResolution:
      type: object
      additionalProperties: false
      properties:
        note: { $ref: '#/components/schemas/Note' }
    Issue:
      type: object
      description: The transporter, driver and vehicle are those of the assignment during which it was reported.
      required: [id, jobId, category, severity, text, photoKeys, lat, lng, status, createdBy, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        sequenceNumber: { type: integer, description: The order of arrival at the server. }
        urgencyKey:
          type: string
          description: Sorts descending by severity, open before acknowledged, then newest. Resolved issues sort last.
        jobId: { $ref: '#/components/schemas/Id' }
        jobRef: { type: string }
        loadingTown: { type: string }
        offloadingTown: { type: string }
        vehicleReg: { type: string, nullable: true }
        transporterName: { type: string }
        driverName: { type: string }
        driverPhone: { type: string, nullable: true }
        category: { $ref: '#/components/schemas/IssueCategory' }
        severity: { $ref: '#/components/schemas/IssueSeverity' }
        text: { type: string }
        photoKeys: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/Id' } }
        lat: { $ref: '#/components/schemas/NullableLatitude' }
        lng: { $ref: '#/components/schemas/NullableLongitude' }
        status: { type: string, enum: [open, acknowledged, resolved] }
        createdBy: { $ref: '#/components/schemas/Id' }
        createdByName: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
        receivedAt: { $ref: '#/components/schemas/Instant' }
        acknowledgedBy: { $ref: '#/components/schemas/NullableId' }
        acknowledgedByName: { type: string, nullable: true }
        acknowledgedAt: { $ref: '#/components/schemas/NullableInstant' }
        resolvedBy: { $ref: '#/components/schemas/NullableId' }
        resolvedByName: { type: string, nullable: true }
        resolvedAt: { $ref: '#/components/schemas/NullableInstant' }
        resolutionNote: { $ref: '#/components/schemas/Note' }
        isHandedIn: { type: boolean, description: Its reporter is a driver who no longer has the job. }
        assignmentId: { $ref: '#/components/schemas/Id' }
        transporterId: { $ref: '#/components/schemas/Id' }
        driverId: { $ref: '#/components/schemas/Id' }
    IssuePage:
      type: object
      required: [items, nextCursor, unresolvedCount, unacknowledgedCriticalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Issue' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        unresolvedCount: { type: integer }
        unacknowledgedCriticalCount: { type: integer, description: These issues lead the unresolved list. }
    OpenIssue:
      type: object
      nullable: true
      description: A job's most severe unresolved issue.
      required: [category, severity]
      properties:
        category: { $ref: '#/components/schemas/IssueCategory' }
        severity: { $ref: '#/components/schemas/IssueSeverity' }
