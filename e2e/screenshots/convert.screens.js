import { openConvert, requestQuote, selectToAsset } from '../support/convert.js';
import { createScreenCapturer } from '../support/createScreenCapturer.js';
import { expect, getVisibleText, openTab, test } from '../support/fixtures.js';
import { openAsVisitor } from '../support/openAsVisitor.js';

const captureState = createScreenCapturer('convert');

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

/** Stops the page's date `durationMs` ahead, so that a quote does not expire during a capture. */
async function freezeDateAtOffset(page, durationMs) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + durationMs);
}

test('convert form and history', async ({ page, signInTrader }) => {
  const trader = await signInTrader({ balances: { USDT: '95300', XRP: '750', BTC: '0.08243' } });
  for (const request of [
    { fromAsset: 'BTC', toAsset: 'SOL', fromAmount: '0.002' },
    { fromAsset: 'USDT', toAsset: 'ETH', fromAmount: '500' },
  ]) {
    const quote = await trader.api.post('/convert/quote', request);
    await trader.api.post('/convert/execute', { quoteId: quote.id });
  }

  await openTab(page, 'Wallet');
  await clickButton(page, 'Convert');
  await selectToAsset(page, 'XRP');
  await page.getByLabel('Amount to convert').fill('250');
  await captureState(page, 'USDT to ETH', 'form');
  await clickButton(page, 'From: USDT');
  await captureState(page, 'Tether', 'asset-sheet');
  await clickButton(page, /Tether/);
  await page.getByLabel('Amount to convert').fill('1234567.12345678');
  await captureState(page, "You don't have enough USDT.", 'insufficient-balance');
  await requestQuote(page, '90000');
  await captureState(page, 'Go to Trade', 'limit');
  await clickButton(page, 'See all');
  await expect(page.getByRole('heading', { name: 'Conversions' })).toBeVisible();
  await captureState(page, 'BTC to SOL', 'history');
  await clickButton(page, /USDT to ETH/);
  await captureState(page, 'Conversion ID', 'detail');
});

test('convert quote, from the first visit to the result', async ({ page, signInTrader }) => {
  await signInTrader({ balances: { USDT: '4800', XRP: '750' } });
  await openConvert(page, { toAsset: 'XRP' });
  await captureState(page, 'No conversions yet', 'history-empty');
  await requestQuote(page, '250');
  await expect(getVisibleText(page, 'Your rate is locked')).toBeVisible();
  await freezeDateAtOffset(page, 3000);
  await captureState(page, 'A new quote follows', 'quote');

  await freezeDateAtOffset(page, 8000);
  await expect(getVisibleText(page, 'Here is a new one')).toBeVisible();
  await clickButton(page, 'Confirm');
  await captureState(page, 'Nothing was converted', 'expired');

  await page.route(
    '**/convert/execute',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 503, json: { code: 'service_unavailable' } });
    },
    { times: 1 },
  );
  await requestQuote(page, '200');
  await freezeDateAtOffset(page, 1000);
  await clickButton(page, 'Confirm');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureState(page, 'Waiting for the result', 'lost-reply');
  await clickButton(page, 'Retry');
  await captureState(page, 'You received', 'result');
});

test('convert offline', async ({ page, context, signInTrader }) => {
  await signInTrader({ balances: { USDT: '4800' } });
  await openConvert(page, { toAsset: 'XRP' });
  await page.getByLabel('Amount to convert').fill('250');
  await context.setOffline(true);
  await captureState(page, 'You are offline', 'offline');
});

test('convert for a visitor', async ({ page }) => {
  await openAsVisitor(page);
  await openConvert(page, { toAsset: 'XRP' });
  await page.getByLabel('Amount to convert').fill('250');
  await captureState(page, '≈', 'visitor');
});
