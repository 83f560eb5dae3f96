import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../test/formActions';
import {
  createFilledOrder,
  createLiquidatedPosition,
  createOrder,
  createPosition,
  renderForTrader,
} from '../../test/tradingFixtures';
import { api } from '../api';
import { ROUTES } from '../navigation/routeNames';
import { unlocked } from '../store/sessionSlice';
import { NotificationHost } from './NotificationHost';

const EVENT_TIME = '2025-01-01T11:00:00.000Z';
const FILL_FRAME = { t: 'order', ...createFilledOrder() };
const DEPOSIT_FRAME = { t: 'transfer', id: '3', type: 'deposit', asset: 'USDT', amount: '100' };

async function renderHost(options) {
  const result = await renderForTrader(<NotificationHost />, options);
  await act(() => Promise.all(result.store.dispatch(api.util.getRunningQueriesThunk())));
  await waitFor(() => expect(result.socket.listChannels()).toContain('orders'));
  return { ...result, sendFrame: (frame) => act(async () => result.socket.sendFrame(frame)) };
}

it('reports a fill and opens its order on a press', async () => {
  const { sendFrame, navigationRef } = await renderHost();
  await sendFrame(FILL_FRAME);
  await pressControl('Bought 0.001 BTC at 60,000.0 USDT');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: ROUTES.orderDetail,
    params: { orderId: '1' },
  });
});

it('does not report an earlier fill when a partly filled order is cancelled', async () => {
  const order = createOrder({ status: 'partially_filled', filledQty: '0.0004' });
  const { sendFrame } = await renderHost({ orders: [order] });
  await sendFrame({ t: 'order', ...order, status: 'cancelled', cancelReason: 'requested' });

  expect(screen.queryByRole('button', { name: 'Dismiss' })).not.toBeOnTheScreen();
});

it('reports a stop-limit order that triggers without a fill', async () => {
  const { sendFrame } = await renderHost();
  await sendFrame({
    t: 'order',
    ...createOrder({ triggerPrice: '61000', triggeredAt: EVENT_TIME }),
  });

  expect(screen.getByText('Stop order triggered')).toBeOnTheScreen();
});

it('reports a deposit only once it is credited', async () => {
  const { sendFrame } = await renderHost();
  await sendFrame({ ...DEPOSIT_FRAME, status: 'confirming' });
  expect(screen.queryByText('Deposit received')).not.toBeOnTheScreen();

  await sendFrame({ ...DEPOSIT_FRAME, status: 'completed' });
  expect(screen.getByText('100.00 USDT is now in your wallet')).toBeOnTheScreen();
});

it('reports a margin call that began before the app started, once', async () => {
  await renderHost({ positions: [createPosition({ marginCallAt: EVENT_TIME })] });
  await screen.findByText('Margin ratio above 80%');
  await pressControl('Dismiss');

  expect(screen.queryByText('Margin ratio above 80%')).not.toBeOnTheScreen();
});

it('shows a liquidation ahead of an earlier fill', async () => {
  const { sendFrame } = await renderHost();
  await sendFrame(FILL_FRAME);
  await sendFrame({ t: 'position', ...createLiquidatedPosition() });
  expect(screen.getByText('BTCUSDT long liquidated')).toBeOnTheScreen();

  await pressControl('Dismiss');
  expect(screen.getByText('Order filled')).toBeOnTheScreen();
});

it('holds a notification until the app is unlocked', async () => {
  const { sendFrame, store } = await renderHost({
    preloadedState: { session: { token: 'test-token', isLocked: true } },
  });
  await sendFrame(FILL_FRAME);
  expect(screen.queryByText('Order filled')).not.toBeOnTheScreen();

  await act(async () => store.dispatch(unlocked()));
  expect(screen.getByText('Order filled')).toBeOnTheScreen();
});
