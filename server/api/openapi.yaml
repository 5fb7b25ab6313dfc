openapi: 3.0.3
info:
  title: Veldmark API
  version: 1.0.0
  description: Serves the offline pack, the daily sightings feed, observations and plant photo matches.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports the state of the pack and the database.
      description: The status is 200 while PostgreSQL is down, because the pack is still served.
      responses:
        '200':
          description: The server is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
  /pack/manifest.json:
    get:
      operationId: getPackManifest
      summary: Returns the manifest of the published pack.
      responses:
        '200':
          description: The manifest. Each file is served from /pack/{path}, with Range support.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PackManifest' }
        default: { $ref: '#/components/responses/Error' }
  /sightings/daily:
    get:
      operationId: getDailySightings
      summary: Returns the sightings of the last 72 hours, newest first.
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: The feed.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DailyFeed' }
        '304':
          description: The feed matches If-None-Match.
        default: { $ref: '#/components/responses/Error' }
  /observations:
    get:
      operationId: listObservations
      summary: Returns one page of a species' observations, newest first.
      parameters:
        - { name: speciesId, in: query, required: true, schema: { type: string, maxLength: 100 } }
        - { name: cursor, in: query, schema: { type: string, maxLength: 500 } }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 1000, default: 500 }
      responses:
        '200':
          description: The page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ObservationPage' }
        default: { $ref: '#/components/responses/Error' }
  /identify/plant:
    post:
      operationId: identifyPlant
      summary: Matches one to five photos of one plant against the guide's plant photos.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photos]
              properties:
                photos:
                  type: array
                  minItems: 1
                  maxItems: 5
                  items: { type: string, format: binary }
      responses:
        '200':
          description: Matches, most probable first.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/PlantMatch' }
        default: { $ref: '#/components/responses/Error' }
components:
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorBody:
      type: object
      required: [message]
      properties:
        message: { type: string }
    Health:
      type: object
      required: [isDatabaseReachable, packVersion]
      properties:
        isDatabaseReachable: { type: boolean }
        packVersion: { type: string, nullable: true }
    PackManifest:
      type: object
      required: [version, formatVersion, isSample, counts, files]
      properties:
        version: { type: string }
        formatVersion: { type: integer }
        isSample: { type: boolean }
        counts: { $ref: '#/components/schemas/PackCounts' }
        files:
          type: array
          items: { $ref: '#/components/schemas/PackFile' }
    PackCounts:
      type: object
      required: [species, photos, sounds]
      properties:
        species: { type: integer }
        photos: { type: integer }
        sounds: { type: integer }
    PackFile:
      type: object
      required: [path, size, sha256, group]
      properties:
        path: { type: string }
        size: { type: integer, format: int64 }
        sha256: { type: string }
        group: { type: string, enum: [map, content] }
    DailyFeed:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DailySighting' }
    DailySighting:
      type: object
      required: [id, speciesId, lat, lon, placeName, reportedAt]
      properties:
        id: { type: string }
        speciesId: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        placeName: { type: string }
        reportedAt: { type: string, format: date-time }
    ObservationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Observation' }
        nextCursor: { type: string, nullable: true }
    Observation:
      type: object
      required: [id, speciesId, lat, lon, observedOn, source]
      properties:
        id: { type: string }
        speciesId: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        observedOn: { type: string, format: date }
        source: { type: string }
    PlantMatch:
      type: object
      required: [speciesId, score]
      properties:
        speciesId: { type: string }
        score: { type: number, format: double, minimum: 0, maximum: 1 }
