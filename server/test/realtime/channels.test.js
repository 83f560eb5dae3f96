import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createDevServer } from '../../dev/createDevServer.js';
import { publishUserEvents } from '../../src/messaging/userEvents.js';
import { connectTestSocket } from '../support/connectTestSocket.js';
import { createSpotMarketFixture } from '../support/spotMarketFixture.js';
import { startTestServer } from '../support/startTestServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function subscribeToChannels(channels, user) {
  const socket = await connectTestSocket(server, user);
  for (const channel of channels) {
    await socket.subscribe(channel);
  }
  return socket;
}

const hasType = (type) => (frame) => frame.t === type;

describe('public channels', () => {
  test('a socket without subscriptions receives the heartbeat', async () => {
    const socket = await connectTestSocket(server);

    expect(await socket.waitForFrame(hasType('heartbeat'))).toEqual({
      t: 'heartbeat',
      time: expect.any(String),
    });
  });

  test('ticker sends every market on subscribe', async () => {
    const socket = await subscribeToChannels(['ticker']);

    const symbols = socket.listFrames('ticker').map(({ symbol }) => symbol);
    expect(new Set(symbols)).toEqual(new Set(server.services.markets.listSymbols()));
  });

  test('a price of 0.00000012 has those digits in the ticker, trade and book frames and over HTTP', async () => {
    const price = '0.00000012';
    const market = await createSpotMarketFixture(server, { tickSize: '0.00000001', stepSize: '1' });
    const { symbol } = market;
    const socket = await subscribeToChannels(['ticker', `trades:${symbol}`, `book:${symbol}`]);

    await market.placeLimitOrder('sell', price, '200000000');
    await market.placeLimitOrder('buy', price, '100000000');

    const ticker = await socket.waitForFrame((frame) => frame.symbol === symbol && frame.lastPrice);
    const trade = await socket.waitForFrame(hasType('trade'));
    const book = await socket.waitForFrame((frame) => frame.asks?.length > 0);
    const { body: candles } = await server.api
      .get(`/markets/${symbol}/candles?interval=1m`)
      .expect(200);
    expect([ticker.lastPrice, trade.price, book.asks[0][0], candles.items[0].close]).toEqual(
      Array(4).fill(price),
    );
  });

  test('a trade frame equals the trade over HTTP', async () => {
    const { symbol, executeTrade } = await createSpotMarketFixture(server);
    const socket = await subscribeToChannels([`trades:${symbol}`]);

    await executeTrade('100.5', '2');

    const { body } = await server.api.get(`/markets/${symbol}/trades`).expect(200);
    expect(await socket.waitForFrame(hasType('trade'))).toEqual({ t: 'trade', ...body.items[0] });
  });

  test('a repeated subscription delivers each frame once, until one unsubscribe', async () => {
    const { symbol, executeTrade } = await createSpotMarketFixture(server);
    const socket = await subscribeToChannels([`trades:${symbol}`, `trades:${symbol}`]);

    await executeTrade('100');
    await socket.unsubscribe(`trades:${symbol}`);
    await executeTrade('101');
    await socket.waitForRoundTrip();

    expect(socket.listFrames('trade').map(({ price }) => price)).toEqual(['100']);
  });

  test('the snapshot after a reconnect has only the current levels', async () => {
    const { symbol, buyer, placeLimitOrder } = await createSpotMarketFixture(server);
    const firstBid = await placeLimitOrder('buy', '100');
    await placeLimitOrder('sell', '101');
    const firstSocket = await subscribeToChannels([`book:${symbol}`]);
    await firstSocket.waitForFrame(hasType('book'));
    firstSocket.webSocket.terminate();

    await buyer.api.delete(`/orders/${firstBid.id}`).expect(200);
    await placeLimitOrder('buy', '101', '2');
    await placeLimitOrder('sell', '102');
    const secondSocket = await subscribeToChannels([`book:${symbol}`]);

    expect(await secondSocket.waitForFrame(hasType('book'))).toEqual({
      t: 'book',
      symbol,
      bids: [['101', '1']],
      asks: [['102', '1']],
    });
  });

  test('a second subscriber of an unchanged book receives a snapshot', async () => {
    const { symbol, placeLimitOrder } = await createSpotMarketFixture(server);
    await placeLimitOrder('buy', '100');
    const firstSocket = await subscribeToChannels([`book:${symbol}`]);
    const expectedFrame = await firstSocket.waitForFrame(hasType('book'));

    const secondSocket = await subscribeToChannels([`book:${symbol}`]);

    expect(await secondSocket.waitForFrame(hasType('book'))).toEqual(expectedFrame);
  });

  test('no book frame is crossed while crossing orders arrive', async () => {
    const { symbol, placeLimitOrder } = await createSpotMarketFixture(server);
    await placeLimitOrder('buy', '50');
    await placeLimitOrder('sell', '200');
    const socket = await subscribeToChannels([`book:${symbol}`]);

    for (let index = 0; index < 30; index += 1) {
      await Promise.all([
        placeLimitOrder('buy', String(100 + (index % 7))),
        placeLimitOrder('sell', String(101 + (index % 5))),
      ]);
    }
    await placeLimitOrder('buy', '40');
    await socket.waitForFrame((frame) => frame.bids?.at(-1)[0] === '40');

    const crossedFrames = socket
      .listFrames('book')
      .filter(({ bids, asks }) => Number(bids[0][0]) >= Number(asks[0][0]));
    expect(crossedFrames).toEqual([]);
  });
});

