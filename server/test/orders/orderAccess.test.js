import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MAX_OPEN_ORDERS } from '../../src/orders/orderValidation.js';
import { expectProblem, listItems, readBody, sendOrder } from '../support/trading.js';
import { createSpotFixture, registerTradingServer } from '../support/tradingFixture.js';

const BID = { side: 'buy', type: 'limit', price: '100', qty: '1' };

const getServer = registerTradingServer();
const createFixture = () => createSpotFixture(getServer());
const executeCommand = (type, payload) => getServer().services.engine.execute(type, payload);

describe('cancelling', () => {
  test('a repeated cancel returns the cancelled order', async () => {
    const { buyer } = await createFixture();
    const path = `/orders/${(await buyer.placeBuy(BID)).id}`;

    const cancelledOrder = await readBody(buyer.api.delete(path));

    expect(cancelledOrder).toMatchObject({ status: 'cancelled', cancelReason: 'requested' });
    expect(await readBody(buyer.api.delete(path))).toEqual(cancelledOrder);
  });

  test('a filled order returns 409', async () => {
    const { buyer, seller } = await createFixture();
    const { id } = await buyer.placeBuy(BID);
    await seller.placeSell({ qty: '1' });

    await expectProblem(buyer.api.delete(`/orders/${id}`), 409, 'order_not_open');
  });

  test("DELETE /orders cancels only the trader's own orders in the given market", async () => {
    const { symbol, buyer, seller } = await createFixture();
    const { symbol: otherSymbol } = await createFixture();
    await buyer.placeBuy(BID);
    await buyer.placeBuy({ ...BID, triggerPrice: '110' });
    await buyer.placeBuy({ ...BID, symbol: otherSymbol });
    await seller.placeSell({ price: '120', qty: '1' });

    const result = await readBody(buyer.api.delete('/orders').query({ symbol }));

    expect(result).toEqual({ cancelledCount: 2 });
    expect(await listItems(buyer, '/orders', { status: 'open' })).toMatchObject([
      { symbol: otherSymbol },
    ]);
  });
});

describe('GET /orders', () => {
  test('separates open from closed orders', async () => {
    const { buyer } = await createFixture();
    const openOrder = await buyer.placeBuy(BID);
    const closedOrder = await buyer.placeBuy({ ...BID, timeInForce: 'ioc' });

    expect(await listItems(buyer, '/orders', { status: 'open' })).toEqual([openOrder]);
    expect(await listItems(buyer, '/orders', { status: 'closed' })).toEqual([closedOrder]);
  });

  test('pages newest first', async () => {
    const { buyer } = await createFixture();
    const olderOrder = await buyer.placeBuy(BID);
    const newerOrder = await buyer.placeBuy(BID);

    const firstPage = await readBody(buyer.api.get('/orders?limit=1'));
    const secondPage = await readBody(
      buyer.api.get(`/orders?limit=1&cursor=${firstPage.nextCursor}`),
    );

    expect(firstPage.items).toEqual([newerOrder]);
    expect(secondPage).toEqual({ items: [olderOrder], nextCursor: null });
  });
});

describe('restrictions', () => {
  test("another trader's order returns 404", async () => {
    const { buyer, seller } = await createFixture();
    const path = `/orders/${(await buyer.placeBuy(BID)).id}`;

    await expectProblem(seller.api.get(path), 404, 'not_found');
    await expectProblem(seller.api.patch(path).send({ qty: '2' }), 404, 'not_found');
    await expectProblem(seller.api.delete(path), 404, 'not_found');
  });

  test('an unverified trader gets kyc_required', async () => {
    const user = await getServer().createTestUser({ kycStatus: 'none' });

    await expectProblem(sendOrder(user, { ...BID, symbol: 'BTC-USDT' }), 403, 'kyc_required');
  });

  test('a frozen account can cancel orders but not place them', async () => {
    const { buyer } = await createFixture();
    const { id } = await buyer.placeBuy(BID);

    await getServer().services.accounts.setFrozen({ userId: buyer.userId, isFrozen: true });

    await expectProblem(buyer.sendOrder(BID), 403, 'account_frozen');
    await readBody(buyer.api.delete(`/orders/${id}`));
  });

  test('a halted market can cancel orders but not place them', async () => {
    const { symbol, buyer } = await createFixture();
    const { id } = await buyer.placeBuy(BID);

    await executeCommand('setMarketStatus', { symbol, status: 'halted' });

    await expectProblem(buyer.sendOrder(BID), 409, 'market_halted');
    await readBody(buyer.api.delete(`/orders/${id}`));
  });

  test('a trader has at most 200 open orders in a market', async () => {
    const { symbol, createSpotTrader } = await createFixture();
    const trader = await createSpotTrader({ USDT: '100000' });
    await Promise.all(
      Array.from({ length: MAX_OPEN_ORDERS }, () =>
        executeCommand('placeOrder', {
          ...BID,
          symbol,
          userId: trader.userId,
          clientOrderId: randomUUID(),
        }),
      ),
    );

    await expectProblem(trader.sendOrder(BID), 422, 'too_many_open_orders');
  });
});
