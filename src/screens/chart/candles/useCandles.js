import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { createPagedQueryHook } from '../../../api';
import { useChannel } from '../../../hooks/useChannel';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { selectTrades } from '../../../store/marketDataSlice';
import { observeStore } from '../../../store/observeStore';
import { addTrades } from './liveCandles';

const PAGE_SIZE = 300;

const useCandlePages = createPagedQueryHook('listCandles');

/** Returns the newest candle of `newestPage` and its successors, kept current from the trade stream. */
function useLiveCandles(symbol, interval, newestPage) {
  const store = useStore();
  const [live, setLive] = useState(null);
  useChannel(`trades:${symbol}`);

  useEffect(() => {
    if (!newestPage) {
      return undefined;
    }
    const selectSymbolTrades = (state) => selectTrades(state, symbol);
    let candles = newestPage.items.slice(0, 1);

    function applyTrades(trades = []) {
      const nextCandles = addTrades(candles, trades, interval);
      if (nextCandles !== candles) {
        candles = nextCandles;
        setLive({ newestPage, candles });
      }
    }

    applyTrades(selectSymbolTrades(store.getState()));
    return observeStore(store, selectSymbolTrades, applyTrades);
  }, [store, symbol, interval, newestPage]);

  return live && live.newestPage === newestPage ? live.candles : null;
}

/** Returns a paged query result whose `currentData` is every loaded candle, newest first. */
export function useCandles(symbol, interval) {
  const query = useCandlePages(
    { symbol, interval, limit: PAGE_SIZE },
    { refetchOnMountOrArgChange: true },
  );
  useRefetchOnFocus(query.refetch);
  const liveCandles = useLiveCandles(symbol, interval, query.currentData?.pages[0]);
  const currentData = useMemo(
    () => (liveCandles ? liveCandles.concat(query.items.slice(1)) : query.items),
    [liveCandles, query.items],
  );
  return { ...query, currentData };
}
