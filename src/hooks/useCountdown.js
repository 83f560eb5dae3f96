import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 200;

const getSecondsUntil = (timeMs) => Math.max(0, Math.ceil((timeMs - Date.now()) / 1000));

/**
 * Returns the whole seconds left until `deadlineMs`, rounded up. It reads
 * the time instead of counting ticks, because timers stop while the app is in the background.
 */
export function useCountdown(deadlineMs) {
  const subscribe = useCallback(
    (onChange) => {
      const intervalId = setInterval(() => {
        if (getSecondsUntil(deadlineMs) === 0) {
          clearInterval(intervalId);
        }
        onChange();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [deadlineMs],
  );
  return useSyncExternalStore(subscribe, () => getSecondsUntil(deadlineMs));
}
