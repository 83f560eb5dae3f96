import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectProblem, getBook, getOrder, listItems, readBody } from '../support/trading.js';
import { createSpotFixture, registerTradingServer } from '../support/tradingFixture.js';

const getServer = registerTradingServer();
const createFixture = (settings) => createSpotFixture(getServer(), settings);

describe('limit orders', () => {
  test("match by price, then by time, at the maker's price", async () => {
    const { buyer, seller } = await createFixture();
    const first = await seller.placeSell({ price: '101', qty: '1' });
    await seller.placeSell({ price: '101', qty: '1' });
    const bestAsk = await seller.placeSell({ price: '100', qty: '1' });

    const order = await buyer.placeBuy({ price: '105', qty: '2' });

    expect(order).toMatchObject({ status: 'filled', averagePrice: '100.5', filledQuoteQty: '201' });
    expect(await listItems(seller, '/fills')).toMatchObject([
      { orderId: first.id, price: '101', isMaker: true },
      { orderId: bestAsk.id, price: '100', isMaker: true },
    ]);
  });

  test('pay 0.10% as taker and 0.08% as maker, in the received asset', async () => {
    const { base, buyer, seller } = await createFixture();
    await seller.placeSell({ price: '100', qty: '1' });

    await buyer.placeBuy({ price: '100', qty: '1' });

    expect(await buyer.getBalance(base)).toEqual({ available: '0.999', locked: '0' });
    expect(await seller.getBalance()).toEqual({ available: '99.92', locked: '0' });
  });

  test('unlock price improvement at once, and the remainder on cancel', async () => {
    const { seller, createSpotTrader } = await createFixture();
    const trader = await createSpotTrader({ USDT: '100' });
    await seller.placeSell({ price: '63900', qty: '0.0004' });

    const order = await trader.placeBuy({ price: '64000', qty: '0.001' });
    expect(order).toMatchObject({ status: 'partially_filled', lockedAmount: '38.4' });
    await readBody(trader.api.delete(`/orders/${order.id}`));

    expect(await trader.getBalance()).toEqual({ available: '74.44', locked: '0' });
  });

  test('can lock the whole balance again right after a cancel', async () => {
    const { buyer } = await createFixture();
    const { id } = await buyer.placeBuy({ price: '100', qty: '10' });
    await readBody(buyer.api.delete(`/orders/${id}`));

    expect(await buyer.placeBuy({ price: '100', qty: '10' })).toMatchObject({ status: 'open' });
  });

  test("cancel the owner's resting order instead of matching it", async () => {
    const { base, createSpotTrader } = await createFixture();
    const trader = await createSpotTrader({ USDT: '100', [base]: '1' });
    const ask = await trader.placeSell({ price: '100', qty: '1' });

    const bid = await trader.placeBuy({ price: '100', qty: '1' });

    expect(bid).toMatchObject({ status: 'open', filledQty: '0', fee: '0' });
    expect(await getOrder(trader, ask)).toMatchObject({ cancelReason: 'self_trade' });
    expect(await trader.getBalance(base)).toEqual({ available: '1', locked: '0' });
  });

  test('keep a price of 0.00000012 in plain notation', async () => {
    const { symbol, buyer } = await createFixture({ tickSize: '0.00000001' });

    const order = await buyer.placeBuy({ price: '0.00000012', qty: '100000000' });

    expect(order.price).toBe('0.00000012');
    expect((await getBook(getServer(), symbol)).bids).toEqual([['0.00000012', '100000000']]);
  });
});

