export const MAX_LEGAL_NAME_LENGTH = 200;

const MIN_AGE_YEARS = 18;
const MIN_BIRTH_YEAR = 1900;

export const normalizeLegalName = (text) => text.normalize('NFC').trim().replace(/\s+/g, ' ');

/**
 * Returns 'invalid_date_of_birth', 'underage' or null.
 * @param {string} dateOfBirth YYYY-MM-DD.
 * @param {Date} now
 */
export function getDateOfBirthError(dateOfBirth, now) {
  const [year, month, day] = dateOfBirth.split('-').map(Number);
  const birthDate = new Date(Date.UTC(year, month - 1, day));
  // Date.UTC carries an overflow, such as 31 April, into the next month.
  const isCalendarDate = birthDate.getUTCMonth() === month - 1 && birthDate.getUTCDate() === day;
  if (!isCalendarDate || year < MIN_BIRTH_YEAR || birthDate > now) {
    return 'invalid_date_of_birth';
  }
  return Date.UTC(year + MIN_AGE_YEARS, month - 1, day) > now.getTime() ? 'underage' : null;
}
