import { useDispatch, useSelector } from 'react-redux';
import { useListAssetsQuery, useListMarketsQuery } from '../api';
import { selectAsset, selectAssets, selectMarket, selectMarkets } from '../store/catalogSlice';
import { refreshMarketData } from '../store/startMarketSync';
import { usePreference } from './usePreference';

export const SYMBOL_PREFERENCES_BY_KIND = { spot: 'spotSymbol', futures: 'futuresSymbol' };

function useCatalogList(selectItems, useListQuery) {
  const dispatch = useDispatch();
  const currentData = useSelector(selectItems);
  const { error, isFetching } = useListQuery(undefined, { skip: currentData !== undefined });
  return { currentData, error, isFetching, refetch: () => dispatch(refreshMarketData()) };
}

/** Returns a query result whose `currentData` is the list of markets, from the cache if need be. */
export const useMarkets = () => useCatalogList(selectMarkets, useListMarketsQuery);

export const useAssets = () => useCatalogList(selectAssets, useListAssetsQuery);

export const useMarket = (symbol) => useSelector((state) => selectMarket(state, symbol));

export const useAsset = (symbol) => useSelector((state) => selectAsset(state, symbol));

/** Returns a query result with the remembered market of `kind`, else the first one, else null. */
export function useSelectedMarket(kind) {
  const marketsQuery = useMarkets();
  const [symbol] = usePreference(SYMBOL_PREFERENCES_BY_KIND[kind]);
  const rememberedMarket = useMarket(symbol);
  const markets = marketsQuery.currentData;
  return {
    ...marketsQuery,
    currentData:
      markets && (rememberedMarket ?? markets.find((market) => market.kind === kind) ?? null),
  };
}
