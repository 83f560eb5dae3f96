# Generated from src/*/openapi.yaml by `npm run generate:api`. Do not edit.
openapi: 3.0.3
info:
  title: Daric API
  version: 0.1.0
  description: >-
    Decimals are strings in plain notation without trailing zeros. Times are ISO
    8601 in UTC. Errors are RFC 9457 problem documents with a stable `code`.
security:
  - bearerToken: []
paths:
  /account:
    get:
      operationId: getAccount
      summary: Returns the signed-in user.
      tags:
        - Account
      responses:
        '200':
          $ref: '#/components/responses/User'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updateAccount
      summary: Sets the language of e-mails, or records an acceptance.
      tags:
        - Account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                language:
                  $ref: '#/components/schemas/Language'
                hasAcceptedTerms:
                  type: boolean
                  enum:
                    - true
                hasAcceptedLeverageRisk:
                  type: boolean
                  enum:
                    - true
      responses:
        '200':
          $ref: '#/components/responses/User'
        default:
          $ref: '#/components/responses/Problem'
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
              required:
                - email
              properties:
                email:
                  type: string
                  maxLength: 320
                language:
                  $ref: '#/components/schemas/Language'
      responses:
        '204':
          description: The code is queued.
        default:
          $ref: '#/components/responses/Problem'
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
              required:
                - email
                - code
              properties:
                email:
                  type: string
                  maxLength: 320
                code:
                  $ref: '#/components/schemas/EmailCode'
                device:
                  $ref: '#/components/schemas/DeviceDescription'
                language:
                  $ref: '#/components/schemas/Language'
      responses:
        '200':
          $ref: '#/components/responses/SignIn'
        default:
          $ref: '#/components/responses/Problem'
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Signs this device out.
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/Problem'
  /auth/pin:
    post:
      operationId: setPin
      summary: Sets the first PIN, or changes it given `currentPin`.
      description: >-
        A change holds withdrawals for 24 h, removes biometric keys and signs
        other devices out.
      tags:
        - Account
        - Devices
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - pin
              properties:
                pin:
                  $ref: '#/components/schemas/Pin'
                currentPin:
                  $ref: '#/components/schemas/Pin'
      responses:
        '200':
          $ref: '#/components/responses/User'
        default:
          $ref: '#/components/responses/Problem'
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
              required:
                - pin
              properties:
                pin:
                  $ref: '#/components/schemas/Pin'
      responses:
        '200':
          $ref: '#/components/responses/User'
        default:
          $ref: '#/components/responses/Problem'
  /auth/pin-reset/code:
    post:
      operationId: sendPinResetCode
      summary: E-mails a code with which this session can reset the PIN.
      responses:
        '204':
          description: The code is queued.
        default:
          $ref: '#/components/responses/Problem'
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
              required:
                - code
              properties:
                code:
                  $ref: '#/components/schemas/EmailCode'
      responses:
        '204':
          description: The code is right.
        default:
          $ref: '#/components/responses/Problem'
  /auth/pin-reset:
    post:
      operationId: resetPin
      summary: Replaces a forgotten or locked PIN, with the effects of a PIN change.
      tags:
        - Account
        - Devices
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - pin
              properties:
                code:
                  $ref: '#/components/schemas/EmailCode'
                pin:
                  $ref: '#/components/schemas/Pin'
      responses:
        '200':
          $ref: '#/components/responses/User'
        default:
          $ref: '#/components/responses/Problem'
  /auth/biometric-key:
    put:
      operationId: registerBiometricKey
      summary: Registers this device's biometric key.
      description: Refuses with `invalid_pin`, `pin_locked` or `pin_not_set`.
      tags:
        - Account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - pin
                - publicKey
              properties:
                pin:
                  $ref: '#/components/schemas/Pin'
                publicKey:
                  type: string
                  maxLength: 1024
                  description: An RSA-2048 key as base64 DER SPKI.
      responses:
        '200':
          $ref: '#/components/responses/User'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteBiometricKey
      summary: Removes this device's biometric key.
      tags:
        - Account
      responses:
        '200':
          $ref: '#/components/responses/User'
        default:
          $ref: '#/components/responses/Problem'
  /devices:
    get:
      operationId: listDevices
      summary: Lists the signed-in devices, this one first.
      tags:
        - Devices
      responses:
        '200':
          description: Every active session.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Device'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /devices/{id}:
    delete:
      operationId: deleteDevice
      summary: Signs a device out and closes its socket.
      tags:
        - Devices
      parameters:
        - name: id
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/Problem'
  /auth/passkey/register-options:
    post:
      operationId: createPasskeyRegistrationOptions
      summary: Starts the registration of a passkey.
      description: Refuses with `invalid_pin`, `pin_locked` or `pin_not_set`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - pin
              properties:
                pin:
                  $ref: '#/components/schemas/Pin'
      responses:
        '200':
          description: PublicKeyCredentialCreationOptionsJSON.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WebAuthnOptions'
        default:
          $ref: '#/components/responses/Problem'
  /auth/passkey/register:
    post:
      operationId: registerPasskey
      summary: Finishes the registration of a passkey.
      description: Refuses with `invalid_passkey`.
      tags:
        - Passkeys
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - credential
              properties:
                credential:
                  $ref: '#/components/schemas/WebAuthnCredential'
      responses:
        '200':
          description: The new passkey.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
        default:
          $ref: '#/components/responses/Problem'
  /auth/passkey/assert-options:
    post:
      operationId: createPasskeyAssertionOptions
      summary: Starts a passkey sign-in.
      security: []
      responses:
        '200':
          description: PublicKeyCredentialRequestOptionsJSON.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WebAuthnOptions'
        default:
          $ref: '#/components/responses/Problem'
  /auth/passkey/assert:
    post:
      operationId: assertPasskey
      summary: Exchanges a passkey assertion for a session.
      description: Refuses with `invalid_passkey`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - credential
              properties:
                credential:
                  $ref: '#/components/schemas/WebAuthnCredential'
                device:
                  $ref: '#/components/schemas/DeviceDescription'
      responses:
        '200':
          $ref: '#/components/responses/SignIn'
        default:
          $ref: '#/components/responses/Problem'
  /passkeys:
    get:
      operationId: listPasskeys
      summary: Lists the trader's passkeys.
      tags:
        - Passkeys
      responses:
        '200':
          description: Every passkey, newest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Passkey'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /passkeys/{id}:
    delete:
      operationId: deletePasskey
      summary: Removes a passkey.
      tags:
        - Passkeys
      parameters:
        - name: id
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        '204':
          description: The passkey is removed.
        default:
          $ref: '#/components/responses/Problem'
  /convert/quote:
    post:
      operationId: createQuote
      summary: Quotes a conversion for 10 s, replacing the trader's previous quote.
      description: >-
        Refusals: `same_asset`, `convert_unavailable` (with `asset`),
        `convert_amount_too_precise` (with `precision`),
        `convert_amount_too_small`, `convert_limit_exceeded` (with
        `maxFromAmount`), `insufficient_balance`, `kyc_required` and
        `account_frozen`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - fromAsset
                - toAsset
                - fromAmount
              properties:
                fromAsset:
                  $ref: '#/components/schemas/AssetSymbol'
                toAsset:
                  $ref: '#/components/schemas/AssetSymbol'
                fromAmount:
                  $ref: '#/components/schemas/Decimal'
      responses:
        '200':
          $ref: '#/components/responses/ConvertQuote'
        default:
          $ref: '#/components/responses/Problem'
  /convert/execute:
    post:
      operationId: executeQuote
      summary: >-
        Executes a quote at its quoted amounts. A repeat returns the same
        result.
      description: >-
        Refusals: `quote_expired`, `convert_unavailable`,
        `insufficient_balance`, `kyc_required` and `account_frozen`.
      tags:
        - Balances
        - Conversions
        - Ledger
        - Portfolio
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - quoteId
              properties:
                quoteId:
                  $ref: '#/components/schemas/Uuid'
      responses:
        '200':
          $ref: '#/components/responses/ConvertQuote'
        default:
          $ref: '#/components/responses/Problem'
  /conversions:
    get:
      operationId: listConversions
      summary: Lists the trader's executed quotes, newest first.
      tags:
        - Conversions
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
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/ConvertQuote'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /conversions/{id}:
    get:
      operationId: getConversion
      summary: Returns one executed quote.
      parameters:
        - name: id
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        '200':
          $ref: '#/components/responses/ConvertQuote'
        default:
          $ref: '#/components/responses/Problem'
  /account/deletion:
    post:
      operationId: requestDeletion
      summary: >-
        Schedules the purge of all personal data in 14 days, and signs every
        device out.
      responses:
        '204':
          description: The deletion is scheduled.
        '409':
          description: The code is `deletion_blocked`.
          content:
            application/problem+json:
              schema:
                allOf:
                  - $ref: '#/components/schemas/Problem'
                  - type: object
                    required:
                      - blockers
                    properties:
                      blockers:
                        type: array
                        items:
                          $ref: '#/components/schemas/DeletionBlocker'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: cancelDeletion
      summary: Cancels a scheduled deletion.
      tags:
        - Account
      responses:
        '200':
          $ref: '#/components/responses/User'
        default:
          $ref: '#/components/responses/Problem'
  /account/forfeits:
    post:
      operationId: forfeitDust
      summary: Gives up a whole balance that is too small to withdraw.
      description: >-
        Refuses with `not_dust`, or with `balance_changed` unless `amount` is
        the whole balance.
      tags:
        - Balances
        - Ledger
        - Portfolio
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - asset
                - amount
              properties:
                asset:
                  $ref: '#/components/schemas/AssetSymbol'
                amount:
                  $ref: '#/components/schemas/Decimal'
      responses:
        '204':
          description: The balance is zero.
        default:
          $ref: '#/components/responses/Problem'
  /positions:
    get:
      operationId: listPositions
      summary: Lists the trader's positions, newest first.
      tags:
        - Positions
      parameters:
        - name: status
          in: query
          description: '`closed` includes `liquidated`.'
          schema:
            type: string
            enum:
              - open
              - closed
              - liquidated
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
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Position'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /positions/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          $ref: '#/components/schemas/SerialId'
    get:
      operationId: getPosition
      summary: Returns one of the trader's positions.
      tags:
        - Positions
      responses:
        '200':
          $ref: '#/components/responses/Position'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: updatePosition
      summary: Sets the exits or the margin of an open position. Null clears an exit.
      tags:
        - Positions
        - Balances
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                tp:
                  $ref: '#/components/schemas/NullableDecimal'
                sl:
                  $ref: '#/components/schemas/NullableDecimal'
                trailingStopPct:
                  $ref: '#/components/schemas/NullableDecimal'
                targetMargin:
                  type: string
                  pattern: ^\d{1,20}(\.\d{1,8})?$
      responses:
        '200':
          $ref: '#/components/responses/Position'
        default:
          $ref: '#/components/responses/Problem'
  /health:
    get:
      operationId: getHealth
      summary: Succeeds once the server can trade.
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required:
                  - status
                properties:
                  status:
                    type: string
                    enum:
                      - ok
        default:
          $ref: '#/components/responses/Problem'
  /health/live:
    get:
      operationId: getLiveness
      summary: >-
        Succeeds while the process serves HTTP. Also the app's reachability
        probe.
      security: []
      responses:
        '204':
          description: The process is alive.
        default:
          $ref: '#/components/responses/Problem'
  /balances:
    get:
      operationId: listBalances
      summary: Lists the trader's non-zero balances.
      tags:
        - Balances
      responses:
        '200':
          description: Every non-zero balance.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Balance'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /tickers:
    get:
      operationId: listTickers
      summary: Lists the rolling 24 h statistics of every visible market.
      tags:
        - Markets
      security: []
      responses:
        '200':
          description: One ticker per market.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Ticker'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /sparklines:
    get:
      operationId: listSparklines
      summary: >-
        Lists the hourly prices of the last 24 h. The result is cached for a
        minute.
      tags:
        - Markets
      security: []
      responses:
        '200':
          description: One sparkline per market that traded in the last 24 h.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Sparkline'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /markets/{symbol}/book:
    get:
      operationId: getOrderBook
      summary: Returns the top levels of a market's order book.
      tags:
        - Markets
      security: []
      parameters:
        - $ref: '#/components/parameters/MarketSymbolPath'
        - name: depth
          in: query
          description: Levels per side.
          schema:
            type: integer
            minimum: 1
            maximum: 200
            default: 20
      responses:
        '200':
          description: The levels of each side, best first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderBook'
        default:
          $ref: '#/components/responses/Problem'
  /markets/{symbol}/trades:
    get:
      operationId: listTrades
      summary: Lists a market's trades.
      tags:
        - Markets
      security: []
      parameters:
        - $ref: '#/components/parameters/MarketSymbolPath'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of trades, newest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Trade'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /markets/{symbol}/candles:
    get:
      operationId: listCandles
      summary: Lists a market's candles. An interval without trades has no candle.
      tags:
        - Markets
      security: []
      parameters:
        - $ref: '#/components/parameters/MarketSymbolPath'
        - name: interval
          in: query
          required: true
          description: Intervals are aligned to UTC, and a week starts on Monday.
          schema:
            type: string
            enum:
              - 1m
              - 5m
              - 15m
              - 1h
              - 4h
              - 1d
              - 1w
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of candles, newest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Candle'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /assets:
    get:
      operationId: listAssets
      summary: Lists the assets with their networks.
      tags:
        - Markets
      security: []
      responses:
        '200':
          description: Every asset, by rank.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Asset'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /markets:
    get:
      operationId: listMarkets
      summary: Lists the open and halted markets.
      tags:
        - Markets
      security: []
      responses:
        '200':
          description: Every visible market, by the rank of its base asset.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Market'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /favourites:
    get:
      operationId: listFavourites
      summary: Lists the trader's favourite markets.
      tags:
        - Favourites
      responses:
        '200':
          description: Every favourite.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Favourite'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /favourites/{symbol}:
    put:
      operationId: addFavourite
      summary: Adds a market to the trader's favourites. Idempotent.
      tags:
        - Favourites
      parameters:
        - $ref: '#/components/parameters/MarketSymbolPath'
      responses:
        '204':
          description: The market is a favourite.
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: removeFavourite
      summary: Removes a market from the trader's favourites. Idempotent.
      tags:
        - Favourites
      parameters:
        - $ref: '#/components/parameters/MarketSymbolPath'
      responses:
        '204':
          description: The market is not a favourite.
        default:
          $ref: '#/components/responses/Problem'
  /orders:
    post:
      operationId: placeOrder
      summary: Places an order. A repeated `clientOrderId` returns the stored order.
      tags:
        - Orders
        - Fills
        - Positions
        - Balances
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - clientOrderId
                - symbol
                - side
                - type
              properties:
                clientOrderId:
                  $ref: '#/components/schemas/Uuid'
                symbol:
                  $ref: '#/components/schemas/MarketSymbol'
                side:
                  $ref: '#/components/schemas/OrderSide'
                type:
                  $ref: '#/components/schemas/OrderType'
                timeInForce:
                  $ref: '#/components/schemas/TimeInForce'
                qty:
                  $ref: '#/components/schemas/Decimal'
                quoteQty:
                  $ref: '#/components/schemas/Decimal'
                price:
                  $ref: '#/components/schemas/NullableDecimal'
                protectionPrice:
                  $ref: '#/components/schemas/NullableDecimal'
                triggerPrice:
                  $ref: '#/components/schemas/NullableDecimal'
                triggerDirection:
                  description: >-
                    The move that fires the trigger. By default, from the
                    current price toward it.
                  type: string
                  enum:
                    - rise
                    - fall
                leverage:
                  type: number
                  description: Required to open a futures position.
                tp:
                  $ref: '#/components/schemas/NullableDecimal'
                sl:
                  $ref: '#/components/schemas/NullableDecimal'
                positionId:
                  $ref: '#/components/schemas/SerialId'
      responses:
        '200':
          $ref: '#/components/responses/Order'
        default:
          $ref: '#/components/responses/Problem'
    get:
      operationId: listOrders
      summary: Lists the trader's orders, newest first.
      tags:
        - Orders
      parameters:
        - name: status
          in: query
          description: '`open` includes `pending` and `partially_filled`.'
          schema:
            type: string
            enum:
              - open
              - closed
        - $ref: '#/components/parameters/KindFilter'
        - $ref: '#/components/parameters/SymbolFilter'
        - name: positionId
          in: query
          description: Selects the orders that close this position.
          schema:
            $ref: '#/components/schemas/SerialId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of orders.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Order'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: cancelAllOrders
      summary: Cancels the trader's open orders that match the filters.
      tags:
        - Orders
        - Balances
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
                required:
                  - cancelledCount
                properties:
                  cancelledCount:
                    type: integer
        default:
          $ref: '#/components/responses/Problem'
  /orders/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          $ref: '#/components/schemas/SerialId'
    get:
      operationId: getOrder
      summary: Returns one of the trader's orders.
      tags:
        - Orders
      responses:
        '200':
          $ref: '#/components/responses/Order'
        default:
          $ref: '#/components/responses/Problem'
    patch:
      operationId: amendOrder
      summary: >-
        Changes an open order. If the change is refused, the order stays as it
        was.
      description: >-
        `qty` is the new total, including the filled part. Only a reduction of
        `qty` keeps the order's time priority.
      tags:
        - Orders
        - Fills
        - Positions
        - Balances
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                price:
                  $ref: '#/components/schemas/Decimal'
                qty:
                  $ref: '#/components/schemas/Decimal'
                quoteQty:
                  $ref: '#/components/schemas/Decimal'
                triggerPrice:
                  $ref: '#/components/schemas/Decimal'
                triggerDirection:
                  description: >-
                    The move that reaches a changed `triggerPrice`. Inferred if
                    omitted.
                  type: string
                  enum:
                    - rise
                    - fall
      responses:
        '200':
          $ref: '#/components/responses/Order'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: cancelOrder
      summary: Cancels an open order. A repeat returns the cancelled order.
      tags:
        - Orders
        - Balances
      responses:
        '200':
          $ref: '#/components/responses/Order'
        default:
          $ref: '#/components/responses/Problem'
  /fills:
    get:
      operationId: listFills
      summary: Lists the trader's fills, newest first.
      tags:
        - Fills
      parameters:
        - name: orderId
          in: query
          schema:
            $ref: '#/components/schemas/SerialId'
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
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Fill'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /portfolio:
    get:
      operationId: getPortfolio
      summary: >-
        Returns the inputs of the total value and of its change, from one
        database snapshot.
      tags:
        - Portfolio
        - Positions
      parameters:
        - name: since
          in: query
          required: true
          description: >-
            The start of the change's period, such as the trader's local
            midnight.
          schema:
            $ref: '#/components/schemas/Timestamp'
      responses:
        '200':
          description: The trader's holdings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Portfolio'
        default:
          $ref: '#/components/responses/Problem'
  /portfolio/snapshots:
    get:
      operationId: listPortfolioSnapshots
      summary: Lists the stored total values in a range, oldest first.
      tags:
        - Portfolio
      parameters:
        - name: range
          in: query
          required: true
          schema:
            type: string
            enum:
              - 1d
              - 1w
              - 1M
              - 1y
      responses:
        '200':
          description: Every snapshot at the range's resolution.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/PortfolioSnapshot'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /balances/{asset}/locks:
    get:
      operationId: listBalanceLocks
      summary: >-
        Lists the 100 largest orders, positions and withdrawals that lock an
        asset.
      tags:
        - Balances
      parameters:
        - name: asset
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/AssetSymbol'
      responses:
        '200':
          description: >-
            The locks, largest first. `unlistedAmount` is the sum of the
            remaining ones.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - unlistedAmount
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/BalanceLock'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
                  unlistedAmount:
                    $ref: '#/components/schemas/Decimal'
        default:
          $ref: '#/components/responses/Problem'
  /ledger-entries:
    get:
      operationId: listLedgerEntries
      summary: Lists the trader's ledger entries, newest first.
      tags:
        - Ledger
      parameters:
        - name: asset
          in: query
          schema:
            $ref: '#/components/schemas/AssetSymbol'
        - name: category
          in: query
          schema:
            type: string
            enum:
              - deposit
              - withdrawal
              - trade
              - conversion
              - futures
              - funding
              - fee
              - other
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/LedgerEntry'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /ledger-entries/{id}:
    get:
      operationId: getLedgerEntry
      summary: Returns one ledger entry.
      parameters:
        - name: id
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/SerialId'
      responses:
        '200':
          description: The entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntry'
        default:
          $ref: '#/components/responses/Problem'
  /statements:
    post:
      operationId: sendStatement
      summary: >-
        E-mails the trader a CSV statement of the entries from `from` until, but
        excluding, `to`.
      description: 'Refusals: `invalid_period`, `statement_too_large` and `rate_limited`.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - from
                - to
              properties:
                from:
                  $ref: '#/components/schemas/Timestamp'
                to:
                  $ref: '#/components/schemas/Timestamp'
      responses:
        '200':
          description: The e-mail is queued.
          content:
            application/json:
              schema:
                type: object
                required:
                  - entryCount
                properties:
                  entryCount:
                    type: integer
        default:
          $ref: '#/components/responses/Problem'
  /support-requests:
    get:
      operationId: listSupportRequests
      summary: Lists the trader's requests, by their latest message.
      tags:
        - Support
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of requests.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/SupportRequest'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: createSupportRequest
      summary: Opens a request. A repeated `clientRequestId` returns the same request.
      description: >-
        Error codes: `empty_text`, `too_many_attachments`,
        `too_many_open_requests`.
      tags:
        - Support
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - category
                - subject
                - description
              additionalProperties: false
              properties:
                clientRequestId:
                  $ref: '#/components/schemas/Uuid'
                category:
                  $ref: '#/components/schemas/SupportCategory'
                subject:
                  type: string
                  minLength: 1
                  maxLength: 120
                  pattern: ^[^\x00]*$
                description:
                  $ref: '#/components/schemas/SupportText'
                attachments:
                  $ref: '#/components/schemas/SupportAttachments'
                reference:
                  $ref: '#/components/schemas/SupportReference'
      responses:
        '200':
          $ref: '#/components/responses/SupportRequest'
        default:
          $ref: '#/components/responses/Problem'
  /support-requests/{id}:
    parameters:
      - $ref: '#/components/parameters/SupportRequestId'
    get:
      operationId: getSupportRequest
      summary: Returns one request.
      tags:
        - Support
      responses:
        '200':
          $ref: '#/components/responses/SupportRequest'
        default:
          $ref: '#/components/responses/Problem'
  /support-requests/{id}/messages:
    parameters:
      - $ref: '#/components/parameters/SupportRequestId'
    get:
      operationId: listSupportMessages
      summary: Lists the messages of a request, newest first.
      tags:
        - Support
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of messages.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/SupportMessage'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: sendSupportMessage
      summary: >-
        Adds a message and reopens the request. A repeated `clientMessageId`
        returns the same message.
      description: 'Error codes: `empty_text`, `too_many_attachments`.'
      tags:
        - Support
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - clientMessageId
                - text
              additionalProperties: false
              properties:
                clientMessageId:
                  $ref: '#/components/schemas/Uuid'
                text:
                  $ref: '#/components/schemas/SupportText'
                attachments:
                  $ref: '#/components/schemas/SupportAttachments'
      responses:
        '200':
          description: The stored message.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportMessage'
        default:
          $ref: '#/components/responses/Problem'
  /support-requests/{id}/read-mark:
    parameters:
      - $ref: '#/components/parameters/SupportRequestId'
    put:
      operationId: markSupportRequestRead
      summary: Marks the replies up to `messageId` as read. The mark never moves back.
      tags:
        - Support
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - messageId
              additionalProperties: false
              properties:
                messageId:
                  $ref: '#/components/schemas/SerialId'
      responses:
        '200':
          $ref: '#/components/responses/SupportRequest'
        default:
          $ref: '#/components/responses/Problem'
  /support-requests/{id}/resolution:
    parameters:
      - $ref: '#/components/parameters/SupportRequestId'
    post:
      operationId: resolveSupportRequest
      summary: Marks a request as resolved.
      tags:
        - Support
      responses:
        '200':
          $ref: '#/components/responses/SupportRequest'
        default:
          $ref: '#/components/responses/Problem'
  /support-summary:
    get:
      operationId: getSupportSummary
      summary: Counts the trader's unread replies.
      tags:
        - Support
      responses:
        '200':
          description: The total over all requests.
          content:
            application/json:
              schema:
                type: object
                required:
                  - unreadCount
                properties:
                  unreadCount:
                    type: integer
        default:
          $ref: '#/components/responses/Problem'
  /uploads:
    post:
      operationId: createUpload
      summary: >-
        Stores one JPEG, PNG or WebP image of at most 10 MB, upright and without
        metadata.
      description: >-
        Refuses with `payload_too_large`, `image_too_large` or
        `unsupported_image`. An upload that nothing refers to is deleted after
        24 h.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          description: The stored image.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
        default:
          $ref: '#/components/responses/Problem'
  /uploads/{id}:
    get:
      operationId: getUpload
      summary: Returns one of the trader's images.
      parameters:
        - name: id
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/Uuid'
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Problem'
  /account/verification:
    post:
      operationId: submitVerification
      summary: Submits an identity for review, which sets `kycStatus` to `pending`.
      description: >-
        Refuses with `underage`, `invalid_date_of_birth`, `upload_not_found` or
        `verification_already_submitted`.
      tags:
        - Account
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - legalName
                - dateOfBirth
                - country
                - documentUploadId
                - selfieUploadId
              properties:
                legalName:
                  type: string
                  maxLength: 200
                  pattern: ^\s*[^\s\x00][^\x00]*$
                dateOfBirth:
                  type: string
                  pattern: ^\d{4}-\d{2}-\d{2}$
                country:
                  type: string
                  pattern: ^[A-Z]{2}$
                  description: ISO 3166-1 alpha-2.
                documentUploadId:
                  $ref: '#/components/schemas/Uuid'
                selfieUploadId:
                  $ref: '#/components/schemas/Uuid'
      responses:
        '200':
          $ref: '#/components/responses/User'
        default:
          $ref: '#/components/responses/Problem'
  /deposit-address:
    get:
      operationId: getDepositAddress
      summary: Returns the trader's permanent deposit address on a network.
      description: 'Error codes: `network_unavailable`.'
      parameters:
        - name: asset
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/AssetSymbol'
        - name: network
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/NetworkCode'
      responses:
        '200':
          description: The address, and the tag on a network that shares one address.
          content:
            application/json:
              schema:
                type: object
                required:
                  - address
                  - memo
                properties:
                  address:
                    type: string
                  memo:
                    type: string
                    nullable: true
        default:
          $ref: '#/components/responses/Problem'
  /transfers:
    get:
      operationId: listTransfers
      summary: Lists the trader's deposits and withdrawals, newest first.
      tags:
        - Transfers
      parameters:
        - name: type
          in: query
          schema:
            type: string
            enum:
              - deposit
              - withdrawal
        - name: status
          in: query
          description: '`unfinished` selects `pending` and `confirming` transfers.'
          schema:
            type: string
            enum:
              - unfinished
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of transfers.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Transfer'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /transfers/{id}:
    get:
      operationId: getTransfer
      summary: Returns one of the trader's transfers.
      tags:
        - Transfers
      parameters:
        - name: id
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/SerialId'
      responses:
        '200':
          $ref: '#/components/responses/Transfer'
        default:
          $ref: '#/components/responses/Problem'
  /addresses/parse:
    post:
      operationId: parseAddress
      summary: Validates an address or a payment URI and returns its parts.
      description: >-
        Error codes: `network_unavailable`, and `invalid_address`, whose
        `reason` is `malformed`, `wrong_network` (with `detectedNetworks`),
        `wrong_asset`, `unsupported_request`, `invalid_amount`, `invalid_memo`
        or `blocked`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - asset
                - network
                - addressOrUri
              properties:
                asset:
                  $ref: '#/components/schemas/AssetSymbol'
                network:
                  $ref: '#/components/schemas/NetworkCode'
                addressOrUri:
                  type: string
                  maxLength: 2048
      responses:
        '200':
          description: The address in canonical form. Absent parts are null.
          content:
            application/json:
              schema:
                type: object
                required:
                  - address
                  - memo
                  - amount
                properties:
                  address:
                    type: string
                  memo:
                    type: string
                    nullable: true
                  amount:
                    $ref: '#/components/schemas/NullableDecimal'
        default:
          $ref: '#/components/responses/Problem'
  /addresses/recent:
    get:
      operationId: listRecentAddresses
      summary: >-
        Lists up to 10 recipients of the trader's completed withdrawals on the
        networks of an asset.
      tags:
        - Transfers
      parameters:
        - name: asset
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/AssetSymbol'
      responses:
        '200':
          description: The recipients, most recently used first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/RecentAddress'
                  nextCursor:
                    $ref: '#/components/schemas/NextCursor'
        default:
          $ref: '#/components/responses/Problem'
  /withdrawal-intents:
    post:
      operationId: createWithdrawalIntent
      summary: Validates a withdrawal and e-mails the code that confirms it.
      description: >-
        Error codes: `kyc_required`, `account_frozen`, `device_rooted`,
        `withdrawal_hold` (with `holdUntil`), `network_unavailable`,
        `invalid_address`, `invalid_memo`, `too_many_decimals`,
        `below_min_withdraw`, `insufficient_balance`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - asset
                - network
                - address
                - amount
                - isDeviceRooted
              properties:
                asset:
                  $ref: '#/components/schemas/AssetSymbol'
                network:
                  $ref: '#/components/schemas/NetworkCode'
                address:
                  type: string
                  maxLength: 200
                memo:
                  type: string
                  nullable: true
                  maxLength: 40
                amount:
                  $ref: '#/components/schemas/Decimal'
                isDeviceRooted:
                  type: boolean
      responses:
        '200':
          description: The intent. It locks no funds.
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - challenge
                  - fee
                  - expiresAt
                properties:
                  id:
                    $ref: '#/components/schemas/Uuid'
                  challenge:
                    type: string
                    description: The payload that the biometric key signs.
                  fee:
                    $ref: '#/components/schemas/Decimal'
                  expiresAt:
                    $ref: '#/components/schemas/Timestamp'
        default:
          $ref: '#/components/responses/Problem'
  /withdrawals:
    post:
      operationId: confirmWithdrawal
      summary: >-
        Confirms an intent with its code and either the PIN or a biometric
        signature.
      description: >-
        Locks the amount and the fee. A repeat returns the same transfer. Error
        codes: `invalid_code`, `invalid_pin`, `invalid_signature`,
        `withdrawal_intent_expired`, `withdrawal_hold`, `insufficient_balance`.
      tags:
        - Transfers
        - Balances
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - intentId
                - code
              properties:
                intentId:
                  $ref: '#/components/schemas/Uuid'
                code:
                  $ref: '#/components/schemas/EmailCode'
                pin:
                  $ref: '#/components/schemas/Pin'
                signature:
                  type: string
                  maxLength: 1024
      responses:
        '200':
          $ref: '#/components/responses/Transfer'
        default:
          $ref: '#/components/responses/Problem'
  /withdrawals/{id}:
    delete:
      operationId: cancelWithdrawal
      summary: Cancels a pending withdrawal and unlocks its amount and fee.
      description: 'Error codes: `withdrawal_not_cancellable`.'
      tags:
        - Transfers
        - Balances
      parameters:
        - name: id
          in: path
          required: true
          schema:
            $ref: '#/components/schemas/SerialId'
      responses:
        '200':
          $ref: '#/components/responses/Transfer'
        default:
          $ref: '#/components/responses/Problem'
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        $ref: '#/components/schemas/SerialId'
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 500
        default: 50
    MarketSymbolPath:
      name: symbol
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/MarketSymbol'
    KindFilter:
      name: kind
      in: query
      schema:
        type: string
        enum:
          - spot
          - futures
    SymbolFilter:
      name: symbol
      in: query
      schema:
        $ref: '#/components/schemas/MarketSymbol'
    SupportRequestId:
      name: id
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/SerialId'
  responses:
    Problem:
      description: The request was refused or failed.
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
    User:
      description: The signed-in user.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/User'
    SignIn:
      description: The new session.
      content:
        application/json:
          schema:
            type: object
            required:
              - token
              - isNewUser
              - user
            properties:
              token:
                type: string
              isNewUser:
                type: boolean
              user:
                $ref: '#/components/schemas/User'
    ConvertQuote:
      description: The quote.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ConvertQuote'
    Position:
      description: The position after the request.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Position'
    Order:
      description: The order after the request.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Order'
    SupportRequest:
      description: The request.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/SupportRequest'
    Transfer:
      description: The transfer.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Transfer'
  schemas:
    Decimal:
      type: string
      description: A non-negative decimal with at most 20 integer and 20 fraction digits.
      pattern: ^\d{1,20}(\.\d{1,20})?$
    NullableDecimal:
      type: string
      nullable: true
      pattern: ^\d{1,20}(\.\d{1,20})?$
    SignedDecimal:
      type: string
      pattern: ^-?\d{1,20}(\.\d{1,20})?$
    NullableSignedDecimal:
      type: string
      nullable: true
      pattern: ^-?\d{1,20}(\.\d{1,20})?$
    Timestamp:
      type: string
      format: date-time
    NullableTimestamp:
      type: string
      format: date-time
      nullable: true
    Uuid:
      type: string
      pattern: ^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$
    SerialId:
      type: string
      pattern: ^(0|[1-9]\d{0,17})$
    NextCursor:
      type: string
      nullable: true
    AssetSymbol:
      type: string
      pattern: ^[A-Z0-9]{1,20}$
    MarketSymbol:
      type: string
      pattern: ^[A-Z0-9-]{2,25}$
    Problem:
      type: object
      required:
        - type
        - title
        - status
        - code
        - detail
      additionalProperties: true
      properties:
        type:
          type: string
        title:
          type: string
        status:
          type: integer
        code:
          type: string
        detail:
          type: string
    Language:
      type: string
      enum:
        - en
        - es
        - pt-BR
        - tr
        - zh-Hans
    User:
      type: object
      additionalProperties: false
      required:
        - id
        - authId
        - email
        - language
        - createdAt
        - kycStatus
        - kycRejectionReason
        - hasPin
        - isPinLocked
        - pinChangedAt
        - biometricEnabled
        - termsAcceptedAt
        - leverageRiskAcceptedAt
        - withdrawalHoldUntil
        - frozenAt
        - deletionRequestedAt
      properties:
        id:
          type: string
        authId:
          type: string
          description: The WebAuthn user handle.
        email:
          type: string
        language:
          $ref: '#/components/schemas/Language'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        kycStatus:
          type: string
          enum:
            - none
            - pending
            - verified
            - rejected
        kycRejectionReason:
          type: string
          nullable: true
        hasPin:
          type: boolean
        isPinLocked:
          type: boolean
          description: The PIN must be reset after five failures.
        pinChangedAt:
          $ref: '#/components/schemas/NullableTimestamp'
        biometricEnabled:
          type: boolean
          description: This session has a biometric key.
        termsAcceptedAt:
          $ref: '#/components/schemas/NullableTimestamp'
        leverageRiskAcceptedAt:
          $ref: '#/components/schemas/NullableTimestamp'
        withdrawalHoldUntil:
          $ref: '#/components/schemas/NullableTimestamp'
        frozenAt:
          $ref: '#/components/schemas/NullableTimestamp'
        deletionRequestedAt:
          $ref: '#/components/schemas/NullableTimestamp'
    Pin:
      type: string
      pattern: ^\d{6}$
    EmailCode:
      type: string
      maxLength: 20
      description: Six digits. Separators are ignored.
    DeviceDescription:
      type: object
      properties:
        name:
          type: string
          maxLength: 255
          pattern: ^[^\x00-\x1f]*$
        platform:
          type: string
          maxLength: 40
          pattern: ^[^\x00-\x1f]*$
    Device:
      type: object
      required:
        - id
        - name
        - platform
        - createdAt
        - lastActiveAt
        - isCurrent
      properties:
        id:
          type: string
        name:
          type: string
          nullable: true
        platform:
          type: string
          nullable: true
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        lastActiveAt:
          $ref: '#/components/schemas/Timestamp'
        isCurrent:
          type: boolean
    WebAuthnOptions:
      type: object
      required:
        - challenge
      additionalProperties: true
      properties:
        challenge:
          type: string
    WebAuthnCredential:
      type: object
      description: RegistrationResponseJSON or AuthenticationResponseJSON.
      required:
        - id
        - response
      additionalProperties: true
      properties:
        id:
          type: string
          pattern: ^[\w-]{1,1400}$
        response:
          type: object
          additionalProperties: true
    Passkey:
      type: object
      required:
        - id
        - credentialId
        - deviceName
        - createdAt
        - lastUsedAt
      properties:
        id:
          type: string
        credentialId:
          type: string
        deviceName:
          type: string
          nullable: true
          description: The device that registered it.
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        lastUsedAt:
          $ref: '#/components/schemas/NullableTimestamp'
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
        id:
          $ref: '#/components/schemas/Uuid'
        fromAsset:
          $ref: '#/components/schemas/AssetSymbol'
        toAsset:
          $ref: '#/components/schemas/AssetSymbol'
        fromAmount:
          $ref: '#/components/schemas/Decimal'
        toAmount:
          $ref: '#/components/schemas/Decimal'
        rate:
          description: Units of `toAsset` per unit of `fromAsset`.
          allOf:
            - $ref: '#/components/schemas/Decimal'
        marketRate:
          description: The rate at the pools' mid prices when the quote was made.
          allOf:
            - $ref: '#/components/schemas/Decimal'
        fee:
          $ref: '#/components/schemas/Decimal'
        status:
          type: string
          enum:
            - quoted
            - executed
            - expired
        expiresAt:
          $ref: '#/components/schemas/Timestamp'
        expiresInMs:
          type: integer
          minimum: 0
        executedAt:
          $ref: '#/components/schemas/NullableTimestamp'
    DeletionBlocker:
      type: object
      required:
        - type
        - asset
      properties:
        type:
          type: string
          enum:
            - balance
            - position
            - order
            - transfer
        asset:
          $ref: '#/components/schemas/AssetSymbol'
        amount:
          $ref: '#/components/schemas/Decimal'
        symbol:
          $ref: '#/components/schemas/MarketSymbol'
        side:
          type: string
          enum:
            - long
            - short
        id:
          type: string
          description: The id of the position or transfer.
        resolution:
          type: string
          enum:
            - withdraw
            - convert
            - forfeit
          description: How a balance can be cleared.
    Position:
      type: object
      description: >-
        `qty`, `entryValue` and `margin` are zero once the position has ended.
        `closedQty` is the total closed so far, at the average `exitPrice`;
        `deleveragedQty` is its auto-deleveraged part. `realisedPnl` excludes
        `fee` and `funding`; positive `funding` was received. `marginCallAt` is
        set when the margin ratio passes 80%, and cleared when it is back under
        70%.
      required:
        - id
        - userId
        - symbol
        - side
        - status
        - leverage
        - qty
        - entryValue
        - entryPrice
        - margin
        - liqPrice
        - bankruptcyPrice
        - tp
        - sl
        - trailingStopPct
        - trailingStopPrice
        - closedQty
        - exitPrice
        - deleveragedQty
        - realisedPnl
        - fee
        - funding
        - closeReason
        - liquidationMarkPrice
        - marginCallAt
        - createdAt
        - updatedAt
        - closedAt
      properties:
        id:
          type: string
        userId:
          type: string
        symbol:
          $ref: '#/components/schemas/MarketSymbol'
        side:
          type: string
          enum:
            - long
            - short
        status:
          type: string
          enum:
            - open
            - closed
            - liquidated
        leverage:
          type: integer
        qty:
          $ref: '#/components/schemas/Decimal'
        entryValue:
          $ref: '#/components/schemas/Decimal'
        entryPrice:
          $ref: '#/components/schemas/Decimal'
        margin:
          $ref: '#/components/schemas/Decimal'
        liqPrice:
          $ref: '#/components/schemas/Decimal'
        bankruptcyPrice:
          $ref: '#/components/schemas/Decimal'
        tp:
          $ref: '#/components/schemas/NullableDecimal'
        sl:
          $ref: '#/components/schemas/NullableDecimal'
        trailingStopPct:
          $ref: '#/components/schemas/NullableDecimal'
        trailingStopPrice:
          $ref: '#/components/schemas/NullableDecimal'
        closedQty:
          $ref: '#/components/schemas/Decimal'
        exitPrice:
          $ref: '#/components/schemas/NullableDecimal'
        deleveragedQty:
          $ref: '#/components/schemas/Decimal'
        realisedPnl:
          $ref: '#/components/schemas/SignedDecimal'
        fee:
          $ref: '#/components/schemas/Decimal'
        funding:
          $ref: '#/components/schemas/SignedDecimal'
        closeReason:
          description: The origin of the order that ended the position.
          type: string
          nullable: true
          enum:
            - trader
            - take_profit
            - stop_loss
            - trailing_stop
            - liquidation
            - auto_deleveraging
            - null
        liquidationMarkPrice:
          $ref: '#/components/schemas/NullableDecimal'
        marginCallAt:
          $ref: '#/components/schemas/NullableTimestamp'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
        closedAt:
          $ref: '#/components/schemas/NullableTimestamp'
    Balance:
      type: object
      required:
        - userId
        - asset
        - available
        - locked
      properties:
        userId:
          type: string
        asset:
          $ref: '#/components/schemas/AssetSymbol'
        available:
          $ref: '#/components/schemas/Decimal'
        locked:
          $ref: '#/components/schemas/Decimal'
    Ticker:
      type: object
      description: >-
        Prices are null until the first trade. Only a futures ticker has the
        mark, index, funding and position limit fields.
      required:
        - symbol
        - lastPrice
        - openPrice
        - highPrice
        - lowPrice
        - changePct
        - volume
        - quoteVolume
        - updatedAt
      properties:
        symbol:
          $ref: '#/components/schemas/MarketSymbol'
        lastPrice:
          $ref: '#/components/schemas/NullableDecimal'
        openPrice:
          $ref: '#/components/schemas/NullableDecimal'
        highPrice:
          $ref: '#/components/schemas/NullableDecimal'
        lowPrice:
          $ref: '#/components/schemas/NullableDecimal'
        changePct:
          $ref: '#/components/schemas/NullableSignedDecimal'
        volume:
          $ref: '#/components/schemas/Decimal'
        quoteVolume:
          $ref: '#/components/schemas/Decimal'
        markPrice:
          $ref: '#/components/schemas/NullableDecimal'
        indexPrice:
          $ref: '#/components/schemas/NullableDecimal'
        fundingRate:
          $ref: '#/components/schemas/NullableSignedDecimal'
        nextFundingAt:
          $ref: '#/components/schemas/NullableTimestamp'
        maxPositionNotional:
          $ref: '#/components/schemas/NullableDecimal'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
    Sparkline:
      type: object
      required:
        - symbol
        - prices
      properties:
        symbol:
          $ref: '#/components/schemas/MarketSymbol'
        prices:
          type: array
          description: Oldest first.
          items:
            $ref: '#/components/schemas/Decimal'
    BookLevel:
      type: array
      description: The price and the quantity.
      minItems: 2
      maxItems: 2
      items:
        $ref: '#/components/schemas/Decimal'
    OrderBook:
      type: object
      required:
        - bids
        - asks
      properties:
        bids:
          type: array
          items:
            $ref: '#/components/schemas/BookLevel'
        asks:
          type: array
          items:
            $ref: '#/components/schemas/BookLevel'
    Trade:
      type: object
      required:
        - id
        - symbol
        - price
        - qty
        - side
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/SerialId'
        symbol:
          $ref: '#/components/schemas/MarketSymbol'
        price:
          $ref: '#/components/schemas/Decimal'
        qty:
          $ref: '#/components/schemas/Decimal'
        side:
          type: string
          enum:
            - buy
            - sell
          description: The taker's side.
        createdAt:
          $ref: '#/components/schemas/Timestamp'
    Candle:
      type: object
      required:
        - openTime
        - open
        - high
        - low
        - close
        - volume
        - quoteVolume
        - lastTradeId
      properties:
        openTime:
          $ref: '#/components/schemas/Timestamp'
        open:
          $ref: '#/components/schemas/Decimal'
        high:
          $ref: '#/components/schemas/Decimal'
        low:
          $ref: '#/components/schemas/Decimal'
        close:
          $ref: '#/components/schemas/Decimal'
        volume:
          $ref: '#/components/schemas/Decimal'
        quoteVolume:
          $ref: '#/components/schemas/Decimal'
        lastTradeId:
          $ref: '#/components/schemas/SerialId'
    Asset:
      type: object
      required:
        - symbol
        - name
        - precision
        - rank
        - networks
      properties:
        symbol:
          $ref: '#/components/schemas/AssetSymbol'
        name:
          type: string
        precision:
          type: integer
        rank:
          type: integer
        networks:
          type: array
          description: Empty for a trade-only asset.
          items:
            $ref: '#/components/schemas/Network'
    Network:
      type: object
      required:
        - code
        - name
        - confirmationCount
        - blockTimeMs
        - usesMemo
        - decimals
        - minWithdraw
        - withdrawFee
        - depositEnabled
        - withdrawEnabled
      properties:
        code:
          type: string
        name:
          type: string
        confirmationCount:
          type: integer
        blockTimeMs:
          type: integer
        usesMemo:
          type: boolean
        decimals:
          type: integer
          description: Decimal places of the asset on this network.
        minWithdraw:
          $ref: '#/components/schemas/Decimal'
        withdrawFee:
          $ref: '#/components/schemas/Decimal'
        depositEnabled:
          type: boolean
        withdrawEnabled:
          type: boolean
    Market:
      type: object
      required:
        - symbol
        - base
        - quote
        - baseName
        - rank
        - kind
        - status
        - tickSize
        - stepSize
        - minNotional
        - basePrecision
        - quotePrecision
        - qtyDisplayPrecision
        - maxLeverage
        - maintMarginRate
        - maxPositionNotional
      properties:
        symbol:
          $ref: '#/components/schemas/MarketSymbol'
        base:
          $ref: '#/components/schemas/AssetSymbol'
        quote:
          $ref: '#/components/schemas/AssetSymbol'
        baseName:
          type: string
        rank:
          type: integer
        kind:
          type: string
          enum:
            - spot
            - futures
        status:
          type: string
          enum:
            - open
            - halted
        tickSize:
          $ref: '#/components/schemas/Decimal'
        stepSize:
          $ref: '#/components/schemas/Decimal'
        minNotional:
          $ref: '#/components/schemas/Decimal'
        basePrecision:
          type: integer
        quotePrecision:
          type: integer
        qtyDisplayPrecision:
          type: integer
        maxLeverage:
          type: integer
        maintMarginRate:
          $ref: '#/components/schemas/Decimal'
        maxPositionNotional:
          $ref: '#/components/schemas/NullableDecimal'
    Favourite:
      type: object
      required:
        - userId
        - symbol
      properties:
        userId:
          type: string
        symbol:
          $ref: '#/components/schemas/MarketSymbol'
    OrderSide:
      type: string
      enum:
        - buy
        - sell
    OrderType:
      type: string
      enum:
        - market
        - limit
    TimeInForce:
      description: Defaults to `gtc`. A market order is `ioc` unless it is `fok`.
      type: string
      enum:
        - gtc
        - ioc
        - fok
        - post_only
    Order:
      type: object
      description: >-
        For an order sized by `quoteQty`, `qty` equals `filledQty`.
        `lockedAmount` is what the order still locks.
      required:
        - id
        - clientOrderId
        - userId
        - symbol
        - kind
        - origin
        - side
        - type
        - timeInForce
        - price
        - protectionPrice
        - triggerPrice
        - triggerDirection
        - qty
        - quoteQty
        - leverage
        - tp
        - sl
        - positionId
        - status
        - cancelReason
        - filledQty
        - filledQuoteQty
        - averagePrice
        - fee
        - feeAsset
        - lockedAmount
        - lockedAsset
        - createdAt
        - triggeredAt
        - updatedAt
      properties:
        id:
          type: string
        clientOrderId:
          type: string
          nullable: true
        userId:
          type: string
        symbol:
          $ref: '#/components/schemas/MarketSymbol'
        kind:
          type: string
          enum:
            - spot
            - futures
        origin:
          type: string
          enum:
            - trader
            - take_profit
            - stop_loss
            - trailing_stop
            - liquidation
            - auto_deleveraging
        side:
          $ref: '#/components/schemas/OrderSide'
        type:
          $ref: '#/components/schemas/OrderType'
        timeInForce:
          $ref: '#/components/schemas/TimeInForce'
        price:
          $ref: '#/components/schemas/NullableDecimal'
        protectionPrice:
          $ref: '#/components/schemas/NullableDecimal'
        triggerPrice:
          $ref: '#/components/schemas/NullableDecimal'
        triggerDirection:
          type: string
          nullable: true
          enum:
            - rise
            - fall
            - null
        qty:
          $ref: '#/components/schemas/Decimal'
        quoteQty:
          $ref: '#/components/schemas/NullableDecimal'
        leverage:
          type: integer
          nullable: true
        tp:
          $ref: '#/components/schemas/NullableDecimal'
        sl:
          $ref: '#/components/schemas/NullableDecimal'
        positionId:
          description: >-
            The position that the order closes. Null for spot and opening
            orders.
          type: string
          nullable: true
        status:
          type: string
          enum:
            - pending
            - open
            - partially_filled
            - filled
            - cancelled
            - rejected
        cancelReason:
          description: Why the order is `cancelled` or `rejected`.
          type: string
          nullable: true
          enum:
            - requested
            - self_trade
            - no_liquidity
            - price_protection
            - immediate_or_cancel
            - fill_or_kill
            - post_only
            - match_limit
            - insufficient_balance
            - would_be_liquidated
            - no_mark_price
            - past_bankruptcy_price
            - position_closed
            - null
        filledQty:
          $ref: '#/components/schemas/Decimal'
        filledQuoteQty:
          $ref: '#/components/schemas/Decimal'
        averagePrice:
          $ref: '#/components/schemas/NullableDecimal'
        fee:
          $ref: '#/components/schemas/Decimal'
        feeAsset:
          $ref: '#/components/schemas/AssetSymbol'
        lockedAmount:
          $ref: '#/components/schemas/Decimal'
        lockedAsset:
          $ref: '#/components/schemas/AssetSymbol'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        triggeredAt:
          $ref: '#/components/schemas/NullableTimestamp'
        updatedAt:
          $ref: '#/components/schemas/Timestamp'
    Fill:
      type: object
      description: '`realisedPnl` is null unless the fill closes a position.'
      required:
        - id
        - orderId
        - symbol
        - kind
        - side
        - price
        - qty
        - quoteQty
        - fee
        - feeAsset
        - realisedPnl
        - isMaker
        - createdAt
      properties:
        id:
          type: string
        orderId:
          type: string
        symbol:
          $ref: '#/components/schemas/MarketSymbol'
        kind:
          type: string
          enum:
            - spot
            - futures
        side:
          $ref: '#/components/schemas/OrderSide'
        price:
          $ref: '#/components/schemas/Decimal'
        qty:
          $ref: '#/components/schemas/Decimal'
        quoteQty:
          $ref: '#/components/schemas/Decimal'
        fee:
          $ref: '#/components/schemas/Decimal'
        feeAsset:
          $ref: '#/components/schemas/AssetSymbol'
        realisedPnl:
          $ref: '#/components/schemas/NullableSignedDecimal'
        isMaker:
          type: boolean
        createdAt:
          $ref: '#/components/schemas/Timestamp'
    Portfolio:
      type: object
      required:
        - balances
        - positions
        - openingValue
        - depositedValue
        - withdrawnValue
      properties:
        balances:
          type: array
          items:
            $ref: '#/components/schemas/Balance'
        positions:
          type: array
          items:
            type: object
            required:
              - symbol
              - side
              - qty
              - entryValue
              - margin
            properties:
              symbol:
                $ref: '#/components/schemas/MarketSymbol'
              side:
                type: string
                enum:
                  - long
                  - short
              qty:
                $ref: '#/components/schemas/Decimal'
              entryValue:
                $ref: '#/components/schemas/Decimal'
              margin:
                $ref: '#/components/schemas/Decimal'
        openingValue:
          description: The value in USDT of the last snapshot at or before `since`, or 0.
          allOf:
            - $ref: '#/components/schemas/Decimal'
        depositedValue:
          description: >-
            The deposits after that snapshot, in USDT at the price of their
            time.
          allOf:
            - $ref: '#/components/schemas/Decimal'
        withdrawnValue:
          description: The withdrawals after that snapshot, valued in the same way.
          allOf:
            - $ref: '#/components/schemas/Decimal'
    PortfolioSnapshot:
      type: object
      required:
        - time
        - value
      properties:
        time:
          $ref: '#/components/schemas/Timestamp'
        value:
          $ref: '#/components/schemas/Decimal'
    BalanceLock:
      type: object
      required:
        - type
        - id
        - amount
        - createdAt
      properties:
        type:
          type: string
          enum:
            - order
            - position
            - transfer
        id:
          type: string
        amount:
          $ref: '#/components/schemas/Decimal'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        symbol:
          type: string
          nullable: true
        side:
          type: string
          nullable: true
        network:
          type: string
          nullable: true
    LedgerEntry:
      type: object
      required:
        - id
        - type
        - asset
        - amount
        - balanceAfter
        - createdAt
        - reference
      properties:
        id:
          $ref: '#/components/schemas/SerialId'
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
        asset:
          $ref: '#/components/schemas/AssetSymbol'
        amount:
          $ref: '#/components/schemas/SignedDecimal'
        balanceAfter:
          $ref: '#/components/schemas/Decimal'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        reference:
          type: object
          description: The order, position, transfer or conversion that caused the entry.
          nullable: true
          required:
            - type
            - id
          properties:
            type:
              type: string
              enum:
                - order
                - position
                - transfer
                - conversion
            id:
              type: string
            symbol:
              $ref: '#/components/schemas/MarketSymbol'
            side:
              type: string
              enum:
                - buy
                - sell
                - long
                - short
            network:
              type: string
            fromAsset:
              $ref: '#/components/schemas/AssetSymbol'
            toAsset:
              $ref: '#/components/schemas/AssetSymbol'
    SupportCategory:
      type: string
      enum:
        - account
        - deposit
        - withdrawal
        - trading
        - other
    SupportText:
      type: string
      maxLength: 4000
      pattern: ^[^\x00]*$
    SupportAttachments:
      type: array
      description: Upload ids. More than 3 are refused with `too_many_attachments`.
      maxItems: 20
      uniqueItems: true
      items:
        $ref: '#/components/schemas/Uuid'
    SupportReference:
      type: object
      nullable: true
      description: The order or transfer that the request is about.
      required:
        - type
        - id
      additionalProperties: false
      properties:
        type:
          type: string
          enum:
            - order
            - transfer
        id:
          $ref: '#/components/schemas/SerialId'
    SupportRequest:
      type: object
      required:
        - id
        - userId
        - category
        - subject
        - description
        - attachments
        - reference
        - status
        - channelId
        - unreadCount
        - lastMessageText
        - lastMessageAt
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/SerialId'
        userId:
          type: string
        category:
          $ref: '#/components/schemas/SupportCategory'
        subject:
          type: string
        description:
          type: string
        attachments:
          $ref: '#/components/schemas/SupportAttachments'
        reference:
          $ref: '#/components/schemas/SupportReference'
        status:
          type: string
          enum:
            - open
            - awaiting_user
            - resolved
        channelId:
          type: string
        unreadCount:
          type: integer
        lastMessageText:
          type: string
          description: The first 200 characters.
        lastMessageAt:
          $ref: '#/components/schemas/Timestamp'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
    SupportMessage:
      type: object
      required:
        - id
        - requestId
        - clientMessageId
        - sender
        - text
        - attachments
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/SerialId'
        requestId:
          $ref: '#/components/schemas/SerialId'
        clientMessageId:
          $ref: '#/components/schemas/Uuid'
        sender:
          type: string
          enum:
            - trader
            - agent
        text:
          type: string
        attachments:
          $ref: '#/components/schemas/SupportAttachments'
        createdAt:
          $ref: '#/components/schemas/Timestamp'
    Upload:
      type: object
      required:
        - id
        - width
        - height
        - sizeBytes
      properties:
        id:
          type: string
        width:
          type: integer
        height:
          type: integer
        sizeBytes:
          type: integer
    NetworkCode:
      type: string
      pattern: ^[A-Z0-9]{1,20}$
    RecentAddress:
      type: object
      required:
        - network
        - address
        - memo
        - lastUsedAt
      properties:
        network:
          $ref: '#/components/schemas/NetworkCode'
        address:
          type: string
        memo:
          type: string
          nullable: true
        lastUsedAt:
          $ref: '#/components/schemas/Timestamp'
    Transfer:
      type: object
      required:
        - id
        - userId
        - type
        - asset
        - network
        - address
        - memo
        - amount
        - fee
        - txHash
        - status
        - failureReason
        - confirmations
        - requiredConfirmations
        - isAwaitingReview
        - createdAt
        - sentAt
        - finishedAt
      properties:
        id:
          $ref: '#/components/schemas/SerialId'
        userId:
          type: string
        type:
          type: string
          enum:
            - deposit
            - withdrawal
        asset:
          $ref: '#/components/schemas/AssetSymbol'
        network:
          $ref: '#/components/schemas/NetworkCode'
        address:
          type: string
        memo:
          type: string
          nullable: true
        amount:
          $ref: '#/components/schemas/Decimal'
        fee:
          $ref: '#/components/schemas/Decimal'
        txHash:
          type: string
          nullable: true
        status:
          type: string
          enum:
            - pending
            - confirming
            - completed
            - failed
        failureReason:
          type: string
          nullable: true
          enum:
            - cancelled
            - rejected
            - refused_by_network
            - reorganized
            - null
        confirmations:
          type: integer
        requiredConfirmations:
          type: integer
        isAwaitingReview:
          type: boolean
        createdAt:
          $ref: '#/components/schemas/Timestamp'
        sentAt:
          $ref: '#/components/schemas/NullableTimestamp'
        finishedAt:
          $ref: '#/components/schemas/NullableTimestamp'
