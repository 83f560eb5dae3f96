import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { consumeRetryDelayMs, recordRefusal } from '../../src/http/retryPacing.js';

let refusedRequest;
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['performance'] });
  refusedRequest = { socket: {}, ip: '192.0.2.1' };
  recordRefusal(refusedRequest);
});
afterEach(() => vi.useRealTimers());

test('an early retry waits for the rest of Retry-After', () => {
  vi.advanceTimersByTime(300);

  expect(consumeRetryDelayMs(refusedRequest)).toBe(700);
});

test('a retry after Retry-After does not wait', () => {
  vi.advanceTimersByTime(1000);

  expect(consumeRetryDelayMs(refusedRequest)).toBe(0);
});

test("another client on a proxy's connection does not wait", () => {
  expect(consumeRetryDelayMs({ ...refusedRequest, ip: '192.0.2.2' })).toBe(0);
});
