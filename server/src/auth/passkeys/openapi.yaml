paths:
  /auth/passkey/register-options:
    post:
      operationId: createPasskeyRegistrationOptions
      summary: Starts the registration of a passkey.
      description: Refuses with `invalid_pin`, `pin_locked` or `pin_not_set`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pin]
              properties:
                pin: { $ref: '#/components/schemas/Pin' }
      responses:
        '200':
          description: PublicKeyCredentialCreationOptionsJSON.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WebAuthnOptions' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/passkey/register:
    post:
      operationId: registerPasskey
      summary: Finishes the registration of a passkey.
      description: Refuses with `invalid_passkey`.
      tags: [Passkeys]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [credential]
              properties:
                credential: { $ref: '#/components/schemas/WebAuthnCredential' }
      responses:
        '200':
          description: The new passkey.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Passkey' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/passkey/assert-options:
    post:
      operationId: createPasskeyAssertionOptions
      summary: Starts a passkey sign-in.
      security: []
      responses:
        '200':
          description: PublicKeyCredentialRequestOptionsJSON.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WebAuthnOptions' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/passkey/assert:
    post:
      operationId: assertPasskey
      summary: Exchanges a passkey assertion for a session.
      description: Refuses with `invalid_passkey`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [credential]
              properties:
                credential: { $ref: '#/components/schemas/WebAuthnCredential' }
                device: { $ref: '#/components/schemas/DeviceDescription' }
      responses:
        '200': { $ref: '#/components/responses/SignIn' }
        default: { $ref: '#/components/responses/Problem' }
  /passkeys:
    get:
      operationId: listPasskeys
      summary: Lists the trader's passkeys.
      tags: [Passkeys]
      responses:
        '200':
          description: Every passkey, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Passkey' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /passkeys/{id}:
    delete:
      operationId: deletePasskey
      summary: Removes a passkey.
      tags: [Passkeys]
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '204': { description: The passkey is removed. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    WebAuthnOptions:
      type: object
      required: [challenge]
      additionalProperties: true
      properties:
        challenge: { type: string }
    WebAuthnCredential:
      type: object
      description: RegistrationResponseJSON or AuthenticationResponseJSON.
      required: [id, response]
      additionalProperties: true
      properties:
        id: { type: string, pattern: '^[\w-]{1,1400}$' }
        response: { type: object, additionalProperties: true }
    Passkey:
      type: object
      required: [id, credentialId, deviceName, createdAt, lastUsedAt]
      properties:
        id: { type: string }
        credentialId: { type: string }
        deviceName: { type: string, nullable: true, description: The device that registered it. }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastUsedAt: { $ref: '#/components/schemas/NullableTimestamp' }
