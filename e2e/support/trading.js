import { randomUUID } from 'node:crypto';
import { expect } from './fixtures.js';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getInput = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const placeOrder = (trader, order) =>
  trader.api.post('/orders', { clientOrderId: randomUUID(), ...order });

/** Opens a position at market, by default a long of 0.1 BTC at 20x. */
export const openPosition = (trader, overrides) =>
  placeOrder(trader, {
    symbol: 'BTCUSDT',
    side: 'buy',
    type: 'market',
    qty: '0.1',
    leverage: 20,
    ...overrides,
  });

export async function getBalance(trader, asset) {
  const { items } = await trader.api.get('/balances');
  return items.find((balance) => balance.asset === asset);
}

export const getNewestItem = async (trader, path) => (await trader.api.get(path)).items[0];

/** Returns the best bid of `symbol` times `factor`, as a whole number in a string. */
export async function getScaledPrice(api, symbol, factor) {
  const { bids } = await api.get(`/markets/${symbol}/book`);
  return String(Math.round(Number(bids[0][0]) * factor));
}

/** Picks the row of the order type sheet whose text starts with `name`. */
export async function selectOrderOption(page, name) {
  await getButton(page, /^Order type/).click();
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

export async function enterLeverage(page, leverage) {
  await getButton(page, /^Leverage:/).click();
  await getInput(page, 'Leverage multiple').fill(leverage);
}

/** Waits for the result step titled `expectedTitle`, and closes it. */
export async function dismissOrderResult(page, expectedTitle) {
  await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
  await getButton(page, 'Done').click();
}
