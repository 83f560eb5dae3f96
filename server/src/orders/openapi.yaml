paths:
  /orders:
    post:
      operationId: placeOrder
      summary: Places an order. A repeated `clientOrderId` returns the stored order.
      tags: [Orders, Fills, Positions, Balances]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [clientOrderId, symbol, side, type]
              properties:
                clientOrderId: { $ref: '#/components/schemas/Uuid' }
                symbol: { $ref: '#/components/schemas/MarketSymbol' }
                side: { $ref: '#/components/schemas/OrderSide' }
                type: { $ref: '#/components/schemas/OrderType' }
                timeInForce: { $ref: '#/components/schemas/TimeInForce' }
                qty: { $ref: '#/components/schemas/Decimal' }
                quoteQty: { $ref: '#/components/schemas/Decimal' }
                price: { $ref: '#/components/schemas/NullableDecimal' }
                protectionPrice: { $ref: '#/components/schemas/NullableDecimal' }
                triggerPrice: { $ref: '#/components/schemas/NullableDecimal' }
                triggerDirection:
                  description: The move that fires the trigger. By default, from the current price toward it.
                  type: string
                  enum: [rise, fall]
                leverage: { type: number, description: Required to open a futures position. }
                tp: { $ref: '#/components/schemas/NullableDecimal' }
                sl: { $ref: '#/components/schemas/NullableDecimal' }
                positionId: { $ref: '#/components/schemas/SerialId' }
      responses:
        '200': { $ref: '#/components/responses/Order' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listOrders
      summary: Lists the trader's orders, newest first.
      tags: [Orders]
      parameters:
        - name: status
          in: query
          description: '`open` includes `pending` and `partially_filled`.'
          schema: { type: string, enum: [open, closed] }
        - $ref: '#/components/parameters/KindFilter'
        - $ref: '#/components/parameters/SymbolFilter'
        - name: positionId
          in: query
          description: Selects the orders that close this position.
          schema: { $ref: '#/components/schemas/SerialId' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of orders.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Order' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: cancelAllOrders
      summary: Cancels the trader's open orders that match the filters.
      tags: [Orders, Balances]
      parameters:
        - $ref: '#/components/parameters/KindFilter'
        - $ref: '#/components/parameters/SymbolFilter'
      responses:
        '200':
          description: The orders are cancelled.
          content:
            application/json:
              schema:
                type: object
                required: [cancelledCount]
                properties:
                  cancelledCount: { type: integer }
        default: { $ref: '#/components/responses/Problem' }
  /orders/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/SerialId' } }
    get:
      operationId: getOrder
      summary: Returns one of the trader's orders.
      tags: [Orders]
      responses:
        '200': { $ref: '#/components/responses/Order' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: amendOrder
      summary: Changes an open order. If the change is refused, the order stays as it was.
      description: >-
        `qty` is the new total, including the filled part. Only a reduction of `qty` keeps the
        order's time priority.
      tags: [Orders, Fills, Positions, Balances]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                price: { $ref: '#/components/schemas/Decimal' }
                qty: { $ref: '#/components/schemas/Decimal' }
                quoteQty: { $ref: '#/components/schemas/Decimal' }
                triggerPrice: { $ref: '#/components/schemas/Decimal' }
                triggerDirection:
                  description: The move that reaches a changed `triggerPrice`. Inferred if omitted.
                  type: string
                  enum: [rise, fall]
      responses:
        '200': { $ref: '#/components/responses/Order' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: cancelOrder
      summary: Cancels an open order. A repeat returns the cancelled order.
      tags: [Orders, Balances]
      responses:
        '200': { $ref: '#/components/responses/Order' }
        default: { $ref: '#/components/responses/Problem' }
  /fills:
    get:
      operationId: listFills
      summary: Lists the trader's fills, newest first.
      tags: [Fills]
      parameters:
        - { name: orderId, in: query, schema: { $ref: '#/components/schemas/SerialId' } }
        - $ref: '#/components/parameters/KindFilter'
        - $ref: '#/components/parameters/SymbolFilter'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of fills.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Fill' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    KindFilter: { name: kind, in: query, schema: { type: string, enum: [spot, futures] } }
    SymbolFilter: { name: symbol, in: query, schema: { $ref: '#/components/schemas/MarketSymbol' } }
  responses:
    Order:
      description: The order after the request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Order' }
  schemas:
    OrderSide: { type: string, enum: [buy, sell] }
    OrderType: { type: string, enum: [market, limit] }
    TimeInForce:
      description: Defaults to `gtc`. A market order is `ioc` unless it is `fok`.
      type: string
      enum: [gtc, ioc, fok, post_only]
    Order:
      type: object
      description: >-
        For an order sized by `quoteQty`, `qty` equals `filledQty`. `lockedAmount` is what the order
        still locks.
      required:
        [
          id,
          clientOrderId,
          userId,
          symbol,
          kind,
          origin,
          side,
          type,
          timeInForce,
          price,
          protectionPrice,
          triggerPrice,
          triggerDirection,
          qty,
          quoteQty,
          leverage,
          tp,
          sl,
          positionId,
          status,
          cancelReason,
          filledQty,
          filledQuoteQty,
          averagePrice,
          fee,
          feeAsset,
          lockedAmount,
          lockedAsset,
          createdAt,
          triggeredAt,
          updatedAt,
        ]
      properties:
        id: { type: string }
        clientOrderId: { type: string, nullable: true }
        userId: { type: string }
        symbol: { $ref: '#/components/schemas/MarketSymbol' }
        kind: { type: string, enum: [spot, futures] }
        origin:
          type: string
          enum: [trader, take_profit, stop_loss, trailing_stop, liquidation, auto_deleveraging]
        side: { $ref: '#/components/schemas/OrderSide' }
        type: { $ref: '#/components/schemas/OrderType' }
        timeInForce: { $ref: '#/components/schemas/TimeInForce' }
        price: { $ref: '#/components/schemas/NullableDecimal' }
        protectionPrice: { $ref: '#/components/schemas/NullableDecimal' }
        triggerPrice: { $ref: '#/components/schemas/NullableDecimal' }
        triggerDirection: { type: string, nullable: true, enum: [rise, fall, null] }
        qty: { $ref: '#/components/schemas/Decimal' }
        quoteQty: { $ref: '#/components/schemas/NullableDecimal' }
        leverage: { type: integer, nullable: true }
        tp: { $ref: '#/components/schemas/NullableDecimal' }
        sl: { $ref: '#/components/schemas/NullableDecimal' }
        positionId:
          description: The position that the order closes. Null for spot and opening orders.
          type: string
          nullable: true
        status:
          type: string
          enum: [pending, open, partially_filled, filled, cancelled, rejected]
        cancelReason:
          description: Why the order is `cancelled` or `rejected`.
          type: string
          nullable: true
          enum:
            [
              requested,
              self_trade,
              no_liquidity,
              price_protection,
              immediate_or_cancel,
              fill_or_kill,
              post_only,
              match_limit,
              insufficient_balance,
              would_be_liquidated,
              no_mark_price,
              past_bankruptcy_price,
              position_closed,
              null,
            ]
        filledQty: { $ref: '#/components/schemas/Decimal' }
        filledQuoteQty: { $ref: '#/components/schemas/Decimal' }
        averagePrice: { $ref: '#/components/schemas/NullableDecimal' }
        fee: { $ref: '#/components/schemas/Decimal' }
        feeAsset: { $ref: '#/components/schemas/AssetSymbol' }
        lockedAmount: { $ref: '#/components/schemas/Decimal' }
        lockedAsset: { $ref: '#/components/schemas/AssetSymbol' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        triggeredAt: { $ref: '#/components/schemas/NullableTimestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    Fill:
      type: object
      description: '`realisedPnl` is null unless the fill closes a position.'
      required:
        [
          id,
          orderId,
          symbol,
          kind,
          side,
          price,
          qty,
          quoteQty,
          fee,
          feeAsset,
          realisedPnl,
          isMaker,
          createdAt,
        ]
      properties:
        id: { type: string }
        orderId: { type: string }
        symbol: { $ref: '#/components/schemas/MarketSymbol' }
        kind: { type: string, enum: [spot, futures] }
        side: { $ref: '#/components/schemas/OrderSide' }
        price: { $ref: '#/components/schemas/Decimal' }
        qty: { $ref: '#/components/schemas/Decimal' }
        quoteQty: { $ref: '#/components/schemas/Decimal' }
        fee: { $ref: '#/components/schemas/Decimal' }
        feeAsset: { $ref: '#/components/schemas/AssetSymbol' }
        realisedPnl: { $ref: '#/components/schemas/NullableSignedDecimal' }
        isMaker: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
