import { randomBytes, randomUUID } from 'node:crypto';
import { Decimal, roundDown } from '@daric/trading-rules/decimal';
import { expect } from 'vitest';
import { creditAccount } from '../../dev/creditAccount.js';
import { reconcileLedger } from '../../src/ledger/reconcileLedger.js';
import { SYSTEM_ACCOUNT_IDS } from '../../src/ledger/systemAccounts.js';

const DEFAULT_SETTINGS = {
  tickSize: '0.1',
  stepSize: '0.00001',
  futuresStepSize: '0.001',
  minNotional: '5',
  maxLeverage: 200,
  maintMarginRate: '0.0025',
  gridSpacing: '0.0002',
  poolValue: '2500000000',
  hasMarketMaker: true,
};

async function insertMarkets(pool, { base, spotSymbol, futuresSymbol }, settings) {
  const { tickSize, stepSize, futuresStepSize, minNotional, maxLeverage, maintMarginRate } =
    settings;
  await pool.query('INSERT INTO assets (symbol, name, precision, rank) VALUES ($1, $1, 8, 1000)', [
    base,
  ]);
  await pool.query(
    `INSERT INTO markets (symbol, base, quote, kind, status, tick_size, step_size, min_notional,
       qty_display_precision, max_leverage, maint_margin_rate)
     VALUES ($2, $1, 'USDT', 'spot', 'open', $4, $5, $7, 5, 1, 0),
       ($3, $1, 'USDT', 'futures', 'open', $4, $6, $7, 3, $8, $9)`,
    [
      base,
      spotSymbol,
      futuresSymbol,
      tickSize,
      stepSize,
      futuresStepSize,
      minNotional,
      maxLeverage,
      maintMarginRate,
    ],
  );
}

/** Gives the `futuresMarketMaker` or the `insuranceFund` new funds. */
export async function allocateFunds(server, destination, amountsByAsset) {
  await creditAccount(server, SYSTEM_ACCOUNT_IDS.operator, amountsByAsset);
  for (const [asset, amount] of Object.entries(amountsByAsset)) {
    await server.services.engine.execute('allocateFunds', { destination, asset, amount });
  }
}

async function fundLiquidity(server, { base, spotSymbol }, settings) {
  const { price, poolValue, gridSpacing, hasMarketMaker } = settings;
  const baseAmount = roundDown(Decimal(poolValue).div(price), 3).toString();
  const amountsByAsset = { [base]: baseAmount, USDT: poolValue };
  await creditAccount(server, SYSTEM_ACCOUNT_IDS.operator, amountsByAsset);
  await server.services.engine.execute('fundPool', {
    symbol: spotSymbol,
    baseAmount,
    initialPrice: price,
    gridSpacing,
  });
  if (hasMarketMaker) {
    await allocateFunds(server, 'futuresMarketMaker', amountsByAsset);
  }
}

/**
 * Lists a new asset with empty spot and futures books. With `price`, it also funds the pool and
 * the futures market maker.
 */
export async function createTestMarket(server, options) {
  const settings = { ...DEFAULT_SETTINGS, ...options };
  const base = `T${randomBytes(5).toString('hex').toUpperCase()}`;
  const market = { base, spotSymbol: `${base}-USDT`, futuresSymbol: `${base}USDT` };
  await insertMarkets(server.pool, market, settings);
  await server.services.markets.publishMarketsChange();
  await server.services.engine.execute('loadMarkets');
  if (settings.price) {
    await fundLiquidity(server, market, settings);
  }
  return market;
}

/** Sends POST /orders and resolves with the response. `type` follows from whether `price` is set. */
export const sendOrder = (user, body) =>
  user.api
    .post('/orders')
    .send({ clientOrderId: randomUUID(), type: body.price ? 'limit' : 'market', ...body });

/** Resolves with the body of a request that must succeed. */
export async function readBody(request) {
  const { status, body } = await request;
  expect(status, body.detail).toBe(200);
  return body;
}

export const placeOrder = (user, body) => readBody(sendOrder(user, body));

export const getOrder = (user, { id }) => readBody(user.api.get(`/orders/${id}`));

export async function listItems(user, path, query = {}) {
  const { items } = await readBody(user.api.get(path).query(query));
  return items;
}

export async function getBalance(user, asset) {
  const balances = await listItems(user, '/balances');
  const { available = '0', locked = '0' } = balances.find((item) => item.asset === asset) ?? {};
  return { available, locked };
}

export const getBook = (server, symbol, depth) =>
  server.services.engine.execute('getBook', { symbol, depth });

export async function expectProblem(request, status, code) {
  expect((await request).body).toMatchObject({ status, code });
}

export async function expectReconciled({ pool }) {
  const { discrepancies } = await reconcileLedger(pool);
  expect(discrepancies).toEqual([]);
}
