// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
export interface paths {
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the signed-in user. */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Sets the language of e-mails, or records an acceptance. */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * E-mails a sign-in code, whether or not the account exists.
         * @description Refuses with `invalid_email`, `code_resend_too_soon` or `rate_limited`.
         */
        post: operations["sendSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchanges a code for a session, and creates the account if it is new.
         * @description Refuses with `invalid_code`.
         */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Signs this device out. */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/pin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sets the first PIN, or changes it given `currentPin`.
         * @description A change holds withdrawals for 24 h, removes biometric keys and signs other devices out.
         */
        post: operations["setPin"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/pin/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Checks the PIN. Five consecutive failures lock it.
         * @description Refuses with `invalid_pin`, `pin_locked` or `pin_not_set`.
         */
        post: operations["verifyPin"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/pin-reset/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** E-mails a code with which this session can reset the PIN. */
        post: operations["sendPinResetCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/pin-reset/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Checks a reset code without using it up. */
        post: operations["verifyPinResetCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/pin-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replaces a forgotten or locked PIN, with the effects of a PIN change. */
        post: operations["resetPin"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/biometric-key": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Registers this device's biometric key.
         * @description Refuses with `invalid_pin`, `pin_locked` or `pin_not_set`.
         */
        put: operations["registerBiometricKey"];
        post?: never;
        /** Removes this device's biometric key. */
        delete: operations["deleteBiometricKey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the signed-in devices, this one first. */
        get: operations["listDevices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Signs a device out and closes its socket. */
        delete: operations["deleteDevice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/register-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Starts the registration of a passkey.
         * @description Refuses with `invalid_pin`, `pin_locked` or `pin_not_set`.
         */
        post: operations["createPasskeyRegistrationOptions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Finishes the registration of a passkey.
         * @description Refuses with `invalid_passkey`.
         */
        post: operations["registerPasskey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/assert-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a passkey sign-in. */
        post: operations["createPasskeyAssertionOptions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/assert": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchanges a passkey assertion for a session.
         * @description Refuses with `invalid_passkey`.
         */
        post: operations["assertPasskey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/passkeys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the trader's passkeys. */
        get: operations["listPasskeys"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/passkeys/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Removes a passkey. */
        delete: operations["deletePasskey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/convert/quote": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Quotes a conversion for 10 s, replacing the trader's previous quote.
         * @description Refusals: `same_asset`, `convert_unavailable` (with `asset`), `convert_amount_too_precise` (with `precision`), `convert_amount_too_small`, `convert_limit_exceeded` (with `maxFromAmount`), `insufficient_balance`, `kyc_required` and `account_frozen`.
         */
        post: operations["createQuote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/convert/execute": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Executes a quote at its quoted amounts. A repeat returns the same result.
         * @description Refusals: `quote_expired`, `convert_unavailable`, `insufficient_balance`, `kyc_required` and `account_frozen`.
         */
        post: operations["executeQuote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the trader's executed quotes, newest first. */
        get: operations["listConversions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns one executed quote. */
        get: operations["getConversion"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Schedules the purge of all personal data in 14 days, and signs every device out. */
        post: operations["requestDeletion"];
        /** Cancels a scheduled deletion. */
        delete: operations["cancelDeletion"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/forfeits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Gives up a whole balance that is too small to withdraw.
         * @description Refuses with `not_dust`, or with `balance_changed` unless `amount` is the whole balance.
         */
        post: operations["forfeitDust"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/positions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the trader's positions, newest first. */
        get: operations["listPositions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/positions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["SerialId"];
            };
            cookie?: never;
        };
        /** Returns one of the trader's positions. */
        get: operations["getPosition"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Sets the exits or the margin of an open position. Null clears an exit. */
        patch: operations["updatePosition"];
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Succeeds once the server can trade. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Succeeds while the process serves HTTP. Also the app's reachability probe. */
        get: operations["getLiveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/balances": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the trader's non-zero balances. */
        get: operations["listBalances"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tickers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the rolling 24 h statistics of every visible market. */
        get: operations["listTickers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sparklines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the hourly prices of the last 24 h. The result is cached for a minute. */
        get: operations["listSparklines"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/markets/{symbol}/book": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the top levels of a market's order book. */
        get: operations["getOrderBook"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/markets/{symbol}/trades": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists a market's trades. */
        get: operations["listTrades"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/markets/{symbol}/candles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists a market's candles. An interval without trades has no candle. */
        get: operations["listCandles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the assets with their networks. */
        get: operations["listAssets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/markets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the open and halted markets. */
        get: operations["listMarkets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/favourites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the trader's favourite markets. */
        get: operations["listFavourites"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/favourites/{symbol}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Adds a market to the trader's favourites. Idempotent. */
        put: operations["addFavourite"];
        post?: never;
        /** Removes a market from the trader's favourites. Idempotent. */
        delete: operations["removeFavourite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the trader's orders, newest first. */
        get: operations["listOrders"];
        put?: never;
        /** Places an order. A repeated `clientOrderId` returns the stored order. */
        post: operations["placeOrder"];
        /** Cancels the trader's open orders that match the filters. */
        delete: operations["cancelAllOrders"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orders/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["SerialId"];
            };
            cookie?: never;
        };
        /** Returns one of the trader's orders. */
        get: operations["getOrder"];
        put?: never;
        post?: never;
        /** Cancels an open order. A repeat returns the cancelled order. */
        delete: operations["cancelOrder"];
        options?: never;
        head?: never;
        /**
         * Changes an open order. If the change is refused, the order stays as it was.
         * @description `qty` is the new total, including the filled part. Only a reduction of `qty` keeps the order's time priority.
         */
        patch: operations["amendOrder"];
        trace?: never;
    };
    "/fills": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the trader's fills, newest first. */
        get: operations["listFills"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/portfolio": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the inputs of the total value and of its change, from one database snapshot. */
        get: operations["getPortfolio"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/portfolio/snapshots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the stored total values in a range, oldest first. */
        get: operations["listPortfolioSnapshots"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/balances/{asset}/locks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the 100 largest orders, positions and withdrawals that lock an asset. */
        get: operations["listBalanceLocks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ledger-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the trader's ledger entries, newest first. */
        get: operations["listLedgerEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ledger-entries/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns one ledger entry. */
        get: operations["getLedgerEntry"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/statements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * E-mails the trader a CSV statement of the entries from `from` until, but excluding, `to`.
         * @description Refusals: `invalid_period`, `statement_too_large` and `rate_limited`.
         */
        post: operations["sendStatement"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the trader's requests, by their latest message. */
        get: operations["listSupportRequests"];
        put?: never;
        /**
         * Opens a request. A repeated `clientRequestId` returns the same request.
         * @description Error codes: `empty_text`, `too_many_attachments`, `too_many_open_requests`.
         */
        post: operations["createSupportRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support-requests/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["SupportRequestId"];
            };
            cookie?: never;
        };
        /** Returns one request. */
        get: operations["getSupportRequest"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support-requests/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["SupportRequestId"];
            };
            cookie?: never;
        };
        /** Lists the messages of a request, newest first. */
        get: operations["listSupportMessages"];
        put?: never;
        /**
         * Adds a message and reopens the request. A repeated `clientMessageId` returns the same message.
         * @description Error codes: `empty_text`, `too_many_attachments`.
         */
        post: operations["sendSupportMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support-requests/{id}/read-mark": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["SupportRequestId"];
            };
            cookie?: never;
        };
        get?: never;
        /** Marks the replies up to `messageId` as read. The mark never moves back. */
        put: operations["markSupportRequestRead"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support-requests/{id}/resolution": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["SupportRequestId"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Marks a request as resolved. */
        post: operations["resolveSupportRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support-summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Counts the trader's unread replies. */
        get: operations["getSupportSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Stores one JPEG, PNG or WebP image of at most 10 MB, upright and without metadata.
         * @description Refuses with `payload_too_large`, `image_too_large` or `unsupported_image`. An upload that nothing refers to is deleted after 24 h.
         */
        post: operations["createUpload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/uploads/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns one of the trader's images. */
        get: operations["getUpload"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/verification": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Submits an identity for review, which sets `kycStatus` to `pending`.
         * @description Refuses with `underage`, `invalid_date_of_birth`, `upload_not_found` or `verification_already_submitted`.
         */
        post: operations["submitVerification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deposit-address": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Returns the trader's permanent deposit address on a network.
         * @description Error codes: `network_unavailable`.
         */
        get: operations["getDepositAddress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/transfers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the trader's deposits and withdrawals, newest first. */
        get: operations["listTransfers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/transfers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns one of the trader's transfers. */
        get: operations["getTransfer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/addresses/parse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Validates an address or a payment URI and returns its parts.
         * @description Error codes: `network_unavailable`, and `invalid_address`, whose `reason` is `malformed`, `wrong_network` (with `detectedNetworks`), `wrong_asset`, `unsupported_request`, `invalid_amount`, `invalid_memo` or `blocked`.
         */
        post: operations["parseAddress"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/addresses/recent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists up to 10 recipients of the trader's completed withdrawals on the networks of an asset. */
        get: operations["listRecentAddresses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/withdrawal-intents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Validates a withdrawal and e-mails the code that confirms it.
         * @description Error codes: `kyc_required`, `account_frozen`, `device_rooted`, `withdrawal_hold` (with `holdUntil`), `network_unavailable`, `invalid_address`, `invalid_memo`, `too_many_decimals`, `below_min_withdraw`, `insufficient_balance`.
         */
        post: operations["createWithdrawalIntent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/withdrawals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Confirms an intent with its code and either the PIN or a biometric signature.
         * @description Locks the amount and the fee. A repeat returns the same transfer. Error codes: `invalid_code`, `invalid_pin`, `invalid_signature`, `withdrawal_intent_expired`, `withdrawal_hold`, `insufficient_balance`.
         */
        post: operations["confirmWithdrawal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/withdrawals/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Cancels a pending withdrawal and unlocks its amount and fee.
         * @description Error codes: `withdrawal_not_cancellable`.
         */
        delete: operations["cancelWithdrawal"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description A non-negative decimal with at most 20 integer and 20 fraction digits. */
        Decimal: string;
        NullableDecimal: string | null;
        SignedDecimal: string;
        NullableSignedDecimal: string | null;
        /** Format: date-time */
        Timestamp: string;
        /** Format: date-time */
        NullableTimestamp: string | null;
        Uuid: string;
        SerialId: string;
        NextCursor: string | null;
        AssetSymbol: string;
        MarketSymbol: string;
        Problem: {
            type: string;
            title: string;
            status: number;
            code: string;
            detail: string;
        } & {
            [key: string]: unknown;
        };
        /** @enum {string} */
        Language: "en" | "es" | "pt-BR" | "tr" | "zh-Hans";
        User: {
            id: string;
            /** @description The WebAuthn user handle. */
            authId: string;
            email: string;
            language: components["schemas"]["Language"];
            createdAt: components["schemas"]["Timestamp"];
            /** @enum {string} */
            kycStatus: "none" | "pending" | "verified" | "rejected";
            kycRejectionReason: string | null;
            hasPin: boolean;
            /** @description The PIN must be reset after five failures. */
            isPinLocked: boolean;
            pinChangedAt: components["schemas"]["NullableTimestamp"];
            /** @description This session has a biometric key. */
            biometricEnabled: boolean;
            termsAcceptedAt: components["schemas"]["NullableTimestamp"];
            leverageRiskAcceptedAt: components["schemas"]["NullableTimestamp"];
            withdrawalHoldUntil: components["schemas"]["NullableTimestamp"];
            frozenAt: components["schemas"]["NullableTimestamp"];
            deletionRequestedAt: components["schemas"]["NullableTimestamp"];
        };
        Pin: string;
        /** @description Six digits. Separators are ignored. */
        EmailCode: string;
        DeviceDescription: {
            name?: string;
            platform?: string;
        };
        Device: {
            id: string;
            name: string | null;
            platform: string | null;
            createdAt: components["schemas"]["Timestamp"];
            lastActiveAt: components["schemas"]["Timestamp"];
            isCurrent: boolean;
        };
        WebAuthnOptions: {
            challenge: string;
        } & {
            [key: string]: unknown;
        };
        /** @description RegistrationResponseJSON or AuthenticationResponseJSON. */
        WebAuthnCredential: {
            id: string;
            response: {
                [key: string]: unknown;
            };
        } & {
            [key: string]: unknown;
        };
        Passkey: {
            id: string;
            credentialId: string;
            /** @description The device that registered it. */
            deviceName: string | null;
            createdAt: components["schemas"]["Timestamp"];
            lastUsedAt: components["schemas"]["NullableTimestamp"];
        };
        ConvertQuote: {
            id: components["schemas"]["Uuid"];
            fromAsset: components["schemas"]["AssetSymbol"];
            toAsset: components["schemas"]["AssetSymbol"];
            fromAmount: components["schemas"]["Decimal"];
            toAmount: components["schemas"]["Decimal"];
            /** @description Units of `toAsset` per unit of `fromAsset`. */
            rate: components["schemas"]["Decimal"];
            /** @description The rate at the pools' mid prices when the quote was made. */
            marketRate: components["schemas"]["Decimal"];
            fee: components["schemas"]["Decimal"];
            /** @enum {string} */
            status: "quoted" | "executed" | "expired";
            expiresAt: components["schemas"]["Timestamp"];
            expiresInMs: number;
            executedAt: components["schemas"]["NullableTimestamp"];
        };
        DeletionBlocker: {
            /** @enum {string} */
            type: "balance" | "position" | "order" | "transfer";
            asset: components["schemas"]["AssetSymbol"];
            amount?: components["schemas"]["Decimal"];
            symbol?: components["schemas"]["MarketSymbol"];
            /** @enum {string} */
            side?: "long" | "short";
            /** @description The id of the position or transfer. */
            id?: string;
            /**
             * @description How a balance can be cleared.
             * @enum {string}
             */
            resolution?: "withdraw" | "convert" | "forfeit";
        };
        /** @description `qty`, `entryValue` and `margin` are zero once the position has ended. `closedQty` is the total closed so far, at the average `exitPrice`; `deleveragedQty` is its auto-deleveraged part. `realisedPnl` excludes `fee` and `funding`; positive `funding` was received. `marginCallAt` is set when the margin ratio passes 80%, and cleared when it is back under 70%. */
        Position: {
            id: string;
            userId: string;
            symbol: components["schemas"]["MarketSymbol"];
            /** @enum {string} */
            side: "long" | "short";
            /** @enum {string} */
            status: "open" | "closed" | "liquidated";
            leverage: number;
            qty: components["schemas"]["Decimal"];
            entryValue: components["schemas"]["Decimal"];
            entryPrice: components["schemas"]["Decimal"];
            margin: components["schemas"]["Decimal"];
            liqPrice: components["schemas"]["Decimal"];
            bankruptcyPrice: components["schemas"]["Decimal"];
            tp: components["schemas"]["NullableDecimal"];
            sl: components["schemas"]["NullableDecimal"];
            trailingStopPct: components["schemas"]["NullableDecimal"];
            trailingStopPrice: components["schemas"]["NullableDecimal"];
            closedQty: components["schemas"]["Decimal"];
            exitPrice: components["schemas"]["NullableDecimal"];
            deleveragedQty: components["schemas"]["Decimal"];
            realisedPnl: components["schemas"]["SignedDecimal"];
            fee: components["schemas"]["Decimal"];
            funding: components["schemas"]["SignedDecimal"];
            /**
             * @description The origin of the order that ended the position.
             * @enum {string|null}
             */
            closeReason: "trader" | "take_profit" | "stop_loss" | "trailing_stop" | "liquidation" | "auto_deleveraging" | null;
            liquidationMarkPrice: components["schemas"]["NullableDecimal"];
            marginCallAt: components["schemas"]["NullableTimestamp"];
            createdAt: components["schemas"]["Timestamp"];
            updatedAt: components["schemas"]["Timestamp"];
            closedAt: components["schemas"]["NullableTimestamp"];
        };
        Balance: {
            userId: string;
            asset: components["schemas"]["AssetSymbol"];
            available: components["schemas"]["Decimal"];
            locked: components["schemas"]["Decimal"];
        };
        /** @description Prices are null until the first trade. Only a futures ticker has the mark, index, funding and position limit fields. */
        Ticker: {
            symbol: components["schemas"]["MarketSymbol"];
            lastPrice: components["schemas"]["NullableDecimal"];
            openPrice: components["schemas"]["NullableDecimal"];
            highPrice: components["schemas"]["NullableDecimal"];
            lowPrice: components["schemas"]["NullableDecimal"];
            changePct: components["schemas"]["NullableSignedDecimal"];
            volume: components["schemas"]["Decimal"];
            quoteVolume: components["schemas"]["Decimal"];
            markPrice?: components["schemas"]["NullableDecimal"];
            indexPrice?: components["schemas"]["NullableDecimal"];
            fundingRate?: components["schemas"]["NullableSignedDecimal"];
            nextFundingAt?: components["schemas"]["NullableTimestamp"];
            maxPositionNotional?: components["schemas"]["NullableDecimal"];
            updatedAt: components["schemas"]["Timestamp"];
        };
        Sparkline: {
            symbol: components["schemas"]["MarketSymbol"];
            /** @description Oldest first. */
            prices: components["schemas"]["Decimal"][];
        };
        /** @description The price and the quantity. */
        BookLevel: components["schemas"]["Decimal"][];
        OrderBook: {
            bids: components["schemas"]["BookLevel"][];
            asks: components["schemas"]["BookLevel"][];
        };
        Trade: {
            id: components["schemas"]["SerialId"];
            symbol: components["schemas"]["MarketSymbol"];
            price: components["schemas"]["Decimal"];
            qty: components["schemas"]["Decimal"];
            /**
             * @description The taker's side.
             * @enum {string}
             */
            side: "buy" | "sell";
            createdAt: components["schemas"]["Timestamp"];
        };
        Candle: {
            openTime: components["schemas"]["Timestamp"];
            open: components["schemas"]["Decimal"];
            high: components["schemas"]["Decimal"];
            low: components["schemas"]["Decimal"];
            close: components["schemas"]["Decimal"];
            volume: components["schemas"]["Decimal"];
            quoteVolume: components["schemas"]["Decimal"];
            lastTradeId: components["schemas"]["SerialId"];
        };
        Asset: {
            symbol: components["schemas"]["AssetSymbol"];
            name: string;
            precision: number;
            rank: number;
            /** @description Empty for a trade-only asset. */
            networks: components["schemas"]["Network"][];
        };
        Network: {
            code: string;
            name: string;
            confirmationCount: number;
            blockTimeMs: number;
            usesMemo: boolean;
            /** @description Decimal places of the asset on this network. */
            decimals: number;
            minWithdraw: components["schemas"]["Decimal"];
            withdrawFee: components["schemas"]["Decimal"];
            depositEnabled: boolean;
            withdrawEnabled: boolean;
        };
        Market: {
            symbol: components["schemas"]["MarketSymbol"];
            base: components["schemas"]["AssetSymbol"];
            quote: components["schemas"]["AssetSymbol"];
            baseName: string;
            rank: number;
            /** @enum {string} */
            kind: "spot" | "futures";
            /** @enum {string} */
            status: "open" | "halted";
            tickSize: components["schemas"]["Decimal"];
            stepSize: components["schemas"]["Decimal"];
            minNotional: components["schemas"]["Decimal"];
            basePrecision: number;
            quotePrecision: number;
            qtyDisplayPrecision: number;
            maxLeverage: number;
            maintMarginRate: components["schemas"]["Decimal"];
            maxPositionNotional: components["schemas"]["NullableDecimal"];
        };
        Favourite: {
            userId: string;
            symbol: components["schemas"]["MarketSymbol"];
        };
        /** @enum {string} */
        OrderSide: "buy" | "sell";
        /** @enum {string} */
        OrderType: "market" | "limit";
        /**
         * @description Defaults to `gtc`. A market order is `ioc` unless it is `fok`.
         * @enum {string}
         */
        TimeInForce: "gtc" | "ioc" | "fok" | "post_only";
        /** @description For an order sized by `quoteQty`, `qty` equals `filledQty`. `lockedAmount` is what the order still locks. */
        Order: {
            id: string;
            clientOrderId: string | null;
            userId: string;
            symbol: components["schemas"]["MarketSymbol"];
            /** @enum {string} */
            kind: "spot" | "futures";
            /** @enum {string} */
            origin: "trader" | "take_profit" | "stop_loss" | "trailing_stop" | "liquidation" | "auto_deleveraging";
            side: components["schemas"]["OrderSide"];
            type: components["schemas"]["OrderType"];
            timeInForce: components["schemas"]["TimeInForce"];
            price: components["schemas"]["NullableDecimal"];
            protectionPrice: components["schemas"]["NullableDecimal"];
            triggerPrice: components["schemas"]["NullableDecimal"];
            /** @enum {string|null} */
            triggerDirection: "rise" | "fall" | null;
            qty: components["schemas"]["Decimal"];
            quoteQty: components["schemas"]["NullableDecimal"];
            leverage: number | null;
            tp: components["schemas"]["NullableDecimal"];
            sl: components["schemas"]["NullableDecimal"];
            /** @description The position that the order closes. Null for spot and opening orders. */
            positionId: string | null;
            /** @enum {string} */
            status: "pending" | "open" | "partially_filled" | "filled" | "cancelled" | "rejected";
            /**
             * @description Why the order is `cancelled` or `rejected`.
             * @enum {string|null}
             */
            cancelReason: "requested" | "self_trade" | "no_liquidity" | "price_protection" | "immediate_or_cancel" | "fill_or_kill" | "post_only" | "match_limit" | "insufficient_balance" | "would_be_liquidated" | "no_mark_price" | "past_bankruptcy_price" | "position_closed" | null;
            filledQty: components["schemas"]["Decimal"];
            filledQuoteQty: components["schemas"]["Decimal"];
            averagePrice: components["schemas"]["NullableDecimal"];
            fee: components["schemas"]["Decimal"];
            feeAsset: components["schemas"]["AssetSymbol"];
            lockedAmount: components["schemas"]["Decimal"];
            lockedAsset: components["schemas"]["AssetSymbol"];
            createdAt: components["schemas"]["Timestamp"];
            triggeredAt: components["schemas"]["NullableTimestamp"];
            updatedAt: components["schemas"]["Timestamp"];
        };
        /** @description `realisedPnl` is null unless the fill closes a position. */
        Fill: {
            id: string;
            orderId: string;
            symbol: components["schemas"]["MarketSymbol"];
            /** @enum {string} */
            kind: "spot" | "futures";
            side: components["schemas"]["OrderSide"];
            price: components["schemas"]["Decimal"];
            qty: components["schemas"]["Decimal"];
            quoteQty: components["schemas"]["Decimal"];
            fee: components["schemas"]["Decimal"];
            feeAsset: components["schemas"]["AssetSymbol"];
            realisedPnl: components["schemas"]["NullableSignedDecimal"];
            isMaker: boolean;
            createdAt: components["schemas"]["Timestamp"];
        };
        Portfolio: {
            balances: components["schemas"]["Balance"][];
            positions: {
                symbol: components["schemas"]["MarketSymbol"];
                /** @enum {string} */
                side: "long" | "short";
                qty: components["schemas"]["Decimal"];
                entryValue: components["schemas"]["Decimal"];
                margin: components["schemas"]["Decimal"];
            }[];
            /** @description The value in USDT of the last snapshot at or before `since`, or 0. */
            openingValue: components["schemas"]["Decimal"];
            /** @description The deposits after that snapshot, in USDT at the price of their time. */
            depositedValue: components["schemas"]["Decimal"];
            /** @description The withdrawals after that snapshot, valued in the same way. */
            withdrawnValue: components["schemas"]["Decimal"];
        };
        PortfolioSnapshot: {
            time: components["schemas"]["Timestamp"];
            value: components["schemas"]["Decimal"];
        };
        BalanceLock: {
            /** @enum {string} */
            type: "order" | "position" | "transfer";
            id: string;
            amount: components["schemas"]["Decimal"];
            createdAt: components["schemas"]["Timestamp"];
            symbol?: string | null;
            side?: string | null;
            network?: string | null;
        };
        LedgerEntry: {
            id: components["schemas"]["SerialId"];
            /** @enum {string} */
            type: "deposit" | "withdrawal" | "withdrawal_fee" | "trade" | "trade_fee" | "conversion" | "futures_fee" | "realised_pnl" | "funding" | "liquidation" | "forfeit";
            asset: components["schemas"]["AssetSymbol"];
            amount: components["schemas"]["SignedDecimal"];
            balanceAfter: components["schemas"]["Decimal"];
            createdAt: components["schemas"]["Timestamp"];
            /** @description The order, position, transfer or conversion that caused the entry. */
            reference: {
                /** @enum {string} */
                type: "order" | "position" | "transfer" | "conversion";
                id: string;
                symbol?: components["schemas"]["MarketSymbol"];
                /** @enum {string} */
                side?: "buy" | "sell" | "long" | "short";
                network?: string;
                fromAsset?: components["schemas"]["AssetSymbol"];
                toAsset?: components["schemas"]["AssetSymbol"];
            } | null;
        };
        /** @enum {string} */
        SupportCategory: "account" | "deposit" | "withdrawal" | "trading" | "other";
        SupportText: string;
        /** @description Upload ids. More than 3 are refused with `too_many_attachments`. */
        SupportAttachments: components["schemas"]["Uuid"][];
        /** @description The order or transfer that the request is about. */
        SupportReference: {
            /** @enum {string} */
            type: "order" | "transfer";
            id: components["schemas"]["SerialId"];
        } | null;
        SupportRequest: {
            id: components["schemas"]["SerialId"];
            userId: string;
            category: components["schemas"]["SupportCategory"];
            subject: string;
            description: string;
            attachments: components["schemas"]["SupportAttachments"];
            reference: components["schemas"]["SupportReference"];
            /** @enum {string} */
            status: "open" | "awaiting_user" | "resolved";
            channelId: string;
            unreadCount: number;
            /** @description The first 200 characters. */
            lastMessageText: string;
            lastMessageAt: components["schemas"]["Timestamp"];
            createdAt: components["schemas"]["Timestamp"];
        };
        SupportMessage: {
            id: components["schemas"]["SerialId"];
            requestId: components["schemas"]["SerialId"];
            clientMessageId: components["schemas"]["Uuid"];
            /** @enum {string} */
            sender: "trader" | "agent";
            text: string;
            attachments: components["schemas"]["SupportAttachments"];
            createdAt: components["schemas"]["Timestamp"];
        };
        Upload: {
            id: string;
            width: number;
            height: number;
            sizeBytes: number;
        };
        NetworkCode: string;
        RecentAddress: {
            network: components["schemas"]["NetworkCode"];
            address: string;
            memo: string | null;
            lastUsedAt: components["schemas"]["Timestamp"];
        };
        Transfer: {
            id: components["schemas"]["SerialId"];
            userId: string;
            /** @enum {string} */
            type: "deposit" | "withdrawal";
            asset: components["schemas"]["AssetSymbol"];
            network: components["schemas"]["NetworkCode"];
            address: string;
            memo: string | null;
            amount: components["schemas"]["Decimal"];
            fee: components["schemas"]["Decimal"];
            txHash: string | null;
            /** @enum {string} */
            status: "pending" | "confirming" | "completed" | "failed";
            /** @enum {string|null} */
            failureReason: "cancelled" | "rejected" | "refused_by_network" | "reorganized" | null;
            confirmations: number;
            requiredConfirmations: number;
            isAwaitingReview: boolean;
            createdAt: components["schemas"]["Timestamp"];
            sentAt: components["schemas"]["NullableTimestamp"];
            finishedAt: components["schemas"]["NullableTimestamp"];
        };
    };
    responses: {
        /** @description The request was refused or failed. */
        Problem: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description The signed-in user. */
        User: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["User"];
            };
        };
        /** @description The new session. */
        SignIn: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": {
                    token: string;
                    isNewUser: boolean;
                    user: components["schemas"]["User"];
                };
            };
        };
        /** @description The quote. */
        ConvertQuote: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ConvertQuote"];
            };
        };
        /** @description The position after the request. */
        Position: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Position"];
            };
        };
        /** @description The order after the request. */
        Order: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Order"];
            };
        };
        /** @description The request. */
        SupportRequest: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["SupportRequest"];
            };
        };
        /** @description The transfer. */
        Transfer: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Transfer"];
            };
        };
    };
    parameters: {
        /** @description The `nextCursor` of the previous page. */
        Cursor: components["schemas"]["SerialId"];
        Limit: number;
        MarketSymbolPath: components["schemas"]["MarketSymbol"];
        KindFilter: "spot" | "futures";
        SymbolFilter: components["schemas"]["MarketSymbol"];
        SupportRequestId: components["schemas"]["SerialId"];
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    language?: components["schemas"]["Language"];
                    /** @enum {boolean} */
                    hasAcceptedTerms?: true;
                    /** @enum {boolean} */
                    hasAcceptedLeverageRisk?: true;
                };
            };
        };
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    sendSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    language?: components["schemas"]["Language"];
                };
            };
        };
        responses: {
            /** @description The code is queued. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    code: components["schemas"]["EmailCode"];
                    device?: components["schemas"]["DeviceDescription"];
                    language?: components["schemas"]["Language"];
                };
            };
        };
        responses: {
            200: components["responses"]["SignIn"];
            default: components["responses"]["Problem"];
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    setPin: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    pin: components["schemas"]["Pin"];
                    currentPin?: components["schemas"]["Pin"];
                };
            };
        };
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    verifyPin: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    pin: components["schemas"]["Pin"];
                };
            };
        };
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    sendPinResetCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The code is queued. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    verifyPinResetCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    code: components["schemas"]["EmailCode"];
                };
            };
        };
        responses: {
            /** @description The code is right. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    resetPin: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    code: components["schemas"]["EmailCode"];
                    pin: components["schemas"]["Pin"];
                };
            };
        };
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    registerBiometricKey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    pin: components["schemas"]["Pin"];
                    /** @description An RSA-2048 key as base64 DER SPKI. */
                    publicKey: string;
                };
            };
        };
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    deleteBiometricKey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    listDevices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every active session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Device"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    createPasskeyRegistrationOptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    pin: components["schemas"]["Pin"];
                };
            };
        };
        responses: {
            /** @description PublicKeyCredentialCreationOptionsJSON. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WebAuthnOptions"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    registerPasskey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    credential: components["schemas"]["WebAuthnCredential"];
                };
            };
        };
        responses: {
            /** @description The new passkey. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Passkey"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createPasskeyAssertionOptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description PublicKeyCredentialRequestOptionsJSON. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WebAuthnOptions"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    assertPasskey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    credential: components["schemas"]["WebAuthnCredential"];
                    device?: components["schemas"]["DeviceDescription"];
                };
            };
        };
        responses: {
            200: components["responses"]["SignIn"];
            default: components["responses"]["Problem"];
        };
    };
    listPasskeys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every passkey, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Passkey"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deletePasskey: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The passkey is removed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    createQuote: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    fromAsset: components["schemas"]["AssetSymbol"];
                    toAsset: components["schemas"]["AssetSymbol"];
                    fromAmount: components["schemas"]["Decimal"];
                };
            };
        };
        responses: {
            200: components["responses"]["ConvertQuote"];
            default: components["responses"]["Problem"];
        };
    };
    executeQuote: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    quoteId: components["schemas"]["Uuid"];
                };
            };
        };
        responses: {
            200: components["responses"]["ConvertQuote"];
            default: components["responses"]["Problem"];
        };
    };
    listConversions: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of executed quotes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ConvertQuote"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getConversion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["ConvertQuote"];
            default: components["responses"]["Problem"];
        };
    };
    requestDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The deletion is scheduled. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The code is `deletion_blocked`. */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"] & {
                        blockers: components["schemas"]["DeletionBlocker"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    cancelDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    forfeitDust: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    asset: components["schemas"]["AssetSymbol"];
                    amount: components["schemas"]["Decimal"];
                };
            };
        };
        responses: {
            /** @description The balance is zero. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listPositions: {
        parameters: {
            query?: {
                /** @description `closed` includes `liquidated`. */
                status?: "open" | "closed" | "liquidated";
                symbol?: components["parameters"]["SymbolFilter"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of positions. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Position"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getPosition: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["SerialId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Position"];
            default: components["responses"]["Problem"];
        };
    };
    updatePosition: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["SerialId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    tp?: components["schemas"]["NullableDecimal"];
                    sl?: components["schemas"]["NullableDecimal"];
                    trailingStopPct?: components["schemas"]["NullableDecimal"];
                    targetMargin?: string;
                };
            };
        };
        responses: {
            200: components["responses"]["Position"];
            default: components["responses"]["Problem"];
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server is ready. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getLiveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The process is alive. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listBalances: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every non-zero balance. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Balance"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listTickers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One ticker per market. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Ticker"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listSparklines: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One sparkline per market that traded in the last 24 h. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Sparkline"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getOrderBook: {
        parameters: {
            query?: {
                /** @description Levels per side. */
                depth?: number;
            };
            header?: never;
            path: {
                symbol: components["parameters"]["MarketSymbolPath"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The levels of each side, best first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrderBook"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listTrades: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                symbol: components["parameters"]["MarketSymbolPath"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of trades, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Trade"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listCandles: {
        parameters: {
            query: {
                /** @description Intervals are aligned to UTC, and a week starts on Monday. */
                interval: "1m" | "5m" | "15m" | "1h" | "4h" | "1d" | "1w";
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                symbol: components["parameters"]["MarketSymbolPath"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of candles, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Candle"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listAssets: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every asset, by rank. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Asset"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listMarkets: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every visible market, by the rank of its base asset. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Market"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listFavourites: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every favourite. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Favourite"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    addFavourite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                symbol: components["parameters"]["MarketSymbolPath"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The market is a favourite. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    removeFavourite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                symbol: components["parameters"]["MarketSymbolPath"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The market is not a favourite. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listOrders: {
        parameters: {
            query?: {
                /** @description `open` includes `pending` and `partially_filled`. */
                status?: "open" | "closed";
                kind?: components["parameters"]["KindFilter"];
                symbol?: components["parameters"]["SymbolFilter"];
                /** @description Selects the orders that close this position. */
                positionId?: components["schemas"]["SerialId"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of orders. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Order"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    placeOrder: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    clientOrderId: components["schemas"]["Uuid"];
                    symbol: components["schemas"]["MarketSymbol"];
                    side: components["schemas"]["OrderSide"];
                    type: components["schemas"]["OrderType"];
                    timeInForce?: components["schemas"]["TimeInForce"];
                    qty?: components["schemas"]["Decimal"];
                    quoteQty?: components["schemas"]["Decimal"];
                    price?: components["schemas"]["NullableDecimal"];
                    protectionPrice?: components["schemas"]["NullableDecimal"];
                    triggerPrice?: components["schemas"]["NullableDecimal"];
                    /**
                     * @description The move that fires the trigger. By default, from the current price toward it.
                     * @enum {string}
                     */
                    triggerDirection?: "rise" | "fall";
                    /** @description Required to open a futures position. */
                    leverage?: number;
                    tp?: components["schemas"]["NullableDecimal"];
                    sl?: components["schemas"]["NullableDecimal"];
                    positionId?: components["schemas"]["SerialId"];
                };
            };
        };
        responses: {
            200: components["responses"]["Order"];
            default: components["responses"]["Problem"];
        };
    };
    cancelAllOrders: {
        parameters: {
            query?: {
                kind?: components["parameters"]["KindFilter"];
                symbol?: components["parameters"]["SymbolFilter"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The orders are cancelled. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        cancelledCount: number;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["SerialId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Order"];
            default: components["responses"]["Problem"];
        };
    };
    cancelOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["SerialId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Order"];
            default: components["responses"]["Problem"];
        };
    };
    amendOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["SerialId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    price?: components["schemas"]["Decimal"];
                    qty?: components["schemas"]["Decimal"];
                    quoteQty?: components["schemas"]["Decimal"];
                    triggerPrice?: components["schemas"]["Decimal"];
                    /**
                     * @description The move that reaches a changed `triggerPrice`. Inferred if omitted.
                     * @enum {string}
                     */
                    triggerDirection?: "rise" | "fall";
                };
            };
        };
        responses: {
            200: components["responses"]["Order"];
            default: components["responses"]["Problem"];
        };
    };
    listFills: {
        parameters: {
            query?: {
                orderId?: components["schemas"]["SerialId"];
                kind?: components["parameters"]["KindFilter"];
                symbol?: components["parameters"]["SymbolFilter"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of fills. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Fill"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getPortfolio: {
        parameters: {
            query: {
                /** @description The start of the change's period, such as the trader's local midnight. */
                since: components["schemas"]["Timestamp"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The trader's holdings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Portfolio"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listPortfolioSnapshots: {
        parameters: {
            query: {
                range: "1d" | "1w" | "1M" | "1y";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every snapshot at the range's resolution. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PortfolioSnapshot"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listBalanceLocks: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                asset: components["schemas"]["AssetSymbol"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The locks, largest first. `unlistedAmount` is the sum of the remaining ones. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["BalanceLock"][];
                        nextCursor: components["schemas"]["NextCursor"];
                        unlistedAmount: components["schemas"]["Decimal"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listLedgerEntries: {
        parameters: {
            query?: {
                asset?: components["schemas"]["AssetSymbol"];
                category?: "deposit" | "withdrawal" | "trade" | "conversion" | "futures" | "funding" | "fee" | "other";
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of entries. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["LedgerEntry"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getLedgerEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["SerialId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The entry. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LedgerEntry"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    sendStatement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    from: components["schemas"]["Timestamp"];
                    to: components["schemas"]["Timestamp"];
                };
            };
        };
        responses: {
            /** @description The e-mail is queued. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        entryCount: number;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listSupportRequests: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of requests. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["SupportRequest"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createSupportRequest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    clientRequestId?: components["schemas"]["Uuid"];
                    category: components["schemas"]["SupportCategory"];
                    subject: string;
                    description: components["schemas"]["SupportText"];
                    attachments?: components["schemas"]["SupportAttachments"];
                    reference?: components["schemas"]["SupportReference"];
                };
            };
        };
        responses: {
            200: components["responses"]["SupportRequest"];
            default: components["responses"]["Problem"];
        };
    };
    getSupportRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["SupportRequestId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["SupportRequest"];
            default: components["responses"]["Problem"];
        };
    };
    listSupportMessages: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["SupportRequestId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of messages. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["SupportMessage"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    sendSupportMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["SupportRequestId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    clientMessageId: components["schemas"]["Uuid"];
                    text: components["schemas"]["SupportText"];
                    attachments?: components["schemas"]["SupportAttachments"];
                };
            };
        };
        responses: {
            /** @description The stored message. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SupportMessage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    markSupportRequestRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["SupportRequestId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    messageId: components["schemas"]["SerialId"];
                };
            };
        };
        responses: {
            200: components["responses"]["SupportRequest"];
            default: components["responses"]["Problem"];
        };
    };
    resolveSupportRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["SupportRequestId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["SupportRequest"];
            default: components["responses"]["Problem"];
        };
    };
    getSupportSummary: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The total over all requests. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        unreadCount: number;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createUpload: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description The stored image. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Upload"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getUpload: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The image. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    submitVerification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    legalName: string;
                    dateOfBirth: string;
                    /** @description ISO 3166-1 alpha-2. */
                    country: string;
                    documentUploadId: components["schemas"]["Uuid"];
                    selfieUploadId: components["schemas"]["Uuid"];
                };
            };
        };
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    getDepositAddress: {
        parameters: {
            query: {
                asset: components["schemas"]["AssetSymbol"];
                network: components["schemas"]["NetworkCode"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The address, and the tag on a network that shares one address. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        address: string;
                        memo: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listTransfers: {
        parameters: {
            query?: {
                type?: "deposit" | "withdrawal";
                /** @description `unfinished` selects `pending` and `confirming` transfers. */
                status?: "unfinished";
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of transfers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Transfer"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getTransfer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["SerialId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Transfer"];
            default: components["responses"]["Problem"];
        };
    };
    parseAddress: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    asset: components["schemas"]["AssetSymbol"];
                    network: components["schemas"]["NetworkCode"];
                    addressOrUri: string;
                };
            };
        };
        responses: {
            /** @description The address in canonical form. Absent parts are null. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        address: string;
                        memo: string | null;
                        amount: components["schemas"]["NullableDecimal"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listRecentAddresses: {
        parameters: {
            query: {
                asset: components["schemas"]["AssetSymbol"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The recipients, most recently used first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["RecentAddress"][];
                        nextCursor: components["schemas"]["NextCursor"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createWithdrawalIntent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    asset: components["schemas"]["AssetSymbol"];
                    network: components["schemas"]["NetworkCode"];
                    address: string;
                    memo?: string | null;
                    amount: components["schemas"]["Decimal"];
                    isDeviceRooted: boolean;
                };
            };
        };
        responses: {
            /** @description The intent. It locks no funds. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: components["schemas"]["Uuid"];
                        /** @description The payload that the biometric key signs. */
                        challenge: string;
                        fee: components["schemas"]["Decimal"];
                        expiresAt: components["schemas"]["Timestamp"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    confirmWithdrawal: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    intentId: components["schemas"]["Uuid"];
                    code: components["schemas"]["EmailCode"];
                    pin?: components["schemas"]["Pin"];
                    signature?: string;
                };
            };
        };
        responses: {
            200: components["responses"]["Transfer"];
            default: components["responses"]["Problem"];
        };
    };
    cancelWithdrawal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["SerialId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Transfer"];
            default: components["responses"]["Problem"];
        };
    };
}
