import { isNegative, isZero, toDecimal } from '@daric/trading-rules/decimal';
import { ApiError } from '../http/ApiError.js';
import { groupBalanceRows } from './AccountBalances.js';
import { hasBalanceRows } from './systemAccounts.js';

function toNonNegativeDecimal(amount) {
  const decimal = toDecimal(amount);
  if (isNegative(decimal)) {
    throw new RangeError(`amount=${decimal} is negative`);
  }
  return decimal;
}

/** Throws `insufficient_balance` unless `balance` has `amount` available. */
export function assertAvailable({ asset, available }, amount) {
  if (available.lt(amount)) {
    throw new ApiError(
      422,
      'insufficient_balance',
      `amount=${amount} exceeds available=${available} for asset=${asset}`,
      { asset },
    );
  }
}

/**
 * The balances of the accounts that one transaction has locked, and its pending changes to them.
 * Every method is synchronous; `saveLedgerBatch` writes the result.
 */
export class LedgerBatch {
  #lockedAccounts = new Map();
  changedBalances = new Set();
  entries = [];

  /** Registers locked accounts with their stored balance rows. */
  addAccounts(accountIds, balanceRows) {
    for (const [accountId, account] of groupBalanceRows(accountIds, balanceRows)) {
      this.#lockedAccounts.set(accountId, account);
    }
  }

  findAccount(accountId) {
    return this.#lockedAccounts.get(accountId);
  }

  getBalance(accountId, asset) {
    const account = this.findAccount(accountId);
    if (!account) {
      throw new Error(`accountId=${accountId} is not locked by this batch`);
    }
    return account.getBalance(asset);
  }

  /**
   * Every balance change goes through this method.
   * @protected
   */
  updateBalance(accountId, asset, applyChange) {
    const balance = this.getBalance(accountId, asset);
    applyChange(balance);
    this.changedBalances.add(balance);
  }

  /** Moves `amount` from `available` to `locked`, or throws `insufficient_balance`. */
  lockBalance(accountId, asset, amount) {
    this.updateBalance(accountId, asset, (balance) => {
      assertAvailable(balance, toNonNegativeDecimal(amount));
      balance.available = balance.available.minus(amount);
      balance.locked = balance.locked.plus(amount);
    });
  }

  unlockBalance(accountId, asset, amount) {
    this.updateBalance(accountId, asset, (balance) => {
      if (balance.locked.lt(toNonNegativeDecimal(amount))) {
        throw new RangeError(
          `amount=${amount} exceeds locked=${balance.locked} for asset=${asset}`,
        );
      }
      balance.locked = balance.locked.minus(amount);
      balance.available = balance.available.plus(amount);
    });
  }

  /**
   * Moves `amount` between two `available` balances as two entries that sum to zero.
   * `toReferenceId` replaces `referenceId` on the credit entry.
   */
  transferFunds({
    fromAccountId,
    toAccountId,
    asset,
    amount,
    type,
    referenceId = null,
    toReferenceId = referenceId,
  }) {
    const credit = toNonNegativeDecimal(amount);
    if (!isZero(credit)) {
      this.#addEntry(fromAccountId, asset, credit.neg(), type, referenceId);
      this.#addEntry(toAccountId, asset, credit, type, toReferenceId);
    }
  }

  #addEntry(accountId, asset, amount, type, referenceId) {
    const entry = { accountId, asset, amount, type, referenceId, balanceAfter: null };
    if (hasBalanceRows(accountId)) {
      this.updateBalance(accountId, asset, (balance) => {
        assertAvailable(balance, amount.neg());
        balance.available = balance.available.plus(amount);
        entry.balanceAfter = balance.available.plus(balance.locked);
      });
    }
    this.entries.push(entry);
  }

  /** Returns the events to pass to `publishUserEvents` after COMMIT. */
  listBalanceEvents() {
    return [...this.changedBalances]
      .filter(({ accountId }) => this.#lockedAccounts.has(accountId))
      .map(({ accountId, asset, available, locked }) => ({
        userId: accountId,
        channel: 'balances',
        frame: {
          t: 'balance',
          userId: accountId,
          asset,
          available: available.toString(),
          locked: locked.toString(),
        },
      }));
  }
}
