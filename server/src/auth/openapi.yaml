paths:
  /auth/code:
    post:
      operationId: sendSignInCode
      summary: E-mails a sign-in code, whether or not the account exists.
      description: Refuses with `invalid_email`, `code_resend_too_soon` or `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 320 }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '204': { description: The code is queued. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a session, and creates the account if it is new.
      description: Refuses with `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string, maxLength: 320 }
                code: { $ref: '#/components/schemas/EmailCode' }
                device: { $ref: '#/components/schemas/DeviceDescription' }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '200': { $ref: '#/components/responses/SignIn' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Signs this device out.
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/pin:
    post:
      operationId: setPin
      summary: Sets the first PIN, or changes it given `currentPin`.
      description: A change holds withdrawals for 24 h, removes biometric keys and signs other devices out.
      tags: [Account, Devices]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pin]
              properties:
                pin: { $ref: '#/components/schemas/Pin' }
                currentPin: { $ref: '#/components/schemas/Pin' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/pin/verify:
    post:
      operationId: verifyPin
      summary: Checks the PIN. Five consecutive failures lock it.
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
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/pin-reset/code:
    post:
      operationId: sendPinResetCode
      summary: E-mails a code with which this session can reset the PIN.
      responses:
        '204': { description: The code is queued. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/pin-reset/verify:
    post:
      operationId: verifyPinResetCode
      summary: Checks a reset code without using it up.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code]
              properties:
                code: { $ref: '#/components/schemas/EmailCode' }
      responses:
        '204': { description: The code is right. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/pin-reset:
    post:
      operationId: resetPin
      summary: Replaces a forgotten or locked PIN, with the effects of a PIN change.
      tags: [Account, Devices]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, pin]
              properties:
                code: { $ref: '#/components/schemas/EmailCode' }
                pin: { $ref: '#/components/schemas/Pin' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/biometric-key:
    put:
      operationId: registerBiometricKey
      summary: Registers this device's biometric key.
      description: Refuses with `invalid_pin`, `pin_locked` or `pin_not_set`.
      tags: [Account]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pin, publicKey]
              properties:
                pin: { $ref: '#/components/schemas/Pin' }
                publicKey:
                  {
                    type: string,
                    maxLength: 1024,
                    description: An RSA-2048 key as base64 DER SPKI.,
                  }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteBiometricKey
      summary: Removes this device's biometric key.
      tags: [Account]
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /devices:
    get:
      operationId: listDevices
      summary: Lists the signed-in devices, this one first.
      tags: [Devices]
      responses:
        '200':
          description: Every active session.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Device' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /devices/{id}:
    delete:
      operationId: deleteDevice
      summary: Signs a device out and closes its socket.
      tags: [Devices]
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    SignIn:
      description: The new session.
      content:
        application/json:
          schema:
            type: object
            required: [token, isNewUser, user]
            properties:
              token: { type: string }
              isNewUser: { type: boolean }
              user: { $ref: '#/components/schemas/User' }
  schemas:
    Pin: { type: string, pattern: '^\d{6}$' }
    EmailCode: { type: string, maxLength: 20, description: Six digits. Separators are ignored. }
    DeviceDescription:
      type: object
      properties:
        name: { type: string, maxLength: 255, pattern: '^[^\x00-\x1f]*$' }
        platform: { type: string, maxLength: 40, pattern: '^[^\x00-\x1f]*$' }
    Device:
      type: object
      required: [id, name, platform, createdAt, lastActiveAt, isCurrent]
      properties:
        id: { type: string }
        name: { type: string, nullable: true }
        platform: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastActiveAt: { $ref: '#/components/schemas/Timestamp' }
        isCurrent: { type: boolean }
