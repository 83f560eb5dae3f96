import { Decimal, roundUp, sumDecimals } from '@daric/trading-rules/decimal';
import { expect, getVisibleText, openTab, test } from './support/fixtures.js';
import {
  dismissOrderResult,
  getBalance,
  getButton,
  getInput,
  getNewestItem,
  getScaledPrice,
  selectOrderOption,
} from './support/trading.js';

const FUNDED_USER = { balances: { USDT: '100' } };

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
