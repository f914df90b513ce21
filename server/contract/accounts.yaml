paths:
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
        - {
            name: isFree,
            in: query,
            description: True omits users with an open job.,
            schema: { type: boolean },
          }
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

components:
  schemas:
    Role: { type: string, enum: [admin, transporter, driver] }
    CodeRequest:
      type: object
      additionalProperties: false
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        country: { $ref: '#/components/schemas/Country' }
        language: { $ref: '#/components/schemas/Language' }
    CodeVerification:
      type: object
      additionalProperties: false
      description: '`language` is stored when the sign-in accepts an invitation.'
      required: [phone, code]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        country: { $ref: '#/components/schemas/Country' }
        code: { type: string, maxLength: 20 }
        language: { $ref: '#/components/schemas/Language' }
    SignInCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { $ref: '#/components/schemas/Instant' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/Profile' }
    PushTokenInput:
      type: object
      additionalProperties: false
      required: [pushToken]
      properties:
        pushToken: { type: string, maxLength: 500, nullable: true }
    User:
      type: object
      required: [id, orgId, transporterId, role, name, phone, licenceNo, licenceExpiry, active]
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
          required: [pushToken, organisationName, country, timeZone, utcOffsetMinutes]
          properties:
            pushToken: { type: string, nullable: true }
            organisationName: { type: string }
            country: { $ref: '#/components/schemas/Country' }
            timeZone: { type: string }
            canRequestDeletion:
              { type: boolean, description: False when the session began with a code from staff. }
            lastDeletionAt:
              {
                type: string,
                format: date-time,
                nullable: true,
                description: When a user of the organisation was last deleted.,
              }
            utcOffsetMinutes: { type: integer, description: The current offset of `timeZone`. }
    ProfileChanges:
      type: object
      additionalProperties: false
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    UserPage:
      type: object
      required: [items, nextCursor]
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
      required: [id, orgId, name, registrationNo]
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
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Transporter' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
