import { once } from 'node:events';
import { WebSocketServer } from 'ws';
import { Wallet, xrpToDrops } from 'xrpl';
import { convertDropsToXrp } from '../../../src/chains/xrp/signXrpWithdrawal.js';
import { createXrpLedgerState, RESERVE_BASE_DROPS } from './createXrpLedgerState.js';
import { TEST_POLL_INTERVAL_MS } from './testChain.js';

const PAGE_SIZE = 2;

/** The results that xrpl.org documents for API version 2, reduced to the fields in use. */
function createCommandHandlers(ledger) {
  return {
    ping: () => ({}),
    server_info: () => ({ info: { network_id: 0, build_version: '2.4.0' } }),
    server_state: () => ({
      state: { validated_ledger: { reserve_base: RESERVE_BASE_DROPS, reserve_inc: 200_000 } },
    }),
    fee: () => ({ drops: { base_fee: '10', open_ledger_fee: '10' } }),
    submit: ({ tx_blob: blob }) => ({ engine_result: ledger.submitTransaction(blob) }),

    ledger({ ledger_index: requestedIndex }) {
      const index = requestedIndex === 'validated' ? ledger.validatedLedger : requestedIndex;
      return { ledger_index: index, ledger_hash: String(index).padStart(64, '0'), validated: true };
    },

    account_info: ({ account }) => ({
      account_data: {
        Account: account,
        Balance: String(ledger.getDrops(account)),
        OwnerCount: 0,
        Sequence: ledger.sequence,
      },
      ledger_index: ledger.validatedLedger,
      validated: true,
    }),

    account_tx({
      account,
      ledger_index_min: requestedMin,
      ledger_index_max: requestedMax,
      marker = { seq: 0 },
    }) {
      const minIndex = Math.max(requestedMin, ledger.firstLedger);
      const maxIndex = Math.min(requestedMax, ledger.validatedLedger);
      const entries = ledger.validatedEntries.filter(
        ({ ledger_index: index }) => index >= minIndex && index <= maxIndex,
      );
      const pageEnd = marker.seq + PAGE_SIZE;
      return {
        account,
        ledger_index_min: minIndex,
        ledger_index_max: maxIndex,
        transactions: entries.slice(marker.seq, pageEnd),
        marker: pageEnd < entries.length ? { seq: pageEnd } : undefined,
        validated: true,
      };
    },
  };
}

/**
 * Starts a WebSocket server that stands in for an XRP Ledger node. The exchange's account holds
 * only its reserve. `sendPayment` also takes `meta`, which replaces the payment's metadata.
 * @returns {Promise<import('./testChain.js').TestChain>}
 */
export async function startXrpStandIn() {
  const wallet = Wallet.generate();
  const payerAddress = Wallet.generate().address;
  const ledger = createXrpLedgerState(wallet.address);
  const handlers = createCommandHandlers(ledger);
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) =>
    socket.on('message', (message) => {
      const request = JSON.parse(message);
      socket.send(
        JSON.stringify({
          id: request.id,
          type: 'response',
          status: 'success',
          result: handlers[request.command](request),
        }),
      );
    }),
  );
  await once(server, 'listening');

  return {
    network: 'XRP',
    ledger,
    environment: {
      CHAIN_POLL_INTERVAL_MS: TEST_POLL_INTERVAL_MS,
      XRP_RPC_URL: `ws://127.0.0.1:${server.address().port}`,
      XRP_SEED: wallet.seed,
    },
    createRecipient: async () => Wallet.generate().address,

    async sendPayment({ address, memo, amount, meta }) {
      const drops = xrpToDrops(amount);
      return ledger.queueIncomingTransaction(
        {
          TransactionType: 'Payment',
          Account: payerAddress,
          Destination: address,
          DestinationTag: memo ? Number(memo) : undefined,
          DeliverMax: drops,
        },
        meta ?? { TransactionResult: 'tesSUCCESS', delivered_amount: drops },
      );
    },

    async mineBlocks(blockCount, closeOptions) {
      for (let index = 0; index < blockCount; index += 1) {
        ledger.closeLedger(closeOptions);
      }
    },

    getBalance: async ({ address }) => convertDropsToXrp(String(ledger.getDrops(address))),

    dropConnections: () => server.clients.forEach((socket) => socket.terminate()),

    async stop() {
      server.close();
      await once(server, 'close');
    },
  };
}
