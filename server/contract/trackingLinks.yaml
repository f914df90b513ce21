paths:
  /jobs/{id}/tracking-link:
    post:
      operationId: createTrackingLink
      summary: Get the link to a job's tracking page, creating it if there is none (staff)
      description: >-
        The link ends when it is revoked, at a change of transporter, or 14 days after the job.
        409 `tracking_expired` after those 14 days.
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
  schemas:
    TrackingLink:
      type: object
      required: [path]
      properties:
        path:
          type: string
          description: '`GET` on this path needs no session. It responds with an HTML page, or 404 once the link has ended.'
