# Generated from contract/ by "npm run generate:contract".
openapi: 3.0.3
info:
  title: Haulnote API
  version: 1.0.0
  description: >-
    A record that the caller may not see is 404 `not_found`; an action that they may not take is 403 `forbidden`. A
    create takes an optional client-generated `id`, and repeating an `id` has no second effect.
security:
  - bearerToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the server reaches its database
      description: '503 `database_unavailable`.'
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /auth/request-code:
    post:
      operationId: requestCode
      summary: Send a one-time code by SMS
      description: '403 `no_account`; 429 `rate_limited`; 503 `sms_unavailable`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a code for a session token
      description: '400 `invalid_code`; 403 `no_account`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: End this session and remove the push token
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getProfile
      summary: Get the signed-in user
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: editProfile
      summary: Set the language of the user's notifications and SMS
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileChanges' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }

  /me/deletion-request:
    post:
      operationId: requestDeletion
      summary: Schedule the deletion of the user's data in 14 days
      description: '409 `last_admin`.'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawDeletionRequest
      summary: Withdraw the deletion request
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }

  /me/push-token:
    put:
      operationId: setPushToken
      summary: Store the device's push token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }

  /transporters:
    get:
      operationId: listTransporters
      summary: List transporter companies by name (staff)
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransporterPage' }
        default: { $ref: '#/components/responses/Error' }

  /transporters/{id}:
    patch:
      operationId: editTransporter
      summary: Rename a company (admins)
      description: '409 `transporter_exists`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransporterChanges' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transporter' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTransporter
      summary: Remove a company that has no users, invitations or records (admins)
      description: '409 `transporter_in_use`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /users:
    get:
      operationId: listUsers
      summary: List users by name (staff)
      parameters:
        - { name: role, in: query, schema: { $ref: '#/components/schemas/Role' } }
        - { name: active, in: query, schema: { type: boolean } }
        - { name: isFree, in: query, description: True omits users with an open job., schema: { type: boolean } }
        - { name: transporterId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserPage' }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}:
    get:
      operationId: getUser
      summary: Get a user (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: editUser
      summary: Edit a user's name or licence, or a driver's phone (staff)
      description: 'A new `phone` ends the sessions of the driver. 409 `phone_in_use`, `edit_conflict`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserChanges' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}/deactivate:
    post:
      operationId: deactivateUser
      summary: Deactivate a user and end their sessions (staff)
      description: '409 `last_admin`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}/reactivate:
    post:
      operationId: reactivateUser
      summary: Reactivate a user (staff)
      description: '409 `phone_in_use`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }

  /users/{id}/sign-in-code:
    post:
      operationId: issueUserCode
      summary: Issue a sign-in code for a driver (staff)
      description: '409 `user_deactivated`.'
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInCode' }
        default: { $ref: '#/components/responses/Error' }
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
        - { name: vehicleReg, in: query, allowReserved: true, schema: { $ref: '#/components/schemas/VehicleReg' } }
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
  /geocode:
    get:
      operationId: geocodeQuery
      summary: Find the towns that match an address, best first (staff)
      description: >-
        Coordinates, a plus code or a map link give one result: that exact location, named after the nearest town. When
        they cannot be read, `errorCode` says so. Town data is from GeoNames (CC BY).
      parameters:
        - name: query
          in: query
          required: true
          allowEmptyValue: true
          allowReserved: true
          description: An address, a town or the start of its name, coordinates, a plus code or a map link.
          schema: { type: string, maxLength: 4000 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GeocodeResultPage' }
        default: { $ref: '#/components/responses/Error' }

  /location-description:
    get:
      operationId: getLocationDescription
      summary: Describe a location by its distance and direction from a town
      parameters:
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocationDescription' }
        default: { $ref: '#/components/responses/Error' }

  /suggested-pin:
    get:
      operationId: getSuggestedPin
      summary: Get the spot where drivers arrive at a site, if it is not at the site's pin (staff)
      description: The last three arrivals must lie within 250 m of their centre, and that over 500 m from the pin.
      parameters:
        - { name: name, in: query, required: true, allowReserved: true, schema: { $ref: '#/components/schemas/Name' } }
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuggestedPin' }
        default: { $ref: '#/components/responses/Error' }

  /basemap:
    get:
      operationId: getBasemap
      summary: Get the land, borders and largest towns in a box
      description: >-
        A box whose `west` exceeds its `east` crosses the antimeridian. Latitudes beyond 85° are left out. Shapes are
        from Natural Earth, and towns from GeoNames (CC BY).
      parameters:
        - { name: west, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: south, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: east, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: north, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Basemap' }
        default: { $ref: '#/components/responses/Error' }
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
      description: '409 `sms_already_sent`, `invitation_accepted`, `invitation_revoked`, `invitation_expired`; 503
        `sms_unavailable`.'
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
        - { name: status, in: query, schema: { type: string, enum: [ unresolved, resolved ], default: unresolved } }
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
        With `orderId`, the job needs an allocation for its driver's transporter, the order's cargo, and sites within 2
        km of the order's. So does every later edit. 409 `order_closed`.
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
      description: '409 `job_not_editable`; 409 `transporter_mismatch`; 409 `edit_conflict` when the job no longer has
        `originalDriverId`.'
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
  /media:
    post:
      operationId: addJobPhoto
      summary: Upload a photo for a message, or for an issue that the caller reported
      description: '409 `too_many_photos`; 413 `file_too_large`; 415 `unsupported_file`, for a PDF too.'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Error' }

  /media/{key}:
    get:
      operationId: getMedia
      summary: Download a file, with the visibility of its record
      parameters:
        - $ref: '#/components/parameters/ObjectKey'
      responses:
        '200':
          description: OK
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /media/{key}/thumbnail:
    get:
      operationId: getThumbnail
      summary: Download an image reduced to 480 px
      description: '415 `unsupported_file`.'
      parameters:
        - $ref: '#/components/parameters/ObjectKey'
      responses:
        '200':
          description: OK
          content:
            'image/jpeg':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /jobs/{id}/messages:
    get:
      operationId: listMessages
      summary: List a job's messages, the latest to arrive first
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendMessage
      summary: Send a message, as the socket event `message:send` does
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first
      parameters:
        - name: excludeAcknowledged
          in: query
          description: Leaves out those that were read, or that a device has acknowledged.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Error' }

  /notifications/acknowledge:
    post:
      operationId: acknowledgeNotifications
      summary: Record that a device has received notifications, which prevents their SMS
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationAcknowledgement' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      summary: Mark all the caller's notifications as read
      description: >-
        The socket event `notifications:cleared`, with `{ items: [{ id, target }] }`, tells the caller's devices of
        notifications that were read or no longer apply.
      parameters:
        - name: until
          in: query
          description: Leaves those that were created after this time unread.
          schema: { $ref: '#/components/schemas/Instant' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }

  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Mark a notification as read
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Error' }
  /office-summary:
    get:
      operationId: getOfficeSummary
      summary: Get today's figures, the open orders that end first, and counts (staff)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfficeSummary' }
        default: { $ref: '#/components/responses/Error' }

  /orders:
    get:
      operationId: listOrders
      summary: List orders, open ones by end date and otherwise newest first (staff)
      description: >-
        `query` matches the reference, customer, customer's reference, cargo or a town.
      parameters:
        - { name: status, in: query, schema: { type: string, enum: [ open, closed ] } }
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createOrder
      summary: Create an order with its allocations (admins)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }

  /orders/{id}:
    get:
      operationId: getOrder
      summary: Get an order with its totals (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: editOrder
      summary: Edit an order and its allocations (admins)
      description: >-
        409 `edit_conflict`; 409 `order_has_jobs` when the cargo or a site would no longer fit the order's jobs; 409
        `allocation_in_use` when a removed allocation has jobs.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderChanges' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }

  /orders/{id}/close:
    post:
      operationId: closeOrder
      summary: Close an order to new jobs (admins)
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderClosure' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }

  /orders/{id}/reopen:
    post:
      operationId: reopenOrder
      summary: Reopen a closed order (admins)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }

  /orders/{id}/self-assignment:
    put:
      operationId: setSelfAssignment
      summary: Let the caller's drivers take the next load, or not (transporters)
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SelfAssignment' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }

  /orders/{id}/tickets.zip:
    get:
      operationId: exportOrderTickets
      summary: Download the bills and receipts of an order's loads, with an index (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/order:
    put:
      operationId: linkJobToOrder
      summary: Link a job to an order, or unlink it with null (admins)
      description: >-
        409 `statement_closed`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderLink' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/linkable-orders:
    get:
      operationId: listLinkableOrders
      summary: List the orders that a job fits, among its transporter's newest 200 (admins)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/next-load:
    post:
      operationId: takeNextLoad
      summary: Create the next job on a delivered job's order (its driver)
      description: >-
        409 `job_not_delivered`, `self_assignment_disabled`, `order_closed`, `open_job_exists` or `order_filled`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NextLoadInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Error' }

  /next-load-offer:
    get:
      operationId: getNextLoadOffer
      summary: Find out whether the driver's latest delivery has a next load (drivers)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NextLoadOffer' }
        default: { $ref: '#/components/responses/Error' }
  /proofs:
    get:
      operationId: listPendingProofs
      summary: List the proofs that await review, oldest first (admin)
      parameters:
        - { name: review, in: query, schema: { type: string, enum: [ pending ], default: pending } }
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
  /reports/deliveries:
    get:
      operationId: getDeliveryReport
      summary: Total the jobs delivered in a period (staff)
      parameters:
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
        - { name: orderId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: transporterId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: driverId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Query'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryReport' }
        default: { $ref: '#/components/responses/Error' }

  /reports/deliveries/jobs:
    get:
      operationId: listDeliveries
      summary: List the jobs delivered in a period, newest first (staff)
      parameters:
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
        - { name: orderId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: transporterId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: driverId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Query'
        - { name: group, in: query, schema: { $ref: '#/components/schemas/DeliveryGroup' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobPage' }
        default: { $ref: '#/components/responses/Error' }

  /reports/deliveries.csv:
    get:
      operationId: exportDeliveries
      summary: Download one row for each job delivered in a period, oldest first (staff)
      parameters:
        - $ref: '#/components/parameters/StartDate'
        - $ref: '#/components/parameters/EndDate'
        - { name: orderId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: transporterId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: driverId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - $ref: '#/components/parameters/Query'
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /reports/driver-month:
    get:
      operationId: getDriverMonth
      summary: Total the caller's deliveries of the current month (drivers)
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverMonth' }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/delivery-record.pdf:
    get:
      operationId: exportDeliveryRecord
      summary: Download a job's sites, weights, timeline, issues and proofs
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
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
        - { name: hasStandingTime, in: query, schema: { type: boolean, enum: [ true ] } }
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
        - { name: reason, in: query, required: true, schema: { $ref: '#/components/schemas/ExclusionReason' } }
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
        - { name: hasStandingTime, in: query, schema: { type: boolean, enum: [ true ] } }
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
  /jobs/{id}/positions:
    post:
      operationId: recordPositions
      summary: Record a batch of positions (the job's driver)
      description: >-
        A position is dropped, and the rest of its batch kept, when it is a duplicate, out of range or 0,0, more than 5
        minutes ahead or 30 days behind, captured after the job ended, or sent while the job is `assigned`. An outlier,
        and a position from a second phone of the driver, is stored but moves no marker, ETA, trail or stop.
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
        - { name: offloadingLat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: offloadingLng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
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
  /jobs/{id}/tracking-link:
    post:
      operationId: createTrackingLink
      summary: Get the link to a job's tracking page, creating it if there is none (staff)
      description: >-
        The link ends when it is revoked, at a change of transporter, or 14 days after the job. 409 `tracking_expired`
        after those 14 days.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrackingLink' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeTrackingLink
      summary: End a job's tracking link, if it has one (staff)
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }

  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    ObjectKey: { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 1000 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
    StartDate:
      name: startDate
      in: query
      required: true
      description: The first day, in the organisation's time zone.
      schema: { $ref: '#/components/schemas/Date' }
    EndDate:
      name: endDate
      in: query
      required: true
      description: The last day. A period has at most 366 days.
      schema: { $ref: '#/components/schemas/Date' }
    Query:
      name: query
      in: query
      allowEmptyValue: true
      allowReserved: true
      schema: { type: string, maxLength: 100 }

  responses:
    Error:
      description: An error
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Id: { type: string, pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' }
    RecordTransporterId:
      description: >-
        The job's `transporterId` when the record was written. A staff user's record belongs to that transporter, also
        when the job has moved to another since. Without it, the record's device time decides. Ignored for a driver.
      allOf: [ { $ref: '#/components/schemas/Id' } ]
    NullableId: { type: string, nullable: true, pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' }
    Instant:
      type: string
      format: date-time
      pattern: '^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$'
    NullableInstant: { type: string, format: date-time, nullable: true }
    Date: { type: string, format: date, pattern: '^[12]\d{3}-' }
    NullableDate: { type: string, format: date, pattern: '^[12]\d{3}-', nullable: true }
    Name: { type: string, pattern: '[^\s\p{Cc}\p{Cf}]', maxLength: 120 }
    PhoneInput: { type: string, maxLength: 40, description: As typed or pasted. Stored as E.164. }
    Country: { type: string, pattern: '^[A-Z]{2}$' }
    Language: { type: string, enum: [ en, hi ] }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    NullableLatitude: { type: number, minimum: -90, maximum: 90, nullable: true }
    NullableLongitude: { type: number, minimum: -180, maximum: 180, nullable: true }
    LatitudeText: { type: string, pattern: '^(-?([0-8]?\d(\.\d+)?(e-\d+)?|90(\.0+)?))?$' }
    LongitudeText: { type: string, pattern: '^(-?((1[0-7]\d|\d?\d)(\.\d+)?(e-\d+)?|180(\.0+)?))?$' }
    WeightT: { type: number, minimum: 0.001, maximum: 200 }
    VehicleReg: { type: string, pattern: '[^\s\p{Cc}\p{Cf}]', maxLength: 20 }
    TrailerReg: { type: string, maxLength: 20, nullable: true }
    Note: { type: string, maxLength: 500, nullable: true }
    NextCursor: { type: string, nullable: true }
    Error:
      type: object
      required: [ code, message ]
      properties:
        code: { type: string }
        message: { type: string }
        reason:
          type: string
          enum: [ type, damaged, password, too_complex ]
          description: Why a photo or PDF got `unsupported_file`.
        errors:
          type: array
          description: Present for `validation_failed`. `path` names the field, such as `loading.windowEnd`.
          items:
            type: object
            required: [ path, message ]
            properties:
              path: { type: string }
              message: { type: string }
    Health:
      type: object
      required: [ status ]
      properties:
        status: { type: string, enum: [ ok ] }
    Role: { type: string, enum: [ admin, transporter, driver ] }
    CodeRequest:
      type: object
      additionalProperties: false
      required: [ phone ]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        country: { $ref: '#/components/schemas/Country' }
        language: { $ref: '#/components/schemas/Language' }
    CodeVerification:
      type: object
      additionalProperties: false
      description: '`language` is stored when the sign-in accepts an invitation.'
      required: [ phone, code ]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        country: { $ref: '#/components/schemas/Country' }
        code: { type: string, maxLength: 20 }
        language: { $ref: '#/components/schemas/Language' }
    SignInCode:
      type: object
      required: [ code, expiresAt ]
      properties:
        code: { type: string }
        expiresAt: { $ref: '#/components/schemas/Instant' }
    Session:
      type: object
      required: [ token, user ]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/Profile' }
    PushTokenInput:
      type: object
      additionalProperties: false
      required: [ pushToken ]
      properties:
        pushToken: { type: string, maxLength: 500, nullable: true }
    User:
      type: object
      required: [ id, orgId, transporterId, role, name, phone, licenceNo, licenceExpiry, active ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        transporterId: { $ref: '#/components/schemas/NullableId' }
        transporterName: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        name: { type: string }
        phone: { type: string }
        language: { type: string }
        licenceNo: { type: string, nullable: true }
        licenceExpiry: { $ref: '#/components/schemas/NullableDate' }
        active: { type: boolean }
        deletionRequestedAt: { $ref: '#/components/schemas/NullableInstant' }
        deletionScheduledAt: { $ref: '#/components/schemas/NullableInstant' }
        openJobCount: { type: integer }
        isOnJob: { type: boolean, description: The user drives a job that is in progress. }
        lastVehicleReg: { type: string, nullable: true }
        lastTrailerReg: { type: string, nullable: true }
        lastCodeIssuerName: { type: string, nullable: true, description: Who last issued a sign-in code. }
        lastCodeIssuedAt: { $ref: '#/components/schemas/NullableInstant' }
        expiredDocumentCount:
          type: integer
          description: The expired driver documents, plus 1 when `licenceExpiry` has passed.
    Profile:
      allOf:
        - $ref: '#/components/schemas/User'
        - type: object
          required: [ pushToken, organisationName, country, timeZone, utcOffsetMinutes ]
          properties:
            pushToken: { type: string, nullable: true }
            organisationName: { type: string }
            country: { $ref: '#/components/schemas/Country' }
            timeZone: { type: string }
            canRequestDeletion: { type: boolean, description: False when the session began with a code from staff. }
            lastDeletionAt: { type: string, format: date-time, nullable: true, description: When a user of the organisation was last deleted. }
            utcOffsetMinutes: { type: integer, description: The current offset of `timeZone`. }
    ProfileChanges:
      type: object
      additionalProperties: false
      required: [ language ]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    UserPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    UserChanges:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/PhoneInput' }
        licenceNo: { type: string, maxLength: 40, nullable: true }
        licenceExpiry: { $ref: '#/components/schemas/NullableDate' }
        original:
          type: object
          description: The values that the editor started from. One that has changed meanwhile is 409 `edit_conflict`.
          additionalProperties: false
          properties:
            name: { type: string }
            phone: { type: string }
            licenceNo: { type: string, nullable: true }
            licenceExpiry: { type: string, nullable: true }
    Transporter:
      type: object
      required: [ id, orgId, name, registrationNo ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        registrationNo: { type: string }
        driverCount: { type: integer, description: Active drivers. The counts are present in lists. }
        freeDriverCount: { type: integer }
        invitationCount: { type: integer }
    TransporterChanges:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        registrationNo: { type: string, maxLength: 40 }
    TransporterPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Transporter' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    DocumentScope: { type: string, enum: [ job, company, driver ] }
    DocumentType: { type: string, pattern: '[^\s\p{Cc}\p{Cf}]', maxLength: 60, description: 'Free text, such as "Permit".' }
    DocumentUpload:
      type: object
      additionalProperties: false
      description: >-
        Takes the one of `jobId`, `transporterId` and `driverId` that matches `scope`. `transporterId` defaults to the
        caller's company. A renewal names `replacedDocumentId`, a document of the same owner, which is deleted.
      required: [ scope, title, type, file ]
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
      required: [ id, scope, jobId, transporterId, driverId, title, type, objectKey, expiresOn, isExpired ]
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
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Document' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    VehicleWarning:
      type: object
      description: '`id` is that of the document, issue or job. `registration` is as it was requested.'
      required: [ id, type, registration ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [ expired_document, breakdown, job_in_progress ] }
        registration: { type: string }
        documentTitle: { type: string }
        jobId: { $ref: '#/components/schemas/Id' }
        jobRef: { type: string }
        driverId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
    VehicleWarnings:
      type: object
      required: [ items ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VehicleWarning' } }
    GeocodeResult:
      type: object
      required: [ isExact, town, region, country, lat, lng ]
      properties:
        isExact: { type: boolean, description: '`lat` and `lng` are from the query, not the centre of `town`.' }
        isRemote:
          type: boolean
          description: >-
            Present with `isExact`. The location is far from any town or from the organisation's country, as it is after
            a lost sign or swapped values.
        town: { type: string }
        region: { type: string, nullable: true }
        country: { $ref: '#/components/schemas/Country' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    GeocodeResultPage:
      type: object
      required: [ items, nextCursor, errorCode ]
      properties:
        errorCode:
          type: string
          nullable: true
          description: Why a query that is meant as one point gives no exact result. `items` may still hold towns.
          enum: [ unreadable_coordinates, unreadable_link, incomplete_plus_code, null ]
        items: { type: array, items: { $ref: '#/components/schemas/GeocodeResult' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    LocationDescription:
      type: object
      nullable: true
      description: The parts of "18 km north of Ermelo". Null without a location, or without town data.
      required: [ town, distanceKm, direction ]
      properties:
        town: { type: string }
        distanceKm: { type: integer, description: From the centre of `town`. }
        direction:
          type: string
          description: From `town` to the location; `near` under 3 km.
          enum: [ near, north, north_east, east, south_east, south, south_west, west, north_west ]
    SuggestedPin:
      type: object
      required: [ location ]
      properties:
        location:
          type: object
          nullable: true
          required: [ lat, lng ]
          properties:
            lat: { $ref: '#/components/schemas/Latitude' }
            lng: { $ref: '#/components/schemas/Longitude' }
    GeoJsonLine:
      type: array
      description: Pairs of longitude and latitude.
      items: { type: array, minItems: 2, maxItems: 2, items: { type: number } }
    Basemap:
      type: object
      required: [ land, borders, towns ]
      properties:
        land:
          type: object
          description: GeoJSON with clockwise exterior rings, as d3-geo expects. RFC 7946 has the opposite winding.
          required: [ type, coordinates ]
          properties:
            type: { type: string, enum: [ MultiPolygon ] }
            coordinates:
              type: array
              items: { type: array, items: { $ref: '#/components/schemas/GeoJsonLine' } }
        borders:
          type: object
          required: [ type, coordinates ]
          properties:
            type: { type: string, enum: [ MultiLineString ] }
            coordinates: { type: array, items: { $ref: '#/components/schemas/GeoJsonLine' } }
        towns:
          type: array
          description: At most 60, largest first.
          items:
            type: object
            required: [ id, name, lat, lng, population ]
            properties:
              id: { type: integer }
              name: { type: string }
              lat: { $ref: '#/components/schemas/Latitude' }
              lng: { $ref: '#/components/schemas/Longitude' }
              population: { type: integer, description: 1000 when unknown. }
    InvitationInput:
      type: object
      additionalProperties: false
      description: >-
        An admin names the company with `transporterId` or `transporterName`. An unknown name creates one. A known name
        joins it, unless `registrationNo` is given and differs.
      required: [ phone, name, role ]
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
      required: [ invitations ]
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
      required: [ phone, name ]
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
      required: [ items, skippedPhones ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        skippedPhones: { type: array, items: { type: string }, description: The numbers that were in use. }
    Invitation:
      type: object
      required: [ id, phone, name, role, transporterId, invitedBy, status, createdAt ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        phone: { type: string }
        name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        transporterId: { $ref: '#/components/schemas/NullableId' }
        transporterName: { type: string, nullable: true }
        invitedBy: { $ref: '#/components/schemas/Id' }
        status: { type: string, enum: [ pending, accepted, revoked ] }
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
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    DriverImportUpload:
      type: object
      additionalProperties: false
      description: >-
        The fields of `columns` are `name`, `surname`, `phone`, `transporterName`, `vehicleReg`, `trailerReg`,
        `licenceNo` and `licenceExpiry`.
      required: [ file ]
      properties:
        file: { $ref: '#/components/schemas/File' }
        columns: { $ref: '#/components/schemas/SpreadsheetColumnsText' }
        sheetName: { $ref: '#/components/schemas/SheetNameText' }
    DriverImport:
      type: object
      required: [ headers, columns, rows ]
      properties:
        headers: { $ref: '#/components/schemas/SpreadsheetHeaders' }
        columns: { $ref: '#/components/schemas/SpreadsheetColumns' }
        sheetName: { type: string, nullable: true }
        sheetNames: { $ref: '#/components/schemas/SheetNames' }
        rows: { type: array, items: { $ref: '#/components/schemas/DriverImportRow' } }
    DriverImportRow:
      type: object
      description: A `transporterName` without a `transporterId` is a new company.
      required: [ rowNumber, name, phone, status, errorCode ]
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
        status: { type: string, enum: [ new, existing, invalid ] }
        errorCode:
          type: string
          nullable: true
          description: Why the row is `invalid`. An `existing` row has `user_deactivated` or null.
        errorField: { type: string, nullable: true }
        errorText: { type: string, description: "The cell's text, or for `duplicate_phone` the earlier row's number." }
    IssueCategory:
      type: string
      enum: [ breakdown, accident, delay, load_problem, road_closure, document_problem, other ]
    IssueSeverity: { type: string, enum: [ low, high, critical ] }
    IssueInput:
      type: object
      additionalProperties: false
      required: [ category, severity ]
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
      required: [ id, jobId, category, severity, text, photoKeys, lat, lng, status, createdBy, createdAt ]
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
        status: { type: string, enum: [ open, acknowledged, resolved ] }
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
      required: [ items, nextCursor, unresolvedCount, unacknowledgedCriticalCount ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Issue' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        unresolvedCount: { type: integer }
        unacknowledgedCriticalCount: { type: integer, description: These issues lead the unresolved list. }
    OpenIssue:
      type: object
      nullable: true
      description: A job's most severe unresolved issue.
      required: [ category, severity ]
      properties:
        category: { $ref: '#/components/schemas/IssueCategory' }
        severity: { $ref: '#/components/schemas/IssueSeverity' }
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
          cancelled
        ]
    JobSegment: { type: string, enum: [ assigned, in_progress, completed ] }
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
          long_wait
        ]
    Site:
      type: object
      additionalProperties: false
      required: [ name, address, lat, lng, windowStart, windowEnd ]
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
      required: [ driverId, cargo, plannedWeightT, vehicleReg, loading, offloading ]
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
      required: [ cargo, plannedWeightT, loading, offloading, assignments ]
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
            required: [ id, driverId, vehicleReg ]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              driverId: { $ref: '#/components/schemas/Id' }
              vehicleReg: { $ref: '#/components/schemas/VehicleReg' }
              trailerReg: { $ref: '#/components/schemas/TrailerReg' }
    JobBatch:
      type: object
      required: [ items ]
      properties:
        items:
          type: array
          description: In the order of `assignments`.
          items:
            type: object
            required: [ id, ref, driverId ]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              ref: { type: string }
              driverId: { $ref: '#/components/schemas/Id' }
    RecentRoute:
      type: object
      description: The sites carry the windows of the newest job on the route.
      required: [ cargo, plannedWeightT, loading, offloading, lastUsedAt ]
      properties:
        cargo: { type: string }
        plannedWeightT: { type: number }
        loading: { $ref: '#/components/schemas/Site' }
        offloading: { $ref: '#/components/schemas/Site' }
        lastUsedAt: { $ref: '#/components/schemas/Instant' }
    RecentRoutePage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RecentRoute' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    SitePage:
      type: object
      required: [ items, nextCursor ]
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
        `original` holds the values that the editor started from. With it, only what differs from them is saved, in the
        units of JobChange, and a unit that another user has changed meanwhile is 409 `edit_conflict`.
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
      required: [ driverId ]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        vehicleReg: { $ref: '#/components/schemas/VehicleReg' }
        trailerReg: { $ref: '#/components/schemas/TrailerReg' }
        originalDriverId: { $ref: '#/components/schemas/Id' }
    Job:
      type: object
      allOf:
        - $ref: '#/components/schemas/TrackingState'
      required: [ id, ref, orgId, transporterId, driverId, cargo, plannedWeightT, vehicleReg, loading, offloading, status ]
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
        hasWeightSurplus: { type: boolean, description: 'Staff only. The delivered weight is more than 0.5% above the loaded weight.' }
        hasDuplicateTicket: { type: boolean, description: 'Staff only. A proof has `hasDuplicateTicket`.' }
        hasDistantStep: { type: boolean, description: 'Staff only. A step was recorded more than 5 km from its site.' }
        hasEditAfterDeparture: { type: boolean, description: 'Staff only. A change has `isAfterDeparture`.' }
        hasPendingProof: { type: boolean }
        isDriverActive: { type: boolean }
        isAwaitingTakeover: { type: boolean, description: 'The job is in progress, and its new driver has not confirmed it.' }
        declinedAt: { $ref: '#/components/schemas/NullableInstant' }
        declineReason: { $ref: '#/components/schemas/Note' }
        deliveredAt: { $ref: '#/components/schemas/NullableInstant' }
        isManuallyDelivered: { type: boolean, description: 'The status is `cancelled`, but the load counts as delivered.' }
        manualDeliveryNote: { $ref: '#/components/schemas/Note' }
        manualDeliveryByName: { type: string, nullable: true }
        orderId: { $ref: '#/components/schemas/NullableId' }
        statementId: { $ref: '#/components/schemas/NullableId' }
    JobDetail:
      allOf:
        - $ref: '#/components/schemas/Job'
        - $ref: '#/components/schemas/RouteLine'
        - type: object
          required: [ events, proofs, issues ]
          properties:
            events: { type: array, items: { $ref: '#/components/schemas/StatusEvent' } }
            proofs: { type: array, items: { $ref: '#/components/schemas/Proof' } }
            issues: { type: array, items: { $ref: '#/components/schemas/Issue' } }
            changes: { type: array, items: { $ref: '#/components/schemas/JobChange' } }
            assignments: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
    JobPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Job' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    JobCounts:
      type: object
      required: [ assignedCount, inProgressCount ]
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
      required: [ to ]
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
      required: [ id, jobId, from, to, byUserId, at, lat, lng, note ]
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
      required: [ id, driverId, transporterId, vehicleReg, startedAt, endedAt ]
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
      required: [ decision ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        decision: { type: string, enum: [ accepted, declined ] }
        reason: { $ref: '#/components/schemas/Note' }
        at: { $ref: '#/components/schemas/Instant' }
    ManualDelivery:
      type: object
      additionalProperties: false
      required: [ deliveredAt, note ]
      properties:
        deliveredAt: { $ref: '#/components/schemas/Instant' }
        note: { type: string, pattern: '[^\s\p{Cc}\p{Cf}]', maxLength: 500 }
    JobChange:
      type: object
      required: [ id, field, oldValue, newValue, byUserId, at ]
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
        isAfterDeparture: { type: boolean, description: 'A step that arrived later shows that the vehicle had already left.' }
    PhotoUpload:
      type: object
      additionalProperties: false
      description: '`id`, in lower case, becomes the `objectKey`.'
      required: [ jobId, file ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        issueId: { $ref: '#/components/schemas/Id' }
        transporterId: { $ref: '#/components/schemas/RecordTransporterId' }
        file: { $ref: '#/components/schemas/File' }
    Photo:
      type: object
      required: [ objectKey ]
      properties:
        objectKey: { $ref: '#/components/schemas/Id' }
    MessageText: { type: string, maxLength: 2000, nullable: true, description: Required without `photoKey`. }
    MessageInput:
      type: object
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/MessageText' }
        photoKey: { $ref: '#/components/schemas/NullableId' }
        sentAt: { $ref: '#/components/schemas/Instant' }
        transporterId: { $ref: '#/components/schemas/RecordTransporterId' }
    Message:
      type: object
      description: Also the payload of the socket event `message:new`.
      required: [ id, jobId, sequenceNumber, senderId, senderName, senderRole, text, photoKey, sentAt, readBy ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        sequenceNumber: { type: integer, description: 'The order of arrival within the job, from 1.' }
        senderId: { $ref: '#/components/schemas/NullableId' }
        senderName: { type: string }
        senderRole: { $ref: '#/components/schemas/Role' }
        text: { type: string }
        photoKey: { $ref: '#/components/schemas/NullableId' }
        sentAt: { $ref: '#/components/schemas/Instant' }
        receivedAt: { $ref: '#/components/schemas/Instant' }
        readBy:
          type: array
          description: The users who have read it, without its sender.
          items: { $ref: '#/components/schemas/Id' }
        transporterId: { $ref: '#/components/schemas/Id' }
    MessagePage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    JobRoomEvent:
      type: object
      additionalProperties: false
      description: The payload of the socket events `job:join` and `job:leave`.
      required: [ jobId ]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
    MessageSendEvent:
      type: object
      additionalProperties: false
      description: The payload of the socket event `message:send`, which is acknowledged with the Message.
      required: [ jobId ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        text: { $ref: '#/components/schemas/MessageText' }
        photoKey: { $ref: '#/components/schemas/NullableId' }
        sentAt: { $ref: '#/components/schemas/Instant' }
        transporterId: { $ref: '#/components/schemas/RecordTransporterId' }
    MessageReadEvent:
      type: object
      additionalProperties: false
      description: The payload of the socket event `message:read` from a client. It covers earlier messages too.
      required: [ jobId, messageId ]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
    ReadReceipt:
      type: object
      description: The payload of the socket event `message:read` from the server.
      required: [ jobId, messageId, sequenceNumber, userId, unreadMessageCount ]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
        sequenceNumber: { type: integer }
        userId: { $ref: '#/components/schemas/Id' }
        unreadMessageCount: { type: integer, description: The messages that the reader has still to read. }
    ThreadUpdate:
      type: object
      description: The payload of the socket event `thread:updated`, which follows each new message.
      required: [ jobId, messageId, senderId ]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
        senderId: { $ref: '#/components/schemas/Id' }
    NotificationKind:
      type: string
      enum: [ assigned, job_changed, cancelled, message, issue_update, doc_expiring, proof_rejected ]
    NotificationTarget:
      type: object
      description: What a tap opens. The `id` of a chat is its job's, and that of a licence is its user's.
      required: [ type, id ]
      properties:
        type: { type: string, enum: [ job, chat, issue, document, licence, profile, order, statement ] }
        id: { $ref: '#/components/schemas/Id' }
    Notification:
      type: object
      description: >-
        Also the payload of the socket event `notification:new`. One of kind `message` replaces the previous one of its
        thread.
      required: [ id, userId, kind, jobId, target, title, body, isUrgent, read, acknowledgedAt, createdAt ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        jobId: { $ref: '#/components/schemas/NullableId' }
        target: { $ref: '#/components/schemas/NotificationTarget' }
        title: { type: string }
        body: { type: string }
        isUrgent: { type: boolean, description: Sent by SMS unless a device acknowledges it within 20 s. }
        read: { type: boolean }
        acknowledgedAt: { $ref: '#/components/schemas/NullableInstant' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    NotificationPage:
      type: object
      required: [ items, nextCursor, unreadCount ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        unreadCount: { type: integer }
    NotificationAcknowledgement:
      type: object
      additionalProperties: false
      required: [ ids ]
      properties:
        ids: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Id' } }
    Rate:
      type: string
      nullable: true
      pattern: '^\d{1,9}(\.\d{1,4})?$'
      description: A decimal string in the organisation's currency.
    CustomerRef: { type: string, maxLength: 60, nullable: true }
    OrderWeightT: { type: number, minimum: 0.001, maximum: 10000000 }
    PaidWeightBasis: { type: string, enum: [ loaded, delivered ] }
    OrderSite:
      type: object
      additionalProperties: false
      required: [ name, address, lat, lng ]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        address: { type: string, pattern: '[^\s\p{Cc}\p{Cf}]', maxLength: 300 }
        town: { type: string, maxLength: 120, description: The nearest town when omitted. }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        contactRole: { type: string, maxLength: 120 }
        contactPhone: { type: string, maxLength: 40, nullable: true }
        instructions: { type: string, maxLength: 1000 }
    AllocationInputs:
      type: array
      maxItems: 100
      items:
        type: object
        additionalProperties: false
        required: [ transporterId, targetWeightT ]
        properties:
          transporterId: { $ref: '#/components/schemas/Id' }
          targetWeightT: { $ref: '#/components/schemas/OrderWeightT' }
          ratePerT: { $ref: '#/components/schemas/Rate' }
          freeSiteMinutes: { type: integer, minimum: 0, maximum: 10080, nullable: true }
          standingRatePerHour: { $ref: '#/components/schemas/Rate' }
          canSelfAssign: { type: boolean }
    OrderInput:
      type: object
      additionalProperties: false
      required: [ customerName, cargo, targetWeightT, plannedWeightT, startDate, endDate, loading, offloading, allocations ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        customerName: { $ref: '#/components/schemas/Name' }
        customerRef: { $ref: '#/components/schemas/CustomerRef' }
        cargo: { $ref: '#/components/schemas/Name' }
        targetWeightT: { $ref: '#/components/schemas/OrderWeightT' }
        plannedWeightT: { $ref: '#/components/schemas/WeightT' }
        paidWeightBasis: { $ref: '#/components/schemas/PaidWeightBasis' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        loading: { $ref: '#/components/schemas/OrderSite' }
        offloading: { $ref: '#/components/schemas/OrderSite' }
        allocations: { $ref: '#/components/schemas/AllocationInputs' }
    OrderValues:
      type: object
      additionalProperties: false
      properties:
        customerName: { $ref: '#/components/schemas/Name' }
        customerRef: { $ref: '#/components/schemas/CustomerRef' }
        cargo: { $ref: '#/components/schemas/Name' }
        targetWeightT: { $ref: '#/components/schemas/OrderWeightT' }
        plannedWeightT: { $ref: '#/components/schemas/WeightT' }
        paidWeightBasis: { $ref: '#/components/schemas/PaidWeightBasis' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        loading: { $ref: '#/components/schemas/OrderSite' }
        offloading: { $ref: '#/components/schemas/OrderSite' }
        allocations: { $ref: '#/components/schemas/AllocationInputs' }
    OrderChanges:
      type: object
      additionalProperties: false
      description: >-
        `allocations` replaces the whole list. `original` holds the values that the editor started from. With it, a
        field or an allocation that another user has changed meanwhile is kept, or is 409 `edit_conflict`.
      properties:
        customerName: { $ref: '#/components/schemas/Name' }
        customerRef: { $ref: '#/components/schemas/CustomerRef' }
        cargo: { $ref: '#/components/schemas/Name' }
        targetWeightT: { $ref: '#/components/schemas/OrderWeightT' }
        plannedWeightT: { $ref: '#/components/schemas/WeightT' }
        paidWeightBasis: { $ref: '#/components/schemas/PaidWeightBasis' }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        loading: { $ref: '#/components/schemas/OrderSite' }
        offloading: { $ref: '#/components/schemas/OrderSite' }
        allocations: { $ref: '#/components/schemas/AllocationInputs' }
        original: { $ref: '#/components/schemas/OrderValues' }
        retroactiveTransporterIds:
          type: array
          maxItems: 100
          description: The rates of these allocations also apply to earlier deliveries that are in no statement.
          items: { $ref: '#/components/schemas/Id' }
    OrderClosure:
      type: object
      additionalProperties: false
      properties:
        isCancellationRequested: { type: boolean, description: Cancels the jobs that have not departed. }
    SelfAssignment:
      type: object
      additionalProperties: false
      required: [ canSelfAssign ]
      properties:
        canSelfAssign: { type: boolean }
    OrderLink:
      type: object
      additionalProperties: false
      required: [ orderId ]
      properties:
        orderId: { $ref: '#/components/schemas/NullableId' }
    NextLoadInput:
      type: object
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
    NextLoadOffer:
      type: object
      required: [ jobId ]
      properties:
        jobId: { $ref: '#/components/schemas/NullableId' }
    OrderTotals:
      type: object
      description: The last four weights add up to `targetWeightT`, so `remainingWeightT` can be negative.
      required: [ targetWeightT, deliveredWeightT, inTransitWeightT, assignedWeightT, remainingWeightT ]
      properties:
        targetWeightT: { type: number }
        deliveredWeightT: { type: number }
        inTransitWeightT: { type: number }
        assignedWeightT: { type: number }
        remainingWeightT: { type: number }
        deliveredCount: { type: integer }
        inTransitCount: { type: integer }
        assignedCount: { type: integer }
        undepartedCount: { type: integer, description: The part of `assignedCount` before `en_route_to_load`. }
    Allocation:
      allOf:
        - $ref: '#/components/schemas/OrderTotals'
        - type: object
          required: [ transporterId, transporterName, ratePerT, freeSiteMinutes, standingRatePerHour, canSelfAssign ]
          properties:
            transporterId: { $ref: '#/components/schemas/Id' }
            transporterName: { type: string }
            ratePerT: { $ref: '#/components/schemas/Rate' }
            freeSiteMinutes: { type: integer, nullable: true }
            standingRatePerHour: { $ref: '#/components/schemas/Rate' }
            canSelfAssign: { type: boolean }
    Currency:
      type: object
      required: [ currency, currencySymbol ]
      properties:
        currency: { type: string, description: ISO 4217. }
        currencySymbol: { type: string }
    Order:
      description: A transporter receives only their own allocation, and its totals and pace as the order's.
      allOf:
        - $ref: '#/components/schemas/OrderTotals'
        - $ref: '#/components/schemas/Currency'
        - type: object
          required: [ id, ref, status, customerName, cargo, plannedWeightT, loading, offloading, allocations, pace ]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            ref: { type: string }
            status: { type: string, enum: [ open, closed ] }
            customerName: { type: string }
            customerRef: { $ref: '#/components/schemas/CustomerRef' }
            cargo: { type: string }
            plannedWeightT: { type: number }
            paidWeightBasis: { $ref: '#/components/schemas/PaidWeightBasis' }
            startDate: { $ref: '#/components/schemas/Date' }
            endDate: { $ref: '#/components/schemas/Date' }
            loading: { $ref: '#/components/schemas/OrderSite' }
            offloading: { $ref: '#/components/schemas/OrderSite' }
            allocations: { type: array, items: { $ref: '#/components/schemas/Allocation' } }
            pace: { type: string, enum: [ unknown, on_track, behind, complete ] }
            estimatedEndDate: { $ref: '#/components/schemas/NullableDate' }
            closedAt: { $ref: '#/components/schemas/NullableInstant' }
            createdAt: { $ref: '#/components/schemas/Instant' }
    OrderPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Order' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    OfficeSummary:
      allOf:
        - $ref: '#/components/schemas/Currency'
        - type: object
          required: [ date, deliveredWeightT, inTransitWeightT, vehicleCount, openOrders, hasOrders ]
          properties:
            date: { $ref: '#/components/schemas/Date' }
            deliveredWeightT: { type: number, description: Delivered on `date`. }
            inTransitWeightT: { type: number }
            vehicleCount: { type: integer, description: The vehicles with a job that has departed. }
            openOrders: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/Order' } }
            hasOrders: { type: boolean }
            driverCount: { type: integer }
            expiringDocumentCount: { type: integer, description: 'Expired, or expiring within 30 days.' }
            unsettledLoadCount: { type: integer, description: Delivered loads of orders that are in no statement. }
    ProofType: { type: string, enum: [ weighbridge_bill, offloading_receipt, delivery_note, seal_photo, other ] }
    ProofReview: { type: string, enum: [ pending, accepted, rejected ] }
    File:
      type: string
      format: binary
      description: JPEG, PNG, WebP or PDF, identified by content.
      x-max-size-bytes: 15728640
    ProofUpload:
      type: object
      additionalProperties: false
      required: [ jobId, type, file ]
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
      required: [ review ]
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
        isDuplicateTicketCleared: { type: boolean, description: 'True clears `hasDuplicateTicket`, on the other proofs too.' }
    ProofDetail:
      allOf:
        - $ref: '#/components/schemas/Proof'
        - type: object
          description: Drivers receive only the required fields.
          required: [ jobRef, driverName, vehicleReg, plannedWeightT, loadedWeightT, relatedProofs ]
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
            hasWeightWarning: { type: boolean, description: This bill is more than 10% off the planned weight. }
            hasWeightShortfall: { type: boolean, description: This receipt is more than 0.5% below the loaded weight. }
            hasDuplicateFile: { type: boolean }
            duplicateJobRef:
              type: string
              nullable: true
              description: Another job that used the same file, if the caller may see one.
            hasWeightSurplus: { type: boolean, description: 'This receipt is more than 0.5% above the loaded weight.' }
            hasDuplicateTicket: { type: boolean, description: 'Another job has this number and type, within 2 km and 90 days.' }
            duplicateTicketJobId: { $ref: '#/components/schemas/NullableId' }
            duplicateTicketJobRef: { type: string, nullable: true }
            relatedProofs: { type: array, items: { $ref: '#/components/schemas/RelatedProof' } }
    ProofQueuePage:
      type: object
      required: [ items, nextCursor, pendingCount ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProofDetail' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        pendingCount: { type: integer, maximum: 10000 }
    Proof:
      type: object
      required: [ id, jobId, type, objectKey, mime, sizeBytes, weightT, note, uploadedBy, uploadState, review ]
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
        uploadState: { type: string, enum: [ queued, uploading, done, failed ] }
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
        isFromPreviousTransporter: { type: boolean, description: 'It satisfies no gate and sets no weight, whatever its review.' }
        isHandedIn: { type: boolean, description: 'From a previous driver. It satisfies no gate and sets no weight until it is accepted.' }
        isReplacementRequired: { type: boolean }
        isAwaitingReplacement: { type: boolean }
        isFrozen: { type: boolean, description: 'Its job is in a closed statement, so it cannot be reviewed.' }
        isAfterStatement:
          type: boolean
          description: It arrived after that statement was closed. It counts for nothing and awaits no review.
    TicketNo: { type: string, maxLength: 40, nullable: true }
    RelatedProof:
      type: object
      description: Another proof of the same job and type.
      required: [ id, weightT, review, isCounted ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        objectKey: { $ref: '#/components/schemas/Id' }
        mime: { type: string }
        weightT: { type: number, nullable: true }
        ticketNo: { $ref: '#/components/schemas/TicketNo' }
        review: { $ref: '#/components/schemas/ProofReview' }
        isCounted: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
    DeliveryGroup:
      {
        type: string,
        enum: [ missing_weight, unreviewed_proof, rejected_proof, shortfall, surplus, route_warning, cancelled_with_receipt ]
      }
    DeliveryTotals:
      type: object
      required:
        [
          jobCount,
          deliveredWeightT,
          acceptedProofCount,
          missingWeightCount,
          unreviewedProofCount,
          unreviewedWeightT,
          rejectedProofCount,
          shortfallCount,
          shortfallT,
          onTimeShare,
          averageSiteMinutes
        ]
      properties:
        jobCount: { type: integer }
        deliveredWeightT: { type: number, description: The sum over the jobs that have a delivered weight. }
        acceptedProofCount: { type: integer, description: 'Jobs with an accepted bill and receipt, and neither unreviewed nor rejected proof.' }
        missingWeightCount: { type: integer, description: Jobs with no delivered weight. }
        unreviewedProofCount: { type: integer, description: Jobs with a proof that awaits review. }
        unreviewedWeightT: { type: number, description: The part of `deliveredWeightT` on those jobs. }
        rejectedProofCount: { type: integer, description: Jobs with `hasRejectedProof`. }
        shortfallCount: { type: integer, description: Jobs with `hasWeightShortfall`. }
        shortfallT:
          type: number
          description: Loaded minus delivered weight, however small. A surplus on another job does not offset it.
        onTimeShare:
          type: number
          nullable: true
          description: From 0 to 1. A job is on time if it arrived at offloading by the end of the window.
        averageSiteMinutes:
          type: integer
          nullable: true
          description: Arrival to `loaded` plus arrival to `delivered`, averaged over the jobs.
        surplusCount: { type: integer, description: Jobs with `hasWeightSurplus`. }
        routeWarningCount: { type: integer, description: Jobs with `hasDistantStep` or `hasEditAfterDeparture`. }
    DriverMonth:
      type: object
      required: [ startDate, endDate, jobCount, deliveredWeightT, onTimeShare ]
      properties:
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
        jobCount: { type: integer }
        deliveredWeightT: { type: number }
        onTimeShare: { type: number, nullable: true }
    DeliveryReport:
      x-max-period-days: 366
      allOf:
        - $ref: '#/components/schemas/DeliveryTotals'
        - type: object
          required: [ startDate, endDate, timeZone, days, breakdownBy, breakdown ]
          properties:
            startDate: { $ref: '#/components/schemas/Date' }
            endDate: { $ref: '#/components/schemas/Date' }
            timeZone: { type: string }
            days:
              type: array
              description: Every day of the period.
              items:
                type: object
                required: [ date, jobCount, deliveredWeightT ]
                properties:
                  date: { $ref: '#/components/schemas/Date' }
                  jobCount: { type: integer }
                  deliveredWeightT: { type: number }
            breakdownBy: { type: string, enum: [ transporter, driver ] }
            breakdown:
              type: array
              description: Heaviest first.
              items:
                allOf:
                  - $ref: '#/components/schemas/DeliveryTotals'
                  - type: object
                    required: [ id, name ]
                    properties:
                      id: { $ref: '#/components/schemas/Id' }
                      name: { type: string }
            cancelledWithReceiptCount: { type: integer, description: Cancelled jobs that have a receipt and add no tonnes. }
    SpreadsheetColumnsText:
      type: string
      maxLength: 4000
      description: >-
        A JSON object from field to header, such as `{"phone":"Cell no"}`. It overrides the suggested columns; null
        means that the file lacks the field.
    SpreadsheetHeaders:
      type: array
      description: The file's columns. One without a header has its letter, and a repeated header has it appended.
      items: { type: string }
    SpreadsheetColumns:
      type: object
      description: For each field, the header that was read, or null.
      additionalProperties: { type: string, nullable: true }

    SheetNameText:
      type: string
      maxLength: 100
      description: The sheet of a workbook to read. The default is the one whose header names the most fields.
    SheetNames:
      type: array
      description: The sheets of a workbook that are not empty. CSV has none.
      items: { type: string }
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
          duplicate_file
        ]
    StandingWaiver:
      type: object
      additionalProperties: false
      required: [ site, isWaived ]
      properties:
        site: { type: string, enum: [ loading, offloading ] }
        isWaived: { type: boolean }
    StatementInput:
      type: object
      additionalProperties: false
      required: [ transporterId, endDate, expectedTotalAmount ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        transporterId: { $ref: '#/components/schemas/Id' }
        endDate: { $ref: '#/components/schemas/Date' }
        expectedTotalAmount: { $ref: '#/components/schemas/Amount' }
    StatementVoiding:
      type: object
      additionalProperties: false
      required: [ reason ]
      properties:
        reason: { type: string, pattern: '[^\s\p{Cc}\p{Cf}]', maxLength: 500 }
    StatementCharge:
      type: object
      description: The loads at one rate, with `weightT` for haulage and `minutes` for standing time.
      required: [ kind, rate, amount ]
      properties:
        kind: { type: string, enum: [ haulage, standing ] }
        rate: { $ref: '#/components/schemas/Rate' }
        weightT: { type: number }
        minutes: { type: integer }
        amount: { $ref: '#/components/schemas/Amount' }
    StatementFigures:
      allOf:
        - $ref: '#/components/schemas/Currency'
        - type: object
          required: [ transporterId, transporterName, endDate, loadCount, paidWeightT, charges, totalAmount ]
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
          required: [ exclusions ]
          properties:
            exclusions:
              type: array
              items:
                type: object
                required: [ reason, loadCount, weightT ]
                properties:
                  reason: { $ref: '#/components/schemas/ExclusionReason' }
                  loadCount: { type: integer }
                  weightT: { type: number }
    StatementDraftSummary:
      type: object
      required: [ transporterId, transporterName, loadCount, weightT, firstDeliveredAt ]
      properties:
        transporterId: { $ref: '#/components/schemas/Id' }
        transporterName: { type: string }
        loadCount: { type: integer, description: Includes the loads that the draft leaves out. }
        weightT: { type: number }
        firstDeliveredAt: { $ref: '#/components/schemas/Instant' }
    StatementDraftPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StatementDraftSummary' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Statement:
      allOf:
        - $ref: '#/components/schemas/StatementFigures'
        - type: object
          required: [ id, ref, status, closedAt ]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            ref: { type: string }
            status: { type: string, enum: [ closed, void ] }
            organisationName: { type: string }
            transporterRegistrationNo: { type: string }
            closedAt: { $ref: '#/components/schemas/Instant' }
            closedByName: { type: string }
            voidedAt: { $ref: '#/components/schemas/NullableInstant' }
            voidedByName: { type: string, nullable: true }
            voidReason: { $ref: '#/components/schemas/Note' }
    StatementPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Statement' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    StatementLine:
      type: object
      description: '`id` is the ID of the job. `haulageAmount` and `standingAmount` add up to `amount`.'
      required: [ id, jobRef, orderRef, deliveredAt, paidWeightT, ratePerT, haulageAmount, standingAmount, amount ]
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
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StatementLine' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PositionSubscription:
      type: object
      additionalProperties: false
      description: The payload of the socket event `positions:subscribe`.
      required: [ jobIds ]
      properties:
        jobIds:
          type: array
          nullable: true
          maxItems: 200
          description: The jobs that `positions:updated` is limited to. Null selects every job that the user may see.
          items: { $ref: '#/components/schemas/Id' }
    TicketType: { type: string, enum: [ weighbridge_bill, offloading_receipt ] }
    TicketSite:
      type: object
      required: [ siteName, type, pendingCount, firstPendingAt ]
      properties:
        siteName: { type: string }
        type: { $ref: '#/components/schemas/TicketType' }
        pendingCount: { type: integer }
        firstPendingAt: { $ref: '#/components/schemas/NullableInstant' }
    TicketSitePage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TicketSite' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    TicketReconciliationInput:
      type: object
      additionalProperties: false
      required: [ file, type, siteName, startDate, endDate ]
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
      required: [ rowNumber, ticketNo, weightT, proofId, status ]
      properties:
        status: { type: string, enum: [ matched, different, only_in_file, only_in_app, invalid ] }
        rowNumber: { type: integer, nullable: true }
        ticketNo: { type: string, nullable: true }
        weightT: { type: number, nullable: true }
        vehicleReg: { type: string, nullable: true }
        proofId: { $ref: '#/components/schemas/NullableId' }
        difference:
          type: string
          description: For `different`. `several_proofs` means that the row agrees with more than one.
          enum: [ weight, vehicle, weight_and_vehicle, several_proofs ]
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
      required: [ headers, columns, rows ]
      properties:
        headers: { $ref: '#/components/schemas/SpreadsheetHeaders' }
        columns: { $ref: '#/components/schemas/SpreadsheetColumns' }
        sheetName: { type: string, nullable: true }
        sheetNames: { $ref: '#/components/schemas/SheetNames' }
        rows: { type: array, items: { $ref: '#/components/schemas/TicketRow' } }
    ProofAcceptanceInput:
      type: object
      additionalProperties: false
      required: [ proofs ]
      properties:
        proofs:
          type: array
          minItems: 1
          maxItems: 200
          items:
            type: object
            additionalProperties: false
            required: [ id, ticketNo, weightT ]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              ticketNo: { $ref: '#/components/schemas/TicketNo' }
              weightT: { $ref: '#/components/schemas/WeightT' }
    ProofAcceptance:
      type: object
      required: [ acceptedIds ]
      properties:
        acceptedIds: { type: array, description: Includes those that were accepted already., items: { $ref: '#/components/schemas/Id' } }
    PositionInput:
      type: object
      description: Declares no ranges, so that one bad value does not reject its batch.
      required: [ lat, lng, at ]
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
      required: [ positions ]
      properties:
        positions: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/PositionInput' } }
    PositionBatchResult:
      type: object
      required: [ acceptedCount, jobStatus ]
      properties:
        acceptedCount: { type: integer }
        jobStatus: { $ref: '#/components/schemas/JobStatus' }
    Position:
      type: object
      required: [ lat, lng, at, speedKmh, heading ]
      properties: &positionProperties
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        at: { $ref: '#/components/schemas/Instant' }
        speedKmh: { type: number, nullable: true }
        heading: { type: number, nullable: true }
    NullablePosition:
      type: object
      nullable: true
      required: [ lat, lng, at, speedKmh, heading ]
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
          trackVersion
        ]
      properties:
        lastPosition: { $ref: '#/components/schemas/NullablePosition' }
        isPositionApproximate: { type: boolean, description: The phone sends only positions with an accuracy worse than 200 m. }
        etaAt: { $ref: '#/components/schemas/NullableInstant' }
        etaSource:
          type: string
          nullable: true
          enum: [ lane, provider, formula, null ]
          description: A lane of three or more trips also gives the usual range, `etaEarliestAt` to `etaLatestAt`.
        etaEarliestAt: { $ref: '#/components/schemas/NullableInstant' }
        etaLatestAt: { $ref: '#/components/schemas/NullableInstant' }
        remainingKm: { type: number, nullable: true, description: To the next site. Null at a site. }
        isLate:
          type: boolean
          description: >-
            The next window has ended, the vehicle would miss it even at 80 km/h, or the ETA is past it. During a stop,
            the ETA from before the stop counts.
        noSignalSince: { $ref: '#/components/schemas/NullableInstant' }
        trackVersion: { type: integer, description: 'Increases with every batch of positions, also a late one.' }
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
      enum: [ long_stop, off_route, long_wait ]
    TrackingAlert:
      type: object
      required: [ kind, since, town ]
      properties:
        kind: { $ref: '#/components/schemas/TrackingAlertKind' }
        since: { $ref: '#/components/schemas/Instant' }
        town: { type: string, nullable: true, description: The nearest town when the alert was raised. Null at a site. }
    RouteLine:
      type: object
      required: [ routePolyline, isRouteEstimated, laneTripCount ]
      properties:
        routePolyline: { type: string, description: Precision 5. }
        isRouteEstimated: { type: boolean, description: The route is only the direct line between the sites. }
        laneTripCount: { type: integer, description: 'The number of trips that the lane is built from, 0 to 10.' }
    Stop:
      type: object
      required: [ lat, lng, startedAt, endedAt, isOngoing, isUnexpected, site, usualStop, location ]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        startedAt: { $ref: '#/components/schemas/Instant' }
        endedAt: { $ref: '#/components/schemas/Instant' }
        isOngoing: { type: boolean, description: '`endedAt` is only the time of the last position so far.' }
        isUnexpected: { type: boolean, description: 'It lasted 30 minutes or more, at neither a site nor a usual stop.' }
        site: { type: string, nullable: true, enum: [ loading, offloading, null ] }
        usualStop:
          type: object
          nullable: true
          required: [ id, name ]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            name: { type: string }
        location: { $ref: '#/components/schemas/LocationDescription' }
    TripTotals:
      type: object
      required: [ distanceKm, movingSeconds, stoppedSeconds ]
      properties:
        distanceKm: { type: number }
        movingSeconds: { type: integer }
        stoppedSeconds: { type: integer }
    Trip:
      type: object
      description: The whole trip of an ended job. Of an open job, the lines cover 12 hours and the rest 4 days.
      required: [ breadcrumbPolyline, earlierBreadcrumbPolylines, recentPositions, positionCount, stops, totals ]
      properties:
        breadcrumbPolyline: { type: string, description: The latest driver's trail. Precision 5. Empty without positions. }
        earlierBreadcrumbPolylines: { type: array, description: Earlier drivers' trails., items: { type: string } }
        recentPositions:
          type: array
          description: The last 20, oldest first.
          items: { $ref: '#/components/schemas/Position' }
        positionCount: { type: integer, description: 'The number of positions before simplification, outliers included.' }
        stops: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/Stop' } }
        totals: { $ref: '#/components/schemas/TripTotals' }
    JobRoute:
      allOf:
        - $ref: '#/components/schemas/TrackingState'
        - $ref: '#/components/schemas/RouteLine'
        - $ref: '#/components/schemas/Trip'
    LaneSummary:
      type: object
      required: [ tripCount, durationSeconds ]
      properties:
        tripCount: { type: integer }
        durationSeconds: { type: integer, nullable: true, description: 'The median, stops included. Null without trips.' }
    UsualStopInput:
      type: object
      additionalProperties: false
      required: [ name, lat, lng ]
      properties: &usualStopProperties
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    UsualStop:
      type: object
      required: [ id, name, lat, lng ]
      properties: *usualStopProperties
    UsualStopPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UsualStop' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    VehicleFilter:
      type: string
      enum: [ issue, long_stop, off_route, long_wait, no_signal, late ]
    Vehicle:
      type: object
      description: >-
        A driver with several jobs in progress is one vehicle, with the job furthest along. `isLate`, `hasOpenIssue` and
        `alertKinds` cover all of the driver's open jobs.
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
          otherJobs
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
            required: [ id, ref, isLate, hasOpenIssue, alertKinds ]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              ref: { type: string }
              isLate: { type: boolean }
              hasOpenIssue: { type: boolean }
              alertKinds: { type: array, items: { $ref: '#/components/schemas/TrackingAlertKind' } }
    VehicleBounds:
      type: object
      nullable: true
      required: [ west, south, east, north ]
      properties:
        west: { $ref: '#/components/schemas/Longitude' }
        south: { $ref: '#/components/schemas/Latitude' }
        east: { $ref: '#/components/schemas/Longitude' }
        north: { $ref: '#/components/schemas/Latitude' }
    VehicleCluster:
      type: object
      required: [ lat, lng, count, hasIssue, bounds ]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        count: { type: integer }
        hasIssue: { type: boolean }
        bounds: { $ref: '#/components/schemas/VehicleBounds' }
    VehicleMap:
      type: object
      description: '`bounds` encloses all vehicles that match `filter`, and is null when none has a position.'
      required: [ isComplete, counts, unlocatedCount, bounds, vehicles, clusters ]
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
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PositionUpdate:
      description: One of the `items` of the socket event `positions:updated`.
      allOf:
        - $ref: '#/components/schemas/TrackingState'
        - type: object
          required: [ jobId, driverId, status ]
          properties:
            jobId: { $ref: '#/components/schemas/Id' }
            driverId: { $ref: '#/components/schemas/Id' }
            status: { $ref: '#/components/schemas/JobStatus' }
    TrackingLink:
      type: object
      required: [ path ]
      properties:
        path:
          type: string
          description: '`GET` on this path needs no session. It responds with an HTML page, or 404 once the link has ended.'
