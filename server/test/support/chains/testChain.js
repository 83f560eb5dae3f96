import { loadChainConfig } from '../../../src/chains/chainConfig.js';
import { createChainGateways } from '../../../src/chains/createChainGateways.js';
import { listTransfers } from '../transfers.js';
import { waitUntil } from '../waitUntil.js';

/**
 * A local chain that mines only on request.
 * @typedef {object} TestChain
 * @property {string} network
 * @property {Record<string, string>} environment The variables that connect a server to it.
 * @property {() => Promise<string>} createRecipient Returns a new address outside the exchange.
 * @property {(payment: { asset: string, address: string, memo?: string, amount: string }) => Promise<string>} sendPayment
 *   Resolves with the hash of a transaction that the next block includes.
 * @property {(blockCount: number) => Promise<void>} mineBlocks
 * @property {(recipient: { asset: string, address: string }) => Promise<string>} getBalance
 * @property {() => Promise<void>} stop
 */

export const TEST_POLL_INTERVAL_MS = '50';

export const createGateways = (chain, variableOverrides) =>
  createChainGateways(loadChainConfig({ ...chain.environment, ...variableOverrides }));

/** Mines a block before each call of `getValue`, until it returns a truthy value. */
export function mineUntil(chain, getValue) {
  return waitUntil(async () => {
    await chain.mineBlocks(1);
    return getValue();
  });
}

/** Mines until the trader's newest transfer of `type` is finished, and resolves with it. */
export function mineUntilFinished(chain, trader, type) {
  return mineUntil(chain, async () => {
    const [transfer] = await listTransfers(trader, { type });
    return transfer?.finishedAt && transfer;
  });
}
