/** Creates a `clock` that follows real time, plus the offset that `advanceBy` accumulates. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
  };
}
