import { Decimal, getMin, ZERO } from '@daric/trading-rules/decimal';
import { calculateNotional } from '@daric/trading-rules/notional';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AccountBalances } from '../../src/ledger/AccountBalances.js';
import { LiquidityPool } from '../../src/liquidity/LiquidityPool.js';

const STEP_SIZE = Decimal('0.001');
const MARKET = {
  base: 'BTC',
  quote: 'USDT',
  basePrecision: 8,
  tickSize: Decimal('0.01'),
  stepSize: STEP_SIZE,
};

function createPool(initialBase) {
  const account = new AccountBalances('pool');
  const base = account.getBalance('BTC');
  const quote = account.getBalance('USDT');
  base.available = Decimal(initialBase);
  const pool = new LiquidityPool(MARKET, account, {
    initialBase,
    initialPrice: '100',
    gridSpacing: '0.001',
  });

  /** Trades with the pool until it holds `targetBase`. */
  function tradeToBase(targetBase) {
    while (!base.available.eq(targetBase)) {
      const difference = Decimal(targetBase).minus(base.available);
      const sign = difference.cmp(ZERO);
      const level = pool.getBestLevel(sign > 0 ? 'buy' : 'sell', STEP_SIZE);
      const qty = getMin(level.qty, difference.abs());
      base.available = base.available.plus(qty.times(sign));
      quote.available = quote.available.minus(calculateNotional(level.price, qty).times(sign));
    }
  }

  return { pool, quote, tradeToBase };
}

test('no sequence of trades that restores the base balance lowers the quote balance', () => {
  const stepOffsets = fc.array(fc.integer({ min: -5000, max: 5000 }));
  const property = fc.property(stepOffsets, (offsets) => {
    const { quote, tradeToBase } = createPool('1000');

    offsets.forEach((offset) => tradeToBase(STEP_SIZE.times(offset).plus('1000')));
    tradeToBase('1000');

    expect(quote.available.toNumber()).toBeGreaterThanOrEqual(0);
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('the asks of a pool with three steps of base offer exactly those steps', () => {
  const { pool } = createPool('0.003');

  const asks = [...pool.iterateLevels('sell', STEP_SIZE)];

  expect(asks.map(({ qty }) => qty.toString())).toEqual(['0.001', '0.001', '0.001']);
});

test('all bids together cost no more than the quote that the pool starts with', () => {
  const { pool } = createPool('1000');

  const bids = [...pool.iterateLevels('buy', STEP_SIZE)];

  const totalCost = bids.reduce((sum, { price, qty }) => sum.plus(price.times(qty)), ZERO);
  expect(totalCost.toNumber()).toBeLessThanOrEqual(100_000);
});
