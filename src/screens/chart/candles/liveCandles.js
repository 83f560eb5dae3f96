import { getOpenTimeMs, MINUTES_BY_INTERVAL } from '@daric/trading-rules/candleIntervals';
import { Decimal, getMax, getMin } from '@daric/trading-rules/decimal';

/** Returns the `openTime` of the candle of `interval` that contains the ISO time `time`. */
export const getCandleOpenTime = (time, interval) =>
  new Date(getOpenTimeMs(Date.parse(time), MINUTES_BY_INTERVAL[interval])).toISOString();

function addTrade(candles, trade, interval) {
  const [newestCandle] = candles;
  if (Number(trade.id) <= Number(newestCandle?.lastTradeId)) {
    return candles;
  }
  const { id: lastTradeId, price, qty } = trade;
  const openTime = getCandleOpenTime(trade.createdAt, interval);
  if (!newestCandle || openTime > newestCandle.openTime) {
    return [
      { openTime, open: price, high: price, low: price, close: price, volume: qty, lastTradeId },
      ...candles,
    ];
  }
  const updatedCandle = {
    openTime: newestCandle.openTime,
    open: newestCandle.open,
    high: getMax(newestCandle.high, price).toString(),
    low: getMin(newestCandle.low, price).toString(),
    close: price,
    volume: Decimal(newestCandle.volume).plus(qty).toString(),
    lastTradeId,
  };
  return [updatedCandle, ...candles.slice(1)];
}

/** Adds the trades that `candles` lacks. Both lists are newest first. */
export const addTrades = (candles, trades, interval) =>
  trades.reduceRight((result, trade) => addTrade(result, trade, interval), candles);
