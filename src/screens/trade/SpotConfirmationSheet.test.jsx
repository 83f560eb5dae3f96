import { act, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../dev/fakes/createFakeApi';
import { enterText, pressControl } from '../../../test/formActions';
import {
  AMOUNT,
  confirmBuy,
  renderTrade,
  selectOrderOption,
  TOTAL,
} from '../../../test/spotFormActions';
import { createFilledOrder, createOrder } from '../../../test/tradingFixtures';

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

  it('shows the amount of a limit buy before its fee', async () => {
    await renderTrade();
    await enterText(AMOUNT, '0.001');
    await pressControl('Buy BTC');

    expect(screen.getByText('0.001 BTC')).toBeOnTheScreen();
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

  it('warns of a fill-or-kill order whose price is not on offer', async () => {
    await renderTrade();
    await selectOrderOption('Fill or kill (FOK)');
    await enterText(AMOUNT, '0.001');
    await pressControl('Buy BTC');

    expect(screen.getByText(/may end without filling/)).toBeOnTheScreen();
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

  it('stays unconfirmed when Retry is rate-limited', async () => {
    const placeOrder = jest
      .fn()
      .mockReturnValueOnce(new Response('', { status: 504 }))
      .mockReturnValue(createProblemResponse(429, 'rate_limited'));
    await renderTrade({ routes: { 'POST /orders': placeOrder } });
    await enterText(AMOUNT, '0.001');
    await pressControl('Buy BTC');
    await pressControl('Confirm buy');
    await pressControl('Retry');
    await screen.findByText(/^Too many attempts/);

    expect(screen.getByText('No answer yet')).toBeOnTheScreen();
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
