openapi: 3.0.3
info:
  title: Haulnote API
  version: 1.0.0
  description: >-
    A record that the caller may not see is 404 `not_found`; an action that they may not take is 403 `forbidden`.
    A create takes an optional client-generated `id`, and repeating an `id` has no second effect.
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
      allOf: [{ $ref: '#/components/schemas/Id' }]
    NullableId:
      { type: string, nullable: true, pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' }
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
    Language: { type: string, enum: [en, hi] }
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
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        reason:
          type: string
          enum: [type, damaged, password, too_complex]
          description: Why a photo or PDF got `unsupported_file`.
        errors:
          type: array
          description: Present for `validation_failed`. `path` names the field, such as `loading.windowEnd`.
          items:
            type: object
            required: [path, message]
            properties:
              path: { type: string }
              message: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
