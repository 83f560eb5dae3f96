import { captureScreen } from '../support/captureScreen.js';
import { expect, getVisibleText, openTab, test } from '../support/fixtures.js';
import { getMarketRow } from '../support/markets.js';
import { openAsVisitor } from '../support/openAsVisitor.js';
import {
  dismissOrderResult,
  getButton,
  getInput,
  getScaledPrice,
  selectOrderOption,
} from '../support/trading.js';

const FUNDED_USER = { balances: { USDT: '4800', BTC: '0.08' } };

test('spot order form', async ({ page, context, signInTrader }) => {
  const trader = await signInTrader(FUNDED_USER);
  await openTab(page, 'Trade');
  await getInput(page, 'Price (USDT)').fill(await getScaledPrice(trader.api, 'BTC-USDT', 0.98));
  await page.getByRole('slider').click();
  await captureScreen(page, 'trade-limit');

  await getButton(page, 'Buy BTC').click();
  await captureScreen(page, 'trade-confirm-limit');
  await getButton(page, 'Confirm buy').click();
  await expect(page.getByText('Order placed')).toBeVisible();
  await captureScreen(page, 'trade-result-placed');
  await getButton(page, 'Done').click();
  await page.getByRole('progressbar', { name: 'Filled' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trade-open-orders');
  await page.getByRole('tab', { name: 'Recent trades' }).click();
  await expect(getVisibleText(page, 'Time', { exact: true })).toBeVisible();
  await page.mouse.wheel(0, 400);
  await captureScreen(page, 'trade-recent-trades');

  await getButton(page, /^Order type/).click();
  await captureScreen(page, 'trade-order-types');
  await page.getByRole('radio', { name: /^Stop-limit/ }).click();
  await page.getByRole('radio', { name: 'Sell' }).click();
  await getInput(page, 'Trigger (USDT)').fill(await getScaledPrice(trader.api, 'BTC-USDT', 0.985));
  await getInput(page, 'Amount (BTC)').fill('0.00005');
  await captureScreen(page, 'trade-below-minimum');
  await getInput(page, 'Amount (BTC)').fill('0.02');
  await getButton(page, 'Sell BTC').click();
  await captureScreen(page, 'trade-confirm-stop');
  await getButton(page, 'Confirm sell').click();
  await dismissOrderResult(page, 'Order placed');

  await context.setOffline(true);
  await captureScreen(page, 'trade-offline');
});

test('market order results', async ({ page, signInTrader }) => {
  const trader = await signInTrader(FUNDED_USER);
  await openTab(page, 'Trade');
  await selectOrderOption(page, 'Market');
  await getInput(page, 'Total (USDT)').fill('2400');
  await captureScreen(page, 'trade-market');
  await getButton(page, 'Buy BTC').click();
  await captureScreen(page, 'trade-confirm-market');

  await page.route('**/orders', (route) => route.fulfill({ status: 504 }), { times: 1 });
  await getButton(page, 'Confirm buy').click();
  await captureScreen(page, 'trade-result-unconfirmed');
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Order filled')).toBeVisible();
  await captureScreen(page, 'trade-result-filled');
  await getButton(page, 'Done').click();

  await selectOrderOption(page, 'Fill or kill');
  await getInput(page, 'Price (USDT)').fill(await getScaledPrice(trader.api, 'BTC-USDT', 0.9));
  await getInput(page, 'Total (USDT)').fill('100');
  await getButton(page, 'Buy BTC').click();
  await captureScreen(page, 'trade-confirm-no-depth');
  await getButton(page, 'Confirm buy').click();
  await expect(page.getByText('Not filled')).toBeVisible();
  await captureScreen(page, 'trade-result-unfilled');
});

test('a 13-character price and an insufficient balance', async ({ page, signInTrader }) => {
  await signInTrader(FUNDED_USER);
  await page.getByPlaceholder('Search coins').fill('ELON');
  await getMarketRow(page, 'ELON/USDT').click();
  await getInput(page, 'Total (USDT)').fill('5000');
  await expect(getButton(page, 'Deposit USDT')).toBeVisible();
  await captureScreen(page, 'trade-insufficient-balance');
});

test('loading', async ({ page }) => {
  // The request is never answered.
  await page.route('**/api/markets', () => {});
  await openAsVisitor(page);
  await openTab(page, 'Trade');
  await captureScreen(page, 'trade-loading');
});

test('trading as a visitor', async ({ page }) => {
  await openAsVisitor(page);
  for (const tabName of ['Trade', 'Futures', 'Orders']) {
    await openTab(page, tabName);
    await captureScreen(page, `${tabName.toLowerCase()}-visitor`);
  }
});

test('halted market', async ({ page, server, signInTrader }) => {
  const setStatus = (status) =>
    server.context.services.engine.execute('setMarketStatus', { symbol: 'BTC-USDT', status });
  await setStatus('halted');
  try {
    await signInTrader(FUNDED_USER);
    await openTab(page, 'Trade');
    await expect(getVisibleText(page, 'Trading is paused')).toBeVisible();
    await captureScreen(page, 'trade-halted');
  } finally {
    await setStatus('open');
  }
});
