import { describe, expect, test } from 'vitest';
import { createFuturesFixture } from '../support/futuresFixture.js';
import { expectProblem, getBook, listItems } from '../support/trading.js';
import { registerTradingServer } from '../support/tradingFixture.js';

const getServer = registerTradingServer();
const createFixture = (settings) => createFuturesFixture(getServer(), settings);

describe('closing', () => {
  test('a partial close realises its share of the PnL and releases its share of the margin', async () => {
    const { trader, openPosition, placeBid } = await createFixture();
    const position = await openPosition();
    await placeBid('65000');

    const order = await trader.placeSell({ positionId: position.id, qty: '0.04' });

    expect(await trader.getPosition(position)).toMatchObject({
      qty: '0.06',
      margin: '192',
      realisedPnl: '40',
      exitPrice: '65000',
      fee: '4.5',
    });
    expect(await listItems(trader, '/fills', { orderId: order.id })).toMatchObject([
      { realisedPnl: '40', fee: '1.3' },
    ]);
  });

  test('a losing position closes with nothing available', async () => {
    const { createTrader, openPosition, placeBid } = await createFixture();
    const trader = await createTrader('323.2');
    const position = await openPosition({ owner: trader });
    await placeBid('62000');

    await trader.placeSell({ positionId: position.id, qty: '0.1' });

    expect(await trader.getBalance()).toEqual({ available: '116.9', locked: '0' });
  });

  test('a position worth 3 USDT closes below minNotional', async () => {
    const { trader, openPosition, placeBid } = await createFixture();
    const position = await openPosition({ qty: '0.001', leverage: 1 });
    await placeBid('3000');

    const order = await trader.placeSell({ positionId: position.id, qty: '0.001' });

    expect(order).toMatchObject({ status: 'filled', filledQuoteQty: '3' });
  });

  test('at the bankruptcy price the fee is capped, so the loss equals the margin', async () => {
    const { trader, openPosition, placeBid } = await createFixture();
    const position = await openPosition();
    await placeBid('60800');

    const order = await trader.placeSell({ positionId: position.id, qty: '0.1' });

    expect(order).toMatchObject({ status: 'filled', fee: '0' });
    expect(await trader.getBalance()).toEqual({ available: '676.8', locked: '0' });
  });

  test('past the bankruptcy price the order is cancelled', async () => {
    const { trader, openPosition, placeBid } = await createFixture();
    const position = await openPosition();
    await placeBid('60799.9');

    const order = await trader.placeSell({ positionId: position.id, qty: '0.1' });

    expect(order).toMatchObject({ status: 'cancelled', cancelReason: 'past_bankruptcy_price' });
  });

  test('resting orders fill no more than the position, and end with it', async () => {
    const { trader, openPosition, placeBid } = await createFixture();
    const { id: positionId } = await openPosition();
    for (const price of ['65000', '65100', '65200']) {
      await trader.placeSell({ positionId, price, qty: '0.07' });
    }

    await placeBid('65200', '1');

    expect(await listItems(trader, '/orders', { positionId })).toMatchObject([
      { filledQty: '0', cancelReason: 'position_closed' },
      { filledQty: '0.03', cancelReason: 'position_closed' },
      { filledQty: '0.07', status: 'filled' },
    ]);
  });

  test('the book shows no more of the resting orders than the position can fill', async () => {
    const { symbol, trader, openPosition } = await createFixture();
    const { id: positionId } = await openPosition();
    await trader.placeSell({ positionId, price: '65000', qty: '0.07' });
    await trader.placeSell({ positionId, price: '65100', qty: '1000' });
    await trader.placeSell({ positionId, price: '65200', qty: '1000' });

    expect((await getBook(getServer(), symbol)).asks).toEqual([
      ['65000', '0.07'],
      ['65100', '0.03'],
    ]);
  });

  test('an order on the opening side is refused', async () => {
    const { trader, openPosition } = await createFixture();
    const { id: positionId } = await openPosition();

    await expectProblem(
      trader.sendOrder({ positionId, side: 'buy', qty: '0.1' }),
      422,
      'invalid_position_side',
    );
  });

  test('a position that has ended returns 409', async () => {
    const { trader, openPosition, placeBid } = await createFixture();
    const closingOrder = { positionId: (await openPosition()).id, side: 'sell', qty: '0.1' };
    await placeBid('64000');
    await trader.placeSell(closingOrder);

    await expectProblem(trader.sendOrder(closingOrder), 409, 'position_not_open');
  });
});

test("another trader's position returns 404", async () => {
  const { counterparty, openPosition } = await createFixture();
  const position = await openPosition();

  await expectProblem(counterparty.api.get(`/positions/${position.id}`), 404, 'not_found');
  await expectProblem(counterparty.sendPositionUpdate(position, { tp: '70000' }), 404, 'not_found');
  await expectProblem(
    counterparty.sendOrder({ positionId: position.id, side: 'sell', qty: '0.1' }),
    404,
    'not_found',
  );
});

describe('margin', () => {
  test('adding margin moves liqPrice away', async () => {
    const { trader, openPosition } = await createFixture();

    const position = await trader.updatePosition(await openPosition(), { targetMargin: '420' });

    expect(position).toMatchObject({ margin: '420', liqPrice: '59960' });
    expect(await trader.getBalance()).toEqual({ available: '576.8', locked: '420' });
  });

  test('removing margin must leave the initial margin plus the unrealised loss', async () => {
    const { trader, openPosition, setMarkPrice } = await createFixture();
    const position = await trader.updatePosition(await openPosition(), { targetMargin: '600' });
    await setMarkPrice('63000');

    await expectProblem(
      trader.sendPositionUpdate(position, { targetMargin: '419.99999999' }),
      422,
      'margin_too_low',
    );
    expect(await trader.updatePosition(position, { targetMargin: '420' })).toMatchObject({
      margin: '420',
    });
  });

  test('a refused margin change leaves the other fields of the request unapplied', async () => {
    const { trader, openPosition } = await createFixture();
    const position = await openPosition();

    await expectProblem(
      trader.sendPositionUpdate(position, { tp: '70000', targetMargin: '5000' }),
      422,
      'insufficient_balance',
    );

    expect(await trader.updatePosition(position, { sl: '62000' })).toMatchObject({ tp: null });
  });
});