describe('private channels', () => {
  async function createSupportChannel(trader) {
    const request = {
      category: 'other',
      subject: 'Fees',
      description: 'Which fees apply to a limit order?',
    };
    const { body } = await trader.api.post('/support-requests').send(request).expect(200);
    return `support:${body.channelId}`;
  }

  test.each(['orders', 'positions', 'balances', 'transfers', 'account', 'support:1'])(
    '%s refuses a visitor',
    async (channel) => {
      const socket = await subscribeToChannels([channel]);

      expect(socket.listFrames('error')).toMatchObject([
        { code: 'authentication_required', channel },
      ]);
    },
  );

  test('account delivers the changed user, without the per-device field', async () => {
    const trader = await server.createTestUser();
    const socket = await subscribeToChannels(['account'], trader);

    const { body } = await trader.api.patch('/account').send({ language: 'es' }).expect(200);

    const { biometricEnabled, ...expectedUser } = body;
    expect(await socket.waitForFrame(hasType('account'))).toEqual({
      t: 'account',
      ...expectedUser,
    });
  });

  test("orders delivers only the trader's own orders", async () => {
    const { buyer, executeTrade } = await createSpotMarketFixture(server);
    const socket = await subscribeToChannels(['orders'], buyer);

    await executeTrade('100');
    await socket.waitForRoundTrip();

    expect(socket.listFrames('order')).toMatchObject([
      { userId: buyer.userId, side: 'buy', status: 'filled' },
    ]);
  });

  test('a support channel delivers to the owner of its request', async () => {
    const trader = await server.createTestUser();
    const channel = await createSupportChannel(trader);
    const socket = await subscribeToChannels([channel], trader);
    const frame = { t: 'support_message', text: 'Hello' };

    publishUserEvents(server.messageBus, [{ userId: trader.userId, channel, frame }]);

    expect(await socket.waitForFrame(hasType('support_message'))).toEqual(frame);
  });

  test("another trader's support channel is refused as unknown", async () => {
    const channel = await createSupportChannel(await server.createTestUser());

    const socket = await subscribeToChannels([channel], await server.createTestUser());

    expect(socket.listFrames('error')).toMatchObject([{ code: 'unknown_channel', channel }]);
  });
});

test('a second server on the same message bus serves market data without running the engine', async () => {
  const { symbol, executeTrade, placeLimitOrder } = await createSpotMarketFixture(server);
  const { config, clock, messageBus } = server;
  const secondServer = await createDevServer({ config: { ...config, port: 0 }, clock, messageBus });
  const url = `http://127.0.0.1:${await secondServer.start()}`;
  onTestFinished(() => secondServer.stop());
  const socket = await connectTestSocket({ url });
  await socket.subscribe('ticker');

  await executeTrade('100');
  await placeLimitOrder('buy', '99');

  const ticker = await socket.waitForFrame((frame) => frame.symbol === symbol && frame.lastPrice);
  const { body: book } = await supertest(url).get(`/markets/${symbol}/book`).expect(200);
  expect(ticker.lastPrice).toBe('100');
  expect(book.bids).toEqual([['99', '1']]);
});
