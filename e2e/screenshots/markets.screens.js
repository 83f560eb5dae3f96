import { captureScreen } from '../support/captureScreen.js';
import { expect, getVisibleText, test } from '../support/fixtures.js';
import { dragHorizontally, getMarketRow } from '../support/markets.js';
import { openAsVisitor } from '../support/openAsVisitor.js';
import { getButton, getInput } from '../support/trading.js';

test('market list', async ({ page, context }) => {
  await page.route('**/api/markets', async (route) => {
    const body = await (await route.fetch()).json();
    body.items.find((market) => market.symbol === 'XRPUSDT').status = 'halted';
    await route.fulfill({ json: body });
  });
  await openAsVisitor(page);
  await expect(getMarketRow(page, 'BTC/USDT')).toBeVisible();
  await captureScreen(page, 'markets-spot');

  await getInput(page, 'Search coins').fill('dog');
  await captureScreen(page, 'markets-search');
  await getInput(page, 'Search coins').fill('qqq');
  await captureScreen(page, 'markets-search-empty');
  await getButton(page, 'Clear search').click();

  await page.getByRole('tab', { name: 'Favourites' }).click();
  await captureScreen(page, 'markets-favourites-empty');

  await page.getByRole('tab', { name: 'Futures' }).first().click();
  await context.setOffline(true);
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await captureScreen(page, 'markets-futures-halted-offline');
});

test('market list while loading and after a failure', async ({ page }) => {
  let releaseResponse;
  const responseReleased = new Promise((resolve) => (releaseResponse = resolve));
  await page.route('**/api/markets', async (route) => {
    await responseReleased;
    await route.fulfill({ status: 500, json: { code: 'internal_error' } });
  });
  await page.routeWebSocket('**/api/ws', (socket) => socket.close());
  await openAsVisitor(page);
  await captureScreen(page, 'markets-loading');

  releaseResponse();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'markets-error');
});

test('line chart read-out and pair sheet', async ({ page }) => {
  await openAsVisitor(page);
  await getMarketRow(page, 'BTC/USDT').click();
  await getButton(page, 'Add BTC/USDT to favourites').click();
  await dragHorizontally(page, page.getByRole('img', { name: /^Price chart/ }), -60);
  await captureScreen(page, 'markets-line-readout');
  await page.mouse.up();

  await getButton(page, /^Change pair/).click();
  await captureScreen(page, 'markets-pair-sheet');
  await getInput(page.getByRole('dialog'), 'Search coins').fill('elon');
  await getMarketRow(page.getByRole('dialog'), 'ELON/USDT').click();
  await captureScreen(page, 'markets-long-price');
});
