import {
  Decimal,
  getMax,
  roundDownToIncrement,
  roundUp,
  roundUpToIncrement,
  sumDecimals,
} from '@daric/trading-rules/decimal';
import { isPriceWithinLimit } from '@daric/trading-rules/orders';
import { ApiError } from '../../src/http/ApiError.js';
import { creditAccount } from '../creditAccount.js';
import { DEV_TRADER_IDS, placeDevOrder } from './devTraders.js';
import { parsePositiveDecimal } from './parsePositiveDecimal.js';

const { priceMaker, priceTaker } = DEV_TRADER_IDS;
const LEVELS_PER_ORDER = 200;
const MAX_ORDER_COUNT = 100;
const MARK_PRICE_SAMPLE_COUNT = 3;

/** Credits `userId` with the funds for a limit order of at least `minQty`, and places the order. */
async function placeFundedOrder(context, userId, market, { side, price, minQty = 0, timeInForce }) {
  const minNotionalQty = getMax(market.minNotional, 1).div(price).plus(market.stepSize);
  const qty = roundUpToIncrement(getMax(minQty, minNotionalQty), market.stepSize);
  const funds =
    side === 'buy' ? { [market.quote]: roundUp(qty.times(price), 0) } : { [market.base]: qty };
  await creditAccount(context, userId, funds);
  await placeDevOrder(context, userId, {
    symbol: market.symbol,
    type: 'limit',
    side,
    price: price.toString(),
    qty: qty.toString(),
    timeInForce,
  });
}

/** Fills every level that an order of `side` limited to `price` can reach. */
async function sweepBook(context, market, side, price) {
  const { symbol } = market;
  for (let orderCount = 0; orderCount < MAX_ORDER_COUNT; orderCount += 1) {
    const book = await context.services.engine.execute('getBook', {
      symbol,
      depth: LEVELS_PER_ORDER,
    });
    const levels = (side === 'buy' ? book.asks : book.bids).filter(([levelPrice]) =>
      isPriceWithinLimit(side, Decimal(levelPrice), price),
    );
    if (levels.length === 0) {
      return;
    }
    const minQty = sumDecimals(levels.map(([, qty]) => qty));
    await placeFundedOrder(context, priceTaker, market, {
      side,
      price,
      minQty,
      timeInForce: 'ioc',
    });
  }
  throw new ApiError(
    422,
    'price_too_distant',
    `price=${price} was not reached within ${MAX_ORDER_COUNT * LEVELS_PER_ORDER} levels`,
  );
}

/**
 * Trades a spot market to `price`, rounded down to the tick, and resolves once the mark price follows.
 * With a pool, the mark ends within one grid step of `price`. Without one, a minimal bid and ask stay
 * one tick from `price`, because a mark price needs a two-sided book.
 */
export async function movePrice(context, { symbol, price: requestedPrice }) {
  const { engine, marketData, markets } = context.services;
  const market = markets.getMarket(symbol);
  const { kind, tickSize } = market;
  const price = roundDownToIncrement(parsePositiveDecimal('price', requestedPrice), tickSize);
  if (kind !== 'spot') {
    throw new ApiError(400, 'invalid_request', `symbol=${symbol} is not a spot market`);
  }
  if (price.lte(tickSize)) {
    throw new ApiError(400, 'invalid_request', `price=${price} is not above tickSize=${tickSize}`);
  }
  const placeMakerOrder = (side, makerPrice) =>
    placeFundedOrder(context, priceMaker, market, { side, price: makerPrice, timeInForce: 'gtc' });

  await engine.execute('cancelAllOrders', { userId: priceMaker, symbol });
  await sweepBook(context, market, 'buy', price);
  await sweepBook(context, market, 'sell', price);
  await placeMakerOrder('sell', price);
  await placeFundedOrder(context, priceTaker, market, { side: 'buy', price, timeInForce: 'ioc' });

  const pools = await engine.execute('listPools', {});
  if (!pools.some((pool) => pool.symbol === symbol)) {
    await placeMakerOrder('buy', price.minus(tickSize));
    await placeMakerOrder('sell', price.plus(tickSize));
  }
  for (let sampleCount = 0; sampleCount < MARK_PRICE_SAMPLE_COUNT; sampleCount += 1) {
    await engine.execute('sampleMarkPrices', {});
  }
  await marketData.reloadMarketData([symbol]);
  return { symbol, price: price.toString() };
}
