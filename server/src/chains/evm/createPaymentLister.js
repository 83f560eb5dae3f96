import { formatUnits, getAddress } from 'viem';
import {
  listTokenTransfers,
  listTopLevelTransfers,
  listTracedTransfers,
} from './blockTransfers.js';

// A log's own index counts from the start of its block, so it changes when a transaction is mined again.
function addOutputIndexes(payments) {
  const countsByKey = new Map();
  return payments.map((payment) => {
    const key = `${payment.txHash}:${payment.asset}:${payment.address}`;
    const outputIndex = countsByKey.get(key) ?? 0;
    countsByKey.set(key, outputIndex + 1);
    return { ...payment, outputIndex };
  });
}

/** Creates the `listPayments` of an EVM gateway. It lists payments to every address. */
export function createPaymentLister({
  node,
  assets,
  settings: { nativeAsset, tokens, tracesCalls },
}) {
  const listNativeTransfers = tracesCalls ? listTracedTransfers : listTopLevelTransfers;
  // The blocks of the previous call. A hash fixes a block's content, so no entry becomes stale.
  let cachedBlocksByHash = new Map();

  async function listBlockPayments(block) {
    const [nativeTransfers, tokenTransfers] = await Promise.all([
      listNativeTransfers(node, block),
      listTokenTransfers(node, block, tokens),
    ]);
    const payments = [...nativeTransfers, ...tokenTransfers]
      .filter(({ units }) => units > 0n)
      .map(({ asset = nativeAsset, txHash, to, units }) => ({
        txHash,
        asset,
        address: getAddress(to),
        memo: null,
        amount: formatUnits(units, assets[asset].decimals),
        blockHeight: Number(block.number),
      }));
    return addOutputIndexes(payments);
  }

  async function readBlock(blockHash) {
    const block = await node.callAction('getBlock', { blockHash, includeTransactions: true });
    return {
      parentHash: block.parentHash,
      payments: block.transactions.length > 0 ? await listBlockPayments(block) : [],
    };
  }

  // Following parent hashes keeps all the blocks on one chain.
  return async function listPayments({ fromHeight, toHeight }) {
    const blocksByHash = new Map();
    let { hash } = await node.callAction('getBlock', { blockNumber: BigInt(toHeight) });
    for (let height = toHeight; height >= fromHeight; height -= 1) {
      const block = cachedBlocksByHash.get(hash) ?? (await readBlock(hash));
      blocksByHash.set(hash, block);
      hash = block.parentHash;
    }
    cachedBlocksByHash = blocksByHash;
    return [...blocksByHash.values()].reverse().flatMap(({ payments }) => payments);
  };
}
