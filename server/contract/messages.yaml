paths:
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

components:
  schemas:
    # A socket event's acknowledgement is { data } or { error }.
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
      required: [id, jobId, sequenceNumber, senderId, senderName, senderRole, text, photoKey, sentAt, readBy]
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
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    JobRoomEvent:
      type: object
      additionalProperties: false
      description: The payload of the socket events `job:join` and `job:leave`.
      required: [jobId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
    MessageSendEvent:
      type: object
      additionalProperties: false
      description: The payload of the socket event `message:send`, which is acknowledged with the Message.
      required: [jobId]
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
      required: [jobId, messageId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
    ReadReceipt:
      type: object
      description: The payload of the socket event `message:read` from the server.
      required: [jobId, messageId, sequenceNumber, userId, unreadMessageCount]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
        sequenceNumber: { type: integer }
        userId: { $ref: '#/components/schemas/Id' }
        unreadMessageCount: { type: integer, description: The messages that the reader has still to read. }
    ThreadUpdate:
      type: object
      description: The payload of the socket event `thread:updated`, which follows each new message.
      required: [jobId, messageId, senderId]
      properties:
        jobId: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
        senderId: { $ref: '#/components/schemas/Id' }
