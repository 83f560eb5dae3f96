import {
  roundDownToIncrement,
  roundUpToIncrement,
  sumDecimals,
  ZERO,
} from '@daric/trading-rules/decimal';

export const BOOK_SIDE_COLORS = {
  bid: { text: 'buy', tint: 'buyTint', line: 'chartUp' },
  ask: { text: 'sell', tint: 'sellTint', line: 'chartDown' },
};

function accumulateLevels(levels, side) {
  let cumulativeQty = ZERO;
  return levels.map(([price, qty]) => {
    cumulativeQty = cumulativeQty.plus(qty);
    return { side, price, qty, cumulativeQty: cumulativeQty.toString() };
  });
}

/** Returns the best `levelCount` levels of each side with running totals, and the larger total. */
export function accumulateBook(book, levelCount = Infinity) {
  const bids = accumulateLevels(book.bids.slice(0, levelCount), 'bid');
  const asks = accumulateLevels(book.asks.slice(0, levelCount), 'ask');
  const maxCumulativeQty = Math.max(
    bids.at(-1)?.cumulativeQty ?? 0,
    asks.at(-1)?.cumulativeQty ?? 0,
  );
  return { bids, asks, maxCumulativeQty };
}

function groupLevels(levels, depthLimit, roundPrice) {
  const qtysByPrice = new Map();
  for (const [price, qty] of levels) {
    const groupPrice = roundPrice(price).toString();
    qtysByPrice.set(groupPrice, sumDecimals([qtysByPrice.get(groupPrice) ?? 0, qty]).toString());
  }
  const groups = [...qtysByPrice];
  return levels.length < depthLimit ? groups : groups.slice(0, -1);
}

/**
 * Merges levels into multiples of `increment`. Prices round away from the spread, so the sides never
 * cross. A side that reaches `depthLimit` levels loses its last group, whose quantity may be incomplete.
 */
export function groupBook(book, increment, depthLimit) {
  return {
    bids: groupLevels(book.bids, depthLimit, (price) => roundDownToIncrement(price, increment)),
    asks: groupLevels(book.asks, depthLimit, (price) => roundUpToIncrement(price, increment)),
  };
}
