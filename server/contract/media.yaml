paths:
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

components:
  schemas:
    PhotoUpload:
      type: object
      additionalProperties: false
      description: '`id`, in lower case, becomes the `objectKey`.'
      required: [jobId, file]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        jobId: { $ref: '#/components/schemas/Id' }
        issueId: { $ref: '#/components/schemas/Id' }
        transporterId: { $ref: '#/components/schemas/RecordTransporterId' }
        file: { $ref: '#/components/schemas/File' }
    Photo:
      type: object
      required: [objectKey]
      properties:
        objectKey: { $ref: '#/components/schemas/Id' }
