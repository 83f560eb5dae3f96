import { Decimal } from '@daric/trading-rules/decimal';
import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import unionBy from 'lodash/unionBy';
import { api } from '../api';

export const MAX_TRADE_COUNT = 50;

const RANKING_INTERVAL_MS = 5_000;

/** Returns 1 or -1 for the direction of the most recent price change, or 0 when none was seen. */
function getPriceDirection(ticker, previousTicker) {
  if (!ticker.lastPrice || !previousTicker?.lastPrice) {
    return 0;
  }
  return Decimal(ticker.lastPrice).cmp(previousTicker.lastPrice) || previousTicker.priceDirection;
}

function storeTickers(state, tickers, receivedAtMs) {
  let { tickersBySymbol } = original(state);
  const hasNewSymbol = tickers.some((ticker) => !tickersBySymbol[ticker.symbol]);
  if (tickers.length > 0) {
    tickersBySymbol = { ...tickersBySymbol };
    for (const ticker of tickers) {
      const priceDirection = getPriceDirection(ticker, tickersBySymbol[ticker.symbol]);
      tickersBySymbol[ticker.symbol] = { ...ticker, priceDirection };
    }
  }
  state.tickersBySymbol = tickersBySymbol;
  state.updatedAtMs = receivedAtMs;
  if (hasNewSymbol || receivedAtMs - state.rankedAtMs >= RANKING_INTERVAL_MS) {
    state.rankingTickersBySymbol = tickersBySymbol;
    state.rankedAtMs = receivedAtMs;
  }
}

/** A batch is kept whole even above MAX_TRADE_COUNT, because the live candle must see every trade. */
function storeTrades(state, trades) {
  for (const [symbol, newTrades] of Object.entries(groupBy(trades, 'symbol'))) {
    state.tradesBySymbol[symbol] = unionBy(original(state).tradesBySymbol[symbol], newTrades, 'id')
      .sort((first, second) => second.id - first.id)
      .slice(0, Math.max(MAX_TRADE_COUNT, newTrades.length));
  }
}

export const marketDataSlice = createSlice({
  name: 'marketData',
  initialState: {
    tickersBySymbol: {},
    updatedAtMs: null,
    /** A periodic snapshot of the tickers. Lists sort by it, so that rows do not move on each frame. */
    rankingTickersBySymbol: {},
    rankedAtMs: 0,
    sparklinesBySymbol: {},
    booksBySymbol: {},
    /** Whether a book frame arrived after the latest request for that book was sent. */
    hasNewerBookFrameBySymbol: {},
    /** Newest first. */
    tradesBySymbol: {},
  },
  reducers: {
    pricesRestored: (state, { payload }) => ({
      ...state,
      ...payload,
      rankingTickersBySymbol: payload.tickersBySymbol,
    }),
    ticksReceived(state, { payload: batch }) {
      storeTickers(state, Object.values(batch.tickersBySymbol), batch.receivedAtMs);
      storeTrades(state, batch.trades);
      for (const [symbol, book] of Object.entries(batch.booksBySymbol)) {
        state.booksBySymbol[symbol] = book;
        state.hasNewerBookFrameBySymbol[symbol] = true;
      }
    },
  },
  // A response can be older than a frame that arrived while its request was in flight.
  extraReducers: (builder) =>
    builder
      .addMatcher(api.endpoints.listTickers.matchFulfilled, (state, { payload, meta }) => {
        const { tickersBySymbol } = original(state);
        const newerTickers = payload.items.filter(
          (ticker) => ticker.updatedAt > (tickersBySymbol[ticker.symbol]?.updatedAt ?? ''),
        );
        storeTickers(state, newerTickers, meta.fulfilledTimeStamp);
      })
      .addMatcher(api.endpoints.getOrderBook.matchPending, (state, { meta }) => {
        state.hasNewerBookFrameBySymbol[meta.arg.originalArgs.symbol] = false;
      })
      .addMatcher(api.endpoints.getOrderBook.matchFulfilled, (state, { payload, meta }) => {
        const { symbol } = meta.arg.originalArgs;
        if (!state.hasNewerBookFrameBySymbol[symbol]) {
          state.booksBySymbol[symbol] = payload;
        }
      })
      .addMatcher(api.endpoints.listTrades.matchFulfilled, (state, { payload, meta }) => {
        storeTrades(state, payload.items);
        state.tradesBySymbol[meta.arg.originalArgs.symbol] ??= [];
      })
      .addMatcher(api.endpoints.listSparklines.matchFulfilled, (state, { payload }) => {
        state.sparklinesBySymbol = Object.fromEntries(
          payload.items.map(({ symbol, prices }) => [symbol, prices]),
        );
      }),
  selectors: {
    selectTicker: (marketData, symbol) => marketData.tickersBySymbol[symbol],
    selectTickersBySymbol: (marketData) => marketData.tickersBySymbol,
    selectRankingTickersBySymbol: (marketData) => marketData.rankingTickersBySymbol,
    selectSparkline: (marketData, symbol) => marketData.sparklinesBySymbol[symbol],
    selectBook: (marketData, symbol) => marketData.booksBySymbol[symbol],
    selectTrades: (marketData, symbol) => marketData.tradesBySymbol[symbol],
    selectMarketDataUpdatedAtMs: (marketData) => marketData.updatedAtMs,
    /** The payload of `pricesRestored`. */
    selectCacheablePrices: createSelector(
      (marketData) => marketData.tickersBySymbol,
      (marketData) => marketData.sparklinesBySymbol,
      (marketData) => marketData.updatedAtMs,
      (tickersBySymbol, sparklinesBySymbol, updatedAtMs) => ({
        tickersBySymbol,
        sparklinesBySymbol,
        updatedAtMs,
      }),
    ),
  },
});

export const { pricesRestored, ticksReceived } = marketDataSlice.actions;
export const {
  selectTicker,
  selectTickersBySymbol,
  selectRankingTickersBySymbol,
  selectSparkline,
  selectBook,
  selectTrades,
  selectMarketDataUpdatedAtMs,
  selectCacheablePrices,
} = marketDataSlice.selectors;
