import { getMin, ZERO } from '@daric/trading-rules/decimal';
import { createFill } from '@daric/trading-rules/fillEstimate';
import { calculateAffordableQty } from '@daric/trading-rules/notional';
import { getOppositeSide } from '@daric/trading-rules/orders';
import { getPositionSide } from '@daric/trading-rules/positions';
import { createProviderParty } from '../engine/matching/trades.js';
import {
  findOrOpenPosition,
  increasePosition,
  reducePosition,
} from '../futures/positionLifecycle.js';
import { executeSpotTrade } from '../orders/spotTrades.js';

/** Returns the part of `qty` that the market maker's balances let it trade with the pool. */
function limitHedgeQty({ marketMakerAccount, base, quote }, { side, price, qty, stepSize }) {
  if (side === 'sell') {
    return getMin(qty, marketMakerAccount.getBalance(base).available);
  }
  const amount = marketMakerAccount.getBalance(quote).available;
  return price.times(qty).lte(amount) ? qty : calculateAffordableQty({ amount, price, stepSize });
}

/**
 * Makes the opposite of a futures fill with the spot pool. The market maker quotes only what it
 * can hedge, so the hedge falls short only after auto-deleveraging.
 */
function hedgeFill(batch, market, futuresSide, futuresQty) {
  const { spotMarket } = market;
  const stepSize = spotMarket.stepSize.lt(market.stepSize) ? spotMarket.stepSize : market.stepSize;
  const side = getOppositeSide(futuresSide);
  let unhedgedQty = futuresQty;

  while (unhedgedQty.gt(ZERO)) {
    const level = spotMarket.pool.getBestLevel(futuresSide, stepSize);
    if (!level) {
      return;
    }
    const { price } = level;
    const qty = limitHedgeQty(market, {
      side,
      price,
      qty: getMin(level.qty, unhedgedQty),
      stepSize,
    });
    if (qty.eq(ZERO)) {
      return;
    }
    executeSpotTrade(batch, spotMarket, {
      maker: createProviderParty(spotMarket, futuresSide),
      taker: createProviderParty(market, side),
      fill: createFill(price, qty),
    });
    unhedgedQty = unhedgedQty.minus(qty);
  }
}

/** Hedges a fill of the market maker, offsets its opposite position, and opens the rest at 1x. */
export function settleMarketMakerFill(batch, market, side, fill) {
  const { providerAccountId: userId, marketMakerAccount } = market;
  const quoteBalance = marketMakerAccount.getBalance(market.quote);
  hedgeFill(batch, market, side, fill.qty);

  const oppositePosition = market.positions.find(userId, getPositionSide(getOppositeSide(side)));
  const closingFill = createFill(fill.price, getMin(fill.qty, oppositePosition?.qty ?? ZERO));
  if (oppositePosition) {
    // It is never liquidated, and pays a loss beyond its margin from the proceeds of the hedge.
    reducePosition(batch, oppositePosition, closingFill, {
      extraCollateral: quoteBalance.available,
    });
  }

  if (fill.qty.gt(closingFill.qty)) {
    const position = findOrOpenPosition(batch, { market, userId, side, leverage: 1 });
    const entryValue = fill.quoteQty.minus(closingFill.quoteQty);
    increasePosition(batch, position, {
      qty: fill.qty.minus(closingFill.qty),
      entryValue,
      margin: getMin(entryValue, quoteBalance.available),
    });
  }
}
