import { act, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../dev/fakes/createFakeApi';
import { advanceSlider, enterText, pressControl } from '../../../test/formActions';
import { createMarket } from '../../../test/marketFixtures';
import { createFilledOrder, createOrder, renderForTrader } from '../../../test/tradingFixtures';
import { PriceChart } from '../../components/charts/PriceChart';
import { OrderBook } from '../../components/order-book/OrderBook';
import { TradeScreen } from './TradeScreen';

const PRICE = 'Price (USDT)';
const AMOUNT = 'Amount (BTC)';
const TOTAL = 'Total (USDT)';
const SLIDER = 'Share of your available balance';

async function renderTrade({ routes, ...options } = {}) {
  const result = await renderForTrader(<TradeScreen />, {
    routes: { 'POST /orders': createOrder(), ...routes },
    ...options,
  });
  await screen.findByDisplayValue('64000');
  return result;
}

/** Confirms the form's buy order and returns the body that was sent. */
async function confirmBuy(fakeApi) {
  await pressControl('Buy BTC');
  await pressControl('Confirm buy');
  await screen.findByRole('button', { name: 'Done' });
  return fakeApi.listRequests('POST /orders')[0].body;
}

async function selectOrderOption(name) {
  await pressControl(/^Order type/);
  await pressControl(name, 'radio');
}

describe('order form', () => {
  it('sizes 100 USDT at 64000.5 to qty 0.00156 and total 99.84078 at 100%', async () => {
    await renderTrade();
    await enterText(PRICE, '64000.5');
    await advanceSlider(SLIDER, 4);

    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('0.00156');
    expect(screen.getByLabelText(TOTAL)).toHaveDisplayValue('99.84078');
    expect(screen.getByRole('button', { name: 'Buy BTC' })).toBeEnabled();
  });

  it('derives the amount from a total with a decimal comma', async () => {
    await renderTrade();
    await enterText(TOTAL, '6,40');

    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('0.0001');
  });

  it('disables submit for a pasted price with an ambiguous separator', async () => {
    await renderTrade();
    await enterText(AMOUNT, '0.001');
    await enterText(PRICE, '61,234');

    expect(screen.getByText(/separator is ambiguous/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy BTC' })).toBeDisabled();
  });

  it('shows and sends the price rounded to the tick and the qty rounded to the step', async () => {
    const { fakeApi } = await renderTrade();
    await enterText(PRICE, '60000.57');
    await enterText(AMOUNT, '0.001239');

    expect(screen.getByText('Rounded to 60,000.5')).toBeOnTheScreen();
    expect(screen.getByText('Rounded to 0.00123')).toBeOnTheScreen();
    expect(await confirmBuy(fakeApi)).toMatchObject({ price: '60000.5', qty: '0.00123' });
  });

  it.each([
    ['maker', '60000', '0.0000008 BTC'],
    ['taker', '64010', '0.000001 BTC'],
  ])('estimates the %s fee for a limit buy at %s', async (_role, price, expectedFee) => {
    await renderTrade();
    await enterText(PRICE, price);
    await enterText(AMOUNT, '0.001');

    expect(screen.getByText(expectedFee)).toBeOnTheScreen();
  });

  it('refuses a sell below the minimum notional and links to Convert', async () => {
    const { navigationRef } = await renderTrade({
      balances: { BTC: '0.0001' },
      params: { side: 'sell' },
    });
    await enterText(PRICE, '45000');
    await enterText(AMOUNT, '0.0001');

    expect(screen.getByText('The smallest order is 5 USDT')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sell BTC' })).toBeDisabled();
    await pressControl('Use Convert instead');
    expect(navigationRef.getCurrentRoute().params.params).toEqual({
      mode: 'convert',
      fromAsset: 'BTC',
      toAsset: 'USDT',
    });
  });

  it('refuses a total above the available balance', async () => {
    await renderTrade();
    await enterText(TOTAL, '150');

    expect(await screen.findByText("You don't have enough USDT")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy BTC' })).toBeDisabled();
  });

  it('refuses a post-only price that would match', async () => {
    await renderTrade();
    await selectOrderOption('Post-only');
    await enterText(PRICE, '64000.5');

    expect(screen.getByText(/would fill at once/)).toBeOnTheScreen();
  });

  it('turns a market order into a limit order at a pressed book level', async () => {
    await renderTrade();
    await selectOrderOption('Market');
    await pressControl(/63,980\.0/);

    expect(screen.getByLabelText(PRICE)).toHaveDisplayValue('63980');
  });

  it('disables submit while offline', async () => {
    const { services } = await renderTrade();
    await enterText(AMOUNT, '0.001');
    await act(async () => services.network.setHasNetwork(false));

    expect(screen.getByRole('button', { name: 'You are offline' })).toBeDisabled();
  });

  it('disables submit in a halted market', async () => {
    await renderTrade({ markets: [createMarket({ status: 'halted' })] });

    expect(screen.getByRole('button', { name: 'Trading is paused' })).toBeDisabled();
  });

  it('re-renders neither book nor chart while typing', async () => {
    // A memo component keeps its render function in `type`.
    const renderSpies = [jest.spyOn(OrderBook, 'type'), jest.spyOn(PriceChart, 'type')];
    const getRenderCounts = () => renderSpies.map((spy) => spy.mock.calls.length);
    await renderTrade();
    await screen.findByText('No open orders');
    const initialRenderCounts = getRenderCounts();

    await enterText(PRICE, '63000');
    await enterText(AMOUNT, '0.001');

    expect(initialRenderCounts).not.toContain(0);
    expect(getRenderCounts()).toEqual(initialRenderCounts);
  });
});

describe('confirmation', () => {
  it('sends a market buy in USDT with the protection price that it showed', async () => {
    const { fakeApi, socket } = await renderTrade();
    await selectOrderOption('Market');
    await enterText(TOTAL, '50');
    await pressControl('Buy BTC');
    await act(async () =>
      socket.sendFrame({
        t: 'book',
        symbol: 'BTC-USDT',
        bids: [['69000', '1']],
        asks: [['70000', '1']],
      }),
    );
    await screen.findByText('69,000.0', { includeHiddenElements: true });

    expect(screen.getByText('Nothing fills above 65,280.5 USDT.')).toBeOnTheScreen();
    await pressControl('Confirm buy');
    await screen.findByRole('button', { name: 'Done' });
    expect(fakeApi.listRequests('POST /orders')[0].body).toEqual({
      clientOrderId: expect.any(String),
      symbol: 'BTC-USDT',
      side: 'buy',
      type: 'market',
      quoteQty: '50',
      protectionPrice: '65280.5',
    });
  });

  it('sends a stop-limit order with the direction from the last price to its trigger', async () => {
    const { fakeApi } = await renderTrade();
    await selectOrderOption('Stop-limit');
    await enterText('Trigger (USDT)', '62000');
    await enterText(AMOUNT, '0.001');

    expect(await confirmBuy(fakeApi)).toMatchObject({
      type: 'limit',
      triggerPrice: '62000',
      triggerDirection: 'fall',
    });
  });

  it('warns of a stop-limit buy whose limit is below its trigger', async () => {
    await renderTrade();
    await selectOrderOption('Stop-limit');
    await enterText('Trigger (USDT)', '66000');
    await enterText(AMOUNT, '0.001');
    await pressControl('Buy BTC');

    expect(screen.getByText(/limit price is below your trigger/)).toBeOnTheScreen();
  });

  it('sends the selected time in force', async () => {
    const { fakeApi } = await renderTrade();
    await selectOrderOption('Fill or kill (FOK)');
    await enterText(AMOUNT, '0.001');

    expect(await confirmBuy(fakeApi)).toMatchObject({ timeInForce: 'fok' });
  });

  it('repeats the same request on Retry after a lost reply', async () => {
    const placeOrder = jest
      .fn()
      .mockReturnValueOnce(new Response('', { status: 504 }))
      .mockReturnValue(createOrder());
    const { fakeApi } = await renderTrade({ routes: { 'POST /orders': placeOrder } });
    await enterText(AMOUNT, '0.001');
    await pressControl('Buy BTC');
    await pressControl('Confirm buy');
    await pressControl('Retry');
    await screen.findByText('Order placed');

    const [firstRequest, secondRequest] = fakeApi.listRequests('POST /orders');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('shows a refusal and keeps the entered amount', async () => {
    await renderTrade({ routes: { 'POST /orders': createProblemResponse(409, 'market_halted') } });
    await enterText(AMOUNT, '0.001');
    await pressControl('Buy BTC');
    await pressControl('Confirm buy');

    expect(await screen.findByText('Trading in this market is paused.')).toBeOnTheScreen();
    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('0.001');
  });

  it('reports the received amount of a filled order net of its fee', async () => {
    const { fakeApi } = await renderTrade({ routes: { 'POST /orders': createFilledOrder() } });
    await enterText(AMOUNT, '0.001');
    await confirmBuy(fakeApi);

    expect(screen.getByText('Order filled')).toBeOnTheScreen();
    expect(screen.getByText('0.000999 BTC')).toBeOnTheScreen();
  });

  it('reports why an order was rejected', async () => {
    const rejectedOrder = createOrder({ status: 'rejected', cancelReason: 'fill_or_kill' });
    const { fakeApi } = await renderTrade({ routes: { 'POST /orders': rejectedOrder } });
    await enterText(AMOUNT, '0.001');
    await confirmBuy(fakeApi);

    expect(screen.getByText('Not filled')).toBeOnTheScreen();
    expect(screen.getByText(/whole amount couldn't fill/)).toBeOnTheScreen();
  });
});
