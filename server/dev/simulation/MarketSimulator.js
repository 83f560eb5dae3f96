import { MINUTE_MS } from '@daric/trading-rules/candleIntervals';
import { DEV_TRADER_IDS } from '../markets/devTraders.js';
import { getMinuteVolume } from '../markets/marketProfiles.js';
import { createRandom } from './createRandom.js';
import { SimulatedTrader } from './SimulatedTrader.js';

const TREND_DURATION_MINUTES = 1.5;
const MAX_STEP_MINUTES = 0.75;
const MIN_ORDER_NOTIONAL = 20;
const MAX_QUOTE_COUNT = 60;
const BOOK_DEPTH = 12;

// The maker adds quotes until a side has `levelCount` levels within `gridStepCount` pool grid steps
// of the last trade. Dense quotes fill often, so only a book that a client watches gets them.
const DENSE_QUOTING = { levelCount: 12, gridStepCount: 2, closesSpread: true };
const SPARSE_QUOTING = { levelCount: 10, gridStepCount: 7, closesSpread: false };
const MIN_QUOTE_RANGE_TICKS = 16;

// Mean order sizes as shares of a pool level. A futures position is limited to half a level.
const QUOTE_LEVEL_SHARES = { spot: 0.1, futures: 0.015 };
const MAX_TAKER_LEVEL_SHARES = { spot: 1, futures: 0.05 };

/** Simulates a maker and a taker in one market. `Number` values only choose their orders. */
export class MarketSimulator {
  #context;
  #random;
  #maker;
  #taker;
  #quoteIds = [];
  #trend = 0;
  #lastTakerSide = 'buy';
  #lastTradeTimeMs;

  constructor(context, market, profile) {
    this.market = market;
    this.profile = profile;
    this.#context = context;
    this.#random = createRandom(market.symbol);
    this.#maker = new SimulatedTrader(context, {
      userId: DEV_TRADER_IDS.simulatedMaker,
      market,
      profile,
    });
    this.#taker = new SimulatedTrader(context, {
      userId: DEV_TRADER_IDS.simulatedTaker,
      market,
      profile,
    });
    this.#lastTradeTimeMs = context.clock.now().getTime();
  }

  /** Sends one market order. Net flow follows a drifting trend, which moves the pool's price. */
  async placeTakerOrder() {
    const book = await this.#fetchBook();
    if (!book) {
      return;
    }
    const nowMs = this.#context.clock.now().getTime();
    const elapsedMinutes = Math.min(
      Math.max(nowMs - this.#lastTradeTimeMs, 500) / MINUTE_MS,
      MAX_STEP_MINUTES,
    );
    this.#lastTradeTimeMs = nowMs;
    this.#trend = this.profile.isStablecoin
      ? Math.tanh((1 - book.midPrice) / this.profile.gridSpacing)
      : this.#random.sampleCorrelated(
          this.#trend,
          Math.exp(-elapsedMinutes / TREND_DURATION_MINUTES),
        );

    const side = 2.5 * this.#trend + this.#random.sampleNormal() > 0 ? 'buy' : 'sell';
    const meanNotional = getMinuteVolume(this.profile) * elapsedMinutes;
    const maxMeanNotional = MAX_TAKER_LEVEL_SHARES[this.market.kind] * this.#getLevelValue();
    this.#lastTakerSide = side;
    await this.#taker.placeOrder({
      side,
      qty: this.#sampleQty(Math.min(meanNotional, maxMeanNotional), book),
    });
  }

  /** Adds the quotes that the book lacks, and cancels the oldest ones above `MAX_QUOTE_COUNT`. */
  async refreshQuotes({ isDense }) {
    const book = await this.#fetchBook();
    if (!book) {
      return;
    }
    const quoting = isDense ? DENSE_QUOTING : SPARSE_QUOTING;
    const quotes = ['buy', 'sell'].flatMap((side) => this.#sampleQuotes(side, book, quoting));
    const orders = await Promise.all(quotes.map((quote) => this.#maker.placeOrder(quote)));
    this.#quoteIds.push(...orders.filter(Boolean).map(({ id }) => id));
    const staleIds = this.#quoteIds.splice(0, this.#quoteIds.length - MAX_QUOTE_COUNT);
    await Promise.all(staleIds.map((orderId) => this.#maker.cancelOrder(orderId)));
  }

  #sampleQuotes(side, book, { levelCount, gridStepCount, closesSpread }) {
    const toTicks = ([price]) => Math.round(Number(price) / Number(this.market.tickSize));
    // The quotes follow the last trade; quotes around the mid price would absorb every trend.
    const centerTicks =
      this.#lastTakerSide === 'buy' ? toTicks(book.asks[0]) - 0.5 : toTicks(book.bids[0]) + 0.5;
    const rangeTicks = Math.max(
      centerTicks * this.profile.gridSpacing * gridStepCount,
      MIN_QUOTE_RANGE_TICKS,
    );
    const levelOffsets = (side === 'buy' ? book.bids : book.asks)
      .map((level) => Math.abs(toTicks(level) - centerTicks))
      .filter((offset) => offset <= rangeTicks);

    const quoteOffsets = closesSpread && levelOffsets[0] !== 0.5 ? [0.5] : [];
    while (levelOffsets.length + quoteOffsets.length < levelCount) {
      quoteOffsets.push(0.5 + Math.floor((rangeTicks - 1) * this.#random.sampleUniform()));
    }
    return quoteOffsets.map((offset) => ({
      side,
      priceTicks: side === 'buy' ? centerTicks - offset : centerTicks + offset,
      qty: this.#sampleQty(QUOTE_LEVEL_SHARES[this.market.kind] * this.#getLevelValue(), book),
    }));
  }

  #sampleQty(meanNotional, { midPrice }) {
    return (
      (MIN_ORDER_NOTIONAL + meanNotional * Math.min(this.#random.sampleLogNormal(1), 5)) / midPrice
    );
  }

  #getLevelValue() {
    return (this.profile.poolValue * this.profile.gridSpacing) / 2;
  }

  /** Resolves with null unless the book has both sides. */
  async #fetchBook() {
    const { engine } = this.#context.services;
    const { bids, asks } = await engine.execute('getBook', {
      symbol: this.market.symbol,
      depth: BOOK_DEPTH,
    });
    if (bids.length === 0 || asks.length === 0) {
      return null;
    }
    return { bids, asks, midPrice: (Number(bids[0][0]) + Number(asks[0][0])) / 2 };
  }
}
