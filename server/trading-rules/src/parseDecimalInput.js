import { Decimal } from './decimal.js';

const MAX_DIGITS_PER_PART = 20;
const MAX_INPUT_LENGTH = 100;

// One separator followed by exactly three digits can be a thousands or a decimal separator.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED_PATTERN = /^(?<integer>\d*)(?:[.,](?<fraction>\d*))?$/;
// Inner groups of two digits are the Indian convention: 12,34,567.
const GROUPED_PATTERN =
  /^(?<integer>[1-9]\d{0,2}(?<group>[.,\s'’])(?:\d{2,3}\k<group>)*\d{3})(?:(?!\k<group>)[.,](?<fraction>\d*))?$/;

/** Converts full-width, Arabic-Indic and Persian digits and separators to ASCII. */
function convertToAscii(text) {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066B\u3002]/g, '.')
    .replace(/\u066C/g, ',');
}

/**
 * Parses a non-negative number as people type or paste it.
 * @param {string} options.decimalSeparator The device's decimal separator.
 * @param {boolean} options.isPasted Pasted text can come from any locale.
 * @returns {{ value: string, errorCode?: string }} `value` is a plain decimal, or '' for empty or invalid input.
 */
export function parseDecimalInput(rawText, { decimalSeparator, isPasted }) {
  const text = convertToAscii(rawText).trim();
  if (text.length > MAX_INPUT_LENGTH) {
    return { value: '', errorCode: 'too_many_digits' };
  }
  if (/^[.,]?$/.test(text)) {
    return { value: '' };
  }

  const separator = text.match(AMBIGUOUS_PATTERN)?.[1];
  if (
    separator &&
    (separator !== convertToAscii(decimalSeparator) || (isPasted && separator === ','))
  ) {
    return { value: '', errorCode: 'ambiguous_separator' };
  }

  const parts = (text.match(UNGROUPED_PATTERN) ?? text.match(GROUPED_PATTERN))?.groups;
  if (!parts) {
    return { value: '', errorCode: 'invalid_number' };
  }
  const integer = parts.integer.replace(/\D/g, '');
  const fraction = parts.fraction ?? '';
  if (Math.max(integer.length, fraction.length) > MAX_DIGITS_PER_PART) {
    return { value: '', errorCode: 'too_many_digits' };
  }
  return { value: Decimal(`0${integer}.${fraction}0`).toString() };
}
