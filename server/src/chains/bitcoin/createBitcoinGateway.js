import { Decimal } from '@daric/trading-rules/decimal';
import {
  assertIssuedAddressIsOwned,
  assertNodeIsSynced,
  assertSettingMatchesNode,
} from '../assertions.js';
import { createBitcoinSigner } from './createBitcoinSigner.js';
import { createRpcCaller, ignoreRpcError, RPC_ERROR_CODES } from './createRpcCaller.js';

// The three mainnets are all named "main"; a node's user agent tells which coin it serves.
const CLIENT_NAMES_BY_ASSET = { BTC: 'Satoshi', LTC: 'LitecoinCore', DOGE: 'Shibetoshi' };

// Block intervals are random: Bitcoin has had gaps of over two hours.
const STALL_TIMEOUT_MS = 3 * 60 * 60_000;

// `minChange` is above each network's dust limit.
const BITCOIN_DIALECT = {
  signMethod: 'signrawtransactionwithwallet',
  addressInfoMethod: 'getaddressinfo',
  minChange: '0.0001',
};

// Dogecoin Core 1.14 has the method names of Bitcoin Core 0.14.
const DOGECOIN_DIALECT = {
  signMethod: 'signrawtransaction',
  addressInfoMethod: 'validateaddress',
  minChange: '1',
};

/**
 * Creates a gateway on the wallet of a Bitcoin Core, Litecoin Core or Dogecoin Core node.
 * @returns {import('../chainGateway.js').ChainGateway}
 */
export function createBitcoinGateway({ nativeAsset, rpcUrl, chain, maxFee, pollIntervalMs }) {
  const callRpc = createRpcCaller(rpcUrl);
  const dialect = nativeAsset === 'DOGE' ? DOGECOIN_DIALECT : BITCOIN_DIALECT;

  /** Returns null for an unmined wallet transaction. A conflicted one has negative confirmations. */
  async function findBlockHeight({ confirmations, blockhash, blockheight }) {
    if (Number(confirmations) <= 0) {
      return null;
    }
    // Dogecoin Core reports only the block hash.
    return Number(blockheight ?? (await callRpc('getblockheader', blockhash)).height);
  }

  // The wallet keeps listing a transaction that was evicted or replaced.
  async function isDropped(txid) {
    if (await ignoreRpcError(RPC_ERROR_CODES.notFound, callRpc('getmempoolentry', txid))) {
      return false;
    }
    // It also leaves the mempool if it was mined since it was listed.
    return (await findBlockHeight(await callRpc('gettransaction', txid))) === null;
  }

  return {
    pollIntervalMs,
    stallTimeoutMs: STALL_TIMEOUT_MS,
    addressOptions: { chain },
    listsUnminedPayments: true,
    supportsAsset: (asset) => asset === nativeAsset,

    async verifyNode(issuedAddress) {
      const chainInfo = await callRpc('getblockchaininfo');
      assertSettingMatchesNode('chain', chain, chainInfo.chain);
      const { subversion } = await callRpc('getnetworkinfo');
      assertSettingMatchesNode(
        'client',
        CLIENT_NAMES_BY_ASSET[nativeAsset],
        subversion.match(/\w+/)[0],
      );
      if (issuedAddress) {
        const { ismine } = await callRpc(dialect.addressInfoMethod, issuedAddress.address);
        assertIssuedAddressIsOwned(ismine, issuedAddress);
      }
      assertNodeIsSynced('getblockchaininfo', chainInfo.initialblockdownload);
    },

    createDepositAddress: async () => ({ address: await callRpc('getnewaddress'), memo: null }),

    getTipHeight: async () => Number(await callRpc('getblockcount')),

    getBlockHash: (height) => callRpc('getblockhash', height),

    async listPayments({ fromHeight, toHeight }) {
      const { transactions: entries } = await callRpc(
        'listsinceblock',
        await callRpc('getblockhash', fromHeight - 1),
      );
      const payments = [];
      for (const entry of entries.filter(({ category }) => category === 'receive')) {
        const blockHeight = await findBlockHeight(entry);
        if (blockHeight === null ? !(await isDropped(entry.txid)) : blockHeight <= toHeight) {
          payments.push({
            txHash: entry.txid,
            outputIndex: Number(entry.vout),
            asset: nativeAsset,
            address: entry.address,
            memo: null,
            amount: Decimal(entry.amount).toString(),
            blockHeight,
          });
        }
      }
      return payments;
    },

    getHotWalletBalance: async () => Decimal(await callRpc('getbalance')).toString(),

    ...createBitcoinSigner(callRpc, { ...dialect, maxFee }),

    async broadcastTransaction({ rawTransaction }) {
      await ignoreRpcError(
        RPC_ERROR_CODES.alreadyInChain,
        callRpc('sendrawtransaction', rawTransaction),
      );
    },

    async findOutcome({ txHash }) {
      const transaction = await ignoreRpcError(
        RPC_ERROR_CODES.notFound,
        callRpc('gettransaction', txHash),
      );
      const blockHeight = transaction && (await findBlockHeight(transaction));
      return blockHeight === null ? null : { status: 'succeeded', blockHeight };
    },
  };
}
