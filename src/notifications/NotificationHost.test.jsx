import { act, screen, waitFor, within } from '@testing-library/react-native';
import { pressControl } from '../../test/formActions';
import {
  createFilledOrder,
  createLiquidatedPosition,
  createOrder,
  createPosition,
  renderForTrader,
} from '../../test/tradingFixtures';
import { api } from '../api';
import { BottomSheet } from '../components';
import { ROUTES } from '../navigation/routeNames';
import { unlocked } from '../store/sessionSlice';
import { NotificationHost } from './NotificationHost';

const EVENT_TIME = '2025-01-01T11:00:00.000Z';
const FILL_FRAME = { t: 'order', ...createFilledOrder() };
const DEPOSIT_FRAME = { t: 'transfer', id: '3', type: 'deposit', asset: 'USDT', amount: '100' };

async function renderHost({ sheet, ...options } = {}) {
  const result = await renderForTrader(
    <>
      <NotificationHost />
      {sheet}
    </>,
    options,
  );
  await waitFor(() => expect(result.socket.listChannels()).toContain('orders'));
  await act(() => Promise.all(result.store.dispatch(api.util.getRunningQueriesThunk())));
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

it('does not report an earlier fill when an order beyond the loaded pages is cancelled', async () => {
  const { sendFrame } = await renderHost();
  await sendFrame({
    t: 'order',
    ...createOrder({ filledQty: '0.0004', status: 'cancelled', cancelReason: 'requested' }),
  });

  expect(screen.queryByRole('button', { name: 'Dismiss' })).not.toBeOnTheScreen();
});

it('shows a stop that could not fill ahead of an earlier fill', async () => {
  const { sendFrame } = await renderHost();
  const stop = { id: '2', triggerPrice: '61000', triggeredAt: EVENT_TIME };
  await sendFrame(FILL_FRAME);
  await sendFrame({
    t: 'order',
    ...createOrder({ ...stop, status: 'rejected', cancelReason: 'price_protection' }),
  });

  expect(screen.getByText(/order could not fill/)).toBeOnTheScreen();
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

describe('with a sheet open', () => {
  async function showFillOverSheet(sheetProps) {
    const onClose = jest.fn();
    const { sendFrame, navigationRef } = await renderHost({
      sheet: <BottomSheet isOpen title="Order type" onClose={onClose} {...sheetProps} />,
    });
    await sendFrame(FILL_FRAME);
    return { onClose, navigationRef };
  }

  it('shows the only banner inside the sheet', async () => {
    await showFillOverSheet();
    const sheet = within(screen.getByLabelText('Order type'));

    expect(screen.getAllByText('Order filled', { includeHiddenElements: true })).toHaveLength(1);
    expect(sheet.getByText('Order filled')).toBeOnTheScreen();
  });

  it('closes the sheet to open the order', async () => {
    const { onClose, navigationRef } = await showFillOverSheet();
    await pressControl(/^Bought/);

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.orderDetail);
  });

  it('cannot be opened while the sheet is not dismissible', async () => {
    await showFillOverSheet({ isDismissible: false });

    expect(screen.getByRole('button', { name: /^Bought/ })).toBeDisabled();
  });
});
