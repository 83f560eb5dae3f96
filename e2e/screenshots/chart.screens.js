import { captureScreen } from '../support/captureScreen.js';
import { expect, openTab, test } from '../support/fixtures.js';
import {
  dragHorizontally,
  getCandleChart,
  getMarketRow,
  openFullChart,
} from '../support/markets.js';
import { openAsVisitor } from '../support/openAsVisitor.js';
import {
  getButton,
  getInput,
  getScaledPrice,
  openPosition,
  placeOrder,
} from '../support/trading.js';

const FUNDED_USER = { balances: { USDT: '9000' } };

const selectRadio = (page, name) => page.getByRole('radio', { name, exact: true }).last().click();

async function selectIndicator(page, name) {
  await getButton(page, /^Change indicator/).click();
  await selectRadio(page, name);
}

/** Moves two fingers on the chart from `startDistance` apart to `endDistance` apart. */
async function pinchChart(page, startDistance, endDistance) {
  const { x, y, width, height } = await getCandleChart(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-1, 1].map((sign) => ({
        x: x + (width + sign * distance) / 2,
        y: y + height / 2,
      })),
    });
  await sendTouches('touchStart', startDistance);
  for (const progress of [0.2, 0.4, 0.6, 0.8, 1]) {
    await sendTouches('touchMove', startDistance + (endDistance - startDistance) * progress);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('spot chart', async ({ page, signInTrader }) => {
  const trader = await signInTrader(FUNDED_USER);
  const order = { symbol: 'BTC-USDT', side: 'buy', qty: '0.02' };
  await placeOrder(trader, { ...order, type: 'market' });
  await placeOrder(trader, {
    ...order,
    type: 'limit',
    price: await getScaledPrice(trader.api, order.symbol, 0.997),
  });
  await openTab(page, 'Trade');
  await openFullChart(page);
  await expect(getButton(page, 'Dismiss')).toBeHidden();
  await captureScreen(page, 'chart-spot');

  await page.getByRole('tab', { name: 'Order book' }).click();
  await selectIndicator(page, /^Bollinger/);
  await getCandleChart(page).hover();
  await page.mouse.down();
  await expect(page.getByTestId('candle-values')).toBeVisible();
  await captureScreen(page, 'chart-crosshair-book');
  await page.mouse.up();

  await page.getByRole('tab', { name: 'Depth' }).click();
  await dragHorizontally(page, getCandleChart(page), 150);
  await expect(getButton(page, 'Go to the latest candle')).toBeVisible();
  await captureScreen(page, 'chart-panned-depth');
  await page.mouse.up();

  await getButton(page, /^Change indicator/).click();
  await captureScreen(page, 'chart-indicators');
  await selectRadio(page, /^Exponential/);
  await selectRadio(page, '1d');
  await pinchChart(page, 260, 90);
  await captureScreen(page, 'chart-zoomed-out');
});

test('futures chart with a position', async ({ page, signInTrader }) => {
  const trader = await signInTrader(FUNDED_USER);
  await openPosition(trader, {
    qty: '0.25',
    tp: await getScaledPrice(trader.api, 'BTCUSDT', 1.02),
    sl: await getScaledPrice(trader.api, 'BTCUSDT', 0.995),
  });
  await openTab(page, 'Futures');
  await openFullChart(page);
  await expect(getButton(page, 'Dismiss')).toBeHidden();
  await captureScreen(page, 'chart-futures');
});

test('chart while loading and after a failure', async ({ page }) => {
  await openAsVisitor(page);
  await openTab(page, 'Trade');
  await openFullChart(page);
  await page.route(/interval=1m/, () => {});
  await page.route(/interval=5m/, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );

  await selectRadio(page, '1m');
  await captureScreen(page, 'chart-loading');
  await selectRadio(page, '5m');
  await captureScreen(page, 'chart-error');
});

test('chart of a market without trades', async ({ page, server }) => {
  await server.api.post('/dev/markets', {
    base: 'NOVA',
    tickSize: '0.01',
    stepSize: '0.001',
    minNotional: '5',
    maxLeverage: 20,
  });
  await openAsVisitor(page);
  await getInput(page, 'Search coins').fill('nova');
  await captureScreen(page, 'markets-untraded');
  await getMarketRow(page, 'NOVA/USDT').click();
  await captureScreen(page, 'markets-empty-book');
  await getButton(page, 'Open the full chart').click();
  await expect(page.getByText('No chart yet')).toBeVisible();
  await captureScreen(page, 'chart-empty');
});
