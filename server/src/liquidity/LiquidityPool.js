import { Decimal, roundDownToIncrement, ZERO } from '@daric/trading-rules/decimal';
import { calculateNotional } from '@daric/trading-rules/notional';
import { PoolGrid } from './PoolGrid.js';

/** A spot market's pool. Its levels are a pure function of its base balance. */
export class LiquidityPool {
  #symbol;
  #baseBalance;
  #quoteBalance;
  #baseUnit;
  /** The best level of each side by step, with the base balance that it was computed for. */
  #bestLevelCaches = { buy: new WeakMap(), sell: new WeakMap() };

  /** @param {import('../ledger/AccountBalances.js').AccountBalances} account */
  constructor(market, account, { accountId, ...gridSettings }) {
    this.accountId = accountId;
    this.grid = new PoolGrid(market, gridSettings);
    this.#symbol = market.symbol;
    this.#baseBalance = account.getBalance(market.base);
    this.#quoteBalance = account.getBalance(market.quote);
    this.#baseUnit = Decimal(10).pow(-market.basePrecision);
  }

  #findBid(base, step) {
    const { bidPrice, targetBase } = this.grid.getPoint(this.grid.findBidIndex(base.plus(step)));
    return bidPrice.gt(ZERO)
      ? { price: bidPrice, qty: roundDownToIncrement(targetBase.minus(base), step) }
      : null;
  }

  #findAsk(base, step) {
    if (base.lt(step)) {
      return null;
    }
    const { askPrice, targetBase } = this.grid.getPoint(this.grid.findAskIndex(base.minus(step)));
    return { price: askPrice, qty: roundDownToIncrement(base.minus(targetBase), step) };
  }

  #findLevel(side, base, step) {
    return side === 'buy' ? this.#findBid(base, step) : this.#findAsk(base, step);
  }

  /** Returns the first level that `iterateLevels` yields, or null. */
  getBestLevel(side, step = this.#baseUnit) {
    const base = this.#baseBalance.available;
    const cache = this.#bestLevelCaches[side];
    if (cache.get(step)?.base !== base) {
      cache.set(step, { base, level: this.#findLevel(side, base, step) });
    }
    return cache.get(step).level;
  }

  /**
   * Yields the pool's bids (`buy`) or asks (`sell`) as `{ price, qty }`, best first. Each qty is a
   * multiple of `step`; the remainder of a level is carried into the next.
   */
  *iterateLevels(side, step = this.#baseUnit) {
    let base = this.#baseBalance.available;
    let level = this.getBestLevel(side, step);
    while (level) {
      yield level;
      base = side === 'buy' ? base.plus(level.qty) : base.minus(level.qty);
      level = this.#findLevel(side, base, step);
    }
  }

  /** Returns the middle of the pool's own quotes, or its one quote if it has only one side. */
  getMidPrice() {
    const bid = this.getBestLevel('buy');
    const ask = this.getBestLevel('sell');
    return bid && ask ? bid.price.plus(ask.price).times('0.5') : (bid ?? ask).price;
  }

  /** Returns the quote value of the whole level that the base balance lies in. */
  getLevelValue() {
    const askIndex = this.grid.findAskIndex(this.#baseBalance.available);
    const lowerPoint = this.grid.getPoint(askIndex - 1);
    const levelQty = lowerPoint.targetBase.minus(this.grid.getPoint(askIndex).targetBase);
    return calculateNotional(lowerPoint.bidPrice, levelQty);
  }

  serialize() {
    return {
      symbol: this.#symbol,
      accountId: this.accountId,
      initialBase: this.grid.initialBase.toString(),
      initialPrice: this.grid.initialPrice.toString(),
      gridSpacing: this.grid.gridSpacing.toString(),
      baseBalance: this.#baseBalance.available.toString(),
      quoteBalance: this.#quoteBalance.available.toString(),
      price: this.getMidPrice().toString(),
      levelValue: this.getLevelValue().toString(),
    };
  }
}
