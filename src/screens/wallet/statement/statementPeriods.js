export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'allTime'];

const DATE_PATTERN = /^(\d{4})(?:[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})|(\d{2})(\d{2}))$/;

/** Returns the first and last local day of a preset, each as a Date at midnight. */
export function getPresetDays(preset, { now, accountCreatedAt }) {
  const year = now.getFullYear();
  const month = now.getMonth();
  const today = new Date(year, month, now.getDate());
  const [firstDay, lastDay] = {
    thisMonth: [new Date(year, month, 1), today],
    lastMonth: [new Date(year, month - 1, 1), new Date(year, month, 0)],
    thisYear: [new Date(year, 0, 1), today],
    lastYear: [new Date(year - 1, 0, 1), new Date(year, 0, 0)],
    allTime: [new Date(new Date(accountCreatedAt).setHours(0, 0, 0, 0)), today],
  }[preset];
  return { firstDay, lastDay };
}

/** Parses a year-first date as a local midnight, or returns null. Other orders are ambiguous. */
export function parseDateInput(text) {
  const match = text.normalize('NFKC').trim().match(DATE_PATTERN);
  if (!match) {
    return null;
  }
  const [year, month, day] = match.slice(1).filter(Boolean).map(Number);
  const date = new Date(year, month - 1, day);
  return date.getFullYear() === year && date.getMonth() === month - 1 ? date : null;
}

/** Parses a custom period. `errors` has a code for each invalid field, or is undefined. */
export function parseCustomDays({ firstDayText, lastDayText }) {
  const firstDay = parseDateInput(firstDayText);
  const lastDay = parseDateInput(lastDayText);
  if (!firstDay || !lastDay) {
    return {
      errors: {
        firstDayText: firstDay ? undefined : 'invalid_date',
        lastDayText: lastDay ? undefined : 'invalid_date',
      },
    };
  }
  return lastDay < firstDay
    ? { errors: { lastDayText: 'before_first_day' } }
    : { firstDay, lastDay };
}

/** Converts inclusive local days to the half-open interval of POST /statements. */
export function toStatementPeriod({ firstDay, lastDay }) {
  const end = new Date(lastDay.getFullYear(), lastDay.getMonth(), lastDay.getDate() + 1);
  return { from: firstDay.toISOString(), to: end.toISOString() };
}
