import { getDateOfBirthError } from '@daric/trading-rules/identity';
import { expect, test } from 'vitest';

test.each([
  ['2008-06-15', '2026-06-15', null],
  ['2008-06-16', '2026-06-15', 'underage'],
  ['2008-02-29', '2026-02-28', 'underage'],
  ['2008-02-29', '2026-03-01', null],
  ['1990-02-29', '2026-06-15', 'invalid_date_of_birth'],
  ['1990-13-01', '2026-06-15', 'invalid_date_of_birth'],
  ['90-04-09', '2026-06-15', 'invalid_date_of_birth'],
  ['2030-01-01', '2026-06-15', 'invalid_date_of_birth'],
])('getDateOfBirthError(%s) on %s is %s', (dateOfBirth, today, expectedError) => {
  expect(getDateOfBirthError(dateOfBirth, new Date(today))).toBe(expectedError);
});
