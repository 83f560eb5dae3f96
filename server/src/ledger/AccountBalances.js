import { Decimal, ZERO } from '@daric/trading-rules/decimal';

/** The mutable balances of one account. */
export class AccountBalances {
  #accountId;
  #balancesByAsset = new Map();

  constructor(accountId) {
    this.#accountId = accountId;
  }

  /** Returns the same object on every call for `asset`. */
  getBalance(asset) {
    if (!this.#balancesByAsset.has(asset)) {
      const balance = { accountId: this.#accountId, asset, available: ZERO, locked: ZERO };
      this.#balancesByAsset.set(asset, balance);
    }
    return this.#balancesByAsset.get(asset);
  }
}

/** Returns a map from each of `accountIds` to its `AccountBalances`. */
export function groupBalanceRows(accountIds, balanceRows) {
  const accounts = new Map(accountIds.map((id) => [id, new AccountBalances(id)]));
  for (const { accountId, asset, available, locked } of balanceRows) {
    const balance = accounts.get(accountId).getBalance(asset);
    balance.available = Decimal(available);
    balance.locked = Decimal(locked);
  }
  return accounts;
}
