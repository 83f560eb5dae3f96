import { LRUCache } from 'lru-cache';

/**
 * Creates a read-through cache of at most `maxSize` sessions.
 * @param {number} options.ttlMs Bounds how long an entry outlives a lost invalidation message.
 */
export function createSessionCache({ clock, loadSession, maxSize, ttlMs }) {
  const entries = new LRUCache({ max: maxSize });
  let invalidationCount = 0;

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
        const staleAtMs = Math.min(nowMs + ttlMs, Date.parse(session.expiresAt));
        entries.set(key, { session, staleAtMs });
      }
      return session;
    },

    invalidateUser(userId) {
      invalidationCount += 1;
      for (const [key, { session }] of entries) {
        if (session.userId === userId) {
          entries.delete(key);
        }
      }
    },
  };
}
