import { randomBytes } from 'node:crypto';
import { CODE_ATTEMPT_LIMIT, CODE_REQUEST_LIMIT } from '../../auth/authRateLimits.js';
import { parseEmail } from '../../auth/signInService.js';
import { runTransaction } from '../../db/queries.js';
import { ApiError } from '../../http/ApiError.js';
import { createKeyedHasher } from '../../secrets.js';
import { insertAuditEntry } from '../audit/auditRepository.js';
import {
  deleteExpiredStaffSessions,
  deleteStaffSession,
  findEnabledStaff,
  findStaffBySession,
  insertStaffSession,
} from './staffRepository.js';

const SESSION_TTL_MS = 12 * 60 * 60 * 1000;

const getCodeKey = (email) => `console-sign-in:${email}`;

export const generateToken = () => randomBytes(32).toString('base64url');

export function createStaffSessionService({ config, pool, clock, services }) {
  const hashToken = createKeyedHasher(config.secretKey, 'console-sessions');

  return {
    /** Issues a code for any address, so that the outcome does not reveal who is staff. */
    async sendSignInCode({ email: emailText, address }) {
      const email = parseEmail(emailText);
      const codeKey = getCodeKey(email);
      await services.rateLimits.consumeRateLimit(CODE_REQUEST_LIMIT, { account: codeKey, address });
      await runTransaction(pool, async (client) => {
        const code = await services.auth.issueEmailCode(client, codeKey);
        if (await findEnabledStaff(client, email)) {
          await services.mail.enqueueMail(client, {
            recipient: { email, language: 'en' },
            template: 'console.signInCode',
            values: { code },
          });
        }
      });
    },

    /** Returns the new session's token. */
    async signIn({ email: emailText, code, address }) {
      const email = parseEmail(emailText);
      const codeKey = getCodeKey(email);
      await services.rateLimits.consumeRateLimit(CODE_ATTEMPT_LIMIT, { account: codeKey, address });
      await services.auth.verifyEmailCode(codeKey, code);
      return runTransaction(pool, async (client) => {
        await services.auth.consumeEmailCode(client, codeKey);
        const staff = await findEnabledStaff(client, email);
        if (!staff) {
          throw new ApiError(422, 'invalid_code', 'email belongs to no enabled staff member');
        }
        const token = generateToken();
        const now = clock.now();
        const expiresAt = new Date(now.getTime() + SESSION_TTL_MS);
        await deleteExpiredStaffSessions(client, now);
        await insertStaffSession(client, {
          tokenHash: hashToken(token),
          staffId: staff.id,
          expiresAt,
        });
        await insertAuditEntry(client, { staffId: staff.id, action: 'signed_in', createdAt: now });
        return token;
      });
    },

    signOut: (staff, token) =>
      runTransaction(pool, async (client) => {
        await deleteStaffSession(client, hashToken(token));
        await insertAuditEntry(client, {
          staffId: staff.id,
          action: 'signed_out',
          createdAt: clock.now(),
        });
      }),

    findStaff: (token) => findStaffBySession(pool, hashToken(token), clock.now()),
  };
}
