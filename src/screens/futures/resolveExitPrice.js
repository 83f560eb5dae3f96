import { findTpSlViolation } from '@daric/trading-rules/exitPrices';
import { roundPrice } from '../../components/order-form/orderInput';

/**
 * Rounds a typed take-profit or stop-loss. A `value` of '' is valid and gives no `price`; null
 * stands for invalid text.
 * @param {'tp' | 'sl'} options.kind
 */
export function resolveExitPrice({ market, kind, value, side, entryPrice }) {
  const price = roundPrice(value, market);
  const hasSideViolation = Boolean(
    entryPrice && findTpSlViolation({ side, entryPrice, [kind]: price }),
  );
  return {
    price,
    hasSideViolation,
    isValid: value === '' || (Boolean(price) && !hasSideViolation),
  };
}
