import keyBy from 'lodash/keyBy';
import { createMarket, MARKETS, TICKERS } from '../../../test/marketFixtures';
import { FILTERS, getNextSort, listMarkets } from './listMarkets';

const UNTRADED_MARKET = createMarket({ symbol: 'TON-USDT', base: 'TON', baseName: 'Toncoin' });

function listBases({ filter = 'all', sort = FILTERS[filter].defaultSort, searchText = '' }) {
  return listMarkets(
    {
      markets: [UNTRADED_MARKET, ...MARKETS],
      tickersBySymbol: keyBy(TICKERS, 'symbol'),
      favouriteSymbols: [],
    },
    { section: 'spot', filter, sort, searchText },
  ).map((market) => market.base);
}

test.each([
  ['all', ['BTC', 'ETH', 'XRP', 'TON']],
  ['gainers', ['XRP', 'BTC']],
  ['losers', ['ETH']],
])('filter=%s lists %j', (filter, expectedBases) => {
  expect(listBases({ filter })).toEqual(expectedBases);
});

test('a market without a price sorts last in ascending order too', () => {
  expect(listBases({ sort: { field: 'lastPrice', direction: 'asc' } })).toEqual([
    'XRP',
    'ETH',
    'BTC',
    'TON',
  ]);
});

test('a second press on a column reverses its direction', () => {
  expect(getNextSort({ field: 'name', direction: 'asc' }, 'name').direction).toBe('desc');
});

test.each(['btc', ' Bitcoin ', 'btc / usdt', 'BTCUSDT'])(
  'searchText=%j finds BTC',
  (searchText) => {
    expect(listBases({ searchText })).toEqual(['BTC']);
  },
);

test('a symbol that starts with the search text comes first', () => {
  expect(listBases({ searchText: 't' })[0]).toBe('TON');
});
