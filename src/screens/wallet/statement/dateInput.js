import range from 'lodash/range';
import { normalizeSearchText } from '../../../utils/searchText';

const MIN_MONTH_NAME_LENGTH = 3;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

const padNumber = (number) => String(number).padStart(2, '0');

/** Formats a local date as YYYY-MM-DD. */
export const formatDateInput = (date) =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join('-');

/** Returns the number of the month that `text` names or abbreviates in `language`, if any. */
function findNamedMonth(text, language) {
  const monthFormat = new Intl.DateTimeFormat(language, { month: 'long' });
  const words = text
    .split(/[\d\s,./-]+/)
    .map(normalizeSearchText)
    .filter((word) => word.length >= MIN_MONTH_NAME_LENGTH);
  return range(1, 13).find((month) => {
    const name = normalizeSearchText(monthFormat.format(new Date(2000, month - 1, 15)));
    return words.some((word) => name.startsWith(word));
  });
}

/** Lists each `[month, day]` that the `numbers` other than the year can mean. */
function listMonthDayPairs(numbers, { namedMonth, isYearFirst }) {
  const [first, second] = numbers;
  if (numbers.length !== (namedMonth ? 1 : 2)) {
    return [];
  }
  if (namedMonth) {
    return [[namedMonth, first]];
  }
  return isYearFirst || first === second ? [numbers] : [numbers, [second, first]];
}

/**
 * Parses a typed date as a local midnight. Month names can be in `language` or in English.
 * @returns {{ date?: Date, error?: string, candidates?: Date[] }} `candidates` are the two readings
 * of an 'ambiguous_date'.
 */
export function parseDateInput(text, language) {
  const normalizedText = text.normalize('NFKC').trim().replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  const digitGroups = normalizedText.match(/\d+/g) ?? [];
  const yearIndex = digitGroups.findIndex((digits) => /^[1-9]\d{3}$/.test(digits));
  const monthDayPairs = listMonthDayPairs(
    digitGroups.filter((digits, index) => index !== yearIndex).map(Number),
    {
      namedMonth: findNamedMonth(normalizedText, language) ?? findNamedMonth(normalizedText, 'en'),
      isYearFirst: yearIndex === 0,
    },
  );
  if (yearIndex === -1 || monthDayPairs.length === 0) {
    return { error: 'incomplete_date' };
  }

  const candidates = monthDayPairs.flatMap(([month, day]) => {
    const date = new Date(Number(digitGroups[yearIndex]), month - 1, day);
    return date.getMonth() === month - 1 && date.getDate() === day ? [date] : [];
  });
  if (candidates.length === 0) {
    return { error: 'nonexistent_date' };
  }
  return candidates.length > 1 ? { error: 'ambiguous_date', candidates } : { date: candidates[0] };
}
