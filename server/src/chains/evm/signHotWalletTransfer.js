import { formatEther, formatUnits } from 'viem';
import { assertFeeWithinLimit, assertHotWalletCovers } from '../assertions.js';
import { findFreeNonce } from '../findFreeNonce.js';
import {
  buildTransferRequest,
  decodeRequest,
  getMaxCost,
  getMaxFee,
  signRequest,
} from './evmTransactions.js';

function getReservedUnits(transaction, contract) {
  if (!contract) {
    return getMaxCost(decodeRequest(transaction));
  }
  return transaction.tokenContract === contract ? BigInt(transaction.tokenUnits) : 0n;
}

/** Signs a transfer of `units` of `asset` from the hot wallet. */
export async function signHotWalletTransfer(
  { node, keys, assets, settings },
  { asset, to, units },
  pendingTransactions,
) {
  const { address } = keys.hotAccount;
  const ownTransactions = pendingTransactions.filter(
    ({ addressIndex }) => addressIndex === undefined,
  );
  // The nonce and the balances come from one block, so no transaction is counted twice or missed.
  const blockNumber = await node.callAction('getBlockNumber');
  const minedCount = await node.callAction('getTransactionCount', { address, blockNumber });
  const unminedTransactions = ownTransactions.filter(({ nonce }) => nonce >= minedCount);

  async function assertSpendable(spentAsset, requiredUnits) {
    const { contract, decimals } = assets[spentAsset];
    const spendableUnits = unminedTransactions.reduce(
      (remainder, transaction) => remainder - getReservedUnits(transaction, contract),
      await node.getBalance({ contract, address, blockNumber }),
    );
    assertHotWalletCovers({
      asset: spentAsset,
      spendable: formatUnits(spendableUnits, decimals),
      required: formatUnits(requiredUnits, decimals),
    });
  }

  // This check precedes the gas estimate, where a short balance would look like a refused payment.
  await assertSpendable(asset, units);
  const { contract } = assets[asset];
  const request = await buildTransferRequest(node, { from: address, to, contract, units });
  assertFeeWithinLimit(formatEther(getMaxFee(request)), settings.maxFee);
  await assertSpendable(settings.nativeAsset, getMaxCost(request));

  const nonce = findFreeNonce(
    await node.callAction('getTransactionCount', { address, blockTag: 'pending' }),
    ownTransactions,
  );
  const metadata = contract ? { tokenContract: contract, tokenUnits: String(units) } : {};
  return signRequest(keys.hotAccount, { ...request, nonce, chainId: settings.chainId }, metadata);
}
