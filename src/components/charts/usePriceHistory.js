import { Decimal, getMax, getMin } from '@daric/trading-rules/decimal';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useListCandlesQuery } from '../../api';
import { useTickerField } from '../../hooks/useMarketData';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

const HOUR_MS = 3_600_000;
const POLLING_INTERVAL_MS = 60_000;
const MAX_CACHE_AGE_SECONDS = 30;

export const PRICE_RANGES = {
  '1h': { durationMs: HOUR_MS, interval: '1m', limit: 60 },
  '1d': { durationMs: 24 * HOUR_MS, interval: '15m', limit: 96 },
  '1w': { durationMs: 7 * 24 * HOUR_MS, interval: '1h', limit: 168 },
  '1M': { durationMs: 30 * 24 * HOUR_MS, interval: '4h', limit: 180 },
};

/** Returns the line from `startMs` to `endMs`, or null when no candle (newest first) lies in between. */
function buildPriceHistory({ candles, lastPrice, startMs, endMs }) {
  const candlesInRange = candles
    .filter((candle) => Date.parse(candle.openTime) >= startMs)
    .reverse();
  if (candlesInRange.length === 0) {
    return null;
  }
  const newestCandle = candlesInRange.at(-1);
  const open = candlesInRange[0].open;
  const close = lastPrice ?? newestCandle.close;
  return {
    points: [
      ...candlesInRange.map((candle) => ({ time: candle.openTime, value: candle.open })),
      { time: Math.max(endMs, Date.parse(newestCandle.openTime)), value: close },
    ],
    open,
    close,
    low: candlesInRange.reduce((low, candle) => getMin(low, candle.low), close),
    high: candlesInRange.reduce((high, candle) => getMax(high, candle.high), close),
    isRising: Decimal(close).gte(open),
  };
}

/** Returns a query result with the price line of `range`, which ends at the live price. */
export function usePriceHistory(symbol, range) {
  const { durationMs, interval, limit } = PRICE_RANGES[range];
  const lastPrice = useTickerField(symbol, 'lastPrice');
  const query = useListCandlesQuery(
    { symbol, interval, limit },
    {
      pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
      refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS,
    },
  );
  useRefetchOnFocus(query.refetch);
  const candles = query.currentData?.items;
  const endMs = query.fulfilledTimeStamp;
  const currentData = useMemo(
    () => candles && buildPriceHistory({ candles, lastPrice, startMs: endMs - durationMs, endMs }),
    [candles, lastPrice, endMs, durationMs],
  );
  return { ...query, currentData };
}
