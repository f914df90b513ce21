paths:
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

components:
  schemas:
    NotificationKind:
      type: string
      enum: [assigned, job_changed, cancelled, message, issue_update, doc_expiring, proof_rejected]
    NotificationTarget:
      type: object
      description: What a tap opens. The `id` of a chat is its job's, and that of a licence is its user's.
      required: [type, id]
      properties:
        type: { type: string, enum: [job, chat, issue, document, licence, profile, order, statement] }
        id: { $ref: '#/components/schemas/Id' }
    Notification:
      type: object
      description: >-
        Also the payload of the socket event `notification:new`. One of kind `message` replaces the previous one
        of its thread.
      required: [id, userId, kind, jobId, target, title, body, isUrgent, read, acknowledgedAt, createdAt]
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
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        unreadCount: { type: integer }
    NotificationAcknowledgement:
      type: object
      additionalProperties: false
      required: [ids]
      properties:
        ids: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Id' } }
