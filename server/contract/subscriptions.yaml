paths: {}

components:
  schemas:
    PositionSubscription:
      type: object
      additionalProperties: false
      description: The payload of the socket event `positions:subscribe`.
      required: [jobIds]
      properties:
        jobIds:
          type: array
          nullable: true
          maxItems: 200
          description: The jobs that `positions:updated` is limited to. Null selects every job that the user may see.
          items: { $ref: '#/components/schemas/Id' }
