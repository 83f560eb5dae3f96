import { FUNDING_INTERVAL_MS, getNextFundingTimeMs } from '@daric/trading-rules/funding';
import { beforeEach, expect, test } from 'vitest';
import { createFuturesFixture, updateMarkPrices } from '../support/futuresFixture.js';
import { registerTradingServer } from '../support/tradingFixture.js';

const getServer = registerTradingServer();
const createFixture = () => createFuturesFixture(getServer());

async function advanceClock(durationMs) {
  getServer().clock.advanceBy(durationMs);
  await updateMarkPrices(getServer());
}

beforeEach(async () => {
  const nowMs = getServer().clock.now().getTime();
  await advanceClock(getNextFundingTimeMs(nowMs) - nowMs);
});

test('at the funding time, longs pay shorts 0.01% from and into margin', async () => {
  const { trader, counterparty, openPosition } = await createFixture();
  await openPosition();

  await advanceClock(FUNDING_INTERVAL_MS);

  expect(await trader.listOpenPositions()).toMatchObject([
    { funding: '-0.64', margin: '319.36', liqPrice: '60966.4' },
  ]);
  expect(await counterparty.listOpenPositions()).toMatchObject([
    { funding: '0.64', margin: '6400.64' },
  ]);
  expect(await trader.getBalance()).toEqual({ available: '676.8', locked: '319.36' });
});

test('nothing is paid before the funding time', async () => {
  const { trader, openPosition } = await createFixture();
  const position = await openPosition();

  await advanceClock(FUNDING_INTERVAL_MS - 120_000);

  expect(await trader.getPosition(position)).toMatchObject({ funding: '0' });
});

test('each interval is paid exactly once across restarts', async () => {
  const { trader, openPosition } = await createFixture();
  const position = await openPosition();

  getServer().clock.advanceBy(2 * FUNDING_INTERVAL_MS);
  await getServer().restart();
  await updateMarkPrices(getServer());
  await getServer().restart();
  await updateMarkPrices(getServer());

  expect(await trader.getPosition(position)).toMatchObject({ funding: '-1.28' });
});

test('a futures mid below the index makes shorts pay, at most 0.75 × mmr', async () => {
  const { trader, openPosition, placeBid, placeAsk } = await createFixture();
  const position = await openPosition();
  await placeBid('62000');
  await placeAsk('63000');

  await advanceClock(FUNDING_INTERVAL_MS);

  expect(await trader.getPosition(position)).toMatchObject({ funding: '12' });
});

test('a position pays at most its margin, and the receiver is paid in full', async () => {
  const { trader, counterparty, openPosition, setMarkPrice } = await createFixture();
  await openPosition({ leverage: 200 });
  await setMarkPrice('100000');

  await advanceClock(40 * FUNDING_INTERVAL_MS);

  expect(await trader.listOpenPositions()).toMatchObject([{ funding: '-32', margin: '0' }]);
  expect(await counterparty.listOpenPositions()).toMatchObject([{ funding: '40' }]);
});

test('a profitable position whose margin funding has used up is deleveraged first', async () => {
  const { trader, createTrader, openPosition, setMarkPrice } = await createFixture();
  const position = await openPosition({ leverage: 200 });
  await setMarkPrice('100000');
  await advanceClock(40 * FUNDING_INTERVAL_MS);
  await openPosition({ owner: await createTrader('1000'), side: 'short', price: '100000' });

  await setMarkPrice('110000');

  expect(await trader.getPosition(position)).toMatchObject({ closeReason: 'auto_deleveraging' });
});
