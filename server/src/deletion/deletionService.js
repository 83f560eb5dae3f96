import { getPurgeTime, PURGE_DELAY_MS } from '@daric/trading-rules/deletion';
import { lockUser } from '../accounts/userRepository.js';
import { raiseAlert, resolveAlert } from '../alerts/alertRepository.js';
import { deleteUserSessions } from '../auth/sessionRepository.js';
import { runTransaction } from '../db/queries.js';
import { ApiError } from '../http/ApiError.js';
import { openLedgerBatch, saveLedgerBatch } from '../ledger/ledgerRepository.js';
import { SYSTEM_ACCOUNT_IDS } from '../ledger/systemAccounts.js';
import { publishUserEvents } from '../messaging/userEvents.js';
import { createBalanceResolver, listBlockers } from './blockers.js';
import { deleteDueUser, listDueUserIds, updateDeletionRequestedAt } from './deletionRepository.js';

const getAlertKey = (userId) => `purge_blocked:${userId}`;

/** Locks the ledger account first, so that no order, fill or credit can add a blocker before COMMIT. */
async function lockAndListBlockers(client, userId) {
  await openLedgerBatch(client, [userId]);
  return listBlockers(client, userId);
}

export function createDeletionService({ pool, clock, messageBus, services }) {
  async function createBlockedError(blockers) {
    const getResolution = await createBalanceResolver(services);
    return new ApiError(409, 'deletion_blocked', `blockerCount=${blockers.length} must be 0`, {
      blockers: blockers.map((blocker) =>
        blocker.type === 'balance' ? { ...blocker, resolution: getResolution(blocker) } : blocker,
      ),
    });
  }

  /** Returns the ids of the revoked sessions. A repeated request keeps the first purge time. */
  async function scheduleDeletion(client, userId) {
    const requestedAt = (await lockUser(client, userId)).deletionRequestedAt ?? clock.now();
    await updateDeletionRequestedAt(client, userId, requestedAt);
    await services.mail.enqueueMail(client, {
      userId,
      template: 'accounts.deletionRequested',
      values: { purgeAt: getPurgeTime(requestedAt) },
    });
    return deleteUserSessions(client, userId);
  }

  async function purgeUser(client, userId, requestedUntil) {
    const blockers = await lockAndListBlockers(client, userId);
    if (blockers.length > 0) {
      const message = `The purge of userId=${userId} is due, but blockerCount=${blockers.length}`;
      await raiseAlert(client, { key: getAlertKey(userId), message, raisedAt: clock.now() });
    } else if (await deleteDueUser(client, userId, requestedUntil)) {
      await services.wallet.erasePersonalData(client, userId);
      await resolveAlert(client, { key: getAlertKey(userId), resolvedAt: clock.now() });
    }
  }

  return {
    async requestDeletion(userId) {
      const { blockers, revokedSessionIds } = await runTransaction(pool, async (client) => {
        const foundBlockers = await lockAndListBlockers(client, userId);
        return foundBlockers.length > 0
          ? { blockers: foundBlockers }
          : { revokedSessionIds: await scheduleDeletion(client, userId) };
      });
      if (blockers) {
        throw await createBlockedError(blockers);
      }
      services.auth.publishRevokedSessions(userId, revokedSessionIds);
    },

    async cancelDeletion(userId) {
      await runTransaction(pool, async (client) => {
        if ((await lockUser(client, userId)).deletionRequestedAt) {
          await updateDeletionRequestedAt(client, userId, null);
          await resolveAlert(client, { key: getAlertKey(userId), resolvedAt: clock.now() });
          await services.mail.enqueueMail(client, {
            userId,
            template: 'accounts.deletionCancelled',
          });
        }
      });
      await services.accounts.publishAccountChange(userId);
    },

    /** Moves a whole dust balance to the fee account. `amount` is the balance that the trader confirmed. */
    async forfeitDust(userId, { asset, amount }) {
      const getResolution = await createBalanceResolver(services);
      if (getResolution({ asset, amount }) !== 'forfeit') {
        throw new ApiError(
          422,
          'not_dust',
          `amount=${amount} of asset=${asset} can be withdrawn or converted`,
        );
      }
      const events = await runTransaction(pool, async (client) => {
        const batch = await openLedgerBatch(client, [userId]);
        const { available, locked } = batch.getBalance(userId, asset);
        if (!available.eq(amount) || locked.gt(0)) {
          throw new ApiError(
            409,
            'balance_changed',
            `amount=${amount} must equal available=${available}, and locked=${locked} must be 0`,
          );
        }
        batch.transferFunds({
          fromAccountId: userId,
          toAccountId: SYSTEM_ACCOUNT_IDS.fees,
          asset,
          amount,
          type: 'forfeit',
        });
        await saveLedgerBatch(client, batch, clock.now());
        return batch.listBalanceEvents();
      });
      publishUserEvents(messageBus, events);
    },

    async purgeDueUsers() {
      const requestedUntil = new Date(clock.now() - PURGE_DELAY_MS);
      for (const userId of await listDueUserIds(pool, requestedUntil)) {
        await runTransaction(pool, (client) => purgeUser(client, userId, requestedUntil));
      }
    },
  };
}
