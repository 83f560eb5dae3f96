import { createHash, randomBytes } from 'node:crypto';
import { ApiError } from '../http/ApiError.js';
import { findActiveSession, insertSession } from './sessionRepository.js';

const SESSION_TTL_MS = 30 * 24 * 60 * 60 * 1000;

const hashToken = (token) => createHash('sha256').update(token).digest();

export function createSessionService({ pool, clock }) {
  return {
    /** Returns the new session's token. */
    async createSession(db, userId) {
      const token = randomBytes(32).toString('base64url');
      const createdAt = clock.now();
      const expiresAt = new Date(createdAt.getTime() + SESSION_TTL_MS);
      await insertSession(db, { userId, tokenHash: hashToken(token), createdAt, expiresAt });
      return token;
    },

    /** Returns the session that an `Authorization` header names, or throws 401. */
    async authenticate(authorizationHeader = '') {
      const token = authorizationHeader.match(/^Bearer (\S+)$/i)?.[1];
      const session = token && (await findActiveSession(pool, hashToken(token), clock.now()));
      if (!session) {
        throw new ApiError(
          401,
          'invalid_session',
          'The bearer token is missing, expired or revoked',
        );
      }
      return session;
    },
  };
}
