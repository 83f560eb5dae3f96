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

function groupLevels(levels, roundPrice) {
  const qtysByPrice = new Map();
  for (const [price, qty] of levels) {
    const groupPrice = roundPrice(price).toString();
    qtysByPrice.set(groupPrice, sumDecimals([qtysByPrice.get(groupPrice) ?? 0, qty]).toString());
  }
  return [...qtysByPrice];
}

/** Merges levels into multiples of `increment`. Prices round away from the spread, so the sides never cross. */
export function groupBook(book, increment) {
  return {
    bids: groupLevels(book.bids, (price) => roundDownToIncrement(price, increment)),
    asks: groupLevels(book.asks, (price) => roundUpToIncrement(price, increment)),
  };
}
