import { queryRow, queryRows } from '../../src/db/queries.js';

/** The chains live in PostgreSQL, so that they survive a restart and all dev processes share them. */
export async function createFakeChainTables(db) {
  await db.query(`
    SELECT pg_advisory_xact_lock(hashtext('fake_chain_tables'));
    CREATE SCHEMA IF NOT EXISTS fake_chain;
    CREATE TABLE IF NOT EXISTS fake_chain.tips (network text PRIMARY KEY, height integer NOT NULL);
    CREATE TABLE IF NOT EXISTS fake_chain.outputs (
      tx_hash text NOT NULL,
      output_index integer NOT NULL,
      network text NOT NULL,
      block_height integer NOT NULL,
      asset text NOT NULL,
      address text NOT NULL,
      memo text,
      amount numeric NOT NULL,
      PRIMARY KEY (tx_hash, output_index)
    );
    CREATE INDEX IF NOT EXISTS outputs_by_block ON fake_chain.outputs (network, block_height);
    INSERT INTO fake_chain.tips SELECT code, confirmation_count FROM networks ON CONFLICT DO NOTHING;`);
}

export async function getTipHeight(db, network) {
  const { height } = await queryRow(db, 'SELECT height FROM fake_chain.tips WHERE network = $1', [
    network,
  ]);
  return height;
}

/** Mines one block with a transaction, unless the transaction is on the chain already. */
export async function mineTransaction(db, { network, txHash, outputs }) {
  await db.query(
    `WITH tip AS (UPDATE fake_chain.tips SET height = height + 1 WHERE network = $1 RETURNING height)
     INSERT INTO fake_chain.outputs
     SELECT $2, position - 1, $1, height, output ->> 'asset', output ->> 'address', output ->> 'memo',
       (output ->> 'amount')::numeric
     FROM tip, jsonb_array_elements($3) WITH ORDINALITY AS outputs (output, position)
     ON CONFLICT DO NOTHING`,
    [network, txHash, JSON.stringify(outputs)],
  );
}

export async function mineBlocks(db, network, blockCount) {
  await db.query('UPDATE fake_chain.tips SET height = height + $2 WHERE network = $1', [
    network,
    blockCount,
  ]);
}

/** Mines `1 / stepCount` of the confirmation count on each chain that has an unconfirmed transaction. */
export async function mineConfirmationStep(db, stepCount) {
  await db.query(
    `UPDATE fake_chain.tips SET height = height + ceil(confirmation_count / $1::numeric) FROM networks
     WHERE code = network AND EXISTS (
       SELECT FROM fake_chain.outputs WHERE network = code AND block_height > height - confirmation_count + 1
     )`,
    [stepCount],
  );
}

/** Reorganizes to a longer chain that lacks the transaction. */
export async function orphanTransaction(db, { network, txHash }) {
  await db.query('DELETE FROM fake_chain.outputs WHERE tx_hash = $1', [txHash]);
  await mineBlocks(db, network, 1);
}

export function listOutputs(db, network, { fromHeight, toHeight }) {
  return queryRows(
    db,
    `SELECT tx_hash, output_index, asset, address, memo, amount, block_height FROM fake_chain.outputs
     WHERE network = $1 AND block_height BETWEEN $2 AND $3 ORDER BY block_height, output_index`,
    [network, fromHeight, toHeight],
  );
}

export function findTransaction(db, txHash) {
  return queryRow(db, 'SELECT block_height FROM fake_chain.outputs WHERE tx_hash = $1 LIMIT 1', [
    txHash,
  ]);
}

export async function sumReceivedAmount(db, { network, asset, address }) {
  const { amount } = await queryRow(
    db,
    'SELECT coalesce(sum(amount), 0) AS amount FROM fake_chain.outputs WHERE network = $1 AND asset = $2 AND address = $3',
    [network, asset, address],
  );
  return amount;
}

/**
 * Dev balances are credited without a transaction, so the hot wallet on an asset's first network
 * is taken to hold everything that has entered the ledger.
 */
export async function getHotWalletBalance(db, { network, asset, externalAccountId }) {
  const { amount } = await queryRow(
    db,
    `SELECT coalesce(-sum(amount), 0) AS amount FROM ledger_entries
     WHERE account_id = $3 AND asset = $2 AND $1 = (SELECT min(network) FROM asset_networks WHERE asset = $2)`,
    [network, asset, externalAccountId],
  );
  return amount;
}
