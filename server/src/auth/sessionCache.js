/**
 * Creates a read-through cache of sessions. At `maxSize`, it evicts the entry loaded first.
 * @param {number} options.ttlMs Bounds how long an entry outlives a lost invalidation message.
 */
export function createSessionCache({ clock, loadSession, maxSize, ttlMs }) {
  const entries = new Map();
  let invalidationCount = 0;

  return {
    async getSession(key) {
      const nowMs = clock.now().getTime();
      const entry = entries.get(key);
      if (entry && nowMs < entry.staleAtMs) {
        return entry.session;
      }
      entries.delete(key);

      const invalidationCountBeforeLoad = invalidationCount;
      const session = await loadSession(key);
      // A row read before a concurrent invalidation may already be outdated.
      if (session && invalidationCount === invalidationCountBeforeLoad) {
        const staleAtMs = Math.min(nowMs + ttlMs, Date.parse(session.expiresAt));
        entries.set(key, { session, staleAtMs });
      }
      if (entries.size > maxSize) {
        entries.delete(entries.keys().next().value);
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
