paths:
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
        - { name: status, in: query, schema: { type: string, enum: [open, closed] } }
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
        409 `edit_conflict`; 409 `order_has_jobs` when the cargo or a site would no longer fit the order's jobs;
        409 `allocation_in_use` when a removed allocation has jobs.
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

components:
  schemas:
    Rate:
      type: string
      nullable: true
      pattern: '^\d{1,9}(\.\d{1,4})?$'
      description: A decimal string in the organisation's currency.
    CustomerRef: { type: string, maxLength: 60, nullable: true }
    OrderWeightT: { type: number, minimum: 0.001, maximum: 10000000 }
    PaidWeightBasis: { type: string, enum: [loaded, delivered] }
    OrderSite:
      type: object
      additionalProperties: false
      required: [name, address, lat, lng]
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
        required: [transporterId, targetWeightT]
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
      required:
        [
          customerName,
          cargo,
          targetWeightT,
          plannedWeightT,
          startDate,
          endDate,
          loading,
          offloading,
          allocations,
        ]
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
        `allocations` replaces the whole list. `original` holds the values that the editor started from. With it,
        a field or an allocation that another user has changed meanwhile is kept, or is 409 `edit_conflict`.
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
      required: [canSelfAssign]
      properties:
        canSelfAssign: { type: boolean }
    OrderLink:
      type: object
      additionalProperties: false
      required: [orderId]
      properties:
        orderId: { $ref: '#/components/schemas/NullableId' }
    NextLoadInput:
      type: object
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/Id' }
    NextLoadOffer:
      type: object
      required: [jobId]
      properties:
        jobId: { $ref: '#/components/schemas/NullableId' }
    OrderTotals:
      type: object
      description: The last four weights add up to `targetWeightT`, so `remainingWeightT` can be negative.
      required: [targetWeightT, deliveredWeightT, inTransitWeightT, assignedWeightT, remainingWeightT]
      properties:
        targetWeightT: { type: number }
        deliveredWeightT: { type: number }
        inTransitWeightT: { type: number }
        assignedWeightT: { type: number }
        remainingWeightT: { type: number }
        deliveredCount: { type: integer }
        inTransitCount: { type: integer }
        assignedCount: { type: integer }
        undepartedCount:
          { type: integer, description: The part of `assignedCount` before `en_route_to_load`. }
    Allocation:
      allOf:
        - $ref: '#/components/schemas/OrderTotals'
        - type: object
          required:
            [transporterId, transporterName, ratePerT, freeSiteMinutes, standingRatePerHour, canSelfAssign]
          properties:
            transporterId: { $ref: '#/components/schemas/Id' }
            transporterName: { type: string }
            ratePerT: { $ref: '#/components/schemas/Rate' }
            freeSiteMinutes: { type: integer, nullable: true }
            standingRatePerHour: { $ref: '#/components/schemas/Rate' }
            canSelfAssign: { type: boolean }
    Currency:
      type: object
      required: [currency, currencySymbol]
      properties:
        currency: { type: string, description: ISO 4217. }
        currencySymbol: { type: string }
    Order:
      description: A transporter receives only their own allocation, and its totals and pace as the order's.
      allOf:
        - $ref: '#/components/schemas/OrderTotals'
        - $ref: '#/components/schemas/Currency'
        - type: object
          required:
            [id, ref, status, customerName, cargo, plannedWeightT, loading, offloading, allocations, pace]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            ref: { type: string }
            status: { type: string, enum: [open, closed] }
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
            pace: { type: string, enum: [unknown, on_track, behind, complete] }
            estimatedEndDate: { $ref: '#/components/schemas/NullableDate' }
            closedAt: { $ref: '#/components/schemas/NullableInstant' }
            createdAt: { $ref: '#/components/schemas/Instant' }
    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Order' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    OfficeSummary:
      allOf:
        - $ref: '#/components/schemas/Currency'
        - type: object
          required: [date, deliveredWeightT, inTransitWeightT, vehicleCount, openOrders, hasOrders]
          properties:
            date: { $ref: '#/components/schemas/Date' }
            deliveredWeightT: { type: number, description: Delivered on `date`. }
            inTransitWeightT: { type: number }
            vehicleCount: { type: integer, description: The vehicles with a job that has departed. }
            openOrders: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/Order' } }
            hasOrders: { type: boolean }
            driverCount: { type: integer }
            expiringDocumentCount: { type: integer, description: 'Expired, or expiring within 30 days.' }
            unsettledLoadCount:
              { type: integer, description: Delivered loads of orders that are in no statement. }
