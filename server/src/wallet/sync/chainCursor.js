import { queryRow } from '../../db/queries.js';
import { getFinalHeight } from './confirmations.js';

export const findChainCursor = (db, network) =>
  queryRow(db, 'SELECT block_height, block_hash FROM chain_cursors WHERE network = $1', [network]);

/** Returns the cursor of `network`. The first call starts it at the newest final block. */
export async function loadChainCursor(db, gateway, network) {
  const cursor = await findChainCursor(db, network.code);
  if (cursor) {
    return cursor;
  }
  const blockHeight = getFinalHeight(await gateway.getTipHeight(), network);
  await db.query(
    'INSERT INTO chain_cursors (network, block_height, block_hash) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [network.code, blockHeight, await gateway.getBlockHash(blockHeight)],
  );
  return findChainCursor(db, network.code);
}

/** Does nothing if the stored height is no longer `previousHeight`, as after an operator's rewind. */
export async function advanceChainCursor(db, network, { previousHeight, blockHeight, blockHash }) {
  await db.query(
    'UPDATE chain_cursors SET block_height = $3, block_hash = $4 WHERE network = $1 AND block_height = $2',
    [network.code, previousHeight, blockHeight, blockHash],
  );
}
