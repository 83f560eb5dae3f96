import { Decimal, sumDecimals } from '@daric/trading-rules/decimal';
import { clampLeverage } from '@daric/trading-rules/margin';
import { getPositionSide } from '@daric/trading-rules/positions';
import { useState } from 'react';
import { useOrderDraft } from '../../components/order-form/useOrderDraft';
import { useBalance } from '../../hooks/useBalance';
import { usePreference } from '../../hooks/usePreference';
import { useOpenOrders, useOpenPositions } from '../../hooks/useTradingQueries';
import { planFuturesOrder } from './planFuturesOrder';
import { usePositionLimit } from './usePositionLimit';

const DEFAULT_LEVERAGE = 10;

export const EMPTY_EXIT_PRICES = { tp: '', sl: '' };

/** Holds the state of the futures order form, and derives its `plan`. */
export function useFuturesOrderForm(market) {
  const { symbol } = market;
  const { draft, actions, pricing } = useOrderDraft(market);
  const { available } = useBalance(market.quote);
  const maxPositionNotional = usePositionLimit(market);
  const [leverageBySymbol, setLeverageBySymbol] = usePreference('leverageBySymbol');
  // Null while the TP / SL box is unchecked.
  const [exitPrices, setExitPrices] = useState(null);

  const positionSide = getPositionSide(draft.side);
  const openPosition = useOpenPositions().items?.find(
    (position) => position.symbol === symbol && position.side === positionSide,
  );
  const openingOrders = (useOpenOrders('futures').items ?? []).filter(
    (order) => order.symbol === symbol && order.side === draft.side && !order.positionId,
  );
  const exposureQty = sumDecimals(
    openingOrders.map(({ qty, filledQty }) => Decimal(qty).minus(filledQty)),
  ).plus(openPosition?.qty ?? 0);
  // The server requires one leverage for a side's position and opening orders.
  const fixedLeverage = openPosition?.leverage ?? openingOrders[0]?.leverage;
  const leverage =
    fixedLeverage ?? clampLeverage(leverageBySymbol[symbol] ?? DEFAULT_LEVERAGE, market);

  return {
    draft,
    actions,
    available,
    positionSide,
    maxPositionNotional,
    leverage,
    isLeverageFixed: fixedLeverage !== undefined,
    setLeverage: (nextLeverage) =>
      setLeverageBySymbol({ ...leverageBySymbol, [symbol]: nextLeverage }),
    exitPrices,
    setExitPrices,
    plan: planFuturesOrder({
      market,
      size: draft.size,
      pricing,
      available,
      leverage,
      maxPositionNotional,
      openPosition,
      exposureQty,
      exitPrices: exitPrices ?? EMPTY_EXIT_PRICES,
    }),
  };
}
