import { describe, expect, test } from 'vitest';
import { expectProblem, getOrder, listItems, readBody } from '../support/trading.js';
import { createSpotFixture, registerTradingServer } from '../support/tradingFixture.js';

const getServer = registerTradingServer();
const createFixture = () => createSpotFixture(getServer());

describe('timeInForce, against an ask of 1 at 100', () => {
  test.each([
    ['ioc', '100', '1', { status: 'filled' }],
    ['ioc', '100', '1.00001', { status: 'cancelled', filledQty: '1', lockedAmount: '0' }],
    ['ioc', '99.9', '1', { status: 'cancelled', cancelReason: 'immediate_or_cancel' }],
    ['fok', '100', '1', { status: 'filled' }],
    ['fok', '100', '1.00001', { status: 'rejected', filledQty: '0', lockedAmount: '0' }],
    ['fok', '99.9', '1', { status: 'rejected', cancelReason: 'fill_or_kill' }],
    ['post_only', '99.9', '1', { status: 'open' }],
    ['post_only', '100', '1', { status: 'rejected', cancelReason: 'post_only', filledQty: '0' }],
  ])('%s at %s for %s gives %o', async (timeInForce, price, qty, expected) => {
    const { buyer, seller } = await createFixture();
    await seller.placeSell({ price: '100', qty: '1' });

    expect(await buyer.placeBuy({ timeInForce, price, qty })).toMatchObject(expected);
  });

  test("fok does not count the owner's ask, and leaves it open when rejected", async () => {
    const { base, createSpotTrader } = await createFixture();
    const trader = await createSpotTrader({ USDT: '100', [base]: '1' });
    const ask = await trader.placeSell({ price: '100', qty: '1' });

    const bid = await trader.placeBuy({ timeInForce: 'fok', price: '100', qty: '1' });

    expect(bid.status).toBe('rejected');
    expect(await getOrder(trader, ask)).toMatchObject({ status: 'open' });
  });
});

describe('stop orders', () => {
  test('a buy stop locks its funds and triggers at its price, not one tick below', async () => {
    const { createSpotTrader, executeTradeAt } = await createFixture();
    const trader = await createSpotTrader({ USDT: '200' });
    await executeTradeAt('100');
    const order = await trader.placeBuy({ triggerPrice: '105', price: '106', qty: '1' });

    await executeTradeAt('104.9');
    expect(await getOrder(trader, order)).toMatchObject({ status: 'pending', lockedAmount: '106' });
    await executeTradeAt('105');

    expect(await getOrder(trader, order)).toMatchObject({
      status: 'open',
      triggeredAt: expect.any(String),
    });
  });

  test('a sell stop triggers at its price, not one tick above', async () => {
    const { buyer, seller, executeTradeAt } = await createFixture();
    await executeTradeAt('100');
    await buyer.placeBuy({ price: '94', qty: '1' });
    const order = await seller.placeSell({ triggerPrice: '95', qty: '1' });

    await executeTradeAt('95.1');
    expect(await getOrder(seller, order)).toMatchObject({ status: 'pending' });
    await executeTradeAt('95');

    expect(await getOrder(seller, order)).toMatchObject({ status: 'filled', averagePrice: '94' });
  });

  test("one stop's fill triggers the next in the same command", async () => {
    const { buyer, seller, executeTradeAt } = await createFixture();
    await executeTradeAt('100');
    await buyer.placeBuy({ price: '94', qty: '1' });
    await buyer.placeBuy({ price: '93', qty: '1' });
    await seller.placeSell({ triggerPrice: '95', qty: '1' });
    const secondStop = await seller.placeSell({ triggerPrice: '94', qty: '1' });

    await executeTradeAt('95');

    expect(await getOrder(seller, secondStop)).toMatchObject({ averagePrice: '93' });
  });

  test('a stop that the price has already passed in its triggerDirection executes at once', async () => {
    const { buyer, seller, executeTradeAt } = await createFixture();
    await executeTradeAt('94.5');
    await buyer.placeBuy({ price: '94', qty: '1' });

    const order = await seller.placeSell({
      triggerPrice: '95',
      triggerDirection: 'fall',
      qty: '1',
    });

    expect(order.status).toBe('filled');
  });

  test('a pending stop survives a restart and triggers exactly once', async () => {
    const { buyer, seller, executeTradeAt } = await createFixture();
    await executeTradeAt('100');
    await buyer.placeBuy({ price: '94', qty: '5' });
    const order = await seller.placeSell({ triggerPrice: '95', qty: '1' });

    await getServer().restart();
    await executeTradeAt('95');
    await getServer().restart();
    await executeTradeAt('95');

    expect(await listItems(seller, '/fills', { orderId: order.id })).toMatchObject([{ qty: '1' }]);
  });
});

