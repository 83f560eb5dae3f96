import { calculateAssetValue, getTotalBalance } from '@daric/trading-rules/valuation';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useAssets } from '../../hooks/useCatalog';
import { selectRankingTickersBySymbol } from '../../store/marketDataSlice';
import { filterBySearchText, normalizeSearchText } from '../../utils/searchText';

export const sortHoldings = (holdings, searchText, tickersBySymbol) =>
  orderBy(
    holdings,
    [
      ({ asset }) => normalizeSearchText(asset) === normalizeSearchText(searchText),
      (holding) =>
        calculateAssetValue(holding.asset, getTotalBalance(holding), tickersBySymbol)?.toNumber() ??
        0,
    ],
    ['desc', 'desc'],
  );

/** Returns the `balances` that match `searchText`, with their names: an exact symbol, then by value. */
export function useHoldings(balances, searchText) {
  const assets = useAssets().currentData;
  const holdings = useMemo(() => {
    const assetsBySymbol = keyBy(assets, 'symbol');
    const namedBalances = (balances ?? []).map((balance) => ({
      ...balance,
      id: balance.asset,
      name: assetsBySymbol[balance.asset]?.name ?? balance.asset,
    }));
    return filterBySearchText(namedBalances, searchText, ({ asset, name }) => [asset, name]);
  }, [assets, balances, searchText]);

  // A tick re-renders the caller only when it changes the order.
  return useSelector(
    (state) => sortHoldings(holdings, searchText, selectRankingTickersBySymbol(state)),
    shallowEqual,
  );
}
