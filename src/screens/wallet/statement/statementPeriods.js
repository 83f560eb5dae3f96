import { parseDateInput } from './dateInput';

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'allTime'];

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

/** Returns the results of `parseDateInput` for both `texts`, with an error for an empty period. */
export function parsePeriodInput(texts, { language, now }) {
  const firstDay = parseDateInput(texts.firstDay, language);
  const lastDay = parseDateInput(texts.lastDay, language);
  if (firstDay.date > now) {
    return { firstDay: { error: 'future_date' }, lastDay };
  }
  if (lastDay.date < firstDay.date) {
    return { firstDay, lastDay: { error: 'before_first_day' } };
  }
  return { firstDay, lastDay };
}

/** Converts inclusive local days to the half-open interval of POST /statements. */
export function toStatementPeriod({ firstDay, lastDay }) {
  const end = new Date(lastDay.getFullYear(), lastDay.getMonth(), lastDay.getDate() + 1);
  return { from: firstDay.toISOString(), to: end.toISOString() };
}