describe('market orders', () => {
  test('a buy for 50 USDT costs exactly 50', async () => {
    const { base, buyer, seller } = await createFixture({ stepSize: '0.00000001' });
    await seller.placeSell({ price: '64218.5', qty: '1' });

    const order = await buyer.placeBuy({ quoteQty: '50' });

    expect(order).toMatchObject({ status: 'filled', qty: '0.00077859', fee: '0.00000078' });
    expect(await buyer.getBalance()).toEqual({ available: '950', locked: '0' });
    expect(await buyer.getBalance(base)).toEqual({ available: '0.00077781', locked: '0' });
  });

  test('a quoteQty remainder of 0.01 or more is returned', async () => {
    const { buyer, seller } = await createFixture({ stepSize: '0.1' });
    await seller.placeSell({ price: '100', qty: '1' });

    const order = await buyer.placeBuy({ quoteQty: '50.01' });

    expect(order).toMatchObject({ status: 'filled', filledQuoteQty: '50' });
    expect(await buyer.getBalance()).toEqual({ available: '950', locked: '0' });
  });

  test.each([
    { protectionPrice: undefined, expectedQty: '3' },
    { protectionPrice: '101', expectedQty: '2' },
    { protectionPrice: '150', expectedQty: '3' },
  ])(
    'with protectionPrice=$protectionPrice fill $expectedQty levels within 2%',
    async ({ protectionPrice, expectedQty }) => {
      const { buyer, seller } = await createFixture();
      for (const price of ['100', '101', '102', '102.1']) {
        await seller.placeSell({ price, qty: '1' });
      }

      expect(await buyer.placeBuy({ qty: '4', protectionPrice })).toMatchObject({
        status: 'cancelled',
        cancelReason: 'price_protection',
        filledQty: expectedQty,
      });
    },
  );

  test('are rejected and unlocked when there is nothing to match', async () => {
    const { base, seller } = await createFixture();

    const order = await seller.placeSell({ qty: '1' });

    expect(order).toMatchObject({ status: 'rejected', cancelReason: 'no_liquidity' });
    expect(await seller.getBalance(base)).toEqual({ available: '10', locked: '0' });
  });

  test('are refused when their value at the best price is below minNotional', async () => {
    const { buyer, seller } = await createFixture();
    await buyer.placeBuy({ price: '45000', qty: '0.01' });

    await expectProblem(
      seller.sendOrder({ side: 'sell', qty: '0.0001' }),
      422,
      'below_min_notional',
    );
  });
});

test.each([
  [{ price: '100.05', qty: '1' }, 422, 'invalid_tick'],
  [{ price: '0', qty: '1' }, 422, 'invalid_tick'],
  [{ price: '100', qty: '1.000015' }, 422, 'invalid_step'],
  [{ price: '100', qty: '0' }, 422, 'invalid_step'],
  [{ quoteQty: '10.000000001' }, 422, 'invalid_step'],
  [{ price: '100', qty: '0.04999' }, 422, 'below_min_notional'],
  [{ price: '100', qty: '10.00001' }, 422, 'insufficient_balance'],
  [{ type: 'limit', qty: '1' }, 400, 'invalid_request'],
  [{ qty: '1', quoteQty: '100' }, 400, 'invalid_request'],
  [{ price: '100', qty: '1', leverage: 2 }, 400, 'invalid_request'],
  [{ symbol: 'NONE-USDT', qty: '1' }, 404, 'market_not_found'],
])('POST /orders with %o returns %i %s and stores nothing', async (body, status, code) => {
  const { buyer } = await createFixture();

  await expectProblem(buyer.sendOrder({ side: 'buy', ...body }), status, code);

  expect(await listItems(buyer, '/orders')).toEqual([]);
});

describe('concurrency', () => {
  test('a repeated clientOrderId returns the same order, in any letter case', async () => {
    const { buyer } = await createFixture();
    const request = { clientOrderId: randomUUID(), price: '100', qty: '1' };

    const orders = await Promise.all(Array.from({ length: 5 }, () => buyer.placeBuy(request)));
    const retry = await buyer.placeBuy({
      ...request,
      clientOrderId: request.clientOrderId.toUpperCase(),
    });

    expect(orders).toEqual(Array(5).fill(retry));
    expect(await buyer.getBalance()).toEqual({ available: '900', locked: '100' });
  });

  test('50 simultaneous orders never overspend one balance', async () => {
    const { buyer } = await createFixture();

    const responses = await Promise.all(
      Array.from({ length: 50 }, () => buyer.sendOrder({ side: 'buy', price: '90', qty: '1' })),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(11);
    expect(responses.filter(({ body }) => body.code === 'insufficient_balance')).toHaveLength(39);
    expect(await buyer.getBalance()).toEqual({ available: '10', locked: '990' });
  });
});
