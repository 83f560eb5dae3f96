import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_RESEND_DELAY_MS,
  CODE_TTL_MS,
  normalizeCode,
} from '@daric/trading-rules/credentials';
import { ApiError } from '../http/ApiError.js';
import { createKeyedHasher } from '../secrets.js';
import { CODE_ATTEMPT_LIMIT, DAILY_CODE_ATTEMPT_LIMIT } from './authRateLimits.js';
import {
  deleteEmailCode,
  deleteEmailCodesIssuedBefore,
  findEmailCode,
  matchEmailCode,
  upsertEmailCode,
} from './emailCodeRepository.js';

const MAX_CODE_FAILURES = 5;

const createInvalidCodeError = () =>
  new ApiError(
    422,
    'invalid_code',
    `code is wrong, expired, used, or past maxFailures=${MAX_CODE_FAILURES}`,
  );

/** In each function, `key` binds a code to one purpose and subject, such as `withdrawal:<intent id>`. */
export function createEmailCodeService({ config, pool, clock, services }) {
  const hashText = createKeyedHasher(config.secretKey, 'email-codes');
  const getHashes = (key, code) => ({
    keyHash: hashText(key),
    codeHash: hashText(`${key}:${code}`),
  });
  const getOldestValidIssueTime = () => new Date(clock.now() - CODE_TTL_MS);
  const resendDelayMs = config.areRateLimitsEnabled ? CODE_RESEND_DELAY_MS : 0;

  return {
    /** Replaces the code of `key` and returns the new one, for the caller to e-mail. */
    async issueEmailCode(db, key) {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      const issuedAt = clock.now();
      const replaceableUntil = new Date(issuedAt - resendDelayMs);
      if (await upsertEmailCode(db, { ...getHashes(key, code), issuedAt, replaceableUntil })) {
        return code;
      }
      const previousCode = await findEmailCode(db, hashText(key));
      throw new ApiError(
        429,
        'code_resend_too_soon',
        `A code was issued at issuedAt=${previousCode.issuedAt}, within resendDelayMs=${resendDelayMs}`,
        {
          retryAfterSeconds: Math.ceil((new Date(previousCode.issuedAt) - replaceableUntil) / 1000),
        },
      );
    },

    /** Counts an attempt at a code that is the only credential of its request, or throws 429. */
    async consumeCodeAttempt({ account, address }) {
      await services.rateLimits.consumeRateLimit(CODE_ATTEMPT_LIMIT, { account, address });
      await services.rateLimits.consumeRateLimit(DAILY_CODE_ATTEMPT_LIMIT, { account });
    },

    /** Throws `invalid_code`. It commits a failure on its own connection: call it outside a transaction. */
    async verifyEmailCode(key, code) {
      const isMatch = await matchEmailCode(pool, {
        ...getHashes(key, normalizeCode(code)),
        issuedAfter: getOldestValidIssueTime(),
        maxFailures: MAX_CODE_FAILURES,
      });
      if (!isMatch) {
        throw createInvalidCodeError();
      }
    },

    /** Deletes a verified code in the transaction that it authorizes, so only one request can use it. */
    async consumeEmailCode(db, key) {
      if (!(await deleteEmailCode(db, hashText(key)))) {
        throw createInvalidCodeError();
      }
    },

    deleteExpiredCodes: () => deleteEmailCodesIssuedBefore(pool, getOldestValidIssueTime()),
  };
}
