paths:
  /positions:
    get:
      operationId: listPositions
      summary: Lists the trader's positions, newest first.
      tags: [Positions]
      parameters:
        - name: status
          in: query
          description: '`closed` includes `liquidated`.'
          schema: { type: string, enum: [open, closed, liquidated] }
        - $ref: '#/components/parameters/SymbolFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of positions.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Position' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /positions/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/SerialId' } }
    get:
      operationId: getPosition
      summary: Returns one of the trader's positions.
      tags: [Positions]
      responses:
        '200': { $ref: '#/components/responses/Position' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updatePosition
      summary: Sets the exits or the margin of an open position. Null clears an exit.
      tags: [Positions, Balances]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                tp: { $ref: '#/components/schemas/NullableDecimal' }
                sl: { $ref: '#/components/schemas/NullableDecimal' }
                trailingStopPct: { $ref: '#/components/schemas/NullableDecimal' }
                targetMargin: { type: string, pattern: '^\d{1,20}(\.\d{1,8})?$' }
      responses:
        '200': { $ref: '#/components/responses/Position' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Position:
      description: The position after the request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Position' }
  schemas:
    Position:
      type: object
      description: >-
        `qty`, `entryValue` and `margin` are zero once the position has ended. `closedQty` is the total
        closed so far, at the average `exitPrice`; `deleveragedQty` is its auto-deleveraged part.
        `realisedPnl` excludes `fee` and `funding`; positive `funding` was received. `marginCallAt`
        is set when the margin ratio passes 80%, and cleared when it is back under 70%.
      required:
        [
          id,
          userId,
          symbol,
          side,
          status,
          leverage,
          qty,
          entryValue,
          entryPrice,
          margin,
          liqPrice,
          bankruptcyPrice,
          tp,
          sl,
          trailingStopPct,
          trailingStopPrice,
          closedQty,
          exitPrice,
          deleveragedQty,
          realisedPnl,
          fee,
          funding,
          closeReason,
          liquidationMarkPrice,
          marginCallAt,
          createdAt,
          updatedAt,
          closedAt,
        ]
      properties:
        id: { type: string }
        userId: { type: string }
        symbol: { $ref: '#/components/schemas/MarketSymbol' }
        side: { type: string, enum: [long, short] }
        status: { type: string, enum: [open, closed, liquidated] }
        leverage: { type: integer }
        qty: { $ref: '#/components/schemas/Decimal' }
        entryValue: { $ref: '#/components/schemas/Decimal' }
        entryPrice: { $ref: '#/components/schemas/Decimal' }
        margin: { $ref: '#/components/schemas/Decimal' }
        liqPrice: { $ref: '#/components/schemas/Decimal' }
        bankruptcyPrice: { $ref: '#/components/schemas/Decimal' }
        tp: { $ref: '#/components/schemas/NullableDecimal' }
        sl: { $ref: '#/components/schemas/NullableDecimal' }
        trailingStopPct: { $ref: '#/components/schemas/NullableDecimal' }
        trailingStopPrice: { $ref: '#/components/schemas/NullableDecimal' }
        closedQty: { $ref: '#/components/schemas/Decimal' }
        exitPrice: { $ref: '#/components/schemas/NullableDecimal' }
        deleveragedQty: { $ref: '#/components/schemas/Decimal' }
        realisedPnl: { $ref: '#/components/schemas/SignedDecimal' }
        fee: { $ref: '#/components/schemas/Decimal' }
        funding: { $ref: '#/components/schemas/SignedDecimal' }
        closeReason:
          description: The origin of the order that ended the position.
          type: string
          nullable: true
          enum:
            [trader, take_profit, stop_loss, trailing_stop, liquidation, auto_deleveraging, null]
        liquidationMarkPrice: { $ref: '#/components/schemas/NullableDecimal' }
        marginCallAt: { $ref: '#/components/schemas/NullableTimestamp' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        closedAt: { $ref: '#/components/schemas/NullableTimestamp' }
