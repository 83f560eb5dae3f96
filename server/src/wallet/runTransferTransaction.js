import { runTransaction } from '../db/queries.js';
import { openLedgerBatch, saveLedgerBatch } from '../ledger/ledgerRepository.js';
import { publishUserEvents } from '../messaging/userEvents.js';

/**
 * Runs `callback(transaction)` in a database transaction, and publishes the balance and transfer
 * frames that it queued after COMMIT.
 */
export async function runTransferTransaction({ pool, clock, messageBus }, callback) {
  const now = clock.now();
  const events = [];
  const result = await runTransaction(pool, (client) =>
    callback({
      client,
      now,

      /** Locks `accountId` and saves the changes that `applyChanges(ledgerBatch)` makes. */
      async updateLedger(accountId, applyChanges) {
        const batch = await openLedgerBatch(client, [accountId]);
        applyChanges(batch);
        await saveLedgerBatch(client, batch, now);
        events.push(...batch.listBalanceEvents());
      },

      /** Queues a frame for the owner of `transfer`, if it has one, and returns `transfer`. */
      publishTransfer(transfer) {
        if (transfer.userId) {
          events.push({
            userId: transfer.userId,
            channel: 'transfers',
            frame: { t: 'transfer', ...transfer },
          });
        }
        return transfer;
      },
    }),
  );
  publishUserEvents(messageBus, events);
  return result;
}
