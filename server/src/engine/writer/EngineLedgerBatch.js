import { LedgerBatch } from '../../ledger/LedgerBatch.js';
import { lockAccounts } from '../../ledger/ledgerRepository.js';
import { hasBalanceRows } from '../../ledger/systemAccounts.js';

/**
 * The ledger of an engine batch. Matching finds its counterparties as it runs and cannot wait for
 * their balances, so a change to an account that is not locked yet is deferred until it is. Such
 * a change spends only funds that the account had locked, and therefore cannot be refused.
 */
export class EngineLedgerBatch extends LedgerBatch {
  changeCount = 0;
  #residentAccounts;
  #deferredChanges = [];

  constructor(residentAccounts) {
    super();
    this.#residentAccounts = residentAccounts;
  }

  findAccount(accountId) {
    return super.findAccount(accountId) ?? this.#residentAccounts.get(accountId);
  }

  updateBalance(accountId, asset, applyChange) {
    if (this.findAccount(accountId)) {
      super.updateBalance(accountId, asset, applyChange);
    } else {
      this.#deferredChanges.push({ accountId, asset, applyChange });
    }
    this.changeCount += 1;
  }

  /** Locks `accountIds` and every account with deferred changes, and applies those changes. */
  async loadAccounts(db, accountIds = []) {
    const deferredAccountIds = this.#deferredChanges.map(({ accountId }) => accountId);
    const missingAccountIds = [...new Set([...accountIds, ...deferredAccountIds])].filter(
      (accountId) => hasBalanceRows(accountId) && !this.findAccount(accountId),
    );
    if (missingAccountIds.length > 0) {
      this.addAccounts(missingAccountIds, await lockAccounts(db, missingAccountIds));
    }
    for (const { accountId, asset, applyChange } of this.#deferredChanges.splice(0)) {
      super.updateBalance(accountId, asset, applyChange);
    }
  }
}
