import {
  Decimal,
  roundDownToIncrement,
  roundUpToIncrement,
  ZERO,
} from '@daric/trading-rules/decimal';
import { calculateAffordableQty } from '@daric/trading-rules/notional';

const ONE = Decimal(1);

/**
 * Yields the futures market maker's levels: those of the spot pool in whole futures steps, as far
 * as it can hedge them. A bid needs the base to sell to the pool. An ask needs the quote twice:
 * to buy the base from the pool, and as the margin of a 1x short.
 */
export function* iterateMarketMakerLevels(market, side) {
  const { spotMarket, marketMakerAccount, tickSize, stepSize } = market;
  const isBid = side === 'buy';
  const roundToTick = isBid ? roundDownToIncrement : roundUpToIncrement;
  let remainingBalance = marketMakerAccount.getBalance(
    isBid ? market.base : market.quote,
  ).available;

  for (const level of spotMarket.pool.iterateLevels(side, stepSize)) {
    const price = roundToTick(level.price, tickSize);
    if (price.eq(ZERO)) {
      return;
    }
    const unitCost = isBid ? ONE : price.plus(price);
    const cost = unitCost.times(level.qty);
    if (cost.gt(remainingBalance)) {
      const qty = calculateAffordableQty({ amount: remainingBalance, price: unitCost, stepSize });
      if (qty.gt(ZERO)) {
        yield { price, qty };
      }
      return;
    }
    yield { price, qty: level.qty };
    remainingBalance = remainingBalance.minus(cost);
  }
}
