import { expect } from './fixtures.js';

export const getMarketRow = (scope, pair) =>
  scope.getByRole('button', { name: new RegExp(`^${pair}, price`) });

export const getCandleChart = (page) => page.getByRole('img', { name: /^Candle chart/ });

/** Opens the full chart from the header of Trade or Futures. */
export async function openFullChart(page) {
  await page.getByRole('button', { name: 'Open the full chart' }).click();
  await expect(getCandleChart(page)).toBeVisible();
}

/** Presses the middle of `locator` and drags `distance` points to the right, without releasing. */
export async function dragHorizontally(page, locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  // Sent together, so that a slow machine does not turn the drag into a long press.
  await Promise.all([
    page.mouse.down(),
    page.mouse.move(x + width / 2 + Math.sign(distance) * 20, y + height / 2),
  ]);
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 4 });
}
