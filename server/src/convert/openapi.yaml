paths:
  /convert/quote:
    post:
      operationId: createQuote
      summary: Quotes a conversion for 10 s, replacing the trader's previous quote.
      description: >-
        Refusals: `same_asset`, `convert_unavailable` (with `asset`), `convert_amount_too_precise`
        (with `precision`), `convert_amount_too_small`, `convert_limit_exceeded` (with
        `maxFromAmount`), `insufficient_balance`, `kyc_required` and `account_frozen`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [fromAsset, toAsset, fromAmount]
              properties:
                fromAsset: { $ref: '#/components/schemas/AssetSymbol' }
                toAsset: { $ref: '#/components/schemas/AssetSymbol' }
                fromAmount: { $ref: '#/components/schemas/Decimal' }
      responses:
        '200': { $ref: '#/components/responses/ConvertQuote' }
        default: { $ref: '#/components/responses/Problem' }
  /convert/execute:
    post:
      operationId: executeQuote
      summary: Executes a quote at its quoted amounts. A repeat returns the same result.
      description: >-
        Refusals: `quote_expired`, `convert_unavailable`, `insufficient_balance`, `kyc_required` and
        `account_frozen`.
      tags: [Balances, Conversions, Ledger, Portfolio]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [quoteId]
              properties:
                quoteId: { $ref: '#/components/schemas/Uuid' }
      responses:
        '200': { $ref: '#/components/responses/ConvertQuote' }
        default: { $ref: '#/components/responses/Problem' }
  /conversions:
    get:
      operationId: listConversions
      summary: Lists the trader's executed quotes, newest first.
      tags: [Conversions]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of executed quotes.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ConvertQuote' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /conversions/{id}:
    get:
      operationId: getConversion
      summary: Returns one executed quote.
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
      responses:
        '200': { $ref: '#/components/responses/ConvertQuote' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    ConvertQuote:
      description: The quote.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ConvertQuote' }
  schemas:
    ConvertQuote:
      type: object
      required:
        - id
        - fromAsset
        - toAsset
        - fromAmount
        - toAmount
        - rate
        - marketRate
        - fee
        - status
        - expiresAt
        - expiresInMs
        - executedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        fromAsset: { $ref: '#/components/schemas/AssetSymbol' }
        toAsset: { $ref: '#/components/schemas/AssetSymbol' }
        fromAmount: { $ref: '#/components/schemas/Decimal' }
        toAmount: { $ref: '#/components/schemas/Decimal' }
        rate:
          description: Units of `toAsset` per unit of `fromAsset`.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        marketRate:
          description: The rate at the pools' mid prices when the quote was made.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        fee: { $ref: '#/components/schemas/Decimal' }
        status: { type: string, enum: [quoted, executed, expired] }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        expiresInMs: { type: integer, minimum: 0 }
        executedAt: { $ref: '#/components/schemas/NullableTimestamp' }
