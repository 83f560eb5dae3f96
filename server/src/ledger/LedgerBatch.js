import { Decimal, ZERO } from '@daric/trading-rules/decimal';
import { ApiError } from '../http/ApiError.js';
import { hasBalanceRows } from './systemAccounts.js';

function toNonNegativeDecimal(amount) {
  const decimal = Decimal(amount);
  if (decimal.lt(ZERO)) {
    throw new RangeError(`amount=${decimal} is negative`);
  }
  return decimal;
}

function debitAvailable(balance, amount) {
  if (balance.available.lt(amount)) {
    throw new ApiError(
      422,
      'insufficient_balance',
      `amount=${amount} exceeds available=${balance.available} for asset=${balance.asset}`,
      { asset: balance.asset },
    );
  }
  balance.available = balance.available.minus(amount);
}

/**
 * The balances of the accounts that one transaction has locked, and its pending changes to them.
 * Every method is synchronous; `saveLedgerBatch` writes the result.
 */
export class LedgerBatch {
  #balancesByAccountId = new Map();
  changedBalances = new Set();
  entries = [];

  /** Registers locked accounts with their stored balance rows. */
  addAccounts(accountIds, balanceRows) {
    for (const accountId of accountIds) {
      this.#balancesByAccountId.set(accountId, new Map());
    }
    for (const { accountId, asset, available, locked } of balanceRows) {
      const balance = { accountId, asset, available: Decimal(available), locked: Decimal(locked) };
      this.#balancesByAccountId.get(accountId).set(asset, balance);
    }
  }

  getBalance(accountId, asset) {
    const balances = this.#balancesByAccountId.get(accountId);
    if (!balances) {
      throw new Error(`accountId=${accountId} is not locked by this batch`);
    }
    if (!balances.has(asset)) {
      balances.set(asset, { accountId, asset, available: ZERO, locked: ZERO });
    }
    return balances.get(asset);
  }

  /** Moves `amount` from `available` to `locked`, or throws `insufficient_balance`. */
  lockBalance(accountId, asset, amount) {
    const balance = this.getBalance(accountId, asset);
    debitAvailable(balance, toNonNegativeDecimal(amount));
    balance.locked = balance.locked.plus(amount);
    this.changedBalances.add(balance);
  }

  unlockBalance(accountId, asset, amount) {
    const balance = this.getBalance(accountId, asset);
    if (balance.locked.lt(toNonNegativeDecimal(amount))) {
      throw new RangeError(`amount=${amount} exceeds locked=${balance.locked} for asset=${asset}`);
    }
    balance.locked = balance.locked.minus(amount);
    balance.available = balance.available.plus(amount);
    this.changedBalances.add(balance);
  }

  /** Moves `amount` between two `available` balances as two entries that sum to zero. */
  transferFunds({ fromAccountId, toAccountId, asset, amount, type, referenceId = null }) {
    const credit = toNonNegativeDecimal(amount);
    if (credit.eq(ZERO)) {
      return;
    }
    this.#addEntry({
      accountId: fromAccountId,
      asset,
      amount: credit.neg(),
      type,
      referenceId,
      balanceAfter: null,
    });
    this.#addEntry({
      accountId: toAccountId,
      asset,
      amount: credit,
      type,
      referenceId,
      balanceAfter: null,
    });
  }

  #addEntry(entry) {
    if (hasBalanceRows(entry.accountId)) {
      const balance = this.getBalance(entry.accountId, entry.asset);
      debitAvailable(balance, entry.amount.neg());
      entry.balanceAfter = balance.available.plus(balance.locked);
      this.changedBalances.add(balance);
    }
    this.entries.push(entry);
  }

  /** Returns the events to pass to `publishUserEvents` after COMMIT. */
  listBalanceEvents() {
    return [...this.changedBalances].map(({ accountId, asset, available, locked }) => ({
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
