import { FORMAT_CONVENTIONS } from '../i18n/formatConventions';
import { createNumberFormatters } from './numberFormatters';

const { formatNumber, formatPrice, formatAmount, formatPercent, formatCompact } =
  createNumberFormatters({ decimalSeparator: '.', groupingSeparator: ',' }, FORMAT_CONVENTIONS.en);

const createCommaFormatters = (language) =>
  createNumberFormatters(
    { decimalSeparator: ',', groupingSeparator: '.' },
    FORMAT_CONVENTIONS[language],
  );

test('formatPrice shows a tiny price without an exponent', () => {
  expect(formatPrice('0.00000012', { tickSize: '0.00000001' })).toBe('0.00000012');
});

test('formatNumber keeps digits beyond float precision', () => {
  expect(formatNumber('12345678901234567.00000001')).toBe('12,345,678,901,234,567.00000001');
});

test('formatNumber truncates to maxDecimals, so a balance is never overstated', () => {
  expect(formatNumber('9.999', { maxDecimals: 2 })).toBe('9.99');
});

test('formatNumber uses the given separators', () => {
  expect(createCommaFormatters('en').formatNumber('1234.5')).toBe('1.234,5');
});

test('formatAmount pads USDT to two decimals', () => {
  expect(formatAmount('4800', 'USDT')).toBe('4,800.00 USDT');
});

test.each([
  ['2.135', '+2.14%'],
  ['-0.82', '−0.82%'],
  ['-0.001', '0.00%'],
])('formatPercent(%s) is %s', (value, expectedText) => {
  expect(formatPercent(value)).toBe(expectedText);
});

test('formatPercent puts the Turkish percent sign between the sign and the digits', () => {
  expect(createCommaFormatters('tr').formatPercent('-0.82')).toBe('−%0,82');
});

test.each([
  ['en', '1,2B'],
  ['es', '1,2\u00a0mil\u00a0M'],
  ['pt-BR', '1,2\u00a0bi'],
  ['tr', '1,2\u00a0Mr'],
  ['zh-Hans', '12,3亿'],
])('formatCompact abbreviates 1.23e9 in %s as %s', (language, expectedText) => {
  expect(createCommaFormatters(language).formatCompact('1230000000')).toBe(expectedText);
});

test('formatCompact abbreviates millions', () => {
  expect(formatCompact('521740000')).toBe('521.7M');
});

test('an unknown value is a dash', () => {
  expect(formatAmount(null, 'BTC')).toBe('–');
});
