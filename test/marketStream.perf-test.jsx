import range from 'lodash/range';
import { FuturesScreen } from '../src/screens/futures/FuturesScreen';
import { MarketsScreen } from '../src/screens/markets/MarketsScreen';
import { TradeScreen } from '../src/screens/trade/TradeScreen';
import { buildAccount } from './buildAccount';
import {
  BTC_BOOK,
  createList,
  createMarket,
  createMarketState,
  createTicker,
  createTrade,
  MARKET_ROUTES,
  MARKETS,
  TICKERS,
} from './marketFixtures';
import { advanceTime, measureScreen, printDurationRatio, printResult } from './measureScreen';

const FRAMES_PER_SECOND = 200;
const FRAME_INTERVAL_MS = 1_000 / FRAMES_PER_SECOND;

// Both catalog sizes get frames for the same top markets, so every visible row changes in each commit.
const UPDATED_MARKET_COUNT = 25;

function createCatalog(marketCount) {
  const extraMarkets = range(marketCount - MARKETS.length).map((index) =>
    createMarket({ symbol: `C${index}-USDT`, base: `C${index}` }),
  );
  const extraTickers = extraMarkets.map(({ symbol }, index) =>
    createTicker({ symbol, quoteVolume: String(marketCount - index) }),
  );
  return { markets: [...MARKETS, ...extraMarkets], tickers: [...TICKERS, ...extraTickers] };
}

/** Creates one second of frames: half are tickers, and the rest are books and trades of `symbol`. */
const createFrames = (tickers, symbol) =>
  range(FRAMES_PER_SECOND).map((index) => {
    const serial = String(index + 1);
    if (index % 2 === 0) {
      return { t: 'ticker', ...tickers[(index / 2) % UPDATED_MARKET_COUNT], lastPrice: serial };
    }
    const resizeLevels = (levels) => levels.map(([price]) => [price, serial]);
    return index % 4 === 1
      ? { t: 'book', symbol, bids: resizeLevels(BTC_BOOK.bids), asks: resizeLevels(BTC_BOOK.asks) }
      : { t: 'trade', ...createTrade({ id: serial, symbol }) };
  });

function measureUnderLoad({ Screen, symbol }, marketCount) {
  const { markets, tickers } = createCatalog(marketCount);
  const sparklines = markets.map((market) => ({
    symbol: market.symbol,
    prices: range(1, 26).map(String),
  }));
  return measureScreen(<Screen />, {
    preloadedState: createMarketState({ markets, tickers }),
    routes: {
      ...MARKET_ROUTES,
      'GET /markets': createList(markets),
      'GET /tickers': createList(tickers),
      'GET /sparklines': createList(sparklines),
      'GET /account': buildAccount(),
      'GET /balances': createList([{ asset: 'USDT', available: '100', locked: '0' }]),
      'GET /orders': createList([]),
      'GET /positions': createList([]),
    },
    async scenario({ socket }) {
      for (const frame of createFrames(tickers, symbol)) {
        socket.sendFrame(frame);
        await advanceTime(FRAME_INTERVAL_MS);
      }
    },
  });
}

test.each([
  { name: 'Markets', Screen: MarketsScreen, symbol: 'BTC-USDT' },
  { name: 'Trade', Screen: TradeScreen, symbol: 'BTC-USDT' },
  { name: 'Futures', Screen: FuturesScreen, symbol: 'BTCUSDT' },
])(
  '$name with 2,000 markets against 200',
  async (target) => {
    const baseline = await measureUnderLoad(target, 200);
    const result = await measureUnderLoad(target, 2_000);
    printDurationRatio(
      `${target.name} render, 2,000 markets against 200 (target 1.5x)`,
      result,
      baseline,
    );
    printResult(
      `${target.name} at ${FRAMES_PER_SECOND} frames/s: ${result.scenarioCommitCount} commits/s (target 4)`,
    );
    expect(result.scenarioCommitCount).toBeGreaterThan(0);
    expect(result.scenarioCommitCount).toBeLessThanOrEqual(4);
  },
  300_000,
);
