import { Decimal, roundDown } from '@daric/trading-rules/decimal';
import { calculateNotional, QUOTE_PRECISION } from '@daric/trading-rules/notional';
import { findOrderViolation } from '@daric/trading-rules/orders';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { isPositive, roundQty } from '../../components/order-form/orderInput';
import { getOrderType } from '../../utils/orderClassification';

/** Returns the `useOrderDraft` draft that equals `order`. A stop that has fired has no trigger. */
export const createAmendmentDraft = (order) => ({
  side: order.side,
  orderType: order.status === 'pending' ? getOrderType(order) : order.type,
  timeInForce: order.timeInForce,
  price: order.price ?? '',
  triggerPrice: order.triggerPrice ?? '',
  size: order.quoteQty
    ? { unit: 'total', value: order.quoteQty }
    : { unit: 'qty', value: order.qty },
});

function findSizeViolation({ market, order, values }) {
  if (!values.qty && !values.quoteQty) {
    return { code: 'below_min_qty', amount: market.stepSize, asset: market.base };
  }
  if (values.qty && Decimal(values.qty).lte(order.filledQty)) {
    return { code: 'qty_below_filled', amount: order.filledQty, asset: market.base };
  }
  if (findOrderViolation(market, { ...values, isClosing: Boolean(order.positionId) })) {
    return { code: 'below_min_notional', amount: market.minNotional, asset: market.quote };
  }
  return null;
}

/** Derives the edited order. `changes` is the PATCH body, or null while invalid or unchanged. */
export function planOrderAmendment({ market, order, size, pricing }) {
  if (!isPositive(size.value)) {
    return { changes: null };
  }
  const { price, triggerPrice, triggerDirection } = pricing.terms;
  const qty = size.unit === 'qty' ? roundQty(size.value, market) : undefined;
  const quoteQty =
    size.unit === 'total' ? roundDown(size.value, QUOTE_PRECISION).toString() : undefined;
  const values = { price, triggerPrice, qty, quoteQty };
  const violation = findSizeViolation({ market, order, values });
  const changes = pickBy(values, (value, field) => value && value !== order[field]);
  if (changes.triggerPrice) {
    changes.triggerDirection = triggerDirection;
  }

  return {
    violation,
    roundedSize: qty ?? quoteQty,
    total: qty && pricing.expectedPrice ? calculateNotional(pricing.expectedPrice, qty) : quoteQty,
    changes: pricing.isValid && !violation && !isEmpty(changes) ? changes : null,
  };
}
