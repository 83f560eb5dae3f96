import { parseEther } from 'viem';
import { decodeRequest, getMaxCost, getMaxFee, signRequest } from './evmTransactions.js';

// geth accepts a replacement only if both fee fields rise by 10%. This adds 12.5%.
function raiseFee(previousFee, marketFee) {
  const minimumFee = previousFee + previousFee / 8n + 1n;
  return marketFee > minimumFee ? marketFee : minimumFee;
}

/** Signs `transaction` again, with its nonce, at the market fee. Returns null if that is no higher or unaffordable. */
export async function signEvmReplacement({ node, keys, settings }, transaction) {
  const previous = decodeRequest(transaction);
  const market = await node.estimateFees();
  if (
    market.maxFeePerGas <= previous.maxFeePerGas &&
    market.maxPriorityFeePerGas <= previous.maxPriorityFeePerGas
  ) {
    return null;
  }

  const request = {
    ...previous,
    maxFeePerGas: raiseFee(previous.maxFeePerGas, market.maxFeePerGas),
    maxPriorityFeePerGas: raiseFee(previous.maxPriorityFeePerGas, market.maxPriorityFeePerGas),
  };
  if (transaction.paysFeeFromValue) {
    request.value = getMaxCost(previous) - getMaxFee(request);
  }

  const { addressIndex } = transaction;
  const account =
    addressIndex === undefined ? keys.hotAccount : keys.getDepositAccount(addressIndex);
  const isAffordable =
    request.value >= 0n &&
    getMaxFee(request) <= parseEther(settings.maxFee) &&
    getMaxCost(request) <= (await node.getBalance({ address: account.address }));
  return isAffordable ? signRequest(account, request, transaction) : null;
}
