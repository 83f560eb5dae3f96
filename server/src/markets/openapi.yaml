paths:
  /assets:
    get:
      operationId: listAssets
      summary: Lists the assets with their networks.
      tags: [Markets]
      security: []
      responses:
        '200':
          description: Every asset, by rank.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Asset' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /markets:
    get:
      operationId: listMarkets
      summary: Lists the open and halted markets.
      tags: [Markets]
      security: []
      responses:
        '200':
          description: Every visible market, by the rank of its base asset.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Market' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /favourites:
    get:
      operationId: listFavourites
      summary: Lists the trader's favourite markets.
      tags: [Favourites]
      responses:
        '200':
          description: Every favourite.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Favourite' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /favourites/{symbol}:
    put:
      operationId: addFavourite
      summary: Adds a market to the trader's favourites. Idempotent.
      tags: [Favourites]
      parameters:
        - { $ref: '#/components/parameters/MarketSymbolPath' }
      responses:
        '204': { description: The market is a favourite. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeFavourite
      summary: Removes a market from the trader's favourites. Idempotent.
      tags: [Favourites]
      parameters:
        - { $ref: '#/components/parameters/MarketSymbolPath' }
      responses:
        '204': { description: The market is not a favourite. }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    MarketSymbolPath:
      name: symbol
      in: path
      required: true
      schema: { $ref: '#/components/schemas/MarketSymbol' }
  schemas:
    Asset:
      type: object
      required: [symbol, name, precision, rank, networks]
      properties:
        symbol: { $ref: '#/components/schemas/AssetSymbol' }
        name: { type: string }
        precision: { type: integer }
        rank: { type: integer }
        networks:
          type: array
          description: Empty for a trade-only asset.
          items: { $ref: '#/components/schemas/Network' }
    Network:
      type: object
      required:
        [
          code,
          name,
          confirmationCount,
          blockTimeMs,
          usesMemo,
          decimals,
          minWithdraw,
          withdrawFee,
          depositEnabled,
          withdrawEnabled,
        ]
      properties:
        code: { type: string }
        name: { type: string }
        confirmationCount: { type: integer }
        blockTimeMs: { type: integer }
        usesMemo: { type: boolean }
        decimals: { type: integer, description: Decimal places of the asset on this network. }
        minWithdraw: { $ref: '#/components/schemas/Decimal' }
        withdrawFee: { $ref: '#/components/schemas/Decimal' }
        depositEnabled: { type: boolean }
        withdrawEnabled: { type: boolean }
    Market:
      type: object
      required:
        [
          symbol,
          base,
          quote,
          baseName,
          rank,
          kind,
          status,
          tickSize,
          stepSize,
          minNotional,
          basePrecision,
          quotePrecision,
          qtyDisplayPrecision,
          maxLeverage,
          maintMarginRate,
          maxPositionNotional,
        ]
      properties:
        symbol: { $ref: '#/components/schemas/MarketSymbol' }
        base: { $ref: '#/components/schemas/AssetSymbol' }
        quote: { $ref: '#/components/schemas/AssetSymbol' }
        baseName: { type: string }
        rank: { type: integer }
        kind: { type: string, enum: [spot, futures] }
        status: { type: string, enum: [open, halted] }
        tickSize: { $ref: '#/components/schemas/Decimal' }
        stepSize: { $ref: '#/components/schemas/Decimal' }
        minNotional: { $ref: '#/components/schemas/Decimal' }
        basePrecision: { type: integer }
        quotePrecision: { type: integer }
        qtyDisplayPrecision: { type: integer }
        maxLeverage: { type: integer }
        maintMarginRate: { $ref: '#/components/schemas/Decimal' }
        maxPositionNotional: { $ref: '#/components/schemas/NullableDecimal' }
    Favourite:
      type: object
      required: [userId, symbol]
      properties:
        userId: { type: string }
        symbol: { $ref: '#/components/schemas/MarketSymbol' }
