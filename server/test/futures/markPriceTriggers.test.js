import { describe, expect, test } from 'vitest';
import { createFuturesFixture, updateMarkPrices } from '../support/futuresFixture.js';
import { expectProblem, getOrder, listItems } from '../support/trading.js';
import { registerTradingServer } from '../support/tradingFixture.js';

const getServer = registerTradingServer();
const createFixture = () => createFuturesFixture(getServer());

describe('take-profit and stop-loss', () => {
  test.each([
    { side: 'long', exit: { sl: '61500' }, before: '61500.1', at: '61400', reason: 'stop_loss' },
    { side: 'long', exit: { tp: '66000' }, before: '65999.9', at: '66000', reason: 'take_profit' },
    { side: 'short', exit: { sl: '66000' }, before: '65999.9', at: '66000', reason: 'stop_loss' },
    { side: 'short', exit: { tp: '62000' }, before: '62000.1', at: '62000', reason: 'take_profit' },
  ])(
    '$reason closes a $side at mark $at and not at $before',
    async ({ side, exit, before, at, reason }) => {
      const { trader, openPosition, placeBid, placeAsk, setMarkPrice } = await createFixture();
      const position = await openPosition({ side, ...exit });
      await (side === 'long' ? placeBid(at) : placeAsk(at));

      await setMarkPrice(before);
      expect(await trader.getPosition(position)).toMatchObject({ status: 'open' });
      await setMarkPrice(at);

      expect(await trader.getPosition(position)).toMatchObject({
        status: 'closed',
        closeReason: reason,
        exitPrice: at,
      });
    },
  );

  test('a triggered stop-loss retries, across a restart, until the position is closed', async () => {
    const { trader, openPosition, placeBid, setMarkPrice } = await createFixture();
    const position = await openPosition({ sl: '62000' });
    await placeBid('62000', '0.04');
    await setMarkPrice('62000');
    await setMarkPrice('62500');
    await getServer().restart();

    await placeBid('62500');
    await updateMarkPrices(getServer());

    expect(await listItems(trader, '/orders', { positionId: position.id })).toMatchObject([
      { origin: 'stop_loss', filledQty: '0.06' },
      { origin: 'stop_loss', filledQty: '0.04' },
    ]);
  });

  test("a closed position's take-profit does not affect the next position", async () => {
    const { trader, openPosition, placeBid, setMarkPrice } = await createFixture();
    await openPosition({ tp: '66000', sl: '63000' });
    await placeBid('63000');
    await setMarkPrice('63000');
    const nextPosition = await openPosition({ price: '63000' });

    await placeBid('66000');
    await setMarkPrice('66000');

    expect(await trader.getPosition(nextPosition)).toMatchObject({ qty: '0.1', tp: null });
  });

  test('null clears one exit and keeps the other', async () => {
    const { trader, openPosition } = await createFixture();
    const position = await openPosition({ tp: '66000', sl: '63000' });

    expect(await trader.updatePosition(position, { tp: null })).toMatchObject({
      tp: null,
      sl: '63000',
    });
  });

  test('a stop-loss at the entry price is refused', async () => {
    const { trader, openPosition } = await createFixture();

    await expectProblem(
      trader.sendPositionUpdate(await openPosition(), { sl: '64000' }),
      422,
      'invalid_tp_sl',
    );
  });
});

describe('trailing stop', () => {
  test.each([
    { side: 'long', bestMark: '70000', laterMark: '69300.1', stopPrice: '69300' },
    { side: 'short', bestMark: '60000', laterMark: '60599.9', stopPrice: '60600' },
  ])(
    'follows the best mark of a $side and closes it 1% behind',
    async ({ side, bestMark, laterMark, stopPrice }) => {
      const { trader, openPosition, placeBid, placeAsk, setMarkPrice } = await createFixture();
      const position = await trader.updatePosition(await openPosition({ side }), {
        trailingStopPct: '1',
      });
      await setMarkPrice(bestMark);
      await (side === 'long' ? placeBid(stopPrice) : placeAsk(stopPrice));

      await setMarkPrice(laterMark);
      expect(await trader.getPosition(position)).toMatchObject({
        status: 'open',
        trailingStopPrice: stopPrice,
      });
      await setMarkPrice(stopPrice);

      expect(await trader.getPosition(position)).toMatchObject({ closeReason: 'trailing_stop' });
    },
  );

  test('null removes it', async () => {
    const { trader, openPosition } = await createFixture();
    const position = await trader.updatePosition(await openPosition(), { trailingStopPct: '1' });

    expect(position.trailingStopPrice).toBe('63360');
    expect(await trader.updatePosition(position, { trailingStopPct: null })).toMatchObject({
      trailingStopPrice: null,
    });
  });

  test('a distance out of range is refused', async () => {
    const { trader, openPosition } = await createFixture();

    await expectProblem(
      trader.sendPositionUpdate(await openPosition(), { trailingStopPct: '0' }),
      422,
      'invalid_trailing_stop',
    );
  });
});

describe('stop orders', () => {
  test('an opening stop locks its funds and triggers when the mark reaches it', async () => {
    const { trader, placeAsk, setMarkPrice } = await createFixture();
    await placeAsk('65000');
    const order = await trader.placeBuy({ triggerPrice: '65000', qty: '0.1', leverage: 10 });

    await setMarkPrice('64999.9');
    expect(await getOrder(trader, order)).toMatchObject({
      status: 'pending',
      lockedAmount: '666.315',
    });
    await setMarkPrice('65000');

    expect(await trader.listOpenPositions()).toMatchObject([{ entryPrice: '65000' }]);
  });

  test('a futures trade at the trigger price does not trigger it', async () => {
    const { trader, openPosition } = await createFixture();
    const order = await trader.placeBuy({ triggerPrice: '65000', qty: '0.01', leverage: 20 });

    await openPosition({ price: '65000' });
    await updateMarkPrices(getServer());

    expect(await getOrder(trader, order)).toMatchObject({ status: 'pending' });
  });

  test('of two closing stops that trigger together, the second is cancelled', async () => {
    const { trader, openPosition, placeBid, setMarkPrice } = await createFixture();
    const { id: positionId } = await openPosition();
    await trader.placeSell({ positionId, triggerPrice: '63000', qty: '0.1' });
    await trader.placeSell({ positionId, triggerPrice: '62500', price: '62000', qty: '0.1' });
    await placeBid('62000', '1');

    await setMarkPrice('62000');

    expect(await listItems(trader, '/orders', { positionId })).toMatchObject([
      { cancelReason: 'position_closed' },
      { status: 'filled' },
    ]);
  });
});

describe('margin call', () => {
  test('marginCallAt is set when the margin ratio reaches 80%', async () => {
    const { trader, openPosition, setMarkPrice } = await createFixture();
    const position = await openPosition();

    await setMarkPrice('61000.1');
    expect(await trader.getPosition(position)).toMatchObject({ marginCallAt: null });
    await setMarkPrice('61000');

    expect(await trader.getPosition(position)).toMatchObject({ marginCallAt: expect.any(String) });
  });

  test('marginCallAt is cleared only when the ratio is back under 70%', async () => {
    const { trader, openPosition, setMarkPrice } = await createFixture();
    const position = await openPosition();
    await setMarkPrice('61000');

    await setMarkPrice('61028');
    expect(await trader.getPosition(position)).toMatchObject({ marginCallAt: expect.any(String) });
    await setMarkPrice('61029');

    expect(await trader.getPosition(position)).toMatchObject({ marginCallAt: null });
  });
});
