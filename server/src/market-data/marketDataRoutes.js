import { buildList, buildPage } from '../http/pagination.js';
import { listCandles } from './candleRepository.js';
import { listTrades } from './tradeRepository.js';

const MAX_CURSOR_TIME_MS = Date.UTC(9999, 0);

// A candle cursor is an open time in milliseconds since the Unix epoch.
const parseCandleCursor = (cursor) =>
  cursor ? new Date(Math.min(Number(cursor), MAX_CURSOR_TIME_MS)) : null;
const getCandleCursor = (candle) => String(Date.parse(candle.openTime));

export function createMarketDataHandlers({ pool, services }) {
  return {
    listTickers: () => buildList(services.marketData.listTickers()),

    listSparklines: async () => buildList(await services.marketData.listSparklines()),

    async getOrderBook({ params, query }) {
      const { symbol } = services.markets.getMarket(params.symbol);
      const { bids, asks } = await services.engine.execute('getBook', {
        symbol,
        depth: query.depth,
      });
      return { bids, asks };
    },

    async listTrades({ params, query: { cursor, limit } }) {
      const { symbol } = services.markets.getMarket(params.symbol);
      return buildPage(await listTrades(pool, { symbol, cursor, limit }), limit);
    },

    async listCandles({ params, query: { interval, cursor, limit } }) {
      const { symbol } = services.markets.getMarket(params.symbol);
      const openedBefore = parseCandleCursor(cursor);
      const candles = await listCandles(pool, { symbol, interval, openedBefore, limit });
      return buildPage(candles, limit, getCandleCursor);
    },
  };
}
