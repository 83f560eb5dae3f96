import { expect, getVisibleText, test } from './support/fixtures.js';
import { openConvert, requestQuote } from './support/convert.js';

async function getAvailableByAsset(trader) {
  const { items } = await trader.api.get('/balances');
  return Object.fromEntries(items.map(({ asset, available }) => [asset, available]));
}

test('acceptance check 6: converting 10 USDT to XRP costs no fee and moves the quoted amounts', async ({
  page,
  signInTrader,
}) => {
  const trader = await signInTrader({ balances: { USDT: '10' } });
  await openConvert(page, { toAsset: 'XRP' });
  const quote = await requestQuote(page, '10');
  await expect(getVisibleText(page, `${quote.toAmount} XRP`)).toBeVisible();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(getVisibleText(page, 'Conversion complete')).toBeVisible();
  expect(quote.fee).toBe('0');
  expect(await getAvailableByAsset(trader)).toEqual({ XRP: quote.toAmount });
  await page.getByRole('button', { name: 'View wallet' }).click();
  await expect(getVisibleText(page, `Available ${quote.toAmount} · Locked 0`)).toBeVisible();
});

test('acceptance check 7: confirming after 11 s says "Quote expired" and offers a new quote', async ({
  page,
  signInTrader,
}) => {
  const trader = await signInTrader({ balances: { USDT: '10' } });
  await openConvert(page, { toAsset: 'XRP' });
  await requestQuote(page, '10');
  await page.waitForTimeout(11_000);
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(getVisibleText(page, 'Quote expired')).toBeVisible();
  expect(await getAvailableByAsset(trader)).toEqual({ USDT: '10' });
  await page.getByRole('button', { name: 'Accept new quote' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(getVisibleText(page, 'Conversion complete')).toBeVisible();
});
