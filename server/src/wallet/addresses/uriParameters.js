import { countDecimalPlaces } from '@daric/trading-rules/decimal';
import { createAddressError } from './parseAddress.js';

const AMOUNT_LIMIT = '1e20';

/** Parses a query string, lower-casing its keys: QR codes often carry a whole URI in capitals. */
export function parseQuery(query) {
  return new URLSearchParams(
    [...new URLSearchParams(query)].map(([key, value]) => [key.toLowerCase(), value]),
  );
}

/** Returns the value of a parameter that has any of `names`, or null. Throws if the values differ. */
export function getParameter(parameters, ...names) {
  const values = new Set(names.flatMap((name) => parameters.getAll(name)));
  if (values.size > 1) {
    throw createAddressError('unsupported_request', `parameter=${names[0]} has conflicting values`);
  }
  const [value = null] = values;
  return value;
}

/** Returns a requested `Decimal` amount as a string, or null for zero, which requests no amount. */
export function toRequestedAmount(amount, { decimals }) {
  if (amount.gte(AMOUNT_LIMIT) || countDecimalPlaces(amount) > decimals) {
    throw createAddressError(
      'invalid_amount',
      `The amount exceeds limit=${AMOUNT_LIMIT} or decimals=${decimals}`,
    );
  }
  return amount.eq(0) ? null : amount.toString();
}

export function createWrongAssetError({ asset }) {
  return createAddressError('wrong_asset', `The URI requests an asset other than asset=${asset}`);
}
