paths:
  /balances:
    get:
      operationId: listBalances
      summary: Lists the trader's non-zero balances.
      tags: [Balances]
      responses:
        '200':
          description: Every non-zero balance.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Balance' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Balance:
      type: object
      required: [userId, asset, available, locked]
      properties:
        userId: { type: string }
        asset: { $ref: '#/components/schemas/AssetSymbol' }
        available: { $ref: '#/components/schemas/Decimal' }
        locked: { $ref: '#/components/schemas/Decimal' }
