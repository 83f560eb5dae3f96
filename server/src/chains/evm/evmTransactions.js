import {
  encodeFunctionData,
  erc20Abi,
  isAddressEqual,
  keccak256,
  parseEventLogs,
  parseTransaction,
} from 'viem';
import { WithdrawalRefusedError } from '../chainGateway.js';

const NATIVE_TRANSFER_GAS = 21_000n;

// A recipient contract could otherwise spend the hot wallet's gas, or need more than a block allows,
// which would leave its nonce unmined and block every later transaction.
const MAX_TRANSFER_GAS = 300_000n;

// A token transfer costs about 17,000 more gas if the recipient's balance drops to zero after the estimate.
const CONTRACT_CALL_GAS_MARGIN = 30_000n;

export const getMaxFee = ({ gas, maxFeePerGas }) => gas * maxFeePerGas;

export const getMaxCost = (request) => request.value + getMaxFee(request);

/** Builds an unsigned transfer of `units` of the token `contract`, or of the native coin without one. */
export async function buildTransferRequest(node, { from, to, contract, units }) {
  const call = contract
    ? {
        to: contract,
        value: 0n,
        data: encodeFunctionData({ abi: erc20Abi, functionName: 'transfer', args: [to, units] }),
      }
    : { to, value: units };
  const estimatedGas = await node.estimateGas(from, call);
  if (estimatedGas > MAX_TRANSFER_GAS) {
    throw new WithdrawalRefusedError(
      `estimatedGas=${estimatedGas} exceeds maxGas=${MAX_TRANSFER_GAS}`,
    );
  }
  const gas =
    estimatedGas === NATIVE_TRANSFER_GAS ? estimatedGas : estimatedGas + CONTRACT_CALL_GAS_MARGIN;
  return { ...call, gas, ...(await node.estimateFees()) };
}

/** Returns a `SignedTransaction` that also has `nonce` and the members of `metadata`. */
export async function signRequest(account, request, metadata) {
  const rawTransaction = await account.signTransaction({ ...request, type: 'eip1559' });
  return { ...metadata, txHash: keccak256(rawTransaction), rawTransaction, nonce: request.nonce };
}

/** Recovers the request that `signRequest` signed. viem omits fields that are zero. */
export function decodeRequest({ rawTransaction }) {
  const {
    chainId,
    nonce = 0,
    to,
    data,
    gas,
    value = 0n,
    maxFeePerGas = 0n,
    maxPriorityFeePerGas = 0n,
  } = parseTransaction(rawTransaction);
  return { chainId, nonce, to, data, gas, value, maxFeePerGas, maxPriorityFeePerGas };
}

/** USDT's `transfer` returns no value, and other tokens return false without reverting, so only the event proves a payment. */
export function isSuccessfulReceipt({ status, logs }, { tokenContract }) {
  if (status !== 'success') {
    return false;
  }
  const transferLogs = parseEventLogs({ abi: erc20Abi, eventName: 'Transfer', logs });
  return (
    !tokenContract || transferLogs.some(({ address }) => isAddressEqual(address, tokenContract))
  );
}
