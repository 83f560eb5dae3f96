/**
 * The adapter for one network's node; `chainGateways` maps network codes to gateways. A gateway
 * stores nothing: the wallet feature owns cursors, finality and signed transactions. Amounts are
 * decimal strings in whole coins.
 *
 * @typedef {object} ChainGateway
 * @property {number} pollIntervalMs
 * @property {number} [stallTimeoutMs] How long the tip can stay unchanged before an alert is raised.
 * @property {string} [addressGroup] Gateways of one group derive the same address from an `addressIndex`.
 * @property {AddressOptions} [addressOptions] Differences from the network's mainnet.
 * @property {boolean} [listsUnminedPayments] True if `listPayments` can change without a new block.
 * @property {(asset: string) => boolean} supportsAsset
 * @property {(issuedAddress: { address: string, addressIndex: number } | null) => Promise<void>} [verifyNode]
 *   Throws `ChainConfigError` if the node contradicts the settings, or the keys do not own `issuedAddress`,
 *   and `ChainNodeError` while the node is synchronizing.
 * @property {(addressIndex: number) => Promise<{ address: string, memo: string | null }>} createDepositAddress
 * @property {() => Promise<number>} getTipHeight
 * @property {(height: number) => Promise<string>} getBlockHash
 * @property {(range: { fromHeight: number, toHeight: number }) => Promise<Payment[]>} listPayments
 *   Lists the successful payments to deposit addresses in the inclusive range, and may list others.
 * @property {(asset: string) => Promise<string>} getHotWalletBalance
 * @property {(withdrawal: Withdrawal, pendingTransactions: SignedTransaction[]) => Promise<SignedTransaction>} signWithdrawal
 *   Signs without broadcasting, and without the nonces, inputs or funds of `pendingTransactions`.
 *   Throws `SigningDeferredError` or `WithdrawalRefusedError`.
 * @property {(transaction: SignedTransaction) => Promise<void>} broadcastTransaction Idempotent.
 * @property {(transaction: SignedTransaction) => Promise<TransactionOutcome | null>} findOutcome
 *   Resolves with null while the transaction is not in a block and has not expired.
 * @property {(transaction: SignedTransaction) => Promise<SignedTransaction | null>} [signReplacement]
 *   Signs a mutually exclusive version with a higher fee, or resolves with null if none would help.
 * @property {Sweeper} [sweeper] Present where deposit addresses are outside the hot wallet.
 * @property {() => Promise<void>} [close]
 */

/**
 * @typedef {object} AddressOptions
 * @property {'main' | 'test' | 'regtest'} [chain]
 * @property {number} [chainId] The EVM chain id.
 * @property {Record<string, { contract: string, decimals: number }>} [tokens] Tokens by asset.
 * @property {string[]} [blockedAddresses] Recipients that could not receive a withdrawal.
 */

/**
 * @typedef {object} Payment
 * @property {string} txHash
 * @property {number} outputIndex Distinguishes one transaction's payments of one asset to one
 *   address. It must not change when the transaction is mined again in another block.
 * @property {string} asset
 * @property {string} address
 * @property {string | null} memo
 * @property {string} amount
 * @property {number | null} blockHeight Null while unmined.
 */

/**
 * @typedef {{ asset: string, address: string, memo: string | null, amount: string }} Withdrawal
 *
 * @typedef {{ txHash: string, rawTransaction: string }} SignedTransaction
 *   Stored as JSON, together with any other members that the gateway adds.
 *
 * @typedef {object} TransactionOutcome
 * @property {'succeeded' | 'failed' | 'expired'} status `expired` is proof that it was never
 *   included and never can be, so its withdrawal is signed again.
 * @property {number} blockHeight
 */

/**
 * @typedef {object} Sweeper
 * @property {(source: { asset: string, address: string, blockHeight: number }) => Promise<string>} getAddressBalance
 * @property {(source: { asset: string, addressIndex: number, amount: string }, pendingTransactions: SignedTransaction[]) => Promise<SignedTransaction>} signSweepStep
 *   Signs the sweep, or the transfer that must fund its fee first. Throws like `signWithdrawal`.
 */

/** The settings are invalid or contradict the node. The server does not start. */
export class ChainConfigError extends Error {
  name = 'ChainConfigError';
}

/**
 * A node request failed. The message is safe to log: library errors repeat the request, with its
 * addresses and credentials, so gateways do not pass them on.
 */
export class ChainNodeError extends Error {
  name = 'ChainNodeError';

  /** @param {string | number} code The node's or the transport's error code. */
  constructor(method, code) {
    super(`Node request method=${method} failed with code=${code}`);
    this.code = code;
  }
}

/** The hot wallet is short or the fee is above its limit. Signing is retried. */
export class SigningDeferredError extends Error {
  name = 'SigningDeferredError';
}

/** The network would not execute the payment. The withdrawal fails and its funds are unlocked. */
export class WithdrawalRefusedError extends Error {
  name = 'WithdrawalRefusedError';
}
