import { Decimal } from '@daric/trading-rules/decimal';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { queryRows } from '../../src/db/queries.js';
import { setInsuranceFund } from '../support/futuresFixture.js';
import { expectReconciled, getBook } from '../support/trading.js';
import { registerTradingServer } from '../support/tradingFixture.js';
import { actionArbitrary } from './orderFlowArbitraries.js';
import { createOrderFlowDriver } from './orderFlowDriver.js';

const SEED = Number(process.env.ORDER_FLOW_SEED ?? 1);
const RUN_COUNT = Number(process.env.ORDER_FLOW_RUN_COUNT ?? 3);
const ACTION_COUNT = 400;
const TIMEOUT_PER_RUN_MS = 60_000;

const ACTIONS_THAT_ONLY_CLOSE = new Set(['closePosition', 'movePrice', 'passFundingTime']);

/** Each condition selects the orders that break the named rule. */
const ORDER_RULE_VIOLATIONS = {
  'a FOK order fills completely or not at all':
    "time_in_force = 'fok' AND filled_qty > 0 AND status <> 'filled' AND cancel_reason <> 'position_closed'",
  'an IOC or FOK order never rests':
    "time_in_force IN ('ioc', 'fok') AND status IN ('open', 'partially_filled')",
  'a post-only order is never the taker':
    "time_in_force = 'post_only' AND id IN (SELECT order_id FROM fills WHERE NOT is_maker)",
  'a stop order fills only after it triggers':
    'trigger_price IS NOT NULL AND triggered_at IS NULL AND filled_qty > 0',
  'a fill is within the limit price': `NOT is_amended AND EXISTS (
    SELECT FROM fills WHERE order_id = orders.id
    AND CASE side WHEN 'buy' THEN price > orders.price ELSE price < orders.price END)`,
  'filledQty is the sum of the fills':
    'filled_qty <> (SELECT coalesce(sum(qty), 0) FROM fills WHERE order_id = orders.id)',
};

const getServer = registerTradingServer();

async function expectUncrossedBook(symbol) {
  const { bids, asks } = await getBook(getServer(), symbol, 1);
  expect(Number(bids[0][0])).toBeLessThan(Number(asks[0][0]));
}

/** Lists available USDT, except for traders whose pending stop may open a position with it. */
function listAvailableBalances(userIds) {
  return queryRows(
    getServer().pool,
    `SELECT account_id, available FROM balances WHERE account_id = ANY($1) AND asset = 'USDT'
     AND account_id NOT IN (
       SELECT user_id FROM orders WHERE status = 'pending' AND kind = 'futures' AND position_id IS NULL)`,
    [userIds],
  );
}

async function expectNoLossBeyondMargin(driver, action) {
  const balancesBefore = await listAvailableBalances(driver.userIds);
  await driver.applyAction(action);
  const balancesAfter = await listAvailableBalances(driver.userIds);
  for (const { accountId, available } of balancesBefore) {
    const balanceAfter = balancesAfter.find((balance) => balance.accountId === accountId);
    expect(Decimal(balanceAfter.available).minus(available).toNumber()).toBeGreaterThanOrEqual(0);
  }
}

async function expectOrderRules({ userIds, amendedOrderIds }) {
  for (const [rule, condition] of Object.entries(ORDER_RULE_VIOLATIONS)) {
    const violations = await queryRows(
      getServer().pool,
      `SELECT * FROM (SELECT *, id = ANY($2) AS is_amended FROM orders WHERE user_id = ANY($1)) AS orders
       WHERE ${condition}`,
      [userIds, amendedOrderIds],
    );
    expect(violations, rule).toEqual([]);
  }
}

async function runOrderFlow(actions) {
  const driver = await createOrderFlowDriver(getServer());
  await setInsuranceFund(getServer(), '50');
  for (const action of actions) {
    if (ACTIONS_THAT_ONLY_CLOSE.has(action.name)) {
      await expectNoLossBeyondMargin(driver, action);
    } else {
      await driver.applyAction(action);
    }
    await Promise.all([driver.spotSymbol, driver.futuresSymbol].map(expectUncrossedBook));
  }
  await expectOrderRules(driver);
  await expectReconciled(getServer());
}

test(
  'random order flow with price gaps keeps every invariant',
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async () => {
    const { pool } = getServer();
    const flowArbitrary = fc.array(actionArbitrary, {
      minLength: ACTION_COUNT,
      maxLength: ACTION_COUNT,
    });

    await fc.assert(fc.asyncProperty(flowArbitrary, runOrderFlow), {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    });

    // Auto-deleveraging shows that the gaps were large enough to empty the insurance fund.
    const origins = await queryRows(pool, 'SELECT DISTINCT origin FROM orders');
    expect(origins).toContainEqual({ origin: 'auto_deleveraging' });
  },
);
