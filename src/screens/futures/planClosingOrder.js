import { Decimal, getMax } from '@daric/trading-rules/decimal';
import { calculateFuturesFee } from '@daric/trading-rules/fees';
import { hasReachedLossPrice } from '@daric/trading-rules/liquidation';
import { calculateClosedShare, calculatePnl } from '@daric/trading-rules/positions';
import {
  applyPercent,
  calculateSliderPercent,
  isPositive,
  roundQty,
} from '../../components/order-form/orderInput';
import { estimateExecution } from '../../components/order-form/orderPricing';

function findQtyViolation({ market, position, qty }) {
  if (!qty) {
    return { code: 'below_min_qty', amount: market.stepSize, asset: market.base };
  }
  return Decimal(qty).gt(position.qty)
    ? { code: 'above_position_qty', amount: position.qty, asset: market.base }
    : null;
}

function estimateClosing({ market, position, pricing, qty }) {
  const execution = estimateExecution({ market, pricing, qty });
  const closedShare = calculateClosedShare(position, execution.qty);
  const pnl = calculatePnl(closedShare, execution.averagePrice);
  const fee = calculateFuturesFee({ notional: execution.quoteQty, isMaker: execution.isMaker });
  return {
    execution,
    pnl,
    fee,
    returnedAmount: getMax(closedShare.margin.plus(pnl).minus(fee), 0),
  };
}

/** Derives an order that closes `position`. It needs no balance and has no minimum notional. */
export function planClosingOrder({ market, position, size, pricing }) {
  const { terms } = pricing;
  const qty = roundQty(
    size.unit === 'percent' ? applyPercent(position.qty, size.value) : size.value,
    market,
  );
  const violation = isPositive(size.value) ? findQtyViolation({ market, position, qty }) : null;
  const isValid = Boolean(qty) && !violation && pricing.isValid;
  return {
    violation,
    qty: qty ?? '',
    percent: size.unit === 'percent' ? size.value : calculateSliderPercent(qty, position.qty),
    isTriggerBeyondLiquidation:
      Boolean(terms.triggerPrice) &&
      hasReachedLossPrice(position.side, terms.triggerPrice, position.liqPrice),
    estimate: isValid ? estimateClosing({ market, position, pricing, qty }) : null,
    request: isValid ? { ...terms, qty, positionId: position.id } : null,
  };
}
