import { randomUUID } from 'node:crypto';
import { createScreenCapturer } from '../support/createScreenCapturer.js';
import { openTab, test, TEST_PIN } from '../support/fixtures.js';
import { openAsVisitor } from '../support/openAsVisitor.js';

const captureState = createScreenCapturer('wallet');

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

/** Stores the snapshots that the trader's balances would have had at the seeded prices. */
async function backfillSnapshots({ pool }, userId) {
  await pool.query(
    `INSERT INTO portfolio_snapshots (user_id, taken_at, last_entry_id, value)
     SELECT $1, taken_at, (SELECT max(id) FROM ledger_entries WHERE account_id = $1),
       round(sum(available * coalesce(candle.open, 1)), 8)
     FROM generate_series(now() - interval '2 days', now(), '15 minutes') AS taken_at
     JOIN balances ON account_id = $1
     LEFT JOIN LATERAL (
       SELECT open FROM candles
       WHERE symbol = asset || '-USDT' AND interval_minutes = 15 AND open_time <= taken_at
       ORDER BY open_time DESC LIMIT 1
     ) AS candle ON true
     GROUP BY taken_at`,
    [userId],
  );
}

async function createActivity({ services: { engine, convert } }, userId) {
  const placeOrder = (order) =>
    engine.execute('placeOrder', { userId, clientOrderId: randomUUID(), ...order });
  await placeOrder({ symbol: 'BTC-USDT', side: 'buy', type: 'market', quoteQty: '250' });
  await placeOrder({ symbol: 'BTC-USDT', side: 'buy', type: 'limit', price: '50000', qty: '0.02' });
  await placeOrder({ symbol: 'ETH-USDT', side: 'sell', type: 'limit', price: '5000', qty: '0.5' });
  await placeOrder({ symbol: 'BTCUSDT', side: 'buy', type: 'market', qty: '0.1', leverage: 20 });
  const quote = await convert.createQuote({
    userId,
    fromAsset: 'USDT',
    toAsset: 'SOL',
    fromAmount: '120',
  });
  await convert.executeQuote({ userId, quoteId: quote.id });
}

test('wallet', async ({ page, server }) => {
  const trader = await server.api.post('/dev/users', {
    email: 'statement@example.com',
    pin: TEST_PIN,
    balances: { USDT: '6750', BTC: '0.08243', ETH: '1.2', XRP: '750' },
  });
  await backfillSnapshots(server.context, trader.userId);
  await createActivity(server.context, trader.userId);

  // The app opens after the fills, so that their notifications do not cover the total.
  await page.goto(`/#token=${trader.token}`);
  await openTab(page, 'Wallet');
  await captureState(page, '1w', 'assets');
  await clickButton(page, 'Hide balances');
  await captureState(page, '••••', 'hidden');
  await clickButton(page, 'Show balances');
  await clickButton(page, 'Search your assets');
  await page.getByRole('textbox', { name: 'Search coins' }).fill('eth');
  await captureState(page, 'Tether', 'search');
  await clickButton(page, /^ETH/);
  await captureState(page, 'ETH/USDT sell order', 'asset');
  await clickButton(page, 'Back');
  await clickButton(page, /^USDT/);
  await captureState(page, 'BTCUSDT long margin', 'asset-locks');
  await clickButton(page, 'Back');

  await page.getByRole('tab', { name: 'History' }).click();
  await captureState(page, 'USDT to SOL', 'history');
  await clickButton(page, 'All types');
  await captureState(page, 'Funding payments', 'history-type-sheet');
  await page.getByRole('radio', { name: 'Spot trades' }).click();
  await captureState(page, 'Bought BTC', 'history-filtered');
  await clickButton(page, /Bought BTC/);
  await captureState(page, 'Balance before', 'entry');
  await clickButton(page, 'Back');

  await clickButton(page, 'Statement');
  await captureState(page, 'This month', 'statement');
  await page.getByLabel('First day').fill('15 Jan 2026');
  await page.getByLabel('Last day').fill('03/05/2026');
  await clickButton(page, 'Send statement');
  await captureState(page, 'This could be', 'statement-invalid-date');
  await clickButton(page, 'Period: Custom dates');
  await captureState(page, 'Last year', 'statement-period-sheet');
  await page.getByRole('radio', { name: 'All time' }).click();
  await clickButton(page, 'Send statement');
  await captureState(page, 'Your statement is on its way', 'statement-sent');
});

test('wallet before its first snapshot, and offline', async ({ page, context, signInTrader }) => {
  // The server would take the first snapshot if a quarter hour began during this test.
  await page.route('**/portfolio/snapshots*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await signInTrader({ balances: { USDT: '50', BTC: '0.00077922' } });
  await openTab(page, 'Wallet');
  await captureState(page, 'Your chart starts soon', 'new');
  await context.setOffline(true);
  await captureState(page, 'You are offline', 'offline');
});

test('empty wallet', async ({ page, signInTrader }) => {
  await signInTrader();
  await openTab(page, 'Wallet');
  await captureState(page, 'No assets yet – deposit to start', 'empty');
  await page.getByRole('tab', { name: 'History' }).click();
  await captureState(page, 'No history yet', 'history-empty');
});

test('wallet while loading and after a failure', async ({ page, signInTrader }) => {
  const pendingRoutes = [];
  await page.route(/\/(balances|portfolio)\b/, (route) => pendingRoutes.push(route));
  await signInTrader();
  await openTab(page, 'Wallet');
  await captureState(page, 'Total value', 'loading');
  for (const route of pendingRoutes) {
    await route.fulfill({ status: 500, json: { code: 'internal_error' } });
  }
  await captureState(page, "We couldn't load this", 'error');
});

test('wallet of a visitor', async ({ page }) => {
  await openAsVisitor(page);
  await openTab(page, 'Wallet');
  await captureState(page, 'Sign in to see your wallet', 'visitor');
});
