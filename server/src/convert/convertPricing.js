import { Decimal, roundDown, ZERO } from '@daric/trading-rules/decimal';
import { QUOTE_PRECISION } from '@daric/trading-rules/notional';

/**
 * The spot markets through which a conversion passes. A market is null when its side is USDT.
 * @typedef {{ fromMarket: object | null, toMarket: object | null }} Route
 */

const RATE_PRECISION = 20;

// Moving a pool by a factor r costs in proportion to sqrt(r) while a live quote gains in proportion
// to r, so the size limit alone does not cover very large moves.
const MAX_ADVERSE_PRICE_RATIO = 2;

export const calculateRate = (toAmount, fromAmount) =>
  roundDown(Decimal(toAmount).div(fromAmount), RATE_PRECISION);

export const getAssetPrecision = (market) => market?.basePrecision ?? QUOTE_PRECISION;

const getMidPrice = (market) => market?.pool.getMidPrice() ?? Decimal(1);

/** Takes up to `maxValue` USDT from `levels`, and returns the unrounded `{ qty, value }` taken. */
function fillByValue(levels, maxValue) {
  let qty = ZERO;
  let remainingValue = maxValue;
  for (const level of levels) {
    const levelValue = level.price.times(level.qty);
    if (levelValue.gte(remainingValue)) {
      return { qty: qty.plus(remainingValue.div(level.price)), value: maxValue };
    }
    qty = qty.plus(level.qty);
    remainingValue = remainingValue.minus(levelValue);
  }
  return { qty, value: maxValue.minus(remainingValue) };
}

/** Takes up to `maxQty` from `levels`, and returns the unrounded USDT value taken. */
function fillByQty(levels, maxQty) {
  let value = ZERO;
  let remainingQty = maxQty;
  for (const level of levels) {
    if (level.qty.gte(remainingQty)) {
      return value.plus(level.price.times(remainingQty));
    }
    value = value.plus(level.price.times(level.qty));
    remainingQty = remainingQty.minus(level.qty);
  }
  return value;
}

/** Returns the largest `fromAmount` that both pools can fill within `maxUsdtAmount`. */
export function calculateMaxFromAmount({ fromMarket, toMarket }, maxUsdtAmount) {
  const usdtAmount = toMarket
    ? fillByValue(toMarket.pool.iterateLevels('sell'), maxUsdtAmount).value
    : maxUsdtAmount;
  const fromAmount = fromMarket
    ? fillByValue(fromMarket.pool.iterateLevels('buy'), usdtAmount).qty
    : usdtAmount;
  return roundDown(fromAmount, getAssetPrecision(fromMarket));
}

/** Sells `fromAmount` for USDT and buys with the proceeds, rounding each result in the pool's favour. */
export function priceConversion({ fromMarket, toMarket }, fromAmount) {
  const usdtAmount = fromMarket
    ? roundDown(fillByQty(fromMarket.pool.iterateLevels('buy'), fromAmount), QUOTE_PRECISION)
    : fromAmount;
  const toAmount = toMarket
    ? fillByValue(toMarket.pool.iterateLevels('sell'), usdtAmount).qty
    : usdtAmount;
  return {
    usdtAmount,
    toAmount: roundDown(toAmount, getAssetPrecision(toMarket)),
    marketRate: calculateRate(getMidPrice(fromMarket), getMidPrice(toMarket)),
  };
}

/** Tells whether a pool would pay more than MAX_ADVERSE_PRICE_RATIO times what it receives. */
export function isQuoteMispriced({ fromMarket, toMarket }, { fromAmount, usdtAmount, toAmount }) {
  const fromValue = getMidPrice(fromMarket).times(fromAmount);
  const toValue = getMidPrice(toMarket).times(toAmount);
  return (
    fromValue.times(MAX_ADVERSE_PRICE_RATIO).lt(usdtAmount) ||
    toValue.div(MAX_ADVERSE_PRICE_RATIO).gt(usdtAmount)
  );
}
