paths:
  /geocode:
    get:
      operationId: geocodeQuery
      summary: Find the towns that match an address, best first (staff)
      description: >-
        Coordinates, a plus code or a map link give one result: that exact location, named after the nearest town.
        When they cannot be read, `errorCode` says so. Town data is from GeoNames (CC BY).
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
        - {
            name: name,
            in: query,
            required: true,
            allowReserved: true,
            schema: { $ref: '#/components/schemas/Name' },
          }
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
        A box whose `west` exceeds its `east` crosses the antimeridian. Latitudes beyond 85° are left out.
        Shapes are from Natural Earth, and towns from GeoNames (CC BY).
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

components:
  schemas:
    GeocodeResult:
      type: object
      required: [isExact, town, region, country, lat, lng]
      properties:
        isExact:
          { type: boolean, description: '`lat` and `lng` are from the query, not the centre of `town`.' }
        isRemote:
          type: boolean
          description: >-
            Present with `isExact`. The location is far from any town or from the organisation's country, as it is
            after a lost sign or swapped values.
        town: { type: string }
        region: { type: string, nullable: true }
        country: { $ref: '#/components/schemas/Country' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    GeocodeResultPage:
      type: object
      required: [items, nextCursor, errorCode]
      properties:
        errorCode:
          type: string
          nullable: true
          description: Why a query that is meant as one point gives no exact result. `items` may still hold towns.
          enum: [unreadable_coordinates, unreadable_link, incomplete_plus_code, null]
        items: { type: array, items: { $ref: '#/components/schemas/GeocodeResult' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    LocationDescription:
      type: object
      nullable: true
      description: The parts of "18 km north of Ermelo". Null without a location, or without town data.
      required: [town, distanceKm, direction]
      properties:
        town: { type: string }
        distanceKm: { type: integer, description: From the centre of `town`. }
        direction:
          type: string
          description: From `town` to the location; `near` under 3 km.
          enum: [near, north, north_east, east, south_east, south, south_west, west, north_west]
    SuggestedPin:
      type: object
      required: [location]
      properties:
        location:
          type: object
          nullable: true
          required: [lat, lng]
          properties:
            lat: { $ref: '#/components/schemas/Latitude' }
            lng: { $ref: '#/components/schemas/Longitude' }
    GeoJsonLine:
      type: array
      description: Pairs of longitude and latitude.
      items: { type: array, minItems: 2, maxItems: 2, items: { type: number } }
    Basemap:
      type: object
      required: [land, borders, towns]
      properties:
        land:
          type: object
          description: GeoJSON with clockwise exterior rings, as d3-geo expects. RFC 7946 has the opposite winding.
          required: [type, coordinates]
          properties:
            type: { type: string, enum: [MultiPolygon] }
            coordinates:
              type: array
              items: { type: array, items: { $ref: '#/components/schemas/GeoJsonLine' } }
        borders:
          type: object
          required: [type, coordinates]
          properties:
            type: { type: string, enum: [MultiLineString] }
            coordinates: { type: array, items: { $ref: '#/components/schemas/GeoJsonLine' } }
        towns:
          type: array
          description: At most 60, largest first.
          items:
            type: object
            required: [id, name, lat, lng, population]
            properties:
              id: { type: integer }
              name: { type: string }
              lat: { $ref: '#/components/schemas/Latitude' }
              lng: { $ref: '#/components/schemas/Longitude' }
              population: { type: integer, description: 1000 when unknown. }
