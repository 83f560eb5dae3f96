import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  BTC_FUTURES,
  BTC_SPOT,
  createMarketState,
  MARKET_ROUTES,
} from '../../../test/marketFixtures';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ROUTES } from '../../navigation/routeNames';
import { OrderBook } from './OrderBook';

const createBookFrame = (bidPrice, askPrice) => ({
  t: 'book',
  symbol: 'BTC-USDT',
  bids: [[bidPrice, '1']],
  asks: [[askPrice, '1']],
});

const listLevelLabels = () =>
  screen.getAllByRole('button').map((row) => row.props.accessibilityLabel);

async function renderBook(market = BTC_SPOT) {
  const onSelectLevel = jest.fn();
  const result = await renderWithProviders(
    <OrderBook market={market} onSelectLevel={onSelectLevel} />,
    {
      routes: { ...MARKET_ROUTES },
      preloadedState: createMarketState(),
    },
  );
  await screen.findByText('64,000.5');
  return { ...result, onSelectLevel };
}

test('the book shows 10 levels a side', async () => {
  await renderBook();
  expect(listLevelLabels()).toHaveLength(20);
});

test.each([
  { market: BTC_SPOT, expectedText: 'Spread 0.5' },
  { market: BTC_FUTURES, expectedText: 'Mark 64,000.0' },
])('a $market.kind book shows "$expectedText"', async ({ market, expectedText }) => {
  await renderBook(market);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('pressing a level reports its price and the quantity up to it', async () => {
  const { onSelectLevel } = await renderBook();
  await userEvent.press(screen.getByLabelText(/^Ask at 64,020\.5/));
  expect(onSelectLevel).toHaveBeenCalledWith({
    side: 'ask',
    price: '64020.5',
    qty: '1',
    cumulativeQty: '3',
  });
});

test('the snapshot 101/102 after a reconnect replaces the book 100/101', async () => {
  const { socket } = await renderBook();
  socket.sendFrame(createBookFrame('100', '101'));
  await screen.findByText('100.0');

  act(() => socket.dropConnection());
  await waitFor(() => expect(socket.listChannels()).toContain('book:BTC-USDT'));
  act(() => socket.sendFrame(createBookFrame('101', '102')));
  await screen.findByText('102.0');

  expect(listLevelLabels()).toEqual([
    'Ask at 102.0 for 1.00000 BTC',
    'Bid at 101.0 for 1.00000 BTC',
  ]);
});

test('the book channel is released when the screen loses focus', async () => {
  const { socket, navigationRef } = await renderBook();
  expect(socket.listChannels()).toContain('book:BTC-USDT');
  await act(async () => navigationRef.navigate(ROUTES.profile));
  expect(socket.listChannels()).not.toContain('book:BTC-USDT');
});

test('the book of an earlier visit is replaced on focus without a socket frame', async () => {
  const { fakeApi, navigationRef } = await renderBook();
  await act(async () => navigationRef.navigate(ROUTES.profile));
  fakeApi.routes['GET /markets/BTC-USDT/book'] = { bids: [['70000', '1']], asks: [] };

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('70,000.0')).toBeOnTheScreen();
});
