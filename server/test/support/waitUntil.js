import { vi } from 'vitest';

/** Polls `getValue` until it returns a truthy value, and resolves with that value. */
export const waitUntil = (getValue) => vi.waitUntil(getValue, { timeout: 30_000, interval: 25 });
