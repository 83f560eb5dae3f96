import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { listOpenAlerts } from '../../src/alerts/alertRepository.js';
import { waitForEmail } from '../support/emails.js';
import {
  createFuturesFixture,
  getSystemTotal,
  setInsuranceFund,
  updateMarkPrices,
} from '../support/futuresFixture.js';
import { getOrder, listItems } from '../support/trading.js';
import { registerTradingServer } from '../support/tradingFixture.js';
import { waitUntil } from '../support/waitUntil.js';

const getServer = registerTradingServer();
const createFixture = () => createFuturesFixture(getServer());
const getInsuranceFund = () => getSystemTotal(getServer(), 'insuranceFund');

beforeEach(() => setInsuranceFund(getServer(), '0'));

test.each([
  { side: 'long', safeMark: '60960.1', liqPrice: '60960' },
  { side: 'short', safeMark: '67039.9', liqPrice: '67040' },
])(
  'a $side is liquidated at mark $liqPrice and not at $safeMark',
  async ({ side, safeMark, liqPrice }) => {
    const { trader, openPosition, setMarkPrice } = await createFixture();
    await openPosition({ side });

    await setMarkPrice(safeMark);
    expect(await trader.listOpenPositions()).toHaveLength(1);
    await setMarkPrice(liqPrice);

    expect(await listItems(trader, '/positions', { status: 'closed' })).toMatchObject([
      {
        status: 'liquidated',
        liquidationMarkPrice: liqPrice,
        realisedPnl: '-320',
        closedAt: expect.any(String),
      },
    ]);
  },
);

test('a gap past the stop-loss and liqPrice liquidates once and costs only the margin', async () => {
  const { trader, openPosition, placeBid, setMarkPrice } = await createFixture();
  const { id: positionId } = await openPosition({ sl: '61500' });
  await placeBid('61000');

  await setMarkPrice('60500');

  expect(await listItems(trader, '/orders', { positionId })).toMatchObject([
    { origin: 'liquidation' },
  ]);
  expect(await trader.getBalance()).toEqual({ available: '676.8', locked: '0' });
});

test("the trader's own order that the liquidation would match is cancelled", async () => {
  const { trader, openPosition, setMarkPrice } = await createFixture();
  await openPosition();
  const ownBid = await trader.placeBuy({ price: '60900', qty: '0.1', leverage: 20 });

  await setMarkPrice('60950');

  expect(await getOrder(trader, ownBid)).toMatchObject({
    filledQty: '0',
    cancelReason: 'self_trade',
  });
});

test('liquidation pauses while the spot book has one side', async () => {
  const { trader, spotTrader, openPosition, clearMarkPrice } = await createFixture();
  await openPosition();
  await clearMarkPrice();

  await spotTrader.placeSell({ price: '50000', qty: '1' });
  await getServer().services.engine.execute('sampleMarkPrices');

  expect(await trader.listOpenPositions()).toHaveLength(1);
});

test('margin added during a halt prevents the liquidation on resuming', async () => {
  const { execute } = getServer().services.engine;
  const { symbol, trader, openPosition, setMarkPrice } = await createFixture();
  const position = await openPosition();
  await execute('setMarketStatus', { symbol, status: 'halted' });
  await setMarkPrice('60500');

  await trader.updatePosition(position, { targetMargin: '500' });
  await execute('setMarketStatus', { symbol, status: 'open' });
  await updateMarkPrices(getServer());

  expect(await trader.getPosition(position)).toMatchObject({ status: 'open' });
});

test("a frozen account's position is liquidated", async () => {
  const { trader, openPosition, setMarkPrice } = await createFixture();
  const position = await openPosition();
  await getServer().services.accounts.setFrozen({ userId: trader.userId, isFrozen: true });

  await setMarkPrice('60960');

  expect(await trader.getPosition(position)).toMatchObject({ status: 'liquidated' });
});

test('a position is still liquidated after a restart', async () => {
  const { trader, openPosition, setMarkPrice } = await createFixture();
  const position = await openPosition();
  await getServer().restart();

  await setMarkPrice('60960');

  expect(await trader.getPosition(position)).toMatchObject({ status: 'liquidated' });
});

test('the liquidated and the deleveraged trader each get an e-mail', async () => {
  const { trader, counterparty, openPosition, setMarkPrice } = await createFixture();
  await openPosition();

  await setMarkPrice('60500');

  const liquidationMail = await waitForEmail(getServer(), trader.email, /long was liquidated/);
  const deleveragingMail = await waitForEmail(
    getServer(),
    counterparty.email,
    /short was auto-deleveraged/,
  );
  expect(liquidationMail.text).toContain('fell to 60500 USDT');
  expect(deleveragingMail.text).toContain('at 60800 USDT');
});

