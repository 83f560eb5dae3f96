import { createPublicClient, erc20Abi, http, numberToHex } from 'viem';
import { ChainNodeError, WithdrawalRefusedError } from '../chainGateway.js';

const TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTES = 256 * 1024 * 1024;

// Nodes report these cases under one generic error code, so only their messages tell them apart.
const EXECUTION_FAILURE_PATTERN = /revert|invalid (opcode|jump)|out of gas|gas required exceeds/i;
const DUPLICATE_TRANSACTION_PATTERN = /already (known|imported)/i;

function getErrorCode(error) {
  if (EXECUTION_FAILURE_PATTERN.test(error.details)) {
    return 'execution_failed';
  }
  if (DUPLICATE_TRANSACTION_PATTERN.test(error.details)) {
    return 'already_known';
  }
  return error.walk?.().code ?? error.name;
}

/** Wraps an EVM JSON-RPC node. Amounts are bigints in a coin's smallest unit. */
export function createEvmNode(rpcUrl) {
  const client = createPublicClient({
    cacheTime: 0,
    // EIP-3668 would let a contract make this server fetch a URL.
    ccipRead: false,
    transport: http(rpcUrl, {
      timeout: TIMEOUT_MS,
      retryCount: 0,
      maxResponseBodySize: MAX_RESPONSE_BYTES,
    }),
  });

  /** Calls the viem public action `actionName`. */
  async function callAction(actionName, parameters) {
    try {
      return await client[actionName](parameters);
    } catch (error) {
      throw new ChainNodeError(parameters?.method ?? actionName, getErrorCode(error));
    }
  }

  return {
    callAction,

    /** Returns the balance of the token `contract`, or of the native coin without one. */
    getBalance({ contract, address, blockNumber }) {
      return contract
        ? callAction('readContract', {
            address: contract,
            abi: erc20Abi,
            functionName: 'balanceOf',
            args: [address],
            blockNumber,
          })
        : callAction('getBalance', { address, blockNumber });
    },

    /** Returns null if `contract` has no code. */
    async findTokenDecimals(contract) {
      const code = await callAction('getCode', { address: contract });
      return code
        ? callAction('readContract', { address: contract, abi: erc20Abi, functionName: 'decimals' })
        : null;
    },

    /** The fee cap allows the base fee to double; the transaction pays only the actual base fee. */
    async estimateFees() {
      const { baseFeePerGas } = await callAction('getBlock');
      const maxPriorityFeePerGas = await callAction('estimateMaxPriorityFeePerGas');
      return { maxPriorityFeePerGas, maxFeePerGas: 2n * baseFeePerGas + maxPriorityFeePerGas };
    },

    async estimateGas(from, { to, data, value }) {
      try {
        const params = [{ from, to, data, value: numberToHex(value) }, 'latest'];
        return BigInt(await callAction('request', { method: 'eth_estimateGas', params }));
      } catch (error) {
        throw error.code === 'execution_failed'
          ? new WithdrawalRefusedError('The transfer fails in eth_estimateGas')
          : error;
      }
    },

    async sendRawTransaction(serializedTransaction) {
      try {
        await callAction('sendRawTransaction', { serializedTransaction });
      } catch (error) {
        if (error.code !== 'already_known') {
          throw error;
        }
      }
    },

    async findReceipt(hash) {
      try {
        return await callAction('getTransactionReceipt', { hash });
      } catch (error) {
        if (error.code === 'TransactionReceiptNotFoundError') {
          return null;
        }
        throw error;
      }
    },
  };
}
