import { randomUUID } from 'node:crypto';
import {
  Decimal,
  roundDown,
  roundDownToIncrement,
  sumDecimals,
} from '@daric/trading-rules/decimal';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/startTestServer.js';
import { expectReconciled } from '../support/trading.js';

const SEED = 20260331;
const LARGE_BALANCE = '100000000000000';

// The clock is frozen, so that no quote expires while a slow machine moves a pool.
const startedAt = new Date();
let server;
let assets;
beforeAll(async () => {
  server = await startTestServer({ clock: { now: () => startedAt } });
  assets = (await server.services.markets.listAssets()).map(({ symbol }) => symbol);
  await server.services.devMarkets.fundPools(assets.filter((asset) => asset !== 'USDT'));
});
afterAll(() => server.stop());

const executeCommand = (type, payload = {}) => server.services.engine.execute(type, payload);

async function createTraderId(fundedAssets) {
  const balances = Object.fromEntries(fundedAssets.map((asset) => [asset, LARGE_BALANCE]));
  return (await server.createTestUser({ balances })).userId;
}

async function getPool(asset) {
  return (await executeCommand('listPools')).find(({ symbol }) => symbol === `${asset}-USDT`);
}

/** Buys `qty` of `asset` from its pool at any price, or sells when `qty` is negative. */
async function tradeWithPool(userId, asset, qty) {
  const { symbol, price } = await getPool(asset);
  const { tickSize, stepSize } = server.services.markets.getMarket(symbol);
  const order = await executeCommand('placeOrder', {
    userId,
    clientOrderId: randomUUID(),
    symbol,
    type: 'limit',
    timeInForce: 'ioc',
    side: qty.gt(0) ? 'buy' : 'sell',
    price: roundDownToIncrement(Decimal(price).times(qty.gt(0) ? 4 : 0.25), tickSize).toString(),
    qty: roundDownToIncrement(qty.abs(), stepSize).toString(),
  });
  expect(order.status).toBe('filled');
}

async function movePool(userId, asset, levelCount) {
  const { levelValue, price } = await getPool(asset);
  await tradeWithPool(userId, asset, Decimal(levelValue).div(price).times(levelCount));
}

/** Trades a pool back to the base balance of `initialPool`, and returns its gain in USDT. */
async function restorePool(userId, asset, initialPool) {
  const getBaseSurplus = (pool) => Decimal(pool.baseBalance).minus(initialPool.baseBalance);
  await tradeWithPool(userId, asset, getBaseSurplus(await getPool(asset)));
  const pool = await getPool(asset);
  return getBaseSurplus(pool)
    .times(pool.price)
    .plus(pool.quoteBalance)
    .minus(initialPool.quoteBalance);
}

async function createLargestQuote(request) {
  const refusal = await executeCommand('createQuote', {
    ...request,
    fromAmount: '10000000000',
  }).catch((error) => error);
  return executeCommand('createQuote', {
    ...request,
    fromAmount: refusal.extensions.maxFromAmount,
  });
}

test('every ordered pair of assets returns a quote within 1% of the market rate', async () => {
  const userId = await createTraderId(assets);
  const pools = await executeCommand('listPools');
  const quotes = [];
  for (const fromAsset of assets) {
    const price = pools.find(({ symbol }) => symbol === `${fromAsset}-USDT`)?.price ?? 1;
    const fromAmount = Decimal(1000).div(price).prec(1).toString();
    const toAssets = assets.filter((toAsset) => toAsset !== fromAsset);
    const requests = toAssets.map((toAsset) =>
      executeCommand('createQuote', { userId, fromAsset, toAsset, fromAmount }),
    );
    quotes.push(...(await Promise.all(requests)));
  }
  const isNearMarket = ({ rate, marketRate }) =>
    Decimal(rate).div(marketRate).minus(1).abs().lt('0.01');
  expect(quotes.length).toBeGreaterThan(8000);
  expect(quotes.filter((quote) => !isNearMarket(quote))).toEqual([]);
});

test('a round trip through any assets never ends with more than it began with', async () => {
  const userId = await createTraderId(['USDT']);
  const paths = fc.shuffledSubarray(
    assets.filter((asset) => asset !== 'USDT'),
    { minLength: 1, maxLength: 4 },
  );
  const amounts = fc
    .integer({ min: 1, max: 5_000_000 })
    .map((units) => roundDown(Decimal(units).div(997).plus('0.01'), 8));

  const property = fc.asyncProperty(paths, amounts, async (path, initialAmount) => {
    let holding = { fromAsset: 'USDT', fromAmount: initialAmount.toString() };
    for (const toAsset of [...path, 'USDT']) {
      const quote = await executeCommand('createQuote', { userId, ...holding, toAsset });
      await executeCommand('executeQuote', { userId, quoteId: quote.id });
      holding = { fromAsset: toAsset, fromAmount: quote.toAmount };
    }
    expect(Decimal(holding.fromAmount).minus(initialAmount).toNumber()).toBeLessThanOrEqual(0);
  });
  await fc.assert(property, { seed: SEED, numRuns: 40 });
  await expectReconciled(server);
});

test('moving a pool around the largest live quote takes nothing from the pools, even before fees', async () => {
  const pairs = fc.shuffledSubarray(['USDT', 'BTC', 'XRP'], { minLength: 2, maxLength: 2 });
  const levelCounts = fc.constantFrom(-60, -7.3, -1.1, -0.07, 0.11, 1, 5.7, 45);

  const property = fc.asyncProperty(
    pairs,
    levelCounts,
    levelCounts,
    async (pair, levelsBefore, levelsDuring) => {
      const [fromAsset, toAsset] = pair;
      const baseAssets = pair.filter((asset) => asset !== 'USDT');
      const userId = await createTraderId(['USDT', ...baseAssets]);
      const initialPools = await Promise.all(baseAssets.map(getPool));
      await movePool(userId, baseAssets[0], levelsBefore);
      const quote = await createLargestQuote({ userId, fromAsset, toAsset });
      await movePool(userId, baseAssets.at(-1), levelsDuring);
      await executeCommand('executeQuote', { userId, quoteId: quote.id });

      const poolGains = await Promise.all(
        baseAssets.map((asset, index) => restorePool(userId, asset, initialPools[index])),
      );
      expect(sumDecimals(poolGains).toNumber()).toBeGreaterThanOrEqual(0);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 25 });
  await expectReconciled(server);
});

test('a quote is refused once its pool would pay more than twice what it receives', async () => {
  const userId = await createTraderId(['USDT']);
  const quote = await createLargestQuote({ userId, fromAsset: 'USDT', toAsset: 'SOL' });
  // Buying 30% of a pool's base asset raises its price by a factor of 2.04.
  await tradeWithPool(userId, 'SOL', Decimal((await getPool('SOL')).baseBalance).times('0.3'));
  await expect(executeCommand('executeQuote', { userId, quoteId: quote.id })).rejects.toMatchObject(
    { code: 'quote_expired' },
  );
});
