import { MINUTE_MS, MINUTES_BY_INTERVAL } from '@daric/trading-rules/candleIntervals';

const MIN_TICK_SPACING = 76;
const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;
const MONTH_MINUTES = 28 * DAY_MINUTES;
const STEPS_IN_MINUTES = [
  ...[5, 10, 15, 30],
  ...[1, 2, 3, 6, 12].map((hourCount) => hourCount * HOUR_MINUTES),
  ...[1, 2, 4, 7, 14].map((dayCount) => dayCount * DAY_MINUTES),
  ...[1, 3, 6, 12, 24].map((monthCount) => monthCount * MONTH_MINUTES),
];

/** Numbers the periods of `stepMinutes` in the device's time zone. Months are calendar months. */
function getPeriodIndex(time, stepMinutes) {
  const date = new Date(time);
  const elapsedMinutes =
    stepMinutes >= MONTH_MINUTES
      ? (date.getFullYear() * 12 + date.getMonth()) * MONTH_MINUTES
      : date.getTime() / MINUTE_MS - date.getTimezoneOffset();
  return Math.floor(elapsedMinutes / stepMinutes);
}

/** Picks the candles (newest first) that start a round period, far enough apart for their labels. */
export function listTimeTicks(candles, interval, candleWidth, labelWidth = 0) {
  const minIndexDistance = Math.max(MIN_TICK_SPACING, labelWidth) / candleWidth;
  const stepMinutes = STEPS_IN_MINUTES.find(
    (step) => step >= minIndexDistance * MINUTES_BY_INTERVAL[interval],
  );
  const startsPeriod = (index, periodMinutes) =>
    getPeriodIndex(candles[index].openTime, periodMinutes) !==
    getPeriodIndex(candles[index + 1].openTime, periodMinutes);

  const ticks = [];
  for (let index = 0; index < candles.length - 1; index += 1) {
    // An interval without trades has no candle, which brings periods closer together.
    const hasMinDistance = ticks.length === 0 || index - ticks.at(-1).index >= minIndexDistance;
    if (hasMinDistance && startsPeriod(index, stepMinutes)) {
      ticks.push({
        index,
        time: candles[index].openTime,
        isDayStart: startsPeriod(index, DAY_MINUTES),
      });
    }
  }
  return ticks;
}
