paths:
  /account/deletion:
    post:
      operationId: requestDeletion
      summary: Schedules the purge of all personal data in 14 days, and signs every device out.
      responses:
        '204': { description: The deletion is scheduled. }
        '409':
          description: The code is `deletion_blocked`.
          content:
            application/problem+json:
              schema:
                allOf:
                  - { $ref: '#/components/schemas/Problem' }
                  - type: object
                    required: [blockers]
                    properties:
                      blockers:
                        { type: array, items: { $ref: '#/components/schemas/DeletionBlocker' } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: cancelDeletion
      summary: Cancels a scheduled deletion.
      tags: [Account]
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /account/forfeits:
    post:
      operationId: forfeitDust
      summary: Gives up a whole balance that is too small to withdraw.
      description: Refuses with `not_dust`, or with `balance_changed` unless `amount` is the whole balance.
      tags: [Balances, Ledger, Portfolio]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [asset, amount]
              properties:
                asset: { $ref: '#/components/schemas/AssetSymbol' }
                amount: { $ref: '#/components/schemas/Decimal' }
      responses:
        '204': { description: The balance is zero. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    DeletionBlocker:
      type: object
      required: [type, asset]
      properties:
        type: { type: string, enum: [balance, position, order, transfer] }
        asset: { $ref: '#/components/schemas/AssetSymbol' }
        amount: { $ref: '#/components/schemas/Decimal' }
        symbol: { $ref: '#/components/schemas/MarketSymbol' }
        side: { type: string, enum: [long, short] }
        id: { type: string, description: The id of the position or transfer. }
        resolution:
          {
            type: string,
            enum: [withdraw, convert, forfeit],
            description: How a balance can be cleared.,
          }
