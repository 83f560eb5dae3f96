import { LRUCache } from 'lru-cache';

/**
 * Creates a read-through cache of at most `maxSize` sessions.
 * @param {number} options.ttlMs Bounds how long an entry outlives a lost invalidation message.
 */
export function createSessionCache({ clock, loadSession, maxSize, ttlMs }) {
  const keysByUserId = new Map();
  let invalidationCount = 0;

  function removeFromIndex({ session }, key) {
    const keys = keysByUserId.get(session.userId);
    keys.delete(key);
    if (keys.size === 0) {
      keysByUserId.delete(session.userId);
    }
  }

  const entries = new LRUCache({ max: maxSize, dispose: removeFromIndex });

  function storeSession(key, session, loadedAtMs) {
    const staleAtMs = Math.min(loadedAtMs + ttlMs, Date.parse(session.expiresAt));
    entries.set(key, { session, staleAtMs });
    keysByUserId.set(session.userId, (keysByUserId.get(session.userId) ?? new Set()).add(key));
  }

  return {
    async getSession(key) {
      const nowMs = clock.now().getTime();
      const entry = entries.get(key);
      if (entry && nowMs < entry.staleAtMs) {
        return entry.session;
      }

      const invalidationCountBeforeLoad = invalidationCount;
      const session = await loadSession(key);
      // A row read before a concurrent invalidation may already be outdated.
      if (session && invalidationCount === invalidationCountBeforeLoad) {
        storeSession(key, session, nowMs);
      }
      return session;
    },

    invalidateUser(userId) {
      invalidationCount += 1;
      keysByUserId.get(userId)?.forEach((key) => entries.delete(key));
    },

    invalidateAll() {
      invalidationCount += 1;
      entries.clear();
    },
  };
}
