import { Decimal } from '@daric/trading-rules/decimal';
import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';
import { useFormatters } from './useFormatters';
import { usePreference } from './usePreference';

const MASK = '••••';
const MIN_SHOWN_VALUE = '0.01';

/** Returns amount formatters that give a mask while the trader hides their balances. */
export function useBalanceFormatters() {
  const { formatQty, formatAmount } = useFormatters();
  const [areBalancesHidden] = usePreference('areBalancesHidden');
  return useMemo(() => {
    /** Formats an estimated USDT value, without showing a non-zero one as 0.00. */
    function formatValue(value) {
      const isBelowMinimum =
        value != null && Decimal(value).gt(0) && Decimal(value).lt(MIN_SHOWN_VALUE);
      return isBelowMinimum
        ? `< ${formatAmount(MIN_SHOWN_VALUE, QUOTE_ASSET)}`
        : formatAmount(value, QUOTE_ASSET, { decimals: 2 });
    }

    /** Truncates USDT to two decimals, unless that would leave nothing of it. */
    function formatShortQty(qty, asset) {
      const isTruncated = asset === QUOTE_ASSET && Decimal(qty).gte(MIN_SHOWN_VALUE);
      return formatQty(qty, asset, isTruncated ? { decimals: 2 } : undefined);
    }

    const formatters = { formatQty, formatShortQty, formatAmount, formatValue };
    return areBalancesHidden ? mapValues(formatters, () => () => MASK) : formatters;
  }, [areBalancesHidden, formatAmount, formatQty]);
}
