import { erc20Abi, getAbiItem, isAddressEqual } from 'viem';
import { ChainNodeError } from '../chainGateway.js';

const TRANSFER_EVENT = getAbiItem({ abi: erc20Abi, name: 'Transfer' });

// geth's default is 5 s per transaction, and one that exceeds it would stop the scan at its block.
const TRACE_TIMEOUT = '30s';

// DELEGATECALL and CALLCODE frames also show a value, but send nothing to their `to`.
const PAYING_FRAME_TYPES = ['CALL', 'SELFDESTRUCT'];

// A failed frame undoes its nested calls, although those show no error.
function listPayingFrames(frame) {
  if (frame.error) {
    return [];
  }
  const nestedFrames = (frame.calls ?? []).flatMap(listPayingFrames);
  return PAYING_FRAME_TYPES.includes(frame.type) ? [frame, ...nestedFrames] : nestedFrames;
}

/** Lists the native transfers of `block`, including those that contracts make. */
export async function listTracedTransfers(node, block) {
  const method = 'debug_traceBlockByHash';
  const traces = await node.callAction('request', {
    method,
    params: [block.hash, { tracer: 'callTracer', timeout: TRACE_TIMEOUT }],
  });
  if (traces.length !== block.transactions.length || !traces.every(({ result }) => result)) {
    throw new ChainNodeError(method, 'incomplete_trace');
  }
  return block.transactions.flatMap(({ hash }, index) =>
    listPayingFrames(traces[index].result).map(({ to, value }) => ({
      txHash: hash,
      to,
      units: BigInt(value ?? 0),
    })),
  );
}

/** Lists the native transfers that the transactions of `block` make directly. */
export async function listTopLevelTransfers(node, block) {
  const receipts = await node.callAction('request', {
    method: 'eth_getBlockReceipts',
    params: [block.hash],
  });
  return block.transactions
    .filter(({ to }, index) => to && receipts[index].status === '0x1')
    .map(({ hash, to, value }) => ({ txHash: hash, to, units: value }));
}

/** Requests the logs by block hash, so each range is one block and cannot span a reorganization. */
export async function listTokenTransfers(node, block, tokens) {
  const assets = Object.keys(tokens);
  if (assets.length === 0) {
    return [];
  }
  const contracts = assets.map((asset) => tokens[asset].contract);
  const logs = await node.callAction('getLogs', {
    blockHash: block.hash,
    address: contracts,
    event: TRANSFER_EVENT,
    strict: true,
  });
  return logs.map(({ address, transactionHash, args }) => ({
    asset: assets.find((asset) => isAddressEqual(tokens[asset].contract, address)),
    txHash: transactionHash,
    to: args.to,
    units: args.value,
  }));
}