describe('PATCH /orders/{id}', () => {
  const sendAmendment = (user, { id }, body) => user.api.patch(`/orders/${id}`).send(body);

  test('reuses the funds that the order had locked', async () => {
    const { buyer } = await createFixture();
    const order = await buyer.placeBuy({ price: '90', qty: '10' });

    const amendedOrder = await readBody(sendAmendment(buyer, order, { price: '100' }));

    expect(amendedOrder).toMatchObject({ id: order.id, price: '100', lockedAmount: '1000' });
  });

  test('matches at once when the new price crosses', async () => {
    const { buyer, seller } = await createFixture();
    await seller.placeSell({ price: '100', qty: '1' });
    const order = await buyer.placeBuy({ price: '90', qty: '1' });

    expect(await readBody(sendAmendment(buyer, order, { price: '101' }))).toMatchObject({
      status: 'filled',
      averagePrice: '100',
    });
  });

  test.each([
    { qty: '1', expectedFilledQty: '1' },
    { qty: '3', expectedFilledQty: '0' },
  ])(
    'from qty 2 to $qty keeps time priority only if it is a reduction',
    async ({ qty, expectedFilledQty }) => {
      const { buyer, seller } = await createFixture();
      const order = await buyer.placeBuy({ price: '100', qty: '2' });
      await buyer.placeBuy({ price: '100', qty: '2' });

      await readBody(sendAmendment(buyer, order, { qty }));
      await seller.placeSell({ qty: '1' });

      expect(await getOrder(buyer, order)).toMatchObject({ filledQty: expectedFilledQty });
    },
  );

  test('to a larger quoteQty moves a stop order behind the others at its trigger', async () => {
    const { buyer, seller, executeTradeAt } = await createFixture();
    await executeTradeAt('100');
    const stopBuy = { triggerPrice: '110', quoteQty: '120' };
    const amendedOrder = await buyer.placeBuy({ ...stopBuy, quoteQty: '10' });
    const laterOrder = await buyer.placeBuy(stopBuy);
    await seller.placeSell({ price: '112', qty: '1' });

    await readBody(sendAmendment(buyer, amendedOrder, { quoteQty: '120' }));
    await executeTradeAt('110');

    expect(await getOrder(buyer, laterOrder)).toMatchObject({ filledQty: '1' });
  });

  test.each([
    [{ qty: '20' }, 'insufficient_balance'],
    [{ qty: '0.5' }, 'qty_below_filled'],
    [{ price: '90.05' }, 'invalid_tick'],
    [{ price: '100' }, 'amendment_refused'],
  ])('with %o returns %s, and the order is unchanged', async (changes, code) => {
    const { buyer, seller } = await createFixture();
    await seller.placeSell({ price: '100', qty: '1' });
    const order = await buyer.placeBuy({ price: '90', qty: '1', timeInForce: 'post_only' });
    await seller.placeSell({ qty: '0.5' });

    await expectProblem(sendAmendment(buyer, order, changes), 422, code);
    await seller.placeSell({ qty: '0.5' });

    expect(await getOrder(buyer, order)).toMatchObject({ status: 'filled', price: '90', qty: '1' });
  });

  test("moves a pending stop's trigger", async () => {
    const { seller, executeTradeAt } = await createFixture();
    await executeTradeAt('100');
    const order = await seller.placeSell({ triggerPrice: '95', qty: '1' });

    await readBody(sendAmendment(seller, order, { triggerPrice: '90' }));
    await executeTradeAt('95');

    expect(await getOrder(seller, order)).toMatchObject({ status: 'pending', triggerPrice: '90' });
  });

  test('executes a stop at once if the price has passed its new trigger in triggerDirection', async () => {
    const { buyer, seller, executeTradeAt } = await createFixture();
    await executeTradeAt('100');
    await buyer.placeBuy({ price: '99', qty: '1' });
    const order = await seller.placeSell({ triggerPrice: '95', qty: '1' });

    const changes = { triggerPrice: '100.1', triggerDirection: 'fall' };

    expect(await readBody(sendAmendment(seller, order, changes))).toMatchObject({
      status: 'filled',
    });
  });

  test('refuses a trigger that would execute a stop against an empty book, and the old stop stands', async () => {
    const { seller, executeTradeAt } = await createFixture();
    await executeTradeAt('100');
    const order = await seller.placeSell({ triggerPrice: '95', qty: '1' });

    await expectProblem(
      sendAmendment(seller, order, { triggerPrice: '100' }),
      422,
      'amendment_refused',
    );

    expect(await getOrder(seller, order)).toMatchObject({ status: 'pending', triggerPrice: '95' });
  });
});
