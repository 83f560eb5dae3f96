import { screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../../dev/fakes/createFakeApi';
import { enterText, pressControl } from '../../../test/formActions';
import { createList } from '../../../test/marketFixtures';
import {
  createLiquidatedPosition,
  createOrder,
  renderForTrader,
  waitForRequestBody,
} from '../../../test/tradingFixtures';
import { ROUTES } from '../../navigation/routeNames';
import { OrderDetailScreen } from './OrderDetailScreen';
import { OrdersScreen } from './OrdersScreen';
import { PositionDetailScreen } from './PositionDetailScreen';

describe('OrdersScreen', () => {
  it('shows "No orders" for a trader without orders', async () => {
    await renderForTrader(<OrdersScreen />);

    expect(await screen.findByText('No orders')).toBeOnTheScreen();
  });

  it('offers sign-in to a visitor and requests no orders', async () => {
    const { fakeApi } = await renderForTrader(<OrdersScreen />, { isSignedIn: false });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(fakeApi.listRequests('GET /orders')).toEqual([]);
  });

  it('removes a cancelled order from the list', async () => {
    const { fakeApi } = await renderForTrader(<OrdersScreen />, {
      orders: [createOrder()],
      routes: { 'DELETE /orders/1': createOrder({ status: 'cancelled' }) },
    });
    await screen.findByText('BTC/USDT');
    fakeApi.routes['GET /orders'] = createList([]);
    await pressControl('Cancel');

    expect(await screen.findByText('No orders')).toBeOnTheScreen();
  });

  it('limits Cancel all to the selected kind', async () => {
    const { fakeApi, services } = await renderForTrader(<OrdersScreen />, {
      orders: [createOrder()],
      routes: { 'DELETE /orders': { cancelledCount: 1 } },
    });
    await pressControl('Spot', 'radio');
    await pressControl('Cancel all');
    await pressControl('Cancel orders');

    await waitFor(() => expect(services.toast.messages).toEqual(['Orders cancelled: 1']));
    expect(fakeApi.listRequests('DELETE /orders')[0].query).toEqual({ kind: 'spot' });
  });

  it('shows the trigger of a cancelled stop order in the history', async () => {
    await renderForTrader(<OrdersScreen />, {
      params: { section: 'history' },
      orders: [
        createOrder({ status: 'cancelled', triggerPrice: '61000', triggerDirection: 'fall' }),
      ],
    });

    expect(await screen.findByText('≤ 61,000.0')).toBeOnTheScreen();
  });

  it('shows the result of a position net of fees and funding', async () => {
    await renderForTrader(<OrdersScreen />, {
      params: { section: 'positions' },
      positions: [createLiquidatedPosition({ funding: '0.1' })],
    });

    expect(await screen.findByText('−32.22 USDT')).toBeOnTheScreen();
  });
});

describe('EditOrderSheet', () => {
  async function openEditSheet({ order = createOrder(), response = order } = {}) {
    const result = await renderForTrader(<OrdersScreen />, {
      orders: [order],
      routes: { 'PATCH /orders/1': response },
    });
    await pressControl('Edit');
    return result;
  }

  it('sends only the changed field', async () => {
    const { fakeApi } = await openEditSheet();
    await enterText('Price (USDT)', '61000');
    await pressControl('Save changes');

    expect(await waitForRequestBody(fakeApi, 'PATCH /orders/1')).toEqual({ price: '61000' });
  });

  it('sends a changed trigger with the direction that it showed', async () => {
    const { fakeApi } = await openEditSheet({
      order: createOrder({ status: 'pending', triggerPrice: '60000', triggerDirection: 'fall' }),
    });
    await enterText('Trigger (USDT)', '63990');
    await screen.findByText('Starts when the last price falls to 63,990.0 USDT.');
    await pressControl('Save changes');

    expect(await waitForRequestBody(fakeApi, 'PATCH /orders/1')).toEqual({
      triggerPrice: '63990',
      triggerDirection: 'fall',
    });
  });

  it('refuses an amount that is not above the filled amount', async () => {
    await openEditSheet({
      order: createOrder({ status: 'partially_filled', filledQty: '0.0004' }),
    });
    await enterText('Amount (BTC)', '0.0004');

    expect(
      await screen.findByText('Enter more than the 0.0004 BTC already filled'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  it('stays open with the entered values after a refusal', async () => {
    await openEditSheet({
      response: createProblemResponse(422, 'insufficient_balance', { asset: 'USDT' }),
    });
    await enterText('Amount (BTC)', '5');
    await pressControl('Save changes');

    expect(await screen.findByText("You don't have enough USDT.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount (BTC)')).toHaveDisplayValue('5');
  });
});

describe('OrderDetailScreen', () => {
  const renderDetail = (order) =>
    renderForTrader(<OrderDetailScreen />, {
      params: { orderId: '1' },
      routes: { 'GET /orders/1': order },
    });

  it('says why the order ended', async () => {
    await renderDetail(createOrder({ status: 'cancelled', cancelReason: 'self_trade' }));

    expect(await screen.findByText(/traded with another order of yours/)).toBeOnTheScreen();
  });

  it('starts a support request with the reference of the order', async () => {
    const { navigationRef } = await renderDetail(createOrder());
    await pressControl('Get help with this order');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: ROUTES.newSupportRequest,
      params: { category: 'trading', reference: { type: 'order', id: '1' } },
    });
  });
});

describe('PositionDetailScreen', () => {
  it('names the mark price that caused a liquidation', async () => {
    await renderForTrader(<PositionDetailScreen />, {
      params: { positionId: '7' },
      routes: { 'GET /positions/7': createLiquidatedPosition() },
    });

    expect(await screen.findByText(/mark price reached 60,500\.0 USDT/)).toBeOnTheScreen();
  });
});
