import { calculateAssetValue } from '@daric/trading-rules/valuation';
import { useSelector } from 'react-redux';
import { selectTickersBySymbol } from '../../store/marketDataSlice';

/** Returns the live USDT value of `amount`, or undefined when `asset` has no price. */
export const useAssetValue = (asset, amount) =>
  useSelector((state) =>
    calculateAssetValue(asset, amount, selectTickersBySymbol(state))?.toString(),
  );
