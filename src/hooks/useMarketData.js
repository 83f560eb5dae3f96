import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useGetOrderBookQuery, useListTradesQuery } from '../api';
import { MAX_TRADE_COUNT, selectBook, selectTicker, selectTrades } from '../store/marketDataSlice';
import { useChannel } from './useChannel';

// The depth of a book frame.
export const BOOK_DEPTH = 50;

export const useTicker = (symbol) => useSelector((state) => selectTicker(state, symbol));

/** Re-renders only when `fieldName` of the ticker changes. */
export const useTickerField = (symbol, fieldName) =>
  useSelector((state) => selectTicker(state, symbol)?.[fieldName]);

/** Returns a query result whose `currentData` is `{ bids, asks }`, live while the screen is focused. */
export function useBookQuery(symbol) {
  useChannel(`book:${symbol}`);
  const currentData = useSelector((state) => selectBook(state, symbol));
  // Each focus requests the book, so that one from an earlier visit is replaced while the socket is down.
  const { error, isFetching, refetch } = useGetOrderBookQuery(
    { symbol, depth: BOOK_DEPTH },
    { skip: !useIsFocused(), refetchOnMountOrArgChange: true },
  );
  return { currentData, error, isFetching, refetch };
}

export const useBook = (symbol) => useBookQuery(symbol).currentData;

/** Returns a query result whose `currentData` is the recent trades, newest first. */
export function useTrades(symbol) {
  useChannel(`trades:${symbol}`);
  const currentData = useSelector((state) => selectTrades(state, symbol));
  // The channel has no snapshot, so each focus requests the trades that were missed.
  const { error, isFetching, refetch } = useListTradesQuery(
    { symbol, limit: MAX_TRADE_COUNT },
    { skip: !useIsFocused(), refetchOnMountOrArgChange: true },
  );
  return { currentData, error, isFetching, refetch };
}
