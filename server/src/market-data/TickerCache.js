const EMPTY_STATISTICS = {
  lastPrice: null,
  openPrice: null,
  highPrice: null,
  lowPrice: null,
  changePct: null,
  volume: '0',
  quoteVolume: '0',
};

const EMPTY_MARK_PRICE = {
  markPrice: null,
  indexPrice: null,
  fundingRate: null,
  nextFundingAt: null,
  maxPositionNotional: null,
};

/** This process's copy of the tickers: each market's trade statistics and mark price, merged. */
export class TickerCache {
  #clock;
  #fieldsBySymbol = new Map();
  #lastTradeIdsBySymbol = new Map();
  #changedSymbols = new Set();

  constructor(clock) {
    this.#clock = clock;
  }

  applyUpdate({ statistics = [], markPrices = [] }) {
    for (const { lastTradeId, ...fields } of statistics) {
      // A local reload and a published update can arrive in either order.
      if (BigInt(lastTradeId) >= (this.#lastTradeIdsBySymbol.get(fields.symbol) ?? 0n)) {
        this.#lastTradeIdsBySymbol.set(fields.symbol, BigInt(lastTradeId));
        this.#mergeFields(fields);
      }
    }
    for (const fields of markPrices) {
      this.#mergeFields(fields);
    }
  }

  getTicker({ symbol, kind }) {
    return {
      symbol,
      ...EMPTY_STATISTICS,
      ...(kind === 'futures' && EMPTY_MARK_PRICE),
      ...(this.#fieldsBySymbol.get(symbol) ?? { updatedAt: this.#clock.now().toISOString() }),
    };
  }

  /** Returns the symbols whose ticker changed since the previous call. */
  takeChangedSymbols() {
    const changedSymbols = this.#changedSymbols;
    this.#changedSymbols = new Set();
    return changedSymbols;
  }

  #mergeFields(fields) {
    const previousFields = this.#fieldsBySymbol.get(fields.symbol) ?? {};
    if (Object.keys(fields).some((key) => fields[key] !== previousFields[key])) {
      const updatedAt = this.#clock.now().toISOString();
      this.#fieldsBySymbol.set(fields.symbol, { ...previousFields, ...fields, updatedAt });
      this.#changedSymbols.add(fields.symbol);
    }
  }
}
