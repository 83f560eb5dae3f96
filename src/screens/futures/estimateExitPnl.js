import { Decimal } from '@daric/trading-rules/decimal';
import { hasReachedLossPrice } from '@daric/trading-rules/liquidation';
import { calculatePnl, calculateReturnOnMargin } from '@daric/trading-rules/positions';

/** Estimates the result of an exit at `price`. At or beyond `liqPrice` the loss is the margin. */
export function estimateExitPnl({ position, price, liqPrice }) {
  return hasReachedLossPrice(position.side, price, liqPrice)
    ? { pnl: Decimal(position.margin).neg(), returnOnMargin: Decimal(-1) }
    : {
        pnl: calculatePnl(position, price),
        returnOnMargin: calculateReturnOnMargin(position, price),
      };
}
