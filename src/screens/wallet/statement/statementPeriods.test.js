import { getPresetDays, parsePeriodInput, toStatementPeriod } from './statementPeriods';

const NOW = new Date(2026, 0, 15, 9, 41);

test.each([
  ['2025-03-05', '2025-03-04', { lastDay: { error: 'before_first_day' } }],
  ['2026-01-16', '2026-01-31', { firstDay: { error: 'future_date' } }],
])('the period from %s to %s is refused with %j', (firstDay, lastDay, expectedResult) => {
  expect(parsePeriodInput({ firstDay, lastDay }, { language: 'en', now: NOW })).toMatchObject(
    expectedResult,
  );
});

test('in January, last month is the whole of the previous December', () => {
  const days = getPresetDays('lastMonth', { now: NOW, accountCreatedAt: NOW });
  expect(toStatementPeriod(days)).toEqual({
    from: new Date(2025, 11, 1).toISOString(),
    to: new Date(2026, 0, 1).toISOString(),
  });
});
