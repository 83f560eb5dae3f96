import { countDecimalPlaces } from '@daric/trading-rules/decimal';

const MAX_REGULAR_DECIMAL_PLACES = 7;

/** Tells whether the prices of a market need smaller text to fit a price column. */
export const hasLongPrices = ({ tickSize }) =>
  countDecimalPlaces(tickSize) > MAX_REGULAR_DECIMAL_PLACES;
