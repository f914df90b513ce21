paths:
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

components:
  schemas:
    DeliveryGroup:
      {
        type: string,
        enum:
          [
            missing_weight,
            unreviewed_proof,
            rejected_proof,
            shortfall,
            surplus,
            route_warning,
            cancelled_with_receipt,
          ],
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
          averageSiteMinutes,
        ]
      properties:
        jobCount: { type: integer }
        deliveredWeightT: { type: number, description: The sum over the jobs that have a delivered weight. }
        acceptedProofCount:
          {
            type: integer,
            description: 'Jobs with an accepted bill and receipt, and neither unreviewed nor rejected proof.',
          }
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
        routeWarningCount:
          { type: integer, description: Jobs with `hasDistantStep` or `hasEditAfterDeparture`. }
    DriverMonth:
      type: object
      required: [startDate, endDate, jobCount, deliveredWeightT, onTimeShare]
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
          required: [startDate, endDate, timeZone, days, breakdownBy, breakdown]
          properties:
            startDate: { $ref: '#/components/schemas/Date' }
            endDate: { $ref: '#/components/schemas/Date' }
            timeZone: { type: string }
            days:
              type: array
              description: Every day of the period.
              items:
                type: object
                required: [date, jobCount, deliveredWeightT]
                properties:
                  date: { $ref: '#/components/schemas/Date' }
                  jobCount: { type: integer }
                  deliveredWeightT: { type: number }
            breakdownBy: { type: string, enum: [transporter, driver] }
            breakdown:
              type: array
              description: Heaviest first.
              items:
                allOf:
                  - $ref: '#/components/schemas/DeliveryTotals'
                  - type: object
                    required: [id, name]
                    properties:
                      id: { $ref: '#/components/schemas/Id' }
                      name: { type: string }
            cancelledWithReceiptCount:
              { type: integer, description: Cancelled jobs that have a receipt and add no tonnes. }
