paths:
  /account:
    get:
      operationId: getAccount
      summary: Returns the signed-in user.
      tags: [Account]
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateAccount
      summary: Sets the language of e-mails, or records an acceptance.
      tags: [Account]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                language: { $ref: '#/components/schemas/Language' }
                hasAcceptedTerms: { type: boolean, enum: [true] }
                hasAcceptedLeverageRisk: { type: boolean, enum: [true] }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    User:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
  schemas:
    Language: { type: string, enum: [en, es, pt-BR, tr, zh-Hans] }
    User:
      type: object
      additionalProperties: false
      required:
        - id
        - authId
        - email
        - language
        - createdAt
        - kycStatus
        - kycRejectionReason
        - hasPin
        - isPinLocked
        - pinChangedAt
        - biometricEnabled
        - termsAcceptedAt
        - leverageRiskAcceptedAt
        - withdrawalHoldUntil
        - frozenAt
        - deletionRequestedAt
      properties:
        id: { type: string }
        authId: { type: string, description: The WebAuthn user handle. }
        email: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        kycStatus: { type: string, enum: [none, pending, verified, rejected] }
        kycRejectionReason: { type: string, nullable: true }
        hasPin: { type: boolean }
        isPinLocked: { type: boolean, description: The PIN must be reset after five failures. }
        pinChangedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        biometricEnabled: { type: boolean, description: This session has a biometric key. }
        termsAcceptedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        leverageRiskAcceptedAt: { $ref: '#/components/schemas/NullableTimestamp' }
        withdrawalHoldUntil: { $ref: '#/components/schemas/NullableTimestamp' }
        frozenAt: { $ref: '#/components/schemas/NullableTimestamp' }
        deletionRequestedAt: { $ref: '#/components/schemas/NullableTimestamp' }
