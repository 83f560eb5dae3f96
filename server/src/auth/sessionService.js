import { hash, randomBytes } from 'node:crypto';
import { ApiError } from '../http/ApiError.js';
import { RESYNC_SUBJECT } from '../messaging/resync.js';
import { createSessionCache } from './sessionCache.js';
import { SESSIONS_INVALIDATED_SUBJECT, SESSIONS_REVOKED_SUBJECT } from './sessionEvents.js';
import {
  deleteSession,
  findActiveSession,
  insertSession,
  listDevices,
  renewSession,
} from './sessionRepository.js';

const IDLE_TIMEOUT_MS = 30 * 24 * 60 * 60 * 1000;
const RENEWAL_INTERVAL_MS = 15 * 60 * 1000;
const CACHE_OPTIONS = { maxSize: 20_000, ttlMs: 30_000 };

const hashToken = (token, encoding) => hash('sha256', token, encoding);
const getExpiryTime = (now) => new Date(now.getTime() + IDLE_TIMEOUT_MS);

export function createSessionService({ pool, clock, messageBus }) {
  async function loadSession(tokenHashHex) {
    const now = clock.now();
    const session = await findActiveSession(pool, Buffer.from(tokenHashHex, 'hex'), now);
    if (!session || now - new Date(session.lastActiveAt) < RENEWAL_INTERVAL_MS) {
      return session;
    }
    const renewal = { lastActiveAt: now, expiresAt: getExpiryTime(now) };
    return { ...session, ...(await renewSession(pool, session.id, renewal)) };
  }

  const cache = createSessionCache({ clock, loadSession, ...CACHE_OPTIONS });

  function invalidateCachedSessions(userId) {
    // The bus can deliver asynchronously, and this process must not serve a stale session meanwhile.
    cache.invalidateUser(userId);
    messageBus.publish(SESSIONS_INVALIDATED_SUBJECT, { userId });
  }

  /** Announces deleted sessions. Call it after COMMIT. */
  function publishRevokedSessions(userId, sessionIds) {
    invalidateCachedSessions(userId);
    messageBus.publish(SESSIONS_REVOKED_SUBJECT, { userId, sessionIds });
  }

  return {
    invalidateCachedSessions,
    publishRevokedSessions,

    /** Returns a function that unsubscribes. */
    subscribeToInvalidations() {
      const unsubscribeFunctions = [
        messageBus.subscribe(SESSIONS_INVALIDATED_SUBJECT, ({ userId }) =>
          cache.invalidateUser(userId),
        ),
        messageBus.subscribe(RESYNC_SUBJECT, cache.invalidateAll),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },

    /** Returns the new session's token. */
    async createSession(db, userId, device) {
      const token = randomBytes(32).toString('base64url');
      const createdAt = clock.now();
      await insertSession(db, {
        userId,
        tokenHash: hashToken(token, 'buffer'),
        device,
        createdAt,
        expiresAt: getExpiryTime(createdAt),
      });
      return token;
    },

    /** Returns the session that an `Authorization` header names, or throws 401. */
    async authenticate(authorizationHeader = '') {
      const token = authorizationHeader.match(/^Bearer (\S+)$/i)?.[1];
      const session = token && (await cache.getSession(hashToken(token, 'hex')));
      if (!session) {
        throw new ApiError(
          401,
          'invalid_session',
          'The bearer token is missing, expired or revoked',
        );
      }
      return session;
    },

    listDevices: (session) => listDevices(pool, session, clock.now()),

    async revokeSession(userId, sessionId) {
      if (!(await deleteSession(pool, userId, sessionId))) {
        throw new ApiError(404, 'not_found', `sessionId=${sessionId} does not exist`);
      }
      publishRevokedSessions(userId, [sessionId.toLowerCase()]);
    },
  };
}
