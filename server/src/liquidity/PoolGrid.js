import { Decimal, roundDownToIncrement, roundUpToIncrement } from '@daric/trading-rules/decimal';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_POINT_COUNT = 500;

// Rounding a power to 15 digits drops its binary error, which could otherwise cost a whole tick.
const POWER_PRECISION = 15;

/**
 * The points of a pool's price grid. For each integer index:
 *   price      = initialPrice × (1 + gridSpacing) ^ index
 *   targetBase = initialBase ÷ (1 + gridSpacing) ^ (index / 2), rounded down to the step
 */
export class PoolGrid {
  #pointsByIndex = new LRUCache({ max: MAX_CACHED_POINT_COUNT });
  #market;
  #logRatio;

  constructor(market, { initialBase, initialPrice, gridSpacing }) {
    this.initialBase = Decimal(initialBase);
    this.initialPrice = Decimal(initialPrice);
    this.gridSpacing = Decimal(gridSpacing);
    this.#market = market;
    this.#logRatio = Math.log1p(this.gridSpacing.toNumber());
  }

  #raiseRatio(exponent) {
    return Math.exp(exponent * this.#logRatio).toPrecision(POWER_PRECISION);
  }

  getPoint(index) {
    if (!this.#pointsByIndex.has(index)) {
      const { tickSize, stepSize } = this.#market;
      const price = this.initialPrice.times(this.#raiseRatio(index));
      const exactBase = this.initialBase.times(this.#raiseRatio(-index / 2));
      this.#pointsByIndex.set(index, {
        bidPrice: roundDownToIncrement(price, tickSize),
        askPrice: roundUpToIncrement(price, tickSize),
        targetBase: roundDownToIncrement(exactBase, stepSize),
      });
    }
    return this.#pointsByIndex.get(index);
  }

  /** Returns the highest index whose `targetBase` is at least `base`, a positive step multiple. */
  #findLastIndexAtOrAbove(base) {
    const logShare = Math.log(this.initialBase.toNumber() / base.toNumber());
    let index = Math.floor((2 * logShare) / this.#logRatio);
    // The logarithm can be off by one at a grid point.
    while (this.getPoint(index).targetBase.lt(base)) {
      index -= 1;
    }
    while (this.getPoint(index + 1).targetBase.gte(base)) {
      index += 1;
    }
    return index;
  }

  /** Returns the highest index at which the pool holds at least `base`, which is positive. */
  findBidIndex(base) {
    return this.#findLastIndexAtOrAbove(roundUpToIncrement(base, this.#market.stepSize));
  }

  /** Returns the lowest index at which the pool holds at most `base`. */
  findAskIndex(base) {
    const { stepSize } = this.#market;
    return this.#findLastIndexAtOrAbove(roundDownToIncrement(base, stepSize).plus(stepSize)) + 1;
  }
}
