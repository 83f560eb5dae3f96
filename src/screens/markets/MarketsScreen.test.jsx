import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../../dev/fakes/createFakeApi';
import {
  BTC_SPOT,
  createList,
  createMarketState,
  createTicker,
  MARKET_ROUTES,
} from '../../../test/marketFixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import * as marketDataHooks from '../../hooks/useMarketData';
import { ROUTES, TABS } from '../../navigation/routeNames';
import { MarketsScreen } from './MarketsScreen';

const findRow = (pair) => screen.findByLabelText(new RegExp(`^${pair}, price`));

const listRowPairs = () =>
  screen.queryAllByLabelText(/, price /).map((row) => row.props.accessibilityLabel.split(',')[0]);

async function renderMarkets({ routes, ...options } = {}) {
  const result = await renderWithProviders(<MarketsScreen />, {
    routes: { ...MARKET_ROUTES, ...routes },
    ...options,
  });
  await findRow('BTC/USDT');
  return result;
}

test('a row shows the price, the change and the volume', async () => {
  await renderMarkets();
  expect(
    await screen.findByLabelText('BTC/USDT, price 64,000.0, 24h change +2.40%, volume 512.0M'),
  ).toBeOnTheScreen();
});

test('a ticker frame re-renders only its own row', async () => {
  const { socket } = await renderMarkets({ preloadedState: createMarketState() });
  await userEvent.press(screen.getByRole('tab', { name: 'Futures' }));
  // Every row and featured card calls useTicker once per render.
  const useTickerSpy = jest.spyOn(marketDataHooks, 'useTicker');

  socket.sendFrame({ t: 'ticker', ...createTicker({ symbol: 'BTCUSDT', lastPrice: '64100' }) });
  await screen.findByText('64,100.0');

  expect(useTickerSpy.mock.calls).toEqual([['BTCUSDT']]);
});

test('a price of 0.00000012 is shown without an exponent', async () => {
  await renderMarkets({
    routes: {
      'GET /markets': createList([{ ...BTC_SPOT, tickSize: '0.00000001' }]),
      'GET /tickers': createList([createTicker({ lastPrice: '0.00000012' })]),
    },
  });
  expect(await screen.findByLabelText(/price 0\.00000012,/)).toBeOnTheScreen();
});

test('a halted market shows its status instead of its change', async () => {
  await renderMarkets({
    routes: { 'GET /markets': createList([{ ...BTC_SPOT, status: 'halted' }]) },
  });
  expect(await findRow('BTC/USDT')).toHaveTextContent(/Halted$/);
});

test('typing in the search field filters the rows', async () => {
  await renderMarkets();
  await userEvent.type(screen.getByPlaceholderText('Search coins'), 'ether');
  await waitFor(() => expect(listRowPairs()).toEqual(['ETH/USDT']));
});

test('Favourites lists the favourites of the account', async () => {
  await renderMarkets({ routes: { 'GET /favourites': createList([{ symbol: 'ETHUSDT' }]) } });
  await userEvent.press(screen.getByRole('tab', { name: 'Favourites' }));
  await waitFor(() => expect(listRowPairs()).toEqual(['ETHUSDT']));
});

test.each([
  { section: 'Spot', pair: 'ETH/USDT', tab: TABS.trade, preference: { spotSymbol: 'ETH-USDT' } },
  {
    section: 'Futures',
    pair: 'ETHUSDT',
    tab: TABS.futures,
    preference: { futuresSymbol: 'ETHUSDT' },
  },
])(
  'a $section row opens $tab and remembers the pair',
  async ({ section, pair, tab, preference }) => {
    const { navigationRef, store } = await renderMarkets();
    await userEvent.press(screen.getByRole('tab', { name: section }));

    await userEvent.press(await findRow(pair));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: ROUTES.tabs,
      params: { screen: tab },
    });
    expect(store.getState().preferences).toMatchObject(preference);
  },
);

test('Retry loads the markets after a failed request', async () => {
  const { fakeApi } = await renderWithProviders(<MarketsScreen />, {
    routes: { ...MARKET_ROUTES, 'GET /markets': createProblemResponse(500, 'internal_error') },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  Object.assign(fakeApi.routes, MARKET_ROUTES);

  await userEvent.press(retryButton);

  expect(await findRow('BTC/USDT')).toBeOnTheScreen();
});

test('an offline start shows the cached prices with their time', async () => {
  const { services } = await renderMarkets();
  await screen.findByLabelText(/price 64,000\.0/);
  await act(async () => services.network.setHasNetwork(false));
  await screen.unmountAsync();

  await renderWithProviders(<MarketsScreen />, {
    services: { storage: services.storage },
    preloadedState: { connection: { hasNetwork: false } },
  });

  expect(screen.getByLabelText(/^BTC\/USDT, price 64,000\.0/)).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});
