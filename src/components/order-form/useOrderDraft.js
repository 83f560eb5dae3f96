import { useMemo, useState } from 'react';
import { useBook, useTickerField } from '../../hooks/useMarketData';
import { hasLimitPrice } from '../../utils/orderClassification';
import { roundPrice } from './orderInput';
import { resolveOrderPricing } from './orderPricing';

const EMPTY_SIZE = { unit: 'qty', value: '' };

const DEFAULT_DRAFT = {
  side: 'buy',
  orderType: 'market',
  timeInForce: 'gtc',
  /** Null until it is typed or prefilled. */
  price: null,
  triggerPrice: '',
  /** The size control that was edited last: `qty`, `total` or `percent`. The others derive from it. */
  size: EMPTY_SIZE,
};

function applyBookPrice(draft, price) {
  if (draft.orderType === 'stop_market') {
    return { ...draft, triggerPrice: price };
  }
  return { ...draft, price, orderType: draft.orderType === 'market' ? 'limit' : draft.orderType };
}

function createDraftActions(setDraft) {
  const updateDraft = (changes) => setDraft((draft) => ({ ...draft, ...changes }));
  return {
    updateDraft,
    setQty: (value) => updateDraft({ size: { unit: 'qty', value } }),
    setTotal: (value) => updateDraft({ size: { unit: 'total', value } }),
    setPercent: (value) => updateDraft({ size: { unit: 'percent', value } }),
    clearSize: () => updateDraft({ size: EMPTY_SIZE }),
    // A percentage refers to the balance of one side, so it does not carry over to the other.
    setSide: (side) =>
      setDraft((draft) => ({
        ...draft,
        side,
        size: draft.size.unit === 'percent' && side !== draft.side ? EMPTY_SIZE : draft.size,
      })),
    selectLevel: ({ price }) => setDraft((draft) => applyBookPrice(draft, price)),
  };
}

/** Holds what the trader has entered for an order, and its live `pricing`. `actions` is stable. */
export function useOrderDraft(market, initialDraft) {
  const [draft, setDraft] = useState({ ...DEFAULT_DRAFT, ...initialDraft });
  const actions = useMemo(() => createDraftActions(setDraft), []);
  const book = useBook(market.symbol);
  const currentPrice = useTickerField(
    market.symbol,
    market.kind === 'spot' ? 'lastPrice' : 'markPrice',
  );

  // Wait for the book, because until it loads the ticker can be a cached one.
  if (draft.price === null && hasLimitPrice(draft.orderType) && book && currentPrice) {
    actions.updateDraft({ price: roundPrice(currentPrice, market) ?? '' });
  }

  return { draft, actions, pricing: resolveOrderPricing({ market, draft, book, currentPrice }) };
}
