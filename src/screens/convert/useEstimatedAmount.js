import { Decimal } from '@daric/trading-rules/decimal';
import { calculateAssetValue } from '@daric/trading-rules/valuation';
import { useSelector } from 'react-redux';
import { selectTickersBySymbol } from '../../store/marketDataSlice';

const SIGNIFICANT_DIGITS = 4;

function estimateToAmount({ fromAsset, toAsset, fromAmount }, tickersBySymbol) {
  const fromValue = calculateAssetValue(fromAsset, fromAmount || 0, tickersBySymbol);
  const toPrice = calculateAssetValue(toAsset, 1, tickersBySymbol);
  return fromValue?.gt(0) && toPrice
    ? fromValue.div(toPrice).prec(SIGNIFICANT_DIGITS, Decimal.roundDown).toString()
    : undefined;
}

/** Returns what `request` converts to at the last prices, or undefined without an amount or a price. */
export const useEstimatedAmount = (request) =>
  useSelector((state) => estimateToAmount(request, selectTickersBySymbol(state)));
