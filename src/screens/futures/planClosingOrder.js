import { Decimal, getMax, getMin } from '@daric/trading-rules/decimal';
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

const isTriggerBeyondLiquidation = ({ side, liqPrice }, { triggerPrice }) =>
  Boolean(triggerPrice) && hasReachedLossPrice(side, triggerPrice, liqPrice);

/** The loss and the fee together are at most the closed share of the margin. */
function estimateClosing({ market, position, pricing, qty }) {
  const execution = estimateExecution({ market, pricing, qty });
  const closedShare = calculateClosedShare(position, execution.qty);
  const minPnl = closedShare.margin.neg();
  const pnl = isTriggerBeyondLiquidation(position, pricing.terms)
    ? minPnl
    : getMax(calculatePnl(closedShare, execution.averagePrice), minPnl);
  const proceeds = closedShare.margin.plus(pnl);
  const fullFee = calculateFuturesFee({ notional: execution.quoteQty, isMaker: execution.isMaker });
  const fee = getMin(fullFee, proceeds);
  return { execution, pnl, fee, returnedAmount: proceeds.minus(fee) };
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
    isTriggerBeyondLiquidation: isTriggerBeyondLiquidation(position, terms),
    estimate: isValid ? estimateClosing({ market, position, pricing, qty }) : null,
    request: isValid ? { ...terms, qty, positionId: position.id } : null,
  };
}
