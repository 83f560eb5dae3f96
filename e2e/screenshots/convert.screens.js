import { captureWithText } from '../support/captureWithText.js';
import { requestQuote, selectToAsset } from '../support/convert.js';
import { expect, openTab, test } from '../support/fixtures.js';

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

test('convert', async ({ page, signInTrader }) => {
  const capture = (state, text) => captureWithText(page, text, `convert-${state}`);
  const trader = await signInTrader({ balances: { USDT: '95300', XRP: '750', BTC: '0.08243' } });
  const quote = await trader.api.post('/convert/quote', {
    fromAsset: 'USDT',
    toAsset: 'ETH',
    fromAmount: '500',
  });
  await trader.api.post('/convert/execute', { quoteId: quote.id });

  await openTab(page, 'Wallet');
  await clickButton(page, 'Convert');
  await selectToAsset(page, 'XRP');
  await capture('form', 'USDT to ETH');
  await clickButton(page, 'From: USDT');
  await capture('asset-sheet', 'Tether');
  await clickButton(page, /Tether/);
  await page.getByLabel('Amount to convert').fill('1234567.12345678');
  await capture('insufficient-balance', "You don't have enough USDT.");
  await requestQuote(page, '90000');
  await capture('limit', 'Go to Trade');
  await requestQuote(page, '250');
  await capture('quote', 'A new quote follows');
  await capture('expired', 'Accept new quote');
  await requestQuote(page, '200');
  await clickButton(page, 'Confirm');
  await capture('result', 'You received');
  await clickButton(page, 'Done');
  await clickButton(page, 'See all');
  await expect(page.getByRole('heading', { name: 'Conversions' })).toBeVisible();
  await capture('history', 'USDT to XRP');
  await clickButton(page, /USDT to ETH/);
  await capture('detail', 'Conversion ID');
});
