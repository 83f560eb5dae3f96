import { beforeEach, expect, test, vi } from 'vitest';
import { createSessionCache } from '../../src/auth/sessionCache.js';
import { createTestClock } from '../support/createTestClock.js';

const TTL_MS = 30_000;

let clock;
let loadSession;
let cache;
beforeEach(() => {
  clock = createTestClock();
  loadSession = vi.fn(async (key) => ({
    userId: `owner-of-${key}`,
    expiresAt: '2999-01-01T00:00:00.000Z',
  }));
  cache = createSessionCache({ clock, loadSession, maxSize: 2, ttlMs: TTL_MS });
});

test('a repeated lookup is served from the cache', async () => {
  await cache.getSession('a');
  await cache.getSession('a');
  expect(loadSession).toHaveBeenCalledTimes(1);
});

test('an entry is reloaded after ttlMs', async () => {
  await cache.getSession('a');
  clock.advanceBy(TTL_MS);
  await cache.getSession('a');
  expect(loadSession).toHaveBeenCalledTimes(2);
});

test('the least recently used entry is evicted at maxSize', async () => {
  for (const key of ['a', 'b', 'c', 'a']) {
    await cache.getSession(key);
  }
  expect(loadSession).toHaveBeenCalledTimes(4);
});

test('a session loaded during an invalidation is not cached', async () => {
  const pendingLookup = cache.getSession('a');
  cache.invalidateUser('owner-of-a');
  await pendingLookup;
  await cache.getSession('a');
  expect(loadSession).toHaveBeenCalledTimes(2);
});

test("invalidateUser drops every one of the user's sessions", async () => {
  loadSession.mockResolvedValue({ userId: 'user-1', expiresAt: '2999-01-01T00:00:00.000Z' });
  const loadBothSessions = () => Promise.all([cache.getSession('a'), cache.getSession('b')]);
  await loadBothSessions();
  cache.invalidateUser('user-1');
  await loadBothSessions();
  expect(loadSession).toHaveBeenCalledTimes(4);
});

test('invalidateAll drops the sessions of every user', async () => {
  const loadBothSessions = () => Promise.all([cache.getSession('a'), cache.getSession('b')]);
  await loadBothSessions();
  cache.invalidateAll();
  await loadBothSessions();
  expect(loadSession).toHaveBeenCalledTimes(4);
});
