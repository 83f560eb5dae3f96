import { createTrade } from '../../../../test/marketFixtures';
import { addTrades } from './liveCandles';

const CANDLE = {
  openTime: '2025-01-01T10:00:00.000Z',
  open: '100',
  high: '105',
  low: '95',
  close: '101',
  volume: '0.1',
  lastTradeId: '9',
};

test('trades in the current interval update the newest candle', () => {
  const trades = [
    createTrade({ id: '11', price: '90', qty: '0.1' }),
    createTrade({ id: '10', price: '110', qty: '0.1' }),
  ];
  expect(addTrades([CANDLE], trades, '15m')).toEqual([
    { ...CANDLE, high: '110', low: '90', close: '90', volume: '0.3', lastTradeId: '11' },
  ]);
});

test('a trade that the candle already contains is not counted again', () => {
  expect(addTrades([CANDLE], [createTrade({ id: '9' })], '15m')).toEqual([CANDLE]);
});

test('a trade in a later interval opens a candle', () => {
  const trade = createTrade({ id: '10', price: '102', createdAt: '2025-01-01T10:15:00.000Z' });
  expect(addTrades([CANDLE], [trade], '15m')).toEqual([
    expect.objectContaining({ openTime: '2025-01-01T10:15:00.000Z', open: '102', volume: '0.5' }),
    CANDLE,
  ]);
});

test('the first trade of a market opens the weekly candle on Monday', () => {
  expect(addTrades([], [createTrade()], '1w')).toMatchObject([
    { openTime: '2024-12-30T00:00:00.000Z' },
  ]);
});
