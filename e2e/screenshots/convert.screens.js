import { captureWithText } from '../support/captureWithText.js';
import { openConvert, requestQuote } from '../support/convert.js';
import { expect, test } from '../support/fixtures.js';

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

for (const [width, suffix] of [
  [390, ''],
  [320, '-narrow'],
]) {
  test(`convert at ${width} points`, async ({ page, signInTrader }) => {
    const capture = (state, text) => captureWithText(page, text, `convert-${state}${suffix}`);
    await page.setViewportSize({ ...page.viewportSize(), width });
    const trader = await signInTrader({ balances: { USDT: '95300', XRP: '750', BTC: '0.08243' } });
    const quote = await trader.api.post('/convert/quote', {
      fromAsset: 'USDT',
      toAsset: 'ETH',
      fromAmount: '500',
    });
    await trader.api.post('/convert/execute', { quoteId: quote.id });

    await openConvert(page, { toAsset: 'XRP' });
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
}
