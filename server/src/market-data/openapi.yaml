paths:
  /tickers:
    get:
      operationId: listTickers
      summary: Lists the rolling 24 h statistics of every visible market.
      tags: [Markets]
      security: []
      responses:
        '200':
          description: One ticker per market.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Ticker' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /sparklines:
    get:
      operationId: listSparklines
      summary: Lists the hourly prices of the last 24 h. The result is cached for a minute.
      tags: [Markets]
      security: []
      responses:
        '200':
          description: One sparkline per market that traded in the last 24 h.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Sparkline' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /markets/{symbol}/book:
    get:
      operationId: getOrderBook
      summary: Returns the top levels of a market's order book.
      tags: [Markets]
      security: []
      parameters:
        - { $ref: '#/components/parameters/MarketSymbolPath' }
        - name: depth
          in: query
          description: Levels per side.
          schema: { type: integer, minimum: 1, maximum: 200, default: 20 }
      responses:
        '200':
          description: The levels of each side, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderBook' }
        default: { $ref: '#/components/responses/Problem' }
  /markets/{symbol}/trades:
    get:
      operationId: listTrades
      summary: Lists a market's trades.
      tags: [Markets]
      security: []
      parameters:
        - { $ref: '#/components/parameters/MarketSymbolPath' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: A page of trades, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Trade' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /markets/{symbol}/candles:
    get:
      operationId: listCandles
      summary: Lists a market's candles. An interval without trades has no candle.
      tags: [Markets]
      security: []
      parameters:
        - { $ref: '#/components/parameters/MarketSymbolPath' }
        - name: interval
          in: query
          required: true
          description: Intervals are aligned to UTC, and a week starts on Monday.
          schema: { type: string, enum: [1m, 5m, 15m, 1h, 4h, 1d, 1w] }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: A page of candles, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Candle' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Ticker:
      type: object
      description: Prices are null until the first trade. Only a futures ticker has the mark, index, funding and position limit fields.
      required:
        [
          symbol,
          lastPrice,
          openPrice,
          highPrice,
          lowPrice,
          changePct,
          volume,
          quoteVolume,
          updatedAt,
        ]
      properties:
        symbol: { $ref: '#/components/schemas/MarketSymbol' }
        lastPrice: { $ref: '#/components/schemas/NullableDecimal' }
        openPrice: { $ref: '#/components/schemas/NullableDecimal' }
        highPrice: { $ref: '#/components/schemas/NullableDecimal' }
        lowPrice: { $ref: '#/components/schemas/NullableDecimal' }
        changePct: { $ref: '#/components/schemas/NullableSignedDecimal' }
        volume: { $ref: '#/components/schemas/Decimal' }
        quoteVolume: { $ref: '#/components/schemas/Decimal' }
        markPrice: { $ref: '#/components/schemas/NullableDecimal' }
        indexPrice: { $ref: '#/components/schemas/NullableDecimal' }
        fundingRate: { $ref: '#/components/schemas/NullableSignedDecimal' }
        nextFundingAt: { $ref: '#/components/schemas/NullableTimestamp' }
        maxPositionNotional: { $ref: '#/components/schemas/NullableDecimal' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    Sparkline:
      type: object
      required: [symbol, prices]
      properties:
        symbol: { $ref: '#/components/schemas/MarketSymbol' }
        prices:
          type: array
          description: Oldest first.
          items: { $ref: '#/components/schemas/Decimal' }
    BookLevel:
      type: array
      description: The price and the quantity.
      minItems: 2
      maxItems: 2
      items: { $ref: '#/components/schemas/Decimal' }
    OrderBook:
      type: object
      required: [bids, asks]
      properties:
        bids: { type: array, items: { $ref: '#/components/schemas/BookLevel' } }
        asks: { type: array, items: { $ref: '#/components/schemas/BookLevel' } }
    Trade:
      type: object
      required: [id, symbol, price, qty, side, createdAt]
      properties:
        id: { $ref: '#/components/schemas/SerialId' }
        symbol: { $ref: '#/components/schemas/MarketSymbol' }
        price: { $ref: '#/components/schemas/Decimal' }
        qty: { $ref: '#/components/schemas/Decimal' }
        side: { type: string, enum: [buy, sell], description: The taker's side. }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    Candle:
      type: object
      required: [openTime, open, high, low, close, volume, quoteVolume, lastTradeId]
      properties:
        openTime: { $ref: '#/components/schemas/Timestamp' }
        open: { $ref: '#/components/schemas/Decimal' }
        high: { $ref: '#/components/schemas/Decimal' }
        low: { $ref: '#/components/schemas/Decimal' }
        close: { $ref: '#/components/schemas/Decimal' }
        volume: { $ref: '#/components/schemas/Decimal' }
        quoteVolume: { $ref: '#/components/schemas/Decimal' }
        lastTradeId: { $ref: '#/components/schemas/SerialId' }
