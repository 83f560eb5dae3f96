import { calculateMaxOpeningQty } from '@daric/trading-rules/margin';
import { describe, expect, test } from 'vitest';
import { createFuturesFixture } from '../support/futuresFixture.js';
import { expectProblem, getOrder } from '../support/trading.js';
import { registerTradingServer } from '../support/tradingFixture.js';

const getServer = registerTradingServer();
const createFixture = (settings) => createFuturesFixture(getServer(), settings);

const OPENING_BID = { side: 'buy', price: '63000', qty: '0.01', leverage: 20 };

describe('opening', () => {
  test('a long at 64000 and 20x has liqPrice 60960 and bankruptcyPrice 60800', async () => {
    const { trader, openPosition } = await createFixture();

    expect(await openPosition()).toMatchObject({
      entryPrice: '64000',
      margin: '320',
      liqPrice: '60960',
      bankruptcyPrice: '60800',
      fee: '3.2',
    });
    expect(await trader.getBalance()).toEqual({ available: '676.8', locked: '320' });
  });

  test('a resting order locks margin plus the taker fee, and pays the maker fee', async () => {
    const { trader, placeAsk } = await createFixture();

    const order = await trader.placeBuy({ price: '64000', qty: '0.1', leverage: 20 });
    await placeAsk('64000');

    expect(order.lockedAmount).toBe('323.2');
    expect(await trader.getBalance()).toEqual({ available: '678.72', locked: '320' });
  });

  test('adding to a position averages its entry price', async () => {
    const { openPosition } = await createFixture();
    const { id } = await openPosition();

    expect(await openPosition({ price: '65000' })).toMatchObject({
      id,
      qty: '0.2',
      entryPrice: '64500',
      margin: '645',
    });
  });

  test('a short does not close a long', async () => {
    const { trader, openPosition } = await createFixture();
    await openPosition();

    await openPosition({ side: 'short' });

    expect(await trader.listOpenPositions()).toMatchObject([
      { side: 'short', qty: '0.1', liqPrice: '67040' },
      { side: 'long', qty: '0.1' },
    ]);
  });

  test('the maximum qty at 200x fits the balance, and one more step does not', async () => {
    const { createTrader } = await createFixture();
    const trader = await createTrader('100');
    const terms = { price: '64000', leverage: 200 };
    const qty = calculateMaxOpeningQty({ ...terms, available: '100', stepSize: '0.001' });

    await expectProblem(
      trader.sendOrder({ ...terms, side: 'buy', qty: qty.plus('0.001') }),
      422,
      'insufficient_balance',
    );
    expect(await trader.placeBuy({ ...terms, qty })).toMatchObject({ status: 'open' });
  });

  test.each([
    { balance: '323.2', expected: { status: 'filled' } },
    { balance: '323.19', expected: { status: 'cancelled', cancelReason: 'insufficient_balance' } },
  ])(
    'a sell that fills above its limit with balance=$balance is $expected.status',
    async ({ balance, expected }) => {
      const { createTrader, placeBid } = await createFixture();
      const trader = await createTrader(balance);
      await placeBid('64000');

      expect(await trader.placeSell({ price: '63000', qty: '0.1', leverage: 20 })).toMatchObject(
        expected,
      );
    },
  );

  test.each([
    { price: '64160.3', expected: { status: 'filled' } },
    { price: '64160.4', expected: { status: 'cancelled', cancelReason: 'would_be_liquidated' } },
  ])(
    'a 200x taker at $price with the mark at 64000 is $expected.status',
    async ({ price, expected }) => {
      const { trader, placeAsk } = await createFixture();
      await placeAsk(price);

      expect(await trader.placeBuy({ price, qty: '0.1', leverage: 200 })).toMatchObject(expected);
    },
  );

  test('a maker that the mark would liquidate is cancelled instead of filled', async () => {
    const { trader, placeAsk, setMarkPrice } = await createFixture();
    const order = await trader.placeBuy({ price: '64000', qty: '0.1', leverage: 20 });
    await setMarkPrice('60960');

    await placeAsk('64000');

    expect(await getOrder(trader, order)).toMatchObject({
      filledQty: '0',
      cancelReason: 'would_be_liquidated',
    });
  });

  test.each([
    [{ leverage: 201 }, 'invalid_leverage'],
    [{ leverage: 1.5 }, 'invalid_leverage'],
    [{ leverage: undefined }, 'invalid_leverage'],
    [{ tp: '63000' }, 'invalid_tp_sl'],
    [{ sl: '62000.05' }, 'invalid_tick'],
  ])('an order with %o returns %s', async (overrides, code) => {
    const { trader } = await createFixture();

    await expectProblem(trader.sendOrder({ ...OPENING_BID, ...overrides }), 422, code);
  });

  test("leverage must equal that of the side's open orders", async () => {
    const { trader } = await createFixture();
    await trader.placeBuy(OPENING_BID);

    await expectProblem(
      trader.sendOrder({ ...OPENING_BID, leverage: 10 }),
      422,
      'leverage_mismatch',
    );
  });

  test("leverage must equal that of the side's position", async () => {
    const { trader, openPosition } = await createFixture();
    await openPosition();

    await expectProblem(
      trader.sendOrder({ ...OPENING_BID, leverage: 10 }),
      422,
      'leverage_mismatch',
    );
  });

  test('leverage above 50 needs the risk acknowledgement', async () => {
    const { trader } = await createFixture();
    const { pool, services } = getServer();
    await pool.query('UPDATE users SET leverage_risk_accepted_at = NULL WHERE id = $1', [
      trader.userId,
    ]);
    await services.accounts.publishAccountChange(trader.userId);

    await expectProblem(
      trader.sendOrder({ ...OPENING_BID, leverage: 51 }),
      422,
      'leverage_risk_not_accepted',
    );
    expect(await trader.placeBuy({ ...OPENING_BID, leverage: 50 })).toMatchObject({
      status: 'open',
    });
  });

  test('is refused without a mark price', async () => {
    const { trader, clearMarkPrice } = await createFixture();
    await clearMarkPrice();

    await expectProblem(trader.sendOrder(OPENING_BID), 422, 'no_mark_price');
  });
});
