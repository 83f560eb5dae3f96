import { onTestFinished, vi } from 'vitest';
import { waitUntil } from './waitUntil.js';

export const BLOCKED_PATH = '/sparklines';

/** Makes requests to BLOCKED_PATH wait until `unblock` is called or the test ends. */
export function blockRequests({ services }) {
  let unblock;
  const itemsPromise = new Promise((resolve) => {
    unblock = () => resolve([]);
  });
  const spy = vi.spyOn(services.marketData, 'listSparklines').mockReturnValue(itemsPromise);
  onTestFinished(() => {
    unblock();
    spy.mockRestore();
  });
  return {
    unblock,
    async waitForNewRequests(requestCount) {
      await waitUntil(() => spy.mock.calls.length === requestCount);
      spy.mockClear();
    },
  };
}
