import { captureScreen } from '../support/captureScreen.js';
import { expect, openTab, test } from '../support/fixtures.js';
import {
  enterLeverage,
  getButton,
  getInput,
  getScaledPrice,
  openPosition,
  placeOrder,
  selectOrderOption,
} from '../support/trading.js';

const FUNDED_USER = { balances: { USDT: '5500' } };

async function openEtherLong(trader) {
  await placeOrder(trader, {
    symbol: 'ETHUSDT',
    side: 'buy',
    type: 'market',
    qty: '2',
    leverage: 10,
    tp: await getScaledPrice(trader.api, 'ETHUSDT', 1.06),
    sl: await getScaledPrice(trader.api, 'ETHUSDT', 0.95),
  });
}

/** POST /dev/users accepts the leverage risk, and no route withdraws it. */
async function clearRiskAcknowledgement({ pool, services }, userId) {
  await pool.query('UPDATE users SET leverage_risk_accepted_at = NULL WHERE id = $1', [userId]);
  await services.accounts.publishAccountChange(userId);
}

test('futures order form', async ({ page, server, signInTrader }) => {
  const trader = await signInTrader(FUNDED_USER);
  await openEtherLong(trader);
  await openTab(page, 'Futures');
  await getInput(page, 'Quantity (BTC)').fill('0.185');
  await expect(getButton(page, 'Close')).toBeVisible();
  await expect(getButton(page, 'Dismiss')).toBeHidden();
  await captureScreen(page, 'futures-market');

  await clearRiskAcknowledgement(server.context, trader.userId);
  await enterLeverage(page, '100');
  await page.getByRole('checkbox', { name: 'I understand the risk' }).click();
  await captureScreen(page, 'futures-leverage-high');
  await getInput(page, 'Leverage multiple').fill('20');
  await captureScreen(page, 'futures-leverage');
  await getButton(page, 'Use 20x').click();

  await selectOrderOption(page, 'Stop-limit');
  await page.getByRole('checkbox', { name: 'TP / SL' }).click();
  await getInput(page, 'Take-profit').fill(await getScaledPrice(trader.api, 'BTCUSDT', 1.05));
  await getInput(page, 'Stop-loss').fill(await getScaledPrice(trader.api, 'BTCUSDT', 0.93));
  await captureScreen(page, 'futures-tp-sl');
  await selectOrderOption(page, 'Market');
  await getInput(page, 'Stop-loss').fill(await getScaledPrice(trader.api, 'BTCUSDT', 0.97));
  await getButton(page, 'Open long').click();
  await captureScreen(page, 'futures-confirm');
  await getButton(page, 'Confirm long').click();
  await expect(page.getByText('Order filled')).toBeVisible();
  await captureScreen(page, 'futures-result');
});

test('position sheets', async ({ page, signInTrader }) => {
  const trader = await signInTrader(FUNDED_USER);
  await openEtherLong(trader);
  await openTab(page, 'Futures');
  await getButton(page, 'Margin').click();
  await getInput(page, 'Amount').fill('250');
  await captureScreen(page, 'futures-margin');
  await getButton(page, 'Add margin').click();

  await getButton(page, 'TP / SL').click();
  await getInput(page, 'Trailing stop (%)').fill('2');
  await expect(page.getByText('Margin added')).toBeHidden();
  await captureScreen(page, 'futures-exit-prices');
  await getButton(page, 'Save').click();

  await getButton(page, 'Close').click();
  await expect(page.getByText('Position updated')).toBeHidden();
  await captureScreen(page, 'futures-close');
  await page.getByRole('radio', { name: 'Stop-limit' }).click();
  await getInput(page, 'Trigger (USDT)').fill(await getScaledPrice(trader.api, 'ETHUSDT', 1.02));
  await captureScreen(page, 'futures-close-stop');
});

test('futures without a position', async ({ page, signInTrader }) => {
  await signInTrader(FUNDED_USER);
  await openTab(page, 'Futures');
  await page.getByRole('radio', { name: 'Short' }).click();
  await getInput(page, 'Quantity (BTC)').fill('5');
  await expect(page.getByText(/^The largest position is/)).toBeVisible();
  await captureScreen(page, 'futures-above-limit');
});

test('halted futures market', async ({ page, server, signInTrader }) => {
  const setStatus = (status) =>
    server.context.services.engine.execute('setMarketStatus', { symbol: 'BTCUSDT', status });
  const trader = await signInTrader(FUNDED_USER);
  await openPosition(trader);
  await setStatus('halted');
  try {
    // The app fetches market statuses on reconnecting, and otherwise only once a minute.
    await page.context().setOffline(true);
    await expect(page.getByRole('status').filter({ hasText: 'You are offline' })).toBeVisible();
    await page.context().setOffline(false);
    await openTab(page, 'Futures');
    await expect(getButton(page, 'Trading is paused')).toBeVisible();
    await getButton(page, 'Close').scrollIntoViewIfNeeded();
    await captureScreen(page, 'futures-halted');
    await enterLeverage(page, '10');
    await captureScreen(page, 'futures-leverage-fixed');
  } finally {
    await setStatus('open');
  }
});
