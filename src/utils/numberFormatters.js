import { countDecimalPlaces, Decimal, roundDown, roundHalfUp } from '@daric/trading-rules/decimal';

export const UNKNOWN_VALUE = '–';

const MINUS_SIGN = '−';
const COMPACT_UNITS = [
  { threshold: '1e12', suffix: 'T' },
  { threshold: '1e9', suffix: 'B' },
  { threshold: '1e6', suffix: 'M' },
  { threshold: '1e3', suffix: 'K' },
];

/** Wraps a formatter so that null, undefined and '' give a dash. */
export const allowUnknownValue =
  (format) =>
  (value, ...options) =>
    value == null || value === '' ? UNKNOWN_VALUE : format(value, ...options);

/** Returns the color token for a signed value. */
export function getSignColor(value) {
  const sign = Decimal(value ?? 0).cmp(0);
  return { 1: 'buy', 0: 'textMuted', [-1]: 'sell' }[sign];
}

/** Creates formatters that work on decimal strings, so no digit passes through a float. */
export function createNumberFormatters({ decimalSeparator, groupingSeparator }) {
  /** Shows every digit unless `maxDecimals` truncates it. `decimals` sets both bounds. */
  function formatNumber(
    value,
    { decimals, minDecimals = decimals ?? 0, maxDecimals = decimals, isSigned = false } = {},
  ) {
    const number = maxDecimals === undefined ? Decimal(value) : roundDown(value, maxDecimals);
    const [integer, fraction = ''] = number.abs().toString().split('.');
    const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
    const paddedFraction = fraction.padEnd(minDecimals, '0');
    const plusSign = isSigned && number.gt(0) ? '+' : '';
    return (
      (number.lt(0) ? MINUS_SIGN : plusSign) +
      groupedInteger +
      (paddedFraction && decimalSeparator + paddedFraction)
    );
  }

  /** Rounds to the decimal places of the market's tick. */
  function formatPrice(value, { tickSize }) {
    const decimals = countDecimalPlaces(tickSize);
    return formatNumber(roundHalfUp(value, decimals), { decimals });
  }

  /** Formats an amount of `asset` without its symbol. USDT has at least two decimals. */
  const formatQty = (value, asset, options) =>
    formatNumber(value, {
      minDecimals: options?.decimals ?? (asset === 'USDT' ? 2 : 0),
      ...options,
    });

  const formatAmount = (value, asset, options) => `${formatQty(value, asset, options)} ${asset}`;

  /** `value` is in percent: '2.14' gives "+2.14%". */
  const formatPercent = (value, { decimals = 2, isSigned = true } = {}) =>
    `${formatNumber(roundHalfUp(value, decimals), { decimals, isSigned })}%`;

  function formatCompact(value) {
    const unit = COMPACT_UNITS.find(({ threshold }) => Decimal(value).abs().gte(threshold));
    return unit
      ? formatNumber(Decimal(value).div(unit.threshold), { decimals: 1 }) + unit.suffix
      : formatNumber(value, { maxDecimals: 2 });
  }

  return {
    formatNumber: allowUnknownValue(formatNumber),
    formatPrice: allowUnknownValue(formatPrice),
    formatQty: allowUnknownValue(formatQty),
    formatAmount: allowUnknownValue(formatAmount),
    formatPercent: allowUnknownValue(formatPercent),
    formatCompact: allowUnknownValue(formatCompact),
  };
}
