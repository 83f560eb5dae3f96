import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  createCandles,
  createList,
  createMarketState,
  createTrade,
  MARKET_ROUTES,
} from '../../../test/marketFixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ROUTES, TABS } from '../../navigation/routeNames';
import { ChartScreen } from './ChartScreen';

const CANDLE_INTERVAL_MS = 900_000;
const CANDLES = createCandles({ candleCount: 300 }).reverse();

const findChart = () => screen.findByLabelText(/^Candle chart/);

async function renderChart({ symbol = 'BTC-USDT', routes, ...options } = {}) {
  const result = await renderWithProviders(<ChartScreen />, {
    params: { symbol },
    preloadedState: createMarketState(),
    routes: {
      ...MARKET_ROUTES,
      [`GET /markets/${symbol}/candles`]: ({ query }) =>
        query.cursor ? createList([]) : createList(CANDLES, 'older'),
      'GET /orders': createList([]),
      'GET /positions': createList([]),
      'GET /fills': createList([]),
      ...routes,
    },
    ...options,
  });
  fireEvent(screen.getByTestId('candle-panel'), 'layout', {
    nativeEvent: { layout: { width: 390 } },
  });
  await findChart();
  return result;
}

/** Starts the gesture `testId` and leaves the finger down. */
function startGesture(testId, event) {
  const gesture = createGestureController(testId);
  return act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.update(event);
  });
}

async function refocusScreen(navigationRef) {
  await act(async () => navigationRef.navigate(ROUTES.profile));
  await act(async () => navigationRef.goBack());
}

const listCandleQueries = (fakeApi) =>
  fakeApi.listRequests('GET /markets/BTC-USDT/candles').map((request) => request.query);

test('a trade frame updates the last candle', async () => {
  const { socket } = await renderChart();
  socket.sendFrame({ t: 'trade', ...createTrade({ price: '65000' }) });
  expect(await screen.findByLabelText(/high 65,000\.0, .* close 65,000\.0/)).toBeOnTheScreen();
});

test('picking an interval requests its candles', async () => {
  const { fakeApi } = await renderChart();
  await userEvent.press(screen.getByRole('radio', { name: '1w' }));
  await findChart();
  expect(listCandleQueries(fakeApi).at(-1).interval).toBe('1w');
});

test('panning toward the oldest candle requests the next page', async () => {
  const { fakeApi } = await renderChart();
  await startGesture('candle-pan', { translationX: 1_500 });
  await waitFor(() =>
    expect(listCandleQueries(fakeApi).map((query) => query.cursor)).toEqual([undefined, 'older']),
  );
});

test('the candles are requested again when the screen regains focus', async () => {
  const { fakeApi, navigationRef } = await renderChart();
  await refocusScreen(navigationRef);
  await waitFor(() => expect(listCandleQueries(fakeApi)).toHaveLength(2));
});

test('a view of the past moves to the oldest candles when a refetch drops its own', async () => {
  const { fakeApi, navigationRef } = await renderChart();
  await startGesture('candle-pan', { translationX: 700 });
  await screen.findByLabelText('Go to the latest candle');
  const endMs = Date.parse(CANDLES[0].openTime) + 250 * CANDLE_INTERVAL_MS;
  const laterCandles = createCandles({ candleCount: 300, endMs }).reverse();
  laterCandles[0].close = '64001';
  fakeApi.routes['GET /markets/BTC-USDT/candles'] = createList(laterCandles);

  await refocusScreen(navigationRef);
  await screen.findByLabelText(/close 64,001\.0/);

  // 300 candles of 7 points, less the plot's 318 points.
  await waitFor(() => {
    const [{ translateX }] = getAnimatedStyle(screen.getByTestId('candle-layer')).transform;
    expect(translateX).toBeCloseTo(1_782);
  });
});

test('a long press shows the values of the candle under the finger', async () => {
  await renderChart();
  await startGesture('candle-crosshair', { x: 390, y: 100 });
  expect(await screen.findByTestId('candle-values')).toHaveTextContent(/Close64,000\.0/);
});

test('an open order is drawn with its unfilled quantity', async () => {
  const order = {
    id: '1',
    side: 'buy',
    status: 'partially_filled',
    price: '63900',
    qty: '0.02',
    filledQty: '0.008',
  };
  await renderChart({ routes: { 'GET /orders': createList([order]) } });
  expect(await screen.findByText('Buy 0.012 at 63,900.0')).toBeOnTheScreen();
});

test('a pending stop order is drawn at its trigger price', async () => {
  const order = {
    id: '1',
    side: 'sell',
    status: 'pending',
    price: '62900',
    triggerPrice: '63000',
    qty: '1',
    filledQty: '0',
  };
  await renderChart({ routes: { 'GET /orders': createList([order]) } });
  expect(await screen.findByText('Stop sell 63,000.0')).toBeOnTheScreen();
});

test('a position is drawn with its entry, TP, SL and liquidation price', async () => {
  const position = {
    id: '1',
    side: 'long',
    qty: '0.5',
    entryPrice: '64000',
    liqPrice: '60960',
    tp: '66000',
    sl: '61500',
  };
  await renderChart({ symbol: 'BTCUSDT', routes: { 'GET /positions': createList([position]) } });
  for (const label of ['Long 0.5 at 64,000.0', 'TP 66,000.0', 'SL 61,500.0', 'Liq. 60,960.0']) {
    expect(await screen.findByText(label)).toBeOnTheScreen();
  }
});

test('fills of one side in one candle share a marker', async () => {
  const fills = [
    { id: '2', side: 'buy', createdAt: '2025-01-01T09:50:00.000Z' },
    { id: '1', side: 'buy', createdAt: '2025-01-01T09:46:00.000Z' },
  ];
  await renderChart({ routes: { 'GET /fills': createList(fills) } });
  expect(await screen.findAllByTestId('fill-marker-buy')).toHaveLength(1);
});

test('a visitor requests no private data', async () => {
  const { fakeApi } = await renderChart({ isSignedIn: false });
  expect(fakeApi.listRequests('GET /orders')).toEqual([]);
});

test('the book groups levels by the picked increment', async () => {
  await renderChart();
  await userEvent.press(screen.getByRole('tab', { name: 'Order book' }));
  await userEvent.press(await screen.findByRole('radio', { name: '100' }));
  expect(screen.getByTestId('book-asks')).toHaveTextContent(/^64,100\.010\.00000/);
});

test('the depth chart totals each side', async () => {
  await renderChart();
  await userEvent.press(screen.getByRole('tab', { name: 'Depth' }));
  expect(await screen.findByLabelText(/Bids 12\.00000 BTC, Asks 12\.00000 BTC/)).toBeOnTheScreen();
});

test('Sell opens Trade on the sell side', async () => {
  const { navigationRef } = await renderChart();
  await userEvent.press(screen.getByRole('button', { name: 'Sell' }));
  expect(navigationRef.getCurrentRoute().params).toEqual({
    screen: TABS.trade,
    params: { mode: 'spot', side: 'sell' },
  });
});
