import { Decimal, roundUp, roundUpToIncrement, sumDecimals } from '@daric/trading-rules/decimal';
import { expect, getVisibleText, openTab, test } from './support/fixtures.js';
import {
  dismissOrderResult,
  enterLeverage,
  getButton,
  getInput,
  getScaledPrice,
  placeOrder,
  selectOrderOption,
} from './support/trading.js';

const FUNDED_USER = { balances: { USDT: '100' } };

async function getBalance(trader, asset) {
  const { items } = await trader.api.get('/balances');
  return items.find((balance) => balance.asset === asset);
}

const getNewestItem = async (trader, path) => (await trader.api.get(path)).items[0];

test('acceptance check 3: a market buy for 50 USDT fills, net of the 0.10% fee', async ({
  page,
  signInTrader,
}) => {
  const trader = await signInTrader(FUNDED_USER);
  await openTab(page, 'Trade');
  await selectOrderOption(page, 'Market');
  await getInput(page, 'Total (USDT)').fill('50');
  await getButton(page, 'Buy BTC').click();
  await getButton(page, 'Confirm buy').click();
  await dismissOrderResult(page, 'Order filled');

  const order = await getNewestItem(trader, '/orders');
  const { items: fills } = await trader.api.get('/fills');
  const expectedFee = sumDecimals(fills.map(({ qty }) => roundUp(Decimal(qty).times('0.001'), 8)));
  const expectedBtc = Decimal(order.filledQty).minus(expectedFee).toString();
  expect(order.status).toBe('filled');
  expect(await getBalance(trader, 'USDT')).toMatchObject({ available: '50', locked: '0' });
  expect(await getBalance(trader, 'BTC')).toMatchObject({ available: expectedBtc });
  await expect(getVisibleText(page, '50.00 USDT')).toBeVisible();
});

test('acceptance check 4: cancelling a limit buy returns the locked USDT', async ({
  page,
  signInTrader,
}) => {
  const trader = await signInTrader(FUNDED_USER);
  await openTab(page, 'Trade');
  await getInput(page, 'Price (USDT)').fill(await getScaledPrice(trader.api, 'BTC-USDT', 0.5));
  await getInput(page, 'Total (USDT)').fill('40');
  await getButton(page, 'Buy BTC').click();
  await getButton(page, 'Confirm buy').click();
  await dismissOrderResult(page, 'Order placed');
  expect((await getBalance(trader, 'USDT')).locked).not.toBe('0');

  await openTab(page, 'Orders');
  await getButton(page, 'Cancel').click();

  await expect(getVisibleText(page, 'No orders')).toBeVisible();
  expect((await getNewestItem(trader, '/orders')).status).toBe('cancelled');
  expect(await getBalance(trader, 'USDT')).toMatchObject({ available: '100', locked: '0' });
});

test('acceptance check 5: an order below minNotional shows an error and cannot be submitted', async ({
  page,
  signInTrader,
}) => {
  await signInTrader(FUNDED_USER);
  await openTab(page, 'Trade');
  await getInput(page, 'Total (USDT)').fill('4.99');

  await expect(getVisibleText(page, 'The smallest order is 5 USDT')).toBeVisible();
  await expect(getButton(page, 'Buy BTC')).toBeDisabled();
});

test('acceptance check 8: a 20x long has margin = notional ÷ 20 and the liqPrice of the formula', async ({
  page,
  signInTrader,
}) => {
  const trader = await signInTrader(FUNDED_USER);
  await openTab(page, 'Futures');
  await enterLeverage(page, '20');
  await getButton(page, 'Use 20x').click();
  await page.getByRole('slider').click();
  await getButton(page, 'Open long').click();
  await getButton(page, 'Confirm long').click();
  await dismissOrderResult(page, 'Order filled');

  const { qty, entryPrice, margin, liqPrice } = await getNewestItem(trader, '/positions');
  const priceFactor = Decimal(1).minus('0.05').plus('0.0025');
  expect(margin).toBe(Decimal(qty).times(entryPrice).div(20).toString());
  expect(liqPrice).toBe(roundUpToIncrement(priceFactor.times(entryPrice), '0.1').toString());
  await expect(getButton(page, /Long 20x/)).toContainText(Number(liqPrice).toLocaleString('en-US'));
});

test('acceptance check 9: 201x is capped at the maximum and shows the risk warning', async ({
  page,
  signInTrader,
}) => {
  await signInTrader(FUNDED_USER);
  await openTab(page, 'Futures');
  await enterLeverage(page, '201');

  await expect(getInput(page, 'Leverage multiple')).toHaveValue('200');
  await expect(page.getByText(/^Above 50x/)).toBeVisible();
});

test('acceptance check 10: going offline shows the banner and disables submit', async ({
  page,
  context,
  signInTrader,
}) => {
  await signInTrader(FUNDED_USER);
  await openTab(page, 'Trade');
  await getInput(page, 'Total (USDT)').fill('50');
  await expect(getButton(page, 'Buy BTC')).toBeEnabled();

  await context.setOffline(true);

  await expect(page.getByRole('status').filter({ hasText: 'You are offline' })).toBeVisible();
  await expect(getButton(page, 'You are offline')).toBeDisabled();
});

test('Retry after a lost reply places one order', async ({ page, signInTrader }) => {
  const trader = await signInTrader(FUNDED_USER);
  await openTab(page, 'Trade');
  await selectOrderOption(page, 'Market');
  await getInput(page, 'Total (USDT)').fill('20');
  await getButton(page, 'Buy BTC').click();
  const dropReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/orders', dropReply, { times: 1 });

  await getButton(page, 'Confirm buy').click();
  await getButton(page, 'Retry').click();
  await dismissOrderResult(page, 'Order filled');

  expect((await trader.api.get('/orders')).items).toHaveLength(1);
});

test('dragging the leverage slider past its end selects the maximum', async ({
  page,
  signInTrader,
}) => {
  await signInTrader(FUNDED_USER);
  await openTab(page, 'Futures');
  await getButton(page, /^Leverage:/).click();
  await expect(page.getByText(/^Liquidated on/)).toBeVisible();
  const slider = page.getByRole('slider', { name: 'Leverage' });
  await slider.hover();
  const { y, height } = await slider.boundingBox();

  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 1, y + height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(getInput(page, 'Leverage multiple')).toHaveValue('200');
});

test('closing a position at market unlocks its margin and lists it in Futures history', async ({
  page,
  signInTrader,
}) => {
  const trader = await signInTrader(FUNDED_USER);
  await placeOrder(trader, {
    symbol: 'BTCUSDT',
    side: 'sell',
    type: 'market',
    qty: '0.002',
    leverage: 10,
  });
  await openTab(page, 'Futures');
  await getButton(page, 'Close').click();
  await getButton(page, 'Close at market').click();
  await dismissOrderResult(page, 'Order filled');
  await getButton(page, 'Futures history').click();

  await expect(getButton(page, /Short 10x.*Closed/)).toBeVisible();
  expect((await getBalance(trader, 'USDT')).locked).toBe('0');
});
