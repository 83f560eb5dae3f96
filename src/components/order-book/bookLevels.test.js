import { groupBook } from './bookLevels';

const BOOK = {
  bids: [
    ['100.4', '0.1'],
    ['100', '0.2'],
    ['99.9', '1'],
  ],
  asks: [
    ['100.5', '0.1'],
    ['101', '0.2'],
    ['101.1', '1'],
  ],
};

test('grouping rounds bids down and asks up, and sums quantities exactly', () => {
  expect(groupBook(BOOK, '1', 50)).toEqual({
    bids: [
      ['100', '0.3'],
      ['99', '1'],
    ],
    asks: [
      ['101', '0.3'],
      ['102', '1'],
    ],
  });
});

test('a side at the depth limit omits its incomplete last group', () => {
  expect(groupBook(BOOK, '1', 3)).toEqual({ bids: [['100', '0.3']], asks: [['101', '0.3']] });
});
