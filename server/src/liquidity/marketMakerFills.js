import { getMin, ZERO } from '@daric/trading-rules/decimal';
import { createFill } from '@daric/trading-rules/fillEstimate';
import { calculateAffordableQty, QUOTE_ASSET } from '@daric/trading-rules/notional';
import { getOppositeSide } from '@daric/trading-rules/orders';
import { getPositionSide } from '@daric/trading-rules/positions';
import { createProviderParty } from '../engine/matching/trades.js';
import {
  findOrOpenPosition,
  increasePosition,
  reducePosition,
} from '../futures/positionLifecycle.js';
import { executeSpotTrade } from '../orders/spotTrades.js';

const getAvailable = (market, asset) => market.marketMakerAccount.getBalance(asset).available;

/** Returns the part of `qty` that the market maker's balances let it trade with the pool. */
function limitHedgeQty(market, { side, price, qty, stepSize }) {
  if (side === 'sell') {
    return getMin(qty, getAvailable(market, market.base));
  }
  const amount = getAvailable(market, QUOTE_ASSET);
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
    const requiredQty = getMin(level.qty, unhedgedQty);
    const qty = limitHedgeQty(market, { side, price, qty: requiredQty, stepSize });
    if (qty.gt(ZERO)) {
      executeSpotTrade(batch, spotMarket, {
        maker: createProviderParty(spotMarket, futuresSide),
        taker: createProviderParty(market, side),
        fill: createFill(price, qty),
      });
    }
    // A dust balance buys a qty whose cost rounds down to zero, so it would never run out.
    if (qty.lt(requiredQty)) {
      return;
    }
    unhedgedQty = unhedgedQty.minus(qty);
  }
}

/** The market maker is never liquidated, and pays a loss beyond its margin from its balance. */
function offsetPosition(batch, position, fill) {
  if (position) {
    reducePosition(batch, position, fill, {
      extraCollateral: getAvailable(position.market, QUOTE_ASSET),
    });
  }
}

/** Hedges a fill of the market maker, offsets its opposite position, and opens the rest at 1x. */
export function settleMarketMakerFill(batch, market, side, fill) {
  const userId = market.providerAccountId;
  const oppositePosition = market.positions.find(userId, getPositionSide(getOppositeSide(side)));
  const closingFill = createFill(fill.price, getMin(fill.qty, oppositePosition?.qty ?? ZERO));

  // The step that brings in the quote asset comes first, and pays for the other.
  if (side === 'buy') {
    hedgeFill(batch, market, side, fill.qty);
    offsetPosition(batch, oppositePosition, closingFill);
  } else {
    offsetPosition(batch, oppositePosition, closingFill);
    hedgeFill(batch, market, side, fill.qty);
  }

  if (fill.qty.gt(closingFill.qty)) {
    const position = findOrOpenPosition(batch, { market, userId, side, leverage: 1 });
    const entryValue = fill.quoteQty.minus(closingFill.quoteQty);
    increasePosition(batch, position, {
      qty: fill.qty.minus(closingFill.qty),
      entryValue,
      margin: getMin(entryValue, getAvailable(market, QUOTE_ASSET)),
    });
  }
}
