import { useSelector } from 'react-redux';
import { createPagedQueryHook, useListPositionsQuery } from '../api';
import { selectIsSignedIn } from '../store/sessionSlice';

// A trader has at most one long and one short per market, so one page holds every open position.
const OPEN_POSITIONS_FILTER = { status: 'open', limit: 500 };

export const useOrderPages = createPagedQueryHook('listOrders');
export const useFillPages = createPagedQueryHook('listFills');
export const usePositionPages = createPagedQueryHook('listPositions');

/** Returns the paged query of open orders, of one market `kind` or of both. A visitor has none. */
export function useOpenOrders(kind) {
  const isSignedIn = useSelector(selectIsSignedIn);
  return useOrderPages({ status: 'open', kind }, { skip: !isSignedIn });
}

/** Returns the query of open positions, with `items`. A visitor has none. */
export function useOpenPositions() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const query = useListPositionsQuery(OPEN_POSITIONS_FILTER, { skip: !isSignedIn });
  return { ...query, items: query.currentData?.items };
}
