import { Decimal } from '@daric/trading-rules/decimal';
import { useTickerField } from '../../hooks/useMarketData';

const SIGNIFICANT_DIGIT_COUNT = 2;

/**
 * Returns the largest position notional that the form allows, or null without a limit. The server's
 * default limit moves with every trade, so it is rounded down to a stable value.
 */
export function usePositionLimit(market) {
  const limit = useTickerField(market.symbol, 'maxPositionNotional') ?? market.maxPositionNotional;
  return limit === market.maxPositionNotional
    ? limit
    : Decimal(limit).prec(SIGNIFICANT_DIGIT_COUNT, Decimal.roundDown).toString();
}
