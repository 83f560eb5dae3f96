import { expect, getVisibleText, openTab, test } from './support/fixtures.js';
import { getCandleChart, getMarketRow, openFullChart } from './support/markets.js';
import { openAsVisitor } from './support/openAsVisitor.js';
import { getButton, getInput, getScaledPrice } from './support/trading.js';

const SYMBOL = 'BNB-USDT';

/** Raises the price of SYMBOL by 1%, and returns the integer part of the last trade's price. */
async function raisePrice(api) {
  await api.post('/dev/prices', { symbol: SYMBOL, price: await getScaledPrice(api, SYMBOL, 1.01) });
  const { items } = await api.get(`/markets/${SYMBOL}/trades?limit=1`);
  return Math.trunc(items[0].price);
}

test('a trade reaches the market row and the last candle of a visitor', async ({
  page,
  server,
}) => {
  await openAsVisitor(page);
  await getInput(page, 'Search coins').fill('bnb');
  const row = getMarketRow(page, 'BNB/USDT');
  await expect(row).toBeVisible();
  await expect(row).toHaveAccessibleName(new RegExp(`price ${await raisePrice(server.api)}\\.`));

  await row.click();
  await openFullChart(page);
  await expect(getCandleChart(page)).toHaveAccessibleName(
    new RegExp(`close ${await raisePrice(server.api)}\\.`),
  );
});

test('the market list keeps its scroll position across a tab switch', async ({ page }) => {
  await openAsVisitor(page);
  await getButton(page, 'Sort by Name').click();
  const row = getMarketRow(page, 'XRP/USDT');
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(row).toBeInViewport({ timeout: 1_000 });
  }).toPass();

  await openTab(page, 'Futures');
  await expect(row).toBeHidden();
  await openTab(page, 'Markets');

  await expect(row).toBeInViewport();
});

test('the chart shows a trade that was made in airplane mode', async ({
  page,
  context,
  server,
}) => {
  await openAsVisitor(page);
  await getInput(page, 'Search coins').fill('bnb');
  await getMarketRow(page, 'BNB/USDT').click();
  await openFullChart(page);
  await context.setOffline(true);
  await expect(getVisibleText(page, 'You are offline').last()).toBeVisible();

  const expectedPrice = await raisePrice(server.api);
  await context.setOffline(false);

  await expect(getCandleChart(page)).toHaveAccessibleName(new RegExp(`close ${expectedPrice}\\.`));
});

test('a favourite is stored on the account', async ({ page, signInTrader }) => {
  const trader = await signInTrader();
  await getMarketRow(page, 'BTC/USDT').click();
  await getButton(page, 'Add BTC/USDT to favourites').click();
  await expect
    .poll(() => trader.api.get('/favourites'))
    .toMatchObject({ items: [{ symbol: 'BTC-USDT' }] });
});
