export const MINUTE_MS = 60_000;

/** Shortest first. Each length is a multiple of the previous one. */
export const MINUTES_BY_INTERVAL = {
  '1m': 1,
  '5m': 5,
  '15m': 15,
  '1h': 60,
  '4h': 240,
  '1d': 1440,
  '1w': 10_080,
};

/** A Monday at 00:00 UTC, at which a candle of every interval opens. */
export const CANDLE_ORIGIN = new Date('1970-01-05T00:00:00Z');

/** Returns the open time of the candle that contains `timeMs`. */
export function getOpenTimeMs(timeMs, intervalMinutes) {
  return timeMs - ((timeMs - CANDLE_ORIGIN.getTime()) % (intervalMinutes * MINUTE_MS));
}
