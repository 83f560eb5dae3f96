import { openTab } from './fixtures.js';

/** Opens Convert from USDT to `toAsset`. */
export async function openConvert(page, { toAsset }) {
  await openTab(page, 'Trade');
  await page.getByRole('tab', { name: 'Convert' }).click();
  await selectToAsset(page, toAsset);
}

export async function selectToAsset(page, toAsset) {
  await page.getByRole('button', { name: /^To: / }).click();
  await page.getByRole('textbox', { name: 'Search coins' }).fill(toAsset);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${toAsset} `) })
    .click();
}

/** Enters `amount`, presses "Get quote" and resolves with the server's response body. */
export async function requestQuote(page, amount) {
  await page.getByLabel('Amount to convert').fill(amount);
  const [response] = await Promise.all([
    page.waitForResponse('**/convert/quote'),
    page.getByRole('button', { name: 'Get quote' }).click(),
  ]);
  return response.json();
}
