import {
  getOpenTimeMs,
  MINUTE_MS,
  MINUTES_BY_INTERVAL,
} from '@daric/trading-rules/candleIntervals';
import { getMinuteVolume } from '../markets/marketProfiles.js';
import { createRandom } from './createRandom.js';

const INITIAL_SEED = 2;
const CANDLES_PER_INTERVAL = 200;
const INTERVAL_MINUTES = Object.values(MINUTES_BY_INTERVAL);
const DAY_MINUTES = MINUTES_BY_INTERVAL['1d'];

/** Splits the period into segments, oldest first: weeks in the distant past, minutes at the end. */
function listSegments(startMs, endMs) {
  const segments = [];
  let timeMs = endMs;
  INTERVAL_MINUTES.forEach((intervalMinutes, index) => {
    const oldestOpenTimeMs = getOpenTimeMs(
      endMs - CANDLES_PER_INTERVAL * intervalMinutes * MINUTE_MS,
      INTERVAL_MINUTES[index + 1] ?? intervalMinutes,
    );
    while (timeMs > Math.max(startMs, oldestOpenTimeMs)) {
      const durationMinutes = Math.min(intervalMinutes, (timeMs - startMs) / MINUTE_MS);
      timeMs -= durationMinutes * MINUTE_MS;
      segments.push({ timeMs, intervalMinutes, durationMinutes });
    }
  });
  return segments.reverse();
}

/**
 * Adds a mean-reverting random walk to `segments`, as log prices relative to the end price.
 * The walk runs backward in time, so that it ends exactly at that price.
 */
function addRandomWalk(segments, profile, random) {
  const reversionDays = profile.isStablecoin ? 0.02 : 300;
  const meanLogPrice = profile.isStablecoin ? 0 : -0.4;
  const longRunDeviation = profile.dailyVolatility * Math.sqrt(reversionDays / 2);
  let logPrice = 0;
  let activityScore = 0;

  for (const segment of segments.toReversed()) {
    activityScore = random.sampleCorrelated(activityScore, 0.9);
    const activity = Math.exp(0.25 * activityScore);
    const decay = Math.exp(-segment.durationMinutes / DAY_MINUTES / reversionDays);
    const deviation = activity * longRunDeviation * Math.sqrt(1 - decay ** 2);
    const shock = random.sampleNormal();
    const relativeVolume = activity * (0.45 + 0.3 * Math.abs(shock)) * random.sampleLogNormal(0.25);

    segment.logClose = logPrice;
    logPrice = meanLogPrice + (logPrice - meanLogPrice) * decay + deviation * shock;
    segment.logOpen = logPrice;
    segment.highRatio = Math.exp(0.45 * deviation * Math.abs(random.sampleNormal()));
    segment.lowRatio = Math.exp(-0.45 * deviation * Math.abs(random.sampleNormal()));
    segment.quoteVolume = getMinuteVolume(profile) * segment.durationMinutes * relativeVolume;
  }
}

/** Aggregates the segments that are no longer than `intervalMinutes` into candles. */
function aggregateSegments(segments, intervalMinutes) {
  const candles = [];
  for (const segment of segments.filter((item) => item.intervalMinutes <= intervalMinutes)) {
    const { open, high, low, close, volume, quoteVolume } = segment;
    const openTimeMs = getOpenTimeMs(segment.timeMs, intervalMinutes);
    const candle = candles.at(-1);
    if (candle?.openTimeMs === openTimeMs) {
      candle.high = Math.max(candle.high, high);
      candle.low = Math.min(candle.low, low);
      candle.close = close;
      candle.volume += volume;
      candle.quoteVolume += quoteVolume;
    } else {
      candles.push({ intervalMinutes, openTimeMs, open, high, low, close, volume, quoteVolume });
    }
  }
  return candles;
}

/**
 * Generates up to about 200 candles of each interval from one price path, so that the intervals agree.
 * @param {{ timeMs: number, price: number }} end The end of the path, on a whole minute.
 * @param {{ timeMs: number, price: number }} [start] The end of the stored history, if there is one.
 */
export function generateCandles(profile, end, start) {
  const segments = listSegments(start?.timeMs ?? 0, end.timeMs);
  if (segments.length === 0) {
    return [];
  }
  addRandomWalk(
    segments,
    profile,
    createRandom(`${start?.timeMs ?? INITIAL_SEED}:${profile.base}`),
  );

  // A correction that decreases linearly to zero joins the path to the start price.
  const startOffset = start ? Math.log(start.price / end.price) - segments[0].logOpen : 0;
  const toPrice = (logPrice, timeMs) =>
    end.price *
    Math.exp(logPrice + (startOffset * (end.timeMs - timeMs)) / (end.timeMs - segments[0].timeMs));

  for (const segment of segments) {
    segment.open = toPrice(segment.logOpen, segment.timeMs);
    segment.close = toPrice(segment.logClose, segment.timeMs + segment.durationMinutes * MINUTE_MS);
    segment.high = Math.max(segment.open, segment.close) * segment.highRatio;
    segment.low = Math.min(segment.open, segment.close) * segment.lowRatio;
    segment.volume = (2 * segment.quoteVolume) / (segment.open + segment.close);
  }
  return INTERVAL_MINUTES.flatMap((intervalMinutes) =>
    aggregateSegments(segments, intervalMinutes),
  );
}
