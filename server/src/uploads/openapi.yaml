paths:
  /uploads:
    post:
      operationId: createUpload
      summary: Stores one JPEG, PNG or WebP image of at most 10 MB, upright and without metadata.
      description: >-
        Refuses with `payload_too_large`, `image_too_large` or `unsupported_image`.
        An upload that nothing refers to is deleted after 24 h.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: The stored image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Problem' }
  /uploads/{id}:
    get:
      operationId: getUpload
      summary: Returns one of the trader's images.
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Upload:
      type: object
      required: [id, width, height, sizeBytes]
      properties:
        id: { type: string }
        width: { type: integer }
        height: { type: integer }
        sizeBytes: { type: integer }
