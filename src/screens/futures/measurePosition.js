import { Decimal } from '@daric/trading-rules/decimal';
import { hasReachedLossPrice } from '@daric/trading-rules/liquidation';
import { calculateMarginRatio, MARGIN_CALL_RATIO } from '@daric/trading-rules/margin';
import { calculatePnl, calculateReturnOnMargin } from '@daric/trading-rules/positions';

const ELEVATED_MARGIN_RATIO = '0.5';

export function getMarginRatioColor(marginRatio) {
  if (!marginRatio) {
    return 'text';
  }
  if (marginRatio.gte(MARGIN_CALL_RATIO)) {
    return 'sell';
  }
  return marginRatio.gte(ELEVATED_MARGIN_RATIO) ? 'accentText' : 'buy';
}

/** Returns the metrics of an open position that follow the mark price, or `{}` while it is unknown. */
export function measurePosition(position, markPrice, market) {
  if (!markPrice || !market) {
    return {};
  }
  const { side, liqPrice } = position;
  return {
    pnl: calculatePnl(position, markPrice),
    returnOnMargin: calculateReturnOnMargin(position, markPrice),
    marginRatio: calculateMarginRatio(position, markPrice, market),
    liquidationDistance: hasReachedLossPrice(side, markPrice, liqPrice)
      ? '0'
      : Decimal(markPrice).minus(liqPrice).abs().div(markPrice),
  };
}
