import { Client } from 'xrpl';
import { ChainNodeError } from '../chainGateway.js';

const TIMEOUT_MS = 30_000;

/** Wraps the WebSocket API, version 2, of an XRP Ledger server. It connects on first use. */
export function createXrpNode(rpcUrl) {
  const client = new Client(rpcUrl, { timeout: TIMEOUT_MS });

  async function sendCommand(command, parameters) {
    try {
      if (!client.isConnected()) {
        await client.connect();
      }
      const { result } = await client.request({ command, api_version: 2, ...parameters });
      return result;
    } catch (error) {
      throw new ChainNodeError(command, error.data?.error ?? error.name);
    }
  }

  return {
    sendCommand,

    /** Lists the validated transactions of `account`. Throws unless the server searched the whole range. */
    async listAccountTransactions(account, { fromHeight, toHeight }) {
      const entries = [];
      let marker;
      do {
        const page = await sendCommand('account_tx', {
          account,
          ledger_index_min: fromHeight,
          ledger_index_max: toHeight,
          forward: true,
          marker,
        });
        if (page.ledger_index_min > fromHeight || page.ledger_index_max < toHeight) {
          throw new ChainNodeError('account_tx', 'incomplete_history');
        }
        entries.push(...page.transactions);
        marker = page.marker;
      } while (marker);
      return entries.filter(({ validated }) => validated);
    },

    close: () => client.disconnect(),
  };
}
