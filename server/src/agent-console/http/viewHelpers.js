import * as icons from 'lucide-static';

// Intl.NumberFormat formats a decimal string exactly, without converting it to a Number.
const amountFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 20 });
const roundedAmountFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});
const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: 'UTC' });
const languageNames = new Intl.DisplayNames('en', { type: 'language' });
const regionNames = new Intl.DisplayNames('en', { type: 'region' });

/** `[label, tone]` by entity type and status. */
export const STATUS_BADGES = {
  request: {
    open: ['Open', 'buy'],
    awaiting_user: ['Awaiting trader', 'accent'],
    resolved: ['Resolved', 'neutral'],
  },
  kyc: {
    none: ['Not verified', 'neutral'],
    pending: ['In review', 'accent'],
    verified: ['Verified', 'buy'],
    rejected: ['Rejected', 'sell'],
  },
  transfer: {
    pending: ['Pending', 'accent'],
    confirming: ['Confirming', 'accent'],
    completed: ['Completed', 'buy'],
    failed: ['Failed', 'sell'],
  },
  market: { hidden: ['Hidden', 'neutral'], open: ['Open', 'buy'], halted: ['Halted', 'sell'] },
};

/** Returns the markup of a decorative Lucide icon. */
export const renderIcon = (name) => `<span class="icon" aria-hidden="true">${icons[name]}</span>`;

export const formatAmount = (amount) =>
  amount == null ? '–' : amountFormat.format(String(amount));

export const formatRoundedAmount = (amount) =>
  amount == null ? '–' : roundedAmountFormat.format(String(amount));

export const formatDate = (time) => dateFormat.format(new Date(time));

export const formatDateTime = (time) =>
  `${formatDate(time)}, ${timeFormat.format(new Date(time))} UTC`;

export const formatLanguage = (languageTag) => languageNames.of(languageTag);

export const formatCountry = (countryCode) => regionNames.of(countryCode);

/** Converts `partially_filled` or `insuranceFund` to sentence case. */
export function formatIdentifier(identifier) {
  const words = identifier.replaceAll(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
}

export function formatElapsedTime(since, now) {
  const minutes = Math.floor((now - new Date(since)) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) {
    return `${Math.floor(hours / 24)} d ${hours % 24} h`;
  }
  if (hours >= 1) {
    return `${hours} h ${minutes % 60} min`;
  }
  return minutes >= 1 ? `${minutes} min` : 'Under 1 min';
}
