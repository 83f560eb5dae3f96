import { parseDecimalInput } from '@daric/trading-rules/parseDecimalInput';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const parseTyped = (text, decimalSeparator = '.') =>
  parseDecimalInput(text, { decimalSeparator, isPasted: false });
const parsePasted = (text, decimalSeparator = '.') =>
  parseDecimalInput(text, { decimalSeparator, isPasted: true });

test.each(['.', ','])(
  'typed 3,20 is 3.2 when the decimal separator is "%s"',
  (decimalSeparator) => {
    expect(parseTyped('3,20', decimalSeparator)).toEqual({ value: '3.2' });
  },
);

test('typed 1,234 is a fraction on a comma keypad', () => {
  expect(parseTyped('1,234', ',')).toEqual({ value: '1.234' });
});

test.each([
  ' 1,234.50 ',
  '1.234,50',
  '1 234,50',
  '1\u202F234,50',
  "1'234.50",
  '１２３４．５',
  '١٢٣٤٫٥',
])('pasted "%s" is 1234.5', (text) => {
  expect(parsePasted(text)).toEqual({ value: '1234.5' });
});

test.each([
  ['1,234', '.'],
  ['1,234', ','],
  ['1.234', ','],
])('pasted "%s" is ambiguous when the decimal separator is "%s"', (text, decimalSeparator) => {
  expect(parsePasted(text, decimalSeparator).errorCode).toBe('ambiguous_separator');
});

test.each([
  ['0,123', '0.123'],
  ['1,234,567', '1234567'],
  ['12,34,567.8', '1234567.8'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['0.00000012', '0.00000012'],
])('pasted "%s" is %s', (text, expectedValue) => {
  expect(parsePasted(text)).toEqual({ value: expectedValue });
});

test.each(['abc', '-1', '1e5', '1.2.3', '1,23,4', '1 2'])('"%s" is an invalid number', (text) => {
  expect(parsePasted(text).errorCode).toBe('invalid_number');
});

test('more than 20 integer digits are refused', () => {
  expect(parsePasted('9'.repeat(21)).errorCode).toBe('too_many_digits');
});

test('a number pasted in any locale format is parsed exactly or reported as ambiguous', () => {
  const locales = fc.constantFrom(
    'en-US',
    'es-ES',
    'pt-BR',
    'tr-TR',
    'zh-CN',
    'fr-FR',
    'de-CH',
    'en-IN',
  );
  const decimals = fc.stringMatching(/^(0|[1-9]\d{0,14})(\.\d{0,7}[1-9])?$/);
  fc.assert(
    fc.property(locales, decimals, (locale, decimal) => {
      const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 8 });
      const result = parsePasted(numberFormat.format(decimal), numberFormat.format(0.5)[1]);
      expect([{ value: decimal }, { value: '', errorCode: 'ambiguous_separator' }]).toContainEqual(
        result,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('arbitrary text gives a plain decimal or an empty value', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d., e+-]{0,12}$/)),
      (text) => {
        expect(parsePasted(text).value).toMatch(/^(\d+(\.\d+)?)?$/);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
