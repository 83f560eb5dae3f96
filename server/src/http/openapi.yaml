openapi: 3.0.3
info:
  title: Daric API
  version: 0.1.0
  description: >-
    Decimals are strings in plain notation without trailing zeros. Times are ISO 8601 in UTC.
    Errors are RFC 9457 problem documents with a stable `code`.
security:
  - bearerToken: []
paths: {}
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { $ref: '#/components/schemas/SerialId' }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 500, default: 50 }
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Decimal:
      type: string
      description: A non-negative decimal with at most 20 integer and 20 fraction digits.
      pattern: '^\d{1,20}(\.\d{1,20})?$'
    NullableDecimal: { type: string, nullable: true, pattern: '^\d{1,20}(\.\d{1,20})?$' }
    SignedDecimal: { type: string, pattern: '^-?\d{1,20}(\.\d{1,20})?$' }
    NullableSignedDecimal: { type: string, nullable: true, pattern: '^-?\d{1,20}(\.\d{1,20})?$' }
    Timestamp: { type: string, format: date-time }
    NullableTimestamp: { type: string, format: date-time, nullable: true }
    Uuid: { type: string, pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' }
    SerialId: { type: string, pattern: '^(0|[1-9]\d{0,17})$' }
    NextCursor: { type: string, nullable: true }
    AssetSymbol: { type: string, pattern: '^[A-Z0-9]{1,20}$' }
    MarketSymbol: { type: string, pattern: '^[A-Z0-9-]{2,25}$' }
    Problem:
      type: object
      required: [type, title, status, code, detail]
      additionalProperties: true
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code: { type: string }
        detail: { type: string }
