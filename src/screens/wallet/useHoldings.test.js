import { sortHoldings } from './useHoldings';

test('sortHoldings puts an exact symbol before a more valuable match', () => {
  const tether = { asset: 'USDT', available: '900', locked: '100' };
  const ether = { asset: 'ETH', available: '0.1', locked: '0' };
  const tickersBySymbol = { 'ETH-USDT': { lastPrice: '3400' } };
  expect(sortHoldings([tether, ether], 'eth', tickersBySymbol)).toEqual([ether, tether]);
});
