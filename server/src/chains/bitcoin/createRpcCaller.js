import { parse } from 'lossless-json';
import { ChainNodeError } from '../chainGateway.js';

const TIMEOUT_MS = 30_000;

/** Error codes from Bitcoin Core's rpc/protocol.h. */
export const RPC_ERROR_CODES = {
  walletError: '-4',
  notFound: '-5',
  insufficientFunds: '-6',
  alreadyInChain: '-27',
};

/** Resolves with null instead of rejecting with the node error `code`. */
export async function ignoreRpcError(code, resultPromise) {
  try {
    return await resultPromise;
  } catch (error) {
    if (error.code === code) {
      return null;
    }
    throw error;
  }
}

/**
 * Returns `callRpc(method, ...params)` for a Bitcoin Core node. Every number in a result is a
 * string, because a double cannot hold every amount.
 */
export function createRpcCaller(rpcUrl) {
  const { origin, pathname, username, password } = new URL(rpcUrl);
  const credentials = Buffer.from(
    `${decodeURIComponent(username)}:${decodeURIComponent(password)}`,
  );
  const headers = {
    Authorization: `Basic ${credentials.toString('base64')}`,
    'Content-Type': 'application/json',
  };

  async function fetchReply(method, params) {
    const body = JSON.stringify({ jsonrpc: '1.0', id: method, method, params });
    try {
      const response = await fetch(origin + pathname, {
        method: 'POST',
        headers,
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      // RPC errors are JSON with an HTTP error status; a refused login has no JSON body.
      return response.headers.get('Content-Type')?.startsWith('application/json')
        ? parse(await response.text(), null, String)
        : { error: { code: `HTTP_${response.status}` } };
    } catch (error) {
      return { error: { code: error.cause?.code ?? error.name } };
    }
  }

  return async function callRpc(method, ...params) {
    const { result, error } = await fetchReply(method, params);
    if (error) {
      throw new ChainNodeError(method, error.code);
    }
    return result;
  };
}
