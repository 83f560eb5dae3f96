import { filterBySearchText } from './searchText';

test.each([' link ', 'LİNK', 'lınk', 'link/usdt', 'LINKUSDT'])(
  'query "%s" matches LINK-USDT',
  (query) => {
    expect(filterBySearchText(['BTC-USDT', 'LINK-USDT'], query, (symbol) => [symbol])).toEqual([
      'LINK-USDT',
    ]);
  },
);
