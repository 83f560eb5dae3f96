paths:
  /deposit-address:
    get:
      operationId: getDepositAddress
      summary: Returns the trader's permanent deposit address on a network.
      description: 'Error codes: `network_unavailable`.'
      parameters:
        - {
            name: asset,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/AssetSymbol' },
          }
        - {
            name: network,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/NetworkCode' },
          }
      responses:
        '200':
          description: The address, and the tag on a network that shares one address.
          content:
            application/json:
              schema:
                type: object
                required: [address, memo]
                properties:
                  address: { type: string }
                  memo: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }
  /transfers:
    get:
      operationId: listTransfers
      summary: Lists the trader's deposits and withdrawals, newest first.
      tags: [Transfers]
      parameters:
        - { name: type, in: query, schema: { type: string, enum: [deposit, withdrawal] } }
        - name: status
          in: query
          description: '`unfinished` selects `pending` and `confirming` transfers.'
          schema: { type: string, enum: [unfinished] }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of transfers.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Transfer' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /transfers/{id}:
    get:
      operationId: getTransfer
      summary: Returns one of the trader's transfers.
      tags: [Transfers]
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/SerialId' } }
      responses:
        '200': { $ref: '#/components/responses/Transfer' }
        default: { $ref: '#/components/responses/Problem' }
  /addresses/parse:
    post:
      operationId: parseAddress
      summary: Validates an address or a payment URI and returns its parts.
      description: >-
        Error codes: `network_unavailable`, and `invalid_address`, whose `reason` is `malformed`,
        `wrong_network` (with `detectedNetworks`), `wrong_asset`, `unsupported_request`,
        `invalid_amount`, `invalid_memo` or `blocked`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [asset, network, addressOrUri]
              properties:
                asset: { $ref: '#/components/schemas/AssetSymbol' }
                network: { $ref: '#/components/schemas/NetworkCode' }
                addressOrUri: { type: string, maxLength: 2048 }
      responses:
        '200':
          description: The address in canonical form. Absent parts are null.
          content:
            application/json:
              schema:
                type: object
                required: [address, memo, amount]
                properties:
                  address: { type: string }
                  memo: { type: string, nullable: true }
                  amount: { $ref: '#/components/schemas/NullableDecimal' }
        default: { $ref: '#/components/responses/Problem' }
  /addresses/recent:
    get:
      operationId: listRecentAddresses
      summary: Lists up to 10 recipients of the trader's completed withdrawals on the networks of an asset.
      tags: [Transfers]
      parameters:
        - {
            name: asset,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/AssetSymbol' },
          }
      responses:
        '200':
          description: The recipients, most recently used first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/RecentAddress' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
  /withdrawal-intents:
    post:
      operationId: createWithdrawalIntent
      summary: Validates a withdrawal and e-mails the code that confirms it.
      description: >-
        Error codes: `kyc_required`, `account_frozen`, `device_rooted`, `withdrawal_hold` (with
        `holdUntil`), `network_unavailable`, `invalid_address`, `invalid_memo`, `too_many_decimals`,
        `below_min_withdraw`, `insufficient_balance`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [asset, network, address, amount, isDeviceRooted]
              properties:
                asset: { $ref: '#/components/schemas/AssetSymbol' }
                network: { $ref: '#/components/schemas/NetworkCode' }
                address: { type: string, maxLength: 200 }
                memo: { type: string, nullable: true, maxLength: 40 }
                amount: { $ref: '#/components/schemas/Decimal' }
                isDeviceRooted: { type: boolean }
      responses:
        '200':
          description: The intent. It locks no funds.
          content:
            application/json:
              schema:
                type: object
                required: [id, challenge, fee, expiresAt]
                properties:
                  id: { $ref: '#/components/schemas/Uuid' }
                  challenge:
                    { type: string, description: The payload that the biometric key signs. }
                  fee: { $ref: '#/components/schemas/Decimal' }
                  expiresAt: { $ref: '#/components/schemas/Timestamp' }
        default: { $ref: '#/components/responses/Problem' }
  /withdrawals:
    post:
      operationId: confirmWithdrawal
      summary: Confirms an intent with its code and either the PIN or a biometric signature.
      description: >-
        Locks the amount and the fee. A repeat returns the same transfer. Error codes:
        `invalid_code`, `invalid_pin`, `invalid_signature`, `withdrawal_intent_expired`,
        `withdrawal_hold`, `insufficient_balance`.
      tags: [Transfers, Balances]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [intentId, code]
              properties:
                intentId: { $ref: '#/components/schemas/Uuid' }
                code: { $ref: '#/components/schemas/EmailCode' }
                pin: { $ref: '#/components/schemas/Pin' }
                signature: { type: string, maxLength: 1024 }
      responses:
        '200': { $ref: '#/components/responses/Transfer' }
        default: { $ref: '#/components/responses/Problem' }
  /withdrawals/{id}:
    delete:
      operationId: cancelWithdrawal
      summary: Cancels a pending withdrawal and unlocks its amount and fee.
      description: 'Error codes: `withdrawal_not_cancellable`.'
      tags: [Transfers, Balances]
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/SerialId' } }
      responses:
        '200': { $ref: '#/components/responses/Transfer' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    Transfer:
      description: The transfer.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Transfer' }
  schemas:
    NetworkCode: { type: string, pattern: '^[A-Z0-9]{1,20}$' }
    RecentAddress:
      type: object
      required: [network, address, memo, lastUsedAt]
      properties:
        network: { $ref: '#/components/schemas/NetworkCode' }
        address: { type: string }
        memo: { type: string, nullable: true }
        lastUsedAt: { $ref: '#/components/schemas/Timestamp' }
    Transfer:
      type: object
      required:
        [
          id,
          userId,
          type,
          asset,
          network,
          address,
          memo,
          amount,
          fee,
          txHash,
          status,
          failureReason,
          confirmations,
          requiredConfirmations,
          isAwaitingReview,
          createdAt,
          sentAt,
          finishedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/SerialId' }
        userId: { type: string }
        type: { type: string, enum: [deposit, withdrawal] }
        asset: { $ref: '#/components/schemas/AssetSymbol' }
        network: { $ref: '#/components/schemas/NetworkCode' }
        address: { type: string }
        memo: { type: string, nullable: true }
        amount: { $ref: '#/components/schemas/Decimal' }
        fee: { $ref: '#/components/schemas/Decimal' }
        txHash: { type: string, nullable: true }
        status: { type: string, enum: [pending, confirming, completed, failed] }
        failureReason:
          type: string
          nullable: true
          enum: [cancelled, rejected, refused_by_network, reorganized, null]
        confirmations: { type: integer }
        requiredConfirmations: { type: integer }
        isAwaitingReview: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        sentAt: { $ref: '#/components/schemas/NullableTimestamp' }
        finishedAt: { $ref: '#/components/schemas/NullableTimestamp' }
