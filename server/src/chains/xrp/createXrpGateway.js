import { Wallet } from 'xrpl';
import { assertIssuedAddressIsOwned, assertSettingMatchesNode } from '../assertions.js';
import { ChainNodeError } from '../chainGateway.js';
import { createXrpNode } from './createXrpNode.js';
import { convertDropsToXrp, signXrpWithdrawal } from './signXrpWithdrawal.js';
import { toDestinationTag } from './toDestinationTag.js';

const MAINNET_ID = 0;
const STALL_TIMEOUT_MS = 10 * 60_000;
const DELIVERING_TRANSACTION_TYPES = ['Payment', 'AccountDelete'];

// ACCOUNT_ZERO and ACCOUNT_ONE have no keys. A payment to the first is malformed (temDST_NEEDED), so it
// never uses its sequence number, and every later payment would wait for it.
const KEYLESS_ADDRESSES = ['rrrrrrrrrrrrrrrrrrrrrhoLvTp', 'rrrrrrrrrrrrrrrrrrrrBZbvji'];

// Local errors and malformed transactions. Other results of `submit` are provisional.
const SUBMIT_REFUSAL_PATTERN = /^te[lm]/;

const isSuccessful = ({ meta }) => meta.TransactionResult === 'tesSUCCESS';

// `delivered_amount` is a string of drops for XRP, and an object for any token, even one named XRP.
function isXrpDelivery(entry, address) {
  const { TransactionType, Account, Destination } = entry.tx_json;
  return (
    isSuccessful(entry) &&
    DELIVERING_TRANSACTION_TYPES.includes(TransactionType) &&
    Destination === address &&
    Account !== address &&
    typeof entry.meta.delivered_amount === 'string'
  );
}

// A partial payment delivers less than its `DeliverMax` (`Amount` in API version 1).
function toPayment({
  hash,
  ledger_index: blockHeight,
  meta,
  tx_json: { Destination, DestinationTag },
}) {
  return {
    txHash: hash,
    outputIndex: 0,
    asset: 'XRP',
    address: Destination,
    memo: DestinationTag?.toString() ?? null,
    amount: convertDropsToXrp(meta.delivered_amount),
    blockHeight,
  };
}

/**
 * Creates a gateway on one XRP Ledger account. It reads validated ledgers only.
 * @returns {import('../chainGateway.js').ChainGateway}
 */
export function createXrpGateway({ rpcUrl, seed, networkId, maxFee, pollIntervalMs }) {
  const node = createXrpNode(rpcUrl);
  const wallet = Wallet.fromSeed(seed);
  const { address } = wallet;
  const getTipHeight = async () =>
    (await node.sendCommand('ledger', { ledger_index: 'validated' })).ledger_index;

  return {
    pollIntervalMs,
    stallTimeoutMs: STALL_TIMEOUT_MS,
    addressOptions: {
      chain: networkId === MAINNET_ID ? 'main' : 'test',
      blockedAddresses: [address, ...KEYLESS_ADDRESSES],
    },
    supportsAsset: (asset) => asset === 'XRP',

    async verifyNode(issuedAddress) {
      if (issuedAddress) {
        assertIssuedAddressIsOwned(issuedAddress.address === address, issuedAddress);
      }
      const { info } = await node.sendCommand('server_info');
      assertSettingMatchesNode('networkId', networkId, info.network_id ?? MAINNET_ID);
    },

    createDepositAddress: async (addressIndex) => ({
      address,
      memo: toDestinationTag(addressIndex),
    }),

    getTipHeight,

    getBlockHash: async (height) =>
      (await node.sendCommand('ledger', { ledger_index: height })).ledger_hash,

    async listPayments(range) {
      const entries = await node.listAccountTransactions(address, range);
      return entries.filter((entry) => isXrpDelivery(entry, address)).map(toPayment);
    },

    async getHotWalletBalance() {
      const { account_data: account } = await node.sendCommand('account_info', {
        account: address,
        ledger_index: 'validated',
      });
      return convertDropsToXrp(account.Balance);
    },

    signWithdrawal: (withdrawal, pendingTransactions) =>
      signXrpWithdrawal({ node, wallet, maxFee }, withdrawal, pendingTransactions),

    async broadcastTransaction({ rawTransaction }) {
      const { engine_result: engineResult } = await node.sendCommand('submit', {
        tx_blob: rawTransaction,
      });
      if (SUBMIT_REFUSAL_PATTERN.test(engineResult)) {
        throw new ChainNodeError('submit', engineResult);
      }
    },

    // A transaction has expired once every ledger that could include it is validated and lacks it.
    async findOutcome({ txHash, firstLedger, lastLedger }) {
      const toHeight = Math.min(await getTipHeight(), lastLedger);
      if (toHeight < firstLedger) {
        return null;
      }
      const entries = await node.listAccountTransactions(address, {
        fromHeight: firstLedger,
        toHeight,
      });
      const entry = entries.find(({ hash }) => hash === txHash);
      if (entry) {
        return {
          status: isSuccessful(entry) ? 'succeeded' : 'failed',
          blockHeight: entry.ledger_index,
        };
      }
      return toHeight === lastLedger ? { status: 'expired', blockHeight: lastLedger } : null;
    },

    close: node.close,
  };
}
