import { ApiError } from '../http/ApiError.js';
import { listAllMarkets } from './marketRepository.js';

export const MARKETS_CHANGED_SUBJECT = 'markets.changed';

/** Creates this process's cache of the visible (open or halted) markets. */
export function createMarketService({ pool, messageBus }) {
  let marketsBySymbol = new Map();
  let lastReload = Promise.resolve();

  async function loadMarkets() {
    const markets = (await listAllMarkets(pool)).filter(({ status }) => status !== 'hidden');
    marketsBySymbol = new Map(markets.map((market) => [market.symbol, market]));
  }

  // Reloads run in sequence, so an older result cannot overwrite a newer one.
  function reloadMarkets() {
    lastReload = lastReload.then(loadMarkets, loadMarkets);
    return lastReload;
  }

  return {
    reloadMarkets,

    /** Resolves once the cache reflects every change that this process has been notified of. */
    waitForReload: () => Promise.allSettled([lastReload]),

    listMarkets: () => [...marketsBySymbol.values()],

    listSymbols: () => [...marketsBySymbol.keys()],

    getMarket(symbol) {
      const market = marketsBySymbol.get(symbol);
      if (!market) {
        throw new ApiError(404, 'market_not_found', `symbol=${symbol} is not a visible market`);
      }
      return market;
    },

    /** Reloads the cache of every process. Call it after committing a change to `markets`. */
    async publishMarketsChange() {
      await reloadMarkets();
      messageBus.publish(MARKETS_CHANGED_SUBJECT, {});
    },
  };
}
