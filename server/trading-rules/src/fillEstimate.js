import { Decimal, getMin, isZero, toDecimal, ZERO } from './decimal.js';
import { calculateAffordableQty, calculateAveragePrice, calculateNotional } from './notional.js';
import { isPriceWithinLimit } from './orders.js';

const MAX_QUOTE_DUST = Decimal('0.01');

export const createFill = (price, qty) => ({ price, qty, quoteQty: calculateNotional(price, qty) });

/** Sizes the successive fills of a taker order that is given as `qty` or as `quoteQty`. */
export class FillSequence {
  /** @type {{ price: Decimal, qty: Decimal, quoteQty: Decimal }[]} */
  fills = [];
  #isSizedInQuote;
  #remainingAmount;
  #stepSize;
  #hasMetUnaffordableStep = false;

  constructor({ qty, quoteQty, stepSize }) {
    this.#isSizedInQuote = Boolean(quoteQty);
    this.#remainingAmount = toDecimal(quoteQty ?? qty);
    this.#stepSize = stepSize;
  }

  get isComplete() {
    if (!this.#isSizedInQuote || this.fills.length === 0) {
      return isZero(this.#remainingAmount);
    }
    const stepCost = this.fills.at(-1).price.times(this.#stepSize);
    return this.#hasMetUnaffordableStep || this.#remainingAmount.lt(stepCost);
  }

  /** Returns the part of `offeredQty` that the order takes at `price`. Zero ends the sequence. */
  sizeFill(price, offeredQty) {
    if (!this.#isSizedInQuote) {
      return getMin(offeredQty, this.#remainingAmount);
    }
    const affordableQty = calculateAffordableQty({
      amount: this.#remainingAmount,
      price,
      stepSize: this.#stepSize,
    });
    this.#hasMetUnaffordableStep = isZero(affordableQty);
    return getMin(offeredQty, affordableQty);
  }

  addFill(price, qty) {
    const fill = createFill(price, qty);
    this.#remainingAmount = this.#remainingAmount.minus(this.#isSizedInQuote ? fill.quoteQty : qty);
    this.fills.push(fill);
    return fill;
  }

  /** Adds a `quoteQty` remainder under 0.01 that cannot buy a step to the last fill. */
  absorbQuoteDust() {
    const lastFill = this.fills.at(-1);
    if (
      lastFill &&
      this.#isSizedInQuote &&
      this.isComplete &&
      this.#remainingAmount.lt(MAX_QUOTE_DUST)
    ) {
      lastFill.quoteQty = lastFill.quoteQty.plus(this.#remainingAmount);
      this.#remainingAmount = ZERO;
    }
  }
}

/**
 * Estimates what a taker order gets from `levels`, the opposite side's `[price, qty]` pairs, best
 * first. `priceImpact` is the average price's distance from the best price, as a fraction of it.
 */
export function estimateFill({ side, levels, qty, quoteQty, limitPrice, stepSize }) {
  const sequence = new FillSequence({ qty, quoteQty, stepSize });
  for (const [price, levelQty] of levels) {
    if (sequence.isComplete || (limitPrice && !isPriceWithinLimit(side, price, limitPrice))) {
      break;
    }
    const fillQty = sequence.sizeFill(price, levelQty);
    if (isZero(fillQty)) {
      break;
    }
    sequence.addFill(toDecimal(price), fillQty);
  }
  sequence.absorbQuoteDust();
  return { ...summarizeFills(sequence.fills), isComplete: sequence.isComplete };
}

function summarizeFills(fills) {
  if (fills.length === 0) {
    return { qty: ZERO, quoteQty: ZERO, averagePrice: null, priceImpact: ZERO };
  }
  const sumFills = (getValue) => fills.reduce((sum, fill) => sum.plus(getValue(fill)), ZERO);
  const qty = sumFills((fill) => fill.qty);
  const notional = sumFills((fill) => fill.price.times(fill.qty));
  const averagePrice = calculateAveragePrice(notional, qty);
  const bestPrice = fills[0].price;
  return {
    qty,
    quoteQty: sumFills((fill) => fill.quoteQty),
    averagePrice,
    priceImpact: averagePrice.minus(bestPrice).abs().div(bestPrice),
  };
}
