import { Decimal } from '@daric/trading-rules/decimal';
import { ApiError } from '../../src/http/ApiError.js';

/** Parses the request field `name`, or throws 400. */
export function parsePositiveDecimal(name, value) {
  if (!/^\d{1,20}(\.\d{1,20})?$/.test(value) || Number(value) === 0) {
    throw new ApiError(400, 'invalid_request', `${name}=${value} is not a positive decimal`);
  }
  return Decimal(String(value));
}
