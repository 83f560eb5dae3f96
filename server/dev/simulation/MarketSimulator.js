import { MINUTE_MS } from '@daric/trading-rules/candleIntervals';
import { DEV_TRADER_IDS } from '../markets/devTraders.js';
import { getMinuteVolume } from '../markets/marketProfiles.js';
import { createRandom } from './createRandom.js';
import { SimulatedTrader } from './SimulatedTrader.js';

const TREND_DURATION_MINUTES = 0.5;
const MAX_STEP_MINUTES = 1;
const MIN_ORDER_NOTIONAL = 20;
const MAX_QUOTE_COUNT = 60;
const BOOK_DEPTH = 12;

// The maker adds quotes until a side has `levelCount` levels within `gridStepCount` pool grid steps
// of the mid price. Dense quotes fill often, so only a book that a client watches gets them.
const DENSE_QUOTING = { levelCount: 12, gridStepCount: 1.5 };
const SPARSE_QUOTING = { levelCount: 10, gridStepCount: 7 };
const MIN_QUOTE_RANGE_TICKS = 16;

/** Simulates a maker and a taker in one market. `Number` values only choose their orders. */
export class MarketSimulator {
  #context;
  #random;
  #maker;
  #taker;
  #quoteIds = [];
  #trend = 0;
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

    const side = 1.5 * this.#trend + this.#random.sampleNormal() > 0 ? 'buy' : 'sell';
    const meanNotional = 0.7 * getMinuteVolume(this.profile) * elapsedMinutes;
    // A futures position is limited to half a pool level.
    const maxMeanNotional =
      this.market.kind === 'futures' ? 0.08 * this.#getLevelValue() : Infinity;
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

  #sampleQuotes(side, book, { levelCount, gridStepCount }) {
    const tickSize = Number(this.market.tickSize);
    const midTicks = book.midPrice / tickSize;
    const rangeTicks = Math.max(
      midTicks * this.profile.gridSpacing * gridStepCount,
      MIN_QUOTE_RANGE_TICKS,
    );
    const levelsInRange = (side === 'buy' ? book.bids : book.asks).filter(
      ([price]) => Math.abs(Number(price) / tickSize - midTicks) <= rangeTicks,
    );

    return Array.from({ length: Math.max(levelCount - levelsInRange.length, 0) }, () => {
      const offsetTicks = (rangeTicks - 1) * this.#random.sampleUniform() ** 1.3;
      return {
        side,
        priceTicks:
          side === 'buy' ? Math.floor(midTicks - offsetTicks) : Math.ceil(midTicks + offsetTicks),
        qty: this.#sampleQty(
          (this.market.kind === 'futures' ? 0.015 : 0.06) * this.#getLevelValue(),
          book,
        ),
      };
    });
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
