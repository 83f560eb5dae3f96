import { toColumns } from '../db/bulkTable.js';
import { queryRow, queryRows } from '../db/queries.js';
import { LedgerBatch } from './LedgerBatch.js';

export async function insertAccount(db, kind) {
  const { id } = await queryRow(db, 'INSERT INTO accounts (kind) VALUES ($1) RETURNING id', [kind]);
  return id;
}

/** Locks `accountIds` until the transaction of `client` ends, and returns their balance rows. */
export function lockAccounts(client, accountIds) {
  return queryRows(client, {
    name: 'lock-accounts',
    text: 'SELECT account_id, asset, available, locked FROM lock_accounts($1)',
    values: [accountIds],
  });
}

/**
 * Locks `accountIds` and returns a batch that can change their balances.
 * Only the engine may lock more than one account: a second multi-account locker could deadlock it.
 */
export async function openLedgerBatch(client, accountIds) {
  const batch = new LedgerBatch();
  batch.addAccounts(accountIds, await lockAccounts(client, accountIds));
  return batch;
}

export async function saveLedgerBatch(client, batch, createdAt) {
  await client.query({
    name: 'save-ledger-batch',
    text: `
      WITH saved_balances AS (
        INSERT INTO balances (account_id, asset, available, locked)
        SELECT * FROM unnest($1::uuid[], $2::text[], $3::numeric[], $4::numeric[])
        ON CONFLICT (account_id, asset) DO UPDATE SET available = excluded.available, locked = excluded.locked
      )
      INSERT INTO ledger_entries (account_id, asset, amount, balance_after, type, reference_id, created_at)
      SELECT *, $11::timestamptz
      FROM unnest($5::uuid[], $6::text[], $7::numeric[], $8::numeric[], $9::text[], $10::text[])`,
    values: [
      ...toColumns([...batch.changedBalances], ['accountId', 'asset', 'available', 'locked']),
      ...toColumns(batch.entries, [
        'accountId',
        'asset',
        'amount',
        'balanceAfter',
        'type',
        'referenceId',
      ]),
      createdAt,
    ],
  });
}

export function listBalances(db, accountId) {
  return queryRows(
    db,
    `SELECT account_id AS user_id, asset, available, locked FROM balances
     WHERE account_id = $1 AND available + locked > 0 ORDER BY asset`,
    [accountId],
  );
}

export function listBalanceRows(db, accountIds) {
  return queryRows(
    db,
    'SELECT account_id, asset, available, locked FROM balances WHERE account_id = ANY($1)',
    [accountIds],
  );
}
