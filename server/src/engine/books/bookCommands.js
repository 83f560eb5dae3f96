import { isZero } from '@daric/trading-rules/decimal';
import { FuturesFillLimits } from '../../futures/FuturesFillLimits.js';
import { iterateOffers } from '../matching/offers.js';
import { runDueOrders } from '../matching/settleMarket.js';

const DEFAULT_DEPTH = 50;

/** Yields the offers of one side, with a position's closing orders limited to its qty in total. */
function* iterateFillableOffers(batch, market, side) {
  const limits = new FuturesFillLimits(batch);
  for (const { price, qty, order } of iterateOffers(market, side)) {
    const fillableQty = order?.positionId ? limits.reserveClosingQty(order) : qty;
    if (!isZero(fillableQty)) {
      yield { price, qty: fillableQty };
    }
  }
}

function listLevels(offers, depth) {
  const levels = [];
  for (const { price, qty } of offers) {
    const lastLevel = levels.at(-1);
    if (lastLevel?.price.eq(price)) {
      lastLevel.qty = lastLevel.qty.plus(qty);
    } else if (levels.length < depth) {
      levels.push({ price, qty });
    } else {
      break;
    }
  }
  return levels.map(({ price, qty }) => [price.toString(), qty.toString()]);
}

function createBookSnapshot(batch, market, depth = DEFAULT_DEPTH) {
  // The market maker may have regained the funds to quote through a trade in another market.
  runDueOrders(batch, market);
  return {
    symbol: market.symbol,
    bids: listLevels(iterateFillableOffers(batch, market, 'buy'), depth),
    asks: listLevels(iterateFillableOffers(batch, market, 'sell'), depth),
  };
}

export const getBook = {
  apply: (batch, { symbol, depth }) =>
    createBookSnapshot(batch, batch.state.getListedMarket(symbol), depth),
};

/** Returns the books among `symbols` that have changed since this command last returned them. */
export const takeChangedBooks = {
  apply(batch, { symbols }) {
    return symbols
      .map((symbol) => batch.state.markets.get(symbol))
      .filter((market) => market?.hasUnpublishedBookChange)
      .map((market) => {
        const snapshot = createBookSnapshot(batch, market);
        market.hasUnpublishedBookChange = false;
        return snapshot;
      });
  },
};
