paths:
  /portfolio:
    get:
      operationId: getPortfolio
      summary: Returns the inputs of the total value and of its change, from one database snapshot.
      tags: [Portfolio, Positions]
      parameters:
        - name: since
          in: query
          required: true
          description: The start of the change's period, such as the trader's local midnight.
          schema: { $ref: '#/components/schemas/Timestamp' }
      responses:
        '200':
          description: The trader's holdings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Portfolio' }
        default: { $ref: '#/components/responses/Problem' }
  /portfolio/snapshots:
    get:
      operationId: listPortfolioSnapshots
      summary: Lists the stored total values in a range, oldest first.
      tags: [Portfolio]
      parameters:
        - {
            name: range,
            in: query,
            required: true,
            schema: { type: string, enum: [1d, 1w, 1M, 1y] },
          }
      responses:
        '200':
          description: Every snapshot at the range's resolution.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PortfolioSnapshot' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /balances/{asset}/locks:
    get:
      operationId: listBalanceLocks
      summary: Lists the 100 largest orders, positions and withdrawals that lock an asset.
      tags: [Balances]
      parameters:
        - {
            name: asset,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/AssetSymbol' },
          }
      responses:
        '200':
          description: The locks, largest first. `unlistedAmount` is the sum of the remaining ones.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor, unlistedAmount]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/BalanceLock' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
                  unlistedAmount: { $ref: '#/components/schemas/Decimal' }
        default: { $ref: '#/components/responses/Problem' }
  /ledger-entries:
    get:
      operationId: listLedgerEntries
      summary: Lists the trader's ledger entries, newest first.
      tags: [Ledger]
      parameters:
        - { name: asset, in: query, schema: { $ref: '#/components/schemas/AssetSymbol' } }
        - name: category
          in: query
          schema:
            type: string
            enum: [deposit, withdrawal, trade, conversion, futures, funding, fee, other]
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/LedgerEntry' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /ledger-entries/{id}:
    get:
      operationId: getLedgerEntry
      summary: Returns one ledger entry.
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/SerialId' } }
      responses:
        '200':
          description: The entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LedgerEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /statements:
    post:
      operationId: sendStatement
      summary: E-mails the trader a CSV statement of the entries from `from` until, but excluding, `to`.
      description: 'Refusals: `invalid_period`, `statement_too_large` and `rate_limited`.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [from, to]
              properties:
                from: { $ref: '#/components/schemas/Timestamp' }
                to: { $ref: '#/components/schemas/Timestamp' }
      responses:
        '200':
          description: The e-mail is queued.
          content:
            application/json:
              schema:
                type: object
                required: [entryCount]
                properties:
                  entryCount: { type: integer }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Portfolio:
      type: object
      required: [balances, positions, openingValue, depositedValue, withdrawnValue]
      properties:
        balances: { type: array, items: { $ref: '#/components/schemas/Balance' } }
        positions:
          type: array
          items:
            type: object
            required: [symbol, side, qty, entryValue, margin]
            properties:
              symbol: { $ref: '#/components/schemas/MarketSymbol' }
              side: { type: string, enum: [long, short] }
              qty: { $ref: '#/components/schemas/Decimal' }
              entryValue: { $ref: '#/components/schemas/Decimal' }
              margin: { $ref: '#/components/schemas/Decimal' }
        openingValue:
          description: The value in USDT of the last snapshot at or before `since`, or 0.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        depositedValue:
          description: The deposits after that snapshot, in USDT at the price of their time.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
        withdrawnValue:
          description: The withdrawals after that snapshot, valued in the same way.
          allOf: [{ $ref: '#/components/schemas/Decimal' }]
    PortfolioSnapshot:
      type: object
      required: [time, value]
      properties:
        time: { $ref: '#/components/schemas/Timestamp' }
        value: { $ref: '#/components/schemas/Decimal' }
    BalanceLock:
      type: object
      required: [type, id, amount, createdAt]
      properties:
        type: { type: string, enum: [order, position, transfer] }
        id: { type: string }
        amount: { $ref: '#/components/schemas/Decimal' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        symbol: { type: string, nullable: true }
        side: { type: string, nullable: true }
        network: { type: string, nullable: true }
    LedgerEntry:
      type: object
      required: [id, type, asset, amount, balanceAfter, createdAt, reference]
      properties:
        id: { $ref: '#/components/schemas/SerialId' }
        type:
          type: string
          enum:
            - deposit
            - withdrawal
            - withdrawal_fee
            - trade
            - trade_fee
            - conversion
            - futures_fee
            - realised_pnl
            - funding
            - liquidation
            - forfeit
        asset: { $ref: '#/components/schemas/AssetSymbol' }
        amount: { $ref: '#/components/schemas/SignedDecimal' }
        balanceAfter: { $ref: '#/components/schemas/Decimal' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        reference:
          type: object
          description: The order, position, transfer or conversion that caused the entry.
          nullable: true
          required: [type, id]
          properties:
            type: { type: string, enum: [order, position, transfer, conversion] }
            id: { type: string }
            symbol: { $ref: '#/components/schemas/MarketSymbol' }
            side: { type: string, enum: [buy, sell, long, short] }
            network: { type: string }
            fromAsset: { $ref: '#/components/schemas/AssetSymbol' }
            toAsset: { $ref: '#/components/schemas/AssetSymbol' }
