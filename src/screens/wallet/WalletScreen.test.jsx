import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../../dev/fakes/createFakeApi';
import {
  createList,
  createMarketState,
  createTicker,
  MARKET_ROUTES,
} from '../../../test/marketFixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { WalletScreen } from './WalletScreen';

const BALANCES = [
  { asset: 'BTC', available: '0.01', locked: '0' },
  { asset: 'USDT', available: '900', locked: '100' },
];
const FUNDING_ENTRY = {
  id: '7',
  type: 'funding',
  asset: 'USDT',
  amount: '-0.064',
  balanceAfter: '1000',
  createdAt: '2026-03-31T08:00:00.000Z',
  reference: { type: 'position', id: '3', symbol: 'BTCUSDT', side: 'long' },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createPortfolio = (balances) => ({
  balances,
  positions: [],
  openingValue: '0',
  depositedValue: '0',
  withdrawnValue: '0',
});

/** Resolves after the first requests, and the refetches that follow the socket's connection. */
async function renderWallet({
  balances = BALANCES,
  portfolio,
  snapshots = [],
  routes,
  ...options
} = {}) {
  const result = await renderWithProviders(<WalletScreen />, {
    preloadedState: createMarketState(),
    routes: {
      ...MARKET_ROUTES,
      'GET /balances': createList(balances),
      'GET /portfolio': { ...createPortfolio(balances), ...portfolio },
      'GET /portfolio/snapshots': createList(snapshots),
      'GET /transfers': createList([]),
      'GET /ledger-entries': createList([FUNDING_ENTRY]),
      ...routes,
    },
    ...options,
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return result;
}

const pressControl = async (role, name) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

const expectTotalValue = (text) =>
  waitFor(() => expect(screen.getByTestId('total-value')).toHaveTextContent(text));

test('the total value follows the ticker', async () => {
  const { socket } = await renderWallet();
  await expectTotalValue('1,640.00');
  act(() =>
    socket.sendFrame({
      t: 'ticker',
      ...createTicker({ lastPrice: '65000', updatedAt: new Date().toISOString() }),
    }),
  );
  await expectTotalValue('1,650.00');
});

test('the total value includes unrealised PnL', async () => {
  const position = {
    symbol: 'BTCUSDT',
    side: 'long',
    qty: '0.01',
    entryValue: '600',
    margin: '100',
  };
  await renderWallet({ portfolio: { positions: [position] } });
  await expectTotalValue('1,680.00');
  expect(screen.getByText('Includes +40.00 USDT unrealised PnL')).toBeOnTheScreen();
});

test("today's change is net of deposits and withdrawals", async () => {
  await renderWallet({
    portfolio: { openingValue: '1500', depositedValue: '500', withdrawnValue: '400' },
  });
  expect(await screen.findByText('+40.00 (+2.00%)')).toBeOnTheScreen();
});

test('the chart runs from the first snapshot to the live value', async () => {
  await renderWallet({ snapshots: [{ time: '2026-03-31T08:00:00.000Z', value: '1500' }] });
  expect(
    await screen.findByLabelText('Total value chart, from 1,500.00 USDT to 1,640.00 USDT'),
  ).toBeOnTheScreen();
});

test('a wallet without snapshots explains when its chart starts, and draws none', async () => {
  await renderWallet();
  expect(await screen.findByText('Your chart starts soon')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Total value chart/)).toBeNull();
});

test.each([
  ['GET /portfolio', createPortfolio(BALANCES)],
  ['GET /portfolio/snapshots', createList([])],
])('Retry completes the summary after a failed %s', async (route, responseBody) => {
  const { fakeApi } = await renderWallet({
    routes: { [route]: createProblemResponse(500, 'internal_error') },
  });
  fakeApi.routes[route] = responseBody;
  await pressControl('button', 'Retry');
  expect(await screen.findByText('Your chart starts soon')).toBeOnTheScreen();
});

test('holdings are ordered by value', async () => {
  await renderWallet();
  const rows = await screen.findAllByText(/^Available/);
  expect(rows.map((row) => row.props.children)).toEqual([
    'Available 900.00 · Locked 100.00',
    'Available 0.01 · Locked 0',
  ]);
});

test('hiding balances masks every amount', async () => {
  await renderWallet();
  await expectTotalValue('1,640.00');
  await pressControl('button', 'Hide balances');
  await expectTotalValue('••••');
  expect(screen.queryAllByText(/\d/)).toEqual([]);
});

test('hiding balances masks them in the coin picker too', async () => {
  await renderWallet();
  await pressControl('button', 'Hide balances');
  await pressControl('tab', 'History');
  await pressControl('button', 'All coins');
  expect(await screen.findByRole('button', { name: /Bitcoin/ })).toHaveTextContent(/••••/);
});

test('search matches an asset by name', async () => {
  await renderWallet();
  await pressControl('button', 'Search your assets');
  fireEvent.changeText(await screen.findByLabelText('Search coins'), ' bitCOIN');
  await waitFor(() => expect(screen.queryAllByText(/Tether/)).toHaveLength(0));
  expect(screen.getByText('Available 0.01 · Locked 0')).toBeOnTheScreen();
});

test('history shows an entry with the balance after it, and opens its detail', async () => {
  const { navigationRef } = await renderWallet();
  await pressControl('tab', 'History');
  expect(await screen.findByText('Balance 1,000.00')).toBeOnTheScreen();
  await pressControl('button', /Funding paid/);
  expect(navigationRef.getCurrentRoute().params).toEqual({ entryId: '7' });
});

test('history sends both filters', async () => {
  const { fakeApi } = await renderWallet();
  await pressControl('tab', 'History');
  await pressControl('button', 'All coins');
  await pressControl('button', /Bitcoin/);
  await pressControl('button', 'All types');
  await pressControl('radio', 'Fees');
  await waitFor(() =>
    expect(fakeApi.listRequests('GET /ledger-entries').at(-1).query).toEqual({
      asset: 'BTC',
      category: 'fee',
    }),
  );
});

test('an empty wallet invites a deposit', async () => {
  await renderWallet({ balances: [] });
  expect(await screen.findByText('No assets yet – deposit to start')).toBeOnTheScreen();
  await expectTotalValue('0.00');
});

test('a visitor is asked to sign in, and no balance is requested', async () => {
  const { fakeApi } = await renderWallet({ isSignedIn: false });
  expect(await screen.findByText('Sign in to see your wallet')).toBeOnTheScreen();
  expect(fakeApi.listRequests('GET /balances')).toEqual([]);
});
