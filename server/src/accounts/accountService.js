import { MAX_PIN_FAILURES, normalizeEmail } from '@daric/trading-rules/credentials';
import { findBiometricKey } from '../auth/sessionRepository.js';
import { runTransaction } from '../db/queries.js';
import { ApiError } from '../http/ApiError.js';
import { publishUserEvents } from '../messaging/userEvents.js';
import {
  findUser,
  findUserByEmail,
  listUsersByEmailPrefix,
  lockUser,
  updateFrozenAt,
  updateUserSettings,
} from './userRepository.js';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function createAccountService({ pool, clock, messageBus, services }) {
  function toUser(row) {
    if (!row) {
      return null;
    }
    const { pinFailureCount, withdrawalHoldUntil, ...user } = row;
    const isOnHold = withdrawalHoldUntil !== null && new Date(withdrawalHoldUntil) > clock.now();
    return {
      ...user,
      isPinLocked: pinFailureCount >= MAX_PIN_FAILURES,
      withdrawalHoldUntil: isOnHold ? withdrawalHoldUntil : null,
    };
  }

  /** Returns the API's User, whose `biometricEnabled` describes the device of `session`. */
  async function getAccount(session) {
    const user = toUser(await findUser(pool, session.userId));
    return { ...user, biometricEnabled: (await findBiometricKey(pool, session.id)) !== null };
  }

  /** Drops the user's cached sessions and notifies their devices. Call it after COMMIT. */
  async function publishAccountChange(userId) {
    services.auth.invalidateCachedSessions(userId);
    const user = toUser(await findUser(pool, userId));
    publishUserEvents(messageBus, [
      { userId, channel: 'account', frame: { t: 'account', ...user } },
    ]);
  }

  return {
    getAccount,
    publishAccountChange,
    findUser: async (userId) => toUser(await findUser(pool, userId)),
    findUserByEmail: async (email) => toUser(await findUserByEmail(pool, normalizeEmail(email))),

    /** Finds users by id or by the start of their e-mail address. */
    async searchUsers({ query, limit = 50 }) {
      const text = normalizeEmail(query);
      const rows = UUID_PATTERN.test(text)
        ? [await findUser(pool, text)]
        : await listUsersByEmailPrefix(pool, text, limit);
      return rows.filter(Boolean).map(toUser);
    },

    async updateAccount(session, { language, hasAcceptedTerms, hasAcceptedLeverageRisk }) {
      await updateUserSettings(pool, session.userId, {
        language,
        termsAcceptedAt: hasAcceptedTerms ? clock.now() : null,
        leverageRiskAcceptedAt: hasAcceptedLeverageRisk ? clock.now() : null,
      });
      await publishAccountChange(session.userId);
      return getAccount(session);
    },

    /** `onChange(client)` runs in the same transaction, unless the account is already in that state. */
    async setFrozen({ userId, isFrozen }, onChange) {
      await runTransaction(pool, async (client) => {
        const user = await lockUser(client, userId);
        if (!user) {
          throw new ApiError(404, 'not_found', `userId=${userId} does not exist`);
        }
        if ((user.frozenAt !== null) === isFrozen) {
          return;
        }
        await updateFrozenAt(client, userId, isFrozen ? clock.now() : null);
        const template = isFrozen ? 'accounts.frozen' : 'accounts.unfrozen';
        await services.mail.enqueueMail(client, { userId, template });
        await onChange?.(client);
      });
      await publishAccountChange(userId);
    },
  };
}
