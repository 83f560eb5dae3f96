import { countDecimalPlaces } from '@daric/trading-rules/decimal';
import { parseDecimalInput } from '@daric/trading-rules/parseDecimalInput';
import { FormError, throwNotFound } from './errors.js';

export const PAGE_SIZE = 50;

const SERIAL_ID_PATTERN = /^\d{1,18}$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const parseSerialId = (text) => (SERIAL_ID_PATTERN.test(text) ? text : throwNotFound());

export const parseUuid = (text) => (UUID_PATTERN.test(text) ? text : throwNotFound());

export const parsePageQuery = ({ cursor }) => ({
  cursor: cursor === undefined ? undefined : parseSerialId(cursor),
  limit: PAGE_SIZE,
});

/** Returns a trimmed form or query value. Browsers send CRLF, and PostgreSQL cannot store NUL. */
export const readText = (values, fieldName) =>
  String(values[fieldName] ?? '')
    .replaceAll(/[\r\0]/g, '')
    .trim();

export function parseRequiredText(values, fieldName, { maxLength, emptyMessage }) {
  const text = readText(values, fieldName);
  if (text === '') {
    throw new FormError(emptyMessage, fieldName);
  }
  if (text.length > maxLength) {
    throw new FormError(`This is too long: ${text.length} of ${maxLength} characters.`, fieldName);
  }
  return text;
}

export function parseChoice(values, fieldName, choices) {
  if (!choices.includes(values[fieldName])) {
    throw new FormError(`Choose a valid ${fieldName}.`);
  }
  return values[fieldName];
}

function describeDecimalError(errorCode, text) {
  if (errorCode === 'ambiguous_separator') {
    return `The separator is ambiguous. Type ${text.replace(',', '')} or ${text.replace(',', '.')}.`;
  }
  return errorCode === 'too_many_digits'
    ? 'This number has too many digits.'
    : 'Enter a number, such as 1234.5.';
}

/** Returns a plain decimal string from an amount as people type or paste it. */
export function parseAmount(values, fieldName, { precision, isZeroAllowed = false }) {
  const text = readText(values, fieldName);
  const { value, errorCode } = parseDecimalInput(text, { decimalSeparator: '.', isPasted: false });
  if (value === '') {
    throw new FormError(describeDecimalError(errorCode, text), fieldName);
  }
  if (value === '0' && !isZeroAllowed) {
    throw new FormError('Enter a number above 0.', fieldName);
  }
  if (countDecimalPlaces(value) > precision) {
    throw new FormError(`Use at most ${precision} decimal places.`, fieldName);
  }
  return value;
}