describe('a market whose liquidation cannot be stored', () => {
  const listAlertKeys = async () => (await listOpenAlerts(getServer().pool)).map(({ key }) => key);

  /** Returns the symbol of a market in which a due liquidation fails until the test ends. */
  async function createFailingMarket() {
    const { pool, logger } = getServer();
    const { symbol, openPosition, setIndexPrice } = await createFixture();
    await openPosition();
    const errorLogSpy = vi.spyOn(logger, 'error').mockReturnValue();
    await pool.query(
      `ALTER TABLE positions ADD CONSTRAINT fault CHECK (symbol <> '${symbol}' OR status = 'open')`,
    );
    onTestFinished(async () => {
      await pool.query('ALTER TABLE positions DROP CONSTRAINT fault');
      await waitUntil(async () => (await listAlertKeys()).length === 0);
      errorLogSpy.mockRestore();
    });
    await setIndexPrice('60000');
    await waitUntil(async () => (await listAlertKeys()).length > 0);
    return symbol;
  }

  test('raises an alert that names it', async () => {
    const symbol = await createFailingMarket();

    expect(await listAlertKeys()).toEqual([`mark_price:${symbol}`]);
  });

  test('does not stall the liquidations of another market', async () => {
    const { trader, openPosition, setIndexPrice } = await createFixture();
    const position = await openPosition();
    await createFailingMarket();

    await setIndexPrice('60000');
    await waitUntil(async () => (await trader.listOpenPositions()).length === 0);

    expect(await trader.getPosition(position)).toMatchObject({ status: 'liquidated' });
  });
});

describe('insurance fund', () => {
  test.each([
    { bidPrice: '60900', expectedFund: '110' },
    { bidPrice: '60000', expectedFund: '20' },
  ])(
    'goes from 100 to $expectedFund when the book pays $bidPrice',
    async ({ bidPrice, expectedFund }) => {
      const { openPosition, placeBid, setMarkPrice } = await createFixture();
      await setInsuranceFund(getServer(), '100');
      await openPosition();
      await placeBid(bidPrice);

      await setMarkPrice(bidPrice);

      expect(await getInsuranceFund()).toBe(expectedFund);
    },
  );

  test('pays as far as it can, and the rest is deleveraged at the bankruptcy price', async () => {
    const { trader, openPosition, placeBid, setMarkPrice } = await createFixture();
    await setInsuranceFund(getServer(), '24.5');
    await openPosition();
    await placeBid('60000');

    await setMarkPrice('60000');

    expect(await listItems(trader, '/fills', { limit: 2 })).toMatchObject([
      { price: '60800', qty: '0.07' },
      { price: '60000', qty: '0.03' },
    ]);
    expect(await getInsuranceFund()).toBe('0.5');
  });
});

describe('auto-deleveraging', () => {
  test('takes the opposite position with the highest return first, without a fee', async () => {
    const { counterparty, createTrader, openPosition, setMarkPrice } = await createFixture();
    const shortOwner = await createTrader('1000');
    await openPosition();
    const short = await openPosition({
      owner: shortOwner,
      side: 'short',
      qty: '0.06',
      leverage: 10,
    });

    await setMarkPrice('60000');

    expect(await shortOwner.getPosition(short)).toMatchObject({
      closeReason: 'auto_deleveraging',
      deleveragedQty: '0.06',
      realisedPnl: '192',
    });
    expect(await listItems(counterparty, '/orders', { limit: 1 })).toMatchObject([
      { origin: 'auto_deleveraging', filledQty: '0.04', averagePrice: '60800', fee: '0' },
    ]);
  });

  test('costs at most the margin, and books the shortfall as bad debt with an alert', async () => {
    const server = getServer();
    const { execute } = server.services.engine;
    const { symbol, createTrader, openPosition, placeBid, setMarkPrice } = await createFixture();
    const shortOwner = await createTrader('1000');
    const shortOrder = { symbol, side: 'sell', type: 'market', qty: '0.1', leverage: 20 };
    await openPosition();
    await placeBid('55000');
    await execute('setMarketStatus', { symbol, status: 'halted' });
    await setMarkPrice('50000');

    // In one batch, a short that is bankrupt at 57750 opens before the long's liquidation at 60800.
    await Promise.all([
      execute('setMarketStatus', { symbol, status: 'open' }),
      execute('placeOrder', {
        ...shortOrder,
        userId: shortOwner.userId,
        clientOrderId: randomUUID(),
      }),
      execute('sampleMarkPrices'),
    ]);

    expect(await listItems(shortOwner, '/positions')).toMatchObject([{ realisedPnl: '-275' }]);
    expect(await getSystemTotal(server, 'badDebt')).toBe('-305');
    expect(await listOpenAlerts(server.pool)).toMatchObject([{ key: `bad_debt:${symbol}` }]);
  });
});
