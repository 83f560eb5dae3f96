import {
  getPresetDays,
  parseCustomDays,
  parseDateInput,
  toStatementPeriod,
} from './statementPeriods';

test.each(['2026-03-05', ' 2026/3/5 ', '2026.03.05', '20260305', '２０２６-０３-０５'])(
  'parseDateInput reads %j as 5 March 2026',
  (text) => {
    expect(parseDateInput(text)).toEqual(new Date(2026, 2, 5));
  },
);

test.each(['', '03/05/2026', '2026-02-30', '2026-13-01', '2026-03-00', '0026-03-05'])(
  'parseDateInput refuses %j',
  (text) => {
    expect(parseDateInput(text)).toBeNull();
  },
);

test('parseCustomDays refuses a last day before the first', () => {
  const { errors } = parseCustomDays({ firstDayText: '2026-03-05', lastDayText: '2026-03-04' });
  expect(errors).toEqual({ lastDayText: 'before_first_day' });
});

test('in January, last month is the whole of the previous December', () => {
  const now = new Date(2026, 0, 15, 9, 41);
  expect(toStatementPeriod(getPresetDays('lastMonth', { now, accountCreatedAt: now }))).toEqual({
    from: new Date(2025, 11, 1).toISOString(),
    to: new Date(2026, 0, 1).toISOString(),
  });
});
