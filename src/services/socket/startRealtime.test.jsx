import { act, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { createProblemResponse, rejectWithNetworkError } from '../../../dev/fakes/createFakeApi';
import { changeAppState } from '../../../test/changeAppState';
import { createList, createTicker, MARKET_ROUTES } from '../../../test/marketFixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { useListBalancesQuery, useListFillsQuery } from '../../api';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { serverReachabilityChanged } from '../../store/connectionSlice';
import { favouriteToggled } from '../../store/favouritesSlice';
import { selectTicker } from '../../store/marketDataSlice';
import { observeStore } from '../../store/observeStore';
import { selectIsSignedIn, signedIn } from '../../store/sessionSlice';

function PrivateDataScreen() {
  useListBalancesQuery();
  useListFillsQuery({});
  return <ConnectionBanner />;
}

/** Runs `action`, then advances the fake timers by `durationMs`. */
const runAndAdvance = (action, durationMs = 100) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });

async function renderApp({ routes, ...options } = {}) {
  const result = await renderWithProviders(<PrivateDataScreen />, {
    routes: {
      ...MARKET_ROUTES,
      'GET /balances': createList([]),
      'GET /fills': createList([]),
      ...routes,
    },
    ...options,
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  result.fakeApi.requests.length = 0;
  return result;
}

beforeEach(() => jest.useFakeTimers());

describe('session', () => {
  test('the handshake carries the token outside the URL', async () => {
    const { socket } = await renderApp();
    expect(socket.connections).toMatchObject([
      { url: 'wss://api.daric.test/ws', token: 'test-token' },
    ]);
  });

  test('a visitor subscribes to no private channel', async () => {
    const { socket } = await renderApp({ isSignedIn: false });
    expect(socket.listChannels()).toEqual(['ticker']);
  });

  test('signing in reconnects with the token and subscribes to the private channels', async () => {
    const { socket, store } = await renderApp({ isSignedIn: false });
    await runAndAdvance(() => store.dispatch(signedIn({ token: 'new-token' })));
    expect(socket.connections.at(-1).token).toBe('new-token');
    expect(socket.listChannels()).toEqual([
      'ticker',
      'orders',
      'positions',
      'balances',
      'transfers',
      'account',
    ]);
  });

  test('close code 4401 signs out', async () => {
    const { socket, store } = await renderApp();
    await runAndAdvance(() => socket.dropConnection(4401));
    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});

describe('frames', () => {
  test('200 ticker frames in a second cause four store updates, ending with the last price', async () => {
    const { socket, store } = await renderApp();
    const storedPrices = [];
    observeStore(
      store,
      (state) => selectTicker(state, 'BTC-USDT').lastPrice,
      (price) => storedPrices.push(price),
    );
    const frames = range(1, 201).map((price) => ({
      t: 'ticker',
      ...createTicker({ lastPrice: String(price) }),
    }));

    await runAndAdvance(() => socket.replayFrames(frames, 5), 2_000);

    expect(storedPrices).toEqual(['50', '100', '150', '200']);
  });

  test('a burst of order frames refetches the fills once', async () => {
    const { socket, fakeApi } = await renderApp();
    await runAndAdvance(() => socket.replayFrames(Array(20).fill({ t: 'order' }), 5), 2_000);
    expect(fakeApi.requests.map((request) => request.route)).toEqual(['GET /fills']);
  });

  test('a pending request does not delay the refetch of another query', async () => {
    const { socket, fakeApi } = await renderApp({
      routes: { 'GET /fills': () => new Promise(() => {}) },
    });
    await runAndAdvance(() => socket.sendFrame({ t: 'balance' }), 1_000);
    expect(fakeApi.listRequests('GET /balances')).toHaveLength(1);
  });
});

describe('recovery', () => {
  test('"Reconnecting" shows from a dropped connection until the next tick', async () => {
    const { socket } = await renderApp();
    await runAndAdvance(() => socket.dropConnection(), 1_000);
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();

    await runAndAdvance(() => socket.sendFrame({ t: 'heartbeat' }));
    expect(screen.queryByText('Reconnecting')).not.toBeOnTheScreen();
  });

  test('a heartbeat ends the offline state that a failed request started', async () => {
    const { socket, store } = await renderApp();
    await runAndAdvance(() => store.dispatch(serverReachabilityChanged(false)));
    await runAndAdvance(() => socket.sendFrame({ t: 'heartbeat' }));
    expect(screen.queryByText('You are offline')).not.toBeOnTheScreen();
  });

  test('a returning network reconnects and refetches', async () => {
    const { socket, services, fakeApi } = await renderApp();
    await runAndAdvance(() => services.network.setHasNetwork(false), 45_000);
    await runAndAdvance(() => services.network.setHasNetwork(true));
    expect(socket.connections).toHaveLength(2);
    expect(fakeApi.listRequests('GET /balances')).not.toEqual([]);
  });

  test('resuming from the background reconnects and refetches', async () => {
    const { socket, fakeApi } = await renderApp();
    await runAndAdvance(() => changeAppState('background'), 45_000);
    await runAndAdvance(() => changeAppState('active'));
    expect(socket.connections).toHaveLength(2);
    expect(fakeApi.listRequests('GET /balances')).not.toEqual([]);
  });

  test('a resume requests nothing before the socket has subscribed', async () => {
    const { socket, fakeApi } = await renderApp();
    await runAndAdvance(() => changeAppState('background'));
    socket.blockHandshakes();
    await runAndAdvance(() => changeAppState('active'));
    expect(fakeApi.requests).toEqual([]);
  });

  test('a resume without a handshake for 3 s shows "Reconnecting"', async () => {
    const { socket } = await renderApp();
    await runAndAdvance(() => changeAppState('background'));
    socket.blockHandshakes();
    await runAndAdvance(() => changeAppState('active'), 3_000);
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  });

  test('a response after an outage reconnects without waiting for the backoff', async () => {
    const { socket, store } = await renderApp();
    await runAndAdvance(() => socket.dropConnection());
    await runAndAdvance(() => store.dispatch(serverReachabilityChanged(false)));
    await runAndAdvance(() => store.dispatch(serverReachabilityChanged(true)));
    expect(socket.connections).toHaveLength(2);
  });

  test('the offline state ends within a minute on a network that blocks sockets', async () => {
    const { socket, store } = await renderApp();
    socket.blockHandshakes();
    await runAndAdvance(() => socket.dropConnection());
    await runAndAdvance(() => store.dispatch(serverReachabilityChanged(false)), 60_000);
    expect(screen.queryByText('You are offline')).not.toBeOnTheScreen();
  });
});

describe('a failed request while the socket stays open', () => {
  test.each([
    { failure: 'status 503', response: createProblemResponse(503, 'overloaded'), retryCount: 1 },
    { failure: 'status 429', response: createProblemResponse(429, 'rate_limited'), retryCount: 1 },
    { failure: 'a network error', response: rejectWithNetworkError, retryCount: 1 },
    { failure: 'status 404', response: createProblemResponse(404, 'not_found'), retryCount: 0 },
  ])('a heartbeat after $failure causes $retryCount retries', async ({ response, retryCount }) => {
    const { socket, fakeApi } = await renderApp();
    fakeApi.routes['GET /balances'] = response;
    await runAndAdvance(() => socket.sendFrame({ t: 'balance' }), 1_000);
    fakeApi.requests.length = 0;

    await runAndAdvance(() => socket.sendFrame({ t: 'heartbeat' }), 1_000);

    expect(fakeApi.requests.map(({ route }) => route)).toEqual(
      Array(retryCount).fill('GET /balances'),
    );
  });

  test('a query without data is retried only after 30 s', async () => {
    const { socket, fakeApi } = await renderApp({
      routes: { 'GET /balances': createProblemResponse(503, 'overloaded') },
    });
    await runAndAdvance(() => socket.sendFrame({ t: 'heartbeat' }), 30_000);
    expect(fakeApi.listRequests('GET /balances')).toHaveLength(0);

    await runAndAdvance(() => socket.sendFrame({ t: 'heartbeat' }));
    expect(fakeApi.listRequests('GET /balances')).toHaveLength(1);
  });

  test('a failed favourite upload is repeated after 15 s', async () => {
    const route = 'PUT /favourites/BTC-USDT';
    const { store, fakeApi } = await renderApp({
      routes: { [route]: createProblemResponse(503, 'overloaded') },
    });
    await runAndAdvance(() => store.dispatch(favouriteToggled('BTC-USDT')), 16_000);
    expect(fakeApi.listRequests(route)).toHaveLength(2);
  });
});
