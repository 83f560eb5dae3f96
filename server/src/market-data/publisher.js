import { TRADES_SUBJECT } from '../engine/subjects.js';
import { startPeriodicTask } from '../jobs/startPeriodicTask.js';
import { aggregateNewTrades } from './candleRepository.js';
import { getWindowStartMs, listStatistics } from './statisticsRepository.js';
import { HEARTBEAT_SUBJECT, TICKER_UPDATE_SUBJECT } from './subjects.js';

const TICKER_INTERVAL_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 3000;

/** Starts the publisher, which runs in the engine's process only. Returns its stop function. */
export function startMarketDataPublisher({ pool, clock, logger, messageBus, services }) {
  const tradedSymbols = new Set();
  let publishedWindowStartMs = null;

  async function publishTickerUpdate() {
    const windowStartMs = getWindowStartMs(clock.now());
    const isFullUpdate = windowStartMs !== publishedWindowStartMs;
    const symbols = isFullUpdate ? services.markets.listSymbols() : [...tradedSymbols];
    tradedSymbols.clear();
    // If a query below fails, the next run is a full update and covers the cleared symbols.
    publishedWindowStartMs = null;

    let statistics = [];
    if (symbols.length > 0) {
      await aggregateNewTrades(pool);
      statistics = await listStatistics(pool, symbols, windowStartMs);
    }
    const markPrices = isFullUpdate ? await services.engine.execute('listMarkPrices', {}) : [];
    messageBus.publish(TICKER_UPDATE_SUBJECT, { statistics, markPrices });
    publishedWindowStartMs = windowStartMs;
  }

  function publishHeartbeat() {
    messageBus.publish(HEARTBEAT_SUBJECT, { time: clock.now().toISOString() });
  }

  const stopFunctions = [
    messageBus.subscribe(TRADES_SUBJECT, (trades) =>
      trades.forEach(({ symbol }) => tradedSymbols.add(symbol)),
    ),
    startPeriodicTask(logger, TICKER_INTERVAL_MS, publishTickerUpdate),
    startPeriodicTask(logger, HEARTBEAT_INTERVAL_MS, publishHeartbeat),
  ];
  return () => Promise.all(stopFunctions.map((stop) => stop()));
}
