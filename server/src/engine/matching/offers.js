import { Decimal } from '@daric/trading-rules/decimal';
import { isPriceWithinLimit } from '@daric/trading-rules/orders';
import { getRemainingQty } from '../../orders/orderLifecycle.js';

const HALF = Decimal('0.5');

const toOffer = (order) => ({ price: order.price, qty: getRemainingQty(order), order });

/** Tests whether a resting order's price is at least as good as the liquidity provider's. */
const hasPriority = (side, orderPrice, level) => isPriceWithinLimit(side, level.price, orderPrice);

/**
 * Yields `{ price, qty, order? }` for one side of the book, best first: traders' orders merged
 * with the liquidity provider's levels, traders first at an equal price.
 */
export function* iterateOffers(market, side) {
  const orders = market.book[side][Symbol.iterator]();
  let order = orders.next().value;
  for (const level of market.iterateProviderLevels(side)) {
    while (order && hasPriority(side, order.price, level)) {
      yield toOffer(order);
      order = orders.next().value;
    }
    yield level;
  }
  while (order) {
    yield toOffer(order);
    order = orders.next().value;
  }
}

/** Returns the best bid (`buy`) or ask (`sell`), or null. */
export function getBestPrice(market, side) {
  const orderPrice = market.book[side].getFirstPrice();
  const [level] = market.iterateProviderLevels(side);
  return !level || (orderPrice && hasPriority(side, orderPrice, level)) ? orderPrice : level.price;
}

/** Returns null unless the market is open and its book has both sides. */
export function getMidPrice(market) {
  const bidPrice = getBestPrice(market, 'buy');
  const askPrice = getBestPrice(market, 'sell');
  return market.isOpen && bidPrice && askPrice ? bidPrice.plus(askPrice).times(HALF) : null;
}
