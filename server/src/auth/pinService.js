import { MAX_PIN_FAILURES } from '@daric/trading-rules/credentials';
import * as argon2 from '@node-rs/argon2';
import { runTransaction } from '../db/queries.js';
import { ApiError } from '../http/ApiError.js';
import { createKeyedHasher } from '../secrets.js';
import { CODE_REQUEST_LIMIT, PIN_ATTEMPT_LIMIT } from './authRateLimits.js';
import {
  findActiveHoldEnd,
  lockPin,
  saveFirstPin,
  updatePin,
  updatePinFailureCount,
} from './pinRepository.js';
import { deleteUserSessions, updateBiometricKey } from './sessionRepository.js';

const WITHDRAWAL_HOLD_MS = 24 * 60 * 60 * 1000;

const getResetCodeKey = (session) => `pin-reset:${session.id}`;

export function createPinService({ config, pool, clock, services }, { sessions, emailCodes }) {
  // A PIN has only 10^6 values, so Argon2id alone would not protect it in a leaked database.
  const applyPepper = createKeyedHasher(config.secretKey, 'pins');
  const hashPin = (pin) => argon2.hash(applyPepper(pin));

  /** Returns the number of consecutive failures, which is 0 for the right PIN. */
  async function recordPinAttempt(client, userId, pin) {
    const { pinHash, pinFailureCount } = await lockPin(client, userId);
    if (pinHash === null) {
      throw new ApiError(422, 'pin_not_set', `userId=${userId} has no PIN`);
    }
    if (pinFailureCount >= MAX_PIN_FAILURES) {
      throw new ApiError(422, 'pin_locked', `failureCount=${pinFailureCount} requires a PIN reset`);
    }
    const failureCount = (await argon2.verify(pinHash, applyPepper(pin))) ? 0 : pinFailureCount + 1;
    await updatePinFailureCount(client, userId, failureCount);
    return failureCount;
  }

  /** Throws unless `pin` is right. It commits a failure on its own connection: call it outside a transaction. */
  async function verifyPin({ userId, pin, address }) {
    await services.rateLimits.consumeRateLimit(PIN_ATTEMPT_LIMIT, { account: userId, address });
    const failureCount = await runTransaction(pool, (client) =>
      recordPinAttempt(client, userId, pin),
    );
    if (failureCount === MAX_PIN_FAILURES) {
      await services.accounts.publishAccountChange(userId);
    }
    if (failureCount > 0) {
      const remainingAttempts = MAX_PIN_FAILURES - failureCount;
      throw new ApiError(
        422,
        'invalid_pin',
        `pin is wrong; remainingAttempts=${remainingAttempts}`,
        { remainingAttempts },
      );
    }
  }

  /** Stores a new PIN, starts the withdrawal hold, and removes every other way to confirm one. */
  async function replacePin(session, pin, { codeKey } = {}) {
    const { userId } = session;
    const pinHash = await hashPin(pin);
    const changedAt = clock.now();
    const holdUntil = new Date(changedAt.getTime() + WITHDRAWAL_HOLD_MS);
    const revokedSessionIds = await runTransaction(pool, async (client) => {
      if (codeKey) {
        await emailCodes.consumeEmailCode(client, codeKey);
      }
      await updatePin(client, userId, { pinHash, changedAt, holdUntil });
      await updateBiometricKey(client, session.id, null);
      await services.mail.enqueueMail(client, {
        userId,
        template: 'auth.pinChanged',
        values: { holdUntil },
      });
      return deleteUserSessions(client, userId, { exceptSessionId: session.id });
    });
    sessions.publishRevokedSessions(userId, revokedSessionIds);
    await services.accounts.publishAccountChange(userId);
  }

  async function verifyPinResetCode({ session, code, address }) {
    await emailCodes.consumeCodeAttempt({ account: session.userId, address });
    await emailCodes.verifyEmailCode(getResetCodeKey(session), code);
  }

  return {
    verifyPin,
    verifyPinResetCode,

    async setFirstPin({ userId, pin, address }) {
      await services.rateLimits.consumeRateLimit(PIN_ATTEMPT_LIMIT, { account: userId, address });
      const firstPin = { pinHash: await hashPin(pin), changedAt: clock.now() };
      if (!(await saveFirstPin(pool, userId, firstPin))) {
        throw new ApiError(
          422,
          'invalid_pin',
          'currentPin is required, because the account has a PIN',
        );
      }
      await services.accounts.publishAccountChange(userId);
    },

    async changePin({ session, pin, currentPin, address }) {
      await verifyPin({ userId: session.userId, pin: currentPin, address });
      await replacePin(session, pin);
    },

    async sendPinResetCode({ session, address }) {
      await services.rateLimits.consumeRateLimit(CODE_REQUEST_LIMIT, {
        account: session.userId,
        address,
      });
      await runTransaction(pool, async (client) => {
        const code = await emailCodes.issueEmailCode(client, getResetCodeKey(session));
        await services.mail.enqueueMail(client, {
          userId: session.userId,
          template: 'auth.pinResetCode',
          values: { code },
        });
      });
    },

    async resetPin({ session, code, pin, address }) {
      await verifyPinResetCode({ session, code, address });
      await replacePin(session, pin, { codeKey: getResetCodeKey(session) });
    },

    async assertNoWithdrawalHold(db, userId) {
      const holdUntil = await findActiveHoldEnd(db, userId, clock.now());
      if (holdUntil) {
        throw new ApiError(
          422,
          'withdrawal_hold',
          `A PIN change holds withdrawals until holdUntil=${holdUntil}`,
          { holdUntil },
        );
      }
    },
  };
}
