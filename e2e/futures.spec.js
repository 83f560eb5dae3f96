import { Decimal, roundUpToIncrement } from '@daric/trading-rules/decimal';
import { expect, openTab, test } from './support/fixtures.js';
import {
  dismissOrderResult,
  enterLeverage,
  getBalance,
  getButton,
  getInput,
  getNewestItem,
  openPosition,
} from './support/trading.js';

const FUNDED_USER = { balances: { USDT: '100' } };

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
  await openPosition(trader, { side: 'sell', qty: '0.002', leverage: 10 });
  await openTab(page, 'Futures');
  await getButton(page, 'Close').click();
  await getButton(page, 'Close at market').click();
  await dismissOrderResult(page, 'Order filled');
  await getButton(page, 'Futures history').click();

  await expect(getButton(page, /Short 10x.*Closed/)).toBeVisible();
  expect((await getBalance(trader, 'USDT')).locked).toBe('0');
});
