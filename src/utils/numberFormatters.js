import { countDecimalPlaces, Decimal, roundDown, roundHalfUp } from '@daric/trading-rules/decimal';
import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import findLastKey from 'lodash/findLastKey';

export const UNKNOWN_VALUE = '–';

const MINUS_SIGN = '−';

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

/**
 * Creates formatters that work on decimal strings, so no digit passes through a float.
 * The second parameter is an entry of `FORMAT_CONVENTIONS`.
 */
export function createNumberFormatters(
  { decimalSeparator, groupingSeparator },
  { isPercentSignLeading, compactSuffixes },
) {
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
      minDecimals: options?.decimals ?? (asset === QUOTE_ASSET ? 2 : 0),
      ...options,
    });

  const formatAmount = (value, asset, options) => `${formatQty(value, asset, options)} ${asset}`;

  /** `value` is in percent: '2.14' gives "+2.14%", or "+%2.14" if `isPercentSignLeading`. */
  function formatPercent(value, { decimals = 2, isSigned = true } = {}) {
    const text = formatNumber(roundHalfUp(value, decimals), { decimals, isSigned });
    return isPercentSignLeading ? text.replace(/\d/, '%$&') : `${text}%`;
  }

  function formatCompact(value) {
    const magnitude = Decimal(value).abs();
    const exponent = findLastKey(compactSuffixes, (suffix, power) => magnitude.gte(`1e${power}`));
    return exponent
      ? formatNumber(Decimal(value).div(`1e${exponent}`), { decimals: 1 }) +
          compactSuffixes[exponent]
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
