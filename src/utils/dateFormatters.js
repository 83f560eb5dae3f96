import { allowUnknownValue } from './numberFormatters';

const isSameDay = (first, second) => first.toDateString() === second.toDateString();

/** Creates formatters for ISO 8601 strings and epoch milliseconds, in the device's time zone. */
export function createDateFormatters({ language, t }) {
  const timeOptions = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
  const timeFormat = new Intl.DateTimeFormat(language, timeOptions);
  const timeWithSecondsFormat = new Intl.DateTimeFormat(language, {
    ...timeOptions,
    second: '2-digit',
  });
  const monthDayFormat = new Intl.DateTimeFormat(language, { month: 'short', day: 'numeric' });
  const fullDateFormat = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });

  const formatTime = (value, { hasSeconds = false } = {}) =>
    (hasSeconds ? timeWithSecondsFormat : timeFormat).format(new Date(value));

  /** Omits the current year. */
  function formatDate(value) {
    const date = new Date(value);
    return (
      date.getFullYear() === new Date().getFullYear() ? monthDayFormat : fullDateFormat
    ).format(date);
  }

  /** Gives "Today", "Yesterday" or the date. */
  function formatDay(value) {
    const today = new Date();
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    if (isSameDay(new Date(value), today)) {
      return t('common.today');
    }
    return isSameDay(new Date(value), yesterday) ? t('common.yesterday') : formatDate(value);
  }

  const formatDateTime = (value, options) =>
    t('common.dateAndTime', { date: formatDay(value), time: formatTime(value, options) });

  /** Gives only the time when `value` is today. */
  const formatRecentTime = (value) =>
    isSameDay(new Date(value), new Date()) ? formatTime(value) : formatDateTime(value);

  return {
    formatTime: allowUnknownValue(formatTime),
    formatDate: allowUnknownValue(formatDate),
    formatDay: allowUnknownValue(formatDay),
    formatDateTime: allowUnknownValue(formatDateTime),
    formatRecentTime: allowUnknownValue(formatRecentTime),
  };
}
