import { advanceChainCursor, loadChainCursor } from './chainCursor.js';
import { getFinalHeight } from './confirmations.js';
import { failMissingDeposits, recordDeposit } from './recordDeposits.js';
import { selectDeposits } from './selectDeposits.js';

const MAX_CATCH_UP_BLOCK_COUNT = 100;

async function assertCursorIsCanonical(gateway, { blockHeight, blockHash }) {
  if (blockHash !== null && (await gateway.getBlockHash(blockHeight)) !== blockHash) {
    throw new Error(
      `A reorganization replaced the final block at blockHeight=${blockHeight}; credited deposits need a review`,
    );
  }
}

/**
 * Records the deposits in the blocks after the cursor, then moves the cursor to the newest final
 * block. Blocks that are not final are read again by each scan, which is how reorganizations show.
 * Every step is idempotent, so a scan can be interrupted anywhere.
 * @returns {Promise<boolean>} Whether the scan reached `tipHeight`.
 */
export async function scanDeposits(context, chain) {
  const { gateway, network, tipHeight } = chain;
  const cursor = await loadChainCursor(context.pool, gateway, network);
  if (tipHeight < cursor.blockHeight) {
    throw new Error(
      `The node is behind: tipHeight=${tipHeight} is below cursorHeight=${cursor.blockHeight}`,
    );
  }

  const fromHeight = cursor.blockHeight + 1;
  const toHeight = Math.min(
    tipHeight,
    cursor.blockHeight + network.confirmationCount + MAX_CATCH_UP_BLOCK_COUNT,
  );
  const toHash = await gateway.getBlockHash(toHeight);
  await assertCursorIsCanonical(gateway, cursor);
  if (fromHeight > toHeight) {
    return true;
  }

  const payments = await gateway.listPayments({ fromHeight, toHeight });
  const finalHeight = Math.min(toHeight, getFinalHeight(tipHeight, network));
  const finalHash = await gateway.getBlockHash(finalHeight);
  const hasReorganizedDuringScan = (await gateway.getBlockHash(toHeight)) !== toHash;
  if (hasReorganizedDuringScan) {
    return false;
  }

  const deposits = await selectDeposits(context, chain, payments);
  for (const deposit of deposits) {
    await recordDeposit(context, chain, deposit);
  }
  if (toHeight === tipHeight) {
    await failMissingDeposits(context, chain, deposits);
  }
  if (finalHeight > cursor.blockHeight) {
    await advanceChainCursor(context.pool, network, {
      previousHeight: cursor.blockHeight,
      blockHeight: finalHeight,
      blockHash: finalHash,
    });
  }
  return toHeight === tipHeight;
}
