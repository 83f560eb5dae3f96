import keyBy from 'lodash/keyBy';
import range from 'lodash/range';
import { marketDataSlice } from '../src/store/marketDataSlice';

const UPDATED_AT = '2025-01-01T10:00:00.000Z';

export const createList = (items, nextCursor = null) => ({ items, nextCursor });

export function createMarket(overrides) {
  return {
    symbol: 'BTC-USDT',
    base: 'BTC',
    quote: 'USDT',
    baseName: 'Bitcoin',
    rank: 1,
    kind: 'spot',
    status: 'open',
    tickSize: '0.1',
    stepSize: '0.00001',
    minNotional: '5',
    basePrecision: 8,
    quotePrecision: 8,
    qtyDisplayPrecision: 5,
    maxLeverage: 1,
    maintMarginRate: '0',
    maxPositionNotional: null,
    ...overrides,
  };
}

const ETHER = { base: 'ETH', baseName: 'Ether', rank: 2, tickSize: '0.01' };
const PERPETUAL = {
  kind: 'futures',
  stepSize: '0.001',
  qtyDisplayPrecision: 3,
  maxLeverage: 200,
  maintMarginRate: '0.0025',
  maxPositionNotional: '125000',
};

export const BTC_SPOT = createMarket();
const ETH_SPOT = createMarket({ ...ETHER, symbol: 'ETH-USDT', qtyDisplayPrecision: 4 });
const XRP_SPOT = createMarket({
  symbol: 'XRP-USDT',
  base: 'XRP',
  baseName: 'XRP',
  rank: 4,
  tickSize: '0.0001',
  stepSize: '0.001',
  basePrecision: 6,
  qtyDisplayPrecision: 1,
});
export const BTC_FUTURES = createMarket({ ...PERPETUAL, symbol: 'BTCUSDT' });
const ETH_FUTURES = createMarket({ ...ETHER, ...PERPETUAL, symbol: 'ETHUSDT' });
export const MARKETS = [BTC_SPOT, ETH_SPOT, XRP_SPOT, BTC_FUTURES, ETH_FUTURES];

function createNetwork(code, name, overrides) {
  return {
    code,
    name,
    confirmationCount: 12,
    blockTimeMs: 12_000,
    usesMemo: false,
    decimals: 6,
    minWithdraw: '10',
    withdrawFee: '1',
    depositEnabled: true,
    withdrawEnabled: true,
    ...overrides,
  };
}

export const ASSETS = [
  {
    symbol: 'BTC',
    name: 'Bitcoin',
    precision: 8,
    rank: 1,
    networks: [
      createNetwork('BTC', 'Bitcoin', { decimals: 8, minWithdraw: '0.001', withdrawFee: '0.0001' }),
    ],
  },
  {
    symbol: 'ETH',
    name: 'Ether',
    precision: 8,
    rank: 2,
    networks: [
      createNetwork('ERC20', 'Ethereum', {
        decimals: 18,
        minWithdraw: '0.01',
        withdrawFee: '0.001',
      }),
    ],
  },
  {
    symbol: 'USDT',
    name: 'Tether',
    precision: 8,
    rank: 3,
    networks: [createNetwork('TRC20', 'Tron'), createNetwork('ERC20', 'Ethereum')],
  },
  {
    symbol: 'XRP',
    name: 'XRP',
    precision: 6,
    rank: 4,
    networks: [createNetwork('XRP', 'XRP Ledger', { usesMemo: true })],
  },
];

export function createTicker(overrides) {
  return {
    symbol: 'BTC-USDT',
    lastPrice: '64000',
    openPrice: '62500',
    highPrice: '64500',
    lowPrice: '62000',
    changePct: '2.4',
    volume: '8000',
    quoteVolume: '512000000',
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

const ETHER_PRICES = {
  lastPrice: '3400',
  openPrice: '3500',
  highPrice: '3550',
  lowPrice: '3350',
  changePct: '-2.86',
  quoteVolume: '298000000',
};
const FUNDING = { fundingRate: '0.0001', nextFundingAt: '2025-01-01T16:00:00.000Z' };

export const TICKERS = [
  createTicker(),
  createTicker({ ...ETHER_PRICES, symbol: 'ETH-USDT' }),
  createTicker({
    symbol: 'XRP-USDT',
    lastPrice: '0.625',
    openPrice: '0.5',
    highPrice: '0.65',
    lowPrice: '0.5',
    changePct: '25',
    quoteVolume: '86000000',
  }),
  createTicker({ ...FUNDING, symbol: 'BTCUSDT', markPrice: '64000', indexPrice: '64000' }),
  createTicker({
    ...ETHER_PRICES,
    ...FUNDING,
    symbol: 'ETHUSDT',
    markPrice: '3400',
    indexPrice: '3400',
  }),
];

export const BTC_BOOK = {
  bids: range(12).map((levelIndex) => [String(64000 - levelIndex * 10), '1']),
  asks: range(12).map((levelIndex) => [String(64000.5 + levelIndex * 10), '1']),
};

const BOOKS_BY_BASE = {
  BTC: BTC_BOOK,
  ETH: { bids: [['3400', '100']], asks: [['3400.5', '100']] },
  XRP: { bids: [['0.625', '50000']], asks: [['0.6251', '50000']] },
};

export function createTrade(overrides) {
  return {
    id: '1',
    symbol: 'BTC-USDT',
    price: '64000',
    qty: '0.5',
    side: 'buy',
    createdAt: UPDATED_AT,
    ...overrides,
  };
}

/** Creates a deterministic series of candles, oldest first, of which the last opens at `endMs`. */
export function createCandles({
  candleCount,
  intervalMs = 900_000,
  endMs = Date.parse(UPDATED_AT),
}) {
  const getPrice = (age) => Math.round(64000 + 400 * Math.sin(age / 9) + 90 * Math.sin(age * 2));
  return range(candleCount - 1, -1, -1).map((age) => {
    const [open, close] = [getPrice(age + 1), getPrice(age)];
    const volume = 1 + (age % 7);
    return {
      openTime: new Date(endMs - age * intervalMs).toISOString(),
      open: String(open),
      high: String(Math.max(open, close) + 25),
      low: String(Math.min(open, close) - 25),
      close: String(close),
      volume: String(volume),
      quoteVolume: String(volume * close),
      lastTradeId: '0',
    };
  });
}

/** The routes of `createFakeApi` that serve the fixtures. No market has trades or candles. */
export const MARKET_ROUTES = {
  'GET /assets': createList(ASSETS),
  'GET /markets': createList(MARKETS),
  'GET /tickers': createList(TICKERS),
  'GET /sparklines': createList([]),
  'GET /favourites': createList([]),
  ...Object.fromEntries(
    MARKETS.flatMap(({ symbol, base }) => [
      [`GET /markets/${symbol}/book`, BOOKS_BY_BASE[base]],
      [`GET /markets/${symbol}/trades`, createList([])],
      [`GET /markets/${symbol}/candles`, createList([])],
    ]),
  ),
};

/** Creates a `preloadedState` in which the catalog and the tickers are loaded. */
export function createMarketState({ markets = MARKETS, assets = ASSETS, tickers = TICKERS } = {}) {
  const tickersBySymbol = keyBy(tickers, 'symbol');
  return {
    catalog: { markets, assets },
    marketData: {
      ...marketDataSlice.getInitialState(),
      tickersBySymbol,
      rankingTickersBySymbol: tickersBySymbol,
      updatedAtMs: Date.parse(UPDATED_AT),
    },
  };
}
