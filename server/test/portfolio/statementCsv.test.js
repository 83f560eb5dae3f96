import { expect, test } from 'vitest';
import { formatStatementEntries, formatStatementHead } from '../../src/portfolio/statementCsv.js';

function formatWithdrawal(network) {
  return formatStatementEntries([
    {
      createdAt: '2026-03-31T09:41:00.123Z',
      type: 'withdrawal',
      asset: 'BTC',
      amount: '-0.00000012',
      balanceAfter: '0',
      reference: { type: 'transfer', id: '7', network },
    },
  ]);
}

test('a negative amount stays a number in plain notation', () => {
  expect(formatWithdrawal('BTC')).toBe(
    '2026-03-31 09:41:00,withdrawal,BTC,-0.00000012,0,BTC,transfer 7\r\n',
  );
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1'])('the text %j is escaped', (text) => {
  expect(formatWithdrawal(text)).toContain(`,'${text},`);
});

test('a delimiter in text cannot start a new cell', () => {
  expect(formatWithdrawal('A,=1+1')).toContain(',"A,=1+1",');
});

test('a statement without opening balances still has its column titles', () => {
  expect(formatStatementHead([], new Date(0))).toBe(
    'Time (UTC),Type,Asset,Amount,Balance after,Details,Reference\r\n',
  );
});
