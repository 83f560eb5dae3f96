paths:
  /account/verification:
    post:
      operationId: submitVerification
      summary: Submits an identity for review, which sets `kycStatus` to `pending`.
      description: Refuses with `underage`, `invalid_date_of_birth`, `upload_not_found` or `verification_already_submitted`.
      tags: [Account]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [legalName, dateOfBirth, country, documentUploadId, selfieUploadId]
              properties:
                legalName: { type: string, maxLength: 200, pattern: '^\s*[^\s\x00][^\x00]*$' }
                dateOfBirth: { type: string, pattern: '^\d{4}-\d{2}-\d{2}$' }
                country: { type: string, pattern: '^[A-Z]{2}$', description: ISO 3166-1 alpha-2. }
                documentUploadId: { $ref: '#/components/schemas/Uuid' }
                selfieUploadId: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
