import { aggregateNewTrades, listSparklines } from './candleRepository.js';
import { getWindowStartMs, listStatistics } from './statisticsRepository.js';
import { TickerCache } from './TickerCache.js';

export function createMarketDataService({ pool, clock, logger, services }) {
  const tickerCache = new TickerCache(clock);
  let sparklineCache = null;

  // Without a reachable engine, the mark prices arrive with the publisher's next full update.
  function fetchMarkPrices() {
    return services.engine.execute('listMarkPrices', {}).catch((err) => {
      logger.debug({ err }, 'Mark prices are unavailable');
      return [];
    });
  }

  return {
    applyTickerUpdate: (update) => tickerCache.applyUpdate(update),

    /** Brings this process's tickers and sparklines up to date without waiting for the publisher. */
    async reloadMarketData(symbols = services.markets.listSymbols()) {
      await aggregateNewTrades(pool);
      const statistics = await listStatistics(pool, symbols, getWindowStartMs(clock.now()));
      tickerCache.applyUpdate({ statistics, markPrices: await fetchMarkPrices() });
      sparklineCache = null;
    },

    listTickers: () =>
      services.markets.listMarkets().map((market) => tickerCache.getTicker(market)),

    /** Returns the tickers that changed since the previous call. */
    takeChangedTickers() {
      const changedSymbols = tickerCache.takeChangedSymbols();
      return services.markets
        .listMarkets()
        .filter(({ symbol }) => changedSymbols.has(symbol))
        .map((market) => tickerCache.getTicker(market));
    },

    /** Requests within one minute share one query. */
    listSparklines() {
      const windowStartMs = getWindowStartMs(clock.now());
      if (sparklineCache?.windowStartMs !== windowStartMs) {
        const result = listSparklines(
          pool,
          services.markets.listSymbols(),
          new Date(windowStartMs),
        );
        result.catch(() => {
          sparklineCache = null;
        });
        sparklineCache = { windowStartMs, result };
      }
      return sparklineCache.result;
    },
  };
}
