import { expect, onTestFinished, test } from 'vitest';
import { MARK_PRICES_SUBJECT, TRADES_SUBJECT } from '../../src/engine/subjects.js';
import { USER_EVENTS_SUBJECT } from '../../src/messaging/userEvents.js';
import { createFuturesFixture } from '../support/futuresFixture.js';
import { getOrder } from '../support/trading.js';
import { createSpotFixture, registerTradingServer } from '../support/tradingFixture.js';
import { waitUntil } from '../support/waitUntil.js';

const getServer = registerTradingServer();

/** Returns an array that collects the items of each message on `subject` during the test. */
function collectItems(subject) {
  const items = [];
  onTestFinished(getServer().messageBus.subscribe(subject, (message) => items.push(...message)));
  return items;
}

test("a fill sends the maker's order and balances to the maker", async () => {
  const { base, buyer, seller } = await createSpotFixture(getServer());
  const ask = await seller.placeSell({ price: '100', qty: '2' });
  const events = collectItems(USER_EVENTS_SUBJECT);

  await buyer.placeBuy({ qty: '1' });

  expect(events.filter(({ userId }) => userId === seller.userId)).toMatchObject([
    { channel: 'orders', frame: { t: 'order', ...(await getOrder(seller, ask)) } },
    { channel: 'balances', frame: { asset: base, available: '8', locked: '1' } },
    { channel: 'balances', frame: { asset: 'USDT', available: '99.92' } },
  ]);
});

test('a position change is sent on the positions channel', async () => {
  const { trader, openPosition } = await createFuturesFixture(getServer());
  const events = collectItems(USER_EVENTS_SUBJECT);

  const position = await openPosition();

  expect(events).toContainEqual({
    userId: trader.userId,
    channel: 'positions',
    frame: { t: 'position', ...position },
  });
});

test("a trade is published with the taker's side", async () => {
  const { symbol, executeTradeAt } = await createSpotFixture(getServer());
  const trades = collectItems(TRADES_SUBJECT);

  await executeTradeAt('100');

  expect(trades).toMatchObject([{ symbol, price: '100', qty: '0.1', quoteQty: '10', side: 'buy' }]);
});

test('a changed mark price is published', async () => {
  const { symbol, setMarkPrice } = await createFuturesFixture(getServer());
  const entries = collectItems(MARK_PRICES_SUBJECT);

  await setMarkPrice('65000');

  expect(entries.findLast((entry) => entry.symbol === symbol)).toMatchObject({
    markPrice: '65000',
    indexPrice: '65000',
    fundingRate: '0.0001',
  });
});

test('a watched book is published after it changes', async () => {
  const { symbol, buyer } = await createSpotFixture(getServer());
  const books = [];
  onTestFinished(getServer().services.engine.watchBook(symbol, (book) => books.push(book)));

  await buyer.placeBuy({ price: '100', qty: '1' });

  const book = await waitUntil(() => books.find(({ bids }) => bids.length > 0));
  expect(book).toEqual({ symbol, bids: [['100', '1']], asks: [] });
});
